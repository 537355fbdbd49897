import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  multilineTextAlignment,
  padding,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { WidgetContent, WidgetRow, WidgetService } from '../services/widget';

/**
 * Babel turns this function into a string that the widget extension evaluates. It can use only its
 * arguments and `@expo/ui`, and no other name from this module.
 */
function DueTodayWidget(content: WidgetContent, environment: WidgetEnvironment) {
  'widget';
  const isDark = environment.colorScheme === 'dark';
  const isSmall = environment.widgetFamily === 'systemSmall';
  const isLarge = environment.widgetFamily === 'systemLarge';
  const colors = isDark
    ? { surface: '#1A1B20', text: '#F3F4F6', secondaryText: '#A0A4AF', red: '#FF8078' }
    : { surface: '#FFFFFF', text: '#16171B', secondaryText: '#5F626C', red: '#BE241B' };
  const accent = isDark ? content.accent.dark : content.accent.light;
  const regularList = isLarge ? content.lists.large : content.lists.medium;
  const list = isSmall ? content.lists.small : regularList;

  function renderText(text: string, size: number, color: string, weight?: 'semibold' | 'bold') {
    if (text === '') return null;
    return (
      <Text modifiers={[font({ size, weight }), foregroundStyle(color), lineLimit(1)]}>{text}</Text>
    );
  }

  function renderRow(row: WidgetRow) {
    const dueColor = row.isOverdue ? colors.red : colors.secondaryText;
    const smallSymbol = row.isOverdue ? 'exclamationmark.circle' : 'circle';
    return (
      <Link key={row.url} destination={row.url}>
        <HStack spacing={isLarge ? 10 : 6} modifiers={[privacySensitive()]}>
          <Image
            systemName={isSmall ? smallSymbol : 'circle'}
            size={isLarge ? 20 : 14}
            color={dueColor}
            modifiers={[accessibilityHidden()]}
          />
          <VStack alignment="leading" spacing={1}>
            {renderText(row.title, isLarge ? 15 : 13, colors.text)}
            {isLarge ? renderText(row.customer, 13, colors.secondaryText) : null}
          </VStack>
          <Spacer minLength={0} />
          {isSmall ? null : (
            <HStack modifiers={[layoutPriority(1)]}>
              {renderText(row.dueText, isLarge ? 13 : 11, dueColor)}
            </HStack>
          )}
        </HStack>
      </Link>
    );
  }

  const title = renderText(content.title, isLarge ? 17 : 15, accent, 'bold');
  const databaseName = renderText(content.databaseName, 12, colors.secondaryText);
  const remainder = renderText(list.remainderText, 12, colors.secondaryText, 'semibold');
  const fill = frame({
    maxWidth: Infinity,
    maxHeight: Infinity,
    alignment: list.rows.length > 0 ? 'topLeading' : 'center',
  });
  const body =
    list.rows.length > 0 ? (
      <VStack alignment="leading" spacing={isLarge ? 16 : 8} modifiers={[fill]}>
        {list.rows.map(renderRow)}
      </VStack>
    ) : (
      <VStack spacing={6} modifiers={[fill]}>
        <Image
          systemName="checkmark.circle"
          size={26}
          color={accent}
          modifiers={[accessibilityHidden()]}
        />
        <Text
          modifiers={[
            font({ size: 13 }),
            foregroundStyle(colors.secondaryText),
            multilineTextAlignment('center'),
          ]}
        >
          {content.message}
        </Text>
      </VStack>
    );
  const rootModifiers = [containerBackground(colors.surface, 'widget')];
  // iOS 16 has neither content margins nor container backgrounds.
  if (!environment.widgetContentMargins)
    rootModifiers.push(padding({ all: 16 }), background(colors.surface));
  // Before iOS 17, a small widget has one tap target and ignores `Link`.
  if (isSmall && list.rows[0]) rootModifiers.push(widgetURL(list.rows[0].url));

  if (!isSmall && !isLarge) {
    return (
      <HStack alignment="top" spacing={8} modifiers={rootModifiers}>
        <VStack
          alignment="leading"
          spacing={0}
          modifiers={[frame({ width: 80, alignment: 'leading' })]}
        >
          {renderText(content.countText, 34, colors.text, 'bold')}
          {title}
          {databaseName}
          <Spacer minLength={0} />
          {remainder}
        </VStack>
        {body}
      </HStack>
    );
  }
  return (
    <VStack alignment="leading" spacing={isLarge ? 10 : 6} modifiers={rootModifiers}>
      <HStack>
        <VStack alignment="leading" spacing={0}>
          {title}
          {isLarge ? databaseName : null}
        </VStack>
        <Spacer minLength={0} />
        {renderText(content.countText, isLarge ? 34 : 22, colors.text, 'bold')}
      </HStack>
      {body}
      {remainder}
    </VStack>
  );
}

const EMPTY_LIST = { rows: [], remainderText: '' };

/** WidgetKit draws this until the app has stored a timeline. */
const PLACEHOLDER: WidgetContent = {
  title: 'Due today',
  databaseName: '',
  countText: '',
  message: 'Open Solo CRM to see your tasks.',
  accent: { light: '#4B45DD', dark: '#9D99FF' },
  lists: { small: EMPTY_LIST, medium: EMPTY_LIST, large: EMPTY_LIST },
};

// The name must equal the widget's `name` in app.json.
const widget = createWidget('DueTodayWidget', DueTodayWidget, PLACEHOLDER);

export const deviceWidget: WidgetService = {
  updateTimeline: (entries) =>
    widget.updateTimeline(entries.map(({ date, content }) => ({ date, props: content }))),
};
