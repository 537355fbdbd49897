import type { RecordType } from '../../domain/entityTypes';

/**
 * The column headers of other products, by column target. Headers are separated by commas, most
 * reliable first, and compared without case, accents, spaces or punctuation. A field's own name
 * and label always match. Email, phone and address headers are in `qualifiedHeaders.ts`.
 */
type AliasTable = Record<string, string>;

/** The words for each record type. "Deal - Title" and "Ticket name" match without them. */
export const TYPE_NOUNS: Record<RecordType, string> = {
  organization:
    'organization, organisation, company, account, firma, unternehmen, société, entreprise, empresa',
  contact: 'contact, person, lead, kontakt, personne, contacto, persona',
  history: 'activity, history, call, meeting, event, note, email, engagement, aktivität, activité',
  task: 'task, activity, to do, aufgabe, tâche, tarea',
  opportunity: 'opportunity, deal, potential, lead, opportunité, affaire, oportunidad, negocio',
  case: 'case, ticket, fall, caso',
  asset: 'asset, product, equipment, device, item, produkt, produit, producto',
};

const ORGANIZATION_NAME = `organization name, organization, organization 1 name, organisation,
  organisation name, company name, company, account name, associated company, primary company,
  associated company primary, primary associated company, company account, account, companies,
  business name, employer, firma, firmenname, firmen, unternehmen, unternehmensname, accountname,
  name des unternehmens, zugehöriges unternehmen, société, sociétés, nom de la société, entreprise,
  nom de l'entreprise, nom de l'organisation, raison sociale, nom du compte, entreprise associée,
  compte, empresa, nombre de la empresa, nombre de empresa, organización, organizaciones, compañía,
  razón social, nombre de la cuenta, nombre de cuenta, empresa asociada, cuenta`;
const CUSTOMER = 'customer, customer name, client, client name, kunde, kundenname, cliente';
const SUBJECT =
  'subject, title, name, summary, betreff, titel, thema, objet, sujet, titre, asunto, título';
const NOTES = `notes, note, description, comments, comment, full comments, remarks, details, notizen,
  notiz, beschreibung, bemerkung, bemerkungen, kommentar, kommentare, anmerkungen, remarques,
  commentaire, commentaires, notas, nota, descripción, comentarios, observaciones`;
const STATUS = 'status, state, zustand, statut, état, estado, estatus';
const PRIORITY =
  'priority, importance, urgency, severity, priorität, wichtigkeit, priorité, prioridad';
const CREATED = `created, created at, created date, create date, created time, created on, date created,
  creation date, add time, erstellt, erstellt am, erstellungsdatum, erstelldatum, date de création,
  créé le, fecha de creación, hora de creación`;

const COMMON: AliasTable = {
  id: `id, record id, uid, hs object id, datensatz id, id de l'enregistrement, id de fiche d'informations,
    identifiant, id de registro`,
  externalId: 'external id',
  tags: `tags, tag, labels, label, categories, group membership, groups, kategorien, schlagwörter,
    catégories, étiquettes, categorías, etiquetas`,
};

const ORGANIZATION_LINK: AliasTable = {
  'organization.name': `${ORGANIZATION_NAME}, ${CUSTOMER}`,
  'organization.id': `organization id, organisation id, org id, account id, account name id, company id,
    primary associated company id, associated company ids primary, associated company ids,
    associated company id`,
};

const CUSTOMER_LINKS: AliasTable = {
  ...ORGANIZATION_LINK,
  'contact.name': `contact, contact name, contact full name, contact person, person name, person,
    primary contact, associated contact, associated contacts, contacts, full name, requester, who name,
    kontakt, kontakte, kontaktname, kontaktperson, ansprechpartner, nom du contact, interlocuteur,
    personne à contacter, contact associé, contacto, contactos, nombre del contacto,
    nombre de contacto, persona de contacto, contacto asociado`,
  'contact.firstName': 'contact first name, person first name, first name, vorname, prénom',
  'contact.lastName':
    'contact last name, person last name, last name, nachname, nom de famille, apellidos',
  'contact.email': `contact email, contact email address, person email, person email work, requester email,
    email, email address, supplied email, web email, e-mail-adresse, adresse e-mail, courriel,
    correo electrónico, correo`,
  'contact.id': `contact id, contact name id, contact person id, person id, associated contact ids,
    associated contact id, who id`,
};

