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
    return (
      <Text
        transform={`translate(${x + width / 2} ${y + getBaseline(style)})`}
        textAnchor="middle"
        fontFamily={style.font}
        fontSize={style.size}
        letterSpacing={style.letterSpacing}
        fill={color}
      >
        {renderLine(text, width)}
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
function renderLine(text: string, width: number): ReactNode {
  if (Platform.OS !== 'android' || !COMPLEX_SCRIPT_PATTERN.test(text)) {
    return text;
  }
  // The line is centered in a box from x. `width` is an estimate, so a wider box prevents wrapping.
  return (
    <TSpan x={-width} y={0} inlineSize={2 * width}>
      {text}
    </TSpan>
  );
}
