import { MAP_COLORS } from '@/theme/map-colors';
import { useScheme } from '../use-theme';

export function useMapColors(): typeof MAP_COLORS.light {
  return MAP_COLORS[useScheme()];
}
