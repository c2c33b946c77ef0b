import type { MomentDates } from '../../dates';
import type { Photo } from '../../photo';

export type SlidePhoto = Pick<
  Photo,
  'id' | 'width' | 'height' | 'blurhash' | 'caption' | 'excludeFromPresent'
>;

export interface SlideRecording {
  /** The id of its narration. */
  id: string;
  durationMs: number;
}

/** What a slide can use of a moment. `photos` and `recordings` hold only those whose files are on this device. */
export interface SlideContent {
  dates: MomentDates;
  title: string;
  placeName: string | null;
  /** The moment's text, or else the start of its first narration. */
  text: string;
  photos: SlidePhoto[];
  recordings: SlideRecording[];
  /** Excluded photos are not counted. */
  missingPhotoCount: number;
  missingRecordingCount: number;
}
