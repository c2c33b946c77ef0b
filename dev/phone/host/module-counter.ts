import type { RuntimeGlobal } from '../bridge';

type Factory = (...args: unknown[]) => void;
type Define = (factory: Factory, moduleId: number, ...rest: unknown[]) => void;

/** Returns a list that gains the id of each module that Metro evaluates in `runtimeGlobal`. */
export function recordEvaluatedModules(runtimeGlobal: RuntimeGlobal): number[] {
  const moduleIds: number[] = [];
  let defineModule: Define | undefined;

  const defineRecordedModule: Define = (factory, moduleId, ...rest) => {
    const recordedFactory: Factory = (...args) => {
      moduleIds.push(moduleId);
      factory(...args);
    };
    defineModule?.(recordedFactory, moduleId, ...rest);
  };
  // The bundle's prelude assigns `__d`, and each module then calls it.
  Object.defineProperty(runtimeGlobal, '__d', {
    get: () => defineRecordedModule,
    set: (define: Define) => {
      defineModule = define;
    },
  });
  return moduleIds;
}
