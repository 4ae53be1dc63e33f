import { UPLOAD_BYTES } from '@club-scoreboard/core';

import { Refusal } from '../Refusal';

const MOST_WAITING_BYTES = 3 * UPLOAD_BYTES;

let last: Promise<unknown> = Promise.resolve();
let waitingBytes = 0;

/** A process works on one import at a time and lets few wait, which caps the memory that they take. */
export async function inTurn<Result>(work: () => Promise<Result>, bytes = 0): Promise<Result> {
  if (waitingBytes + bytes > MOST_WAITING_BYTES) {
    throw new Refusal(
      'rate_limited',
      'The server is busy with other files. Try again in a minute.',
    );
  }
  waitingBytes += bytes;
  const done = last.then(work).finally(() => (waitingBytes -= bytes));
  const forget = (): void => undefined;
  last = done.then(forget, forget);
  return done;
}
