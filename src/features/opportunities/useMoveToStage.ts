import { commitChanges } from '../../data/commitChanges';
import { useStore } from '../../data/hooks/contexts';
import { buildUpdateChange } from '../../domain/changes';
import { OPEN_STAGES, STAGE_LABELS, type Stage } from '../../domain/entities/opportunity';
import type { RecordOf } from '../../domain/records';
import { useRunCommand } from '../../records/useRunCommand';
import { useServices } from '../../services/ServicesContext';

function describeMove(stage: Stage): string {
  const label = STAGE_LABELS[stage];
  return OPEN_STAGES.includes(stage) ? `Moved to ${label}` : `Marked as ${label.toLowerCase()}`;
}

/** Returns a function that moves an opportunity to `stage`, and offers Undo. */
export function useMoveToStage() {
  const store = useStore();
  const { haptics } = useServices();
  const runCommand = useRunCommand();

  return (opportunity: RecordOf<'opportunity'>, stage: Stage): void => {
    if (stage === opportunity.stage) return;
    if (stage === 'won') haptics.signalSuccess();
    else haptics.signalSelection();
    const change = buildUpdateChange('opportunity', opportunity.id, { stage });
    void runCommand(() => commitChanges(store, [change]), describeMove(stage));
  };
}
