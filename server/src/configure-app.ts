import type { NestApplicationOptions } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { Logger } from 'nestjs-pino';
import { forbidCaching } from './common/forbid-caching.middleware';
import { Environment } from './config/environment';

/** Routes read their own bodies, after authentication. */
export const APP_OPTIONS: NestApplicationOptions = {
  bodyParser: false,
  bufferLogs: true,
};

export function configureApp(app: NestExpressApplication): void {
  const environment = app.get(Environment);
  app.useLogger(app.get(Logger));
  app.disable('x-powered-by');
  app.use(forbidCaching);
  app.set('trust proxy', environment.TRUSTED_PROXY_COUNT);
  // Closes a connection that stalls in either direction.
  app.getHttpServer().setTimeout(environment.IDLE_TIMEOUT_MS);
  if (environment.CORS_ORIGIN)
    app.enableCors({ origin: environment.CORS_ORIGIN });
}
