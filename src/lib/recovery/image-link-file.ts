// An image file's name does not say whose adjusted version or back it is. This file does, and outlives the database.
import { differenceBy, isEqual } from 'es-toolkit';
import { z } from 'zod';
import {
  imageLinkSchema,
  listImageLinks,
  type ImageLink,
} from '@/db/repositories/image-links';
import type { AppServices } from '../app-services';
import { readJson } from '../files/read-json';
import { writeJson } from '../files/write-json';
import { getPhotoPath } from '../photos/photo-files';
import {
  getDatabasePath,
  IMAGE_LINK_FILE_NAME,
  type FileServices,
} from './database-files';

/** Lists the database's links, and each earlier one whose image has a file but no row. */
export async function updateImageLinkFile(
  services: FileServices & Pick<AppServices, 'database'>,
): Promise<void> {
  const { database, fileSystem } = services;
  const previousLinks = await readImageLinkFile(services);
  const storedLinks = await database.read(listImageLinks);
  const foundLinks: ImageLink[] = [];
  for (const link of differenceBy(previousLinks, storedLinks, ({ id }) => id)) {
    const path = getPhotoPath(fileSystem, link.id, 'full');
    if (await fileSystem.getFileInfo(path)) foundLinks.push(link);
  }
  const links = [...storedLinks, ...foundLinks];
  if (isEqual(links, previousLinks)) return;
  const path = getDatabasePath(services, IMAGE_LINK_FILE_NAME);
  await writeJson(fileSystem, path, links);
}

export async function readImageLinkFile(
  services: FileServices,
): Promise<ImageLink[]> {
  const path = getDatabasePath(services, IMAGE_LINK_FILE_NAME);
  const schema = z.array(imageLinkSchema);
  return (await readJson(services.fileSystem, path, schema)) ?? [];
}
