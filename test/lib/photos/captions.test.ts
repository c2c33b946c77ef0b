import { strFromU8 } from 'fflate';
import { deleteRecords } from '@/db/records';
import { listReplacedWordings } from '@/db/repositories/replaced-wordings';
import { MAX_CAPTION_LENGTH } from '@/domain/caption';
import { saveEdit } from '@/lib/moments/save-edit';
import { saveCaption } from '@/lib/photos/save-photo-edit';
import { searchKeywords } from '@/lib/search/keyword-search';
import { searchMeaning } from '@/lib/search/meaning-search';
import { backUpToFiles } from '../../support/backup';
import { startEdit } from '../../support/editing';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../../support/factories';
import { readFirstPhoto } from '../../support/photo-images';

async function createCaptionedMoment(caption = 'Our puppy and the postman') {
  const story = await createTestStory();
  const { id: momentId } = await addMoment(story, {
    title: 'The yard',
    photos: [{ ...(await importTestPhoto(story)), caption }],
  });
  const photo = await readFirstPhoto(story, momentId);
  return {
    story,
    momentId,
    photo,
    search: (query: string) => searchKeywords(story, story.storyId, query),
    readReplacedTexts: async () =>
      (
        await story.database.read(connection =>
          listReplacedWordings(connection, [photo.id]),
        )
      ).map(({ text }) => text),
  };
}

it('finds a caption that is written after the moment was indexed', async () => {
  const { story, momentId, photo, search } = await createCaptionedMoment('');
  await search('bicycle');

  await saveCaption(story, photo, { base: '', caption: 'A bicycle' });

  expect(await search('bicycle')).toEqual([momentId]);
});

it('stops finding the caption of a removed photo', async () => {
  const { story, photo, search } = await createCaptionedMoment();
  await search('postman');

  await story.database.write(transaction =>
    deleteRecords(transaction, 'photo', [photo.id]),
  );

  expect(await search('postman')).toEqual([]);
});

it('finds a caption by meaning', async () => {
  const { story, momentId } = await createCaptionedMoment();
  const { signal } = new AbortController();

  const { related } = await searchMeaning(story, story.storyId, 'dog', signal);

  expect(related).toMatchObject([{ momentId }]);
});

it('shows a caption, escaped, in the page of a backup', async () => {
  const { story } = await createCaptionedMoment('Dot <3 Frank');

  const files = await backUpToFiles(story);

  expect(strFromU8(files['index.html'])).toMatch(
    /<figcaption[^>]*>Dot &(lt|#60);3 Frank<\/figcaption>/,
  );
});

it('keeps a caption that arrived while the viewer edited it', async () => {
  const { story, photo, readReplacedTexts } = await createCaptionedMoment('');
  await saveCaption(story, photo, { base: '', caption: 'Gran' });

  await saveCaption(story, photo, { base: '', caption: 'Nora' });

  expect(await readReplacedTexts()).toEqual(['Gran']);
});

it('keeps a caption that arrived while the editor was open', async () => {
  const { story, momentId, photo, readReplacedTexts } =
    await createCaptionedMoment('');
  const edit = await startEdit(story, momentId, {
    photos: [{ ...photo, caption: 'Nora' }],
  });
  await saveCaption(story, photo, { base: '', caption: 'Gran' });

  await saveEdit(story, edit);

  expect(await readReplacedTexts()).toEqual(['Gran']);
});

describe('a caption longer than MAX_CAPTION_LENGTH', () => {
  const caption = 'a'.repeat(MAX_CAPTION_LENGTH + 1);
  const expectedMessage = 'caption has 201 characters';

  it('is refused by saveCaption', async () => {
    const { story, photo } = await createCaptionedMoment('');

    await expect(
      saveCaption(story, photo, { base: '', caption }),
    ).rejects.toThrow(expectedMessage);
  });

  it('is refused by saveEdit for a stored photo', async () => {
    const { story, momentId, photo } = await createCaptionedMoment('');
    const photos = [{ ...photo, caption }];
    const edit = await startEdit(story, momentId, { photos });

    await expect(saveEdit(story, edit)).rejects.toThrow(expectedMessage);
  });

  it('is refused by saveEdit for a new photo', async () => {
    const { story, momentId } = await createCaptionedMoment('');
    const photos = [{ ...(await importTestPhoto(story)), caption }];
    const edit = await startEdit(story, momentId, { photos });

    await expect(saveEdit(story, edit)).rejects.toThrow(expectedMessage);
  });
});
