import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from './Text';
import { TOUCH_TARGET } from './theme/metrics';
import type { ColorName } from './theme/theme';
import { Touchable } from './Touchable';

export interface SectionAction {
  text: string;
  /** The accessibility label, which names the subject: "Add task" for "Add". */
  label: string;
  onPress(): void;
}

interface SectionProps {
  title: string;
  titleAccessory?: ReactNode;
  actions?: SectionAction[];
  children: ReactNode;
}

/** A titled block of a detail screen or the Dashboard. */
export function Section({ title, titleAccessory, actions = [], children }: SectionProps) {
  return (
    <View>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text role="heading" variant="section" style={styles.shrink}>
            {title}
          </Text>
          {titleAccessory}
        </View>
        {actions.map((action) => (
          <Touchable
            key={action.label}
            label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="secondary" weight="medium" color="accent">
              {action.text}
            </Text>
          </Touchable>
        ))}
      </View>
      {children}
    </View>
  );
}

export function GroupHeading({
  title,
  color = 'secondaryText',
}: {
  title: string;
  color?: ColorName;
}) {
  return (
    <Text
      role="heading"
      variant="footnote"
      weight="semibold"
      color={color}
      style={styles.groupHeading}
    >
      {title}
    </Text>
  );
}

/** A block of a form or of Settings, with a small heading above and a note below. */
export function Group({
  title,
  footer,
  children,
}: {
  title?: string;
  footer?: string;
  children: ReactNode;
}) {
  return (
    <View>
      {title !== undefined && <GroupHeading title={title} />}
      {children}
      {Boolean(footer) && (
        <Text variant="footnote" color="secondaryText" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 12,
    paddingHorizontal: 4,
  },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingVertical: 4,
  },
  shrink: { flexShrink: 1 },
  action: { justifyContent: 'center', alignItems: 'flex-end' },
  groupHeading: { paddingHorizontal: 4, paddingTop: 4, paddingBottom: 8 },
  footer: { paddingHorizontal: 4, paddingTop: 8 },
});
