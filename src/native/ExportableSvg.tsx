import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { toByteArray } from 'react-native-quick-base64';
import Svg from 'react-native-svg';
import type { ExportableSvgProps } from '@/services/exportable-svg';
import { fileSystem } from './file-system';

/**
 * On iOS, toDataURL draws the view at its layout size and the screen's scale. So the
 * Svg is laid out at `imageSize` in pixels, and a transform fits it to `displayWidth`.
 */
export function ExportableSvg({
  ref,
  imageSize,
  displayWidth,
  children,
}: ExportableSvgProps): ReactNode {
  const svgRef = useRef<Svg>(null);
  const layoutSize = {
    width: imageSize.width / PixelRatio.get(),
    height: imageSize.height / PixelRatio.get(),
  };
  const scale = displayWidth / layoutSize.width;

  useImperativeHandle(ref, () => ({
    async writePng(outputPath) {
      const svg = svgRef.current;
      if (!svg) throw new Error('the Svg is not mounted');
      const base64 = await new Promise<string | undefined>(resolve => {
        // iOS takes the size in points, and Android in pixels.
        const size = Platform.OS === 'ios' ? layoutSize : imageSize;
        svg.toDataURL(resolve, size);
      });
      if (!base64) throw new Error('toDataURL returned no image');
      await fileSystem.writeBytes(outputPath, toByteArray(base64));
    },
  }));

  return (
    <View style={{ width: displayWidth, height: layoutSize.height * scale }}>
      <View
        style={{
          ...layoutSize,
          position: 'absolute',
          transformOrigin: 'top left',
          transform: [{ scale }],
        }}
      >
        <Svg
          ref={svgRef}
          {...layoutSize}
          viewBox={`0 0 ${imageSize.width} ${imageSize.height}`}
        >
          {children}
        </Svg>
      </View>
    </View>
  );
}
