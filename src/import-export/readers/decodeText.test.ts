import { decodeText } from './decodeText';

test('a long Windows-1252 file is decoded when its only accents are at the end', () => {
  const text = `${'Jane,Smith,Main Street\n'.repeat(10_000)}René,Müller,Rue de l'Église\n`;

  expect(decodeText(new Uint8Array(Buffer.from(text, 'latin1')))).toBe(text);
});
