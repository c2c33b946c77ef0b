import { writeFileSync } from 'node:fs';
import type { Spec } from 'heartwood-native/src/NativeVoiceRecorder';
import { buildAdtsFrames } from '../../adts-frames';
import {
  defineAsyncMethod,
  InvalidCallError,
  NativeError,
  pathSchema,
} from '../native-method';
import type { PhoneContext } from '../phone-context';
import type { FakePermissions } from './permissions';

const SEGMENT_DURATION_MS = 3000;

/** iOS asks in the module's own call. Android's module only reads what PermissionsAndroid was given. */
export function hasAudioAccess(
  phone: PhoneContext & { permissions: FakePermissions },
): boolean {
  return phone.platform === 'ios'
    ? phone.permissions.answer === 'granted'
    : phone.permissions.grantedPermissions.has(
        'android.permission.RECORD_AUDIO',
      );
}

/** Follows VoiceRecorderModule.swift and VoiceRecorderModule.kt. */
export class FakeVoiceRecorder {
  /** A call ends the segment, and refuses new ones. */
  isInCall = false;
  private isRecording = false;

  constructor(private readonly phone: Parameters<typeof hasAudioAccess>[0]) {}

  readonly module: Spec = {
    requestAccess: defineAsyncMethod([], () => hasAudioAccess(this.phone)),
    startSegment: defineAsyncMethod([pathSchema.endsWith('.aac')], path => {
      const { storage } = this.phone;
      if (!hasAudioAccess(this.phone))
        throw new InvalidCallError('the microphone permission is missing');
      if (this.isInCall)
        throw new NativeError('EBUSY', 'the microphone is unavailable');
      storage.assertFreeSpace();
      writeFileSync(
        storage.getHostPath(path),
        buildAdtsFrames(SEGMENT_DURATION_MS),
      );
      this.isRecording = true;
    }),
    getStatus: defineAsyncMethod([], () => {
      this.isRecording &&= !this.isInCall && !this.phone.storage.isFull;
      return this.isRecording
        ? { isRecording: true, level: 0.5, durationMs: SEGMENT_DURATION_MS }
        : { isRecording: false, level: 0, durationMs: 0 };
    }),
    stopSegment: defineAsyncMethod([], () => {
      this.isRecording = false;
    }),
  };
}
