import { useId, type ReactNode } from 'react';
import { ClipPath, Defs, Image, Path, Rect, Text } from 'react-native-svg';
import type { CoverStyle } from '@/domain/cover-style';
import type { ShareCardLayout } from '@/lib/share-card/layout-share-card';
import { getBaseline, type PageElement } from '@/lib/storybook/layout/page';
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
        <CardElement key={index} element={element} />
      ))}
    </>
  );
}

function CardElement({ element }: { element: PageElement }): ReactNode {
  const { kind, x, y } = element;
  if (kind === 'text') {
    const { text, style, color, width } = element;
    return (
      <Text
        transform={`translate(${x + width / 2} ${y + getBaseline(style)})`}
        textAnchor="middle"
        fontFamily={style.font}
        fontSize={style.size}
        letterSpacing={style.letterSpacing}
        fill={color}
      >
        {text}
      </Text>
    );
  }
  if (kind !== 'path' && kind !== 'box') return null;

  const { fill = 'none', stroke, strokeWidth } = element;
  const paint = { fill, stroke, strokeWidth };
  if (kind === 'box') {
    const { width, height, radius } = element;
    return (
      <Rect
        transform={`translate(${x} ${y})`}
        width={width}
        height={height}
        rx={radius}
        {...paint}
      />
    );
  }
  const transform = `translate(${x} ${y}) scale(${element.scale})`;
  return <Path d={element.path} transform={transform} {...paint} />;
}
