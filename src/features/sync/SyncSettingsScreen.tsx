import GitMerge from 'lucide-react-native/icons/git-merge';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { FirstDownloadStatus } from '../../records/FirstDownloadStatus';
import { describeSyncStatus } from '../../records/sync/describeSyncStatus';
import { useSyncStatus } from '../../records/sync/SyncContext';
import { SyncDetailRows } from '../../records/sync/SyncDetailRows';
import { SyncNotice } from '../../records/sync/SyncNotice';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { PageHeading } from '../../ui/PageHeading';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { StaticRow } from '../../ui/StaticRow';
import { SyncProblems } from './SyncProblems';

const MAX_EXPLANATION_LINE_COUNT = 8;

const EXPLANATIONS = [
  {
    glyph: Lock,
    hue: 'blue',
    title: 'Only in your iCloud',
    text: 'Your databases and settings go to your own account, and nowhere else.',
  },
  {
    glyph: WifiOff,
    hue: 'teal',
    title: 'Works offline',
    text: 'Changes are saved here first, and sent when you’re back online.',
  },
  {
    glyph: GitMerge,
    hue: 'violet',
    title: 'Edits are combined',
    text: 'If two devices change the same long text, the earlier version is kept in Notes.',
  },
] as const;

export function SyncSettingsScreen() {
  const { label, glyph, hue } = describeSyncStatus(useSyncStatus());
  return (
    <Screen title="iCloud sync">
      <ScrollContent isRefreshable>
        <PageHeading glyph={glyph} hue={hue} title={label} />
        <SyncNotice />
        <FirstDownloadStatus />
        <SyncProblems />
        <Card>
          <SyncDetailRows />
        </Card>
        <Group title="How it works">
          <Card>
            {EXPLANATIONS.map((explanation) => (
              <StaticRow
                key={explanation.title}
                title={explanation.title}
                subtitle={explanation.text}
                lineCount={MAX_EXPLANATION_LINE_COUNT}
                leading={<IconTile glyph={explanation.glyph} hue={explanation.hue} />}
              />
            ))}
          </Card>
        </Group>
      </ScrollContent>
    </Screen>
  );
}
