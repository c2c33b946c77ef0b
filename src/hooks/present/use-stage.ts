import { clamp } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';
import {
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';

/** The smallest area that holds a cover card at scale 1. */
const REFERENCE_SIZE = { width: 390, height: 520 };
const MAX_SCALE = 1.7;

interface Stage {
  width: number;
  isLandscape: boolean;
  /** For the text and ornaments of a full-screen card. */
  scale: number;
  insets: EdgeInsets;
}

export function useStage(): Stage {
  const { width, height } = useWindowDimensions();
  const fittingScale = Math.min(
    width / REFERENCE_SIZE.width,
    height / REFERENCE_SIZE.height,
  );
  return {
    width,
    isLandscape: width > height,
    scale: clamp(fittingScale, MAX_SCALE),
    insets: useSafeAreaInsets(),
  };
}
