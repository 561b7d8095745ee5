export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one after another. A failure goes to its own caller and does not hold up the rest. */
export function createTaskQueue(): TaskQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

/**
 * Runs `pass` one at a time. Calls made before a pass starts share it, so each call resolves after a pass that
 * saw everything that came before the call.
 */
export function onePassAtATime(pass: () => Promise<void>): () => Promise<void> {
  const enqueue = createTaskQueue();
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= enqueue(() => {
      waiting = null;
      return pass();
    }));
}

/** Keeps something outside the database, such as notifications or calendar events, in step with the records. */
export type Reconciler = {
  /** Starts following changes to the records and settings, and returns a function that stops. */
  watch: () => () => void;
  /** Runs a pass now. It never rejects: what failed is tried again by the next pass. */
  reconcile: () => Promise<void>;
};
