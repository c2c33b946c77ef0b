import type { Setting } from '@/db/repositories/settings';
import { scopeSchema, WHOLE_STORY, type Scope } from '@/domain/present/scope';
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

/** Each story has its own, as a scope names that story's categories and dates. */
export function getScopeSetting(storyId: string): Setting<Scope> {
  return {
    key: `slideshowScope:${storyId}`,
    schema: scopeSchema,
    defaultValue: WHOLE_STORY,
  };
}
