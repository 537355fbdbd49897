import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { HeaderButton } from './HeaderButton';
import { Screen } from './Screen';

interface SheetScreenProps extends Omit<ComponentProps<typeof Screen>, 'leading'> {
  closeLabel?: string;
  /** The prominent trailing button. */
  confirm?: { label: string; isDisabled?: boolean; onPress(): void };
}

/** The root of a sheet: Cancel at the leading edge, and its confirming action at the trailing edge. */
export function SheetScreen({
  closeLabel = 'Cancel',
  confirm,
  actions,
  ...screenProps
}: SheetScreenProps) {
  const navigation = useNavigation();
  return (
    <Screen
      {...screenProps}
      leading={<HeaderButton label={closeLabel} onPress={() => navigation.goBack()} />}
      actions={confirm ? <HeaderButton {...confirm} isProminent /> : actions}
    />
  );
}
