import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from './Button';
import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Hue } from './theme/theme';
import { useAnnouncement } from './useAnnouncement';

/** The part of the window's height that a large title and the tab bar leave free. */
const CONTENT_HEIGHT_RATIO = 0.72;

interface CenteredStateProps {
  icon: ReactNode;
  title: string;
  message: string;
  /** Centers the state on the screen from inside a list, whose footer does not stretch. */
  isFullHeight?: boolean;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** The layout of a state that fills a screen. */
export function CenteredState({
  icon,
  title,
  message,
  isFullHeight,
  children,
}: CenteredStateProps) {
  const minHeight = useWindowDimensions().height * CONTENT_HEIGHT_RATIO;
  return (
    <View style={[styles.container, isFullHeight && { minHeight }]}>
      {icon}
      <View style={styles.texts}>
        <Text role="heading" variant="section" weight="bold" isCentered>
          {title}
        </Text>
        <Text variant="secondary" color="secondaryText" isCentered>
          {message}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function EmptyState({
  glyph,
  hue,
  ...props
}: Omit<CenteredStateProps, 'icon'> & { glyph: IconGlyph; hue: Hue }) {
  return <CenteredState {...props} icon={<IconTile glyph={glyph} hue={hue} size={80} />} />;
}

export function ErrorState({
  title = 'This couldn’t be loaded',
  message = 'Your data is safe. Try again in a moment.',
  onRetry,
}: {
  title?: string;
  message?: string;
  onRetry(): void;
}) {
  useAnnouncement(title);
  return (
    <EmptyState glyph={CircleAlert} hue="red" title={title} message={message}>
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}

export function NoResultsState({ searchText }: { searchText: string }) {
  return (
    <EmptyState
      glyph={SearchX}
      hue="gray"
      title="No results"
      message={`Nothing matches “${searchText.trim()}”. Check the spelling or try fewer words.`}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: 24,
    paddingTop: 48,
    paddingBottom: 72,
  },
  texts: { width: '100%', maxWidth: 340, gap: 6 },
  actions: { maxWidth: '100%', alignItems: 'center', gap: 4 },
});
