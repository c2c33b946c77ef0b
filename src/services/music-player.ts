export interface MusicTrack {
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** `volume` runs from 0 to 1. */
  setVolume(volume: number): Promise<void>;
  /** Releases the track, which cannot be resumed afterwards. */
  stop(): Promise<void>;
}

export interface MusicPlayer {
  /** Starts the file at full volume, on repeat. Rejects when it is missing or not decodable. */
  playLooping(path: string): Promise<MusicTrack>;
}
