export type Enqueue = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that runs tasks one at a time, in order. A rejection affects only its caller. */
export function createQueue(): Enqueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
