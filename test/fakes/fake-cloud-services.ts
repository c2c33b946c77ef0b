import type { Connectivity, SecureStorage } from '@/services/cloud';

export class FakeSecureStorage implements SecureStorage {
  readonly secrets = new Map<string, string>();

  async readSecret(name: string) {
    return this.secrets.get(name) ?? null;
  }

  async writeSecret(name: string, value: string) {
    this.secrets.set(name, value);
  }

  async deleteSecret(name: string) {
    this.secrets.delete(name);
  }
}

export class FakeConnectivity implements Connectivity {
  allowsLocalHttp = false;
  private readonly listeners = new Set<() => void>();

  subscribeToReconnect(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  reconnect() {
    this.listeners.forEach(listener => listener());
  }
}
