import { timingSafeEqual } from 'node:crypto';
import {
  Injectable,
  UnauthorizedException,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import type { Request } from 'express';
import { Environment } from '../config/environment';
import { getBearerToken, hashToken } from './tokens';

@Injectable()
export class RegistrationGuard implements CanActivate {
  constructor(private readonly environment: Environment) {}

  canActivate(context: ExecutionContext): boolean {
    const token = getBearerToken(context.switchToHttp().getRequest<Request>());
    if (
      !timingSafeEqual(
        hashToken(token),
        hashToken(this.environment.REGISTRATION_TOKEN),
      )
    ) {
      throw new UnauthorizedException('The registration token is wrong');
    }
    return true;
  }
}
