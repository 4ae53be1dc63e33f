import { useRef, useState } from 'react';

export interface Task<Args extends unknown[]> {
  /** Resolves to whether the work succeeded. A call while one is under way does nothing. */
  run: (...args: Args) => Promise<boolean>;
  /** Runs again without waiting for a slow run, whose failure is then ignored. */
  restart: (...args: Args) => Promise<boolean>;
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
  const running = useRef<symbol | null>(null);
  const [state, setState] = useState({ busy: false, error: null as string | null });

  const restart = async (...args: Args): Promise<boolean> => {
    const attempt = Symbol();
    running.current = attempt;
    setState({ busy: true, error: null });
    let error: string | null = null;
    try {
      await work(...args);
    } catch (failure) {
      error = messageOf(failure);
    }
    if (running.current === attempt) {
      running.current = null;
      setState({ busy: false, error });
      if (error) onFailure?.(error);
    }
    return error === null;
  };

  return { run: async (...args) => !running.current && restart(...args), restart, ...state };
}
