import { listMoments } from '@/db/repositories/moments';
import { findActiveStory } from '@/db/repositories/stories';
import { isPrivate } from '@/domain/moment';
import { readFamily } from '@/lib/family/read-family';
import { readDraftForms } from '@/lib/moments/drafts';
import { getPhotoPath } from '@/lib/photos/photo-files';
import { searchKeywords } from '@/lib/search/keyword-search';
import { createTestServices } from '../support/create-test-services';
import { extractReleasedPhone } from '../support/released-phone';

/** Opens the database and the photo files of a phone, as release 1.0 left them. */
async function openReleasedPhone() {
  const services = await createTestServices(extractReleasedPhone());
  const { id: storyId } = await services.database.read(findActiveStory);
  const moments = await services.database.read(connection =>
    listMoments(connection, { storyId }),
  );
  return { ...services, storyId, moments };
}

describe('a database of release 1.0', () => {
  it('keeps its moments', async () => {
    const { moments } = await openReleasedPhone();

    expect(moments).toMatchObject([
      {
        title: 'Our wedding day',
        startDate: '1979-06-16',
        place: { label: 'Whitby', lat: 54.486 },
        category: { name: 'Love' },
      },
      {
        title: 'Nights at the Gazette',
        startDate: '1980-01-01',
        endDate: '1984-01-01',
        precision: 'year',
      },
    ]);
  });

  it('queues every moment for the search indexes', async () => {
    const directory = extractReleasedPhone(
      'delete from index_queue; delete from keyword_documents',
    );
    const services = await createTestServices(directory);
    const { id: storyId } = await services.database.read(findActiveStory);

    expect(await searchKeywords(services, storyId, 'wedding')).toHaveLength(1);
  });

  it('keeps its Private flags', async () => {
    const { moments } = await openReleasedPhone();

    expect(moments.map(isPrivate)).toEqual([false, true]);
  });

  it('keeps its photo files', async () => {
    const { moments, fileSystem } = await openReleasedPhone();

    expect(
      await fileSystem.getFileInfo(
        getPhotoPath(fileSystem, moments[0].photos[0].id, 'full'),
      ),
    ).not.toBeNull();
  });

  it('keeps its family', async () => {
    const { database, storyId } = await openReleasedPhone();

    const { people, relations } = await database.read(connection =>
      readFamily(connection, storyId),
    );

    expect([people.map(({ name }) => name).sort(), relations.length]).toEqual([
      ['Arthur John Hale', 'Edith Cole', 'Zoë Hale'],
      3,
    ]);
  });

  it('keeps its draft', async () => {
    const { database, storyId } = await openReleasedPhone();

    expect(
      await database.read(connection => readDraftForms(connection, storyId)),
    ).toMatchObject([{ title: 'Unfinished' }]);
  });
});
