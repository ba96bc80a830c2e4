import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconComponent } from '../../components/icon';
import { FONT_FAMILIES, useColors } from '../../components/theme';

const TAB_BAR_HEIGHT = 58;

export function useTabBarOptions(): BottomTabNavigationOptions {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarLabelPosition: 'below-icon',
    // Five enlarged labels fit neither the bar's height nor its width.
    tabBarAllowFontScaling: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarBadgeStyle: {
      backgroundColor: colors.danger,
      color: colors.onAccent,
      fontFamily: FONT_FAMILIES.semibold,
    },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
    tabBarLabelStyle: {
      fontFamily: FONT_FAMILIES.semibold,
      fontWeight: 'normal',
      fontSize: 12,
      lineHeight: 16,
      // Cancels the item's padding, which would truncate "Heat Treat" at 320 points.
      marginHorizontal: -5,
      maxWidth: 120,
    },
  };
}

export function getTabOptions(title: string, icon: IconComponent): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} color={focused ? 'accent' : 'textSecondary'} size={24} />
    ),
  };
}

export function getLowStockBadgeOptions(lowStockCount: number): BottomTabNavigationOptions {
  if (lowStockCount === 0) return {};
  return {
    tabBarBadge: lowStockCount,
    tabBarAccessibilityLabel: `Shop, ${lowStockCount} low on stock`,
  };
}
