import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '@/theme/tab-bar-metrics';

// iOS's inset includes a gap above the home bar. Android's ends at the navigation bar.
const SYSTEM_BAR_GAP = Platform.OS === 'android' ? 12 : 0;

/** The distance that keeps a control clear of the home bar or the navigation bar. */
export function useBottomInset(): number {
  return useSafeAreaInsets().bottom + SYSTEM_BAR_GAP;
}

/** The distance from the bottom of the screen to the floating tab bar. */
export function useTabBarBottom(): number {
  return Math.max(useBottomInset(), 16);
}

/** The padding that keeps the end of a list above the tab bar or the home bar. */
export function useBottomClearance(): number {
  const isInTab = useContext(TabBarLayoutContext) !== undefined;
  return useTabBarBottom() + (isInTab ? TAB_BAR_HEIGHT : 0) + 16;
}
