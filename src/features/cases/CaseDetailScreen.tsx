import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Timer from 'lucide-react-native/icons/timer';
import { commitChanges } from '../../data/commitChanges';
import { useStore } from '../../data/hooks/contexts';
import type { LinkedRecord } from '../../data/links';
import { buildUpdateChange } from '../../domain/changes';
import {
  CASE_PRIORITY_LABELS,
  CASE_STATUS_LABELS,
  caseDefinition,
} from '../../domain/entities/case';
import { describeCaseAge, getCaseIcon } from '../../records/casePresentation';
import { FieldList } from '../../records/detail/FieldList';
import { OwnedRecordHeader } from '../../records/detail/OwnedRecordHeader';
import { RecordDetail } from '../../records/detail/RecordDetail';
import { RelatedLists } from '../../records/detail/RelatedLists';
import { useCustomerActions } from '../../records/detail/useCustomerActions';
import { useRunCommand } from '../../records/useRunCommand';
import { useNavigator } from '../../routes/NavigatorContext';
import type { ScreenProps } from '../../routes/screens';
import { ActionTiles } from '../../ui/ActionTiles';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { useFormatter } from '../../ui/format/FormatterContext';
import { ActionRow, MenuRow } from '../../ui/SettingRows';

interface ChoiceRowProps<Value extends string> {
  caseId: string;
  name: 'status' | 'priority';
  labels: Record<Value, string>;
  value: Value;
}

/** Writes the field `name` as soon as a value is chosen, and offers Undo. */
function ChoiceRow<Value extends string>({ caseId, name, labels, value }: ChoiceRowProps<Value>) {
  const store = useStore();
  const runCommand = useRunCommand();
  const title = caseDefinition.fields[name].label;

  function selectValue(choice: Value) {
    if (choice === value) return;
    void runCommand(
      () => commitChanges(store, [buildUpdateChange('case', caseId, { [name]: choice })]),
      `${title} changed to ${labels[choice]}`,
    );
  }

  const items = (Object.keys(labels) as Value[]).map((choice) => ({
    label: labels[choice],
    isSelected: choice === value,
    onSelect: () => selectValue(choice),
  }));
  return <MenuRow title={title} value={labels[value]} items={items} />;
}

function CaseContent({ supportCase }: { supportCase: LinkedRecord<'case'> }) {
  const { openScreen } = useNavigator();
  const formatter = useFormatter();
  const { id, status, priority, isOpen, resolution } = supportCase;
  const { logHistory, call, sendEmail } = useCustomerActions({
    parentType: 'case',
    parent: supportCase,
  });
  const icon = getCaseIcon(supportCase);
  return (
    <>
      <OwnedRecordHeader {...icon} title={supportCase.subject} links={supportCase.links}>
        <Badge text={describeCaseAge(formatter, supportCase)} hue={icon.hue} glyph={Timer} />
      </OwnedRecordHeader>
      <ActionTiles actions={[logHistory, call, sendEmail]} />
      <Card>
        <ChoiceRow caseId={id} name="status" labels={CASE_STATUS_LABELS} value={status} />
        <ChoiceRow caseId={id} name="priority" labels={CASE_PRIORITY_LABELS} value={priority} />
        {!isOpen && resolution === null && (
          <ActionRow
            title="Add resolution"
            glyph={CirclePlus}
            onPress={() => openScreen('CaseForm', { id })}
          />
        )}
      </Card>
      <FieldList
        entityType="case"
        record={supportCase}
        names={['description', 'resolution', 'contactId', 'assetId', 'openedAt', 'resolvedAt']}
      />
      <RelatedLists parentType="case" parent={supportCase} entityTypes={['task', 'history']} />
    </>
  );
}

export function CaseDetailScreen({ route }: ScreenProps<'CaseDetail'>) {
  return (
    <RecordDetail entityType="case" id={route.params.id}>
      {(supportCase) => <CaseContent supportCase={supportCase} />}
    </RecordDetail>
  );
}
