import union from 'lodash/union';
import without from 'lodash/without';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Text } from '../../ui/Text';
import { MARGIN } from '../../ui/theme/metrics';
import { usePickTag } from '../usePickTag';
import { FieldFrame } from './FieldFrame';
import { useRecordFormInfo } from './RecordFormContext';

export function TagsInput({ path, label }: { path: string; label: string }) {
  const pickTag = usePickTag(useRecordFormInfo().entityType);
  return (
    <FieldFrame<string[]> path={path}>
      {({ value: tags, setValue }) => (
        <View style={styles.row}>
          <Text variant="footnote" color="secondaryText">
            {label}
          </Text>
          <ChipGroup>
            {tags?.map((tag) => (
              <Chip
                key={tag}
                text={tag}
                label={`Remove tag ${tag}`}
                isSelected
                trailingGlyph={X}
                onPress={() => setValue(without(tags, tag))}
              />
            ))}
            <Chip
              text="Add tag"
              trailingGlyph={Plus}
              onPress={async () => {
                const tag = await pickTag();
                if (tag) setValue(union(tags, [tag]));
              }}
            />
          </ChipGroup>
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: MARGIN, paddingTop: 10, paddingBottom: 6 },
});
