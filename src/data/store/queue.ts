/**
 * Runs jobs one at a time, in order. WatermelonDB's own queue starts a waiting writer from a timer,
 * and Android stops timers while another app is in front, so this one uses promises alone.
 */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
