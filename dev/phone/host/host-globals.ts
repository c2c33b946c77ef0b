import { describeError, type Bridge } from '../bridge';
import type { FakePhone, NativeModules } from '../fake-phone';
import type { FakeFabric } from './fabric';
import { createNativeDomModule } from './native-dom';
import { createReactNativeModules } from './react-native-modules';
import { createRuntimeScheduler } from './runtime-scheduler';
import type { Timers } from './timers';
import { createUiLibraryModules } from './ui-library-modules';
import { createWorkletModules } from './worklets';

const WARNING_LOG_LEVEL = 2;

/** Returns the globals that React Native's C++ core installs before it evaluates a bundle. */
export function createHostGlobals(
  phone: FakePhone,
  fabric: FakeFabric,
  timers: Timers,
): object {
  const bridge = phone.getBridge();
  return {
    ...timers.globals,
    RN$Bridgeless: true,
    RN$registerCallableModule: () => undefined,
    RN$useAlwaysAvailableJSErrorHandling: true,
    RN$handleException: (error: unknown) => {
      phone.problems.push(`uncaught exception: ${describeError(error)}`);
      return true;
    },
    __nativeComponentRegistry__hasComponent: () => true,
    nativeLoggingHook: (message: string, level: number) => {
      if (level >= WARNING_LOG_LEVEL) {
        phone.problems.push(`console: ${message}`);
      }
    },
    nativePerformanceNow: () => performance.now(),
    nativeRuntimeScheduler: createRuntimeScheduler(bridge),
    nativeFabricUIManager: bridge.rejectMissingMethods(
      'FabricUIManager',
      fabric.uiManager,
    ),
    nativeModuleProxy: phone.createModuleProxy({
      ...createReactNativeModules(phone),
      ...createUiLibraryModules(bridge),
      ...createWorkletModules(bridge),
      ...createCxxModules(bridge, fabric, timers),
    }),
  };
}

function createCxxModules(
  bridge: Bridge,
  fabric: FakeFabric,
  timers: Timers,
): NativeModules {
  return {
    NativeDOMCxx: bridge.rejectMissingMethods(
      'NativeDOMCxx',
      createNativeDomModule(fabric),
    ),
    NativeMicrotasksCxx: {
      queueMicrotask: (task: () => void) =>
        queueMicrotask(() => bridge.runTask(task)),
    },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (callback: (deadline: unknown) => void) =>
        timers.globals.setTimeout(callback, 0, {
          didTimeout: false,
          timeRemaining: () => 0,
        }),
      cancelIdleCallback: timers.globals.clearTimeout,
    },
    // For a flag without a method, JavaScript uses its default.
    NativeReactNativeFeatureFlagsCxx: {},
  };
}
