import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useScheme, useThemeColors } from '@/hooks/use-theme';

export function useNavigationTheme(): Theme {
  const colors = useThemeColors();
  return {
    ...DefaultTheme,
    dark: useScheme() === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.card,
      text: colors.foreground,
      border: colors.border,
      notification: colors.destructive,
    },
  };
}
