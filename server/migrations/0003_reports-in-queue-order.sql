DROP INDEX "reports_unresolved";--> statement-breakpoint
CREATE INDEX "reports_in_queue_order" ON "reports" USING btree ((category = 'safety') desc,"created_at") WHERE status <> 'Resolved';