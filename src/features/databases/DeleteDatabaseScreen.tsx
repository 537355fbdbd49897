import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { deleteRecords } from '../../data/deletion';
import { useDatabaseSelection, useStore } from '../../data/hooks/contexts';
import { foldText } from '../../domain/text';
import { useRunCommand } from '../../records/useRunCommand';
import type { ScreenProps } from '../../routes/screens';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { SheetScreen } from '../../ui/SheetScreen';
import { TextField } from '../../ui/TextField';

/** The keyboard may substitute curly quotes, so they compare as straight ones. */
function normalizeName(name: string): string {
  return foldText(name.trim()).replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

export function DeleteDatabaseScreen({ route }: ScreenProps<'DeleteDatabase'>) {
  const { id } = route.params;
  const navigation = useNavigation();
  const store = useStore();
  const runCommand = useRunCommand();
  const { databases } = useDatabaseSelection();
  const [name] = useState(() => databases.find((database) => database.id === id)?.name ?? '');
  const [typedName, setTypedName] = useState('');

  async function deleteDatabase() {
    const commit = await runCommand(
      () => deleteRecords(store, { entityType: 'database', databaseId: id, ids: [id] }),
      'Database deleted',
    );
    if (commit && navigation.isFocused()) navigation.goBack();
  }

  return (
    <SheetScreen title="Delete database">
      <ScrollContent>
        <Banner
          glyph={TriangleAlert}
          hue="red"
          title={`Delete “${name}” and everything in it?`}
          message="This applies to all your devices. Recently Deleted keeps it for 30 days."
        />
        <Group footer={`Type “${name}” to confirm.`}>
          <Card>
            <TextField
              label="Database name"
              value={typedName}
              onChangeText={setTypedName}
              autoFocus
              autoCorrect={false}
              autoCapitalize="none"
            />
          </Card>
        </Group>
        <Button
          label="Delete database"
          variant="destructive"
          isDisabled={normalizeName(typedName) !== normalizeName(name)}
          onPress={() => void deleteDatabase()}
        />
      </ScrollContent>
    </SheetScreen>
  );
}
