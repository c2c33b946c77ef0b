import {
  HttpException,
  HttpStatus,
  Injectable,
  NotFoundException,
  UnauthorizedException,
} from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { Account } from '../accounts/account.entity';
import { Environment } from '../config/environment';
import { ChunksService } from './chunks.service';
import type { ObjectBody } from './object-body';
import type { ListObjectsDto, ObjectPageDto } from './object.dto';
import { StoredObject } from './stored-object.entity';
import { UploadsService } from './uploads.service';

/** The rest of the quota is kept for batches, which carry the deletions that free space. */
const PHOTO_SHARE_OF_QUOTA = 0.95;
const BATCH_KEY_PREFIX = 'batches/';

@Injectable()
export class ObjectsService {
  constructor(
    @InjectRepository(StoredObject)
    private readonly objects: Repository<StoredObject>,
    private readonly chunksService: ChunksService,
    private readonly uploadsService: UploadsService,
    private readonly environment: Environment,
  ) {}

  async listKeys(
    accountId: string,
    { prefix, cursor, limit }: ListObjectsDto,
  ): Promise<ObjectPageDto> {
    const rows = await this.objects
      .createQueryBuilder('object')
      .select('object.key', 'key')
      .where('object.accountId = :accountId', { accountId })
      .andWhere('starts_with(object.key, :prefix) AND object.key > :cursor', {
        prefix,
        cursor,
      })
      .orderBy('object.key')
      .limit(limit + 1)
      .getRawMany<{ key: string }>();
    const keys = rows.slice(0, limit).map(({ key }) => key);
    return {
      keys,
      nextCursor: rows.length > limit ? (keys.at(-1) ?? null) : null,
    };
  }

  async readObject(
    accountId: string,
    key: string,
  ): Promise<{ size: number; chunks: AsyncIterable<Buffer> }> {
    const object = await this.objects.findOneBy({ accountId, key });
    if (!object) throw new NotFoundException(`No object has key ${key}`);
    return { size: object.size, chunks: this.chunksService.readChunks(object) };
  }

  /** Objects are immutable: the first complete write of a key wins and is counted once. */
  async writeObject(
    { id: accountId, usedBytes }: Account,
    key: string,
    { declaredSize, buffers }: ObjectBody,
  ): Promise<void> {
    const byteLimit = this.getByteLimit(key);
    const isStored =
      usedBytes + declaredSize <= byteLimit &&
      (await this.uploadsService.storeObject({
        accountId,
        key,
        byteLimit,
        buffers,
      }));
    if (isStored || (await this.objects.existsBy({ accountId, key }))) return;
    if (!(await this.objects.manager.existsBy(Account, { id: accountId }))) {
      throw new UnauthorizedException('The account was deleted');
    }
    throw new HttpException(
      `The object would take the account past ${byteLimit} bytes`,
      HttpStatus.INSUFFICIENT_STORAGE,
    );
  }

  async deleteObject(accountId: string, key: string): Promise<void> {
    await this.objects.manager.transaction(async manager => {
      // Every write locks the account before its objects, which rules out a deadlock.
      const account = await manager.findOne(Account, {
        where: { id: accountId },
        lock: { mode: 'for_no_key_update' },
      });
      if (!account) throw new UnauthorizedException('The account was deleted');
      const object = await manager.findOneBy(StoredObject, { accountId, key });
      if (!object) return;
      await manager.delete(StoredObject, object.id);
      await manager.update(Account, accountId, {
        usedBytes: account.usedBytes - object.size,
      });
    });
  }

  private getByteLimit(key: string): number {
    const share = key.startsWith(BATCH_KEY_PREFIX) ? 1 : PHOTO_SHARE_OF_QUOTA;
    return Math.floor(this.environment.ACCOUNT_QUOTA_BYTES * share);
  }
}
