import { PayloadTooLargeException } from '@nestjs/common';
import type { Request } from 'express';

/** Returns 0 when the request declares no length. */
export function getContentLength(request: Request): number {
  return Number(request.get('content-length') ?? 0);
}

export function assertBodySize(size: number, maxSize: number): void {
  if (size > maxSize) {
    throw new PayloadTooLargeException(`Body size ${size} exceeds ${maxSize}`);
  }
}
