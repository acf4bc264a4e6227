import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { keyboardAccess } from '@/src/services/keyboard-access';
import { TabBarRoomContext } from '../ui';
import { FloatingTabBar, TAB_NAMES, useTabBarRoom } from './FloatingTabBar';

function TabScene({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.scene} {...(!useIsFocused() && keyboardAccess.outOfReach)}>
      {children}
    </View>
  );
}

export function TabShell(): ReactNode {
  return (
    <TabBarRoomContext value={useTabBarRoom()}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        tabBar={(props) => <FloatingTabBar {...props} />}
      >
        {TAB_NAMES.map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </TabBarRoomContext>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
