import { escapeAttrValue, FilterXSS } from 'xss';
import { convertHtmlToText } from './text';

const TAGS_WITHOUT_ATTRIBUTES =
  'p div br h1 h2 h3 h4 h5 h6 blockquote strong b em i u s del code'.split(' ');

/** Keeps the text of adjacent cells and rows apart when their tags are removed. */
const CLOSING_TAG_REPLACEMENTS = new Map([
  ['td', ' '],
  ['th', ' '],
  ['tr', '<br>'],
]);

const PREVIEW_HTML_LENGTH = 1000;

/** Returns whether rich text may link to `url`: only http, https, mailto and tel are allowed. */
export function isAllowedLinkUrl(url: string): boolean {
  return /^(https?:\/\/|mailto:|tel:)\S/i.test(url);
}

const htmlFilter = new FilterXSS({
  whiteList: {
    ...Object.fromEntries(TAGS_WITHOUT_ATTRIBUTES.map((tag) => [tag, []])),
    a: ['href'],
    ol: ['start'],
    ul: ['data-type'],
    li: ['data-type', 'data-checked'],
  },
  stripIgnoreTagBody: ['script', 'style', 'title'],
  onIgnoreTag: (tag, _html, { isClosing }) =>
    (isClosing && CLOSING_TAG_REPLACEMENTS.get(tag)) || '',
  onTagAttr: (_tag, name, value) => (name === 'href' && !isAllowedLinkUrl(value) ? '' : undefined),
  // The default rejects an upper-case scheme, and `onTagAttr` has already checked each URL.
  safeAttrValue: (_tag, _name, value) => escapeAttrValue(value),
});

/** Returns `html` with only text formatting and allowed links: nothing that runs or loads. */
export function sanitizeHtml(html: string): string {
  return htmlFilter.process(html);
}

/** Returns the first line of the text of `html`. */
export function getHtmlPreview(html: string): string {
  const htmlStart = html.slice(0, PREVIEW_HTML_LENGTH).replace(/<[^>]*$/, '');
  return convertHtmlToText(sanitizeHtml(htmlStart.replace(/\s+/g, ' '))).split('\n')[0] ?? '';
}

/** Returns whether `html` has no text. An emptied editor still holds a paragraph. */
export function isBlankHtml(html: string): boolean {
  return convertHtmlToText(html) === '';
}
