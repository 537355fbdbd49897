import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useDatabaseId, useDatabaseSelection, useStore } from '../../data/hooks/contexts';
import { useRecordCount } from '../../data/hooks/useRecords';
import { RECORD_TYPES, type RecordType } from '../../domain/entityTypes';
import { getDefinition } from '../../domain/records';
import type { JobControl } from '../../import-export/job';
import { writeJson } from '../../import-export/json/writeJson';
import { shareExport } from '../../import-export/shareExport';
import { writeCsv } from '../../import-export/writers/writeCsv';
import { writeVCard } from '../../import-export/writers/writeVCard';
import { useJob } from '../../records/useJob';
import type { ScreenProps } from '../../routes/screens';
import type { SharedFileType } from '../../services/files';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useFormatter } from '../../ui/format/FormatterContext';
import { ProgressState } from '../../ui/ProgressState';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { RadioRow } from '../../ui/SettingRows';
import { SheetScreen } from '../../ui/SheetScreen';
import { ActionBar } from './ActionBar';
import { ExportFormatPicker } from './ExportFormatPicker';
import { RecordTypeRow } from './RecordTypeRow';

const EXPORT_JOB = {
  title: 'Preparing the file…',
  message: 'You choose where it goes next.',
  failureTitle: 'Couldn’t export',
};

export function ExportScreen({ route }: ScreenProps<'Export'>) {
  const { entityType: listType, filter: listFilter } = route.params ?? {};
  const store = useStore();
  const databaseId = useDatabaseId();
  const { database } = useDatabaseSelection();
  const { files } = useServices();
  const { today, formatCount } = useFormatter();
  const { progress, runJob } = useJob();
  const [fileType, setFileType] = useState<SharedFileType>(listType ? 'csv' : 'json');
  const [csvType, setCsvType] = useState<RecordType>(listType ?? 'contact');
  const [prefersListFilter, setPrefersListFilter] = useState(true);

  const entityType = fileType === 'vcf' ? 'contact' : csvType;
  const { singularLabel, pluralLabel } = getDefinition(entityType);
  const totalCount = useRecordCount({ entityType }).data;
  const filteredCount = useRecordCount(listFilter ?? { entityType }).data;
  const hasListFilter = listFilter?.entityType === entityType && filteredCount !== totalCount;
  const usesListFilter = hasListFilter && prefersListFilter;
  const recordCount = usesListFilter ? filteredCount : totalCount;

  function writeChunks(control: JobControl) {
    if (fileType === 'json') return writeJson(store, databaseId, control);
    const scope = {
      ...(listFilter?.entityType === entityType && prefersListFilter && listFilter),
      databaseId,
    };
    return fileType === 'vcf'
      ? writeVCard(store, { ...scope, entityType: 'contact' }, control)
      : writeCsv(store, { ...scope, entityType }, control);
  }

  function exportFile() {
    const title = [database?.name, fileType !== 'json' && pluralLabel, today]
      .filter(Boolean)
      .join(' ');
    void runJob(EXPORT_JOB, (control) => shareExport(files, title, fileType, writeChunks(control)));
  }

  function getButtonLabel() {
    if (fileType === 'json') return 'Export database';
    if (recordCount === undefined) return 'Export';
    return recordCount === 0
      ? `No ${pluralLabel} to export`
      : `Export ${formatCount(recordCount, singularLabel, pluralLabel)}`;
  }

  if (progress)
    return (
      <SheetScreen title="Export" closeLabel="Close">
        <ScrollContent>
          <ProgressState {...progress} />
        </ScrollContent>
      </SheetScreen>
    );
  return (
    <SheetScreen title="Export" closeLabel="Close">
      <ScrollContent>
        <ExportFormatPicker value={fileType} onChange={setFileType} />
        {fileType === 'csv' && (
          <Card>
            <RecordTypeRow
              title="Record type"
              recordTypes={RECORD_TYPES}
              value={csvType}
              onChange={setCsvType}
            />
          </Card>
        )}
        {fileType !== 'json' && hasListFilter && (
          <Group title="Scope">
            <Card>
              <RadioRow
                title="Current filter"
                subtitle={formatCount(filteredCount ?? 0, singularLabel, pluralLabel)}
                isSelected={usesListFilter}
                onPress={() => setPrefersListFilter(true)}
              />
              <RadioRow
                title={`All ${pluralLabel}`}
                subtitle={formatCount(totalCount ?? 0, singularLabel, pluralLabel)}
                isSelected={!usesListFilter}
                onPress={() => setPrefersListFilter(false)}
              />
            </Card>
          </Group>
        )}
      </ScrollContent>
      <ActionBar>
        <Button
          label={getButtonLabel()}
          glyph={Share}
          isDisabled={fileType !== 'json' && !recordCount}
          onPress={exportFile}
        />
      </ActionBar>
    </SheetScreen>
  );
}
