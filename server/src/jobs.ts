import type { Context } from './context';
import type { Job } from './http/serve';

/** Repeats each job, never overlapping itself. The result stops them and awaits any under way. */
export function scheduleJobs(context: Context, jobs: Job[]): () => Promise<void> {
  const running = new Map<Job, Promise<void>>();
  const timers = jobs.map((job) =>
    setInterval(() => {
      if (running.has(job)) return;
      running.set(
        job,
        runJob(context, job).finally(() => running.delete(job)),
      );
    }, job.everyMs),
  );
  return async () => {
    timers.forEach(clearInterval);
    await Promise.all(running.values());
  };
}

/** A failed job is logged and tried again next time: a full disk must not stop the server. */
export async function runJob(context: Context, job: Job): Promise<void> {
  await job.run(context).catch(({ stack }: Error) => context.log.error({ stack }, 'A job failed'));
}
