import type { ParamListBase, RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { assetsFeature } from '../features/assets/feature';
import { backupsFeature } from '../features/backups/feature';
import { calendarFeature } from '../features/calendar/feature';
import { casesFeature } from '../features/cases/feature';
import { contactsFeature } from '../features/contacts/feature';
import { customFieldsFeature } from '../features/custom-fields/feature';
import { dashboardFeature } from '../features/dashboard/feature';
import { databasesFeature } from '../features/databases/feature';
import { duplicatesFeature } from '../features/duplicates/feature';
import { glossaryFeature } from '../features/glossary/feature';
import { historyFeature } from '../features/history/feature';
import { importExportFeature } from '../features/import-export/feature';
import { mailFeature } from '../features/mail/feature';
import { moreFeature } from '../features/more/feature';
import { notesFeature } from '../features/notes/feature';
import { opportunitiesFeature } from '../features/opportunities/feature';
import { organizationsFeature } from '../features/organizations/feature';
import { pickersFeature } from '../features/pickers/feature';
import { quickAddFeature } from '../features/quick-add/feature';
import { recentlyDeletedFeature } from '../features/recently-deleted/feature';
import { remindersFeature } from '../features/reminders/feature';
import { searchFeature } from '../features/search/feature';
import { settingsFeature } from '../features/settings/feature';
import { syncFeature } from '../features/sync/feature';
import { tasksFeature } from '../features/tasks/feature';
import { widgetFeature } from '../features/widget/feature';
import type { Feature } from '../routes/screens';

export type RouteComponent = ComponentType<{ route: RouteProp<ParamListBase> }>;

export const FEATURES: Feature[] = [
  assetsFeature,
  backupsFeature,
  calendarFeature,
  casesFeature,
  contactsFeature,
  customFieldsFeature,
  dashboardFeature,
  databasesFeature,
  duplicatesFeature,
  glossaryFeature,
  historyFeature,
  importExportFeature,
  mailFeature,
  moreFeature,
  notesFeature,
  opportunitiesFeature,
  organizationsFeature,
  pickersFeature,
  quickAddFeature,
  recentlyDeletedFeature,
  remindersFeature,
  searchFeature,
  settingsFeature,
  syncFeature,
  tasksFeature,
  widgetFeature,
];

/** The navigator passes each screen its own route, so the parameter types need not survive here. */
function collectScreens(kind: 'screens' | 'sheets' | 'appSheets'): Record<string, RouteComponent> {
  return Object.assign({}, ...FEATURES.map((feature) => feature[kind]));
}

export const STACK_SCREENS = collectScreens('screens');
export const DATABASE_SHEETS = collectScreens('sheets');
export const APP_SHEETS = collectScreens('appSheets');
