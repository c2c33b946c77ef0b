/** A long computation that yields after each small step. `runInSlices` runs one. */
export type Steps<Result = void> = Generator<void, Result>;

/** Runs `steps` to the end without pausing. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** `flatMap` with one step for each item. */
export function* flatMapInSteps<Item, Result>(
  items: Iterable<Item>,
  mapItem: (item: Item) => Result[],
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(...mapItem(item));
    yield;
  }
  return results;
}
