import { plainToInstance, Type } from 'class-transformer';
import {
  IsIn,
  IsInt,
  IsOptional,
  IsString,
  Matches,
  Max,
  Min,
  validateSync,
  ValidateBy,
} from 'class-validator';

const MIN_TOKEN_LENGTH = 24;
const MIN_DISTINCT_CHARACTERS = 10;

function IsStrongToken(): PropertyDecorator {
  return ValidateBy({
    name: 'isStrongToken',
    validator: {
      validate: (value: unknown) =>
        typeof value === 'string' &&
        /^[!-~]+$/.test(value) &&
        value.length >= MIN_TOKEN_LENGTH &&
        new Set(value).size >= MIN_DISTINCT_CHARACTERS,
      defaultMessage: () =>
        `$property must be at least ${MIN_TOKEN_LENGTH} random ASCII characters without spaces, such as the output of "openssl rand -hex 16"`,
    },
  });
}

export class Environment {
  @Matches(/^postgres(ql)?:\/\//, {
    message: '$property must be a postgres:// URL',
  })
  DATABASE_URL: string;

  @IsStrongToken()
  REGISTRATION_TOKEN: string;

  @IsString()
  HOST = '127.0.0.1';

  @Type(() => Number)
  @IsInt()
  @Min(0)
  @Max(65535)
  PORT = 3000;

  @Type(() => Number)
  @IsInt()
  @Min(1)
  ACCOUNT_QUOTA_BYTES = 20_000_000_000;

  @Type(() => Number)
  @IsInt()
  @Min(1)
  REGISTRATIONS_PER_MINUTE = 5;

  @Type(() => Number)
  @IsInt()
  @Min(0)
  TRUSTED_PROXY_COUNT = 0;

  @Type(() => Number)
  @IsInt()
  @Min(1)
  IDLE_TIMEOUT_MS = 60_000;

  @IsOptional()
  @IsString()
  CORS_ORIGIN?: string;

  @IsIn(['error', 'warn', 'info', 'debug', 'silent'])
  LOG_LEVEL = 'info';
}

/** Throws one error that lists every invalid variable, without its value. */
export function parseEnvironment(
  variables: Record<string, unknown>,
): Environment {
  const environment = plainToInstance(Environment, variables, {
    exposeDefaultValues: true,
  });
  const problems = validateSync(environment, { whitelist: true }).flatMap(
    error => Object.values(error.constraints ?? {}),
  );
  if (problems.length > 0) {
    throw new Error(`The environment is invalid:\n- ${problems.join('\n- ')}`);
  }
  return environment;
}
