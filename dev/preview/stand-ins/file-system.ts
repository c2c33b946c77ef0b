import type { FileSystem } from '@/services/file-system';
import { DEVICE_DIRECTORIES } from '../../device-directories';
import { FILE_PATH } from '../protocol';
import { createRemoteService } from '../remote-device';

export function createRemoteFileSystem(deviceId: string): FileSystem {
  return {
    ...createRemoteService<FileSystem>(deviceId, 'fileSystem', [
      'getFileInfo',
      'listDirectory',
      'createDirectory',
      'readBytes',
      'readRange',
      'writeBytes',
      'appendBytes',
      'appendFile',
      'copyFile',
      'moveFile',
      'deletePath',
      'computeSha256',
      'getFreeByteCount',
    ]),
    ...DEVICE_DIRECTORIES,
    toUri: path =>
      `${FILE_PATH}?${new URLSearchParams({ device: deviceId, path }).toString()}`,
  };
}
