import { midpoint } from '@art-jobs/contract/jobs/pay';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { payTallies, type listings } from './tables';

export const WHOLE_COUNTRY = 'country';

export type PaidListing = Pick<
  typeof listings.$inferSelect,
  'discipline' | 'type' | 'city' | 'salaryMin' | 'salaryMax'
>;
export type PayPoint = Omit<typeof payTallies.$inferSelect, 'institutions'>;

function median(figures: number[]): number {
  const sorted = figures.toSorted((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2;
}

/** What one institution adds to the charts: a figure for each kind of job, by city and nationwide. */
export function payPointsOf(listed: PaidListing[]): PayPoint[] {
  const kinds = new Map<string, { kind: Omit<PayPoint, 'pay'>; midpoints: number[] }>();
  for (const listing of listed) {
    const { discipline, type } = listing;
    for (const area of [listing.city, WHOLE_COUNTRY]) {
      const key = `${discipline} ${type} ${area}`;
      const entry = kinds.get(key) ?? { kind: { discipline, type, area }, midpoints: [] };
      entry.midpoints.push(midpoint(listing));
      kinds.set(key, entry);
    }
  }
  return [...kinds.values()].map(({ kind, midpoints }) => ({
    ...kind,
    pay: Math.round(median(midpoints)),
  }));
}

const keyOf = ({ discipline, type, area, pay }: PayPoint): string =>
  `${discipline} ${type} ${area} ${pay}`;

function missingFrom(points: PayPoint[], others: PayPoint[]): PayPoint[] {
  const kept = new Set(others.map(keyOf));
  return points.filter((point) => !kept.has(keyOf(point)));
}

/** Moves one institution's figures, given all its listings before and after a change. */
export async function retally(
  tx: Queryable,
  before: PaidListing[],
  after: PaidListing[],
): Promise<void> {
  const [old, current] = [payPointsOf(before), payPointsOf(after)];
  const changes = [
    ...missingFrom(old, current).map((point) => ({ ...point, institutions: -1 })),
    ...missingFrom(current, old).map((point) => ({ ...point, institutions: 1 })),
  ];
  if (changes.length === 0) return;
  const { discipline, type, area, pay, institutions } = payTallies;
  const tallies = await tx
    .insert(payTallies)
    // Institutions share these rows, and locking them in one order rules out a deadlock.
    .values(changes.sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1)))
    .onConflictDoUpdate({
      target: [discipline, type, area, pay],
      set: { institutions: sql`${institutions} + excluded.institutions` },
    })
    .returning();
  const emptied = tallies
    .filter((tally) => tally.institutions === 0)
    .map((tally) =>
      and(
        eq(discipline, tally.discipline),
        eq(type, tally.type),
        eq(area, tally.area),
        eq(pay, tally.pay),
      ),
    );
  if (emptied.length > 0) await tx.delete(payTallies).where(or(...emptied));
}
