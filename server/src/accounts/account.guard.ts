import {
  Inject,
  Injectable,
  UnauthorizedException,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import {
  minutes,
  ThrottlerException,
  ThrottlerStorage,
} from '@nestjs/throttler';
import type { Request } from 'express';
import type { Account } from './account.entity';
import { AccountsService } from './accounts.service';
import { getBearerToken } from './tokens';

const MAX_FAILURES_PER_MINUTE = 10;
const THROTTLER_NAME = 'failedAuthentication';

export type AuthenticatedRequest = Request & { account: Account };

/**
 * Only failures are throttled, so one phone with a wrong phrase cannot lock out
 * the others behind the same address.
 */
@Injectable()
export class AccountGuard implements CanActivate {
  constructor(
    private readonly accountsService: AccountsService,
    @Inject(ThrottlerStorage)
    private readonly throttlerStorage: ThrottlerStorage,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const account = await this.accountsService.findAccount(
      getBearerToken(request),
    );
    if (account) {
      request.account = account;
      return true;
    }

    const { isBlocked } = await this.throttlerStorage.increment(
      `${THROTTLER_NAME}:${request.ip ?? ''}`,
      minutes(1),
      MAX_FAILURES_PER_MINUTE,
      minutes(1),
      THROTTLER_NAME,
    );
    throw isBlocked
      ? new ThrottlerException()
      : new UnauthorizedException('The access token matches no account');
  }
}
