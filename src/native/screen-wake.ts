import NativeScreenWake from 'heartwood-native/src/NativeScreenWake';
import type { ScreenWake } from '@/services/screen-wake';

export const screenWake: ScreenWake = {
  setKeepAwake: isEnabled => NativeScreenWake.setKeepAwake(isEnabled),
};
