import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Database from 'lucide-react-native/icons/database';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDatabaseSelection } from '../../data/hooks/contexts';
import type { RecordOf } from '../../domain/records';
import { getDatabaseHue } from '../../records/DatabaseSwitcher';
import { FirstDownloadStatus } from '../../records/FirstDownloadStatus';
import { formatInlineDayAndTime } from '../../records/inlineDates';
import { useNavigator } from '../../routes/NavigatorContext';
import { Badge } from '../../ui/Badge';
import { Card, Separator } from '../../ui/Card';
import { useFormatter } from '../../ui/format/FormatterContext';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Menu } from '../../ui/Menu';
import { Row } from '../../ui/Row';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { ActionRow } from '../../ui/SettingRows';
import { DeletedDatabasesButton } from './DeletedDatabasesButton';
import { useOpenSampleDatabase } from './useOpenSampleDatabase';

function DatabaseRow({
  database,
  isOpen,
  onPress,
}: {
  database: RecordOf<'database'>;
  isOpen: boolean;
  onPress(): void;
}) {
  const { openScreen } = useNavigator();
  const formatter = useFormatter();
  const { id, name, lastOpenedAt } = database;
  const subtitle = lastOpenedAt
    ? `Last opened ${formatInlineDayAndTime(formatter, lastOpenedAt)}`
    : 'Not opened yet';
  const items = [
    { label: 'Rename or recolor', onSelect: () => openScreen('DatabaseForm', { id }) },
    {
      label: 'Delete database',
      isDestructive: true,
      onSelect: () => openScreen('DeleteDatabase', { id }),
    },
  ];
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <Row
          title={name}
          titleAccessory={isOpen && <Badge text="Open" hue="accent" />}
          subtitle={subtitle}
          label={[name, subtitle, isOpen && 'Open'].filter(Boolean).join(', ')}
          leading={<IconTile glyph={Database} hue={getDatabaseHue(database)} />}
          hasSeparator={false}
          onPress={onPress}
        />
      </View>
      <Menu label={`Actions for ${name}`} items={items}>
        <View style={styles.menu}>
          <Icon glyph={Ellipsis} color="secondaryText" />
        </View>
      </Menu>
      <Separator inset={68} />
    </View>
  );
}

export function DatabaseList({ onSelect }: { onSelect(id: string): void }) {
  const { databases, database: currentDatabase } = useDatabaseSelection();
  const { openScreen } = useNavigator();
  const openSampleDatabase = useOpenSampleDatabase();
  return (
    <ScrollContent>
      <FirstDownloadStatus />
      <Group footer="Each database keeps its own contacts, tasks and notes.">
        <Card>
          {databases.map((database) => (
            <DatabaseRow
              key={database.id}
              database={database}
              isOpen={database.id === currentDatabase?.id}
              onPress={() => onSelect(database.id)}
            />
          ))}
        </Card>
      </Group>
      <Card>
        <ActionRow
          title="New database"
          glyph={CirclePlus}
          onPress={() => openScreen('DatabaseForm', {})}
        />
        <ActionRow
          title="Try it with sample data"
          glyph={Sparkles}
          onPress={() => void openSampleDatabase()}
        />
      </Card>
      <DeletedDatabasesButton />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  menu: { width: 52, height: 52, alignItems: 'center', justifyContent: 'center' },
});
