import type {
  SlideContent,
  SlidePhoto,
} from '@/domain/present/plan/slide-content';
import type { PlanSettings } from '@/domain/present/plan/slide-plan';
import type { Slideshow } from '@/domain/present/plan/slideshow-plan';

export const PLAN_SETTINGS: PlanSettings = {
  secondsPerSlide: 4,
  showsWords: false,
  showsCaptions: true,
  playsVoice: true,
};

export function buildSlidePhoto(
  id: string,
  overrides: Partial<SlidePhoto> = {},
): SlidePhoto {
  return {
    id,
    width: 400,
    height: 300,
    blurhash: 'LEHV6nWB2yk8pyo0adR*.7kCMdnj',
    caption: '',
    excludeFromPresent: false,
    ...overrides,
  };
}

export function buildSlideContent(
  overrides: Partial<SlideContent> = {},
): SlideContent {
  return {
    dates: {
      startDate: '1979-06-18',
      endDate: null,
      precision: 'day',
      isApproximate: false,
    },
    title: 'Our wedding',
    placeName: null,
    text: '',
    photos: [],
    recordings: [],
    missingPhotoCount: 0,
    missingRecordingCount: 0,
    ...overrides,
  };
}

export function buildSlideshow(
  contents: SlideContent[],
  settings: Partial<PlanSettings> = {},
): Slideshow {
  return {
    openingText: { eyebrow: 'A life in moments', title: 'Opening' },
    closingText: { eyebrow: 'Thank you for watching', title: 'Closing' },
    contents,
    settings: { ...PLAN_SETTINGS, ...settings },
    musicDurationMs: null,
  };
}
