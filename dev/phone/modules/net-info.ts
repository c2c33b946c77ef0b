import { z } from 'zod';
import type { NetInfoSpec } from '../library-specs';
import {
  defineAsyncMethod,
  defineNoOp,
  EVENT_EMITTER_METHODS,
} from '../native-method';
import type { PhoneContext } from '../phone-context';

type ConnectionType = 'wifi' | 'cellular' | 'none';

export class FakeNetInfo {
  private type: ConnectionType = 'wifi';

  constructor(private readonly phone: PhoneContext) {}

  readonly module: NetInfoSpec = {
    ...EVENT_EMITTER_METHODS,
    configure: defineNoOp([z.unknown()]),
    getCurrentState: defineAsyncMethod([z.string().optional()], () =>
      this.getState(),
    ),
  };

  setConnectionType(type: ConnectionType): void {
    this.type = type;
    this.phone
      .getBridge()
      .emitDeviceEvent('netInfo.networkStatusDidChange', this.getState());
  }

  /** Only Android reports reachability. Without it, the library's JavaScript probes a URL. */
  private getState(): object {
    const isConnected = this.type !== 'none';
    return {
      type: this.type,
      isConnected,
      details: isConnected ? { isConnectionExpensive: false } : null,
      ...(this.phone.platform === 'android' && {
        isInternetReachable: isConnected,
      }),
    };
  }
}
