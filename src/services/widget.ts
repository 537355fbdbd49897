export type WidgetSize = 'small' | 'medium' | 'large';

export interface WidgetRow {
  title: string;
  customer: string;
  dueText: string;
  isOverdue: boolean;
  url: string;
}

/**
 * Everything that the widget draws. It is stored as a property list, which cannot hold null, so
 * absent text is an empty string.
 */
export interface WidgetContent {
  title: string;
  databaseName: string;
  countText: string;
  /** Shown instead of the rows when there are none. */
  message: string;
  accent: { light: string; dark: string };
  lists: Record<WidgetSize, { rows: WidgetRow[]; remainderText: string }>;
}

export interface WidgetEntry {
  /** The widget shows `content` from this instant until the next entry's. */
  date: Date;
  content: WidgetContent;
}

export interface WidgetService {
  /** Replaces the timeline in the app group, and reloads the widget. */
  updateTimeline(entries: WidgetEntry[]): void;
}
