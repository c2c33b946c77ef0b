// Usage: tsx dev/preview/serve.mts [--build]
// With --build it serves a production bundle, for measuring speed.
import { build, createServer, preview } from 'vite';
import { PREVIEW_PORT } from './port';
import { createViteConfig } from './vite-config.mjs';

const config = createViteConfig(PREVIEW_PORT);

if (process.argv.includes('--build')) {
  await build(config);
  (await preview(config)).printUrls();
} else {
  const server = await createServer(config);
  await server.listen();
  server.printUrls();
}
