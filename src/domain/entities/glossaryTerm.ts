import { defineEntity, SORT_BY_NAME } from '../entityDefinition';
import { createRequiredTextField, createRichTextField } from '../fields';
import { createSortKey } from '../text';

export const glossaryTermDefinition = defineEntity(
  {
    term: createRequiredTextField('Term', 120),
    definitionHtml: createRichTextField('Definition'),
  },
  {
    singularLabel: 'term',
    pluralLabel: 'terms',
    titleFields: ['term'],
    getTitle: (glossaryTerm) => glossaryTerm.term,
    deriveFields: (glossaryTerm) => ({ sortKey: createSortKey(glossaryTerm.term) }),
    sorts: [SORT_BY_NAME],
    indexes: [['sortKey']],
  },
);
