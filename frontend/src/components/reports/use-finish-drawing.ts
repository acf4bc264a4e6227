import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

/** The viewer does not say when it has finished drawing, so this long with no sign of it must do. */
const QUIET_MS = 700;

/**
 * Android's PDF viewer frees its document as it leaves the screen, and crashes if its own thread is
 * still drawing a page. So going back waits for a quiet moment. Call the result at each sign of drawing.
 */
export function useFinishDrawing(): () => void {
  const navigation = useNavigation();
  const [isDrawing, setDrawing] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const leave = useRef<(() => void) | null>(null);
  const noteDrawing = useCallback(() => {
    clearTimeout(timer.current);
    setDrawing(true);
    timer.current = setTimeout(() => {
      setDrawing(false);
      leave.current?.();
    }, QUIET_MS);
  }, []);

  useEffect(() => {
    noteDrawing();
    return () => clearTimeout(timer.current);
  }, [noteDrawing]);
  usePreventRemove(isDrawing && Platform.OS === 'android', ({ data }) => {
    leave.current = () => navigation.dispatch(data.action);
  });
  return noteDrawing;
}
