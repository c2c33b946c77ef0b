import type { Spec } from 'heartwood-native/src/NativeShareIntent';
import { z } from 'zod';
import { defineAsyncMethod } from '../native-method';

/** Follows ShareIntentModule.kt. */
export class FakeShareIntent {
  /** The content URIs of the activity's SEND intent: see `PhoneStorage.addContent`. */
  sharedUris: string[] = [];

  fileNamesByUri: Partial<Record<string, string>> = {};

  readonly module: Spec = {
    takeSharedUris: defineAsyncMethod([], () => this.sharedUris.splice(0)),
    readFileName: defineAsyncMethod(
      [z.string()],
      uri => this.fileNamesByUri[uri] ?? '',
    ),
  };
}
