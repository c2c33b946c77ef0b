import type { FileSystem } from '@/services/file-system';
import type { RecorderStatus, VoiceRecorder } from '@/services/voice';
import type { BrowserSegment } from './record-segment';

const STOPPED_STATUS: RecorderStatus = {
  isRecording: false,
  level: 0,
  durationMs: 0,
};

/** Records the browser's microphone in the phone's format. */
export function createBrowserVoiceRecorder(
  fileSystem: FileSystem,
): VoiceRecorder {
  let segment: BrowserSegment | null = null;
  return {
    async requestAccess() {
      try {
        const stream = await navigator.mediaDevices.getUserMedia({
          audio: true,
        });
        for (const track of stream.getTracks()) track.stop();
        return 'granted';
      } catch {
        return 'denied';
      }
    },
    openSystemSettings() {
      alert(
        'A phone opens its Settings here. In a browser, allow the microphone from the address bar.',
      );
      return Promise.resolve();
    },
    async startSegment(path) {
      // The encoder is a megabyte of WebAssembly.
      const { recordSegment } = await import('./record-segment');
      segment = await recordSegment(bytes =>
        fileSystem.appendBytes(path, bytes),
      );
    },
    getStatus: () => Promise.resolve(segment?.getStatus() ?? STOPPED_STATUS),
    async stopSegment() {
      await segment?.stop();
      segment = null;
    },
  };
}
