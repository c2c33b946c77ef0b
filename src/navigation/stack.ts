import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { StackParams } from './routes';

/** Give a screen `getComponent`: Metro then evaluates its modules when it opens, and not at launch. */
export const Stack = createNativeStackNavigator<StackParams>();

/** Not a native modal, which on iOS would cover the sheets and notices at the root. */
export const SLIDE_UP: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

export const FADE: NativeStackNavigationOptions = { animation: 'fade' };

/** From iOS 26, a swipe anywhere on a screen goes back, which would take over a pan. */
export const EDGE_BACK_GESTURE: NativeStackNavigationOptions = {
  fullScreenGestureEnabled: false,
};
