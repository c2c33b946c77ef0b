import { MusicChannel } from '@/lib/present/music-channel';
import { FakeMusicPlayer } from '../../fakes/fake-slideshow';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createChannel() {
  const player = new FakeMusicPlayer();
  return { player, channel: new MusicChannel(player, '/music/a.mp3') };
}

it('fades to silence before it stops', async () => {
  const { player, channel } = createChannel();
  await channel.playAt(1);

  await Promise.all([channel.fadeOut(), jest.runAllTimersAsync()]);

  expect(player.volumes[0]).toBeGreaterThan(0.9);
  expect([player.volumes.at(-1), player.status]).toEqual([0, 'stopped']);
});

it('stops without a fade when it is paused', async () => {
  const { player, channel } = createChannel();
  await channel.playAt(1);
  await channel.pause();

  await channel.fadeOut();

  expect([player.volumes, player.status]).toEqual([[], 'stopped']);
});

it('resumes the same track after a pause', async () => {
  const { player, channel } = createChannel();
  await channel.playAt(1);
  await channel.pause();

  await channel.playAt(1);

  expect([player.playedPaths.length, player.status]).toEqual([1, 'playing']);
});

it('restarts after a volume of 0', async () => {
  const { player, channel } = createChannel();
  await channel.playAt(1);
  await channel.playAt(0);

  await channel.playAt(1);

  expect([player.playedPaths.length, player.status]).toEqual([2, 'playing']);
});

it('limits an increase in volume', async () => {
  const { player, channel } = createChannel();
  await channel.playAt(0.15);

  await channel.playAt(1);

  expect(player.volumes).toEqual([0.15, expect.closeTo(0.2)]);
});

it('reports undecodable music only once', async () => {
  const { player, channel } = createChannel();
  player.canDecode = false;
  await expect(channel.playAt(1)).rejects.toThrow('not decodable');

  await expect(channel.playAt(1)).resolves.toBeUndefined();
});
