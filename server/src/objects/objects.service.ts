import {
  BadRequestException,
  HttpException,
  HttpStatus,
  Injectable,
  NotFoundException,
  UnauthorizedException,
} from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository, type EntityManager } from 'typeorm';
import { Account } from '../accounts/account.entity';
import { Environment } from '../config/environment';
import type { ListObjectsDto, ObjectPageDto } from './object.dto';
import { StoredObject } from './stored-object.entity';

/** The rest of the quota is kept for batches, which carry the deletions that free space. */
const PHOTO_SHARE_OF_QUOTA = 0.95;
const BATCH_KEY_PREFIX = 'batches/';

@Injectable()
export class ObjectsService {
  constructor(
    @InjectRepository(StoredObject)
    private readonly objects: Repository<StoredObject>,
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

  async readObject(accountId: string, key: string): Promise<Buffer> {
    const object = await this.objects.findOneBy({ accountId, key });
    if (!object) throw new NotFoundException(`No object has key ${key}`);
    return object.content;
  }

  /** Objects are immutable: the first write of a key wins and is counted once. */
  async writeObject(
    accountId: string,
    key: string,
    content: Buffer | undefined,
  ): Promise<void> {
    if (!content?.length) throw new BadRequestException('The body is empty');
    await this.withLockedAccount(accountId, async (manager, account) => {
      if (await manager.existsBy(StoredObject, { accountId, key })) return;
      const usedBytes = account.usedBytes + content.length;
      if (usedBytes > this.getByteLimit(key)) {
        throw new HttpException(
          `Size ${content.length} exceeds the remaining quota`,
          HttpStatus.INSUFFICIENT_STORAGE,
        );
      }
      await manager.insert(StoredObject, {
        accountId,
        key,
        size: content.length,
        content,
      });
      await manager.update(Account, accountId, { usedBytes });
    });
  }

  async deleteObject(accountId: string, key: string): Promise<void> {
    await this.withLockedAccount(accountId, async (manager, account) => {
      const object = await manager.findOne(StoredObject, {
        select: { key: true, size: true },
        where: { accountId, key },
      });
      if (!object) return;
      await manager.delete(StoredObject, { accountId, key });
      await manager.update(Account, accountId, {
        usedBytes: account.usedBytes - object.size,
      });
    });
  }

  private getByteLimit(key: string): number {
    const share = key.startsWith(BATCH_KEY_PREFIX) ? 1 : PHOTO_SHARE_OF_QUOTA;
    return this.environment.ACCOUNT_QUOTA_BYTES * share;
  }

  /** The row lock serialises an account's writes across instances, so its quota holds. */
  private withLockedAccount(
    accountId: string,
    callback: (manager: EntityManager, account: Account) => Promise<void>,
  ): Promise<void> {
    return this.objects.manager.transaction(async manager => {
      const account = await manager.findOne(Account, {
        where: { id: accountId },
        lock: { mode: 'pessimistic_write' },
      });
      if (!account) throw new UnauthorizedException('The account was deleted');
      await callback(manager, account);
    });
  }
}
