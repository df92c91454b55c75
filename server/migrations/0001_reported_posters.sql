-- A job's report now stores the poster, where it used to look her up.
UPDATE "reports" SET "subject_user_id" = "users"."id"
FROM "jobs" JOIN "users" ON "users"."id" = "jobs"."posted_by"
WHERE "reports"."target_type" = 'job' AND "jobs"."id" = "reports"."target_id";
