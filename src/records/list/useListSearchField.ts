import type { EntityType } from '../../domain/entityTypes';
import { getDefinition } from '../../domain/records';
import { useFormatter } from '../../ui/format/FormatterContext';
import type { SearchFieldProps } from '../../ui/SearchField';
import { useIsLargeText } from '../../ui/theme/useTheme';
import { formatRecordCount } from '../formatRecordCount';

/** Returns the search field of a list, or undefined if `totalCount` is 0 and the field is blank. */
export function useListSearchField(
  entityType: EntityType,
  totalCount: number | undefined,
  field: Pick<SearchFieldProps, 'text' | 'onChangeText'>,
): SearchFieldProps | undefined {
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  if (totalCount === 0 && field.text === '') return undefined;
  const scope = totalCount
    ? formatRecordCount(formatter, entityType, totalCount)
    : getDefinition(entityType).pluralLabel;
  return { ...field, placeholder: isLargeText ? 'Search' : `Search ${scope}` };
}
