import { subDays } from 'date-fns/subDays';
import { sql } from 'drizzle-orm';
import type { Platform } from '../../platform/platform';

const PERIOD_DAYS = 30;
const FEWEST_CHATS = 5;

/** Judges each recruiter by the chats that seekers began. One counts as unanswered after a day. */
export async function refreshReplyFigures({ db, clock }: Platform): Promise<void> {
  const daysAgo = (days: number): string => subDays(clock.now(), days).toISOString();
  await db.execute(sql`
    with fresh as (
      select employer_id as user_id,
        round(100.0 * count(employer_first_wrote_at) / count(*)) as percent,
        ceil(percentile_disc(0.5) within group (
          order by extract(epoch from employer_first_wrote_at - conversations.created_at)) / 60) as minutes
      from conversations join users on users.id = employer_id
      where started_by = 'seeker' and conversations.created_at > ${daysAgo(PERIOD_DAYS)}
        and (employer_first_wrote_at is not null or conversations.created_at <= ${daysAgo(1)})
      group by employer_id having count(*) >= ${FEWEST_CHATS}
    ),
    dropped as (
      delete from reply_figures where not exists (select from fresh where fresh.user_id = reply_figures.user_id)
    )
    insert into reply_figures (user_id, percent, minutes) select * from fresh
    on conflict (user_id) do update set percent = excluded.percent, minutes = excluded.minutes
    where (reply_figures.percent, reply_figures.minutes) is distinct from (excluded.percent, excluded.minutes)`);
}
