import { VoiceChannel } from '@/lib/present/voice-channel';
import { createTestServices } from '../../support/create-test-services';

const RECORDING = { id: 'first', durationMs: 10_000, positionMs: 0 };

async function createPlayingChannel() {
  const services = await createTestServices();
  const channel = new VoiceChannel(services);
  await channel.setRecording(RECORDING);
  return { channel, listPlaybacks: () => [...services.audioPlayer.playbacks] };
}

it('does not restart a recording whose position advances', async () => {
  const { channel, listPlaybacks } = await createPlayingChannel();

  await channel.setRecording({ ...RECORDING, positionMs: 5000 });

  expect(listPlaybacks()).toMatchObject([{ startMs: 0 }]);
});

it('stops one recording before it plays the next', async () => {
  const { channel, listPlaybacks } = await createPlayingChannel();

  await channel.setRecording({ ...RECORDING, id: 'second' });

  expect(listPlaybacks()).toMatchObject([
    { path: expect.stringContaining('second') },
  ]);
});

it.each([
  [5000, [{ startMs: 4600 }]],
  [10_200, []],
])('resuming at %d ms plays %j', async (positionMs, expectedPlaybacks) => {
  const { channel, listPlaybacks } = await createPlayingChannel();
  await channel.setRecording(null);

  await channel.setRecording({ ...RECORDING, positionMs });

  expect(listPlaybacks()).toMatchObject(expectedPlaybacks);
});

it('stops a recording that is still starting', async () => {
  const { channel, listPlaybacks } = await createPlayingChannel();

  await Promise.all([
    channel.setRecording({ ...RECORDING, id: 'second' }),
    channel.setRecording(null),
  ]);

  expect(listPlaybacks()).toEqual([]);
});
