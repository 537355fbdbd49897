import type { RecordType } from '../domain/entityTypes';
import type { DetailType } from './entityRoutes';

export type SettingsParameters = {
  Settings: undefined;
  AppearanceSettings: undefined;
  AreaSettings: undefined;
  CustomFieldTypes: undefined;
  CustomFieldList: { recordType: RecordType };
  /** Without `id`, the form creates a definition. */
  CustomFieldForm: { recordType: RecordType; id?: string };
  Search: undefined;
  /** The matches of one entity type. */
  SearchResults: { entityType: DetailType; searchText: string };
  RecentlyDeleted: undefined;
  DeletedDatabases: undefined;
};
