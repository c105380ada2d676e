create extension if not exists pg_trgm;
--> statement-breakpoint
DROP INDEX "payouts_batch_number_status_index";--> statement-breakpoint
ALTER TABLE "staff_sessions" ADD COLUMN "kept_form" text;--> statement-breakpoint
CREATE INDEX "helpers_created_at_index" ON "helpers" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "helpers_registered_by_agent_id_index" ON "helpers" USING btree ("registered_by_agent_id") WHERE registered_by_agent_id is not null;--> statement-breakpoint
CREATE INDEX "helpers_by_name" ON "helpers" USING gin (lower(regexp_replace(normalize((first_name || ' ' || surname)::text, nfd), '[\u0300-\u036f’'']', '', 'g')) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "offers_open_by_age" ON "offers" USING btree ("created_at" DESC NULLS FIRST,"start_at") WHERE state = 'Open';--> statement-breakpoint
CREATE INDEX "payouts_awaiting_batch" ON "payouts" USING btree ("created_at") WHERE batch_number is null and status = 'Pending';--> statement-breakpoint
CREATE INDEX "payouts_in_batch" ON "payouts" USING btree ("batch_number","status","id","amount_cents") WHERE batch_number is not null;