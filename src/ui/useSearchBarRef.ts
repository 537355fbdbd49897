import { useEffect, useEffectEvent, useRef } from 'react';
import type { SearchBarCommands } from 'react-native-screens';

/**
 * Returns the ref for the native search bar, which is uncontrolled. It shows `text` in a new bar,
 * and clears a bar that outlives the caller. `text` is undefined while the screen has no bar.
 */
export function useSearchBarRef(text: string | undefined) {
  const searchBarRef = useRef<SearchBarCommands>(null);
  const showText = useEffectEvent(() => text && searchBarRef.current?.setText(text));
  const clearText = useEffectEvent(() => text && searchBarRef.current?.clearText());
  const hasSearchBar = text !== undefined;
  useEffect(() => {
    if (!hasSearchBar) return;
    // The navigator attaches the ref in a later render.
    const timer = setTimeout(() => showText());
    return () => {
      clearTimeout(timer);
      clearText();
    };
  }, [hasSearchBar]);
  return searchBarRef;
}
