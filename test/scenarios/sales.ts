import type { PreviewApp } from '../support/previewApp';
import type { Scenarios } from '../support/scenarios';
import { openSampleArea } from './dailyLoop';

const LONG_NAME =
  'Modernization of the refrigerated warehouse and loading dock in Llanfairpwllgwyngyll';

async function openSampleRecord(app: PreviewApp, area: string, name: string) {
  await openSampleArea(app, area);
  await app.press(new RegExp(`^${name}`));
}

async function openEmptyArea(app: PreviewApp, area: string) {
  await app.launchWithDatabase();
  await app.openArea(area);
}

async function openProposalPage(app: PreviewApp) {
  await openSampleArea(app, 'Opportunities');
  await app.press(/^Proposal/, 'radio');
}

async function launchWithMixedCurrencies(app: PreviewApp) {
  await app.launchWithDatabase();
  await app.callHook('createRecords', 'opportunity', [
    { name: LONG_NAME, amount: '12500000.75', currency: 'USD', closeDate: '2028-03-01' },
    { name: 'Osaka showroom', amount: '4800000', currency: 'JPY', closeDate: '2027-02-01' },
    { name: 'Lyon depot', amount: '9200', currency: 'EUR', stage: 'proposal' },
  ]);
}

async function openCharts(app: PreviewApp) {
  await app.press(/weighted of/);
  await app.getControl(/^Closing (in|later)/).waitFor();
}

export const scenarios: Scenarios = {
  'opportunity-board': openProposalPage,
  'opportunity-board-closed': async (app) => {
    await openSampleArea(app, 'Opportunities');
    await app.press(/^Closed/, 'radio');
  },
  'opportunity-board-moved': async (app) => {
    await openProposalPage(app);
    await app.press('Show filters');
    await app.chooseMenuItem('Move or delete Lab benches', 'Move to Won');
  },
  'opportunity-board-long-names': async (app) => {
    await launchWithMixedCurrencies(app);
    await app.openArea('Opportunities');
  },
  'opportunity-board-empty-stage': async (app) => {
    await launchWithMixedCurrencies(app);
    await app.openArea('Opportunities');
    await app.press(/^Qualified/, 'radio');
  },
  'opportunity-board-no-results': async (app) => {
    await openSampleArea(app, 'Opportunities');
    await app.search('zeppelin');
  },
  'opportunity-empty': (app) => openEmptyArea(app, 'Opportunities'),
  'opportunity-list': async (app) => {
    await openSampleArea(app, 'Opportunities');
    await app.press('Show as list');
    await app.getControl(/^Workshop refit, Proposal/).waitFor();
  },
  'opportunity-list-filtered': async (app) => {
    await app.launchWithSampleData();
    await app.press(/^Qualified, /);
  },
  'opportunity-detail': async (app) => {
    await openProposalPage(app);
    await app.press(/^Workshop refit/);
  },
  'opportunity-detail-unlinked': async (app) => {
    await launchWithMixedCurrencies(app);
    await app.openArea('Opportunities');
    await app.press(/^Modernization/);
    await app.press('Won', 'radio');
  },
  'opportunity-form-errors': async (app) => {
    await openProposalPage(app);
    await app.press('New opportunity');
    await app.fillIn('Amount', '10.005');
    await app.press('Save');
  },
  'pipeline-charts': async (app) => {
    await app.launchWithSampleData();
    await openCharts(app);
  },
  'pipeline-charts-won': async (app) => {
    await app.launchWithSampleData();
    await openCharts(app);
    await app.getControl(/^Win rate/, 'img').scrollIntoViewIfNeeded();
  },
  'pipeline-charts-currencies': async (app) => {
    await launchWithMixedCurrencies(app);
    await openCharts(app);
  },
  'pipeline-dashboard': async (app) => {
    await app.launchWithSampleData();
    await app.getControl('Latest history', 'heading').waitFor();
    await app.getControl('Open cases', 'heading').evaluate((heading) => heading.scrollIntoView());
  },
  'pipeline-dashboard-currencies': async (app) => {
    await launchWithMixedCurrencies(app);
    await app.getControl(/^¥.* weighted of/).scrollIntoViewIfNeeded();
  },
  'case-list': (app) => openSampleArea(app, 'Cases'),
  'case-list-outside-filters': async (app) => {
    await openSampleArea(app, 'Cases');
    await app.search('blade');
    await app.getControl(/^Blade guard/).waitFor();
  },
  'case-list-caught-up': async (app) => {
    await app.launchWithDatabase();
    await app.callHook('createRecords', 'case', [{ subject: 'Leak', status: 'resolved' }]);
    await app.openArea('Cases');
    await app.getControl('No open cases', 'heading').waitFor();
  },
  'case-empty': (app) => openEmptyArea(app, 'Cases'),
  'case-detail': (app) => openSampleRecord(app, 'Cases', 'Leak in north bay'),
  'case-detail-resolved': async (app) => {
    await openSampleRecord(app, 'Cases', 'Compressor trips');
    await app.chooseMenuItem('Status, New', 'Resolved');
  },
  'case-form': async (app) => {
    await openSampleRecord(app, 'Assets', 'Booster pump');
    await app.press('Open a case');
  },
  'case-form-resolution': async (app) => {
    await openSampleRecord(app, 'Cases', 'Compressor trips');
    await app.chooseMenuItem('Status, New', 'Resolved');
    await app.press('Add resolution');
  },
  'asset-list': (app) => openSampleArea(app, 'Assets'),
  'asset-empty': (app) => openEmptyArea(app, 'Assets'),
  'asset-detail': (app) => openSampleRecord(app, 'Assets', 'Booster pump'),
  'asset-form': async (app) => {
    await openSampleRecord(app, 'Assets', 'Booster pump');
    await app.press('Edit');
  },
};
