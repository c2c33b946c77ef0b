// Express middleware runs before Nest's guards, and interceptors run after them.
// Parsing here means that no body is read before its sender is authenticated.
import { promisify } from 'node:util';
import {
  HttpException,
  Injectable,
  PayloadTooLargeException,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { json, raw, type Request, type Response } from 'express';
import type { Observable } from 'rxjs';

export const MAX_OBJECT_BYTES = 32 * 1024 * 1024;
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

abstract class BodyInterceptor implements NestInterceptor {
  protected abstract readonly limit: number;
  protected abstract readonly createParser: typeof raw;

  async intercept(
    context: ExecutionContext,
    next: CallHandler,
  ): Promise<Observable<unknown>> {
    const request = context.switchToHttp().getRequest<Request>();
    const response = context.switchToHttp().getResponse<Response>();
    // The parser enforces the limit too, but answers only after it has drained the body.
    const contentLength = Number(request.get('content-length'));
    if (contentLength > this.limit) {
      throw new PayloadTooLargeException(
        `Content-Length ${contentLength} exceeds ${this.limit}`,
      );
    }
    const parseBody = this.createParser({
      limit: this.limit,
      inflate: false,
      type: () => true,
    });
    await promisify(parseBody)(request, response).catch((error: unknown) => {
      throw toHttpException(error);
    });
    return next.handle();
  }
}

@Injectable()
export class JsonBodyInterceptor extends BodyInterceptor {
  protected readonly limit = MAX_JSON_BYTES;
  protected readonly createParser = json;
}

@Injectable()
export class BinaryBodyInterceptor extends BodyInterceptor {
  protected readonly limit = MAX_OBJECT_BYTES;
  protected readonly createParser = raw;
}
