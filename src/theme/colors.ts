const LIGHT_COLORS = {
  background: '#F8F7F2',
  foreground: '#1C221E',
  card: '#FFFFFF',
  secondary: '#EEEDE5',
  mutedForeground: '#5C6860',
  border: '#E3E2D8',
  control: '#C4C5B8',
  primary: '#2B6A4D',
  primaryForeground: '#FFFFFF',
  accent: '#E2EFE6',
  accentForeground: '#245A41',
  premium: '#F5ECD4',
  premiumForeground: '#5D4312',
  highlight: '#F8E7B4',
  destructive: '#B3261E',
  destructiveForeground: '#FFFFFF',
  overlay: '#000000',
  overlayForeground: '#FFFFFF',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

/** tailwind.config.js turns each token into a CSS variable and a class name. */
export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: {
    background: '#111513',
    foreground: '#F1F3EE',
    card: '#1B211D',
    secondary: '#252C27',
    mutedForeground: '#A0ADA4',
    border: '#2C342F',
    control: '#4A554D',
    primary: '#7CCBA2',
    primaryForeground: '#0E2419',
    accent: '#1F382B',
    accentForeground: '#9BDDBA',
    premium: '#33290F',
    premiumForeground: '#EBCF8E',
    highlight: '#57461A',
    destructive: '#F2958D',
    destructiveForeground: '#3B0906',
    overlay: '#000000',
    overlayForeground: '#FFFFFF',
  },
};
