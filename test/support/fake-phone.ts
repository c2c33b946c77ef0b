import { EventEmitter } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { FakePhone } from '../../dev/phone/fake-phone';
import type { Platform } from '../../dev/phone/phone-context';
import { addCleanup } from './cleanups';

/**
 * Connects a new fake phone to this test, after which `jest.requireActual` loads an
 * adapter of src/native with the libraries' real JavaScript. An invalid native call fails the test.
 */
export function connectFakePhone(platform: Platform) {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'heartwood-phone-'));
  const phone = new FakePhone(platform, rootDirectory);
  restartApp(phone);
  addCleanup(() => {
    phone.getBridge().close();
    rmSync(rootDirectory, { recursive: true });
    expect(phone.problems).toEqual([]);
  });
  return phone;
}

/** Discards the loaded modules, and keeps the state of `phone`. */
export function restartApp(phone: FakePhone) {
  const deviceEvents = new EventEmitter();
  Object.assign(globalThis, {
    __DEV__: false,
    self: globalThis,
    __rctDeviceEventEmitter: deviceEvents,
    __OPSQLiteProxy: undefined,
    NitroModulesProxy: undefined,
  });
  phone.connectRuntime(globalThis);
  jest.resetModules();
  const reactNative = createReactNative(phone, deviceEvents);
  jest.doMock('react-native', () => reactNative);
}

export function loadFlagStore() {
  const { createAsyncStorage } = jest.requireActual(
    '@react-native-async-storage/async-storage',
  );
  return createAsyncStorage('flags');
}

/** Resolves once the bridge has delivered the pending events, and the answers to the calls that they cause. */
export async function flushBridge() {
  for (let turn = 0; turn < 5; turn++) await setImmediate();
}

/** The part of React Native that the adapters and their libraries import. */
function createReactNative(phone: FakePhone, deviceEvents: EventEmitter) {
  const nativeModules = phone.createModuleProxy();
  const getModule = (name: string) => nativeModules[name];
  function addListener(eventName: string, listener: (body) => void) {
    deviceEvents.on(eventName, listener);
    return { remove: () => deviceEvents.off(eventName, listener) };
  }
  return {
    Platform: {
      OS: phone.platform,
      Version: phone.platform === 'ios' ? '26.0' : 36,
      select: options => options[phone.platform] ?? options.default,
    },
    NativeModules: nativeModules,
    StyleSheet: { create: styles => styles },
    TurboModuleRegistry: { get: getModule, getEnforcing: getModule },
    NativeEventEmitter: class {
      addListener = addListener;
    },
    DeviceEventEmitter: { addListener },
    AppRegistry: { registerHeadlessTask: jest.fn() },
    PermissionsAndroid: {
      check: name => getModule('PermissionsAndroid').checkPermission(name),
      request: name => getModule('PermissionsAndroid').requestPermission(name),
    },
    AppState: {
      currentState: 'active',
      addEventListener: (_type: 'change', listener: (state) => void) =>
        addListener('appStateDidChange', body => listener(body.app_state)),
    },
  };
}
