import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Put,
  Query,
  StreamableFile,
  UseInterceptors,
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
import { Account } from '../accounts/account.entity';
import {
  Authenticated,
  CurrentAccount,
} from '../accounts/authentication.decorators';
import {
  BinaryBodyInterceptor,
  MAX_OBJECT_BYTES,
} from '../common/body.interceptors';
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
  ): Promise<StreamableFile> {
    return new StreamableFile(
      await this.objectsService.readObject(account.id, key),
    );
  }

  @Put(':key')
  @HttpCode(HttpStatus.NO_CONTENT)
  @UseInterceptors(BinaryBodyInterceptor)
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
    @Body() content: Buffer | undefined,
  ): Promise<void> {
    return this.objectsService.writeObject(account.id, key, content);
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
