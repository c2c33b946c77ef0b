import { Soundtrack } from '@/lib/present/soundtrack';
import { FakeMusicPlayer } from '../../fakes/fake-slideshow';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createSoundtrack() {
  const player = new FakeMusicPlayer();
  return { player, soundtrack: new Soundtrack(player, '/music/a.mp3') };
}

it('fades to silence before it stops', async () => {
  const { player, soundtrack } = createSoundtrack();
  await soundtrack.setStatus('playing');

  await Promise.all([soundtrack.setStatus('ended'), jest.runAllTimersAsync()]);

  expect(player.volumes[0]).toBeGreaterThan(0.9);
  expect([player.volumes.at(-1), player.status]).toEqual([0, 'stopped']);
});

it('stops without a fade when it is paused', async () => {
  const { player, soundtrack } = createSoundtrack();
  await soundtrack.setStatus('playing');
  await soundtrack.setStatus('paused');

  await soundtrack.setStatus('ended');

  expect([player.volumes, player.status]).toEqual([[], 'stopped']);
});

it('starts afresh when played during the fade', async () => {
  const { player, soundtrack } = createSoundtrack();
  await soundtrack.setStatus('playing');
  const ending = soundtrack.setStatus('ended');
  await jest.advanceTimersByTimeAsync(200);

  const restart = soundtrack.setStatus('playing');
  await Promise.all([ending, restart, jest.runAllTimersAsync()]);

  expect([player.playedPaths.length, player.status]).toEqual([2, 'playing']);
});

it('reports undecodable music only once', async () => {
  const { player, soundtrack } = createSoundtrack();
  player.canDecode = false;
  await expect(soundtrack.setStatus('playing')).rejects.toThrow(
    'not decodable',
  );

  await expect(soundtrack.setStatus('playing')).resolves.toBeUndefined();
});
