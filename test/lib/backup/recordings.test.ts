import { strFromU8, zipSync } from 'fflate';
import { getAttachmentFileName } from '@/domain/attachment';
import { getRecordingPath } from '@/lib/narrations/recording-files';
import {
  backUpStory,
  backUpToFiles,
  readActiveRecords,
  restoreBytes,
} from '../../support/backup';
import { createTestServices } from '../../support/create-test-services';
import { addMoment, createTestStory } from '../../support/factories';
import { buildChapteredM4a, buildTaggedM4a } from '../../support/m4a';
import { addNarration } from '../../support/narrations';

async function createRecordedStory(audioBytes = buildTaggedM4a()) {
  const story = await createTestStory();
  const moment = await addMoment(story);
  const { id } = await addNarration(story, moment.id, {
    narratorName: 'Peter',
    audioBytes,
  });
  return { story, id, fileName: getAttachmentFileName(id, 'audio') };
}

it('plays a recording in index.html, under its narrator’s name', async () => {
  const { story, fileName } = await createRecordedStory();

  const page = strFromU8((await backUpToFiles(story))['index.html']);

  expect(page).toMatch(
    new RegExp(`Told by Peter</p>\\s*<audio[^>]+src="${fileName}"`),
  );
});

it('leaves out and reports a recording that was damaged on the phone', async () => {
  const { story, id } = await createRecordedStory();
  await story.fileSystem.writeBytes(
    getRecordingPath(story.fileSystem, id),
    buildTaggedM4a({ samples: 'damaged' }),
  );

  expect((await backUpStory(story)).omittedRecordingCount).toBe(1);
});

it('restores the words of a recording that fails its checksum, and reports it', async () => {
  const { story, fileName } = await createRecordedStory();
  const files = await backUpToFiles(story);
  files[fileName] = buildTaggedM4a({ samples: 'damaged' });
  const target = await createTestServices();

  const result = await restoreBytes(target, zipSync(files));

  expect(result).toMatchObject({
    missingRecordingCount: 1,
    backup: { unusableRecordingCount: 1 },
  });
  expect((await readActiveRecords(target)).narrations).toMatchObject([
    { status: 'missing', text: 'The photographer came on a bicycle.' },
  ]);
});

describe('a family copy', () => {
  it('holds a recording’s samples at the same offset, without its metadata', async () => {
    const samples = 's'.repeat(600_000);
    const audioBytes = buildTaggedM4a({ samples, tag: 'Whitby' });
    const { story, fileName } = await createRecordedStory(audioBytes);

    const files = await backUpToFiles(story, { isFamilyCopy: true });

    const copy = Buffer.from(files[fileName]);
    expect(copy.includes('Whitby')).toBe(false);
    expect(copy.indexOf(samples)).toBe(
      Buffer.from(audioBytes).indexOf(samples),
    );
  });

  it('overwrites a text track’s chunks and keeps the audio between them', async () => {
    const { story, fileName } = await createRecordedStory(
      buildChapteredM4a('Whitby'),
    );

    const files = await backUpToFiles(story, { isFamilyCopy: true });

    const copy = strFromU8(files[fileName], true);
    expect(copy).not.toMatch(/Whitby|text/);
    expect(copy).toContain(`first${'\0'.repeat(6)}second`);
  });

  it('leaves out a fragmented recording that has a text track', async () => {
    const { story, fileName } = await createRecordedStory(
      buildChapteredM4a('Whitby', { isFragmented: true }),
    );

    const files = await backUpToFiles(story, { isFamilyCopy: true });

    expect(Object.keys(files)).not.toContain(fileName);
  });

  it('restores with its recording', async () => {
    const { story } = await createRecordedStory();
    const { bytes } = await backUpStory(story, { isFamilyCopy: true });

    const result = await restoreBytes(await createTestServices(), bytes);

    expect(result.missingRecordingCount).toBe(0);
  });

  it('leaves out a recording whose metadata cannot be located', async () => {
    const { story, fileName } = await createRecordedStory(
      buildTaggedM4a().slice(0, -2),
    );

    const files = await backUpToFiles(story, { isFamilyCopy: true });

    expect(Object.keys(files)).not.toContain(fileName);
  });
});
