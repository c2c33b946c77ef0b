import type { ColorScheme } from './colors';

/** A category stores the `light` value. Each has a contrast of 4.5 as text. */
export const CATEGORY_COLORS = {
  terracotta: { label: 'Terracotta', light: '#B0503A', dark: '#F0A08C' },
  rose: { label: 'Rose', light: '#A63D62', dark: '#EE9BB8' },
  ochre: { label: 'Ochre', light: '#8A6420', dark: '#DDB866' },
  blue: { label: 'Blue', light: '#2D6A8A', dark: '#8CC4E2' },
  violet: { label: 'Violet', light: '#5B58A0', dark: '#B3B0F0' },
  green: { label: 'Green', light: '#3F7040', dark: '#9CCF96' },
  teal: { label: 'Teal', light: '#1F7470', dark: '#7FD1C8' },
  stone: { label: 'Stone', light: '#66625A', dark: '#C2BDB2' },
} as const;

/** Returns stone for an uncategorized moment or a color outside the palette. */
export function getCategoryColor(
  storedColor: string | undefined,
  scheme: ColorScheme,
): string {
  const entry = Object.values(CATEGORY_COLORS).find(
    ({ light }) => light === storedColor,
  );
  return (entry ?? CATEGORY_COLORS.stone)[scheme];
}
