const FILE_URI_PREFIX = 'file://';

export function toFileUri(path: string): string {
  return FILE_URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_URI_PREFIX.length));
}
