import Calendar from 'lucide-react-native/icons/calendar';
import Hash from 'lucide-react-native/icons/hash';
import List from 'lucide-react-native/icons/list';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import TypeIcon from 'lucide-react-native/icons/type';
import type { CustomFieldSettings } from '../../data/customFieldCommands';
import type { IconGlyph } from '../../ui/Icon';
import type { Hue } from '../../ui/theme/theme';

export type CustomFieldType = CustomFieldSettings['type'];

export const FIELD_TYPE_INFO: Record<CustomFieldType, { glyph: IconGlyph; hue: Hue }> = {
  text: { glyph: TypeIcon, hue: 'blue' },
  number: { glyph: Hash, hue: 'teal' },
  date: { glyph: Calendar, hue: 'pink' },
  boolean: { glyph: ToggleRight, hue: 'green' },
  choice: { glyph: List, hue: 'violet' },
};
