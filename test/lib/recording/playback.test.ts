import {
  cyclePlaybackSpeed,
  seekPlayback,
  startPlayback,
  stopPlayback,
  usePlaybackStore,
} from '@/stores/playback-store';
import { FakeAudioPlayer } from '../../fakes/fake-voice';

const player = new FakeAudioPlayer();

afterEach(async () => {
  await stopPlayback();
  usePlaybackStore.setState(usePlaybackStore.getInitialState());
});

it('plays one recording at a time', async () => {
  await Promise.all([
    startPlayback(player, 'first', '/first.m4a'),
    startPlayback(player, 'second', '/second.m4a'),
  ]);

  expect([...player.playbacks]).toMatchObject([{ path: '/second.m4a' }]);
});

it('starts at the position and speed chosen beforehand', async () => {
  await seekPlayback('first', 4000);
  await cyclePlaybackSpeed();

  await startPlayback(player, 'first', '/first.m4a');

  expect([...player.playbacks]).toMatchObject([{ startMs: 4000, speed: 1.25 }]);
});

it('keeps playing when another recording is stopped', async () => {
  await startPlayback(player, 'first', '/first.m4a');

  await stopPlayback('second');

  expect(player.playbacks.size).toBe(1);
});
