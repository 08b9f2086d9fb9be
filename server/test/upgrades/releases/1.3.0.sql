CREATE FUNCTION public.announce_card_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
      BEGIN
        PERFORM pg_notify('record_changes', user_id::text) FROM cards WHERE id = NEW.card_id;
        RETURN NULL;
      END $$;
CREATE FUNCTION public.announce_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
      BEGIN
        PERFORM pg_notify('record_changes', to_jsonb(coalesce(NEW, OLD)) ->> TG_ARGV[0]);
        RETURN NULL;
      END $$;
CREATE FUNCTION public.announce_session_end() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
      BEGIN PERFORM pg_notify('alert_news', OLD.user_id::text); RETURN NULL; END $$;
CREATE FUNCTION public.end_assistant_links() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
      BEGIN
        DELETE FROM assistant_links WHERE user_id = NEW.id;
        RETURN NULL;
      END $$;
CREATE FUNCTION public.name_words(name text) RETURNS text[]
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN array_remove(regexp_split_to_array(lower(translate(regexp_replace(NORMALIZE(name, NFKD), '[\u0300-\u036f\u0027\u2019\u02bc]'::text, ''::text, 'g'::text), 'ɓɗƙƴƁƊƘƳ'::text, 'bdkybdky'::text)), '[\s.,-]+'::text), ''::text);
CREATE FUNCTION public.refuse_rewriting() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
      BEGIN RAISE integrity_constraint_violation USING MESSAGE = 'Entries are append-only.'; END $$;
CREATE FUNCTION public.refuse_rewriting_audit_log() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
      BEGIN RAISE integrity_constraint_violation USING MESSAGE = 'The audit log is append-only.'; END $$;
CREATE FUNCTION public.refuse_unbalanced() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
      BEGIN
        IF EXISTS (SELECT FROM added GROUP BY posting_id HAVING sum(amount_kobo) <> 0) THEN
          RAISE check_violation USING MESSAGE = 'A posting must sum to zero.';
        END IF;
        RETURN NULL;
      END $$;
