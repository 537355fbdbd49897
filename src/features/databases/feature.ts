import type { Feature } from '../../routes/screens';
import { DatabaseFormScreen } from './DatabaseFormScreen';
import { DatabasePickerScreen } from './DatabasePickerScreen';
import { DeleteDatabaseScreen } from './DeleteDatabaseScreen';

export const databasesFeature: Feature = {
  sheets: { DatabasePicker: DatabasePickerScreen },
  appSheets: { DatabaseForm: DatabaseFormScreen, DeleteDatabase: DeleteDatabaseScreen },
};
