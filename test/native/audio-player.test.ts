import { audioPlayer } from '@/native/audio-player';

jest.mock('react-native-nitro-sound', () => ({ createSound: () => mockSound }));

const OPTIONS = {
  startMs: 4000,
  speed: 1.5,
  onPosition: () => {},
  onEnd: () => {},
};

let mockSound: ReturnType<typeof createFakeSound>;

/** Follows Sound.kt, where a seek or a speed needs a started player. */
function createFakeSound() {
  const state = { isStarted: false, positionMs: 0, speed: 1, listenerCount: 0 };
  async function updatePlayer(changes: Partial<typeof state>) {
    if (!state.isStarted) throw new Error('No player instance');
    Object.assign(state, changes);
  }
  return {
    state,
    setSubscriptionDuration: () => {},
    addPlayBackListener: () => state.listenerCount++,
    addPlaybackEndListener: () => state.listenerCount++,
    removePlayBackListener: () => state.listenerCount--,
    removePlaybackEndListener: () => state.listenerCount--,
    startPlayer: async () => void (state.isStarted = true),
    stopPlayer: async () => void (state.isStarted = false),
    seekToPlayer: (positionMs: number) => updatePlayer({ positionMs }),
    setPlaybackSpeed: (speed: number) => updatePlayer({ speed }),
  };
}

beforeEach(() => {
  mockSound = createFakeSound();
});

it('starts at the given position and speed', async () => {
  await audioPlayer.playFile('/a.m4a', OPTIONS);

  expect(mockSound.state).toMatchObject({
    isStarted: true,
    positionMs: 4000,
    speed: 1.5,
  });
});

it('removes its listeners when the file cannot be played', async () => {
  mockSound.startPlayer = () => Promise.reject(new Error('not decodable'));

  await expect(audioPlayer.playFile('/a.m4a', OPTIONS)).rejects.toThrow(
    'not decodable',
  );

  expect(mockSound.state.listenerCount).toBe(0);
});
