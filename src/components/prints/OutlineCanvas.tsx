import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import type { Rect, Size } from '@/domain/geometry';
import { getArea } from '@/domain/prints/detection/outline';
import { getQuadCenter } from '@/domain/prints/print-quad';
import type { Picture, PrintOutline } from '@/domain/prints/scan-session';
import type { OutlineEditor } from '@/hooks/prints/use-outline-editor';
import { useThemeColors } from '@/hooks/use-theme';
import { mergeClassNames } from '../ui/class-names';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { CornerHandle } from './CornerHandle';
import { Magnifier } from './Magnifier';
import { fitFrame, toPolygonPoints, toViewPoint } from './picture-frame';
import { PictureImage } from './PictureImage';

/** Keeps a handle at the picture's edge touchable. */
const PICTURE_MARGIN = 14;
const MIN_TOUCH_SIZE = 44;

interface OutlineCanvasProps {
  picture: Picture;
  editor: OutlineEditor;
}

export function OutlineCanvas(props: OutlineCanvasProps): ReactNode {
  const [area, setArea] = useState<Size>();
  return (
    <View
      testID="outline-canvas"
      className="flex-1"
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
    >
      {area && <OutlinedPicture {...props} area={area} />}
    </View>
  );
}

function OutlinedPicture({
  picture,
  editor,
  area,
}: OutlineCanvasProps & { area: Size }): ReactNode {
  const { outlines, selectedIndex, activeCorner } = editor;
  const colors = useThemeColors();
  const frame = fitFrame(picture.size, area, PICTURE_MARGIN);
  const activeQuad = activeCorner && outlines[activeCorner.outlineIndex]?.quad;
  const activePoint = activeCorner && activeQuad?.[activeCorner.cornerIndex];
  // Only the selected outline has handles, so that those of a touching print do not overlap them.
  const isEditable = ({ isIncluded }: PrintOutline, index: number): boolean =>
    isIncluded && (selectedIndex ?? index) === index;

  return (
    <>
      <PictureImage pictureId={picture.id} frame={frame} />
      <View aria-hidden className="absolute">
        <Svg width={area.width} height={area.height}>
          {outlines.map((outline, index) => (
            <Polygon
              key={index}
              points={toPolygonPoints(outline.quad, frame)}
              fill={colors.overlay}
              fillOpacity={outline.isIncluded ? 0 : 0.6}
              stroke={outline.isIncluded ? colors.primary : colors.foreground}
              strokeWidth={isEditable(outline, index) ? 2.5 : 1}
              strokeDasharray={outline.isIncluded ? undefined : '5 5'}
            />
          ))}
        </Svg>
      </View>
      {outlines.map((outline, index) => (
        <OutlineBadge
          key={index}
          outline={outline}
          number={editor.getNumber(index)}
          frame={frame}
          onPress={() => editor.select(index)}
        />
      ))}
      {outlines.map((outline, outlineIndex) =>
        outline.quad.map(
          (corner, cornerIndex) =>
            isEditable(outline, outlineIndex) && (
              <CornerHandle
                key={cornerIndex}
                testID={`corner-${outlineIndex}-${cornerIndex}`}
                corner={corner}
                frame={frame}
                isActive={corner === activePoint}
                onDrag={point =>
                  editor.dragCorner({ outlineIndex, cornerIndex }, point)
                }
                onDragEnd={editor.endDrag}
              />
            ),
        ),
      )}
      {activeQuad && activePoint && (
        <Magnifier
          pictureId={picture.id}
          size={frame}
          quad={activeQuad}
          corner={activePoint}
        />
      )}
    </>
  );
}

interface OutlineBadgeProps {
  outline: PrintOutline;
  number: number;
  frame: Rect;
  onPress: () => void;
}

function OutlineBadge({
  outline: { quad, isIncluded },
  number,
  frame,
  onPress,
}: OutlineBadgeProps): ReactNode {
  const { x, y } = toViewPoint(getQuadCenter(quad), frame);
  // The largest square that stays about inside a print at any angle.
  const edge = Math.max(
    MIN_TOUCH_SIZE,
    0.65 * Math.sqrt(getArea(quad) * frame.width * frame.height),
  );
  return (
    <Pressable
      role="button"
      aria-label={isIncluded ? `Print ${number}` : 'Put this print back'}
      onPress={() => onPress()}
      className="absolute items-center justify-center active:opacity-70"
      style={{
        left: x - edge / 2,
        top: y - edge / 2,
        width: edge,
        height: edge,
      }}
    >
      <View
        className={mergeClassNames(
          'h-8 w-8 items-center justify-center rounded-full',
          isIncluded ? 'bg-primary' : 'bg-secondary',
        )}
      >
        {isIncluded ? (
          <Text
            variant="button"
            maxFontSizeMultiplier={1.2}
            className="text-primary-foreground"
          >
            {number}
          </Text>
        ) : (
          <Icon icon={Plus} color="foreground" />
        )}
      </View>
    </Pressable>
  );
}
