import type { DeviceLock, OwnerVerification } from '@/services/device-lock';

export class FakeDeviceLock implements DeviceLock {
  /** The outcome of the next prompt. A promise keeps the prompt open until it resolves. */
  verification: OwnerVerification | Promise<OwnerVerification> = 'verified';
  promptCount = 0;
  hasSystemDialog = false;
  isSwitcherCoverEnabled = false;

  async verifyOwner() {
    this.promptCount += 1;
    return this.verification;
  }

  setSwitcherCoverEnabled(isEnabled: boolean) {
    this.isSwitcherCoverEnabled = isEnabled;
  }

  isSystemDialogOpen() {
    return this.hasSystemDialog;
  }
}
