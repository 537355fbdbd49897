import type { BridgeState, EditorBridge } from '@10play/tentap-editor';
import Bold from 'lucide-react-native/icons/bold';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ToolbarButtonProps } from './ToolbarButton';

/** Returns the toolbar's buttons, most used first. `state` is empty until the page reports it. */
export function getFormatButtons(
  editor: EditorBridge,
  state: Partial<BridgeState>,
  onEditLink: () => void,
): ToolbarButtonProps[] {
  return [
    {
      label: 'Heading',
      glyph: Heading1,
      isActive: state.headingLevel === 1,
      onPress: () => editor.toggleHeading(1),
    },
    {
      label: 'Subheading',
      glyph: Heading2,
      isActive: state.headingLevel === 2,
      onPress: () => editor.toggleHeading(2),
    },
    {
      label: 'Bold',
      glyph: Bold,
      isActive: Boolean(state.isBoldActive),
      onPress: editor.toggleBold,
    },
    {
      label: 'Italic',
      glyph: Italic,
      isActive: Boolean(state.isItalicActive),
      onPress: editor.toggleItalic,
    },
    {
      label: 'Checklist',
      glyph: ListChecks,
      isActive: Boolean(state.isTaskListActive),
      onPress: editor.toggleTaskList,
    },
    {
      label: 'Bulleted list',
      glyph: List,
      isActive: Boolean(state.isBulletListActive),
      onPress: editor.toggleBulletList,
    },
    {
      label: 'Link',
      glyph: Link,
      isDisabled: !state.canSetLink && !state.isLinkActive,
      onPress: onEditLink,
    },
    {
      label: 'Numbered list',
      glyph: ListOrdered,
      isActive: Boolean(state.isOrderedListActive),
      onPress: editor.toggleOrderedList,
    },
    {
      label: 'Decrease indent',
      glyph: ListIndentDecrease,
      isDisabled: !state.canLift && !state.canLiftTaskListItem,
      onPress: state.canLiftTaskListItem ? editor.liftTaskListItem : editor.lift,
    },
    {
      label: 'Increase indent',
      glyph: ListIndentIncrease,
      isDisabled: !state.canSink && !state.canSinkTaskListItem,
      onPress: state.canSinkTaskListItem ? editor.sinkTaskListItem : editor.sink,
    },
    { label: 'Undo typing', glyph: Undo, isDisabled: !state.canUndo, onPress: editor.undo },
    { label: 'Redo typing', glyph: Redo, isDisabled: !state.canRedo, onPress: editor.redo },
  ];
}
