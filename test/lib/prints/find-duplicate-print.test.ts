import { findDuplicatePrint } from '@/lib/prints/find-duplicate-print';
import { createTestStory } from '../../support/factories';
import { buildPrintScene, SCENE_PRINTS } from '../../support/print-scene';
import {
  openPrintState,
  savePrint,
  scanPicture,
  TASK,
} from '../../support/scan-session';

const [BEACH, , , CAR] = SCENE_PRINTS;

it.each([
  ['the same print, lying another way', { ...BEACH, degrees: 97 }, 'Filey'],
  ['another print', CAR, null],
])('findDuplicatePrint of %s is %p', async (_name, print, expectedTitle) => {
  const story = await createTestStory();
  await scanPicture(story, await buildPrintScene([BEACH]));
  await savePrint(story, 0);
  await scanPicture(story, await buildPrintScene([print]));
  const [photo] = (await openPrintState(story, 1)).form.photos;

  const request = { storyId: story.storyId, photo, pictureSha256: '' };

  expect(await findDuplicatePrint(story, request, TASK.signal)).toBe(
    expectedTitle,
  );
});
