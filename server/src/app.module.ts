import { Module, ValidationPipe } from '@nestjs/common';
import { APP_PIPE } from '@nestjs/core';
import { LoggerModule } from 'nestjs-pino';
import { AccountsModule } from './accounts/accounts.module';
import { ConfigModule } from './config/config.module';
import { Environment } from './config/environment';
import { createLoggerOptions } from './config/logger-options';
import { DatabaseModule } from './database/database.module';
import { HealthModule } from './health/health.module';
import { ObjectsModule } from './objects/objects.module';

@Module({
  imports: [
    ConfigModule,
    LoggerModule.forRootAsync({
      inject: [Environment],
      useFactory: createLoggerOptions,
    }),
    DatabaseModule,
    AccountsModule,
    ObjectsModule,
    HealthModule,
  ],
  providers: [
    {
      provide: APP_PIPE,
      useValue: new ValidationPipe({ transform: true, whitelist: true }),
    },
  ],
})
export class AppModule {}
