export interface DialogAction<Value extends string> {
  value: Value;
  label: string;
  isDestructive?: boolean;
}

export interface DialogRequest<Value extends string> {
  title: string;
  message?: string;
  actions?: DialogAction<Value>[];
  /** Defaults to "Cancel", or to "OK" when there are no `actions`. */
  cancelLabel?: string;
}

/** Each method resolves with the chosen action's `value`, or with null on cancel. */
export interface Dialogs {
  showAlert<Value extends string>(request: DialogRequest<Value>): Promise<Value | null>;
  showActionSheet<Value extends string>(request: DialogRequest<Value>): Promise<Value | null>;
}

export function getCancelLabel({ actions, cancelLabel }: DialogRequest<string>): string {
  return cancelLabel ?? (actions?.length ? 'Cancel' : 'OK');
}
