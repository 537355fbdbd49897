import type { LinkedRecord } from '../data/links';
import type { EntityType } from '../domain/entityTypes';

let pressedRecord: { id: string } | undefined;

/** Offers a row's record to the detail that the same event opens. It expires before it can be stale. */
export function setPressedRecord(record: { id: string }): void {
  pressedRecord = record;
  setTimeout(() => (pressedRecord = undefined));
}

export function getPressedRecord<Type extends EntityType>(id: string) {
  return pressedRecord?.id === id ? (pressedRecord as LinkedRecord<Type>) : undefined;
}
