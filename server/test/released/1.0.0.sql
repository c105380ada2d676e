CREATE SCHEMA drizzle;
CREATE EXTENSION IF NOT EXISTS btree_gist WITH SCHEMA public;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.agents (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    phone text NOT NULL,
    name text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    revoked_at timestamp(3) with time zone
);
CREATE TABLE public.alerts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    helper_id uuid NOT NULL,
    kind text NOT NULL,
    subject_id uuid NOT NULL,
    amount_cents integer,
    job_start_at timestamp(3) with time zone,
    created_at timestamp(3) with time zone NOT NULL,
    sms_due_at timestamp(3) with time zone
);
CREATE TABLE public.allowances (
    key text NOT NULL,
    used integer NOT NULL,
    resets_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.audit_log (
    id bigint NOT NULL,
    at timestamp(3) with time zone NOT NULL,
    staff_name text NOT NULL,
    action text NOT NULL,
    helper_id uuid,
    details jsonb NOT NULL,
    form_id uuid
);
ALTER TABLE public.audit_log ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.audit_log_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.bank_accounts (
    helper_id uuid NOT NULL,
    bank text NOT NULL,
    holder text NOT NULL,
    encrypted_number bytea NOT NULL,
    last_four text NOT NULL,
    branch_code text NOT NULL,
    account_type text NOT NULL,
    version uuid NOT NULL,
    verified boolean NOT NULL,
    changed_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.checked_floors (
    effective_from date NOT NULL,
    min_wage_cents_per_hour integer NOT NULL
);
CREATE TABLE public.codes (
    phone text NOT NULL,
    purpose text NOT NULL,
    hash text,
    sent_at timestamp(3) with time zone NOT NULL,
    wrong_count integer DEFAULT 0 NOT NULL,
    locked_until timestamp(3) with time zone
);
CREATE TABLE public.database_mode (
    mode text,
    secret_check text
);
CREATE TABLE public.declines (
    helper_id uuid NOT NULL,
    offer_id uuid NOT NULL,
    reason text,
    hides_until timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.helpers (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    phone text,
    first_name text DEFAULT ''::text NOT NULL,
    surname text DEFAULT ''::text NOT NULL,
    language text DEFAULT 'en'::text NOT NULL,
    skills text[] DEFAULT '{}'::text[] NOT NULL,
    home_lat double precision,
    home_lng double precision,
    home_suburb text,
    cell integer GENERATED ALWAYS AS ((((floor((home_lat * (10)::double precision)))::integer * 3600) + (floor((home_lng * (10)::double precision)))::integer)) STORED,
    x double precision GENERATED ALWAYS AS ((cosd(home_lat) * cosd(home_lng))) STORED,
    y double precision GENERATED ALWAYS AS ((cosd(home_lat) * sind(home_lng))) STORED,
    z double precision GENERATED ALWAYS AS (sind(home_lat)) STORED,
    radius_km integer DEFAULT 10 NOT NULL,
    availability int4multirange DEFAULT '{}'::int4multirange NOT NULL,
    verification text DEFAULT 'None'::text NOT NULL,
    paused_until timestamp(3) with time zone,
    registered_by_agent_id uuid,
    created_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone
);
CREATE TABLE public.household_platforms (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    key_hash text NOT NULL
);
CREATE TABLE public.id_submissions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    helper_id uuid NOT NULL,
    attempt integer NOT NULL,
    client_id uuid,
    approved_name text,
    id_type text NOT NULL,
    id_front_photo_id uuid NOT NULL,
    id_back_photo_id uuid,
    selfie_photo_id uuid NOT NULL,
    status text DEFAULT 'Pending'::text NOT NULL,
    reject_reason text,
    reject_note text,
    excused boolean DEFAULT false NOT NULL,
    submitted_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.jobs (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    offer_id uuid NOT NULL,
    helper_id uuid NOT NULL,
    state text DEFAULT 'Scheduled'::text NOT NULL,
    start_at timestamp(3) with time zone NOT NULL,
    end_at timestamp(3) with time zone NOT NULL,
    distance_km integer NOT NULL,
    accepted_at timestamp(3) with time zone NOT NULL,
    check_in_at timestamp(3) with time zone,
    check_out_at timestamp(3) with time zone,
    struck_at timestamp(3) with time zone,
    dispute_reason text
);
CREATE TABLE public.ledger_entries (
    key text NOT NULL,
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    helper_id uuid NOT NULL,
    type text NOT NULL,
    amount_cents integer NOT NULL,
    job_id uuid,
    job_start_at timestamp(3) with time zone,
    reason text,
    min_wage_cents_per_hour integer,
    created_at timestamp(3) with time zone NOT NULL,
    available_at timestamp(3) with time zone,
    payout_id uuid
);
CREATE TABLE public.messages (
    thread_id uuid NOT NULL,
    seq integer NOT NULL,
    helper_id uuid NOT NULL,
    sender text NOT NULL,
    client_id text NOT NULL,
    text text NOT NULL,
    photo_id uuid,
    job_id uuid,
    sent_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.offers (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    platform_id uuid,
    external_id text,
    state text DEFAULT 'Open'::text NOT NULL,
    household_first_name text NOT NULL,
    household_rating double precision,
    suburb text NOT NULL,
    address text NOT NULL,
    job_lat double precision NOT NULL,
    job_lng double precision NOT NULL,
    cell integer GENERATED ALWAYS AS ((((floor((job_lat * (10)::double precision)))::integer * 3600) + (floor((job_lng * (10)::double precision)))::integer)) STORED,
    x double precision GENERATED ALWAYS AS ((cosd(job_lat) * cosd(job_lng))) STORED,
    y double precision GENERATED ALWAYS AS ((cosd(job_lat) * sind(job_lng))) STORED,
    z double precision GENERATED ALWAYS AS (sind(job_lat)) STORED,
    start_at timestamp(3) with time zone NOT NULL,
    end_at timestamp(3) with time zone NOT NULL,
    slot int4range NOT NULL,
    hourly_rate_cents integer NOT NULL,
    transport_cents integer NOT NULL,
    total_cents integer NOT NULL,
    tasks text[] NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.payout_batches (
    number integer NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    downloads integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.payout_runs (
    run_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.payouts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    helper_id uuid NOT NULL,
    run_at timestamp(3) with time zone,
    amount_cents integer NOT NULL,
    status text DEFAULT 'Pending'::text NOT NULL,
    bank text NOT NULL,
    holder text NOT NULL,
    encrypted_number bytea NOT NULL,
    last_four text NOT NULL,
    branch_code text NOT NULL,
    account_type text NOT NULL,
    batch_number integer,
    failure_reason text,
    created_at timestamp(3) with time zone NOT NULL,
    settled_at timestamp(3) with time zone,
    CONSTRAINT payouts_are_positive CHECK ((amount_cents > 0))
);
CREATE TABLE public.pending_purges (
    helper_id uuid NOT NULL,
    due_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.photos (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    helper_id uuid NOT NULL,
    kind text NOT NULL,
    encrypted_jpeg bytea NOT NULL,
    drop_at timestamp(3) with time zone
);
CREATE TABLE public.reports (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    helper_id uuid NOT NULL,
    client_id text,
    job_id uuid,
    category text NOT NULL,
    text text NOT NULL,
    photo_ids uuid[] NOT NULL,
    status text DEFAULT 'Open'::text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    role text NOT NULL,
    account_id uuid NOT NULL
);
CREATE TABLE public.staff (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    password_hash text
);
CREATE TABLE public.staff_sessions (
    token_hash text NOT NULL,
    staff_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.support_queue (
    helper_id uuid NOT NULL,
    waiting_since timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.tokens (
    hash text NOT NULL,
    kind text NOT NULL,
    session_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.unfinished_registrations (
    helper_id uuid NOT NULL,
    agent_id uuid NOT NULL,
    consented_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.wage_floors (
    effective_from date NOT NULL,
    min_wage_cents_per_hour integer NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, '5ecbd375e4e3a2dc26869d59c746a04b72ddaaacc0763acd3141a3a06c4aea1d', 1799224134482);
INSERT INTO drizzle.__drizzle_migrations VALUES (2, '66b02d14182b88da4a5062228cf911c87fa5b575251becdf3429359abca7e756', 1799224136104);
INSERT INTO public.agents VALUES ('12f01c12-6895-40e2-aca7-ce8c220648a2', '+27820000002', 'Themba', '2027-01-15 08:00:00+00', NULL);
INSERT INTO public.agents VALUES ('68cc0f43-e54d-4467-a80b-503236056c07', '+27820000005', 'Themba', '2027-01-15 08:00:00+00', NULL);
INSERT INTO public.alerts VALUES ('f4b17494-a3a2-4991-8208-3015319f2855', '4449d6ec-baf7-4601-b195-43ffdc9ca96e', 'message', '4df9bd3a-0f27-4bd2-9dc4-1ee587edc936', NULL, NULL, '2027-01-15 08:00:00+00', NULL);
INSERT INTO public.allowances VALUES ('photos:attachment:4df9bd3a-0f27-4bd2-9dc4-1ee587edc936', 1, '2027-01-16 08:00:00+00');
INSERT INTO public.allowances VALUES ('messages:household:4df9bd3a-0f27-4bd2-9dc4-1ee587edc936', 1, '2027-01-15 08:01:00+00');
INSERT INTO public.allowances VALUES ('photos:attachment:4449d6ec-baf7-4601-b195-43ffdc9ca96e', 1, '2027-01-16 08:00:00+00');
INSERT INTO public.allowances VALUES ('reports:4449d6ec-baf7-4601-b195-43ffdc9ca96e', 1, '2027-01-15 09:00:00+00');
INSERT INTO public.allowances VALUES ('messages:helper:4449d6ec-baf7-4601-b195-43ffdc9ca96e', 1, '2027-01-15 08:01:00+00');
INSERT INTO public.allowances VALUES ('desk-name-and-address:1gUYKLz7DXGza0e656CKaLM9thH-cgntowMWfteNIf4 127.0.0.1', 0, '2027-01-15 08:15:00+00');
INSERT INTO public.allowances VALUES ('desk-name:1gUYKLz7DXGza0e656CKaLM9thH-cgntowMWfteNIf4', 0, '2027-01-15 08:15:00+00');
INSERT INTO public.allowances VALUES ('codes-to-number:+27820000002', 1, '2027-01-16 08:00:00+00');
INSERT INTO public.allowances VALUES ('registration-codes:12f01c12-6895-40e2-aca7-ce8c220648a2', 1, '2027-01-16 08:00:00+00');
INSERT INTO public.allowances VALUES ('codes-to-number:+27820000003', 1, '2027-01-16 08:00:00+00');
INSERT INTO public.allowances VALUES ('photos:identity:f0e47d67-f758-4e96-b37e-6892c6495371', 3, '2027-01-16 08:00:00+00');
INSERT INTO public.allowances VALUES ('codes-to-number:+27820000005', 1, '2027-01-16 08:00:00+00');
INSERT INTO public.audit_log OVERRIDING SYSTEM VALUE VALUES (1, '2027-01-15 08:00:00+00', 'stand-in', 'sign-in', NULL, '{}', NULL);
INSERT INTO public.audit_log OVERRIDING SYSTEM VALUE VALUES (2, '2027-01-15 08:00:00+00', 'stand-in', 'add-agent', NULL, '{"agentId": "12f01c12-6895-40e2-aca7-ce8c220648a2"}', '1155272e-18b4-4d36-bd13-d7d7b4a3e247');
INSERT INTO public.audit_log OVERRIDING SYSTEM VALUE VALUES (3, '2027-01-15 08:00:00+00', 'stand-in', 'add-agent', NULL, '{"agentId": "68cc0f43-e54d-4467-a80b-503236056c07"}', '4dbf4615-57bf-4ecd-8b35-bf557b8cbc8f');
INSERT INTO public.bank_accounts VALUES ('4449d6ec-baf7-4601-b195-43ffdc9ca96e', 'Capitec', 'Thandi Sample', '\x96b832f0798d5fecfa6cd10a577ee1a41b245ca3a4578fdabf396e3e1d6faacd6335368a137d', '5678', '470010', 'Savings', '4cda3e7e-7c48-4c6e-aac0-739ddc4a81c3', true, '2027-01-08 08:00:00+00');
INSERT INTO public.bank_accounts VALUES ('f74ad775-2872-49b3-927b-251a021a75c5', 'Capitec', 'Thandi Sample', '\xbc9f7d12e1726f877568638a82a5e16b8f0955f2b5262b060704c6c56ea24603b4ce594fbef0', '5678', '470010', 'Savings', 'a6603896-e5cd-41d5-a7a0-8078767d8e86', true, '2027-01-15 08:00:00+00');
INSERT INTO public.checked_floors VALUES ('2025-03-01', 2879);
INSERT INTO public.checked_floors VALUES ('2026-03-01', 3023);
INSERT INTO public.codes VALUES ('+27820000002', 'sign-in', NULL, '2027-01-15 08:00:00+00', 0, NULL);
INSERT INTO public.codes VALUES ('+27820000003', 'registration', NULL, '2027-01-15 08:00:00+00', 0, NULL);
INSERT INTO public.codes VALUES ('+27820000005', 'sign-in', NULL, '2027-01-15 08:00:00+00', 0, NULL);
INSERT INTO public.database_mode VALUES ('stand-in', '9PtSDVqUsmda3bvBF53KZGFfgnGRK6wV-KZkmKja4_M');
INSERT INTO public.helpers VALUES ('4449d6ec-baf7-4601-b195-43ffdc9ca96e', '+27820000001', 'Nomsa', 'Mokoenatest', 'en', '{cleaning}', -26.20731, 28.00917, NULL, DEFAULT, DEFAULT, DEFAULT, DEFAULT, 5, '{[600,2519),[3480,5399),[6360,8279),[9240,11159),[12120,14039),[15000,16919),[17880,19799)}', 'Approved', NULL, NULL, '2027-01-08 08:00:00+00', NULL);
INSERT INTO public.helpers VALUES ('f0e47d67-f758-4e96-b37e-6892c6495371', '+27820000003', 'Nomsa', 'Mokoenatest', 'en', '{cooking}', -26.20731, 28.00917, NULL, DEFAULT, DEFAULT, DEFAULT, DEFAULT, 10, '{}', 'Pending', NULL, '12f01c12-6895-40e2-aca7-ce8c220648a2', '2027-01-15 08:00:00+00', NULL);
INSERT INTO public.helpers VALUES ('f74ad775-2872-49b3-927b-251a021a75c5', '+27820000004', 'Thandi', 'Sample', 'en', '{cleaning}', -33.9, 18.5, NULL, DEFAULT, DEFAULT, DEFAULT, DEFAULT, 5, '{[600,2519),[3480,5399),[6360,8279),[9240,11159),[12120,14039),[15000,16919),[17880,19799)}', 'Approved', NULL, NULL, '2027-01-15 08:00:00+00', NULL);
INSERT INTO public.household_platforms VALUES ('990b2727-13db-4f06-9d08-f653fdd709b3', 'Stand-in', '1gUYKLz7DXGza0e656CKaLM9thH-cgntowMWfteNIf4');
INSERT INTO public.household_platforms VALUES ('38a99acd-fff3-47e6-aa8e-d919f3abcf09', 'Another platform', 'AxzYagFBJZT6Pz2FUVUJLy6cqef1-B7yRYzAzMViyRg');
INSERT INTO public.id_submissions VALUES ('08f9eb21-279f-47c0-963d-8493b15fc706', 'f0e47d67-f758-4e96-b37e-6892c6495371', 1, 'c92c4d2b-ff6d-4da9-a802-8b18a32d1b65', NULL, 'Card', '9d2d4d9e-12a0-48f8-b3b4-fb284a101d1f', '5ac4fb76-5038-4200-aaf8-9963184f7ae8', '74ad0f40-8f95-4aec-aaf0-b4989cfbc2a1', 'Pending', NULL, NULL, false, '2027-01-15 08:00:00+00');
INSERT INTO public.jobs VALUES ('4df9bd3a-0f27-4bd2-9dc4-1ee587edc936', '07af034c-e9db-4b1d-bac8-8aa36673902c', '4449d6ec-baf7-4601-b195-43ffdc9ca96e', 'Scheduled', '2027-01-20 06:00:00+00', '2027-01-20 10:00:00+00', 2, '2027-01-08 08:00:00+00', NULL, NULL, NULL, NULL);
INSERT INTO public.jobs VALUES ('60187732-9dda-4548-a771-9559431939d8', '1599a333-4090-47f6-b959-7b16a2fe5b0c', '4449d6ec-baf7-4601-b195-43ffdc9ca96e', 'Completed', '2027-01-11 06:00:00+00', '2027-01-11 10:00:00+00', 2, '2027-01-08 08:00:00+00', '2027-01-11 06:00:00+00', '2027-01-11 10:00:00+00', NULL, NULL);
INSERT INTO public.jobs VALUES ('4f0cfdcc-336c-4e41-9081-d4f1a121dd17', 'e53c708e-6651-440c-8e76-c3a45066f207', '4449d6ec-baf7-4601-b195-43ffdc9ca96e', 'Completed', '2027-01-14 06:00:00+00', '2027-01-14 10:00:00+00', 2, '2027-01-08 08:00:00+00', '2027-01-14 06:00:00+00', '2027-01-14 10:00:00+00', NULL, NULL);
INSERT INTO public.ledger_entries VALUES ('earning:4f0cfdcc-336c-4e41-9081-d4f1a121dd17', '48340f11-1f9c-4758-bc7a-421df0423434', '4449d6ec-baf7-4601-b195-43ffdc9ca96e', 'Earning', 14092, '4f0cfdcc-336c-4e41-9081-d4f1a121dd17', '2027-01-14 06:00:00+00', NULL, NULL, '2027-01-14 10:00:00+00', '2027-01-16 10:00:00+00', NULL);
INSERT INTO public.ledger_entries VALUES ('earning:60187732-9dda-4548-a771-9559431939d8', '3512f23c-167f-4f62-b039-0751452312be', '4449d6ec-baf7-4601-b195-43ffdc9ca96e', 'Earning', 14092, '60187732-9dda-4548-a771-9559431939d8', '2027-01-11 06:00:00+00', NULL, NULL, '2027-01-11 10:00:00+00', '2027-01-13 10:00:00+00', 'b3637df7-988a-48e8-95ea-fd6e64652a4f');
INSERT INTO public.messages VALUES ('4df9bd3a-0f27-4bd2-9dc4-1ee587edc936', 1, '4449d6ec-baf7-4601-b195-43ffdc9ca96e', 'household', '48578bc2-1bb3-493a-9d6d-11ddd11c992e', '', '2795d13d-785a-4515-9515-865201d0c06d', NULL, '2027-01-15 08:00:00+00');
INSERT INTO public.messages VALUES ('4449d6ec-baf7-4601-b195-43ffdc9ca96e', 1, '4449d6ec-baf7-4601-b195-43ffdc9ca96e', 'helper', '54407bbc-cce9-474f-a767-7e17454e45c8', 'Words for staff alone', NULL, NULL, '2027-01-15 08:00:00+00');
INSERT INTO public.offers VALUES ('1599a333-4090-47f6-b959-7b16a2fe5b0c', '990b2727-13db-4f06-9d08-f653fdd709b3', NULL, 'Accepted', 'Anna', NULL, 'Mayfair', '7 Hidden Lane', -26.19357, 28.01463, DEFAULT, DEFAULT, DEFAULT, DEFAULT, '2027-01-11 06:00:00+00', '2027-01-11 10:00:00+00', '[960,1439)', 3023, 2000, 14092, '{Cleaning}', '2027-01-11 06:00:00+00', '2027-01-08 08:00:00+00');
INSERT INTO public.offers VALUES ('e53c708e-6651-440c-8e76-c3a45066f207', '990b2727-13db-4f06-9d08-f653fdd709b3', NULL, 'Accepted', 'Anna', NULL, 'Mayfair', '7 Hidden Lane', -26.19357, 28.01463, DEFAULT, DEFAULT, DEFAULT, DEFAULT, '2027-01-14 06:00:00+00', '2027-01-14 10:00:00+00', '[9600,10079)', 3023, 2000, 14092, '{Cleaning}', '2027-01-14 06:00:00+00', '2027-01-08 08:00:00+00');
INSERT INTO public.offers VALUES ('07af034c-e9db-4b1d-bac8-8aa36673902c', '990b2727-13db-4f06-9d08-f653fdd709b3', NULL, 'Accepted', 'Anna', NULL, 'Mayfair', '7 Hidden Lane', -26.19357, 28.01463, DEFAULT, DEFAULT, DEFAULT, DEFAULT, '2027-01-20 06:00:00+00', '2027-01-20 10:00:00+00', '[6720,7199)', 3023, 2000, 14092, '{Cleaning}', '2027-01-20 06:00:00+00', '2027-01-08 08:00:00+00');
INSERT INTO public.offers VALUES ('56e36135-aab1-4848-8105-9930021ea081', '990b2727-13db-4f06-9d08-f653fdd709b3', NULL, 'Open', 'Anna', NULL, 'Mayfair', '7 Hidden Lane', -26.19357, 28.01463, DEFAULT, DEFAULT, DEFAULT, DEFAULT, '2027-01-21 06:00:00+00', '2027-01-21 10:00:00+00', '[9600,10079)', 3023, 2000, 14092, '{Cleaning}', '2027-01-21 06:00:00+00', '2027-01-15 08:00:00+00');
INSERT INTO public.payout_runs VALUES ('2027-01-08 07:00:00+00');
INSERT INTO public.payout_runs VALUES ('2027-01-15 07:00:00+00');
INSERT INTO public.payouts VALUES ('b3637df7-988a-48e8-95ea-fd6e64652a4f', '4449d6ec-baf7-4601-b195-43ffdc9ca96e', '2027-01-15 07:00:00+00', 14092, 'Pending', 'Capitec', 'Thandi Sample', '\x96b832f0798d5fecfa6cd10a577ee1a41b245ca3a4578fdabf396e3e1d6faacd6335368a137d', '5678', '470010', 'Savings', NULL, NULL, '2027-01-15 08:00:00+00', NULL);
INSERT INTO public.photos VALUES ('2795d13d-785a-4515-9515-865201d0c06d', '4449d6ec-baf7-4601-b195-43ffdc9ca96e', 'attachment', '\xb1d9ff0489617e19afba15f652dba17477e205332498528ba827602dc80642fd1a59c9d99a00cf1147565f0e7c7a228851f0161fc52f8d97721db5c57a4a23203cbfd71579feccd328125f52144822bfdd38398af57fc8880823cfbf742e5448d04c40ca3895b0f8d1a4f379863ab7c92d50ce699ff23efe019f0ede20f0606a8eb974a8291e40aeaa0c35ae735ca05d7005298734d55944e47a7d3f7a496c6fcc758d21dfb808e2419ae3e54742d5342182c23120c7aecd36ee4e38864e1f979b0fe2284dd800ad60142edaa59a294d59cf5e7b12a88a0a955fb6981ceb9ae77404a032355d34613e20470d8c1aacc291ef867fa7950faf389dacd505bb3f0941b1ae56c08693fad2b6fbb1dc409e7f8517d79dac2ab96f7b8e014356a532f62c6aebece44867377472270535ff4cf6567acd1f7cb97ddd5c3a7a', NULL);
INSERT INTO public.photos VALUES ('6ec96331-b0eb-42cc-8bf7-d22bdc28ef41', '4449d6ec-baf7-4601-b195-43ffdc9ca96e', 'attachment', '\x8345c329ca669ddd71dd39edcdef32e3b416c578513fb117ba8c716d6d77ae80f83daaa4355880eb5bf40239d880f650d1bda11036b23a2d681d070fb8430cc6af41dde448936adb467ab829cc4440d3dccf55d1faeece79651c53fbc62bb934d4e875b0e0601b7298887a37d6f8c0773933fabec235b89c233970cfb06442c6c7a27c441c36c84fa9ccbf10725a48618d07ad133bddf9f43742d3aeeb82b3017b23f37273da36b544abf38ba35d198c37564923239ef7f4424a14a5e2469e55cf4e4c5e2dde7287fad69a4b0bc6a34dfc44ec33e7517107d6ec8eafa7e5973ba65f53f9a558a518d59b4c0ccc7a57238f6a9868b68adbbd0601fe6bd2043ee2915c8bc24a5f3a2799d8c4eaa71d8ba29f5fbce1759fe81560013f77ec0476043f0249755af3b02c979a7c753ab81ba761b094cf29368b7d602eef', NULL);
INSERT INTO public.photos VALUES ('9d2d4d9e-12a0-48f8-b3b4-fb284a101d1f', 'f0e47d67-f758-4e96-b37e-6892c6495371', 'identity', '\x164d67021a2b12f9510afa9419c190f369dbf9072d6ca2738dae7a09bd9fce5eed784b3f2438c2129b6886f6101d8d9b5711bd66394d2ea49debe59ebf2e401bdaa0dbfbfed28b8055639d11bfbff1f8c07893c5e33a2014a1def60ef5ca9e65e10392a2093a83dc141147d25d3345789025a99aae0538e6b74747ab846c00d77728130687c5099eedb2e387484d0aa6e776dcabf513d7fafe505a8a0295a190423f508b351bc10472389e5d47ca849dabf10a1f6c049c3dd1c3dc1d8569a0128f20682bf4eab4876411c5c60982af4faef36f1a3cd05b271f6935f15fde04609416ae587f99f7a99c166fa4a2ed147ed7d9b89d5c58eebc55c488f934b7df1d3a2c7456005b06c37f0c183b847fe0c52bd799c4b12a2df3433e3525db04a8fc5fc77cfa76d43736caf5a791dde8c6afe9319c7d90ecc787eaded6', NULL);
INSERT INTO public.photos VALUES ('5ac4fb76-5038-4200-aaf8-9963184f7ae8', 'f0e47d67-f758-4e96-b37e-6892c6495371', 'identity', '\x816f53adf51abcd1f8eddaae6c02ceffaccb9b27cff8f2247e6e1a77cd2fb6cdec560beab0e0599d9abdeeab663bc1c3560c4b695c4ac8df176d4fb810c59869fb7ab8d6b57d49e038862b101d025a7203923b2e73ffb7d770e134589a18a09883ad060804e1067daf9a9b8494edbedc1e4e6e09d5db66757e7289aea1c84ec86e9bf455cbacb60a20c00d1792de09d474ec58e8d48ba1b8e9fba454906ac64195a7cfc4e7e7a41d882ad6f1ee8ec56bbc7bd8e713f6399b7a927605fa02278adce104562f67feceb31c0572ee2f000bcc220b4373e1b727727565749607464926570ad81237e77eb70f5c676233df9223d0cf12d35723d8461596c4e522a9283d0ba5acd9b7d86d8875964864a29547a5fd31503d2979251e995128ba5c58eb85477645176c6621b8cb90ce1c80050ef1e372d9471266a0bafdff', NULL);
INSERT INTO public.photos VALUES ('74ad0f40-8f95-4aec-aaf0-b4989cfbc2a1', 'f0e47d67-f758-4e96-b37e-6892c6495371', 'identity', '\x21014d18e49d381da1faa7c7b5421ec36fee1ed1b8e23153aeabef8c16793ea8b859bbfba74d1d90018ba318674034f5aaeea72b3ae8620599c7d531fe923f63f049fd8147cba465c813608d43dcc1424d5f26c6f2fa773d94fe0caa1903dc4f048263541aee2a7ee0f7150b8ba0cf98e6dd6601b6d756fcbc54e164d8673d91a5de18b49760cfd9c3258b926bcffe88e4c9d7508fa862d392e2e0cfae23a7253be4331d625a02e0eee7a08f7d902d29845503c88b47a203280c6df6a55cf5cf9ee42f88ada8c13dbbceefb79f9ab3f7380e3f3a6347e75fbd7e9e22c6c53a5c5b4a3157ad676bb029b64d8e161f974d6fcb28d2e9fb7dc4feb51d702bb6941477a39d55909adce92f6953a66c82df700aad394015f084bf5179c0e14d61f878b0d28b432719845797ff4b5a0d1de81ce2e76d66cd85f64c785300', NULL);
INSERT INTO public.reports VALUES ('c4058dac-c8e7-491a-87c1-0a654ddb5cab', '4449d6ec-baf7-4601-b195-43ffdc9ca96e', NULL, '4df9bd3a-0f27-4bd2-9dc4-1ee587edc936', 'pay', 'Words for staff alone', '{6ec96331-b0eb-42cc-8bf7-d22bdc28ef41}', 'Open', '2027-01-15 08:00:00+00');
INSERT INTO public.sessions VALUES ('c5230de0-6efb-441c-965b-b9580fd94b04', 'helper', '4449d6ec-baf7-4601-b195-43ffdc9ca96e');
INSERT INTO public.sessions VALUES ('dc262209-2ed8-4a62-874c-391f92fe491d', 'agent', '12f01c12-6895-40e2-aca7-ce8c220648a2');
INSERT INTO public.sessions VALUES ('58de94f7-bc79-40a7-9d13-840fe020b1b1', 'helper', 'f74ad775-2872-49b3-927b-251a021a75c5');
INSERT INTO public.sessions VALUES ('bce206d3-9493-4cab-b2ec-92becf0fea9f', 'agent', '68cc0f43-e54d-4467-a80b-503236056c07');
INSERT INTO public.staff VALUES ('2b9cf153-f589-4ed6-a435-b31c27aa45ff', 'stand-in', '2:dc39aaa68830036e3d50c551351782aa:4443fbf005f239a694971f5897900529edf22657eb7a38a15ac714871c7ef869');
INSERT INTO public.staff_sessions VALUES ('515BupvALF4QTNOrssATyN_0u3mF1tqrjf5eLBbN6AA', '2b9cf153-f589-4ed6-a435-b31c27aa45ff', '2027-01-15 20:00:00+00');
INSERT INTO public.support_queue VALUES ('4449d6ec-baf7-4601-b195-43ffdc9ca96e', '2027-01-15 08:00:00+00');
INSERT INTO public.tokens VALUES ('rM6Fqemmd1yTQdNjMpJtukLkU2S1YQf_ca5PXQMVqZc', 'access', 'c5230de0-6efb-441c-965b-b9580fd94b04', '2028-01-09 08:00:00+00');
INSERT INTO public.tokens VALUES ('tT4Lh5E9QxKYQWtcPz2Rhbdz4dciBpuIGrrrq_vSfko', 'refresh', 'c5230de0-6efb-441c-965b-b9580fd94b04', '2027-04-08 08:00:00+00');
INSERT INTO public.tokens VALUES ('KW51Bv717uEweWE1rRGvhtNFkEcH0G_gQbwc9Bze4x8', 'access', 'dc262209-2ed8-4a62-874c-391f92fe491d', '2027-01-15 10:00:00+00');
INSERT INTO public.tokens VALUES ('neszSF-jg-NpQi0C_oz9h0LO4CNbB5Y3fZmpm7PUwc8', 'refresh', 'dc262209-2ed8-4a62-874c-391f92fe491d', '2027-04-15 08:00:00+00');
INSERT INTO public.tokens VALUES ('PcqUnOOqMIMLltH8x1Mgye9I-nYhDB8fJZiJ4JnGKBY', 'access', '58de94f7-bc79-40a7-9d13-840fe020b1b1', '2028-01-16 08:00:00+00');
INSERT INTO public.tokens VALUES ('pwNnD1Ia84zx8BIsBqQIRBJbJcoAmDCCsv5a96rc4J8', 'refresh', '58de94f7-bc79-40a7-9d13-840fe020b1b1', '2027-04-15 08:00:00+00');
INSERT INTO public.tokens VALUES ('HZ66SP-iizM08O_2ejAv9aOWa_DOq6OA2zm7TZItmV0', 'access', 'bce206d3-9493-4cab-b2ec-92becf0fea9f', '2027-01-15 10:00:00+00');
INSERT INTO public.tokens VALUES ('LsRTSh4s3YCFYV61kzjcFvbOmUzKQ9ldo3-zWf0iM0g', 'refresh', 'bce206d3-9493-4cab-b2ec-92becf0fea9f', '2027-04-15 08:00:00+00');
INSERT INTO public.unfinished_registrations VALUES ('f0e47d67-f758-4e96-b37e-6892c6495371', '12f01c12-6895-40e2-aca7-ce8c220648a2', '2027-01-15 08:00:00+00');
INSERT INTO public.wage_floors VALUES ('2025-03-01', 2879);
INSERT INTO public.wage_floors VALUES ('2026-03-01', 3023);
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 2, true);
SELECT pg_catalog.setval('public.audit_log_id_seq', 3, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.agents
    ADD CONSTRAINT agents_phone_unique UNIQUE (phone);
ALTER TABLE ONLY public.agents
    ADD CONSTRAINT agents_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_one_per_subject UNIQUE (helper_id, kind, subject_id);
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.allowances
    ADD CONSTRAINT allowances_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.audit_log
    ADD CONSTRAINT "audit_log_formId_unique" UNIQUE (form_id);
ALTER TABLE ONLY public.audit_log
    ADD CONSTRAINT audit_log_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.bank_accounts
    ADD CONSTRAINT bank_accounts_pkey PRIMARY KEY (helper_id);
ALTER TABLE ONLY public.checked_floors
    ADD CONSTRAINT checked_floors_pkey PRIMARY KEY (effective_from);
ALTER TABLE ONLY public.codes
    ADD CONSTRAINT codes_phone_purpose_pk PRIMARY KEY (phone, purpose);
ALTER TABLE ONLY public.declines
    ADD CONSTRAINT declines_offer_id_helper_id_pk PRIMARY KEY (offer_id, helper_id);
ALTER TABLE ONLY public.helpers
    ADD CONSTRAINT helpers_phone_unique UNIQUE (phone);
ALTER TABLE ONLY public.helpers
    ADD CONSTRAINT helpers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.household_platforms
    ADD CONSTRAINT "household_platforms_keyHash_unique" UNIQUE (key_hash);
ALTER TABLE ONLY public.household_platforms
    ADD CONSTRAINT household_platforms_name_unique UNIQUE (name);
ALTER TABLE ONLY public.household_platforms
    ADD CONSTRAINT household_platforms_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.id_submissions
    ADD CONSTRAINT id_submissions_attempt UNIQUE (helper_id, attempt);
ALTER TABLE ONLY public.id_submissions
    ADD CONSTRAINT id_submissions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.jobs
    ADD CONSTRAINT jobs_never_overlap EXCLUDE USING gist (helper_id WITH =, tstzrange(start_at, end_at) WITH &&) WHERE ((state = ANY (ARRAY['Scheduled'::text, 'InProgress'::text])));
ALTER TABLE ONLY public.jobs
    ADD CONSTRAINT jobs_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_sent_once UNIQUE (thread_id, sender, client_id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_thread_id_seq_pk PRIMARY KEY (thread_id, seq);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_external_id UNIQUE (platform_id, external_id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payout_batches
    ADD CONSTRAINT payout_batches_pkey PRIMARY KEY (number);
ALTER TABLE ONLY public.payout_runs
    ADD CONSTRAINT payout_runs_pkey PRIMARY KEY (run_at);
ALTER TABLE ONLY public.payouts
    ADD CONSTRAINT payouts_one_per_run UNIQUE (helper_id, run_at);
ALTER TABLE ONLY public.payouts
    ADD CONSTRAINT payouts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.pending_purges
    ADD CONSTRAINT pending_purges_pkey PRIMARY KEY (helper_id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_sent_once UNIQUE (helper_id, client_id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.staff
    ADD CONSTRAINT staff_name_unique UNIQUE (name);
ALTER TABLE ONLY public.staff
    ADD CONSTRAINT staff_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.staff_sessions
    ADD CONSTRAINT staff_sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.support_queue
    ADD CONSTRAINT support_queue_pkey PRIMARY KEY (helper_id);
ALTER TABLE ONLY public.tokens
    ADD CONSTRAINT tokens_pkey PRIMARY KEY (hash);
ALTER TABLE ONLY public.unfinished_registrations
    ADD CONSTRAINT unfinished_registrations_pkey PRIMARY KEY (helper_id);
ALTER TABLE ONLY public.wage_floors
    ADD CONSTRAINT wage_floors_pkey PRIMARY KEY (effective_from);
CREATE INDEX alerts_sms_due_at_index ON public.alerts USING btree (sms_due_at) WHERE (sms_due_at IS NOT NULL);
CREATE INDEX audit_log_helper_id_id_index ON public.audit_log USING btree (helper_id, id);
CREATE INDEX bank_accounts_changed_at_index ON public.bank_accounts USING btree (changed_at) WHERE (NOT verified);
CREATE INDEX declines_helper_id_hides_until_offer_id_index ON public.declines USING btree (helper_id, hides_until, offer_id);
CREATE INDEX helpers_approved_by_cell ON public.helpers USING btree (cell) INCLUDE (radius_km, x, y, z, id, paused_until, availability) WHERE ((verification = 'Approved'::text) AND (deleted_at IS NULL));
CREATE UNIQUE INDEX id_submissions_one_pending ON public.id_submissions USING btree (helper_id) WHERE (status = 'Pending'::text);
CREATE INDEX jobs_by_state ON public.jobs USING btree (state, end_at) WHERE (state = ANY (ARRAY['Scheduled'::text, 'InProgress'::text, 'Disputed'::text]));
CREATE INDEX jobs_helper_id_start_at_id_index ON public.jobs USING btree (helper_id, start_at, id);
CREATE INDEX jobs_live ON public.jobs USING btree (helper_id, start_at, end_at) WHERE (state = ANY (ARRAY['Scheduled'::text, 'InProgress'::text]));
CREATE UNIQUE INDEX jobs_one_per_offer ON public.jobs USING btree (offer_id) WHERE (state <> 'CancelledByHelper'::text);
CREATE INDEX jobs_strikes ON public.jobs USING btree (helper_id, struck_at) WHERE (struck_at IS NOT NULL);
CREATE INDEX ledger_entries_helper_id_created_at_id_index ON public.ledger_entries USING btree (helper_id, created_at, id);
CREATE INDEX ledger_unpaid ON public.ledger_entries USING btree (helper_id, available_at, amount_cents) WHERE (payout_id IS NULL);
CREATE INDEX messages_helper_id_index ON public.messages USING btree (helper_id);
CREATE INDEX messages_photo_id_index ON public.messages USING btree (photo_id) WHERE (photo_id IS NOT NULL);
CREATE INDEX offers_expires_at_index ON public.offers USING btree (expires_at) WHERE (state = 'Open'::text);
CREATE INDEX offers_open_by_cell ON public.offers USING btree (cell, start_at, id) INCLUDE (x, y, z, end_at, expires_at, hourly_rate_cents, slot) WHERE (state = 'Open'::text);
CREATE INDEX payouts_batch_number_status_index ON public.payouts USING btree (batch_number, status);
CREATE INDEX payouts_helper_id_created_at_id_index ON public.payouts USING btree (helper_id, created_at, id);
CREATE INDEX photos_drop_at_index ON public.photos USING btree (drop_at) WHERE (drop_at IS NOT NULL);
CREATE INDEX photos_helper_id_index ON public.photos USING btree (helper_id);
CREATE INDEX reports_helper_id_created_at_id_index ON public.reports USING btree (helper_id, created_at, id);
CREATE INDEX reports_unresolved ON public.reports USING btree (created_at) WHERE (status <> 'Resolved'::text);
CREATE INDEX sessions_account_id_index ON public.sessions USING btree (account_id);
CREATE INDEX support_queue_waiting_since_index ON public.support_queue USING btree (waiting_since);
CREATE INDEX tokens_expires_at_index ON public.tokens USING btree (expires_at);
CREATE INDEX tokens_session_id_index ON public.tokens USING btree (session_id);
CREATE INDEX unfinished_registrations_agent_id_consented_at_index ON public.unfinished_registrations USING btree (agent_id, consented_at);
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_helper_id_helpers_id_fk FOREIGN KEY (helper_id) REFERENCES public.helpers(id);
ALTER TABLE ONLY public.bank_accounts
    ADD CONSTRAINT bank_accounts_helper_id_helpers_id_fk FOREIGN KEY (helper_id) REFERENCES public.helpers(id);
ALTER TABLE ONLY public.declines
    ADD CONSTRAINT declines_helper_id_helpers_id_fk FOREIGN KEY (helper_id) REFERENCES public.helpers(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.declines
    ADD CONSTRAINT declines_offer_id_offers_id_fk FOREIGN KEY (offer_id) REFERENCES public.offers(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.id_submissions
    ADD CONSTRAINT id_submissions_helper_id_helpers_id_fk FOREIGN KEY (helper_id) REFERENCES public.helpers(id);
ALTER TABLE ONLY public.jobs
    ADD CONSTRAINT jobs_helper_id_helpers_id_fk FOREIGN KEY (helper_id) REFERENCES public.helpers(id);
ALTER TABLE ONLY public.jobs
    ADD CONSTRAINT jobs_offer_id_offers_id_fk FOREIGN KEY (offer_id) REFERENCES public.offers(id);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_helper_id_helpers_id_fk FOREIGN KEY (helper_id) REFERENCES public.helpers(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_helper_id_helpers_id_fk FOREIGN KEY (helper_id) REFERENCES public.helpers(id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_platform_id_household_platforms_id_fk FOREIGN KEY (platform_id) REFERENCES public.household_platforms(id);
ALTER TABLE ONLY public.payouts
    ADD CONSTRAINT payouts_batch_number_payout_batches_number_fk FOREIGN KEY (batch_number) REFERENCES public.payout_batches(number);
ALTER TABLE ONLY public.payouts
    ADD CONSTRAINT payouts_helper_id_helpers_id_fk FOREIGN KEY (helper_id) REFERENCES public.helpers(id);
ALTER TABLE ONLY public.pending_purges
    ADD CONSTRAINT pending_purges_helper_id_helpers_id_fk FOREIGN KEY (helper_id) REFERENCES public.helpers(id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_helper_id_helpers_id_fk FOREIGN KEY (helper_id) REFERENCES public.helpers(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_helper_id_helpers_id_fk FOREIGN KEY (helper_id) REFERENCES public.helpers(id);
ALTER TABLE ONLY public.staff_sessions
    ADD CONSTRAINT staff_sessions_staff_id_staff_id_fk FOREIGN KEY (staff_id) REFERENCES public.staff(id);
ALTER TABLE ONLY public.support_queue
    ADD CONSTRAINT support_queue_helper_id_helpers_id_fk FOREIGN KEY (helper_id) REFERENCES public.helpers(id);
ALTER TABLE ONLY public.tokens
    ADD CONSTRAINT tokens_session_id_sessions_id_fk FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.unfinished_registrations
    ADD CONSTRAINT unfinished_registrations_agent_id_agents_id_fk FOREIGN KEY (agent_id) REFERENCES public.agents(id);
ALTER TABLE ONLY public.unfinished_registrations
    ADD CONSTRAINT unfinished_registrations_helper_id_helpers_id_fk FOREIGN KEY (helper_id) REFERENCES public.helpers(id);
