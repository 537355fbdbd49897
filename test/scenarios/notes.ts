import type { PreviewApp } from '../support/previewApp';
import type { Scenarios } from '../support/scenarios';
import { openSampleArea } from './dailyLoop';

const LONG_NAME = 'Harbor authority framework agreement for maintenance, spare parts and training';

const FORMATTED_HTML = `<h1>Renewal brief</h1>
  <p>Halden Marine renews on <strong>March 1</strong>. Lead with <em>uptime</em>, and send the
  <a href="https://example.com/service-plans">service plans</a> first.</p>
  <h2>Before the call</h2>
  <ul data-type="taskList">
    <li data-type="taskItem" data-checked="true"><p>Pull last year’s repairs</p></li>
    <li data-type="taskItem" data-checked="false"><p>Price the two-year option</p></li>
  </ul>
  <h2>Questions</h2>
  <ol><li><p>Which vessels join the fleet?</p></li><li><p>Who signs this year?</p></li></ol>
  <blockquote><p>Downtime costs us more than the contract.</p></blockquote>`;

const TERMS = 'Backlog,Churn,Décalage,Escrow,Freight,Öl change,Upsell,Łódź depot,見積書'.split(',');

/** Returns the rich text with `label`, which is inside the editor's iframe. */
export function getRichText({ page }: PreviewApp, label = 'Note text') {
  return page.getByTitle(`${label} editor`).contentFrame().getByRole('textbox', { name: label });
}

/** Adds a note at the root of the open database, opens it, and returns its id. */
export async function openNote(app: PreviewApp, title: string, contentHtml: string) {
  const [id] = await app.callHook('createRecords', 'note', [{ title, contentHtml }]);
  await app.openArea('Notes');
  await app.press(new RegExp(`^${title}`));
  await getRichText(app).waitFor();
  return id;
}

async function openFormattedNote(app: PreviewApp) {
  await app.launchWithSampleData();
  return openNote(app, 'Halden Marine', FORMATTED_HTML);
}

async function openEmptyArea(app: PreviewApp, area: string) {
  await app.launchWithDatabase();
  await app.openArea(area);
}

export const scenarios: Scenarios = {
  'notes-tree': (app) => openSampleArea(app, 'Notes'),
  'notes-empty': (app) => openEmptyArea(app, 'Notes'),
  'notes-search': async (app) => {
    await openSampleArea(app, 'Notes');
    await app.search('two');
  },
  'notes-long-names': async (app) => {
    await openEmptyArea(app, 'Notes');
    let folderId = null;
    for (let depth = 0; depth < 7; depth += 1)
      [folderId] = await app.callHook('createRecords', 'noteFolder', [
        { name: LONG_NAME, parentId: folderId },
      ]);
    const notes = Array.from({ length: 2000 }, () => ({ title: LONG_NAME, folderId }));
    await app.callHook('createRecords', 'note', notes);
  },
  'note-editor': openFormattedNote,
  'note-editor-toolbar': async (app) => {
    await openFormattedNote(app);
    await getRichText(app).getByText('March 1').click();
  },
  'note-editor-link': async (app) => {
    await openFormattedNote(app);
    await getRichText(app).getByText('March 1').click();
    await getRichText(app).getByText('service plans').click();
    await app.getControl('Open link').waitFor();
  },
  'note-editor-link-error': async (app) => {
    await openFormattedNote(app);
    await getRichText(app).getByText('uptime').dblclick();
    await app.press('Link');
    await app.fillIn('Link address', 'price list');
    await app.press('Apply link');
  },
  'note-new': async (app) => {
    await openEmptyArea(app, 'Notes');
    await app.press('Add note');
    await getRichText(app).waitFor();
  },
  'note-save-failed': async (app) => {
    await app.launchWithDatabase();
    await openNote(app, LONG_NAME, '<p>Draft terms</p>');
    await app.callHook('runSql', 'PRAGMA query_only = ON');
    await getRichText(app).pressSequentially('New ');
    await app.getControl('Retry').waitFor();
  },
  'note-deleted': async (app) => {
    const id = await openFormattedNote(app);
    await app.callHook('updateRecord', 'note', id, { deletedAt: '2027-01-12T17:41:00.000Z' });
  },
  'note-move': async (app) => {
    await openFormattedNote(app);
    await app.chooseMenuItem('Note actions', 'Move…');
  },
  'note-folder-form': async (app) => {
    await openEmptyArea(app, 'Notes');
    await app.press('New folder');
    await app.press('Save');
  },
  'glossary-list': async (app) => {
    await openSampleArea(app, 'Glossary');
    const terms = TERMS.map((term) => ({
      term,
      definitionHtml: `<p>What “${term}” means here.</p>`,
    }));
    await app.callHook('createRecords', 'glossaryTerm', terms);
  },
  'glossary-empty': (app) => openEmptyArea(app, 'Glossary'),
  'glossary-term': async (app) => {
    await openSampleArea(app, 'Glossary');
    await app.press(/^Lead time/);
    await getRichText(app, 'Definition').waitFor();
  },
  'glossary-term-duplicate': async (app) => {
    await openSampleArea(app, 'Glossary');
    await app.press('New term');
    await app.fillIn('Term', 'rma');
    await getRichText(app, 'Definition').pressSequentially('A return number.');
    await app.press('Save');
  },
};
