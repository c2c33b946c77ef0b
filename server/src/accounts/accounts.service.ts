import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { Environment } from '../config/environment';
import type { AccountDto } from './account.dto';
import { Account } from './account.entity';
import { hashToken } from './tokens';

@Injectable()
export class AccountsService {
  constructor(
    @InjectRepository(Account) private readonly accounts: Repository<Account>,
    private readonly environment: Environment,
  ) {}

  /** Repeating it is harmless, so a phone can retry after a lost response. */
  async createAccount(accessToken: string): Promise<void> {
    await this.accounts
      .createQueryBuilder()
      .insert()
      .values({ tokenHash: hashToken(accessToken) })
      .orIgnore()
      .execute();
  }

  findAccount(accessToken: string): Promise<Account | null> {
    return this.accounts.findOneBy({ tokenHash: hashToken(accessToken) });
  }

  getUsage(account: Account): AccountDto {
    return {
      usedBytes: account.usedBytes,
      quotaBytes: this.environment.ACCOUNT_QUOTA_BYTES,
    };
  }

  async deleteAccount(account: Account): Promise<void> {
    await this.accounts.delete(account.id);
  }
}
