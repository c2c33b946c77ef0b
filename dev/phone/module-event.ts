import type { CodegenTypes } from 'react-native';
import { createCallbackSchema, defineMethod } from './native-method';

/** `Spec`, with a ModuleEvent's `subscribe` in place of each event emitter. */
export type WithModuleEvents<Spec> = {
  [Key in keyof Spec]: Spec[Key] extends CodegenTypes.EventEmitter<void>
    ? ModuleEvent['subscribe']
    : Spec[Key];
};

/** An `EventEmitter<void>` property of a Turbo Module's specification. */
export class ModuleEvent {
  private readonly listeners = new Set<() => void>();

  readonly subscribe = defineMethod([createCallbackSchema<[]>()], listener => {
    this.listeners.add(listener);
    return { remove: (): void => void this.listeners.delete(listener) };
  });

  emit(): void {
    for (const listener of this.listeners) listener();
  }
}
