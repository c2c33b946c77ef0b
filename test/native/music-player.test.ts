import { createSound } from 'react-native-nitro-sound';
import { musicPlayer } from '@/native/music-player';

jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn() },
}));
jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));

async function startTrack() {
  const sound = {
    startPlayer: jest.fn(),
    pausePlayer: jest.fn(),
    resumePlayer: jest.fn(),
    seekToPlayer: jest.fn().mockResolvedValue(''),
    addPlaybackEndListener: jest.fn(),
  };
  (createSound as jest.Mock).mockReturnValue(sound);
  const track = await musicPlayer.playLooping('/music/song.mp3');
  async function finishPlayback() {
    const [[listener]] = sound.addPlaybackEndListener.mock.calls;
    listener();
    await new Promise(setImmediate);
  }
  return { sound, track, finishPlayback };
}

it('plays again from the start when the track ends', async () => {
  const { sound, finishPlayback } = await startTrack();

  await finishPlayback();

  expect(sound.seekToPlayer).toHaveBeenCalledWith(0);
  expect(sound.resumePlayer).toHaveBeenCalled();
});

it('does not resume when the track ends while paused', async () => {
  const { sound, track, finishPlayback } = await startTrack();
  await track.pause();

  await finishPlayback();

  expect(sound.resumePlayer).not.toHaveBeenCalled();
});
