import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getTurnedSize } from '@/domain/adjustment/adjustment-geometry';
import type { StoredImage } from '@/domain/photo-image';
import { PhotoImage } from '../photos/PhotoImage';
import { fitFrame } from './picture-frame';

const HEIGHT_PER_WINDOW_HEIGHT = 0.32;
const MARGIN = 12;

interface PrintPreviewProps {
  label: string;
  image: StoredImage;
  quarterTurns?: number;
}

/** The whole print in a frame whose size stays the same as it turns. */
export function PrintPreview({
  label,
  image,
  quarterTurns = 0,
}: PrintPreviewProps): ReactNode {
  const height = useWindowDimensions().height * HEIGHT_PER_WINDOW_HEIGHT;
  const [width, setWidth] = useState(height);
  const area = getTurnedSize({ width, height }, quarterTurns);
  const frame = fitFrame(image, area, MARGIN);
  return (
    <View
      role="img"
      accessible
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className="items-center justify-center rounded-card border border-border bg-secondary"
      style={{ height }}
    >
      <View
        style={{
          width: frame.width,
          height: frame.height,
          transform: [{ rotate: `${quarterTurns * 90}deg` }],
        }}
      >
        <PhotoImage photo={image} size="full" className="h-full w-full" />
      </View>
    </View>
  );
}