const ACTIVITY_LINKS: AliasTable = {
  ...CUSTOMER_LINKS,
  'contact.name': `${CUSTOMER_LINKS['contact.name']}, lead, name, required attendees, attendees,
    participants, teilnehmer, erforderliche teilnehmer, asistentes`,
  'opportunity.name': `opportunity, opportunity name, deal, deal name, deal title, associated deal,
    potential name, verkaufschance, opportunité, affaire, oportunidad, negocio`,
  'opportunity.id': 'opportunity id, deal id, deal name id, associated deal ids',
  'case.name': 'case, case subject, ticket, ticket name, associated ticket',
  'case.id': 'case id, ticket id, associated ticket ids',
  'related.name': `related to, related to name, what name, parent name, parent, regarding, bezug zu,
    associé à, relacionado con`,
  'related.id': 'what id, related to id, parent id, parent id id',
};

export const HEADER_ALIASES: Record<RecordType, AliasTable> = {
  organization: {
    name: `name, ${ORGANIZATION_NAME}, ${CUSTOMER}, nom, nombre`,
    industry: `industry, sector, branche, industrie, secteur, secteur d'activité, industria,
      sector de actividad`,
    website: `website, website url, web site, web page, homepage, web, url, domain name, domain, webseite,
      internet, site web, site internet, page web, sitio web, página web`,
    notes: NOTES,
    createdAt: CREATED,
    ...COMMON,
  },
  contact: {
    firstName:
      'first name, given name, first, forename, vorname, prénom, nombre de pila, primer nombre',
    lastName: `last name, family name, surname, last, nachname, familienname, nom de famille, apellidos,
      apellido, primer apellido`,
    fullName: `full name, name, display name, contact, person, vollständiger name, ansprechpartner,
      kontakt, nom complet, nom, nom du contact, nombre completo, nombre y apellidos, nombre, contacto`,
    title: `job title, organization title, organization 1 title, position, designation, berufsbezeichnung,
      jobtitel, funktion, fonction, poste, intitulé du poste, cargo, puesto, puesto de trabajo, title,
      role, titel, titre, profession, título`,
    ...ORGANIZATION_LINK,
    notes: NOTES,
    createdAt: CREATED,
    ...COMMON,
  },
  history: {
    subject: SUBJECT,
    type: `type, activity type, task subtype, task type, event type, engagement type, kind, channel, typ,
      art, aktivitätstyp, type d'activité, tipo, tipo de actividad`,
    body: `body, content, ${NOTES}, text, body preview, message, inhalt, contenu, contenido`,
    occurredAt: `occurred at, start date time, activity date time, activity date, start date, date, date time,
      due date, start time, start, from, timestamp, datum, beginnt am, beginn, aktivitätsdatum,
      date de l'activité, date de début, début, fecha, fecha de la actividad, fecha de inicio,
      fecha de comienzo, ${CREATED}`,
    timeOfDay: `time, start time, due time, uhrzeit, zeit, beginnt um, heure, heure de début, début, hora,
      hora de inicio, comienzo`,
    ...ACTIVITY_LINKS,
    createdAt: CREATED,
    ...COMMON,
  },
  task: {
    title: `${SUBJECT}, task, to do, aufgabe, tâche, tarea`,
    dueAt: `due, due date, due date only, due on, deadline, activity date, date, fällig, fällig am,
      fälligkeit, fälligkeitsdatum, datum, échéance, date d'échéance, date limite, vencimiento,
      fecha de vencimiento, fecha límite, fecha`,
    timeOfDay: 'due time, time, uhrzeit, fälligkeitszeit, heure, hora',
    status: `${STATUS}, done, completed, complete, is closed, erledigt, terminé, completada`,
    priority: PRIORITY,
    completedAt: `completed at, date completed, completed date, completed date time, completed on,
      completion date, closed time, marked as done time, erledigt am, terminé le, date d'achèvement,
      fecha de finalización`,
    notes: `${NOTES}, body`,
    ...ACTIVITY_LINKS,
    createdAt: CREATED,
    ...COMMON,
  },
  opportunity: {
    name: `name, title, opportunity, deal, subject, verkaufschance, bezeichnung, titel, opportunité,
      nom de l'opportunité, nom de la transaction, nom de l'affaire, affaire, transaction, nom, titre,
      oportunidad, nombre de la oportunidad, nombre del negocio, nombre de trato, negocio, trato, nombre,
      título, project, projekt, projet, proyecto`,
    amount: `amount, value, total, total amount, price, revenue, betrag, wert, summe, volumen, umsatz,
      montant, valeur, importe, monto, valor, cantidad`,
    currency: `currency, currency of value, currency iso code, currency code, amount currency, währung,
      devise, monnaie, moneda, divisa`,
    stage: `stage, stage name, sales stage, pipeline stage, phase, verkaufsphase, stufe, étape,
      phase de la transaction, étape de vente, etapa, etapa del negocio, fase, ${STATUS}`,
    outcome: `${STATUS}, outcome`,
    probability: `probability, win probability, wahrscheinlichkeit, abschlusswahrscheinlichkeit,
      probabilité, probabilidad`,
    closeDate: `close date, expected close date, closing date, expected close, estimated close date,
      abschlussdatum, schlusstermin, voraussichtliches abschlussdatum, erwartetes abschlussdatum,
      abschluss, date de clôture, date de clôture prévue, date de fermeture, date de conclusion prévue,
      clôture, échéance, fecha de cierre, fecha de cierre prevista, fecha prevista de cierre, cierre`,
    closedAt: 'closed at, closed on, closed time',
    notes: NOTES,
    ...CUSTOMER_LINKS,
    createdAt: CREATED,
    ...COMMON,
  },
  case: {
    subject: `${SUBJECT}, issue, problem, ticket, case, nom du ticket, nombre del ticket, nom, nombre`,
    description: `${NOTES}, content, description du ticket, descripción del ticket`,
    status: `${STATUS}, statut du ticket, estado del ticket, stage, pipeline stage`,
    priority: PRIORITY,
    openedAt: `opened, date time opened, opened date, date opened, open date, eröffnet, eröffnet am,
      geöffnet am, date d'ouverture, ouvert le, fecha de apertura, ${CREATED}, date, datum, fecha`,
    resolvedAt: `resolved, resolved date, date time closed, closed date, close date, closed time, closed at,
      date closed, solved at, gelöst am, geschlossen am, abschlussdatum, date de résolution,
      date de clôture, date de fermeture, fecha de resolución, fecha de cierre`,
    resolution: 'resolution, solution, lösung, solución, resolución',
    ...CUSTOMER_LINKS,
    'contact.name': `${CUSTOMER_LINKS['contact.name']}, related to, reported by, supplied name`,
    'contact.id': `${CUSTOMER_LINKS['contact.id']}, related to id`,
    'asset.name': 'asset, asset name',
    'asset.id': 'asset id',
    createdAt: CREATED,
    ...COMMON,
  },
  asset: {
    name: `asset name, name, asset, product name, product, equipment, device, item, title, model, bezeichnung, gerät, produkt,
      anlage, artikel, nom, désignation, équipement, matériel, appareil, actif, produit, nom de l'actif,
      nom du produit, nombre, nombre del activo, nombre del producto, activo, equipo, producto`,
    serial: `serial number, serial, serial no, sn, seriennummer, seriennr, numéro de série, n° de série,
      no de série, número de serie, n.º de serie, núm. de serie, serie`,
    status: `${STATUS}, active`,
    purchaseDate: `purchase date, purchased, purchased on, date purchased, date of purchase, sold on,
      kaufdatum, gekauft am, anschaffungsdatum, date d'achat, acheté le, fecha de compra,
      fecha de adquisición`,
    warrantyEndDate: `warranty end, warranty end date, warranty expiry, warranty expiration, warranty expires,
      warranty expiry date, warranty expiration date, warranty until, support end date, garantie bis,
      garantieende, fin de garantie, date de fin de garantie, fin de garantía, garantía hasta`,
    notes: NOTES,
    ...CUSTOMER_LINKS,
    createdAt: CREATED,
    ...COMMON,
  },
};
