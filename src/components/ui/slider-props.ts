import type { ViewProps } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props with which a screen reader steps a slider. */
export function createSliderProps(
  onStep: (direction: 1 | -1) => void,
): ViewProps {
  return {
    role: 'slider',
    accessible: true,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
