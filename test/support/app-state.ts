import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Call it before `renderApp`. Returns the function that changes the app's state. */
export function simulateAppState() {
  const listeners = new Set<(appState: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (appState: AppStateStatus) =>
    act(async () => {
      AppState.currentState = appState;
      listeners.forEach(listener => listener(appState));
    });
}
