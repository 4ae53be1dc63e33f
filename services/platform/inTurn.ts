/**
 * Never runs `task` twice at once. Calls that come during a run share one further run, and each
 * call settles only after a run that began later than it did.
 */
export function inTurn(task: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | null = null;
  let next: Promise<void> | null = null;
  const run = (): Promise<void> => {
    next = null;
    running = task().finally(() => (running = null));
    return running;
  };
  return () => next ?? (running ? (next = running.then(run, run)) : run());
}

/** `inTurn` for each subject by itself. */
export function inTurnPer<Subject extends object>(
  task: (subject: Subject) => Promise<void>,
): (subject: Subject) => Promise<void> {
  const runners = new WeakMap<Subject, () => Promise<void>>();
  return (subject) => {
    const runner = runners.get(subject) ?? inTurn(() => task(subject));
    runners.set(subject, runner);
    return runner();
  };
}

/** Runs at most `limit` of the tasks that it is given at once, in the order in which they came. */
export function atMost(limit: number): (task: () => Promise<void>) => Promise<void> {
  const waiting: (() => void)[] = [];
  let running = 0;
  return async (task) => {
    if (running < limit) running += 1;
    else await new Promise<void>((start) => waiting.push(start));
    try {
      await task();
    } finally {
      const next = waiting.shift();
      if (next) next();
      else running -= 1;
    }
  };
}
