import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { takesPart, writeRefusal } from './access';

/** The same sender and client id always name the same message. */
export function messageIdOf(senderId: SQLWrapper | string, clientId: SQLWrapper | string): SQL {
  return sql`encode(substr(sha256(uuid_send(${senderId}::uuid) || uuid_send(${clientId}::uuid)), 1, 16), 'hex')::uuid`;
}

/**
 * Checks, numbers and stores any number of messages, and moves every counter that they touch.
 * Conversations are locked in id order and then totals in user order, so two of these never deadlock.
 * Each look-up is lateral, since the planner cannot know a batch's size and would choose joins badly.
 */
export function appendStatement(draftsJson: SQLWrapper | string, now: SQLWrapper | string): SQL {
  const sender = sql`draft."senderId"`;
  return sql`
    with judged as materialized (
      select draft.*, conversations.*,
        ${sender} = conversations.seeker_id as from_seeker,
        first.seq as first_seq,
        coalesce(first.sent_at, greatest(${now}::timestamptz, conversations.last_message_at)) as sent_at,
        case
          when first.seq is not null then null
          when conversations.seeker_id is null then 'not_found'
          when draft.type <> 'event' then ${writeRefusal(sender)}
        end as refusal
      from (
        select *, ${messageIdOf(sender, sql`draft."clientId"`)} as id
        from json_to_recordset(${draftsJson}::json) as draft(place int, "conversationId" uuid,
          "senderId" uuid, "clientId" uuid, type text, body text, meta jsonb, counts boolean)
        order by "conversationId", place
      ) draft
      left join lateral (
        select seeker_id, employer_id, institution_id, seeker_closed, employer_closed, last_message_at,
          last_seq, seeker_sent, employer_sent, seeker_read_seq, employer_read_seq, unread_seeker, unread_employer
        from conversations where conversations.id = draft."conversationId" and ${takesPart(sender)}
        for no key update
      ) conversations on true
      left join lateral (
        select seq, sent_at from messages where messages.id = draft.id limit 1
      ) first on true
    ),
    numbered as materialized (
      select *,
        last_seq + row_number() over running as seq,
        count(*) filter (where counts and from_seeker) over running as seeker_added,
        count(*) filter (where counts and not from_seeker) over running as employer_added,
        lead(place) over running is null as is_last
      from judged where refusal is null and first_seq is null
      window running as (partition by "conversationId" order by place rows unbounded preceding)
    ),
    inserted as (
      insert into messages
        (id, conversation_id, sender_id, client_id, sent_at, seq, seeker_sent, employer_sent, type, body, meta)
      select id, "conversationId", "senderId", "clientId", sent_at, seq,
        seeker_sent + seeker_added, employer_sent + employer_added, type, body, meta
      from numbered
    ),
    advanced as (
      update conversations set
        last_seq = numbered.seq,
        last_message_at = sent_at,
        changed_at = sent_at,
        seeker_sent = numbered.seeker_sent + seeker_added,
        employer_sent = numbered.employer_sent + employer_added,
        unread_seeker = numbered.unread_seeker + employer_added,
        unread_employer = numbered.unread_employer + seeker_added,
        employer_first_wrote_at = coalesce(employer_first_wrote_at, case when employer_added > 0 then sent_at end)
      from numbered where is_last and conversations.id = "conversationId"
    ),
    totalled as (
      insert into unread_totals (user_id, total, version)
      select case when from_seeker then employer_id else seeker_id end, count(*), count(*)
      from numbered where counts group by 1 order by 1
      on conflict (user_id) do update set
        total = unread_totals.total + excluded.total,
        version = unread_totals.version + excluded.version
      returning *
    )
    select
      (select json_agg(json_build_array(place, id, seq, date_part('epoch', sent_at),
          case when from_seeker then employer_id else seeker_id end,
          case when from_seeker then unread_employer + seeker_added else unread_seeker + employer_added end,
          case when from_seeker then employer_read_seq else seeker_read_seq end))
        from numbered) as stored,
      (select json_agg(json_build_array(place, id, first_seq, date_part('epoch', sent_at),
          case when from_seeker then employer_id else seeker_id end, refusal))
        from judged where refusal is not null or first_seq is not null) as others,
      (select json_agg(json_build_array(user_id, total, version)) from totalled) as totals`;
}
