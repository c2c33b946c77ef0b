import { getPictureHeight } from '@/domain/present/plan/photo-plan';
import type { MomentSlidePlan } from '@/domain/present/plan/slide-plan';
import { PHOTO_CAPTION_COLORS } from '@/theme/slideshow-theme';
import {
  MOMENT_TEXT_STYLES,
  PHOTO_CAPTION_STYLE,
  CANVAS_SIZES,
} from '@/theme/video-theme';
import { moveDown, type Block } from '../storybook/layout/page';
import type { Artwork, SlideLayout, LayoutContext } from './slide-layout';
import {
  joinBlocks,
  layoutHeading,
  layoutWholeText,
  type TextColumn,
} from './slide-text';

const CAPTION_GAP = 24;
const TEXT_GAP = 56;
const WORDS_GAP = 36;

/** The margins allow for a television's overscan, and for a phone player's controls. */
const METRICS = {
  landscape: {
    verticalMargin: 54,
    picture: { x: 72, width: 1160 },
    caption: { x: 112, width: 1080 },
    text: { x: 1288, width: 560 },
    maxLineCounts: { title: 4, words: 5 },
  },
  portrait: {
    verticalMargin: 120,
    picture: { x: 0, width: 1080 },
    caption: { x: 64, width: 952 },
    text: { x: 64, width: 952 },
    maxLineCounts: { title: 3, words: 4 },
  },
};

/** The text is beside the picture in landscape, and below it in portrait. */
export function layoutPhotoSlide(
  slide: MomentSlidePlan,
  context: LayoutContext,
): SlideLayout {
  const { shape, measureText } = context;
  const { verticalMargin, picture, caption } = METRICS[shape];
  const canvasHeight = CANVAS_SIZES[shape].height;
  const text = layoutText(slide, context);
  const captions = layoutCaptions(slide, { ...caption, measureText });
  const captionHeight = Math.max(
    0,
    ...[...captions.values()].map(({ height }) => CAPTION_GAP + height),
  );
  const heightBelowPicture =
    captionHeight + (shape === 'portrait' ? TEXT_GAP + text.height : 0);
  const pictureHeight = Math.min(
    canvasHeight - 2 * verticalMargin - heightBelowPicture,
    getPictureHeight(slide.photos, picture.width),
  );
  const pictureY = (canvasHeight - pictureHeight - heightBelowPicture) / 2;
  const pictureBottom = pictureY + pictureHeight;
  const textY =
    shape === 'portrait'
      ? pictureBottom + captionHeight + TEXT_GAP
      : (canvasHeight - text.height) / 2;
  const createArtwork = (block: Block, y: number): Artwork => ({
    shape,
    background: null,
    elements: moveDown(block, y),
  });

  return {
    artwork: createArtwork(text, textY),
    pictureArea: { ...picture, y: pictureY, height: pictureHeight },
    captionsByPhotoId: new Map(
      [...captions].map(([photoId, block]) => [
        photoId,
        createArtwork(block, pictureBottom + CAPTION_GAP),
      ]),
    ),
  };
}

function layoutText(
  slide: MomentSlidePlan,
  { shape, measureText }: LayoutContext,
): Block {
  const { text, maxLineCounts } = METRICS[shape];
  const column = { ...text, measureText };
  const wordsFormat = {
    style: MOMENT_TEXT_STYLES.withPhotos.words,
    color: PHOTO_CAPTION_COLORS.titleColor,
    maxLineCount: maxLineCounts.words,
  };
  return joinBlocks(WORDS_GAP, [
    layoutHeading(slide, PHOTO_CAPTION_COLORS, column, maxLineCounts.title),
    layoutWholeText(slide.words ?? '', wordsFormat, column),
  ]);
}

function layoutCaptions(
  { photos }: MomentSlidePlan,
  column: TextColumn,
): Map<string, Block> {
  const format = {
    style: PHOTO_CAPTION_STYLE,
    color: PHOTO_CAPTION_COLORS.titleColor,
    maxLineCount: 3,
  };
  return new Map(
    photos.flatMap(({ id, caption }) =>
      caption === null ? [] : [[id, layoutWholeText(caption, format, column)]],
    ),
  );
}
