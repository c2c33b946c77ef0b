import type { Story } from '@/domain/story';
import type { StorybookOptions } from '@/domain/storybook';
import type { AppServices } from '../app-services';
import type { TaskOptions } from '../cancellation';
import { readBookContent } from './book-content';
import {
  findOmissions,
  listClusters,
  listTextSources,
  type Omissions,
} from './find-omissions';
import { FontSet } from './fonts/font-set';
import { runInSlices } from './time-slicing';
import { writeStorybook, type StorybookFile } from './write-storybook';

export interface StorybookRequest {
  story: Pick<Story, 'id' | 'name'>;
  options: StorybookOptions;
  /** Set once the user has seen the omissions and chosen to go on. */
  acceptsOmissions: boolean;
}

export type StorybookResult =
  | { kind: 'omissions'; omissions: Omissions }
  | { kind: 'file'; file: StorybookFile };

/** This module loads pdfkit and fontkit, so screens import it dynamically. */
export async function makeStorybook(
  services: Pick<
    AppServices,
    'assetReader' | 'clock' | 'database' | 'fileSystem' | 'imageProcessor'
  >,
  { story, options, acceptsOmissions }: StorybookRequest,
  task: TaskOptions,
): Promise<StorybookResult> {
  const content = await readBookContent(services, story, options, task.signal);
  const sources = await runInSlices(listTextSources(content), task.signal);
  const fontSet = new FontSet(services.assetReader);
  await fontSet.loadFonts(
    await runInSlices(listClusters(sources), task.signal),
  );

  const omissions = await runInSlices(
    findOmissions(content, sources, fontSet),
    task.signal,
  );
  if (omissions && !acceptsOmissions) return { kind: 'omissions', omissions };

  const request = { content, fontSet, preferences: options };
  return { kind: 'file', file: await writeStorybook(services, request, task) };
}
