// VideoPlan.swift and VideoPlan.kt mirror these types: change them together.
// Times are in milliseconds, and lengths in pixels from the top left corner.
import type { Rect, Size } from '../geometry';
import type { Keyframe } from '../present/plan/keyframes';

/** An image that is stretched to a rectangle, which moves linearly from `startMs` until `endMs`. */
export interface VideoLayer {
  path: string;
  startMs: number;
  /** Exclusive. */
  endMs: number;
  startRect: Rect;
  endRect: Rect;
  /** Times are relative to `startMs`. */
  opacity: Keyframe[];
}

/** The first `durationMs` of an audio file. */
export interface AudioClip {
  path: string;
  startMs: number;
  durationMs: number;
  /** Times are relative to `startMs`. Unless it is empty, it has a keyframe at each end of the clip. */
  gain: Keyframe[];
}

export interface VideoPlan extends Size {
  frameRate: number;
  videoBitrate: number;
  audioBitrate: number;
  durationMs: number;
  /** In drawing order, over black. */
  layers: VideoLayer[];
  /** The tracks are mixed. Each is non-empty, and its clips are in order and never overlap. */
  audioTracks: AudioClip[][];
}
