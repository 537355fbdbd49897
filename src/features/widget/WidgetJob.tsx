import { useEffect } from 'react';
import { useLifecycleEvent, useServices } from '../../services/ServicesContext';
import { useWidgetTimeline } from './useWidgetTimeline';

/** Publishes the widget's timeline after each change to what it shows. */
export function WidgetJob() {
  const { widget } = useServices();
  const { entries, error, retry } = useWidgetTimeline();
  useLifecycleEvent('foreground', () => Boolean(error) && retry());
  useEffect(() => {
    if (entries) widget.updateTimeline(entries);
  }, [widget, entries]);
  return null;
}
