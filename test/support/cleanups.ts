const cleanups: (() => unknown)[] = [];

/** Runs `cleanup` after the current test, in reverse order of registration. */
export function addCleanup(cleanup: () => unknown) {
  cleanups.unshift(cleanup);
}

export async function runCleanups() {
  for (const cleanup of cleanups.splice(0)) await cleanup();
}
