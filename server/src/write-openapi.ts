import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from './app.module';

async function writeOpenApiFile(): Promise<void> {
  // Preview mode creates no provider, so neither a database nor an environment is needed.
  const app = await NestFactory.create(AppModule, {
    preview: true,
    logger: ['error'],
  });
  const scheme = { type: 'http', bearerFormat: 'opaque' } as const;
  const config = new DocumentBuilder()
    .setTitle('Heartwood server')
    .setDescription('Stores encrypted objects for the Heartwood app.')
    .setVersion('1')
    .addBearerAuth(
      { ...scheme, description: 'An account’s access token' },
      'accessToken',
    )
    .addBearerAuth(
      { ...scheme, description: 'The server’s REGISTRATION_TOKEN' },
      'registrationToken',
    )
    .build();
  const document = SwaggerModule.createDocument(app, config, {
    operationIdFactory: (_controller, method) => method,
  });
  await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
}

void writeOpenApiFile();
