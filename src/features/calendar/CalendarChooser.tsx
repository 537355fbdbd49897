import groupBy from 'lodash/groupBy';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { joinParts } from '../../domain/text';
import type { CalendarInfo } from '../../services/calendar';
import type { MenuItem } from '../../services/controls';
import { Card } from '../../ui/Card';
import { Group } from '../../ui/Section';
import { RadioRow } from '../../ui/SettingRows';

const DOT_SIZE = 12;

/** Returns a menu item per calendar. Calendars that share a title also name their account. */
export function buildCalendarMenuItems(
  calendars: CalendarInfo[],
  selectedId: string,
  onSelect: (calendarId: string) => void,
): MenuItem[] {
  return calendars.map(({ id, title, accountName }) => ({
    label: joinParts(
      title,
      calendars.some((other) => other.id !== id && other.title === title) && accountName,
    ),
    isSelected: id === selectedId,
    onSelect: () => onSelect(id),
  }));
}

function CalendarDot({ color }: { color: string }) {
  return <View style={styles.dot(color)} />;
}

interface CalendarChooserProps {
  calendars: CalendarInfo[];
  selectedId: string | null;
  onSelect(calendarId: string): void;
}

/** Lists `calendars` by account. */
export function CalendarChooser({ calendars, selectedId, onSelect }: CalendarChooserProps) {
  return Object.entries(groupBy(calendars, 'accountName')).map(([accountName, members]) => (
    <Group key={accountName} title={accountName}>
      <Card>
        {members.map(({ id, title, color, isWritable }) => (
          <RadioRow
            key={id}
            title={title}
            trailing={isWritable ? undefined : 'Read-only'}
            leading={<CalendarDot color={color} />}
            leadingWidth={DOT_SIZE}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </Card>
    </Group>
  ));
}

const styles = StyleSheet.create({
  dot: (color: string) => ({
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: color,
  }),
});
