export type WithLock = <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;

/** Locks that hold within one JavaScript runtime. */
export function createLocalLocks(): WithLock {
  const queues = new Map<string, Promise<unknown>>();
  return (name, work) => {
    const result = (queues.get(name) ?? Promise.resolve()).then(work);
    queues.set(
      name,
      result.catch(() => undefined),
    );
    return result;
  };
}
