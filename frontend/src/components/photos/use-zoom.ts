import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations } from '@/src/theme';
import type { Size } from './photo-layout';

const MAX_ZOOM = 6;
const TAP_ZOOM = 2.5;
const SWIPE_DISTANCE = 60;

interface Zoom {
  gesture: ComposedGesture;
  style: AnimatedStyle<ViewStyle>;
  /** Zooms in on a point, given from the frame's centre, or back out. */
  toggle(x: number, y: number): void;
}

function within(value: number, reach: number): number {
  'worklet';
  return Math.min(reach, Math.max(-reach, value));
}

/** Pinch, drag and double tap. A drag that starts unzoomed is a swipe to another photo. */
export function useZoom({ width, height }: Size, onSwipe: (step: number) => void): Zoom {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: x.value }, { translateY: y.value }, { scale: scale.value }],
  }));

  const controls = useMemo(() => {
    const moveTo = (toX: number, toY: number): void => {
      'worklet';
      x.value = within(toX, (width * (scale.value - 1)) / 2);
      y.value = within(toY, (height * (scale.value - 1)) / 2);
    };
    const toggle = (atX: number, atY: number): void => {
      'worklet';
      const target = scale.value > 1 ? 1 : TAP_ZOOM;
      const timing = { duration: durations.quick };
      x.value = withTiming(within(-atX * target, (width * (target - 1)) / 2), timing);
      y.value = withTiming(within(-atY * target, (height * (target - 1)) / 2), timing);
      scale.value = withTiming(target, timing);
    };
    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      const next = Math.min(MAX_ZOOM, Math.max(1, scale.value * scaleChange));
      const growth = next / scale.value;
      const [atX, atY] = [focalX - width / 2, focalY - height / 2];
      scale.value = next;
      moveTo(atX + (x.value - atX) * growth, atY + (y.value - atY) * growth);
    });
    const drag = Gesture.Pan()
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => moveTo(x.value + changeX, y.value + changeY))
      .onEnd(({ translationX }, isFinished) => {
        if (isFinished && scale.value === 1 && Math.abs(translationX) > SWIPE_DISTANCE)
          scheduleOnRN(onSwipe, -Math.sign(translationX));
      });
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .onEnd((tap, isFinished) => {
        if (isFinished) toggle(tap.x - width / 2, tap.y - height / 2);
      });
    return { toggle, gesture: Gesture.Simultaneous(pinch, drag, doubleTap) };
  }, [width, height, onSwipe, scale, x, y]);

  return { ...controls, style };
}
