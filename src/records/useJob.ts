import { useEffect, useRef, useState } from 'react';
import { ImportFileError } from '../import-export/errors';
import { JobCancelledError, type JobControl } from '../import-export/job';
import { useServices } from '../services/ServicesContext';
import { isDiskFullError } from '../storage/sqlDatabase';

interface JobDescription {
  title: string;
  message: string;
  /** The title of the alert that reports a failure. */
  failureTitle: string;
}

function describeFailure(error: unknown): string {
  if (error instanceof ImportFileError) return error.message;
  // The file system reports a full disk only in the message, as "No space" or "not enough space".
  return isDiskFullError(error) || /\bspace\b/i.test(String(error))
    ? 'This device is out of storage, and nothing was changed. Free up some space, then try again.'
    : 'Something went wrong, and nothing was changed. Try again.';
}

/** Runs one long job at a time. `progress` holds the props of `ProgressState` while it runs. */
export function useJob() {
  const { dialogs } = useServices();
  const [runningJob, setRunningJob] = useState<JobDescription | null>(null);
  const [percentage, setPercentage] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);
  const cancelJob = () => controllerRef.current?.abort();
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Does nothing while another job runs, so a double tap starts one. */
  async function runJob(
    description: JobDescription,
    work: (control: JobControl) => Promise<void>,
  ): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setPercentage(0);
    setRunningJob(description);
    try {
      await work({
        signal: controller.signal,
        onProgress: (fraction) => setPercentage(Math.round(fraction * 100)),
      });
    } catch (error) {
      if (!(error instanceof JobCancelledError))
        void dialogs.showAlert({
          title: description.failureTitle,
          message: describeFailure(error),
        });
    }
    controllerRef.current = null;
    setRunningJob(null);
  }

  const progress = runningJob && {
    title: runningJob.title,
    message: runningJob.message,
    percentage,
    onCancel: cancelJob,
  };
  return { progress, runJob };
}
