import upperFirst from 'lodash/upperFirst';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ReorderableRows } from '../../ui/reorder/ReorderableRows';
import { Group } from '../../ui/Section';
import { ActionRow } from '../../ui/SettingRows';
import { FieldError, TextField } from '../../ui/TextField';
import { MARGIN } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { createChoiceInput, type ChoiceInput } from './customFieldInput';

const MAX_CHOICE_LENGTH = 120;

interface ChoicesEditorProps {
  choices: ChoiceInput[];
  error: string | undefined;
  onChange(choices: ChoiceInput[]): void;
}

export function ChoicesEditor({ choices, error, onChange }: ChoicesEditorProps) {
  const [addedKey, setAddedKey] = useState<string | null>(null);
  const getLabel = (choice: ChoiceInput) => `choice ${choices.indexOf(choice) + 1}`;
  const hasSavedChoices = choices.some((choice) => choice.savedText);

  function insertChoice(index: number) {
    const choice = createChoiceInput();
    setAddedKey(choice.key);
    onChange([...choices.slice(0, index), choice, ...choices.slice(index)]);
  }

  function renderChoice(choice: ChoiceInput) {
    return (
      <View style={styles.row}>
        <Touchable
          label={`Remove ${getLabel(choice)}`}
          onPress={() => onChange(choices.filter((other) => other !== choice))}
          style={styles.remove}
        >
          <Icon glyph={CircleMinus} color="red" />
        </Touchable>
        <View style={styles.input}>
          <TextField
            label={upperFirst(getLabel(choice))}
            isLabelHidden
            value={choice.text}
            maxLength={MAX_CHOICE_LENGTH}
            onChangeText={(text) =>
              onChange(choices.map((other) => (other === choice ? { ...choice, text } : other)))
            }
            autoFocus={choice.key === addedKey}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => choice.text.trim() && insertChoice(choices.indexOf(choice) + 1)}
          />
        </View>
      </View>
    );
  }

  return (
    <Group
      title="Choices"
      footer={
        hasSavedChoices
          ? 'Renaming a choice updates the records that have it. Removing one leaves their value as it is.'
          : undefined
      }
    >
      <Card>
        <ReorderableRows
          items={choices}
          getKey={(choice) => choice.key}
          getLabel={getLabel}
          renderItem={renderChoice}
          onReorder={onChange}
        />
        <ActionRow
          title="Add choice"
          glyph={CirclePlus}
          onPress={() => insertChoice(choices.length)}
        />
      </Card>
      {error !== undefined && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  remove: {
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: 4,
    marginRight: -MARGIN,
  },
  input: { flex: 1 },
  error: { paddingTop: 12, marginBottom: -8 },
});
