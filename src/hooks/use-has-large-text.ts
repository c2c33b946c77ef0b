import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.4;

/** True where secondary actions scroll with the content, because a footer of them would hide it. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
