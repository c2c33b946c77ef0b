import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 62;

/** The distance from the bottom of the screen to the floating tab bar. */
export function useTabBarBottom(): number {
  return Math.max(useSafeAreaInsets().bottom, 16);
}

/** The padding that keeps the end of a list above the tab bar or the home bar. */
export function useBottomClearance(): number {
  const isInTab = useContext(TabBarLayoutContext) !== undefined;
  return useTabBarBottom() + (isInTab ? TAB_BAR_HEIGHT : 0) + 16;
}
