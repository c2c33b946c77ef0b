import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  UseGuards,
  UseInterceptors,
} from '@nestjs/common';
import {
  ApiBearerAuth,
  ApiNoContentResponse,
  ApiOkResponse,
  ApiOperation,
  ApiTooManyRequestsResponse,
  ApiUnauthorizedResponse,
} from '@nestjs/swagger';
import { ThrottlerGuard } from '@nestjs/throttler';
import { JsonBodyInterceptor } from '../common/json-body.interceptor';
import { AccountDto, CreateAccountDto } from './account.dto';
import { Account } from './account.entity';
import { AccountsService } from './accounts.service';
import { Authenticated, CurrentAccount } from './authentication.decorators';
import { RegistrationGuard } from './registration.guard';

@Controller('v1')
export class AccountsController {
  constructor(private readonly accountsService: AccountsService) {}

  @Post('accounts')
  @HttpCode(HttpStatus.NO_CONTENT)
  @UseGuards(ThrottlerGuard, RegistrationGuard)
  @UseInterceptors(JsonBodyInterceptor)
  @ApiBearerAuth('registrationToken')
  @ApiOperation({ summary: 'Create an account' })
  @ApiNoContentResponse({ description: 'The account exists' })
  @ApiUnauthorizedResponse({ description: 'The registration token is wrong' })
  @ApiTooManyRequestsResponse({
    description: 'Too many attempts from this address',
  })
  createAccount(@Body() { accessToken }: CreateAccountDto): Promise<void> {
    return this.accountsService.createAccount(accessToken);
  }

  @Get('account')
  @Authenticated()
  @ApiOperation({ summary: 'Read the storage that the account uses' })
  @ApiOkResponse({ type: AccountDto })
  getAccount(@CurrentAccount() account: Account): AccountDto {
    return this.accountsService.getUsage(account);
  }

  @Delete('account')
  @HttpCode(HttpStatus.NO_CONTENT)
  @Authenticated()
  @ApiOperation({ summary: 'Delete the account and all of its objects' })
  @ApiNoContentResponse({ description: 'The account is deleted' })
  deleteAccount(@CurrentAccount() account: Account): Promise<void> {
    return this.accountsService.deleteAccount(account);
  }
}
