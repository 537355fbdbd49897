import type { WidgetEntry, WidgetService } from '../../src/services/widget';

export function createFakeWidget() {
  const widget = {
    entries: [] as WidgetEntry[],
    updateTimeline(entries: WidgetEntry[]) {
      widget.entries = entries;
    },
  };
  return widget satisfies WidgetService;
}
