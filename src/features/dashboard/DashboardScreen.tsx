import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native-unistyles';
import { DatabaseSwitcher } from '../../records/DatabaseSwitcher';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import { useNavigator } from '../../routes/NavigatorContext';
import { Columns, useColumnLayout } from '../../ui/Columns';
import { useFormatter } from '../../ui/format/FormatterContext';
import { HeaderButton } from '../../ui/HeaderButton';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { useIsWideWindow } from '../../ui/theme/useTheme';
import { DueTodaySection } from './DueTodaySection';
import { FirstStepsSection } from './FirstStepsSection';
import { LatestHistorySection } from './LatestHistorySection';
import { NeedsAttentionSection } from './NeedsAttentionSection';
import { OpenCasesSection } from './OpenCasesSection';
import { PipelineSection } from './PipelineSection';
import { SyncBanner } from './SyncBanner';

export function DashboardScreen() {
  const { openScreen } = useNavigator();
  const { today, formatLongDay } = useFormatter();
  const isEntityVisible = useIsEntityVisible();
  const hasSidebar = useIsWideWindow();
  const { hasTwoColumns, maxWidth } = useColumnLayout();

  const totals = (
    <>
      {isEntityVisible('opportunity') && <PipelineSection />}
      {isEntityVisible('case') && <OpenCasesSection />}
    </>
  );
  const actions = (
    <>
      {!hasSidebar && (
        <HeaderButton label="Search" glyph={Search} onPress={() => openScreen('Search')} />
      )}
      <HeaderButton
        label="Quick add"
        glyph={Plus}
        isProminent
        onPress={() => openScreen('QuickAdd')}
      />
    </>
  );

  return (
    <Screen
      title="Dashboard"
      titleStyle="large"
      leading={!hasSidebar && <DatabaseSwitcher />}
      actions={actions}
    >
      <ScrollContent isRefreshable maxWidth={maxWidth}>
        <Text variant="secondary" color="secondaryText" style={styles.date}>
          {formatLongDay(today)}
        </Text>
        <SyncBanner />
        <Columns
          leading={
            <>
              <FirstStepsSection />
              {isEntityVisible('task') && <DueTodaySection />}
              {!hasTwoColumns && totals}
              <NeedsAttentionSection />
            </>
          }
          trailing={
            <>
              {hasTwoColumns && totals}
              {isEntityVisible('history') && <LatestHistorySection />}
            </>
          }
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  date: { paddingHorizontal: 4, marginTop: -6, marginBottom: -10 },
});
