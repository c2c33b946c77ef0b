import { useWindowDimensions } from 'react-native';
import { useIsShortWindow } from './use-is-short-window';

/** True on a phone in landscape, where controls go beside a photo and not below it. */
export function useIsLandscapePhone(): boolean {
  const { width, height } = useWindowDimensions();
  return useIsShortWindow() && width > height;
}
