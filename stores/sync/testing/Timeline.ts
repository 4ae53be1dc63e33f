import { setImmediate } from 'node:timers/promises';

interface Task {
  at: number;
  run: () => unknown;
}

/** Simulated time. Tasks run one at a time and in a fixed order, so a seed always plays alike. */
export class Timeline {
  private elapsed = 0;
  private tasks: Task[] = [];

  constructor(private readonly onAdvance: (ms: number) => void) {}

  after(ms: number, run: () => unknown): () => void {
    const task = { at: this.elapsed + Math.round(ms), run };
    this.tasks.splice(this.tasks.findLastIndex(({ at }) => at <= task.at) + 1, 0, task);
    return () => void (this.tasks = this.tasks.filter((other) => other !== task));
  }

  private moveTo(at: number): void {
    this.onAdvance(at - this.elapsed);
    this.elapsed = at;
  }

  async pass(ms: number): Promise<void> {
    const end = this.elapsed + ms;
    await setImmediate();
    while (this.tasks[0] && this.tasks[0].at <= end) {
      const [task] = this.tasks.splice(0, 1);
      this.moveTo(task.at);
      await task.run();
      await setImmediate();
    }
    this.moveTo(end);
  }

  /** Lets time pass until `work` has settled. */
  async until<Result>(work: Promise<Result>): Promise<Result> {
    let done = false;
    const finish = () => (done = true);
    work.then(finish, finish);
    await this.pass(0);
    while (!done) {
      if (!this.tasks[0]) throw new Error('Nothing is planned that could finish this');
      await this.pass(this.tasks[0].at - this.elapsed);
    }
    return work;
  }
}
