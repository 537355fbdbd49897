import { use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View, type ViewInstance } from 'react-native';
import { ScrollToViewContext } from '../../ui/ScrollContent';

interface ErrorScrollTargetProps {
  submitCount: number;
  hasFirstError: boolean;
  children: ReactNode;
}

/** Scrolls `children` into view after each submit at which they hold the form's first error. */
export function ErrorScrollTarget({
  submitCount,
  hasFirstError,
  children,
}: ErrorScrollTargetProps) {
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<ViewInstance>(null);
  const scrollToError = useEffectEvent(() => {
    if (hasFirstError && viewRef.current) scrollToView(viewRef.current);
  });
  useEffect(() => {
    if (submitCount > 0) scrollToError();
  }, [submitCount]);
  return <View ref={viewRef}>{children}</View>;
}
