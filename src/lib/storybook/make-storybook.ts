import type { Story } from '@/domain/story';
import type { StorybookOptions } from '@/domain/storybook';
import type { AppServices } from '../app-services';
import type { TaskOptions } from '../cancellation';
import { splitTask } from '../progress';
import { runInSlices } from '../time-slicing';
import { readBookContent } from './book-content';
import {
  findOmissions,
  listClusters,
  listTextSources,
  type Omissions,
} from './find-omissions';
import { FontSet } from './fonts/font-set';
import { layoutStorybook } from './layout/layout-storybook';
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
  const { signal } = task;
  const phases = splitTask(task, { read: 1, write: 9 });
  const content = await readBookContent(services, story, options, phases.read);
  const sources = await runInSlices(listTextSources(content), signal);
  const fontSet = new FontSet(services.assetReader);
  await fontSet.loadFonts(await runInSlices(listClusters(sources), signal));

  const omissions = await runInSlices(
    findOmissions(content, sources, fontSet),
    signal,
  );
  if (omissions && !acceptsOmissions) return { kind: 'omissions', omissions };

  const pages = await runInSlices(
    layoutStorybook(content, options, (text, style) =>
      fontSet.measureText(text, style),
    ),
    signal,
  );
  const { title } = content.cover;
  const isEmail = options.quality === 'email';
  const file = await writeStorybook(
    services,
    { pages, title, fileName: title, fontSet, isEmail },
    phases.write,
  );
  return { kind: 'file', file };
}
