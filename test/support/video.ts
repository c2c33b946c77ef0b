import { createSelection } from '@/domain/moment-selection/selection';
import { makeVideo, type VideoRequest } from '@/lib/video/make-video';
import type { Artwork } from '@/lib/video/slide-layout';
import type { TestStory } from './factories';

/** Makes a landscape video of the whole story. `textsByPath` holds each artwork's text. */
export async function makeTestVideo(
  story: TestStory,
  overrides: Partial<VideoRequest> = {},
  signal = new AbortController().signal,
) {
  const textsByPath = new Map<string, string>();
  async function writeArtwork({ elements }: Artwork, path: string) {
    const lines = elements.flatMap(element =>
      element.kind === 'text' ? [element.text] : [],
    );
    textsByPath.set(path, lines.join(' '));
    await story.fileSystem.writeBytes(path, Buffer.from(lines.join(' ')));
  }
  const file = await makeVideo(
    { ...story, writeArtwork },
    {
      selection: createSelection(story.storyId),
      storyName: 'My story',
      isSingleMoment: false,
      shape: 'landscape',
      ...overrides,
    },
    { signal, onProgress: () => {} },
  );
  return { file, plan: story.videoEncoder.plans.at(-1), textsByPath };
}
