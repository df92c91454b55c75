CREATE TABLE "one_time_codes" (
	"phone" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"tries" integer NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "one_time_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"previous_token_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash"),
	CONSTRAINT "sessions_previousTokenHash_unique" UNIQUE("previous_token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"phone" text,
	"email" text,
	"password_hash" text,
	"avatar_path" text,
	"notifications" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_active_at" timestamp (3) with time zone NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"institution_id" uuid NOT NULL,
	"seeker_id" uuid NOT NULL,
	"state" text NOT NULL,
	"salary_min" integer NOT NULL,
	"salary_max" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "daily_candidates" (
	"institution_id" uuid NOT NULL,
	"seeker_id" uuid NOT NULL,
	"day" date NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "daily_candidates_institution_id_day_seeker_id_pk" PRIMARY KEY("institution_id","day","seeker_id")
);
--> statement-breakpoint
CREATE TABLE "contact_details" (
	"message_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"value" text NOT NULL,
	CONSTRAINT "contact_details_message_id_user_id_pk" PRIMARY KEY("message_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seeker_id" uuid NOT NULL,
	"employer_id" uuid NOT NULL,
	"institution_id" uuid NOT NULL,
	"job_id" uuid,
	"started_by" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"resume_sent_at" timestamp (3) with time zone,
	"employer_first_wrote_at" timestamp (3) with time zone,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"seeker_sent" integer DEFAULT 0 NOT NULL,
	"employer_sent" integer DEFAULT 0 NOT NULL,
	"seeker_read_seq" integer DEFAULT 0 NOT NULL,
	"employer_read_seq" integer DEFAULT 0 NOT NULL,
	"unread_seeker" integer DEFAULT 0 NOT NULL,
	"unread_employer" integer DEFAULT 0 NOT NULL,
	"seeker_pinned" boolean DEFAULT false NOT NULL,
	"employer_pinned" boolean DEFAULT false NOT NULL,
	"seeker_muted" boolean DEFAULT false NOT NULL,
	"employer_muted" boolean DEFAULT false NOT NULL,
	"seeker_closed" boolean DEFAULT false NOT NULL,
	"employer_closed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "conversations_once" UNIQUE NULLS NOT DISTINCT("seeker_id","institution_id","employer_id","job_id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "interviews" (
	"message_id" uuid PRIMARY KEY NOT NULL,
	"conversation_id" uuid NOT NULL,
	"seeker_id" uuid NOT NULL,
	"employer_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"seq" integer NOT NULL,
	"seeker_sent" integer NOT NULL,
	"employer_sent" integer NOT NULL,
	"type" text NOT NULL,
	"body" text NOT NULL,
	"meta" jsonb NOT NULL,
	CONSTRAINT "messages_conversation_id_seq_pk" PRIMARY KEY("conversation_id","seq"),
	CONSTRAINT "messages_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "reply_figures" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"percent" integer NOT NULL,
	"minutes" integer
);
--> statement-breakpoint
CREATE TABLE "saved_replies" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"seeker" text[],
	"employer" text[]
);
--> statement-breakpoint
CREATE TABLE "unread_totals" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"total" integer NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "consultant_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"institution_id" uuid NOT NULL,
	"requested_by" uuid NOT NULL,
	"note" text NOT NULL,
	"state" text NOT NULL,
	"consultant_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shortlist_entries" (
	"request_id" uuid NOT NULL,
	"seeker_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "shortlist_entries_request_id_seeker_id_pk" PRIMARY KEY("request_id","seeker_id")
);
--> statement-breakpoint
CREATE TABLE "pending_purges" (
	"user_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "colleague_invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "colleague_invites_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "held_credit_codes" (
	"credit_code" text NOT NULL,
	"institution_id" uuid NOT NULL,
	CONSTRAINT "held_credit_codes_credit_code_institution_id_pk" PRIMARY KEY("credit_code","institution_id")
);
--> statement-breakpoint
CREATE TABLE "institutions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"folded_name" text DEFAULT '' NOT NULL,
	"credit_code" text NOT NULL,
	"city" text NOT NULL,
	"disciplines" text[] NOT NULL,
	"licence_path" text NOT NULL,
	"verify_state" text NOT NULL,
	"reject_reason" text,
	"reviewed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"dissolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "members" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"institution_id" uuid NOT NULL,
	"title" text NOT NULL,
	"is_owner" boolean NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shown_submissions" (
	"admin_id" uuid NOT NULL,
	"institution_id" uuid NOT NULL,
	"version" integer NOT NULL,
	CONSTRAINT "shown_submissions_admin_id_institution_id_pk" PRIMARY KEY("admin_id","institution_id")
);
--> statement-breakpoint
CREATE TABLE "submissions" (
	"institution_id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"name" text NOT NULL,
	"credit_code" text NOT NULL,
	"licence_path" text NOT NULL,
	"state" text NOT NULL,
	"reject_reason" text,
	"is_correction" boolean DEFAULT false NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"posted_by" uuid NOT NULL,
	"client_id" uuid,
	"title" text NOT NULL,
	"discipline" text NOT NULL,
	"type" text NOT NULL,
	"city" text NOT NULL,
	"salary_min" integer NOT NULL,
	"salary_max" integer NOT NULL,
	"description" text NOT NULL,
	"requirements" text NOT NULL,
	"headcount" integer NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"pay_note" text DEFAULT '' NOT NULL,
	"state" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"published_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"taken_down_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"job_id" uuid PRIMARY KEY NOT NULL,
	"institution_id" uuid NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"salary_min" integer NOT NULL,
	"salary_max" integer NOT NULL,
	"discipline" text NOT NULL,
	"type" text NOT NULL,
	"city" text NOT NULL,
	"search_text" text NOT NULL,
	"search_keys" integer[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pay_tallies" (
	"discipline" text NOT NULL,
	"type" text NOT NULL,
	"area" text NOT NULL,
	"pay" integer NOT NULL,
	"institutions" integer NOT NULL,
	CONSTRAINT "pay_tallies_discipline_type_area_pay_pk" PRIMARY KEY("discipline","type","area","pay")
);
--> statement-breakpoint
CREATE TABLE "saved_jobs" (
	"seeker_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saved_jobs_seeker_id_job_id_pk" PRIMARY KEY("seeker_id","job_id")
);
--> statement-breakpoint
CREATE TABLE "learning_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"cover_path" text NOT NULL,
	"body" text NOT NULL,
	"video_path" text,
	"discipline" text,
	"publish_date" date NOT NULL,
	CONSTRAINT "learning_items_one_a_day" UNIQUE("publish_date")
);
--> statement-breakpoint
CREATE TABLE "learning_reads" (
	"user_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"read_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "learning_reads_user_id_item_id_pk" PRIMARY KEY("user_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "loose_files" (
	"key" text PRIMARY KEY NOT NULL,
	"remove_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"path" text PRIMARY KEY NOT NULL,
	"thumb_path" text NOT NULL,
	"owner_id" uuid,
	"kind" text NOT NULL,
	"bytes" integer NOT NULL,
	"thumb_bytes" integer NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"check_at" timestamp (3) with time zone DEFAULT '2000-01-01T00:00:00.000Z' NOT NULL,
	CONSTRAINT "media_thumbPath_unique" UNIQUE("thumb_path")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"subject_user_id" uuid,
	"institution_id" uuid,
	"category" text DEFAULT 'other' NOT NULL,
	"reason" text NOT NULL,
	"evidence" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"state" text NOT NULL,
	"action" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"subject_user_id" uuid,
	"label" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"seeker_id" uuid NOT NULL,
	"institution_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_seeker_id_institution_id_pk" PRIMARY KEY("seeker_id","institution_id")
);
--> statement-breakpoint
CREATE TABLE "experiences" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seeker_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"org" text NOT NULL,
	"title" text NOT NULL,
	"start" date NOT NULL,
	"end" date
);
--> statement-breakpoint
CREATE TABLE "named_blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seeker_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key" text NOT NULL,
	"institution_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "named_blocks_seekerId_key_unique" UNIQUE("seeker_id","key")
);
--> statement-breakpoint
CREATE TABLE "seekers" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"discipline" text NOT NULL,
	"city" text NOT NULL,
	"years_exp" integer NOT NULL,
	"salary_min" integer NOT NULL,
	"salary_max" integer NOT NULL,
	"status" text NOT NULL,
	"bio" text DEFAULT '' NOT NULL,
	"visible" boolean NOT NULL,
	"hidden_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"share_token" text,
	"search_text" text DEFAULT '' NOT NULL,
	"search_keys" integer[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "seekers_shareToken_unique" UNIQUE("share_token")
);
--> statement-breakpoint
CREATE TABLE "works" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seeker_id" uuid NOT NULL,
	"media_path" text NOT NULL,
	"caption" text NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "works_mediaPath_unique" UNIQUE("media_path")
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"body" text NOT NULL,
	"state" text NOT NULL,
	"reply" text,
	"replied_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "task_schedule" (
	"name" text PRIMARY KEY NOT NULL,
	"due_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "one_time_links" ADD CONSTRAINT "one_time_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_candidates" ADD CONSTRAINT "daily_candidates_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_candidates" ADD CONSTRAINT "daily_candidates_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contact_details" ADD CONSTRAINT "contact_details_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interviews" ADD CONSTRAINT "interviews_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reply_figures" ADD CONSTRAINT "reply_figures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_replies" ADD CONSTRAINT "saved_replies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consultant_requests" ADD CONSTRAINT "consultant_requests_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consultant_requests" ADD CONSTRAINT "consultant_requests_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consultant_requests" ADD CONSTRAINT "consultant_requests_requested_by_users_id_fk" FOREIGN KEY ("requested_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consultant_requests" ADD CONSTRAINT "consultant_requests_consultant_id_users_id_fk" FOREIGN KEY ("consultant_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shortlist_entries" ADD CONSTRAINT "shortlist_entries_request_id_consultant_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."consultant_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shortlist_entries" ADD CONSTRAINT "shortlist_entries_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "colleague_invites" ADD CONSTRAINT "colleague_invites_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "held_credit_codes" ADD CONSTRAINT "held_credit_codes_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shown_submissions" ADD CONSTRAINT "shown_submissions_admin_id_users_id_fk" FOREIGN KEY ("admin_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shown_submissions" ADD CONSTRAINT "shown_submissions_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_jobs" ADD CONSTRAINT "saved_jobs_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_jobs" ADD CONSTRAINT "saved_jobs_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "learning_reads" ADD CONSTRAINT "learning_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "learning_reads" ADD CONSTRAINT "learning_reads_item_id_learning_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."learning_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_subject_user_id_users_id_fk" FOREIGN KEY ("subject_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_log" ADD CONSTRAINT "staff_log_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_log" ADD CONSTRAINT "staff_log_subject_user_id_users_id_fk" FOREIGN KEY ("subject_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "experiences" ADD CONSTRAINT "experiences_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "named_blocks" ADD CONSTRAINT "named_blocks_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "named_blocks" ADD CONSTRAINT "named_blocks_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seekers" ADD CONSTRAINT "seekers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "works" ADD CONSTRAINT "works_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "works" ADD CONSTRAINT "works_media_path_media_path_fk" FOREIGN KEY ("media_path") REFERENCES "public"."media"("path") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_role_index" ON "users" USING btree ("role");--> statement-breakpoint
CREATE UNIQUE INDEX "applications_once" ON "applications" USING btree ("seeker_id","job_id");--> statement-breakpoint
CREATE INDEX "applications_seeker_id_institution_id_index" ON "applications" USING btree ("seeker_id","institution_id");--> statement-breakpoint
CREATE INDEX "applications_of_seeker" ON "applications" USING btree ("seeker_id","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_of_job" ON "applications" USING btree ("job_id","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_unopened" ON "applications" USING btree ("institution_id") WHERE state = 'sent';--> statement-breakpoint
CREATE INDEX "daily_candidates_seeker_id_index" ON "daily_candidates" USING btree ("seeker_id");--> statement-breakpoint
CREATE INDEX "daily_candidates_day_index" ON "daily_candidates" USING btree ("day");--> statement-breakpoint
CREATE INDEX "contact_details_user_id_index" ON "contact_details" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "conversations_seeker_inbox" ON "conversations" USING btree ("seeker_id","seeker_pinned","last_message_at");--> statement-breakpoint
CREATE INDEX "conversations_employer_inbox" ON "conversations" USING btree ("employer_id","employer_pinned","last_message_at");--> statement-breakpoint
CREATE INDEX "devices_token_index" ON "devices" USING btree ("token");--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "interviews_conversation_id_at_index" ON "interviews" USING btree ("conversation_id","at");--> statement-breakpoint
CREATE INDEX "interviews_seeker_id_at_index" ON "interviews" USING btree ("seeker_id","at");--> statement-breakpoint
CREATE INDEX "interviews_employer_id_at_index" ON "interviews" USING btree ("employer_id","at");--> statement-breakpoint
CREATE INDEX "messages_cards" ON "messages" USING btree ("conversation_id","type","seq") WHERE type <> 'text';--> statement-breakpoint
CREATE INDEX "messages_images" ON "messages" USING btree ((meta ->> 'mediaPath')) WHERE type = 'image';--> statement-breakpoint
CREATE INDEX "consultant_requests_institution_id_created_at_id_index" ON "consultant_requests" USING btree ("institution_id","created_at","id");--> statement-breakpoint
CREATE INDEX "consultant_requests_state_created_at_id_index" ON "consultant_requests" USING btree ("state","created_at","id");--> statement-breakpoint
CREATE INDEX "consultant_requests_consultant_id_state_created_at_index" ON "consultant_requests" USING btree ("consultant_id","state","created_at");--> statement-breakpoint
CREATE INDEX "consultant_requests_requested_by_index" ON "consultant_requests" USING btree ("requested_by");--> statement-breakpoint
CREATE INDEX "consultant_requests_job_id_index" ON "consultant_requests" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "shortlist_entries_seeker_id_index" ON "shortlist_entries" USING btree ("seeker_id");--> statement-breakpoint
CREATE INDEX "colleague_invites_institution_id_index" ON "colleague_invites" USING btree ("institution_id");--> statement-breakpoint
CREATE UNIQUE INDEX "institutions_approved_code" ON "institutions" USING btree ("credit_code") WHERE verify_state = 'approved' and dissolved_at is null;--> statement-breakpoint
CREATE INDEX "institutions_created_at_id_index" ON "institutions" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "institutions_name_characters" ON "institutions" USING gin (string_to_array(folded_name, null)) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "institutions_name_key" ON "institutions" USING btree (translate(folded_name, ' -', ''));--> statement-breakpoint
CREATE INDEX "institutions_licence_path_index" ON "institutions" USING btree ("licence_path");--> statement-breakpoint
CREATE INDEX "members_institution_id_joined_at_user_id_index" ON "members" USING btree ("institution_id","joined_at","user_id");--> statement-breakpoint
CREATE INDEX "submissions_state_submitted_at_institution_id_index" ON "submissions" USING btree ("state","submitted_at","institution_id");--> statement-breakpoint
CREATE INDEX "submissions_submitted_at_institution_id_index" ON "submissions" USING btree ("submitted_at","institution_id");--> statement-breakpoint
CREATE INDEX "submissions_licence_path_index" ON "submissions" USING btree ("licence_path");--> statement-breakpoint
CREATE INDEX "jobs_of_institution" ON "jobs" USING btree ("institution_id","state","created_at","id");--> statement-breakpoint
CREATE INDEX "jobs_of_poster" ON "jobs" USING btree ("posted_by");--> statement-breakpoint
CREATE UNIQUE INDEX "jobs_once" ON "jobs" USING btree ("institution_id","client_id") WHERE client_id is not null;--> statement-breakpoint
CREATE INDEX "listings_newest" ON "listings" USING btree ("published_at","job_id","salary_max","salary_min","discipline","type","city");--> statement-breakpoint
CREATE INDEX "listings_newest_in_discipline" ON "listings" USING btree ("discipline","published_at","job_id","salary_max","salary_min","type","city");--> statement-breakpoint
CREATE INDEX "listings_newest_in_city" ON "listings" USING btree ("city","published_at","job_id","salary_max","salary_min","discipline","type");--> statement-breakpoint
CREATE INDEX "listings_newest_in_both" ON "listings" USING btree ("city","discipline","published_at","job_id","salary_max","salary_min","type");--> statement-breakpoint
CREATE INDEX "listings_pay_in_discipline" ON "listings" USING btree ("discipline","type","salary_max","salary_min","published_at","job_id","city");--> statement-breakpoint
CREATE INDEX "listings_pay_in_city" ON "listings" USING btree ("city","discipline","type","salary_max","salary_min","published_at","job_id");--> statement-breakpoint
CREATE INDEX "listings_of_institution" ON "listings" USING btree ("institution_id","published_at","job_id");--> statement-breakpoint
CREATE INDEX "listings_search" ON "listings" USING gin ("search_keys") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "saved_jobs_newest" ON "saved_jobs" USING btree ("seeker_id","created_at","job_id");--> statement-breakpoint
CREATE INDEX "learning_items_cover_path_index" ON "learning_items" USING btree ("cover_path");--> statement-breakpoint
CREATE INDEX "learning_items_video_path_index" ON "learning_items" USING btree ("video_path");--> statement-breakpoint
CREATE INDEX "learning_reads_item_id_index" ON "learning_reads" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_check_at_index" ON "media" USING btree ("check_at");--> statement-breakpoint
CREATE INDEX "reports_subject_user_id_index" ON "reports" USING btree ("subject_user_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_state_created_at_id_index" ON "reports" USING btree ("state","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_open_once" ON "reports" USING btree ("target_id","reporter_id") WHERE state = 'open';--> statement-breakpoint
CREATE INDEX "staff_log_created_at_id_index" ON "staff_log" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "staff_log_actor_id_index" ON "staff_log" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "staff_log_subject_user_id_index" ON "staff_log" USING btree ("subject_user_id");--> statement-breakpoint
CREATE INDEX "blocks_institution_id_index" ON "blocks" USING btree ("institution_id");--> statement-breakpoint
CREATE INDEX "experiences_seeker_id_index" ON "experiences" USING btree ("seeker_id");--> statement-breakpoint
CREATE INDEX "named_blocks_key_index" ON "named_blocks" USING btree ("key");--> statement-breakpoint
CREATE INDEX "seekers_search" ON "seekers" USING gin ("search_keys") WITH (fastupdate=off) WHERE visible and status <> 'notLooking';--> statement-breakpoint
CREATE INDEX "seekers_listed" ON "seekers" USING btree ("updated_at","user_id") WHERE visible and status <> 'notLooking';--> statement-breakpoint
CREATE INDEX "seekers_listed_by_city" ON "seekers" USING btree ("city","updated_at","user_id") WHERE visible and status <> 'notLooking';--> statement-breakpoint
CREATE INDEX "seekers_listed_by_discipline" ON "seekers" USING btree ("discipline","updated_at","user_id","salary_min","salary_max") WHERE visible and status <> 'notLooking';--> statement-breakpoint
CREATE INDEX "seekers_listed_by_both" ON "seekers" USING btree ("discipline","city","updated_at","user_id","salary_min","salary_max") WHERE visible and status <> 'notLooking';--> statement-breakpoint
CREATE INDEX "works_seeker_id_index" ON "works" USING btree ("seeker_id");--> statement-breakpoint
CREATE INDEX "tickets_user_id_created_at_id_index" ON "tickets" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "tickets_state_created_at_id_index" ON "tickets" USING btree ("state","created_at","id");