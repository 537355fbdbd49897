import BookUser from 'lucide-react-native/icons/book-user';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { View } from 'react-native';
import type { SharedFileType } from '../../services/files';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Group } from '../../ui/Section';
import { RadioRow } from '../../ui/SettingRows';

const FORMATS = [
  {
    fileType: 'json',
    title: 'JSON',
    subtitle: 'The whole database',
    glyph: FileBraces,
    hue: 'violet',
  },
  {
    fileType: 'csv',
    title: 'CSV',
    subtitle: 'One record type, for spreadsheets',
    glyph: FileSpreadsheet,
    hue: 'green',
  },
  {
    fileType: 'vcf',
    title: 'vCard',
    subtitle: 'Contacts, for address books',
    glyph: BookUser,
    hue: 'blue',
  },
] as const;

const FORMAT_NOTES: Record<SharedFileType, string> = {
  json: 'Holds every record, link, note, glossary term and custom field. Import it to get the same database back.',
  csv: 'Opens in Excel, Numbers and other CRMs, with custom fields and the names of related records.',
  vcf: 'Opens in Apple Contacts, Google Contacts and Outlook. Custom fields are not included.',
};

interface ExportFormatPickerProps {
  value: SharedFileType;
  onChange(value: SharedFileType): void;
}

export function ExportFormatPicker({ value, onChange }: ExportFormatPickerProps) {
  return (
    <Group title="Format" footer={FORMAT_NOTES[value]}>
      <Card>
        <View role="radiogroup" aria-label="Format">
          {FORMATS.map((format) => (
            <RadioRow
              key={format.fileType}
              title={format.title}
              subtitle={format.subtitle}
              lineCount={2}
              leading={<IconTile glyph={format.glyph} hue={format.hue} />}
              isSelected={format.fileType === value}
              onPress={() => onChange(format.fileType)}
            />
          ))}
        </View>
      </Card>
    </Group>
  );
}
