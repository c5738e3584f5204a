/** Gives a function that runs tasks one after another, so that a late one never loses to an early one. */
export function createTurns(): (task: () => Promise<void>) => Promise<void> {
  let last = Promise.resolve();
  return (task) => (last = last.then(task, task));
}
