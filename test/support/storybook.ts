import type { StorybookOptions } from '@/domain/storybook';
import type { TaskOptions } from '@/lib/cancellation';
import { makeStorybook } from '@/lib/storybook/make-storybook';
import type { TestStory } from './factories';
import { readPdf } from './read-pdf';

type Overrides = Partial<StorybookOptions & TaskOptions> & {
  acceptsOmissions?: boolean;
  storyName?: string;
};

export function runMakeStorybook(story: TestStory, overrides: Overrides = {}) {
  const {
    acceptsOmissions = false,
    storyName = 'Margaret’s story',
    signal = new AbortController().signal,
    onProgress = () => {},
    ...options
  } = overrides;
  return makeStorybook(
    story,
    {
      story: { id: story.storyId, name: storyName },
      options: {
        coverStyle: 'forestBrass',
        paperSize: 'a4',
        quality: 'print',
        includesPrivate: false,
        ...options,
      },
      acceptsOmissions,
    },
    { signal, onProgress },
  );
}

export async function makeBookFile(story: TestStory, overrides?: Overrides) {
  const result = await runMakeStorybook(story, overrides);
  if (result.kind !== 'file') {
    throw new Error(`makeStorybook returned ${JSON.stringify(result)}`);
  }
  return {
    ...result.file,
    bytes: await story.fileSystem.readBytes(result.file.path),
  };
}

export async function makeAndReadBook(story: TestStory, overrides?: Overrides) {
  return readPdf((await makeBookFile(story, overrides)).bytes);
}

export function listWorkDirectories({ fileSystem }: TestStory) {
  return fileSystem.listDirectory(`${fileSystem.cacheDirectory}/work`);
}
