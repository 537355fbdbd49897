import { WidgetPreview } from '../../src/features/widget/WidgetPreview';
import type { WidgetContent, WidgetService } from '../../src/services/widget';
import { Card } from '../../src/ui/Card';
import { Row } from '../../src/ui/Row';
import { Group } from '../../src/ui/Section';
import { presentSystemSheet, SystemSheet } from '../controls/SystemSheet';
import type { PreviewCoreServices } from './coreServices';

/** Resolves with the link of the tapped task, or with null. */
function presentHomeScreen(content: WidgetContent) {
  return presentSystemSheet<string | null>((close) => (
    <SystemSheet title="Home Screen" closeLabel="Done" onClose={() => close(null)}>
      <WidgetPreview content={content} size="medium" />
      <Group title="Tap a task in the widget">
        <Card>
          {content.lists.medium.rows.map(({ url, title }) => (
            <Row key={url} title={title} hasChevron onPress={() => close(url)} />
          ))}
        </Card>
      </Group>
    </SystemSheet>
  ));
}

/** With `?widget` in the address, shows the first timeline on a stand-in of the Home Screen. */
export function createPreviewWidget({ linking }: PreviewCoreServices): WidgetService {
  let shouldPresent = new URLSearchParams(location.search).has('widget');
  return {
    updateTimeline([entry]) {
      if (!shouldPresent || !entry) return;
      shouldPresent = false;
      void presentHomeScreen(entry.content).then((url) => url && linking.emit(url));
    },
  };
}
