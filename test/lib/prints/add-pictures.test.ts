import { createInsetQuad } from '@/domain/prints/print-quad';
import { confirmPicture } from '@/domain/prints/scan-session';
import { cutBack } from '@/lib/prints/cut-print';
import { buildJpeg, createTestStory } from '../../support/factories';
import { buildPrintScene, SCENE_PRINTS } from '../../support/print-scene';
import {
  addFiles,
  readSession,
  scanPicture,
  toSource,
  updateSession,
} from '../../support/scan-session';

const [BEACH, , , CAR] = SCENE_PRINTS;

describe('addPictures', () => {
  it('offers the whole picture when it finds no print', async () => {
    const story = await createTestStory();

    await addFiles(story, [await buildJpeg({ width: 400, height: 300 })]);

    expect((await readSession(story)).pictures).toMatchObject([
      { foundCount: 0, outlines: [{ quad: createInsetQuad(0) }] },
    ]);
  });

  it('reports an unreadable file and a second copy, and adds the rest', async () => {
    const story = await createTestStory();
    const picture = await buildJpeg();

    const omissions = await addFiles(story, [
      Buffer.from('notes'),
      picture,
      picture,
    ]);

    expect(omissions).toMatchObject({
      unreadableFileNames: ['page.jpg'],
      repeatedCount: 1,
    });
    expect((await readSession(story)).pictures).toHaveLength(1);
  });
});

it('a picture that is confirmed twice adds its prints once', async () => {
  const story = await createTestStory();
  const { id, outlines } = await scanPicture(
    story,
    await buildPrintScene([BEACH, CAR]),
  );

  await updateSession(story, session => confirmPicture(session, id, outlines));

  expect((await readSession(story)).prints).toHaveLength(2);
});

it('cutBack cuts the print out of its picture', async () => {
  const story = await createTestStory();
  const source = toSource(story, await buildPrintScene([BEACH]));

  const { width } = await cutBack(story, source);

  expect(Math.abs(width - 744)).toBeLessThan(30);
});
