// Usage: tsx dev/preview/serve.mts [--build]
// With --build it serves one bundle, which loads much faster than separate modules.
// NODE_ENV=development keeps the warnings of React and the libraries in it.
import { build, createServer, preview } from 'vite';
import { createTemplate } from './host/devices';
import { PREVIEW_PORT } from './port';
import { createViteConfig } from './vite-config.mjs';

/** These take longest. The build uses one core, so they are seeded meanwhile. */
const SLOW_SEED_NAMES = ['demo', 'large-story'];

const config = createViteConfig(PREVIEW_PORT);

if (process.argv.includes('--build')) {
  await Promise.all([
    build({ ...config, mode: process.env.NODE_ENV, logLevel: 'error' }),
    ...SLOW_SEED_NAMES.map(seedName => createTemplate(seedName)),
  ]);
  (await preview(config)).printUrls();
} else {
  const server = await createServer(config);
  await server.listen();
  server.printUrls();
}
