export interface RecorderStatus {
  /** False once a call, another app or a write error has ended the segment. */
  isRecording: boolean;
  /** The recent peak amplitude, from 0 to 1. */
  level: number;
  /** The length of the current segment. */
  durationMs: number;
}

/** Records mono AAC-LC at 64 kbit/s in ADTS, which stays readable when it is truncated. */
export interface VoiceRecorder {
  requestAccess(): Promise<'granted' | 'denied'>;
  openSystemSettings(): Promise<void>;
  /** Rejects with `EBUSY` while a call or another app holds the microphone. */
  startSegment(path: string): Promise<void>;
  getStatus(): Promise<RecorderStatus>;
  /** Closes the segment and releases the microphone. Accepts a segment that has already ended. */
  stopSegment(): Promise<void>;
}

/** Works on audio files outside JavaScript. Rejects with `EDECODE` for a file without readable audio. */
export interface AudioProcessor {
  /** Joins ADTS files into one M4A without re-encoding. */
  joinSegments(segmentPaths: string[], outputPath: string): Promise<void>;
  getDurationMs(path: string): Promise<number>;
  /** Returns the peak amplitude, from 0 to 1, of each `windowMs` of the file. */
  measureLevels(path: string, windowMs: number): Promise<number[]>;
}

export interface PlaybackOptions {
  startMs: number;
  speed: number;
  onPosition: (positionMs: number) => void;
  onEnd: () => void;
}

export interface Playback {
  seekTo(positionMs: number): Promise<void>;
  setSpeed(speed: number): Promise<void>;
  /** Releases the player. No callback is called afterwards. */
  stop(): Promise<void>;
}

export interface AudioPlayer {
  /** Rejects when the file is missing or not decodable. */
  playFile(path: string, options: PlaybackOptions): Promise<Playback>;
}

/** BCP 47 tags. Both lists are empty on a phone without an on-device recogniser. */
export interface SpeechLanguages {
  installed: string[];
  downloadable: string[];
}

export interface SpeechRange {
  path: string;
  startMs: number;
  endMs: number;
  language: string;
}

/** Recognises speech on the device only. No implementation may fall back to a network recogniser. */
export interface SpeechTranscriber {
  listLanguages(): Promise<SpeechLanguages>;
  requestAccess(): Promise<'granted' | 'denied'>;
  /** Asks the system for a language's model. The download may outlast the call. */
  downloadLanguage(language: string): Promise<void>;
  /** The range is shorter than a minute. Rejects with `ENOTSUP` unless `language` is installed. */
  transcribeRange(range: SpeechRange): Promise<string>;
}
