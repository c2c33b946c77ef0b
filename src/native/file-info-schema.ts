import { z } from 'zod';
import type { FileInfo } from '@/services/file-system';

// lstat returns numbers as strings, although its types say otherwise.
export const fileInfoSchema = z
  .object({
    filename: z.string(),
    size: z.coerce.number(),
    lastModified: z.coerce.number(),
    type: z.string(),
  })
  .transform((stat): FileInfo => ({
    name: stat.filename,
    size: stat.size,
    modifiedAt: stat.lastModified,
    isDirectory: stat.type === 'directory',
  }));
