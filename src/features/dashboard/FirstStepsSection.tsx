import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import SquarePen from 'lucide-react-native/icons/square-pen';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useRecordCount } from '../../data/hooks/useRecords';
import type { RecordType } from '../../domain/entityTypes';
import { useAddRecord } from '../../records/useAddRecord';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import { useNavigator } from '../../routes/NavigatorContext';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

/** Returns false while loading, so that the steps never flash in a database that has records. */
function useIsStepOpen(entityType: RecordType): boolean {
  const isEntityVisible = useIsEntityVisible();
  const { data: count } = useRecordCount({ entityType });
  return isEntityVisible(entityType) && count === 0;
}

/** Suggests what a new database still lacks. It disappears once there is a contact and any activity. */
export function FirstStepsSection() {
  const { openScreen } = useNavigator();
  const addRecord = useAddRecord();
  const needsContact = useIsStepOpen('contact');
  const needsHistory = useIsStepOpen('history');
  const needsTask = useIsStepOpen('task');
  if (!needsContact && !(needsHistory && needsTask)) return null;

  const steps = [
    {
      isOpen: needsContact,
      glyph: UserRoundPlus,
      hue: 'pink',
      title: 'Add your first contact',
      subtitle: 'Start with someone you owe a call.',
      onPress: () => addRecord('contact'),
    },
    {
      isOpen: needsContact,
      glyph: Download,
      hue: 'amber',
      title: 'Bring your contacts',
      subtitle: 'From a file or this device.',
      onPress: () => openScreen('Import'),
    },
    {
      isOpen: needsHistory,
      glyph: SquarePen,
      hue: 'blue',
      title: 'Log a conversation',
      subtitle: 'Note what was said, in a few taps.',
      onPress: () => addRecord('history'),
    },
    {
      isOpen: needsTask,
      glyph: CircleCheck,
      hue: 'green',
      title: 'Plan a follow-up',
      subtitle: 'It shows up here on the day.',
      onPress: () => addRecord('task'),
    },
  ] as const;

  return (
    <Section title="First steps">
      <Card>
        {steps
          .filter((step) => step.isOpen)
          .map(({ glyph, hue, title, subtitle, onPress }) => (
            <Row
              key={title}
              title={title}
              subtitle={subtitle}
              lineCount={2}
              leading={<IconTile glyph={glyph} hue={hue} />}
              hasChevron
              onPress={() => void onPress()}
            />
          ))}
      </Card>
    </Section>
  );
}
