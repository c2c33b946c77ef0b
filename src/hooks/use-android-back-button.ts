import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the caller is mounted, Android's back button calls `onPress` instead of navigating. */
export function useAndroidBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handlePress();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
}
