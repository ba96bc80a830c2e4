import { BottomTabBar, type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import Anvil from 'lucide-react-native/icons/anvil';
import Flame from 'lucide-react-native/icons/flame';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Ruler from 'lucide-react-native/icons/ruler';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { LiveSessionBars } from '../../features/forging-sessions/live/live-session-bars';
import { ActiveRunBars } from '../../features/heat-treatment/run/active-run-bars';
import {
  getLowStockBadgeOptions,
  getTabOptions,
  useTabBarOptions,
} from '../../features/shell/tab-options';
import { useLowStockCount } from '../../features/shop/use-low-stock-count';

export default function TabsLayout(): ReactNode {
  const lowStockCount = useLowStockCount();
  return (
    <Tabs screenOptions={useTabBarOptions()} tabBar={renderTabBar}>
      <Tabs.Screen name="index" options={getTabOptions('Projects', Anvil)} />
      <Tabs.Screen name="heat-treat" options={getTabOptions('Heat Treat', Flame)} />
      <Tabs.Screen name="tools" options={getTabOptions('Tools', Ruler)} />
      <Tabs.Screen
        name="shop"
        options={{ ...getTabOptions('Shop', Warehouse), ...getLowStockBadgeOptions(lowStockCount) }}
      />
      <Tabs.Screen name="academy" options={getTabOptions('Academy', GraduationCap)} />
    </Tabs>
  );
}

function renderTabBar(tabBarProps: BottomTabBarProps): ReactNode {
  return (
    <>
      <LiveSessionBars />
      <ActiveRunBars />
      <BottomTabBar {...tabBarProps} />
    </>
  );
}
