import memoize from 'lodash/memoize';
import type { FieldOption } from '../../domain/fields';
import { createTextKey, parseAliases } from './headerKeys';

const YES = 'yes, y, true, 1, x, on, checked, ja, wahr, ein, oui, vrai, sí, verdadero';
const NO = 'no, n, false, 0, off, unchecked, nein, falsch, aus, non, faux, falso';
const LOW = 'low, lowest, minor, p4, niedrig, gering, basse, bas, faible, baja, bajo';
const NORMAL = `normal, medium, standard, moderate, none, p3, mittel, keine, normale, moyenne, moyen,
  aucune, media, medio, ninguna`;
const HIGH = 'high, major, important, p2, hoch, wichtig, haute, haut, élevée, élevé, alta, alto';
const URGENT = `urgent, highest, very high, critical, blocker, emergency, p1, dringend, kritisch, sehr hoch,
  höchste, urgente, critique, crítica, crítico`;

/**
 * The words of other products for each choice value, by `recordType.fieldName`. A word that could
 * mean two values is absent on purpose: the import asks about it.
 */
const CHOICE_ALIASES: Record<string, Record<string, string>> = {
  boolean: { true: YES, false: NO },
  'opportunity.stage': {
    prospect: `prospecting, lead, lead in, new, new lead, open, contact made, contacted,
      initial contact, appointment scheduled, discovery, interessent, neu, offen, akquise,
      erstkontakt, kontakt hergestellt, kontaktiert, termin vereinbart, prospection, nouveau,
      ouvert, prise de contact, contact établi, rendez-vous planifié, découverte, prospecto,
      prospección, nuevo, abierto, contactado, contacto establecido, cita programada,
      termin geplant, kundenakquise, prospection en cours`,
    qualified: `qualification, qualify, qualifying, qualified to buy, prospect qualified,
      needs analysis, needs defined, value proposition, id decision makers,
      identify decision makers, perception analysis, demo scheduled, demo, meet & present,
      presentation scheduled, qualifiziert, qualifizierung, qualifikation, bedarfsanalyse,
      für kauf qualifiziert, präsentation geplant, qualifié, qualifiée, analyse des besoins,
      qualifié pour acheter, présentation planifiée, calificado, calificada, cualificado,
      cualificada, calificación, cualificación, análisis de necesidades, calificado para comprar,
      presentación programada, demo geplant, wertangebot, nutzenversprechen,
      entscheidungsträger identifizieren, wahrnehmungsanalyse, bedarf definiert, démo planifiée,
      démonstration planifiée, proposition de valeur, identifier les décideurs, besoins définis,
      necesita análisis, propuesta de valor, demostración programada, necesidades definidas,
      identificar responsables`,
    proposal: `proposal made, proposal sent, proposal price quote, proposal quote, propose, quote,
      quoted, quote sent, negotiation, negotiate, negotiating, negotiations, negotiation review,
      negotiations started, decision maker bought-in, contract sent, angebot, angebot erstellt,
      angebot gesendet, angebot abgegeben, angebot unterbreitet, angebot preisangebot, verhandlung,
      verhandlungen, in verhandlung, verhandlungen begonnen, vertrag gesendet, proposition, offre,
      devis, devis envoyé, proposition envoyée, proposition faite, proposition devis, négociation,
      négociations entamées, contrat envoyé, propuesta, propuesta enviada, propuesta realizada,
      oferta, presupuesto, cotización, negociación, negociación revisión, contrato enviado,
      angebot gemacht, vorschlag preisangebot, verhandlung rückblick, verhandlung überprüfung,
      verhandlung prüfung, entscheidungsträger hat zugestimmt, négociation révision,
      négociation vérification, négociations commencées, décideur convaincu, propuesta presupuesto,
      propuesta cotización, propuesta cotización de precio, negociaciones iniciadas,
      negociaciones comenzadas`,
    won: `closed won, gewonnen, abgeschlossen gewonnen, abgeschlossen und gewonnen,
      geschlossen und gewonnen, gagné, gagnée, fermé gagné, fermée gagnée, ganado, ganada,
      cerrado ganado, cerrada ganada, cierre ganado, cierres ganados, geschlossen gewonnen,
      clôturé gagné, clôturée gagnée,
      fermé et gagné, fermée et gagnée, cerrado y ganado`,
    lost: `closed lost, closed lost to competition, verloren, abgeschlossen verloren,
      abgeschlossen und verloren, geschlossen und verloren, perdu, perdue, fermé perdu,
      fermée perdue, perdido, perdida, cerrado perdido, cerrada perdida, cierre perdido,
      cierres perdidos, geschlossen verloren, clôturé perdu, clôturée perdue,
      fermé et perdu, fermée et perdue, cerrado y perdido`,
  },
  'opportunity.outcome': {
    open: 'open, offen, ouvert, ouverte, en cours, abierto, abierta',
    won: 'won, gewonnen, gagné, gagnée, ganado, ganada',
    lost: 'lost, deleted, verloren, gelöscht, perdu, perdue, supprimé, perdido, perdida, eliminado',
  },
  'task.status': {
    open: `${NO}, not started, in progress, waiting, waiting on someone else, waiting for input,
      deferred, pending, to do, undone, not done, planned, scheduled, overdue, new, offen,
      nicht begonnen, nicht gestartet, in bearbeitung, wartet auf jemand anderen, zurückgestellt,
      zu erledigen, ouvert, ouverte, à faire, non commencée, non commencé, non démarrée, en cours,
      en attente, différée, différé, en attente de quelqu'un d'autre, abierta, abierto, pendiente,
      no comenzada, no iniciada, no iniciado, en curso, en progreso, en espera,
      a la espera de otra persona, aplazada, por hacer, warten, wartend, warten auf eingabe,
      aufgeschoben, verschoben, reportée, pas commencé, sin iniciar, no comenzado, aplazado,
      diferido`,
    done: `${YES}, completed, complete, finished, closed, erledigt, abgeschlossen, fertig, terminé, terminée,
      achevée, fait, effectué, completada, completado, hecho, hecha, finalizada, terminada, realizada,
      effectuée, achevé, finalizado, terminado`,
  },
  'task.priority': { low: LOW, normal: NORMAL, high: `${HIGH}, ${URGENT}` },
  'case.priority': { low: LOW, normal: NORMAL, high: HIGH, urgent: URGENT },
  'case.status': {
    new: 'open, unassigned, neu, offen, nouveau, nouvelle, ouvert, ouverte, nuevo, nueva, abierto, abierta',
    working: `in progress, escalated, on hold, hold, pending, waiting, waiting on contact,
      waiting on us, waiting on customer, waiting for customer, response received, assigned,
      reopened, in bearbeitung, in arbeit, eskaliert, wartend, warten auf kontakt,
      wartet auf kontakt, wartet auf uns, zurückgestellt, en cours, en cours de traitement,
      en attente, en attente du contact, en attente de notre réponse, escaladé, en curso,
      en proceso, en progreso, en espera, pendiente, escalado, trabajando, esperando al contacto,
      esperando por nosotros, angehalten, warten auf uns, escaladée, en traitement, escalada,
      en tratamiento, esperando por el contacto`,
    resolved: 'solved, fixed, gelöst, behoben, résolu, résolue, resuelto, resuelta, solucionado',
    closed: `done, completed, merged, geschlossen, abgeschlossen, erledigt, fermé, fermée, clos, clôturé,
      cerrado, cerrada`,
  },
  'asset.status': {
    active: `${YES}, installed, purchased, shipped, registered, in use, in service, deployed,
      aktiv, in betrieb, installiert, actif, en service, installé, activo, activa, en uso,
      en servicio, instalado, gekauft, ausgeliefert, registriert, acheté, expédié, enregistré,
      comprado, enviado, registrado`,
    retired: `${NO}, obsolete, inactive, decommissioned, disposed, scrapped, end of life,
      out of service, inaktiv, ausgemustert, stillgelegt, außer betrieb, veraltet, retiré, inactif,
      hors service, réformé, retirado, retirada, inactivo, obsoleto, baja, de baja,
      fuera de servicio, dado de baja, dada de baja, obsolète, mis au rebut, verschrottet`,
  },
  'history.type': {
    call: `calls, phone, phone call, logged call, anruf, telefon, telefonat, appel, appel téléphonique,
      téléphone, llamada, llamada telefónica`,
    email: `emails, mail, list email, logged email, incoming email, email sent, courriel, correo,
      correo electrónico`,
    meeting: `meetings, event, appointment, visit, lunch, demo, besprechung, termin, treffen, besuch,
      mittagessen, réunion, rendez-vous, rdv, visite, déjeuner, reunión, cita, visita, comida, almuerzo`,
    note: `notes, comment, memo, task, deadline, other, notiz, aufgabe, remarque, tâche, nota,
      tarea, frist, sonstiges, échéance, autre, fecha límite, otro`,
  },
};

const getValuesByKey = memoize(
  (vocabulary: string) =>
    new Map(
      Object.entries(CHOICE_ALIASES[vocabulary] ?? {}).flatMap(([value, aliases]) =>
        parseAliases(aliases).map((key) => [key, value] as const),
      ),
    ),
);

/** Returns the choice value that `text` means in `vocabulary`, or undefined if it is unknown. */
export function findChoiceValue(
  text: string,
  vocabulary: string,
  options: readonly FieldOption[] = [],
): string | undefined {
  // "2. Qualified" and "Closed Won (Sales Pipeline)" are decorated forms of known words.
  const undecoratedText = text.replace(/^\d+\s*[-.):]?\s*|\s*\([^()]*\)$/g, '');
  for (const key of [createTextKey(text), createTextKey(undecoratedText)]) {
    const option = options.find(
      ({ value, label }) => value === key || createTextKey(label) === key,
    );
    const value = option?.value ?? getValuesByKey(vocabulary).get(key);
    if (value) return value;
  }
  return undefined;
}
