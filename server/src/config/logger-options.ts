import type { Params } from 'nestjs-pino';
import type { Environment } from './environment';

/** Lists what is logged, so that no header, body or query parameter of a failed SQL statement is. */
export function createLoggerOptions(environment: Environment): Params {
  return {
    pinoHttp: {
      level: environment.LOG_LEVEL,
      serializers: {
        req: ({ id, method, url }: Record<string, unknown>) => ({
          id,
          method,
          url,
        }),
        res: ({ statusCode }: Record<string, unknown>) => ({ statusCode }),
        err: ({ type, message, stack }: Record<string, unknown>) => ({
          type,
          message,
          stack,
        }),
      },
    },
  };
}
