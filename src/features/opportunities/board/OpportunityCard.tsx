import upperFirst from 'lodash/upperFirst';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { use } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { LinkedRecord, Links } from '../../../data/links';
import { getContactName } from '../../../domain/entities/contact';
import { OPEN_STAGES, STAGE_LABELS } from '../../../domain/entities/opportunity';
import { joinParts } from '../../../domain/text';
import { describeOwner } from '../../../records/describeOwner';
import { formatInlineDay } from '../../../records/inlineDates';
import { formatTimeAgo } from '../../../records/keepInTouch';
import { RecordIcon } from '../../../records/RecordIcon';
import { getClosingDate, isPastCloseDate, STAGES } from '../../../records/stagePresentation';
import { useDeleteRecords } from '../../../records/useDeleteRecords';
import { useIsEntityVisible } from '../../../records/useIsEntityVisible';
import { useNavigator } from '../../../routes/NavigatorContext';
import type { MenuItem } from '../../../services/controls';
import type { Formatter } from '../../../ui/format/formatter';
import { useFormatter } from '../../../ui/format/FormatterContext';
import { Icon } from '../../../ui/Icon';
import { IconTile } from '../../../ui/IconTile';
import { InlineIcon } from '../../../ui/InlineIcon';
import { joinLabelParts } from '../../../ui/joinLabelParts';
import { Menu } from '../../../ui/Menu';
import { IsSwipedOpenContext } from '../../../ui/SwipeActions';
import { Text } from '../../../ui/Text';
import { MARGIN, TOUCH_TARGET } from '../../../ui/theme/metrics';
import { Touchable } from '../../../ui/Touchable';
import { useMoveToStage } from '../useMoveToStage';
import { NextTaskBadge } from './NextTaskBadge';
import { useIsSpaceLimited } from './useIsSpaceLimited';

type Opportunity = LinkedRecord<'opportunity'>;

/** The actions of a card's menu, which are also its accessibility actions. */
function useCardActions(opportunity: Opportunity): MenuItem[] {
  const moveToStage = useMoveToStage();
  const deleteRecords = useDeleteRecords();
  return [
    ...STAGES.filter((stage) => stage !== opportunity.stage).map((stage) => ({
      label: `Move to ${STAGE_LABELS[stage]}`,
      onSelect: () => moveToStage(opportunity, stage),
    })),
    {
      label: 'Delete',
      isDestructive: true,
      onSelect: () => void deleteRecords('opportunity', [opportunity.id], opportunity.name),
    },
  ];
}

/** Returns the date of a card. `dateLabel` is `dateText` with its meaning spelled out. */
function describeDate(formatter: Formatter, opportunity: Opportunity) {
  const date = getClosingDate(opportunity);
  if (date && isPastCloseDate(opportunity, formatter.today)) {
    // A weekday name would read as the coming one.
    const timeAgo = formatTimeAgo(formatter, date);
    return { isLate: true, dateText: upperFirst(timeAgo), dateLabel: `Due to close ${timeAgo}` };
  }
  const dateText = date && formatter.formatDay(date);
  const openDateLabel = date ? `Closes ${formatInlineDay(formatter, date)}` : 'No close date';
  const dateLabel = OPEN_STAGES.includes(opportunity.stage)
    ? openDateLabel
    : joinParts(STAGE_LABELS[opportunity.stage], dateText);
  return { isLate: false, dateText, dateLabel };
}

function describeCard(formatter: Formatter, opportunity: Opportunity) {
  const isOpen = OPEN_STAGES.includes(opportunity.stage);
  return {
    ...describeDate(formatter, opportunity),
    owner: describeOwner(opportunity.links),
    amount: formatter.formatMoney(opportunity.amount, opportunity.currency),
    probability: isOpen ? `${opportunity.probability}%` : null,
  };
}

function CustomerAvatar({ links: { organization, contact } }: { links: Links }) {
  if (organization)
    return <RecordIcon entityType="organization" id={organization.id} title={organization.name} />;
  if (contact)
    return <RecordIcon entityType="contact" id={contact.id} title={getContactName(contact)} />;
  return <IconTile glyph={TrendingUp} hue="gray" />;
}

