import type { Area } from '../domain/preferences';
import { useSelection } from '../records/list/Selection';
import { formatRecordCount } from '../records/formatRecordCount';
import { AREA_INFO } from '../routes/areas';
import { findRecordType } from '../routes/entityRoutes';
import { EmptyState } from '../ui/EmptyState';
import { useFormatter } from '../ui/format/FormatterContext';
import { Screen } from '../ui/Screen';

/** Fills the detail pane of `area` while no record is open. */
export function SelectionPrompt({ area }: { area: Area }) {
  const formatter = useFormatter();
  const { label, glyph, selectionPrompt = '' } = AREA_INFO[area];
  const entityType = findRecordType(area);
  const selectedCount = useSelection().selection?.ids.size ?? 0;
  return (
    <Screen title={label} titleStyle="hidden">
      {entityType && selectedCount > 0 ? (
        <EmptyState
          glyph={glyph}
          hue="accent"
          title={`${formatRecordCount(formatter, entityType, selectedCount)} selected`}
          message="Choose an action below the list."
        />
      ) : (
        <EmptyState
          glyph={glyph}
          hue="gray"
          title={selectionPrompt}
          message="Choose one from the list to see it here."
        />
      )}
    </Screen>
  );
}
