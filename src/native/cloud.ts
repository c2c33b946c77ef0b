import NetInfo, {
  type NetInfoStateType,
} from '@react-native-community/netinfo';
import NativeICloudDrive from 'heartwood-native/src/NativeICloudDrive';
import { Platform } from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {
  Connectivity,
  ICloudDrive,
  SecureStorage,
} from '@/services/cloud';

/** Null on Android. */
export const iCloudDrive: ICloudDrive | null = NativeICloudDrive;

export const secureStorage: SecureStorage = {
  readSecret: async name => {
    const credentials = await getGenericPassword(getKeychainOptions(name));
    return credentials ? credentials.password : null;
  },
  writeSecret: async (name, value) => {
    const result = await setGenericPassword(name, value, {
      ...getKeychainOptions(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`the keychain did not store secret ${name}`);
  },
  deleteSecret: async name => {
    await resetGenericPassword(getKeychainOptions(name));
  },
};

// The default probes a Google address, and the app talks only to the user's own cloud.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  // Info.plist sets NSAllowsLocalNetworking. An Android release build refuses all cleartext.
  allowsLocalHttp: Platform.OS === 'ios',
  subscribeToReconnect: listener => {
    let previousType: NetInfoStateType | undefined;
    return NetInfo.addEventListener(({ type, isConnected }) => {
      // A change from mobile data to Wi-Fi counts: a server on the local network may now be reachable.
      const hasChanged = previousType !== undefined && previousType !== type;
      previousType = type;
      if (hasChanged && isConnected) listener();
    });
  },
};

function getKeychainOptions(name: string): { service: string } {
  return { service: `app.heartwood.${name}` };
}
