import { EditorScreen } from '../../records/editor/EditorScreen';
import { useAutosave } from '../../records/editor/useAutosave';
import { useNavigator } from '../../routes/NavigatorContext';
import type { ScreenProps } from '../../routes/screens';
import { Text } from '../../ui/Text';

export function GlossaryTermDetailScreen({ route }: ScreenProps<'GlossaryTermDetail'>) {
  const { id } = route.params;
  const { openScreen } = useNavigator();
  const autosave = useAutosave({ entityType: 'glossaryTerm', id });
  const term = autosave.draft.title;
  return (
    <EditorScreen
      autosave={autosave}
      label="Definition"
      placeholder="Add a definition…"
      menuItems={[
        {
          label: 'Rename…',
          onSelect: () => openScreen('GlossaryTermForm', { glossaryTerm: { id, term } }),
        },
      ]}
    >
      <Text role="heading" variant="title" selectable>
        {term}
      </Text>
    </EditorScreen>
  );
}
