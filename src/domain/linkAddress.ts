import { buildCallUrl, buildWebsiteUrl } from './externalUrls';
import { emailSchema } from './fields';
import { isAllowedLinkUrl } from './richText';

const PHONE_PATTERN = /^\+?[\d\s().-]*\d{3}[\d\s().-]*$/;
const WEBSITE_PATTERN = /^[^\s:/@.]+(\.[^\s:/@.]+)+(:\d+)?([/?#]\S*)?$/;

/** Returns the URL for a typed website, email address or phone number, or null for other text. */
export function parseLinkAddress(text: string): string | null {
  const address = text.trim();
  if (isAllowedLinkUrl(address)) return address;
  if (PHONE_PATTERN.test(address)) return buildCallUrl(address);
  if (WEBSITE_PATTERN.test(address)) return buildWebsiteUrl(address);
  return emailSchema.safeParse(address).success ? `mailto:${address}` : null;
}
