// Express middleware runs before Nest's guards, and interceptors run after them.
// Parsing here means that no body is read before its sender is authenticated.
import { promisify } from 'node:util';
import {
  HttpException,
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { json, type Request, type Response } from 'express';
import type { Observable } from 'rxjs';
import { assertBodySize, getContentLength } from './body-size';

const MAX_JSON_BYTES = 1024;

/** Nest logs any other error, and the message of a JSON error quotes the body. */
function toHttpException(error: unknown): unknown {
  return isParserError(error)
    ? new HttpException(`The body is unreadable: ${error.type}`, error.status)
    : error;
}

function isParserError(
  error: unknown,
): error is { type: string; status: number } {
  return (
    typeof error === 'object' &&
    error !== null &&
    'type' in error &&
    'status' in error
  );
}

@Injectable()
export class JsonBodyInterceptor implements NestInterceptor {
  async intercept(
    context: ExecutionContext,
    next: CallHandler,
  ): Promise<Observable<unknown>> {
    const request = context.switchToHttp().getRequest<Request>();
    const response = context.switchToHttp().getResponse<Response>();
    // The parser enforces the limit too, but answers only after it has drained the body.
    assertBodySize(getContentLength(request), MAX_JSON_BYTES);
    const parseBody = json({
      limit: MAX_JSON_BYTES,
      inflate: false,
      type: () => true,
    });
    await promisify(parseBody)(request, response).catch((error: unknown) => {
      throw toHttpException(error);
    });
    return next.handle();
  }
}
