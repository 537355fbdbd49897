import { useNavigation } from '@react-navigation/native';
import uniqueId from 'lodash/uniqueId';
import { useEffect } from 'react';

/** Route parameters must be serializable, so a sheet finds its caller's callback by request id. */
const resolvers = new Map<string, (result: string | null | undefined) => void>();

/**
 * Calls `openSheet` with a request id, and resolves with the sheet's result: a value, null when the
 * user chose "None", or undefined when they cancelled.
 */
export function requestScreenResult(
  openSheet: (requestId: string) => void,
): Promise<string | null | undefined> {
  const requestId = uniqueId('request');
  return new Promise((resolve) => {
    resolvers.set(requestId, resolve);
    openSheet(requestId);
  });
}

function resolveRequest(requestId: string | undefined, result: string | null | undefined): void {
  if (requestId === undefined) return;
  resolvers.get(requestId)?.(result);
  resolvers.delete(requestId);
}

/** Returns the function that closes this sheet with a result. Closing it any other way cancels. */
export function useCloseWithResult(requestId: string | undefined): (result: string | null) => void {
  const navigation = useNavigation();
  useEffect(() => () => resolveRequest(requestId, undefined), [requestId]);
  return (result) => {
    if (navigation.isFocused()) navigation.goBack();
    resolveRequest(requestId, result);
  };
}
