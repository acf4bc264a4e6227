import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The frame of a list's row. A browser reports a layout a moment late, when the frame may hold
 * another row. FlashList throws if the old row is gone, so the report goes to the present one.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactNode {
  const listener = useRef(onLayout);
  useLayoutEffect(() => {
    listener.current = onLayout;
    return () => {
      listener.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => listener.current?.(event)} />;
}
