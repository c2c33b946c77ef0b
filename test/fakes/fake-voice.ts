import type { FileSystem } from '@/services/file-system';
import type {
  AudioPlayer,
  PlaybackOptions,
  SpeechLanguages,
  SpeechRange,
  SpeechTranscriber,
  VoiceRecorder,
} from '@/services/voice';
import { buildAdtsFrames } from '../../dev/adts-frames';

export class FakeVoiceRecorder implements VoiceRecorder {
  access: 'granted' | 'denied' = 'granted';
  /** Each segment has this length from its start. */
  segmentDurationMs = 3000;
  level = 0.5;
  /** Clearing it is an interruption. */
  isRecording = false;
  isMicrophoneBusy = false;
  settingsOpenCount = 0;

  constructor(private readonly fileSystem: FileSystem) {}

  async requestAccess() {
    return this.access;
  }

  async openSystemSettings() {
    this.settingsOpenCount++;
  }

  async startSegment(path: string) {
    if (this.isMicrophoneBusy) {
      throw Object.assign(new Error('the microphone is busy'), {
        code: 'EBUSY',
      });
    }
    await this.fileSystem.writeBytes(
      path,
      buildAdtsFrames(this.segmentDurationMs),
    );
    this.isRecording = true;
  }

  async getStatus() {
    const { isRecording, level, segmentDurationMs } = this;
    return { isRecording, level, durationMs: segmentDurationMs };
  }

  async stopSegment() {
    this.isRecording = false;
  }
}

export class FakeAudioPlayer implements AudioPlayer {
  /** The playbacks that have not been stopped. `startMs` follows each seek. */
  readonly playbacks = new Set<PlaybackOptions & { path: string }>();

  async playFile(path: string, options: PlaybackOptions) {
    const playback = { path, ...options };
    this.playbacks.add(playback);
    return {
      seekTo: async (positionMs: number) =>
        void (playback.startMs = positionMs),
      setSpeed: async (speed: number) => void (playback.speed = speed),
      stop: async () => void this.playbacks.delete(playback),
    };
  }
}

export class FakeSpeechTranscriber implements SpeechTranscriber {
  access: 'granted' | 'denied' = 'granted';
  languages: SpeechLanguages = {
    installed: ['en-GB'],
    downloadable: ['fr-FR'],
  };
  readonly requestedDownloads: string[] = [];

  async listLanguages() {
    return this.languages;
  }

  async requestAccess() {
    return this.access;
  }

  async downloadLanguage(language: string) {
    this.requestedDownloads.push(language);
  }

  async transcribeRange({ startMs, language }: SpeechRange) {
    return `${language} from ${Math.floor(startMs / 1000)} s.`;
  }
}
