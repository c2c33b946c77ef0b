import { sql } from 'drizzle-orm';
import { deleteRecords } from '@/db/records';
import { saveMoment } from '@/lib/moments/save-moment';
import { setPremium } from '../../../dev/demo/set-premium';
import {
  addMoment,
  addMoments,
  createTestStory,
  importTestPhoto,
  readMoment,
  readMoments,
} from '../../support/factories';

describe('saveMoment', () => {
  it('makes one moment when the same input is saved twice at once', async () => {
    const story = await createTestStory();
    const input = await addMoment(story);

    await Promise.all([saveMoment(story, input), saveMoment(story, input)]);

    expect(await readMoments(story)).toHaveLength(1);
  });

  it('rolls back the moment when writing its photo fails', async () => {
    const story = await createTestStory();
    const input = await addMoment(story, { title: 'Before' });
    await story.database.write(transaction =>
      transaction.run(
        sql`create trigger fail before insert on photos begin select raise(abort, 'injected'); end`,
      ),
    );
    const photos = [await importTestPhoto(story)];

    await expect(
      saveMoment(story, { ...input, title: 'After', photos }),
    ).rejects.toBeDefined();

    expect(await readMoment(story, input.id)).toMatchObject({
      title: 'Before',
      photos: [],
    });
  });

  it('reports a full disk in the user’s words', async () => {
    const story = await createTestStory({ isPremium: true });
    await story.database.read(connection =>
      connection.values(sql`pragma max_page_count = 1`),
    );

    await expect(addMoments(story, 500)).rejects.toMatchObject({
      userMessage: expect.stringContaining('out of space'),
    });
  });

  it('refuses the 51st moment of a free story', async () => {
    const story = await createTestStory();
    await addMoments(story, 50);

    await expect(addMoment(story)).rejects.toMatchObject({
      limitKind: 'moments',
    });
  });

  it('does not count deleted moments toward the free limit', async () => {
    const story = await createTestStory();
    await addMoments(story, 49);
    const { id } = await addMoment(story);
    await story.database.write(transaction =>
      deleteRecords(transaction, 'moment', [id]),
    );

    await addMoment(story);

    expect(await readMoments(story)).toHaveLength(50);
  });

  it('refuses a second photo in a free story', async () => {
    const story = await createTestStory();
    const photos = [await importTestPhoto(story), await importTestPhoto(story)];

    await expect(addMoment(story, { photos })).rejects.toMatchObject({
      limitKind: 'photos',
    });
  });

  it('saves an edit to a moment with two photos after Premium is refunded', async () => {
    const story = await createTestStory({ isPremium: true });
    const photos = [await importTestPhoto(story), await importTestPhoto(story)];
    const input = await addMoment(story, { photos });
    await setPremium(story, false);

    await saveMoment(story, { ...input, title: 'Edited' });

    expect(await readMoment(story, input.id)).toMatchObject({
      title: 'Edited',
      photos,
    });
  });

  it('stores photos in their new order', async () => {
    const story = await createTestStory({ isPremium: true });
    const [first, second] = [
      await importTestPhoto(story),
      await importTestPhoto(story),
    ];
    const input = await addMoment(story, { photos: [first, second] });

    await saveMoment(story, { ...input, photos: [second, first] });

    expect((await readMoment(story, input.id)).photos).toMatchObject([
      second,
      first,
    ]);
  });

  it('gives an edit a later revision when the clock has gone back', async () => {
    const story = await createTestStory();
    const input = await addMoment(story);
    const { history } = await readMoment(story, input.id);
    story.clock.advanceDays(-1);

    await saveMoment(story, { ...input, title: 'Edited' });

    const edited = await readMoment(story, input.id);
    expect(edited.history.fieldRevisions.title.time).toBeGreaterThan(
      history.base.time,
    );
  });
});
