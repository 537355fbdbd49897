import Mail from 'lucide-react-native/icons/mail';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDatabaseId } from '../../data/hooks/contexts';
import { useRecords } from '../../data/hooks/useRecords';
import { RecordList } from '../../records/list/RecordList';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import { useNavigator } from '../../routes/NavigatorContext';
import { useRouteState } from '../../routes/routeState';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState, NoResultsState } from '../../ui/EmptyState';
import { HeaderButton } from '../../ui/HeaderButton';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { MARGIN } from '../../ui/theme/metrics';
import { DraftRow, LoggedEmailRow } from './MailRows';
import { useListedDrafts } from './useListedDrafts';

const LOGGED_EMAILS = { entityType: 'history', selector: { type: 'email' } } as const;
const LOGGED_GROUP = { title: 'Logged' };

function NoEmailsState({ onCompose }: { onCompose(): void }) {
  const isHistoryVisible = useIsEntityVisible()('history');
  return (
    <EmptyState
      glyph={Mail}
      hue="blue"
      isFullHeight
      title="No emails yet"
      message={
        isHistoryVisible
          ? 'Write to a contact, and find your drafts and logged emails here.'
          : 'Write to a contact, and find your drafts here.'
      }
    >
      <Button label="Write an email" glyph={SquarePen} onPress={onCompose} />
    </EmptyState>
  );
}

export function MailScreen() {
  const { openScreen } = useNavigator();
  const databaseId = useDatabaseId();
  const isHistoryVisible = useIsEntityVisible()('history');
  const [searchText, setSearchText] = useRouteState('searchText', '');
  const drafts = useListedDrafts(searchText);
  const firstLoggedEmails = useRecords({ ...LOGGED_EMAILS, limit: 1 }).data;
  const isEmpty = drafts?.length === 0 && (!isHistoryVisible || firstLoggedEmails?.length === 0);
  const search = { placeholder: 'Search mail', text: searchText, onChangeText: setSearchText };
  const composeEmail = () => openScreen('ComposeMail', {});

  const draftList = drafts?.length ? (
    <Group title="Drafts">
      <Card>
        {drafts.map(({ draft, contact }) => (
          <DraftRow key={draft.id} draft={draft} contact={contact} />
        ))}
      </Card>
    </Group>
  ) : undefined;

  function renderEmptyState() {
    if (drafts?.length !== 0) return null;
    if (searchText.trim()) return <NoResultsState searchText={searchText} />;
    return <NoEmailsState onCompose={composeEmail} />;
  }

  return (
    <Screen
      title="Mail"
      titleStyle="large"
      actions={
        <HeaderButton label="New email" glyph={SquarePen} isProminent onPress={composeEmail} />
      }
      search={isEmpty && searchText === '' ? undefined : search}
    >
      {isHistoryVisible ? (
        <RecordList
          filter={{ ...LOGGED_EMAILS, databaseId }}
          searchText={searchText}
          Row={LoggedEmailRow}
          canRecycleRows
          layout="grouped"
          getGroup={() => LOGGED_GROUP}
          searchGroup={LOGGED_GROUP}
          header={draftList && <View style={styles.drafts}>{draftList}</View>}
          emptyState={renderEmptyState()}
          noResultsState={renderEmptyState()}
        />
      ) : (
        <ScrollContent>{draftList ?? renderEmptyState()}</ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  drafts: { paddingHorizontal: MARGIN, paddingTop: 8, paddingBottom: 4 },
});
