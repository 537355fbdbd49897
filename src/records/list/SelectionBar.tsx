import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from '../../data/hooks/contexts';
import { findRecordIds } from '../../data/readRecords';
import { buildIdCondition } from '../../data/idCondition';
import type { RecordFilter } from '../../data/recordQuery';
import { addTag } from '../../data/tags';
import { completeTasks } from '../../data/taskCommands';
import type { RecordType } from '../../domain/entityTypes';
import { useNavigator } from '../../routes/NavigatorContext';
import { useFormatter } from '../../ui/format/FormatterContext';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MARGIN } from '../../ui/theme/metrics';
import { useIsLargeText } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';
import { formatRecordCount } from '../formatRecordCount';
import { useDeleteRecords } from '../useDeleteRecords';
import { usePickTag } from '../usePickTag';
import { useRunCommand } from '../useRunCommand';
import type { SelectedIds } from './Selection';

const MAX_TEXT_SCALE = 1.3;

interface SelectionBarProps {
  /** What the list shows, which is what "Select all" selects. */
  filter: RecordFilter<RecordType>;
  selectedIds: SelectedIds;
  /** Null ends multi-select mode. */
  onChange(ids: SelectedIds | null): void;
}

/** The actions on a multi-selection. Each is one commit, and so one Undo. */
export function SelectionBar({ filter, selectedIds, onChange }: SelectionBarProps) {
  const { entityType, databaseId } = filter;
  const store = useStore();
  const formatter = useFormatter();
  const { openScreen } = useNavigator();
  const runCommand = useRunCommand();
  const deleteRecords = useDeleteRecords();
  const pickTag = usePickTag(entityType);
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const ids = [...selectedIds];
  const countText = formatRecordCount(formatter, entityType, ids.length);
  const getSelectionFilter = () => ({
    entityType,
    databaseId,
    conditions: [buildIdCondition(filter, ids)],
  });

  async function tagSelection() {
    const tag = await pickTag();
    return (
      tag &&
      runCommand(
        (onProgress) => addTag(store, getSelectionFilter(), tag, onProgress),
        `${countText} tagged “${tag}”`,
      )
    );
  }

  // An action that resolves with a truthy value has finished, which ends multi-select mode.
  const completeAction = {
    label: 'Complete',
    glyph: CircleCheck,
    run: () =>
      runCommand(
        (onProgress) => completeTasks(store, databaseId, ids, onProgress),
        `${countText} completed`,
      ),
  };
  const actions = [
    { label: 'Tag', glyph: Tag, run: tagSelection },
    ...(entityType === 'task' ? [completeAction] : []),
    {
      label: 'Export',
      glyph: Share,
      run: async () => openScreen('Export', { entityType, filter: getSelectionFilter() }),
    },
    { label: 'Delete', glyph: Trash, run: () => deleteRecords(entityType, ids) },
  ];
  const toggleLabel = ids.length > 0 ? 'Deselect all' : 'Select all';

  return (
    <View role="toolbar" aria-label="Selection" style={styles.bar(insets.bottom)}>
      <View style={styles.line}>
        <Text
          role="status"
          variant="secondary"
          weight="semibold"
          maxScale={MAX_TEXT_SCALE}
          style={styles.count}
        >
          {formatter.formatNumber(ids.length)} selected
        </Text>
        <Touchable
          label={toggleLabel}
          onPress={async () =>
            onChange(new Set(ids.length > 0 ? [] : await findRecordIds(store, filter)))
          }
          style={styles.toggle}
        >
          <Text variant="secondary" weight="medium" color="accent" maxScale={MAX_TEXT_SCALE}>
            {toggleLabel}
          </Text>
        </Touchable>
      </View>
      <View style={styles.line}>
        {actions.map(({ label, glyph, run }) => {
          const color = label === 'Delete' ? 'red' : 'accent';
          return (
            <Touchable
              key={label}
              label={`${label} selected`}
              disabled={ids.length === 0}
              onPress={async () => (await run()) && onChange(null)}
              style={[styles.action, !isLargeText && styles.equalWidth]}
            >
              <Icon glyph={glyph} color={color} />
              <Text variant="footnote" weight="medium" color={color} maxScale={MAX_TEXT_SCALE}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (bottomInset: number) => ({
    paddingHorizontal: MARGIN,
    paddingBottom: Math.max(bottomInset, 12),
    borderTopWidth: 1,
    borderTopColor: theme.colors.separator,
    backgroundColor: theme.colors.surface,
  }),
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  count: { flex: 1 },
  toggle: { justifyContent: 'center' },
  equalWidth: { flexBasis: 0 },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 8,
    borderRadius: 14,
    backgroundColor: theme.colors.fill,
  },
}));
