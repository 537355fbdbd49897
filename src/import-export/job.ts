/** Connects a long job to the screen that started it. */
export interface JobControl {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** The number of records that a job handles between two yields to the event loop. */
export const JOB_BATCH_SIZE = 250;

export class JobCancelledError extends Error {
  constructor() {
    super('The job was cancelled through control.signal');
  }
}

/** Reports `fraction`, lets pending events and renders run, and throws if the job was cancelled. */
export async function yieldToEventLoop(control: JobControl, fraction?: number): Promise<void> {
  if (fraction !== undefined) control.onProgress?.(fraction);
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (control.signal?.aborted) throw new JobCancelledError();
}

/** Yields `items` in batches, and yields to the event loop before each batch. */
export async function* iterateBatches<Item>(
  items: readonly Item[],
  control: JobControl,
): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += JOB_BATCH_SIZE) {
    await yieldToEventLoop(control, start / items.length);
    yield items.slice(start, start + JOB_BATCH_SIZE);
  }
}

/** Returns a control for one phase of a job, which reports progress from `start` to `end`. */
export function createPhaseControl(control: JobControl, start: number, end: number): JobControl {
  return {
    signal: control.signal,
    onProgress: (fraction) => control.onProgress?.(start + fraction * (end - start)),
  };
}
