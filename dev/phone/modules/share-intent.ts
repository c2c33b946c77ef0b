import type { Spec } from 'heartwood-native/src/NativeShareIntent';
import { defineAsyncMethod } from '../native-method';

/** Follows ShareIntentModule.kt. */
export class FakeShareIntent {
  /** The content URIs of the activity's SEND intent: see `PhoneStorage.addContent`. */
  sharedUris: string[] = [];

  readonly module: Spec = {
    takeSharedUris: defineAsyncMethod([], () => this.sharedUris.splice(0)),
  };
}
