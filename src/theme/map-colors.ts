import type { ColorScheme } from './colors';

const LIGHT_MAP_COLORS = {
  land: '#EEEBDB',
  water: '#CFE2E6',
  coast: '#A9C5CB',
  river: '#B4D1D8',
  border: '#B3A98C',
  stateBorder: '#D3CDB6',
  label: '#4D5850',
  cityLabel: '#303A33',
  countryLabel: '#675E46',
};

export const MAP_COLORS: Record<ColorScheme, typeof LIGHT_MAP_COLORS> = {
  light: LIGHT_MAP_COLORS,
  dark: {
    land: '#2B332C',
    water: '#14232A',
    coast: '#3A535A',
    river: '#2B4A55',
    border: '#69725F',
    stateBorder: '#434C41',
    label: '#B4BFB6',
    cityLabel: '#DDE3DB',
    countryLabel: '#B5B397',
  },
};
