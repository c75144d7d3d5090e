/** For native calls that can stay silent for ever instead of failing. */
export function withDeadline<Result>(limitMs: number, who: string, work: Promise<Result>) {
  return new Promise<Result>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`${who} did not answer`)), limitMs);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
