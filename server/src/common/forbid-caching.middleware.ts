import type { NextFunction, Request, Response } from 'express';

/** A phone's HTTP cache would keep objects on disk, and could answer with a stale listing. */
export function forbidCaching(
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}
