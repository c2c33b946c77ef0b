/** The directories of a simulated phone, as the app sees them. */
export const DEVICE_DIRECTORIES = {
  documentsDirectory: '/documents',
  cacheDirectory: '/cache',
};

export const DATABASE_DIRECTORY = '/';
