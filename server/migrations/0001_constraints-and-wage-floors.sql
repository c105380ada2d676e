-- What Drizzle's table definitions cannot express.
create extension if not exists btree_gist;
--> statement-breakpoint
alter table jobs add constraint jobs_never_overlap
  exclude using gist (helper_id with =, tstzrange(start_at, end_at) with &&)
  where (state in ('Scheduled', 'InProgress'));
--> statement-breakpoint
-- These two carry every column of the matching rule, so that it reads no table rows.
create index offers_open_by_cell on offers (cell, start_at, id)
  include (x, y, z, end_at, expires_at, hourly_rate_cents, slot)
  where state = 'Open';
--> statement-breakpoint
create index helpers_approved_by_cell on helpers (cell)
  include (radius_km, x, y, z, id, paused_until, availability)
  where verification = 'Approved' and deleted_at is null;
--> statement-breakpoint
insert into wage_floors (effective_from, min_wage_cents_per_hour)
  values ('2025-03-01', 2879), ('2026-03-01', 3023);
