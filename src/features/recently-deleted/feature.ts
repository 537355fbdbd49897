import type { Feature } from '../../routes/screens';
import { DeletedDatabasesScreen } from './DeletedDatabasesScreen';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';

export const recentlyDeletedFeature: Feature = {
  screens: { RecentlyDeleted: RecentlyDeletedScreen },
  appSheets: { DeletedDatabases: DeletedDatabasesScreen },
};
