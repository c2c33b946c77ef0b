import type { CoverStyle } from '@/domain/cover-style';

export interface CoverTheme {
  label: string;
  gradientCenterColor: string;
  gradientEdgeColor: string;
  accentColor: string;
  titleColor: string;
}

/** Shared by slideshows, share cards and storybooks. */
export const COVER_THEMES: Record<CoverStyle, CoverTheme> = {
  antiqueGold: {
    label: 'Antique Gold',
    gradientCenterColor: '#F3EAD3',
    gradientEdgeColor: '#E4D3A8',
    accentColor: '#70521A',
    titleColor: '#3A2C12',
  },
  forestBrass: {
    label: 'Forest & Brass',
    gradientCenterColor: '#1F4434',
    gradientEdgeColor: '#10281E',
    accentColor: '#CDAE66',
    titleColor: '#F4ECD6',
  },
  oxbloodSilver: {
    label: 'Oxblood & Silver',
    gradientCenterColor: '#5C1A22',
    gradientEdgeColor: '#360D13',
    accentColor: '#CBCED4',
    titleColor: '#F6F1EF',
  },
  midnightRoseGold: {
    label: 'Midnight & Rose Gold',
    gradientCenterColor: '#1B2447',
    gradientEdgeColor: '#0C1128',
    accentColor: '#E3AC9C',
    titleColor: '#F8EEEA',
  },
};
