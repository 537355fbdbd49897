import type { Feature } from '../../routes/screens';
import { DatePickerScreen } from './DatePickerScreen';
import { OptionPickerScreen } from './OptionPickerScreen';
import { RecordPickerScreen } from './RecordPickerScreen';

export const pickersFeature: Feature = {
  sheets: { RecordPicker: RecordPickerScreen },
  appSheets: { OptionPicker: OptionPickerScreen, DatePicker: DatePickerScreen },
};
