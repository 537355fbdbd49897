import { useDatabaseId } from '../../data/hooks/contexts';
import { getRecordTitle } from '../../domain/records';
import { getHtmlPreview } from '../../domain/richText';
import { createExcerpt } from '../../domain/searchHighlight';
import { tokenizeQuery } from '../../domain/searchTokens';
import { convertHtmlToText, joinParts } from '../../domain/text';
import { RecordList } from '../../records/list/RecordList';
import type { EntityRowProps } from '../../records/RecordRow';
import { createRequiredContext } from '../../services/requiredContext';
import { HighlightedText } from '../../ui/HighlightedText';
import { NoteRow } from './NoteRow';

const [SearchTextContext, useSearchText] = createRequiredContext<string>('SearchTextContext');

function MatchRow({ record: note }: EntityRowProps<'note'>) {
  const tokens = tokenizeQuery(useSearchText());
  const title = getRecordTitle('note', note);
  const excerpt = createExcerpt(convertHtmlToText(note.contentHtml), tokens);
  const subtitle = joinParts(
    note.links.noteFolder?.name,
    excerpt ?? getHtmlPreview(note.contentHtml),
  );
  const content = {
    label: subtitle ? `${title}, ${subtitle}` : title,
    title: <HighlightedText text={title} tokens={tokens} variant="body" />,
    subtitle: subtitle && <HighlightedText text={subtitle} tokens={tokens} variant="secondary" />,
    lineCount: 2,
  };
  return <NoteRow record={note} content={content} />;
}

/** The notes that match `searchText`, each with its folder and the text around the match. */
export function NoteSearchResults({ searchText }: { searchText: string }) {
  const databaseId = useDatabaseId();
  return (
    <SearchTextContext value={searchText}>
      <RecordList
        filter={{ entityType: 'note', databaseId }}
        searchText={searchText}
        Row={MatchRow}
        layout="plain"
        emptyState={null}
      />
    </SearchTextContext>
  );
}
