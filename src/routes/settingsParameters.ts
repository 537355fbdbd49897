export type SettingsParameters = {
  Settings: undefined;
  Search: undefined;
  RecentlyDeleted: undefined;
};
