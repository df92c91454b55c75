import type { QueryConfig } from 'pg';

/** Named values with their SQL types. A statement reads each as `given.name`. */
export type Terms = Record<string, [type: string, value: unknown]>;

const texts = new Map<string, string>();

/**
 * Written once per name and planned once per connection, since planning takes longer than running.
 * `offset 0` hides the values from the planner, which would find them worth a new plan each time.
 */
export function preparedStatement(name: string, terms: Terms, write: () => string): QueryConfig {
  if (!texts.has(name)) {
    const columns = Object.entries(terms).map(
      ([term, [type]], place) => `$${place + 1}::${type} as ${term}`,
    );
    const given = `(select ${columns.join()} offset 0) given`;
    texts.set(name, `select found.* from ${given}, lateral (${write()}) found`);
  }
  return { name, text: texts.get(name)!, values: Object.values(terms).map(([, value]) => value) };
}
