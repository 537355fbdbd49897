/** Returns the characters of `phone` that can be dialed. An extension follows a pause. */
function getDialString(phone: string): string {
  return phone
    .replace(/^(\+\d+\s*)\(0\)/, '$1')
    .replace(/(ext\.?|x|#)\s*(?=\d+\s*$)/i, ',')
    .replace(/[^\d+,]/g, '');
}

export function buildCallUrl(phone: string): string {
  return `tel:${getDialString(phone)}`;
}

export function buildMessageUrl(phone: string): string {
  return `sms:${getDialString(phone).replace(/,.*/, '')}`;
}

/** Returns an http or https URL. `website` can never select another scheme. */
export function buildWebsiteUrl(website: string): string {
  return /^https?:\/\//i.test(website) ? website : `https://${website}`;
}
