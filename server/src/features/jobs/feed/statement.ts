import type { QueryConfig } from 'pg';

export type Bind = (value: unknown, type: string) => string;

const names = new Map<string, string>();

/** Planned afresh for its values, so that statistics can choose the index. */
export function plannedStatement(write: (bind: Bind) => string): QueryConfig {
  const values: unknown[] = [];
  return { text: write((value, type) => `$${values.push(value)}::${type}`), values };
}

/**
 * Planned once per connection, for statements that take longer to plan than to run. The subselects
 * hide the values from the planner, which would otherwise find them worth a new plan each time.
 */
export function preparedStatement(write: (bind: Bind) => string): QueryConfig {
  const values: unknown[] = [];
  const text = write((value, type) => `(select $${values.push(value)}::${type})::${type}`);
  if (!names.has(text)) names.set(text, `feed-${names.size}`);
  return { name: names.get(text), text, values };
}
