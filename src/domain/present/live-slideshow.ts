import type { MomentSelection } from '../moment-selection/selection';
import type { BookCoverText } from '../storybook';
import type { SlideshowPreferences } from './slideshow';

/** A slideshow whose moments are read and planned one at a time, so its length does not delay its start. */
export interface LiveSlideshow {
  selection: MomentSelection;
  momentCount: number;
  preferences: SlideshowPreferences;
  openingText: BookCoverText;
  closingText: BookCoverText;
}
