export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  date: Date;
  /** The record link that a tap opens, if any. */
  url: string | null;
}

/** Local notifications. iOS keeps only the 64 pending ones that were scheduled last. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is undetermined. */
  requestPermission(): Promise<NotificationPermission>;
  getPendingIds(): Promise<string[]>;
  /** Replaces a pending notification with the same id. Rejects if `date` is not in the future. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /**
   * Reports the `url` of each tapped notification once, starting with a tap that had no listener,
   * such as the one that launched the app. Returns the unsubscribe function.
   */
  subscribeToTaps(listener: (url: string | null) => void): () => void;
}
