import { Mutex } from 'async-mutex';
import { create } from 'zustand';
import type { AudioPlayer, Playback } from '@/services/voice';

const SPEEDS = [1, 1.25, 1.5, 2, 0.75];

interface PlaybackState {
  /** The one narration that is playing. */
  playingId: string | null;
  /** By narration id. Each recording keeps its position while another plays. */
  positionsMs: Record<string, number>;
  speed: number;
}

export const usePlaybackStore = create<PlaybackState>(() => ({
  playingId: null,
  positionsMs: {},
  speed: 1,
}));

const mutex = new Mutex();
let playback: Playback | null = null;

/** Stops whatever else is playing. */
export function startPlayback(
  audioPlayer: AudioPlayer,
  narrationId: string,
  path: string,
): Promise<void> {
  return mutex.runExclusive(async () => {
    await releasePlayback();
    const { positionsMs, speed } = usePlaybackStore.getState();
    playback = await audioPlayer.playFile(path, {
      startMs: positionsMs[narrationId] ?? 0,
      speed,
      onPosition: positionMs => setPosition(narrationId, positionMs),
      onEnd: () => {
        stopPlayback(narrationId)
          .then(() => setPosition(narrationId, 0))
          .catch(console.error);
      },
    });
    usePlaybackStore.setState({ playingId: narrationId });
  });
}

/** With `narrationId`, stops only that narration. */
export function stopPlayback(narrationId?: string): Promise<void> {
  return mutex.runExclusive(async () => {
    if (!narrationId || isPlaying(narrationId)) await releasePlayback();
  });
}

export function seekPlayback(
  narrationId: string,
  positionMs: number,
): Promise<void> {
  setPosition(narrationId, positionMs);
  return mutex.runExclusive(async () => {
    if (isPlaying(narrationId)) await playback?.seekTo(positionMs);
  });
}

export function cyclePlaybackSpeed(): Promise<void> {
  const index = SPEEDS.indexOf(usePlaybackStore.getState().speed);
  const speed = SPEEDS[(index + 1) % SPEEDS.length] ?? 1;
  usePlaybackStore.setState({ speed });
  return mutex.runExclusive(async () => playback?.setSpeed(speed));
}

function isPlaying(narrationId: string): boolean {
  return usePlaybackStore.getState().playingId === narrationId;
}

function setPosition(narrationId: string, positionMs: number): void {
  usePlaybackStore.setState(({ positionsMs }) => ({
    positionsMs: { ...positionsMs, [narrationId]: positionMs },
  }));
}

async function releasePlayback(): Promise<void> {
  const released = playback;
  playback = null;
  usePlaybackStore.setState({ playingId: null });
  await released?.stop();
}
