import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Hue } from './theme/theme';

interface PageHeadingProps {
  glyph: IconGlyph;
  hue: Hue;
  title: string;
  message?: string;
}

/** A centered icon, title and message above a screen's cards. */
export function PageHeading({ glyph, hue, title, message }: PageHeadingProps) {
  return (
    <View style={styles.heading}>
      <IconTile glyph={glyph} hue={hue} size={72} />
      <View role="status" accessible style={styles.texts}>
        <Text variant="section" weight="bold" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="secondary" color="secondaryText" isCentered>
            {message}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 12, paddingTop: 12, paddingBottom: 4 },
  texts: { width: '100%', maxWidth: 400, gap: 4 },
});
