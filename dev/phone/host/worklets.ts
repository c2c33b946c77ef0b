import type { Bridge } from '../bridge';
import type { NativeModules } from '../fake-phone';

const SERIALIZABLE_KINDS = [
  'Array',
  'Boolean',
  'HostObject',
  'Map',
  'NonWorkletFunction',
  'Null',
  'Number',
  'Object',
  'RegExp',
  'Set',
  'String',
  'TurboModuleLike',
  'Undefined',
  'Worklet',
];

interface Reference {
  value: unknown;
}

const ignoreCall = (): void => undefined;
const createReference = (value?: unknown): Reference => ({ value });

/** There is no UI runtime: a worklet is serialized, and never runs. */
const workletsProxy = {
  ...Object.fromEntries(
    SERIALIZABLE_KINDS.map(kind => [
      `createSerializable${kind}`,
      createReference,
    ]),
  ),
  createShareable: createReference,
  createSynchronizable: createReference,
  synchronizableGetDirty: (reference: Reference) => reference.value,
  getStaticFeatureFlag: () => false,
  getUIRuntimeHolder: createReference,
  getUISchedulerHolder: createReference,
  loadUnpackersWithCode: ignoreCall,
  registerCustomSerializable: ignoreCall,
  runOnUISync: ignoreCall,
  scheduleOnUI: ignoreCall,
};

const reanimatedProxy = {
  getStaticFeatureFlag: () => false,
  getSettledUpdates: () => [],
  registerEventHandler: () => 0,
  unregisterEventHandler: ignoreCall,
  configureLayoutAnimationBatch: ignoreCall,
  setShouldAnimateExitingForTag: ignoreCall,
  setCSSEventHandler: ignoreCall,
  setViewStyle: ignoreCall,
  setDynamicFeatureFlag: ignoreCall,
  markNodeAsRemovable: ignoreCall,
  unmarkNodeAsRemovable: ignoreCall,
};

/** The modules of Worklets and Reanimated, which each install a JSI object. */
export function createWorkletModules(bridge: Bridge): NativeModules {
  function installProxy(name: string, proxy: object): boolean {
    bridge.installGlobal(name, bridge.rejectMissingMethods(name, proxy));
    return true;
  }
  return {
    WorkletsModule: bridge.wrapObject('WorkletsModule', {
      installTurboModule: () =>
        installProxy('__workletsModuleProxy', workletsProxy),
      start: () => true,
    }),
    ReanimatedModule: bridge.wrapObject('ReanimatedModule', {
      installTurboModule: () =>
        installProxy('__reanimatedModuleProxy', reanimatedProxy),
    }),
  };
}
