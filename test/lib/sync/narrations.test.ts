import { deleteRecords, updateRecords } from '@/db/records';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { restoreItem } from '@/lib/recently-deleted/restore-item';
import { deleteMoment } from '@/lib/moments/edit-moment';
import {
  readNarrationEditorState,
  saveNarrationDraft,
} from '@/lib/narrations/narration-drafts';
import { getRecordingPath } from '@/lib/narrations/recording-files';
import { writeTranscript } from '@/lib/narrations/save-narration';
import { deleteObsoleteSessions } from '@/lib/recording/sessions';
import { createSyncedPhones } from '../../support/cloud';
import { readMoment } from '../../support/factories';
import { addNarration, readNarrations } from '../../support/narrations';
import { openRecorder } from '../../support/recording';
import { readAllRecords } from '../../support/sync';

const AUDIO_BYTES = Uint8Array.of(1, 2, 3);

async function syncRecording() {
  const phones = await createSyncedPhones();
  const { first, second, moment, syncPhones } = phones;
  const { id } = await addNarration(first, moment.id, {
    text: '',
    audioBytes: AUDIO_BYTES,
  });
  await syncPhones(first, second);
  const typeText = ({ database }, text) =>
    database.write(transaction =>
      updateRecords(transaction, 'narration', [id], { text }),
    );
  const transcribe = ({ database }) =>
    database.write(transaction =>
      writeTranscript(transaction, id, 'Transcribed'),
    );
  return { ...phones, id, typeText, transcribe };
}

it('copies a recording to the other phone', async () => {
  const {
    second: { fileSystem },
    id,
  } = await syncRecording();

  const bytes = await fileSystem.readBytes(getRecordingPath(fileSystem, id));

  expect([...bytes]).toEqual([...AUDIO_BYTES]);
});

it('does not let a later transcript replace words typed on the other phone', async () => {
  const { first, second, moment, syncPhones, typeText, transcribe } =
    await syncRecording();
  await typeText(second, 'Typed');
  first.clock.advanceDays(1);
  await transcribe(first);

  await syncPhones(first, second, first);

  expect(await readNarrations(first, moment.id)).toMatchObject([
    { text: 'Typed' },
  ]);
});

it('does not report a corrected transcript as a conflict', async () => {
  const { first, second, syncPhones, typeText, transcribe } =
    await syncRecording();
  await transcribe(first);
  await syncPhones(first, second);
  await typeText(second, 'Corrected');

  await syncPhones(second, first);

  const kinds = (await readAllRecords(first)).map(({ kind }) => kind);
  expect(kinds).not.toContain('replacedWording');
});

describe('purging a moment', () => {
  async function purgeMoment() {
    const phones = await syncRecording();
    const { first, second, moment, syncPhones, typeText } = phones;
    await typeText(first, 'Secret');
    await typeText(second, 'Also secret');
    await syncPhones(first, second, first);
    await deleteMoment(first, moment.id);
    await purgeDeletedRecords(first, 'moment', [moment.id]);
    return phones;
  }

  it('leaves no wording of its narration', async () => {
    const { first } = await purgeMoment();

    expect(JSON.stringify(await readAllRecords(first))).not.toMatch(/secret/i);
  });

  it('deletes its recording', async () => {
    const {
      first: { fileSystem },
      id,
    } = await purgeMoment();

    expect(
      await fileSystem.getFileInfo(getRecordingPath(fileSystem, id)),
    ).toBeNull();
  });
});

it.each(['narration', 'moment', 'story'] as const)(
  'keeps a narration’s draft whose %s the other phone purged',
  async kind => {
    const {
      first,
      second,
      moment,
      id: narrationId,
      syncPhones,
    } = await syncRecording();
    const key = { momentId: moment.id, narrationId };
    const readEditor = () =>
      second.database.read(connection =>
        readNarrationEditorState(connection, key),
      );
    const { savedForm } = await readEditor();
    await saveNarrationDraft(second, key, {
      savedForm,
      form: { ...savedForm, text: 'Unsaved' },
    });
    const id = {
      narration: narrationId,
      moment: moment.id,
      story: first.storyId,
    }[kind];
    await first.database.write(transaction =>
      deleteRecords(transaction, kind, [id]),
    );
    await purgeDeletedRecords(first, kind, [id]);
    await syncPhones(first, second);

    await restoreItem(second, { kind, id });

    expect((await readEditor()).form.text).toBe('Unsaved');
  },
);

it('brings back a moment that the other phone purged during its recording', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  const recorder = await openRecorder({ ...second, momentId: moment.id });
  await recorder.start();
  await deleteMoment(first, moment.id);
  await purgeDeletedRecords(first, 'moment', [moment.id]);
  await syncPhones(first, second);
  await deleteObsoleteSessions(second);

  await recorder.finish();

  await syncPhones(second, first);
  expect(await readMoment(first, moment.id)).toMatchObject({
    title: moment.title,
  });
  expect(await readNarrations(first, moment.id)).toHaveLength(1);
});
