import { BottomTabBar, type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import Anvil from 'lucide-react-native/icons/anvil';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { LiveSessionBars } from '../../features/forging-sessions/live/live-session-bars';
import { getTabOptions, useTabBarOptions } from '../../features/shell/tab-options';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={useTabBarOptions()} tabBar={renderTabBar}>
      <Tabs.Screen name="index" options={getTabOptions('Projects', Anvil)} />
      <Tabs.Screen name="heat-treat" options={getTabOptions('Heat Treat', Flame)} />
    </Tabs>
  );
}

function renderTabBar(tabBarProps: BottomTabBarProps): ReactNode {
  return (
    <>
      <LiveSessionBars />
      <BottomTabBar {...tabBarProps} />
    </>
  );
}
