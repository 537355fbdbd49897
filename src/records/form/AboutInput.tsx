import uniqBy from 'lodash/uniqBy';
import { useFormContext, useWatch } from 'react-hook-form';
import { useRecord, useRecords } from '../../data/hooks/useRecords';
import type { Selector } from '../../data/recordQuery';
import { OPEN_STAGES } from '../../domain/entities/opportunity';
import { getRecordTitle } from '../../domain/records';
import { joinParts } from '../../domain/text';
import { MenuRow } from '../../ui/SettingRows';
import { useIsEntityVisible } from '../useIsEntityVisible';

const MAX_CHOICE_COUNT = 6;
const OPEN_SELECTORS = {
  opportunity: { stage: { $in: OPEN_STAGES } },
  case: { isOpen: true },
} satisfies Record<string, Selector>;

type TopicType = keyof typeof OPEN_SELECTORS;

/** Returns the form's linked record of `entityType`, then the other open ones of its customer. */
function useTopics(entityType: TopicType) {
  const isEntityVisible = useIsEntityVisible();
  const [linkedId, organizationId, contactId] = useWatch({
    name: [`${entityType}Id`, 'organizationId', 'contactId'],
  });
  const linked = useRecord(entityType, linkedId ?? null).data;
  const { data: openRecords = [] } = useRecords({
    entityType,
    selector: {
      ...(organizationId ? { organizationId } : { contactId }),
      ...OPEN_SELECTORS[entityType],
    },
    limit: organizationId || contactId ? MAX_CHOICE_COUNT : 0,
  });
  if (!isEntityVisible(entityType)) return [];
  return uniqBy([...(linked ? [linked] : []), ...openRecords], 'id').map((record) => ({
    entityType,
    id: record.id,
    title: getRecordTitle(entityType, record),
    isSelected: record.id === linkedId,
  }));
}

/** Links the form's record to an open opportunity or case of its customer. Absent if there is none. */
export function AboutInput() {
  const { setValue } = useFormContext();
  const topics = [...useTopics('opportunity'), ...useTopics('case')];
  if (topics.length === 0) return null;
  const selectedTitles = topics.filter((topic) => topic.isSelected).map((topic) => topic.title);

  function selectTopic(topic: { entityType: TopicType; id: string } | null) {
    setValue('opportunityId', topic?.entityType === 'opportunity' ? topic.id : null);
    setValue('caseId', topic?.entityType === 'case' ? topic.id : null);
  }

  return (
    <MenuRow
      title="About"
      value={joinParts(...selectedTitles) || 'None'}
      items={[
        ...topics.map((topic) => ({
          label: topic.title,
          isSelected: topic.isSelected,
          onSelect: () => selectTopic(topic),
        })),
        {
          label: 'None',
          isSelected: selectedTitles.length === 0,
          onSelect: () => selectTopic(null),
        },
      ]}
    />
  );
}
