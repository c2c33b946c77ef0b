import { pipeline } from 'node:stream/promises';
import {
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Put,
  Query,
  Req,
  Res,
} from '@nestjs/common';
import {
  ApiBody,
  ApiConsumes,
  ApiNoContentResponse,
  ApiNotFoundResponse,
  ApiOkResponse,
  ApiOperation,
  ApiPayloadTooLargeResponse,
  ApiResponse,
} from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { Account } from '../accounts/account.entity';
import {
  Authenticated,
  CurrentAccount,
} from '../accounts/authentication.decorators';
import { MAX_OBJECT_BYTES, openObjectBody } from './object-body';
import { ListObjectsDto, ObjectKeyDto, ObjectPageDto } from './object.dto';
import { ObjectsService } from './objects.service';

const BINARY_TYPE = 'application/octet-stream';
const BINARY_SCHEMA = { type: 'string', format: 'binary' };

@Controller('v1/objects')
@Authenticated()
export class ObjectsController {
  constructor(private readonly objectsService: ObjectsService) {}

  @Get()
  @ApiOperation({ summary: 'List the account’s keys' })
  @ApiOkResponse({ type: ObjectPageDto })
  listKeys(
    @CurrentAccount() account: Account,
    @Query() query: ListObjectsDto,
  ): Promise<ObjectPageDto> {
    return this.objectsService.listKeys(account.id, query);
  }

  @Get(':key')
  @ApiOperation({ summary: 'Read an object' })
  @ApiOkResponse({
    description: 'The stored bytes',
    content: { [BINARY_TYPE]: { schema: BINARY_SCHEMA } },
  })
  @ApiNotFoundResponse({ description: 'The account has no such object' })
  async readObject(
    @CurrentAccount() account: Account,
    @Param() { key }: ObjectKeyDto,
    @Res() response: Response,
  ): Promise<void> {
    const { size, chunks } = await this.objectsService.readObject(
      account.id,
      key,
    );
    response.type(BINARY_TYPE).setHeader('Content-Length', size);
    await pipeline(chunks, response).catch((error: unknown) => {
      // A client that disconnects is not a server error.
      if (!isPrematureClose(error)) throw error;
    });
  }

  @Put(':key')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Store an object, unless its key exists' })
  @ApiConsumes(BINARY_TYPE)
  @ApiBody({ schema: BINARY_SCHEMA })
  @ApiNoContentResponse({ description: 'An object with this key is stored' })
  @ApiPayloadTooLargeResponse({
    description: `The body exceeds ${MAX_OBJECT_BYTES} bytes`,
  })
  @ApiResponse({
    status: HttpStatus.INSUFFICIENT_STORAGE,
    description: 'The quota is full',
  })
  writeObject(
    @CurrentAccount() account: Account,
    @Param() { key }: ObjectKeyDto,
    @Req() request: Request,
  ): Promise<void> {
    return this.objectsService.writeObject(
      account,
      key,
      openObjectBody(request),
    );
  }

  @Delete(':key')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Delete an object' })
  @ApiNoContentResponse({ description: 'No object with this key is stored' })
  deleteObject(
    @CurrentAccount() account: Account,
    @Param() { key }: ObjectKeyDto,
  ): Promise<void> {
    return this.objectsService.deleteObject(account.id, key);
  }
}

function isPrematureClose(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === 'ERR_STREAM_PREMATURE_CLOSE'
  );
}
