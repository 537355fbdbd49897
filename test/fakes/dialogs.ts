import { useSyncExternalStore } from 'react';
import type { DialogRequest, Dialogs } from '../../src/services/dialogs';

export interface OpenDialog {
  kind: 'alert' | 'actionSheet';
  request: DialogRequest<string>;
  close(value: string | null): void;
}

/** Queues dialogs as UIKit does. A host component shows the first with `useOpenDialog`. */
export function createDialogQueue() {
  const queue: OpenDialog[] = [];
  const listeners = new Set<() => void>();
  const notifyListeners = () => listeners.forEach((listener) => listener());

  function showDialog<Value extends string>(
    kind: OpenDialog['kind'],
    request: DialogRequest<Value>,
  ): Promise<Value | null> {
    return new Promise((resolve) => {
      const close = (value: string | null) => {
        queue.shift();
        notifyListeners();
        resolve(value as Value | null);
      };
      queue.push({ kind, request, close });
      notifyListeners();
    });
  }

  const dialogs: Dialogs = {
    showAlert: (request) => showDialog('alert', request),
    showActionSheet: (request) => showDialog('actionSheet', request),
  };
  return {
    ...dialogs,
    getOpenDialog: (): OpenDialog | undefined => queue[0],
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type DialogQueue = ReturnType<typeof createDialogQueue>;

export function useOpenDialog(queue: DialogQueue): OpenDialog | undefined {
  return useSyncExternalStore(queue.subscribe, queue.getOpenDialog);
}
