import { useColorScheme } from 'react-native';
import { getCategoryColor } from '@/theme/category-colors';
import {
  THEME_COLORS,
  type ColorScheme,
  type ThemeColors,
} from '@/theme/colors';

export function useScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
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
