import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { FakePhone, NativeModules } from '../fake-phone';
import {
  createCallbackSchema,
  defineAsyncMethod,
  defineMethod,
  defineNoOp,
  EVENT_EMITTER_METHODS,
} from '../native-method';
import { createAnimatedModule } from './animated';
import { SCREEN } from './layout';

const VERSION = { major: 0, minor: 86, patch: 3, prerelease: null };
const DISPLAY = { ...SCREEN, scale: 3, fontScale: 1 };

const callbackSchema = createCallbackSchema<[unknown]>();

const COMMON_MODULES = {
  Appearance: {
    ...EVENT_EMITTER_METHODS,
    getColorScheme: defineMethod([], () => 'light'),
    setColorScheme: defineNoOp([z.enum(['light', 'dark', 'unspecified'])]),
  },
  AppState: {
    ...EVENT_EMITTER_METHODS,
    ...defineConstants({ initialAppState: 'active' }),
    getCurrentAppState: defineQuery({ app_state: 'active' }),
  },
  DeviceInfo: defineConstants({
    Dimensions: { window: DISPLAY, screen: DISPLAY },
    isEdgeToEdge: true,
  }),
  I18nManager: defineConstants({ isRTL: false, doLeftAndRightSwapInRTL: true }),
  ImageLoader: {},
  SourceCode: defineConstants({ scriptURL: 'file:///main.jsbundle' }),
};

const LINKING_METHODS = {
  getInitialURL: defineAsyncMethod([], () => null),
  openSettings: defineAsyncMethod([], () => undefined),
};

const IOS_MODULES = {
  AccessibilityManager: {
    getCurrentBoldTextState: defineQuery(false),
    getCurrentReduceMotionState: defineQuery(false),
    getCurrentVoiceOverState: defineQuery(false),
    announceForAccessibility: defineNoOp([z.string()]),
  },
  KeyboardObserver: EVENT_EMITTER_METHODS,
  LinkingManager: { ...EVENT_EMITTER_METHODS, ...LINKING_METHODS },
  ModalManager: EVENT_EMITTER_METHODS,
  PlatformConstants: defineConstants({
    reactNativeVersion: VERSION,
    osVersion: '26.0',
    systemName: 'iOS',
    interfaceIdiom: 'phone',
  }),
  StatusBarManager: defineConstants({ HEIGHT: 47 }),
};

const ANDROID_MODULES = {
  AccessibilityInfo: {
    isReduceMotionEnabled: defineQuery(false),
    isTouchExplorationEnabled: defineQuery(false),
    announceForAccessibility: defineNoOp([z.string()]),
  },
  DeviceEventManager: {},
  IntentAndroid: LINKING_METHODS,
  PlatformConstants: defineConstants({
    reactNativeVersion: VERSION,
    Version: 36,
    Release: '16',
    uiMode: 'normal',
  }),
  SoundManager: { playTouchSound: defineNoOp([]) },
  StatusBarManager: {
    ...defineConstants({ HEIGHT: 47, DEFAULT_BACKGROUND_COLOR: 0 }),
    setStyle: defineNoOp([z.string()]),
    setColor: defineNoOp([z.number(), z.boolean()]),
    setHidden: defineNoOp([z.boolean()]),
    setTranslucent: defineNoOp([z.boolean()]),
  },
};

/** Without a module, React Native's JavaScript takes its fallback, or the other platform's. */
const ABSENT_MODULES = {
  AccessibilityInfo: null,
  AccessibilityManager: null,
  BlobModule: null,
  DialogManagerAndroid: null,
  FrameRateLogger: null,
  KeyboardObserver: null,
  ModalManager: null,
  NativePerformanceCxx: null,
  LinkingManager: null,
  IntentAndroid: null,
  SoundManager: null,
};

/** React Native's own Turbo Modules, as far as the app reaches them. */
export function createReactNativeModules(phone: FakePhone): NativeModules {
  const animatedModule = createAnimatedModule();
  const modules = {
    ...COMMON_MODULES,
    ...(phone.platform === 'ios' ? IOS_MODULES : ANDROID_MODULES),
    NativeAnimatedModule: animatedModule,
    NativeAnimatedTurboModule: animatedModule,
  };
  return {
    ...ABSENT_MODULES,
    ...mapValues(modules, (module, name) =>
      phone.getBridge().wrapObject(name, module),
    ),
  };
}

function defineConstants(constants: object): object {
  return { getConstants: defineMethod([], () => constants) };
}

/** Defines a method that passes `result` to the first of its callbacks. */
function defineQuery(result: unknown): unknown {
  return defineMethod([callbackSchema, callbackSchema.optional()], onSuccess =>
    onSuccess(result),
  );
}
