import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { ImportedPhoto } from '@/domain/photo';
import { importPhoto } from '@/lib/photos/import-photo';
import type { NodeDevice } from '../node/node-device';

export async function importIllustration(
  device: NodeDevice,
  name: string,
): Promise<ImportedPhoto> {
  const { fileSystem } = device;
  const fileName = `${name}.jpg`;
  const devicePath = `${fileSystem.cacheDirectory}/${fileName}`;
  await fileSystem.writeBytes(
    devicePath,
    await readFile(path.join(__dirname, 'illustrations', fileName)),
  );
  const photo = await importPhoto(device, devicePath);
  await fileSystem.deletePath(devicePath);
  return photo;
}
