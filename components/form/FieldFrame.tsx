import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View, type HostInstance } from 'react-native';

import { ScrollViewportContext } from '../scrollIntoView';

/** Takes useController's field.ref, through which a form focuses its first invalid field. */
export type FieldRef = Ref<{ focus: () => void }>;

interface FieldFrameProps {
  ref?: FieldRef;
  /** Keeps the field in view, also while the keyboard opens. */
  isFocused?: boolean;
  gap?: number;
  flex?: number;
  children: ReactNode;
}

/** Stacks a control and its message, and scrolls both into view when the field is focused. */
export function FieldFrame({
  ref,
  isFocused = false,
  gap = 6,
  flex,
  children,
}: FieldFrameProps): ReactElement {
  const viewport = use(ScrollViewportContext);
  const viewRef = useRef<HostInstance>(null);
  useImperativeHandle(ref, () => ({ focus: () => viewport?.scrollIntoView(viewRef.current) }), [
    viewport,
  ]);
  useEffect(() => {
    if (isFocused) viewport?.scrollIntoView(viewRef.current);
  }, [isFocused, viewport]);
  return (
    <View ref={viewRef} style={{ gap, flex }}>
      {children}
    </View>
  );
}
