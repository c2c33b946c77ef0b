/** A phone on which the app has never run. */
export function seedDevice(): Promise<void> {
  return Promise.resolve();
}
