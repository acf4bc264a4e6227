import { SECOND_MS } from '@road-inspect/domain';
import { useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ViewProps } from 'react-native';

const STILL_AFTER_MS = 4 * SECOND_MS;
const TOP_SLACK = 24;

interface ListHold {
  /** The list is scrolled, or a thumb or pointer was on it a moment ago. */
  isHeld: boolean;
  touchHandlers: Pick<ViewProps, 'onTouchStart' | 'onTouchMove' | 'onPointerMove'>;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  release(): void;
}

export function useListHold(): ListHold {
  const [isScrolled, setScrolled] = useState(false);
  const [isTouched, setTouched] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function touch(): void {
    setTouched(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setTouched(false), STILL_AFTER_MS);
  }

  return {
    isHeld: isScrolled || isTouched,
    touchHandlers: { onTouchStart: touch, onTouchMove: touch, onPointerMove: touch },
    onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > TOP_SLACK),
    release() {
      setTouched(false);
      setScrolled(false);
    },
  };
}
