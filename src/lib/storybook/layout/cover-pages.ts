import type { BookCoverText } from '@/domain/storybook';
import type { CoverTheme } from '@/theme/cover-styles';
import { TEXT_STYLES, type TextStyle } from '@/theme/storybook-theme';
import { layoutDivider, layoutFrame, layoutLogo } from './ornaments';
import type { Size } from '@/domain/geometry';
import {
  createSpacer,
  moveDown,
  scaleStyle,
  stackBlocks,
  type Block,
  type LayoutContext,
  type Page,
  type PageElement,
} from './page';
import { layoutParagraph, wrapText } from './text';

const TEXT_MARGIN = 82;
const MAX_TITLE_LINE_COUNT = 3;
const TITLE_SCALES = [1, 0.85, 0.72, 0.6, 0.5];
const MIN_TITLE_SCALE = 0.42;
const FRAMES = [
  { inset: 34, radius: 9, strokeWidth: 1.5 },
  { inset: 44, radius: 4, strokeWidth: 0.6 },
];

/** Sets the front cover, and the closing page that matches it. */
export function layoutCoverPage(
  text: BookCoverText,
  theme: CoverTheme,
  context: LayoutContext,
): Page {
  const { pageSize, measureText } = context;
  const centerX = pageSize.width / 2;
  const width = pageSize.width - 2 * TEXT_MARGIN;
  const layoutCentered = (
    line: string,
    style: TextStyle,
    color: string,
  ): Block =>
    layoutParagraph(
      line,
      { style, color, x: TEXT_MARGIN, width, align: 'center' },
      measureText,
    );
  const titleStyle = fitTitleStyle(text.title, width, context);
  const content = stackBlocks([
    layoutLogo(centerX, 118, theme.accentColor),
    createSpacer(44),
    layoutCentered(
      text.eyebrow.toUpperCase(),
      TEXT_STYLES.coverLabel,
      theme.accentColor,
    ),
    createSpacer(24),
    layoutCentered(text.title, titleStyle, theme.titleColor),
    layoutDivider(centerX, 68, theme.accentColor, 2),
    layoutCentered(
      text.footnote ?? '',
      TEXT_STYLES.coverSubtitle,
      theme.accentColor,
    ),
  ]);
  return {
    size: pageSize,
    elements: [
      ...layoutBackground(pageSize, theme),
      ...moveDown(content, (pageSize.height - content.height) / 2 - 8),
    ],
    headings: [],
    hasFooter: false,
  };
}

/** Returns the largest style at which the title takes few lines and no word breaks. */
function fitTitleStyle(
  title: string,
  width: number,
  { measureText }: LayoutContext,
): TextStyle {
  const scale = TITLE_SCALES.find(candidate => {
    const style = scaleStyle(TEXT_STYLES.coverTitle, candidate);
    const lines = wrapText(title, { style, width }, measureText);
    const words =
      title.match(
        /[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}’']+/gu,
      ) ?? [];
    return (
      lines.length <= MAX_TITLE_LINE_COUNT &&
      words.every(word => measureText(`${word} `, style) <= width)
    );
  });
  return scaleStyle(TEXT_STYLES.coverTitle, scale ?? MIN_TITLE_SCALE);
}

function layoutBackground(size: Size, theme: CoverTheme): PageElement[] {
  return [
    {
      kind: 'gradient',
      x: 0,
      y: 0,
      ...size,
      centerColor: theme.gradientCenterColor,
      edgeColor: theme.gradientEdgeColor,
    },
    ...FRAMES.map(frame => layoutFrame(size, theme.accentColor, frame)),
  ];
}
