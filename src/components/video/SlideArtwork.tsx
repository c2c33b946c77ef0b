import type { ReactNode } from 'react';
import { G } from 'react-native-svg';
import { FRAME_SIZES } from '@/domain/video/video-format';
import type { Artwork } from '@/lib/video/slide-layout';
import { CANVAS_SIZES } from '@/theme/video-theme';
import { ArtworkElement } from '../covers/ArtworkElement';
import { CoverGradient } from '../covers/CoverBackground';

/** The SVG elements of `artwork`, in a view box of its shape's frame size. */
export function SlideArtwork({
  artwork: { shape, background, elements },
}: {
  artwork: Artwork;
}): ReactNode {
  const scale = FRAME_SIZES[shape].width / CANVAS_SIZES[shape].width;
  return (
    <>
      {background && <CoverGradient coverStyle={background} />}
      <G transform={`scale(${scale})`}>
        {elements.map((element, index) => (
          <ArtworkElement key={index} element={element} />
        ))}
      </G>
    </>
  );
}
