import { Keyboard } from 'react-native';
import { useCustomFields } from '../../data/hooks/useRecords';
import type { LinkedRecord } from '../../data/links';
import { getRecordTitle } from '../../domain/records';
import { getUnmatchedTokens } from '../../domain/searchHighlight';
import { tokenizeQuery } from '../../domain/searchTokens';
import { RecordIcon } from '../../records/RecordIcon';
import type { DetailType } from '../../routes/entityRoutes';
import { useNavigator } from '../../routes/NavigatorContext';
import { Badge } from '../../ui/Badge';
import { useFormatter } from '../../ui/format/FormatterContext';
import { HighlightedText } from '../../ui/HighlightedText';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme/useTheme';
import { findExcerpt } from './findExcerpt';
import { summarizeRecord } from './summarizeRecord';

interface SearchResultRowProps {
  entityType: DetailType;
  record: LinkedRecord<DetailType>;
  /** The text to highlight. */
  searchText?: string;
}

export function SearchResultRow({ entityType, record, searchText = '' }: SearchResultRowProps) {
  const { openRecord } = useNavigator();
  const isLargeText = useIsLargeText();
  const customFields = useCustomFields(entityType).data;
  const { context, fact, icon } = summarizeRecord(useFormatter(), entityType, record);
  const title = getRecordTitle(entityType, record);
  const tokens = tokenizeQuery(searchText);
  const excerpt = findExcerpt({
    entityType,
    record,
    customFields: customFields ?? [],
    context,
    tokens: getUnmatchedTokens(title, tokens),
  });
  const excerptPrefix = excerpt.label ? `${excerpt.label}: ` : '';

  function renderFact() {
    if (fact?.hue) return <Badge text={fact.text} hue={fact.hue} />;
    return (
      fact && (
        <Text variant="footnote" color="secondaryText" isTabular>
          {fact.text}
        </Text>
      )
    );
  }

  function openResult() {
    Keyboard.dismiss();
    openRecord(entityType, record.id);
  }

  return (
    <Row
      label={[title, excerptPrefix + excerpt.text, fact?.text].filter(Boolean).join(', ')}
      leading={
        !isLargeText &&
        (icon ? (
          <IconTile {...icon} />
        ) : (
          <RecordIcon entityType={entityType} id={record.id} title={title} />
        ))
      }
      title={<HighlightedText text={title} tokens={tokens} variant="body" />}
      subtitle={
        excerpt.text !== '' && (
          <>
            {excerptPrefix}
            <HighlightedText
              text={excerpt.text}
              tokens={tokens}
              mode={excerpt.mode}
              variant="secondary"
            />
          </>
        )
      }
      trailing={renderFact()}
      hasChevron={!fact}
      onPress={openResult}
    />
  );
}
