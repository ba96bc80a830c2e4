import { Tabs } from 'expo-router/js-tabs';
import Anvil from 'lucide-react-native/icons/anvil';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { getTabOptions, useTabBarOptions } from '../../features/shell/tab-options';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={useTabBarOptions()}>
      <Tabs.Screen name="index" options={getTabOptions('Projects', Anvil)} />
      <Tabs.Screen name="heat-treat" options={getTabOptions('Heat Treat', Flame)} />
    </Tabs>
  );
}
