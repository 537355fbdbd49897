import { useNavigation } from '@react-navigation/native';
import Database from 'lucide-react-native/icons/database';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { commitChanges } from '../../data/commitChanges';
import { buildDatabaseChange } from '../../data/databases';
import { useDatabaseSelection, useStore } from '../../data/hooks/contexts';
import { buildUpdateChange } from '../../domain/changes';
import { ACCENTS } from '../../domain/preferences';
import { validateRecord } from '../../domain/validation';
import { getDatabaseHue } from '../../records/DatabaseSwitcher';
import { getEdits } from '../../records/form/formValues';
import { useDiscardGuard } from '../../records/form/useDiscardGuard';
import { useRunCommand } from '../../records/useRunCommand';
import type { ScreenProps } from '../../routes/screens';
import { Card } from '../../ui/Card';
import { ColorPicker } from '../../ui/ColorPicker';
import { IconTile } from '../../ui/IconTile';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { SheetScreen } from '../../ui/SheetScreen';
import { TextField } from '../../ui/TextField';

export function DatabaseFormScreen({ route }: ScreenProps<'DatabaseForm'>) {
  const navigation = useNavigation();
  const store = useStore();
  const runCommand = useRunCommand();
  const { databases, openDatabase } = useDatabaseSelection();
  const isNew = route.params.id === undefined;
  const [id] = useState(() => route.params.id ?? store.createId());
  const [baseValues] = useState(() => {
    const { name, color } = databases.find((database) => database.id === id) ?? {
      name: '',
      color: ACCENTS[databases.length % ACCENTS.length] ?? ACCENTS[0],
    };
    return { name, color };
  });
  const [values, setValues] = useState(baseValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const edits = getEdits(baseValues, values);
  const markSaved = useDiscardGuard('name' in edits);
  const nameError = validateRecord('database', values, { isNew, customFields: [] }).name;

  async function save() {
    setIsSubmitted(true);
    if (nameError) return;
    const change = isNew
      ? buildDatabaseChange(id, values)
      : buildUpdateChange('database', id, edits as Partial<typeof values>);
    if (!(await runCommand(() => commitChanges(store, [change]))) || !navigation.isFocused())
      return;
    markSaved();
    navigation.goBack();
    if (isNew) openDatabase(id);
  }

  return (
    <SheetScreen
      title={isNew ? 'New database' : 'Edit database'}
      confirm={{ label: isNew ? 'Create' : 'Save', onPress: () => void save() }}
    >
      <ScrollContent>
        <View style={styles.icon}>
          <IconTile glyph={Database} hue={getDatabaseHue(values)} size={72} />
        </View>
        <Group footer="Each database keeps its own contacts, tasks and notes.">
          <Card>
            <TextField
              label="Name"
              placeholder="Sales, Support, Side project…"
              value={values.name}
              onChangeText={(name) => setValues({ ...values, name })}
              error={isSubmitted ? nameError : undefined}
              autoFocus
              autoCapitalize="words"
              enterKeyHint="done"
              onSubmitEditing={() => void save()}
            />
          </Card>
        </Group>
        <Group title="Color">
          <Card>
            <ColorPicker
              label="Color"
              value={getDatabaseHue(values)}
              onChange={(color) => setValues({ ...values, color })}
            />
          </Card>
        </Group>
      </ScrollContent>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({ icon: { alignItems: 'center', paddingVertical: 8 } });
