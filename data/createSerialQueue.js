/** Returns `enqueue(task)`, which starts `task` once every earlier task has settled. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function enqueue(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
