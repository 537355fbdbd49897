import type { PreviewApp } from '../support/previewApp';
import type { Scenarios } from '../support/scenarios';

const CONTACT_COUNT = 1200;

/** Leaves each later transaction pending at its fourth write to the outbox. */
function pauseTransactions({ page }: PreviewApp) {
  return page.evaluate(() => {
    const { sql } = window.preview.store;
    const { runTransaction } = sql;
    let outboxWriteCount = 0;
    sql.runTransaction = (work) =>
      runTransaction((transaction) =>
        work({
          ...transaction,
          query: (statement) =>
            statement.text.includes('INTO outbox') && (outboxWriteCount += 1) === 4
              ? new Promise(() => undefined)
              : transaction.query(statement),
        }),
      );
  });
}

export const scenarios: Scenarios = {
  'delete-progress': async (app) => {
    await app.launchWithDatabase();
    const [organizationId] = await app.callHook('createRecords', 'organization', [
      { name: 'Northwind Tools', industry: 'Manufacturing' },
    ]);
    const contacts = Array.from({ length: CONTACT_COUNT }, (_item, index) => ({
      firstName: 'Contact',
      lastName: String(index + 1),
      organizationId,
    }));
    await app.callHook('createRecords', 'contact', contacts);
    await app.openArea('Organizations');
    await app.press(/^Northwind Tools/);
    await app.chooseMenuItem('Record actions', 'Delete organization');
    await pauseTransactions(app);
    await app.press('Delete with related records');
    await app.page.getByText('500 of 1,201 records').waitFor();
  },
};
