import type { ReactNode } from 'react';
import { Path, Rect, Text } from 'react-native-svg';
import { getBaseline, type PageElement } from '@/lib/storybook/layout/page';

/** Draws a laid-out line of text, box or path inside an Svg. */
export function ArtworkElement({
  element,
}: {
  element: PageElement;
}): ReactNode {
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
