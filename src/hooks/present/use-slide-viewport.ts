import { clamp } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';
import {
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';

/** The smallest area that holds a cover card at scale 1. */
const REFERENCE_SIZE = { width: 390, height: 520 };
const MAX_SCALE = 1.7;
const MIN_TEXT_SCALE = 0.85;
const MIN_SIDE_COLUMN_WIDTH = 236;
const SIDE_COLUMN_WIDTH_RATIO = 0.34;
/** At scale 1. Keeps the buttons inside the double rule of a cover card. */
const CONTROL_MARGIN = 36;
const CLOSE_BUTTON_HEIGHT = 44;
/** The play button, and a gap above it. */
const TRANSPORT_HEIGHT = 60 + 12;

interface SlideViewport {
  width: number;
  height: number;
  isLandscape: boolean;
  /** For the text and ornaments of a full-screen card. */
  scale: number;
  textScale: number;
  /** In landscape, this column holds the caption and the controls. */
  sideColumnWidth: number;
  insets: EdgeInsets;
  /** From the safe area's edges to the buttons. */
  controlMargin: number;
  /** From the window's edges to the far side of the buttons. */
  controlInsets: { top: number; bottom: number };
}

export function useSlideViewport(): SlideViewport {
  const { width, height } = useWindowDimensions();
  const fittingScale = Math.min(
    width / REFERENCE_SIZE.width,
    height / REFERENCE_SIZE.height,
  );
  const scale = clamp(fittingScale, MAX_SCALE);
  const insets = useSafeAreaInsets();
  const controlMargin = CONTROL_MARGIN * scale;
  return {
    width,
    height,
    isLandscape: width > height,
    scale,
    textScale: Math.max(scale, MIN_TEXT_SCALE),
    sideColumnWidth: Math.max(
      MIN_SIDE_COLUMN_WIDTH,
      width * SIDE_COLUMN_WIDTH_RATIO,
    ),
    insets,
    controlMargin,
    controlInsets: {
      top: insets.top + controlMargin + CLOSE_BUTTON_HEIGHT,
      bottom: insets.bottom + controlMargin + TRANSPORT_HEIGHT,
    },
  };
}
