import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import {
  getStraightenScale,
  getTurnedSize,
} from '@/domain/adjustment/adjustment-geometry';
import type { Size } from '@/domain/geometry';
import type { PhotoAdjustment } from '@/domain/photo-image';

interface AdjustedPreviewProps {
  /** Of the whole original. */
  uri: string;
  adjustment: PhotoAdjustment;
  /** On screen, of the cropped part. */
  size: Size;
}

/** Turns, straightens and crops with view transforms, so that it follows a finger without rendering a file. */
export function AdjustedPreview({
  uri,
  adjustment: { quarterTurns, straightenDegrees, crop },
  size,
}: AdjustedPreviewProps): ReactNode {
  const frameSize = {
    width: size.width / crop.width,
    height: size.height / crop.height,
  };
  const imageSize = getTurnedSize(frameSize, quarterTurns);
  return (
    <View pointerEvents="none" className="overflow-hidden" style={size}>
      <Image
        source={{ uri }}
        resizeMode="stretch"
        accessibilityIgnoresInvertColors
        style={{
          position: 'absolute',
          ...imageSize,
          left: frameSize.width * (0.5 - crop.x) - imageSize.width / 2,
          top: frameSize.height * (0.5 - crop.y) - imageSize.height / 2,
          transform: [
            { rotate: `${quarterTurns * 90 + straightenDegrees}deg` },
            { scale: getStraightenScale(frameSize, straightenDegrees) },
          ],
        }}
      />
    </View>
  );
}
