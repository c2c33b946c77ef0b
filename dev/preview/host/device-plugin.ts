import { createReadStream } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { decode, encode } from '@msgpack/msgpack';
import type { Connect, Plugin } from 'vite';
import { z } from 'zod';
import { getErrorCode } from '@/domain/errors';
import { resolveDevicePath } from '../../node/file-system';
import {
  CALL_CONTENT_TYPE,
  CALL_PATH,
  FILE_PATH,
  type CallResponse,
} from '../protocol';
import { getDevice, getDeviceDirectory, launchDevice } from './devices';

const nameSchema = z.string().regex(/^[\w-]+$/);

const callSchema = z.object({
  deviceId: nameSchema,
  service: z.string(),
  method: z.string(),
  args: z.array(z.unknown()),
});

/** Lets the preview use the Node adapters: its SQLite, files and images are real. */
export function createDevicePlugin(): Plugin {
  const addRoutes = ({
    middlewares,
  }: {
    middlewares: Connect.Server;
  }): void => {
    middlewares.use(CALL_PATH, (request, response, next) => {
      // This content type needs a CORS preflight, which keeps other sites out.
      if (request.headers['content-type'] !== CALL_CONTENT_TYPE) {
        next();
        return;
      }
      handleCall(request, response).catch(next);
    });
    middlewares.use(FILE_PATH, serveFile);
  };
  return {
    name: 'heartwood-device',
    configureServer: addRoutes,
    configurePreviewServer: addRoutes,
  };
}

async function handleCall(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const call = callSchema.parse(decode(await buffer(request)));
  const body = await invokeMethod(call).then(
    (result): CallResponse => ({ result }),
    (error: unknown): CallResponse => ({
      error: { message: String(error), code: getErrorCode(error) },
    }),
  );
  response.end(encode(body));
}

async function invokeMethod({
  deviceId,
  service,
  method,
  args,
}: z.infer<typeof callSchema>): Promise<unknown> {
  if (service === 'host')
    return launchDevice(deviceId, nameSchema.parse(args[0]));
  const target = Reflect.get(getDevice(deviceId), service) as Record<
    string,
    (...args: unknown[]) => Promise<unknown>
  >;
  return target[method]?.(...args);
}

function serveFile(request: IncomingMessage, response: ServerResponse): void {
  const query = new URL(request.url ?? '', 'http://localhost').searchParams;
  const directory = getDeviceDirectory(nameSchema.parse(query.get('device')));
  createReadStream(resolveDevicePath(directory, query.get('path') ?? ''))
    .on('error', () => response.writeHead(404).end())
    .pipe(response);
}
