export interface Clock {
  getNow(): Date;
  /** Returns the IANA name of the time zone that local `Date` methods use. */
  getTimeZone(): string;
}

export const systemClock: Clock = {
  getNow: () => new Date(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
