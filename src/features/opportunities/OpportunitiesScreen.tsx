import { useRecordCount } from '../../data/hooks/useRecords';
import type { ScreenProps } from '../../routes/screens';
import { Board } from './board/Board';
import { OpportunityList } from './OpportunityList';
import { useIsBoardShown } from './opportunityView';

/** Shows the board or the list. Without any opportunity, the list's empty state serves for both. */
export function OpportunitiesScreen({ route }: ScreenProps<'OpportunityList'>) {
  const isBoardShown = useIsBoardShown(route.params);
  const { data: totalCount, error } = useRecordCount({ entityType: 'opportunity' });
  if (!isBoardShown || totalCount === 0 || error)
    return <OpportunityList parameters={route.params} />;
  return totalCount !== undefined && <Board parameters={route.params} />;
}
