import { types } from 'node:util';
import { InvalidCallError, NativeError } from './native-method';

/** Libraries and test runners read these to detect a kind of object, and never call them. */
const PROBED_PROPERTY_NAMES = ['then', 'toJSON', '$$typeof', '__esModule'];

/** The global object of the JavaScript runtime that calls the fakes. */
export type RuntimeGlobal = typeof globalThis & {
  __rctDeviceEventEmitter?: { emit(name: string, body: unknown): void };
};

/**
 * Stands between one JavaScript runtime and the fakes, as JSI does: it copies results into
 * the runtime's realm, and delivers promises, callbacks and events in a later task.
 */
export class Bridge {
  private isClosed = false;
  private readonly closeListeners: (() => void)[] = [];

  constructor(
    private readonly runtimeGlobal: RuntimeGlobal,
    private readonly reportProblem: (message: string) => void,
  ) {}

  /** Reports each invalid call, even where JavaScript catches the error that it throws. */
  wrapObject(name: string, nativeObject: object): object {
    const members = Object.entries(nativeObject).map(
      ([key, member]: [string, unknown]): [string, unknown] => [
        key,
        typeof member === 'function'
          ? (...args: unknown[]) =>
              this.callMethod(`${name}.${key}`, () =>
                Reflect.apply(member, nativeObject, this.wrapCallbacks(args)),
              )
          : member,
      ],
    );
    return this.rejectMissingMethods(name, Object.fromEntries(members));
  }

  /** For an object that exchanges the runtime's own values, and so needs no copying. */
  rejectMissingMethods(name: string, nativeObject: object): object {
    return new Proxy(nativeObject, {
      get: (target, key): unknown => {
        if (key in target) return Reflect.get(target, key);
        if (typeof key === 'symbol' || PROBED_PROPERTY_NAMES.includes(key)) {
          return undefined;
        }
        return () =>
          this.callMethod(`${name}.${key}`, () => {
            throw new InvalidCallError('the method has no fake');
          });
      },
    });
  }

  /** Sets a global, as a library's `install` method does. */
  installGlobal(name: string, value: object): void {
    Object.assign(this.runtimeGlobal, { [name]: value });
  }

  emitDeviceEvent(eventName: string, body: unknown): void {
    this.scheduleTask(() =>
      this.runtimeGlobal.__rctDeviceEventEmitter?.emit(
        eventName,
        this.copyToRuntime(eventName, body),
      ),
    );
  }

  scheduleTask(task: () => void): void {
    setImmediate(() => this.runTask(task));
  }

  runTask(task: () => void): void {
    if (this.isClosed) return;
    try {
      task();
    } catch (error) {
      this.reportProblem(`uncaught exception: ${describeError(error)}`);
    }
  }

  addCloseListener(listener: () => void): void {
    this.closeListeners.push(listener);
  }

  /** Ends the runtime as a killed process ends: nothing pending reaches it. */
  close(): void {
    this.isClosed = true;
    for (const listener of this.closeListeners.splice(0)) listener();
  }

  copyToRuntime(name: string, value: unknown): unknown {
    const { Array, Object, Uint8Array } = this.runtimeGlobal;
    if (typeof value !== 'object' || value === null) return value;
    if (Array.isArray(value)) {
      return Array.from(value, item => this.copyToRuntime(name, item));
    }
    if (types.isArrayBuffer(value)) {
      return new Uint8Array(new Uint8Array(value)).buffer;
    }
    if (types.isPromise(value)) return this.copyPromise(name, value);
    const entries = Object.entries(value);
    if (entries.some(([, member]) => typeof member === 'function')) {
      return this.wrapObject(`${name}()`, value);
    }
    return Object.fromEntries(
      entries.map(([key, member]) => [key, this.copyToRuntime(name, member)]),
    );
  }

  private callMethod(name: string, method: () => unknown): unknown {
    try {
      return this.copyToRuntime(name, method());
    } catch (error) {
      throw this.copyError(name, error);
    }
  }

  private wrapCallbacks(args: unknown[]): unknown[] {
    return args.map(argument =>
      typeof argument === 'function'
        ? (...results: unknown[]) =>
            this.scheduleTask(() => {
              const copies = results.map(result =>
                this.copyToRuntime('callback', result),
              );
              Reflect.apply(argument, undefined, copies);
            })
        : argument,
    );
  }

  private copyPromise(name: string, promise: Promise<unknown>): unknown {
    return new this.runtimeGlobal.Promise((resolve, reject) => {
      promise.then(
        result =>
          this.scheduleTask(() => resolve(this.copyToRuntime(name, result))),
        (error: unknown) =>
          this.scheduleTask(() => reject(this.copyError(name, error))),
      );
    });
  }

  private copyError(name: string, error: unknown): Error {
    if (error instanceof NativeError) {
      return Object.assign(new this.runtimeGlobal.Error(error.message), {
        code: error.code,
      });
    }
    const message =
      error instanceof InvalidCallError
        ? `invalid call to ${name}: ${error.message}`
        : `the fake of ${name} failed: ${describeError(error)}`;
    if (!this.isClosed) this.reportProblem(message);
    return new this.runtimeGlobal.Error(message);
  }
}

export function describeError(error: unknown): string {
  return (types.isNativeError(error) && error.stack) || String(error);
}
