import { v7 as createUuid } from 'uuid';
import type { Clock } from './clock';

const UUID_BYTE_COUNT = 16;

/**
 * Returns a function that creates version 7 UUIDs. They start with the time, so SQLite appends
 * them to its indexes on ids instead of rewriting a page per record.
 */
export function createIdGenerator(
  getRandomValues: (bytes: Uint8Array<ArrayBuffer>) => Uint8Array,
  clock: Pick<Clock, 'getNow'>,
): () => string {
  return () =>
    createUuid({
      msecs: clock.getNow().getTime(),
      random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)),
    });
}
