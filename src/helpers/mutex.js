/** Returns runExclusive(task), which starts `task` after every earlier task has settled. */
export function createMutex() {
  let lastTask = Promise.resolve();
  return function runExclusive(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
