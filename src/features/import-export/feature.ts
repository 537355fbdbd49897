import type { Feature } from '../../routes/screens';
import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';

export const importExportFeature: Feature = {
  sheets: { Export: ExportScreen },
  appSheets: { Import: ImportScreen },
};
