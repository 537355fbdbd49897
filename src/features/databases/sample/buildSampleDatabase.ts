import { buildDatabaseChange } from '../../../data/databases';
import type { Change } from '../../../domain/changes';
import { addHistory, addTasks } from './activity';
import { addCustomers } from './customers';
import { addAssetsAndCases, addOpportunities } from './deals';
import { addNotesAndGlossary } from './reference';
import { createSampleBuilder, type SampleOptions } from './sampleBuilder';

/** Returns the changes that create a database of invented records, dated relative to `options.now`. */
export function buildSampleDatabase(options: SampleOptions): {
  databaseId: string;
  changes: Change[];
} {
  const builder = createSampleBuilder(options);
  const customers = addCustomers(builder);
  const opportunityIds = addOpportunities(builder, customers);
  addAssetsAndCases(builder, customers);
  addHistory(builder, customers, opportunityIds);
  addTasks(builder, customers, opportunityIds);
  addNotesAndGlossary(builder);
  const { databaseId, changes } = builder;
  return {
    databaseId,
    changes: [buildDatabaseChange(databaseId, { name: 'Sample', color: 'teal' }), ...changes],
  };
}
