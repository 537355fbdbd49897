import type { Feature } from '../../routes/screens';
import { AssetDetailScreen } from './AssetDetailScreen';
import { AssetFormScreen } from './AssetFormScreen';
import { AssetListScreen } from './AssetListScreen';

export const assetsFeature: Feature = {
  screens: { AssetList: AssetListScreen, AssetDetail: AssetDetailScreen },
  sheets: { AssetForm: AssetFormScreen },
};
