import { data as currencies } from 'currency-codes';
import { Row } from '../../ui/Row';
import { usePickers } from '../usePickers';
import { FieldFrame } from './FieldFrame';

const OPTIONS = currencies.map(({ code, currency }) => ({
  value: code,
  label: currency,
  detail: code,
}));

export function CurrencyInput({ path, label }: { path: string; label: string }) {
  const { pickOption } = usePickers();
  return (
    <FieldFrame<string> path={path}>
      {({ value, setValue }) => (
        <Row
          title={label}
          trailing={value}
          hasChevron
          hasSeparator={false}
          onPress={async () =>
            setValue(
              (await pickOption({ title: label, options: OPTIONS, selectedValue: value })) ?? value,
            )
          }
        />
      )}
    </FieldFrame>
  );
}
