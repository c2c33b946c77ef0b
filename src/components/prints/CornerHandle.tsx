import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Point, Rect } from '@/domain/geometry';
import { useDrag } from '@/hooks/use-drag';
import { mergeClassNames } from '../ui/class-names';
import { toViewPoint } from './picture-frame';

const TOUCH_SIZE = 44;

interface CornerHandleProps {
  testID: string;
  corner: Point;
  frame: Rect;
  isActive: boolean;
  /** Called from the first touch on, with fractions of the picture. */
  onDrag: (corner: Point) => void;
  onDragEnd: () => void;
}

/** Hidden from screen readers, which use `CornerPanel`. */
export function CornerHandle({
  testID,
  corner,
  frame,
  isActive,
  onDrag,
  onDragEnd,
}: CornerHandleProps): ReactNode {
  const dragProps = useDrag(corner, (offset, start) =>
    onDrag({
      x: start.x + offset.x / frame.width,
      y: start.y + offset.y / frame.height,
    }),
  );
  const { x, y } = toViewPoint(corner, frame);
  return (
    <View
      aria-hidden
      testID={testID}
      {...dragProps}
      onResponderGrant={() => onDrag(corner)}
      onResponderRelease={onDragEnd}
      onResponderTerminate={onDragEnd}
      className="absolute h-11 w-11 items-center justify-center"
      style={{ left: x - TOUCH_SIZE / 2, top: y - TOUCH_SIZE / 2 }}
    >
      <View
        className={mergeClassNames(
          'rounded-full border-[3px]',
          isActive
            ? 'h-7 w-7 border-overlay-foreground bg-primary'
            : 'h-[18px] w-[18px] border-primary bg-overlay-foreground',
        )}
      />
    </View>
  );
}
