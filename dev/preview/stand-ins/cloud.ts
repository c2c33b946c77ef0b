import type { Connectivity, SecureStorage } from '@/services/cloud';

export function createBrowserSecureStorage(deviceId: string): SecureStorage {
  const getKey = (name: string): string => `${deviceId}:secret:${name}`;
  return {
    readSecret: name => Promise.resolve(localStorage.getItem(getKey(name))),
    writeSecret: (name, value) => {
      localStorage.setItem(getKey(name), value);
      return Promise.resolve();
    },
    deleteSecret: name => {
      localStorage.removeItem(getKey(name));
      return Promise.resolve();
    },
  };
}

export const browserConnectivity: Connectivity = {
  allowsLocalHttp: true,
  subscribeToReconnect: listener => {
    addEventListener('online', listener);
    return () => removeEventListener('online', listener);
  },
};
