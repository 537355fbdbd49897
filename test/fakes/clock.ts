import { systemClock, type Clock } from '../../src/services/clock';

export interface FakeClock extends Clock {
  setNow(now: Date | string): void;
  advance(milliseconds: number): void;
}

/** A clock that moves only when told to. It starts on Tuesday, January 12, 2027 at 09:41 local time. */
export function createFakeClock(): FakeClock {
  let epochMilliseconds = new Date(2027, 0, 12, 9, 41).getTime();
  return {
    getNow: () => new Date(epochMilliseconds),
    getTimeZone: systemClock.getTimeZone,
    setNow: (now) => {
      epochMilliseconds = new Date(now).getTime();
    },
    advance: (milliseconds) => {
      epochMilliseconds += milliseconds;
    },
  };
}
