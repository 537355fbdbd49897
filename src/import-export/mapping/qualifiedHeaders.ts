import { parseAliases } from './headerKeys';

/** Email, phone and address headers are a base word with qualifiers: "Business Phone 2". */
const BASE_WORDS = {
  email: `email, email address, email addresses, emails, mail, e-mail-adresse, adresse e-mail,
    adresse de messagerie, adresse mail, courriel, correo, correo electrónico,
    dirección de correo electrónico, dirección de correo, dirección del correo electrónico,
    adresse de courrier, adresse électronique, adresse courriel, adresse de courriel`,
  phone: `phone, phones, telephone, tel, telefon, teléfono, numéro de téléphone,
    número de teléfono, telefonnummer, rufnummer, phone numbers, telefonnr, n° de téléphone,
    nº de teléfono, téléphones, teléfonos`,
  mobile: `mobile, cell, cellphone, mobil, mobiltelefon, mobilnummer, handy, handynummer,
    portable, móvil, celular, número de móvil, gsm`,
  fax: 'fax, telefax, faxnummer, télécopie',
  formatted: `address, formatted, full address, full combined address, postal address, adresse,
    anschrift, dirección, adresse postale, dirección postal`,
  street: `street, street address, street road name, address line, extended address, po box,
    apartment suite no, straße, postfach, rue, boîte postale, calle, apartado postal, adresszeile,
    straße und hausnummer, straße nr, str`,
  houseNumber: 'house number, hausnummer, hausnr',
  city: 'city, town, city town village locality, ort, stadt, ville, ciudad, localidad, población',
  region: `state, province, state province, state region, state county, region, county,
    bundesland, bundesland kanton, dép région, provincia, provincia o estado, bundesland region,
    région province, état région, état province, estado o región, estado región, estado provincia,
    estado o provincia`,
  postalCode: `zip, zip code, postal code, postcode, zip postal code, code, plz, postleitzahl, code postal,
    código postal, cp`,
  country: 'country, country region, land, land region, pays, pays région, país, país o región',
};

/** Qualifiers by the label that they give a value, in order of preference for the primary value. */
const QUALIFIERS = {
  '': `primary, main, default, number, no, value, address, of address, haupt, principal,
    principale, adresse, nummer`,
  Work: `work, business, office, direct, geschäftlich, arbeit, büro, bureau, professionnel,
    professionnelle, travail, trabajo, del trabajo, de trabajo, oficina, pro, dienstlich, laboral`,
  Mailing: `mailing, postanschrift, postadresse, de correspondance, d'envoi, de correspondencia,
    de correo`,
  Billing: `billing, rechnung, de facturation, de facturación, rechnungs, rechnungsanschrift,
    rechnungsadresse, facturation, facturación`,
  Mobile: 'mobile, cell, mobil, portable, móvil',
  Home: `home, personal, private, privat, domicile, personnel, personnelle, particular, casa,
    de casa, domicilio, del domicilio`,
  Shipping: `shipping, de livraison, de envío, liefer, lieferanschrift, lieferadresse, versand,
    versandadresse, d'expédition, livraison, envío`,
  Other: `other, secondary, alternate, alternative, additional, weitere, weiterer, weiteres,
    weiteres r, weiteres e, autre, otro, otra, sekundäre, secondaire, secundario`,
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
