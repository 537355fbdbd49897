import upperFirst from 'lodash/upperFirst';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Links } from '../../data/links';
import { joinParts } from '../../domain/text';
import { useNavigator } from '../../routes/NavigatorContext';
import { Text } from '../../ui/Text';
import { useIsLargeText, useIsWideWindow } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';
import { useIsEntityVisible } from '../useIsEntityVisible';

export const DETAIL_ICON_SIZE = 76;
/** A longer subtitle and organization get a line each. */
const MAX_SUBTITLE_LINE_LENGTH = 44;

interface DetailHeaderProps {
  /** An avatar or icon of `DETAIL_ICON_SIZE`. */
  icon: ReactNode;
  title: string;
  subtitle?: string | null;
  /** Shown after `subtitle`, as a link unless Organizations is hidden. */
  organization?: Links['organization'];
  /** A smaller line under the subtitle. */
  note?: string;
  /** Badges under the subtitle. */
  children?: ReactNode;
}

/** Centered on a phone; beside its icon in a wide window. */
export function DetailHeader({
  icon,
  title,
  subtitle,
  organization,
  note,
  children,
}: DetailHeaderProps) {
  const { openRecord } = useNavigator();
  const isCentered = !useIsWideWindow();
  const isLargeText = useIsLargeText();
  const isEntityVisible = useIsEntityVisible();
  const linkedOrganization = isEntityVisible('organization') ? organization : undefined;
  const subtitleText = joinParts(subtitle, !linkedOrganization && organization?.name);
  const isStacked =
    isLargeText || joinParts(subtitle, organization?.name).length > MAX_SUBTITLE_LINE_LENGTH;
  return (
    <View style={[styles.header, !isCentered && styles.wideHeader]}>
      {icon}
      <View style={[styles.texts, isCentered && styles.centered]}>
        <Text role="heading" variant="title" isCentered={isCentered} selectable>
          {title}
        </Text>
        <View style={[styles.line, isCentered && styles.centeredLine]}>
          {subtitleText !== '' && (
            <Text
              variant="secondary"
              color="secondaryText"
              isCentered={isCentered}
              style={isStacked ? styles.fullLine : styles.shrink}
            >
              {subtitleText}
              {linkedOrganization && !isStacked && ' ·'}
            </Text>
          )}
          {linkedOrganization && (
            <Touchable
              role="link"
              label={linkedOrganization.name}
              onPress={() => openRecord('organization', linkedOrganization.id)}
              style={styles.link}
            >
              <Text variant="secondary" weight="medium" color="accent" isCentered={isCentered}>
                {linkedOrganization.name}
              </Text>
            </Touchable>
          )}
        </View>
        {note !== undefined && (
          <Text variant="footnote" color="secondaryText" isCentered={isCentered}>
            {upperFirst(note)}
          </Text>
        )}
        {Children.toArray(children).length > 0 && (
          <View style={[styles.line, styles.badges, isCentered && styles.centeredLine]}>
            {children}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 10 },
  wideHeader: { flexDirection: 'row', gap: 16, paddingHorizontal: 4 },
  texts: { flexShrink: 1, gap: 2 },
  centered: { alignSelf: 'stretch' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
  centeredLine: { justifyContent: 'center' },
  badges: { gap: 6, marginTop: 6, marginBottom: 4 },
  fullLine: { width: '100%' },
  shrink: { flexShrink: 1 },
  // The negative margin gives the link a 44 pt target without spreading the lines.
  link: { flexShrink: 1, justifyContent: 'center', marginVertical: -12, paddingVertical: 12 },
});
