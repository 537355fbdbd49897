import type { IsoDate } from '../domain/dates';
import { useNavigator } from '../routes/NavigatorContext';
import { requestScreenResult } from '../routes/screenResults';
import type { ScreenParameters } from '../routes/screens';

/** Each picker resolves with the choice, with null for "None", or with undefined on cancel. */
export function usePickers() {
  const { openScreen } = useNavigator();
  return {
    pickRecord: (parameters: Omit<ScreenParameters['RecordPicker'], 'requestId'>) =>
      requestScreenResult((requestId) => openScreen('RecordPicker', { ...parameters, requestId })),
    pickOption: (parameters: Omit<ScreenParameters['OptionPicker'], 'requestId'>) =>
      requestScreenResult((requestId) => openScreen('OptionPicker', { ...parameters, requestId })),
    pickDate: (title: string, initialDate: IsoDate) =>
      requestScreenResult((requestId) =>
        openScreen('DatePicker', { title, initialDate, requestId }),
      ),
  };
}
