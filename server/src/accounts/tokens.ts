import { createHash } from 'node:crypto';
import type { Request } from 'express';

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns an empty string when the request has no bearer token. */
export function getBearerToken(request: Request): string {
  return /^Bearer (.+)$/i.exec(request.get('authorization') ?? '')?.[1] ?? '';
}
