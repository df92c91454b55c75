import { activityLevel } from '@art-jobs/contract/jobs/activity';
import { matchScore } from '@art-jobs/contract/jobs/match';
import type { JobCard, Recruiter } from '@art-jobs/contract/jobs/schemas';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';

type StoredCard = Omit<JobCard, 'recruiter' | 'match' | 'own'> & {
  recruiter: (Omit<Recruiter, 'lastActive'> & { lastActiveAt: string }) | null;
  /** Taken down, or its institution is suspended. */
  isWithheld: boolean;
};

const iso = (column: string): string =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

// Every list of jobs ends here, so it is one prepared statement. Each subselect is one lookup by key.
const cardsQuery = {
  name: 'job-cards',
  text: `
    select j.id, j.institution_id as "institutionId", j.posted_by as "postedBy", j.title,
      j.discipline, j.type, j.city, j.salary_min as "salaryMin", j.salary_max as "salaryMax",
      j.description, j.requirements, j.headcount, j.address, j.pay_note as "payNote", j.state,
      ${iso('j.created_at')} as "createdAt", ${iso('j.updated_at')} as "updatedAt",
      ${iso('j.published_at')} as "publishedAt",
      json_build_object('id', i.id, 'name', i.name, 'city', i.city, 'disciplines', i.disciplines,
        'verifyState', i.verify_state) as institution,
      i.verify_state = 'approved' and i.suspended_at is null and i.dissolved_at is null as verified,
      j.taken_down_at is not null or i.suspended_at is not null as "isWithheld",
      (select json_build_object('displayName', u.display_name, 'title', m.title,
          'lastActiveAt', u.last_active_at, 'replyRate', f.percent, 'replyMinutes', f.minutes)
        from members m join users u on u.id = m.user_id left join reply_figures f on f.user_id = u.id
        where m.user_id = j.posted_by and m.institution_id = i.id and u.suspended_at is null) as recruiter,
      (select json_build_object('id', a.id, 'state', a.state) from applications a
        where a.seeker_id = $2 and a.job_id = j.id) as application,
      exists (select from saved_jobs s where s.seeker_id = $2 and s.job_id = j.id) as saved,
      exists (select from blocks b where b.seeker_id = $2 and b.institution_id = i.id) as blocked
    from unnest((select $1::uuid[])) with ordinality as wanted (id, place)
      join jobs j on j.id = wanted.id
      join institutions i on i.id = j.institution_id
    where j.published_at is not null or (i.id = $3 and j.deleted_at is null)
    order by wanted.place`,
};

/** What is left of a withheld job in a list that someone keeps, such as her applications. */
const withheld = {
  state: 'closed',
  description: '',
  requirements: '',
  address: '',
  payNote: '',
  recruiter: null,
} as const;

export interface CardReading {
  card: JobCard;
  /** From this viewer; the institution's members and admins still read it in full. */
  isWithheld: boolean;
}

export async function readCardsWithStanding(
  { pool, clock }: Platform,
  viewer: Viewer | null,
  ids: string[],
  scoredAt = clock.now(),
): Promise<CardReading[]> {
  if (ids.length === 0) return [];
  const ownInstitutionId = viewer?.membership?.institutionId;
  const values = [ids, viewer?.userId, ownInstitutionId];
  const { rows } = await pool.query<StoredCard>({ ...cardsQuery, values });
  const now = clock.now();

  function describe({ lastActiveAt, ...facts }: NonNullable<StoredCard['recruiter']>): Recruiter {
    return { ...facts, lastActive: activityLevel(new Date(lastActiveAt), now) };
  }

  return rows.map(({ isWithheld, ...stored }) => {
    const card = Object.assign(stored, {
      recruiter: viewer && stored.recruiter && describe(stored.recruiter),
      match: viewer?.seeker ? matchScore(viewer.seeker, stored, scoredAt) : null,
      own: stored.institutionId === ownInstitutionId,
    });
    return isWithheld && !card.own && viewer?.role !== 'admin'
      ? { card: { ...card, ...withheld }, isWithheld: true }
      : { card, isWithheld: false };
  });
}

/** In the order of `ids`, without the drafts of other institutions. */
export async function readJobCards(
  platform: Platform,
  viewer: Viewer | null,
  ids: string[],
  scoredAt?: Date,
): Promise<JobCard[]> {
  return (await readCardsWithStanding(platform, viewer, ids, scoredAt)).map(({ card }) => card);
}
