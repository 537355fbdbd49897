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
