import { sumBy } from 'es-toolkit';
import type { Connection } from '@/db/database';
import { readSetting } from '@/db/repositories/settings';
import type { CoverStyle } from '@/domain/cover-style';
import type { MomentSelection } from '@/domain/moment-selection/selection';
import type { SlideContent } from '@/domain/present/plan/slide-content';
import {
  MAX_READING_MS,
  type PlanSettings,
} from '@/domain/present/plan/slide-plan';
import {
  planSlideshow,
  type Slideshow,
} from '@/domain/present/plan/slideshow-plan';
import {
  getClosingCardText,
  getOpeningCardText,
} from '@/domain/present/slideshow';
import {
  MAX_VIDEO_DURATION_MS,
  type MediaCounts,
} from '@/domain/video/video-format';
import type { FileSystem } from '@/services/file-system';
import { getMusicPath, SLIDESHOW_MUSIC } from '../present/music-file';
import { listSlideContents } from '../present/read-slide-content';
import { SLIDESHOW_PREFERENCES } from '../present/slideshow-settings';
import { summarizeShareableMoments } from '../shareable-story';

export interface VideoSubject {
  selection: MomentSelection;
  storyName: string;
  /** A moment that is sent by itself has its words and voice, and neither a cover nor music. */
  isSingleMoment: boolean;
}

export interface VideoSource {
  kind: 'ready';
  title: string;
  /** Its music is measured only when the video is made. */
  slideshow: Slideshow;
  coverStyle: CoverStyle;
  musicPath: string | null;
  durationMs: number;
  /** What the video would hold if its files were on this device. */
  missingCounts: MediaCounts;
}

export interface VideoRefusal {
  kind: 'refused';
  userMessage: string;
}

const EMPTY: VideoRefusal = {
  kind: 'refused',
  userMessage: 'There are no moments to show. Go back and choose some.',
};
const TOO_LONG: VideoRefusal = {
  kind: 'refused',
  userMessage:
    'A video can last up to an hour, and this one would be longer. Choose fewer moments, such as one decade at a time.',
};
const RECORDINGS_TOO_LONG: VideoRefusal = {
  kind: 'refused',
  userMessage:
    'A video can last up to an hour, and this moment’s recordings are longer. You can still share it as a card.',
};

type SourceServices = { connection: Connection; fileSystem: FileSystem };

export async function readVideoSource(
  services: SourceServices,
  { selection, storyName, isSingleMoment }: VideoSubject,
): Promise<VideoSource | VideoRefusal> {
  const { connection, fileSystem } = services;
  const preferences = await readSetting(connection, SLIDESHOW_PREFERENCES);
  const music = await readSetting(connection, SLIDESHOW_MUSIC);
  const { momentCount, scopeName, subtitle } = await summarizeShareableMoments(
    connection,
    selection,
  );
  // The lower bound refuses a long story without reading its moments.
  const minDurationMs = momentCount * preferences.secondsPerSlide * 1000;
  if (minDurationMs > MAX_VIDEO_DURATION_MS) return TOO_LONG;

  const contents = await listSlideContents(services, selection);
  const [firstContent] = contents;
  if (!firstContent) return EMPTY;
  const slideshow: Slideshow = {
    openingText: isSingleMoment
      ? null
      : getOpeningCardText(storyName, scopeName, subtitle),
    closingText: getClosingCardText(storyName),
    contents,
    settings: isSingleMoment
      ? getSingleMomentSettings(firstContent, preferences)
      : preferences,
    musicDurationMs: null,
  };
  const { durationMs } = planSlideshow(slideshow);
  if (durationMs > MAX_VIDEO_DURATION_MS) {
    return isSingleMoment ? RECORDINGS_TOO_LONG : TOO_LONG;
  }

  return {
    kind: 'ready',
    title: isSingleMoment ? firstContent.title : storyName,
    slideshow,
    coverStyle: preferences.coverStyle,
    musicPath:
      music && !isSingleMoment ? getMusicPath(fileSystem, music) : null,
    durationMs,
    missingCounts: countMissingMedia(slideshow),
  };
}

/** The photos stay for long enough that the slide has all of its opening words. */
function getSingleMomentSettings(
  { photos }: SlideContent,
  { secondsPerSlide }: PlanSettings,
): PlanSettings {
  const photoCount = photos.filter(photo => !photo.excludeFromPresent).length;
  const readingSeconds = MAX_READING_MS.withPhotos / 1000;
  return {
    secondsPerSlide: Math.max(
      secondsPerSlide,
      Math.ceil(readingSeconds / Math.max(photoCount, 1)),
    ),
    showsWords: true,
    showsCaptions: true,
    playsVoice: true,
  };
}

function countMissingMedia({ contents, settings }: Slideshow): MediaCounts {
  return {
    photoCount: sumBy(contents, content => content.missingPhotoCount),
    recordingCount: settings.playsVoice
      ? sumBy(contents, content => content.missingRecordingCount)
      : 0,
  };
}
