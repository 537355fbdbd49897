import { buildFieldSql } from '../storage/compileQuery';
import { sql } from '../storage/sql';
import { buildScopeSql, type SqlCondition } from './recordQuery';

/**
 * Selects an organization's history: the entries logged with it, and those that its contacts got
 * while they had no organization. An entry logged at a former employer stays with that employer.
 */
export function buildTimelineCondition(databaseId: string, organizationId: string): SqlCondition {
  const ownRowIds = sql`
    SELECT entry.rowId FROM history AS entry
    WHERE ${buildScopeSql('entry', databaseId)} AND ${buildFieldSql('organizationId', 'entry')} = ${organizationId}`;
  // NOT IN is redundant, but rejects most of the contacts' entries before their documents are read.
  const rowIds = sql`
    ${ownRowIds}
    UNION ALL
    SELECT entry.rowId FROM contact CROSS JOIN history AS entry
    WHERE ${buildScopeSql('contact', databaseId)} AND ${buildFieldSql('organizationId', 'contact')} = ${organizationId}
      AND ${buildScopeSql('entry', databaseId)} AND ${buildFieldSql('contactId', 'entry')} = +contact.id
      AND entry.rowId NOT IN (${ownRowIds}) AND +${buildFieldSql('organizationId', 'entry')} IS NULL`;
  return { rowIds, entityTypes: ['contact'] };
}
