import mapValues from 'lodash/mapValues';
import type { LinkedRecord } from '../../data/links';
import { addDaysToDate, getLocalDate, parseDateValue } from '../../domain/dates';
import type { Accent } from '../../domain/preferences';
import { buildRecordUrl } from '../../domain/recordUrl';
import { describeCustomer } from '../../records/linkValues';
import type { WidgetContent, WidgetEntry, WidgetRow, WidgetSize } from '../../services/widget';
import { createFormatter, type Formatter } from '../../ui/format/formatter';
import { HUES } from '../../ui/theme/palette';
import { MAX_TASK_COUNT, type WidgetDay } from './widgetDays';

const ROW_COUNTS: Record<WidgetSize, number> = {
  small: 3,
  medium: MAX_TASK_COUNT,
  large: MAX_TASK_COUNT,
};

interface TimelineOptions {
  databaseName: string;
  accent: Accent;
  languageTag: string;
  now: Date;
}

function buildRow(task: LinkedRecord<'task'>, formatter: Formatter): WidgetRow {
  const dueAt = task.dueAt ?? formatter.today;
  return {
    title: task.title,
    customer: describeCustomer(task.links),
    dueText: dueAt === formatter.today ? '' : formatter.formatDayOrTime(dueAt),
    isOverdue: getLocalDate(dueAt) < formatter.today,
    url: buildRecordUrl({ entityType: 'task', databaseId: task.databaseId, id: task.id }),
  };
}

function buildMessageContent(message: string, options: TimelineOptions): WidgetContent {
  return {
    title: 'Due today',
    databaseName: options.databaseName,
    countText: '',
    message,
    accent: { light: HUES.light[options.accent], dark: HUES.dark[options.accent] },
    lists: mapValues(ROW_COUNTS, () => ({ rows: [], remainderText: '' })),
  };
}

function buildDayContent(day: WidgetDay, options: TimelineOptions): WidgetContent {
  const formatter = createFormatter(options.languageTag, day.date);
  const rows = day.tasks.map((task) => buildRow(task, formatter));
  return {
    ...buildMessageContent('Nothing due today.', options),
    countText: formatter.formatNumber(day.totalCount),
    lists: mapValues(ROW_COUNTS, (rowCount) => ({
      rows: rows.slice(0, rowCount),
      remainderText:
        day.totalCount > rowCount
          ? `+${formatter.formatNumber(day.totalCount - rowCount)} more`
          : '',
    })),
  };
}

/**
 * Returns an entry for `now`, one for each later midnight of `days`, and a last one that stops the
 * widget from presenting an old day as today. `days` is empty when there is no database.
 */
export function buildWidgetTimeline(days: WidgetDay[], options: TimelineOptions): WidgetEntry[] {
  const closingContent = buildMessageContent('Open Solo CRM to see your tasks.', options);
  const lastDay = days.at(-1);
  if (!lastDay) return [{ date: options.now, content: closingContent }];
  return [
    ...days.map((day, index) => ({
      date: index === 0 ? options.now : parseDateValue(day.date),
      content: buildDayContent(day, options),
    })),
    { date: parseDateValue(addDaysToDate(lastDay.date, 1)), content: closingContent },
  ];
}
