/** Reports the completed share of a long task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Lets pending renders and touches run between the steps of a long task. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; later tasks still run.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
