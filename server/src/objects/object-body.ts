import {
  BadRequestException,
  UnsupportedMediaTypeException,
} from '@nestjs/common';
import type { Request } from 'express';
import { assertBodySize, getContentLength } from '../common/body-size';

export const MAX_OBJECT_BYTES = 32 * 1024 * 1024;

export interface ObjectBody {
  /** 0 when the request has no Content-Length. */
  declaredSize: number;
  buffers: AsyncIterable<Buffer>;
}

/** Checks the headers. Nothing is read until `buffers` is iterated. */
export function openObjectBody(request: Request): ObjectBody {
  const encoding = request.get('content-encoding') ?? 'identity';
  if (encoding !== 'identity') {
    throw new UnsupportedMediaTypeException(
      `Content-Encoding ${encoding} is not supported`,
    );
  }
  const declaredSize = getContentLength(request);
  assertBodySize(declaredSize, MAX_OBJECT_BYTES);
  return { declaredSize, buffers: readBuffers(request) };
}

async function* readBuffers(request: Request): AsyncGenerator<Buffer> {
  // Destroying the request would close the socket before an error response is sent.
  const buffers: AsyncIterable<Buffer> = request.iterator({
    destroyOnReturn: false,
  });
  let size = 0;
  try {
    for await (const buffer of buffers) {
      size += buffer.length;
      assertBodySize(size, MAX_OBJECT_BYTES);
      yield buffer;
    }
  } catch (error) {
    throw request.readableAborted
      ? new BadRequestException(`The body was aborted after ${size} bytes`)
      : error;
  } finally {
    // A client reads the response only after it has sent the whole body.
    request.resume();
  }
  if (size === 0) throw new BadRequestException('The body is empty');
}
