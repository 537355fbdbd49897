import { useRoute } from '@react-navigation/native';
import pick from 'lodash/pick';
import {
  useCallback,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { createRequiredContext } from '../services/requiredContext';

/** The values of each route, by route key and then by name. */
type RouteStates = Record<string, Record<string, unknown>>;

const [RouteStatesContext, useRouteStates] = createRequiredContext<{
  states: RouteStates;
  setStates: Dispatch<SetStateAction<RouteStates>>;
}>('RouteStatesContext');

interface RouteStateProviderProps {
  routes: readonly { key: string }[];
  children: ReactNode;
}

/** Holds the `useRouteState` values of a stack, until their route leaves `routes`. */
export function RouteStateProvider({ routes, children }: RouteStateProviderProps) {
  const [states, setStates] = useState<RouteStates>({});
  const routeKeys = routes.map(({ key }) => key);
  if (Object.keys(states).some((key) => !routeKeys.includes(key)))
    setStates(pick(states, routeKeys));
  const context = useMemo(() => ({ states, setStates }), [states]);
  return <RouteStatesContext value={context}>{children}</RouteStatesContext>;
}

/**
 * `useState` for a stack screen, with a value that belongs to its route. It survives a resize,
 * which remounts a list as it moves between the stack and the list pane.
 */
export function useRouteState<Value>(name: string, initialValue: Value) {
  const { states, setStates } = useRouteStates();
  const { key: routeKey } = useRoute();
  const setValue = useCallback(
    (value: Value) =>
      setStates((latest) => ({ ...latest, [routeKey]: { ...latest[routeKey], [name]: value } })),
    [setStates, routeKey, name],
  );
  return [(states[routeKey]?.[name] ?? initialValue) as Value, setValue] as const;
}
