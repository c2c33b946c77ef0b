import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { Type } from 'class-transformer';
import { IsInt, Matches, Max, Min } from 'class-validator';

const KEY_PATTERN = /^[\w/-]{1,256}$/;
const KEY_PREFIX_PATTERN = /^[\w/-]{0,256}$/;
const MAX_PAGE_SIZE = 5000;

export class ObjectKeyDto {
  @ApiProperty({
    description: 'The key, with each slash encoded as %2F',
    pattern: KEY_PATTERN.source,
  })
  @Matches(KEY_PATTERN)
  key: string;
}

export class ListObjectsDto {
  @ApiPropertyOptional({
    description: 'Lists only the keys that start with it',
    type: 'string',
  })
  @Matches(KEY_PREFIX_PATTERN)
  prefix = '';

  @ApiPropertyOptional({
    description: 'The nextCursor of the previous page',
    type: 'string',
  })
  @Matches(KEY_PREFIX_PATTERN)
  cursor = '';

  @ApiPropertyOptional({
    description: 'The most keys in one page',
    type: 'integer',
    minimum: 1,
    maximum: MAX_PAGE_SIZE,
    default: MAX_PAGE_SIZE,
  })
  @Type(() => Number)
  @IsInt()
  @Min(1)
  @Max(MAX_PAGE_SIZE)
  limit = MAX_PAGE_SIZE;
}

export class ObjectPageDto {
  @ApiProperty({ description: 'Keys in ascending order', type: [String] })
  keys: string[];

  @ApiProperty({
    description: 'Null on the last page',
    type: 'string',
    nullable: true,
  })
  nextCursor: string | null;
}
