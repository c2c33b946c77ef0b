import { filterAsync } from 'es-toolkit';
import sharp from 'sharp';
import { NO_ADJUSTMENT } from '@/domain/adjustment/edit-adjustment';
import { cropPortrait } from '@/lib/photos/crop-portrait';
import { renderAdjustedImage } from '@/lib/photos/render-adjusted-image';
import { addMoment, createTestStory } from '../../support/factories';
import { addTestSelf } from '../../support/family-factories';
import { importQuadrantPhoto } from '../../support/quadrant-photo';
import { SHARED_OUTPUTS } from '../../support/shared-outputs';

const TIMEOUT_MS = 60_000;
/** Inside the top right quadrant, which is green. */
const GREEN_CROP = { x: 0.6, y: 0.05, width: 0.2, height: 0.4 };

/** A cropped photo, and a portrait that was cut from a Private moment's photo. */
async function createCroppedStory() {
  const story = await createTestStory({ isPremium: true });
  const photo = await importQuadrantPhoto(story);
  const groupPhoto = await importQuadrantPhoto(story);
  const adjusted = await renderAdjustedImage(story, photo, {
    ...NO_ADJUSTMENT,
    crop: GREEN_CROP,
  });
  const portrait = await cropPortrait(story, groupPhoto, GREEN_CROP);
  const self = await addTestSelf(story, { portrait });
  const moments = [
    await addMoment(story, {
      photos: [{ ...photo, adjusted }],
      personIds: [self.id],
    }),
    await addMoment(story, { photos: [groupPhoto], isPrivate: true }),
  ];
  return {
    ...story,
    momentIds: moments.map(({ id }) => id),
    // A blurhash is a picture of the whole original too.
    secrets: [photo.blurhash, photo.checksums.full.sha256],
  };
}

/** Each of the other quadrants has red or blue in it. */
async function hasCroppedAwayPixel(bytes: Uint8Array) {
  const [red, , blue] = (await sharp(bytes).stats()).channels;
  return red.max > 60 || blue.max > 60;
}

it.each(Object.entries(SHARED_OUTPUTS))(
  'finds nothing that was cropped away in the %s',
  async (_, readOutput) => {
    const story = await createCroppedStory();

    const { text, images } = await readOutput(story);

    expect(await filterAsync(images, hasCroppedAwayPixel)).toHaveLength(0);
    expect(story.secrets.filter(secret => text.includes(secret))).toEqual([]);
  },
  TIMEOUT_MS,
);

it('finds the cropped photo and the portrait in the family copy', async () => {
  const story = await createCroppedStory();

  const { images } = await SHARED_OUTPUTS['family copy'](story);

  expect(images.length).toBeGreaterThanOrEqual(2);
});
