import { suggestPaperbackSize, type CoverSize } from '@/domain/cover-size';
import {
  createSelection,
  type MomentSelection,
} from '@/domain/moment-selection/selection';
import { getCoverInterior } from '@/domain/print-order';
import {
  DEFAULT_STORYBOOK_OPTIONS,
  type StorybookOptions,
} from '@/domain/storybook';
import type { TaskOptions } from '@/lib/cancellation';
import type { BookStory } from '@/lib/storybook/book-content';
import { makeCover } from '@/lib/storybook/make-cover';
import { makeStorybook } from '@/lib/storybook/make-storybook';
import { reviewStorybook } from '@/lib/storybook/review-storybook';
import type { TestStory } from './factories';
import { readPdf } from './read-pdf';

type Overrides = Partial<
  StorybookOptions &
    TaskOptions &
    Omit<BookStory, 'name'> &
    Pick<MomentSelection, 'scope' | 'includesPrivate'>
> & {
  storyName?: string;
};

/** Returns the arguments that follow the services in each storybook use case. */
export function buildBookArguments(
  { storyId }: TestStory,
  overrides: Overrides = {},
) {
  const {
    storyName: name = 'Margaret’s story',
    subtitle = null,
    dedication = '',
    coverPhotoId = null,
    scope = { kind: 'all' },
    includesPrivate = false,
    signal = new AbortController().signal,
    onProgress = () => {},
    ...options
  } = overrides;
  const request = {
    story: { name, subtitle, dedication, coverPhotoId },
    selection: createSelection(storyId, { scope, includesPrivate }),
    options: { ...DEFAULT_STORYBOOK_OPTIONS, ...options },
  };
  return [request, { signal, onProgress }] as const;
}

export function runMakeStorybook(story: TestStory, overrides?: Overrides) {
  return makeStorybook(story, ...buildBookArguments(story, overrides));
}

export function runReviewStorybook(story: TestStory, overrides?: Overrides) {
  return reviewStorybook(story, ...buildBookArguments(story, overrides));
}

/** Without `size`, the cover has the suggested paperback size. */
export async function makeCoverFile(
  story: TestStory,
  {
    pageCounts = [120],
    volumeIndex = 0,
    size,
    ...overrides
  }: Overrides & {
    pageCounts?: number[];
    volumeIndex?: number;
    size?: CoverSize;
  } = {},
) {
  const [{ options, ...request }, task] = buildBookArguments(story, overrides);
  const order = { ...options, pageCounts };
  const file = await makeCover(
    story,
    {
      ...request,
      coverStyle: options.coverStyle,
      order,
      volumeIndex,
      size: size ?? suggestPaperbackSize(getCoverInterior(order, volumeIndex)),
    },
    task,
  );
  return { ...file, bytes: await story.fileSystem.readBytes(file.path) };
}

export async function makeBookVolumes(story: TestStory, overrides?: Overrides) {
  const result = await runMakeStorybook(story, overrides);
  return Promise.all(
    result.volumes.map(async volume => ({
      ...volume,
      directory: result.directory,
      bytes: await story.fileSystem.readBytes(volume.path),
    })),
  );
}

/** Returns the first volume. */
export async function makeBookFile(story: TestStory, overrides?: Overrides) {
  const [volume] = await makeBookVolumes(story, overrides);
  return volume;
}

export async function makeAndReadBook(story: TestStory, overrides?: Overrides) {
  return readPdf((await makeBookFile(story, overrides)).bytes);
}

export function listWorkDirectories({ fileSystem }: TestStory) {
  return fileSystem.listDirectory(`${fileSystem.cacheDirectory}/work`);
}
