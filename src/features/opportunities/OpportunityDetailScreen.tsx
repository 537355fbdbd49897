import Big from 'big.js';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import type { LinkedRecord } from '../../data/links';
import { OPEN_STAGES, STAGE_LABELS } from '../../domain/entities/opportunity';
import { joinParts } from '../../domain/text';
import { FieldList } from '../../records/detail/FieldList';
import { OwnedRecordHeader } from '../../records/detail/OwnedRecordHeader';
import { RecordDetail } from '../../records/detail/RecordDetail';
import { RelatedLists } from '../../records/detail/RelatedLists';
import { useCustomerActions } from '../../records/detail/useCustomerActions';
import { isPastCloseDate, STAGE_HUES } from '../../records/stagePresentation';
import type { ScreenProps } from '../../routes/screens';
import { ActionTiles } from '../../ui/ActionTiles';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { KeyFigure } from '../../ui/charts/KeyFigure';
import type { Formatter } from '../../ui/format/formatter';
import { useFormatter } from '../../ui/format/FormatterContext';
import { StageProgress } from './StageProgress';
import { useMoveToStage } from './useMoveToStage';

function describeOutlook(formatter: Formatter, opportunity: LinkedRecord<'opportunity'>): string {
  const { stage, amount, currency, probability, closedAt } = opportunity;
  if (!OPEN_STAGES.includes(stage))
    return joinParts(STAGE_LABELS[stage], closedAt && formatter.formatDay(closedAt));
  const weightedAmount = new Big(amount).times(probability).div(100).toFixed();
  return `${probability}% · ${formatter.formatMoney(weightedAmount, currency)} weighted`;
}

function OpportunityContent({ opportunity }: { opportunity: LinkedRecord<'opportunity'> }) {
  const formatter = useFormatter();
  const moveToStage = useMoveToStage();
  const { logHistory, call, sendEmail } = useCustomerActions({
    parentType: 'opportunity',
    parent: opportunity,
  });
  const { stage } = opportunity;
  return (
    <>
      <OwnedRecordHeader
        glyph={stage === 'won' ? Trophy : TrendingUp}
        hue={STAGE_HUES[stage]}
        title={opportunity.name}
        links={opportunity.links}
      >
        {isPastCloseDate(opportunity, formatter.today) && (
          <Badge text="Past its close date" hue="amber" glyph={CalendarClock} />
        )}
      </OwnedRecordHeader>
      <Card isPadded>
        <KeyFigure
          value={formatter.formatMoney(opportunity.amount, opportunity.currency)}
          caption={describeOutlook(formatter, opportunity)}
        />
        <StageProgress
          stage={stage}
          onChange={(nextStage) => moveToStage(opportunity, nextStage)}
        />
      </Card>
      <ActionTiles actions={[logHistory, call, sendEmail]} />
      <FieldList
        entityType="opportunity"
        record={opportunity}
        names={
          OPEN_STAGES.includes(stage) ? ['contactId', 'closeDate', 'notes'] : ['contactId', 'notes']
        }
      />
      <RelatedLists
        parentType="opportunity"
        parent={opportunity}
        entityTypes={['task', 'history']}
      />
    </>
  );
}

export function OpportunityDetailScreen({ route }: ScreenProps<'OpportunityDetail'>) {
  return (
    <RecordDetail entityType="opportunity" id={route.params.id}>
      {(opportunity) => <OpportunityContent opportunity={opportunity} />}
    </RecordDetail>
  );
}
