import { useState } from 'react';
import { formatIsoDate, parseDateValue } from '../../domain/dates';
import { useCloseWithResult } from '../../routes/screenResults';
import type { ScreenProps } from '../../routes/screens';
import { useServices } from '../../services/ServicesContext';
import { Card } from '../../ui/Card';
import { ScrollContent } from '../../ui/ScrollContent';
import { SheetScreen } from '../../ui/SheetScreen';

export function DatePickerScreen({ route }: ScreenProps<'DatePicker'>) {
  const { title, initialDate, requestId } = route.params;
  const { controls } = useServices();
  const closeWithResult = useCloseWithResult(requestId);
  const [date, setDate] = useState(() => parseDateValue(initialDate));
  return (
    <SheetScreen
      title={title}
      confirm={{ label: 'Done', onPress: () => closeWithResult(formatIsoDate(date)) }}
    >
      <ScrollContent>
        <Card isPadded>
          <controls.DatePicker label={title} mode="date" value={date} onChange={setDate} />
        </Card>
      </ScrollContent>
    </SheetScreen>
  );
}
