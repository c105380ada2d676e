CREATE TABLE "staff" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"password_hash" text,
	CONSTRAINT "staff_name_unique" UNIQUE("name")
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"staff_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "allowances" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "agents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "agents_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "unfinished_registrations" (
	"helper_id" uuid PRIMARY KEY NOT NULL,
	"agent_id" uuid NOT NULL,
	"consented_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"helper_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"amount_cents" integer,
	"job_start_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"sms_due_at" timestamp (3) with time zone,
	CONSTRAINT "alerts_one_per_subject" UNIQUE("helper_id","kind","subject_id")
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone NOT NULL,
	"staff_name" text NOT NULL,
	"action" text NOT NULL,
	"helper_id" uuid,
	"details" jsonb NOT NULL,
	"form_id" uuid,
	CONSTRAINT "audit_log_formId_unique" UNIQUE("form_id")
);
--> statement-breakpoint
CREATE TABLE "bank_accounts" (
	"helper_id" uuid PRIMARY KEY NOT NULL,
	"bank" text NOT NULL,
	"holder" text NOT NULL,
	"encrypted_number" "bytea" NOT NULL,
	"last_four" text NOT NULL,
	"branch_code" text NOT NULL,
	"account_type" text NOT NULL,
	"version" uuid NOT NULL,
	"verified" boolean NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"thread_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"helper_id" uuid NOT NULL,
	"sender" text NOT NULL,
	"client_id" text NOT NULL,
	"text" text NOT NULL,
	"photo_id" uuid,
	"job_id" uuid,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_thread_id_seq_pk" PRIMARY KEY("thread_id","seq"),
	CONSTRAINT "messages_sent_once" UNIQUE("thread_id","sender","client_id")
);
--> statement-breakpoint
CREATE TABLE "pending_purges" (
	"helper_id" uuid PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "helpers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text,
	"first_name" text DEFAULT '' NOT NULL,
	"surname" text DEFAULT '' NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"skills" text[] DEFAULT '{}' NOT NULL,
	"home_lat" double precision,
	"home_lng" double precision,
	"home_suburb" text,
	"cell" integer GENERATED ALWAYS AS (floor((home_lat) * 10)::int * 3600 + floor((home_lng) * 10)::int) STORED,
	"x" double precision GENERATED ALWAYS AS (cosd(home_lat) * cosd(home_lng)) STORED,
	"y" double precision GENERATED ALWAYS AS (cosd(home_lat) * sind(home_lng)) STORED,
	"z" double precision GENERATED ALWAYS AS (sind(home_lat)) STORED,
	"radius_km" integer DEFAULT 10 NOT NULL,
	"availability" "int4multirange" DEFAULT '{}' NOT NULL,
	"verification" text DEFAULT 'None' NOT NULL,
	"paused_until" timestamp (3) with time zone,
	"registered_by_agent_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "helpers_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "household_platforms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"key_hash" text NOT NULL,
	CONSTRAINT "household_platforms_name_unique" UNIQUE("name"),
	CONSTRAINT "household_platforms_keyHash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "checked_floors" (
	"effective_from" date PRIMARY KEY NOT NULL,
	"min_wage_cents_per_hour" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"offer_id" uuid NOT NULL,
	"helper_id" uuid NOT NULL,
	"state" text DEFAULT 'Scheduled' NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"distance_km" integer NOT NULL,
	"accepted_at" timestamp (3) with time zone NOT NULL,
	"check_in_at" timestamp (3) with time zone,
	"check_out_at" timestamp (3) with time zone,
	"struck_at" timestamp (3) with time zone,
	"dispute_reason" text
);
--> statement-breakpoint
CREATE TABLE "declines" (
	"helper_id" uuid NOT NULL,
	"offer_id" uuid NOT NULL,
	"reason" text,
	"hides_until" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "declines_offer_id_helper_id_pk" PRIMARY KEY("offer_id","helper_id")
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"platform_id" uuid,
	"external_id" text,
	"state" text DEFAULT 'Open' NOT NULL,
	"household_first_name" text NOT NULL,
	"household_rating" double precision,
	"suburb" text NOT NULL,
	"address" text NOT NULL,
	"job_lat" double precision NOT NULL,
	"job_lng" double precision NOT NULL,
	"cell" integer GENERATED ALWAYS AS (floor((job_lat) * 10)::int * 3600 + floor((job_lng) * 10)::int) STORED,
	"x" double precision GENERATED ALWAYS AS (cosd(job_lat) * cosd(job_lng)) STORED,
	"y" double precision GENERATED ALWAYS AS (cosd(job_lat) * sind(job_lng)) STORED,
	"z" double precision GENERATED ALWAYS AS (sind(job_lat)) STORED,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"slot" "int4range" NOT NULL,
	"hourly_rate_cents" integer NOT NULL,
	"transport_cents" integer NOT NULL,
	"total_cents" integer NOT NULL,
	"tasks" text[] NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "offers_external_id" UNIQUE("platform_id","external_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"helper_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"encrypted_jpeg" "bytea" NOT NULL,
	"drop_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"helper_id" uuid NOT NULL,
	"client_id" text,
	"job_id" uuid,
	"category" text NOT NULL,
	"text" text NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"status" text DEFAULT 'Open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_sent_once" UNIQUE("helper_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "codes" (
	"phone" text NOT NULL,
	"purpose" text NOT NULL,
	"hash" text,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"wrong_count" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone,
	CONSTRAINT "codes_phone_purpose_pk" PRIMARY KEY("phone","purpose")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" text NOT NULL,
	"account_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"session_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "support_queue" (
	"helper_id" uuid PRIMARY KEY NOT NULL,
	"waiting_since" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "id_submissions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"helper_id" uuid NOT NULL,
	"attempt" integer NOT NULL,
	"client_id" uuid,
	"approved_name" text,
	"id_type" text NOT NULL,
	"id_front_photo_id" uuid NOT NULL,
	"id_back_photo_id" uuid,
	"selfie_photo_id" uuid NOT NULL,
	"status" text DEFAULT 'Pending' NOT NULL,
	"reject_reason" text,
	"reject_note" text,
	"excused" boolean DEFAULT false NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "id_submissions_attempt" UNIQUE("helper_id","attempt")
);
--> statement-breakpoint
CREATE TABLE "wage_floors" (
	"effective_from" date PRIMARY KEY NOT NULL,
	"min_wage_cents_per_hour" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"key" text PRIMARY KEY NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"helper_id" uuid NOT NULL,
	"type" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"job_id" uuid,
	"job_start_at" timestamp (3) with time zone,
	"reason" text,
	"min_wage_cents_per_hour" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	"available_at" timestamp (3) with time zone,
	"payout_id" uuid
);
--> statement-breakpoint
CREATE TABLE "payout_batches" (
	"number" integer PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"downloads" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payout_runs" (
	"run_at" timestamp (3) with time zone PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"helper_id" uuid NOT NULL,
	"run_at" timestamp (3) with time zone,
	"amount_cents" integer NOT NULL,
	"status" text DEFAULT 'Pending' NOT NULL,
	"bank" text NOT NULL,
	"holder" text NOT NULL,
	"encrypted_number" "bytea" NOT NULL,
	"last_four" text NOT NULL,
	"branch_code" text NOT NULL,
	"account_type" text NOT NULL,
	"batch_number" integer,
	"failure_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"settled_at" timestamp (3) with time zone,
	CONSTRAINT "payouts_one_per_run" UNIQUE("helper_id","run_at"),
	CONSTRAINT "payouts_are_positive" CHECK (amount_cents > 0)
);
--> statement-breakpoint
ALTER TABLE "staff_sessions" ADD CONSTRAINT "staff_sessions_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unfinished_registrations" ADD CONSTRAINT "unfinished_registrations_helper_id_helpers_id_fk" FOREIGN KEY ("helper_id") REFERENCES "public"."helpers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unfinished_registrations" ADD CONSTRAINT "unfinished_registrations_agent_id_agents_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."agents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_helper_id_helpers_id_fk" FOREIGN KEY ("helper_id") REFERENCES "public"."helpers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_accounts" ADD CONSTRAINT "bank_accounts_helper_id_helpers_id_fk" FOREIGN KEY ("helper_id") REFERENCES "public"."helpers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_helper_id_helpers_id_fk" FOREIGN KEY ("helper_id") REFERENCES "public"."helpers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_purges" ADD CONSTRAINT "pending_purges_helper_id_helpers_id_fk" FOREIGN KEY ("helper_id") REFERENCES "public"."helpers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_helper_id_helpers_id_fk" FOREIGN KEY ("helper_id") REFERENCES "public"."helpers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "declines" ADD CONSTRAINT "declines_helper_id_helpers_id_fk" FOREIGN KEY ("helper_id") REFERENCES "public"."helpers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "declines" ADD CONSTRAINT "declines_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_platform_id_household_platforms_id_fk" FOREIGN KEY ("platform_id") REFERENCES "public"."household_platforms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_helper_id_helpers_id_fk" FOREIGN KEY ("helper_id") REFERENCES "public"."helpers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_helper_id_helpers_id_fk" FOREIGN KEY ("helper_id") REFERENCES "public"."helpers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_queue" ADD CONSTRAINT "support_queue_helper_id_helpers_id_fk" FOREIGN KEY ("helper_id") REFERENCES "public"."helpers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "id_submissions" ADD CONSTRAINT "id_submissions_helper_id_helpers_id_fk" FOREIGN KEY ("helper_id") REFERENCES "public"."helpers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_helper_id_helpers_id_fk" FOREIGN KEY ("helper_id") REFERENCES "public"."helpers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_helper_id_helpers_id_fk" FOREIGN KEY ("helper_id") REFERENCES "public"."helpers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_batch_number_payout_batches_number_fk" FOREIGN KEY ("batch_number") REFERENCES "public"."payout_batches"("number") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "unfinished_registrations_agent_id_consented_at_index" ON "unfinished_registrations" USING btree ("agent_id","consented_at");--> statement-breakpoint
CREATE INDEX "alerts_sms_due_at_index" ON "alerts" USING btree ("sms_due_at") WHERE sms_due_at is not null;--> statement-breakpoint
CREATE INDEX "audit_log_helper_id_id_index" ON "audit_log" USING btree ("helper_id","id");--> statement-breakpoint
CREATE INDEX "bank_accounts_changed_at_index" ON "bank_accounts" USING btree ("changed_at") WHERE not verified;--> statement-breakpoint
CREATE INDEX "messages_helper_id_index" ON "messages" USING btree ("helper_id");--> statement-breakpoint
CREATE INDEX "messages_photo_id_index" ON "messages" USING btree ("photo_id") WHERE photo_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "jobs_one_per_offer" ON "jobs" USING btree ("offer_id") WHERE state <> 'CancelledByHelper';--> statement-breakpoint
CREATE INDEX "jobs_helper_id_start_at_id_index" ON "jobs" USING btree ("helper_id","start_at","id");--> statement-breakpoint
CREATE INDEX "jobs_live" ON "jobs" USING btree ("helper_id","start_at","end_at") WHERE state in ('Scheduled', 'InProgress');--> statement-breakpoint
CREATE INDEX "jobs_by_state" ON "jobs" USING btree ("state","end_at") WHERE state in ('Scheduled', 'InProgress', 'Disputed');--> statement-breakpoint
CREATE INDEX "jobs_strikes" ON "jobs" USING btree ("helper_id","struck_at") WHERE struck_at is not null;--> statement-breakpoint
CREATE INDEX "declines_helper_id_hides_until_offer_id_index" ON "declines" USING btree ("helper_id","hides_until","offer_id");--> statement-breakpoint
CREATE INDEX "offers_expires_at_index" ON "offers" USING btree ("expires_at") WHERE state = 'Open';--> statement-breakpoint
CREATE INDEX "photos_helper_id_index" ON "photos" USING btree ("helper_id");--> statement-breakpoint
CREATE INDEX "photos_drop_at_index" ON "photos" USING btree ("drop_at") WHERE drop_at is not null;--> statement-breakpoint
CREATE INDEX "reports_helper_id_created_at_id_index" ON "reports" USING btree ("helper_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_unresolved" ON "reports" USING btree ("created_at") WHERE status <> 'Resolved';--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "tokens_session_id_index" ON "tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "tokens_expires_at_index" ON "tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "support_queue_waiting_since_index" ON "support_queue" USING btree ("waiting_since");--> statement-breakpoint
CREATE UNIQUE INDEX "id_submissions_one_pending" ON "id_submissions" USING btree ("helper_id") WHERE status = 'Pending';--> statement-breakpoint
CREATE INDEX "ledger_entries_helper_id_created_at_id_index" ON "ledger_entries" USING btree ("helper_id","created_at","id");--> statement-breakpoint
CREATE INDEX "ledger_unpaid" ON "ledger_entries" USING btree ("helper_id","available_at","amount_cents") WHERE payout_id is null;--> statement-breakpoint
CREATE INDEX "payouts_helper_id_created_at_id_index" ON "payouts" USING btree ("helper_id","created_at","id");--> statement-breakpoint
CREATE INDEX "payouts_batch_number_status_index" ON "payouts" USING btree ("batch_number","status");