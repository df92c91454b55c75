-- Data as release 0.1.0 wrote it. Never edit this: later releases must keep opening it.
insert into users (id, role, display_name, email, password_hash, created_at, last_active_at)
select id::uuid, role, name, email,
  '$argon2id$v=19$m=19456,t=2,p=1$l/WmJTVVXdyk2cZrt9q6CQ$ins6scbmPgqCY/ab9OJ4ASnYXLqE4IBCAZI2HGaBQp4',
  '2026-03-01Z', '2026-03-01Z'
from (values
  ('00000000-0000-4000-8000-000000000001', 'seeker', '林晓雨', 'seeker@example.com'),
  ('00000000-0000-4000-8000-000000000002', 'employer', '周明远', 'employer@example.com')
) as people (id, role, name, email);

insert into seekers (user_id, discipline, city, years_exp, salary_min, salary_max, status, visible, updated_at)
values ('00000000-0000-4000-8000-000000000001', 'music', '510100', 3, 8000, 12000, 'looking', true, '2026-03-01Z');

insert into institutions (id, name, credit_code, city, disciplines, licence_path, verify_state, created_at)
values ('00000000-0000-4000-8000-000000000003', '青禾音乐学校', '91350203M0001QKT19', '510100', '{music}',
  '00/licence.jpg', 'approved', '2026-03-01Z');

insert into members (user_id, institution_id, title, is_owner, joined_at)
values ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000003', '校长', true, '2026-03-01Z');

insert into jobs (id, institution_id, posted_by, title, discipline, type, city, salary_min, salary_max,
  description, requirements, headcount, state, created_at, updated_at, published_at)
values ('00000000-0000-4000-8000-000000000004', '00000000-0000-4000-8000-000000000003',
  '00000000-0000-4000-8000-000000000002', '钢琴老师', 'music', 'fullTime', '510100', 8000, 12000,
  '负责少儿一对一课程。', '音乐专业本科。', 1, 'open', '2026-03-01Z', '2026-03-01Z', '2026-03-01Z');

insert into conversations (id, seeker_id, employer_id, institution_id, job_id, started_by, last_seq,
  seeker_sent, unread_employer, created_at, last_message_at, changed_at)
values ('00000000-0000-4000-8000-000000000005', '00000000-0000-4000-8000-000000000001',
  '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000003',
  '00000000-0000-4000-8000-000000000004', 'seeker', 1, 1, 1, '2026-03-02Z', '2026-03-02Z', '2026-03-02Z');

insert into messages (id, conversation_id, sender_id, client_id, sent_at, seq, seeker_sent, employer_sent, type, body, meta)
values ('00000000-0000-4000-8000-000000000006', '00000000-0000-4000-8000-000000000005',
  '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000007', '2026-03-02Z', 1, 1, 0,
  'text', '您好，还在招人吗？', '{}');
