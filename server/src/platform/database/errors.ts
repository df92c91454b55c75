import pg from 'pg';

/** The database's own error, which Drizzle wraps in one of its own. */
export function databaseErrorOf(error: unknown): pg.DatabaseError | null {
  if (error instanceof pg.DatabaseError) return error;
  return error instanceof Error ? databaseErrorOf(error.cause) : null;
}

export function isUniqueViolation(error: unknown, constraint?: string): boolean {
  const cause = databaseErrorOf(error);
  return cause?.code === '23505' && (!constraint || cause.constraint === constraint);
}
