import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { Bridge } from '../bridge';
import type { NativeModules } from '../fake-phone';
import type {
  GestureHandlerSpec,
  KeyboardControllerSpec,
} from '../library-specs';
import {
  defineAsyncMethod,
  defineMethod,
  defineNoOp,
  EVENT_EMITTER_METHODS,
} from '../native-method';
import { SAFE_AREA_INSETS, SCREEN } from './layout';

const tagSchema = z.int();

/** Handlers are accepted, and never recognize a gesture. */
const gestureHandlerModule: GestureHandlerSpec = {
  createGestureHandler: defineNoOp([z.string(), tagSchema, z.unknown()]),
  attachGestureHandler: defineNoOp([tagSchema, tagSchema, z.int()]),
  setGestureHandlerConfig: defineNoOp([tagSchema, z.unknown()]),
  updateGestureHandlerConfig: defineNoOp([tagSchema, z.unknown()]),
  configureRelations: defineNoOp([tagSchema, z.unknown()]),
  dropGestureHandler: defineNoOp([tagSchema]),
  flushOperations: defineNoOp([]),
  installUIRuntimeBindings: defineMethod([], () => true),
  getModuleId: defineMethod([], () => 0),
};

/** The keyboard never opens. */
const keyboardControllerModule: KeyboardControllerSpec = {
  ...EVENT_EMITTER_METHODS,
  getConstants: defineMethod([], () => ({ keyboardBorderRadius: 0 })),
  setInputMode: defineNoOp([z.int()]),
  setDefaultMode: defineNoOp([]),
  preload: defineNoOp([]),
  setTranslucent: defineNoOp([z.boolean()]),
  dismiss: defineNoOp([z.boolean(), z.boolean()]),
  setFocusTo: defineNoOp([z.string()]),
  viewPositionInWindow: defineAsyncMethod([tagSchema], () => SCREEN),
};

const MODULES = {
  KeyboardController: keyboardControllerModule,
  RNCSafeAreaContext: {
    getConstants: defineMethod([], () => ({
      initialWindowMetrics: { insets: SAFE_AREA_INSETS, frame: SCREEN },
    })),
  },
  RNGestureHandlerModule: gestureHandlerModule,
  RNSModule: {},
};

/** The modules of the libraries that draw or handle input. */
export function createUiLibraryModules(bridge: Bridge): NativeModules {
  return {
    ...mapValues(MODULES, (module, name) => bridge.wrapObject(name, module)),
    // Libraries look for react-native-edge-to-edge, which the app does not link.
    RNEdgeToEdge: null,
  };
}
