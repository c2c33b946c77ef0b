import NativeDeviceLock from 'heartwood-native/src/NativeDeviceLock';
import { z } from 'zod';
import type { DeviceLock } from '@/services/device-lock';

const verificationSchema = z.enum(['verified', 'notVerified', 'noPasscode']);

export const deviceLock: DeviceLock = {
  verifyOwner: async reason =>
    verificationSchema.parse(await NativeDeviceLock.verifyOwner(reason)),
  setSwitcherCoverEnabled: isEnabled =>
    NativeDeviceLock.setSwitcherCoverEnabled(isEnabled),
  isSystemDialogOpen: () => NativeDeviceLock.isSystemDialogOpen(),
};
