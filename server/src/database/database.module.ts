import { Module, type OnModuleInit } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DataSource } from 'typeorm';
import { Environment } from '../config/environment';
import { createDataSourceOptions } from './data-source-options';

const MIGRATION_LOCK_ID = 1;

@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [Environment],
      useFactory: (environment: Environment) =>
        createDataSourceOptions(environment.DATABASE_URL),
    }),
  ],
})
export class DatabaseModule implements OnModuleInit {
  constructor(private readonly dataSource: DataSource) {}

  /** The lock makes instances that start together migrate one after the other. */
  async onModuleInit(): Promise<void> {
    await this.dataSource.transaction(async manager => {
      await manager.query('SELECT pg_advisory_xact_lock($1)', [
        MIGRATION_LOCK_ID,
      ]);
      await this.dataSource.runMigrations();
    });
  }
}
