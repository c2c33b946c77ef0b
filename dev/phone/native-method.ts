import { z } from 'zod';

/** A call that the native side would refuse, crash on, or silently misread. */
export class InvalidCallError extends Error {}

/** A failure that the native side reports. JavaScript receives its `code`. */
export class NativeError extends Error {
  constructor(
    readonly code: string | number,
    message: string,
  ) {
    super(message);
  }
}

type ArgumentSchemas = [] | [z.ZodType, ...z.ZodType[]];
type Inputs<Schemas> = { [Index in keyof Schemas]: z.input<Schemas[Index]> };
type Outputs<Schemas extends ArgumentSchemas> = z.output<
  z.ZodTuple<Schemas, null>
>;

/** Defines a synchronous native method, with one schema for each argument. */
export function defineMethod<Schemas extends ArgumentSchemas, Result>(
  schemas: Schemas,
  implementation: (...args: Outputs<Schemas>) => Result,
): (...args: Inputs<Schemas>) => Result {
  const parseArguments = createArgumentParser(schemas);
  return (...args) => implementation(...parseArguments(args));
}

/** Defines a native method that returns a promise. An error of `implementation` rejects it. */
export function defineAsyncMethod<Schemas extends ArgumentSchemas, Result>(
  schemas: Schemas,
  implementation: (...args: Outputs<Schemas>) => Result | Promise<Result>,
): (...args: Inputs<Schemas>) => Promise<Result> {
  const parseArguments = createArgumentParser(schemas);
  return (...args) => {
    const parsedArgs = parseArguments(args);
    return new Promise(resolve => resolve(implementation(...parsedArgs)));
  };
}

/** Defines a native method whose effect the fake does not model. */
export function defineNoOp<Schemas extends ArgumentSchemas>(
  schemas: Schemas,
): (...args: Inputs<Schemas>) => void {
  return defineMethod(schemas, () => undefined);
}

function createArgumentParser<Schemas extends ArgumentSchemas>(
  schemas: Schemas,
): (args: unknown) => Outputs<Schemas> {
  const tupleSchema = z.function({ input: schemas }).def.input;
  return args => {
    const result = z.safeParse(tupleSchema, args);
    if (result.success) return result.data;
    throw new InvalidCallError(z.prettifyError(result.error));
  };
}

export const pathSchema = z
  .string()
  .startsWith('/', 'expected an absolute path');

export const fileUriSchema = z
  .string()
  .regex(/^file:\/\/\/\S+$/, 'expected a percent-encoded file URI');

export function createCallbackSchema<Args extends unknown[]>(): z.ZodType<
  (...args: Args) => void,
  (...args: Args) => void
> {
  return z.custom(value => typeof value === 'function', 'expected a function');
}

/** The methods that NativeEventEmitter calls on its module. */
export const EVENT_EMITTER_METHODS = {
  addListener: defineNoOp([z.string()]),
  removeListeners: defineNoOp([z.int()]),
};
