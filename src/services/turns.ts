export type InTurn = <T>(job: () => Promise<T>) => Promise<T>;

/** Runs each job once the ones before it have settled. */
export function createTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
