import { randomUUID } from 'node:crypto';
import { listDeletedItems } from '@/db/repositories/recently-deleted';
import { listReplacedWordings } from '@/db/repositories/replaced-wordings';
import { listTimelineMoments } from '@/db/repositories/timeline';
import { narrationDrafts } from '@/db/schema/device';
import type { NarrationForm } from '@/domain/narration-form';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { restoreItem } from '@/lib/recently-deleted/restore-item';
import { deleteMoment } from '@/lib/moments/edit-moment';
import { saveEdit } from '@/lib/moments/save-edit';
import {
  deleteNarration,
  renameNarrator,
  saveNarrationEdit,
} from '@/lib/narrations/edit-narration';
import {
  readNarrationEditorState,
  saveNarrationDraft,
} from '@/lib/narrations/narration-drafts';
import { writeTranscript } from '@/lib/narrations/save-narration';
import { findShareableMoment } from '@/lib/shareable-story';
import { startEdit } from '../../support/editing';
import {
  addMoment,
  createTestStory,
  readMoment,
} from '../../support/factories';
import { addNarration, readNarrations } from '../../support/narrations';

const LONG_TEXT = 'We were snowed in. '.repeat(200);

/** A moment with one recording that has no words yet. */
async function createNarratedMoment() {
  const story = await createTestStory();
  const { id: momentId } = await addMoment(story, { title: 'The yard' });
  const { id: narrationId } = await addNarration(story, momentId, {
    text: '',
    audioBytes: Uint8Array.of(1),
  });
  const key = { momentId, narrationId };

  async function openEditor(
    fields: Partial<NarrationForm> = {},
    editedKey = key,
  ) {
    const { savedForm, form } = await story.database.read(connection =>
      readNarrationEditorState(connection, editedKey),
    );
    return { savedForm, form: { ...form, ...fields } };
  }
  const deliverTranscript = (text: string) =>
    story.database.write(transaction =>
      writeTranscript(transaction, narrationId, text),
    );
  return { story, key, ...key, openEditor, deliverTranscript };
}

describe('saveNarrationEdit', () => {
  it('keeps a transcript that arrives while only the narrator is changed', async () => {
    const { story, key, openEditor, deliverTranscript } =
      await createNarratedMoment();
    const edit = await openEditor({ narratorName: ' Peter ' });
    await deliverTranscript('They were my boots.');

    await saveNarrationEdit(story, key, edit);

    expect(await readNarrations(story, key.momentId)).toMatchObject([
      { narratorName: 'Peter', text: 'They were my boots.' },
    ]);
  });

  it('keeps the words that it replaces unseen as an earlier version', async () => {
    const { story, key, openEditor, deliverTranscript } =
      await createNarratedMoment();
    const edit = await openEditor({ text: 'Typed' });
    await deliverTranscript('Spoken');

    await saveNarrationEdit(story, key, edit);

    expect(
      await story.database.read(connection =>
        listReplacedWordings(connection, [key.narrationId]),
      ),
    ).toMatchObject([{ text: 'Spoken' }]);
  });

  it('refuses a new narration without words', async () => {
    const { story, momentId, openEditor } = await createNarratedMoment();
    const key = { momentId, narrationId: randomUUID() };

    await expect(
      saveNarrationEdit(story, key, await openEditor({ text: ' ' }, key)),
    ).rejects.toMatchObject({ userMessage: 'There are no words to save yet.' });
  });
});

describe('a narration’s draft', () => {
  it('resumes with its changes over the newer stored fields', async () => {
    const { story, key, openEditor } = await createNarratedMoment();
    await saveNarrationDraft(story, key, await openEditor({ text: 'Half' }));
    await renameNarrator(story, key.narrationId, 'Peter');

    expect((await openEditor()).form).toEqual({
      narratorName: 'Peter',
      text: 'Half',
    });
  });

  it('is purged with its moment', async () => {
    const { story, momentId, openEditor } = await createNarratedMoment();
    const key = { momentId, narrationId: randomUUID() };
    await saveNarrationDraft(
      story,
      key,
      await openEditor({ text: 'Half' }, key),
    );

    await deleteMoment(story, momentId);
    await purgeDeletedRecords(story, 'moment', [momentId]);

    expect(
      await story.database.read(connection =>
        connection.$count(narrationDrafts),
      ),
    ).toBe(0);
  });
});

describe('a moment’s text past its limit', () => {
  it('moves whole into one narration, also when it is saved twice', async () => {
    const story = await createTestStory();
    const { id } = await addMoment(story, { text: 'We were' });
    const edit = await startEdit(story, id, { text: LONG_TEXT });

    await saveEdit(story, edit);
    await saveEdit(story, edit);

    expect(await readMoment(story, id)).toMatchObject({ text: '' });
    expect(await readNarrations(story, id)).toMatchObject([
      { narratorName: null, text: LONG_TEXT },
    ]);
  });
});

describe('a deleted narration', () => {
  it('is listed in Recently deleted with its narrator and moment', async () => {
    const { story, narrationId } = await createNarratedMoment();
    await renameNarrator(story, narrationId, 'Peter');

    await deleteNarration(story, narrationId);

    expect(
      await story.database.read(connection =>
        listDeletedItems(connection, story.storyId),
      ),
    ).toMatchObject([
      { kind: 'narration', title: 'Peter’s recording of “The yard”' },
    ]);
  });

  it('is listed in Recently deleted when its moment was never saved', async () => {
    const story = await createTestStory();
    const { id } = await addNarration(story, randomUUID(), {
      audioBytes: Uint8Array.of(1),
    });

    await deleteNarration(story, id);

    expect(
      await story.database.read(connection =>
        listDeletedItems(connection, story.storyId),
      ),
    ).toMatchObject([{ id, title: 'Recording of an unsaved moment' }]);
  });

  it('returns to its moment when restored', async () => {
    const { story, momentId, narrationId } = await createNarratedMoment();
    await deleteNarration(story, narrationId);

    await restoreItem(story, { kind: 'narration', id: narrationId });

    expect(await readNarrations(story, momentId)).toHaveLength(1);
  });
});

it('gives a timeline card the duration and first words of its narrations', async () => {
  const { story, momentId } = await createNarratedMoment();
  await addNarration(story, momentId, { text: 'They were my boots.' });

  const page = await story.database.read(connection =>
    listTimelineMoments(
      connection,
      { storyId: story.storyId },
      { offset: 0, limit: 30 },
    ),
  );

  expect(page).toMatchObject([
    { recordingDurationMs: 66_000, excerpt: 'They were my boots.' },
  ]);
});

it('gives a share card the first words of a long text', async () => {
  const story = await createTestStory();
  const { id } = await addMoment(story);
  await saveEdit(story, await startEdit(story, id, { text: LONG_TEXT }));

  const moment = await story.database.read(connection =>
    findShareableMoment(connection, id, { includesPrivate: false }),
  );

  expect(moment?.text).toMatch(/^We were snowed in/);
});
