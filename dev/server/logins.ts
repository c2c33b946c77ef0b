// For development and tests only. The server itself has no default for either.
export const DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgres://heartwood:heartwood@localhost:5432/postgres';

export const DEV_SETUP_CODE = 'heartwood-development-setup-code';

export const DEV_SERVER_PORT = 3000;
