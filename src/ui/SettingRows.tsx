import Check from 'lucide-react-native/icons/check';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { Switch } from 'react-native';
import type { MenuItem } from '../services/controls';
import { Icon, type IconGlyph } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Menu } from './Menu';
import { Row, RowContent, type RowContentProps } from './Row';
import { useTheme } from './theme/useTheme';

type TitledRowProps = Omit<RowContentProps, 'title'> & { title: string };

export function SwitchRow({
  value,
  onChange,
  ...content
}: TitledRowProps & { value: boolean; onChange(value: boolean): void }) {
  const { colors } = useTheme();
  const control = (
    <Switch
      aria-label={content.title}
      value={value}
      onValueChange={onChange}
      trackColor={{ true: colors.accent, false: colors.separator }}
    />
  );
  return <RowContent lineCount={2} {...content} accessory={control} />;
}

/** A row whose `value` is chosen from a pull-down menu. */
export function MenuRow({
  value,
  items,
  ...content
}: TitledRowProps & { value: string; items: MenuItem[] }) {
  return (
    <Menu label={`${content.title}, ${value}`} items={items}>
      <RowContent
        trailing={value}
        {...content}
        accessory={<InlineIcon glyph={ChevronsUpDown} size={16} color="secondaryText" />}
      />
    </Menu>
  );
}

/** One of several exclusive choices, with a checkmark when selected. */
export function RadioRow({
  isSelected,
  onPress,
  ...content
}: TitledRowProps & { isSelected: boolean; onPress(): void }) {
  return (
    <Row
      {...content}
      accessory={isSelected && <Icon glyph={Check} color="accent" />}
      touchableProps={{ role: 'radio', 'aria-checked': isSelected }}
      onPress={onPress}
    />
  );
}

/** A row that performs an action, such as "Add email or phone". */
export function ActionRow({
  title,
  glyph,
  isDestructive,
  onPress,
}: {
  title: string;
  glyph: IconGlyph;
  isDestructive?: boolean;
  onPress(): void;
}) {
  const color = isDestructive ? 'red' : 'accent';
  return (
    <Row
      title={title}
      titleColor={color}
      lineCount={2}
      leading={<Icon glyph={glyph} color={color} />}
      leadingWidth={20}
      onPress={onPress}
    />
  );
}
