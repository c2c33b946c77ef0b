import type { CoverStyle } from './cover-style';
import type { DevicePhoto } from './photo';

/** In pixels: the 4:5 portrait format that messaging and social apps show uncropped. */
export const SHARE_CARD_SIZE = { width: 1080, height: 1350 };

export interface ShareCardDesign {
  coverStyle: CoverStyle;
  /** Null for the text-only design. */
  photo: DevicePhoto | null;
  /** Otherwise the photo is cropped to fill its frame. */
  showsWholePhoto: boolean;
  /** Under the photo. The text-only design always shows the opening words. */
  showsWords: boolean;
}
