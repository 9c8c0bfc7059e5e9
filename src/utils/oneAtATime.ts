export type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs the tasks that it is given in order, each after the last has settled. */
export function oneAtATime(): InTurn {
  let last: Promise<unknown> = Promise.resolve();

  return task => {
    const result = last.then(task, task);
    last = result;
    return result;
  };
}
