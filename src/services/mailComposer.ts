export interface MailMessage {
  address: string;
  subject: string;
  /** Plain text. */
  body: string;
}

/** `saved` means that the mail app kept its own draft. */
export type ComposeResult = 'sent' | 'saved' | 'cancelled' | 'undetermined';

/** The system's mail composer, which works only with an account in Apple Mail. */
export interface MailComposer {
  hasAccount(): Promise<boolean>;
  /** Resolves when the composer closes. Rejects without an account, or if sending fails. */
  compose(message: MailMessage): Promise<ComposeResult>;
}
