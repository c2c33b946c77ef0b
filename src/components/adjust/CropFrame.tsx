import type { ReactNode } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import {
  CORNER_DIRECTIONS,
  CROP_CORNERS,
  dragCrop,
  dragFixedShapeCrop,
  getCropCorner,
  type CropHandle,
} from '@/domain/adjustment/crop';
import type { Rect, Size } from '@/domain/geometry';
import { useDrag } from '@/hooks/use-drag';
import { mergeClassNames } from '../ui/class-names';
import { GuideLines } from './GuideLines';

const TARGET_EDGE = 44;
/** A corner's touch target lies mostly outside the frame, so that a small frame can still be dragged. */
const TARGET_OUTSET = 8;

export const HANDLE_LABELS: Record<CropHandle, string> = {
  frame: 'Whole frame',
  topLeft: 'Top left corner',
  topRight: 'Top right corner',
  bottomRight: 'Bottom right corner',
  bottomLeft: 'Bottom left corner',
};

interface CropFrameProps {
  /** Of the image on screen, which the frame covers. */
  size: Size;
  crop: Rect;
  onChange: (crop: Rect) => void;
  /** A circle keeps its proportions. */
  shape: 'rectangle' | 'circle';
  /** The handle that CropControls moves. Without it, the handles are only dragged. */
  selection?: { handle: CropHandle; onSelect: (handle: CropHandle) => void };
}

export function CropFrame(props: CropFrameProps): ReactNode {
  const { size, crop, shape, selection } = props;
  const frame = {
    left: crop.x * size.width,
    top: crop.y * size.height,
    width: crop.width * size.width,
    height: crop.height * size.height,
  };
  const shadeWidth = Math.hypot(size.width, size.height);
  return (
    <>
      <View pointerEvents="none" className="absolute inset-0 overflow-hidden">
        {/* One wide border shades all that is cropped away. Without overflow-hidden, iOS redraws it as a bitmap for each move. */}
        <View
          className="absolute overflow-hidden border-overlay/60"
          style={{
            left: frame.left - shadeWidth,
            top: frame.top - shadeWidth,
            width: frame.width + shadeWidth * 2,
            height: frame.height + shadeWidth * 2,
            borderWidth: shadeWidth,
            borderRadius: shape === 'circle' ? frame.width / 2 + shadeWidth : 0,
          }}
        />
      </View>
      <DragHandle {...props} handle="frame" style={frame}>
        <View className="absolute inset-0 border border-overlay-foreground">
          {shape === 'rectangle' && <GuideLines cellCount={3} />}
        </View>
      </DragHandle>
      {CROP_CORNERS.map(corner => {
        const { x, y } = getCropCorner(crop, corner);
        const outsetX = CORNER_DIRECTIONS[corner].x * TARGET_OUTSET;
        const outsetY = CORNER_DIRECTIONS[corner].y * TARGET_OUTSET;
        return (
          <DragHandle
            key={corner}
            {...props}
            handle={corner}
            style={{
              left: x * size.width + outsetX - TARGET_EDGE / 2,
              top: y * size.height + outsetY - TARGET_EDGE / 2,
              width: TARGET_EDGE,
              height: TARGET_EDGE,
            }}
          >
            <View
              className={mergeClassNames(
                'h-5 w-5 rounded-full border-2 border-primary bg-overlay-foreground',
                selection?.handle === corner &&
                  'h-6 w-6 border-overlay-foreground bg-primary',
              )}
              style={{ left: -outsetX, top: -outsetY }}
            />
          </DragHandle>
        );
      })}
    </>
  );
}

function DragHandle({
  handle,
  style,
  children,
  ...frameProps
}: CropFrameProps & {
  handle: CropHandle;
  style: ViewStyle;
  children: ReactNode;
}): ReactNode {
  const { size, crop, onChange, shape, selection } = frameProps;
  const applyDrag = shape === 'circle' ? dragFixedShapeCrop : dragCrop;
  const dragProps = useDrag(crop, ({ x, y }, startCrop) => {
    const offset = { x: x / size.width, y: y / size.height };
    selection?.onSelect(handle);
    onChange(applyDrag(startCrop, handle, offset));
  });
  return (
    <View
      testID={`crop-${handle}`}
      {...dragProps}
      className="absolute items-center justify-center"
      style={style}
    >
      {children}
      {selection && (
        <Pressable
          role="radio"
          aria-label={HANDLE_LABELS[handle]}
          aria-checked={selection.handle === handle}
          onPress={() => selection.onSelect(handle)}
          className="absolute inset-0"
        />
      )}
    </View>
  );
}
