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
