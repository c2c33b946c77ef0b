import { randomUUID } from 'node:crypto';
import { upsertDraft } from '@/db/repositories/drafts';
import { drafts } from '@/db/schema/device';
import { toDateInput } from '@/domain/date-input';
import { UNSET_FLAG } from '@/domain/enable-wins-flag';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { saveDraft } from '@/lib/moments/drafts';
import { deleteMoment } from '@/lib/moments/edit-moment';
import { setMomentPlace } from '@/lib/map/set-moment-place';
import { PINNED_PLACE, startEdit } from '../../support/editing';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../../support/factories';

const PHOTO_V1 = {
  id: '0b7c1f0e-52f4-4c0e-9d55-0d6a3f3c8a11',
  width: 64,
  height: 48,
  blurhash: 'L0E{q0?b',
  sha256: 'ab12',
  takenAt: '2004-05-12T14:00:00',
  exifLat: 38.7,
  exifLng: -9.1,
};

async function readStoredDrafts({ database }) {
  const rows = await database.read(connection =>
    connection.select().from(drafts),
  );
  return rows.map(({ form }) => form);
}

describe('format 2', () => {
  async function saveDraftOfEveryField(story) {
    const [removedId, addedId, categoryId] = [
      randomUUID(),
      randomUUID(),
      randomUUID(),
    ];
    const [oldPhoto, photo] = [
      await importTestPhoto(story),
      await importTestPhoto(story),
    ];
    const { id } = await addMoment(story, {
      title: 'Before',
      place: PINNED_PLACE,
      personIds: [removedId],
      photos: [oldPhoto],
    });
    const edit = await startEdit(story, id, {
      title: '',
      text: 'a'.repeat(2100),
      startDate: { day: '', month: 5, year: '19' },
      place: { label: 'York ', lat: null, lng: null, source: 'typed' },
      pinnedPlace: PINNED_PLACE,
      categoryId,
      isPrivate: true,
      personIds: [addedId],
      newPeople: [{ id: addedId, name: 'Mrs Patel' }],
      photos: [photo],
      prompt: { id: 'first-job', question: 'What was your first job?' },
    });
    await saveDraft(story, edit);
    return { form: edit.form, removedId, addedId, categoryId, oldPhoto, photo };
  }

  // A change to this shape needs a new format and an upgrade step.
  it('is written in exactly this shape', async () => {
    const story = await createTestStory();

    const { removedId, addedId, categoryId, oldPhoto, photo } =
      await saveDraftOfEveryField(story);

    const checksum = {
      byteCount: expect.any(Number),
      sha256: expect.any(String),
    };
    expect(await readStoredDrafts(story)).toStrictEqual([
      {
        format: 2,
        prompt: { id: 'first-job', question: 'What was your first job?' },
        changes: {
          title: { base: 'Before', value: '' },
          text: { base: '', value: 'a'.repeat(2100) },
          dates: {
            startDate: { day: '', month: 5, year: '19' },
            endDate: null,
            precision: 'day',
            isApproximate: false,
            isSeasonal: false,
            isDateFromPhoto: false,
          },
          place: {
            place: { label: 'York ', lat: null, lng: null, source: 'typed' },
            pinnedPlace: PINNED_PLACE,
            isPlaceFromPhoto: false,
          },
          categoryId,
          privateFlag: { activeIds: [expect.any(String)], clearedIds: [] },
          people: {
            addedIds: [addedId],
            removedIds: [removedId],
            newPeople: [{ id: addedId, name: 'Mrs Patel' }],
          },
          photos: {
            added: [
              {
                id: photo.id,
                width: 64,
                height: 48,
                blurhash: photo.blurhash,
                sha256: photo.sha256,
                checksums: { full: checksum, thumbnail: checksum },
                takenAt: null,
                exifLat: null,
                exifLng: null,
                caption: '',
                adjusted: null,
                back: null,
              },
            ],
            editsById: {},
            removedIds: [oldPhoto.id],
            orderedIds: [photo.id],
          },
        },
      },
    ]);
  });

  it('is read back whole, invalid fields included', async () => {
    const story = await createTestStory();

    const { form } = await saveDraftOfEveryField(story);

    expect((await startEdit(story, form.id)).form).toEqual(form);
  });

  it('holds only the fields that the user changed', async () => {
    const story = await createTestStory();
    const { id } = await addMoment(story, { place: PINNED_PLACE });

    await saveDraft(story, await startEdit(story, id, { text: 'It rained.' }));

    expect(await readStoredDrafts(story)).toEqual([
      { format: 2, changes: { text: { base: '', value: 'It rained.' } } },
    ]);
  });
});

describe('format 1', () => {
  function storeDraftV1({ database, storyId, clock }, id, fields) {
    const form = {
      id,
      storyId,
      title: 'Typed before the update',
      text: '',
      startDate: toDateInput('1987-06-14', 'day'),
      endDate: null,
      precision: 'day',
      isApproximate: false,
      isDateSetByUser: true,
      place: null,
      categoryId: null,
      personIds: [],
      isPrivate: false,
      photos: [],
      ...fields,
    };
    return database.write(transaction =>
      upsertDraft(transaction, {
        momentId: id,
        storyId,
        form,
        photoIds: [],
        updatedAt: clock.getTime(),
      }),
    );
  }

  const editBase = { privateFlag: UNSET_FLAG, photoIds: [] };

  it('opens with every field of a saved moment’s draft', async () => {
    const story = await createTestStory();
    const { id } = await addMoment(story);
    const fields = {
      text: 'a'.repeat(2100),
      startDate: { day: '', month: null, year: '19' },
      place: PINNED_PLACE,
      categoryId: randomUUID(),
      personIds: [randomUUID()],
      isPrivate: true,
      photos: [PHOTO_V1],
    };
    await storeDraftV1(story, id, { ...fields, editBase });

    expect((await startEdit(story, id)).form).toMatchObject(fields);
  });

  it('keeps a pin that was saved after it', async () => {
    const story = await createTestStory();
    const { id } = await addMoment(story);
    await storeDraftV1(story, id, { editBase });
    story.clock.advanceDays(1);
    await setMomentPlace(story, id, PINNED_PLACE);

    expect((await startEdit(story, id)).form).toMatchObject({
      title: 'Typed before the update',
      place: PINNED_PLACE,
    });
  });

  it('knows that a photo filled the date and the place', async () => {
    const story = await createTestStory();
    const id = randomUUID();
    await storeDraftV1(story, id, {
      isDateSetByUser: false,
      place: { label: 'Lisbon', lat: 38.7, lng: -9.1, source: 'photo' },
      photos: [PHOTO_V1],
    });

    expect((await startEdit(story, id)).form).toMatchObject({
      isDateFromPhoto: true,
      isPlaceFromPhoto: true,
    });
  });
});

it('erases the draft of a moment that is deleted for good', async () => {
  const story = await createTestStory();
  const { id } = await addMoment(story);
  await saveDraft(story, await startEdit(story, id, { text: 'A secret' }));
  await deleteMoment(story, id);

  await purgeDeletedRecords(story, 'moment', [id]);

  expect(await readStoredDrafts(story)).toEqual([]);
});
