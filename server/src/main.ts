import { Logger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AppModule } from './app.module';
import { Environment } from './config/environment';
import { APP_OPTIONS, configureApp } from './configure-app';

async function startServer(): Promise<void> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule,
    APP_OPTIONS,
  );
  configureApp(app);
  // Otherwise Nest ends by sending itself the signal, which a container's first process ignores.
  app.enableShutdownHooks([], { useProcessExit: true });
  const { PORT, HOST } = app.get(Environment);
  await app.listen(PORT, HOST);
  new Logger('Server').log(`Listening at ${await app.getUrl()}`);
}

void startServer();
