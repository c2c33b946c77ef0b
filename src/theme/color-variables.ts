import { kebabCase } from 'es-toolkit';
import type { ThemeColors } from './colors';

/** Returns the CSS variables behind the color classes, such as `--card: 255 255 255`. */
export function toColorVariables(
  colors: ThemeColors,
): Record<`--${string}`, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([token, hex]) => [
      `--${kebabCase(token)}`,
      [1, 3, 5]
        .map(index => parseInt(hex.slice(index, index + 2), 16))
        .join(' '),
    ]),
  );
}
