import type { CoverStyle } from '@/domain/cover-style';
import type { Rect } from '@/domain/geometry';
import type { VideoShape } from '@/domain/video/video-format';
import type { MeasureText, PageElement } from '../storybook/layout/page';

// Lengths are in the units of CANVAS_SIZES.

/** An image that fills the frame. */
export interface Artwork {
  shape: VideoShape;
  /** The cover whose gradient lies behind the elements. Null for a transparent image. */
  background: CoverStyle | null;
  elements: PageElement[];
}

export interface SlideLayout {
  /** Everything that stays for the whole slide, except the photos and their backdrops. */
  artwork: Artwork;
  pictureArea: Rect;
  captionsByPhotoId: Map<string, Artwork>;
}

export interface LayoutContext {
  shape: VideoShape;
  coverStyle: CoverStyle;
  measureText: MeasureText;
}
