import { use, useEffect, useRef, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View, type ViewInstance } from 'react-native';
import { Separator } from '../../ui/Card';
import { ScrollToViewContext } from '../../ui/ScrollContent';
import { FieldError } from '../../ui/TextField';

interface FieldFrameProps<Value> {
  path: string;
  /** Renders a row without a separator. */
  children(control: {
    value: Value | null;
    hasError: boolean;
    setValue(value: Value | null): void;
  }): ReactNode;
}

/** Binds an input that has no keyboard to `path`. It shows the error, and scrolls to it on save. */
export function FieldFrame<Value>({ path, children }: FieldFrameProps<Value>) {
  const {
    field: { ref: register, value, onChange },
    fieldState,
  } = useController({ name: path });
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<ViewInstance>(null);

  // react-hook-form focuses the first invalid field through the object that is registered here.
  useEffect(
    () => register({ focus: () => viewRef.current && scrollToView(viewRef.current) }),
    [register, scrollToView],
  );

  return (
    <View ref={viewRef}>
      {children({ value: value ?? null, hasError: fieldState.invalid, setValue: onChange })}
      <FieldError message={fieldState.error?.message} />
      <Separator />
    </View>
  );
}
