// The entry point of the TypeORM command line.
import { DataSource } from 'typeorm';
import { createDataSourceOptions } from './data-source-options';

export default new DataSource(
  createDataSourceOptions(process.env.DATABASE_URL),
);
