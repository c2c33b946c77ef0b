import {
  readScanSession,
  updateScanSession,
} from '@/db/repositories/scan-sessions';
import { toDateInput } from '@/domain/date-input';
import { confirmPicture, updatePrint } from '@/domain/prints/scan-session';
import { saveEdit } from '@/lib/moments/save-edit';
import { addPictures } from '@/lib/prints/add-pictures';
import { openPrint } from '@/lib/prints/open-print';
import { applyPendingTurns } from '@/lib/prints/turn-print';
import { buildJpeg, createTestStory, writeCacheFile } from './factories';

export const TASK = {
  signal: new AbortController().signal,
  onProgress: () => {},
};

export function toSource(story, bytes) {
  const copyToCache = () => writeCacheFile(story, bytes);
  return { origin: 'library', fileName: 'page.jpg', copyToCache };
}

export function addFiles(story, files) {
  const sources = files.map(bytes => toSource(story, bytes));
  return addPictures(story, { storyId: story.storyId, sources }, TASK);
}

export function readSession({ database, storyId }) {
  return database.read(connection => readScanSession(connection, storyId));
}

export function updateSession({ database, storyId }, update) {
  return database.write(transaction =>
    updateScanSession(transaction, storyId, update),
  );
}

export async function scanPicture(story, bytes) {
  await addFiles(story, [bytes]);
  const { id, outlines } = (await readSession(story)).pictures.at(-1);
  await updateSession(story, session => confirmPicture(session, id, outlines));
  return { id, outlines };
}

/** Two prints, each the whole of a small picture, which is quick to search. */
export async function startSession(options) {
  const story = await createTestStory(options);
  const location = { lat: 54.486, lng: -0.615 };
  await scanPicture(
    story,
    await buildJpeg({ takenAt: '2024:02:01 09:00:00', location }),
  );
  await scanPicture(story, await buildJpeg());
  return story;
}

export async function openPrintState(story, printIndex) {
  return (await openPrint(story, { storyId: story.storyId, printIndex })).state;
}

export async function savePrint(story, printIndex, fields = {}) {
  const { savedForm, form } = await openPrintState(story, printIndex);
  const startDate = toDateInput('1962-07-01', 'month');
  await saveEdit(story, {
    savedForm,
    form: { ...form, title: 'Filey', startDate, ...fields },
  });
  return form;
}

export async function turnPrint(story, printIndex) {
  const state = await openPrintState(story, printIndex);
  await updateSession(story, session =>
    updatePrint(session, printIndex, { quarterTurns: 1 }),
  );
  await applyPendingTurns(story, { storyId: story.storyId, printIndex }, state);
  return (await openPrintState(story, printIndex)).form.photos[0];
}
