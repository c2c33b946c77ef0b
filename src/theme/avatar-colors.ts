import type { ColorScheme } from './colors';

interface AvatarColors {
  backgroundColor: string;
  color: string;
}

const BACKGROUND_COLORS: Record<ColorScheme, string[]> = {
  light: ['#DCE7D6', '#F1DDD3', '#D8E3EC', '#EBDFC8', '#E4DDEC'],
  dark: ['#2F4231', '#4D362E', '#2D3F4D', '#4A3F26', '#3F3650'],
};

const TEXT_COLORS: Record<ColorScheme, string> = {
  light: '#3F3524',
  dark: '#F1EBDD',
};

/** The same `name` has the same colors on every device. */
export function getAvatarColors(
  name: string,
  scheme: ColorScheme,
): AvatarColors {
  const colors = BACKGROUND_COLORS[scheme];
  let hash = 0;
  for (let index = 0; index < name.length; index++) {
    hash = (hash * 31 + name.charCodeAt(index)) % 65_521;
  }
  return {
    backgroundColor: colors[hash % colors.length] ?? 'transparent',
    color: TEXT_COLORS[scheme],
  };
}
