// How the page calls the Node adapters in the preview's server.
export const CALL_PATH = '/device/call';
export const FILE_PATH = '/device/file';
export const CALL_CONTENT_TYPE = 'application/msgpack';

export interface CallResponse {
  result?: unknown;
  error?: { message: string; code: unknown };
}
