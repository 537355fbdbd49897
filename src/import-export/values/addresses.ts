import type { LabeledValue } from '../../services/deviceContacts';

/** Returns one text for the `address` field. Several addresses are each headed by their label. */
export function joinAddresses(addresses: readonly LabeledValue[]): string {
  const distinctAddresses = addresses.filter(
    ({ value }, index) => value && addresses.findIndex((other) => other.value === value) === index,
  );
  return distinctAddresses
    .map(({ label, value }) =>
      label && distinctAddresses.length > 1 ? `${label}:\n${value}` : value,
    )
    .join('\n\n');
}
