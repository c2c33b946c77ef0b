import { clamp } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';
import {
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';

/** The smallest area that holds a cover card at scale 1. */
const REFERENCE_SIZE = { width: 390, height: 520 };
const MAX_SCALE = 1.7;
const MIN_SIDE_COLUMN_WIDTH = 236;

interface Stage {
  width: number;
  isLandscape: boolean;
  /** For the text and ornaments of a full-screen card. */
  scale: number;
  /** In landscape, this column holds the caption and the controls. */
  sideColumnWidth: number;
  insets: EdgeInsets;
}

export function useStage(): Stage {
  const { width, height } = useWindowDimensions();
  const fittingScale = Math.min(
    width / REFERENCE_SIZE.width,
    height / REFERENCE_SIZE.height,
  );
  const scale = clamp(fittingScale, MAX_SCALE);
  return {
    width,
    isLandscape: width > height,
    scale,
    sideColumnWidth: MIN_SIDE_COLUMN_WIDTH * Math.max(scale, 1),
    insets: useSafeAreaInsets(),
  };
}
