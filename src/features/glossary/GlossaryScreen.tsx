import Plus from 'lucide-react-native/icons/plus';
import { useDatabaseId } from '../../data/hooks/contexts';
import { useRecordCount } from '../../data/hooks/useRecords';
import { getHtmlPreview } from '../../domain/richText';
import { RecordList } from '../../records/list/RecordList';
import { useListSearchField } from '../../records/list/useListSearchField';
import { RecordRow, type EntityRowProps } from '../../records/RecordRow';
import { AREA_INFO } from '../../routes/areas';
import { useNavigator } from '../../routes/NavigatorContext';
import { useRouteState } from '../../routes/routeState';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { HeaderButton } from '../../ui/HeaderButton';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

function GlossaryTermRow({ record }: EntityRowProps<'glossaryTerm'>) {
  const preview = getHtmlPreview(record.definitionHtml);
  return (
    <RecordRow
      entityType="glossaryTerm"
      record={record}
      label={preview ? `${record.term}, ${preview}` : record.term}
      title={<Text weight="semibold">{record.term}</Text>}
      subtitle={preview}
      lineCount={2}
    />
  );
}

export function GlossaryScreen() {
  const databaseId = useDatabaseId();
  const { openScreen } = useNavigator();
  const termCount = useRecordCount({ entityType: 'glossaryTerm' }).data;
  const [searchText, setSearchText] = useRouteState('searchText', '');
  const { label, glyph, hue } = AREA_INFO.glossary;
  const addTerm = () => openScreen('GlossaryTermForm', {});
  const search = useListSearchField('glossaryTerm', termCount, {
    text: searchText,
    onChangeText: setSearchText,
  });

  return (
    <Screen
      title={label}
      titleStyle="large"
      background="surface"
      actions={<HeaderButton label="New term" glyph={Plus} isProminent onPress={addTerm} />}
      search={search}
    >
      <RecordList
        filter={{ entityType: 'glossaryTerm', databaseId }}
        searchText={searchText}
        Row={GlossaryTermRow}
        canRecycleRows
        layout="plain"
        isAlphabetical
        emptyState={
          <EmptyState
            glyph={glyph}
            hue={hue}
            isFullHeight
            title="No terms yet"
            message="Define the jargon, acronyms and product names of your trade."
          >
            <Button label="Add term" glyph={Plus} onPress={addTerm} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
