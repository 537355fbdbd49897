import { buildCallUrl, buildMessageUrl, buildWebsiteUrl } from './externalUrls';

test.each([
  ['(415) 555-0132', 'tel:4155550132'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['555-0132 ext. 12', 'tel:5550132,12'],
])('%s is dialed as %s', (phone, expected) => {
  expect(buildCallUrl(phone)).toBe(expected);
});

test('a message URL has no extension or query', () => {
  expect(buildMessageUrl('555-0132?body=hi x12')).toBe('sms:5550132');
});

test('a website cannot select another scheme', () => {
  expect(buildWebsiteUrl('javascript:alert(1)')).toMatch(/^https:\/\//);
});
