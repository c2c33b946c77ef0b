export const COVER_STYLES = [
  'antiqueGold',
  'forestBrass',
  'oxbloodSilver',
  'midnightRoseGold',
] as const;

export type CoverStyle = (typeof COVER_STYLES)[number];
