import { STAGE_LABELS } from '../../domain/entities/opportunity';
import { useFormatter } from '../../ui/format/FormatterContext';
import { joinLabelParts } from '../../ui/joinLabelParts';
import { Text } from '../../ui/Text';
import { describeOwner } from '../describeOwner';
import { RecordRow, type EntityRowProps } from '../RecordRow';
import { STAGE_HUES } from '../stagePresentation';

export function OpportunityRow({
  record: opportunity,
  omittedTypes,
}: EntityRowProps<'opportunity'>) {
  const { formatMoney } = useFormatter();
  const { name, stage, links } = opportunity;
  const amount = formatMoney(opportunity.amount, opportunity.currency);
  const owner = describeOwner(links, omittedTypes);
  return (
    <RecordRow
      entityType="opportunity"
      record={opportunity}
      label={joinLabelParts(name, STAGE_LABELS[stage], owner, amount)}
      subtitle={
        <>
          <Text variant="secondary" weight="medium" color={STAGE_HUES[stage]}>
            {STAGE_LABELS[stage]}
          </Text>
          {owner && ` · ${owner}`}
        </>
      }
      trailing={
        <Text weight="semibold" color={stage === 'lost' ? 'secondaryText' : 'text'} isTabular>
          {amount}
        </Text>
      }
    />
  );
}
