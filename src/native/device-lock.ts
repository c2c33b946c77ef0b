import NativeDeviceLock from 'heartwood-native/src/NativeDeviceLock';
import { z } from 'zod';
import type { DeviceLock } from '@/services/device-lock';

const VERIFICATIONS = ['verified', 'notVerified', 'noPasscode'] as const;

export const deviceLock: DeviceLock = {
  verifyOwner: async reason =>
    z.enum(VERIFICATIONS).parse(await NativeDeviceLock.verifyOwner(reason)),
  setSwitcherCoverEnabled: isEnabled =>
    NativeDeviceLock.setSwitcherCoverEnabled(isEnabled),
  isSystemDialogOpen: () => NativeDeviceLock.isSystemDialogOpen(),
};
