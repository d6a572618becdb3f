/** Returns a function that runs tasks in order, also after one has rejected. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return function enqueueTask(task) {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
