import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Observable } from 'rxjs';
import type { Store } from '../store';
import { useStore } from './contexts';

export interface LiveQueryResult<Data> {
  /** Undefined until the first result. After the arguments change, it is the previous result. */
  data: Data | undefined;
  /** False while `data` belongs to earlier arguments. */
  isCurrent: boolean;
  error: unknown;
  retry(): void;
}

interface Snapshot<Data> {
  key?: string;
  data?: Data;
  error?: unknown;
}

/**
 * Subscribes to `observe(store, ...parameters)`. `observe` must be a module-level function, and
 * `parameters` must be JSON: a change to their text starts a new subscription.
 */
export function useLiveQuery<Parameters extends unknown[], Data>(
  observe: (store: Store, ...parameters: Parameters) => Observable<Data>,
  ...parameters: Parameters
): LiveQueryResult<Data> {
  const store = useStore();
  const [attemptCount, setAttemptCount] = useState(0);
  const [snapshot, setSnapshot] = useState<Snapshot<Data>>({});
  const key = JSON.stringify([attemptCount, parameters]);
  const createObservable = useEffectEvent(() => observe(store, ...parameters));

  useEffect(() => {
    const subscription = createObservable().subscribe({
      next: (data) =>
        setSnapshot((previous) =>
          previous.key === key && isEqual(previous.data, data) ? previous : { key, data },
        ),
      error: (error: unknown) => setSnapshot({ key, error }),
    });
    return () => subscription.unsubscribe();
  }, [store, observe, key]);

  const isCurrent = snapshot.key === key;
  return {
    data: snapshot.data,
    isCurrent,
    error: isCurrent ? snapshot.error : undefined,
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
