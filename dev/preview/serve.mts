// Usage: tsx dev/preview/serve.mts [--build]
// With --build it serves one bundle, which loads much faster than separate modules.
// NODE_ENV=development keeps the warnings of React and the libraries in it.
import { build, createServer, preview } from 'vite';
import { PREVIEW_PORT } from './port';
import { createViteConfig } from './vite-config.mjs';

const config = createViteConfig(PREVIEW_PORT);

if (process.argv.includes('--build')) {
  await build({ ...config, mode: process.env.NODE_ENV, logLevel: 'error' });
  (await preview(config)).printUrls();
} else {
  const server = await createServer(config);
  await server.listen();
  server.printUrls();
}
