import { ApiProperty } from '@nestjs/swagger';
import { Matches } from 'class-validator';

const ACCESS_TOKEN_PATTERN = /^[0-9a-f]{64}$/;

export class CreateAccountDto {
  @ApiProperty({
    description:
      '32 bytes in lower-case hexadecimal, derived by the phone from its recovery phrase',
    pattern: ACCESS_TOKEN_PATTERN.source,
  })
  @Matches(ACCESS_TOKEN_PATTERN)
  accessToken: string;
}

export class AccountDto {
  @ApiProperty({
    description: 'The total size of the stored objects',
    type: 'integer',
  })
  usedBytes: number;

  @ApiProperty({
    description: 'The most that the account may store',
    type: 'integer',
  })
  quotaBytes: number;
}
