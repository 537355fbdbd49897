import type { Feature } from '../../routes/screens';
import { WidgetJob } from './WidgetJob';
import { WidgetSettingsScreen } from './WidgetSettingsScreen';

export const widgetFeature: Feature = {
  screens: { WidgetSettings: WidgetSettingsScreen },
  appJobs: [WidgetJob],
};
