import { useId, type ReactNode } from 'react';
import { ClipPath, Defs, Image, Rect } from 'react-native-svg';
import type { CoverStyle } from '@/domain/cover-style';
import type { ShareCardLayout } from '@/lib/share-card/layout-share-card';
import { ArtworkElement } from '../covers/ArtworkElement';
import { CoverGradient } from '../covers/CoverBackground';

const PHOTO_RADIUS = 14;

interface ShareCardArtworkProps {
  coverStyle: CoverStyle;
  layout: ShareCardLayout;
  photoUri: string | undefined;
}

/** The card's SVG elements, in a view box of SHARE_CARD_SIZE. */
export function ShareCardArtwork({
  coverStyle,
  layout: { elements, picture },
  photoUri,
}: ShareCardArtworkProps): ReactNode {
  const clipId = useId();
  return (
    <>
      <CoverGradient coverStyle={coverStyle} />
      {picture && photoUri !== undefined && (
        <>
          <Defs>
            <ClipPath id={clipId}>
              <Rect {...picture.frame} rx={PHOTO_RADIUS} />
            </ClipPath>
          </Defs>
          <Image
            key={photoUri}
            {...picture.image}
            href={{ uri: photoUri }}
            preserveAspectRatio="none"
            clipPath={`url(#${clipId})`}
          />
        </>
      )}
      {elements.map((element, index) => (
        <ArtworkElement key={index} element={element} />
      ))}
    </>
  );
}