CREATE TABLE public.agent_sessions (
    id uuid NOT NULL,
    agent_id uuid NOT NULL,
    last_seen timestamp with time zone NOT NULL,
    created_at timestamp with time zone NOT NULL,
    awaits_code boolean DEFAULT false NOT NULL
);
CREATE TABLE public.agent_sign_in_tries (
    email text NOT NULL,
    tries integer NOT NULL,
    forgotten_at timestamp with time zone NOT NULL,
    locked_until timestamp with time zone
);
CREATE TABLE public.agents (
    id uuid NOT NULL,
    email text NOT NULL,
    name text NOT NULL,
    password_hash text NOT NULL,
    disabled_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    sealed_totp_secret text,
    totp_step bigint,
    code_failures integer DEFAULT 0 NOT NULL,
    locked_until timestamp with time zone
);
CREATE TABLE public.alert_deliveries (
    alert_id uuid NOT NULL,
    due_at timestamp with time zone NOT NULL,
    attempts integer DEFAULT 0 NOT NULL,
    lane text NOT NULL COLLATE pg_catalog."C",
    reason text,
    text text,
    phone text
)
WITH (autovacuum_vacuum_scale_factor='0', autovacuum_vacuum_threshold='5000');
CREATE TABLE public.alerts (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    "position" bigint NOT NULL,
    created_at timestamp with time zone NOT NULL,
    pushed_at timestamp with time zone,
    acknowledged_at timestamp with time zone,
    sms_at timestamp with time zone,
    transaction_id uuid,
    opened boolean DEFAULT false NOT NULL,
    status text COLLATE pg_catalog."C",
    category text NOT NULL COLLATE pg_catalog."C",
    title text NOT NULL,
    body text NOT NULL,
    link jsonb,
    push_outcome text,
    sms_outcome text,
    sms_reason text,
    sms_report text,
    sms_reported_at timestamp with time zone
)
WITH (fillfactor='70');
CREATE TABLE public.assistant_links (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    session_id uuid NOT NULL,
    secret_hash text NOT NULL,
    name text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    last_opened_at timestamp with time zone
);
CREATE TABLE public.audit_log (
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    actor text NOT NULL,
    action text NOT NULL,
    subject text NOT NULL,
    detail jsonb NOT NULL
);
CREATE TABLE public.banks (
    code text NOT NULL,
    name text NOT NULL
);
CREATE TABLE public.beneficiaries (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    bank_code text NOT NULL,
    bank_name text NOT NULL,
    account_number text NOT NULL,
    account_name text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.bundle_reminder_opt_outs (
    user_id uuid NOT NULL
);
CREATE TABLE public.bundle_reminder_progress (
    read_until timestamp with time zone NOT NULL
);
CREATE TABLE public.bundle_reminders (
    transaction_id uuid NOT NULL,
    due_at timestamp with time zone NOT NULL
);
CREATE TABLE public.card_activity (
    id uuid NOT NULL,
    card_id uuid NOT NULL,
    kind text NOT NULL,
    amount_kobo bigint NOT NULL,
    merchant text,
    transaction_id uuid,
    decline jsonb,
    attempts integer DEFAULT 1 NOT NULL,
    repeat_key text COLLATE pg_catalog."C",
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.card_approvals (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    card_id uuid NOT NULL,
    challenge_id text NOT NULL COLLATE pg_catalog."C",
    merchant text NOT NULL,
    amount_kobo bigint NOT NULL,
    original jsonb,
    sealed_code text,
    status text NOT NULL,
    confirming boolean NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.card_authorisations (
    card_id uuid NOT NULL,
    id text NOT NULL COLLATE pg_catalog."C",
    merchant text NOT NULL,
    amount_kobo bigint NOT NULL,
    held_kobo bigint NOT NULL,
    captured_kobo bigint NOT NULL,
    reason text,
    created_at timestamp with time zone NOT NULL,
    raised jsonb,
    original jsonb,
    CONSTRAINT card_authorisations_check CHECK (((held_kobo >= 0) AND (held_kobo <= amount_kobo)))
);
CREATE TABLE public.card_balances (
    card_id uuid NOT NULL,
    user_id uuid NOT NULL,
    available_kobo bigint DEFAULT 0 NOT NULL,
    held_kobo bigint DEFAULT 0 NOT NULL,
    CONSTRAINT card_balances_held_kobo_check CHECK ((held_kobo >= 0))
)
WITH (fillfactor='70');
CREATE TABLE public.card_billings (
    card_id uuid NOT NULL,
    merchant text NOT NULL,
    amount_kobo bigint NOT NULL,
    charged_at timestamp with time zone NOT NULL,
    cadence text,
    next_due_at timestamp with time zone,
    check_at timestamp with time zone,
    id uuid DEFAULT gen_random_uuid(),
    category text,
    original jsonb,
    declared boolean DEFAULT false NOT NULL,
    billing_day integer NOT NULL,
    is_settled boolean DEFAULT false NOT NULL,
    is_unmarked boolean DEFAULT false NOT NULL,
    previous jsonb,
    price_guard boolean DEFAULT false NOT NULL,
    asked jsonb,
    allowed jsonb
);
CREATE TABLE public.card_disputes (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    card_id uuid NOT NULL,
    transaction_id uuid NOT NULL,
    clearing_id text NOT NULL,
    merchant text NOT NULL,
    amount_kobo bigint NOT NULL,
    reason text,
    note text NOT NULL,
    status text NOT NULL,
    issuer_note text,
    refunds jsonb NOT NULL,
    returned_kobo bigint NOT NULL,
    created_at timestamp with time zone NOT NULL,
    submitted_at timestamp with time zone,
    decided_at timestamp with time zone,
    due_at timestamp with time zone,
    CONSTRAINT card_disputes_check CHECK (((returned_kobo >= 0) AND (returned_kobo <= amount_kobo))),
    CONSTRAINT card_disputes_check1 CHECK (((returned_kobo = 0) OR (status = 'won'::text)))
);
CREATE TABLE public.card_handovers (
    card_id uuid NOT NULL,
    merchant text NOT NULL,
    charged_at timestamp with time zone
);
CREATE TABLE public.card_merchants (
    user_id uuid NOT NULL,
    spelling text NOT NULL COLLATE pg_catalog."C",
    merchant text NOT NULL,
    merchant_id text COLLATE pg_catalog."C",
    category text,
    seen_at timestamp with time zone NOT NULL
);
CREATE TABLE public.card_reveals (
    card_id uuid NOT NULL,
    device_id uuid NOT NULL,
    revealed_at timestamp with time zone NOT NULL
);
CREATE TABLE public.card_spending (
    card_id uuid NOT NULL,
    month text NOT NULL COLLATE pg_catalog."C",
    merchant_key text NOT NULL,
    merchant text NOT NULL,
    spent_kobo bigint NOT NULL,
    refunded_kobo bigint NOT NULL
);
CREATE TABLE public.cards (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    partner_card_id text NOT NULL,
    name text NOT NULL,
    colour text NOT NULL,
    last4 text NOT NULL,
    brand text NOT NULL,
    status text NOT NULL,
    closing boolean NOT NULL,
    open_until timestamp with time zone,
    controls jsonb NOT NULL,
    usage jsonb NOT NULL,
    created_at timestamp with time zone NOT NULL,
    terminated_at timestamp with time zone,
    terminated_by text,
    replaced_by uuid,
    expires_at timestamp with time zone,
    review_at timestamp with time zone DEFAULT '1970-01-01 00:00:00+00'::timestamp with time zone,
    CONSTRAINT cards_check CHECK (((NOT closing) OR (status = 'frozen'::text))),
    CONSTRAINT cards_last4_check CHECK ((length(last4) <= 4))
)
WITH (fillfactor='70');
CREATE TABLE public.credentials (
    user_id uuid NOT NULL,
    kind text NOT NULL,
    hash text NOT NULL,
    failures integer DEFAULT 0 NOT NULL,
    locked_until timestamp with time zone
);
CREATE TABLE public.credit_handovers (
    transaction_id uuid NOT NULL,
    user_id uuid NOT NULL,
    handed_over_at timestamp with time zone NOT NULL,
    handed_over_by text NOT NULL,
    note text
);
CREATE TABLE public.day_totals (
    day date NOT NULL,
    account text NOT NULL,
    change_kobo bigint NOT NULL
);
CREATE TABLE public.devices (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    known boolean DEFAULT false NOT NULL,
    session_id uuid,
    unlocked boolean DEFAULT false NOT NULL,
    unlock_count integer DEFAULT 0 NOT NULL,
    refresh_count integer DEFAULT 0 NOT NULL,
    pin_failures integer DEFAULT 0 NOT NULL,
    biometric_hash text,
    push_token text,
    push_kind text,
    last_seen timestamp with time zone NOT NULL,
    created_at timestamp with time zone NOT NULL,
    push_hides_balance boolean DEFAULT false NOT NULL,
    signing_in boolean DEFAULT false NOT NULL,
    signed_up boolean DEFAULT false NOT NULL,
    name text,
    ended_session_id uuid,
    ended_reason text
)
WITH (fillfactor='80');
CREATE TABLE public.entries (
    posting_id uuid NOT NULL,
    amount_kobo bigint NOT NULL,
    created_at timestamp with time zone NOT NULL,
    owner_id uuid,
    account text NOT NULL,
    CONSTRAINT entries_amount_kobo_check CHECK ((amount_kobo <> 0))
);
CREATE TABLE public.evening_summaries (
    user_id uuid NOT NULL,
    hour integer NOT NULL,
    due_at timestamp with time zone NOT NULL
);
CREATE TABLE public.favourite_bundles (
    user_id uuid NOT NULL,
    product_id uuid NOT NULL
);
CREATE TABLE public.flags (
    id uuid NOT NULL,
    kind text NOT NULL,
    subject text NOT NULL,
    summary text NOT NULL,
    user_id uuid,
    transaction_id uuid,
    amount_kobo bigint,
    created_at timestamp with time zone NOT NULL,
    resolved_at timestamp with time zone,
    resolution text,
    partner text,
    cleared boolean DEFAULT false NOT NULL
);
CREATE TABLE public.floats (
    day date NOT NULL,
    partner text NOT NULL,
    balance_kobo bigint NOT NULL,
    needed_kobo bigint NOT NULL,
    read_at timestamp with time zone NOT NULL
);
CREATE TABLE public.idempotency_keys (
    key_hash text NOT NULL,
    target text,
    sealed_reply text,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.inboxes (
    user_id uuid NOT NULL,
    last_position bigint DEFAULT 0 NOT NULL,
    read_up_to bigint DEFAULT 0 NOT NULL,
    read_count bigint DEFAULT 0 NOT NULL,
    sms_from_kobo bigint,
    low_balance_kobo bigint,
    hide_amounts boolean DEFAULT false NOT NULL
)
WITH (fillfactor='70');
CREATE TABLE public.installation (
    mode text NOT NULL,
    CONSTRAINT installation_mode_check CHECK ((mode = ANY (ARRAY['demo'::text, 'production'::text])))
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.merchant_notes (
    user_id uuid NOT NULL,
    notes jsonb NOT NULL
);
CREATE TABLE public.notices (
    partner text NOT NULL,
    id text NOT NULL COLLATE pg_catalog."C",
    type text NOT NULL,
    sealed_body text NOT NULL,
    received_at timestamp with time zone NOT NULL
);
CREATE TABLE public.orders (
    transaction_id uuid NOT NULL,
    due_at timestamp with time zone NOT NULL,
    created_at timestamp with time zone NOT NULL,
    sent_at timestamp with time zone,
    attempts integer DEFAULT 0 NOT NULL,
    lane text NOT NULL COLLATE pg_catalog."C"
)
WITH (autovacuum_vacuum_scale_factor='0', autovacuum_vacuum_threshold='5000');
CREATE TABLE public.partner_events (
    booked_at timestamp with time zone NOT NULL,
    amount_kobo bigint,
    posting_id uuid,
    listed boolean NOT NULL,
    type text NOT NULL COLLATE pg_catalog."C",
    key text NOT NULL COLLATE pg_catalog."C",
    alias text COLLATE pg_catalog."C",
    partner text NOT NULL,
    subject text
);
CREATE TABLE public.pin_resets (
    user_id uuid NOT NULL,
    sign_in_pin_hash text NOT NULL,
    transaction_pin_hash text NOT NULL,
    device_id uuid,
    effective_at timestamp with time zone NOT NULL
);
CREATE TABLE public.products (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    code text NOT NULL,
    category text NOT NULL,
    provider text NOT NULL,
    provider_name text NOT NULL,
    name text NOT NULL,
    price_kobo bigint,
    allowance_mb integer,
    validity_hours integer,
    restrictions text[] NOT NULL,
    sample boolean NOT NULL,
    active boolean NOT NULL,
    bonuses jsonb DEFAULT '[]'::jsonb NOT NULL,
    unlimited boolean DEFAULT false NOT NULL,
    speed_mbps integer
);
CREATE UNLOGGED TABLE public.rate_windows (
    key text NOT NULL,
    ends_at timestamp with time zone NOT NULL,
    used integer NOT NULL
);
CREATE TABLE public.reconciled_days (
    partner text NOT NULL,
    day date NOT NULL
);
CREATE TABLE public.scheduled_jobs (
    name text NOT NULL,
    due_at timestamp with time zone NOT NULL
);
CREATE TABLE public.secret_keys (
    id text NOT NULL,
    retired boolean DEFAULT false NOT NULL
);
CREATE TABLE public.security_events (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    device_id uuid,
    created_at timestamp with time zone NOT NULL,
    title text NOT NULL
);
CREATE TABLE public.sent_sms (
    sent_at timestamp with time zone NOT NULL,
    count integer NOT NULL,
    kind text NOT NULL
);
CREATE TABLE public.shop_modes (
    user_id uuid NOT NULL,
    session_id uuid NOT NULL,
    unlock_count integer NOT NULL
);
CREATE TABLE public.sms_challenges (
    id uuid NOT NULL,
    phone text NOT NULL,
    purpose text NOT NULL,
    code_mac text NOT NULL,
    sealed_context text NOT NULL,
    tries integer NOT NULL,
    sent_at timestamp with time zone NOT NULL,
    created_at timestamp with time zone NOT NULL,
    sealed_sms text,
    due_at timestamp with time zone,
    requested_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.statement_lines (
    partner text NOT NULL,
    key text NOT NULL COLLATE pg_catalog."C",
    day date NOT NULL
);
CREATE TABLE public.swaps (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    reference text NOT NULL,
    network text NOT NULL,
    airtime_kobo bigint NOT NULL,
    rate_basis_points integer NOT NULL,
    payout_kobo bigint NOT NULL,
    sender_phone text NOT NULL,
    receiving_phone text NOT NULL,
    transfer_max_kobo bigint NOT NULL,
    received_kobo bigint NOT NULL,
    status text NOT NULL,
    reason text,
    transaction_id uuid,
    due_at timestamp with time zone,
    expires_at timestamp with time zone NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT swaps_check CHECK (((status = 'paid'::text) = (transaction_id IS NOT NULL))),
    CONSTRAINT swaps_check1 CHECK (((status = ANY (ARRAY['submitted'::text, 'verifying'::text])) = (due_at IS NOT NULL)))
);
CREATE TABLE public.ticket_messages (
    id uuid NOT NULL,
    ticket_id uuid NOT NULL,
    "position" bigint NOT NULL,
    reference uuid NOT NULL,
    author text NOT NULL,
    agent_id uuid,
    body text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT ticket_messages_author_check CHECK ((author = ANY (ARRAY['user'::text, 'agent'::text]))),
    CONSTRAINT ticket_messages_body_check CHECK ((char_length(body) <= 2000))
);
ALTER TABLE public.ticket_messages ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.ticket_messages_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.tickets (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    reference uuid NOT NULL,
    subject text NOT NULL,
    status text NOT NULL,
    transaction_id uuid,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    CONSTRAINT tickets_status_check CHECK ((status = ANY (ARRAY['open'::text, 'answered'::text, 'closed'::text])))
);
CREATE TABLE public.top_up_lists (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    name text NOT NULL,
    lines jsonb NOT NULL
);
CREATE TABLE public.top_up_numbers (
    user_id uuid NOT NULL,
    phone text NOT NULL,
    name text,
    network text,
    removed_at timestamp with time zone,
    network_set_at timestamp with time zone,
    network_set_by uuid,
    former_network text,
    as_guessed boolean DEFAULT false NOT NULL
);
CREATE TABLE public.top_up_routines (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    turn_at timestamp with time zone,
    former_turn_at timestamp with time zone,
    next_at timestamp with time zone,
    checked_for timestamp with time zone,
    due_at timestamp with time zone,
    paused boolean DEFAULT false NOT NULL,
    turn_skipped boolean DEFAULT false NOT NULL,
    name text NOT NULL,
    schedule jsonb NOT NULL,
    lines jsonb NOT NULL,
    skips jsonb DEFAULT '{}'::jsonb NOT NULL
);
CREATE TABLE public.transactions (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    amount_kobo bigint NOT NULL,
    fee_kobo bigint NOT NULL,
    balance_after_kobo bigint,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    sent_at timestamp with time zone,
    parent_id uuid,
    reference text NOT NULL COLLATE pg_catalog."C",
    type text NOT NULL COLLATE pg_catalog."C",
    direction text NOT NULL,
    status text NOT NULL COLLATE pg_catalog."C",
    counterparty jsonb NOT NULL,
    detail jsonb NOT NULL,
    partner_ref text,
    fingerprint text,
    sealed_voucher text,
    CONSTRAINT transactions_fee_kobo_check CHECK ((fee_kobo >= 0))
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    phone text NOT NULL,
    email text NOT NULL,
    first_name text NOT NULL,
    last_name text NOT NULL,
    status text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    frozen_at timestamp with time zone,
    CONSTRAINT users_status_check CHECK ((status = ANY (ARRAY['active'::text, 'locked'::text, 'closed'::text])))
);
CREATE TABLE public.wallets (
    user_id uuid NOT NULL,
    balance_kobo bigint DEFAULT 0 NOT NULL,
    ledger_version bigint DEFAULT 0 NOT NULL,
    spent_day date,
    spent_kobo bigint DEFAULT 0 NOT NULL,
    closed boolean DEFAULT false NOT NULL,
    account_name text NOT NULL,
    virtual_account_number text,
    virtual_bank_name text,
    debt_kobo bigint DEFAULT 0 NOT NULL,
    next_transaction_at timestamp with time zone,
    own_daily_max_kobo bigint,
    transfers_off boolean DEFAULT false NOT NULL,
    first_day_began_at timestamp with time zone,
    first_day_ends_at timestamp with time zone,
    first_day_spent_kobo bigint DEFAULT 0 NOT NULL,
    identity_request jsonb,
    CONSTRAINT wallets_balance_kobo_check CHECK ((balance_kobo >= 0)),
    CONSTRAINT wallets_check CHECK (((NOT closed) OR (balance_kobo = 0))),
    CONSTRAINT wallets_spent_kobo_check CHECK ((spent_kobo >= 0))
)
WITH (fillfactor='70');
INSERT INTO public.agent_sessions VALUES
	('01a303f8-4bb9-7424-bf20-506d0615d00f', '01a303f8-4941-74d3-ba6c-207b8c06bd00', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', false);
INSERT INTO public.agent_sign_in_tries VALUES
	('agent1@example.com', 1, '2027-03-11 09:15:00+00', NULL);
INSERT INTO public.agents VALUES
	('01a303f8-4941-74d3-ba6c-207b8c06bd00', 'agent1@example.com', 'Ngozi', 'c7c5f067$argon2id$v=19$m=19456,t=2,p=1$8E/27g75KdXmUZN714wWBQ$YRYd/pwpwNxe8ZnmvgT2W2LjLzHwbgUpjIxfEk8Kzjc', NULL, '2027-03-11 09:00:00+00', 'c7c5f067.YhMIAlpKy1ilhIxV3FwuR5_VqgUDqX4u8lV0zfuPwx4R_Lce-G7yjRqDuhtnFRcrAYX2IDpdEANe0fanom8', 60158520, 0, NULL);
INSERT INTO public.alert_deliveries VALUES
	('01a303f8-5cc7-7301-9be8-a290f0198c0a', '2027-03-11 09:00:02+00', 1, 'sms', 'no_token', 'NGN1,000 from "FOLASADE UCHE ABUBAKAR" is in your wallet. Bal NGN483,640. Ref 36ebf178-4e2b-4fc9-a620-62b6778a6555', NULL);
INSERT INTO public.alerts VALUES
	('01a303f8-0865-7396-a1ca-d87a0c614e28', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 1, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303f8-0800-7122-ade4-be3583b33ed3', false, 'successful', 'money_in', 'Money in', '₦500,000 from “FOLASADE UCHE ABUBAKAR” is in your wallet. Balance ₦500,000.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-08de-76dc-bd03-6f0835ea5452', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 2, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-ab4b-829e872575b6', false, 'successful', 'money_out', 'Airtime sent', '₦1,000 MTN airtime to 0803 100 0001 was delivered. Balance ₦499,000.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-0ad3-775e-aed7-c3bf0890051a', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 3, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-b957-3943158126b8', false, 'successful', 'money_out', 'Transfer sent', '₦1,000 transfer to “FOLASADE EFE DANJUMA” was successful. Fee ₦10. Balance ₦497,990.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-0d05-72c6-a043-c193dcf7c5d2', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 4, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-a9cb-8329c915a26c', false, 'successful', 'money_out', 'TV subscription paid', '₦1,900 TV payment for “HAUWA UCHE DANJUMA” was successful. Balance ₦496,090.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-0de8-77d8-8831-a3251f436048', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 5, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-996b-d06601616da1', false, 'successful', 'money_out', 'Data sent', '₦450 MTN data to 0803 100 0001 was delivered. Balance ₦495,640.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-0f7d-750b-a088-b107171b6842', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 6, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-946e-deb448c4af17', false, 'successful', 'money_out', 'Gift card ready', '₦1,000 gift card for “Jumia” is ready. The code is on the receipt. Balance ₦494,640.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-1092-73c3-a65c-8b302d7de8dc', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 7, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-882e-f3f7e9d16baa', false, 'successful', 'money_out', 'Electricity paid', '₦1,000 electricity for meter 04123456789 was successful. Your token is on the receipt. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-11fa-77ed-92a6-3e120c36cbc6', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 8, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-a772-e20e59a8931d', false, 'reversed', 'money_out', 'Airtime failed', '₦1,000 MTN airtime to 0803 100 0001 failed. ₦1,000 is back in your wallet. The provider declined it. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-12f4-770e-aa99-9b909992488c', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 9, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-ba33-53e886e95793', false, 'reversed', 'money_out', 'Transfer failed', '₦1,000 transfer to “FOLASADE EFE DANJUMA” failed. ₦1,010 is back in your wallet. The provider declined it. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-140f-77c5-ae3d-0b03c97d6afb', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 10, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-a00a-aaf4aba25216', false, 'reversed', 'money_out', 'Airtime failed', '₦1,000 MTN airtime to 0803 100 0001 failed. ₦1,000 is back in your wallet. We could not complete it. The fault is ours. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-1776-75b1-83ea-eca0db0f463b', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 11, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', false, 'successful', 'money_out', 'Card created', '₦5,000 funding of your new card ending 0148 was successful. Fee ₦1,000. Wallet balance ₦486,640.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-1935-7176-bb3e-bec75f3ae109', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 12, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-b7a9-927905cf0a00', false, 'successful', 'money_out', 'Card funded', '₦1,000 funding of your card ending 0148 was successful. Wallet balance ₦485,640.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-1db3-7293-9f00-97162110d297', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 18, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303f8-1d92-77e1-b9ed-3548c25ec2bd', false, 'successful', 'money_in', 'Money back from your card', '₦200 from your card ending 0148 is in your wallet. Wallet balance ₦485,840.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-1f1c-76ce-810d-0fc6c48a33f4', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 19, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-a6f3-64a9a5a3d5b5', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 3114 was successful. Fee ₦1,000. Wallet balance ₦483,840.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-2425-73fc-9d66-726b6be72f59', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 21, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303f8-240a-71fc-bb77-ca001b00d04b', false, 'successful', 'money_in', 'Money back from your card', '₦1,000 from your card ending 7402 is in your wallet. Wallet balance ₦482,840.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-2451-72fc-b702-2543dcf2b92b', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 22, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card terminated', 'Virtual card •••• 7402 can no longer be used. Any later refund goes to your wallet.', '{"to": "card", "cardId": "9a2931a7-bdc9-8468-a2d3-bfe931440b1f"}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-288e-77c2-8633-f91c872d133b', '63f8ca33-81d1-4102-aab8-78e1deda9393', 2, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '63f8ca33-81d1-8102-81b3-208ff35e0855', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 1750 was successful. Fee ₦1,000. Wallet balance ₦1,000.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-2931-77e7-aad9-1776abbfe7b3', '63f8ca33-81d1-4102-aab8-78e1deda9393', 3, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303f8-290f-730e-ba6f-f2c17eca1b0e', false, 'successful', 'card', 'Card charged', '₦1,500 card purchase at “Taxi” was successful. Card 1750 owes ₦500.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-2947-71ab-844e-d052b2a62ff4', '63f8ca33-81d1-4102-aab8-78e1deda9393', 4, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card owes money', 'Virtual card •••• 1750 was charged more than it had. Add ₦500 to use your cards again. Your wallet was not touched.', '{"to": "fund_card", "cardId": "63f8ca33-81d1-8102-81b3-208ff35e0855", "amountKobo": 50000, "targetKobo": 0}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-33d3-7090-9b5b-105440f5f826', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 7, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card checked', '“Songs” checked that Virtual card •••• 5084 works. Nothing was taken. If that was not you, freeze it.', '{"to": "card", "cardId": "7ad89f88-3fef-8ab4-80e9-1566d2352d03"}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-362d-72bc-8c02-2b34397cc7ba', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 10, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Dispute with the issuer', '₦1,000.00 at “Songs”. The card''s issuer is taking it up with the merchant. A decision can take 90 days, and the money returns only if you win.', '{"to": "dispute", "disputeId": "01a303f8-35bb-72b5-848b-f81e105ccbae"}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-1a7a-7597-9721-b835bd7e26b3', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 13, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card purchase approved', '₦1,000.00 is on hold for “Films”. Virtual card •••• 0148 has ₦5,000.00 left.', '{"to": "card", "cardId": "9a2931a7-bdc9-8468-b2cf-67f75bc3d52b"}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-1bf5-7140-aeb2-02b7f7c9656c', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 15, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303f8-1ba1-71f1-830f-48cc12424c4f', false, 'successful', 'card', 'Card refunded', '₦100 card refund from “Films” has arrived. Card 0148 balance ₦5,100.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-1d06-71af-a523-b2c5c23905c6', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 17, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card declined', '₦85,600 short: add it. ₦90,000.00 at “Phones” on Virtual card •••• 0148. Declines are free.', '{"to": "fund_card", "cardId": "9a2931a7-bdc9-8468-b2cf-67f75bc3d52b", "amountKobo": 8560000, "targetKobo": 9000000}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-2a29-724b-89f7-ac41cc86ad92', '63f8ca33-81d1-4102-aab8-78e1deda9393', 5, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'security', 'Account locked', 'Your wallet can receive money but cannot spend it. Contact support.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-30fc-740f-b9d3-4dc533115e09', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 5, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card declined', 'Costs more than last time: review the new price. ₦1,000.00 at “Films” on Virtual card •••• 6197. Declines are free.', '{"to": "subscription", "subscriptionId": "01a303f8-2f50-7189-8391-88a7c2234b6a"}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-349e-735e-a8cd-5c44e0857789', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 9, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303f8-3476-7799-98b6-90590af8aca4', false, 'successful', 'card', 'Card charged', '₦1,000 card purchase at “Songs” was successful. Card 5084 balance ₦4,000.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-1b53-742f-aed8-9ad852b0b148', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 14, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303f8-1af8-7780-bc6b-b870187669d0', false, 'successful', 'card', 'Card charged', '₦1,000 card purchase at “Films” was successful. Card 0148 balance ₦5,000.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-22c1-767a-891b-72ce3a7fca74', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 20, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-a2d3-bfe931440b1f', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 7402 was successful. Fee ₦1,000. Wallet balance ₦481,840.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-2779-7469-b3f2-7594dc6ae768', '63f8ca33-81d1-4102-aab8-78e1deda9393', 1, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303f8-276c-7006-bbf0-fbef09d7da29', false, 'successful', 'money_in', 'Money in', '₦3,000 from “IBRAHIM IFEOMA NWOSU” is in your wallet. Balance ₦3,000.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-2d0d-718e-bc0a-6cf03e37e84e', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 1, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303f8-2cf8-729a-ac3a-5de6c836b19f', false, 'successful', 'money_in', 'Money in', '₦500,000 from “BABATUNDE EFE ADEYEMI” is in your wallet. Balance ₦500,000.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-2dc2-7319-bcc4-c864fb4149bb', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 2, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '7ad89f88-3fef-8ab4-96ca-2732780fe868', false, 'successful', 'money_out', 'Card created', '₦5,000 funding of your new card ending 6197 was successful. Fee ₦1,000. Wallet balance ₦494,000.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-2f3f-7291-b142-8a290791c786', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 4, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303f8-2ef9-714b-b520-e1a62a860256', false, 'successful', 'card', 'Card charged', '₦1 card purchase at “Films” was successful. Card 6197 balance ₦4,999.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-441c-71bc-9cae-56b81aecf736', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 26, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-86e6-d63659c4aec6', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 3256 was successful. Fee ₦1,000. Wallet balance ₦482,640.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-1c73-71fb-82b5-78b0fbeefa88', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 16, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card purchase approved', '₦700.00 is on hold for “Books”. Virtual card •••• 0148 has ₦4,400.00 left.', '{"to": "card", "cardId": "9a2931a7-bdc9-8468-b2cf-67f75bc3d52b"}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-3b16-72b9-aae6-d4afd1a9e0b0', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 25, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303f8-3a4c-707c-bc1d-93beb32c935c', false, 'failed', 'money_in', 'Airtime swap rejected', 'Your swap of ₦1,000.00 MTN airtime was not paid. The line is barred.', '{"to": "swap", "swapId": "01a303f8-3a4c-707c-bc1d-93beb32c935c"}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-4e95-746d-bfdf-a2eec98025cb', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 27, '2027-03-11 09:00:00+00', NULL, NULL, NULL, NULL, false, NULL, 'support', 'Support replied', 'Open your ticket to read the reply.', '{"to": "ticket", "ticketId": "01a303f8-4e1c-757a-9401-b859a4ee6d36"}', 'no_token', NULL, NULL, NULL, NULL),
	('01a303f8-5cc7-7301-9be8-a290f0198c0a', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 29, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', '01a303f8-5cc0-7544-9715-c5fd570eda28', false, 'successful', 'money_in', 'Money in', '₦1,000 from “FOLASADE UCHE ABUBAKAR” is in your wallet. Balance ₦483,640.', NULL, 'no_token', 'retrying', 'no_token', NULL, NULL),
	('01a303f8-2e76-7403-85c9-2b3bc2813acf', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 3, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Is this you?', '“Shop” wants to take ₦1,000.00 from Virtual card •••• 6197. Answer in the app.', '{"to": "card_approval", "approvalId": "01a303f8-2e4a-765c-b009-f338876cd23b"}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-3219-7631-9d88-4b8c24e4c13c', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 6, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '7ad89f88-3fef-8ab4-80e9-1566d2352d03', false, 'successful', 'money_out', 'Card created', '₦5,000 funding of your new card ending 5084 was successful. Fee ₦1,000. Wallet balance ₦488,000.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-3426-752b-9f65-bcbfb4d84d37', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 8, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card purchase approved', '₦1,000.00 is on hold for “Songs”. Virtual card •••• 5084 has ₦4,000.00 left.', '{"to": "card", "cardId": "7ad89f88-3fef-8ab4-80e9-1566d2352d03"}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-41ed-7026-be43-d60933733bf3', '7b1caf6e-564c-4d7e-9213-5972953861b1', 1, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303f8-41e7-73ce-968f-a315c002b546', false, 'successful', 'money_in', 'Money in', '₦1,000 from “BABATUNDE OLUWASEUN OKAFOR” is in your wallet. Balance ₦1,000.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-42ce-72a0-9677-64f33e2613b6', '7b1caf6e-564c-4d7e-9213-5972953861b1', 4, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303f8-42c8-77f0-b82d-ff2b5d0ecdae', false, 'successful', 'money_in', 'Money in', '₦0.01 from “Bank transfer” is in your wallet. ₦0.01 of it paid what you owed. You owe ₦99.99.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-375e-754a-b44f-4c38644310e7', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 11, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '7ad89f88-3fef-8ab4-8767-6fd6a2705e95', false, 'successful', 'money_out', 'Card replaced', 'Your new card ending 7665 is ready. It has the money, name and controls of the old one. Give subscriptions its number. Wallet balance ₦488,000.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-395d-72ef-92c7-3fe00e696bf2', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 23, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303f8-3955-741c-be9e-7af4ba93ee84', false, 'successful', 'money_in', 'Money in', '₦1,000 from “Money Transfer support” is in your wallet. Balance ₦483,840.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-39e2-779e-a128-e3350666d94b', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 24, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303f8-39b2-75dd-8b82-578f625360be', false, 'successful', 'money_in', 'Airtime swapped', '₦800 for airtime swapped from 0803 100 0001 is in your wallet. Balance ₦484,640.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-4221-739d-8dcc-524360623634', '7b1caf6e-564c-4d7e-9213-5972953861b1', 2, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '7b1caf6e-564c-8d7e-aadb-570cb1504d80', false, 'successful', 'money_out', 'Airtime sent', '₦100 MTN airtime to 0803 100 0005 was delivered. Balance ₦900.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-42a4-77a1-8cd7-bb65e0ed0b31', '7b1caf6e-564c-4d7e-9213-5972953861b1', 3, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303f8-428e-754e-b797-9dd5ab18c301', false, 'successful', 'money_out', 'Money taken back', '₦1,000 from “BABATUNDE OLUWASEUN OKAFOR” was taken back. It was credited in error. You owe ₦100.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-52f2-7529-9dfa-a66674aee3eb', 'd690d986-1dc1-4aaa-8ee5-a016242b196d', 1, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', NULL, false, NULL, 'security', 'Your wallet is closed', 'Do not send money to its account number. If this was not you, contact support.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-5363-779f-a3ff-1b287cdf7613', 'd690d986-1dc1-4aaa-8ee5-a016242b196d', 2, '2027-03-11 09:00:00+00', NULL, NULL, NULL, '01a303f8-533f-7778-b3a9-7c9bedc8cc58', false, 'successful', 'money_in', 'Money in', '₦1,000 from “NGOZI UCHE ADEYEMI” is in your wallet. Balance ₦0.', NULL, 'no_token', NULL, NULL, NULL, NULL),
	('01a303f8-5809-74dd-8b20-5016155898a1', '689da7f5-4545-4c6a-92ff-3b3598ca9503', 1, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', NULL, false, NULL, 'security', 'PIN reset requested', 'Both PINs change on 12 Mar 2027, 10:00 am. Not you? Cancel it in the app or freeze the wallet, then change your password.', '{"to": "settings"}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f8-5931-7620-bae4-e4b5a95ad9f1', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 28, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', NULL, false, NULL, 'security', 'Assistant’s link made', 'It shows the money you receive, until the end of 17 Mar 2027. If this was not you, revoke it and change your PINs.', '{"to": "assistant_links"}', 'no_token', 'sent', 'no_token', NULL, NULL);
INSERT INTO public.assistant_links VALUES
	('01a303f8-592d-77b9-b247-5d9e3b3b825d', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', '5a2b48d3-3421-4262-b210-15c6a9f05d84', 'NFyPsntenWo9IBtBcv09WorfJpKqFMRtVZ6dTyi1mGs', 'Chidi', '2027-03-11 09:00:00+00', '2027-03-17 23:00:00+00', NULL);
INSERT INTO public.audit_log VALUES
	('01a303f8-2a12-7312-b093-29a1db3103da', '2027-03-10 08:00:00+00', 'operator:test', 'user.lock', '63f8ca33-81d1-4102-aab8-78e1deda9393', '{"reason": "A sample."}'),
	('01a303f8-3960-7006-bd1d-110fc7a110b4', '2027-03-10 08:00:00+00', 'operator:test', 'flag.assign', '01a303f8-3950-77cc-9bde-f1d165e7c184', '{"reason": "A sample.", "resolution": "₦1,000.00 went to +2348031000001."}'),
	('01a303f8-427b-726b-8ce7-50fe29d3a6cf', '2027-03-10 08:00:00+00', 'operator:test', 'flag.open', '01a303f8-4273-71f7-a848-47af8d5c2c2b', '{"reason": "A sample.", "transactionId": "01a303f8-41e7-73ce-968f-a315c002b546"}'),
	('01a303f8-42ab-7226-8121-17e0029f46cf', '2027-03-10 08:00:00+00', 'operator:test', 'flag.recover', '01a303f8-4273-71f7-a848-47af8d5c2c2b', '{"reason": "A sample.", "resolution": "₦1,000.00 is taken back. The wallet lacked ₦100.00 of it, which the user now owes."}'),
	('01a303f8-4969-735b-ae0f-00a98c163e81', '2027-03-11 09:00:00+00', 'operator:test', 'agent.create', 'agent1@example.com', '{}'),
	('01a303f8-4d25-767d-a462-e0cac4334900', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'agent.enrol', 'agent1@example.com', '{}'),
	('01a303f8-4d26-73ae-a2bf-653cf2917f01', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'agent.sign_in', 'agent1@example.com', '{}'),
	('01a303f8-4e2e-7255-9fc6-6d33c571ebed', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.view', '01a303f8-4e1c-757a-9401-b859a4ee6d36', '{}'),
	('01a303f8-4e91-744c-b9b3-59f2fe140a77', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.reply', '01a303f8-4e1c-757a-9401-b859a4ee6d36', '{}'),
	('01a303f8-4f0a-7063-b6f1-8510d46fa7ba', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.view', '01a303f8-4eb3-71d4-bd16-3a528f601f7d', '{}'),
	('01a303f8-4fc4-72d1-9b1f-ae165e518e39', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.resolve', '01a303f8-4eb3-71d4-bd16-3a528f601f7d', '{}');
INSERT INTO public.banks VALUES
	('000014', 'Access Bank'),
	('000005', 'Access Bank (Diamond)'),
	('000041', 'Alpha Morgan Bank'),
	('000037', 'Alternative Bank'),
	('000009', 'Citibank'),
	('000010', 'Ecobank'),
	('000003', 'First City Monument Bank'),
	('000007', 'Fidelity Bank'),
	('000016', 'First Bank of Nigeria'),
	('000027', 'Globus Bank'),
	('000013', 'Guaranty Trust Bank'),
	('000006', 'Jaiz Bank'),
	('000002', 'Keystone Bank'),
	('000029', 'Lotus Bank'),
	('060003', 'NOVA Bank'),
	('000036', 'Optimus Bank'),
	('000030', 'Parallex Bank'),
	('000008', 'Polaris Bank'),
	('000031', 'PremiumTrust Bank'),
	('000023', 'Providus Bank'),
	('000034', 'Signature Bank'),
	('000012', 'Stanbic IBTC Bank'),
	('000021', 'Standard Chartered Bank'),
	('000001', 'Sterling Bank'),
	('000022', 'SunTrust Bank'),
	('000026', 'TAJ Bank'),
	('000042', 'Tatum Bank'),
	('000025', 'Titan Trust Bank'),
	('000018', 'Union Bank'),
	('000004', 'United Bank for Africa'),
	('000011', 'Unity Bank'),
	('000017', 'Wema Bank'),
	('000015', 'Zenith Bank'),
	('090551', 'FairMoney Microfinance Bank'),
	('090267', 'Kuda'),
	('090405', 'Moniepoint'),
	('090175', 'Rubies MFB'),
	('090286', 'Safe Haven MFB'),
	('090325', 'Sparkle MFB'),
	('090110', 'VFD Microfinance Bank'),
	('100026', 'Carbon'),
	('100004', 'OPay'),
	('100002', 'Paga'),
	('100033', 'PalmPay'),
	('100039', 'Paystack-Titan'),
	('120001', '9 Payment Service Bank'),
	('120004', 'Airtel Smartcash PSB'),
	('120002', 'HopePSB'),
	('120005', 'Money Master PSB'),
	('120003', 'MTN Momo PSB');
INSERT INTO public.beneficiaries VALUES
	('01a303f8-3895-74d5-a0c8-a0aec0b1378b', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', '000013', 'Guaranty Trust Bank', '0123456789', 'FOLASADE EFE DANJUMA', '2027-03-10 08:00:00+00');
INSERT INTO public.bundle_reminder_opt_outs VALUES
	('689da7f5-4545-4c6a-92ff-3b3598ca9503');
INSERT INTO public.bundle_reminder_progress VALUES
	('2027-03-11 08:50:00+00');
INSERT INTO public.bundle_reminders VALUES
	('9a2931a7-bdc9-8468-996b-d06601616da1', '2027-04-08 08:00:00+00');
INSERT INTO public.card_activity VALUES
	('01a303f8-1751-76dc-aab2-620f7880f589', '9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 'funding', 500000, NULL, '9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303f8-1930-7274-9858-6e610eba8304', '9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 'funding', 100000, NULL, '9a2931a7-bdc9-8468-b7a9-927905cf0a00', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303f8-1b51-721d-9c46-77789899a1b3', '9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 'purchase', 100000, 'Films', '01a303f8-1af8-7780-bc6b-b870187669d0', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303f8-1bee-72ee-9d42-fb5e4298f95b', '9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 'refund', 10000, 'Films', '01a303f8-1ba1-71f1-830f-48cc12424c4f', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303f8-1cc6-72c4-9e64-daa825a4eb75', '9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 'decline', 9000000, 'Phones', NULL, '{"reason": "insufficient_funds", "gapKobo": 8560000, "merchant": "Phones", "amountKobo": 9000000}', 1, '9a2931a7-bdc9-8468-b2cf-67f75bc3d52b/4/2027-03-10/insufficient_funds/9000000/phones', '2027-03-10 08:00:00+00'),
	('01a303f8-1d9d-755a-ad7d-3faf69b813b3', '9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 'return', 20000, NULL, '01a303f8-1d92-77e1-b9ed-3548c25ec2bd', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303f8-1f10-7514-81a9-839bda89e0c1', '9a2931a7-bdc9-8468-a6f3-64a9a5a3d5b5', 'funding', 100000, NULL, '9a2931a7-bdc9-8468-a6f3-64a9a5a3d5b5', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303f8-2293-7440-a6f3-b1014b748fd6', '9a2931a7-bdc9-8468-a2d3-bfe931440b1f', 'funding', 100000, NULL, '9a2931a7-bdc9-8468-a2d3-bfe931440b1f', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303f8-2421-7751-b95d-c2230b119712', '9a2931a7-bdc9-8468-a2d3-bfe931440b1f', 'return', 100000, NULL, '01a303f8-240a-71fc-bb77-ca001b00d04b', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303f8-2872-7421-b9ae-efe75c29a711', '63f8ca33-81d1-8102-81b3-208ff35e0855', 'funding', 100000, NULL, '63f8ca33-81d1-8102-81b3-208ff35e0855', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303f8-2925-7492-9aa7-26fddf1ad774', '63f8ca33-81d1-8102-81b3-208ff35e0855', 'purchase', 150000, 'Taxi', '01a303f8-290f-730e-ba6f-f2c17eca1b0e', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303f8-2db1-722a-b488-a628ab760edb', '7ad89f88-3fef-8ab4-96ca-2732780fe868', 'funding', 500000, NULL, '7ad89f88-3fef-8ab4-96ca-2732780fe868', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303f8-2f3b-74d6-abaf-237f438832fe', '7ad89f88-3fef-8ab4-96ca-2732780fe868', 'purchase', 100, 'Films', '01a303f8-2ef9-714b-b520-e1a62a860256', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303f8-30e5-742a-99aa-37bb71ddd363', '7ad89f88-3fef-8ab4-96ca-2732780fe868', 'decline', 100000, 'Films', NULL, '{"reason": "price_rise", "merchant": "Films", "amountKobo": 100000, "subscriptionId": "01a303f8-2f50-7189-8391-88a7c2234b6a"}', 1, '7ad89f88-3fef-8ab4-96ca-2732780fe868/2/2027-03-10/price_rise/100000/films', '2027-03-10 08:00:00+00'),
	('01a303f8-3204-7707-ba49-c3cf8cb22ecc', '7ad89f88-3fef-8ab4-80e9-1566d2352d03', 'funding', 500000, NULL, '7ad89f88-3fef-8ab4-80e9-1566d2352d03', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303f8-33cb-7663-b3cc-2025a09ff85c', '7ad89f88-3fef-8ab4-80e9-1566d2352d03', 'check', 0, 'Songs', NULL, NULL, 1, '7ad89f88-3fef-8ab4-80e9-1566d2352d03/2/2027-03-10//0/songs', '2027-03-10 08:00:00+00'),
	('01a303f8-3492-744e-8546-638d824f226b', '7ad89f88-3fef-8ab4-80e9-1566d2352d03', 'purchase', 100000, 'Songs', '01a303f8-3476-7799-98b6-90590af8aca4', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303f8-370e-7754-84fc-f53ac3d5cf1a', '7ad89f88-3fef-8ab4-80e9-1566d2352d03', 'moved_out', 400000, NULL, NULL, NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303f8-371e-7161-9ee1-168fc14b9f4b', '7ad89f88-3fef-8ab4-8767-6fd6a2705e95', 'moved_in', 400000, NULL, NULL, NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303f8-4411-71b6-a571-67f68563b983', '9a2931a7-bdc9-8468-86e6-d63659c4aec6', 'funding', 100000, NULL, '9a2931a7-bdc9-8468-86e6-d63659c4aec6', NULL, 1, NULL, '2027-03-10 08:00:00+00');
INSERT INTO public.card_approvals VALUES
	('01a303f8-2e4a-765c-b009-f338876cd23b', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', '7ad89f88-3fef-8ab4-96ca-2732780fe868', 'fa2df5a1-5d10-44be-81da-58be81df2db8', 'Shop', 100000, NULL, 'c7c5f067.lfjG3xMZR5MiwW2Fd6HTGxMAKLcafKV62o5MYHexhIEfPeSY', 'waiting', false, '2027-03-10 08:15:00+00');
INSERT INTO public.card_authorisations VALUES
	('9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 'AUTH-1215bf10-dd18-40a8-bacb-ae25a226a121', 'Films', 100000, 0, 100000, NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 'AUTH-003dd1fd-5c4b-4500-8fab-dc5432c00107', 'Books', 70000, 70000, 0, NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 'AUTH-af2cf708-86ae-4477-9260-24240d824783', 'Phones', 9000000, 0, 0, 'insufficient_funds', '2027-03-10 08:00:00+00', NULL, NULL),
	('63f8ca33-81d1-8102-81b3-208ff35e0855', 'unauthorised/CLR-065b03f7-9ed1-4f32-b999-ace16852ea6c', 'Taxi', 0, 0, 150000, 'too_late', '2027-03-10 08:00:00+00', NULL, NULL),
	('7ad89f88-3fef-8ab4-96ca-2732780fe868', 'unauthorised/3b1a7aef-6961-46fc-a1a2-efd73005cfbc', 'Films', 0, 0, 100, 'too_late', '2027-03-10 08:00:00+00', NULL, NULL),
	('7ad89f88-3fef-8ab4-96ca-2732780fe868', '02d5c932-7d0b-4fcf-a13f-1ee26689a61b', 'Films', 100000, 0, 0, 'price_rise', '2027-03-10 08:00:00+00', NULL, NULL),
	('7ad89f88-3fef-8ab4-80e9-1566d2352d03', 'AUTH-5ba21614-3caf-4eaa-8220-38c194ca5a63', 'Songs', 0, 0, 0, NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('7ad89f88-3fef-8ab4-80e9-1566d2352d03', 'AUTH-87f4afa7-e8bb-4969-ab91-da431e08a177', 'Songs', 100000, 0, 100000, NULL, '2027-03-10 08:00:00+00', NULL, NULL);
INSERT INTO public.card_balances VALUES
	('9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 420000, 70000),
	('9a2931a7-bdc9-8468-a6f3-64a9a5a3d5b5', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 100000, 0),
	('9a2931a7-bdc9-8468-a2d3-bfe931440b1f', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 0, 0),
	('63f8ca33-81d1-8102-81b3-208ff35e0855', '63f8ca33-81d1-4102-aab8-78e1deda9393', -50000, 0),
	('7ad89f88-3fef-8ab4-96ca-2732780fe868', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 499900, 0),
	('7ad89f88-3fef-8ab4-80e9-1566d2352d03', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 0, 0),
	('7ad89f88-3fef-8ab4-8767-6fd6a2705e95', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 400000, 0),
	('9a2931a7-bdc9-8468-86e6-d63659c4aec6', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 100000, 0);
INSERT INTO public.card_billings VALUES
	('9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 'Films', 100000, '2027-03-10 08:00:00+00', 'monthly', '2027-04-10 08:00:00+00', '2027-04-07 08:00:00+00', '01a303f8-1b5b-71f8-bb70-42575478fac8', NULL, NULL, true, 10, false, false, NULL, false, NULL, NULL),
	('63f8ca33-81d1-8102-81b3-208ff35e0855', 'Taxi', 150000, '2027-03-10 08:00:00+00', NULL, NULL, NULL, '01a303f8-293e-7010-912e-8cf7920d0ddf', NULL, NULL, false, 10, false, false, NULL, false, NULL, NULL),
	('7ad89f88-3fef-8ab4-96ca-2732780fe868', 'Films', 100, '2027-03-10 08:00:00+00', 'monthly', '2027-04-10 08:00:00+00', '2027-04-07 08:00:00+00', '01a303f8-2f50-7189-8391-88a7c2234b6a', NULL, NULL, true, 10, false, false, NULL, true, '{"original": null, "amountKobo": 100000}', NULL),
	('7ad89f88-3fef-8ab4-8767-6fd6a2705e95', 'Songs', 100000, '2027-03-10 08:00:00+00', 'monthly', '2027-04-10 08:00:00+00', '2027-04-07 08:00:00+00', '01a303f8-34a4-7066-bf9a-3dba1cfb2f3a', NULL, NULL, true, 10, false, false, NULL, false, NULL, NULL);
INSERT INTO public.card_disputes VALUES
	('01a303f8-35bb-72b5-848b-f81e105ccbae', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', '7ad89f88-3fef-8ab4-80e9-1566d2352d03', '01a303f8-3476-7799-98b6-90590af8aca4', 'CLR-f47a914b-3509-4df5-b522-99e4c966dace', 'Songs', 100000, 'fraudulent', 'Not mine.', 'submitted', NULL, '{}', 0, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '2027-03-12 09:00:00+00');
INSERT INTO public.card_handovers VALUES
	('7ad89f88-3fef-8ab4-8767-6fd6a2705e95', 'Songs', NULL);
INSERT INTO public.card_merchants VALUES
	('9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'ecdccd8e6fa5c89af9129967b46a3ab8', 'Films', NULL, NULL, '2027-03-10 08:00:00+00'),
	('9a2931a7-bdc9-4468-a9fe-b38416320aa0', '4039607f4d14c68de03c2b85d208ac1d', 'Books', NULL, NULL, '2027-03-10 08:00:00+00'),
	('9a2931a7-bdc9-4468-a9fe-b38416320aa0', '37671ee3c236f25277707eacd2a824e5', 'Phones', NULL, NULL, '2027-03-10 08:00:00+00'),
	('63f8ca33-81d1-4102-aab8-78e1deda9393', 'f741ded3fb27d122a6abd24ecef0ca92', 'Taxi', NULL, NULL, '2027-03-10 08:00:00+00'),
	('7ad89f88-3fef-4ab4-9e64-797a57d86e67', 'ecdccd8e6fa5c89af9129967b46a3ab8', 'Films', NULL, NULL, '2027-03-10 08:00:00+00'),
	('7ad89f88-3fef-4ab4-9e64-797a57d86e67', '87a425e96bbbbeff87c06dd25ed0f896', 'Songs', NULL, NULL, '2027-03-10 08:00:00+00');
INSERT INTO public.card_reveals VALUES
	('9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', '73ec7bde-50e9-4f7c-ab42-b5d7f4335198', '2027-03-10 08:00:00+00'),
	('9a2931a7-bdc9-8468-a6f3-64a9a5a3d5b5', '73ec7bde-50e9-4f7c-ab42-b5d7f4335198', '2027-03-10 08:00:00+00'),
	('9a2931a7-bdc9-8468-a2d3-bfe931440b1f', '73ec7bde-50e9-4f7c-ab42-b5d7f4335198', '2027-03-10 08:00:00+00'),
	('63f8ca33-81d1-8102-81b3-208ff35e0855', '747ca4e0-9a3b-42ec-a199-c561e93e5603', '2027-03-10 08:00:00+00'),
	('7ad89f88-3fef-8ab4-80e9-1566d2352d03', '85cf756a-b705-4aae-9e1b-cc7dc02acfe9', '2027-03-10 08:00:00+00'),
	('7ad89f88-3fef-8ab4-8767-6fd6a2705e95', '85cf756a-b705-4aae-9e1b-cc7dc02acfe9', '2027-03-10 08:00:00+00'),
	('9a2931a7-bdc9-8468-86e6-d63659c4aec6', '73ec7bde-50e9-4f7c-ab42-b5d7f4335198', '2027-03-10 08:00:00+00');
INSERT INTO public.card_spending VALUES
	('9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', '2027-03', 'ecdccd8e6fa5c89af9129967b46a3ab8', 'Films', 100000, 10000),
	('63f8ca33-81d1-8102-81b3-208ff35e0855', '2027-03', 'f741ded3fb27d122a6abd24ecef0ca92', 'Taxi', 150000, 0),
	('7ad89f88-3fef-8ab4-96ca-2732780fe868', '2027-03', 'ecdccd8e6fa5c89af9129967b46a3ab8', 'Films', 100, 0),
	('7ad89f88-3fef-8ab4-80e9-1566d2352d03', '2027-03', '87a425e96bbbbeff87c06dd25ed0f896', 'Songs', 100000, 0);
INSERT INTO public.cards VALUES
	('9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'SBX-CARD-9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 'Virtual card', 'indigo', '0148', 'Visa', 'active', false, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 4, "texted": {"count": 1, "during": "4/2027-03-10"}, "dayKobo": 170000, "monthKobo": 170000, "wrongCodes": 0, "lastDecline": {"reason": "insufficient_funds", "gapKobo": 8560000, "merchant": "Phones", "amountKobo": 9000000}, "declinesInARow": 1}', '2027-03-10 08:00:00+00', NULL, NULL, NULL, '2030-03-31 23:00:00+00', '2030-02-14 23:00:00+00'),
	('7ad89f88-3fef-8ab4-8767-6fd6a2705e95', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 'SBX-CARD-7ad89f88-3fef-8ab4-8767-6fd6a2705e95', 'Virtual card', 'indigo', '7665', 'Visa', 'active', false, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": ["AMZN Mktp US*2K4LM81Q0"], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 4, "texted": {"count": 1, "during": "2/2027-03-10"}, "dayKobo": 100000, "monthKobo": 100000, "wrongCodes": 0, "lastDecline": null, "declinesInARow": 0}', '2027-03-10 08:00:00+00', NULL, NULL, NULL, '2030-03-31 23:00:00+00', '2030-02-14 23:00:00+00'),
	('9a2931a7-bdc9-8468-a6f3-64a9a5a3d5b5', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'SBX-CARD-9a2931a7-bdc9-8468-a6f3-64a9a5a3d5b5', 'Virtual card', 'indigo', '3114', 'Visa', 'frozen', false, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 2, "dayKobo": 0, "monthKobo": 0, "wrongCodes": 0, "lastDecline": null, "declinesInARow": 0}', '2027-03-10 08:00:00+00', NULL, NULL, NULL, '2030-03-31 23:00:00+00', '2030-02-14 23:00:00+00'),
	('63f8ca33-81d1-8102-81b3-208ff35e0855', '63f8ca33-81d1-4102-aab8-78e1deda9393', 'SBX-CARD-63f8ca33-81d1-8102-81b3-208ff35e0855', 'Virtual card', 'indigo', '1750', 'Visa', 'active', false, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 1, "dayKobo": 150000, "monthKobo": 150000, "wrongCodes": 0, "lastDecline": null, "declinesInARow": 0}', '2027-03-10 08:00:00+00', NULL, NULL, NULL, '2030-03-31 23:00:00+00', '2030-02-14 23:00:00+00'),
	('9a2931a7-bdc9-8468-86e6-d63659c4aec6', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'SBX-CARD-9a2931a7-bdc9-8468-86e6-d63659c4aec6', 'Virtual card', 'indigo', '3256', 'Visa', 'frozen', true, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 2, "dayKobo": 0, "monthKobo": 0, "wrongCodes": 0, "lastDecline": null, "closingSince": "2027-03-10T08:00:00.000Z", "declinesInARow": 0}', '2027-03-10 08:00:00+00', NULL, NULL, NULL, '2030-03-31 23:00:00+00', NULL),
	('7ad89f88-3fef-8ab4-80e9-1566d2352d03', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 'SBX-CARD-7ad89f88-3fef-8ab4-80e9-1566d2352d03', 'Virtual card', 'indigo', '5084', 'Visa', 'terminated', false, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": ["AMZN Mktp US*2K4LM81Q0"], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 4, "texted": {"count": 1, "during": "2/2027-03-10"}, "dayKobo": 100000, "monthKobo": 100000, "wrongCodes": 0, "lastDecline": null, "closingSince": "2027-03-10T08:00:00.000Z", "declinesInARow": 0}', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', 'user', '7ad89f88-3fef-8ab4-8767-6fd6a2705e95', '2030-03-31 23:00:00+00', NULL),
	('9a2931a7-bdc9-8468-a2d3-bfe931440b1f', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'SBX-CARD-9a2931a7-bdc9-8468-a2d3-bfe931440b1f', 'Virtual card', 'indigo', '7402', 'Visa', 'terminated', false, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 3, "dayKobo": 0, "monthKobo": 0, "wrongCodes": 0, "lastDecline": null, "closingSince": "2027-03-10T08:00:00.000Z", "declinesInARow": 0}', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', 'user', NULL, '2030-03-31 23:00:00+00', NULL),
	('7ad89f88-3fef-8ab4-96ca-2732780fe868', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 'SBX-CARD-7ad89f88-3fef-8ab4-96ca-2732780fe868', 'Virtual card', 'indigo', '6197', 'Visa', 'active', false, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 2, "texted": {"count": 1, "during": "2/2027-03-10"}, "dayKobo": 100, "monthKobo": 100, "wrongCodes": 0, "lastDecline": {"reason": "price_rise", "merchant": "Films", "amountKobo": 100000, "subscriptionId": "01a303f8-2f50-7189-8391-88a7c2234b6a"}, "declinesInARow": 1}', '2027-03-10 08:00:00+00', NULL, NULL, NULL, '2030-03-31 23:00:00+00', '2030-02-14 23:00:00+00');
INSERT INTO public.credentials VALUES
	('9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'password', 'c7c5f067$argon2id$v=19$m=19456,t=2,p=1$kGTVbLSCl9U+TUWwdITFOA$uE8cy/6tQ5og13SU3x/ooy51zFTMzTrRNSDxqW5I1VI', 0, NULL),
	('9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'sign_in_pin', 'c7c5f067$hmac$9a2931a7-bdc9-4468-a9fe-b38416320aa0/sign_in_pin$fglXjWkBTXWkJxWk9GQDKYW0qdM4HeXUmE3U-TyK7wY', 0, NULL),
	('9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'transaction_pin', 'c7c5f067$hmac$9a2931a7-bdc9-4468-a9fe-b38416320aa0/transaction_pin$ncq1TqfKVhLvdkQRzJEEQSRIMujdCHCRQsi7eRnYRJ0', 0, NULL),
	('63f8ca33-81d1-4102-aab8-78e1deda9393', 'password', 'c7c5f067$argon2id$v=19$m=19456,t=2,p=1$SnLX9z1B4Q5NFvE11YpwPQ$payxxqfL4aDAIUiOWaFF6EwBzC4gwxvu1KPmZByB5NE', 0, NULL),
	('63f8ca33-81d1-4102-aab8-78e1deda9393', 'sign_in_pin', 'c7c5f067$hmac$63f8ca33-81d1-4102-aab8-78e1deda9393/sign_in_pin$OS6DnXyh-DPegN3yYU5dBBtbvPQfSEjr8f-C510eq74', 0, NULL),
	('63f8ca33-81d1-4102-aab8-78e1deda9393', 'transaction_pin', 'c7c5f067$hmac$63f8ca33-81d1-4102-aab8-78e1deda9393/transaction_pin$SDOrP9kwqVaW3zfrN6pWnSFWb9WWkA1S8DgmqU99n-s', 0, NULL),
	('7ad89f88-3fef-4ab4-9e64-797a57d86e67', 'password', 'c7c5f067$argon2id$v=19$m=19456,t=2,p=1$a4+oj4ZKqTdvP2m/MPspAQ$OhhJ3JCytF7Mfus6QX6n6O+Tehd1fVI9YkCbmPhCAGc', 0, NULL),
	('7ad89f88-3fef-4ab4-9e64-797a57d86e67', 'sign_in_pin', 'c7c5f067$hmac$7ad89f88-3fef-4ab4-9e64-797a57d86e67/sign_in_pin$D027Mht500IFHglSIjthFg35sj0B1ISsqfPGvGYnzhg', 0, NULL),
	('7ad89f88-3fef-4ab4-9e64-797a57d86e67', 'transaction_pin', 'c7c5f067$hmac$7ad89f88-3fef-4ab4-9e64-797a57d86e67/transaction_pin$9A9pBzIX2XSRHOwlZSt6uOrvvLo0hPcr6bxeHDT0cuw', 0, NULL),
	('dabe6851-c02d-4c3b-820c-6cb41e209812', 'password', 'c7c5f067$argon2id$v=19$m=19456,t=2,p=1$S62d0vFVoZvNAuXUUiCaPQ$AkZjA0+751ijw+2+448r8BbqmJLcbAR7PbFAabWMTEs', 0, NULL),
	('dabe6851-c02d-4c3b-820c-6cb41e209812', 'sign_in_pin', 'c7c5f067$hmac$dabe6851-c02d-4c3b-820c-6cb41e209812/sign_in_pin$RAsHG6F9iZjvNV7PFFTzCKl9jw0LLjNcpYHx4zYOL4A', 0, NULL),
	('dabe6851-c02d-4c3b-820c-6cb41e209812', 'transaction_pin', 'c7c5f067$hmac$dabe6851-c02d-4c3b-820c-6cb41e209812/transaction_pin$xJxy6Mt4uDU_L42h6_pWFTJd1Rh4qvSzEB9zpDP-ksY', 0, NULL),
	('7b1caf6e-564c-4d7e-9213-5972953861b1', 'password', 'c7c5f067$argon2id$v=19$m=19456,t=2,p=1$seyuKSTKzMclTNRhmGZdfw$3pZ1gX9u2Rh/FmJj1D2nkSA/Z05O5Kt1NOSK74hwG6A', 0, NULL),
	('7b1caf6e-564c-4d7e-9213-5972953861b1', 'sign_in_pin', 'c7c5f067$hmac$7b1caf6e-564c-4d7e-9213-5972953861b1/sign_in_pin$EwOMCeZe-s8QlzGwFhI8nR4ZfY6U95rxW3nJou0Kzh0', 0, NULL),
	('7b1caf6e-564c-4d7e-9213-5972953861b1', 'transaction_pin', 'c7c5f067$hmac$7b1caf6e-564c-4d7e-9213-5972953861b1/transaction_pin$tp-FY6SSHN6NgOFCK9Cgq5MzfHS3GJsKjjTXbOyBq3Y', 0, NULL),
	('689da7f5-4545-4c6a-92ff-3b3598ca9503', 'password', 'c7c5f067$argon2id$v=19$m=19456,t=2,p=1$HDlQO+gndwYHiPFfyCUznQ$SSh/2DyqG92GzJuKQrLWP83wE8BJ9mArzfvL63716zs', 0, NULL),
	('689da7f5-4545-4c6a-92ff-3b3598ca9503', 'sign_in_pin', 'c7c5f067$hmac$689da7f5-4545-4c6a-92ff-3b3598ca9503/sign_in_pin$snCxhScbRK2VnI7dBerJayiq1Crljugw8kqJMHpgxu0', 0, NULL),
	('689da7f5-4545-4c6a-92ff-3b3598ca9503', 'transaction_pin', 'c7c5f067$hmac$689da7f5-4545-4c6a-92ff-3b3598ca9503/transaction_pin$mrlLjqtsAyLxff7jvnujegvf-iGr2R9WnCsY3pIC15k', 0, NULL),
	('003311a5-780f-4303-a538-a5f7e1012ce4', 'password', 'c7c5f067$argon2id$v=19$m=19456,t=2,p=1$m+Nx2pKbJTpg6ljw3gztoA$U9Qsc7BbUcHPcU5lE6rIiLERUjp03Eo/O4puBU0YJYA', 0, NULL),
	('003311a5-780f-4303-a538-a5f7e1012ce4', 'sign_in_pin', 'c7c5f067$hmac$003311a5-780f-4303-a538-a5f7e1012ce4/sign_in_pin$12Q57gBwN-V4P2VEI1Wl8ygNcbe2OWnEWVZi5mxy2GA', 0, NULL),
	('003311a5-780f-4303-a538-a5f7e1012ce4', 'transaction_pin', 'c7c5f067$hmac$003311a5-780f-4303-a538-a5f7e1012ce4/transaction_pin$b5_jU_JDvEMm1m9H_7Tg0aCkS4yfM1Qv4igw5QgOhdo', 0, NULL);
INSERT INTO public.credit_handovers VALUES
	('01a303f8-0800-7122-ade4-be3583b33ed3', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', '2027-03-10 08:00:00+00', 'owner', 'Rice');
INSERT INTO public.day_totals VALUES
	('2027-03-10', 'bank', -100300001),
	('2027-03-10', 'biller', 565000),
	('2027-03-10', 'card', 1469900),
	('2027-03-10', 'card_hold', 70000),
	('2027-03-10', 'debt', -9999),
	('2027-03-10', 'fees', 701000),
	('2027-03-10', 'issuer', 340100),
	('2027-03-10', 'suspense', 0),
	('2027-03-10', 'wallet', 97164000);
INSERT INTO public.devices VALUES
	('747ca4e0-9a3b-42ec-a199-c561e93e5603', '63f8ca33-81d1-4102-aab8-78e1deda9393', true, '00e852ec-e6ac-45c5-854e-691918e89684', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', false, false, true, NULL, NULL, NULL),
	('85cf756a-b705-4aae-9e1b-cc7dc02acfe9', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', true, '84974bcb-a48d-43a3-995e-db26dcd49016', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', false, false, true, NULL, NULL, NULL),
	('75db386a-f0b9-48cb-8ec7-379a2d96a8b4', 'dabe6851-c02d-4c3b-820c-6cb41e209812', true, 'd621e648-f6ce-41e8-a9df-3d964d796124', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', false, false, true, NULL, NULL, NULL),
	('ba4080a5-8d92-44f3-9965-ba965dffee11', '7b1caf6e-564c-4d7e-9213-5972953861b1', true, 'b0cb34d0-0640-4d42-81f6-2c6a70b97eb7', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', false, false, true, NULL, NULL, NULL),
	('73ec7bde-50e9-4f7c-ab42-b5d7f4335198', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', true, '5a2b48d3-3421-4262-b210-15c6a9f05d84', true, 2, 2, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-10 08:00:00+00', false, false, true, NULL, NULL, NULL),
	('0502cb53-a4f4-439d-b184-732d6c6ea1ab', 'd690d986-1dc1-4aaa-8ee5-a016242b196d', false, NULL, false, 1, 1, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', false, false, true, NULL, 'd00a6005-3651-4ed5-b939-79f1a2736462', 'closed'),
	('315b3ffe-4464-418a-8db6-5e348e04853e', '689da7f5-4545-4c6a-92ff-3b3598ca9503', true, '41f55191-7dd1-4e17-a603-249c681f6da8', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', false, false, true, NULL, NULL, NULL),
	('803ce674-cb1b-441f-a5e0-7ac8a74d2290', '003311a5-780f-4303-a538-a5f7e1012ce4', true, '2f7b08b2-25f6-4e98-9408-c73dab6c5507', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', false, false, true, NULL, NULL, NULL);
INSERT INTO public.entries VALUES
	('01a303f8-0800-7122-ade4-be3583b33ed3', -50000000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a303f8-0800-7122-ade4-be3583b33ed3', 50000000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-ab4b-829e872575b6', -100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-ab4b-829e872575b6', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('9a2931a7-bdc9-8468-b957-3943158126b8', -100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-b957-3943158126b8', 100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('9a2931a7-bdc9-8468-b957-3943158126b8', -1000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-b957-3943158126b8', 1000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('9a2931a7-bdc9-8468-a9cb-8329c915a26c', -190000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-a9cb-8329c915a26c', 190000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('9a2931a7-bdc9-8468-996b-d06601616da1', -45000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-996b-d06601616da1', 45000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('9a2931a7-bdc9-8468-946e-deb448c4af17', -100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-946e-deb448c4af17', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('9a2931a7-bdc9-8468-882e-f3f7e9d16baa', -100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-882e-f3f7e9d16baa', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('9a2931a7-bdc9-8468-a772-e20e59a8931d', -100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-a772-e20e59a8931d', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a303f8-11e4-7661-b8d6-8606f765ac55', -100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a303f8-11e4-7661-b8d6-8606f765ac55', 100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-ba33-53e886e95793', -100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-ba33-53e886e95793', 100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('9a2931a7-bdc9-8468-ba33-53e886e95793', -1000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-ba33-53e886e95793', 1000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a303f8-12dc-74b5-a661-fa1434313347', -100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a303f8-12dc-74b5-a661-fa1434313347', 100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('01a303f8-12dc-74b5-a661-fa1434313347', -1000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a303f8-12dc-74b5-a661-fa1434313347', 1000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-a00a-aaf4aba25216', -100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-a00a-aaf4aba25216', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a303f8-13fd-7755-88e0-b4e0fe8c6996', -100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a303f8-13fd-7755-88e0-b4e0fe8c6996', 100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-b37c-929aec6c337f', -100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-b37c-929aec6c337f', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', -500000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', -100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a303f8-1740-72a2-a27c-386b0c879e7b', -500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303f8-1740-72a2-a27c-386b0c879e7b', 500000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 'card'),
	('9a2931a7-bdc9-8468-b7a9-927905cf0a00', -100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-b7a9-927905cf0a00', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303f8-1929-72e6-aad8-fbcf8debe57a', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303f8-1929-72e6-aad8-fbcf8debe57a', 100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 'card'),
	('01a303f8-1a79-712f-8a1b-b7fc1b45e3cc', -100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 'card'),
	('01a303f8-1a79-712f-8a1b-b7fc1b45e3cc', 100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 'card_hold'),
	('01a303f8-1af8-7780-bc6b-b870187669d0', -100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 'card_hold'),
	('01a303f8-1af8-7780-bc6b-b870187669d0', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303f8-1ba1-71f1-830f-48cc12424c4f', -10000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303f8-1ba1-71f1-830f-48cc12424c4f', 10000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 'card'),
	('01a303f8-1c72-743c-8230-3ea87014d950', -70000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 'card'),
	('01a303f8-1c72-743c-8230-3ea87014d950', 70000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 'card_hold'),
	('01a303f8-1d92-77e1-b9ed-3548c25ec2bd', -20000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 'card'),
	('01a303f8-1d92-77e1-b9ed-3548c25ec2bd', 20000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-a6f3-64a9a5a3d5b5', -100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-a6f3-64a9a5a3d5b5', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('9a2931a7-bdc9-8468-a6f3-64a9a5a3d5b5', -100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-a6f3-64a9a5a3d5b5', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a303f8-1f0d-7602-9b90-8bc51d1c294a', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303f8-1f0d-7602-9b90-8bc51d1c294a', 100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-a6f3-64a9a5a3d5b5', 'card'),
	('9a2931a7-bdc9-8468-a2d3-bfe931440b1f', -100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-a2d3-bfe931440b1f', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('9a2931a7-bdc9-8468-a2d3-bfe931440b1f', -100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-a2d3-bfe931440b1f', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a303f8-2280-73d6-9c8e-79a7f8f7161b', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303f8-2280-73d6-9c8e-79a7f8f7161b', 100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-a2d3-bfe931440b1f', 'card'),
	('01a303f8-240a-71fc-bb77-ca001b00d04b', -100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-a2d3-bfe931440b1f', 'card'),
	('01a303f8-240a-71fc-bb77-ca001b00d04b', 100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('01a303f8-276c-7006-bbf0-fbef09d7da29', -300000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a303f8-276c-7006-bbf0-fbef09d7da29', 300000, '2027-03-10 08:00:00+00', '63f8ca33-81d1-4102-aab8-78e1deda9393', 'wallet'),
	('63f8ca33-81d1-8102-81b3-208ff35e0855', -100000, '2027-03-10 08:00:00+00', '63f8ca33-81d1-4102-aab8-78e1deda9393', 'wallet'),
	('63f8ca33-81d1-8102-81b3-208ff35e0855', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('63f8ca33-81d1-8102-81b3-208ff35e0855', -100000, '2027-03-10 08:00:00+00', '63f8ca33-81d1-4102-aab8-78e1deda9393', 'wallet'),
	('63f8ca33-81d1-8102-81b3-208ff35e0855', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a303f8-286d-763e-b3d1-d23b0db25f19', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303f8-286d-763e-b3d1-d23b0db25f19', 100000, '2027-03-10 08:00:00+00', '63f8ca33-81d1-8102-81b3-208ff35e0855', 'card'),
	('01a303f8-290f-730e-ba6f-f2c17eca1b0e', -150000, '2027-03-10 08:00:00+00', '63f8ca33-81d1-8102-81b3-208ff35e0855', 'card'),
	('01a303f8-290f-730e-ba6f-f2c17eca1b0e', 150000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303f8-2cf8-729a-ac3a-5de6c836b19f', -50000000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a303f8-2cf8-729a-ac3a-5de6c836b19f', 50000000, '2027-03-10 08:00:00+00', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 'wallet'),
	('7ad89f88-3fef-8ab4-96ca-2732780fe868', -500000, '2027-03-10 08:00:00+00', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 'wallet'),
	('7ad89f88-3fef-8ab4-96ca-2732780fe868', 500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('7ad89f88-3fef-8ab4-96ca-2732780fe868', -100000, '2027-03-10 08:00:00+00', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 'wallet'),
	('7ad89f88-3fef-8ab4-96ca-2732780fe868', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a303f8-2dac-7188-86bd-f1fe24073fae', -500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303f8-2dac-7188-86bd-f1fe24073fae', 500000, '2027-03-10 08:00:00+00', '7ad89f88-3fef-8ab4-96ca-2732780fe868', 'card'),
	('01a303f8-2ef9-714b-b520-e1a62a860256', -100, '2027-03-10 08:00:00+00', '7ad89f88-3fef-8ab4-96ca-2732780fe868', 'card'),
	('01a303f8-2ef9-714b-b520-e1a62a860256', 100, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('7ad89f88-3fef-8ab4-80e9-1566d2352d03', -500000, '2027-03-10 08:00:00+00', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 'wallet'),
	('7ad89f88-3fef-8ab4-80e9-1566d2352d03', 500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('7ad89f88-3fef-8ab4-80e9-1566d2352d03', -100000, '2027-03-10 08:00:00+00', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 'wallet'),
	('7ad89f88-3fef-8ab4-80e9-1566d2352d03', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a303f8-31f1-7237-bccf-7fd82f8cbd41', -500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303f8-31f1-7237-bccf-7fd82f8cbd41', 500000, '2027-03-10 08:00:00+00', '7ad89f88-3fef-8ab4-80e9-1566d2352d03', 'card'),
	('01a303f8-3426-752b-9f65-bbf907ef025c', -100000, '2027-03-10 08:00:00+00', '7ad89f88-3fef-8ab4-80e9-1566d2352d03', 'card'),
	('01a303f8-3426-752b-9f65-bbf907ef025c', 100000, '2027-03-10 08:00:00+00', '7ad89f88-3fef-8ab4-80e9-1566d2352d03', 'card_hold'),
	('01a303f8-3476-7799-98b6-90590af8aca4', -100000, '2027-03-10 08:00:00+00', '7ad89f88-3fef-8ab4-80e9-1566d2352d03', 'card_hold'),
	('01a303f8-3476-7799-98b6-90590af8aca4', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303f8-3701-7025-bc85-309343e2e89b', -400000, '2027-03-10 08:00:00+00', '7ad89f88-3fef-8ab4-80e9-1566d2352d03', 'card'),
	('01a303f8-3701-7025-bc85-309343e2e89b', 400000, '2027-03-10 08:00:00+00', '7ad89f88-3fef-8ab4-8767-6fd6a2705e95', 'card'),
	('01a303f8-394e-7665-b68f-808fb0e83c04', -100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a303f8-394e-7665-b68f-808fb0e83c04', 100000, '2027-03-10 08:00:00+00', NULL, 'suspense'),
	('01a303f8-3955-741c-be9e-7af4ba93ee84', -100000, '2027-03-10 08:00:00+00', NULL, 'suspense'),
	('01a303f8-3955-741c-be9e-7af4ba93ee84', 100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('01a303f8-39b2-75dd-8b82-578f625360be', -80000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a303f8-39b2-75dd-8b82-578f625360be', 80000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('7b1caf6e-564c-8d7e-aadb-570cb1504d80', -10000, '2027-03-10 08:00:00+00', '7b1caf6e-564c-4d7e-9213-5972953861b1', 'wallet'),
	('7b1caf6e-564c-8d7e-aadb-570cb1504d80', 10000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a303f8-428e-754e-b797-9dd5ab18c301', -10000, '2027-03-10 08:00:00+00', '7b1caf6e-564c-4d7e-9213-5972953861b1', 'debt'),
	('01a303f8-428e-754e-b797-9dd5ab18c301', 10000, '2027-03-10 08:00:00+00', '7b1caf6e-564c-4d7e-9213-5972953861b1', 'wallet'),
	('01a303f8-428e-754e-b797-9dd5ab18c301', -100000, '2027-03-10 08:00:00+00', '7b1caf6e-564c-4d7e-9213-5972953861b1', 'wallet'),
	('01a303f8-428e-754e-b797-9dd5ab18c301', 100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('9a2931a7-bdc9-8468-86e6-d63659c4aec6', -100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-86e6-d63659c4aec6', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('9a2931a7-bdc9-8468-86e6-d63659c4aec6', -100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet'),
	('9a2931a7-bdc9-8468-86e6-d63659c4aec6', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a303f8-41e7-73ce-968f-a315c002b546', -100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a303f8-41e7-73ce-968f-a315c002b546', 100000, '2027-03-10 08:00:00+00', '7b1caf6e-564c-4d7e-9213-5972953861b1', 'wallet'),
	('01a303f8-42c8-77f0-b82d-ff2b5d0ecdae', -1, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a303f8-42c8-77f0-b82d-ff2b5d0ecdae', 1, '2027-03-10 08:00:00+00', '7b1caf6e-564c-4d7e-9213-5972953861b1', 'wallet'),
	('01a303f8-42c8-77f0-b82d-ff2b5d0ecdae', -1, '2027-03-10 08:00:00+00', '7b1caf6e-564c-4d7e-9213-5972953861b1', 'wallet'),
	('01a303f8-42c8-77f0-b82d-ff2b5d0ecdae', 1, '2027-03-10 08:00:00+00', '7b1caf6e-564c-4d7e-9213-5972953861b1', 'debt'),
	('01a303f8-43f8-764d-9301-0ec2ad199fe0', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303f8-43f8-764d-9301-0ec2ad199fe0', 100000, '2027-03-10 08:00:00+00', '9a2931a7-bdc9-8468-86e6-d63659c4aec6', 'card'),
	('01a303f8-533f-7778-b3a9-7c9bedc8cc58', -100000, '2027-03-11 09:00:00+00', NULL, 'bank'),
	('01a303f8-533f-7778-b3a9-7c9bedc8cc58', 100000, '2027-03-11 09:00:00+00', NULL, 'suspense'),
	('01a303f8-5cc0-7544-9715-c5fd570eda28', -100000, '2027-03-11 09:00:00+00', NULL, 'bank'),
	('01a303f8-5cc0-7544-9715-c5fd570eda28', 100000, '2027-03-11 09:00:00+00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'wallet');
INSERT INTO public.evening_summaries VALUES
	('9a2931a7-bdc9-4468-a9fe-b38416320aa0', 20, '2027-03-11 19:00:00+00');
INSERT INTO public.favourite_bundles VALUES
	('9a2931a7-bdc9-4468-a9fe-b38416320aa0', '728cc568-f44c-4c2c-9764-46ad8cfa7688');
INSERT INTO public.flags VALUES
	('01a303f8-1283-7768-b2f9-d8ca843fce9e', 'success_after_refund', '9a2931a7-bdc9-8468-a772-e20e59a8931d', 'The biller has order 9a2931a7-bdc9-8468-a772-e20e59a8931d as "delivered" for ₦1,000.00, and we have it as reversed.', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', '9a2931a7-bdc9-8468-a772-e20e59a8931d', NULL, '2027-03-10 08:00:00+00', NULL, NULL, 'biller', false),
	('01a303f8-1409-706a-9d9b-7d6f9f4844b6', 'float_exhausted', 'biller', 'Our float with the biller has run out. Payments fail until it is topped up.', NULL, NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL, 'biller', false),
	('01a303f8-14b2-74a7-8720-d9cebb56f638', 'amount_mismatch', '9a2931a7-bdc9-8468-a00a-aaf4aba25216', 'The biller gave order 9a2931a7-bdc9-8468-a00a-aaf4aba25216 as ₦0.01. We have ₦1,000.00.', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', '9a2931a7-bdc9-8468-a00a-aaf4aba25216', NULL, '2027-03-10 08:00:00+00', NULL, NULL, 'biller', false),
	('01a303f8-153f-7257-a9fc-e25ac199045e', 'unknown_order', 'b7dd84ba-63eb-43d5-8335-ae31cb6043c7', 'The biller has order b7dd84ba-63eb-43d5-8335-ae31cb6043c7 as "delivered" for ₦1,000.00, and we have no such payment.', NULL, NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL, 'biller', false),
	('01a303f8-2945-733a-afbb-7d4e2061c085', 'card_shortfall', '63f8ca33-81d1-8102-81b3-208ff35e0855:CLR-065b03f7-9ed1-4f32-b999-ace16852ea6c', 'The card ending 1750 owes ₦500.00.', '63f8ca33-81d1-4102-aab8-78e1deda9393', NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL, NULL, false),
	('01a303f8-2aa1-7760-95e2-8b7af82f4a77', 'unknown_card', 'card_closure:0ec96b8f-29ed-4de0-87db-9eaca853b7ec', 'The issuer closed card 0ec96b8f-29ed-4de0-87db-9eaca853b7ec, which we do not have.', NULL, NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL, 'issuer', false),
	('01a303f8-3950-77cc-9bde-f1d165e7c184', 'suspense', '01a303f8-394e-7665-b68f-808fb0e83c04', '₦1,000.00 came for unknown account 0000000001 (bank reference a09a681a-557e-4e68-9149-f1f52c00558e).', NULL, NULL, 100000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '₦1,000.00 went to +2348031000001.', NULL, false),
	('01a303f8-3a03-7767-80a7-e29d850a4d5e', 'unmatched_swap', 'SBX-377a22cc-0458-45b5-b7aa-9367771be55e', '₦1,000.00 of MTN airtime from 0803 100 0001 matches no open swap (receipt SBX-377a22cc-0458-45b5-b7aa-9367771be55e).', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', NULL, 100000, '2027-03-10 08:00:00+00', NULL, NULL, NULL, false),
	('01a303f8-4263-777e-a208-0de0aff0f2d6', 'failure_after_success', '7b1caf6e-564c-8d7e-aadb-570cb1504d80', 'The biller has order 7b1caf6e-564c-8d7e-aadb-570cb1504d80 as "declined" for ₦100.00, and we have it as successful.', '7b1caf6e-564c-4d7e-9213-5972953861b1', '7b1caf6e-564c-8d7e-aadb-570cb1504d80', NULL, '2027-03-10 08:00:00+00', NULL, NULL, 'biller', false),
	('01a303f8-4273-71f7-a848-47af8d5c2c2b', 'manual_review', '01a303f8-41e7-73ce-968f-a315c002b546', 'Money received of ₦1,000.00, successful (01a303f8-41e7-73ce-968f-a315c002b546): A sample.', '7b1caf6e-564c-4d7e-9213-5972953861b1', '01a303f8-41e7-73ce-968f-a315c002b546', NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '₦1,000.00 is taken back. The wallet lacked ₦100.00 of it, which the user now owes.', NULL, false),
	('01a303f8-45eb-70ca-98bd-2a5944fc3194', 'pending_too_long', '9a2931a7-bdc9-8468-b37c-929aec6c337f', 'Airtime of ₦1,000.00 has been pending for 24 hours.', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', '9a2931a7-bdc9-8468-b37c-929aec6c337f', NULL, '2027-03-11 09:00:00+00', NULL, NULL, NULL, false),
	('01a303f8-4689-7031-99bc-ecc18514d7b1', 'swap_overdue', '01a303f8-3bd5-7202-b393-07c36bd8aa3e', 'A day on, the biller has not said what arrived for swap 01a303f8-3bd5-7202-b393-07c36bd8aa3e of ₦1,000.00.', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', NULL, NULL, '2027-03-11 09:00:00+00', NULL, NULL, NULL, false),
	('01a303f8-468d-711a-8391-873aab3dc599', 'swap_overdue', '01a303f8-3f28-7322-9375-9a53856fc502', 'A day on, the biller has not said what arrived for swap 01a303f8-3f28-7322-9375-9a53856fc502 of ₦1,000.00.', 'dabe6851-c02d-4c3b-820c-6cb41e209812', NULL, NULL, '2027-03-11 09:00:00+00', NULL, NULL, NULL, false),
	('01a303f8-46d3-750e-9d1f-2373f1fa2a19', 'closure_overdue', '9a2931a7-bdc9-8468-86e6-d63659c4aec6', 'A day on, the issuer has not confirmed that it closed card 9a2931a7-bdc9-8468-86e6-d63659c4aec6, ending 3256.', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', NULL, NULL, '2027-03-11 09:00:00+00', NULL, NULL, NULL, false),
	('01a303f8-4802-76f4-be48-29c20d871180', 'statement_difference', 'credit:unlisted', 'We booked credit unlisted of ₦0.01, and the bank''s statement does not list it.', '7b1caf6e-564c-4d7e-9213-5972953861b1', '01a303f8-42c8-77f0-b82d-ff2b5d0ecdae', NULL, '2027-03-11 09:00:00+00', NULL, NULL, 'bank', false),
	('01a303f8-485b-7172-824f-8d3105370286', 'statement_difference', 'card_clearing:3b1a7aef-6961-46fc-a1a2-efd73005cfbc', 'We booked card clearing 3b1a7aef-6961-46fc-a1a2-efd73005cfbc of ₦1.00, and the issuer''s statement does not list it.', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', '01a303f8-2ef9-714b-b520-e1a62a860256', NULL, '2027-03-11 09:00:00+00', NULL, NULL, 'issuer', false),
	('01a303f8-534b-71f7-88ae-a9fd4fdce7a7', 'suspense', '01a303f8-533f-7778-b3a9-7c9bedc8cc58', 'Money received of ₦1,000.00 reached a closed account.', 'd690d986-1dc1-4aaa-8ee5-a016242b196d', '01a303f8-533f-7778-b3a9-7c9bedc8cc58', 100000, '2027-03-11 09:00:00+00', NULL, NULL, NULL, false);
INSERT INTO public.floats VALUES
	('2027-03-10', 'bank', 5000000000, 1000000, '2027-03-10 08:00:00+00'),
	('2027-03-10', 'issuer', 5000000000, 1000000, '2027-03-10 08:00:00+00'),
	('2027-03-10', 'biller', 5000000000, 1000000, '2027-03-10 08:00:00+00'),
	('2027-03-11', 'bank', 5000000000, 1000000, '2027-03-11 09:00:00+00'),
	('2027-03-11', 'biller', 5000000000, 1000000, '2027-03-11 09:00:00+00'),
	('2027-03-11', 'issuer', 5000000000, 1000000, '2027-03-11 09:00:00+00');
INSERT INTO public.idempotency_keys VALUES
	('s-zNBvmu7G6_7sEkPDoHGl26nBF1WVYnbXxXVZLrqT4', NULL, NULL, '2027-03-11 09:00:00+00');
INSERT INTO public.inboxes VALUES
	('63f8ca33-81d1-4102-aab8-78e1deda9393', 5, 0, 0, NULL, NULL, false),
	('7ad89f88-3fef-4ab4-9e64-797a57d86e67', 11, 0, 0, NULL, NULL, false),
	('7b1caf6e-564c-4d7e-9213-5972953861b1', 4, 0, 0, NULL, NULL, false),
	('d690d986-1dc1-4aaa-8ee5-a016242b196d', 2, 0, 0, NULL, NULL, false),
	('689da7f5-4545-4c6a-92ff-3b3598ca9503', 1, 0, 0, NULL, NULL, false),
	('9a2931a7-bdc9-4468-a9fe-b38416320aa0', 29, 0, 0, NULL, NULL, false);
INSERT INTO public.installation VALUES
	('production');
INSERT INTO public.kysely_migration VALUES
	('000-installation', '2027-01-11T08:57:55.748Z'),
	('001-chores', '2027-01-11T08:57:55.754Z'),
	('002-rate-limits', '2027-01-11T08:57:55.758Z'),
	('003-notices', '2027-01-11T08:57:55.782Z'),
	('010-auth', '2027-01-11T08:57:55.805Z'),
	('011-ledger', '2027-01-11T08:57:55.832Z'),
	('012-flags', '2027-01-11T08:57:55.877Z'),
	('013-alerts', '2027-01-11T08:57:55.914Z'),
	('014-inbound-credits', '2027-01-11T08:57:55.955Z'),
	('015-transfers', '2027-01-11T08:57:55.981Z'),
	('016-catalogue', '2027-01-11T08:57:55.993Z'),
	('030-top-ups', '2027-01-11T08:57:56.020Z'),
	('040-cards', '2027-01-11T08:57:56.049Z'),
	('050-swaps', '2027-01-11T08:57:56.065Z'),
	('060-audit-log', '2027-01-11T08:57:56.080Z'),
	('061-agents', '2027-01-11T08:57:56.095Z'),
	('062-tickets', '2027-01-11T08:57:56.125Z'),
	('070-account', '2027-01-11T08:57:56.136Z'),
	('080-operations', '2027-01-11T08:57:56.173Z'),
	('090-failures-by-type', '2027-01-11T08:57:56.201Z'),
	('091-summarise-days', '2027-01-11T08:57:56.203Z'),
	('092-ticket-history', '2027-01-11T08:57:56.205Z'),
	('098-retired-keys', '2027-01-11T08:57:56.218Z'),
	('100-recurring-flags', '2027-01-11T08:57:56.229Z'),
	('101-debts', '2027-01-11T08:57:56.244Z'),
	('102-partner-events', '2027-01-11T08:57:56.266Z'),
	('103-close-old-tables', '2027-01-11T08:57:56.279Z'),
	('103-copy-the-rest', '2027-01-11T08:57:56.288Z'),
	('103-drop-old-tables', '2027-01-11T08:57:56.317Z'),
	('104-notices-as-evidence', '2027-01-11T08:57:56.364Z'),
	('110-agent-lockouts', '2027-01-11T08:57:56.385Z'),
	('111-queued-codes', '2027-01-11T08:57:56.397Z'),
	('130-orders-in-line', '2027-01-11T08:57:56.430Z'),
	('131-orders-due', '2027-01-11T08:57:56.457Z'),
	('140-idempotency-keys', '2027-01-11T08:57:56.480Z'),
	('145-announce-changes', '2027-01-11T08:57:56.504Z'),
	('146-push-hides-balance', '2027-01-11T08:57:56.514Z'),
	('147-refunded-fees', '2027-01-11T08:57:56.518Z'),
	('148-alerts-of-rejected-swaps', '2027-01-11T08:57:56.532Z'),
	('148-swaps-in-history', '2027-01-11T08:57:56.543Z'),
	('149-swaps-by-reference', '2027-01-11T08:57:56.559Z'),
	('190-vouchers', '2027-01-11T08:57:56.563Z'),
	('191-scheduled-jobs', '2027-01-11T08:57:56.582Z'),
	('200-merchants', '2027-01-11T08:57:56.593Z'),
	('201-plans', '2027-01-11T08:57:56.599Z'),
	('202-plans-filled', '2027-01-11T08:57:56.604Z'),
	('203-price-rises-moved', '2027-01-11T08:57:56.606Z'),
	('204-billings-by-id', '2027-01-11T08:57:56.610Z'),
	('205-latest-billings', '2027-01-11T08:57:56.612Z'),
	('206-plans-by-card', '2027-01-11T08:57:56.613Z'),
	('207-price-guards', '2027-01-11T08:57:56.615Z'),
	('208-trials-to-remind', '2027-01-11T08:57:56.619Z'),
	('209-raised-holds', '2027-01-11T08:57:56.620Z'),
	('210-card-switches', '2027-01-11T08:57:56.623Z'),
	('211-card-approvals', '2027-01-11T08:57:56.630Z'),
	('212-card-reveals', '2027-01-11T08:57:56.642Z'),
	('220-card-disputes', '2027-01-11T08:57:56.653Z'),
	('221-card-replacement', '2027-01-11T08:57:56.672Z'),
	('222-payments-of-a-fee-alone', '2027-01-11T08:57:56.702Z'),
	('223-cards-to-review', '2027-01-11T08:57:56.718Z'),
	('230-credit-handovers', '2027-01-11T08:57:56.752Z'),
	('231-credits-by-amount', '2027-01-11T08:57:56.766Z'),
	('240-stall', '2027-01-11T08:57:56.773Z'),
	('250-low-balance-from-the-ledger', '2027-01-11T08:57:56.788Z'),
	('260-networks-of-numbers', '2027-01-11T08:57:56.794Z'),
	('261-routines', '2027-01-11T08:57:56.800Z'),
	('270-plan-terms', '2027-01-11T08:57:56.806Z'),
	('280-freezes', '2027-01-11T08:57:56.810Z'),
	('281-one-device', '2027-01-11T08:57:56.825Z'),
	('282-ended-sessions', '2027-01-11T08:57:56.832Z'),
	('283-security-events', '2027-01-11T08:57:56.844Z'),
	('284-spending-limits', '2027-01-11T08:57:56.859Z'),
	('285-sms-to-an-old-number', '2027-01-11T08:57:56.870Z'),
	('290-reports', '2027-01-11T08:57:56.889Z'),
	('291-entries-by-day', '2027-01-11T08:57:56.896Z'),
	('292-sent-sms', '2027-01-11T08:57:56.906Z'),
	('294-authenticators', '2027-01-11T08:57:56.913Z'),
	('295-transactions-by-recipient', '2027-01-11T08:57:56.925Z'),
	('296-transactions-by-partner-ref', '2027-01-11T08:57:56.939Z'),
	('297-users-by-email', '2027-01-11T08:57:56.945Z'),
	('298-name-words', '2027-01-11T08:57:56.959Z'),
	('299-users-by-name', '2027-01-11T08:57:57.005Z'),
	('300-sms-reports', '2027-01-11T08:57:57.007Z'),
	('310-identity-requests', '2027-01-11T08:57:57.054Z'),
	('320-foreign-holds', '2027-01-11T08:57:57.056Z');
INSERT INTO public.merchant_notes VALUES
	('7ad89f88-3fef-4ab4-9e64-797a57d86e67', '[{"name": "Film club", "merchant": "Films"}]');
INSERT INTO public.notices VALUES
	('bank', '42532dc5-381b-4cff-a761-fcc00182d7ac', 'credit', 'c7c5f067.qJPzCrt_6dR3A84OAdB0xB78WEWdYy5SJQbJCOBFCBLDO_9o4F_x-ILQ-eHxrGd7Gda9X8OqPw4WAlJyFq5OviIRMZhVt0V4oilH5j4gUZdiy-ArTrx7mR5A7ObxSpdOsSgx0MoSOFGcwvyYCzfGpGs91wHO7FRV0KforxHkg474ykDMhrecmXjz5--mUKplP99mWQm5bYp7g_ccdTdvPANeyiX6EH2C5MX1bD_tIWyCgmLqmNtKsz387CmxeSZyHhPN4XBCLk67ktjMAKYF02o0skIZg7tQ2RXiv-QLxeB5ws9lQemuFwtPhpTVXunYe5A2kZ5v5bvgzqgX25l31MMuRGVrQJa6zw', '2027-03-10 08:00:00+00'),
	('biller', '12fb2523-00e1-4dde-8953-1105f783c8d1', 'order', 'c7c5f067.KH8rBDrGlGPF_BMGTLOudLlBooF5QTBnOz15NT6AxTtbJj_JnPJGNpWG1uMSyy3t6Qtk3cJmQzpHPhS5VlDB8u4lh1QSEmg51wb3ggjxN1b9_9CfIXr00RzTtQE_5xdND4Tq3mq7uRkGZ924sQfry1aRfA-vnC6-4FWMQklQ-5SdexQaD07hgxrHeUuwN9r7Q5lTfEemRtTy1oYrfQKQKByZVbo9RCnETeWPzgbi_RJNzwtZ44dAwLizyf63oUKVMUo', '2027-03-10 08:00:00+00'),
	('biller', '91e5ee67-c492-487a-bcb7-02199d4e81a7', 'order', 'c7c5f067.k1ydKRzxpbiO-wq6Zc4EQnqlPttf8ljJ8mIUbg9Mb5Yu0I9Oaj_zBfB2UT1jUIeM3Ph_MrP2YLS5mNHHwcWcNeEbD-LiC783eq8-UkTKo6r8dxY7zIVVEuZYmny0Ex7bvFlxWIEfxQT3ugRgLc90ePL_Dd-AXMmhA1X4VS0j9DdNzQOnU82qilKU70s34w2kfiXUCVS6X-KuUEcRD4f9td9SSRAs6_AcDmjvOcJIeWrQnmUkwuPQOvSGi1g', '2027-03-10 08:00:00+00'),
	('biller', 'f810ea44-b814-4df4-a627-53f97838e049', 'order', 'c7c5f067.rxWbiAaMWSWqeJSUHW3NxUZqVifKyi2QRS_McscU8rQkksGGJ2QSwf0ktkZODjGstySlDEPQLSeM36nAvvA2cw7jp3qiZmRNf5D_omL25WJ4knOOy6KGDQ8Da87jTwIBDNbxYPzg0XkjjWdgkUdcgouw-fim5FMWjDwnXoNhd_q_bzngPGZ5m1Hy', '2027-03-10 08:00:00+00'),
	('issuer', 'e4c92199-4b1f-4a30-800c-440c55df9553', 'card_authorisation', 'c7c5f067.aHdW4XGMFBnOygORkIhPzrj659QcggdZLpJuHm4Kdcp8-ebPN2UrNUmIjkbBZLxYZLgWDnRedF78UQiMcjT-cqXnfYOUQtEYKZPRbikrspStME6Ww0_U20fkjE81dUC6Bo6HHNNh9P9FrrDgcK5OPO31rB_p2ke4nuWfMQF53KVZfmK9UWcUDDuuqJpz5qRZPG5Dn07jv2eh-2u5Oivu43BwjzaaKX37LWcwS8wFH1Z3_eKbtkv94FtWSDI8vIwKrDfnfeTKQGAd-WDDbcf0M1eggpjkIcSWSAgCeomVZ7DiVSo', '2027-03-10 08:00:00+00'),
	('issuer', 'deec73b7-ced9-43ca-89af-b38898c025d5', 'card_clearing', 'c7c5f067.1VZM044UUeNAEtWpi_AdjTfISHc3bmDLhWdsLr4Fa2AyfNsIbJ2esv-tmkoxBc94BykwYAX8gTFJZIyRM47FpWLLVNN9QYWm0qTeuc7FUAhu5lHmsGntzcLhtJw7m_1XlAD3EUGnIP61EbPEHl6H8bYsS0vg9ptsI6Mmp1djp5ZbiO288eyyP_kziwGEDyMoADLY_UXHjxF9ZKpky32_VSblKUBciIK2DWEg9jCkV55xbPPaTKtiobgPsULs4YClBIhGW-pUGShnDgBH_aIrmp5dDxBfdXvsYqRr1VMv-A2ZTDvuaiheV4YhhbBVYVmH-L2UP_ru4yc3s5DvBmKk0W8GvltNFmGvaDW6-6EArqcefQxvtiTjGnf7OuNqiIwz7Ozv2gkhkFxb1gZzgW7MHpJhAnmlVTZJfFYloEKKvvJcljQ', '2027-03-10 08:00:00+00'),
	('issuer', 'ad865932-6c78-4aee-9bde-2a52bc1a62c8', 'card_clearing', 'c7c5f067.JKTTGmbooPW1mVz54ecDJ0ZwG43EeFqlCb82H_Q1s5632yShibWMUEezSF907dTBEhrQrG7BSb__rKKhLZv8km562vrP3DRiFCzvMa8TGo-UmI32JZRtKAPZbmGzDQW0wIzYCjkq0gliie6R3fliS2binDDKHJCxr7YoFhIZo4ZknstdXuGaYTfCXi10M1Rtn8NCoOaqPwhW8pXQFQHGKmiSnHsHV8t6bYAG2oy_Cm2ZlsNGaJYwHyxllyVyJmzOvOIKzh0wXIAcSQ584TNJwQlfjs0hSK-9s7Oc8oXUxw61OuANMHMcVCNchmwr0hpLrJk', '2027-03-10 08:00:00+00'),
	('issuer', '58012562-7eef-42b5-951c-d62e9353153e', 'card_authorisation', 'c7c5f067.SV5rw1kNTSkO1smkP1Nuvf5p32qEjjTZ9JhAQ-cWg2oZ5n4totR4A3t0zLJo9LBQzDnlNuQkELlCE5QfFuCKc_R6Qnbeuji2vYjyGkc_CjNw2wnBgWxDctV_4TiDincq_lMyu59eo6CrkMldr2WkyXG8GsK3_nnPz41F8A3eip4T-nUV-zu6leZMHIPFSqZwSaU2s8wnIu8Th478hdajsyb6V6u-jxqG00ufnIKRpNAlLnmVHRbjJ-bbyl4XKZ-Rvjo7TDCMXh3Uc8egtMl58nfwJ4Q_S3vwZi-sK728VYIKbw', '2027-03-10 08:00:00+00'),
	('issuer', '2e029f5e-0f0c-4f73-95db-7dfe6ab949cf', 'card_authorisation', 'c7c5f067.Wg6CKK4eal98-O7r1JNqtJjWnzXtY42-wtOj2I0Sd_FZNIaRCPxyQMGyXzhj5JGjWIbZG9N5m21r-c7oHckTQzS-IfJoBU764BcR6OjbUTM1Negs2tLjxkkxFgDgUSm9PGOfBCqg4EwQgi0jrZdpftaPxlF_A3PG9SxP0OM7OvXlihM4r6c2JAB23VhPetZh--Umrk1UT6j9pi2YROd-0PXfbSllBozMOhfVsUntvSWx7EaZctUJAWy3j1L7n8pKPINA6BPyOAfJu9-u_GcvWME5oVebq-LchJOdJo52MdnrFjycgw', '2027-03-10 08:00:00+00'),
	('issuer', '93394991-119f-417c-8944-fad2fed923f7', 'card_closure', 'c7c5f067.q8VPHCMtq9ELsT3Z7tmidhcmOLs6nIwI_etRYtei_8xOMIgzaHJX8Hr9SYG0sMNs2lq_BpfzYtRShyqzvk-NArNhkklsg2SSg8iMubf-_c7zoDVhpkQV6tv23j6-vUPrwqE0', '2027-03-10 08:00:00+00'),
	('bank', '01076120-26ba-4c6b-8f34-3df3d13de377', 'credit', 'c7c5f067.XfzzUOHuYNwRByoc598_yDW8U7as_xNr0iRenGGpZCadVKtZRCQroMSCMeE7Jpg8Sq1UwM1XF_hjoAyuGLeX5vTnU17J-Nly3IXb2K_cac96I1Ie1nCQwPedvnu5QxPPN70fR7y8Sp--USbQeKWRgvPUUnYcJpNxY3SrdT3hJS_wTEHyq1XWkis6ic_D-LZCN3Z9Odp1WxO0yoD7ynH-zSr4izbnT3azqcjV-9Jjjwr5RPD6yX1_q1U-QPIE1l3I4vH_pivnQodlXb5LaufRESzVHhxu6K2Gml_ztGVpjy2mfMqtDtJhANr_U5UMB_y8Mmu_2q-4VhOlh5C4m1hfO-RzxHep', '2027-03-10 08:00:00+00'),
	('issuer', '6d2de409-3ad5-4941-a753-afebddc1b6d0', 'card_clearing', 'c7c5f067.q3zRlYv_K4yoTTXTnTiqIL6DfGiXgO0b0JCz26MJhlh23bZZjWONcZ_kXFr2gtTi9Rn30CZuRyXtlYoKrjSc4CfW8V5oOr61v2-Juo55BsodSAhEKhDnLQxaKHGGD7Q0hM6iK5j9U8oGOFIMYcFec26jSGrLFrLDIhAc4NhSG81jEjcufEg6aiZ1467Hp-0CQ07oK5YK_dYrZoe5-AuaO5faV6VxMXcL6bc4drQVJNyg7ix0pfh3YyMreO9iUpJDJkkPGdTeM8mEEUaEUAlkaZvZOmoZ5qQtdqyrKETZrw6h1A9TFNAQZc2ylErtz0PGQsYI', '2027-03-10 08:00:00+00'),
	('issuer', '23b0eeaa-7207-4db3-9eb7-105e3fc41830', 'card_closure', 'c7c5f067._CurV-PnjszLsFS4yVtducRRGnKFx8fWWPHPIPPlAvC1oc2oNkVLceMLI1binHW8YoF3qQbzKW_7JzgtdZiwgd2vlFm3SqVgu_srktTTvhZMjEv8WT4sZFs1QG1fyVtmXC8V', '2027-03-10 08:00:00+00'),
	('bank', '6237561a-54a1-4fcc-b129-99d09278bfa7', 'credit', 'c7c5f067.Xj1Gc5CKJeyoKPIlb_cgdR3h3aUbTTCpQrHUFAtOjBMvbRMywxqWzkauN91bs9uXesh9SMD5UHJdIya6r5qgJSykeaUv7TR4gE-nYwNR_zXgcvj1abrsOqPxJYzkfKXbXQr2z1Hjivuaf_adx2_DWJz392il-4X3Lx_s8SPg5zAVsSSPFp70DQOvz5UPgYEsXPmS_N-mo8O61w5jK9Vupep6Zm8IWu1dI7BqkhCjPgURXtCsElWLjt1uGryGu09mfIxxTxSJraDSs79RO69IJfUI32gvs3xxITCLmQ7HjfbGKbjE4xYn3JVd3c2vktKDdTTeISRCZ8x3hym8vwm9Vtizuh_hQSia', '2027-03-10 08:00:00+00'),
	('issuer', '32190e97-540c-4ba1-b4c6-ad1405bfd9c9', 'card_challenge', 'c7c5f067.Q9BYKr2JbL30sD74_yVKGm1BtFzLd6g4SM5sGQAxDJELxBZp2zM2mWo3IA9ZPaRLDqoto40-JpfFfXG53vXOW5gYUWA2VjdMa_1-bBbPMQM3Qo4xPDQCxJqsbwjHlv1RozNfl38fm_3donj8yL7PUEksBEARF6n4TPSJUkXplFHiRqDhvlCZ5_ap6RODXu_PsAlvNL5nFsuRbxuipv_6urYQ4yjc4gLSkInCkSqlD4qI2kAJLcM0hNVwXmeO26YSHesEqqpKGHO-1XhemG977Bru1WIe8YR3lb2ezpscmPNrEstw5dwLcAYDWQsU-lAZ6KpP', '2027-03-10 08:00:00+00'),
	('issuer', '51a3aa77-f559-430a-b97c-8189b423ca6b', 'card_clearing', 'c7c5f067.aVdd7oIXa49ogF0ajB9Wa84n1puzr5RqcfArMCAqK3120rlFy04AlgHbIqx71HBQ9XpnxI2Q-f9A_QichqfKwXfzXnJPQEbLZLOHIIeIR02T-kEQGk40AO0snIT-s23_WRxvoTkTtHSl3OLyDEXhrtjzXzJSg8nGz5MRetE7brETLK4NDoldZgR4_dbgtL5DhufpPmwXS7KsBr5lf7vVbTGauAR1Idr08LzJz5IFzVaaPBq7oE2-yCrn7OIacRsxDu302VZPOw9xs5VWB1JO4Rz03bcwXf08oU3O1ADq4xFhFfVi2Z8mVS8hPEaN6uBD9l4CHBwW3bOxAJ04xV8', '2027-03-10 08:00:00+00'),
	('issuer', '327da4b1-c153-4cd9-b0f7-4a34573ed451', 'card_authorisation', 'c7c5f067.-4VMMnhc5DNsxCGSOyBDE_5-ZdwWvztwpFJWpJgWy38JDYdFLj80TCLi65w3zV310xKGR06iTmpBhZ5XaC5WcDWBfuLODbvTb9pxahf5vKmBMeVQ7GpS9LucdtI2XWwCmF8rRg81n8YTcL6SE6W5VZSPxQPHyF_sPbOOWYO7uC53nX2TvDSAIO2q2iAEhpGqe6YibQmP_EXB9wS6APK0UvQVMOZ9B7YHa8FUY8qwBjQBhLOFe1wTvNhrrH9L6-6VVjOK5jqx70QiTNGJ7qf_gKpAP15pqIhE-fuInnhxvXLr0GctaEFI5RhQJfTvFHA', '2027-03-10 08:00:00+00'),
	('issuer', 'acac5e54-c089-4b57-b5fe-e7a412f14eff', 'card_authorisation', 'c7c5f067.y17YmqBNxxLjlF1R5rc67fqDqggXhcS3G62Mw5ZxAtpw1fO8rQzbRSt3YHuPtJUNYe7vlGGCZZ26_bVg3HBdRUA7AoT74GfW6NpFrXOCEC0SC3l174D-7gyKzMDoTS0M59S-FyfIY9FykIkttEZL_bt9bqXcj59Lo_C1435SrtUUb2jTDW5D1fyHU6j5n4FXeuMT_n34d3adGzutCZxwKn2KwoEu-sTwH85hX061etw48N6FvNokvSBmUVWQRCnAU6iH6gNGwdlS-tNv1wgXgh7DgxTECmd1e_bppUac', '2027-03-10 08:00:00+00'),
	('issuer', 'bc8c8e03-f3ca-469d-8096-f6efa3b3e129', 'card_authorisation', 'c7c5f067.tJPsvNOE6V7tBYBUAa_HqD2ZjN7YPFolBGf6moX9eidTT6j8ubNgWa1kvJjq0I4v4ocXfjMeOc2ELHB1HfDOCv6EuoGewiVqivg5gvhfQzhYk4n4lAd32VVg1umHhx0s8d-Iar7w1RwR-wXsadJym72BlrwY9sbCrruWD2tf1rGWQBfTF915oDvbaR5sD_uEj3pEXWAH6_K2Jv4zDuovhCaqmu2BjBEd8otQyPT3JK9CmuKXeH1PgK-vGquXQtvsKCrpeOYb-gqrt6qmh0w6x88loY9z8160jhb76nj_7c4SO1ctD4zr8I1q-gKKBd5jPQ67-w', '2027-03-10 08:00:00+00'),
	('issuer', 'e1f5a253-92f3-4bb8-bccb-e6eb48d0691f', 'card_closure', 'c7c5f067.wmqxCMj76LeIu6cT2EGJZtSmeqPefa5kcTX4zZjlAMWSHe5BEu9ycDJmwkno1fh77uPibflfYgWIxz-TjCcOnD-2NrbwM9eUzUDfwz-84YVlex28X5Plwq1JOp9swTZVftaj', '2027-03-10 08:00:00+00'),
	('issuer', '94a65d00-aa6f-47f2-989b-1223286d4ab0', 'card_clearing', 'c7c5f067.Q_VhnGpfr0R9Wd2yw56D0ooU7s7GGESWF6ieTBRTlZ98s3I6W-dd0Q7BDBMKk41OiL712aQZ69sAASBN6o5ciHWou4MCl_3-AB4sDkEVnwyn-2dUfSPmGdHId432hBF42wDxsOo6ebliSMiNawInSZrUkd8H6euUvYbXD-iXIos3SB5qstq9AZM5pBKmaAsof119_TBz4nywqt7yXh-mQuame9FbLJ5ZF0EkNnehoh3tOyq1g2MyOmr-MzVLF0Wtnzh9NJjSNWfJ1_pipERmGLGAY5deWjhmMXhr84HZeIPbSpoWE-GoVQ2XOm5N5QqiYSITE_HLH3AHl2mczX9Jcy0XajESTDHZS2fiCx0XtQLHe6gQE8o_AKwH7Z9NvKkfYCquZ3izGxVOlW_XPPaGIX8VxHpujr73Yhfn26JqcqILG60', '2027-03-10 08:00:00+00'),
	('biller', '2871b9cc-4b77-4c7d-831b-f948d8903af3', 'order', 'c7c5f067.4C74EaWK2nwK7IDm9rEWZETOdb_sr18abRNWuVRwpxvDC91HKI0CPG9slCxGGXnblgSxHwpeNO16dcXqK1C3KJBrntn95jKQojEnl-y2CXcLmkK_H63WY1ssS_p88K26jV_iXXQLTxydqk9M7aKqlYPCCBt9oSnOxE4TXpk3Gvxf4dWKkOMDxA', '2027-03-10 08:00:00+00'),
	('bank', '9df353e2-3e21-4cbc-842c-236b086b8837', 'credit', 'c7c5f067.TAhA8lJzxAuPrb-pnSluOSW-05czwRzzWBcBkMRHgNKUn9tp6Dmo43n3CmTh8NADWDLNr0hRC3muPfntqaW0MqQM5BySa-xJiXK617esNUcNA9A6ofLgkTYWMMw9PhHI6uIilHBS2JeEenFvpm2ucy1tEyH51XDuohzrKuLu6o9doy5aS-cupDihdx_C7biM3hY7sQtJj7u90GQ0v9PtMB0_ZzUwxbfdp2VU1WSDSa8_-YdlmjtXVgjssXFySPSn6hs9nYh2_tsIDNRCMka1qzHic981Ps3HoU6nC8pR-ybO5r4pJMF8ks6Hb7buPlC769fll5nERaVbCa_icL1LRgvXaMvz', '2027-03-10 08:00:00+00'),
	('biller', 'c83c79ca-1cf6-489b-8715-75575c0aee81', 'swap_receipt', 'c7c5f067.1VXhuGHen_7RglLlA7SVRlJcI9gjkxCRqQ0foEln46CnMmPmiM4Xp5iOjvEEAZzBwBfC6gu_RZsEqNVbwtaubm_3nkHOANNwfYlBy7hWQWlfjhApjMSvXF1ow-tnQxw06edDpZu3abxsCZOWvhpuu-OlvUK4ml6d29UZEMAJ1OH960c7p4BAueBJUIut0XPehIMiCO6dGFvTZElRG6irne_JsW-LNrpIeHs1A2c', '2027-03-10 08:00:00+00'),
	('biller', '51fd7332-edbf-4d52-8792-d9b97ee80fc1', 'swap_receipt', 'c7c5f067.L4OP8bpDO7OHguLiaSJEblhagiIEuBD-YR_I08N1hqPZnOoQK5YaIw2Kf9Xk1649dlLN4yOx0kkxqkrDKeLkXj6hvX-6hLmTTrTVLgqvPtgZxbg3VAYRUT6Z96dnY3iDUH-UKbsUswUMXtLt_SFKtA4O4qJd7YFPMYPIR7M18XtdTeLW1OudZ9vZhmUyZb78xkaq0yc1HvZdroSg1QWWwpxGB5WVSV3tLjfhsdw', '2027-03-10 08:00:00+00'),
	('biller', '2bca172f-5a50-4b45-828d-8c7453e76084', 'swap_rejection', 'c7c5f067.hQh68HMj0DNtMJVHMn0t0ol3KOW09OUVjoN_0bo4EtIz64o1Sgeq3A53GYtzzBPoRNGhglG0PbzCpbRR_uKlyeF10bw0M-W6pDtAfw4eqH1h1C4jV3s7VlsR80FiJQJ6tNGg--E820OfLDUFBGHeuffEkPFSuB7WX9VCQflGnB5vGCqJ', '2027-03-10 08:00:00+00'),
	('bank', 'bf8b4f33-ca97-42a9-879e-0936f621897a', 'credit', 'c7c5f067.dihSaGJDQahyXF3D0dDvO36u-aWQ2ZjB4JXyUHJ51IgzulfAc0Bcl_fvqMxWqXfHPRaq3HS-t_fI7pKlALSOsGppUsP668463dx2PpixEIv0qdq3SLaSgJPbyorI40EGA2cmIpIeD96Bi0Lfpg8IPeVDld0hJ_lHdgSQQlIcQ4PtEpxqvixjRbQiZ7HJc8zDHrXxs1sNChBSTSNLPG4YbZ5vykfyceZgHCQHiZikzu4CIWATER8HCaNM1kIpEn3wFA9QkKZmRoQvEZSAeYZUwb4wthXcXM4FizmCfgqpfE_QA4efichl9muooHG9bEDllMa0ZU_L1SZ4LzjGWRULlzH61yczqGQRxNyj', '2027-03-10 08:00:00+00'),
	('bank', '1943bcd0-fdd3-4c4b-be41-2f4d03e72bb2', 'credit', 'c7c5f067.Nmw_WNt9F569A1zgxen9qu8BrU4jJz5X0WSciQK_bQfmtibJumm8_jz6CHnUHHzozPBvuJvblpFrRVRTZbYsdkheicDJW9E-8rfZ8SGqVZp-nyu0vWYkEIfD5AoOdd76v_ge7FfCqlaG2Tow6IYrHkw', '2027-03-10 08:00:00+00'),
	('bank', '00756541-0609-4db4-b8e0-04d928e8ece6', 'credit', 'c7c5f067.qYKM-yRkkGWqMgj3sjLSbItapEo2_0uec6rpOybvP3Wy_EHY3IoUmo-R4V65RbnpHjEJ2PItL8_5PcvgQyj8h_Bu_6UJJOXj74YdOkEDAtI_wtuIM7isZIBMT6Uax672LDajoaMyQqWwqGKf5QoeNh92A-iI0rgMZfH6Vo075KXA8iJLv-Fhpp_MWs6XK85LUklCp8WG1MGrECkpvcFjdKLqkgdF7OnXCVkHSu8CBHLgeDFrpJ_1A1w6NGep3YUU-fyg4q62Y6-H0TymAzwvzD1G3dug5WphN2ik6R4tYFpSkUps_PaPUVjeVAqLqVGXO-80ZyBNL2JjEPi6ebX-fB7AQQ', '2027-03-11 09:00:00+00'),
	('bank', '2debeed9-d2d0-43ad-8bd3-8e237f24ffb3', 'credit', 'c7c5f067.eWcbjFF6U5nma9lsDMcKzJhqx1u1sTSCnHJJROHsJl-uN8bv70L3BxqREmcXmyRVawmnZYGDXDQL2tHy5AmTVOIoiqjCvN_Fb-FDF_S1upBIiY6m_osB-Qd2yg8CfIsabeSYuFqCk3novDDrTBEFgmyufq7rdrlYxbJrj-T6Rf-_F8fo35TDhfb_OUST-A7inUVDPmts-feQiMgFWp74E6RAHspQEWQC1XtIDsIC497anyqIwHLzt2MQReZYvkknIKjzsNqEGQXePGBPJ0U41H9r2cfv0JvDpw2xrCsgQxz_5qjdHTQEnThXFwrFzei7l7FzNNorr0aDkzuSImGKQ9GsFrfGKnk', '2027-03-11 09:00:00+00');
INSERT INTO public.orders VALUES
	('9a2931a7-bdc9-8468-b37c-929aec6c337f', '2027-03-11 09:00:04+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', 2, 'mtn');
INSERT INTO public.partner_events VALUES
	('2027-03-10 08:00:00+00', 100, '01a303f8-2ef9-714b-b520-e1a62a860256', false, 'card_clearing', '3b1a7aef-6961-46fc-a1a2-efd73005cfbc', NULL, 'issuer', '7ad89f88-3fef-8ab4-96ca-2732780fe868'),
	('2027-03-10 08:00:00+00', 1, '01a303f8-42c8-77f0-b82d-ff2b5d0ecdae', false, 'credit', 'unlisted', NULL, 'bank', '9046717563'),
	('2027-03-10 08:00:00+00', 50000000, '01a303f8-0800-7122-ade4-be3583b33ed3', true, 'credit', '85fb48c2-9c97-4ea6-9835-53cd06fe7fc2', '85fb48c2-9c97-4ea6-9835-53cd06fe7fc2', 'bank', '9298926779'),
	('2027-03-10 08:00:00+00', 300000, '01a303f8-276c-7006-bbf0-fbef09d7da29', true, 'credit', '2160d5d5-5fc1-49d3-b019-4eb0bd468b5f', '2160d5d5-5fc1-49d3-b019-4eb0bd468b5f', 'bank', '9752246840'),
	('2027-03-10 08:00:00+00', 50000000, '01a303f8-2cf8-729a-ac3a-5de6c836b19f', true, 'credit', '0a028ba4-ddf6-4ed5-b336-6d49e0348bd5', '0a028ba4-ddf6-4ed5-b336-6d49e0348bd5', 'bank', '9693254556'),
	('2027-03-10 08:00:00+00', 100000, '01a303f8-394e-7665-b68f-808fb0e83c04', true, 'credit', 'a09a681a-557e-4e68-9149-f1f52c00558e', 'a09a681a-557e-4e68-9149-f1f52c00558e', 'bank', '0000000001'),
	('2027-03-10 08:00:00+00', 100000, '01a303f8-41e7-73ce-968f-a315c002b546', true, 'credit', '3f89b6ea-c7db-4730-af6b-059568781857', '3f89b6ea-c7db-4730-af6b-059568781857', 'bank', '9046717563'),
	('2027-03-10 08:00:00+00', 150000, '01a303f8-290f-730e-ba6f-f2c17eca1b0e', true, 'card_clearing', 'CLR-065b03f7-9ed1-4f32-b999-ace16852ea6c', NULL, 'issuer', '63f8ca33-81d1-8102-81b3-208ff35e0855'),
	('2027-03-10 08:00:00+00', 100000, '01a303f8-3476-7799-98b6-90590af8aca4', true, 'card_clearing', 'CLR-f47a914b-3509-4df5-b522-99e4c966dace', NULL, 'issuer', '7ad89f88-3fef-8ab4-80e9-1566d2352d03'),
	('2027-03-10 08:00:00+00', 100000, '01a303f8-39ce-725e-9bb0-57e00442ca80', true, 'swap_receipt', 'SBX-d6817c5b-c703-4723-bcaa-836a9faecddf', NULL, 'biller', 'mtn/+2348031000001'),
	('2027-03-10 08:00:00+00', 100000, '01a303f8-3a01-7047-82a6-cc26943563ae', true, 'swap_receipt', 'SBX-377a22cc-0458-45b5-b7aa-9367771be55e', NULL, 'biller', 'mtn/+2348031000001'),
	('2027-03-10 08:00:00+00', 100000, '01a303f8-1af8-7780-bc6b-b870187669d0', true, 'card_clearing', 'CLR-6393ccc6-11dc-4194-ad03-d9703cc8415f', NULL, 'issuer', '9a2931a7-bdc9-8468-b2cf-67f75bc3d52b'),
	('2027-03-10 08:00:00+00', 10000, '01a303f8-1ba1-71f1-830f-48cc12424c4f', true, 'card_clearing', 'CLR-b05c90ee-9d31-497a-ae0b-e6b2a540f2e7', NULL, 'issuer', '9a2931a7-bdc9-8468-b2cf-67f75bc3d52b'),
	('2027-03-10 08:00:00+00', NULL, '01a303f8-23e2-70ff-96fd-e362a8a1dc21', true, 'card_closure', '9a2931a7-bdc9-8468-a2d3-bfe931440b1f', NULL, 'issuer', '9a2931a7-bdc9-8468-a2d3-bfe931440b1f'),
	('2027-03-10 08:00:00+00', NULL, '01a303f8-37b9-7664-9e0c-fdfa863573d8', true, 'card_closure', '7ad89f88-3fef-8ab4-80e9-1566d2352d03', NULL, 'issuer', '7ad89f88-3fef-8ab4-80e9-1566d2352d03'),
	('2027-03-11 09:00:00+00', 100000, '01a303f8-533f-7778-b3a9-7c9bedc8cc58', false, 'credit', '282424cd-7849-4c06-b12a-b6d74a800194', '282424cd-7849-4c06-b12a-b6d74a800194', 'bank', '9983199530'),
	('2027-03-11 09:00:00+00', 100000, '01a303f8-5cc0-7544-9715-c5fd570eda28', false, 'credit', '8c4a3313-25c5-4d54-a6a1-b5559c05d7bb', '8c4a3313-25c5-4d54-a6a1-b5559c05d7bb', 'bank', '9298926779');
INSERT INTO public.pin_resets VALUES
	('689da7f5-4545-4c6a-92ff-3b3598ca9503', 'c7c5f067$hmac$689da7f5-4545-4c6a-92ff-3b3598ca9503/sign_in_pin$Z9Z1eyaLurmYFh9pzHhUOkOLLlydfGfFDD_zBASmOuY', 'c7c5f067$hmac$689da7f5-4545-4c6a-92ff-3b3598ca9503/transaction_pin$mMuHjEqlISE5PwrhXsSCr6Fmt73fxt4uDL4bbsI1tg8', NULL, '2027-03-12 09:00:00+00');
INSERT INTO public.products VALUES
	('1b039829-a00a-42f7-bf31-1f9f646870e4', 'airtel-75mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 75 MB, 1 day', 7500, 75, 24, '{}', true, true, '[]', false, NULL),
	('afd59fb6-aa67-49d7-9468-52ab1b3cfd7f', 'dstv-padi', 'cable', 'dstv', 'DStv', 'DStv Padi', 440000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('31042c17-3aa3-42c7-a522-28aa6c1938f7', 'mtn-airtime', 'airtime', 'mtn', 'MTN', 'MTN airtime', NULL, NULL, NULL, '{}', false, true, '[]', false, NULL),
	('4712ea45-12a3-47bb-a041-c0b9bef8d883', 'airtel-airtime', 'airtime', 'airtel', 'Airtel', 'Airtel airtime', NULL, NULL, NULL, '{}', false, true, '[]', false, NULL),
	('46fed7b2-cfec-4153-af0b-7bad64aeb277', 'glo-airtime', 'airtime', 'glo', 'Glo', 'Glo airtime', NULL, NULL, NULL, '{}', false, true, '[]', false, NULL),
	('07530a03-244c-4e5d-8406-3697c6ee287b', '9mobile-airtime', 'airtime', '9mobile', '9mobile', '9mobile airtime', NULL, NULL, NULL, '{}', false, true, '[]', false, NULL),
	('219ba351-3660-431c-9d34-4962307e0b1e', 'mtn-75mb-24h', 'data', 'mtn', 'MTN', 'MTN 75 MB, 1 day', 7500, 75, 24, '{}', true, true, '[]', false, NULL),
	('80dc7662-f9ee-471d-9cb5-a50bcad3d325', 'mtn-110mb-24h', 'data', 'mtn', 'MTN', 'MTN 110 MB, 1 day', 10000, 110, 24, '{}', true, true, '[]', false, NULL),
	('b4ed3f74-51e7-435a-adaf-7989ff98f1fc', 'mtn-230mb-24h', 'data', 'mtn', 'MTN', 'MTN 230 MB, 1 day', 20000, 230, 24, '{}', true, true, '[]', false, NULL),
	('9e8968ab-7399-4d4c-aa6c-30c23ec1692f', 'mtn-500mb-24h', 'data', 'mtn', 'MTN', 'MTN 500 MB, 1 day', 35000, 500, 24, '{}', true, true, '[]', false, NULL),
	('ffdb6b80-0b3b-4f91-b2c8-b241849ff8ad', 'mtn-1024mb-24h', 'data', 'mtn', 'MTN', 'MTN 1 GB, 1 day', 50000, 1024, 24, '{}', true, true, '[]', false, NULL),
	('a3200783-dc99-4203-ad4d-9b0761e86634', 'mtn-1536mb-48h', 'data', 'mtn', 'MTN', 'MTN 1.5 GB, 2 days', 60000, 1536, 48, '{}', true, true, '[]', false, NULL),
	('25b7c41c-c2cd-4aa9-8f6a-5c5d73840adf', 'mtn-2048mb-48h', 'data', 'mtn', 'MTN', 'MTN 2 GB, 2 days', 75000, 2048, 48, '{}', true, true, '[]', false, NULL),
	('fa9a64b4-c621-49f6-98b3-5df346378825', 'mtn-2560mb-48h', 'data', 'mtn', 'MTN', 'MTN 2.5 GB, 2 days', 90000, 2560, 48, '{}', true, true, '[]', false, NULL),
	('f0e64662-b877-4ccd-8e5c-a044c8ed9b74', 'mtn-3277mb-48h', 'data', 'mtn', 'MTN', 'MTN 3.2 GB, 2 days', 100000, 3277, 48, '{}', true, true, '[]', false, NULL),
	('b208fbda-2ddb-4a4c-8303-7c44437142f0', 'mtn-4096mb-48h', 'data', 'mtn', 'MTN', 'MTN 4 GB, 2 days', 120000, 4096, 48, '{}', true, true, '[]', false, NULL),
	('f54b7e0f-a0e6-48e7-bf15-e33e777e090c', 'mtn-7168mb-48h', 'data', 'mtn', 'MTN', 'MTN 7 GB, 2 days', 180000, 7168, 48, '{}', true, true, '[]', false, NULL),
	('27203e44-59fe-46e4-93b8-d5270acd2b43', 'mtn-500mb-6h-night', 'data', 'mtn', 'MTN', 'MTN 500 MB night, 6 hours', 7500, 500, 6, '{night}', true, true, '[]', false, NULL),
	('c5da4785-3798-457e-a8fa-3c770bec6271', 'mtn-150mb-24h-social', 'data', 'mtn', 'MTN', 'MTN 150 MB social, 1 day', 5000, 150, 24, '{social}', true, true, '[]', false, NULL),
	('315696f9-1d66-4ad8-86d5-3e87065f614a', 'mtn-500mb-168h', 'data', 'mtn', 'MTN', 'MTN 500 MB + 1 GB for video, 7 days', 50000, 500, 168, '{}', true, true, '[{"use": "video", "allowanceMb": 1024}]', false, NULL),
	('361d40ac-bddb-486b-9c34-773c6fe0b9b9', 'mtn-600mb-168h', 'data', 'mtn', 'MTN', 'MTN 600 MB + 15 minutes of calls, 7 days', 60000, 600, 168, '{}', true, true, '[{"use": "calls", "minutes": 15}]', false, NULL),
	('a1cc340e-df4c-4ed6-a675-2675df0cd015', 'mtn-1024mb-168h', 'data', 'mtn', 'MTN', 'MTN 1 GB, 7 days', 80000, 1024, 168, '{}', true, true, '[]', false, NULL),
	('db97d13a-3f7a-424c-8b11-bfb3c9da11ca', 'mtn-1536mb-168h', 'data', 'mtn', 'MTN', 'MTN 1.5 GB, 7 days', 100000, 1536, 168, '{}', true, true, '[]', false, NULL),
	('a32ff423-b004-4009-a141-3090d6417d23', 'mtn-1843mb-168h', 'data', 'mtn', 'MTN', 'MTN 1.8 GB + 6 minutes of calls, 7 days', 120000, 1843, 168, '{}', true, true, '[{"use": "calls", "minutes": 6}]', false, NULL),
	('25540ad6-990e-48b0-98e4-7838eede8c51', 'mtn-3584mb-168h', 'data', 'mtn', 'MTN', 'MTN 3.5 GB, 7 days', 150000, 3584, 168, '{}', true, true, '[]', false, NULL),
	('d407b177-570a-45a7-9ede-db5f74575db2', 'mtn-6144mb-168h', 'data', 'mtn', 'MTN', 'MTN 6 GB, 7 days', 250000, 6144, 168, '{}', true, true, '[]', false, NULL),
	('4b9b380f-fa4e-40c5-b0e6-c519e6ccf50d', 'mtn-11264mb-168h', 'data', 'mtn', 'MTN', 'MTN 11 GB, 7 days', 350000, 11264, 168, '{}', true, true, '[]', false, NULL),
	('cf42e025-7bdc-4816-83b4-16bd70892829', 'mtn-15360mb-168h', 'data', 'mtn', 'MTN', 'MTN 15 GB, 7 days', 500000, 15360, 168, '{}', true, true, '[]', false, NULL),
	('28954468-a9da-4845-9d92-fce21796be8f', 'mtn-470mb-168h-social', 'data', 'mtn', 'MTN', 'MTN 470 MB social, 7 days', 20000, 470, 168, '{social}', true, true, '[]', false, NULL),
	('5fce27bb-af6e-48a5-8780-dbd11894fee4', 'mtn-2048mb-720h', 'data', 'mtn', 'MTN', 'MTN 2 GB, 30 days', 150000, 2048, 720, '{}', true, true, '[]', false, NULL),
	('cb153210-7aa2-448c-887a-6060f8863338', 'mtn-2765mb-720h', 'data', 'mtn', 'MTN', 'MTN 2.7 GB, 30 days', 200000, 2765, 720, '{}', true, true, '[]', false, NULL),
	('3fd012bd-2601-4265-97ce-660d96dc1966', 'mtn-3584mb-720h', 'data', 'mtn', 'MTN', 'MTN 3.5 GB + 2 GB at night + 5 minutes of calls, 30 days', 250000, 3584, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}, {"use": "calls", "minutes": 5}]', false, NULL),
	('473245cf-5986-40bc-92a9-b024d011b13f', 'mtn-5120mb-720h', 'data', 'mtn', 'MTN', 'MTN 5 GB + 2 GB at night, 30 days', 300000, 5120, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}]', false, NULL),
	('2f3db399-a2e2-45a8-a2a2-e2e83fc08427', 'mtn-7168mb-720h', 'data', 'mtn', 'MTN', 'MTN 7 GB, 30 days', 350000, 7168, 720, '{}', true, true, '[]', false, NULL),
	('7f3ddb6a-f410-4e8c-9640-fb4ccbf6c0f9', 'mtn-10240mb-720h', 'data', 'mtn', 'MTN', 'MTN 10 GB + 10 minutes of calls, 30 days', 450000, 10240, 720, '{}', true, true, '[{"use": "calls", "minutes": 10}]', false, NULL),
	('62beb99b-4b1e-4396-a6a2-cd8ea7e18c68', 'mtn-12800mb-720h', 'data', 'mtn', 'MTN', 'MTN 12.5 GB, 30 days', 550000, 12800, 720, '{}', true, true, '[]', false, NULL),
	('862b7740-d73c-49d4-a22f-b4a5dd091ac7', 'mtn-16896mb-720h', 'data', 'mtn', 'MTN', 'MTN 16.5 GB, 30 days', 650000, 16896, 720, '{}', true, true, '[]', false, NULL),
	('75f05c53-4155-4a50-91ed-3bd571fcc65e', 'mtn-20480mb-720h', 'data', 'mtn', 'MTN', 'MTN 20 GB, 30 days', 750000, 20480, 720, '{}', true, true, '[]', false, NULL),
	('76f06bcf-b7ea-4262-9da8-8661fb656733', 'mtn-25600mb-720h', 'data', 'mtn', 'MTN', 'MTN 25 GB + 4 GB for video, 30 days', 900000, 25600, 720, '{}', true, true, '[{"use": "video", "allowanceMb": 4096}]', false, NULL),
	('09fcb731-ecf3-4ce1-9093-ff6a46ca4f4c', 'mtn-36864mb-720h', 'data', 'mtn', 'MTN', 'MTN 36 GB, 30 days', 1100000, 36864, 720, '{}', true, true, '[]', false, NULL),
	('e52e7111-e042-4654-9e4c-04095bdcd102', 'mtn-66560mb-720h', 'data', 'mtn', 'MTN', 'MTN 65 GB, 30 days', 1600000, 66560, 720, '{}', true, true, '[]', false, NULL),
	('5c1ce703-a2eb-47ff-9514-5b478ddfaa4d', 'mtn-76800mb-720h', 'data', 'mtn', 'MTN', 'MTN 75 GB, 30 days', 1800000, 76800, 720, '{}', true, true, '[]', false, NULL),
	('728cc568-f44c-4c2c-9764-46ad8cfa7688', 'mtn-1229mb-720h-social', 'data', 'mtn', 'MTN', 'MTN 1.2 GB social, 30 days', 45000, 1229, 720, '{social}', true, true, '[]', false, NULL),
	('2722b749-77be-4df7-8e4b-c99cb9954328', 'mtn-30720mb-720h-router', 'data', 'mtn', 'MTN', 'MTN 30 GB router, 30 days', 900000, 30720, 720, '{router}', true, true, '[]', false, NULL),
	('19ec78fe-6847-41b9-9c65-54f2889d9b07', 'mtn-61440mb-720h-router', 'data', 'mtn', 'MTN', 'MTN 60 GB router, 30 days', 1450000, 61440, 720, '{router}', true, true, '[]', false, NULL),
	('4bc5adb6-0c10-49fe-be6f-9ade606c9bee', 'mtn-122880mb-720h-router', 'data', 'mtn', 'MTN', 'MTN 120 GB router, 30 days', 2400000, 122880, 720, '{router}', true, true, '[]', false, NULL),
	('240dcc19-8772-40d0-9f49-e3503c96e9ae', 'mtn-204800mb-720h-router', 'data', 'mtn', 'MTN', 'MTN 200 GB router + 5 GB for video, 30 days', 3750000, 204800, 720, '{router}', true, true, '[{"use": "video", "allowanceMb": 5120}]', false, NULL),
	('8fb3de98-6e3b-474c-8990-08c40998ebae', 'mtn-25mbps-720h-router', 'data', 'mtn', 'MTN', 'MTN Unlimited 25 Mbps router, 30 days', 4500000, NULL, 720, '{router}', true, true, '[]', true, 25),
	('e1f72b3f-d924-4d86-b1de-2fe9f25dfa45', 'mtn-92160mb-1440h', 'data', 'mtn', 'MTN', 'MTN 90 GB, 60 days', 2500000, 92160, 1440, '{}', true, true, '[]', false, NULL),
	('b8d074d6-bc26-4740-9431-9dc1a51a0e7e', 'mtn-153600mb-1440h', 'data', 'mtn', 'MTN', 'MTN 150 GB, 60 days', 4000000, 153600, 1440, '{}', true, true, '[]', false, NULL),
	('35100e34-8f55-4088-a92a-313427932145', 'mtn-491520mb-2160h', 'data', 'mtn', 'MTN', 'MTN 480 GB, 90 days', 9000000, 491520, 2160, '{}', true, true, '[]', false, NULL),
	('bca3a63f-3daa-479a-be54-0258b58fd4ff', 'mtn-460800mb-2160h-router', 'data', 'mtn', 'MTN', 'MTN 450 GB router, 90 days', 7500000, 460800, 2160, '{router}', true, true, '[]', false, NULL),
	('5a61e24f-77e3-4097-ab20-3ef01fe4c09a', 'mtn-1572864mb-8760h-router', 'data', 'mtn', 'MTN', 'MTN 1.5 TB router, 365 days', 22500000, 1572864, 8760, '{router}', true, true, '[]', false, NULL),
	('405cd33c-f3a3-42f6-ad19-00e5c14774c3', 'airtel-100mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 100 MB, 1 day', 10000, 100, 24, '{}', true, true, '[]', false, NULL),
	('6af753b8-8c81-42aa-a1e4-ba96537cf39a', 'airtel-200mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 200 MB, 2 days', 20000, 200, 48, '{}', true, true, '[]', false, NULL),
	('1d1a11ec-6464-47c3-9668-0badba1055c6', 'airtel-300mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 300 MB, 2 days', 30000, 300, 48, '{}', true, true, '[]', false, NULL),
	('3fc5860e-22b2-4270-87bf-ceb00531b955', 'airtel-500mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 500 MB, 1 day', 35000, 500, 24, '{}', true, true, '[]', false, NULL),
	('47a21fd3-0dc4-4bbb-a1df-302b6bff835d', 'airtel-1024mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 1 GB, 1 day', 50000, 1024, 24, '{}', true, true, '[]', false, NULL),
	('13d42543-c65b-4fa2-a354-372f7212fc17', 'airtel-1536mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 1.5 GB + 2 GB at night + 200 MB for social apps, 2 days', 60000, 1536, 48, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}, {"use": "social", "allowanceMb": 200}]', false, NULL),
	('e4af3106-1050-4265-bf44-e528585ab4f3', 'airtel-2048mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 2 GB, 2 days', 75000, 2048, 48, '{}', true, true, '[]', false, NULL),
	('b2648bcd-88a3-43b2-bd08-f617303da745', 'airtel-3072mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 3 GB, 2 days', 100000, 3072, 48, '{}', true, true, '[]', false, NULL),
	('6a50840c-4755-4a7f-914c-027b1845e5cd', 'airtel-5120mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 5 GB + 2 GB at night + 200 MB for social apps, 2 days', 150000, 5120, 48, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}, {"use": "social", "allowanceMb": 200}]', false, NULL),
	('3da298af-6cb9-4583-b06b-99aa5c21fc85', 'airtel-250mb-6h-night', 'data', 'airtel', 'Airtel', 'Airtel 250 MB night, 6 hours', 5000, 250, 6, '{night}', true, true, '[]', false, NULL),
	('48f7708a-dd3e-420f-ba5a-796802866d8c', 'airtel-1024mb-72h-social', 'data', 'airtel', 'Airtel', 'Airtel 1 GB social, 3 days', 30000, 1024, 72, '{social}', true, true, '[]', false, NULL),
	('9d962840-45d4-4cc4-ba47-530eebd313a7', 'airtel-500mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 500 MB, 7 days', 50000, 500, 168, '{}', true, true, '[]', false, NULL),
	('d355c211-d405-46b6-a8ff-10ca428770c9', 'airtel-1024mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 1 GB, 7 days', 80000, 1024, 168, '{}', true, true, '[]', false, NULL),
	('e821a89a-0f52-49a1-b07e-c77d0ac13ed0', 'airtel-1536mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 1.5 GB, 7 days', 100000, 1536, 168, '{}', true, true, '[]', false, NULL),
	('1919e98f-e571-45db-813c-09ca25d27e97', 'airtel-3584mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 3.5 GB, 7 days', 150000, 3584, 168, '{}', true, true, '[]', false, NULL),
	('3e50d256-164a-4059-aa42-370201a05dc7', 'airtel-6144mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 6 GB + 2 GB at night, 7 days', 250000, 6144, 168, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}]', false, NULL),
	('7ee4c79a-90cc-4c9e-96a4-0b4aaa8909ba', 'airtel-10240mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 10 GB, 7 days', 300000, 10240, 168, '{}', true, true, '[]', false, NULL),
	('aae9535b-b826-4406-95d5-e28909940d2d', 'airtel-18432mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 18 GB, 7 days', 500000, 18432, 168, '{}', true, true, '[]', false, NULL),
	('0fa5583e-d36f-4895-bab4-3397faa6616d', 'airtel-1536mb-168h-social', 'data', 'airtel', 'Airtel', 'Airtel 1.5 GB social, 7 days', 50000, 1536, 168, '{social}', true, true, '[]', false, NULL),
	('dfce419a-addd-404b-9b3d-64d1a8f5ed44', 'airtel-2048mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 2 GB, 30 days', 150000, 2048, 720, '{}', true, true, '[]', false, NULL),
	('54db7375-fcaa-4dae-99f6-ebfd8b973834', 'airtel-3072mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 3 GB, 30 days', 200000, 3072, 720, '{}', true, true, '[]', false, NULL),
	('16c333f8-1c12-4cb2-a059-4921c19db8fd', 'airtel-4096mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 4 GB + 2 GB at night + 200 MB for social apps, 30 days', 250000, 4096, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}, {"use": "social", "allowanceMb": 200}]', false, NULL),
	('6ddc1a92-5375-43f9-9e8a-9bb5c9d74d23', 'airtel-8192mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 8 GB, 30 days', 300000, 8192, 720, '{}', true, true, '[]', false, NULL),
	('900a47da-9785-40a4-a540-dfc14d7c158f', 'airtel-10240mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 10 GB, 30 days', 400000, 10240, 720, '{}', true, true, '[]', false, NULL),
	('1a07dc3f-73de-4516-922f-d72cf66002e2', 'airtel-13312mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 13 GB, 30 days', 500000, 13312, 720, '{}', true, true, '[]', false, NULL),
	('4be80091-bd67-459a-aff1-d737a76c1dfe', 'airtel-18432mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 18 GB, 30 days', 600000, 18432, 720, '{}', true, true, '[]', false, NULL),
	('c2ba7b07-0f83-4274-b97c-71146f0b8df0', 'airtel-25600mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 25 GB, 30 days', 800000, 25600, 720, '{}', true, true, '[]', false, NULL),
	('a0d11209-1a3f-4941-97ea-bf419eee6f86', 'airtel-35840mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 35 GB, 30 days', 1000000, 35840, 720, '{}', true, true, '[]', false, NULL),
	('04b84ced-8226-4c2d-b172-13471ed421bb', 'airtel-61440mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 60 GB + 2 GB at night + 200 MB for social apps, 30 days', 1500000, 61440, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}, {"use": "social", "allowanceMb": 200}]', false, NULL),
	('811730e3-aad4-44cc-8a07-f68acc743042', 'airtel-102400mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 100 GB, 30 days', 2000000, 102400, 720, '{}', true, true, '[]', false, NULL),
	('a24d9641-7834-4cab-8aac-e3b16fefc338', 'airtel-163840mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 160 GB, 30 days', 3000000, 163840, 720, '{}', true, true, '[]', false, NULL),
	('0a801322-dbb7-4f13-a078-8dfee0648dad', 'airtel-13312mb-720h-router', 'data', 'airtel', 'Airtel', 'Airtel 13 GB router, 30 days', 500000, 13312, 720, '{router}', true, true, '[]', false, NULL),
	('5a744426-bca1-4284-998c-9d52c1f045e4', 'airtel-40960mb-720h-router', 'data', 'airtel', 'Airtel', 'Airtel 40 GB router, 30 days', 1000000, 40960, 720, '{router}', true, true, '[]', false, NULL),
	('e878c744-371f-4b71-a007-a69b4362e4b8', 'airtel-128000mb-720h-router', 'data', 'airtel', 'Airtel', 'Airtel 125 GB router, 30 days', 2000000, 128000, 720, '{router}', true, true, '[]', false, NULL),
	('80913b93-3eac-4058-80e9-43bfbbc2021a', 'airtel-20mbps-720h-router', 'data', 'airtel', 'Airtel', 'Airtel Unlimited 20 Mbps router, 30 days', 3000000, NULL, 720, '{router}', true, true, '[]', true, 20),
	('bfea0540-7852-4711-9e64-3d3eda2adebe', 'airtel-60mbps-720h-router', 'data', 'airtel', 'Airtel', 'Airtel Unlimited 60 Mbps router, 30 days', 5000000, NULL, 720, '{router}', true, true, '[]', true, 60),
	('38f06a9f-9f4e-40fc-bd47-5163b1f2abe9', 'airtel-307200mb-2160h', 'data', 'airtel', 'Airtel', 'Airtel 300 GB, 90 days', 5000000, 307200, 2160, '{}', true, true, '[]', false, NULL),
	('a49fbcd1-8530-42a6-b396-f969746136c8', 'airtel-358400mb-2880h', 'data', 'airtel', 'Airtel', 'Airtel 350 GB, 120 days', 6000000, 358400, 2880, '{}', true, true, '[]', false, NULL),
	('cfff282e-1841-4cf1-bdea-312624fc9a5f', 'airtel-696320mb-8760h', 'data', 'airtel', 'Airtel', 'Airtel 680 GB, 365 days', 10000000, 696320, 8760, '{}', true, true, '[]', false, NULL),
	('6f161a8f-5ba7-4ada-9663-9677306af01a', 'airtel-20mbps-2160h-router', 'data', 'airtel', 'Airtel', 'Airtel Unlimited 20 Mbps router, 90 days', 8000000, NULL, 2160, '{router}', true, true, '[]', true, 20),
	('48539d69-c57b-4944-ba8c-0d989b4ff34a', 'airtel-60mbps-2160h-router', 'data', 'airtel', 'Airtel', 'Airtel Unlimited 60 Mbps router, 90 days', 13500000, NULL, 2160, '{router}', true, true, '[]', true, 60),
	('8cb4e673-1306-4ec2-af5b-9df61724af4d', 'glo-40mb-24h', 'data', 'glo', 'Glo', 'Glo 40 MB + 5 MB at night, 1 day', 5000, 40, 24, '{}', true, true, '[{"use": "night", "allowanceMb": 5}]', false, NULL),
	('fa543a5a-0f3a-4a1f-b3f5-d4a73754d098', 'glo-120mb-24h', 'data', 'glo', 'Glo', 'Glo 120 MB + 5 MB at night, 1 day', 10000, 120, 24, '{}', true, true, '[{"use": "night", "allowanceMb": 5}]', false, NULL),
	('5415c364-474b-4f25-b27d-03c5f0b4b067', 'glo-250mb-48h', 'data', 'glo', 'Glo', 'Glo 250 MB + 25 MB at night, 2 days', 20000, 250, 48, '{}', true, true, '[{"use": "night", "allowanceMb": 25}]', false, NULL),
	('3382d281-d118-444d-8ba0-2a859f626b9a', 'glo-1024mb-24h', 'data', 'glo', 'Glo', 'Glo 1 GB, 1 day', 35000, 1024, 24, '{}', true, true, '[]', false, NULL),
	('eb9fdaeb-fa7c-4a14-904f-ba40ff01a434', 'glo-2048mb-24h', 'data', 'glo', 'Glo', 'Glo 2 GB, 1 day', 50000, 2048, 24, '{}', true, true, '[]', false, NULL),
	('d3ac7cc4-c9e9-487b-b6d7-80c722c83233', 'glo-1024mb-48h', 'data', 'glo', 'Glo', 'Glo 1 GB + 1 GB at night, 2 days', 50000, 1024, 48, '{}', true, true, '[{"use": "night", "allowanceMb": 1024}]', false, NULL),
	('3890312d-889f-4912-a95a-661c4da3ea79', 'glo-1536mb-48h', 'data', 'glo', 'Glo', 'Glo 1.5 GB + 2 GB at night, 2 days', 60000, 1536, 48, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}]', false, NULL),
	('f8ed834b-ac36-4ef3-b2c5-b74e833ab248', 'glo-3072mb-72h', 'data', 'glo', 'Glo', 'Glo 3 GB, 3 days', 89000, 3072, 72, '{}', true, true, '[]', false, NULL),
	('ae5058ac-c8ff-48e9-86a0-ec1fd13c1506', 'glo-750mb-6h-night', 'data', 'glo', 'Glo', 'Glo 750 MB night, 6 hours', 12000, 750, 6, '{night}', true, true, '[]', false, NULL),
	('700dd580-0b3d-4f27-9020-79a8f601525b', 'glo-335mb-48h-social', 'data', 'glo', 'Glo', 'Glo 335 MB social, 2 days', 10000, 335, 48, '{social}', true, true, '[]', false, NULL),
	('a787ee3a-8eba-470a-8355-5fbbef260aad', 'glo-2560mb-48h-weekend', 'data', 'glo', 'Glo', 'Glo 2.5 GB weekend, 2 days', 50000, 2560, 48, '{weekend}', true, true, '[]', false, NULL),
	('5efa9e82-f03e-4d3e-a461-8e40a3f8ef42', 'glo-500mb-168h', 'data', 'glo', 'Glo', 'Glo 500 MB + 1 GB at night, 7 days', 50000, 500, 168, '{}', true, true, '[{"use": "night", "allowanceMb": 1024}]', false, NULL),
	('866819fd-58c9-4176-b638-b66e1b2930ad', 'glo-1536mb-168h', 'data', 'glo', 'Glo', 'Glo 1.5 GB + 2 GB at night, 7 days', 100000, 1536, 168, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}]', false, NULL),
	('791c6a81-4bcd-4322-8ed8-a7e72a3dced9', 'glo-4096mb-168h', 'data', 'glo', 'Glo', 'Glo 4 GB + 2 GB at night, 7 days', 150000, 4096, 168, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}]', false, NULL),
	('d60901d5-bc51-40a2-96e2-4419d5e2d58d', 'glo-6656mb-168h', 'data', 'glo', 'Glo', 'Glo 6.5 GB + 2.5 GB at night, 7 days', 200000, 6656, 168, '{}', true, true, '[{"use": "night", "allowanceMb": 2560}]', false, NULL),
	('8df31bb7-dc20-4971-933d-4548ef60c4f6', 'glo-1126mb-336h', 'data', 'glo', 'Glo', 'Glo 1.1 GB, 14 days', 75000, 1126, 336, '{}', true, true, '[]', false, NULL),
	('676cdb48-5ab4-4ee0-8e4c-8e5dfad8e0e0', 'glo-6246mb-360h', 'data', 'glo', 'Glo', 'Glo 6.1 GB, 15 days', 200000, 6246, 360, '{}', true, true, '[]', false, NULL),
	('53dba24d-e346-4c08-8b06-aa202a186563', 'glo-1843mb-360h-social', 'data', 'glo', 'Glo', 'Glo 1.8 GB social, 15 days', 50000, 1843, 360, '{social}', true, true, '[]', false, NULL),
	('84d9a795-ed0a-4cdc-8818-906d8ebb6d3f', 'glo-1126mb-720h', 'data', 'glo', 'Glo', 'Glo 1.1 GB + 1.5 GB at night, 30 days', 100000, 1126, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 1536}]', false, NULL),
	('f7b0fb34-7604-448a-8f82-f495cecfb4d5', 'glo-2253mb-720h', 'data', 'glo', 'Glo', 'Glo 2.2 GB + 3 GB at night, 30 days', 150000, 2253, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 3072}]', false, NULL),
	('ce6d922d-6296-43b9-b05d-b1732ff68801', 'glo-3328mb-720h', 'data', 'glo', 'Glo', 'Glo 3.25 GB + 3 GB at night, 30 days', 200000, 3328, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 3072}]', false, NULL),
	('653a0901-f249-46cf-8e7d-f3f14ae4812d', 'glo-4352mb-720h', 'data', 'glo', 'Glo', 'Glo 4.25 GB + 3 GB at night, 30 days', 250000, 4352, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 3072}]', false, NULL),
	('732999d7-a742-43e9-bea9-3ea5d8fcbb8c', 'glo-8704mb-720h', 'data', 'glo', 'Glo', 'Glo 8.5 GB + 2 GB at night, 30 days', 300000, 8704, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}]', false, NULL),
	('2f54e24c-a95d-414d-85d4-2d1017829422', 'glo-10752mb-720h', 'data', 'glo', 'Glo', 'Glo 10.5 GB + 2 GB at night, 30 days', 400000, 10752, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}]', false, NULL),
	('5d6968df-071c-48da-b389-46ae9c5aea63', 'glo-14848mb-720h', 'data', 'glo', 'Glo', 'Glo 14.5 GB + 2.5 GB at night, 30 days', 500000, 14848, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 2560}]', false, NULL),
	('6923f7dd-685b-44c5-9e2e-6aaffb8267e0', 'glo-26624mb-720h', 'data', 'glo', 'Glo', 'Glo 26 GB + 2 GB at night, 30 days', 800000, 26624, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}]', false, NULL),
	('5596e061-378b-4e7d-8c7c-7d9cb4cb0434', 'glo-38912mb-720h', 'data', 'glo', 'Glo', 'Glo 38 GB + 4 GB at night, 30 days', 1000000, 38912, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 4096}]', false, NULL),
	('89d9535b-0f6f-4b05-ad50-5c98946c25f0', 'glo-63488mb-720h', 'data', 'glo', 'Glo', 'Glo 62 GB + 2 GB at night, 30 days', 1500000, 63488, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}]', false, NULL),
	('6e717899-4661-4ce4-8315-afeb52e720fa', 'glo-107520mb-720h', 'data', 'glo', 'Glo', 'Glo 105 GB + 2 GB at night, 30 days', 2000000, 107520, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}]', false, NULL),
	('0d3c7017-cf20-4b7d-b565-973c8c458d03', 'glo-10mbps-720h', 'data', 'glo', 'Glo', 'Glo Unlimited 10 Mbps, 30 days', 4000000, NULL, 720, '{}', true, true, '[]', true, 10),
	('e2e0b8cc-09d4-47ff-b5dd-bfd5bebbde5e', 'glo-168960mb-720h-router', 'data', 'glo', 'Glo', 'Glo 165 GB router, 30 days', 3000000, 168960, 720, '{router}', true, true, '[]', false, NULL),
	('31955557-df03-4edb-a3bf-cd5fe2398111', 'glo-317440mb-1440h', 'data', 'glo', 'Glo', 'Glo 310 GB, 60 days', 5000000, 317440, 1440, '{}', true, true, '[]', false, NULL),
	('992b1378-2bb2-40c0-8a48-fe8cd0024588', 'glo-486400mb-2160h', 'data', 'glo', 'Glo', 'Glo 475 GB, 90 days', 7500000, 486400, 2160, '{}', true, true, '[]', false, NULL),
	('2f7e3644-42b9-4113-8ab9-9becedc5bfa9', '9mobile-40mb-24h', 'data', '9mobile', '9mobile', '9mobile 40 MB, 1 day', 5000, 40, 24, '{}', true, true, '[]', false, NULL),
	('21081cd6-6135-4488-afeb-58ac23dd7dee', '9mobile-83mb-24h', 'data', '9mobile', '9mobile', '9mobile 83 MB, 1 day', 10000, 83, 24, '{}', true, true, '[]', false, NULL),
	('502d91b4-ab16-4ec8-8508-09a310a1e4d1', '9mobile-150mb-24h', 'data', '9mobile', '9mobile', '9mobile 150 MB + 100 MB at night, 1 day', 15000, 150, 24, '{}', true, true, '[{"use": "night", "allowanceMb": 100}]', false, NULL),
	('833ca061-9e19-45c0-a687-ed91d6f81935', '9mobile-250mb-24h', 'data', '9mobile', '9mobile', '9mobile 250 MB, 1 day', 20000, 250, 24, '{}', true, true, '[]', false, NULL),
	('a076342d-9e89-4b9c-8430-4e2c27acd764', '9mobile-650mb-72h', 'data', '9mobile', '9mobile', '9mobile 650 MB, 3 days', 50000, 650, 72, '{}', true, true, '[]', false, NULL),
	('881dfba1-eba7-40e7-a674-bf2cf5c27007', '9mobile-1024mb-24h', 'data', '9mobile', '9mobile', '9mobile 1 GB, 1 day', 55000, 1024, 24, '{}', true, true, '[]', false, NULL),
	('6c58309b-def9-451d-b3b9-be731bbc5835', '9mobile-2048mb-72h', 'data', '9mobile', '9mobile', '9mobile 2 GB, 3 days', 90000, 2048, 72, '{}', true, true, '[]', false, NULL),
	('95070f97-e051-4c5a-9cb8-23f194938235', '9mobile-1024mb-6h-night', 'data', '9mobile', '9mobile', '9mobile 1 GB night, 6 hours', 20000, 1024, 6, '{night}', true, true, '[]', false, NULL),
	('92027e4b-bc8c-41b7-bb36-a7cc2a0130c3', '9mobile-300mb-24h-social', 'data', '9mobile', '9mobile', '9mobile 300 MB social, 1 day', 10000, 300, 24, '{social}', true, true, '[]', false, NULL),
	('09ee2adb-6c9f-4563-8d72-39b2bd8af497', '9mobile-3072mb-48h-weekend', 'data', '9mobile', '9mobile', '9mobile 3 GB weekend, 2 days', 80000, 3072, 48, '{weekend}', true, true, '[]', false, NULL),
	('70602e29-b536-4a22-ba59-6d1d83e43750', '9mobile-650mb-168h', 'data', '9mobile', '9mobile', '9mobile 650 MB, 7 days', 55000, 650, 168, '{}', true, true, '[]', false, NULL),
	('be410cb6-d2c1-4139-b6d7-6d8ac8261bd8', '9mobile-1536mb-168h', 'data', '9mobile', '9mobile', '9mobile 1.5 GB, 7 days', 95000, 1536, 168, '{}', true, true, '[]', false, NULL),
	('4e8a9fff-ebde-4c50-bfe7-91d319e4a2f4', '9mobile-3482mb-168h', 'data', '9mobile', '9mobile', '9mobile 3.4 GB, 7 days', 150000, 3482, 168, '{}', true, true, '[]', false, NULL),
	('216d882e-4c1e-4a5a-9ccc-c5f26f01e9dc', '9mobile-7168mb-168h', 'data', '9mobile', '9mobile', '9mobile 7 GB + 100 MB for social apps, 7 days', 280000, 7168, 168, '{}', true, true, '[{"use": "social", "allowanceMb": 100}]', false, NULL),
	('9e83b5fa-d713-4c7e-888c-7adda3521974', '9mobile-1024mb-168h-social', 'data', '9mobile', '9mobile', '9mobile 1 GB social, 7 days', 40000, 1024, 168, '{social}', true, true, '[]', false, NULL),
	('125ce0a8-1e00-44f3-a0fc-51d84363d10b', '9mobile-2048mb-720h', 'data', '9mobile', '9mobile', '9mobile 2 GB, 30 days', 100000, 2048, 720, '{}', true, true, '[]', false, NULL),
	('4c117e2c-ceda-41b9-9683-268945fa8944', '9mobile-2355mb-720h', 'data', '9mobile', '9mobile', '9mobile 2.3 GB, 30 days', 120000, 2355, 720, '{}', true, true, '[]', false, NULL),
	('3d567c2f-3ec6-4804-afed-2764b82318c5', '9mobile-4608mb-720h', 'data', '9mobile', '9mobile', '9mobile 4.5 GB, 30 days', 200000, 4608, 720, '{}', true, true, '[]', false, NULL),
	('0d1846d6-707f-4bd0-992e-cbf8a783f5e3', '9mobile-5325mb-720h', 'data', '9mobile', '9mobile', '9mobile 5.2 GB, 30 days', 250000, 5325, 720, '{}', true, true, '[]', false, NULL),
	('283fbc5c-3719-470e-94c2-f9cba02aa861', '9mobile-6349mb-720h', 'data', '9mobile', '9mobile', '9mobile 6.2 GB, 30 days', 300000, 6349, 720, '{}', true, true, '[]', false, NULL),
	('66de3d85-91d4-4b06-be31-7fed0225cd73', '9mobile-8602mb-720h', 'data', '9mobile', '9mobile', '9mobile 8.4 GB, 30 days', 400000, 8602, 720, '{}', true, true, '[]', false, NULL),
	('a742cd79-aa30-45d3-acf1-22a54ddaad24', '9mobile-11674mb-720h', 'data', '9mobile', '9mobile', '9mobile 11.4 GB, 30 days', 500000, 11674, 720, '{}', true, true, '[]', false, NULL),
	('d6c480d9-7f26-48aa-a6bc-e3dc06de2d51', '9mobile-25600mb-720h', 'data', '9mobile', '9mobile', '9mobile 25 GB, 30 days', 1000000, 25600, 720, '{}', true, true, '[]', false, NULL),
	('0ae92668-3f65-4935-9cc6-7e938ee46f80', '9mobile-51200mb-720h', 'data', '9mobile', '9mobile', '9mobile 50 GB, 30 days', 1800000, 51200, 720, '{}', true, true, '[]', false, NULL),
	('83a9edc9-cf98-4c51-8356-1a16111ebc07', '9mobile-81920mb-720h-router', 'data', '9mobile', '9mobile', '9mobile 80 GB router, 30 days', 2000000, 81920, 720, '{router}', true, true, '[]', false, NULL),
	('cc3ec5bb-eaae-4f77-8d53-081833ee68d4', '9mobile-76800mb-2160h', 'data', '9mobile', '9mobile', '9mobile 75 GB, 90 days', 3000000, 76800, 2160, '{}', true, true, '[]', false, NULL),
	('04792b90-97d6-4339-9348-777a02ce3347', '9mobile-168960mb-4320h', 'data', '9mobile', '9mobile', '9mobile 165 GB, 180 days', 6000000, 168960, 4320, '{}', true, true, '[]', false, NULL),
	('c88e5ec3-6ec7-43ba-81da-d320879daf2b', 'dstv-yanga', 'cable', 'dstv', 'DStv', 'DStv Yanga', 600000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('c0b2501e-8d06-43c3-9503-946642dd0a72', 'dstv-confam', 'cable', 'dstv', 'DStv', 'DStv Confam', 1100000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('c83167eb-9b60-4878-ac69-ce44b08c368f', 'dstv-compact', 'cable', 'dstv', 'DStv', 'DStv Compact', 1900000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('d2a0b59f-5dff-46ba-8e3f-934e74bfe713', 'dstv-premium', 'cable', 'dstv', 'DStv', 'DStv Premium', 4450000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('b5beb097-6c04-4bb2-b4fa-43d0f7857577', 'gotv-smallie', 'cable', 'gotv', 'GOtv', 'GOtv Smallie', 190000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('cfbb615d-f08e-4918-a4cc-97711ea98d83', 'gotv-jinja', 'cable', 'gotv', 'GOtv', 'GOtv Jinja', 390000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('ebe03931-cc0b-4ca7-94dd-55172960ed17', 'gotv-jolli', 'cable', 'gotv', 'GOtv', 'GOtv Jolli', 580000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('e65ead89-3f8c-4a50-b8b9-5fb91169bfe7', 'gotv-max', 'cable', 'gotv', 'GOtv', 'GOtv Max', 850000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('76d8008c-d5d2-4189-ade0-e44a0f4a5f1b', 'gotv-supa', 'cable', 'gotv', 'GOtv', 'GOtv Supa', 1140000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('07736195-56f0-4003-99e9-f5cc11c0102d', 'startimes-nova', 'cable', 'startimes', 'Startimes', 'Startimes Nova', 210000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('aa200ce2-c2cf-4c9c-a0c3-510f0bedd1c5', 'startimes-basic', 'cable', 'startimes', 'Startimes', 'Startimes Basic', 400000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('6db0e3b4-bf65-4d80-b6ef-44b4e036b15f', 'startimes-classic', 'cable', 'startimes', 'Startimes', 'Startimes Classic', 600000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('eb782743-c26d-4df0-92ef-1df3dc6f5e6c', 'startimes-super', 'cable', 'startimes', 'Startimes', 'Startimes Super', 950000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('3e43a50f-a705-4d40-bbfb-170a59eb092c', 'electricity-aba', 'electricity', 'aba', 'Aba Electric', 'Aba Electric', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('c3a47f5e-cafb-465c-bc85-47e76997b426', 'electricity-abuja', 'electricity', 'abuja', 'Abuja Electricity (AEDC)', 'Abuja Electricity (AEDC)', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('77f48976-ca07-467d-a865-559401be233b', 'electricity-benin', 'electricity', 'benin', 'Benin Electricity (BEDC)', 'Benin Electricity (BEDC)', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('6663342a-f797-46c6-b3a0-3fda6d233214', 'electricity-eko', 'electricity', 'eko', 'Eko Electricity (EKEDC)', 'Eko Electricity (EKEDC)', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('b897bed9-ae45-4409-8710-74d487f08af7', 'electricity-enugu', 'electricity', 'enugu', 'Enugu Electricity (EEDC)', 'Enugu Electricity (EEDC)', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('79a6c1a3-7dae-4861-b114-de239896abef', 'electricity-ibadan', 'electricity', 'ibadan', 'Ibadan Electricity (IBEDC)', 'Ibadan Electricity (IBEDC)', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('b8522be0-3d40-4f1c-a52e-3d53dab1010c', 'electricity-ikeja', 'electricity', 'ikeja', 'Ikeja Electric (IKEDC)', 'Ikeja Electric (IKEDC)', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('a82c6455-1587-4d36-98dd-53bd397b4e94', 'electricity-jos', 'electricity', 'jos', 'Jos Electricity (JED)', 'Jos Electricity (JED)', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('83c1b618-596f-4afa-8d9b-48a14eed0786', 'electricity-kaduna', 'electricity', 'kaduna', 'Kaduna Electric (KAEDCO)', 'Kaduna Electric (KAEDCO)', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('6a1a5427-2253-4a33-8218-a2702df13559', 'electricity-kano', 'electricity', 'kano', 'Kano Electricity (KEDCO)', 'Kano Electricity (KEDCO)', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('ed136289-076b-4564-b560-b2473a397f97', 'electricity-port-harcourt', 'electricity', 'port-harcourt', 'Port Harcourt Electricity (PHED)', 'Port Harcourt Electricity (PHED)', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('7dcb1c28-f6f3-4eab-bf43-c4786f35894d', 'electricity-yola', 'electricity', 'yola', 'Yola Electricity (YEDC)', 'Yola Electricity (YEDC)', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('76a71067-a525-4bf9-9bdb-98a4725220f1', 'gift-amazon-10000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('36a0ac1b-8dac-4e05-99c3-816091fbe489', 'gift-amazon-25000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦25,000 gift card', 2500000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('9786365a-51e6-467e-b2f4-8f2419de5fb8', 'gift-amazon-50000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('68d9332a-574a-4582-b9c6-5f669b36d4d0', 'gift-amazon-100000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦100,000 gift card', 10000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('9b815daf-aed3-4fc0-b8c9-130fd0de67ef', 'gift-apple-5000', 'giftcard', 'apple', 'Apple', 'Apple ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('c6c427f8-bdfb-4571-9c52-70793b2b05c2', 'gift-apple-10000', 'giftcard', 'apple', 'Apple', 'Apple ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('a54eff05-d99b-441b-9c74-c66a9f04c86f', 'gift-apple-25000', 'giftcard', 'apple', 'Apple', 'Apple ₦25,000 gift card', 2500000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('55ec3180-82fa-4d3d-8522-2b2e4305d236', 'gift-apple-50000', 'giftcard', 'apple', 'Apple', 'Apple ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('f840393d-a595-4ab2-b28c-8ac90765bc70', 'gift-google-play-2000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦2,000 gift card', 200000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('0c04f40f-c199-44ad-83ed-601c409fffc6', 'gift-google-play-5000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('d736e9b1-c366-4651-a1ae-c2247d014e60', 'gift-google-play-10000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('6bb1add7-44c2-4277-b239-cd47538d4218', 'gift-google-play-25000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦25,000 gift card', 2500000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('151be5c0-a879-409d-bee3-46d0eea4bc33', 'gift-jumia-1000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦1,000 gift card', 100000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('db4c5d69-0155-4376-8494-fe5cafb80813', 'gift-jumia-2000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦2,000 gift card', 200000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('fef9db98-1407-4b15-844f-0c25ff225afb', 'gift-jumia-5000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('e87d777b-54cf-486d-9e2b-c66ffc2946e8', 'gift-jumia-10000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('ed688199-314a-4a1e-9229-404d9e30031d', 'gift-jumia-20000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('d9d1970f-bfbf-4081-8f0a-3c2ff07f31f1', 'gift-jumia-50000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('7555859e-bd47-4734-9a73-f39eda4e9749', 'gift-netflix-5000', 'giftcard', 'netflix', 'Netflix', 'Netflix ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('c0fa417a-653c-4de5-9cda-12923e0b1abc', 'gift-netflix-10000', 'giftcard', 'netflix', 'Netflix', 'Netflix ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('24d6d602-586b-4c4b-8d86-02511288a8ff', 'gift-netflix-20000', 'giftcard', 'netflix', 'Netflix', 'Netflix ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('86c9233e-4286-46cd-ac96-b1157efb6583', 'gift-playstation-15000', 'giftcard', 'playstation', 'PlayStation', 'PlayStation ₦15,000 gift card', 1500000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('0933586c-c80f-49d2-9c10-9cbdcc1659f0', 'gift-playstation-30000', 'giftcard', 'playstation', 'PlayStation', 'PlayStation ₦30,000 gift card', 3000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('41267e60-1583-462d-95b5-862168b51fb4', 'gift-playstation-75000', 'giftcard', 'playstation', 'PlayStation', 'PlayStation ₦75,000 gift card', 7500000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('7109e11b-22b4-4c24-8c90-2b5bd5d6a94d', 'gift-shoprite-2000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦2,000 gift card', 200000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('1d6782a9-9979-41aa-b781-0cc56da4cac8', 'gift-shoprite-5000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('ebdd0265-bdee-4120-8bb5-addcfdd38f4c', 'gift-shoprite-10000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('c94f621d-2d17-43c0-96a3-83287edf4483', 'gift-shoprite-20000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('363516c7-2356-4141-8140-11f931859c9b', 'gift-spotify-1500', 'giftcard', 'spotify', 'Spotify', 'Spotify ₦1,500 gift card', 150000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('5cf2d985-ec92-4013-a108-c98c3ceef8c2', 'gift-spotify-4500', 'giftcard', 'spotify', 'Spotify', 'Spotify ₦4,500 gift card', 450000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('90bf873f-48b5-468e-b1a2-9c3b81cd3e0a', 'gift-spotify-9000', 'giftcard', 'spotify', 'Spotify', 'Spotify ₦9,000 gift card', 900000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('d2a796a2-613e-4a22-9ba1-c3ed7ef04424', 'gift-steam-10000', 'giftcard', 'steam', 'Steam', 'Steam ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('b2a199f4-5ac9-41c6-bde4-3b1262c2e464', 'gift-steam-20000', 'giftcard', 'steam', 'Steam', 'Steam ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('edf055ed-a350-4ee9-aaac-6bf6f2701ee1', 'gift-steam-50000', 'giftcard', 'steam', 'Steam', 'Steam ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true, '[]', false, NULL);
INSERT INTO public.rate_windows VALUES
	('user:003311a5-780f-4303-a538-a5f7e1012ce4', '2027-03-11 09:01:00+00', 2),
	('user:9a2931a7-bdc9-4468-a9fe-b38416320aa0', '2027-03-11 09:01:00+00', 7),
	('console-code:127.0.0.1', '2027-03-11 09:01:00+00', 1),
	('tickets:9a2931a7-bdc9-4468-a9fe-b38416320aa0', '2027-03-12 00:00:00+00', 3),
	('console:01a303f8-4941-74d3-ba6c-207b8c06bd00', '2027-03-11 09:01:00+00', 4),
	('console-sign-in:127.0.0.1', '2027-03-11 09:01:00+00', 2),
	('password-tries:sign_up:+2348031000006', '2027-03-11 09:15:00+00', 1),
	('sms-codes:sign_up:+2348031000006', '2027-03-11 10:00:00+00', 1),
	('user:d690d986-1dc1-4aaa-8ee5-a016242b196d', '2027-03-11 09:01:00+00', 2),
	('password-tries:sign_up:+2348031000007', '2027-03-11 09:15:00+00', 1),
	('sms-codes:sign_up:+2348031000007', '2027-03-11 10:00:00+00', 1),
	('user:689da7f5-4545-4c6a-92ff-3b3598ca9503', '2027-03-11 09:01:00+00', 2),
	('sms-codes:recovery:+2348031000007', '2027-03-11 10:00:00+00', 1),
	('resets:689da7f5-4545-4c6a-92ff-3b3598ca9503', '2027-03-11 09:15:00+00', 1),
	('password-tries:sign_up:+2348031000008', '2027-03-11 09:15:00+00', 1),
	('sms-codes:sign_up:+2348031000008', '2027-03-11 10:00:00+00', 1),
	('idempotency-keys:127.0.0.1', '2027-03-11 09:01:00+00', 1),
	('assistant-links:9a2931a7-bdc9-4468-a9fe-b38416320aa0', '2027-03-12 00:00:00+00', 1),
	('password-tries:sign_up:+2348031000009', '2027-03-11 09:15:00+00', 1),
	('sms-codes:sign_up:+2348031000009', '2027-03-11 10:00:00+00', 1),
	('sign-up-sms:all', '2027-03-11 10:00:00+00', 4);
INSERT INTO public.reconciled_days VALUES
	('bank', '2027-03-07'),
	('biller', '2027-03-07'),
	('issuer', '2027-03-07'),
	('bank', '2027-03-08'),
	('biller', '2027-03-08'),
	('issuer', '2027-03-08'),
	('bank', '2027-03-09'),
	('biller', '2027-03-09'),
	('issuer', '2027-03-09'),
	('bank', '2027-03-10'),
	('biller', '2027-03-10'),
	('issuer', '2027-03-10');
INSERT INTO public.scheduled_jobs VALUES
	('agent-sign-in-tries', '2027-03-11 10:00:00+00'),
	('agent-sessions', '2027-03-11 10:00:00+00'),
	('catalogue', '2027-03-11 09:15:00+00'),
	('banks', '2027-03-11 15:00:00+00'),
	('card-closures', '2027-03-11 09:00:15+00'),
	('day-totals', '2027-03-11 10:00:00+00'),
	('floats', '2027-03-11 09:05:00+00'),
	('card-disputes', '2027-03-11 09:01:00+00'),
	('reconciliation', '2027-03-12 09:00:00+00'),
	('card-expiry', '2027-03-11 09:00:15+00'),
	('vacuum', '2027-03-11 10:00:00+00'),
	('account-numbers', '2027-03-11 09:00:05+00'),
	('card-subscriptions', '2027-03-11 09:00:15+00'),
	('card-trials', '2027-03-11 09:01:00+00'),
	('card-holds', '2027-03-11 09:01:00+00'),
	('pin-resets', '2027-03-11 09:01:00+00'),
	('card-approval-answers', '2027-03-11 09:00:15+00'),
	('evening-summaries', '2027-03-11 09:01:00+00'),
	('overdue-payments', '2027-03-11 09:01:00+00'),
	('rate-windows', '2027-03-11 10:00:00+00'),
	('sms-challenges', '2027-03-11 10:00:00+00'),
	('routines', '2027-03-11 09:00:05+00'),
	('notices', '2027-03-11 10:00:00+00'),
	('security-events', '2027-03-11 10:00:00+00'),
	('idempotency-keys', '2027-03-11 10:00:00+00'),
	('unused-devices', '2027-03-12 09:00:00+00'),
	('bundle-reminders', '2027-03-11 09:05:00+00'),
	('assistant-links', '2027-03-11 10:00:00+00'),
	('card-approvals', '2027-03-11 10:00:00+00');
INSERT INTO public.secret_keys VALUES
	('c7c5f067', false);
INSERT INTO public.security_events VALUES
	('01a303f8-06fb-75db-abe9-5ef93604aaeb', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', '73ec7bde-50e9-4f7c-ab42-b5d7f4335198', '2027-03-10 08:00:00+00', 'Signed in'),
	('01a303f8-270e-7119-ba20-0aa7903d75e7', '63f8ca33-81d1-4102-aab8-78e1deda9393', '747ca4e0-9a3b-42ec-a199-c561e93e5603', '2027-03-10 08:00:00+00', 'Signed in'),
	('01a303f8-2a1d-707d-b9f9-85b1aeba0394', '63f8ca33-81d1-4102-aab8-78e1deda9393', NULL, '2027-03-10 08:00:00+00', 'Account locked'),
	('01a303f8-2caa-7419-8fdb-e2ad94303649', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', '85cf756a-b705-4aae-9e1b-cc7dc02acfe9', '2027-03-10 08:00:00+00', 'Signed in'),
	('01a303f8-3e55-7476-bd5e-87431463d229', 'dabe6851-c02d-4c3b-820c-6cb41e209812', '75db386a-f0b9-48cb-8ec7-379a2d96a8b4', '2027-03-10 08:00:00+00', 'Signed in'),
	('01a303f8-4161-75ed-b6ee-a5979d75069c', '7b1caf6e-564c-4d7e-9213-5972953861b1', 'ba4080a5-8d92-44f3-9965-ba965dffee11', '2027-03-10 08:00:00+00', 'Signed in'),
	('01a303f8-5284-7203-95dd-2b489fd421ec', 'd690d986-1dc1-4aaa-8ee5-a016242b196d', '0502cb53-a4f4-439d-b184-732d6c6ea1ab', '2027-03-11 09:00:00+00', 'Signed in'),
	('01a303f8-5559-747e-a6d8-3c9c02d8ad11', '689da7f5-4545-4c6a-92ff-3b3598ca9503', '315b3ffe-4464-418a-8db6-5e348e04853e', '2027-03-11 09:00:00+00', 'Signed in'),
	('01a303f8-5805-7247-933b-1dd5924b45a4', '689da7f5-4545-4c6a-92ff-3b3598ca9503', NULL, '2027-03-11 09:00:00+00', 'PIN reset requested'),
	('01a303f8-5bf1-7608-88d3-fe608dba078c', '003311a5-780f-4303-a538-a5f7e1012ce4', '803ce674-cb1b-441f-a5e0-7ac8a74d2290', '2027-03-11 09:00:00+00', 'Signed in');
INSERT INTO public.sent_sms VALUES
	('2027-03-10 08:00:00+00', 1, 'code'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 2, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'code'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 2, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'code'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'code'),
	('2027-03-10 08:00:00+00', 1, 'code'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-10 08:00:00+00', 1, 'alert'),
	('2027-03-11 09:00:00+00', 1, 'code'),
	('2027-03-11 09:00:00+00', 1, 'alert'),
	('2027-03-11 09:00:00+00', 1, 'code'),
	('2027-03-11 09:00:00+00', 1, 'code'),
	('2027-03-11 09:00:00+00', 1, 'alert'),
	('2027-03-11 09:00:00+00', 1, 'code'),
	('2027-03-11 09:00:00+00', 1, 'alert'),
	('2027-03-11 09:00:00+00', 1, 'code');
INSERT INTO public.shop_modes VALUES
	('003311a5-780f-4303-a538-a5f7e1012ce4', '2f7b08b2-25f6-4e98-9408-c73dab6c5507', 1);
INSERT INTO public.sms_challenges VALUES
	('dbca9f2b-e4e0-4f39-8020-c4750a54d692', '+2348031000008', 'sign_up', '0G9MnHEpnGRuA_M44tKUkvoCYfDS_mE2c5gREr6LNlQ', 'c7c5f067._5TqypMYX877WMKLA591FyjkUY9pY2DvYZK-7YqTQ0FgH7a23G6hzQEjVoq5kRWzhWetXwKGdiLMpsYCmGyUpYqFksd3AkfK0zM93rT7OtZIfNnPR1LqD_ddcYW45GWJSRZhC3c3NfD1T-ZtpQKgSlVF0qLo8v2nGlR5ITVY5ry2vG8UXZY6YxZQqdUUN8ZMH_B4orqodgy488UO7Le_KkK2ul4pJDgUw8P_Oa_ohCjzLxi_LmOwY_ee_LDmlvRPCe0SOu1JGQqLfVBKNJHk5HRxoJyuUMqSABywjFGXQqIB-G1bGfoar7t8bw3SkUNjtHlvqHySy1RlzQsgPe1SeK_IX1Aauy_dg_bZG4syiRw3tsBslQU0sRbYKgRqv4pdZfD6aapQXzjyumNEFFW7wQ', 0, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00');
INSERT INTO public.statement_lines VALUES
	('bank', '9a2931a7-bdc9-8468-b957-3943158126b8', '2027-03-11'),
	('bank', '9a2931a7-bdc9-8468-ba33-53e886e95793', '2027-03-11'),
	('biller', '9a2931a7-bdc9-8468-ab4b-829e872575b6', '2027-03-11'),
	('biller', '9a2931a7-bdc9-8468-a9cb-8329c915a26c', '2027-03-11'),
	('biller', '9a2931a7-bdc9-8468-996b-d06601616da1', '2027-03-11'),
	('biller', '9a2931a7-bdc9-8468-946e-deb448c4af17', '2027-03-11'),
	('biller', '9a2931a7-bdc9-8468-882e-f3f7e9d16baa', '2027-03-11'),
	('biller', '9a2931a7-bdc9-8468-a772-e20e59a8931d', '2027-03-11'),
	('biller', '9a2931a7-bdc9-8468-a00a-aaf4aba25216', '2027-03-11'),
	('biller', '9a2931a7-bdc9-8468-b37c-929aec6c337f', '2027-03-11'),
	('biller', '7b1caf6e-564c-8d7e-aadb-570cb1504d80', '2027-03-11'),
	('issuer', '9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', '2027-03-11'),
	('issuer', '9a2931a7-bdc9-8468-b7a9-927905cf0a00', '2027-03-11'),
	('issuer', '9a2931a7-bdc9-8468-a6f3-64a9a5a3d5b5', '2027-03-11'),
	('issuer', '9a2931a7-bdc9-8468-a2d3-bfe931440b1f', '2027-03-11'),
	('issuer', '63f8ca33-81d1-8102-81b3-208ff35e0855', '2027-03-11'),
	('issuer', '7ad89f88-3fef-8ab4-96ca-2732780fe868', '2027-03-11'),
	('issuer', '7ad89f88-3fef-8ab4-80e9-1566d2352d03', '2027-03-11'),
	('issuer', '7ad89f88-3fef-8ab4-8767-6fd6a2705e95', '2027-03-11'),
	('issuer', '9a2931a7-bdc9-8468-86e6-d63659c4aec6', '2027-03-11');
INSERT INTO public.swaps VALUES
	('01a303f8-39b2-75dd-8b82-578f625360be', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', '0357e610-d260-4b1a-bf7f-dabd10a47c3d', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 100000, 'paid', NULL, '01a303f8-39b2-75dd-8b82-578f625360be', NULL, '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00'),
	('01a303f8-3a23-7034-a63e-4e5c1969c5ff', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', '5af0efd9-d951-4f5f-b095-83160e90abc4', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 0, 'rejected', 'You cancelled it.', NULL, NULL, '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00'),
	('01a303f8-3a4c-707c-bc1d-93beb32c935c', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'c407b745-b535-405f-9126-c8a041b89db8', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 0, 'rejected', 'The line is barred.', NULL, NULL, '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00'),
	('01a303f8-3bd5-7202-b393-07c36bd8aa3e', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', '83a1dc77-ad5c-422f-a5b7-72d14fac5148', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 0, 'submitted', NULL, NULL, '2027-03-11 09:01:00+00', '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00'),
	('01a303f8-3f28-7322-9375-9a53856fc502', 'dabe6851-c02d-4c3b-820c-6cb41e209812', 'c1411a73-1fa8-476a-8dfa-f08648378b85', 'mtn', 100000, 8000, 80000, '+2348031000004', '+2348030000000', 500000, 0, 'verifying', NULL, NULL, '2027-03-11 09:01:00+00', '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00');
INSERT INTO public.ticket_messages OVERRIDING SYSTEM VALUE VALUES
	('01a303f8-4e11-741f-9629-464b48c1ba46', '01a303f8-4e10-7663-abb9-1ecdd706a24c', 1, '4b39d419-9aa1-4660-a135-15898f946db8', 'user', NULL, 'Please help.', '2027-03-11 09:00:00+00'),
	('01a303f8-4e1c-757a-9401-bc1a059437e0', '01a303f8-4e1c-757a-9401-b859a4ee6d36', 2, '6dcd4a6c-7901-42d9-9ee1-189f8cd3d25c', 'user', NULL, 'Please help.', '2027-03-11 09:00:00+00'),
	('01a303f8-4e89-70d1-ad47-8dc64c808a9f', '01a303f8-4e1c-757a-9401-b859a4ee6d36', 3, '01a303f8-4e32-753c-9e21-da86e0a02588', 'agent', '01a303f8-4941-74d3-ba6c-207b8c06bd00', 'We are asking the network.', '2027-03-11 09:00:00+00'),
	('01a303f8-4eb4-715d-bfaa-cf500deca331', '01a303f8-4eb3-71d4-bd16-3a528f601f7d', 4, 'e57cf0cc-69e1-4022-97a2-cbe10d06454a', 'user', NULL, 'Please help.', '2027-03-11 09:00:00+00');
INSERT INTO public.tickets VALUES
	('01a303f8-4e10-7663-abb9-1ecdd706a24c', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', '4b39d419-9aa1-4660-a135-15898f946db8', 'Still open', 'open', '9a2931a7-bdc9-8468-b37c-929aec6c337f', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00'),
	('01a303f8-4e1c-757a-9401-b859a4ee6d36', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', '6dcd4a6c-7901-42d9-9ee1-189f8cd3d25c', 'Answered', 'answered', '9a2931a7-bdc9-8468-b37c-929aec6c337f', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00'),
	('01a303f8-4eb3-71d4-bd16-3a528f601f7d', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'e57cf0cc-69e1-4022-97a2-cbe10d06454a', 'Resolved', 'closed', '9a2931a7-bdc9-8468-b37c-929aec6c337f', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00');
INSERT INTO public.top_up_lists VALUES
	('01a303f8-38ad-7107-9b96-45e08e8a17bd', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 'Family', '[{"type": "airtime", "phone": "+2348031000001", "network": "mtn", "amountKobo": 100000}]');
INSERT INTO public.top_up_numbers VALUES
	('9a2931a7-bdc9-4468-a9fe-b38416320aa0', '+2348031000001', NULL, 'mtn', NULL, '2027-03-10 08:00:00.000001+00', '9a2931a7-bdc9-8468-ab4b-829e872575b6', NULL, true),
	('9a2931a7-bdc9-4468-a9fe-b38416320aa0', '+2348051234567', 'Mum', 'glo', NULL, '2027-03-10 08:00:00+00', NULL, NULL, false),
	('7b1caf6e-564c-4d7e-9213-5972953861b1', '+2348031000005', NULL, 'mtn', NULL, '2027-03-10 08:00:00.000001+00', '7b1caf6e-564c-8d7e-aadb-570cb1504d80', NULL, true);
INSERT INTO public.top_up_routines VALUES
	('01a303f8-38d1-7639-8fad-f199f1fe3105', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', NULL, NULL, '2027-03-25 08:00:00+00', NULL, '2027-03-24 08:00:00+00', false, false, 'Rent day', '{"day": 25, "every": "month"}', '[{"type": "airtime", "phone": "+2348031000001", "network": "mtn", "savedAt": "2027-03-10T08:00:00.000Z", "priceKobo": 100000, "amountKobo": 100000}]', '{}');
INSERT INTO public.transactions VALUES
	('01a303f8-0800-7122-ade4-be3583b33ed3', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 50000000, 0, 50000000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '480afc13-957f-412d-b879-1e8bd7aceff6', 'credit', 'in', 'successful', '{"name": "FOLASADE UCHE ABUBAKAR", "bankName": "Sandbox Bank"}', '{"sessionId": "85fb48c2-9c97-4ea6-9835-53cd06fe7fc2"}', '85fb48c2-9c97-4ea6-9835-53cd06fe7fc2', NULL, NULL),
	('9a2931a7-bdc9-8468-ab4b-829e872575b6', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 100000, 0, 49900000, '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00+00', NULL, '1c9f5d22-d9fc-490f-9570-5ba407929a3c', 'airtime', 'out', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{}', 'SBX-9a2931a7-bdc9-8468-ab4b-829e872575b6', '0iswCpfDlgQEjkPX4JGyil', NULL),
	('9a2931a7-bdc9-8468-b957-3943158126b8', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 100000, 1000, 49799000, '2027-03-10 08:00:00.000002+00', '2027-03-10 08:00:00.000002+00', '2027-03-10 08:00:00+00', NULL, '2a34c011-d04d-439d-a1d5-6e326823dca6', 'transfer', 'out', 'successful', '{"name": "FOLASADE EFE DANJUMA", "bankCode": "000013", "bankName": "Guaranty Trust Bank", "accountNumber": "0123456789"}', '{"lookupRef": "NE-000013-0123456789", "narration": "Ọjà"}', 'SBX-9a2931a7-bdc9-8468-b957-3943158126b8', 'Q8CC2SXo0LF1X4vLbJ77p6', NULL),
	('9a2931a7-bdc9-8468-a9cb-8329c915a26c', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 190000, 0, 49609000, '2027-03-10 08:00:00.000003+00', '2027-03-10 08:00:00.000003+00', '2027-03-10 08:00:00+00', NULL, 'd60418b5-b02e-4304-a3ea-9c1c0762ea97', 'cable', 'out', 'successful', '{"name": "HAUWA UCHE DANJUMA", "provider": "gotv", "providerName": "GOtv", "smartcardNumber": "7012345678"}', '{"productId": "b5beb097-6c04-4bb2-b4fa-43d0f7857577", "productCode": "gotv-smallie", "productName": "GOtv Smallie"}', 'SBX-9a2931a7-bdc9-8468-a9cb-8329c915a26c', 'kEVWwBAqyVJVfzgK8IgoMq', NULL),
	('9a2931a7-bdc9-8468-996b-d06601616da1', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 45000, 0, 49564000, '2027-03-10 08:00:00.000004+00', '2027-03-10 08:00:00.000004+00', '2027-03-10 08:00:00+00', NULL, '6359444b-466d-4840-a535-3e8d5d4b7ca5', 'data', 'out', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"productId": "728cc568-f44c-4c2c-9764-46ad8cfa7688", "allowanceMb": 1229, "productCode": "mtn-1229mb-720h-social", "productName": "MTN 1.2 GB social, 30 days", "validityHours": 720}', 'SBX-9a2931a7-bdc9-8468-996b-d06601616da1', 'kSj5Yavyw6pZrI0F8hW3Fe', NULL),
	('9a2931a7-bdc9-8468-946e-deb448c4af17', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 100000, 0, 49464000, '2027-03-10 08:00:00.000005+00', '2027-03-10 08:00:00.000005+00', '2027-03-10 08:00:00+00', NULL, 'bb6dfdcd-94d5-47b1-a3c3-a13d58a25db1', 'giftcard', 'out', 'successful', '{"name": "Jumia", "provider": "jumia", "providerName": "Jumia"}', '{"productId": "151be5c0-a879-409d-bee3-46d0eea4bc33", "productCode": "gift-jumia-1000", "productName": "Jumia ₦1,000 gift card"}', 'SBX-9a2931a7-bdc9-8468-946e-deb448c4af17', 'qLSNRlRzgb2UwThqSAYWJx', 'c7c5f067.2R3Mh84YLnKO--hkBkjBOuYU6o-Q_0sbj7UNCyAlp5t-rc_P0UvipUY000q1sFcisclrV3Po-jG7f9l-LPsf65viSMZIQ0oCekj3rVA_wK_VHDpyxg'),
	('9a2931a7-bdc9-8468-882e-f3f7e9d16baa', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 100000, 0, 49364000, '2027-03-10 08:00:00.000006+00', '2027-03-10 08:00:00.000006+00', '2027-03-10 08:00:00+00', NULL, '63002783-ec04-49bf-80e4-6b1d5e38327a', 'electricity', 'out', 'successful', '{"name": "HAUWA IFEOMA BALOGUN", "provider": "ikeja", "meterType": "prepaid", "meterNumber": "04123456789", "providerName": "Ikeja Electric (IKEDC)"}', '{"units": "16.6 kWh"}', 'SBX-9a2931a7-bdc9-8468-882e-f3f7e9d16baa', 'imTozMA79Mr6cEGpWxoeaZ', 'c7c5f067.OA1D2_b4TbNBNpXteMwe6OceISxk1cdpqXzZdJ1m2U50gGoDZrBZ7AN6vFEz6u98_BjXgfcvhM3aoRCQ'),
	('01a303f8-11e4-7661-b8d6-8606f765ac55', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 100000, 0, 49364000, '2027-03-10 08:00:00.000008+00', '2027-03-10 08:00:00.000008+00', NULL, '9a2931a7-bdc9-8468-a772-e20e59a8931d', '00496294-9845-4d51-af33-0b63ade47abb', 'reversal', 'in', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"refundOf": "airtime", "failureCode": "declined", "failureReason": "The provider declined it.", "refundedFeeKobo": 0}', NULL, NULL, NULL),
	('9a2931a7-bdc9-8468-a772-e20e59a8931d', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 100000, 0, 49264000, '2027-03-10 08:00:00.000007+00', '2027-03-10 08:00:00.000007+00', '2027-03-10 08:00:00+00', NULL, '566cc6b2-412d-4cd3-8a83-12b48362c3e6', 'airtime', 'out', 'reversed', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"reversalId": "01a303f8-11e4-7661-b8d6-8606f765ac55", "failureCode": "declined", "failureReason": "The provider declined it."}', 'SBX-9a2931a7-bdc9-8468-a772-e20e59a8931d', '0iswCpfDlgQEjkPX4JGyil', NULL),
	('01a303f8-12dc-74b5-a661-fa1434313347', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 101000, 0, 49364000, '2027-03-10 08:00:00.00001+00', '2027-03-10 08:00:00.00001+00', NULL, '9a2931a7-bdc9-8468-ba33-53e886e95793', '75ba5dc9-0b9e-4013-801e-5c58eb64eab4', 'reversal', 'in', 'successful', '{"name": "FOLASADE EFE DANJUMA", "bankCode": "000013", "bankName": "Guaranty Trust Bank", "accountNumber": "0123456789"}', '{"refundOf": "transfer", "lookupRef": "NE-000013-0123456789", "failureCode": "declined", "failureReason": "The provider declined it.", "refundedFeeKobo": 1000}', NULL, NULL, NULL),
	('9a2931a7-bdc9-8468-ba33-53e886e95793', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 100000, 1000, 49263000, '2027-03-10 08:00:00.000009+00', '2027-03-10 08:00:00.000009+00', '2027-03-10 08:00:00+00', NULL, 'dec18efc-5b99-475e-aa84-e49c84a1025c', 'transfer', 'out', 'reversed', '{"name": "FOLASADE EFE DANJUMA", "bankCode": "000013", "bankName": "Guaranty Trust Bank", "accountNumber": "0123456789"}', '{"lookupRef": "NE-000013-0123456789", "reversalId": "01a303f8-12dc-74b5-a661-fa1434313347", "failureCode": "declined", "failureReason": "The provider declined it."}', 'SBX-9a2931a7-bdc9-8468-ba33-53e886e95793', 'ku0lgJCGvYBUYxwUiDIVyN', NULL),
	('01a303f8-13fd-7755-88e0-b4e0fe8c6996', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 100000, 0, 49364000, '2027-03-10 08:00:00.000012+00', '2027-03-10 08:00:00.000012+00', NULL, '9a2931a7-bdc9-8468-a00a-aaf4aba25216', 'ebc63f9a-9634-4a04-a74b-1d4eb4473e7e', 'reversal', 'in', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"refundOf": "airtime", "failureCode": "float_exhausted", "failureReason": "We could not complete it. The fault is ours.", "refundedFeeKobo": 0}', NULL, NULL, NULL),
	('9a2931a7-bdc9-8468-a00a-aaf4aba25216', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 100000, 0, 49264000, '2027-03-10 08:00:00.000011+00', '2027-03-10 08:00:00.000011+00', '2027-03-10 08:00:00+00', NULL, '6aa30611-cbfc-462e-a65c-1d524498cd58', 'airtime', 'out', 'reversed', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"reversalId": "01a303f8-13fd-7755-88e0-b4e0fe8c6996", "failureCode": "float_exhausted", "failureReason": "We could not complete it. The fault is ours."}', 'SBX-9a2931a7-bdc9-8468-a00a-aaf4aba25216', '0iswCpfDlgQEjkPX4JGyil', NULL),
	('9a2931a7-bdc9-8468-b37c-929aec6c337f', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 100000, 0, 49264000, '2027-03-10 08:00:00.000013+00', '2027-03-10 08:00:00.000013+00', NULL, NULL, '851bddfe-38db-4fa4-85db-b0e61e6f46f4', 'airtime', 'out', 'pending', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{}', NULL, '0iswCpfDlgQEjkPX4JGyil', NULL),
	('9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 500000, 100000, 48664000, '2027-03-10 08:00:00.000014+00', '2027-03-10 08:00:00.000014+00', '2027-03-10 08:00:00+00', NULL, '546db560-d3f4-4a49-9ada-d4f9dcf4440a', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "9a2931a7-bdc9-8468-b2cf-67f75bc3d52b", "cardName": "Virtual card", "cardLast4": "0148", "cardColour": "indigo"}', 'SBX-9a2931a7-bdc9-8468-b2cf-67f75bc3d52b', 'dlUcEcg9VbrSmu57fIhD2C', NULL),
	('9a2931a7-bdc9-8468-b7a9-927905cf0a00', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 100000, 0, 48564000, '2027-03-10 08:00:00.000015+00', '2027-03-10 08:00:00.000015+00', '2027-03-10 08:00:00+00', NULL, '80979996-e9ad-40b2-b51a-52bc84f69a74', 'card_fund', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "9a2931a7-bdc9-8468-b2cf-67f75bc3d52b", "cardName": "Virtual card", "cardLast4": "0148", "cardColour": "indigo"}', 'SBX-9a2931a7-bdc9-8468-b7a9-927905cf0a00', '5TrsFVg2bwfW4VzMp9K3Va', NULL),
	('01a303f8-1af8-7780-bc6b-b870187669d0', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 100000, 0, NULL, '2027-03-10 08:00:00.000016+00', '2027-03-10 08:00:00.000016+00', NULL, NULL, '867e8c9b-ef39-438d-b7f9-243433f74a81', 'card_spend', 'out', 'successful', '{"name": "Films"}', '{"cardId": "9a2931a7-bdc9-8468-b2cf-67f75bc3d52b", "cardName": "Virtual card", "category": "other", "cardLast4": "0148", "cardColour": "indigo", "merchantName": "Films", "authorisationId": "AUTH-1215bf10-dd18-40a8-bacb-ae25a226a121"}', 'CLR-6393ccc6-11dc-4194-ad03-d9703cc8415f', NULL, NULL),
	('01a303f8-1d92-77e1-b9ed-3548c25ec2bd', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 20000, 0, 48584000, '2027-03-10 08:00:00.000018+00', '2027-03-10 08:00:00.000018+00', NULL, NULL, '32876b48-d8a4-4b9e-b16f-18747e1c8913', 'credit', 'in', 'successful', '{"name": "Virtual card"}', '{"cardId": "9a2931a7-bdc9-8468-b2cf-67f75bc3d52b", "cardName": "Virtual card", "cardLast4": "0148", "cardColour": "indigo"}', NULL, 'withdrawal/9a2931a7-bdc9-8468-b2cf-67f75bc3d52b/20000', NULL),
	('01a303f8-1ba1-71f1-830f-48cc12424c4f', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 10000, 0, NULL, '2027-03-10 08:00:00.000017+00', '2027-03-10 08:00:00.000017+00', NULL, NULL, '7ecc6c82-7b57-44e1-b704-6e8cc6fa36b5', 'card_refund', 'in', 'successful', '{"name": "Films"}', '{"cardId": "9a2931a7-bdc9-8468-b2cf-67f75bc3d52b", "cardName": "Virtual card", "category": "other", "cardLast4": "0148", "cardColour": "indigo", "merchantName": "Films"}', 'CLR-b05c90ee-9d31-497a-ae0b-e6b2a540f2e7', NULL, NULL),
	('9a2931a7-bdc9-8468-a6f3-64a9a5a3d5b5', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 100000, 100000, 48384000, '2027-03-10 08:00:00.000019+00', '2027-03-10 08:00:00.000019+00', '2027-03-10 08:00:00+00', NULL, '5404c4be-5f43-4eda-ad70-ebb4dc4e633e', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "9a2931a7-bdc9-8468-a6f3-64a9a5a3d5b5", "cardName": "Virtual card", "cardLast4": "3114", "cardColour": "indigo"}', 'SBX-9a2931a7-bdc9-8468-a6f3-64a9a5a3d5b5', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('9a2931a7-bdc9-8468-a2d3-bfe931440b1f', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 100000, 100000, 48184000, '2027-03-10 08:00:00.00002+00', '2027-03-10 08:00:00.00002+00', '2027-03-10 08:00:00+00', NULL, 'ea9a57e7-1d84-4ec0-8454-8af7d9615df0', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "9a2931a7-bdc9-8468-a2d3-bfe931440b1f", "cardName": "Virtual card", "cardLast4": "7402", "cardColour": "indigo"}', 'SBX-9a2931a7-bdc9-8468-a2d3-bfe931440b1f', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('7ad89f88-3fef-8ab4-80e9-1566d2352d03', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 500000, 100000, 48800000, '2027-03-10 08:00:00.000003+00', '2027-03-10 08:00:00.000003+00', '2027-03-10 08:00:00+00', NULL, '5d568588-9086-41d6-aac6-2aaf6bd80bf6', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "7ad89f88-3fef-8ab4-80e9-1566d2352d03", "cardName": "Virtual card", "cardLast4": "5084", "cardColour": "indigo"}', 'SBX-7ad89f88-3fef-8ab4-80e9-1566d2352d03', 'dlUcEcg9VbrSmu57fIhD2C', NULL),
	('01a303f8-3476-7799-98b6-90590af8aca4', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 100000, 0, NULL, '2027-03-10 08:00:00.000004+00', '2027-03-10 08:00:00.000004+00', NULL, NULL, '3879ccf9-73de-4658-8dc4-1e5a288ed8f2', 'card_spend', 'out', 'successful', '{"name": "Songs"}', '{"cardId": "7ad89f88-3fef-8ab4-80e9-1566d2352d03", "cardName": "Virtual card", "category": "other", "cardLast4": "5084", "cardColour": "indigo", "merchantName": "Songs", "authorisationId": "AUTH-87f4afa7-e8bb-4969-ab91-da431e08a177"}', 'CLR-f47a914b-3509-4df5-b522-99e4c966dace', NULL, NULL),
	('7ad89f88-3fef-8ab4-8767-6fd6a2705e95', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 0, 0, NULL, '2027-03-10 08:00:00.000005+00', '2027-03-10 08:00:00.000005+00', '2027-03-10 08:00:00+00', NULL, 'fcab5027-8218-4c86-ad79-3f9ceb537b28', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "7ad89f88-3fef-8ab4-8767-6fd6a2705e95", "cardName": "Virtual card", "cardLast4": "7665", "cardColour": "indigo", "orderedKobo": 400000, "replacesCardId": "7ad89f88-3fef-8ab4-80e9-1566d2352d03"}', 'SBX-7ad89f88-3fef-8ab4-8767-6fd6a2705e95', 'replacement/7ad89f88-3fef-8ab4-80e9-1566d2352d03', NULL),
	('01a303f8-39b2-75dd-8b82-578f625360be', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 80000, 0, 48464000, '2027-03-10 08:00:00.000023+00', '2027-03-10 08:00:00.000023+00', NULL, NULL, '0357e610-d260-4b1a-bf7f-dabd10a47c3d', 'swap', 'in', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn"}', '{"swapId": "01a303f8-39b2-75dd-8b82-578f625360be", "airtimeKobo": 100000, "rateBasisPoints": 8000}', NULL, NULL, NULL),
	('7b1caf6e-564c-8d7e-aadb-570cb1504d80', '7b1caf6e-564c-4d7e-9213-5972953861b1', 10000, 0, 90000, '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00+00', NULL, '28e83c6f-e25f-4e80-9b9c-73dd8f6f5a52', 'airtime', 'out', 'successful', '{"name": "0803 100 0005", "phone": "+2348031000005", "network": "mtn", "providerName": "MTN"}', '{}', 'SBX-7b1caf6e-564c-8d7e-aadb-570cb1504d80', 'hHf8BLEwZmT_gV-77fPlSV', NULL),
	('01a303f8-428e-754e-b797-9dd5ab18c301', '7b1caf6e-564c-4d7e-9213-5972953861b1', 100000, 0, 0, '2027-03-10 08:00:00.000002+00', '2027-03-10 08:00:00.000002+00', NULL, '01a303f8-41e7-73ce-968f-a315c002b546', 'fb948d9f-eb38-4525-bf0d-b6d77dfcdbed', 'recovery', 'out', 'successful', '{"name": "BABATUNDE OLUWASEUN OKAFOR", "bankName": "Sandbox Bank"}', '{"owedKobo": 10000, "recoveryOf": "credit", "recoveredFor": "bank"}', NULL, NULL, NULL),
	('9a2931a7-bdc9-8468-86e6-d63659c4aec6', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 100000, 100000, 48264000, '2027-03-10 08:00:00.000026+00', '2027-03-10 08:00:00.000026+00', '2027-03-10 08:00:00+00', NULL, 'cfb58454-a719-4b65-817d-5383998135d8', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "9a2931a7-bdc9-8468-86e6-d63659c4aec6", "cardName": "Virtual card", "cardLast4": "3256", "cardColour": "indigo"}', 'SBX-9a2931a7-bdc9-8468-86e6-d63659c4aec6', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('01a303f8-240a-71fc-bb77-ca001b00d04b', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 100000, 0, 48284000, '2027-03-10 08:00:00.000021+00', '2027-03-10 08:00:00.000021+00', NULL, NULL, '7e7319dd-129a-440d-baa5-66b540d7cb77', 'credit', 'in', 'successful', '{"name": "Virtual card"}', '{"cardId": "9a2931a7-bdc9-8468-a2d3-bfe931440b1f", "cardName": "Virtual card", "cardLast4": "7402", "cardColour": "indigo"}', NULL, NULL, NULL),
	('63f8ca33-81d1-8102-81b3-208ff35e0855', '63f8ca33-81d1-4102-aab8-78e1deda9393', 100000, 100000, 100000, '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00+00', NULL, '11a26d15-bd5d-45ee-a5f9-156d4a18715c', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "63f8ca33-81d1-8102-81b3-208ff35e0855", "cardName": "Virtual card", "cardLast4": "1750", "cardColour": "indigo"}', 'SBX-63f8ca33-81d1-8102-81b3-208ff35e0855', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('01a303f8-290f-730e-ba6f-f2c17eca1b0e', '63f8ca33-81d1-4102-aab8-78e1deda9393', 150000, 0, NULL, '2027-03-10 08:00:00.000002+00', '2027-03-10 08:00:00.000002+00', NULL, NULL, '2e172111-d595-42b6-ae50-128a5a3b4770', 'card_spend', 'out', 'successful', '{"name": "Taxi"}', '{"cardId": "63f8ca33-81d1-8102-81b3-208ff35e0855", "cardName": "Virtual card", "category": "other", "cardLast4": "1750", "cardColour": "indigo", "merchantName": "Taxi"}', 'CLR-065b03f7-9ed1-4f32-b999-ace16852ea6c', NULL, NULL),
	('01a303f8-276c-7006-bbf0-fbef09d7da29', '63f8ca33-81d1-4102-aab8-78e1deda9393', 300000, 0, 300000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '25215c36-e34a-4987-995e-5210eeb44296', 'credit', 'in', 'successful', '{"name": "IBRAHIM IFEOMA NWOSU", "bankName": "Sandbox Bank"}', '{"sessionId": "2160d5d5-5fc1-49d3-b019-4eb0bd468b5f"}', '2160d5d5-5fc1-49d3-b019-4eb0bd468b5f', NULL, NULL),
	('01a303f8-2cf8-729a-ac3a-5de6c836b19f', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 50000000, 0, 50000000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '9cb31bc0-4106-4106-a011-f120265cc8a5', 'credit', 'in', 'successful', '{"name": "BABATUNDE EFE ADEYEMI", "bankName": "Sandbox Bank"}', '{"sessionId": "0a028ba4-ddf6-4ed5-b336-6d49e0348bd5"}', '0a028ba4-ddf6-4ed5-b336-6d49e0348bd5', NULL, NULL),
	('7ad89f88-3fef-8ab4-96ca-2732780fe868', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 500000, 100000, 49400000, '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00+00', NULL, '0224e4f3-0cbd-431d-9dac-7effefb3fba6', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "7ad89f88-3fef-8ab4-96ca-2732780fe868", "cardName": "Virtual card", "cardLast4": "6197", "cardColour": "indigo"}', 'SBX-7ad89f88-3fef-8ab4-96ca-2732780fe868', 'dlUcEcg9VbrSmu57fIhD2C', NULL),
	('01a303f8-2ef9-714b-b520-e1a62a860256', '7ad89f88-3fef-4ab4-9e64-797a57d86e67', 100, 0, NULL, '2027-03-10 08:00:00.000002+00', '2027-03-10 08:00:00.000002+00', NULL, NULL, 'f82b0242-c2a2-42c5-94c0-2a6dfcae7932', 'card_spend', 'out', 'successful', '{"name": "Films"}', '{"cardId": "7ad89f88-3fef-8ab4-96ca-2732780fe868", "cardName": "Virtual card", "category": "other", "cardLast4": "6197", "cardColour": "indigo", "merchantName": "Film club"}', '3b1a7aef-6961-46fc-a1a2-efd73005cfbc', NULL, NULL),
	('01a303f8-3955-741c-be9e-7af4ba93ee84', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 100000, 0, 48384000, '2027-03-10 08:00:00.000022+00', '2027-03-10 08:00:00.000022+00', NULL, NULL, 'a5e0ce07-9ed4-4a23-ab64-f0480b95433c', 'credit', 'in', 'successful', '{"name": "Money Transfer support"}', '{}', NULL, NULL, NULL),
	('01a303f8-3a4c-707c-bc1d-93beb32c935c', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 80000, 0, NULL, '2027-03-10 08:00:00.000025+00', '2027-03-10 08:00:00.000025+00', NULL, NULL, 'c407b745-b535-405f-9126-c8a041b89db8', 'swap', 'in', 'failed', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn"}', '{"swapId": "01a303f8-3a4c-707c-bc1d-93beb32c935c", "airtimeKobo": 100000, "failureReason": "The line is barred.", "rateBasisPoints": 8000}', NULL, NULL, NULL),
	('01a303f8-533f-7778-b3a9-7c9bedc8cc58', 'd690d986-1dc1-4aaa-8ee5-a016242b196d', 100000, 0, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', NULL, NULL, '55f20877-7886-43ef-873a-ac9b77d33f9d', 'credit', 'in', 'successful', '{"name": "NGOZI UCHE ADEYEMI", "bankName": "Sandbox Bank"}', '{"sessionId": "282424cd-7849-4c06-b12a-b6d74a800194"}', '282424cd-7849-4c06-b12a-b6d74a800194', NULL, NULL),
	('01a303f8-5cc0-7544-9715-c5fd570eda28', '9a2931a7-bdc9-4468-a9fe-b38416320aa0', 100000, 0, 48364000, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', NULL, NULL, '36ebf178-4e2b-4fc9-a620-62b6778a6555', 'credit', 'in', 'successful', '{"name": "FOLASADE UCHE ABUBAKAR", "bankName": "Sandbox Bank"}', '{"sessionId": "8c4a3313-25c5-4d54-a6a1-b5559c05d7bb"}', '8c4a3313-25c5-4d54-a6a1-b5559c05d7bb', NULL, NULL),
	('01a303f8-3f28-7322-9375-9a53856fc502', 'dabe6851-c02d-4c3b-820c-6cb41e209812', 80000, 0, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, 'c1411a73-1fa8-476a-8dfa-f08648378b85', 'swap', 'in', 'pending', '{"name": "0803 100 0004", "phone": "+2348031000004", "network": "mtn"}', '{"swapId": "01a303f8-3f28-7322-9375-9a53856fc502", "airtimeKobo": 100000, "rateBasisPoints": 8000}', NULL, NULL, NULL),
	('01a303f8-41e7-73ce-968f-a315c002b546', '7b1caf6e-564c-4d7e-9213-5972953861b1', 100000, 0, 100000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, 'c73dfaca-b151-46a5-816c-4924cef656c2', 'credit', 'in', 'successful', '{"name": "BABATUNDE OLUWASEUN OKAFOR", "bankName": "Sandbox Bank"}', '{"sessionId": "3f89b6ea-c7db-4730-af6b-059568781857", "recoveryId": "01a303f8-428e-754e-b797-9dd5ab18c301"}', '3f89b6ea-c7db-4730-af6b-059568781857', NULL, NULL),
	('01a303f8-42c8-77f0-b82d-ff2b5d0ecdae', '7b1caf6e-564c-4d7e-9213-5972953861b1', 1, 0, 0, '2027-03-10 08:00:00.000003+00', '2027-03-10 08:00:00.000003+00', NULL, NULL, '0541d840-f741-441c-a152-695cd14a3abd', 'credit', 'in', 'successful', '{"name": "Bank transfer"}', '{"repaidKobo": 1}', 'unlisted', NULL, NULL);
INSERT INTO public.users VALUES
	('9a2931a7-bdc9-4468-a9fe-b38416320aa0', '+2348031000001', 'ada1@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-10 08:00:00+00', NULL),
	('63f8ca33-81d1-4102-aab8-78e1deda9393', '+2348031000002', 'ada2@example.com', 'Adaọma', 'Okafor', 'locked', '2027-03-10 08:00:00+00', NULL),
	('7ad89f88-3fef-4ab4-9e64-797a57d86e67', '+2348031000003', 'ada3@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-10 08:00:00+00', NULL),
	('dabe6851-c02d-4c3b-820c-6cb41e209812', '+2348031000004', 'ada4@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-10 08:00:00+00', NULL),
	('7b1caf6e-564c-4d7e-9213-5972953861b1', '+2348031000005', 'ada5@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-10 08:00:00+00', NULL),
	('d690d986-1dc1-4aaa-8ee5-a016242b196d', '+2348031000006', 'ada6@example.com', 'Adaọma', 'Okafor', 'closed', '2027-03-11 09:00:00+00', NULL),
	('689da7f5-4545-4c6a-92ff-3b3598ca9503', '+2348031000007', 'ada7@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-11 09:00:00+00', NULL),
	('003311a5-780f-4303-a538-a5f7e1012ce4', '+2348031000009', 'ada9@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-11 09:00:00+00', NULL);
INSERT INTO public.wallets VALUES
	('7ad89f88-3fef-4ab4-9e64-797a57d86e67', 48800000, 10, '2027-03-10', 1000000, false, 'Adaọma Okafor', '9693254556', 'Sandbox Bank', 0, '2027-03-10 08:00:00.000006+00', NULL, false, NULL, NULL, 0, NULL),
	('dabe6851-c02d-4c3b-820c-6cb41e209812', 0, 1, NULL, 0, false, 'Adaọma Okafor', '9633274769', 'Sandbox Bank', 0, '2027-03-10 08:00:00.000001+00', NULL, false, NULL, NULL, 0, NULL),
	('7b1caf6e-564c-4d7e-9213-5972953861b1', 0, 4, '2027-03-10', 10000, false, 'Adaọma Okafor', '9046717563', 'Sandbox Bank', 9999, '2027-03-10 08:00:00.000004+00', NULL, false, NULL, NULL, 0, NULL),
	('63f8ca33-81d1-4102-aab8-78e1deda9393', 100000, 4, '2027-03-10', 100000, false, 'Adaọma Okafor', '9752246840', 'Sandbox Bank', 0, '2027-03-10 08:00:00.000003+00', NULL, false, NULL, NULL, 0, NULL),
	('d690d986-1dc1-4aaa-8ee5-a016242b196d', 0, 2, NULL, 0, true, 'Adaọma Okafor', '9983199530', 'Sandbox Bank', 0, '2027-03-11 09:00:00.000001+00', NULL, false, NULL, NULL, 0, NULL),
	('689da7f5-4545-4c6a-92ff-3b3598ca9503', 0, 0, NULL, 0, false, 'Adaọma Okafor', '9430050641', 'Sandbox Bank', 0, NULL, NULL, false, NULL, NULL, 0, NULL),
	('003311a5-780f-4303-a538-a5f7e1012ce4', 0, 0, NULL, 0, false, 'Adaọma Okafor', '9386054297', 'Sandbox Bank', 0, NULL, NULL, false, NULL, NULL, 0, NULL),
	('9a2931a7-bdc9-4468-a9fe-b38416320aa0', 48364000, 35, '2027-03-10', 1635000, false, 'Adaọma Okafor', '9298926779', 'Sandbox Bank', 0, '2027-03-11 09:00:00.000001+00', NULL, false, NULL, NULL, 0, NULL);
SELECT pg_catalog.setval('public.ticket_messages_position_seq', 4, true);
ALTER TABLE ONLY public.agent_sessions
    ADD CONSTRAINT agent_sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.agent_sign_in_tries
    ADD CONSTRAINT agent_sign_in_tries_pkey PRIMARY KEY (email);
ALTER TABLE ONLY public.agents
    ADD CONSTRAINT agents_email_key UNIQUE (email);
ALTER TABLE ONLY public.agents
    ADD CONSTRAINT agents_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.alert_deliveries
    ADD CONSTRAINT alert_deliveries_pkey PRIMARY KEY (alert_id, lane);
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_user_id_position_key UNIQUE (user_id, "position");
ALTER TABLE ONLY public.assistant_links
    ADD CONSTRAINT assistant_links_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.assistant_links
    ADD CONSTRAINT assistant_links_secret_hash_key UNIQUE (secret_hash);
ALTER TABLE ONLY public.audit_log
    ADD CONSTRAINT audit_log_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.banks
    ADD CONSTRAINT banks_pkey PRIMARY KEY (code);
ALTER TABLE ONLY public.beneficiaries
    ADD CONSTRAINT beneficiaries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.beneficiaries
    ADD CONSTRAINT beneficiaries_user_id_bank_code_account_number_key UNIQUE (user_id, bank_code, account_number);
ALTER TABLE ONLY public.bundle_reminder_opt_outs
    ADD CONSTRAINT bundle_reminder_opt_outs_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.bundle_reminders
    ADD CONSTRAINT bundle_reminders_pkey PRIMARY KEY (transaction_id);
ALTER TABLE ONLY public.card_activity
    ADD CONSTRAINT card_activity_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.card_activity
    ADD CONSTRAINT card_activity_repeat_key_key UNIQUE (repeat_key);
ALTER TABLE ONLY public.card_approvals
    ADD CONSTRAINT card_approvals_challenge_id_card_id_key UNIQUE (challenge_id, card_id);
ALTER TABLE ONLY public.card_approvals
    ADD CONSTRAINT card_approvals_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.card_authorisations
    ADD CONSTRAINT card_authorisations_pkey PRIMARY KEY (id, card_id);
ALTER TABLE ONLY public.card_balances
    ADD CONSTRAINT card_balances_pkey PRIMARY KEY (card_id);
ALTER TABLE public.card_billings
    ADD CONSTRAINT card_billings_id_check CHECK ((id IS NOT NULL)) NOT VALID;
ALTER TABLE ONLY public.card_disputes
    ADD CONSTRAINT card_disputes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.card_disputes
    ADD CONSTRAINT card_disputes_transaction_id_key UNIQUE (transaction_id);
ALTER TABLE ONLY public.card_handovers
    ADD CONSTRAINT card_handovers_pkey PRIMARY KEY (card_id, merchant);
ALTER TABLE ONLY public.card_merchants
    ADD CONSTRAINT card_merchants_pkey PRIMARY KEY (user_id, spelling);
ALTER TABLE ONLY public.card_reveals
    ADD CONSTRAINT card_reveals_pkey PRIMARY KEY (card_id);
ALTER TABLE ONLY public.card_spending
    ADD CONSTRAINT card_spending_pkey PRIMARY KEY (card_id, month, merchant_key);
ALTER TABLE ONLY public.cards
    ADD CONSTRAINT cards_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.scheduled_jobs
    ADD CONSTRAINT chores_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.credentials
    ADD CONSTRAINT credentials_pkey PRIMARY KEY (user_id, kind);
ALTER TABLE ONLY public.credit_handovers
    ADD CONSTRAINT credit_handovers_pkey PRIMARY KEY (transaction_id);
ALTER TABLE ONLY public.day_totals
    ADD CONSTRAINT day_totals_pkey PRIMARY KEY (day, account);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_push_token_key UNIQUE (push_token);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_session_id_key UNIQUE (session_id);
ALTER TABLE ONLY public.evening_summaries
    ADD CONSTRAINT evening_summaries_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.favourite_bundles
    ADD CONSTRAINT favourite_bundles_pkey PRIMARY KEY (user_id, product_id);
ALTER TABLE ONLY public.flags
    ADD CONSTRAINT flags_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.floats
    ADD CONSTRAINT floats_pkey PRIMARY KEY (day, partner);
ALTER TABLE ONLY public.idempotency_keys
    ADD CONSTRAINT idempotency_keys_pkey PRIMARY KEY (key_hash);
ALTER TABLE ONLY public.inboxes
    ADD CONSTRAINT inboxes_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.merchant_notes
    ADD CONSTRAINT merchant_notes_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.notices
    ADD CONSTRAINT notices_pkey PRIMARY KEY (partner, id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_pkey PRIMARY KEY (transaction_id);
ALTER TABLE ONLY public.partner_events
    ADD CONSTRAINT partner_events_pkey PRIMARY KEY (type, key);
ALTER TABLE ONLY public.pin_resets
    ADD CONSTRAINT pin_resets_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_code_key UNIQUE (code);
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_windows
    ADD CONSTRAINT rate_windows_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.reconciled_days
    ADD CONSTRAINT reconciled_days_pkey PRIMARY KEY (partner, day);
ALTER TABLE ONLY public.secret_keys
    ADD CONSTRAINT secret_keys_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.security_events
    ADD CONSTRAINT security_events_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.shop_modes
    ADD CONSTRAINT shop_modes_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.sms_challenges
    ADD CONSTRAINT sms_challenges_phone_purpose_key UNIQUE (phone, purpose);
ALTER TABLE ONLY public.sms_challenges
    ADD CONSTRAINT sms_challenges_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.statement_lines
    ADD CONSTRAINT statement_lines_pkey PRIMARY KEY (partner, key);
ALTER TABLE ONLY public.swaps
    ADD CONSTRAINT swaps_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.swaps
    ADD CONSTRAINT swaps_transaction_id_key UNIQUE (transaction_id);
ALTER TABLE ONLY public.swaps
    ADD CONSTRAINT swaps_user_id_reference_key UNIQUE (user_id, reference);
ALTER TABLE ONLY public.ticket_messages
    ADD CONSTRAINT ticket_messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.ticket_messages
    ADD CONSTRAINT ticket_messages_ticket_id_reference_key UNIQUE (ticket_id, reference);
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_user_id_reference_key UNIQUE (user_id, reference);
ALTER TABLE ONLY public.top_up_lists
    ADD CONSTRAINT top_up_lists_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.top_up_lists
    ADD CONSTRAINT top_up_lists_user_id_name_key UNIQUE (user_id, name);
ALTER TABLE ONLY public.top_up_numbers
    ADD CONSTRAINT top_up_numbers_pkey PRIMARY KEY (user_id, phone);
ALTER TABLE ONLY public.top_up_routines
    ADD CONSTRAINT top_up_routines_pkey PRIMARY KEY (id);
ALTER TABLE public.transactions
    ADD CONSTRAINT transactions_amount_kobo_check CHECK (((amount_kobo > 0) OR ((amount_kobo = 0) AND (detail ? 'replacesCardId'::text)))) NOT VALID;
ALTER TABLE ONLY public.transactions
    ADD CONSTRAINT transactions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.transactions
    ADD CONSTRAINT transactions_reference_user_id_key UNIQUE (reference, user_id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE public.wallets
    ADD CONSTRAINT wallets_owe_only_when_empty CHECK (((debt_kobo = 0) OR ((debt_kobo > 0) AND (balance_kobo = 0)))) NOT VALID;
ALTER TABLE ONLY public.wallets
    ADD CONSTRAINT wallets_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.wallets
    ADD CONSTRAINT wallets_virtual_account_number_key UNIQUE (virtual_account_number);
CREATE INDEX alert_deliveries_due ON public.alert_deliveries USING btree (lane, due_at);
CREATE INDEX alerts_by_category ON public.alerts USING btree (user_id, category, "position");
CREATE UNIQUE INDEX alerts_one_per_status ON public.alerts USING btree (transaction_id, status) WHERE (transaction_id IS NOT NULL);
CREATE INDEX assistant_links_by_user ON public.assistant_links USING btree (user_id);
CREATE INDEX audit_log_by_subject ON public.audit_log USING btree (subject, created_at);
CREATE INDEX bundle_reminders_due ON public.bundle_reminders USING btree (due_at);
CREATE INDEX card_activity_feed ON public.card_activity USING btree (card_id, created_at, id);
CREATE INDEX card_approvals_by_age ON public.card_approvals USING btree (expires_at);
CREATE INDEX card_approvals_waiting ON public.card_approvals USING btree (user_id, expires_at) WHERE (status = 'waiting'::text);
CREATE INDEX card_balances_user ON public.card_balances USING btree (user_id);
CREATE UNIQUE INDEX card_billings_by_id ON public.card_billings USING btree (id);
CREATE INDEX card_billings_latest ON public.card_billings USING btree (card_id, charged_at);
CREATE INDEX card_billings_to_check ON public.card_billings USING btree (check_at) WHERE (check_at IS NOT NULL);
CREATE INDEX card_disputes_by_age ON public.card_disputes USING btree (created_at, id);
CREATE INDEX card_disputes_due ON public.card_disputes USING btree (due_at) WHERE (due_at IS NOT NULL);
CREATE INDEX card_disputes_of_user ON public.card_disputes USING btree (user_id, created_at, id);
CREATE INDEX card_holds ON public.card_authorisations USING btree (card_id, created_at) WHERE (held_kobo > 0);
CREATE INDEX card_holds_by_age ON public.card_authorisations USING btree (created_at) WHERE (held_kobo > 0);
CREATE INDEX card_merchants_by_id ON public.card_merchants USING btree (user_id, merchant_id) WHERE (merchant_id IS NOT NULL);
CREATE INDEX card_merchants_latest ON public.card_merchants USING btree (user_id, seen_at);
CREATE INDEX card_plans ON public.card_billings USING btree (card_id, next_due_at) WHERE (next_due_at IS NOT NULL);
CREATE INDEX card_price_guards ON public.card_billings USING btree (card_id) WHERE price_guard;
CREATE INDEX card_trials_to_remind ON public.cards USING btree ((((controls -> 'trial'::text) ->> 'remindAt'::text))) WHERE (((controls -> 'trial'::text) ->> 'remindAt'::text) IS NOT NULL);
CREATE INDEX cards_closing ON public.cards USING btree (id) WHERE closing;
CREATE INDEX cards_to_review ON public.cards USING btree (review_at) WHERE (review_at IS NOT NULL);
CREATE INDEX cards_user ON public.cards USING btree (user_id);
CREATE INDEX devices_ended_session ON public.devices USING btree (ended_session_id) WHERE (ended_session_id IS NOT NULL);
CREATE INDEX devices_user ON public.devices USING btree (user_id);
CREATE INDEX entries_by_day ON public.entries USING brin (created_at) WITH (autosummarize='on');
CREATE INDEX evening_summaries_due ON public.evening_summaries USING btree (due_at);
CREATE INDEX flags_by_subject ON public.flags USING btree (subject, kind);
CREATE UNIQUE INDEX flags_one_open ON public.flags USING btree (subject, kind) WHERE (resolved_at IS NULL);
CREATE INDEX flags_open ON public.flags USING btree (created_at, id) WHERE (resolved_at IS NULL);
CREATE INDEX idempotency_keys_age ON public.idempotency_keys USING btree (created_at);
CREATE INDEX notices_by_day ON public.notices USING brin (received_at) WITH (autosummarize='on');
CREATE INDEX orders_in_line ON public.orders USING btree (((lane ||
CASE
    WHEN (attempts > 0) THEN ':query'::text
    ELSE ''::text
END)), due_at);
CREATE UNIQUE INDEX partner_events_by_alias ON public.partner_events USING btree (type, alias) WHERE (alias IS NOT NULL);
CREATE INDEX partner_events_unlisted ON public.partner_events USING btree (partner, booked_at) WHERE (NOT listed);
CREATE INDEX pin_resets_due ON public.pin_resets USING btree (effective_at);
CREATE INDEX products_on_sale ON public.products USING btree (category, provider) WHERE active;
CREATE INDEX security_events_age ON public.security_events USING btree (created_at);
CREATE INDEX security_events_latest ON public.security_events USING btree (user_id, created_at, id);
CREATE INDEX sent_sms_by_day ON public.sent_sms USING brin (sent_at) WITH (autosummarize='on');
CREATE INDEX sms_challenges_due ON public.sms_challenges USING btree (purpose, due_at) WHERE (due_at IS NOT NULL);
CREATE INDEX swaps_by_reference ON public.swaps USING btree (reference COLLATE "C");
CREATE INDEX swaps_due ON public.swaps USING btree (due_at) WHERE (due_at IS NOT NULL);
CREATE INDEX swaps_history ON public.swaps USING btree (user_id, created_at, id);
CREATE UNIQUE INDEX swaps_one_open ON public.swaps USING btree (user_id) WHERE (due_at IS NOT NULL);
CREATE INDEX swaps_open_by_sender ON public.swaps USING btree (sender_phone) WHERE (due_at IS NOT NULL);
CREATE INDEX tickets_history ON public.tickets USING btree (user_id, created_at, id);
CREATE INDEX tickets_queue ON public.tickets USING btree (status, id);
CREATE INDEX top_up_routines_due ON public.top_up_routines USING btree (due_at) WHERE (due_at IS NOT NULL);
CREATE INDEX top_up_routines_user ON public.top_up_routines USING btree (user_id);
CREATE INDEX transactions_by_day ON public.transactions USING brin (created_at) WITH (autosummarize='on');
CREATE INDEX transactions_by_partner_ref ON public.transactions USING btree (hashtext(lower(partner_ref))) WHERE (partner_ref IS NOT NULL);
CREATE INDEX transactions_by_recipient ON public.transactions USING btree (hashtext(COALESCE((counterparty ->> 'phone'::text), (counterparty ->> 'accountNumber'::text), (counterparty ->> 'meterNumber'::text), (counterparty ->> 'smartcardNumber'::text))), created_at) WHERE ((direction = 'out'::text) AND (status <> 'pending'::text) AND (COALESCE((counterparty ->> 'phone'::text), (counterparty ->> 'accountNumber'::text), (counterparty ->> 'meterNumber'::text), (counterparty ->> 'smartcardNumber'::text)) IS NOT NULL));
CREATE INDEX transactions_by_type ON public.transactions USING btree (user_id, type, created_at, id);
CREATE INDEX transactions_credits_by_amount ON public.transactions USING btree (user_id, amount_kobo, created_at, id) WHERE (type = 'credit'::text);
CREATE INDEX transactions_failed ON public.transactions USING btree (user_id, created_at, id) WHERE (status = ANY (ARRAY['failed'::text, 'reversed'::text]));
CREATE INDEX transactions_failed_by_type ON public.transactions USING btree (user_id, type, created_at, id) WHERE (status = ANY (ARRAY['failed'::text, 'reversed'::text]));
CREATE INDEX transactions_history ON public.transactions USING btree (user_id, created_at, id);
CREATE UNIQUE INDEX transactions_one_reversal ON public.transactions USING btree (parent_id) WHERE (parent_id IS NOT NULL);
CREATE INDEX transactions_pending ON public.transactions USING btree (user_id, created_at, id) WHERE (status = 'pending'::text);
CREATE INDEX users_by_email ON public.users USING btree (email);
CREATE INDEX users_by_name ON public.users USING gin (public.name_words(((first_name || ' '::text) || last_name)));
CREATE INDEX users_closed_phone ON public.users USING btree (phone) WHERE (status = 'closed'::text);
CREATE UNIQUE INDEX users_open_phone ON public.users USING btree (phone) WHERE (status <> 'closed'::text);
CREATE TRIGGER audit_log_append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.audit_log FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_rewriting_audit_log();
CREATE TRIGGER changed AFTER INSERT OR DELETE ON public.assistant_links FOR EACH ROW EXECUTE FUNCTION public.announce_change('user_id');
CREATE TRIGGER changed AFTER INSERT OR DELETE OR UPDATE ON public.beneficiaries FOR EACH ROW EXECUTE FUNCTION public.announce_change('user_id');
CREATE TRIGGER changed AFTER INSERT OR DELETE OR UPDATE ON public.bundle_reminder_opt_outs FOR EACH ROW EXECUTE FUNCTION public.announce_change('user_id');
CREATE TRIGGER changed AFTER INSERT OR UPDATE ON public.card_activity FOR EACH ROW EXECUTE FUNCTION public.announce_card_change();
CREATE TRIGGER changed AFTER UPDATE ON public.card_approvals FOR EACH ROW EXECUTE FUNCTION public.announce_change('user_id');
CREATE TRIGGER changed AFTER UPDATE OF price_guard, allowed, is_unmarked, cadence ON public.card_billings FOR EACH ROW EXECUTE FUNCTION public.announce_card_change();
CREATE TRIGGER changed AFTER INSERT OR UPDATE OF status, refunds ON public.card_disputes FOR EACH ROW EXECUTE FUNCTION public.announce_change('user_id');
CREATE TRIGGER changed AFTER INSERT OR DELETE OR UPDATE ON public.cards FOR EACH ROW EXECUTE FUNCTION public.announce_change('user_id');
CREATE TRIGGER changed AFTER INSERT OR DELETE OR UPDATE ON public.credit_handovers FOR EACH ROW EXECUTE FUNCTION public.announce_change('user_id');
CREATE TRIGGER changed AFTER INSERT OR DELETE OR UPDATE ON public.favourite_bundles FOR EACH ROW EXECUTE FUNCTION public.announce_change('user_id');
CREATE TRIGGER changed AFTER UPDATE OF hide_amounts, sms_from_kobo, low_balance_kobo ON public.inboxes FOR EACH ROW EXECUTE FUNCTION public.announce_change('user_id');
CREATE TRIGGER changed AFTER INSERT OR UPDATE ON public.merchant_notes FOR EACH ROW EXECUTE FUNCTION public.announce_change('user_id');
CREATE TRIGGER changed AFTER INSERT OR DELETE OR UPDATE ON public.pin_resets FOR EACH ROW EXECUTE FUNCTION public.announce_change('user_id');
CREATE TRIGGER changed AFTER INSERT OR UPDATE OF status, received_kobo ON public.swaps FOR EACH ROW EXECUTE FUNCTION public.announce_change('user_id');
CREATE TRIGGER changed AFTER INSERT OR DELETE OR UPDATE ON public.tickets FOR EACH ROW EXECUTE FUNCTION public.announce_change('user_id');
CREATE TRIGGER changed AFTER INSERT OR DELETE OR UPDATE ON public.top_up_lists FOR EACH ROW EXECUTE FUNCTION public.announce_change('user_id');
CREATE TRIGGER changed AFTER INSERT OR DELETE OR UPDATE ON public.top_up_numbers FOR EACH ROW EXECUTE FUNCTION public.announce_change('user_id');
CREATE TRIGGER changed AFTER UPDATE OF status, first_name, last_name, email, phone ON public.users FOR EACH ROW EXECUTE FUNCTION public.announce_change('id');
CREATE TRIGGER devices_session_ended AFTER UPDATE OF session_id ON public.devices FOR EACH ROW WHEN (((old.session_id IS NOT NULL) AND (old.session_id IS DISTINCT FROM new.session_id))) EXECUTE FUNCTION public.announce_session_end();
CREATE TRIGGER ends_assistant_links AFTER UPDATE OF status ON public.users FOR EACH ROW WHEN ((new.status <> 'active'::text)) EXECUTE FUNCTION public.end_assistant_links();
CREATE TRIGGER entries_append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.entries FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_rewriting();
CREATE TRIGGER entries_balanced AFTER INSERT ON public.entries REFERENCING NEW TABLE AS added FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_unbalanced();
ALTER TABLE ONLY public.agent_sessions
    ADD CONSTRAINT agent_sessions_agent_id_fkey FOREIGN KEY (agent_id) REFERENCES public.agents(id);
ALTER TABLE ONLY public.beneficiaries
    ADD CONSTRAINT beneficiaries_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.bundle_reminder_opt_outs
    ADD CONSTRAINT bundle_reminder_opt_outs_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.card_balances
    ADD CONSTRAINT card_balances_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.wallets(user_id);
ALTER TABLE ONLY public.cards
    ADD CONSTRAINT cards_id_fkey FOREIGN KEY (id) REFERENCES public.card_balances(card_id);
ALTER TABLE ONLY public.credentials
    ADD CONSTRAINT credentials_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.favourite_bundles
    ADD CONSTRAINT favourite_bundles_product_id_fkey FOREIGN KEY (product_id) REFERENCES public.products(id);
ALTER TABLE ONLY public.favourite_bundles
    ADD CONSTRAINT favourite_bundles_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.pin_resets
    ADD CONSTRAINT pin_resets_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.swaps
    ADD CONSTRAINT swaps_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.wallets(user_id);
ALTER TABLE ONLY public.ticket_messages
    ADD CONSTRAINT ticket_messages_agent_id_fkey FOREIGN KEY (agent_id) REFERENCES public.agents(id);
ALTER TABLE ONLY public.ticket_messages
    ADD CONSTRAINT ticket_messages_ticket_id_fkey FOREIGN KEY (ticket_id) REFERENCES public.tickets(id);
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.top_up_lists
    ADD CONSTRAINT top_up_lists_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.top_up_routines
    ADD CONSTRAINT top_up_routines_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.wallets
    ADD CONSTRAINT wallets_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
