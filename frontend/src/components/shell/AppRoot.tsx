import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { AppCoreContext, openAppCore } from '@/src/context/app-core';
import { useFormat } from '@/src/hooks/use-format';
import { applyPageChrome } from '@/src/services/page-chrome';
import { ThemeContext, THEMES, type Theme } from '@/src/theme';
import { FONT_FILES } from '@/src/theme/font-files';
import { LaunchAnimation } from '../brand/LaunchAnimation';
import { warmUpMap } from '../map/warm-up-map';
import { Overlays } from './Overlays';

function navigationThemeOf({ isDark, ground }: Theme): typeof DarkTheme {
  const base = isDark ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: ground } };
}

export function AppRoot(): ReactNode {
  const [core] = useState(openAppCore);
  const theme = THEMES[useStore(core.preferences, ({ appearance }) => appearance)];
  const { isRestoring, hasStoredSession, session } = useStore(core.sessions.store);
  const { language } = useFormat();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = !isRestoring && (areFontsLoaded || fontError !== null);
  // On a first visit, the map's code would compete with the sign-in screen's fonts.
  const wantsMap = hasStoredSession || isReady;
  useEffect(() => {
    if (wantsMap) warmUpMap(THEMES[core.preferences.getState().appearance]);
  }, [core, wantsMap]);
  useEffect(
    () => applyPageChrome({ language, isDark: theme.isDark, background: theme.ground }),
    [language, theme],
  );

  return (
    <AppCoreContext value={core}>
      <ThemeContext value={theme}>
        <GestureHandlerRootView style={[styles.fill, { backgroundColor: theme.ground }]}>
          <StatusBar style={theme.isDark ? 'light' : 'dark'} />
          {isReady && (
            // Android draws edge to edge and no longer resizes for the keyboard, so both platforms pad.
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
              <ThemeProvider value={navigationThemeOf(theme)}>
                <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
                  <Stack.Protected guard={session !== null}>
                    <Stack.Screen name="(signed-in)" />
                  </Stack.Protected>
                  <Stack.Protected guard={session === null}>
                    <Stack.Screen name="sign-in" />
                  </Stack.Protected>
                </Stack>
              </ThemeProvider>
              <Overlays />
            </KeyboardAvoidingView>
          )}
          <LaunchAnimation isAppReady={isReady} />
        </GestureHandlerRootView>
      </ThemeContext>
    </AppCoreContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
