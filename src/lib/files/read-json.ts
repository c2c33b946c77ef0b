import type { ZodType } from 'zod';
import type { FileSystem } from '@/services/file-system';

/** Returns null when the file is missing, and logs it too when the content does not match `schema`. */
export async function readJson<Value>(
  fileSystem: FileSystem,
  path: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  if (!(await fileSystem.getFileInfo(path))) return null;
  const text = new TextDecoder().decode(await fileSystem.readBytes(path));
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    console.error(error);
    return null;
  }
}
