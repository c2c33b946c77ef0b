import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Path, Rect, Text, TSpan } from 'react-native-svg';
import { getBaseline, type PageElement } from '@/lib/storybook/layout/page';

/** The blocks from Hebrew to Khmer, whose letters join, stack or reorder. */
const COMPLEX_SCRIPT_PATTERN = /[\u0590-\u17FF]/;

/** Draws a laid-out line of text, box or path inside an Svg. */
export function ArtworkElement({
  element,
}: {
  element: PageElement;
}): ReactNode {
  const { kind, x, y } = element;
  if (kind === 'text') {
    const { text, style, color, width } = element;
    // A line is centered in the box of its inlineSize. `width` is an estimate, so a wider box prevents wrapping.
    const inlineSize = needsInlineSize(text) ? 2 * width : 0;
    return (
      <Text
        transform={`translate(${x + (width - inlineSize) / 2} ${y + getBaseline(style)})`}
        textAnchor="middle"
        fontFamily={style.font}
        fontSize={style.size}
        letterSpacing={style.letterSpacing}
        fill={color}
      >
        {inlineSize > 0 ? <TSpan inlineSize={inlineSize}>{text}</TSpan> : text}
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

/** On Android, react-native-svg draws one character at a time unless a TSpan has an inlineSize. */
function needsInlineSize(text: string): boolean {
  return Platform.OS === 'android' && COMPLEX_SCRIPT_PATTERN.test(text);
}
