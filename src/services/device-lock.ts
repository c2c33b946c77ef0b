export type OwnerVerification = 'verified' | 'notVerified' | 'noPasscode';

export interface DeviceLock {
  /** Asks for a face, a fingerprint or the device passcode. `reason` is shown to the user. */
  verifyOwner(reason: string): Promise<OwnerVerification>;
  /** While enabled, the app switcher shows a cover instead of the current screen. */
  setSwitcherCoverEnabled(isEnabled: boolean): void;
  /**
   * Whether a picker or another system screen that the app opened is on top of
   * it. Android reports the app as being in the background during one.
   */
  isSystemDialogOpen(): boolean;
}
