import type { PreviewApp } from '../support/previewApp';
import type { Scenarios } from '../support/scenarios';

export async function openSampleArea(app: PreviewApp, area: string) {
  await app.launchWithSampleData();
  await app.openArea(area);
}

export async function openSampleContact(app: PreviewApp) {
  await openSampleArea(app, 'Contacts');
  await app.search('maya');
  await app.press(/^Maya Okafor/);
}

export const scenarios: Scenarios = {
  welcome: async (app) => {
    await app.launch();
    await app.getControl('Create your first database').waitFor();
  },
  dashboard: (app) => app.launchWithSampleData(),
  'contact-list': (app) => openSampleArea(app, 'Contacts'),
  'contact-detail': openSampleContact,
  'contact-form-errors': async (app) => {
    await openSampleArea(app, 'Contacts');
    await app.press('New contact');
    await app.fillIn('Email', 'erin@northwind');
    await app.press('Save');
  },
  'log-history': async (app) => {
    await openSampleContact(app);
    await app.press('Log history');
    await app.press('Next week', 'radio');
  },
  'task-list': (app) => openSampleArea(app, 'Tasks'),
};
