import type { MailMessage } from '../../services/mailComposer';

/** Returns an RFC 6068 URL. No text in `message` can add a recipient or a header. */
export function buildMailtoUrl({ address, subject, body }: MailMessage): string {
  const recipient = encodeURIComponent(address).replace('%40', '@');
  const encodedSubject = encodeURIComponent(subject.replace(/[\r\n]+/g, ' '));
  const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
  return `mailto:${recipient}?subject=${encodedSubject}&body=${encodedBody}`;
}
