import type { Feature } from '../../routes/screens';
import { CustomFieldFormScreen } from './CustomFieldFormScreen';
import { CustomFieldListScreen } from './CustomFieldListScreen';
import { CustomFieldTypesScreen } from './CustomFieldTypesScreen';

export const customFieldsFeature: Feature = {
  screens: { CustomFieldTypes: CustomFieldTypesScreen, CustomFieldList: CustomFieldListScreen },
  sheets: { CustomFieldForm: CustomFieldFormScreen },
};
