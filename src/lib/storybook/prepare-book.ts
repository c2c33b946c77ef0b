import type { StorybookPreferences } from '@/domain/storybook';
import type { AppServices } from '../app-services';
import type { TaskOptions } from '../cancellation';
import { runInSlices } from '../time-slicing';
import type { BookContent } from './book-content';
import {
  findOmissions,
  listClusters,
  listTextSources,
  type Omissions,
} from './find-omissions';
import { FontSet } from './fonts/font-set';
import { layoutStorybook, type VolumeLayout } from './layout/layout-storybook';
import type { VolumeLimit } from './layout/split-volume';
import {
  readBookContent,
  type BookRequest,
  type ContentServices,
} from './read-book-content';

export type PrepareServices = ContentServices &
  Pick<AppServices, 'assetReader'>;

/** A book's content with the fonts that it needs. */
export interface PreparedBook {
  content: BookContent;
  preferences: StorybookPreferences;
  fontSet: FontSet;
  /** Null when everything can be printed. */
  omissions: Omissions | null;
}

export async function prepareBook(
  services: PrepareServices,
  request: BookRequest,
  task: TaskOptions,
): Promise<PreparedBook> {
  const { signal } = task;
  const content = await readBookContent(services, request, task);
  const sources = await runInSlices(listTextSources(content), signal);
  const fontSet = new FontSet(services.assetReader);
  await fontSet.loadFonts(await runInSlices(listClusters(sources), signal));
  const omissions = await runInSlices(
    findOmissions(content, sources, fontSet),
    signal,
  );
  return { content, preferences: request.options, fontSet, omissions };
}

export function layoutBook(
  { content, preferences, fontSet }: PreparedBook,
  limit: VolumeLimit,
  signal: AbortSignal,
): Promise<VolumeLayout[]> {
  const steps = layoutStorybook({
    content,
    preferences,
    limit,
    measureText: (text, style) => fontSet.measureText(text, style),
  });
  return runInSlices(steps, signal);
}
