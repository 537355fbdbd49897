import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StoreContext } from '../data/hooks/contexts';
import { NewerFormatError } from '../data/schema';
import { openStore, type Store } from '../data/store';
import { useServices } from '../services/ServicesContext';
import { isDiskFullError } from '../storage/sqlDatabase';
import { FatalErrorScreen } from './FatalErrorScreen';

function describeOpenError(error: unknown): string {
  if (error instanceof NewerFormatError)
    return 'It was saved by a newer version of Solo CRM. Update the app to open it.';
  if (isDiskFullError(error))
    return 'This device is out of storage. Free up some space, then try again.';
  return 'Nothing has been changed or erased. Try again, or restart your device.';
}

/** Opens the store. If that fails it offers Retry, and never substitutes an empty one. */
export function StoreProvider({
  onOpen,
  children,
}: {
  onOpen?(store: Store): void;
  children: ReactNode;
}) {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ store: Store } | { error: unknown } | null>(null);

  const handleOpen = useEffectEvent((store: Store) => {
    onOpen?.(store);
    setResult({ store });
  });

  useEffect(() => {
    const opening = openStore(services);
    opening.then(
      (store) => handleOpen(store),
      (error: unknown) => setResult({ error }),
    );
    return () =>
      void opening.then(
        (store) => store.close(),
        () => undefined,
      );
  }, [services, attemptCount]);

  function retry() {
    setResult(null);
    setAttemptCount(attemptCount + 1);
  }

  if (!result) return null;
  if ('error' in result)
    return (
      <FatalErrorScreen
        title="Your data couldn’t be opened"
        message={describeOpenError(result.error)}
        onRetry={retry}
      />
    );
  return <StoreContext value={result.store}>{children}</StoreContext>;
}
