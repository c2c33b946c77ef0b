import type { Bridge } from './bridge';
import type { PhoneStorage } from './phone-storage';

export const PLATFORMS = ['ios', 'android'] as const;

export type Platform = (typeof PLATFORMS)[number];

/** What every fake can use. A fake's own state outlives a restart of the app. */
export interface PhoneContext {
  platform: Platform;
  storage: PhoneStorage;
  /** Returns the bridge to the app that was launched last. */
  getBridge(): Bridge;
}
