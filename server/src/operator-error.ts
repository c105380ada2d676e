/** A problem that whoever runs the command can mend. Its message is printed as it stands. */
export class OperatorError extends Error {}

/** The innermost message, which names the cause without Drizzle's query and its parameters. */
export function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const inner: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return inner ? reasonOf(inner) : error.message;
}
