/** A problem that whoever runs the server can fix. The command prints it without a stack. */
export class OperatorError extends Error {}

/** Says which setting or file a failure is about. */
export function blame(subject: string, error: unknown): OperatorError {
  if (error instanceof OperatorError) return error;
  const { message, code } = error as NodeJS.ErrnoException;
  return new OperatorError(`${subject}: ${message || code}`, { cause: error });
}
