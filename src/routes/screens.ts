import type { ComponentType, ReactNode } from 'react';
import type { DuplicateParameters } from './duplicateParameters';
import type { FollowUpParameters } from './followUpParameters';
import type { NotesParameters } from './notesParameters';
import type { RecordParameters } from './recordParameters';
import type { SalesParameters } from './salesParameters';
import type { SchedulingParameters } from './schedulingParameters';
import type { SettingsParameters } from './settingsParameters';
import type { SyncParameters } from './syncParameters';
import type { TransferParameters } from './transferParameters';

type ShellParameters = {
  Dashboard: undefined;
  More: undefined;
  DatabasePicker: undefined;
  DatabaseForm: { id?: string };
  DeleteDatabase: { id: string };
};

/** The parameters of every screen, by name. */
export type ScreenParameters = ShellParameters &
  RecordParameters &
  SalesParameters &
  SettingsParameters &
  NotesParameters &
  SchedulingParameters &
  SyncParameters &
  TransferParameters &
  FollowUpParameters &
  DuplicateParameters;

export type ScreenName = keyof ScreenParameters;

export interface ScreenProps<Name extends ScreenName> {
  route: { params: ScreenParameters[Name] };
}

export type ScreenComponents = { [Name in ScreenName]?: ComponentType<ScreenProps<Name>> };

/** What a directory under `features` contributes to the app. */
export interface Feature {
  /** Screens that are pushed onto the current area's stack. */
  screens?: ScreenComponents;
  /** Screens that are presented as sheets. */
  sheets?: ScreenComponents;
  /** Sheets that work without an open database, and so cannot call `useDatabaseId`. */
  appSheets?: ScreenComponents;
  /** Components that render nothing and run while the store is open. */
  appJobs?: ComponentType[];
  /** Components that render nothing and run while a database is open, once navigation is ready. */
  databaseJobs?: ComponentType[];
  /** Wraps the navigators, inside the store's providers. */
  Provider?: ComponentType<{ children: ReactNode }>;
}
