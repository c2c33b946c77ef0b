/** From https://developers.google.com/identity/branding-guidelines. The sizes may scale together. */
export const GOOGLE_BUTTON_THEME = {
  colors: {
    light: { fill: '#FFFFFF', stroke: '#747775', label: '#1F1F1F' },
    dark: { fill: '#131314', stroke: '#8E918F', label: '#E3E3E3' },
  },
  fontFamily: 'GoogleSans-Medium',
  sizes: { height: 40, logo: 20, gap: 10, font: 14, line: 20 },
};
