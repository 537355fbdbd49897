import Mail from 'lucide-react-native/icons/mail';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDatabaseId } from '../../data/hooks/contexts';
import { useStoredValue } from '../../data/hooks/useStoredValue';
import { RecordList } from '../../records/list/RecordList';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import { useNavigator } from '../../routes/NavigatorContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { HeaderButton } from '../../ui/HeaderButton';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { MARGIN } from '../../ui/theme/metrics';
import { STORED_MAIL_DRAFTS } from './mailDrafts';
import { DraftRow, LoggedEmailRow } from './MailRows';

export function MailScreen() {
  const { openScreen } = useNavigator();
  const databaseId = useDatabaseId();
  const isHistoryVisible = useIsEntityVisible()('history');
  const [searchText, setSearchText] = useState('');
  const drafts = useStoredValue(STORED_MAIL_DRAFTS).filter(
    (draft) => draft.databaseId === databaseId,
  );
  const composeEmail = () => openScreen('ComposeMail', {});

  const draftList = drafts.length > 0 && (
    <Group title="Drafts">
      <Card>
        {drafts.map((draft) => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </Card>
    </Group>
  );
  const emptyState = draftList ? null : (
    <EmptyState
      glyph={Mail}
      hue="blue"
      title="No emails yet"
      message={
        isHistoryVisible
          ? 'Write to a contact from here. Your drafts and the emails you log stay in one list.'
          : 'Write to a contact from here. Your drafts stay in this list.'
      }
    >
      <Button label="Write an email" glyph={SquarePen} onPress={composeEmail} />
    </EmptyState>
  );
  const search = {
    placeholder: 'Search logged emails',
    text: searchText,
    onChangeText: setSearchText,
  };

  return (
    <Screen
      title="Mail"
      titleStyle="large"
      actions={
        <HeaderButton label="New email" glyph={SquarePen} isProminent onPress={composeEmail} />
      }
      search={isHistoryVisible ? search : undefined}
    >
      {isHistoryVisible ? (
        <RecordList
          filter={{ entityType: 'history', databaseId, selector: { type: 'email' } }}
          searchText={searchText}
          Row={LoggedEmailRow}
          layout="grouped"
          getGroup={() => ({ title: 'Logged' })}
          header={
            draftList && !searchText.trim() ? (
              <View style={styles.drafts}>{draftList}</View>
            ) : undefined
          }
          emptyState={emptyState}
        />
      ) : (
        <ScrollContent>{draftList || emptyState}</ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  drafts: { paddingHorizontal: MARGIN, paddingTop: 8, paddingBottom: 4 },
});
