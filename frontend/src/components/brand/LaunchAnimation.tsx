import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durations, space, ThemeContext, THEMES } from '@/src/theme';
import { SPLASH_LOGO_WIDTH } from '@/src/theme/logo-shapes';
import { AppText, Glow } from '../ui';
import { Logo } from './Logo';

const ENTRANCE_MS = 500;
const EXIT_MS = durations.quick;

/** True once `isRunning` has been true for that long. */
function useElapsed(isRunning: boolean, milliseconds: number): boolean {
  const [hasElapsed, setElapsed] = useState(false);
  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(() => setElapsed(true), milliseconds);
    return () => clearTimeout(timer);
  }, [isRunning, milliseconds]);
  return hasElapsed;
}

/** Takes over from the splash screen: the viewfinder focuses on the road while the app loads behind. */
export function LaunchAnimation({ isAppReady }: { isAppReady: boolean }): ReactNode {
  const { t } = useTranslation();
  const isStill = useReducedMotion();
  const entrance = useSharedValue(0);
  const exit = useSharedValue(0);
  const isLeaving = useElapsed(true, ENTRANCE_MS) && isAppReady;
  const hasLeft = useElapsed(isLeaving, EXIT_MS);

  useEffect(() => {
    hideSplashScreen();
    entrance.value = withTiming(1, { duration: ENTRANCE_MS, easing: Easing.inOut(Easing.cubic) });
  }, [entrance]);
  useEffect(() => {
    if (isLeaving) exit.value = withTiming(1, { duration: EXIT_MS });
  }, [isLeaving, exit]);

  const fadingOut = useAnimatedStyle(() => ({ opacity: 1 - exit.value }));
  const fadingIn = useAnimatedStyle(() => ({ opacity: entrance.value }));
  const focusing = useAnimatedStyle(() => ({
    transform: [
      { scale: 1 + 0.35 * Math.sin(entrance.value * Math.PI) },
      { rotate: `${entrance.value * 90}deg` },
    ],
  }));

  if (hasLeft || (isStill && isAppReady)) return null;
  return (
    <ThemeContext value={THEMES.dark}>
      <Animated.View
        aria-hidden
        pointerEvents="none"
        testID="launch"
        style={[styles.cover, fadingOut]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, fadingIn]}>
          <Glow />
        </Animated.View>
        <View>
          <Logo only="road" size={SPLASH_LOGO_WIDTH} />
          <Animated.View style={[StyleSheet.absoluteFill, focusing]}>
            <Logo only="frame" size={SPLASH_LOGO_WIDTH} />
          </Animated.View>
        </View>
        <Animated.View style={[styles.name, fadingIn]}>
          {/* Its font is part of what is loading. */}
          {isAppReady && <AppText variant="heading">{t('common.appName')}</AppText>}
        </Animated.View>
      </Animated.View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: THEMES.dark.ground,
  },
  name: { position: 'absolute', top: '50%', marginTop: SPLASH_LOGO_WIDTH / 2 + space.xl },
});
