import {
  applyDecorators,
  createParamDecorator,
  UseGuards,
} from '@nestjs/common';
import {
  ApiBearerAuth,
  ApiTooManyRequestsResponse,
  ApiUnauthorizedResponse,
} from '@nestjs/swagger';
import { AccountGuard, type AuthenticatedRequest } from './account.guard';

/** Requires an account's access token, and documents that. */
export function Authenticated(): ReturnType<typeof applyDecorators> {
  return applyDecorators(
    UseGuards(AccountGuard),
    ApiBearerAuth('accessToken'),
    ApiUnauthorizedResponse({
      description: 'The access token matches no account',
    }),
    ApiTooManyRequestsResponse({
      description: 'Too many failed attempts from this address',
    }),
  );
}

export const CurrentAccount = createParamDecorator(
  (_data: unknown, context) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().account,
);
