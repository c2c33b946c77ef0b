import { clamp } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from '@/domain/map/labels';

/** SVG text ignores the system's text size, so the map's labels are scaled by this factor. */
export function useMapTextScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAX_TEXT_SCALE);
}
