import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isActive`, Android's back button calls `onPress` instead of navigating. */
export function useAndroidBackButton(
  isActive: boolean,
  onPress: () => void,
): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handlePress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isActive]);
}
