export type SyncParameters = {
  SyncSettings: undefined;
};
