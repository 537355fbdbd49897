export type SettingsParameters = {
  Settings: undefined;
  AppearanceSettings: undefined;
  AreaSettings: undefined;
  Search: undefined;
  RecentlyDeleted: undefined;
};
