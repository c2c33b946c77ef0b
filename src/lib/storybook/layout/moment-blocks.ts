import { clamp, sumBy } from 'es-toolkit';
import {
  PRINT_COLORS,
  TEXT_STYLES,
  type TextStyle,
} from '@/theme/storybook-theme';
import type { BookMoment } from '../book-content';
import { layoutLineGroups } from './line-groups';
import { layoutLogo } from './ornaments';
import {
  createSpacer,
  moveDown,
  stackBlocks,
  transformElements,
  type Block,
  type LayoutContext,
} from './page';
import { layoutPhotoBlock, layoutPhotoGrid, splitPhotos } from './photo-grid';
import { layoutParagraph, type TextFormat } from './text';

const PHOTO_TEXT_GAP = 22;
const NARRATION_GAP = 16;
/** The share of a page's height that photos take, whatever the text's length. */
const PHOTO_SHARE = { min: 0.45, max: 0.82 };
/** The share of the free height that photos take above a text that runs on to the next page. */
const RUN_ON_PHOTO_SHARE = 0.66;
const ASIDE_PHOTO_SHARE = 0.5;
const MIN_ASIDE_PHOTO_HEIGHT = 130;
const MAX_ASIDE_TEXT_HEIGHT = 260;
const CENTERED_INDENT = 36;

/** A moment that can flow over pages: a page can end after its head or any of its line groups. */
export interface MomentFlow {
  head: Block;
  lineGroups: Block[];
}

/** A moment with its text set across the page, which most of its layouts share. */
export type TypesetMoment = BookMoment & { fullWidthText: MomentFlow };

export function typesetMoment(
  moment: BookMoment,
  context: LayoutContext,
): TypesetMoment {
  const { body } = context;
  const fullWidthText = layoutText(
    moment,
    { x: body.x, width: body.width },
    TEXT_STYLES.momentTitle,
    context,
  );
  return { ...moment, fullWidthText };
}

/**
 * The photos take the part of `height` that the text leaves. Below another moment
 * the title comes first, or the photos would seem to belong to that moment.
 * Photos beyond the first grid follow the text.
 */
export function layoutMomentFlow(
  moment: TypesetMoment,
  { height, startsPage }: { height: number; startsPage: boolean },
  { body }: LayoutContext,
): MomentFlow {
  const { head, lineGroups } = moment.fullWidthText;
  const [firstPhotos, ...otherGroups] = splitPhotos(moment.photos);
  if (!firstPhotos) return { head, lineGroups };

  const textHeight = sumBy([head, ...lineGroups], block => block.height);
  const spareHeight = height - textHeight - PHOTO_TEXT_GAP;
  const minHeight = body.height * PHOTO_SHARE.min;
  const photos = layoutPhotoBlock(
    firstPhotos,
    body,
    clamp(
      spareHeight >= minHeight ? spareHeight : height * RUN_ON_PHOTO_SHARE,
      minHeight,
      body.height * PHOTO_SHARE.max,
    ),
  );
  const blocks = startsPage
    ? [photos, createSpacer(PHOTO_TEXT_GAP), head]
    : [
        head,
        createSpacer(PHOTO_TEXT_GAP * 0.3),
        photos,
        createSpacer(PHOTO_TEXT_GAP * 0.7),
      ];
  const trailingPhotos = otherGroups.map(group =>
    stackBlocks([
      createSpacer(PHOTO_TEXT_GAP),
      layoutPhotoBlock(group, body, minHeight),
    ]),
  );
  return {
    head: stackBlocks(blocks),
    lineGroups: [...lineGroups, ...trailingPhotos],
  };
}

/** Sets a moment within `maxHeight`, or returns null when it needs more room. */
export function layoutWholeMoment(
  moment: TypesetMoment,
  maxHeight: number,
  context: LayoutContext,
): Block | null {
  const fullSize = joinFlow(
    layoutMomentFlow(
      moment,
      { height: context.body.height, startsPage: false },
      context,
    ),
  );
  if (fullSize.height <= maxHeight) return fullSize;
  if (moment.photos.length !== 1) return null;
  return layoutTextBesidePhoto(moment, maxHeight, context);
}

/** Sets a moment without photos below the tree-ring mark, for a page of its own. */
export function layoutCenteredMoment(
  moment: BookMoment,
  context: LayoutContext,
): Block {
  const { body, pageSize, palette } = context;
  const column = {
    x: body.x + CENTERED_INDENT,
    width: body.width - 2 * CENTERED_INDENT,
    align: 'center',
  } as const;
  return stackBlocks([
    layoutLogo(pageSize.width / 2, 46, palette.accent),
    createSpacer(28),
    joinFlow(layoutText(moment, column, TEXT_STYLES.pageTitle, context)),
  ]);
}

function layoutTextBesidePhoto(
  moment: BookMoment,
  maxHeight: number,
  context: LayoutContext,
): Block | null {
  const { body } = context;
  const grid = layoutPhotoGrid(moment.photos, {
    width: body.width * ASIDE_PHOTO_SHARE,
    height: maxHeight,
  });
  if (grid.height < MIN_ASIDE_PHOTO_HEIGHT) return null;
  const indent = grid.width + PHOTO_TEXT_GAP;
  const column = { x: body.x + indent, width: body.width - indent };
  const text = joinFlow(
    layoutText(moment, column, TEXT_STYLES.asideTitle, context),
  );
  if (text.height > Math.min(maxHeight, MAX_ASIDE_TEXT_HEIGHT)) return null;

  const height = Math.max(grid.height, text.height);
  return {
    height,
    elements: [
      ...transformElements(grid, { x: body.x, y: 0, scale: 1 }),
      ...moveDown(text, (height - text.height) / 2),
    ],
  };
}

function joinFlow({ head, lineGroups }: MomentFlow): Block {
  return stackBlocks([head, ...lineGroups]);
}

function layoutText(
  moment: BookMoment,
  column: Pick<TextFormat, 'x' | 'width' | 'align'>,
  titleStyle: TextStyle,
  { palette, measureText }: LayoutContext,
): MomentFlow {
  const format = {
    ...column,
    style: TEXT_STYLES.body,
    color: PRINT_COLORS.text,
  };
  const labelFormat = {
    ...column,
    style: TEXT_STYLES.label,
    color: palette.accent,
  };
  const head = stackBlocks([
    layoutParagraph(moment.label, labelFormat, measureText),
    createSpacer(3),
    layoutParagraph(
      moment.title,
      { ...format, style: titleStyle },
      measureText,
    ),
    createSpacer(7),
  ]);
  const sections = [{ byline: null, text: moment.text }, ...moment.narrations];
  const lineGroups = sections
    .filter(({ text }) => text.trim() !== '')
    .flatMap(({ byline, text }, index) => {
      const groups = layoutLineGroups(text, format, measureText);
      // A byline stays on the page of the first lines below it.
      const opening = stackBlocks([
        createSpacer(index === 0 ? 0 : NARRATION_GAP),
        ...(byline === null
          ? []
          : [layoutParagraph(byline, labelFormat, measureText)]),
        ...groups.slice(0, 1),
      ]);
      return [opening, ...groups.slice(1)];
    });
  return { head, lineGroups };
}
