import type { ComponentType } from 'react';
import { useRecordCount, useRecords } from '../../data/hooks/useRecords';
import type { Links } from '../../data/links';
import type { RecordQuery } from '../../data/recordQuery';
import type { RecordType } from '../../domain/entityTypes';
import { getDefinition } from '../../domain/records';
import { AREA_INFO } from '../../routes/areas';
import { ENTITY_AREAS, RECORD_SCREENS } from '../../routes/entityRoutes';
import { useNavigator } from '../../routes/NavigatorContext';
import { Card } from '../../ui/Card';
import { useFormatter } from '../../ui/format/FormatterContext';
import { Row as PlainRow, RowContent } from '../../ui/Row';
import { Section, type SectionAction } from '../../ui/Section';
import { getLinkValues } from '../linkValues';
import type { EntityRowProps } from '../RecordRow';
import { useIsEntityVisible } from '../useIsEntityVisible';

const MAX_ROW_COUNT = 5;

/** The record whose detail screen holds a related list. */
export interface ParentProps {
  parentType: RecordType;
  parent: { id: string; links: Links };
}

interface RelatedListProps<Type extends RecordType> extends ParentProps {
  entityType: Type;
  Row: ComponentType<EntityRowProps<Type>>;
  /** Defaults to the records that link to `parent`. */
  query?: Pick<RecordQuery, 'selector' | 'conditions' | 'sort'>;
  /** The preset of the full list that shows the same records. */
  preset?: string;
  emptyText?: string;
}

/** The first records that link to `parent`, with Add and a way to the full list. */
export function RelatedList<Type extends RecordType>({
  entityType,
  parentType,
  parent,
  Row,
  query,
  preset,
  emptyText,
}: RelatedListProps<Type>) {
  const { openScreen } = useNavigator();
  const { formatNumber } = useFormatter();
  const isEntityVisible = useIsEntityVisible();
  const parentFilter = { [`${parentType}Id`]: parent.id };
  const { selector, conditions, sort } = query ?? { selector: parentFilter };
  const {
    data: records,
    error,
    retry,
  } = useRecords({ entityType, selector, conditions, sort, limit: MAX_ROW_COUNT });
  const count = useRecordCount({ entityType, selector, conditions }).data ?? 0;
  if (!isEntityVisible(entityType) || (!records && !error)) return null;

  const { singularLabel, pluralLabel } = getDefinition(entityType);
  const screens = RECORD_SCREENS[entityType as RecordType];
  const actions: SectionAction[] = [
    {
      text: 'Add',
      label: `Add ${singularLabel}`,
      onPress: () => openScreen(screens.form, { initialValues: getLinkValues(parentType, parent) }),
    },
  ];
  if (count > MAX_ROW_COUNT) {
    actions.unshift({
      text: `All ${formatNumber(count)}`,
      label: `All ${formatNumber(count)} ${pluralLabel}`,
      onPress: () => openScreen(screens.list, { preset, filters: parentFilter }),
    });
  }

  return (
    <Section title={AREA_INFO[ENTITY_AREAS[entityType]].label} actions={actions}>
      <Card>
        {records?.map((record) => (
          <Row key={record.id} record={record} omittedTypes={[parentType, 'organization']} />
        ))}
        {records?.length === 0 && (
          <RowContent title={emptyText ?? `No ${pluralLabel} yet`} titleColor="secondaryText" />
        )}
        {Boolean(error) && (
          <PlainRow title={`Couldn’t load ${pluralLabel}`} trailing="Retry" onPress={retry} />
        )}
      </Card>
    </Section>
  );
}
