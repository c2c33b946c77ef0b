import type { Setting } from '@/db/repositories/settings';
import {
  slideshowPreferencesSchema,
  type SlideshowPreferences,
} from '@/domain/present/slideshow';

export const SLIDESHOW_PREFERENCES: Setting<SlideshowPreferences> = {
  key: 'slideshowPreferences',
  schema: slideshowPreferencesSchema,
  defaultValue: slideshowPreferencesSchema.parse({
    coverStyle: 'forestBrass',
    secondsPerSlide: 4,
  }),
};
