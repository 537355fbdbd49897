import { buildFieldSql } from '../storage/compileQuery';
import { sql } from '../storage/sql';
import { buildScopeSql, type SqlCondition } from './recordQuery';

/**
 * Selects an organization's history: the entries logged with it, and those that its contacts got
 * while they had no organization. An entry logged at a former employer stays with that employer.
 */
export function buildTimelineCondition(databaseId: string, organizationId: string): SqlCondition {
  const where = sql`record.rowId IN (
    SELECT entry.rowId FROM history AS entry
    WHERE ${buildScopeSql('entry', databaseId)} AND ${buildFieldSql('organizationId', 'entry')} = ${organizationId}
    UNION ALL
    SELECT entry.rowId FROM contact CROSS JOIN history AS entry
    WHERE ${buildScopeSql('contact', databaseId)} AND ${buildFieldSql('organizationId', 'contact')} = ${organizationId}
      AND ${buildScopeSql('entry', databaseId)} AND ${buildFieldSql('contactId', 'entry')} = +contact.id
      AND +${buildFieldSql('organizationId', 'entry')} IS NULL
  )`;
  return { where, entityTypes: ['contact'], selectsRowIds: true };
}
