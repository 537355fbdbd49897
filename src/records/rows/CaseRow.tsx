import { CASE_PRIORITY_LABELS, CASE_STATUS_LABELS } from '../../domain/entities/case';
import { joinParts } from '../../domain/text';
import { Badge } from '../../ui/Badge';
import { useFormatter } from '../../ui/format/FormatterContext';
import { IconTile } from '../../ui/IconTile';
import { joinLabelParts } from '../../ui/joinLabelParts';
import {
  CASE_PRIORITY_HUES,
  describeCaseAge,
  getCaseAgeInDays,
  getCaseIcon,
  isHighPriority,
} from '../casePresentation';
import { describeOwner } from '../describeOwner';
import { RecordRow, type EntityRowProps } from '../RecordRow';

const ICON_SIZE = 32;

/** With `isPriorityImplied`, the row has no badge, because its heading names the priority. */
export function CaseRow({
  record: supportCase,
  omittedTypes,
  isPriorityImplied = false,
}: EntityRowProps<'case'> & { isPriorityImplied?: boolean }) {
  const formatter = useFormatter();
  const { subject, status, priority, isOpen, links } = supportCase;
  const owner = describeOwner(links, omittedTypes);
  const dayCount = getCaseAgeInDays(formatter, supportCase);
  const age = dayCount === 0 ? 'Today' : formatter.formatCount(dayCount, 'day');
  const hasBadge = isOpen && isHighPriority(priority) && !isPriorityImplied;
  return (
    <RecordRow
      entityType="case"
      record={supportCase}
      label={joinLabelParts(
        subject,
        CASE_STATUS_LABELS[status],
        `${CASE_PRIORITY_LABELS[priority]} priority`,
        owner,
        describeCaseAge(formatter, supportCase),
      )}
      leading={<IconTile {...getCaseIcon(supportCase)} size={ICON_SIZE} />}
      leadingWidth={ICON_SIZE}
      subtitle={joinParts(CASE_STATUS_LABELS[status], isOpen && age, owner)}
      trailing={
        hasBadge && (
          <Badge text={CASE_PRIORITY_LABELS[priority]} hue={CASE_PRIORITY_HUES[priority]} />
        )
      }
    />
  );
}
