import type { Spec } from 'heartwood-native/src/NativeSpeechTranscriber';
import { z } from 'zod';
import {
  defineAsyncMethod,
  InvalidCallError,
  NativeError,
  pathSchema,
} from '../native-method';
import { hasAudioAccess } from './voice-recorder';

const MAX_RANGE_MS = 60_000;
const timeSchema = z.number().nonnegative();

/** Follows SpeechTranscriberModule.swift and SpeechTranscriberModule.kt. */
export class FakeSpeechTranscriber {
  installed = ['en-GB'];
  downloadable = ['fr-FR'];
  utterances: string[] = [];

  constructor(private readonly phone: Parameters<typeof hasAudioAccess>[0]) {}

  readonly module: Spec = {
    listLanguages: defineAsyncMethod([], () => ({
      installed: this.installed,
      downloadable: this.downloadable,
    })),
    requestAccess: defineAsyncMethod([], () => hasAudioAccess(this.phone)),
    downloadLanguage: defineAsyncMethod([z.string()], language => {
      if (!this.downloadable.includes(language))
        throw new NativeError('ENOTSUP', `${language} is not downloadable`);
      this.downloadable = this.downloadable.filter(tag => tag !== language);
      this.installed.push(language);
    }),
    transcribeRange: defineAsyncMethod(
      [pathSchema, timeSchema, timeSchema, z.string()],
      (_path, startMs, endMs, language) => {
        if (endMs <= startMs || endMs - startMs >= MAX_RANGE_MS) {
          throw new InvalidCallError(
            `the range ${startMs} to ${endMs} is invalid`,
          );
        }
        if (!this.installed.includes(language))
          throw new NativeError('ENOTSUP', `${language} is not installed`);
        return this.utterances;
      },
    ),
  };
}
