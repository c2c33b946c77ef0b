import NativeAudioProcessor from 'heartwood-native/src/NativeAudioProcessor';
import NativeSpeechTranscriber from 'heartwood-native/src/NativeSpeechTranscriber';
import NativeVoiceRecorder from 'heartwood-native/src/NativeVoiceRecorder';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type {
  AudioProcessor,
  SpeechTranscriber,
  VoiceRecorder,
} from '@/services/voice';
import { rethrowStorageError } from './storage-errors';

const RECORD_AUDIO = 'android.permission.RECORD_AUDIO';

export const voiceRecorder: VoiceRecorder = {
  requestAccess: () => requestAccess(NativeVoiceRecorder),
  openSystemSettings: () => Linking.openSettings(),
  startSegment: path =>
    NativeVoiceRecorder.startSegment(path).catch(rethrowStorageError),
  getStatus: () => NativeVoiceRecorder.getStatus(),
  stopSegment: () => NativeVoiceRecorder.stopSegment(),
};

export const audioProcessor: AudioProcessor = {
  joinSegments: (segmentPaths, outputPath) =>
    NativeAudioProcessor.joinSegments(segmentPaths, outputPath).catch(
      rethrowStorageError,
    ),
  getDurationMs: path => NativeAudioProcessor.getDurationMs(path),
  measureLevels: (path, windowMs) =>
    NativeAudioProcessor.measureLevels(path, windowMs),
};

export const speechTranscriber: SpeechTranscriber = {
  listLanguages: () => NativeSpeechTranscriber.listLanguages(),
  requestAccess: () => requestAccess(NativeSpeechTranscriber),
  downloadLanguage: language =>
    NativeSpeechTranscriber.downloadLanguage(language),
  async transcribeRange({ path, startMs, endMs, language }) {
    const utterances = await NativeSpeechTranscriber.transcribeRange(
      path,
      startMs,
      endMs,
      language,
    );
    return utterances
      .map(utterance => utterance.trim())
      .filter(Boolean)
      .join(' ');
  },
};

/** Android's recogniser needs the microphone permission even to read a file. */
async function requestAccess(module: {
  requestAccess(): Promise<boolean>;
}): Promise<'granted' | 'denied'> {
  if (Platform.OS === 'android') await PermissionsAndroid.request(RECORD_AUDIO);
  return (await module.requestAccess()) ? 'granted' : 'denied';
}
