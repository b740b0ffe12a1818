type Queue = <T>(job: () => Promise<T>) => Promise<T>;

/** Runs jobs one at a time, in order. A failed job doesn't stop the next. */
export const createQueue = (): Queue => {
  let tail: Promise<unknown> = Promise.resolve();
  return job => {
    const result = tail.then(job);
    tail = result.catch(() => {});
    return result;
  };
};

/** Queues the job, unless a call of it is already waiting there. */
export const coalesced = (
  job: () => Promise<void>,
  queue: Queue = createQueue(),
): (() => Promise<void>) => {
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= queue(() => {
      waiting = null;
      return job();
    }));
};

export const succeeds = async (
  job: () => Promise<unknown>,
): Promise<boolean> => {
  try {
    await job();
    return true;
  } catch {
    return false;
  }
};
