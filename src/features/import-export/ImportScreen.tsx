import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useDatabaseSelection } from '../../data/hooks/contexts';
import { getDefinition } from '../../domain/records';
import { useDiscardGuard } from '../../records/form/useDiscardGuard';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import type { ScreenProps } from '../../routes/screens';
import { HeaderButton } from '../../ui/HeaderButton';
import { ProgressState } from '../../ui/ProgressState';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { ColumnsStep } from './ColumnsStep';
import { DeviceContactsStep } from './DeviceContactsStep';
import { hasPendingChoices } from './importSteps';
import { PreviewStep } from './PreviewStep';
import { RefusalStep } from './RefusalStep';
import { ResultStep } from './ResultStep';
import { SourceStep } from './SourceStep';
import { useImportFlow } from './useImportFlow';

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const navigation = useNavigation();
  const { openDatabase } = useDatabaseSelection();
  const initialRecordType = route.params?.entityType;
  const flow = useImportFlow(initialRecordType);
  const { step, progress } = flow;
  const areContactsVisible = useIsEntityVisible()('contact');
  useDiscardGuard(hasPendingChoices(step));

  function closeSheet() {
    const destination = step.name === 'result' ? step.plan.destination : undefined;
    // Opening another database resets the navigation, which closes this sheet.
    if (destination?.newDatabase) openDatabase(destination.databaseId);
    else navigation.goBack();
  }

  function getTitle() {
    if (step.name === 'deviceContacts') return 'Choose contacts';
    const input = 'input' in step ? step.input : undefined;
    if (input?.kind === 'json') return 'Import database';
    const recordType = input?.mapping.recordType ?? initialRecordType;
    return recordType ? `Import ${getDefinition(recordType).pluralLabel}` : 'Import';
  }

  function renderLeadingButton() {
    if (progress || step.name === 'result')
      return <HeaderButton label="Close" onPress={closeSheet} />;
    if (step.name === 'source') return <HeaderButton label="Cancel" onPress={closeSheet} />;
    return <HeaderButton label="Previous step" glyph={ChevronLeft} onPress={flow.goBack} />;
  }

  function renderStep() {
    switch (step.name) {
      case 'source':
        return (
          <SourceStep
            flow={flow}
            offersDeviceContacts={
              areContactsVisible && (initialRecordType ?? 'contact') === 'contact'
            }
          />
        );
      case 'refusal':
        return <RefusalStep flow={flow} fileName={step.fileName} error={step.error} />;
      case 'deviceContacts':
        return <DeviceContactsStep flow={flow} selectedIds={step.selectedIds} />;
      case 'columns':
        return <ColumnsStep flow={flow} input={step.input} />;
      case 'preview':
        return <PreviewStep flow={flow} input={step.input} plan={step.plan} />;
      case 'result':
        return <ResultStep flow={flow} result={step} onClose={closeSheet} />;
    }
  }

  return (
    <Screen title={getTitle()} leading={renderLeadingButton()}>
      {progress ? (
        <ScrollContent>
          <ProgressState {...progress} />
        </ScrollContent>
      ) : (
        renderStep()
      )}
    </Screen>
  );
}
