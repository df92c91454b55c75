import type { Parsed } from '@art-jobs/contract/api';
import type { InstitutionSummary } from '@art-jobs/contract/institutions/summary';
import { creditCode } from '@art-jobs/contract/fields';
import type { Page } from '@art-jobs/contract/paging';
import { searchWords } from '@art-jobs/contract/typed';
import { and, asc, eq, sql, type SQL } from 'drizzle-orm';
import { pastCursor, toPage } from '../../platform/http/cursor';
import type { Platform } from '../../platform/platform';
import { summaryColumns } from './read';
import { isApprovedInstitution } from './standing';
import { institutions } from './tables';

/** The whole credit code, or every word somewhere in the name. */
export function institutionMatches(query: string): SQL | undefined {
  const code = creditCode.safeParse(query).data;
  // An English name can have 18 letters, but a code starts with digits.
  if (code && /\d{6}/.test(code)) return eq(institutions.creditCode, code);
  const name = institutions.foldedName;
  // The index finds the names with all of a word's characters, and knows which ones are common.
  return and(
    ...searchWords(query).map(
      (word) => sql`string_to_array(${name}, null) @> string_to_array(${word}, null)
        and strpos(${name}, ${word}) > 0`,
    ),
  );
}

export async function searchInstitutions(
  { db }: Platform,
  { q, cursor, limit }: Parsed<'GET /institutions', 'query'>,
): Promise<Page<InstitutionSummary>> {
  const past = pastCursor(cursor, [institutions.createdAt, institutions.id], 'oldestFirst');
  const rows = await db
    .select({ summary: summaryColumns, createdAt: institutions.createdAt })
    .from(institutions)
    .where(and(isApprovedInstitution, institutionMatches(q), past))
    .orderBy(asc(institutions.createdAt), asc(institutions.id))
    .limit(limit + 1);
  const page = toPage(rows, limit, ({ createdAt, summary }) => [createdAt, summary.id]);
  return { ...page, items: page.items.map(({ summary }) => summary) };
}
