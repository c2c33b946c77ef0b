const { kebabCase, mapKeys, mapValues } = require('es-toolkit');
const { toColorVariables } = require('./src/theme/color-variables');
const { THEME_COLORS } = require('./src/theme/colors');
const { FONT_FAMILIES } = require('./src/theme/fonts');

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
        ':root': toColorVariables(THEME_COLORS.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': toColorVariables(THEME_COLORS.dark),
        },
      }),
  ],
};
