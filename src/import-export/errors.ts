/** Refuses a whole file. `message` and `details` are on-screen text. */
export class ImportFileError extends Error {
  readonly details: readonly string[];

  constructor(message: string, details: readonly string[] = []) {
    super(message);
    this.details = details;
  }
}

/** Skips one row. `message` is on-screen text. */
export class RowError extends Error {}

const MAX_QUOTED_LENGTH = 60;

/** Returns `value` in quotation marks, shortened for a message. */
export function quoteValue(value: string): string {
  return `“${value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value}”`;
}
