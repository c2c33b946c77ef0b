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
  app.enableShutdownHooks();
  const { PORT, HOST } = app.get(Environment);
  await app.listen(PORT, HOST);
}

void startServer();
