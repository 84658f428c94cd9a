type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Each task starts once the previous one has settled, whether it resolved or rejected. */
export function createSerialQueue(): EnqueueTask {
  let lastResult: Promise<unknown> = Promise.resolve();

  return task => {
    const result = lastResult.then(task, task);
    lastResult = result;
    return result;
  };
}
