import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Separator } from './Card';
import { InlineIcon } from './InlineIcon';
import { IsSwipedOpenContext } from './SwipeActions';
import { Text } from './Text';
import { MARGIN } from './theme/metrics';
import type { ColorName } from './theme/theme';
import { useIsLargeText } from './theme/useTheme';
import { Touchable, type TouchableProps } from './Touchable';

const GAP = 12;

export interface RowContentProps {
  /** A string, or nested `Text` for emphasis. */
  title: ReactNode;
  titleColor?: ColorName;
  /** Follows the title, such as a `Badge`. */
  titleAccessory?: ReactNode;
  subtitle?: ReactNode;
  /** Defaults to 1. Large text allows more. */
  lineCount?: number;
  leading?: ReactNode;
  /** The width of `leading`, which sets the separator's inset. */
  leadingWidth?: number;
  /** One fact. A string is shown as secondary text. It moves below the title with large text. */
  trailing?: ReactNode;
  /** Stays at the trailing edge at any text size, such as a switch or a checkmark. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  hasSeparator?: boolean;
}

/** The children of a view that has `styles.row`. */
function RowParts(props: RowContentProps) {
  const {
    title,
    titleColor,
    titleAccessory,
    subtitle,
    lineCount = 1,
    leading,
    leadingWidth = leading ? 40 : 0,
    trailing,
    accessory,
    hasChevron,
    hasSeparator = true,
  } = props;
  const isLargeText = useIsLargeText();
  const numberOfLines = isLargeText ? lineCount + 3 : lineCount;
  const trailingElement =
    typeof trailing === 'string' ? (
      <Text variant="secondary" color="secondaryText" numberOfLines={numberOfLines}>
        {trailing}
      </Text>
    ) : (
      trailing
    );
  const titleElement = (
    <Text color={titleColor} numberOfLines={numberOfLines} style={styles.title}>
      {title}
    </Text>
  );
  return (
    <>
      {leadingWidth > 0 && <View style={styles.leading(leadingWidth)}>{leading}</View>}
      <View style={styles.texts}>
        {titleAccessory ? (
          <View style={[styles.titleLine, isLargeText && styles.wrapped]}>
            {titleElement}
            {titleAccessory}
          </View>
        ) : (
          titleElement
        )}
        {Boolean(subtitle) && (
          <Text variant="secondary" color="secondaryText" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        )}
        {isLargeText && Boolean(trailing) && (
          <View style={styles.stackedTrailing}>{trailingElement}</View>
        )}
      </View>
      {!isLargeText && Boolean(trailing) && <View style={styles.trailing}>{trailingElement}</View>}
      {accessory}
      {hasChevron && <InlineIcon glyph={ChevronRight} size={18} color="secondaryText" />}
      {hasSeparator && (
        <Separator inset={leadingWidth > 0 ? MARGIN + leadingWidth + GAP : MARGIN} />
      )}
    </>
  );
}

/** The layout of a row, without interaction. */
export function RowContent(props: RowContentProps) {
  return (
    <View style={styles.row}>
      <RowParts {...props} />
    </View>
  );
}

export interface RowProps extends RowContentProps {
  /** The row as one phrase. Defaults to those of `title`, `subtitle` and `trailing` that are strings. */
  label?: string;
  isHighlighted?: boolean;
  /** Further props of the pressable, such as `role`, `aria-checked` or `accessibilityActions`. */
  touchableProps?: Omit<TouchableProps, 'label' | 'children'>;
  onPress(): void;
}

export function getRowLabel({ title, subtitle, trailing }: RowContentProps): string {
  return [title, subtitle, trailing].filter((part) => typeof part === 'string' && part).join(', ');
}

/** A pressable row: a title, one line of context and at most one trailing fact. */
export function Row({ label, isHighlighted, touchableProps, onPress, ...content }: RowProps) {
  const isSwipedOpen = use(IsSwipedOpenContext);
  return (
    <Touchable
      {...touchableProps}
      label={label ?? getRowLabel(content)}
      feedback="highlight"
      onPress={() => !isSwipedOpen && onPress()}
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      <RowParts {...content} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: MARGIN,
    paddingVertical: 10,
  },
  highlighted: { backgroundColor: theme.tints.accent },
  leading: (width: number) => ({ width, alignItems: 'center' }),
  texts: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  wrapped: { flexWrap: 'wrap' },
  title: { flexShrink: 1 },
  trailing: { maxWidth: '55%', alignItems: 'flex-end' },
  stackedTrailing: { alignItems: 'flex-start', marginTop: 2 },
}));
