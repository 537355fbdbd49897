import type { Feature } from '../../routes/screens';
import { AppearanceScreen } from './AppearanceScreen';
import { AreaSettingsScreen } from './AreaSettingsScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsFeature: Feature = {
  screens: {
    Settings: SettingsScreen,
    AppearanceSettings: AppearanceScreen,
    AreaSettings: AreaSettingsScreen,
  },
};
