import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '../accounts/accounts.module';
import { ObjectsController } from './objects.controller';
import { ObjectsService } from './objects.service';
import { StoredObject } from './stored-object.entity';

@Module({
  imports: [TypeOrmModule.forFeature([StoredObject]), AccountsModule],
  controllers: [ObjectsController],
  providers: [ObjectsService],
})
export class ObjectsModule {}
