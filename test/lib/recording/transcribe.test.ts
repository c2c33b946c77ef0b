import { deleteRecords, updateRecords } from '@/db/records';
import { readSetting } from '@/db/repositories/settings';
import { runTranscriptions } from '@/lib/recording/transcribe';
import {
  requestTranscription,
  setSpokenLanguage,
  TRANSCRIPTION_JOBS,
} from '@/lib/recording/transcription-jobs';
import {
  createStoryWithMoment,
  readNarrations,
  recordNarration,
  type StoryWithMoment,
} from '../../support/recording';

let story: StoryWithMoment;

beforeEach(async () => {
  story = await createStoryWithMoment();
  await chooseLanguage('en-GB');
});

function chooseLanguage(language: string) {
  return story.database.write(transaction =>
    setSpokenLanguage(transaction, language),
  );
}

function transcribe() {
  return runTranscriptions(story, new AbortController().signal);
}

function transcribeFirstChunk() {
  const controller = new AbortController();
  jest
    .spyOn(story.speechTranscriber, 'transcribeRange')
    .mockImplementationOnce(async () => {
      controller.abort();
      return 'Before the restart.';
    });
  return runTranscriptions(story, controller.signal);
}

async function readTexts() {
  return (await readNarrations(story)).map(({ text }) => text);
}

async function readStatuses() {
  const jobs = await story.database.read(connection =>
    readSetting(connection, TRANSCRIPTION_JOBS),
  );
  return jobs.map(({ status }) => status);
}

it('resumes after the last finished chunk', async () => {
  await recordNarration(story, 70_000);
  await transcribeFirstChunk();

  await transcribe();

  expect(await readTexts()).toEqual([
    'Before the restart.\n\nen-GB from 49 s.',
  ]);
});

it('starts again in a newly chosen language', async () => {
  story.speechTranscriber.languages.installed.push('de-DE');
  await recordNarration(story, 70_000);
  await transcribeFirstChunk();
  await chooseLanguage('de-DE');

  await transcribe();

  expect(await readTexts()).toEqual(['de-DE from 0 s.\n\nde-DE from 49 s.']);
});

it('keeps words that were typed during the transcription', async () => {
  const id = await recordNarration(story);
  jest
    .spyOn(story.speechTranscriber, 'transcribeRange')
    .mockImplementation(async () => {
      await story.database.write(transaction =>
        updateRecords(transaction, 'narration', [id], { text: 'Typed.' }),
      );
      return 'Recognised.';
    });

  await transcribe();

  expect(await readTexts()).toEqual(['Typed.']);
});

it('drops the partial text of a deleted narration', async () => {
  const id = await recordNarration(story, 70_000);
  await transcribeFirstChunk();
  await story.database.write(transaction =>
    deleteRecords(transaction, 'narration', [id]),
  );

  await transcribe();

  expect(await readStatuses()).toEqual([]);
});

it('reports a phone without a recogniser once', async () => {
  story.speechTranscriber.languages = { installed: [], downloadable: [] };
  await recordNarration(story);
  await recordNarration(story);

  await transcribe();

  expect(await readStatuses()).toEqual(['unavailable']);
});

it('reports a denied permission again when the user asks for the words', async () => {
  story.speechTranscriber.access = 'denied';
  const id = await recordNarration(story);
  await transcribe();
  await story.database.write(transaction =>
    requestTranscription(transaction, id),
  );

  await transcribe();

  expect(await readStatuses()).toEqual(['unavailable']);
});

it('requests a missing language once', async () => {
  await chooseLanguage('fr-FR');
  await recordNarration(story);

  await transcribe();
  await transcribe();

  expect(story.speechTranscriber.requestedDownloads).toEqual(['fr-FR']);
});

it('continues once the language is installed', async () => {
  await chooseLanguage('fr-FR');
  await recordNarration(story);
  await transcribe();
  story.speechTranscriber.languages.installed.push('fr-FR');

  await transcribe();

  expect(await readTexts()).toEqual(['fr-FR from 0 s.']);
});

it.each([
  ['failed', () => Promise.reject(new Error('the recogniser crashed'))],
  ['noWords', () => Promise.resolve('')],
])('stops with the status %s', async (expectedStatus, transcribeRange) => {
  await recordNarration(story);
  jest
    .spyOn(story.speechTranscriber, 'transcribeRange')
    .mockImplementation(transcribeRange);

  await transcribe();

  expect(await readStatuses()).toEqual([expectedStatus]);
});

describe('a recogniser that refused a file', () => {
  async function refuseFirstRecording() {
    const transcribeRange = jest
      .spyOn(story.speechTranscriber, 'transcribeRange')
      .mockRejectedValueOnce(
        Object.assign(new Error('the pipe was not read'), { code: 'ENOTSUP' }),
      );
    const id = await recordNarration(story);
    await transcribe();
    return { id, transcribeRange };
  }

  it('is not started for the next recording', async () => {
    const { transcribeRange } = await refuseFirstRecording();
    await recordNarration(story);

    await transcribe();

    expect(transcribeRange).toHaveBeenCalledTimes(1);
  });

  it('is started again when the user asks for the words', async () => {
    const { id } = await refuseFirstRecording();
    await story.database.write(transaction =>
      requestTranscription(transaction, id),
    );

    await transcribe();

    expect(await readTexts()).toEqual(['en-GB from 0 s.']);
  });
});
