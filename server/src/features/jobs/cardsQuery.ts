import type { JobCard } from '@art-jobs/contract/jobs/schemas';
import type { VerifyState } from '@art-jobs/contract/vocabulary';

type KeptNames =
  | 'id'
  | 'title'
  | 'discipline'
  | 'type'
  | 'city'
  | 'description'
  | 'requirements'
  | 'headcount'
  | 'address'
  | 'state'
  | 'verified'
  | 'application'
  | 'saved'
  | 'blocked';

export interface CardRow extends Pick<JobCard, KeptNames> {
  institution_id: string;
  posted_by: string;
  salary_min: number;
  salary_max: number;
  pay_note: string;
  created_ms: number;
  updated_ms: number;
  publishedMs: number | null;
  institution_name: string;
  institution_city: string;
  institution_disciplines: string;
  verify_state: VerifyState;
  /** Taken down, or its institution is suspended. */
  moderated: boolean;
  /** Null when nobody is left to answer; the next two then mean nothing. */
  recruiter_name: string | null;
  recruiter_title: string;
  last_active_ms: number;
  reply_rate: number | null;
  reply_minutes: number | null;
}

const epochMs = (column: string): string => `round(date_part('epoch', ${column}) * 1000)`;

/**
 * The `kept` column of `wanted`, a relation with a `job_id`, and each card as `seeker` sees it. Every
 * list of jobs ends here, so the columns are flat numbers and text, which cost far less than JSON and
 * timestamps. `offset 0` has each card looked up alone, however many rows the planner expects.
 */
export function cardsSql(wanted: string, kept: string, seeker: string, condition = 'true'): string {
  return `select ${kept}, card.* from ${wanted}, lateral (
    select j.id, j.institution_id, j.posted_by, j.title, j.discipline, j.type, j.city, j.salary_min,
      j.salary_max, j.description, j.requirements, j.headcount, j.address, j.pay_note, j.state,
      ${epochMs('j.created_at')} as created_ms, ${epochMs('j.updated_at')} as updated_ms,
      ${epochMs('j.published_at')} as "publishedMs",
      i.name as institution_name, i.city as institution_city, i.verify_state,
      array_to_string(i.disciplines, ' ') as institution_disciplines,
      i.verify_state = 'approved' and i.suspended_at is null and i.dissolved_at is null as verified,
      j.taken_down_at is not null or i.suspended_at is not null as moderated,
      u.display_name as recruiter_name, m.title as recruiter_title,
      ${epochMs('u.last_active_at')} as last_active_ms, f.percent as reply_rate, f.minutes as reply_minutes,
      (select json_build_object('id', a.id, 'state', a.state) from applications a
        where a.seeker_id = ${seeker} and a.job_id = j.id) as application,
      exists (select from saved_jobs s where s.seeker_id = ${seeker} and s.job_id = j.id) as saved,
      exists (select from blocks b where b.seeker_id = ${seeker} and b.institution_id = i.id) as blocked
    from jobs j
      join institutions i on i.id = j.institution_id
      left join members m on m.user_id = j.posted_by and m.institution_id = i.id
      left join users u on u.id = m.user_id and u.suspended_at is null
      left join reply_figures f on f.user_id = u.id
    where j.id = wanted.job_id and ${condition} offset 0) card`;
}

/** Takes job ids, the viewer and her institution. */
export const cardsByIdQuery = {
  name: 'job-cards',
  text: `${cardsSql(
    'unnest((select $1::uuid[])) with ordinality as wanted (job_id, place)',
    'place',
    '$2',
    '(j.published_at is not null or (i.id = $3 and j.deleted_at is null))',
  )} order by wanted.place`,
};
