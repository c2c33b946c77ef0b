import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { planSlideshow } from '@/domain/present/plan/slideshow-plan';
import { FRAME_SIZES, type VideoShape } from '@/domain/video/video-format';
import { useServices } from '@/hooks/use-services';
import { useTextMeasurer } from '@/hooks/video/use-text-measurer';
import { getPhotoUri } from '@/lib/photos/photo-files';
import { layoutSlide } from '@/lib/video/layout-slide';
import type { VideoSource } from '@/lib/video/video-source';
import { BACKDROP_BRIGHTNESS } from '@/theme/slideshow-theme';
import { CANVAS_SIZES } from '@/theme/video-theme';
import { SlideArtwork } from './SlideArtwork';

const MAX_WIDTH = 560;
const SCREEN_PADDING = 20;
const WINDOW_HEIGHT_FRACTION = 0.32;

interface VideoPosterProps {
  source: VideoSource;
  shape: VideoShape;
}

/** The video's first frame. Its height does not depend on `shape`, so the choices below do not move. */
export function VideoPoster({ source, shape }: VideoPosterProps): ReactNode {
  const window = useWindowDimensions();
  const canvas = CANVAS_SIZES[shape];
  const maxHeight = window.height * WINDOW_HEIGHT_FRACTION;
  const maxWidth = Math.min(MAX_WIDTH, window.width - 2 * SCREEN_PADDING);
  const scale = Math.min(maxWidth / canvas.width, maxHeight / canvas.height);
  return (
    <View className="items-center justify-center" style={{ height: maxHeight }}>
      <View
        role="img"
        accessible
        aria-label={`Video: ${source.title}`}
        className="overflow-hidden rounded-xl border border-border bg-overlay"
      >
        <View style={mapValues(canvas, length => length * scale)}>
          <FirstFrame source={source} shape={shape} scale={scale} />
        </View>
      </View>
    </View>
  );
}

function FirstFrame({
  source: { slideshow, coverStyle },
  shape,
  scale,
}: VideoPosterProps & { scale: number }): ReactNode {
  const { BlurhashView, fileSystem } = useServices();
  const measureText = useTextMeasurer();
  const contents = slideshow.contents.slice(0, 1);
  const [slide] = planSlideshow({ ...slideshow, contents }).slides;
  if (!slide || !measureText) return null;

  const layout = layoutSlide(slide, { shape, coverStyle, measureText });
  const photo = slide.kind === 'moment' ? slide.photos[0] : undefined;
  const caption = photo && layout.captionsByPhotoId.get(photo.id);
  const area = mapValues(layout.pictureArea, length => length * scale);
  const frame = FRAME_SIZES[shape];
  return (
    <>
      {photo && (
        <>
          <View
            className="absolute inset-0"
            style={{ opacity: BACKDROP_BRIGHTNESS }}
          >
            <BlurhashView blurhash={photo.blurhash} />
          </View>
          <Image
            source={{ uri: getPhotoUri(fileSystem, photo.id, 'thumbnail') }}
            resizeMode="contain"
            accessibilityIgnoresInvertColors
            style={{
              position: 'absolute',
              left: area.x,
              top: area.y,
              width: area.width,
              height: area.height,
            }}
          />
        </>
      )}
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`0 0 ${frame.width} ${frame.height}`}
        style={StyleSheet.absoluteFill}
      >
        <SlideArtwork artwork={layout.artwork} />
        {caption && <SlideArtwork artwork={caption} />}
      </Svg>
    </>
  );
}
