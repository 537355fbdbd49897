import upperFirst from 'lodash/upperFirst';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ACCENTS, type Accent } from '../domain/preferences';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function ColorPicker({
  label,
  value,
  onChange,
}: {
  label: string;
  value: Accent;
  onChange(value: Accent): void;
}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.swatches}>
      {ACCENTS.map((accent) => (
        <Touchable
          key={accent}
          role="radio"
          label={upperFirst(accent)}
          aria-checked={accent === value}
          onPress={() => onChange(accent)}
          style={styles.target}
        >
          <View style={styles.swatch(accent)}>
            {accent === value && <Icon glyph={Check} size={18} color="onAccent" strokeWidth={3} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    padding: 10,
  },
  target: { alignItems: 'center', justifyContent: 'center' },
  swatch: (accent: Accent) => ({
    width: 34,
    height: 34,
    borderRadius: 17,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors[accent],
  }),
}));
