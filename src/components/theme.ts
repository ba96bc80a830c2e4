import { use } from 'react';
import { useColorScheme } from 'react-native';
import { SettingsContext } from '../context/settings-context';

const DARK_COLORS = {
  background: '#121110',
  surface: '#1D1B19',
  surfaceRaised: '#2A2724',
  border: '#38332E',
  text: '#F4EFE8',
  textSecondary: '#B0A79C',
  accent: '#FF8A3D',
  onAccent: '#1A0E05',
  warning: '#E8C36A',
  info: '#86B4F2',
  success: '#72CF9A',
  danger: '#FF857C',
  steel: '#A9B1B8',
  steelHighlight: '#D9DEE2',
  wood: '#9C6234',
};

export type ColorName = keyof typeof DARK_COLORS;
export type Colors = Record<ColorName, string>;
export type ThemeName = 'dark' | 'light';

const LIGHT_COLORS: Colors = {
  background: '#F5F3EF',
  surface: '#FFFFFF',
  surfaceRaised: '#EBE7E1',
  border: '#DAD4CB',
  text: '#1C1917',
  textSecondary: '#625A51',
  accent: '#A53A06',
  onAccent: '#FFFFFF',
  warning: '#775800',
  info: '#1F5BA8',
  success: '#1B6B40',
  danger: '#B3261E',
  steel: '#5F6A73',
  steelHighlight: '#A3ACB4',
  wood: '#9C6234',
};

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { card: 16, button: 14, field: 12, badge: 8, pill: 999 } as const;
export const MIN_TARGET_SIZE = 48;

export const FONT_FAMILIES = {
  regular: 'Barlow_400Regular',
  medium: 'Barlow_500Medium',
  semibold: 'Barlow_600SemiBold',
  condensed: 'BarlowCondensed_600SemiBold',
} as const;

export function useThemeName(): ThemeName {
  const systemScheme = useColorScheme();
  const theme = use(SettingsContext)?.theme ?? 'system';
  if (theme !== 'system') return theme;
  return systemScheme === 'light' ? 'light' : 'dark';
}

export function useColors(): Colors {
  return useThemeName() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns a six-digit hex colour at 14 % opacity: the fill of badges and banners. */
export function getTint(hexColor: string): string {
  return `${hexColor}24`;
}
