import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { buildCreateChange, type Change } from '../../../domain/changes';
import { formatIsoDate } from '../../../domain/dates';
import type { EntityType } from '../../../domain/entityTypes';
import type { ValuesOf } from '../../../domain/records';

export interface SampleOptions {
  now: Date;
  createId(): string;
  currency: string;
}

/** Collects the changes of one sample database. Dates are offsets in days from `now`. */
export function createSampleBuilder({ now, createId, currency }: SampleOptions) {
  const databaseId = createId();
  const changes: Change[] = [];
  return {
    databaseId,
    changes,
    currency,
    /** Adds a record and returns its id. */
    addRecord<Type extends EntityType>(entityType: Type, values: Partial<ValuesOf<Type>>): string {
      const id = createId();
      changes.push(buildCreateChange(entityType, { id, databaseId }, values));
      return id;
    },
    getDate: (dayOffset: number) => formatIsoDate(addDays(now, dayOffset)),
    getInstant: (dayOffset: number, hours = 10, minutes = 0) =>
      set(addDays(now, dayOffset), { hours, minutes, seconds: 0, milliseconds: 0 }).toISOString(),
  };
}

export type SampleBuilder = ReturnType<typeof createSampleBuilder>;
