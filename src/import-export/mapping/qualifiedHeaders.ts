import { parseAliases } from './headerKeys';

/** Email, phone and address headers are a base word with qualifiers: "Business Phone 2". */
const BASE_WORDS = {
  email: `email, email address, email addresses, emails, mail, e-mail-adresse, adresse e-mail,
    adresse de messagerie, adresse mail, courriel, correo, correo electrónico,
    dirección de correo electrónico, dirección de correo, dirección del correo electrónico`,
  phone: `phone, phones, telephone, tel, telefon, teléfono, numéro de téléphone, número de teléfono,
    telefonnummer, rufnummer`,
  mobile: `mobile, cell, cellphone, mobil, mobiltelefon, mobilnummer, handy, handynummer, portable, móvil,
    celular, número de móvil`,
  fax: 'fax, telefax, faxnummer, télécopie',
  formatted: `address, formatted, full address, full combined address, postal address, adresse,
    anschrift, dirección`,
  street: `street, street address, street road name, address line, extended address, po box, house number,
    apartment suite no, straße, hausnummer, postfach, rue, boîte postale, calle, apartado postal`,
  city: 'city, town, city town village locality, ort, stadt, ville, ciudad, localidad, población',
  region: `state, province, state province, state region, state county, region, county, bundesland,
    bundesland kanton, dép région, provincia, provincia o estado`,
  postalCode: `zip, zip code, postal code, postcode, zip postal code, code, plz, postleitzahl, code postal,
    código postal, cp`,
  country: 'country, country region, land, land region, pays, pays région, país, país o región',
};

/** Qualifiers by the label that they give a value, in order of preference for the primary value. */
const QUALIFIERS = {
  '': `primary, main, default, number, no, value, address, of address, haupt, principal, principale`,
  Work: `work, business, office, direct, geschäftlich, arbeit, büro, bureau, professionnel,
    professionnelle, travail, trabajo, del trabajo, de trabajo, oficina`,
  Mailing: 'mailing',
  Billing: 'billing, rechnung, de facturation, de facturación',
  Mobile: 'mobile, cell, mobil, portable, móvil',
  Home: `home, personal, private, privat, domicile, personnel, personnelle, particular, casa, de casa`,
  Shipping: 'shipping, de livraison, de envío',
  Other: `other, secondary, alternate, alternative, additional, weitere, weiterer, weiteres, weiteres r,
    weiteres e, autre, otro, otra`,
  Company: 'company, firma, société',
  Assistant: "assistant, assistant's, asst, assistent",
  Car: 'car, auto',
};

type HeaderBase = keyof typeof BASE_WORDS;

export interface QualifiedHeader {
  base: HeaderBase;
  label: string;
  /** Lower values are preferred. */
  rank: number;
  /** The position in a numbered series such as "Address 2 - City", or an empty string. */
  seriesNumber: string;
}

const LABELS = Object.keys(QUALIFIERS);
const labelsByQualifier = new Map(
  Object.entries(QUALIFIERS).flatMap(([label, words]) =>
    parseAliases(words).map((word) => [word, label] as const),
  ),
);

function buildAlternation(words: string[]): string {
  return words.sort((left, right) => right.length - left.length).join('|');
}

const QUALIFIER = buildAlternation([...labelsByQualifier.keys()]);
const QUALIFIER_RUN = `((?:${QUALIFIER}|\\d){0,4})`;
const BASE_PATTERNS = Object.entries(BASE_WORDS).map(([base, words]) => ({
  base: base as HeaderBase,
  pattern: new RegExp(
    `^${QUALIFIER_RUN}(?:${buildAlternation(parseAliases(words))})${QUALIFIER_RUN}$`,
  ),
}));

/** Returns null unless `headerKey` names an email address, a phone number or part of an address. */
export function parseQualifiedHeader(headerKey: string): QualifiedHeader | null {
  // Zoho's "Billing Code" is a postal code, but a bare "Code" is not.
  if (headerKey === 'code') return null;
  for (const { base, pattern } of BASE_PATTERNS) {
    const match = pattern.exec(headerKey);
    if (!match) continue;
    const qualifiers = `${match[1]} ${match[2]}`.match(new RegExp(QUALIFIER, 'g')) ?? [];
    const qualifierLabel = qualifiers.map((word) => labelsByQualifier.get(word)).find(Boolean);
    const label = qualifierLabel ?? (base === 'mobile' ? 'Mobile' : '');
    return {
      base,
      label: base === 'fax' ? `${label} Fax`.trim() : label,
      rank: LABELS.indexOf(label) + (base === 'fax' ? LABELS.length : 0),
      seriesNumber: /^address(\d)[a-z]/.exec(headerKey)?.[1] ?? '',
    };
  }
  return null;
}
