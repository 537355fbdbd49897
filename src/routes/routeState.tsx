import { useRoute } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { createRequiredContext } from '../services/requiredContext';

/** The values of each route, by route key and then by name. */
type RouteStates = Map<string, Record<string, unknown>>;

const [RouteStatesContext, useRouteStates] =
  createRequiredContext<RouteStates>('RouteStatesContext');

interface RouteStateProviderProps {
  routes: readonly { key: string }[];
  children: ReactNode;
}

/** Holds the `useRouteState` values of a stack, until their route leaves `routes`. */
export function RouteStateProvider({ routes, children }: RouteStateProviderProps) {
  const [states] = useState<RouteStates>(() => new Map());
  useEffect(() => {
    for (const routeKey of states.keys())
      if (!routes.some(({ key }) => key === routeKey)) states.delete(routeKey);
  }, [states, routes]);
  return <RouteStatesContext value={states}>{children}</RouteStatesContext>;
}

/**
 * `useState` for a stack screen, with a value that lasts as long as its route. A resize moves a list
 * between the stack and the list pane, which remounts it.
 */
export function useRouteState<Value>(name: string, initialValue: Value) {
  const states = useRouteStates();
  const { key: routeKey } = useRoute();
  const [value, setValue] = useState(() => (states.get(routeKey)?.[name] ?? initialValue) as Value);
  useEffect(() => {
    states.set(routeKey, { ...states.get(routeKey), [name]: value });
  }, [states, routeKey, name, value]);
  return [value, setValue] as const;
}
