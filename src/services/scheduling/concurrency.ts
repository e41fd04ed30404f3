/** Like `Promise.all`, but a failure is thrown only after every promise has settled. */
export async function waitForAll(promises: readonly Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}

/** Runs `task` on every item, at most `concurrency` at a time, and then throws the first failure. */
export async function runConcurrently<T>(
  items: readonly T[],
  concurrency: number,
  task: (item: T) => Promise<unknown>,
): Promise<void> {
  const remaining = [...items].reverse();
  const errors: unknown[] = [];

  async function runWorker(): Promise<void> {
    for (let item = remaining.pop(); item !== undefined; item = remaining.pop()) {
      await task(item).catch((error: unknown) => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: concurrency }, runWorker));
  if (errors.length > 0) {
    throw errors[0];
  }
}
