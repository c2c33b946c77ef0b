import { chooseMusic, setMusic } from '@/lib/present/music-file';
import {
  createTestServices,
  type TestServices,
} from '../../support/create-test-services';

async function pickMusic(services: TestServices, fileName: string | null) {
  services.filePicker.nextFile =
    fileName === null ? null : { fileName, bytes: new Uint8Array([1]) };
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

it('removing the music deletes its file', async () => {
  const services = await createTestServices();
  await pickMusic(services, 'a.mp3');

  await setMusic(services, null);

  expect(await listMusicFiles(services)).toEqual([]);
});
