/** Returns a function that runs its tasks one at a time, in order. A rejected task does not stop later ones. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task: () => Promise<void>): Promise<void> {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
