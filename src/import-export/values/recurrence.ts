import type { Recurrence } from '../../domain/recurrence';

export function formatRecurrence({ frequency, anchorDate }: Recurrence): string {
  return `${frequency} from ${anchorDate}`;
}

/** The inverse of `formatRecurrence`. The task's schema validates the result. */
export function parseRecurrence(text: string): Record<keyof Recurrence, string> | null {
  const [, frequency, anchorDate] = /^(\w+) from (\d{4}-\d{2}-\d{2})$/i.exec(text) ?? [];
  return frequency && anchorDate ? { frequency: frequency.toLowerCase(), anchorDate } : null;
}
