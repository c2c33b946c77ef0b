import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { getCategoryColor } from '@/theme/category-colors';
import {
  THEME_COLORS,
  type ColorScheme,
  type ThemeColors,
} from '@/theme/colors';

/** Overrides the system's scheme inside `DarkScheme`. */
export const ForcedSchemeContext = createContext<ColorScheme | null>(null);

export function useScheme(): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return useContext(ForcedSchemeContext) ?? systemScheme;
}

/** For props that take a color. Views use the tokens' class names. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useScheme()];
}

/**
 * For a screen's `statusBarStyle` option. React Native's StatusBar calls
 * UIApplication methods that have no effect with the iOS 27 SDK.
 */
export function useStatusBarStyle(): 'light' | 'dark' {
  return useScheme() === 'dark' ? 'light' : 'dark';
}

export function useCategoryColor(storedColor: string | undefined): string {
  return getCategoryColor(storedColor, useScheme());
}
