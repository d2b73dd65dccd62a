export type Serial = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in the order given. A task that fails does not hold up the next. */
export function createSerial(): Serial {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Tasks that are waiting at the same time share one turn of `inTurn`, and run together. */
export function batchWaitingTasks(inTurn: Serial): Serial {
  let next: { started: Promise<void>; results: Promise<unknown>[] } | undefined;
  return (task) => {
    const results = next?.results ?? [];
    next ??= {
      results,
      started: new Promise((start, fail) => {
        const turn = async () => {
          next = undefined;
          start();
          await Promise.allSettled(results);
        };
        inTurn(turn).catch(fail);
      }),
    };
    const result = next.started.then(task);
    results.push(result);
    return result;
  };
}
