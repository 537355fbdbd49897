import FileText from 'lucide-react-native/icons/file-text';
import FolderInput from 'lucide-react-native/icons/folder-input';
import type { LinkedRecord } from '../../data/links';
import { getHtmlPreview } from '../../domain/richText';
import { joinParts } from '../../domain/text';
import { RecordRow } from '../../records/RecordRow';
import { useNavigator } from '../../routes/NavigatorContext';
import { useFormatter } from '../../ui/format/FormatterContext';
import type { RowProps } from '../../ui/Row';
import { getTreeIconProps } from './treeIcon';

interface NoteRowProps {
  record: LinkedRecord<'note'>;
  /** The note's depth in the tree. */
  depth?: number;
  /** Replaces the title, date and first line. */
  content?: Pick<RowProps, 'label' | 'title' | 'subtitle' | 'lineCount'>;
}

export function NoteRow({ record, depth = 0, content }: NoteRowProps) {
  const { openScreen } = useNavigator();
  const { formatDayOrTime } = useFormatter();
  const moveNote = () => openScreen('MoveToFolder', { entityType: 'note', id: record.id });
  return (
    <RecordRow
      entityType="note"
      record={record}
      subtitle={joinParts(formatDayOrTime(record.updatedAt), getHtmlPreview(record.contentHtml))}
      {...content}
      {...getTreeIconProps(FileText, 'secondaryText', depth)}
      actions={[{ label: 'Move', glyph: FolderInput, hue: 'indigo', onPress: moveNote }]}
    />
  );
}
