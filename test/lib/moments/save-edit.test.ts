import { randomUUID } from 'node:crypto';
import { listPeople } from '@/db/repositories/people';
import { listReplacedWordings } from '@/db/repositories/replaced-wordings';
import { toDateInput } from '@/domain/date-input';
import { isPrivate } from '@/domain/moment';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { saveDraft } from '@/lib/moments/drafts';
import { deleteMoment } from '@/lib/moments/edit-moment';
import { saveEdit } from '@/lib/moments/save-edit';
import { saveMoment } from '@/lib/moments/save-moment';
import { PINNED_PLACE, startEdit } from '../../support/editing';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
  readMoment,
} from '../../support/factories';

const [TOM_ID, EDITH_ID, CLAIRE_ID] = [
  randomUUID(),
  randomUUID(),
  randomUUID(),
];

describe.each([
  ['while the editor is open', false],
  ['after a draft was left', true],
])('a change that arrives %s', (_name, leavesDraft) => {
  /** Edits `typed` in the form, writes `synced` behind it as sync would, then saves. */
  async function saveStaleEdit(story, { initial = {}, typed = {}, synced }) {
    const input = await addMoment(story, initial);
    const edit = await startEdit(story, input.id, typed);
    if (leavesDraft) await saveDraft(story, edit);
    await saveMoment(story, { ...input, ...synced });
    await saveEdit(
      story,
      leavesDraft ? await startEdit(story, input.id) : edit,
    );
    return readMoment(story, input.id);
  }

  it.each([
    { text: 'Written on the tablet' },
    { place: PINNED_PLACE },
    { startDate: '1988-01-01', endDate: '1990-01-01', precision: 'year' },
    { categoryId: randomUUID() },
  ])('survives the save of another field (case %#)', async synced => {
    const typed = { title: 'Edited' };

    const moment = await saveStaleEdit(await createTestStory(), {
      typed,
      synced,
    });

    expect(moment).toMatchObject({ ...typed, ...synced });
  });

  it.each([
    ['title', { title: 'Synced' }, [{ field: 'title', text: 'Synced' }]],
    ['text', { text: 'Synced' }, [{ field: 'text', text: 'Synced' }]],
    ['text', { title: 'Synced' }, []],
  ])(
    'leaves an earlier version only if the save replaces it: %s over %j',
    async (field, synced, expectedWordings) => {
      const story = await createTestStory();

      const { id } = await saveStaleEdit(story, {
        initial: { text: 'Original' },
        typed: { [field]: 'Edited' },
        synced,
      });

      expect(
        await story.database.read(connection =>
          listReplacedWordings(connection, [id]),
        ),
      ).toMatchObject(expectedWordings);
    },
  );

  it('is replaced whole when the user changed the dates too', async () => {
    const moment = await saveStaleEdit(await createTestStory(), {
      typed: { startDate: toDateInput('1999-02-03', 'day') },
      synced: { endDate: '1988-01-01' },
    });

    expect(moment).toMatchObject({ startDate: '1999-02-03', endDate: null });
  });

  it('merges with the user’s tags person by person', async () => {
    const moment = await saveStaleEdit(await createTestStory(), {
      initial: { personIds: [TOM_ID] },
      typed: { personIds: [EDITH_ID] },
      synced: { personIds: [TOM_ID, CLAIRE_ID] },
    });

    expect(new Set(moment.personIds)).toEqual(new Set([CLAIRE_ID, EDITH_ID]));
  });

  it('keeps the moment Private', async () => {
    const moment = await saveStaleEdit(await createTestStory(), {
      typed: { title: 'Edited' },
      synced: { isPrivate: true },
    });

    expect(isPrivate(moment)).toBe(true);
  });

  it('keeps a photo that was added, after the user’s own', async () => {
    const story = await createTestStory({ isPremium: true });
    const [own, other] = [
      await importTestPhoto(story),
      await importTestPhoto(story),
    ];

    const moment = await saveStaleEdit(story, {
      typed: { photos: [own] },
      synced: { photos: [other] },
    });

    expect(moment.photos).toMatchObject([own, other]);
  });

  it('does not bring back a photo that was removed', async () => {
    const story = await createTestStory({ isPremium: true });
    const [old, own] = [
      await importTestPhoto(story),
      await importTestPhoto(story),
    ];

    const moment = await saveStaleEdit(story, {
      initial: { photos: [old] },
      typed: { photos: [old, own] },
      synced: { photos: [] },
    });

    expect(moment.photos).toMatchObject([own]);
  });
});

it('writes nothing when nothing was changed', async () => {
  const story = await createTestStory();
  const { id } = await addMoment(story);
  const expectedMoment = await readMoment(story, id);

  await saveEdit(story, await startEdit(story, id));

  expect(await readMoment(story, id)).toEqual(expectedMoment);
});

it('turns Private off', async () => {
  const story = await createTestStory();
  const { id } = await addMoment(story, { isPrivate: true });

  await saveEdit(story, await startEdit(story, id, { isPrivate: false }));

  expect(isPrivate(await readMoment(story, id))).toBe(false);
});

it('brings back a moment that was purged while it was being edited', async () => {
  const story = await createTestStory();
  const { id, title } = await addMoment(story);
  const edit = await startEdit(story, id, { text: 'It rained.' });
  await deleteMoment(story, id);
  await purgeDeletedRecords(story, 'moment', [id]);

  await saveEdit(story, edit);

  expect(await readMoment(story, id)).toMatchObject({
    title,
    text: 'It rained.',
  });
});

it('creates only the new people who are still tagged', async () => {
  const story = await createTestStory();
  const { id } = await addMoment(story);
  const edit = await startEdit(story, id, {
    personIds: [TOM_ID],
    newPeople: [
      { id: TOM_ID, name: 'Tom' },
      { id: EDITH_ID, name: 'Edith' },
    ],
  });

  await saveEdit(story, edit);

  expect(
    await story.database.read(connection =>
      listPeople(connection, story.storyId),
    ),
  ).toMatchObject([{ id: TOM_ID, name: 'Tom' }]);
});
