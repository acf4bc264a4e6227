import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBarRoomContext } from '../ui';
import { FloatingTabBar, TAB_NAMES, useTabBarRoom } from './FloatingTabBar';

export function TabShell(): ReactNode {
  return (
    <TabBarRoomContext value={useTabBarRoom()}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <FloatingTabBar {...props} />}
      >
        {TAB_NAMES.map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </TabBarRoomContext>
  );
}
