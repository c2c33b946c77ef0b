const { kebabCase, mapKeys, mapValues } = require('es-toolkit');
const { THEME_COLORS } = require('./src/theme/colors');
const { FONT_FAMILIES } = require('./src/theme/fonts');

const toChannels = hex =>
  hex
    .match(/[0-9A-F]{2}/gi)
    .map(channel => parseInt(channel, 16))
    .join(' ');

const toVariables = colors =>
  mapKeys(mapValues(colors, toChannels), (_, name) => `--${kebabCase(name)}`);

const toKebabKeys = object => mapKeys(object, (_, name) => kebabCase(name));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  theme: {
    extend: {
      colors: mapValues(
        toKebabKeys(THEME_COLORS.light),
        (_, name) => `rgb(var(--${name}) / <alpha-value>)`,
      ),
      fontFamily: toKebabKeys(FONT_FAMILIES),
      borderRadius: { card: '18px', field: '14px' },
      maxWidth: { content: '640px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': toVariables(THEME_COLORS.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': toVariables(THEME_COLORS.dark),
        },
      }),
  ],
};
