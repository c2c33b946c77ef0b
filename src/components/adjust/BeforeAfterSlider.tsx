import { clamp } from 'es-toolkit';
import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDrag } from '@/hooks/use-drag';
import { FLOATING_SHADOW } from '@/theme/effects';
import { OverlayLabel } from '../photos/OverlayLabel';
import { Icon } from '../ui/Icon';
import { createSliderProps } from '../ui/slider-props';

const ACCESSIBILITY_STEP = 0.25;
/** A side narrower than this has no space for its label. */
const MIN_LABELLED_WIDTH = 90;

interface BeforeAfterSliderProps {
  width: number;
  /** Covers the parent's content, left of the divider. */
  before: ReactNode;
}

export function BeforeAfterSlider({
  width,
  before,
}: BeforeAfterSliderProps): ReactNode {
  const [fraction, setFraction] = useState(0.5);
  const moveDivider = (value: number): void => setFraction(clamp(value, 0, 1));
  const dragProps = useDrag(fraction, ({ x }, startFraction) =>
    moveDivider(startFraction + x / width),
  );
  const dividerX = fraction * width;
  return (
    <View
      {...createSliderProps(direction =>
        moveDivider(fraction + direction * ACCESSIBILITY_STEP),
      )}
      aria-label="Before and after"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      {...dragProps}
      className="absolute inset-0"
    >
      <View className="h-full overflow-hidden" style={{ width: dividerX }}>
        {before}
      </View>
      <View className="absolute bottom-2.5 left-2.5">
        {dividerX > MIN_LABELLED_WIDTH && <OverlayLabel text="Before" />}
      </View>
      <View className="absolute bottom-2.5 right-2.5">
        {width - dividerX > MIN_LABELLED_WIDTH && <OverlayLabel text="After" />}
      </View>
      <View
        className="absolute inset-y-0 -ml-px w-0.5 items-center justify-center bg-overlay-foreground"
        style={{ left: dividerX }}
      >
        <View
          className="h-11 w-11 items-center justify-center rounded-full bg-overlay-foreground"
          style={FLOATING_SHADOW}
        >
          <Icon icon={ChevronsLeftRight} color="overlay" />
        </View>
      </View>
    </View>
  );
}
