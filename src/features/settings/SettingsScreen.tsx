import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Bell from 'lucide-react-native/icons/bell';
import Copy from 'lucide-react-native/icons/copy';
import Database from 'lucide-react-native/icons/database';
import Download from 'lucide-react-native/icons/download';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Palette from 'lucide-react-native/icons/palette';
import PanelsTopLeft from 'lucide-react-native/icons/panels-top-left';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import UploadIcon from 'lucide-react-native/icons/upload';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDatabaseSelection } from '../../data/hooks/contexts';
import { usePreferences, useVisibleAreas } from '../../data/hooks/usePreferences';
import { AREAS } from '../../domain/preferences';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import { useNavigator } from '../../routes/NavigatorContext';
import { Card } from '../../ui/Card';
import { Columns, useColumnLayout } from '../../ui/Columns';
import { IconTile } from '../../ui/IconTile';
import { NavigationRow } from '../../ui/NavigationRow';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SyncGroup } from './SyncGroup';
import { THEME_LABELS } from './ThemePicker';

function PersonalizationGroup() {
  const { openScreen } = useNavigator();
  const { theme } = usePreferences();
  const hiddenAreaCount = AREAS.length - useVisibleAreas().length;
  return (
    <Group title="Personalize">
      <Card>
        <NavigationRow
          title="Appearance"
          glyph={Palette}
          hue="violet"
          trailing={THEME_LABELS[theme]}
          onPress={() => openScreen('AppearanceSettings')}
        />
        <NavigationRow
          title="Areas"
          glyph={PanelsTopLeft}
          hue="indigo"
          trailing={hiddenAreaCount === 0 ? 'All shown' : `${hiddenAreaCount} hidden`}
          onPress={() => openScreen('AreaSettings')}
        />
        <NavigationRow
          title="Custom fields"
          glyph={TextCursorInput}
          hue="teal"
          onPress={() => openScreen('CustomFieldTypes')}
        />
        <NavigationRow
          title="Reminders"
          glyph={Bell}
          hue="red"
          onPress={() => openScreen('ReminderSettings')}
        />
        <NavigationRow
          title="Widget"
          glyph={LayoutGrid}
          hue="green"
          onPress={() => openScreen('WidgetSettings')}
        />
      </Card>
    </Group>
  );
}

function DatabaseGroup() {
  const { openScreen } = useNavigator();
  const { database } = useDatabaseSelection();
  const duplicateType = (['contact', 'organization'] as const).find(useIsEntityVisible());
  return (
    <Group title="Your data">
      <Card>
        <NavigationRow
          title="Databases"
          glyph={Database}
          hue="indigo"
          trailing={database?.name}
          onPress={() => openScreen('DatabasePicker')}
        />
        {duplicateType && (
          <NavigationRow
            title="Find duplicates"
            glyph={Copy}
            hue="pink"
            onPress={() => openScreen('Duplicates', { entityType: duplicateType })}
          />
        )}
        <NavigationRow
          title="Recently Deleted"
          glyph={Trash}
          hue="gray"
          onPress={() => openScreen('RecentlyDeleted')}
        />
      </Card>
    </Group>
  );
}

function TransferGroup() {
  const { openScreen } = useNavigator();
  return (
    <Group title="Import and export">
      <Card>
        <NavigationRow
          title="Import"
          glyph={Download}
          hue="green"
          onPress={() => openScreen('Import')}
        />
        <NavigationRow
          title="Export"
          glyph={UploadIcon}
          hue="teal"
          onPress={() => openScreen('Export')}
        />
        <NavigationRow
          title="Backups"
          glyph={ArchiveRestore}
          hue="amber"
          onPress={() => openScreen('Backups')}
        />
      </Card>
    </Group>
  );
}

function PrivacyStatement() {
  return (
    <Group title="Privacy">
      <Card isPadded>
        <View style={styles.privacyTitle}>
          <IconTile glyph={ShieldCheck} hue="blue" size={32} />
          <Text weight="semibold" style={styles.privacyTitleText}>
            Your data stays yours
          </Text>
        </View>
        <Text variant="secondary" color="secondaryText">
          Your records are stored on your devices and in your own iCloud, where the developer can’t
          see them. Solo CRM has no servers, accounts, ads or analytics, and collects nothing.
        </Text>
      </Card>
    </Group>
  );
}

export function SettingsScreen() {
  const { maxWidth } = useColumnLayout();
  return (
    <Screen title="Settings" titleStyle="large">
      <ScrollContent maxWidth={maxWidth}>
        <Columns
          leading={
            <>
              <SyncGroup />
              <PersonalizationGroup />
            </>
          }
          trailing={
            <>
              <DatabaseGroup />
              <TransferGroup />
              <PrivacyStatement />
            </>
          }
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyTitle: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  privacyTitleText: { flex: 1 },
});
