/** A problem that the operator can fix. The command prints its message, without a stack. */
export class OperatorError extends Error {
  static because(problem: string, cause: unknown): OperatorError {
    // A host with several addresses fails with one error for each, and no message of its own.
    const first: unknown = cause instanceof AggregateError ? cause.errors[0] : cause;
    const reason = first instanceof Error ? first.message : String(first);
    return new OperatorError(`${problem}: ${reason}`, { cause });
  }
}
