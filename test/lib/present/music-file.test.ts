import { chooseMusic, setMusic } from '@/lib/present/music-file';
import { buildAdtsFrames } from '../../../dev/adts-frames';
import {
  createTestServices,
  type TestServices,
} from '../../support/create-test-services';

async function pickMusic(
  services: TestServices,
  fileName: string | null,
  bytes = buildAdtsFrames(500),
) {
  services.filePicker.nextFile = fileName === null ? null : { fileName, bytes };
  await chooseMusic(services);
}

async function listMusicFiles({ fileSystem }: TestServices) {
  const directory = `${fileSystem.documentsDirectory}/music`;
  return (await fileSystem.listDirectory(directory)).map(({ name }) => name);
}

it.each([
  ['replaces the previous file', 'b.m4a', /\.m4a$/],
  ['keeps the previous file on cancelling', null, /\.mp3$/],
  ['takes only the extension from the name', '../../b.wav', /^[\w-]+\.wav$/],
])('chooseMusic %s', async (_, fileName, expectedName) => {
  const services = await createTestServices();
  await pickMusic(services, 'a.mp3');

  await pickMusic(services, fileName);

  expect(await listMusicFiles(services)).toEqual([
    expect.stringMatching(expectedName),
  ]);
});

it('chooseMusic rejects a file that is not audio, and keeps the previous file', async () => {
  const services = await createTestServices();
  await pickMusic(services, 'a.m4a');

  const choice = pickMusic(services, 'b.mp3', Buffer.from('not audio'));

  await expect(choice).rejects.toMatchObject({
    userMessage: expect.stringMatching(/isn’t music/),
  });
  expect(await listMusicFiles(services)).toEqual([
    expect.stringMatching(/\.m4a$/),
  ]);
});

it('removing the music deletes its file', async () => {
  const services = await createTestServices();
  await pickMusic(services, 'a.mp3');

  await setMusic(services, null);

  expect(await listMusicFiles(services)).toEqual([]);
});
