import MenuIcon from 'lucide-react-native/icons/menu';
import { useRef, useState } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';
import { useServices } from '../../services/ServicesContext';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const ACTIVATION_DISTANCE = 4;

interface ReorderHandleProps {
  /** Names the row. */
  itemLabel: string;
  index: number;
  lastIndex: number;
  onDrag(translation: number): void;
  onDrop(translation: number): void;
  onMove(toIndex: number): void;
}

/** Moves its row by drag, through an action sheet on press, or by accessibility action. */
export function ReorderHandle({
  itemLabel,
  index,
  lastIndex,
  onDrag,
  onDrop,
  onMove,
}: ReorderHandleProps) {
  const { dialogs } = useServices();
  // The handle follows the pointer, so the release that ends a drag can also be a press.
  const [wasDragged, setWasDragged] = useState(false);
  // `translationY` omits the distance before activation, which would leave the row behind the pointer.
  const startYRef = useRef(0);
  const panGesture = usePanGesture({
    disableReanimated: true,
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onBegin: (event) => void (startYRef.current = event.absoluteY),
    onActivate: () => setWasDragged(true),
    onUpdate: (event) => onDrag(event.absoluteY - startYRef.current),
    onDeactivate: (event) => onDrop(event.canceled ? 0 : event.absoluteY - startYRef.current),
    onFinalize: () => void setTimeout(() => setWasDragged(false)),
  });
  const moves = [
    { label: 'Move to top', toIndex: 0, isAvailable: index > 1 },
    { label: 'Move up', toIndex: index - 1, isAvailable: index > 0 },
    { label: 'Move down', toIndex: index + 1, isAvailable: index < lastIndex },
    { label: 'Move to bottom', toIndex: lastIndex, isAvailable: index < lastIndex - 1 },
  ].filter((move) => move.isAvailable);

  function runMove(label: string | null) {
    const selectedMove = moves.find((move) => move.label === label);
    if (selectedMove) onMove(selectedMove.toIndex);
  }

  async function showMoves() {
    if (wasDragged) return;
    const actions = moves.map(({ label }) => ({ value: label, label }));
    runMove(await dialogs.showActionSheet({ title: itemLabel, actions }));
  }

  return (
    <GestureDetector gesture={panGesture}>
      <Touchable
        label={`Reorder ${itemLabel}`}
        accessibilityValue={{ text: `${index + 1} of ${lastIndex + 1}` }}
        accessibilityActions={moves.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={(event) => runMove(event.nativeEvent.actionName)}
        onPress={() => void showMoves()}
        style={styles.handle}
      >
        <Icon glyph={MenuIcon} color="secondaryText" />
      </Touchable>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { alignItems: 'center', justifyContent: 'center', marginLeft: -10, marginRight: 4 },
});
