import NativeSystemIndex from 'heartwood-native/src/NativeSystemIndex';
import type { SystemIndex } from '@/services/search';

export const systemIndex: SystemIndex = {
  isAvailable: () => NativeSystemIndex.isAvailable(),
  upsertItems: items => NativeSystemIndex.upsertItems(JSON.stringify(items)),
  removeItems: ids => NativeSystemIndex.removeItems(ids),
  clearIndex: () => NativeSystemIndex.clearIndex(),
};
