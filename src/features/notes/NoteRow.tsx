import FileText from 'lucide-react-native/icons/file-text';
import FolderInput from 'lucide-react-native/icons/folder-input';
import type { LinkedRecord } from '../../data/links';
import { getHtmlPreview } from '../../domain/richText';
import { joinParts } from '../../domain/text';
import { RecordRow } from '../../records/RecordRow';
import { useNavigator } from '../../routes/NavigatorContext';
import { useFormatter } from '../../ui/format/FormatterContext';
import { getTreeIconProps } from './treeIcon';

interface NoteRowProps {
  record: LinkedRecord<'note'>;
  /** The note's depth in the tree. Outside the tree, the row names the folder instead. */
  depth?: number;
}

export function NoteRow({ record, depth }: NoteRowProps) {
  const { openScreen } = useNavigator();
  const formatter = useFormatter();
  const moveNote = () => openScreen('MoveToFolder', { entityType: 'note', id: record.id });
  return (
    <RecordRow
      entityType="note"
      record={record}
      subtitle={joinParts(
        formatter.formatDayOrTime(record.updatedAt),
        depth === undefined && record.links.noteFolder?.name,
        getHtmlPreview(record.contentHtml),
      )}
      {...getTreeIconProps(FileText, 'secondaryText', depth ?? 0)}
      actions={[{ label: 'Move', glyph: FolderInput, hue: 'indigo', onPress: moveNote }]}
    />
  );
}
