import { createContext, use, useCallback, useRef, useState, type ReactNode } from 'react';
import {
  RefreshControl,
  ScrollView,
  View,
  type ScrollViewInstance,
  type ViewInstance,
} from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IsUnderBarContext, useBarInset } from './barInset';
import { MARGIN, MAX_CONTENT_WIDTH } from './theme/metrics';

/** What pull-to-refresh does. Without a provider, there is no pull-to-refresh. */
export const RefreshContext = createContext<{ isRefreshing: boolean; refresh(): void } | null>(
  null,
);

/** Spins only in the list that was pulled, because iOS scrolls every list whose control starts. */
export function useRefreshControl() {
  const refreshAction = use(RefreshContext);
  const [wasPulled, setWasPulled] = useState(false);
  if (wasPulled && !refreshAction?.isRefreshing) setWasPulled(false);
  if (!refreshAction) return undefined;
  return (
    <RefreshControl
      refreshing={wasPulled}
      onRefresh={() => {
        setWasPulled(true);
        refreshAction.refresh();
      }}
    />
  );
}

/** Scrolls the enclosing `ScrollContent` so that `view` is near its top. */
export const ScrollToViewContext = createContext<(view: ViewInstance) => void>(() => undefined);

const SCROLL_EVENT_INTERVAL_MS = 50;
const SCROLL_TARGET_OFFSET = 80;

interface ScrollContentProps {
  isRefreshable?: boolean;
  maxWidth?: number;
  onScroll?(offset: number): void;
  children: ReactNode;
}

/** A scrolling column of blocks that stays clear of the bars. Under a large title it holds no input. */
export function ScrollContent({
  isRefreshable,
  maxWidth = MAX_CONTENT_WIDTH,
  onScroll,
  children,
}: ScrollContentProps) {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);
  const refreshControl = useRefreshControl();
  const isUnderBar = use(IsUnderBarContext);
  const barInset = useBarInset();

  const scrollToView = useCallback(
    (view: ViewInstance) => {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - barInset - SCROLL_TARGET_OFFSET) }),
      );
    },
    [barInset],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      onScroll={onScroll && ((event) => onScroll(event.nativeEvent.contentOffset.y))}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      contentInsetAdjustmentBehavior="automatic"
      // On any keyboard event, the adjustment would scroll the content up under a translucent bar.
      automaticallyAdjustKeyboardInsets={!isUnderBar}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      refreshControl={isRefreshable ? refreshControl : undefined}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} style={styles.content(maxWidth)}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: (maxWidth: number) => ({
    flexGrow: 1,
    width: '100%',
    maxWidth,
    alignSelf: 'center',
    gap: 16,
    paddingHorizontal: MARGIN,
    paddingTop: 4,
    paddingBottom: 32,
  }),
});
