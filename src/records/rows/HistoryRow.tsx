import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import UsersRound from 'lucide-react-native/icons/users-round';
import { HISTORY_TYPE_LABELS, type HistoryType } from '../../domain/entities/history';
import { useFormatter } from '../../ui/format/FormatterContext';
import type { IconGlyph } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import type { Hue } from '../../ui/theme/theme';
import { describeCustomer } from '../linkValues';
import { RecordRow, type EntityRowProps } from '../RecordRow';

export const HISTORY_TYPE_ICONS: Record<HistoryType, { glyph: IconGlyph; hue: Hue }> = {
  call: { glyph: Phone, hue: 'green' },
  email: { glyph: Mail, hue: 'blue' },
  meeting: { glyph: UsersRound, hue: 'violet' },
  note: { glyph: StickyNote, hue: 'amber' },
};

const ICON_SIZE = 32;
const MAX_EXCERPT_LENGTH = 160;

export function HistoryRow({ record: entry, omittedTypes }: EntityRowProps<'history'>) {
  const time = useFormatter().formatDayOrTime(entry.occurredAt);
  const customer = describeCustomer(entry.links, omittedTypes);
  const subtitle = customer || entry.body?.slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
  return (
    <RecordRow
      entityType="history"
      record={entry}
      label={[entry.subject, HISTORY_TYPE_LABELS[entry.type], subtitle, time]
        .filter(Boolean)
        .join(', ')}
      leading={<IconTile {...HISTORY_TYPE_ICONS[entry.type]} shape="circle" size={ICON_SIZE} />}
      leadingWidth={ICON_SIZE}
      subtitle={subtitle}
      lineCount={customer ? 1 : 2}
      trailing={
        <Text variant="footnote" color="secondaryText">
          {time}
        </Text>
      }
    />
  );
}
