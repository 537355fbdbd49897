import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import UsersRound from 'lucide-react-native/icons/users-round';
import { HISTORY_TYPE_LABELS, type HistoryType } from '../../domain/entities/history';
import { joinParts } from '../../domain/text';
import type { Formatter } from '../../ui/format/formatter';
import { useFormatter } from '../../ui/format/FormatterContext';
import type { IconGlyph } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { joinLabelParts } from '../../ui/joinLabelParts';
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

export const HISTORY_ICON_SIZE = 32;
const MAX_EXCERPT_LENGTH = 160;

export function HistoryIcon({ type }: { type: HistoryType }) {
  return <IconTile {...HISTORY_TYPE_ICONS[type]} shape="circle" size={HISTORY_ICON_SIZE} />;
}

/**
 * Returns the texts of a row. The subtitle has an excerpt of the body where the surrounding screen
 * names part of the customer, or where there is no customer.
 */
export function describeHistoryEntry(
  formatter: Formatter,
  { record: entry, omittedTypes }: EntityRowProps<'history'>,
) {
  const time = formatter.formatDayOrTime(entry.occurredAt);
  const customer = describeCustomer(entry.links, omittedTypes);
  const excerpt = entry.body?.slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
  const hasExcerpt = omittedTypes !== undefined || customer === '';
  const subtitle = joinParts(customer, hasExcerpt && excerpt);
  return {
    time,
    subtitle,
    lineCount: hasExcerpt ? 2 : 1,
    label: joinLabelParts(entry.subject, HISTORY_TYPE_LABELS[entry.type], subtitle, time),
  };
}

export function HistoryRow(props: EntityRowProps<'history'>) {
  const { time, ...texts } = describeHistoryEntry(useFormatter(), props);
  return (
    <RecordRow
      {...texts}
      entityType="history"
      record={props.record}
      leading={<HistoryIcon type={props.record.type} />}
      leadingWidth={HISTORY_ICON_SIZE}
      trailing={
        <Text variant="footnote" color="secondaryText">
          {time}
        </Text>
      }
    />
  );
}
