import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '../accounts/accounts.module';
import { ChunksService } from './chunks.service';
import { ObjectsController } from './objects.controller';
import { ObjectsService } from './objects.service';
import { StoredObject } from './stored-object.entity';
import { UploadsService } from './uploads.service';

@Module({
  imports: [TypeOrmModule.forFeature([StoredObject]), AccountsModule],
  controllers: [ObjectsController],
  providers: [ObjectsService, ChunksService, UploadsService],
})
export class ObjectsModule {}
