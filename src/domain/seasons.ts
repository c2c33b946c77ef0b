/** A season is stored as its middle month in the northern hemisphere, which only decides its order within the year. */
export const SEASONS = [
  { name: 'Spring', month: 4 },
  { name: 'Summer', month: 7 },
  { name: 'Autumn', month: 10 },
  { name: 'Winter', month: 1 },
] as const;

export function getSeasonName(month: number): string {
  const season = SEASONS.find(other => Math.abs(other.month - month) <= 1);
  return season?.name ?? 'Winter';
}
