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

export function useCategoryColor(storedColor: string | undefined): string {
  return getCategoryColor(storedColor, useScheme());
}
