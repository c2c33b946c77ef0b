import { decode, encode } from '@msgpack/msgpack';
import { CALL_CONTENT_TYPE, CALL_PATH, type CallResponse } from './protocol';

export async function callDevice(
  deviceId: string,
  service: string,
  method: string,
  args: unknown[],
): Promise<unknown> {
  const response = await fetch(CALL_PATH, {
    method: 'POST',
    headers: { 'content-type': CALL_CONTENT_TYPE },
    body: encode({ deviceId, service, method, args }),
  });
  const { result, error } = decode(
    await response.arrayBuffer(),
  ) as CallResponse;
  if (error)
    throw Object.assign(new Error(error.message), { code: error.code });
  // A decoded array is a view into the response. Callers expect a buffer of its own.
  return result instanceof Uint8Array ? result.slice() : result;
}

/** Returns an object whose `methods` run on the service of that name in host/devices.ts. */
export function createRemoteService<Service>(
  deviceId: string,
  service: string,
  methods: (keyof Service & string)[],
): Service {
  return Object.fromEntries(
    methods.map(method => [
      method,
      (...args: unknown[]) => callDevice(deviceId, service, method, args),
    ]),
  ) as Service;
}
