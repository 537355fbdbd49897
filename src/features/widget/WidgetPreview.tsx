import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { WidgetContent, WidgetRow, WidgetSize } from '../../services/widget';
import { Icon } from '../../ui/Icon';
import { Text, type TextProps } from '../../ui/Text';

/** In points, on a 6.1-inch iPhone. */
const DIMENSIONS: Record<WidgetSize, { width: number; height: number }> = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
  large: { width: 338, height: 354 },
};

/** The widget has a fixed size, so its text ignores the font scale. */
function FixedText({ size, children, ...props }: TextProps & { size: number }) {
  if (children === '') return null;
  return (
    <Text numberOfLines={1} allowFontScaling={false} {...props} style={styles.text(size)}>
      {children}
    </Text>
  );
}

function PreviewRow({ row, size }: { row: WidgetRow; size: WidgetSize }) {
  const isLarge = size === 'large';
  const dueColor = row.isOverdue ? 'red' : 'secondaryText';
  return (
    <View style={styles.line(isLarge ? 10 : 6)}>
      <Icon
        glyph={size === 'small' && row.isOverdue ? CircleAlert : Circle}
        size={isLarge ? 22 : 15}
        strokeWidth={1.6}
        color={dueColor}
      />
      <View style={styles.column(1)}>
        <FixedText size={isLarge ? 15 : 13}>{row.title}</FixedText>
        {isLarge && (
          <FixedText size={13} color="secondaryText">
            {row.customer}
          </FixedText>
        )}
      </View>
      {size !== 'small' && (
        <FixedText size={isLarge ? 13 : 11} color={dueColor}>
          {row.dueText}
        </FixedText>
      )}
    </View>
  );
}

/** A picture of the widget. The real layout is SwiftUI, in src/device/DueTodayWidget.tsx. */
export function WidgetPreview({ content, size }: { content: WidgetContent; size: WidgetSize }) {
  const { rows, remainderText } = content.lists[size];
  const isLarge = size === 'large';
  const summary = rows.length > 0 ? rows.map((row) => row.title) : [content.message];

  const title = (
    <FixedText size={isLarge ? 17 : 15} weight="bold" color="accent">
      {content.title}
    </FixedText>
  );
  const databaseName = (
    <FixedText size={12} color="secondaryText">
      {content.databaseName}
    </FixedText>
  );
  const count = (
    <FixedText size={size === 'small' ? 22 : 34} weight="bold">
      {content.countText}
    </FixedText>
  );
  const remainder = (
    <FixedText size={12} weight="semibold" color="secondaryText">
      {remainderText}
    </FixedText>
  );
  const body =
    rows.length > 0 ? (
      <View style={styles.column(isLarge ? 16 : 8)}>
        {rows.map((row) => (
          <PreviewRow key={row.url} row={row} size={size} />
        ))}
      </View>
    ) : (
      <View style={styles.message}>
        <Icon glyph={CircleCheck} size={28} strokeWidth={1.6} color="accent" />
        <FixedText size={13} color="secondaryText" numberOfLines={3} isCentered>
          {content.message}
        </FixedText>
      </View>
    );

  return (
    <View
      accessible
      role="img"
      aria-label={['Widget preview', content.databaseName, ...summary, remainderText]
        .filter(Boolean)
        .join(', ')}
      style={styles.widget(size)}
    >
      {size === 'medium' ? (
        <>
          <View style={styles.summary}>
            <View style={styles.column(0)}>
              {count}
              {title}
              {databaseName}
            </View>
            {remainder}
          </View>
          {body}
        </>
      ) : (
        <>
          <View style={styles.line(8)}>
            <View style={styles.column(0)}>
              {title}
              {isLarge && databaseName}
            </View>
            {count}
          </View>
          {body}
          {remainder}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  widget: (size: WidgetSize) => ({
    width: DIMENSIONS[size].width,
    height: DIMENSIONS[size].height,
    maxWidth: '100%',
    flexDirection: size === 'medium' ? 'row' : 'column',
    gap: { small: 6, medium: 8, large: 10 }[size],
    padding: 16,
    borderRadius: 26,
    backgroundColor: theme.colors.surface,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.12)',
  }),
  summary: { width: 80 },
  message: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 6 },
  line: (gap: number) => ({ flexDirection: 'row', alignItems: 'center', gap }),
  column: (gap: number) => ({ flex: 1, gap }),
  text: (size: number) => ({ fontSize: size, lineHeight: Math.round(size * 1.2) }),
}));
