import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

// React captures a stack for each element that it creates, and Jest raises Node's limit to 100 frames.
Error.stackTraceLimit = 10;

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

// The query cache's timers would keep the process alive for minutes after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  BottomSheetModal: jest.requireActual('./MockBottomSheetModal')
    .MockBottomSheetModal,
}));
