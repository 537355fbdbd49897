import ChartColumn from 'lucide-react-native/icons/chart-column';
import List from 'lucide-react-native/icons/list';
import ListFilterIcon from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { OPEN_STAGES, type Stage } from '../../../domain/entities/opportunity';
import { useNavigator } from '../../../routes/NavigatorContext';
import type { ListParameters } from '../../../routes/recordParameters';
import { HeaderButton } from '../../../ui/HeaderButton';
import { Screen } from '../../../ui/Screen';
import { useIsLargeText } from '../../../ui/theme/useTheme';
import { useSelectView } from '../opportunityView';
import { BoardColumns } from './BoardColumns';
import { BoardPage } from './BoardPage';
import { useBoard, type BoardState } from './useBoard';

/** From this width, three columns fit beside the sidebar. */
const MIN_COLUMNS_WINDOW_WIDTH = 800;

/** Holds the stage of the page. It starts at the first open stage that has a card. */
function usePageStage(board: BoardState) {
  const [stage, setStage] = useState<Stage | null>(null);
  if (stage === null && board.totals.data)
    setStage(OPEN_STAGES.find((open) => board.getSummary(open).count > 0) ?? 'prospect');
  return [stage ?? 'prospect', setStage] as const;
}

/** The opportunities by stage: columns in a wide window, and otherwise one stage per page. */
export function Board({ parameters }: { parameters: ListParameters }) {
  const { openScreen } = useNavigator();
  const selectView = useSelectView(parameters);
  const board = useBoard(parameters);
  const isLargeText = useIsLargeText();
  const hasColumns = useWindowDimensions().width >= MIN_COLUMNS_WINDOW_WIDTH && !isLargeText;
  const [pageStage, setPageStage] = usePageStage(board);
  const [isFilterBarOpen, setIsFilterBarOpen] = useState(false);

  const actions = (
    <>
      <HeaderButton label="Show as list" glyph={List} onPress={() => selectView('list')} />
      {hasColumns ? (
        <HeaderButton
          label="Charts"
          glyph={ChartColumn}
          onPress={() => openScreen('PipelineCharts')}
        />
      ) : (
        <HeaderButton
          label={isFilterBarOpen ? 'Hide filters' : 'Show filters'}
          glyph={ListFilterIcon}
          onPress={() => setIsFilterBarOpen(!isFilterBarOpen)}
        />
      )}
      <HeaderButton
        label="New opportunity"
        glyph={Plus}
        isProminent
        onPress={() => board.addOpportunity(hasColumns ? 'prospect' : pageStage)}
      />
    </>
  );

  // A large title and the native search bar need one scroll view, and the columns have several.
  if (hasColumns) {
    return (
      <Screen title="Opportunities" actions={actions}>
        <BoardColumns board={board} />
      </Screen>
    );
  }
  return (
    <Screen title="Opportunities" titleStyle="large" actions={actions} search={board.search}>
      <BoardPage
        board={board}
        stage={pageStage}
        hasFilterBar={isFilterBarOpen || board.listFilter.isFiltered}
        onStageChange={setPageStage}
      />
    </Screen>
  );
}