/** The name, customer, amount and probability. `isStacked` puts the figures below the name. */
export function CardSummary({
  opportunity,
  isStacked,
}: {
  opportunity: Opportunity;
  isStacked: boolean;
}) {
  const { owner, amount, probability } = describeCard(useFormatter(), opportunity);
  return (
    <View style={[styles.summary, isStacked && styles.stackedSummary]}>
      {!isStacked && <CustomerAvatar links={opportunity.links} />}
      <View style={!isStacked && styles.grow}>
        <Text weight="semibold" numberOfLines={isStacked ? 3 : 2}>
          {opportunity.name}
        </Text>
        <Text variant="secondary" color="secondaryText" numberOfLines={isStacked ? 2 : 1}>
          {owner}
        </Text>
      </View>
      <View style={isStacked ? styles.stackedFigures : styles.figures}>
        <Text weight="semibold" isTabular>
          {amount}
        </Text>
        {probability !== null && (
          <Text variant="secondary" color="secondaryText" isTabular>
            {probability}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A card of the board. `isCompact` suits a column. */
export function OpportunityCard({
  opportunity,
  isCompact = false,
}: {
  opportunity: Opportunity;
  isCompact?: boolean;
}) {
  const { openRecord } = useNavigator();
  const isEntityVisible = useIsEntityVisible();
  const isSwipedOpen = use(IsSwipedOpenContext);
  const actions = useCardActions(opportunity);
  const isStacked = useIsSpaceLimited() || isCompact;
  const { owner, amount, probability, dateText, dateLabel, isLate } = describeCard(
    useFormatter(),
    opportunity,
  );
  const dateColor = isLate ? 'amber' : 'secondaryText';
  const hasNextTask = OPEN_STAGES.includes(opportunity.stage) && isEntityVisible('task');
  const isTaskInline = hasNextTask && !isStacked;

  return (
    <View>
      <Touchable
        label={joinLabelParts(opportunity.name, owner, amount, probability, dateLabel)}
        onPress={() => !isSwipedOpen && openRecord('opportunity', opportunity.id)}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ label }) => label === nativeEvent.actionName)?.onSelect()
        }
      >
        <CardSummary opportunity={opportunity} isStacked={isStacked} />
      </Touchable>
      {hasNextTask && isStacked && (
        <View style={styles.taskLine}>
          <NextTaskBadge key={opportunity.id} opportunity={opportunity} isMultiline />
        </View>
      )}
      <View style={styles.footer}>
        {isTaskInline && (
          <View style={styles.inlineTask}>
            <NextTaskBadge key={opportunity.id} opportunity={opportunity} />
          </View>
        )}
        <View aria-hidden style={[styles.date, !isTaskInline && styles.grow]}>
          {dateText !== null && (
            <InlineIcon glyph={isLate ? CalendarClock : Calendar} size={14} color={dateColor} />
          )}
          <Text
            variant="footnote"
            weight={isLate ? 'semibold' : 'regular'}
            color={dateColor}
            style={styles.shrink}
          >
            {isTaskInline || (isCompact && dateText) ? dateText : dateLabel}
          </Text>
        </View>
        <Menu label={`Move or delete ${opportunity.name}`} items={actions}>
          <View style={styles.menu}>
            <Icon glyph={Ellipsis} size={18} color="secondaryText" />
          </View>
        </Menu>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingHorizontal: MARGIN,
    paddingTop: 14,
  },
  stackedSummary: { flexDirection: 'column', alignItems: 'stretch', gap: 6 },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  figures: { alignItems: 'flex-end' },
  stackedFigures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  taskLine: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: MARGIN,
    marginBottom: -8,
  },
  footer: { flexDirection: 'row', alignItems: 'center', paddingLeft: MARGIN, paddingBottom: 4 },
  inlineTask: { flex: 1, alignItems: 'flex-start', paddingRight: 8 },
  date: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  menu: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
