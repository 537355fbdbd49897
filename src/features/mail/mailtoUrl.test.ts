import { buildMailtoUrl } from './mailtoUrl';

const MESSAGE = { address: 'maya@northwind.example', subject: '', body: '' };

test('a subject cannot add a header', () => {
  expect(buildMailtoUrl({ ...MESSAGE, subject: 'Q&bcc=x\r\ncc: y' })).toBe(
    'mailto:maya@northwind.example?subject=Q%26bcc%3Dx%20cc%3A%20y&body=',
  );
});

test('an address cannot add a header', () => {
  expect(buildMailtoUrl({ ...MESSAGE, address: 'a?bcc=b@c.example' })).toBe(
    'mailto:a%3Fbcc%3Db@c.example?subject=&body=',
  );
});

test('line breaks in the body become CRLF', () => {
  expect(buildMailtoUrl({ ...MESSAGE, body: 'a\nb' })).toMatch(/&body=a%0D%0Ab$/);
});
