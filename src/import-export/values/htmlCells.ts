import { sanitizeHtml } from '../../domain/richText';
import { convertHtmlToText } from '../../domain/text';

const MARKUP = /<br\s*\/?>|<\/(p|div|li|span|a|b|i|strong|em)>|&nbsp;/i;
const LINK = /<a href="([^"]+)">(.*?)<\/a>/gs;

/** Returns the text of a note that HubSpot or Pipedrive exported as HTML. Other text is unchanged. */
export function convertHtmlCell(cell: string): string {
  if (!MARKUP.test(cell)) return cell;
  const html = sanitizeHtml(cell).replace(LINK, (_link, url: string, text: string) =>
    url.includes(text) ? url.replace(/^(mailto|tel):/, '') : `${text} (${url})`,
  );
  return convertHtmlToText(html);
}
