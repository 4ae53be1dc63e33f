import { useRef, useState } from 'react';

export interface Task<Args extends unknown[]> {
  /** Resolves to whether the work succeeded. A call while one is under way does nothing. */
  run: (...args: Args) => Promise<boolean>;
  busy: boolean;
  /** Why the last run failed. */
  error: string | null;
}

export function messageOf(error: unknown): string {
  return error instanceof Error && error.message
    ? error.message
    : 'Something went wrong. Try again.';
}

/** Work that a button starts: it runs once on a double tap, and keeps its failure to show. */
export function useTask<Args extends unknown[]>(
  work: (...args: Args) => unknown,
  onFailure?: (message: string) => void,
): Task<Args> {
  const running = useRef(false);
  const [state, setState] = useState<Omit<Task<Args>, 'run'>>({ busy: false, error: null });

  const run = async (...args: Args): Promise<boolean> => {
    if (running.current) return false;
    running.current = true;
    setState({ busy: true, error: null });
    let error: string | null = null;
    try {
      await work(...args);
    } catch (failure) {
      error = messageOf(failure);
      onFailure?.(error);
    }
    running.current = false;
    setState({ busy: false, error });
    return error === null;
  };

  return { run, ...state };
}
