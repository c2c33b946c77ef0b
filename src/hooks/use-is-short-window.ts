import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 720;

/** True on a small phone or with large text, where a picture would push the actions out of view. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_HEIGHT;
}
