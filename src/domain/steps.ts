/** A long computation that yields after each small step. `runInSlices` runs one. */
export type Steps<Result = void> = Generator<void, Result>;
