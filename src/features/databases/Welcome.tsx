import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import { Image, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import appIcon from '../../../assets/app-tile.png';
import { FirstDownloadStatus } from '../../records/FirstDownloadStatus';
import { useNavigator } from '../../routes/NavigatorContext';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { useIsLargeText, useIsWideWindow } from '../../ui/theme/useTheme';
import { DeletedDatabasesButton } from './DeletedDatabasesButton';
import { useOpenSampleDatabase } from './useOpenSampleDatabase';

const BENEFITS = [
  {
    glyph: CircleCheck,
    hue: 'green',
    title: 'Never miss a follow-up',
    text: 'Calls, deals and cases in one place.',
  },
  { glyph: Lock, hue: 'blue', title: 'Private', text: 'Only on your devices and your iCloud.' },
  {
    glyph: ArrowLeftRight,
    hue: 'amber',
    title: 'Free to come and go',
    text: 'Import and export everything.',
  },
] as const;

function Benefits() {
  return (
    <View style={styles.textBlock}>
      {BENEFITS.map(({ glyph, hue, title, text }) => (
        <View key={title} accessible style={styles.benefit}>
          <IconTile glyph={glyph} hue={hue} size={46} />
          <View style={styles.benefitTexts}>
            <Text weight="semibold">{title}</Text>
            <Text variant="secondary" color="secondaryText">
              {text}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

function Actions() {
  const { openScreen } = useNavigator();
  const openSampleDatabase = useOpenSampleDatabase();
  return (
    <View style={styles.actions}>
      <FirstDownloadStatus />
      <Button label="Create your first database" onPress={() => openScreen('DatabaseForm', {})} />
      <View>
        <Button label="Import a file" variant="plain" onPress={() => openScreen('Import')} />
        <Button
          label="Try it with sample data"
          variant="plain"
          onPress={() => void openSampleDatabase()}
        />
        <DeletedDatabasesButton />
      </View>
    </View>
  );
}

/** The database picker while there is no database. */
export function Welcome() {
  const isWideWindow = useIsWideWindow();
  // Large text fills the screen, so the benefits then follow the actions.
  const isLargeText = useIsLargeText();
  return (
    <Screen title="Welcome" titleStyle="hidden" background="surface">
      <ScrollContent maxWidth={480}>
        <View style={[styles.page, isWideWindow && styles.centeredPage]}>
          <View style={styles.introduction}>
            <View style={styles.textBlock}>
              <Image source={appIcon} role="img" aria-label="Solo CRM" style={styles.icon} />
              <Text role="heading" variant="screenTitle">
                Your customers,{'\n'}kept by you
              </Text>
            </View>
            {!isLargeText && <Benefits />}
          </View>
          <Actions />
          {isLargeText && <Benefits />}
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'space-between', gap: 24 },
  centeredPage: { justifyContent: 'center', gap: 48, paddingBottom: 44 },
  introduction: { gap: 28, paddingTop: 24 },
  textBlock: { gap: 24, paddingHorizontal: 16 },
  icon: { width: 76, height: 76 },
  benefit: { flexDirection: 'row', gap: 16 },
  benefitTexts: { flex: 1, justifyContent: 'center' },
  actions: { gap: 12, paddingHorizontal: 8 },
});
