import { sumBy } from 'es-toolkit';
import type { Steps } from '@/domain/steps';
import {
  formatVolumeNote,
  type StorybookPreferences,
} from '@/domain/storybook';
import { PRINT_PALETTES } from '@/theme/storybook-theme';
import type { BookContent, BookCover } from '../book-content';
import { getPageGeometry } from './book-geometry';
import {
  completeVolume,
  layoutInnerPages,
  type VolumeContent,
} from './layout-volume';
import type { LayoutContext, MeasureText, Page } from './page';
import { getContentSize, type PageGeometry } from './page-geometry';
import { canSplitVolume, splitVolume, type VolumeLimit } from './split-volume';

interface LayoutRequest {
  content: BookContent;
  preferences: StorybookPreferences;
  limit: VolumeLimit;
  measureText: MeasureText;
}

export interface VolumeLayout {
  /** Its `note` numbers the volume when there are several. */
  cover: BookCover;
  geometry: PageGeometry;
  pages: Page[];
  /** What `limit` makes of the pages. */
  cost: number;
  canSplit: boolean;
}

interface VolumeDraft {
  volume: VolumeContent;
  context: LayoutContext;
  innerPages: Page[];
  cost: number;
}

/** A pure function from a story to the pages of each volume. */
export function* layoutStorybook(
  request: LayoutRequest,
): Steps<VolumeLayout[]> {
  const { content, preferences } = request;
  const drafts = yield* draftVolumes(
    {
      chapters: content.chapters,
      includesDedication: true,
      includesTree: true,
    },
    0,
    request,
  );
  const volumes = [];
  for (const [
    index,
    { volume, context, innerPages, cost },
  ] of drafts.entries()) {
    const note = formatVolumeNote(index, drafts.length);
    const cover = { ...content.cover, note };
    volumes.push({
      cover,
      geometry: context.geometry,
      pages: yield* completeVolume(innerPages, cover, preferences, context),
      cost,
      canSplit: canSplitVolume(volume),
    });
  }
  return volumes;
}

/**
 * Lays out `volume` with the margins of `expectedPageCount`. It does so again
 * in parts when it exceeds the limit, or when its pages need a wider margin.
 */
function* draftVolumes(
  volume: VolumeContent,
  expectedPageCount: number,
  request: LayoutRequest,
): Steps<VolumeDraft[]> {
  const { content, preferences, limit } = request;
  const context = createContext(expectedPageCount, request);
  const innerPages = yield* layoutInnerPages(content, volume, context);
  const pageCount = 1 + innerPages.length;
  const cost = sumBy(innerPages, limit.getPageCost);
  if (cost > limit.maxCost && canSplitVolume(volume)) {
    const parts = splitVolume(volume, innerPages, limit);
    const drafts = [];
    for (const part of parts) {
      drafts.push(
        ...(yield* draftVolumes(part, pageCount / parts.length, request)),
      );
    }
    return drafts;
  }
  const { margins } = getPageGeometry(preferences, pageCount);
  if (margins.inside > context.geometry.margins.inside) {
    return yield* draftVolumes(volume, pageCount, request);
  }
  return [{ volume, context, innerPages, cost }];
}

function createContext(
  pageCount: number,
  { preferences, measureText }: LayoutRequest,
): LayoutContext {
  const geometry = getPageGeometry(preferences, pageCount);
  return {
    geometry,
    contentSize: getContentSize(geometry),
    palette: PRINT_PALETTES[preferences.coverStyle],
    measureText,
  };
}
