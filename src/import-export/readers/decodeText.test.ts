import { decodeText } from './decodeText';

test('a long Windows-1252 file is decoded when its only accents are at the end', () => {
  const text = `${'Jane,Smith,Main Street\n'.repeat(10_000)}René,Müller,Rue de l'Église\n`;

  expect(decodeText(new Uint8Array(Buffer.from(text, 'latin1')))).toBe(text);
});

test('a UTF-8 file with only three accented letters is decoded as UTF-8', () => {
  const text =
    'Nombre del activo;Número de serie;Cliente;Fecha de compra;Fin de garantía;Estado;Observaciones\n' +
    'Impresora;00123;Ibérica SL;15 de enero de 2024;31-ene-27;Dado de baja;x\n';

  expect(decodeText(new TextEncoder().encode(text))).toBe(text);
});

test('a long UTF-8 file is decoded when its only accents are at the end', () => {
  const text = `${'Jane,Smith,Main Street\n'.repeat(20_000)}René,Müller,Rue de l'Église\n`;

  expect(decodeText(new TextEncoder().encode(text))).toBe(text);
});

const CONTACT_TEXT = 'Name,Company\nRené Müller,Société Générale\n';

test.each([
  ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${CONTACT_TEXT}`)],
  ['UTF-16LE with a byte order mark', Buffer.from(`\uFEFF${CONTACT_TEXT}`, 'utf16le')],
  ['UTF-16BE with a byte order mark', Buffer.from(`\uFEFF${CONTACT_TEXT}`, 'utf16le').swap16()],
  ['UTF-16LE', Buffer.from(CONTACT_TEXT, 'utf16le')],
  ['UTF-16BE', Buffer.from(CONTACT_TEXT, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from(CONTACT_TEXT, 'latin1')],
])('a short file in %s is decoded', (_encoding, buffer) => {
  expect(decodeText(new Uint8Array(buffer))).toBe(CONTACT_TEXT);
});

test.each([
  ['Windows-1251', 'c8e2e0ed20cfe5f2f0eee22c20cceef1eae2e0', 'Иван Петров, Москва'],
  ['Shift_JIS', '8e52936391be98592c8a948eae89ef8ed082b382ad82e7', '山田太郎,株式会社さくら'],
])('a file in %s is decoded', (_encoding, hexBytes, expectedText) => {
  expect(decodeText(new Uint8Array(Buffer.from(hexBytes, 'hex')))).toBe(expectedText);
});

describe('text that starts with the signature of a bitmap', () => {
  const text = `BMW dealers\n${CONTACT_TEXT}`;

  test('is decoded in UTF-8', () => {
    expect(decodeText(new TextEncoder().encode(text))).toBe(text);
  });

  test('is refused in Windows-1252, instead of losing its accents', () => {
    expect(() => decodeText(new Uint8Array(Buffer.from(text, 'latin1')))).toThrow(
      'save it as UTF-8',
    );
  });
});
