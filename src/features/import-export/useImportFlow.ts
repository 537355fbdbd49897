import { useState } from 'react';
import { useDatabaseSelection, useStore } from '../../data/hooks/contexts';
import type { RecordType } from '../../domain/entityTypes';
import { createDatabaseName } from '../../import-export/databaseName';
import { ImportFileError } from '../../import-export/errors';
import { createPhaseControl, type JobControl } from '../../import-export/job';
import { planJsonImport } from '../../import-export/json/planJsonImport';
import { suggestMapping, suggestRecordType } from '../../import-export/mapping/suggestMapping';
import type { ImportDestination, ImportPlan } from '../../import-export/planning/importPlan';
import { findCustomFields, planTableImport } from '../../import-export/planning/planTableImport';
import { buildCardTable } from '../../import-export/readers/cardTable';
import { readImportFile } from '../../import-export/readers/readImportFile';
import type { Table } from '../../import-export/readers/table';
import { runImport, undoImport, type CompletedImport } from '../../import-export/runImport';
import { shareExport } from '../../import-export/shareExport';
import { writeSkippedRows } from '../../import-export/writers/writeSkippedRows';
import { useJob } from '../../records/useJob';
import type { ContactCard } from '../../services/deviceContacts';
import type { ReadableFile } from '../../services/files';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../ui/Toast';
import { getPreviousStep, type ImportInput, type ImportStep, type TableInput } from './importSteps';

/** The part of the progress bar for reading a file. Planning a JSON file takes the rest. */
const READ_FRACTION = 0.8;

const JOBS = {
  read: {
    title: 'Reading the file…',
    message: 'A large file can take a few minutes.',
    failureTitle: 'Couldn’t read the file',
  },
  plan: {
    title: 'Checking the records…',
    message: 'Nothing is saved until you confirm.',
    failureTitle: 'Couldn’t check the file',
  },
  import: {
    title: 'Importing…',
    message: 'Keep Solo CRM open. If you cancel, nothing is imported.',
    failureTitle: 'Couldn’t import',
  },
  undo: {
    title: 'Undoing the import…',
    message: 'If you cancel, the import stays.',
    failureTitle: 'Couldn’t undo',
  },
  share: {
    title: 'Preparing the file…',
    message: 'It holds each skipped row with its reason.',
    failureTitle: 'Couldn’t export',
  },
};

/** The state and commands of the import sheet. `initialRecordType` is the list that opened it. */
export function useImportFlow(initialRecordType: RecordType | undefined) {
  const store = useStore();
  const { dialogs, files, haptics, locale } = useServices();
  const { database, databases } = useDatabaseSelection();
  const { progress, runJob } = useJob();
  const [step, setStep] = useState<ImportStep>({ name: 'source' });

  function createDestination(input: ImportInput): ImportDestination {
    if (database && !(input.kind === 'json' && input.isNewDatabase))
      return { databaseId: database.id };
    const { name = '', color } = input.kind === 'json' ? input.document.database : {};
    const isNameTaken = databases.some((other) => other.name === createDatabaseName(name));
    return {
      databaseId: store.createId(),
      newDatabase: { name: createDatabaseName(name, isNameTaken ? ' (imported)' : ''), color },
    };
  }

  async function buildTableInput(
    fileName: string,
    table: Table,
    recordType: RecordType,
  ): Promise<TableInput> {
    const customFields = database ? await findCustomFields(store, database.id, recordType) : [];
    return {
      kind: 'table',
      fileName,
      table,
      customFields,
      mapping: suggestMapping(table, recordType, customFields),
    };
  }

  async function openPreview(input: ImportInput, control: JobControl) {
    const destination = createDestination(input);
    const plan =
      input.kind === 'json'
        ? await planJsonImport(store, input.document, destination, control)
        : await planTableImport(
            store,
            { ...input, destination, defaultCurrency: locale.currencyCode },
            control,
          );
    setStep({ name: 'preview', input, plan });
  }

  async function openFile(file: ReadableFile, control: JobControl) {
    const source = await readImportFile(file, createPhaseControl(control, 0, READ_FRACTION));
    if (source.kind === 'json')
      return openPreview(
        { ...source, fileName: file.name, isNewDatabase: true },
        createPhaseControl(control, READ_FRACTION, 1),
      );
    const { table } = source;
    const recordType =
      table.format === 'cards'
        ? 'contact'
        : (initialRecordType ?? suggestRecordType(table, file.name));
    setStep({ name: 'columns', input: await buildTableInput(file.name, table, recordType) });
  }

  /** Resolves with null if the user cancels, or after reporting that the picker failed. */
  async function pickFile(): Promise<ReadableFile | null> {
    try {
      return await files.pickFile();
    } catch {
      await dialogs.showAlert({
        title: 'Couldn’t open the file',
        message: 'If it’s in cloud storage, download it to this device, then try again.',
      });
      return null;
    }
  }

  async function chooseFile() {
    const file = await pickFile();
    if (!file) return;
    await runJob(JOBS.read, (control) =>
      openFile(file, control).catch((error: unknown) => {
        if (!(error instanceof ImportFileError)) throw error;
        setStep({ name: 'refusal', fileName: file.name, error });
      }),
    );
  }

  return {
    step,
    progress,
    chooseFile,
    goBack: () => setStep(getPreviousStep(step)),
    selectDeviceContacts: (selectedIds: ReadonlySet<string>) =>
      setStep({ name: 'deviceContacts', selectedIds }),
    chooseCards: (cards: ContactCard[]) =>
      runJob(JOBS.plan, async (control) => {
        const input = await buildTableInput(
          'Contacts on this device',
          buildCardTable(cards),
          'contact',
        );
        const deviceContactIds = new Set(cards.map(({ id }) => id));
        await openPreview({ ...input, deviceContactIds }, control);
      }),
    editInput: (input: TableInput) => setStep({ name: 'columns', input }),
    changeRecordType: ({ fileName, table }: TableInput, recordType: RecordType) =>
      runJob(JOBS.plan, async () =>
        setStep({ name: 'columns', input: await buildTableInput(fileName, table, recordType) }),
      ),
    previewImport: (input: ImportInput) =>
      runJob(JOBS.plan, (control) => openPreview(input, control)),
    confirmImport: (input: ImportInput, plan: ImportPlan) =>
      runJob(JOBS.import, async (control) => {
        const completedImport = await runImport(store, plan, control);
        haptics.signalSuccess();
        setStep({ name: 'result', input, plan, completedImport });
      }),
    undoCompletedImport: (completedImport: CompletedImport) =>
      runJob(JOBS.undo, async (control) => {
        await undoImport(store, completedImport, control);
        showToast({ message: 'Import undone' });
        setStep({ name: 'source' });
      }),
    shareSkippedRows: ({ table }: TableInput, plan: ImportPlan) =>
      runJob(JOBS.share, () =>
        shareExport(
          files,
          'Skipped rows',
          'csv',
          writeSkippedRows(table.headers, plan.skippedRows),
        ),
      ),
  };
}

export type ImportFlow = ReturnType<typeof useImportFlow>;
