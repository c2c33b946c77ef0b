import { filterAsync } from 'es-toolkit';
import fc from 'fast-check';
import sharp from 'sharp';
import {
  createMarkedStory,
  PUBLIC_WORD,
  storyPlan,
} from '../../support/marked-story';
import { SHARED_OUTPUTS } from '../../support/shared-outputs';

const TIMEOUT_MS = 180_000;

async function isSecretImage(bytes: Uint8Array) {
  const { data } = await sharp(bytes)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const [red, green] = data;
  return red > green || Buffer.from(bytes).includes('Exif');
}

it.each(Object.entries(SHARED_OUTPUTS))(
  'finds no marker of a Private or deleted moment in the %s',
  async (_, readOutput) => {
    await fc.assert(
      fc.asyncProperty(storyPlan, async plans => {
        const story = await createMarkedStory(plans);

        const { text, images } = await readOutput(story);

        // Labels are set in capitals, and may be letter-spaced.
        const normalizeText = (value: string) =>
          value.toLowerCase().replaceAll(' ', '');
        const content = normalizeText(text);
        expect(content).toContain(PUBLIC_WORD);
        expect(
          story.secrets.filter(secret =>
            content.includes(normalizeText(secret)),
          ),
        ).toEqual([]);
        expect(await filterAsync(images, isSecretImage)).toHaveLength(0);
      }),
      { seed: 15, numRuns: 4, endOnFailure: true },
    );
  },
  TIMEOUT_MS,
);
