import sharp from 'sharp';
import { getPhotoPath } from '@/lib/photos/photo-files';
import {
  addMoment,
  buildJpeg,
  createTestStory,
  importTestPhoto,
} from '../../support/factories';
import { listEmbeddedJpegs } from '../../support/read-pdf';
import { makeAndReadBook, makeBookFile } from '../../support/storybook';

async function createStoryWithPrivateMoment() {
  const story = await createTestStory();
  await addMoment(story, { title: 'Whitby', startDate: '1987-06-14' });
  await addMoment(story, {
    title: 'The secret',
    text: 'Nobody knew.',
    startDate: '1961-01-01',
    isPrivate: true,
    photos: [await importTestPhoto(story)],
  });
  return story;
}

it('prints no word, bookmark, year or decade of a Private moment by default', async () => {
  const book = await makeAndReadBook(await createStoryWithPrivateMoment());

  expect(book.text).toContain('Whitby');
  expect(book.text + JSON.stringify(book.bookmarks)).not.toMatch(
    /secret|Nobody|196\d/,
  );
});

it('embeds no photo of a Private moment by default', async () => {
  const { bytes } = await makeBookFile(await createStoryWithPrivateMoment());

  expect(await listEmbeddedJpegs(bytes)).toEqual([]);
});

it('prints a Private moment when includesPrivate is set', async () => {
  const story = await createStoryWithPrivateMoment();

  const { text } = await makeAndReadBook(story, { includesPrivate: true });

  expect(text).toContain('The secret Nobody knew.');
});

it.each(['print', 'email'] as const)(
  'embeds no EXIF block at quality %s, even when the stored file has one',
  async quality => {
    const story = await createTestStory();
    const photo = await importTestPhoto(story);
    const locatedJpeg = await buildJpeg({ location: { lat: 54.5, lng: -0.6 } });
    await story.fileSystem.writeBytes(
      getPhotoPath(story.fileSystem, photo.id, 'full'),
      locatedJpeg,
    );
    await addMoment(story, { photos: [photo] });

    const { bytes } = await makeBookFile(story, { quality });

    const [embedded] = await listEmbeddedJpegs(bytes);
    expect(locatedJpeg.includes('Exif')).toBe(true);
    expect(embedded.includes('Exif')).toBe(false);
    expect(await sharp(embedded).raw().toBuffer()).toHaveLength(64 * 48 * 3);
  },
);
