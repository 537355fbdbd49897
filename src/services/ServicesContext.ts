import { useEffect, useEffectEvent } from 'react';
import { createRequiredContext } from './requiredContext';
import type { Services } from './services';
import type { LifecycleState } from './system';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');

/** Calls `listener` each time the app enters `expectedState`. */
export function useLifecycleEvent(expectedState: LifecycleState, listener: () => void): void {
  const { lifecycle } = useServices();
  const handleChange = useEffectEvent((state: LifecycleState) => {
    if (state === expectedState) listener();
  });
  useEffect(() => lifecycle.subscribe((state) => handleChange(state)), [lifecycle]);
}
