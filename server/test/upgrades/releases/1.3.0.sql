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
	('01a303f0-0093-7760-8dbd-0edf0f85675a', '01a303f0-0015-7072-9970-2cff55b138dd', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', false);
INSERT INTO public.agent_sign_in_tries VALUES
	('agent1@example.com', 1, '2027-03-11 09:15:00+00', NULL);
INSERT INTO public.agents VALUES
	('01a303f0-0015-7072-9970-2cff55b138dd', 'agent1@example.com', 'Ngozi', '40be23ea$argon2id$v=19$m=19456,t=2,p=1$P2xEqKu+JoK3FYELwfuS4A$/8TWbC6Y4W08XmotVFPVuN6diIIYZ6JqsvPWNg1Du5k', NULL, '2027-03-11 09:00:00+00', '40be23ea.RqGIGKsi3dwoYKk_3TPnxK63O9mppAISnATfEw09vLrYxc98rLCnEBnrqGbyddMCJ64UYA43A5fIDxRXbfQ', 60158520, 0, NULL);
INSERT INTO public.alert_deliveries VALUES
	('01a303f0-03a2-7114-a045-1dc8b04c7d25', '2027-03-11 09:00:02+00', 1, 'sms', 'no_token', 'NGN1,000 from "NGOZI KEHINDE TARI" is in your wallet. Bal NGN483,640. Ref 3d74a08a-04ff-406d-934a-4affb8ccff99', NULL);
INSERT INTO public.alerts VALUES
	('01a303ef-f664-729a-b0ae-77a02d423017', '368afed0-648d-4b76-af1e-51a5112f58c3', 1, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303ef-f646-75f6-8c23-73b9591fc925', false, 'successful', 'money_in', 'Money in', '₦500,000 from “NGOZI KEHINDE TARI” is in your wallet. Balance ₦500,000.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-f68a-77c0-86f8-f9437578973b', '368afed0-648d-4b76-af1e-51a5112f58c3', 2, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-81b5-86152fb43fbb', false, 'successful', 'money_out', 'Airtime sent', '₦1,000 MTN airtime to 0803 100 0001 was delivered. Balance ₦499,000.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-f6d6-7526-9a3a-9d9773678133', '368afed0-648d-4b76-af1e-51a5112f58c3', 3, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-b860-78a0ec078b12', false, 'successful', 'money_out', 'Transfer sent', '₦1,000 transfer to “FOLASADE EFE DANJUMA” was successful. Fee ₦10. Balance ₦497,990.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-f728-7782-825b-028979df07b3', '368afed0-648d-4b76-af1e-51a5112f58c3', 4, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-94f9-627628ae68f4', false, 'successful', 'money_out', 'TV subscription paid', '₦1,900 TV payment for “HAUWA UCHE DANJUMA” was successful. Balance ₦496,090.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-f763-759b-8387-9c36431a1e71', '368afed0-648d-4b76-af1e-51a5112f58c3', 5, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-9635-36c5ce5714a1', false, 'successful', 'money_out', 'Data sent', '₦450 MTN data to 0803 100 0001 was delivered. Balance ₦495,640.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-f7b7-7588-a5d8-a89c29b26de0', '368afed0-648d-4b76-af1e-51a5112f58c3', 6, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-813f-f125c06ea1ac', false, 'successful', 'money_out', 'Gift card ready', '₦1,000 gift card for “Jumia” is ready. The code is on the receipt. Balance ₦494,640.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-f7dc-745c-aa55-3a94d557fc66', '368afed0-648d-4b76-af1e-51a5112f58c3', 7, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-b528-e47d73d7a2b3', false, 'successful', 'money_out', 'Electricity paid', '₦1,000 electricity for meter 04123456789 was successful. Your token is on the receipt. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-f813-7233-bc4d-5633d89ebdfd', '368afed0-648d-4b76-af1e-51a5112f58c3', 8, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-b46c-45b03682ce2c', false, 'reversed', 'money_out', 'Airtime failed', '₦1,000 MTN airtime to 0803 100 0001 failed. ₦1,000 is back in your wallet. The provider declined it. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-f852-720a-8e80-39096bfce921', '368afed0-648d-4b76-af1e-51a5112f58c3', 9, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-a3b1-6092aa48bdfa', false, 'reversed', 'money_out', 'Transfer failed', '₦1,000 transfer to “FOLASADE EFE DANJUMA” failed. ₦1,010 is back in your wallet. The provider declined it. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-f881-723f-af45-9138f4fc5b7a', '368afed0-648d-4b76-af1e-51a5112f58c3', 10, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-ba0f-3a790c26d300', false, 'reversed', 'money_out', 'Airtime failed', '₦1,000 MTN airtime to 0803 100 0001 failed. ₦1,000 is back in your wallet. We could not complete it. The fault is ours. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-f8f5-75cd-b258-3c2b80705232', '368afed0-648d-4b76-af1e-51a5112f58c3', 11, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-a25e-0f3d1e972308', false, 'successful', 'money_out', 'Card created', '₦5,000 funding of your new card ending 3065 was successful. Fee ₦1,000. Wallet balance ₦486,640.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-f92c-71cd-b8bd-d00b421c72da', '368afed0-648d-4b76-af1e-51a5112f58c3', 12, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-b5bd-3b007c7d60a6', false, 'successful', 'money_out', 'Card funded', '₦1,000 funding of your card ending 3065 was successful. Wallet balance ₦485,640.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-f954-7364-aa01-76062227888b', '368afed0-648d-4b76-af1e-51a5112f58c3', 13, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card purchase approved', '₦1,000.00 is on hold for “Films”. Virtual card •••• 3065 has ₦5,000.00 left.', '{"to": "card", "cardId": "368afed0-648d-8b76-a25e-0f3d1e972308"}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-f97b-7320-8a33-bf23986a657f', '368afed0-648d-4b76-af1e-51a5112f58c3', 14, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303ef-f966-74c1-a08f-dac4c78bd779', false, 'successful', 'card', 'Card charged', '₦1,000 card purchase at “Films” was successful. Card 3065 balance ₦5,000.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-f9a7-75fd-a978-748984d5fc9d', '368afed0-648d-4b76-af1e-51a5112f58c3', 16, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card purchase approved', '₦700.00 is on hold for “Books”. Virtual card •••• 3065 has ₦4,400.00 left.', '{"to": "card", "cardId": "368afed0-648d-8b76-a25e-0f3d1e972308"}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-f9db-777c-83e2-64c8a51c438a', '368afed0-648d-4b76-af1e-51a5112f58c3', 18, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303ef-f9d4-7464-b3e5-137adebab1a8', false, 'successful', 'money_in', 'Money back from your card', '₦200 from your card ending 3065 is in your wallet. Wallet balance ₦485,840.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-fa45-7407-bd17-bb758a21812c', '368afed0-648d-4b76-af1e-51a5112f58c3', 20, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-ab54-bcb21a78a1aa', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 2172 was successful. Fee ₦1,000. Wallet balance ₦481,840.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-ff22-7238-ae60-6b3db3ed10a4', '65ab5b1d-1726-48d5-98f2-de0c262d53fa', 3, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303ef-ff1d-7461-973f-e8f9434b2cf8', false, 'successful', 'money_out', 'Money taken back', '₦1,000 from “IBRAHIM IFEOMA BALOGUN” was taken back. It was credited in error. You owe ₦100.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-f999-7310-bf31-f4f52dbf5b03', '368afed0-648d-4b76-af1e-51a5112f58c3', 15, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303ef-f98e-732f-b020-6afc10a1dec2', false, 'successful', 'card', 'Card refunded', '₦100 card refund from “Films” has arrived. Card 3065 balance ₦5,100.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-f9ba-740e-9f49-03f2e3dc52c3', '368afed0-648d-4b76-af1e-51a5112f58c3', 17, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card declined', '₦85,600 short: add it. ₦90,000.00 at “Phones” on Virtual card •••• 3065. Declines are free.', '{"to": "fund_card", "cardId": "368afed0-648d-8b76-a25e-0f3d1e972308", "amountKobo": 8560000, "targetKobo": 9000000}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-f9fb-7695-b131-82e3b3463636', '368afed0-648d-4b76-af1e-51a5112f58c3', 19, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-b630-55548d70fee7', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 2489 was successful. Fee ₦1,000. Wallet balance ₦483,840.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-fa7c-705e-97ad-161f3d93b96f', '368afed0-648d-4b76-af1e-51a5112f58c3', 21, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303ef-fa79-7034-87ad-d23039b0b71a', false, 'successful', 'money_in', 'Money back from your card', '₦1,000 from your card ending 2172 is in your wallet. Wallet balance ₦482,840.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-fa7d-761a-973f-64d558d4d85a', '368afed0-648d-4b76-af1e-51a5112f58c3', 22, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card terminated', 'Virtual card •••• 2172 can no longer be used. Any later refund goes to your wallet.', '{"to": "card", "cardId": "368afed0-648d-8b76-ab54-bcb21a78a1aa"}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-fadf-738b-9ca4-d15fae8c3604', '869f3d11-8222-462f-9246-b09fe5e7aec2', 1, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303ef-fadb-7601-9598-6706cb966d86', false, 'successful', 'money_in', 'Money in', '₦3,000 from “ADAEZE KEHINDE NWOSU” is in your wallet. Balance ₦3,000.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-fb0d-7586-8793-fcd2e40493e4', '869f3d11-8222-462f-9246-b09fe5e7aec2', 2, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '869f3d11-8222-862f-bdb9-ed85db903810', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 2893 was successful. Fee ₦1,000. Wallet balance ₦1,000.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-fb59-74d2-b432-fc5f2920c520', '869f3d11-8222-462f-9246-b09fe5e7aec2', 3, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303ef-fb44-7233-9227-6df0a4a38696', false, 'successful', 'card', 'Card charged', '₦1,500 card purchase at “Taxi” was successful. Card 2893 owes ₦500.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-fb5f-72ce-b679-779523ad9050', '869f3d11-8222-462f-9246-b09fe5e7aec2', 4, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card owes money', 'Virtual card •••• 2893 was charged more than it had. Add ₦500 to use your cards again. Your wallet was not touched.', '{"to": "fund_card", "cardId": "869f3d11-8222-862f-bdb9-ed85db903810", "amountKobo": 50000, "targetKobo": 0}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-fb6f-775d-9971-be6cbcb5b1f3', '869f3d11-8222-462f-9246-b09fe5e7aec2', 5, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'security', 'Account locked', 'Your wallet can receive money but cannot spend it. Contact support.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-fbc2-72d9-989f-d953816e5eae', '4993b514-3a46-4728-b6ae-eb282aeb26da', 1, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303ef-fbbe-7554-a050-ac3bedfa9802', false, 'successful', 'money_in', 'Money in', '₦500,000 from “NGOZI UCHE TARI” is in your wallet. Balance ₦500,000.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-fbe8-73a5-a36e-54a496db0dff', '4993b514-3a46-4728-b6ae-eb282aeb26da', 2, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '4993b514-3a46-8728-9be3-7d4be9512944', false, 'successful', 'money_out', 'Card created', '₦5,000 funding of your new card ending 5779 was successful. Fee ₦1,000. Wallet balance ₦494,000.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-fc06-7321-b491-1fe7e3ef31ec', '4993b514-3a46-4728-b6ae-eb282aeb26da', 3, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Is this you?', '“Shop” wants to take ₦1,000.00 from Virtual card •••• 5779. Answer in the app.', '{"to": "card_approval", "approvalId": "01a303ef-fc02-73af-ae22-9556dc14f07e"}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-fc20-72d0-9363-255187d541dc', '4993b514-3a46-4728-b6ae-eb282aeb26da', 4, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303ef-fc14-7657-8b7f-c0b0160f0160', false, 'successful', 'card', 'Card charged', '₦1 card purchase at “Films” was successful. Card 5779 balance ₦4,999.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-fc4e-71e0-885d-f96832bbce79', '4993b514-3a46-4728-b6ae-eb282aeb26da', 5, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card declined', 'Costs more than last time: review the new price. ₦1,000.00 at “Films” on Virtual card •••• 5779. Declines are free.', '{"to": "subscription", "subscriptionId": "01a303ef-fc23-717e-aee5-62db0bf1d768"}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-fc83-7634-a9f1-cb0b782c89cc', '4993b514-3a46-4728-b6ae-eb282aeb26da', 6, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '4993b514-3a46-8728-986e-ad9778964c84', false, 'successful', 'money_out', 'Card created', '₦5,000 funding of your new card ending 6121 was successful. Fee ₦1,000. Wallet balance ₦488,000.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-fcb3-761e-bfb3-0854618a23f3', '4993b514-3a46-4728-b6ae-eb282aeb26da', 7, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card checked', '“Songs” checked that Virtual card •••• 6121 works. Nothing was taken. If that was not you, freeze it.', '{"to": "card", "cardId": "4993b514-3a46-8728-986e-ad9778964c84"}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-fcc0-775f-b532-948c0e9d49ce', '4993b514-3a46-4728-b6ae-eb282aeb26da', 8, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card purchase approved', '₦1,000.00 is on hold for “Songs”. Virtual card •••• 6121 has ₦4,000.00 left.', '{"to": "card", "cardId": "4993b514-3a46-8728-986e-ad9778964c84"}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-fcfc-7736-b000-375b70de1273', '4993b514-3a46-4728-b6ae-eb282aeb26da', 10, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Dispute with the issuer', '₦1,000.00 at “Songs”. The card''s issuer is taking it up with the merchant. A decision can take 90 days, and the money returns only if you win.', '{"to": "dispute", "disputeId": "01a303ef-fce9-7179-b67c-4250f8643289"}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-ff30-7039-aefe-f5cdec660233', '65ab5b1d-1726-48d5-98f2-de0c262d53fa', 4, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303ef-ff2c-704b-a895-569cdccb5437', false, 'successful', 'money_in', 'Money in', '₦0.01 from “Bank transfer” is in your wallet. ₦0.01 of it paid what you owed. You owe ₦99.99.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f0-0101-77cd-af31-37fd4fc9f637', '368afed0-648d-4b76-af1e-51a5112f58c3', 27, '2027-03-11 09:00:00+00', NULL, NULL, NULL, NULL, false, NULL, 'support', 'Support replied', 'Open your ticket to read the reply.', '{"to": "ticket", "ticketId": "01a303f0-00d8-7479-99a6-52528663d05f"}', 'no_token', NULL, NULL, NULL, NULL),
	('01a303ef-fcd4-708d-a4be-90e6c86cdbae', '4993b514-3a46-4728-b6ae-eb282aeb26da', 9, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303ef-fcca-75bd-90cc-2000175c93b7', false, 'successful', 'card', 'Card charged', '₦1,000 card purchase at “Songs” was successful. Card 6121 balance ₦4,000.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-fda1-7601-84de-e38c5ee4931f', '368afed0-648d-4b76-af1e-51a5112f58c3', 23, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303ef-fd9d-7488-8c6c-abfaa262711b', false, 'successful', 'money_in', 'Money in', '₦1,000 from “Money Transfer support” is in your wallet. Balance ₦483,840.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-fdc5-75d1-9673-c527559a14a0', '368afed0-648d-4b76-af1e-51a5112f58c3', 24, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303ef-fdb3-749b-9b1e-68a4f593dfcc', false, 'successful', 'money_in', 'Airtime swapped', '₦800 for airtime swapped from 0803 100 0001 is in your wallet. Balance ₦484,640.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-ff4c-74ef-987f-a6f34ad34703', '368afed0-648d-4b76-af1e-51a5112f58c3', 26, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-b86e-146e3b6f6072', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 9007 was successful. Fee ₦1,000. Wallet balance ₦482,640.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f0-0385-770b-9aab-652ab4f4abf3', '368afed0-648d-4b76-af1e-51a5112f58c3', 28, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', NULL, false, NULL, 'security', 'Assistant’s link made', 'It shows the money you receive, until the end of 17 Mar 2027. If this was not you, revoke it and change your PINs.', '{"to": "assistant_links"}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-fd30-74b2-b970-ff0744c91b91', '4993b514-3a46-4728-b6ae-eb282aeb26da', 11, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '4993b514-3a46-8728-b9c0-7722707e6708', false, 'successful', 'money_out', 'Card replaced', 'Your new card ending 5435 is ready. It has the money, name and controls of the old one. Give subscriptions its number. Wallet balance ₦488,000.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-fe0d-7333-9856-db53391e7664', '368afed0-648d-4b76-af1e-51a5112f58c3', 25, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303ef-fdf4-74c2-81d8-c3bce050d587', false, 'failed', 'money_in', 'Airtime swap rejected', 'Your swap of ₦1,000.00 MTN airtime was not paid. The line is barred.', '{"to": "swap", "swapId": "01a303ef-fdf4-74c2-81d8-c3bce050d587"}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-fedd-77d5-88bc-df9b316b2d2a', '65ab5b1d-1726-48d5-98f2-de0c262d53fa', 1, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a303ef-feda-7461-b150-9334ab6b3bf1', false, 'successful', 'money_in', 'Money in', '₦1,000 from “IBRAHIM IFEOMA BALOGUN” is in your wallet. Balance ₦1,000.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303ef-feeb-7683-b96c-f6ec41152fc1', '65ab5b1d-1726-48d5-98f2-de0c262d53fa', 2, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '65ab5b1d-1726-88d5-a343-395a20159b98', false, 'successful', 'money_out', 'Airtime sent', '₦100 MTN airtime to 0803 100 0005 was delivered. Balance ₦900.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f0-01aa-71aa-beda-a39f79a49d76', 'c449b8a0-fbde-44f5-bf3a-dacc0ddbd357', 1, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', NULL, false, NULL, 'security', 'Your wallet is closed', 'Do not send money to its account number. If this was not you, contact support.', NULL, 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f0-01c0-707f-ab5c-744c427e2173', 'c449b8a0-fbde-44f5-bf3a-dacc0ddbd357', 2, '2027-03-11 09:00:00+00', NULL, NULL, NULL, '01a303f0-01b4-7010-8484-073d3412bbb5', false, 'successful', 'money_in', 'Money in', '₦1,000 from “IBRAHIM OLUWASEUN NWOSU” is in your wallet. Balance ₦0.', NULL, 'no_token', NULL, NULL, NULL, NULL),
	('01a303f0-035c-718b-811c-13d52ae1a890', 'f4c008aa-158f-4e71-bad4-7292a7cb2d77', 1, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', NULL, false, NULL, 'security', 'PIN reset requested', 'Both PINs change on 12 Mar 2027, 10:00 am. Not you? Cancel it in the app or freeze the wallet, then change your password.', '{"to": "settings"}', 'no_token', 'sent', 'no_token', NULL, NULL),
	('01a303f0-03a2-7114-a045-1dc8b04c7d25', '368afed0-648d-4b76-af1e-51a5112f58c3', 29, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', '01a303f0-0399-7064-a038-2eeb6775e678', false, 'successful', 'money_in', 'Money in', '₦1,000 from “NGOZI KEHINDE TARI” is in your wallet. Balance ₦483,640.', NULL, 'no_token', 'retrying', 'no_token', NULL, NULL);
INSERT INTO public.assistant_links VALUES
	('01a303f0-0384-71e8-a4e1-bd88572b6204', '368afed0-648d-4b76-af1e-51a5112f58c3', 'd1e41c20-1586-4dde-a276-16d2580bbd42', '0H8iQUAS0tz0htF3rXxY3xKuf5VAijzBtsRFOtt_p6M', 'Chidi', '2027-03-11 09:00:00+00', '2027-03-17 23:00:00+00', NULL);
INSERT INTO public.audit_log VALUES
	('01a303ef-fb6e-7484-90fc-b23f8ba32836', '2027-03-10 08:00:00+00', 'operator:test', 'user.lock', '869f3d11-8222-462f-9246-b09fe5e7aec2', '{"reason": "A sample."}'),
	('01a303ef-fda3-77a6-8cd3-13acc84ae023', '2027-03-10 08:00:00+00', 'operator:test', 'flag.assign', '01a303ef-fd98-776b-b770-eaa9167c0f44', '{"reason": "A sample.", "resolution": "₦1,000.00 went to +2348031000001."}'),
	('01a303ef-ff18-70a7-afdb-df6b9a3fa718', '2027-03-10 08:00:00+00', 'operator:test', 'flag.open', '01a303ef-ff17-7141-98d5-d56bc7eb9ab9', '{"reason": "A sample.", "transactionId": "01a303ef-feda-7461-b150-9334ab6b3bf1"}'),
	('01a303ef-ff24-778e-94e2-d3869f759cb1', '2027-03-10 08:00:00+00', 'operator:test', 'flag.recover', '01a303ef-ff17-7141-98d5-d56bc7eb9ab9', '{"reason": "A sample.", "resolution": "₦1,000.00 is taken back. The wallet lacked ₦100.00 of it, which the user now owes."}'),
	('01a303f0-001f-7731-8e94-6e6ba062cd7c', '2027-03-11 09:00:00+00', 'operator:test', 'agent.create', 'agent1@example.com', '{}'),
	('01a303f0-00bd-71c6-9ee4-79efe086ef2e', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'agent.enrol', 'agent1@example.com', '{}'),
	('01a303f0-00bd-71c6-9ee4-7ed3752333b4', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'agent.sign_in', 'agent1@example.com', '{}'),
	('01a303f0-00e0-75f4-b486-0ff1e53490e2', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.view', '01a303f0-00d8-7479-99a6-52528663d05f', '{}'),
	('01a303f0-0100-76dd-bb25-4f0b8994cdd9', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.reply', '01a303f0-00d8-7479-99a6-52528663d05f', '{}'),
	('01a303f0-0113-7032-90be-7f31023a0549', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.view', '01a303f0-0109-71bd-bc8d-c0473a02f36a', '{}'),
	('01a303f0-011f-758c-8b67-1e87f00f28c8', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.resolve', '01a303f0-0109-71bd-bc8d-c0473a02f36a', '{}');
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
	('01a303ef-fd66-755f-9ea7-0e8de5af0f0d', '368afed0-648d-4b76-af1e-51a5112f58c3', '000013', 'Guaranty Trust Bank', '0123456789', 'FOLASADE EFE DANJUMA', '2027-03-10 08:00:00+00');
INSERT INTO public.bundle_reminder_opt_outs VALUES
	('f4c008aa-158f-4e71-bad4-7292a7cb2d77');
INSERT INTO public.bundle_reminder_progress VALUES
	('2027-03-11 08:50:00+00');
INSERT INTO public.bundle_reminders VALUES
	('368afed0-648d-8b76-9635-36c5ce5714a1', '2027-04-08 08:00:00+00');
INSERT INTO public.card_activity VALUES
	('01a303ef-f8f0-7253-b1ca-aa900a9ad4d3', '368afed0-648d-8b76-a25e-0f3d1e972308', 'funding', 500000, NULL, '368afed0-648d-8b76-a25e-0f3d1e972308', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303ef-f929-75a4-9a8d-e4beac5ec45f', '368afed0-648d-8b76-a25e-0f3d1e972308', 'funding', 100000, NULL, '368afed0-648d-8b76-b5bd-3b007c7d60a6', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303ef-f97a-741c-afae-444eaca238d2', '368afed0-648d-8b76-a25e-0f3d1e972308', 'purchase', 100000, 'Films', '01a303ef-f966-74c1-a08f-dac4c78bd779', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303ef-f998-72fc-8398-8457c143625c', '368afed0-648d-8b76-a25e-0f3d1e972308', 'refund', 10000, 'Films', '01a303ef-f98e-732f-b020-6afc10a1dec2', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303ef-f9b8-750a-b305-04d444200f83', '368afed0-648d-8b76-a25e-0f3d1e972308', 'decline', 9000000, 'Phones', NULL, '{"reason": "insufficient_funds", "gapKobo": 8560000, "merchant": "Phones", "amountKobo": 9000000}', 1, '368afed0-648d-8b76-a25e-0f3d1e972308/4/2027-03-10/insufficient_funds/9000000/phones', '2027-03-10 08:00:00+00'),
	('01a303ef-f9d9-7393-8847-a2f817812ca8', '368afed0-648d-8b76-a25e-0f3d1e972308', 'return', 20000, NULL, '01a303ef-f9d4-7464-b3e5-137adebab1a8', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303ef-f9f9-77c4-add7-5b332d7ff37b', '368afed0-648d-8b76-b630-55548d70fee7', 'funding', 100000, NULL, '368afed0-648d-8b76-b630-55548d70fee7', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303ef-fa42-72d4-9b02-a420a8c9ca07', '368afed0-648d-8b76-ab54-bcb21a78a1aa', 'funding', 100000, NULL, '368afed0-648d-8b76-ab54-bcb21a78a1aa', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303ef-fa7b-773b-a004-28504235f2f3', '368afed0-648d-8b76-ab54-bcb21a78a1aa', 'return', 100000, NULL, '01a303ef-fa79-7034-87ad-d23039b0b71a', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303ef-fb0a-7740-b3a8-8e9d7907675d', '869f3d11-8222-862f-bdb9-ed85db903810', 'funding', 100000, NULL, '869f3d11-8222-862f-bdb9-ed85db903810', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303ef-fb57-7782-b0bd-a027f6425b79', '869f3d11-8222-862f-bdb9-ed85db903810', 'purchase', 150000, 'Taxi', '01a303ef-fb44-7233-9227-6df0a4a38696', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303ef-fbe5-70f7-8aed-cb5164bf4c28', '4993b514-3a46-8728-9be3-7d4be9512944', 'funding', 500000, NULL, '4993b514-3a46-8728-9be3-7d4be9512944', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303ef-fc1f-7724-8509-36502d0941a5', '4993b514-3a46-8728-9be3-7d4be9512944', 'purchase', 100, 'Films', '01a303ef-fc14-7657-8b7f-c0b0160f0160', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303ef-fc4d-73f9-af72-5e5ddc1159f8', '4993b514-3a46-8728-9be3-7d4be9512944', 'decline', 100000, 'Films', NULL, '{"reason": "price_rise", "merchant": "Films", "amountKobo": 100000, "subscriptionId": "01a303ef-fc23-717e-aee5-62db0bf1d768"}', 1, '4993b514-3a46-8728-9be3-7d4be9512944/2/2027-03-10/price_rise/100000/films', '2027-03-10 08:00:00+00'),
	('01a303ef-fc80-71ce-8a0b-13ed9d28c903', '4993b514-3a46-8728-986e-ad9778964c84', 'funding', 500000, NULL, '4993b514-3a46-8728-986e-ad9778964c84', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303ef-fcb2-74c1-82c9-eedad145ad55', '4993b514-3a46-8728-986e-ad9778964c84', 'check', 0, 'Songs', NULL, NULL, 1, '4993b514-3a46-8728-986e-ad9778964c84/2/2027-03-10//0/songs', '2027-03-10 08:00:00+00'),
	('01a303ef-fcd3-708e-bad5-55baccd7a655', '4993b514-3a46-8728-986e-ad9778964c84', 'purchase', 100000, 'Songs', '01a303ef-fcca-75bd-90cc-2000175c93b7', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303ef-fd2b-7410-b6f2-9bd51cf7fa8c', '4993b514-3a46-8728-986e-ad9778964c84', 'moved_out', 400000, NULL, NULL, NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303ef-fd2c-70a2-8031-533904f3f9dc', '4993b514-3a46-8728-b9c0-7722707e6708', 'moved_in', 400000, NULL, NULL, NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a303ef-ff49-76b4-ae38-948d534b4603', '368afed0-648d-8b76-b86e-146e3b6f6072', 'funding', 100000, NULL, '368afed0-648d-8b76-b86e-146e3b6f6072', NULL, 1, NULL, '2027-03-10 08:00:00+00');
INSERT INTO public.card_approvals VALUES
	('01a303ef-fc02-73af-ae22-9556dc14f07e', '4993b514-3a46-4728-b6ae-eb282aeb26da', '4993b514-3a46-8728-9be3-7d4be9512944', '015bcb22-c8f8-40aa-8606-cecc042a3345', 'Shop', 100000, NULL, '40be23ea.vCiMoKquPtHeTDm--ttLkInrBbUxlgxONZ1fu1HCDqRmqoJt', 'waiting', false, '2027-03-10 08:15:00+00');
INSERT INTO public.card_authorisations VALUES
	('368afed0-648d-8b76-a25e-0f3d1e972308', 'AUTH-65af85ba-041a-460d-9d9f-a48e2395b612', 'Films', 100000, 0, 100000, NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('368afed0-648d-8b76-a25e-0f3d1e972308', 'AUTH-b088c125-72ce-4b1b-a324-c8c587891024', 'Books', 70000, 70000, 0, NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('368afed0-648d-8b76-a25e-0f3d1e972308', 'AUTH-ba62f162-b7ef-4595-8456-42543c4c4d4b', 'Phones', 9000000, 0, 0, 'insufficient_funds', '2027-03-10 08:00:00+00', NULL, NULL),
	('869f3d11-8222-862f-bdb9-ed85db903810', 'unauthorised/CLR-30869358-ade2-4f09-afa8-7f452b7ceaca', 'Taxi', 0, 0, 150000, 'too_late', '2027-03-10 08:00:00+00', NULL, NULL),
	('4993b514-3a46-8728-9be3-7d4be9512944', 'unauthorised/1a3422bc-d1a4-4667-858f-5df1eb140d12', 'Films', 0, 0, 100, 'too_late', '2027-03-10 08:00:00+00', NULL, NULL),
	('4993b514-3a46-8728-9be3-7d4be9512944', 'ab4a8f90-2304-4aac-9738-41cbbad86d05', 'Films', 100000, 0, 0, 'price_rise', '2027-03-10 08:00:00+00', NULL, NULL),
	('4993b514-3a46-8728-986e-ad9778964c84', 'AUTH-8d2d6b83-e7bf-45b6-aef9-e433fc6323a2', 'Songs', 0, 0, 0, NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('4993b514-3a46-8728-986e-ad9778964c84', 'AUTH-ad5d8f29-078c-4913-a1b4-2dc192fa0ebb', 'Songs', 100000, 0, 100000, NULL, '2027-03-10 08:00:00+00', NULL, NULL);
INSERT INTO public.card_balances VALUES
	('368afed0-648d-8b76-a25e-0f3d1e972308', '368afed0-648d-4b76-af1e-51a5112f58c3', 420000, 70000),
	('368afed0-648d-8b76-b630-55548d70fee7', '368afed0-648d-4b76-af1e-51a5112f58c3', 100000, 0),
	('368afed0-648d-8b76-ab54-bcb21a78a1aa', '368afed0-648d-4b76-af1e-51a5112f58c3', 0, 0),
	('869f3d11-8222-862f-bdb9-ed85db903810', '869f3d11-8222-462f-9246-b09fe5e7aec2', -50000, 0),
	('4993b514-3a46-8728-9be3-7d4be9512944', '4993b514-3a46-4728-b6ae-eb282aeb26da', 499900, 0),
	('4993b514-3a46-8728-986e-ad9778964c84', '4993b514-3a46-4728-b6ae-eb282aeb26da', 0, 0),
	('4993b514-3a46-8728-b9c0-7722707e6708', '4993b514-3a46-4728-b6ae-eb282aeb26da', 400000, 0),
	('368afed0-648d-8b76-b86e-146e3b6f6072', '368afed0-648d-4b76-af1e-51a5112f58c3', 100000, 0);
INSERT INTO public.card_billings VALUES
	('368afed0-648d-8b76-a25e-0f3d1e972308', 'Films', 100000, '2027-03-10 08:00:00+00', 'monthly', '2027-04-10 08:00:00+00', '2027-04-07 08:00:00+00', '01a303ef-f97f-778a-bf01-cabb912a0aac', NULL, NULL, true, 10, false, false, NULL, false, NULL, NULL),
	('869f3d11-8222-862f-bdb9-ed85db903810', 'Taxi', 150000, '2027-03-10 08:00:00+00', NULL, NULL, NULL, '01a303ef-fb5c-76a2-880c-c61666d5e5ef', NULL, NULL, false, 10, false, false, NULL, false, NULL, NULL),
	('4993b514-3a46-8728-9be3-7d4be9512944', 'Films', 100, '2027-03-10 08:00:00+00', 'monthly', '2027-04-10 08:00:00+00', '2027-04-07 08:00:00+00', '01a303ef-fc23-717e-aee5-62db0bf1d768', NULL, NULL, true, 10, false, false, NULL, true, '{"original": null, "amountKobo": 100000}', NULL),
	('4993b514-3a46-8728-b9c0-7722707e6708', 'Songs', 100000, '2027-03-10 08:00:00+00', 'monthly', '2027-04-10 08:00:00+00', '2027-04-07 08:00:00+00', '01a303ef-fcd7-73f4-a68a-b153f9af18da', NULL, NULL, true, 10, false, false, NULL, false, NULL, NULL);
INSERT INTO public.card_disputes VALUES
	('01a303ef-fce9-7179-b67c-4250f8643289', '4993b514-3a46-4728-b6ae-eb282aeb26da', '4993b514-3a46-8728-986e-ad9778964c84', '01a303ef-fcca-75bd-90cc-2000175c93b7', 'CLR-c5474e3a-1dea-40b8-b85b-50b6179bfb0a', 'Songs', 100000, 'fraudulent', 'Not mine.', 'submitted', NULL, '{}', 0, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '2027-03-12 09:00:00+00');
INSERT INTO public.card_handovers VALUES
	('4993b514-3a46-8728-b9c0-7722707e6708', 'Songs', NULL);
INSERT INTO public.card_merchants VALUES
	('368afed0-648d-4b76-af1e-51a5112f58c3', 'ecdccd8e6fa5c89af9129967b46a3ab8', 'Films', NULL, NULL, '2027-03-10 08:00:00+00'),
	('368afed0-648d-4b76-af1e-51a5112f58c3', '4039607f4d14c68de03c2b85d208ac1d', 'Books', NULL, NULL, '2027-03-10 08:00:00+00'),
	('368afed0-648d-4b76-af1e-51a5112f58c3', '37671ee3c236f25277707eacd2a824e5', 'Phones', NULL, NULL, '2027-03-10 08:00:00+00'),
	('869f3d11-8222-462f-9246-b09fe5e7aec2', 'f741ded3fb27d122a6abd24ecef0ca92', 'Taxi', NULL, NULL, '2027-03-10 08:00:00+00'),
	('4993b514-3a46-4728-b6ae-eb282aeb26da', 'ecdccd8e6fa5c89af9129967b46a3ab8', 'Films', NULL, NULL, '2027-03-10 08:00:00+00'),
	('4993b514-3a46-4728-b6ae-eb282aeb26da', '87a425e96bbbbeff87c06dd25ed0f896', 'Songs', NULL, NULL, '2027-03-10 08:00:00+00');
INSERT INTO public.card_reveals VALUES
	('368afed0-648d-8b76-a25e-0f3d1e972308', '6bb4c021-059d-43ac-81d2-8a2ed0044489', '2027-03-10 08:00:00+00'),
	('368afed0-648d-8b76-b630-55548d70fee7', '6bb4c021-059d-43ac-81d2-8a2ed0044489', '2027-03-10 08:00:00+00'),
	('368afed0-648d-8b76-ab54-bcb21a78a1aa', '6bb4c021-059d-43ac-81d2-8a2ed0044489', '2027-03-10 08:00:00+00'),
	('869f3d11-8222-862f-bdb9-ed85db903810', '3b9cbe95-ed95-47bf-bd4e-d64999048239', '2027-03-10 08:00:00+00'),
	('4993b514-3a46-8728-986e-ad9778964c84', 'b05d24ca-b4c0-4f17-a77f-4c46937d2ab1', '2027-03-10 08:00:00+00'),
	('4993b514-3a46-8728-b9c0-7722707e6708', 'b05d24ca-b4c0-4f17-a77f-4c46937d2ab1', '2027-03-10 08:00:00+00'),
	('368afed0-648d-8b76-b86e-146e3b6f6072', '6bb4c021-059d-43ac-81d2-8a2ed0044489', '2027-03-10 08:00:00+00');
INSERT INTO public.card_spending VALUES
	('368afed0-648d-8b76-a25e-0f3d1e972308', '2027-03', 'ecdccd8e6fa5c89af9129967b46a3ab8', 'Films', 100000, 10000),
	('869f3d11-8222-862f-bdb9-ed85db903810', '2027-03', 'f741ded3fb27d122a6abd24ecef0ca92', 'Taxi', 150000, 0),
	('4993b514-3a46-8728-9be3-7d4be9512944', '2027-03', 'ecdccd8e6fa5c89af9129967b46a3ab8', 'Films', 100, 0),
	('4993b514-3a46-8728-986e-ad9778964c84', '2027-03', '87a425e96bbbbeff87c06dd25ed0f896', 'Songs', 100000, 0);
INSERT INTO public.cards VALUES
	('368afed0-648d-8b76-a25e-0f3d1e972308', '368afed0-648d-4b76-af1e-51a5112f58c3', 'SBX-CARD-368afed0-648d-8b76-a25e-0f3d1e972308', 'Virtual card', 'indigo', '3065', 'Visa', 'active', false, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 4, "texted": {"count": 1, "during": "4/2027-03-10"}, "dayKobo": 170000, "monthKobo": 170000, "wrongCodes": 0, "lastDecline": {"reason": "insufficient_funds", "gapKobo": 8560000, "merchant": "Phones", "amountKobo": 9000000}, "declinesInARow": 1}', '2027-03-10 08:00:00+00', NULL, NULL, NULL, '2030-03-31 23:00:00+00', '2030-02-14 23:00:00+00'),
	('368afed0-648d-8b76-ab54-bcb21a78a1aa', '368afed0-648d-4b76-af1e-51a5112f58c3', 'SBX-CARD-368afed0-648d-8b76-ab54-bcb21a78a1aa', 'Virtual card', 'indigo', '2172', 'Visa', 'terminated', false, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 3, "dayKobo": 0, "monthKobo": 0, "wrongCodes": 0, "lastDecline": null, "closingSince": "2027-03-10T08:00:00.000Z", "declinesInARow": 0}', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', 'user', NULL, '2030-03-31 23:00:00+00', NULL),
	('368afed0-648d-8b76-b630-55548d70fee7', '368afed0-648d-4b76-af1e-51a5112f58c3', 'SBX-CARD-368afed0-648d-8b76-b630-55548d70fee7', 'Virtual card', 'indigo', '2489', 'Visa', 'frozen', false, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 2, "dayKobo": 0, "monthKobo": 0, "wrongCodes": 0, "lastDecline": null, "declinesInARow": 0}', '2027-03-10 08:00:00+00', NULL, NULL, NULL, '2030-03-31 23:00:00+00', '2030-02-14 23:00:00+00'),
	('368afed0-648d-8b76-b86e-146e3b6f6072', '368afed0-648d-4b76-af1e-51a5112f58c3', 'SBX-CARD-368afed0-648d-8b76-b86e-146e3b6f6072', 'Virtual card', 'indigo', '9007', 'Visa', 'frozen', true, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 2, "dayKobo": 0, "monthKobo": 0, "wrongCodes": 0, "lastDecline": null, "closingSince": "2027-03-10T08:00:00.000Z", "declinesInARow": 0}', '2027-03-10 08:00:00+00', NULL, NULL, NULL, '2030-03-31 23:00:00+00', NULL),
	('4993b514-3a46-8728-9be3-7d4be9512944', '4993b514-3a46-4728-b6ae-eb282aeb26da', 'SBX-CARD-4993b514-3a46-8728-9be3-7d4be9512944', 'Virtual card', 'indigo', '5779', 'Visa', 'active', false, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 2, "texted": {"count": 1, "during": "2/2027-03-10"}, "dayKobo": 100, "monthKobo": 100, "wrongCodes": 0, "lastDecline": {"reason": "price_rise", "merchant": "Films", "amountKobo": 100000, "subscriptionId": "01a303ef-fc23-717e-aee5-62db0bf1d768"}, "declinesInARow": 1}', '2027-03-10 08:00:00+00', NULL, NULL, NULL, '2030-03-31 23:00:00+00', '2030-02-14 23:00:00+00'),
	('869f3d11-8222-862f-bdb9-ed85db903810', '869f3d11-8222-462f-9246-b09fe5e7aec2', 'SBX-CARD-869f3d11-8222-862f-bdb9-ed85db903810', 'Virtual card', 'indigo', '2893', 'Visa', 'active', false, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 1, "dayKobo": 150000, "monthKobo": 150000, "wrongCodes": 0, "lastDecline": null, "declinesInARow": 0}', '2027-03-10 08:00:00+00', NULL, NULL, NULL, '2030-03-31 23:00:00+00', '2030-02-14 23:00:00+00'),
	('4993b514-3a46-8728-b9c0-7722707e6708', '4993b514-3a46-4728-b6ae-eb282aeb26da', 'SBX-CARD-4993b514-3a46-8728-b9c0-7722707e6708', 'Virtual card', 'indigo', '5435', 'Visa', 'active', false, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": ["AMZN Mktp US*2K4LM81Q0"], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 4, "texted": {"count": 1, "during": "2/2027-03-10"}, "dayKobo": 100000, "monthKobo": 100000, "wrongCodes": 0, "lastDecline": null, "declinesInARow": 0}', '2027-03-10 08:00:00+00', NULL, NULL, NULL, '2030-03-31 23:00:00+00', '2030-02-14 23:00:00+00'),
	('4993b514-3a46-8728-986e-ad9778964c84', '4993b514-3a46-4728-b6ae-eb282aeb26da', 'SBX-CARD-4993b514-3a46-8728-986e-ad9778964c84', 'Virtual card', 'indigo', '6121', 'Visa', 'terminated', false, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": ["AMZN Mktp US*2K4LM81Q0"], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 4, "texted": {"count": 1, "during": "2/2027-03-10"}, "dayKobo": 100000, "monthKobo": 100000, "wrongCodes": 0, "lastDecline": null, "closingSince": "2027-03-10T08:00:00.000Z", "declinesInARow": 0}', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', 'user', '4993b514-3a46-8728-b9c0-7722707e6708', '2030-03-31 23:00:00+00', NULL);
INSERT INTO public.credentials VALUES
	('368afed0-648d-4b76-af1e-51a5112f58c3', 'password', '40be23ea$argon2id$v=19$m=19456,t=2,p=1$vZlUUcGM5xnIVE39zuLTLA$sARF3T/oI1YTuE3zVGQEH8b8857GTFDbw1NF2pH/OYo', 0, NULL),
	('368afed0-648d-4b76-af1e-51a5112f58c3', 'sign_in_pin', '40be23ea$hmac$368afed0-648d-4b76-af1e-51a5112f58c3/sign_in_pin$_PzyK05eimeyeqECABFlA_Kf4u0lyERT6VIjxDZKwHg', 0, NULL),
	('368afed0-648d-4b76-af1e-51a5112f58c3', 'transaction_pin', '40be23ea$hmac$368afed0-648d-4b76-af1e-51a5112f58c3/transaction_pin$SY-wSwpQTgSxpgkoV0BykX2XJu8zjEgsaVpKfL38EB0', 0, NULL),
	('869f3d11-8222-462f-9246-b09fe5e7aec2', 'password', '40be23ea$argon2id$v=19$m=19456,t=2,p=1$PLs6XDVY6nb9bOAue6piJw$OOwBDQ0FhED8F/YttDGSMVzIIU9iRYoOulhhjkbXe6Q', 0, NULL),
	('869f3d11-8222-462f-9246-b09fe5e7aec2', 'sign_in_pin', '40be23ea$hmac$869f3d11-8222-462f-9246-b09fe5e7aec2/sign_in_pin$IR8QfShyfg45chdx-U77erLVNtEIZn1XGLPbQS6d9qQ', 0, NULL),
	('869f3d11-8222-462f-9246-b09fe5e7aec2', 'transaction_pin', '40be23ea$hmac$869f3d11-8222-462f-9246-b09fe5e7aec2/transaction_pin$gDL2Qw95a6ebmansBIehD1t77SfTKpSgglkvSKpidvc', 0, NULL),
	('4993b514-3a46-4728-b6ae-eb282aeb26da', 'password', '40be23ea$argon2id$v=19$m=19456,t=2,p=1$GgpoFOxfuhAV7OWR/XPu3A$mxSBIdzGnN3IP4PZGBRJu8nCtX71jTL4M79gLXRbz9o', 0, NULL),
	('4993b514-3a46-4728-b6ae-eb282aeb26da', 'sign_in_pin', '40be23ea$hmac$4993b514-3a46-4728-b6ae-eb282aeb26da/sign_in_pin$Ox2oFRGYWKOiCKrjDJkuT-kAQRL3uxx2Bv6FuMoxLjc', 0, NULL),
	('4993b514-3a46-4728-b6ae-eb282aeb26da', 'transaction_pin', '40be23ea$hmac$4993b514-3a46-4728-b6ae-eb282aeb26da/transaction_pin$eFcJ_yZ9K-QUN9TQS9En99bkFcBr3wROWYWyMddSuvQ', 0, NULL),
	('d98116eb-2b23-40e4-afd8-381a9325c5e0', 'password', '40be23ea$argon2id$v=19$m=19456,t=2,p=1$k3m2BJkIe7tQC1HbNETuDg$C98c5pT1wFn0XuKsxbosh9I9QInP8eCp6+WRe/nPHUU', 0, NULL),
	('d98116eb-2b23-40e4-afd8-381a9325c5e0', 'sign_in_pin', '40be23ea$hmac$d98116eb-2b23-40e4-afd8-381a9325c5e0/sign_in_pin$5O3wfGmRGENwP92_F4zuBSeZFiZggy2UgyNtJe4HRvk', 0, NULL),
	('d98116eb-2b23-40e4-afd8-381a9325c5e0', 'transaction_pin', '40be23ea$hmac$d98116eb-2b23-40e4-afd8-381a9325c5e0/transaction_pin$cFJX2_RnNiRIlMKbpC0SylzFpYBdkdJCSoV3HpGmmXU', 0, NULL),
	('65ab5b1d-1726-48d5-98f2-de0c262d53fa', 'password', '40be23ea$argon2id$v=19$m=19456,t=2,p=1$2ls8Od8Agd4i5PNpWwG0NA$llt5QxGdSjI4UShM1XulLBvEcKRf0oNI17lZL3Axa5w', 0, NULL),
	('65ab5b1d-1726-48d5-98f2-de0c262d53fa', 'sign_in_pin', '40be23ea$hmac$65ab5b1d-1726-48d5-98f2-de0c262d53fa/sign_in_pin$55LN3Sex9lYErfyraWYVe_votYzFki8-JbW2gyNZbqw', 0, NULL),
	('65ab5b1d-1726-48d5-98f2-de0c262d53fa', 'transaction_pin', '40be23ea$hmac$65ab5b1d-1726-48d5-98f2-de0c262d53fa/transaction_pin$IsYEmFfDQ1E65vtrxh10w5CKYyPUKMF_RQzAxPRUqCA', 0, NULL),
	('f4c008aa-158f-4e71-bad4-7292a7cb2d77', 'password', '40be23ea$argon2id$v=19$m=19456,t=2,p=1$mBsnWo12Aw11WOHEpPnDGw$+qH2/9BTfTWLFy65m5qYZK3I0c4ast/+5MVlPHj6jUM', 0, NULL),
	('f4c008aa-158f-4e71-bad4-7292a7cb2d77', 'sign_in_pin', '40be23ea$hmac$f4c008aa-158f-4e71-bad4-7292a7cb2d77/sign_in_pin$Uta7b0ehkXnOOMWqbx7wBLI-xhvo4n_SaGOlaWVbQNI', 0, NULL),
	('f4c008aa-158f-4e71-bad4-7292a7cb2d77', 'transaction_pin', '40be23ea$hmac$f4c008aa-158f-4e71-bad4-7292a7cb2d77/transaction_pin$xIMsq6Bs_rUfdJJqBEgg7zY70Hklg57gkBE_Ta5Xt4Y', 0, NULL);
INSERT INTO public.credit_handovers VALUES
	('01a303ef-f646-75f6-8c23-73b9591fc925', '368afed0-648d-4b76-af1e-51a5112f58c3', '2027-03-10 08:00:00+00', 'owner', 'Rice');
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
	('3b9cbe95-ed95-47bf-bd4e-d64999048239', '869f3d11-8222-462f-9246-b09fe5e7aec2', true, '913acfc2-9a95-4379-80b5-7060b5f044e4', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', false, false, true, NULL, NULL, NULL),
	('b05d24ca-b4c0-4f17-a77f-4c46937d2ab1', '4993b514-3a46-4728-b6ae-eb282aeb26da', true, '759ccfe7-5f66-49ce-93e7-e40a5d2ac43b', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', false, false, true, NULL, NULL, NULL),
	('baae37e7-1c3a-444f-9ea3-f848ae05f556', 'd98116eb-2b23-40e4-afd8-381a9325c5e0', true, '2c1ff369-a3ea-40f6-9b08-d9c5c2e420a9', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', false, false, true, NULL, NULL, NULL),
	('f35c32db-1207-42e7-8502-5a7486629a18', '65ab5b1d-1726-48d5-98f2-de0c262d53fa', true, '5976a288-b786-495a-b1ae-bd2228941ebe', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', false, false, true, NULL, NULL, NULL),
	('6bb4c021-059d-43ac-81d2-8a2ed0044489', '368afed0-648d-4b76-af1e-51a5112f58c3', true, 'd1e41c20-1586-4dde-a276-16d2580bbd42', true, 2, 2, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-10 08:00:00+00', false, false, true, NULL, NULL, NULL),
	('8afbac38-d19e-4fe4-81d1-7351d5aa18ff', 'c449b8a0-fbde-44f5-bf3a-dacc0ddbd357', false, NULL, false, 1, 1, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', false, false, true, NULL, 'a87e049c-b0ad-4e44-9281-4ab904cf3ae4', 'closed'),
	('fbbd4ffb-9d51-4d84-aad9-4b39f38771cb', 'f4c008aa-158f-4e71-bad4-7292a7cb2d77', true, 'b38326b6-ffa9-4305-a7da-64778cc3069b', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', false, false, true, NULL, NULL, NULL);
INSERT INTO public.entries VALUES
	('01a303ef-f646-75f6-8c23-73b9591fc925', -50000000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a303ef-f646-75f6-8c23-73b9591fc925', 50000000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-81b5-86152fb43fbb', -100000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-81b5-86152fb43fbb', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('368afed0-648d-8b76-b860-78a0ec078b12', -100000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-b860-78a0ec078b12', 100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('368afed0-648d-8b76-b860-78a0ec078b12', -1000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-b860-78a0ec078b12', 1000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('368afed0-648d-8b76-94f9-627628ae68f4', -190000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-94f9-627628ae68f4', 190000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('368afed0-648d-8b76-9635-36c5ce5714a1', -45000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-9635-36c5ce5714a1', 45000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('368afed0-648d-8b76-813f-f125c06ea1ac', -100000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-813f-f125c06ea1ac', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('368afed0-648d-8b76-b528-e47d73d7a2b3', -100000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-b528-e47d73d7a2b3', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('368afed0-648d-8b76-b46c-45b03682ce2c', -100000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-b46c-45b03682ce2c', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a303ef-f80d-75e9-9fd3-fe55a6cee0ba', -100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a303ef-f80d-75e9-9fd3-fe55a6cee0ba', 100000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-a3b1-6092aa48bdfa', -100000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-a3b1-6092aa48bdfa', 100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('368afed0-648d-8b76-a3b1-6092aa48bdfa', -1000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-a3b1-6092aa48bdfa', 1000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a303ef-f84e-7297-bb69-41797082d011', -100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a303ef-f84e-7297-bb69-41797082d011', 100000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('01a303ef-f84e-7297-bb69-41797082d011', -1000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a303ef-f84e-7297-bb69-41797082d011', 1000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-ba0f-3a790c26d300', -100000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-ba0f-3a790c26d300', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a303ef-f877-74e9-a76e-c8f90cea4ecc', -100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a303ef-f877-74e9-a76e-c8f90cea4ecc', 100000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-8898-958ae6af4591', -100000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-8898-958ae6af4591', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('368afed0-648d-8b76-a25e-0f3d1e972308', -500000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-a25e-0f3d1e972308', 500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('368afed0-648d-8b76-a25e-0f3d1e972308', -100000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-a25e-0f3d1e972308', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a303ef-f8ed-70b6-b250-6c9b957d9b31', -500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303ef-f8ed-70b6-b250-6c9b957d9b31', 500000, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-a25e-0f3d1e972308', 'card'),
	('368afed0-648d-8b76-b5bd-3b007c7d60a6', -100000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-b5bd-3b007c7d60a6', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303ef-f927-74e5-a607-86b352553306', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303ef-f927-74e5-a607-86b352553306', 100000, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-a25e-0f3d1e972308', 'card'),
	('01a303ef-f953-71d9-9fa6-e1bb68d58026', -100000, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-a25e-0f3d1e972308', 'card'),
	('01a303ef-f953-71d9-9fa6-e1bb68d58026', 100000, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-a25e-0f3d1e972308', 'card_hold'),
	('01a303ef-f966-74c1-a08f-dac4c78bd779', -100000, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-a25e-0f3d1e972308', 'card_hold'),
	('01a303ef-f966-74c1-a08f-dac4c78bd779', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303ef-f98e-732f-b020-6afc10a1dec2', -10000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303ef-f98e-732f-b020-6afc10a1dec2', 10000, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-a25e-0f3d1e972308', 'card'),
	('01a303ef-f9a7-75fd-a978-738fec75b0c7', -70000, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-a25e-0f3d1e972308', 'card'),
	('01a303ef-f9a7-75fd-a978-738fec75b0c7', 70000, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-a25e-0f3d1e972308', 'card_hold'),
	('01a303ef-f9d4-7464-b3e5-137adebab1a8', -20000, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-a25e-0f3d1e972308', 'card'),
	('01a303ef-f9d4-7464-b3e5-137adebab1a8', 20000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-b630-55548d70fee7', -100000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-b630-55548d70fee7', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('368afed0-648d-8b76-b630-55548d70fee7', -100000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-b630-55548d70fee7', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a303ef-f9f6-7642-8f28-34d8fef10176', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303ef-f9f6-7642-8f28-34d8fef10176', 100000, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-b630-55548d70fee7', 'card'),
	('368afed0-648d-8b76-ab54-bcb21a78a1aa', -100000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-ab54-bcb21a78a1aa', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('368afed0-648d-8b76-ab54-bcb21a78a1aa', -100000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-ab54-bcb21a78a1aa', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a303ef-fa40-73e6-8563-05ead81dd251', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303ef-fa40-73e6-8563-05ead81dd251', 100000, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-ab54-bcb21a78a1aa', 'card'),
	('01a303ef-fa79-7034-87ad-d23039b0b71a', -100000, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-ab54-bcb21a78a1aa', 'card'),
	('01a303ef-fa79-7034-87ad-d23039b0b71a', 100000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('01a303ef-fadb-7601-9598-6706cb966d86', -300000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a303ef-fadb-7601-9598-6706cb966d86', 300000, '2027-03-10 08:00:00+00', '869f3d11-8222-462f-9246-b09fe5e7aec2', 'wallet'),
	('869f3d11-8222-862f-bdb9-ed85db903810', -100000, '2027-03-10 08:00:00+00', '869f3d11-8222-462f-9246-b09fe5e7aec2', 'wallet'),
	('869f3d11-8222-862f-bdb9-ed85db903810', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('869f3d11-8222-862f-bdb9-ed85db903810', -100000, '2027-03-10 08:00:00+00', '869f3d11-8222-462f-9246-b09fe5e7aec2', 'wallet'),
	('869f3d11-8222-862f-bdb9-ed85db903810', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a303ef-fb07-7362-9cb8-853410ec661c', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303ef-fb07-7362-9cb8-853410ec661c', 100000, '2027-03-10 08:00:00+00', '869f3d11-8222-862f-bdb9-ed85db903810', 'card'),
	('01a303ef-fb44-7233-9227-6df0a4a38696', -150000, '2027-03-10 08:00:00+00', '869f3d11-8222-862f-bdb9-ed85db903810', 'card'),
	('01a303ef-fb44-7233-9227-6df0a4a38696', 150000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303ef-fbbe-7554-a050-ac3bedfa9802', -50000000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a303ef-fbbe-7554-a050-ac3bedfa9802', 50000000, '2027-03-10 08:00:00+00', '4993b514-3a46-4728-b6ae-eb282aeb26da', 'wallet'),
	('4993b514-3a46-8728-9be3-7d4be9512944', -500000, '2027-03-10 08:00:00+00', '4993b514-3a46-4728-b6ae-eb282aeb26da', 'wallet'),
	('4993b514-3a46-8728-9be3-7d4be9512944', 500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('4993b514-3a46-8728-9be3-7d4be9512944', -100000, '2027-03-10 08:00:00+00', '4993b514-3a46-4728-b6ae-eb282aeb26da', 'wallet'),
	('4993b514-3a46-8728-9be3-7d4be9512944', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a303ef-fbe2-712a-9b70-9c7a0eec3c1f', -500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303ef-fbe2-712a-9b70-9c7a0eec3c1f', 500000, '2027-03-10 08:00:00+00', '4993b514-3a46-8728-9be3-7d4be9512944', 'card'),
	('01a303ef-fc14-7657-8b7f-c0b0160f0160', -100, '2027-03-10 08:00:00+00', '4993b514-3a46-8728-9be3-7d4be9512944', 'card'),
	('01a303ef-fc14-7657-8b7f-c0b0160f0160', 100, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('4993b514-3a46-8728-986e-ad9778964c84', -500000, '2027-03-10 08:00:00+00', '4993b514-3a46-4728-b6ae-eb282aeb26da', 'wallet'),
	('4993b514-3a46-8728-986e-ad9778964c84', 500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('4993b514-3a46-8728-986e-ad9778964c84', -100000, '2027-03-10 08:00:00+00', '4993b514-3a46-4728-b6ae-eb282aeb26da', 'wallet'),
	('4993b514-3a46-8728-986e-ad9778964c84', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a303ef-fc7e-72a8-a065-788d8f275865', -500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303ef-fc7e-72a8-a065-788d8f275865', 500000, '2027-03-10 08:00:00+00', '4993b514-3a46-8728-986e-ad9778964c84', 'card'),
	('01a303ef-fcc0-775f-b532-91b299d36d1a', -100000, '2027-03-10 08:00:00+00', '4993b514-3a46-8728-986e-ad9778964c84', 'card'),
	('01a303ef-fcc0-775f-b532-91b299d36d1a', 100000, '2027-03-10 08:00:00+00', '4993b514-3a46-8728-986e-ad9778964c84', 'card_hold'),
	('01a303ef-fcca-75bd-90cc-2000175c93b7', -100000, '2027-03-10 08:00:00+00', '4993b514-3a46-8728-986e-ad9778964c84', 'card_hold'),
	('01a303ef-fcca-75bd-90cc-2000175c93b7', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303ef-fd29-7680-a968-8d519258f818', -400000, '2027-03-10 08:00:00+00', '4993b514-3a46-8728-986e-ad9778964c84', 'card'),
	('01a303ef-fd29-7680-a968-8d519258f818', 400000, '2027-03-10 08:00:00+00', '4993b514-3a46-8728-b9c0-7722707e6708', 'card'),
	('01a303ef-fd96-74fa-8c3a-5540a3375a93', -100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a303ef-fd96-74fa-8c3a-5540a3375a93', 100000, '2027-03-10 08:00:00+00', NULL, 'suspense'),
	('01a303ef-fd9d-7488-8c6c-abfaa262711b', -100000, '2027-03-10 08:00:00+00', NULL, 'suspense'),
	('01a303ef-fd9d-7488-8c6c-abfaa262711b', 100000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('01a303ef-fdb3-749b-9b1e-68a4f593dfcc', -80000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a303ef-fdb3-749b-9b1e-68a4f593dfcc', 80000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-b86e-146e3b6f6072', -100000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-b86e-146e3b6f6072', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('368afed0-648d-8b76-b86e-146e3b6f6072', -100000, '2027-03-10 08:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet'),
	('368afed0-648d-8b76-b86e-146e3b6f6072', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a303ef-ff45-734a-88c4-495ebb593a7f', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a303ef-ff45-734a-88c4-495ebb593a7f', 100000, '2027-03-10 08:00:00+00', '368afed0-648d-8b76-b86e-146e3b6f6072', 'card'),
	('01a303ef-feda-7461-b150-9334ab6b3bf1', -100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a303ef-feda-7461-b150-9334ab6b3bf1', 100000, '2027-03-10 08:00:00+00', '65ab5b1d-1726-48d5-98f2-de0c262d53fa', 'wallet'),
	('65ab5b1d-1726-88d5-a343-395a20159b98', -10000, '2027-03-10 08:00:00+00', '65ab5b1d-1726-48d5-98f2-de0c262d53fa', 'wallet'),
	('65ab5b1d-1726-88d5-a343-395a20159b98', 10000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a303ef-ff1d-7461-973f-e8f9434b2cf8', -10000, '2027-03-10 08:00:00+00', '65ab5b1d-1726-48d5-98f2-de0c262d53fa', 'debt'),
	('01a303ef-ff1d-7461-973f-e8f9434b2cf8', 10000, '2027-03-10 08:00:00+00', '65ab5b1d-1726-48d5-98f2-de0c262d53fa', 'wallet'),
	('01a303ef-ff1d-7461-973f-e8f9434b2cf8', -100000, '2027-03-10 08:00:00+00', '65ab5b1d-1726-48d5-98f2-de0c262d53fa', 'wallet'),
	('01a303ef-ff1d-7461-973f-e8f9434b2cf8', 100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a303ef-ff2c-704b-a895-569cdccb5437', -1, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a303ef-ff2c-704b-a895-569cdccb5437', 1, '2027-03-10 08:00:00+00', '65ab5b1d-1726-48d5-98f2-de0c262d53fa', 'wallet'),
	('01a303ef-ff2c-704b-a895-569cdccb5437', -1, '2027-03-10 08:00:00+00', '65ab5b1d-1726-48d5-98f2-de0c262d53fa', 'wallet'),
	('01a303ef-ff2c-704b-a895-569cdccb5437', 1, '2027-03-10 08:00:00+00', '65ab5b1d-1726-48d5-98f2-de0c262d53fa', 'debt'),
	('01a303f0-01b4-7010-8484-073d3412bbb5', -100000, '2027-03-11 09:00:00+00', NULL, 'bank'),
	('01a303f0-01b4-7010-8484-073d3412bbb5', 100000, '2027-03-11 09:00:00+00', NULL, 'suspense'),
	('01a303f0-0399-7064-a038-2eeb6775e678', -100000, '2027-03-11 09:00:00+00', NULL, 'bank'),
	('01a303f0-0399-7064-a038-2eeb6775e678', 100000, '2027-03-11 09:00:00+00', '368afed0-648d-4b76-af1e-51a5112f58c3', 'wallet');
INSERT INTO public.evening_summaries VALUES
	('368afed0-648d-4b76-af1e-51a5112f58c3', 20, '2027-03-11 19:00:00+00');
INSERT INTO public.favourite_bundles VALUES
	('368afed0-648d-4b76-af1e-51a5112f58c3', '017792ef-a2c8-4238-a325-f837ec9bfd5f');
INSERT INTO public.flags VALUES
	('01a303ef-f833-74f0-bf93-b586a3b7ecc1', 'success_after_refund', '368afed0-648d-8b76-b46c-45b03682ce2c', 'The biller has order 368afed0-648d-8b76-b46c-45b03682ce2c as "delivered" for ₦1,000.00, and we have it as reversed.', '368afed0-648d-4b76-af1e-51a5112f58c3', '368afed0-648d-8b76-b46c-45b03682ce2c', NULL, '2027-03-10 08:00:00+00', NULL, NULL, 'biller', false),
	('01a303ef-f87a-7091-be13-534294baef7b', 'float_exhausted', 'biller', 'Our float with the biller has run out. Payments fail until it is topped up.', NULL, NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL, 'biller', false),
	('01a303ef-f89f-75b1-9058-8641411e96c9', 'amount_mismatch', '368afed0-648d-8b76-ba0f-3a790c26d300', 'The biller gave order 368afed0-648d-8b76-ba0f-3a790c26d300 as ₦0.01. We have ₦1,000.00.', '368afed0-648d-4b76-af1e-51a5112f58c3', '368afed0-648d-8b76-ba0f-3a790c26d300', NULL, '2027-03-10 08:00:00+00', NULL, NULL, 'biller', false),
	('01a303ef-f8ca-712b-b7df-f93307ddd3e9', 'unknown_order', 'd29864e7-a1b6-42f7-bc43-54db189e97e0', 'The biller has order d29864e7-a1b6-42f7-bc43-54db189e97e0 as "delivered" for ₦1,000.00, and we have no such payment.', NULL, NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL, 'biller', false),
	('01a303ef-fb5f-72ce-b679-7062cc0c2fbc', 'card_shortfall', '869f3d11-8222-862f-bdb9-ed85db903810:CLR-30869358-ade2-4f09-afa8-7f452b7ceaca', 'The card ending 2893 owes ₦500.00.', '869f3d11-8222-462f-9246-b09fe5e7aec2', NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL, NULL, false),
	('01a303ef-fb75-72c1-bd96-088484f5270d', 'unknown_card', 'card_closure:f28c00d1-7311-41bf-bc6e-3590a9b432db', 'The issuer closed card f28c00d1-7311-41bf-bc6e-3590a9b432db, which we do not have.', NULL, NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL, 'issuer', false),
	('01a303ef-fd98-776b-b770-eaa9167c0f44', 'suspense', '01a303ef-fd96-74fa-8c3a-5540a3375a93', '₦1,000.00 came for unknown account 0000000001 (bank reference de952eaf-e001-4762-b5be-200fa1ca5203).', NULL, NULL, 100000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '₦1,000.00 went to +2348031000001.', NULL, false),
	('01a303ef-fdce-704b-8996-d1690e13085d', 'unmatched_swap', 'SBX-761425e5-f78d-48fe-b68d-a9252c3de3a6', '₦1,000.00 of MTN airtime from 0803 100 0001 matches no open swap (receipt SBX-761425e5-f78d-48fe-b68d-a9252c3de3a6).', '368afed0-648d-4b76-af1e-51a5112f58c3', NULL, 100000, '2027-03-10 08:00:00+00', NULL, NULL, NULL, false),
	('01a303ef-ff14-7730-a89f-082b7fda577f', 'failure_after_success', '65ab5b1d-1726-88d5-a343-395a20159b98', 'The biller has order 65ab5b1d-1726-88d5-a343-395a20159b98 as "declined" for ₦100.00, and we have it as successful.', '65ab5b1d-1726-48d5-98f2-de0c262d53fa', '65ab5b1d-1726-88d5-a343-395a20159b98', NULL, '2027-03-10 08:00:00+00', NULL, NULL, 'biller', false),
	('01a303ef-ff17-7141-98d5-d56bc7eb9ab9', 'manual_review', '01a303ef-feda-7461-b150-9334ab6b3bf1', 'Money received of ₦1,000.00, successful (01a303ef-feda-7461-b150-9334ab6b3bf1): A sample.', '65ab5b1d-1726-48d5-98f2-de0c262d53fa', '01a303ef-feda-7461-b150-9334ab6b3bf1', NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '₦1,000.00 is taken back. The wallet lacked ₦100.00 of it, which the user now owes.', NULL, false),
	('01a303ef-ff81-7478-978e-1f8249c25ea7', 'pending_too_long', '368afed0-648d-8b76-8898-958ae6af4591', 'Airtime of ₦1,000.00 has been pending for 24 hours.', '368afed0-648d-4b76-af1e-51a5112f58c3', '368afed0-648d-8b76-8898-958ae6af4591', NULL, '2027-03-11 09:00:00+00', NULL, NULL, NULL, false),
	('01a303ef-ff96-75ce-ae32-66520408a221', 'closure_overdue', '368afed0-648d-8b76-b86e-146e3b6f6072', 'A day on, the issuer has not confirmed that it closed card 368afed0-648d-8b76-b86e-146e3b6f6072, ending 9007.', '368afed0-648d-4b76-af1e-51a5112f58c3', NULL, NULL, '2027-03-11 09:00:00+00', NULL, NULL, NULL, false),
	('01a303ef-ffd4-7560-bffb-87adc3da0a20', 'statement_difference', 'credit:unlisted', 'We booked credit unlisted of ₦0.01, and the bank''s statement does not list it.', '65ab5b1d-1726-48d5-98f2-de0c262d53fa', '01a303ef-ff2c-704b-a895-569cdccb5437', NULL, '2027-03-11 09:00:00+00', NULL, NULL, 'bank', false),
	('01a303ef-ffeb-7031-9df6-fec5fd2ea6e4', 'statement_difference', 'card_clearing:1a3422bc-d1a4-4667-858f-5df1eb140d12', 'We booked card clearing 1a3422bc-d1a4-4667-858f-5df1eb140d12 of ₦1.00, and the issuer''s statement does not list it.', '4993b514-3a46-4728-b6ae-eb282aeb26da', '01a303ef-fc14-7657-8b7f-c0b0160f0160', NULL, '2027-03-11 09:00:00+00', NULL, NULL, 'issuer', false),
	('01a303ef-fffc-714b-a4fc-d9bab64061f2', 'swap_overdue', '01a303ef-fe28-75aa-b402-80636bb22509', 'A day on, the biller has not said what arrived for swap 01a303ef-fe28-75aa-b402-80636bb22509 of ₦1,000.00.', '368afed0-648d-4b76-af1e-51a5112f58c3', NULL, NULL, '2027-03-11 09:00:00+00', NULL, NULL, NULL, false),
	('01a303ef-fffd-737e-b41c-949c81a081b1', 'swap_overdue', '01a303ef-fe6d-7775-9595-dbab71601bf6', 'A day on, the biller has not said what arrived for swap 01a303ef-fe6d-7775-9595-dbab71601bf6 of ₦1,000.00.', 'd98116eb-2b23-40e4-afd8-381a9325c5e0', NULL, NULL, '2027-03-11 09:00:00+00', NULL, NULL, NULL, false),
	('01a303f0-01be-769a-a5c6-7399f29a5240', 'suspense', '01a303f0-01b4-7010-8484-073d3412bbb5', 'Money received of ₦1,000.00 reached a closed account.', 'c449b8a0-fbde-44f5-bf3a-dacc0ddbd357', '01a303f0-01b4-7010-8484-073d3412bbb5', 100000, '2027-03-11 09:00:00+00', NULL, NULL, NULL, false);
INSERT INTO public.floats VALUES
	('2027-03-10', 'bank', 5000000000, 1000000, '2027-03-10 08:00:00+00'),
	('2027-03-10', 'biller', 5000000000, 1000000, '2027-03-10 08:00:00+00'),
	('2027-03-10', 'issuer', 5000000000, 1000000, '2027-03-10 08:00:00+00'),
	('2027-03-11', 'bank', 5000000000, 1000000, '2027-03-11 09:00:00+00'),
	('2027-03-11', 'biller', 5000000000, 1000000, '2027-03-11 09:00:00+00'),
	('2027-03-11', 'issuer', 5000000000, 1000000, '2027-03-11 09:00:00+00');
INSERT INTO public.idempotency_keys VALUES
	('4zpqIvjRGCI1LVHAoVpDqMdA3BZEkGwr5FcjBOnxdLc', NULL, NULL, '2027-03-11 09:00:00+00');
INSERT INTO public.inboxes VALUES
	('869f3d11-8222-462f-9246-b09fe5e7aec2', 5, 0, 0, NULL, NULL, false),
	('4993b514-3a46-4728-b6ae-eb282aeb26da', 11, 0, 0, NULL, NULL, false),
	('65ab5b1d-1726-48d5-98f2-de0c262d53fa', 4, 0, 0, NULL, NULL, false),
	('c449b8a0-fbde-44f5-bf3a-dacc0ddbd357', 2, 0, 0, NULL, NULL, false),
	('f4c008aa-158f-4e71-bad4-7292a7cb2d77', 1, 0, 0, NULL, NULL, false),
	('368afed0-648d-4b76-af1e-51a5112f58c3', 29, 0, 0, NULL, NULL, false);
INSERT INTO public.installation VALUES
	('production');
INSERT INTO public.kysely_migration VALUES
	('000-installation', '2027-01-11T08:49:13.938Z'),
	('001-chores', '2027-01-11T08:49:13.944Z'),
	('002-rate-limits', '2027-01-11T08:49:13.948Z'),
	('003-notices', '2027-01-11T08:49:13.959Z'),
	('010-auth', '2027-01-11T08:49:13.974Z'),
	('011-ledger', '2027-01-11T08:49:13.988Z'),
	('012-flags', '2027-01-11T08:49:13.992Z'),
	('013-alerts', '2027-01-11T08:49:13.999Z'),
	('014-inbound-credits', '2027-01-11T08:49:14.003Z'),
	('015-transfers', '2027-01-11T08:49:14.007Z'),
	('016-catalogue', '2027-01-11T08:49:14.010Z'),
	('030-top-ups', '2027-01-11T08:49:14.021Z'),
	('040-cards', '2027-01-11T08:49:14.037Z'),
	('050-swaps', '2027-01-11T08:49:14.049Z'),
	('060-audit-log', '2027-01-11T08:49:14.054Z'),
	('061-agents', '2027-01-11T08:49:14.061Z'),
	('062-tickets', '2027-01-11T08:49:14.070Z'),
	('070-account', '2027-01-11T08:49:14.074Z'),
	('080-operations', '2027-01-11T08:49:14.085Z'),
	('090-failures-by-type', '2027-01-11T08:49:14.089Z'),
	('091-summarise-days', '2027-01-11T08:49:14.092Z'),
	('092-ticket-history', '2027-01-11T08:49:14.095Z'),
	('098-retired-keys', '2027-01-11T08:49:14.097Z'),
	('100-recurring-flags', '2027-01-11T08:49:14.101Z'),
	('101-debts', '2027-01-11T08:49:14.105Z'),
	('102-partner-events', '2027-01-11T08:49:14.114Z'),
	('103-close-old-tables', '2027-01-11T08:49:14.116Z'),
	('103-copy-the-rest', '2027-01-11T08:49:14.119Z'),
	('103-drop-old-tables', '2027-01-11T08:49:14.123Z'),
	('104-notices-as-evidence', '2027-01-11T08:49:14.127Z'),
	('110-agent-lockouts', '2027-01-11T08:49:14.129Z'),
	('111-queued-codes', '2027-01-11T08:49:14.132Z'),
	('130-orders-in-line', '2027-01-11T08:49:14.134Z'),
	('131-orders-due', '2027-01-11T08:49:14.136Z'),
	('140-idempotency-keys', '2027-01-11T08:49:14.139Z'),
	('145-announce-changes', '2027-01-11T08:49:14.142Z'),
	('146-push-hides-balance', '2027-01-11T08:49:14.146Z'),
	('147-refunded-fees', '2027-01-11T08:49:14.149Z'),
	('148-alerts-of-rejected-swaps', '2027-01-11T08:49:14.152Z'),
	('148-swaps-in-history', '2027-01-11T08:49:14.155Z'),
	('149-swaps-by-reference', '2027-01-11T08:49:14.158Z'),
	('190-vouchers', '2027-01-11T08:49:14.160Z'),
	('191-scheduled-jobs', '2027-01-11T08:49:14.161Z'),
	('200-merchants', '2027-01-11T08:49:14.168Z'),
	('201-plans', '2027-01-11T08:49:14.172Z'),
	('202-plans-filled', '2027-01-11T08:49:14.174Z'),
	('203-price-rises-moved', '2027-01-11T08:49:14.176Z'),
	('204-billings-by-id', '2027-01-11T08:49:14.178Z'),
	('205-latest-billings', '2027-01-11T08:49:14.182Z'),
	('206-plans-by-card', '2027-01-11T08:49:14.184Z'),
	('207-price-guards', '2027-01-11T08:49:14.186Z'),
	('208-trials-to-remind', '2027-01-11T08:49:14.188Z'),
	('209-raised-holds', '2027-01-11T08:49:14.189Z'),
	('210-card-switches', '2027-01-11T08:49:14.190Z'),
	('211-card-approvals', '2027-01-11T08:49:14.194Z'),
	('212-card-reveals', '2027-01-11T08:49:14.196Z'),
	('220-card-disputes', '2027-01-11T08:49:14.201Z'),
	('221-card-replacement', '2027-01-11T08:49:14.205Z'),
	('222-payments-of-a-fee-alone', '2027-01-11T08:49:14.208Z'),
	('223-cards-to-review', '2027-01-11T08:49:14.211Z'),
	('230-credit-handovers', '2027-01-11T08:49:14.213Z'),
	('231-credits-by-amount', '2027-01-11T08:49:14.217Z'),
	('240-stall', '2027-01-11T08:49:14.221Z'),
	('250-low-balance-from-the-ledger', '2027-01-11T08:49:14.224Z'),
	('260-networks-of-numbers', '2027-01-11T08:49:14.226Z'),
	('261-routines', '2027-01-11T08:49:14.230Z'),
	('270-plan-terms', '2027-01-11T08:49:14.232Z'),
	('280-freezes', '2027-01-11T08:49:14.234Z'),
	('281-one-device', '2027-01-11T08:49:14.236Z'),
	('282-ended-sessions', '2027-01-11T08:49:14.238Z'),
	('283-security-events', '2027-01-11T08:49:14.241Z'),
	('284-spending-limits', '2027-01-11T08:49:14.243Z'),
	('285-sms-to-an-old-number', '2027-01-11T08:49:14.244Z'),
	('290-reports', '2027-01-11T08:49:14.247Z'),
	('291-entries-by-day', '2027-01-11T08:49:14.249Z'),
	('292-sent-sms', '2027-01-11T08:49:14.251Z'),
	('294-authenticators', '2027-01-11T08:49:14.252Z'),
	('295-transactions-by-recipient', '2027-01-11T08:49:14.255Z'),
	('296-transactions-by-partner-ref', '2027-01-11T08:49:14.257Z'),
	('297-users-by-email', '2027-01-11T08:49:14.259Z'),
	('298-name-words', '2027-01-11T08:49:14.261Z'),
	('299-users-by-name', '2027-01-11T08:49:14.263Z'),
	('300-sms-reports', '2027-01-11T08:49:14.264Z'),
	('310-identity-requests', '2027-01-11T08:49:14.265Z'),
	('320-foreign-holds', '2027-01-11T08:49:14.266Z');
INSERT INTO public.merchant_notes VALUES
	('4993b514-3a46-4728-b6ae-eb282aeb26da', '[{"name": "Film club", "merchant": "Films"}]');
INSERT INTO public.notices VALUES
	('bank', '4338baac-8767-4ebf-b7ef-7cef8bb68099', 'credit', '40be23ea.z_tngeo7zikAxYGx-g3YsDp5HZSKVSTHYvijQXnfiPXdbFT5cZZFFy-5KXg8IHuSiJJiKTzZHWDF6EeoHsMouw3XrHEPUXbz-I2qO95i8bX_SpFnzozqVaKsg4nNDlBnGWTOpH2WUs-GehSLZDlvDh7iJp3v4cVIbanwwe3i5nZKeukvvUa7TOGpLedlfiiuvHTL-iHsHMXKgUQhcnCITNrKF-QvyEV1e0gl2PUaaMhZhHDZGytZf_E3PX5pfq5qV2e1-IoL9NURcZtuQjq0VmTqp7GYHwV57SKjdwkOASr7o35MQW-T6w3kjngBhB3IStCvpudh1ZzGvBB5FiQ5_nYBOn_g', '2027-03-10 08:00:00+00'),
	('biller', '40395c64-82aa-498e-bed4-b56a5dfe4844', 'order', '40be23ea.hZVubtLJsxYYKUEmx0ZV1kG0UI7KhbKJZeKUMUKnxVTEPOoU95fQ961h3LuzKce-Q9loLRdhiVlFTXKevfLUxMLRCmdBj6F_Ba3x2t8mPLki9tVdkkxDJX_Exd1Qi7vDLjbC5FLrW6_tBPOZGZlYVR3-EUGUF1-tu_C5d_R5NE6fHJfc-6jPDXGV80rEeRt_CEDXOZMjlKP1kgWv1NV2JmuaAzh6VinA35-013QRmI6PN9ramt252TY5nWdv8Sm_NmQ', '2027-03-10 08:00:00+00'),
	('biller', '153787a5-b19d-4173-9d18-df6c2a0c0064', 'order', '40be23ea.V_eJ2K8ge-8PzPMx3wkgJKgSPvWHs-iRd3ZWBLuEkG7e-ti9uHsTvbUff0SZJ8s45DTIBqz4dQ8PdTRA8E61Ph4uzIKqCqR8tbg1L20OFlZjPmmNOxwLPZWEZR9qDkCgB4PYp-yvi9pHDPiIcmP5uDhHlzBwAwHLt24uud8ZRJZ9pw-0RrYeSZYEDUBLATDUqEdSXba6_SRgh_NU3XX_-d2HXdXMt3j-rEQQWpqMbh1YnQCKkgdCQWbuq54', '2027-03-10 08:00:00+00'),
	('biller', 'f0bd3800-47c2-476b-9766-d20621150c72', 'order', '40be23ea.w2Hr0Ikfkam4UKnc8In5F1c5JA4tvQPCFLwJHMpGOew6mW0Du_ZesY7708nsysnttETvA7wyJo69RtuNz7hH-puAjof5R3tVt1nMQmHWi-OE157YOY0O0F6WDN2b3hj9qIEw5Sc26xCQU0MP1JUuEai6u24C8rTqoTsMSggVF_gY81Qzt-F4AiXx', '2027-03-10 08:00:00+00'),
	('issuer', '2eabceb8-7201-4fdc-a2ea-7dcfdb5c004b', 'card_authorisation', '40be23ea.CgNFsNaFX7CNOwoOEYvWz048D5IVXYxa6jhqIW8sG98QIKlCKHhuqOO-SGglSJOwV3topfACkSIYmSRd1yF6sr_AqyZhR_RK560N9AreMszj6MQxmoKbXJwbgzAyAQU-I4CFUNZWe31JXEpjsBmE4JoCr0r0JX9On8msQmafZNsbNHpmjwVMgfi_yvTeQURN2cDgJ0xj81ts1D05JLtg0-bptIkPla1rQKLtbSknhCfDnuBoX6UAkr-1VMBRYfEkzrN1xVf6S2SK1GOjF5dQm-KK3YRNabe0bE2M53bVrZL_RsM', '2027-03-10 08:00:00+00'),
	('issuer', 'b3f15a2f-afb2-49b4-bbe1-ea91b37c8c30', 'card_clearing', '40be23ea.kFvwzXoZb8WXhxEp5lPBYDIkv0UPltU9SAQYxSeqZ9XIn876Tzo4ZuvDi0sw5DLfe_Jij2-MZaMF5M1QvKDNsCD-Hb5MJ6YYOrn2d66oumaifWspVcBVtCQFUUxrTQKpdgx5XOxcxKd0UhU1ApcQcaT0N9DhIcC4ys3KJyHEtP4tksBi8jh_jRegScBCBxvHvyYwNiaxiDjj4QK_25px748G5YzYFMdONQ5KhBnQaEy1zeCWDvbyhe67giOLsWSGd8Ob__cQFZOJjG0ifVNlz9xG1UifCR5OIj5Etve7fBTz2TnGLW16x5BkKEYZut8khl04Nbpq6WLxxl9Rxkqn0moxLWCnGsDTLFudvKTKvncTUrU310O7YAsNBzooPHub24MyIR7PU4XDszLl-W6Eoqg1sGLAKc-aLOvY0fwiOtpMbzg', '2027-03-10 08:00:00+00'),
	('issuer', '9ef05717-8cb6-4fcc-b032-65a6d90dd9a6', 'card_clearing', '40be23ea.SfmQP2iqhamJCrX9rOyHIPxHXpKJLQFXNUGqeegV-NuBliGd8crAAH1peKBZ2LzZfTESXarTa3AYYbXrL8gxGyNl3DmyBHhn-X1bZafqwnpKZzK4q-zINbQlEXMK2olP-tWijwsjWAZHMW8B1ZXF4e6RHyulL5iP0IYKp5A2VYD0sOX5dZasmrXyzHX-oSHVpNoj32Dg_HrczheQMCJIZZAQftLPx1Ht12577CJDrX0mugLaUqsjUHIyJXprklFrKhMOM3J89-1awxpsnLqfXpQAgKRuW2-s02XVI4FQHyOL44_LD2EWZ6zZy13n9P5X3m4', '2027-03-10 08:00:00+00'),
	('issuer', 'bdcb1e66-aa8b-4cd7-b295-8a16b1f6196c', 'card_authorisation', '40be23ea.9ZvdZSpj-95pZVgD8FVmWhBfkltR4R_oZOriH41A1LEWkxkXGbJhUlXoJ3gFrExNhei2WLHaCwV2qp6aTEWZ4cqle8-LZvr_hul4NFEXcbEp4KW4fm0x6E16iuWo0XNKrIG4KRSEB9k6umS_5VlPTqNGVzyYxgZMdAvpuBXCTutjC_5rBL_A1NQe1Zp5MTZ8IeFyz3MQ1_4Co34jMeoHXq-qSP658BHcSkga7XF1ielOiE7DikkN1iDBSSDUrtFAt5xpWH1z-nlkdYzrX_-JCAjZWoqQSrmZd_kgkVu36J7giw', '2027-03-10 08:00:00+00'),
	('issuer', '4527feda-6df0-49c3-90ce-d7ff059dfc98', 'card_authorisation', '40be23ea.z4kAp_MyE64whpz--SXIO0m1WttZG9HYGEksvRbQBUDPFjjmqJCUZeewbkyqDQY69UQbzvCmxhO8tLpss06Kx_J9uZr9_YYPDnqlwwcTUTPLMct8ZWpc2ETvBUfm8LfvoveVa-_q3rQiYVON37S13gyDuSzr013Oxi3Ujs_01zG1Frkh9_E8WvghCItjGpjGyq-OxpCmA6Y3r4qpCnX1izqLMFhuwMbUze09rQ59ieRYBhbRtRJm8EuJZOVyKCIHTgbnfSXLCJCaOPplvX5wOI7I2KYIfaRN3bFhyrpx-Jv_QACdWQ', '2027-03-10 08:00:00+00'),
	('issuer', '234c67c2-a13c-4e1f-aae6-7cefebbab915', 'card_closure', '40be23ea.0T8jtvP-B_x5soGQOi-hcTpzLd-3YicttCGi91nu_VU6I5BtAGkDBVtwSieZ07LtsrlHPrtzaPYP1WD7f-tP7N4KFjtOEiLFhLIXaXHU1yqAXJqXkp1-j8WahTZd7jdqBwD7', '2027-03-10 08:00:00+00'),
	('bank', '4b42a6da-f536-4f99-9588-39aa09328cb6', 'credit', '40be23ea.azThJ-nzQbNRIgKqAJSj6eUt20st0dktCBGRoAYH8vw7OSxCBEef2k8rZjyTCtjatsIArO9_Dw98w-_bm82a6o_8sAp8JGtYTHxRPYJfiyUwnfBta0S6WRwjfeXXXivQBHRUiEuHo_yQNGk7ecxWZMZhRs9b9X-URoTAJANIYXyI_sssQAi1OVTdQalySzGPMwTP6oywzmOuAWNuTvI-0m7xKAL5Qxx1RJm_1u7AU54xt7NOMjFPYRRWJSZ62wQ_iJCeIygx4ejyz8E4LRH4fURlMgHCLUGVt0xdwbuSUjxzJbZJGWGTLGXtTaJiwfneP6KML5OmsTe-kZHpluqv8iiQm10J', '2027-03-10 08:00:00+00'),
	('issuer', 'e03a39ee-5186-409c-9e72-04d51e4bfcc0', 'card_clearing', '40be23ea.1Rpfo-XbrSpy7_C9dlW0P5sJCfxYUXqFfX1YSRHOYXdJ6I0OyJG0k_uWusI-uj5QgIg-gmlvsk7M803CUT_6OH9ZQ_GO4maSjZFcpLHYZYuB1zoTgZQTuOTDvIK5roKo4X-rhWPDZumQC1caixjHzb30J109qHtCSvbaf2HvORQMrebfOa6pmv5yNq6GQDQR-fpwoeRBN4GmzYUHuVCPen9jhDtd0SzbWhGqg2MIpXV90wbXLSuhrnv9qrI6ruMdI4_7fxits1OUctJSOM9lQOwJ8-s36f6JSvX195hc2pDCWt6dy8ojib39nGLK-AjLib7l', '2027-03-10 08:00:00+00'),
	('issuer', '6815e974-de72-48ea-8dbe-15aabd5f0630', 'card_closure', '40be23ea.ByB6V3qdm_blzJcqZJDcMwFwi0AwwKPhlB9Ep91_SDg_0liyZDJz2Qm9PUePs67dvIG9QuiqQ6jZlLstVh49mkSdUuwzKHjQSNquXHr-FU3vJXNtRKkmhyt9Eds1zf_XxXGb', '2027-03-10 08:00:00+00'),
	('bank', '6b396c79-43a9-452f-b504-546c69ea7de7', 'credit', '40be23ea.wyGeZcLL5mOsm_gUtTdIdJt0Y_PoWJbUAcMAO_5ajYa8gnCvYsW4pBBF9n3v5xw3EsKRVGNupYl8RgMipooJxJdAJp-GHnch2nHKSscfEJPh8gUDriP-BxXtg12gBijw-XDtbFo-r9XjhMzYrx-N92nbehZR_tEzmnk9I6sCfkhcFzyTvdQYYOmLaSwNW1UC8KyMtrArLwujQ55A24rB3KUeEr8l5ip9QMw0n5f-ZiHmnGPlIQQS8nmH4J2VxIrQOID5_MbwkTFNBfCAUoESgTL1wlVAV-KQ5p6NiB00QzoaLu5adMnQCsjgvW1zn3KCTDB7-YHWY-Lt2KI6G0pnjJB4', '2027-03-10 08:00:00+00'),
	('issuer', 'e4a513d8-4747-408d-98cd-064d541b7ce9', 'card_challenge', '40be23ea.hLXjiodn8y64n7538dgKdZY0gbaaKE1XtFLZQYcDhLjFk5f2XIOqohMHdctcyLCDcjCVaq-owN2VBPKcBrKaY2g2E6M80QEx_7JND0BzLVkXArmURpEcL3Xd-kqUKI9Y8OjeCvJWLiM6gDnafOaoE_RrfaBqe25UKycZUCTI7oZu7_V8t0dgCQC_yD-Lqk-uaelTokhhsWvnc1O4Y60Bugr-xq4AMl798xsx3vutticv2rwThHxnNHUH0o3Fk6iUfzSbGP-uH94xPVzZfmi_XZLnxXGmT0ZE2JYSJgN-qXyUXcVAsSovTkLTbVsVu6snXcXT', '2027-03-10 08:00:00+00'),
	('issuer', 'f3e92efb-7469-4106-897a-79ee979222e3', 'card_clearing', '40be23ea.OHBuTmkN7Q9RSZQkctyMe9sjDBdeV2rhVjX-lnFGBJuLSzmCFSVkmaHEybZ6BpA9fU7UWt6EZKmDDyzhjWNA2uQbX0Cxx5FoqpbUydPZWa9R1iO2lVRAJLSXBGHl15HlYJhgr5TZYjFON6lLiY14BAHfIq_YTXD7cnUZSEdIAX3O0YQHeyeQK7fYAw2a1Vctt_A7-Lxa47x_Z1OR5GuHtaJf9Mu2GkVIciugXZqrGcnoVz3wIKRZrRjkNO7_SZUzLfSVhtwd5cBX5ANeBnJY25pfcDfsahrDtjihsmTlm3civnMqB4xrGkyh0LHlcMDcq0qcyHYmspv5Yo2sjpE', '2027-03-10 08:00:00+00'),
	('issuer', 'ec2449a1-0eb5-445c-9906-60e4e7068bba', 'card_authorisation', '40be23ea.Pf7vj5jecHu13ghVv_npWeXmF8I38xPApArJ42r3yw43Jzq6eF5BY2iLqipgzljQu1cixmbG8WTygc0YLFAdWCxsaRkGbxkEjHMcFG1YvOf5t7UVTMbHo-LryRtLxpFgeTm3Tl96mNn7nZB3M6Cls4CVSntFRZk0tXP-BxmA98v5tn143yOAaJaXLHzgadnJZm6JDvbE5lYTWLmUp6YZ9T4bFfe_5YyVNamKTtI3YJBeFMsiwi3XnVw0AE73TLn8A_7QDFSZO8JV3AvklITv7rxn7xQ40x4b8Y4PRT7wmkbUcuEk4nI9kJPvIldjJWM', '2027-03-10 08:00:00+00'),
	('issuer', 'c7941453-1c0d-4cbe-b233-bf7001d0860a', 'card_authorisation', '40be23ea.Y1YneMRO2Zd2f1MQSWRkHNcc60vdZFBp_KGSYT5CutCc2a0wyjabT1WBPu5cOVsgY4vsUS2jBrmojTJ0ZCyCE3DMHBB_aW-C_jt80rC8DlD0OITzu0Qhjns-5-GAgTkLaDpU3yKtE3FfGjUMtdSIydm1xLvSAf2GDU6L6OfNQKc79di1Fu05qYZ-LvgERB8s3-sd1CfLoA8M5RSnubCqmcoP-PpWzbbHr8T1LeTRSbu88XXMEqaYm09Is83uZXypzUPunvBdSiyyO9Z-DmFcaTHW48wC_m7KAZIw-6FH', '2027-03-10 08:00:00+00'),
	('issuer', 'f1353b66-2731-4927-96f2-b522bd5156f8', 'card_authorisation', '40be23ea.rGBg_BlaSpW_rIwXe5q3AgVdzIeEVvX0kUzPbyrPRA-DwyeExmI8sF8B3x2Lt5OYCn8wx-5Kb8uqPtA0dXO-6jDrwneucr9e7G6AGqgqYPg4DHFSq53vUFgfdg3P6Kwnno0zfyMy5mpZLjjffpDBXBJRdWN_bs9IK2DKQOIYv0AQHkr50uDFuGsPYKIcVHi_SCqBVhkVYmc5NG7jhSS4qozSegOx1INgP9LQ_QOe5wqksfVAFN_FruV9W1TvfQIBSk15td2Pl8g4iWl-r4WA8omLhQZRCDwutHODewS1epMyAH0OLxVRFGPyfC-m1f29QZYQKA', '2027-03-10 08:00:00+00'),
	('issuer', '7d80fced-a10d-4ddc-82d2-e786175c0736', 'card_closure', '40be23ea.hvuj5oYs-KDSwWq4vBKhlE0jBAKPqahIzOi2QMOouL9QYHgd3-lohqoBqFk1cXdCpgsMHMFnXKDoYtpFQDQ3R4sB__pWk5c9PatAbY_Y-W9_KMcLLhZe3pjQcohiEFVLfqyQ', '2027-03-10 08:00:00+00'),
	('issuer', 'c381ec2e-3e16-429a-aabb-d481c6d63ee2', 'card_clearing', '40be23ea.nIdAOncIEpt84zdp2Hd64hq_573Jbh4kQr1PX78sxmf0PLY1iDm3OQtslH4NRB9CP5GQtwclMjlk6sT8uFu9_ezVCbynBXYh0ckfuksd9EPxaV4lpg-qe_BE6rmuBkMdVnUp7FjH508xmxCvvzC7QdY_Izx86ZI-MQZIGACr3Y53JXgKhcHUrkSj237GTYCYokIXXy4NPiBbHHasXaoCZ-1NeMQaymvuAc1QwN0YPAcPH1vqm2etb-Cvslvar4wzGN7POa13p61TO9lvanbjpT1skvm6GANHY5p4FJ7y6y8JsmksIoM0TI-KqdTbRLxW9gO7Bh51E7QOZA66y6wt0ignnVrXqb-EN3lbM0fploWhYwq7KeMvTUTzpHruI14EEtE1UywFsTHsqcYRBI-KLxcyvJY8e5jbzhrq8N-P7-VRrHI', '2027-03-10 08:00:00+00'),
	('bank', 'e2060fa5-042b-4088-93c7-6e2124d0a360', 'credit', '40be23ea.not98Pl6lRTGGSIhz1tmUdiW4csxO8HAoxEv-SgD6HJoGcDBHNMmUipQmdcwyIxcpBwRStqae-yE2IRGKaRCPuSKXS2ScMJ_amR7Lu9uHnnWKY6QqVDIZ8LcEa3jWkUjlXfecmDC0AX-BGraaUK-4D31NMJBX60yJqiWZ_OMmVJNb7KpQcwP8xY7-Y030LYmVlvlzG4KE4MyyOQMrXwuo8O_tiBGQWOTH8nA8K52yOkhwATRSLC02bHV7TV_zHbIalxsT7kaykKbIMX6p-SEfahubWGQH0bXdo0tqosfcqLcWlgbiCZ7ZXciVuw2SAtRd16TNr-bA5uwfyb0PJ0c4NdPID9fgJ-J', '2027-03-11 09:00:00+00'),
	('bank', '2f2fd9d7-6586-4001-8591-f4de1901ec14', 'credit', '40be23ea.wF0EagrzBXBvhy6xtcC2Qtoq3cXDtHuy7B3wwy_vOxyS0URqtiAVWOy7F2zsGjBt5_J162rmOe0KgOjkQ1okt71XyJmxw7XNoEh9_HwLwfQVSDzSiSExidxfGVVHNPX5TGRSBQPCg0dCbvOXNKGo3dcEJMCS3jXiFvicTXnyo9DPs0s5VGXxyqqX3l3sNs770FJArmWDGnC1YlUzdZU5X3kVzepqcl47oWWbRu3C5TJmuoHqZu-2Wq1HP7DX5lpGXkSq0996JVpAJe1WVVNeWxcJXyX7A9F-w11eLaY6JZA1Wys2hXI42m7Cz2w44OIuKwt4k2razwQ2vFIZ_JVxRIikdtZr', '2027-03-10 08:00:00+00'),
	('biller', 'eca0428c-e34a-4ed5-b1ac-2f245415056c', 'swap_receipt', '40be23ea.FqfuPQyrbNN5yjXqg1CUT_RR2qc-WNjzSw5tLIxGUIZpYH3YrO9GLRKiA5928Y9w3MER-U8nRnS1f3IMD5LsUS4vY9qqAhQRLRFiq-XL1jPpcdOpajjqbPZMIWMooDPDTGXskm3PoUKDog7kCKDYZJSHi9UAQJ_l_fUtX7387P1rKRRi5iQCswCTTB35NBE_QQpTWz7B7ntCraklqV1K1am-HK6dtbbrMdkaefk', '2027-03-10 08:00:00+00'),
	('biller', 'abfb1fa6-26c4-490c-a314-39861e12db8f', 'swap_rejection', '40be23ea.WEFMm27GdBCCKXcKaN7nGEl9s5cqduhOBcbf2CfrTFa8IXNIeq1L3QSYFOaTzrVp5E4OEHYfPTlA6b00sU9ocZNFFQx_PGd5XI0IqNAaxlnmke7-u6-XoNk6q94gSVokfTmFy4Ag7y36ZAdxCxxGdfO2v031QllwhsJRV_exV13AzXrP', '2027-03-10 08:00:00+00'),
	('biller', 'a2a64d13-a677-484f-89d5-a2dc384256fc', 'swap_receipt', '40be23ea.ykXdT8WgHbngxun19wV7qbgKMDveX4pbN6BO63S885lFKmkWhoA2ualfXMTBRq3VOz4chFmLeEVFT9_pIY4GA5GUgOejLu3n64MMssSCIb6079wUYU_rAORAbHTkIpe5LFmpmbjYIwqc6cUzGFRsz-ukkJdidWoLxEaseVviuFY09nms8W_VYuhhx-0KfTm9vzQDceQiAVy8pkokaIf8NdRtVfWRpVS20KUcUv8', '2027-03-10 08:00:00+00'),
	('bank', '441e5d2e-2c81-4bcb-a9a0-28fca855e2f7', 'credit', '40be23ea.eGVxp5aI18IRQTXFov47_1AqNqzDo9YOVT0zrLQ--TEM4DN_Ye_VJ4LwuLbQc9bkDeqAfhOvxeU7l4Seo3ytYY9c37FbXeKQA2qRSoihdcGN_VP4ZxYSIp8vVHcX5aOa3bWfmrl1NlDS9_QvmtrgOPnEKduj69g0hT8NY-erZAFWi7sLzAVW9ul97wAMSeNF0fL09rYEuQhHJJXF4vONM_RcBnZKEDaAtOXrWXmeiN-1rddanbIxm9XB76PDQOLlaELl_6u9d-SplxWT4s6YMUw39-cWcQ8H76tHotYLjiYAOZ7gAElTQjrB1boUuVkDExrCnk2BsJo2HRV9VsWSO3K4xIMI9ik', '2027-03-10 08:00:00+00'),
	('bank', 'c1f42d02-3935-484f-a8d7-b308be412a18', 'credit', '40be23ea.64Hh8_hmzpl70eKssAC-qDssDYc98ymkc68YRsvHDiBO5CBse5KY553FhWYbpcKQydex1aa_ni-7Y0I-P40TlTmXt_ClveHGbE05jSO0Pq0hJkJTGr8mutHSNtnwpnlfCPTP_w9dUa7HIRTmdT_zCQzBo3M4Ks7KGte_andiv8PSgAGlGKz5JJfJKPH7sW3gUYZGpLSOOIDt0F7RCsNmuzi26tfpLzaa9nonjuyUbVqV3KVNhwcnb3-w4GWhZ9-QUi91xdgMSaGOHZeM1MlbQ6k8nGvcrJIbPYI-HEh9eH97oGNgZAaaVUlGkb7kQX0y0GwMQJlCqAXCbUJ15OBUEs4mwg', '2027-03-11 09:00:00+00'),
	('biller', '5af4ed3f-7e70-45d2-82f1-474c086c84f8', 'order', '40be23ea._A0V-rTo2Dj4PXbKg1pr8AFAWEjz9l8eyqbpU2VqkTjdXc5zogUo8ZhTQdyxaWuu7iIPPeSm5oBEAHnq1COQ-pE_vz2Hl9IvG7-xIeAyA-pvu1dMsQ3K_U2SDD61ryETVCU7k6CHp7nY4X5Ba7j273hMkz72BrQQc-Ta_mA7e_WaxOm6YLq18A', '2027-03-10 08:00:00+00'),
	('bank', '08bf7b77-295a-4949-ad8f-fba36e9db1a4', 'credit', '40be23ea.bc1aCVyQs8t7VwZgZRzJ6bEJNL71h4AZ2glHhal6yNhGz2fWo882xB0kRXTuoavBOpzpAjr-bE1dT9s1JpLMOIPd6OxqIJgQp3gRKrCfG3iyR02HKAva-NvMrLKScBYJhrwIC7hClc-eW0G66LZmqU8', '2027-03-10 08:00:00+00');
INSERT INTO public.orders VALUES
	('368afed0-648d-8b76-8898-958ae6af4591', '2027-03-11 09:00:04+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', 2, 'mtn');
INSERT INTO public.partner_events VALUES
	('2027-03-10 08:00:00+00', 100, '01a303ef-fc14-7657-8b7f-c0b0160f0160', false, 'card_clearing', '1a3422bc-d1a4-4667-858f-5df1eb140d12', NULL, 'issuer', '4993b514-3a46-8728-9be3-7d4be9512944'),
	('2027-03-10 08:00:00+00', 1, '01a303ef-ff2c-704b-a895-569cdccb5437', false, 'credit', 'unlisted', NULL, 'bank', '9110170604'),
	('2027-03-10 08:00:00+00', 50000000, '01a303ef-f646-75f6-8c23-73b9591fc925', true, 'credit', '3f7aa70a-8970-4f83-becc-8d2bd425dc7d', '3f7aa70a-8970-4f83-becc-8d2bd425dc7d', 'bank', '9040586636'),
	('2027-03-10 08:00:00+00', 300000, '01a303ef-fadb-7601-9598-6706cb966d86', true, 'credit', '29750538-52ec-4a88-8b2f-6ac6ae9a5c79', '29750538-52ec-4a88-8b2f-6ac6ae9a5c79', 'bank', '9715316142'),
	('2027-03-10 08:00:00+00', 100000, '01a303ef-fd96-74fa-8c3a-5540a3375a93', true, 'credit', 'de952eaf-e001-4762-b5be-200fa1ca5203', 'de952eaf-e001-4762-b5be-200fa1ca5203', 'bank', '0000000001'),
	('2027-03-10 08:00:00+00', 100000, '01a303ef-feda-7461-b150-9334ab6b3bf1', true, 'credit', 'ff7123f7-5240-46bf-8c66-150f8077872b', 'ff7123f7-5240-46bf-8c66-150f8077872b', 'bank', '9110170604'),
	('2027-03-10 08:00:00+00', 50000000, '01a303ef-fbbe-7554-a050-ac3bedfa9802', true, 'credit', '7ec9663f-c20b-4841-bcfd-ffc55a26149f', '7ec9663f-c20b-4841-bcfd-ffc55a26149f', 'bank', '9531304193'),
	('2027-03-10 08:00:00+00', 150000, '01a303ef-fb44-7233-9227-6df0a4a38696', true, 'card_clearing', 'CLR-30869358-ade2-4f09-afa8-7f452b7ceaca', NULL, 'issuer', '869f3d11-8222-862f-bdb9-ed85db903810'),
	('2027-03-10 08:00:00+00', 100000, '01a303ef-fcca-75bd-90cc-2000175c93b7', true, 'card_clearing', 'CLR-c5474e3a-1dea-40b8-b85b-50b6179bfb0a', NULL, 'issuer', '4993b514-3a46-8728-986e-ad9778964c84'),
	('2027-03-10 08:00:00+00', 100000, '01a303ef-f966-74c1-a08f-dac4c78bd779', true, 'card_clearing', 'CLR-f1e0f5d8-5c48-4b45-a756-e9c2ce136360', NULL, 'issuer', '368afed0-648d-8b76-a25e-0f3d1e972308'),
	('2027-03-10 08:00:00+00', 10000, '01a303ef-f98e-732f-b020-6afc10a1dec2', true, 'card_clearing', 'CLR-1a19f4c6-c429-40a0-9dd9-fe00cfdce353', NULL, 'issuer', '368afed0-648d-8b76-a25e-0f3d1e972308'),
	('2027-03-10 08:00:00+00', 100000, '01a303ef-fdcc-70cb-82a8-90f59df15393', true, 'swap_receipt', 'SBX-761425e5-f78d-48fe-b68d-a9252c3de3a6', NULL, 'biller', 'mtn/+2348031000001'),
	('2027-03-10 08:00:00+00', NULL, '01a303ef-fd3c-7669-9b29-fbdcef7ecc6d', true, 'card_closure', '4993b514-3a46-8728-986e-ad9778964c84', NULL, 'issuer', '4993b514-3a46-8728-986e-ad9778964c84'),
	('2027-03-10 08:00:00+00', 100000, '01a303ef-fdbc-701f-b968-ff780a3059c2', true, 'swap_receipt', 'SBX-3e5233bb-2c43-41c5-a660-2c7cad3a1670', NULL, 'biller', 'mtn/+2348031000001'),
	('2027-03-10 08:00:00+00', NULL, '01a303ef-fa76-706c-a332-cf13675b9b6b', true, 'card_closure', '368afed0-648d-8b76-ab54-bcb21a78a1aa', NULL, 'issuer', '368afed0-648d-8b76-ab54-bcb21a78a1aa'),
	('2027-03-11 09:00:00+00', 100000, '01a303f0-01b4-7010-8484-073d3412bbb5', false, 'credit', 'c8fc3fe2-15c5-4bea-9e66-f267142b5456', 'c8fc3fe2-15c5-4bea-9e66-f267142b5456', 'bank', '9402308263'),
	('2027-03-11 09:00:00+00', 100000, '01a303f0-0399-7064-a038-2eeb6775e678', false, 'credit', 'e6154768-3c17-480e-ac4a-95e0157d1e73', 'e6154768-3c17-480e-ac4a-95e0157d1e73', 'bank', '9040586636');
INSERT INTO public.pin_resets VALUES
	('f4c008aa-158f-4e71-bad4-7292a7cb2d77', '40be23ea$hmac$f4c008aa-158f-4e71-bad4-7292a7cb2d77/sign_in_pin$0wMCCDm_QePT9hqMthPuHxIKmXRYrdjmCtMUEOhLAsU', '40be23ea$hmac$f4c008aa-158f-4e71-bad4-7292a7cb2d77/transaction_pin$WdWcsxaPYnECxBqo5g9e5UjGKI2zZw6SI_DUdg-QXl8', NULL, '2027-03-12 09:00:00+00');
INSERT INTO public.products VALUES
	('84aa0065-d1e4-4c24-803a-91f52a720f01', 'airtel-75mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 75 MB, 1 day', 7500, 75, 24, '{}', true, true, '[]', false, NULL),
	('e5e1859a-fc8c-40c2-9d4e-acbdd962f7cb', 'dstv-padi', 'cable', 'dstv', 'DStv', 'DStv Padi', 440000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('8524fcba-00e9-4271-87e6-f04ef6c5c0ba', 'mtn-airtime', 'airtime', 'mtn', 'MTN', 'MTN airtime', NULL, NULL, NULL, '{}', false, true, '[]', false, NULL),
	('cb867122-cf90-472d-9c50-7092339d72b5', 'airtel-airtime', 'airtime', 'airtel', 'Airtel', 'Airtel airtime', NULL, NULL, NULL, '{}', false, true, '[]', false, NULL),
	('dfffe97f-d70b-4ed1-acf4-5dba8499acc2', 'glo-airtime', 'airtime', 'glo', 'Glo', 'Glo airtime', NULL, NULL, NULL, '{}', false, true, '[]', false, NULL),
	('20b925f0-e210-4606-9cc8-12044c76ba1a', '9mobile-airtime', 'airtime', '9mobile', '9mobile', '9mobile airtime', NULL, NULL, NULL, '{}', false, true, '[]', false, NULL),
	('72980056-ea60-4ead-8967-b7d3217293b2', 'mtn-75mb-24h', 'data', 'mtn', 'MTN', 'MTN 75 MB, 1 day', 7500, 75, 24, '{}', true, true, '[]', false, NULL),
	('3e224363-f8d6-4582-8c8c-81e03c76d68b', 'mtn-110mb-24h', 'data', 'mtn', 'MTN', 'MTN 110 MB, 1 day', 10000, 110, 24, '{}', true, true, '[]', false, NULL),
	('066ccdcb-4e18-43a6-9871-4125b149d49b', 'mtn-230mb-24h', 'data', 'mtn', 'MTN', 'MTN 230 MB, 1 day', 20000, 230, 24, '{}', true, true, '[]', false, NULL),
	('f0314d17-a1bc-4556-81b4-5127e0efcc69', 'mtn-500mb-24h', 'data', 'mtn', 'MTN', 'MTN 500 MB, 1 day', 35000, 500, 24, '{}', true, true, '[]', false, NULL),
	('0dfeffbb-88ef-46d7-a9fe-4111f292f5c8', 'mtn-1024mb-24h', 'data', 'mtn', 'MTN', 'MTN 1 GB, 1 day', 50000, 1024, 24, '{}', true, true, '[]', false, NULL),
	('4c48c9c1-8dc6-4327-94a7-d3cdab82e533', 'mtn-1536mb-48h', 'data', 'mtn', 'MTN', 'MTN 1.5 GB, 2 days', 60000, 1536, 48, '{}', true, true, '[]', false, NULL),
	('958a8234-cb2c-4fcc-8a97-24ed39369526', 'mtn-2048mb-48h', 'data', 'mtn', 'MTN', 'MTN 2 GB, 2 days', 75000, 2048, 48, '{}', true, true, '[]', false, NULL),
	('bb02f076-5dfc-4e43-af3b-e2492feb99b3', 'mtn-2560mb-48h', 'data', 'mtn', 'MTN', 'MTN 2.5 GB, 2 days', 90000, 2560, 48, '{}', true, true, '[]', false, NULL),
	('92bdc941-a273-4b49-ae80-ae760a72154b', 'mtn-3277mb-48h', 'data', 'mtn', 'MTN', 'MTN 3.2 GB, 2 days', 100000, 3277, 48, '{}', true, true, '[]', false, NULL),
	('9e880b98-782d-404e-8ccb-67465b28023a', 'mtn-4096mb-48h', 'data', 'mtn', 'MTN', 'MTN 4 GB, 2 days', 120000, 4096, 48, '{}', true, true, '[]', false, NULL),
	('3537af01-e4a9-4983-925e-d1e2bd21311f', 'mtn-7168mb-48h', 'data', 'mtn', 'MTN', 'MTN 7 GB, 2 days', 180000, 7168, 48, '{}', true, true, '[]', false, NULL),
	('7e86de78-eb32-4116-938f-e32258fbf1a8', 'mtn-500mb-6h-night', 'data', 'mtn', 'MTN', 'MTN 500 MB night, 6 hours', 7500, 500, 6, '{night}', true, true, '[]', false, NULL),
	('469a709f-efa8-4224-8d19-010d6ce09823', 'mtn-150mb-24h-social', 'data', 'mtn', 'MTN', 'MTN 150 MB social, 1 day', 5000, 150, 24, '{social}', true, true, '[]', false, NULL),
	('0175c1b2-e8da-4c8b-8274-6070ae4d4e3d', 'mtn-500mb-168h', 'data', 'mtn', 'MTN', 'MTN 500 MB + 1 GB for video, 7 days', 50000, 500, 168, '{}', true, true, '[{"use": "video", "allowanceMb": 1024}]', false, NULL),
	('9ace6f8d-c322-460a-b413-c37b3f66ff4b', 'mtn-600mb-168h', 'data', 'mtn', 'MTN', 'MTN 600 MB + 15 minutes of calls, 7 days', 60000, 600, 168, '{}', true, true, '[{"use": "calls", "minutes": 15}]', false, NULL),
	('3bdbe836-ebfd-444d-a3a6-a544b6dd7387', 'mtn-1024mb-168h', 'data', 'mtn', 'MTN', 'MTN 1 GB, 7 days', 80000, 1024, 168, '{}', true, true, '[]', false, NULL),
	('ac1a136a-cfaf-4b83-962b-a6e30819404a', 'mtn-1536mb-168h', 'data', 'mtn', 'MTN', 'MTN 1.5 GB, 7 days', 100000, 1536, 168, '{}', true, true, '[]', false, NULL),
	('6d70f9b7-01be-4156-bed5-f09e4bcf5663', 'mtn-1843mb-168h', 'data', 'mtn', 'MTN', 'MTN 1.8 GB + 6 minutes of calls, 7 days', 120000, 1843, 168, '{}', true, true, '[{"use": "calls", "minutes": 6}]', false, NULL),
	('a69ea38f-9a84-4b00-bea3-e73f378301db', 'mtn-3584mb-168h', 'data', 'mtn', 'MTN', 'MTN 3.5 GB, 7 days', 150000, 3584, 168, '{}', true, true, '[]', false, NULL),
	('426129e5-c83d-4a3a-b772-3b75916e2b60', 'mtn-6144mb-168h', 'data', 'mtn', 'MTN', 'MTN 6 GB, 7 days', 250000, 6144, 168, '{}', true, true, '[]', false, NULL),
	('e797c0a1-06ef-41d2-9c28-a30d19fa072d', 'mtn-11264mb-168h', 'data', 'mtn', 'MTN', 'MTN 11 GB, 7 days', 350000, 11264, 168, '{}', true, true, '[]', false, NULL),
	('baf6e6dd-af6d-4e77-9bb0-d5000cf54a3c', 'mtn-15360mb-168h', 'data', 'mtn', 'MTN', 'MTN 15 GB, 7 days', 500000, 15360, 168, '{}', true, true, '[]', false, NULL),
	('3b4f735e-3e6b-4179-937b-855c94f9601f', 'mtn-470mb-168h-social', 'data', 'mtn', 'MTN', 'MTN 470 MB social, 7 days', 20000, 470, 168, '{social}', true, true, '[]', false, NULL),
	('276a9ce0-1c61-4b90-ab08-e3bc458a7933', 'mtn-2048mb-720h', 'data', 'mtn', 'MTN', 'MTN 2 GB, 30 days', 150000, 2048, 720, '{}', true, true, '[]', false, NULL),
	('c4b2113d-bdc3-4dd0-bf9d-86e0d23d29b4', 'mtn-2765mb-720h', 'data', 'mtn', 'MTN', 'MTN 2.7 GB, 30 days', 200000, 2765, 720, '{}', true, true, '[]', false, NULL),
	('dcf7cfb8-d093-467a-bd9b-b75afa3bde23', 'mtn-3584mb-720h', 'data', 'mtn', 'MTN', 'MTN 3.5 GB + 2 GB at night + 5 minutes of calls, 30 days', 250000, 3584, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}, {"use": "calls", "minutes": 5}]', false, NULL),
	('84af64d1-3402-4c3d-afe6-9ac935abede7', 'mtn-5120mb-720h', 'data', 'mtn', 'MTN', 'MTN 5 GB + 2 GB at night, 30 days', 300000, 5120, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}]', false, NULL),
	('db5b63b9-acaa-4e9f-9dbb-0fdbf7decd21', 'mtn-7168mb-720h', 'data', 'mtn', 'MTN', 'MTN 7 GB, 30 days', 350000, 7168, 720, '{}', true, true, '[]', false, NULL),
	('a229b182-3faf-46c7-b6bd-24fc21c0c76a', 'mtn-10240mb-720h', 'data', 'mtn', 'MTN', 'MTN 10 GB + 10 minutes of calls, 30 days', 450000, 10240, 720, '{}', true, true, '[{"use": "calls", "minutes": 10}]', false, NULL),
	('d9423dba-ae36-409c-a5e5-ade23dcea5a9', 'mtn-12800mb-720h', 'data', 'mtn', 'MTN', 'MTN 12.5 GB, 30 days', 550000, 12800, 720, '{}', true, true, '[]', false, NULL),
	('448aa6a5-b3b0-47de-a9f5-2e5d07d1788a', 'mtn-16896mb-720h', 'data', 'mtn', 'MTN', 'MTN 16.5 GB, 30 days', 650000, 16896, 720, '{}', true, true, '[]', false, NULL),
	('a33fb1df-a4d9-4b7d-bd91-6c8227881cc3', 'mtn-20480mb-720h', 'data', 'mtn', 'MTN', 'MTN 20 GB, 30 days', 750000, 20480, 720, '{}', true, true, '[]', false, NULL),
	('24f33fed-a5e1-4c69-b619-5a49f7c4d105', 'mtn-25600mb-720h', 'data', 'mtn', 'MTN', 'MTN 25 GB + 4 GB for video, 30 days', 900000, 25600, 720, '{}', true, true, '[{"use": "video", "allowanceMb": 4096}]', false, NULL),
	('a4ca2476-965c-4a4e-be9a-75d148778bc7', 'mtn-36864mb-720h', 'data', 'mtn', 'MTN', 'MTN 36 GB, 30 days', 1100000, 36864, 720, '{}', true, true, '[]', false, NULL),
	('56644366-69c1-4dea-82b8-34c428d280b0', 'mtn-66560mb-720h', 'data', 'mtn', 'MTN', 'MTN 65 GB, 30 days', 1600000, 66560, 720, '{}', true, true, '[]', false, NULL),
	('c9074c0e-f180-4d3a-ac80-3d3fa2813779', 'mtn-76800mb-720h', 'data', 'mtn', 'MTN', 'MTN 75 GB, 30 days', 1800000, 76800, 720, '{}', true, true, '[]', false, NULL),
	('017792ef-a2c8-4238-a325-f837ec9bfd5f', 'mtn-1229mb-720h-social', 'data', 'mtn', 'MTN', 'MTN 1.2 GB social, 30 days', 45000, 1229, 720, '{social}', true, true, '[]', false, NULL),
	('e0aa9148-d1fc-40d0-a8c0-d6d4b56a5999', 'mtn-30720mb-720h-router', 'data', 'mtn', 'MTN', 'MTN 30 GB router, 30 days', 900000, 30720, 720, '{router}', true, true, '[]', false, NULL),
	('d8e6c5d3-385d-450f-abb7-a02d7ad6beae', 'mtn-61440mb-720h-router', 'data', 'mtn', 'MTN', 'MTN 60 GB router, 30 days', 1450000, 61440, 720, '{router}', true, true, '[]', false, NULL),
	('afe01f00-8d35-4a75-8931-816cda5d7949', 'mtn-122880mb-720h-router', 'data', 'mtn', 'MTN', 'MTN 120 GB router, 30 days', 2400000, 122880, 720, '{router}', true, true, '[]', false, NULL),
	('b757aed5-233f-4270-8c7a-c4efb6fdc62f', 'mtn-204800mb-720h-router', 'data', 'mtn', 'MTN', 'MTN 200 GB router + 5 GB for video, 30 days', 3750000, 204800, 720, '{router}', true, true, '[{"use": "video", "allowanceMb": 5120}]', false, NULL),
	('1b87721f-4fda-4169-ac6b-ba204b62318f', 'mtn-25mbps-720h-router', 'data', 'mtn', 'MTN', 'MTN Unlimited 25 Mbps router, 30 days', 4500000, NULL, 720, '{router}', true, true, '[]', true, 25),
	('dc6d7800-52ed-4578-8d04-af5f748576f1', 'mtn-92160mb-1440h', 'data', 'mtn', 'MTN', 'MTN 90 GB, 60 days', 2500000, 92160, 1440, '{}', true, true, '[]', false, NULL),
	('5ab2587c-bc34-4435-8bfd-c775eb8ce70a', 'mtn-153600mb-1440h', 'data', 'mtn', 'MTN', 'MTN 150 GB, 60 days', 4000000, 153600, 1440, '{}', true, true, '[]', false, NULL),
	('792fb25f-cd59-4b95-8754-dd38c87cf326', 'mtn-491520mb-2160h', 'data', 'mtn', 'MTN', 'MTN 480 GB, 90 days', 9000000, 491520, 2160, '{}', true, true, '[]', false, NULL),
	('fd944b5b-989c-4397-af5c-3a07097d3929', 'mtn-460800mb-2160h-router', 'data', 'mtn', 'MTN', 'MTN 450 GB router, 90 days', 7500000, 460800, 2160, '{router}', true, true, '[]', false, NULL),
	('0d787009-0c16-4f0e-acf2-add9aa5ee7cf', 'mtn-1572864mb-8760h-router', 'data', 'mtn', 'MTN', 'MTN 1.5 TB router, 365 days', 22500000, 1572864, 8760, '{router}', true, true, '[]', false, NULL),
	('c7906527-9e05-4009-867e-835ead3e3d9f', 'airtel-100mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 100 MB, 1 day', 10000, 100, 24, '{}', true, true, '[]', false, NULL),
	('96b10718-bf3c-4dfa-8752-5d5bb7515f98', 'airtel-200mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 200 MB, 2 days', 20000, 200, 48, '{}', true, true, '[]', false, NULL),
	('577f1dee-23c9-41f2-9bba-ae3b3efd6699', 'airtel-300mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 300 MB, 2 days', 30000, 300, 48, '{}', true, true, '[]', false, NULL),
	('142f7a48-5464-4ce8-8bde-1dee0cbd518c', 'airtel-500mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 500 MB, 1 day', 35000, 500, 24, '{}', true, true, '[]', false, NULL),
	('67d0590f-4caa-478e-9c0d-f26ed97d4f34', 'airtel-1024mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 1 GB, 1 day', 50000, 1024, 24, '{}', true, true, '[]', false, NULL),
	('56333d6d-7a79-44af-a791-618d59d5cf96', 'airtel-1536mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 1.5 GB + 2 GB at night + 200 MB for social apps, 2 days', 60000, 1536, 48, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}, {"use": "social", "allowanceMb": 200}]', false, NULL),
	('07c8eed2-0535-452c-a4a3-c7a83054a904', 'airtel-2048mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 2 GB, 2 days', 75000, 2048, 48, '{}', true, true, '[]', false, NULL),
	('74416160-2511-4728-bb5c-29c6bbc0270d', 'airtel-3072mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 3 GB, 2 days', 100000, 3072, 48, '{}', true, true, '[]', false, NULL),
	('c720f8e1-ef09-441b-940b-8862babbfb9b', 'airtel-5120mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 5 GB + 2 GB at night + 200 MB for social apps, 2 days', 150000, 5120, 48, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}, {"use": "social", "allowanceMb": 200}]', false, NULL),
	('bb8ff6b1-5619-445c-9adc-37150269e05f', 'airtel-250mb-6h-night', 'data', 'airtel', 'Airtel', 'Airtel 250 MB night, 6 hours', 5000, 250, 6, '{night}', true, true, '[]', false, NULL),
	('041f5044-c664-44ab-99be-b2fc94d0249a', 'airtel-1024mb-72h-social', 'data', 'airtel', 'Airtel', 'Airtel 1 GB social, 3 days', 30000, 1024, 72, '{social}', true, true, '[]', false, NULL),
	('1a267503-5392-4bf3-aafa-7f6cf7f6ccf4', 'airtel-500mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 500 MB, 7 days', 50000, 500, 168, '{}', true, true, '[]', false, NULL),
	('3b8ee00c-2c51-4eff-aa3a-23d7165b6d7d', 'airtel-1024mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 1 GB, 7 days', 80000, 1024, 168, '{}', true, true, '[]', false, NULL),
	('b19c248c-79f0-4279-9abe-0cb813304498', 'airtel-1536mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 1.5 GB, 7 days', 100000, 1536, 168, '{}', true, true, '[]', false, NULL),
	('bc37c8d4-695f-4e70-a140-cbd48e941566', 'airtel-3584mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 3.5 GB, 7 days', 150000, 3584, 168, '{}', true, true, '[]', false, NULL),
	('c785a29f-9971-485b-b7e1-84e9d130bcfc', 'airtel-6144mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 6 GB + 2 GB at night, 7 days', 250000, 6144, 168, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}]', false, NULL),
	('ec5b97f6-9c42-4b1d-9a82-13845693369f', 'airtel-10240mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 10 GB, 7 days', 300000, 10240, 168, '{}', true, true, '[]', false, NULL),
	('a4655fc2-5f35-4eb8-aafc-1492d9e11115', 'airtel-18432mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 18 GB, 7 days', 500000, 18432, 168, '{}', true, true, '[]', false, NULL),
	('f4a7d0c4-3990-4723-a3e4-5a075795a7e7', 'airtel-1536mb-168h-social', 'data', 'airtel', 'Airtel', 'Airtel 1.5 GB social, 7 days', 50000, 1536, 168, '{social}', true, true, '[]', false, NULL),
	('414c6bd2-19ea-41f0-8a56-9989099ef0b3', 'airtel-2048mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 2 GB, 30 days', 150000, 2048, 720, '{}', true, true, '[]', false, NULL),
	('0021c927-730c-442b-b50a-38acac1bd55c', 'airtel-3072mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 3 GB, 30 days', 200000, 3072, 720, '{}', true, true, '[]', false, NULL),
	('edcc7faf-9069-4ca1-b165-bf726892d5bd', 'airtel-4096mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 4 GB + 2 GB at night + 200 MB for social apps, 30 days', 250000, 4096, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}, {"use": "social", "allowanceMb": 200}]', false, NULL),
	('8c28de7c-0724-436d-9846-c9657b6cc7a8', 'airtel-8192mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 8 GB, 30 days', 300000, 8192, 720, '{}', true, true, '[]', false, NULL),
	('9dc27974-8c77-46e2-87ba-bf574ebb5899', 'airtel-10240mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 10 GB, 30 days', 400000, 10240, 720, '{}', true, true, '[]', false, NULL),
	('ad2b8895-55af-41de-84e0-8a8ba3d2d475', 'airtel-13312mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 13 GB, 30 days', 500000, 13312, 720, '{}', true, true, '[]', false, NULL),
	('99e966fc-d72e-4ed4-aaa4-e71b005b9e13', 'airtel-18432mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 18 GB, 30 days', 600000, 18432, 720, '{}', true, true, '[]', false, NULL),
	('bae80e95-49f3-4967-b88b-598722baea73', 'airtel-25600mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 25 GB, 30 days', 800000, 25600, 720, '{}', true, true, '[]', false, NULL),
	('af8bd80b-00d0-46d9-955b-f1e83b927ff1', 'airtel-35840mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 35 GB, 30 days', 1000000, 35840, 720, '{}', true, true, '[]', false, NULL),
	('28227cd7-3ae5-476f-ad29-ff48ed615f44', 'airtel-61440mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 60 GB + 2 GB at night + 200 MB for social apps, 30 days', 1500000, 61440, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}, {"use": "social", "allowanceMb": 200}]', false, NULL),
	('91531f16-2a55-4555-8c31-28c8ff5ceed9', 'airtel-102400mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 100 GB, 30 days', 2000000, 102400, 720, '{}', true, true, '[]', false, NULL),
	('2f9c984a-66c0-427e-bd25-8d42658d0e37', 'airtel-163840mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 160 GB, 30 days', 3000000, 163840, 720, '{}', true, true, '[]', false, NULL),
	('61761335-be79-4849-a7b1-a3a19934d7ae', 'airtel-13312mb-720h-router', 'data', 'airtel', 'Airtel', 'Airtel 13 GB router, 30 days', 500000, 13312, 720, '{router}', true, true, '[]', false, NULL),
	('b8f68463-6d21-445f-911c-7bea063c6215', 'airtel-40960mb-720h-router', 'data', 'airtel', 'Airtel', 'Airtel 40 GB router, 30 days', 1000000, 40960, 720, '{router}', true, true, '[]', false, NULL),
	('005b8bf3-acdc-410c-9902-5cfbfed65896', 'airtel-128000mb-720h-router', 'data', 'airtel', 'Airtel', 'Airtel 125 GB router, 30 days', 2000000, 128000, 720, '{router}', true, true, '[]', false, NULL),
	('2d4f5bcb-5454-48b0-b50b-65b449b6dcfe', 'airtel-20mbps-720h-router', 'data', 'airtel', 'Airtel', 'Airtel Unlimited 20 Mbps router, 30 days', 3000000, NULL, 720, '{router}', true, true, '[]', true, 20),
	('e0aa2eca-da45-4369-992d-a8ade51b8688', 'airtel-60mbps-720h-router', 'data', 'airtel', 'Airtel', 'Airtel Unlimited 60 Mbps router, 30 days', 5000000, NULL, 720, '{router}', true, true, '[]', true, 60),
	('5343c5e7-cb61-4d2c-8dae-a4c884c66901', 'airtel-307200mb-2160h', 'data', 'airtel', 'Airtel', 'Airtel 300 GB, 90 days', 5000000, 307200, 2160, '{}', true, true, '[]', false, NULL),
	('284f9515-4b95-4172-98e4-7a90534d004b', 'airtel-358400mb-2880h', 'data', 'airtel', 'Airtel', 'Airtel 350 GB, 120 days', 6000000, 358400, 2880, '{}', true, true, '[]', false, NULL),
	('02dea629-d64b-4fc2-a67a-6aa01691750c', 'airtel-696320mb-8760h', 'data', 'airtel', 'Airtel', 'Airtel 680 GB, 365 days', 10000000, 696320, 8760, '{}', true, true, '[]', false, NULL),
	('a36b5abb-e8c2-43c4-9c98-f59c456647a1', 'airtel-20mbps-2160h-router', 'data', 'airtel', 'Airtel', 'Airtel Unlimited 20 Mbps router, 90 days', 8000000, NULL, 2160, '{router}', true, true, '[]', true, 20),
	('d2d49d71-48ec-45e0-a37a-4302791a0dcb', 'airtel-60mbps-2160h-router', 'data', 'airtel', 'Airtel', 'Airtel Unlimited 60 Mbps router, 90 days', 13500000, NULL, 2160, '{router}', true, true, '[]', true, 60),
	('6ed9797e-bee9-47bf-ae4a-e059c09079d3', 'glo-40mb-24h', 'data', 'glo', 'Glo', 'Glo 40 MB + 5 MB at night, 1 day', 5000, 40, 24, '{}', true, true, '[{"use": "night", "allowanceMb": 5}]', false, NULL),
	('69152165-bdda-40b2-a861-84ea910861a9', 'glo-120mb-24h', 'data', 'glo', 'Glo', 'Glo 120 MB + 5 MB at night, 1 day', 10000, 120, 24, '{}', true, true, '[{"use": "night", "allowanceMb": 5}]', false, NULL),
	('a9f21796-bb90-433e-8da5-746615a24268', 'glo-250mb-48h', 'data', 'glo', 'Glo', 'Glo 250 MB + 25 MB at night, 2 days', 20000, 250, 48, '{}', true, true, '[{"use": "night", "allowanceMb": 25}]', false, NULL),
	('59f3f98b-47f2-493e-87c2-e9d65e570701', 'glo-1024mb-24h', 'data', 'glo', 'Glo', 'Glo 1 GB, 1 day', 35000, 1024, 24, '{}', true, true, '[]', false, NULL),
	('dc39ec0d-e6fb-4f06-9df0-7e419942068e', 'glo-2048mb-24h', 'data', 'glo', 'Glo', 'Glo 2 GB, 1 day', 50000, 2048, 24, '{}', true, true, '[]', false, NULL),
	('ea067f14-98f2-4d15-9d35-b9752b360296', 'glo-1024mb-48h', 'data', 'glo', 'Glo', 'Glo 1 GB + 1 GB at night, 2 days', 50000, 1024, 48, '{}', true, true, '[{"use": "night", "allowanceMb": 1024}]', false, NULL),
	('06baf55f-88e8-4332-82be-e48234c16450', 'glo-1536mb-48h', 'data', 'glo', 'Glo', 'Glo 1.5 GB + 2 GB at night, 2 days', 60000, 1536, 48, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}]', false, NULL),
	('2d3cdcef-5b56-4e32-af94-bbb2e0af510d', 'glo-3072mb-72h', 'data', 'glo', 'Glo', 'Glo 3 GB, 3 days', 89000, 3072, 72, '{}', true, true, '[]', false, NULL),
	('ff9dfc9d-993b-4540-89c8-ba28fdb8368f', 'glo-750mb-6h-night', 'data', 'glo', 'Glo', 'Glo 750 MB night, 6 hours', 12000, 750, 6, '{night}', true, true, '[]', false, NULL),
	('4ac24b30-0301-4249-a62d-2b5f03bd0cf1', 'glo-335mb-48h-social', 'data', 'glo', 'Glo', 'Glo 335 MB social, 2 days', 10000, 335, 48, '{social}', true, true, '[]', false, NULL),
	('6f8fe796-127e-4702-8e52-5c57549ecba6', 'glo-2560mb-48h-weekend', 'data', 'glo', 'Glo', 'Glo 2.5 GB weekend, 2 days', 50000, 2560, 48, '{weekend}', true, true, '[]', false, NULL),
	('27a28042-d9dd-42a3-98f6-5ef503874c65', 'glo-500mb-168h', 'data', 'glo', 'Glo', 'Glo 500 MB + 1 GB at night, 7 days', 50000, 500, 168, '{}', true, true, '[{"use": "night", "allowanceMb": 1024}]', false, NULL),
	('180b385f-f159-4025-ac4a-9873a3857d1f', 'glo-1536mb-168h', 'data', 'glo', 'Glo', 'Glo 1.5 GB + 2 GB at night, 7 days', 100000, 1536, 168, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}]', false, NULL),
	('22869e7d-1f94-4066-a3f9-e2129e0f37b9', 'glo-4096mb-168h', 'data', 'glo', 'Glo', 'Glo 4 GB + 2 GB at night, 7 days', 150000, 4096, 168, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}]', false, NULL),
	('ab19f465-b24b-4061-ba43-2825f0ba4cdd', 'glo-6656mb-168h', 'data', 'glo', 'Glo', 'Glo 6.5 GB + 2.5 GB at night, 7 days', 200000, 6656, 168, '{}', true, true, '[{"use": "night", "allowanceMb": 2560}]', false, NULL),
	('8f49e99c-a069-4bc5-a464-08f77ba1dc63', 'glo-1126mb-336h', 'data', 'glo', 'Glo', 'Glo 1.1 GB, 14 days', 75000, 1126, 336, '{}', true, true, '[]', false, NULL),
	('da7acf63-8f87-49f3-99c0-18c6780a78fc', 'glo-6246mb-360h', 'data', 'glo', 'Glo', 'Glo 6.1 GB, 15 days', 200000, 6246, 360, '{}', true, true, '[]', false, NULL),
	('b5cf769a-3f6e-4499-9078-ac9d84116c2b', 'glo-1843mb-360h-social', 'data', 'glo', 'Glo', 'Glo 1.8 GB social, 15 days', 50000, 1843, 360, '{social}', true, true, '[]', false, NULL),
	('29dd82f4-75b3-4a42-938f-05162d836391', 'glo-1126mb-720h', 'data', 'glo', 'Glo', 'Glo 1.1 GB + 1.5 GB at night, 30 days', 100000, 1126, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 1536}]', false, NULL),
	('efe60f97-9957-4599-9b26-28adeda00503', 'glo-2253mb-720h', 'data', 'glo', 'Glo', 'Glo 2.2 GB + 3 GB at night, 30 days', 150000, 2253, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 3072}]', false, NULL),
	('fb1bbdfa-e842-439a-9304-ed905418c080', 'glo-3328mb-720h', 'data', 'glo', 'Glo', 'Glo 3.25 GB + 3 GB at night, 30 days', 200000, 3328, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 3072}]', false, NULL),
	('818d1abb-40cc-4387-a088-6daf56a1d0a7', 'glo-4352mb-720h', 'data', 'glo', 'Glo', 'Glo 4.25 GB + 3 GB at night, 30 days', 250000, 4352, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 3072}]', false, NULL),
	('62fa2c81-cac7-483c-ad07-aef0614f5a4e', 'glo-8704mb-720h', 'data', 'glo', 'Glo', 'Glo 8.5 GB + 2 GB at night, 30 days', 300000, 8704, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}]', false, NULL),
	('7468d5ed-4f32-4f23-8d33-89a9e200afdd', 'glo-10752mb-720h', 'data', 'glo', 'Glo', 'Glo 10.5 GB + 2 GB at night, 30 days', 400000, 10752, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}]', false, NULL),
	('82e0adbb-c8e7-4d1c-b5fe-eeb5ba7dc6a4', 'glo-14848mb-720h', 'data', 'glo', 'Glo', 'Glo 14.5 GB + 2.5 GB at night, 30 days', 500000, 14848, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 2560}]', false, NULL),
	('9b36b662-e1cc-45ae-a237-094853d044e7', 'glo-26624mb-720h', 'data', 'glo', 'Glo', 'Glo 26 GB + 2 GB at night, 30 days', 800000, 26624, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}]', false, NULL),
	('929da876-cb07-43fb-b7bf-a57850e78558', 'glo-38912mb-720h', 'data', 'glo', 'Glo', 'Glo 38 GB + 4 GB at night, 30 days', 1000000, 38912, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 4096}]', false, NULL),
	('1584a8bc-f747-4d85-8e4e-0d9100ed59ae', 'glo-63488mb-720h', 'data', 'glo', 'Glo', 'Glo 62 GB + 2 GB at night, 30 days', 1500000, 63488, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}]', false, NULL),
	('eb9b87f8-a1ee-4ad8-adf8-1d3b94f7d12e', 'glo-107520mb-720h', 'data', 'glo', 'Glo', 'Glo 105 GB + 2 GB at night, 30 days', 2000000, 107520, 720, '{}', true, true, '[{"use": "night", "allowanceMb": 2048}]', false, NULL),
	('52af83f4-56fc-484e-bccd-123557119050', 'glo-10mbps-720h', 'data', 'glo', 'Glo', 'Glo Unlimited 10 Mbps, 30 days', 4000000, NULL, 720, '{}', true, true, '[]', true, 10),
	('f94e6e57-1b3d-4461-91ba-ce82a425feb3', 'glo-168960mb-720h-router', 'data', 'glo', 'Glo', 'Glo 165 GB router, 30 days', 3000000, 168960, 720, '{router}', true, true, '[]', false, NULL),
	('6dfde300-0b53-4fcf-857c-ae90e229c41e', 'glo-317440mb-1440h', 'data', 'glo', 'Glo', 'Glo 310 GB, 60 days', 5000000, 317440, 1440, '{}', true, true, '[]', false, NULL),
	('24b23575-2661-485b-8547-a3bb1f2a2e05', 'glo-486400mb-2160h', 'data', 'glo', 'Glo', 'Glo 475 GB, 90 days', 7500000, 486400, 2160, '{}', true, true, '[]', false, NULL),
	('201dd5db-e65d-45a9-91b5-32125018a33a', '9mobile-40mb-24h', 'data', '9mobile', '9mobile', '9mobile 40 MB, 1 day', 5000, 40, 24, '{}', true, true, '[]', false, NULL),
	('dc54af67-1274-4b73-85f8-98dc2934863a', '9mobile-83mb-24h', 'data', '9mobile', '9mobile', '9mobile 83 MB, 1 day', 10000, 83, 24, '{}', true, true, '[]', false, NULL),
	('fe3866c1-38aa-44c2-a32c-ed0c1039b3a0', '9mobile-150mb-24h', 'data', '9mobile', '9mobile', '9mobile 150 MB + 100 MB at night, 1 day', 15000, 150, 24, '{}', true, true, '[{"use": "night", "allowanceMb": 100}]', false, NULL),
	('9dd873f4-59d3-455f-8f02-64f37998154e', '9mobile-250mb-24h', 'data', '9mobile', '9mobile', '9mobile 250 MB, 1 day', 20000, 250, 24, '{}', true, true, '[]', false, NULL),
	('84c7425a-5130-407d-a1c8-5a622396893e', '9mobile-650mb-72h', 'data', '9mobile', '9mobile', '9mobile 650 MB, 3 days', 50000, 650, 72, '{}', true, true, '[]', false, NULL),
	('10020780-c4f1-44d1-90f6-4dc700585a18', '9mobile-1024mb-24h', 'data', '9mobile', '9mobile', '9mobile 1 GB, 1 day', 55000, 1024, 24, '{}', true, true, '[]', false, NULL),
	('ffd5d12b-6e80-4dea-b79e-7740dc1b8812', '9mobile-2048mb-72h', 'data', '9mobile', '9mobile', '9mobile 2 GB, 3 days', 90000, 2048, 72, '{}', true, true, '[]', false, NULL),
	('8304d177-c27e-4aa4-95d2-a2a7bc28c32c', '9mobile-1024mb-6h-night', 'data', '9mobile', '9mobile', '9mobile 1 GB night, 6 hours', 20000, 1024, 6, '{night}', true, true, '[]', false, NULL),
	('77f08543-5fb0-4ce9-991c-29abd9a16caa', '9mobile-300mb-24h-social', 'data', '9mobile', '9mobile', '9mobile 300 MB social, 1 day', 10000, 300, 24, '{social}', true, true, '[]', false, NULL),
	('62aff90f-81e7-479e-93d4-77a70aa01e70', '9mobile-3072mb-48h-weekend', 'data', '9mobile', '9mobile', '9mobile 3 GB weekend, 2 days', 80000, 3072, 48, '{weekend}', true, true, '[]', false, NULL),
	('31dbd208-b5d7-4082-9ebf-22b08ddabf84', '9mobile-650mb-168h', 'data', '9mobile', '9mobile', '9mobile 650 MB, 7 days', 55000, 650, 168, '{}', true, true, '[]', false, NULL),
	('ea306b7b-3a52-4413-b65f-169ea6242a83', '9mobile-1536mb-168h', 'data', '9mobile', '9mobile', '9mobile 1.5 GB, 7 days', 95000, 1536, 168, '{}', true, true, '[]', false, NULL),
	('49d31f88-6266-4883-85a8-8e5c8a215701', '9mobile-3482mb-168h', 'data', '9mobile', '9mobile', '9mobile 3.4 GB, 7 days', 150000, 3482, 168, '{}', true, true, '[]', false, NULL),
	('6e2995f0-932e-4a36-bcb9-558818acef3d', '9mobile-7168mb-168h', 'data', '9mobile', '9mobile', '9mobile 7 GB + 100 MB for social apps, 7 days', 280000, 7168, 168, '{}', true, true, '[{"use": "social", "allowanceMb": 100}]', false, NULL),
	('7e0d70c9-84b5-40fc-8005-fc0dcd01950a', '9mobile-1024mb-168h-social', 'data', '9mobile', '9mobile', '9mobile 1 GB social, 7 days', 40000, 1024, 168, '{social}', true, true, '[]', false, NULL),
	('7e0b0f73-02df-4ab3-bf8b-608c152000a2', '9mobile-2048mb-720h', 'data', '9mobile', '9mobile', '9mobile 2 GB, 30 days', 100000, 2048, 720, '{}', true, true, '[]', false, NULL),
	('42feb111-1ccb-439c-bda0-9b4b7812eb02', '9mobile-2355mb-720h', 'data', '9mobile', '9mobile', '9mobile 2.3 GB, 30 days', 120000, 2355, 720, '{}', true, true, '[]', false, NULL),
	('b294f48b-fcaa-471d-b91d-2232decddad1', '9mobile-4608mb-720h', 'data', '9mobile', '9mobile', '9mobile 4.5 GB, 30 days', 200000, 4608, 720, '{}', true, true, '[]', false, NULL),
	('76a3389a-ef28-4952-8389-1921e2fc5941', '9mobile-5325mb-720h', 'data', '9mobile', '9mobile', '9mobile 5.2 GB, 30 days', 250000, 5325, 720, '{}', true, true, '[]', false, NULL),
	('a84caa3d-1570-466f-9754-152e6673eeab', '9mobile-6349mb-720h', 'data', '9mobile', '9mobile', '9mobile 6.2 GB, 30 days', 300000, 6349, 720, '{}', true, true, '[]', false, NULL),
	('64bacdcc-584c-4b89-8b21-562a81a580d0', '9mobile-8602mb-720h', 'data', '9mobile', '9mobile', '9mobile 8.4 GB, 30 days', 400000, 8602, 720, '{}', true, true, '[]', false, NULL),
	('ddfc504a-9677-4174-8d75-14a01c0b4d8d', '9mobile-11674mb-720h', 'data', '9mobile', '9mobile', '9mobile 11.4 GB, 30 days', 500000, 11674, 720, '{}', true, true, '[]', false, NULL),
	('b4fb0925-903f-4ba4-b249-0aa2869917c1', '9mobile-25600mb-720h', 'data', '9mobile', '9mobile', '9mobile 25 GB, 30 days', 1000000, 25600, 720, '{}', true, true, '[]', false, NULL),
	('74db34be-a24a-4c05-a7e0-decdc4cbde5f', '9mobile-51200mb-720h', 'data', '9mobile', '9mobile', '9mobile 50 GB, 30 days', 1800000, 51200, 720, '{}', true, true, '[]', false, NULL),
	('201c985a-4bea-43bd-9a1f-8718a5f1b015', '9mobile-81920mb-720h-router', 'data', '9mobile', '9mobile', '9mobile 80 GB router, 30 days', 2000000, 81920, 720, '{router}', true, true, '[]', false, NULL),
	('2ef2c4d1-68b6-428e-870e-29e9f9903c38', '9mobile-76800mb-2160h', 'data', '9mobile', '9mobile', '9mobile 75 GB, 90 days', 3000000, 76800, 2160, '{}', true, true, '[]', false, NULL),
	('f4f06024-6c3b-4087-a42a-9de688e58fde', '9mobile-168960mb-4320h', 'data', '9mobile', '9mobile', '9mobile 165 GB, 180 days', 6000000, 168960, 4320, '{}', true, true, '[]', false, NULL),
	('576141ad-ff2a-4d82-a422-092955028c99', 'dstv-yanga', 'cable', 'dstv', 'DStv', 'DStv Yanga', 600000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('636a90fc-e5a2-4f8b-b922-c057ca46daf2', 'dstv-confam', 'cable', 'dstv', 'DStv', 'DStv Confam', 1100000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('a432f02c-eab7-45a2-98e9-ce0a1c6d8187', 'dstv-compact', 'cable', 'dstv', 'DStv', 'DStv Compact', 1900000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('221543f1-3195-4a80-ad3d-a94e6704b0ac', 'dstv-premium', 'cable', 'dstv', 'DStv', 'DStv Premium', 4450000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('80a5936f-2ef4-4b45-a6c0-4ae004ead136', 'gotv-smallie', 'cable', 'gotv', 'GOtv', 'GOtv Smallie', 190000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('547275b5-684f-4e5c-86a7-7066b36271fc', 'gotv-jinja', 'cable', 'gotv', 'GOtv', 'GOtv Jinja', 390000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('eaceaa7f-967c-4baf-872a-2e64167890d4', 'gotv-jolli', 'cable', 'gotv', 'GOtv', 'GOtv Jolli', 580000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('037029ef-250d-4c4f-8478-8521566f4111', 'gotv-max', 'cable', 'gotv', 'GOtv', 'GOtv Max', 850000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('39fcdbf9-43bc-492f-9362-9ee1eda4df8c', 'gotv-supa', 'cable', 'gotv', 'GOtv', 'GOtv Supa', 1140000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('2b0459d3-b98d-4fe3-ac0b-feba5869644d', 'startimes-nova', 'cable', 'startimes', 'Startimes', 'Startimes Nova', 210000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('4bf3cccd-a992-4082-80ec-24d89f39e3a9', 'startimes-basic', 'cable', 'startimes', 'Startimes', 'Startimes Basic', 400000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('d16faf96-361a-4e07-a0c2-e9431522a6f6', 'startimes-classic', 'cable', 'startimes', 'Startimes', 'Startimes Classic', 600000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('aef095ef-858c-4e1b-9a20-5a7198f9be8c', 'startimes-super', 'cable', 'startimes', 'Startimes', 'Startimes Super', 950000, NULL, 720, '{}', true, true, '[]', false, NULL),
	('3869a46c-5936-450a-8177-da2cffe26110', 'electricity-aba', 'electricity', 'aba', 'Aba Electric', 'Aba Electric', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('1a13a07e-d67c-471b-9345-654c069fe2be', 'electricity-abuja', 'electricity', 'abuja', 'Abuja Electricity (AEDC)', 'Abuja Electricity (AEDC)', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('c8695919-f353-4813-a7aa-17368ec24e28', 'electricity-benin', 'electricity', 'benin', 'Benin Electricity (BEDC)', 'Benin Electricity (BEDC)', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('2dc28301-7400-408c-bbc4-4beeb880f640', 'electricity-eko', 'electricity', 'eko', 'Eko Electricity (EKEDC)', 'Eko Electricity (EKEDC)', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('24462f6b-42b8-4982-bc60-0a5783144ef1', 'electricity-enugu', 'electricity', 'enugu', 'Enugu Electricity (EEDC)', 'Enugu Electricity (EEDC)', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('28f3e65b-2fae-4779-af05-a5285d5ac42f', 'electricity-ibadan', 'electricity', 'ibadan', 'Ibadan Electricity (IBEDC)', 'Ibadan Electricity (IBEDC)', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('b6643311-1db5-44a4-b7a0-6a639b63ff4d', 'electricity-ikeja', 'electricity', 'ikeja', 'Ikeja Electric (IKEDC)', 'Ikeja Electric (IKEDC)', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('2c227888-2f1a-4dc1-ad60-4062d48612a4', 'electricity-jos', 'electricity', 'jos', 'Jos Electricity (JED)', 'Jos Electricity (JED)', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('eb200075-22cd-4ca9-a662-834b2a2c621c', 'electricity-kaduna', 'electricity', 'kaduna', 'Kaduna Electric (KAEDCO)', 'Kaduna Electric (KAEDCO)', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('435eaf2f-96e4-4ee0-8b55-d6c20313c00e', 'electricity-kano', 'electricity', 'kano', 'Kano Electricity (KEDCO)', 'Kano Electricity (KEDCO)', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('875fe57b-a110-4db6-b9e2-882f67b8c80f', 'electricity-port-harcourt', 'electricity', 'port-harcourt', 'Port Harcourt Electricity (PHED)', 'Port Harcourt Electricity (PHED)', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('91ee78a2-1146-431a-b220-a91a57a1e6a6', 'electricity-yola', 'electricity', 'yola', 'Yola Electricity (YEDC)', 'Yola Electricity (YEDC)', NULL, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('bbf3ab93-5621-42ee-8821-287cbce17891', 'gift-amazon-10000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('55822c11-5fe1-4272-a0b2-b992af01261a', 'gift-amazon-25000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦25,000 gift card', 2500000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('c2ecc8af-6605-44be-bfe2-69835fddb65d', 'gift-amazon-50000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('c1c6018c-f8ff-4a1e-ac7e-aa710ecf4924', 'gift-amazon-100000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦100,000 gift card', 10000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('b3add6e9-5cc0-4c74-9939-95bcf8529ffe', 'gift-apple-5000', 'giftcard', 'apple', 'Apple', 'Apple ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('33de0dc9-68b4-4bf7-8154-8238a3994567', 'gift-apple-10000', 'giftcard', 'apple', 'Apple', 'Apple ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('2ace152a-d599-478b-9ec1-2ced340bce6c', 'gift-apple-25000', 'giftcard', 'apple', 'Apple', 'Apple ₦25,000 gift card', 2500000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('7d50072a-cc62-4482-bcdd-42c7286c3952', 'gift-apple-50000', 'giftcard', 'apple', 'Apple', 'Apple ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('5e94bb47-5394-4d36-b4e4-11a4e336d742', 'gift-google-play-2000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦2,000 gift card', 200000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('5f71b849-c8fc-460c-b9e9-ba6eae0420c0', 'gift-google-play-5000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('62cca066-f891-4679-a0fe-428f9718fb04', 'gift-google-play-10000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('2af883ca-2fe4-4371-8784-83566c7d363d', 'gift-google-play-25000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦25,000 gift card', 2500000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('30827a91-5ca6-418a-b09c-3a66eb4a2898', 'gift-jumia-1000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦1,000 gift card', 100000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('8a42d6e6-26d2-4fce-a5b1-94f994b61daa', 'gift-jumia-2000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦2,000 gift card', 200000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('30777977-018d-4658-bbeb-f5e95a2735ff', 'gift-jumia-5000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('7eeea967-efc1-4d1a-aad2-3e9ae2304a72', 'gift-jumia-10000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('088c67bb-ecd7-47b8-be8e-11e9e547adb7', 'gift-jumia-20000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('cfd86a6d-1ff4-497f-a6f7-17f697e5cda8', 'gift-jumia-50000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('f1189c59-c587-42dd-88ff-3438d643631f', 'gift-netflix-5000', 'giftcard', 'netflix', 'Netflix', 'Netflix ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('e3795190-0101-4111-b9c7-9f53dc209fd7', 'gift-netflix-10000', 'giftcard', 'netflix', 'Netflix', 'Netflix ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('f337a866-7acc-4279-96fd-2d9109f9304c', 'gift-netflix-20000', 'giftcard', 'netflix', 'Netflix', 'Netflix ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('0a9f5b45-01d0-4815-8606-7c2400240474', 'gift-playstation-15000', 'giftcard', 'playstation', 'PlayStation', 'PlayStation ₦15,000 gift card', 1500000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('80ffdcc3-8e3b-43d9-b775-108dde3722c7', 'gift-playstation-30000', 'giftcard', 'playstation', 'PlayStation', 'PlayStation ₦30,000 gift card', 3000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('9fcaf5bc-361c-46c0-9b36-954a9ee91645', 'gift-playstation-75000', 'giftcard', 'playstation', 'PlayStation', 'PlayStation ₦75,000 gift card', 7500000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('f6396708-dc27-4ecb-93f1-c6117333d8f8', 'gift-shoprite-2000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦2,000 gift card', 200000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('be5da20b-67b9-4cdd-a1bf-617084844218', 'gift-shoprite-5000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('bd0c1453-5b7d-48c8-84a5-e75893b48358', 'gift-shoprite-10000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('8ea28407-a320-4d14-8ff3-a485609ab52a', 'gift-shoprite-20000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('16f88319-c1c4-4829-b54d-c29fa5b816b4', 'gift-spotify-1500', 'giftcard', 'spotify', 'Spotify', 'Spotify ₦1,500 gift card', 150000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('345cbcd7-096a-4b33-89a8-211b822fb708', 'gift-spotify-4500', 'giftcard', 'spotify', 'Spotify', 'Spotify ₦4,500 gift card', 450000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('180ea76a-ef62-43df-bb26-3140bc3a3871', 'gift-spotify-9000', 'giftcard', 'spotify', 'Spotify', 'Spotify ₦9,000 gift card', 900000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('32f032f7-cdad-4ce2-a02f-1350e56479fd', 'gift-steam-10000', 'giftcard', 'steam', 'Steam', 'Steam ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('9eedece8-6454-4537-9628-b24a2fd19f8e', 'gift-steam-20000', 'giftcard', 'steam', 'Steam', 'Steam ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true, '[]', false, NULL),
	('acef8f27-7e31-4581-b766-78dd2bd11444', 'gift-steam-50000', 'giftcard', 'steam', 'Steam', 'Steam ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true, '[]', false, NULL);
INSERT INTO public.rate_windows VALUES
	('console-code:127.0.0.1', '2027-03-11 09:01:00+00', 1),
	('tickets:368afed0-648d-4b76-af1e-51a5112f58c3', '2027-03-12 00:00:00+00', 3),
	('console:01a303f0-0015-7072-9970-2cff55b138dd', '2027-03-11 09:01:00+00', 4),
	('console-sign-in:127.0.0.1', '2027-03-11 09:01:00+00', 2),
	('password-tries:sign_up:+2348031000006', '2027-03-11 09:15:00+00', 1),
	('sms-codes:sign_up:+2348031000006', '2027-03-11 10:00:00+00', 1),
	('user:c449b8a0-fbde-44f5-bf3a-dacc0ddbd357', '2027-03-11 09:01:00+00', 2),
	('password-tries:sign_up:+2348031000007', '2027-03-11 09:15:00+00', 1),
	('sms-codes:sign_up:+2348031000007', '2027-03-11 10:00:00+00', 1),
	('user:f4c008aa-158f-4e71-bad4-7292a7cb2d77', '2027-03-11 09:01:00+00', 2),
	('sms-codes:recovery:+2348031000007', '2027-03-11 10:00:00+00', 1),
	('resets:f4c008aa-158f-4e71-bad4-7292a7cb2d77', '2027-03-11 09:15:00+00', 1),
	('password-tries:sign_up:+2348031000008', '2027-03-11 09:15:00+00', 1),
	('sms-codes:sign_up:+2348031000008', '2027-03-11 10:00:00+00', 1),
	('sign-up-sms:all', '2027-03-11 10:00:00+00', 3),
	('idempotency-keys:127.0.0.1', '2027-03-11 09:01:00+00', 1),
	('assistant-links:368afed0-648d-4b76-af1e-51a5112f58c3', '2027-03-12 00:00:00+00', 1),
	('user:368afed0-648d-4b76-af1e-51a5112f58c3', '2027-03-11 09:01:00+00', 8);
INSERT INTO public.reconciled_days VALUES
	('issuer', '2027-03-07'),
	('biller', '2027-03-07'),
	('bank', '2027-03-07'),
	('issuer', '2027-03-08'),
	('bank', '2027-03-08'),
	('biller', '2027-03-08'),
	('issuer', '2027-03-09'),
	('bank', '2027-03-09'),
	('biller', '2027-03-09'),
	('bank', '2027-03-10'),
	('biller', '2027-03-10'),
	('issuer', '2027-03-10');
INSERT INTO public.scheduled_jobs VALUES
	('agent-sessions', '2027-03-11 10:00:00+00'),
	('bundle-reminders', '2027-03-11 09:05:00+00'),
	('card-closures', '2027-03-11 09:00:15+00'),
	('banks', '2027-03-11 15:00:00+00'),
	('day-totals', '2027-03-11 10:00:00+00'),
	('floats', '2027-03-11 09:05:00+00'),
	('catalogue', '2027-03-11 09:15:00+00'),
	('card-disputes', '2027-03-11 09:01:00+00'),
	('card-expiry', '2027-03-11 09:00:15+00'),
	('reconciliation', '2027-03-12 09:00:00+00'),
	('vacuum', '2027-03-11 10:00:00+00'),
	('card-holds', '2027-03-11 09:01:00+00'),
	('rate-windows', '2027-03-11 10:00:00+00'),
	('card-approval-answers', '2027-03-11 09:00:15+00'),
	('card-subscriptions', '2027-03-11 09:00:15+00'),
	('notices', '2027-03-11 10:00:00+00'),
	('pin-resets', '2027-03-11 09:01:00+00'),
	('card-trials', '2027-03-11 09:01:00+00'),
	('idempotency-keys', '2027-03-11 10:00:00+00'),
	('sms-challenges', '2027-03-11 10:00:00+00'),
	('account-numbers', '2027-03-11 09:00:05+00'),
	('evening-summaries', '2027-03-11 09:01:00+00'),
	('unused-devices', '2027-03-12 09:00:00+00'),
	('assistant-links', '2027-03-11 10:00:00+00'),
	('overdue-payments', '2027-03-11 09:01:00+00'),
	('card-approvals', '2027-03-11 10:00:00+00'),
	('security-events', '2027-03-11 10:00:00+00'),
	('routines', '2027-03-11 09:00:05+00'),
	('agent-sign-in-tries', '2027-03-11 10:00:00+00');
INSERT INTO public.secret_keys VALUES
	('40be23ea', false);
INSERT INTO public.security_events VALUES
	('01a303ef-f62b-7627-92f3-053ef6aaf675', '368afed0-648d-4b76-af1e-51a5112f58c3', '6bb4c021-059d-43ac-81d2-8a2ed0044489', '2027-03-10 08:00:00+00', 'Signed in'),
	('01a303ef-fad1-7613-a0f4-ff4e6b3de580', '869f3d11-8222-462f-9246-b09fe5e7aec2', '3b9cbe95-ed95-47bf-bd4e-d64999048239', '2027-03-10 08:00:00+00', 'Signed in'),
	('01a303ef-fb6f-775d-9971-babb99b608b9', '869f3d11-8222-462f-9246-b09fe5e7aec2', NULL, '2027-03-10 08:00:00+00', 'Account locked'),
	('01a303ef-fbb2-7755-9906-cf5a6e4f012e', '4993b514-3a46-4728-b6ae-eb282aeb26da', 'b05d24ca-b4c0-4f17-a77f-4c46937d2ab1', '2027-03-10 08:00:00+00', 'Signed in'),
	('01a303ef-fe59-70ca-93ea-f5582fe7a51f', 'd98116eb-2b23-40e4-afd8-381a9325c5e0', 'baae37e7-1c3a-444f-9ea3-f848ae05f556', '2027-03-10 08:00:00+00', 'Signed in'),
	('01a303ef-fecf-7598-883f-7c1e7c5787c9', '65ab5b1d-1726-48d5-98f2-de0c262d53fa', 'f35c32db-1207-42e7-8502-5a7486629a18', '2027-03-10 08:00:00+00', 'Signed in'),
	('01a303f0-0194-70a6-979b-687757f580e0', 'c449b8a0-fbde-44f5-bf3a-dacc0ddbd357', '8afbac38-d19e-4fe4-81d1-7351d5aa18ff', '2027-03-11 09:00:00+00', 'Signed in'),
	('01a303f0-01ee-70e7-ae7b-464f086eab0d', 'f4c008aa-158f-4e71-bad4-7292a7cb2d77', 'fbbd4ffb-9d51-4d84-aad9-4b39f38771cb', '2027-03-11 09:00:00+00', 'Signed in'),
	('01a303f0-035b-76a0-99e0-b8777cb77030', 'f4c008aa-158f-4e71-bad4-7292a7cb2d77', NULL, '2027-03-11 09:00:00+00', 'PIN reset requested');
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
	('2027-03-11 09:00:00+00', 1, 'alert');
INSERT INTO public.shop_modes VALUES
	('368afed0-648d-4b76-af1e-51a5112f58c3', 'd1e41c20-1586-4dde-a276-16d2580bbd42', 2);
INSERT INTO public.sms_challenges VALUES
	('20d41546-b992-45e4-93f9-b5f9b2376502', '+2348031000008', 'sign_up', 'hxq3qyYnYrGPWbQbgSiTGNKJYZs3nN520461L7AXxtA', '40be23ea._nYgJVtVLktC3xGLOf5gpKryl-QifXIaIOdEcbGUtw_XhZonOL3qLYn0MpVvPw8DscF93uLCbigKDJH0T0_8SgLT2YL10JaM7Y-HUq2Jyqf3ZPKoSm27d_xG6vS5OgNcYcjlaDxTI53kDd-grmvOp1e5k2dhKNPECmbF-QeLjErOymjt2QnN2DfTvmiktC2Cs5Vw5qonvu6JMt17yRctJNwZC-RcaLddDBjtSpCAy08DdecXMwWQXwWKPRHrLAmGTc6EnpTDp20LTdVBHNMF4EUgoEn6ZLTF5qyz9ZmHgQfMHm_-2pi_KUkzwsvvg9xkSPG0wNMEsNNafEMlbtGtMGh7fL8Nym24TEL8JV2rOvstk6MmZbr81NPLxrfi2uHC7YaQgadm-UEyEzv6HDCw2A', 0, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00');
INSERT INTO public.statement_lines VALUES
	('bank', '368afed0-648d-8b76-b860-78a0ec078b12', '2027-03-11'),
	('bank', '368afed0-648d-8b76-a3b1-6092aa48bdfa', '2027-03-11'),
	('biller', '368afed0-648d-8b76-81b5-86152fb43fbb', '2027-03-11'),
	('biller', '368afed0-648d-8b76-94f9-627628ae68f4', '2027-03-11'),
	('biller', '368afed0-648d-8b76-9635-36c5ce5714a1', '2027-03-11'),
	('biller', '368afed0-648d-8b76-813f-f125c06ea1ac', '2027-03-11'),
	('biller', '368afed0-648d-8b76-b528-e47d73d7a2b3', '2027-03-11'),
	('biller', '368afed0-648d-8b76-b46c-45b03682ce2c', '2027-03-11'),
	('biller', '368afed0-648d-8b76-ba0f-3a790c26d300', '2027-03-11'),
	('biller', '368afed0-648d-8b76-8898-958ae6af4591', '2027-03-11'),
	('biller', '65ab5b1d-1726-88d5-a343-395a20159b98', '2027-03-11'),
	('issuer', '368afed0-648d-8b76-a25e-0f3d1e972308', '2027-03-11'),
	('issuer', '368afed0-648d-8b76-b5bd-3b007c7d60a6', '2027-03-11'),
	('issuer', '368afed0-648d-8b76-b630-55548d70fee7', '2027-03-11'),
	('issuer', '368afed0-648d-8b76-ab54-bcb21a78a1aa', '2027-03-11'),
	('issuer', '869f3d11-8222-862f-bdb9-ed85db903810', '2027-03-11'),
	('issuer', '4993b514-3a46-8728-9be3-7d4be9512944', '2027-03-11'),
	('issuer', '4993b514-3a46-8728-986e-ad9778964c84', '2027-03-11'),
	('issuer', '4993b514-3a46-8728-b9c0-7722707e6708', '2027-03-11'),
	('issuer', '368afed0-648d-8b76-b86e-146e3b6f6072', '2027-03-11');
INSERT INTO public.swaps VALUES
	('01a303ef-fdb3-749b-9b1e-68a4f593dfcc', '368afed0-648d-4b76-af1e-51a5112f58c3', '788441b7-24b0-49f7-a6e7-cc0a78dbec46', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 100000, 'paid', NULL, '01a303ef-fdb3-749b-9b1e-68a4f593dfcc', NULL, '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00'),
	('01a303ef-fdd8-7336-83a0-edd29c363edd', '368afed0-648d-4b76-af1e-51a5112f58c3', 'f5eacb4e-f03f-4938-994f-6a7bcc3b73e9', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 0, 'rejected', 'You cancelled it.', NULL, NULL, '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00'),
	('01a303ef-fdf4-74c2-81d8-c3bce050d587', '368afed0-648d-4b76-af1e-51a5112f58c3', '8113153a-97ef-4936-aa2f-a1e93700e14b', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 0, 'rejected', 'The line is barred.', NULL, NULL, '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00'),
	('01a303ef-fe28-75aa-b402-80636bb22509', '368afed0-648d-4b76-af1e-51a5112f58c3', 'b1c5b380-7186-46ac-a08e-6b7f16522604', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 0, 'submitted', NULL, NULL, '2027-03-11 09:01:00+00', '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00'),
	('01a303ef-fe6d-7775-9595-dbab71601bf6', 'd98116eb-2b23-40e4-afd8-381a9325c5e0', '85526596-6b91-4403-a9e7-850117c3cfb1', 'mtn', 100000, 8000, 80000, '+2348031000004', '+2348030000000', 500000, 0, 'verifying', NULL, NULL, '2027-03-11 09:01:00+00', '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00');
INSERT INTO public.ticket_messages OVERRIDING SYSTEM VALUE VALUES
	('01a303f0-00cd-71b8-b582-9d2c3b267650', '01a303f0-00cc-72a4-ad0c-9a925233cb7a', 1, 'd879bf45-a334-46fe-9fd7-434e527db1dc', 'user', NULL, 'Please help.', '2027-03-11 09:00:00+00'),
	('01a303f0-00d9-74ab-b82b-2ef6edfa47ea', '01a303f0-00d8-7479-99a6-52528663d05f', 2, 'f47e4308-8350-4101-9e21-eb238f766fe3', 'user', NULL, 'Please help.', '2027-03-11 09:00:00+00'),
	('01a303f0-00fd-745b-aec8-877cd99497e1', '01a303f0-00d8-7479-99a6-52528663d05f', 3, '01a303f0-00e3-7631-bf8e-ac73f6d4e96a', 'agent', '01a303f0-0015-7072-9970-2cff55b138dd', 'We are asking the network.', '2027-03-11 09:00:00+00'),
	('01a303f0-010a-75d9-8f2e-f6ebc698643c', '01a303f0-0109-71bd-bc8d-c0473a02f36a', 4, '83b08793-b4b6-4138-ac60-1c593e8aa557', 'user', NULL, 'Please help.', '2027-03-11 09:00:00+00');
INSERT INTO public.tickets VALUES
	('01a303f0-00cc-72a4-ad0c-9a925233cb7a', '368afed0-648d-4b76-af1e-51a5112f58c3', 'd879bf45-a334-46fe-9fd7-434e527db1dc', 'Still open', 'open', '368afed0-648d-8b76-8898-958ae6af4591', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00'),
	('01a303f0-00d8-7479-99a6-52528663d05f', '368afed0-648d-4b76-af1e-51a5112f58c3', 'f47e4308-8350-4101-9e21-eb238f766fe3', 'Answered', 'answered', '368afed0-648d-8b76-8898-958ae6af4591', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00'),
	('01a303f0-0109-71bd-bc8d-c0473a02f36a', '368afed0-648d-4b76-af1e-51a5112f58c3', '83b08793-b4b6-4138-ac60-1c593e8aa557', 'Resolved', 'closed', '368afed0-648d-8b76-8898-958ae6af4591', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00');
INSERT INTO public.top_up_lists VALUES
	('01a303ef-fd6f-7476-a515-d1bf84622ce3', '368afed0-648d-4b76-af1e-51a5112f58c3', 'Family', '[{"type": "airtime", "phone": "+2348031000001", "network": "mtn", "amountKobo": 100000}]');
INSERT INTO public.top_up_numbers VALUES
	('368afed0-648d-4b76-af1e-51a5112f58c3', '+2348031000001', NULL, 'mtn', NULL, '2027-03-10 08:00:00.000001+00', '368afed0-648d-8b76-81b5-86152fb43fbb', NULL, true),
	('368afed0-648d-4b76-af1e-51a5112f58c3', '+2348051234567', 'Mum', 'glo', NULL, '2027-03-10 08:00:00+00', NULL, NULL, false),
	('65ab5b1d-1726-48d5-98f2-de0c262d53fa', '+2348031000005', NULL, 'mtn', NULL, '2027-03-10 08:00:00.000001+00', '65ab5b1d-1726-88d5-a343-395a20159b98', NULL, true);
INSERT INTO public.top_up_routines VALUES
	('01a303ef-fd77-7194-9737-81b6c2ccd480', '368afed0-648d-4b76-af1e-51a5112f58c3', NULL, NULL, '2027-03-25 08:00:00+00', NULL, '2027-03-24 08:00:00+00', false, false, 'Rent day', '{"day": 25, "every": "month"}', '[{"type": "airtime", "phone": "+2348031000001", "network": "mtn", "savedAt": "2027-03-10T08:00:00.000Z", "priceKobo": 100000, "amountKobo": 100000}]', '{}');
INSERT INTO public.transactions VALUES
	('01a303ef-f646-75f6-8c23-73b9591fc925', '368afed0-648d-4b76-af1e-51a5112f58c3', 50000000, 0, 50000000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '53ad7776-306c-4077-89f5-a2d66f88e338', 'credit', 'in', 'successful', '{"name": "NGOZI KEHINDE TARI", "bankName": "Sandbox Bank"}', '{"sessionId": "3f7aa70a-8970-4f83-becc-8d2bd425dc7d"}', '3f7aa70a-8970-4f83-becc-8d2bd425dc7d', NULL, NULL),
	('368afed0-648d-8b76-81b5-86152fb43fbb', '368afed0-648d-4b76-af1e-51a5112f58c3', 100000, 0, 49900000, '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00+00', NULL, 'f8f012ab-8122-4a1a-8b03-24f279017df0', 'airtime', 'out', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{}', 'SBX-368afed0-648d-8b76-81b5-86152fb43fbb', '0iswCpfDlgQEjkPX4JGyil', NULL),
	('368afed0-648d-8b76-b860-78a0ec078b12', '368afed0-648d-4b76-af1e-51a5112f58c3', 100000, 1000, 49799000, '2027-03-10 08:00:00.000002+00', '2027-03-10 08:00:00.000002+00', '2027-03-10 08:00:00+00', NULL, '180d7feb-2677-4e02-9b27-881fbab09569', 'transfer', 'out', 'successful', '{"name": "FOLASADE EFE DANJUMA", "bankCode": "000013", "bankName": "Guaranty Trust Bank", "accountNumber": "0123456789"}', '{"lookupRef": "NE-000013-0123456789", "narration": "Ọjà"}', 'SBX-368afed0-648d-8b76-b860-78a0ec078b12', 'j8RPxVKxqjD--0c_mapBcT', NULL),
	('368afed0-648d-8b76-94f9-627628ae68f4', '368afed0-648d-4b76-af1e-51a5112f58c3', 190000, 0, 49609000, '2027-03-10 08:00:00.000003+00', '2027-03-10 08:00:00.000003+00', '2027-03-10 08:00:00+00', NULL, '2f36b5a4-b353-4b9a-b263-bb0e55f6e9ba', 'cable', 'out', 'successful', '{"name": "HAUWA UCHE DANJUMA", "provider": "gotv", "providerName": "GOtv", "smartcardNumber": "7012345678"}', '{"productId": "80a5936f-2ef4-4b45-a6c0-4ae004ead136", "productCode": "gotv-smallie", "productName": "GOtv Smallie"}', 'SBX-368afed0-648d-8b76-94f9-627628ae68f4', 'jTseJty_2O9BpYl-X_Z_4I', NULL),
	('368afed0-648d-8b76-9635-36c5ce5714a1', '368afed0-648d-4b76-af1e-51a5112f58c3', 45000, 0, 49564000, '2027-03-10 08:00:00.000004+00', '2027-03-10 08:00:00.000004+00', '2027-03-10 08:00:00+00', NULL, '8c7ec6b7-f9b5-4053-9c75-b610d2c9350a', 'data', 'out', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"productId": "017792ef-a2c8-4238-a325-f837ec9bfd5f", "allowanceMb": 1229, "productCode": "mtn-1229mb-720h-social", "productName": "MTN 1.2 GB social, 30 days", "validityHours": 720}', 'SBX-368afed0-648d-8b76-9635-36c5ce5714a1', 'uZ5_javR9k8_NgSA9SCQ_P', NULL),
	('368afed0-648d-8b76-813f-f125c06ea1ac', '368afed0-648d-4b76-af1e-51a5112f58c3', 100000, 0, 49464000, '2027-03-10 08:00:00.000005+00', '2027-03-10 08:00:00.000005+00', '2027-03-10 08:00:00+00', NULL, '74e10d6f-2ea6-487f-80d6-fffbd7c4a377', 'giftcard', 'out', 'successful', '{"name": "Jumia", "provider": "jumia", "providerName": "Jumia"}', '{"productId": "30827a91-5ca6-418a-b09c-3a66eb4a2898", "productCode": "gift-jumia-1000", "productName": "Jumia ₦1,000 gift card"}', 'SBX-368afed0-648d-8b76-813f-f125c06ea1ac', 'dFuypjZXgBlJ9uKXJZHfFj', '40be23ea.R_MvC5bNM4S5jJ29sYQ1GwQV9Nax-oMk3FGccTuRjATUPVskibZHjtGRyyLvRJ2oz7Qh9Jgn3FSIYxVI4YAM2n7kQdlRYFFOraBOTCMPfAZIxVwMHQ'),
	('368afed0-648d-8b76-b528-e47d73d7a2b3', '368afed0-648d-4b76-af1e-51a5112f58c3', 100000, 0, 49364000, '2027-03-10 08:00:00.000006+00', '2027-03-10 08:00:00.000006+00', '2027-03-10 08:00:00+00', NULL, 'e14d1640-4260-4e70-902c-34da558b70f2', 'electricity', 'out', 'successful', '{"name": "HAUWA IFEOMA BALOGUN", "provider": "ikeja", "meterType": "prepaid", "meterNumber": "04123456789", "providerName": "Ikeja Electric (IKEDC)"}', '{"units": "16.6 kWh"}', 'SBX-368afed0-648d-8b76-b528-e47d73d7a2b3', 'Cu_4d0RN-Zu8Lu5nlmf6Sb', '40be23ea.-QWs6O7cEnnNpYXNOK4yitQkNLcArSz6QSQuDvTw3Ar62YS_oCBVZuvrBR6nHW7WlY0FB9HBM9US9-f6'),
	('01a303ef-f80d-75e9-9fd3-fe55a6cee0ba', '368afed0-648d-4b76-af1e-51a5112f58c3', 100000, 0, 49364000, '2027-03-10 08:00:00.000008+00', '2027-03-10 08:00:00.000008+00', NULL, '368afed0-648d-8b76-b46c-45b03682ce2c', 'd3d411d3-4ec4-4c60-b75b-9ab6ccf8212c', 'reversal', 'in', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"refundOf": "airtime", "failureCode": "declined", "failureReason": "The provider declined it.", "refundedFeeKobo": 0}', NULL, NULL, NULL),
	('368afed0-648d-8b76-b46c-45b03682ce2c', '368afed0-648d-4b76-af1e-51a5112f58c3', 100000, 0, 49264000, '2027-03-10 08:00:00.000007+00', '2027-03-10 08:00:00.000007+00', '2027-03-10 08:00:00+00', NULL, '8326711a-2650-4aad-8ecf-521691a1464b', 'airtime', 'out', 'reversed', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"reversalId": "01a303ef-f80d-75e9-9fd3-fe55a6cee0ba", "failureCode": "declined", "failureReason": "The provider declined it."}', 'SBX-368afed0-648d-8b76-b46c-45b03682ce2c', '0iswCpfDlgQEjkPX4JGyil', NULL),
	('01a303ef-f84e-7297-bb69-41797082d011', '368afed0-648d-4b76-af1e-51a5112f58c3', 101000, 0, 49364000, '2027-03-10 08:00:00.00001+00', '2027-03-10 08:00:00.00001+00', NULL, '368afed0-648d-8b76-a3b1-6092aa48bdfa', '30356ade-32e0-4bc7-923e-57cd1e6e4bb2', 'reversal', 'in', 'successful', '{"name": "FOLASADE EFE DANJUMA", "bankCode": "000013", "bankName": "Guaranty Trust Bank", "accountNumber": "0123456789"}', '{"refundOf": "transfer", "lookupRef": "NE-000013-0123456789", "failureCode": "declined", "failureReason": "The provider declined it.", "refundedFeeKobo": 1000}', NULL, NULL, NULL),
	('368afed0-648d-8b76-a3b1-6092aa48bdfa', '368afed0-648d-4b76-af1e-51a5112f58c3', 100000, 1000, 49263000, '2027-03-10 08:00:00.000009+00', '2027-03-10 08:00:00.000009+00', '2027-03-10 08:00:00+00', NULL, '4c20665a-d8d5-4d58-b781-c3ec80c2c623', 'transfer', 'out', 'reversed', '{"name": "FOLASADE EFE DANJUMA", "bankCode": "000013", "bankName": "Guaranty Trust Bank", "accountNumber": "0123456789"}', '{"lookupRef": "NE-000013-0123456789", "reversalId": "01a303ef-f84e-7297-bb69-41797082d011", "failureCode": "declined", "failureReason": "The provider declined it."}', 'SBX-368afed0-648d-8b76-a3b1-6092aa48bdfa', 'Kk0ZaRvlkXY4RaxUt5Ph3p', NULL),
	('01a303ef-f877-74e9-a76e-c8f90cea4ecc', '368afed0-648d-4b76-af1e-51a5112f58c3', 100000, 0, 49364000, '2027-03-10 08:00:00.000012+00', '2027-03-10 08:00:00.000012+00', NULL, '368afed0-648d-8b76-ba0f-3a790c26d300', 'b95b93c1-c824-4c3f-963f-0488cfd7f5dd', 'reversal', 'in', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"refundOf": "airtime", "failureCode": "float_exhausted", "failureReason": "We could not complete it. The fault is ours.", "refundedFeeKobo": 0}', NULL, NULL, NULL),
	('368afed0-648d-8b76-ba0f-3a790c26d300', '368afed0-648d-4b76-af1e-51a5112f58c3', 100000, 0, 49264000, '2027-03-10 08:00:00.000011+00', '2027-03-10 08:00:00.000011+00', '2027-03-10 08:00:00+00', NULL, '119e41ec-cfe9-46d3-95b5-7025c64aea5e', 'airtime', 'out', 'reversed', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"reversalId": "01a303ef-f877-74e9-a76e-c8f90cea4ecc", "failureCode": "float_exhausted", "failureReason": "We could not complete it. The fault is ours."}', 'SBX-368afed0-648d-8b76-ba0f-3a790c26d300', '0iswCpfDlgQEjkPX4JGyil', NULL),
	('368afed0-648d-8b76-8898-958ae6af4591', '368afed0-648d-4b76-af1e-51a5112f58c3', 100000, 0, 49264000, '2027-03-10 08:00:00.000013+00', '2027-03-10 08:00:00.000013+00', NULL, NULL, '43f8b82e-6280-4934-b603-db3e5f78dd45', 'airtime', 'out', 'pending', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{}', NULL, '0iswCpfDlgQEjkPX4JGyil', NULL),
	('368afed0-648d-8b76-a25e-0f3d1e972308', '368afed0-648d-4b76-af1e-51a5112f58c3', 500000, 100000, 48664000, '2027-03-10 08:00:00.000014+00', '2027-03-10 08:00:00.000014+00', '2027-03-10 08:00:00+00', NULL, '9ca30ecc-dd70-43c7-aa40-9ea24369e415', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "368afed0-648d-8b76-a25e-0f3d1e972308", "cardName": "Virtual card", "cardLast4": "3065", "cardColour": "indigo"}', 'SBX-368afed0-648d-8b76-a25e-0f3d1e972308', 'dlUcEcg9VbrSmu57fIhD2C', NULL),
	('368afed0-648d-8b76-b5bd-3b007c7d60a6', '368afed0-648d-4b76-af1e-51a5112f58c3', 100000, 0, 48564000, '2027-03-10 08:00:00.000015+00', '2027-03-10 08:00:00.000015+00', '2027-03-10 08:00:00+00', NULL, '4d65d1b5-ee46-44ad-bfe9-9969512a1bba', 'card_fund', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "368afed0-648d-8b76-a25e-0f3d1e972308", "cardName": "Virtual card", "cardLast4": "3065", "cardColour": "indigo"}', 'SBX-368afed0-648d-8b76-b5bd-3b007c7d60a6', 'OtO1kJmmJxzff9kP1WjXH7', NULL),
	('01a303ef-f966-74c1-a08f-dac4c78bd779', '368afed0-648d-4b76-af1e-51a5112f58c3', 100000, 0, NULL, '2027-03-10 08:00:00.000016+00', '2027-03-10 08:00:00.000016+00', NULL, NULL, 'f35b1a90-a997-4eac-ae24-994fc56c2dca', 'card_spend', 'out', 'successful', '{"name": "Films"}', '{"cardId": "368afed0-648d-8b76-a25e-0f3d1e972308", "cardName": "Virtual card", "category": "other", "cardLast4": "3065", "cardColour": "indigo", "merchantName": "Films", "authorisationId": "AUTH-65af85ba-041a-460d-9d9f-a48e2395b612"}', 'CLR-f1e0f5d8-5c48-4b45-a756-e9c2ce136360', NULL, NULL),
	('01a303ef-f9d4-7464-b3e5-137adebab1a8', '368afed0-648d-4b76-af1e-51a5112f58c3', 20000, 0, 48584000, '2027-03-10 08:00:00.000018+00', '2027-03-10 08:00:00.000018+00', NULL, NULL, '0eebba88-5258-4795-aa07-dfa7e44a076a', 'credit', 'in', 'successful', '{"name": "Virtual card"}', '{"cardId": "368afed0-648d-8b76-a25e-0f3d1e972308", "cardName": "Virtual card", "cardLast4": "3065", "cardColour": "indigo"}', NULL, 'withdrawal/368afed0-648d-8b76-a25e-0f3d1e972308/20000', NULL),
	('01a303ef-f98e-732f-b020-6afc10a1dec2', '368afed0-648d-4b76-af1e-51a5112f58c3', 10000, 0, NULL, '2027-03-10 08:00:00.000017+00', '2027-03-10 08:00:00.000017+00', NULL, NULL, 'be217fb5-bef6-49d8-a8a9-1ffe0bb5d354', 'card_refund', 'in', 'successful', '{"name": "Films"}', '{"cardId": "368afed0-648d-8b76-a25e-0f3d1e972308", "cardName": "Virtual card", "category": "other", "cardLast4": "3065", "cardColour": "indigo", "merchantName": "Films"}', 'CLR-1a19f4c6-c429-40a0-9dd9-fe00cfdce353', NULL, NULL),
	('368afed0-648d-8b76-b630-55548d70fee7', '368afed0-648d-4b76-af1e-51a5112f58c3', 100000, 100000, 48384000, '2027-03-10 08:00:00.000019+00', '2027-03-10 08:00:00.000019+00', '2027-03-10 08:00:00+00', NULL, '31fde3ae-c060-4662-8464-089b430ec023', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "368afed0-648d-8b76-b630-55548d70fee7", "cardName": "Virtual card", "cardLast4": "2489", "cardColour": "indigo"}', 'SBX-368afed0-648d-8b76-b630-55548d70fee7', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('01a303ef-fa79-7034-87ad-d23039b0b71a', '368afed0-648d-4b76-af1e-51a5112f58c3', 100000, 0, 48284000, '2027-03-10 08:00:00.000021+00', '2027-03-10 08:00:00.000021+00', NULL, NULL, '2eb31015-25ac-4d9d-bbd3-2773d3d4349b', 'credit', 'in', 'successful', '{"name": "Virtual card"}', '{"cardId": "368afed0-648d-8b76-ab54-bcb21a78a1aa", "cardName": "Virtual card", "cardLast4": "2172", "cardColour": "indigo"}', NULL, NULL, NULL),
	('01a303ef-fadb-7601-9598-6706cb966d86', '869f3d11-8222-462f-9246-b09fe5e7aec2', 300000, 0, 300000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, 'eca3d5b9-adbb-449e-933f-e8b399724906', 'credit', 'in', 'successful', '{"name": "ADAEZE KEHINDE NWOSU", "bankName": "Sandbox Bank"}', '{"sessionId": "29750538-52ec-4a88-8b2f-6ac6ae9a5c79"}', '29750538-52ec-4a88-8b2f-6ac6ae9a5c79', NULL, NULL),
	('01a303ef-fdf4-74c2-81d8-c3bce050d587', '368afed0-648d-4b76-af1e-51a5112f58c3', 80000, 0, NULL, '2027-03-10 08:00:00.000025+00', '2027-03-10 08:00:00.000025+00', NULL, NULL, '8113153a-97ef-4936-aa2f-a1e93700e14b', 'swap', 'in', 'failed', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn"}', '{"swapId": "01a303ef-fdf4-74c2-81d8-c3bce050d587", "airtimeKobo": 100000, "failureReason": "The line is barred.", "rateBasisPoints": 8000}', NULL, NULL, NULL),
	('01a303ef-fe6d-7775-9595-dbab71601bf6', 'd98116eb-2b23-40e4-afd8-381a9325c5e0', 80000, 0, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '85526596-6b91-4403-a9e7-850117c3cfb1', 'swap', 'in', 'pending', '{"name": "0803 100 0004", "phone": "+2348031000004", "network": "mtn"}', '{"swapId": "01a303ef-fe6d-7775-9595-dbab71601bf6", "airtimeKobo": 100000, "rateBasisPoints": 8000}', NULL, NULL, NULL),
	('65ab5b1d-1726-88d5-a343-395a20159b98', '65ab5b1d-1726-48d5-98f2-de0c262d53fa', 10000, 0, 90000, '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00+00', NULL, '1dd34d43-1069-4697-8c4c-c215fbed7c02', 'airtime', 'out', 'successful', '{"name": "0803 100 0005", "phone": "+2348031000005", "network": "mtn", "providerName": "MTN"}', '{}', 'SBX-65ab5b1d-1726-88d5-a343-395a20159b98', 'hHf8BLEwZmT_gV-77fPlSV', NULL),
	('01a303ef-feda-7461-b150-9334ab6b3bf1', '65ab5b1d-1726-48d5-98f2-de0c262d53fa', 100000, 0, 100000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '12fc505e-a726-4636-943c-c51994776baf', 'credit', 'in', 'successful', '{"name": "IBRAHIM IFEOMA BALOGUN", "bankName": "Sandbox Bank"}', '{"sessionId": "ff7123f7-5240-46bf-8c66-150f8077872b", "recoveryId": "01a303ef-ff1d-7461-973f-e8f9434b2cf8"}', 'ff7123f7-5240-46bf-8c66-150f8077872b', NULL, NULL),
	('368afed0-648d-8b76-ab54-bcb21a78a1aa', '368afed0-648d-4b76-af1e-51a5112f58c3', 100000, 100000, 48184000, '2027-03-10 08:00:00.00002+00', '2027-03-10 08:00:00.00002+00', '2027-03-10 08:00:00+00', NULL, '6e55d34e-9d5f-49e3-ad51-46f3b9abd3fc', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "368afed0-648d-8b76-ab54-bcb21a78a1aa", "cardName": "Virtual card", "cardLast4": "2172", "cardColour": "indigo"}', 'SBX-368afed0-648d-8b76-ab54-bcb21a78a1aa', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('01a303ef-ff1d-7461-973f-e8f9434b2cf8', '65ab5b1d-1726-48d5-98f2-de0c262d53fa', 100000, 0, 0, '2027-03-10 08:00:00.000002+00', '2027-03-10 08:00:00.000002+00', NULL, '01a303ef-feda-7461-b150-9334ab6b3bf1', '4ae75ce2-e506-4126-88f5-ca358a71cb03', 'recovery', 'out', 'successful', '{"name": "IBRAHIM IFEOMA BALOGUN", "bankName": "Sandbox Bank"}', '{"owedKobo": 10000, "recoveryOf": "credit", "recoveredFor": "bank"}', NULL, NULL, NULL),
	('869f3d11-8222-862f-bdb9-ed85db903810', '869f3d11-8222-462f-9246-b09fe5e7aec2', 100000, 100000, 100000, '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00+00', NULL, '38192a69-5924-4592-918d-7e97b4ceb5a6', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "869f3d11-8222-862f-bdb9-ed85db903810", "cardName": "Virtual card", "cardLast4": "2893", "cardColour": "indigo"}', 'SBX-869f3d11-8222-862f-bdb9-ed85db903810', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('01a303ef-fb44-7233-9227-6df0a4a38696', '869f3d11-8222-462f-9246-b09fe5e7aec2', 150000, 0, NULL, '2027-03-10 08:00:00.000002+00', '2027-03-10 08:00:00.000002+00', NULL, NULL, 'e0519c42-89c4-41e9-928b-b993e42c9eed', 'card_spend', 'out', 'successful', '{"name": "Taxi"}', '{"cardId": "869f3d11-8222-862f-bdb9-ed85db903810", "cardName": "Virtual card", "category": "other", "cardLast4": "2893", "cardColour": "indigo", "merchantName": "Taxi"}', 'CLR-30869358-ade2-4f09-afa8-7f452b7ceaca', NULL, NULL),
	('01a303ef-fbbe-7554-a050-ac3bedfa9802', '4993b514-3a46-4728-b6ae-eb282aeb26da', 50000000, 0, 50000000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '607c6601-3d7c-4803-a82f-2065403294d9', 'credit', 'in', 'successful', '{"name": "NGOZI UCHE TARI", "bankName": "Sandbox Bank"}', '{"sessionId": "7ec9663f-c20b-4841-bcfd-ffc55a26149f"}', '7ec9663f-c20b-4841-bcfd-ffc55a26149f', NULL, NULL),
	('4993b514-3a46-8728-9be3-7d4be9512944', '4993b514-3a46-4728-b6ae-eb282aeb26da', 500000, 100000, 49400000, '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00+00', NULL, '9b3aa834-3ef0-4a57-96a4-e1ddb66aea3c', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "4993b514-3a46-8728-9be3-7d4be9512944", "cardName": "Virtual card", "cardLast4": "5779", "cardColour": "indigo"}', 'SBX-4993b514-3a46-8728-9be3-7d4be9512944', 'dlUcEcg9VbrSmu57fIhD2C', NULL),
	('01a303ef-fc14-7657-8b7f-c0b0160f0160', '4993b514-3a46-4728-b6ae-eb282aeb26da', 100, 0, NULL, '2027-03-10 08:00:00.000002+00', '2027-03-10 08:00:00.000002+00', NULL, NULL, 'd73e1a2a-5920-4938-9bc1-497ecd766929', 'card_spend', 'out', 'successful', '{"name": "Films"}', '{"cardId": "4993b514-3a46-8728-9be3-7d4be9512944", "cardName": "Virtual card", "category": "other", "cardLast4": "5779", "cardColour": "indigo", "merchantName": "Film club"}', '1a3422bc-d1a4-4667-858f-5df1eb140d12', NULL, NULL),
	('4993b514-3a46-8728-986e-ad9778964c84', '4993b514-3a46-4728-b6ae-eb282aeb26da', 500000, 100000, 48800000, '2027-03-10 08:00:00.000003+00', '2027-03-10 08:00:00.000003+00', '2027-03-10 08:00:00+00', NULL, '4a8947c9-9c4a-44b7-8360-a664afce2310', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "4993b514-3a46-8728-986e-ad9778964c84", "cardName": "Virtual card", "cardLast4": "6121", "cardColour": "indigo"}', 'SBX-4993b514-3a46-8728-986e-ad9778964c84', 'dlUcEcg9VbrSmu57fIhD2C', NULL),
	('01a303ef-ff2c-704b-a895-569cdccb5437', '65ab5b1d-1726-48d5-98f2-de0c262d53fa', 1, 0, 0, '2027-03-10 08:00:00.000003+00', '2027-03-10 08:00:00.000003+00', NULL, NULL, '0e2937d3-4b52-4d63-92f1-49decee888f3', 'credit', 'in', 'successful', '{"name": "Bank transfer"}', '{"repaidKobo": 1}', 'unlisted', NULL, NULL),
	('01a303ef-fcca-75bd-90cc-2000175c93b7', '4993b514-3a46-4728-b6ae-eb282aeb26da', 100000, 0, NULL, '2027-03-10 08:00:00.000004+00', '2027-03-10 08:00:00.000004+00', NULL, NULL, 'cc07ec0d-f4cf-4500-98f6-720b027d1fcb', 'card_spend', 'out', 'successful', '{"name": "Songs"}', '{"cardId": "4993b514-3a46-8728-986e-ad9778964c84", "cardName": "Virtual card", "category": "other", "cardLast4": "6121", "cardColour": "indigo", "merchantName": "Songs", "authorisationId": "AUTH-ad5d8f29-078c-4913-a1b4-2dc192fa0ebb"}', 'CLR-c5474e3a-1dea-40b8-b85b-50b6179bfb0a', NULL, NULL),
	('4993b514-3a46-8728-b9c0-7722707e6708', '4993b514-3a46-4728-b6ae-eb282aeb26da', 0, 0, NULL, '2027-03-10 08:00:00.000005+00', '2027-03-10 08:00:00.000005+00', '2027-03-10 08:00:00+00', NULL, '3a7b2198-2eeb-457c-97a4-89e586ce0aa7', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "4993b514-3a46-8728-b9c0-7722707e6708", "cardName": "Virtual card", "cardLast4": "5435", "cardColour": "indigo", "orderedKobo": 400000, "replacesCardId": "4993b514-3a46-8728-986e-ad9778964c84"}', 'SBX-4993b514-3a46-8728-b9c0-7722707e6708', 'replacement/4993b514-3a46-8728-986e-ad9778964c84', NULL),
	('01a303ef-fd9d-7488-8c6c-abfaa262711b', '368afed0-648d-4b76-af1e-51a5112f58c3', 100000, 0, 48384000, '2027-03-10 08:00:00.000022+00', '2027-03-10 08:00:00.000022+00', NULL, NULL, '5d18194b-02ab-4a1a-818b-8a00120ebcca', 'credit', 'in', 'successful', '{"name": "Money Transfer support"}', '{}', NULL, NULL, NULL),
	('01a303ef-fdb3-749b-9b1e-68a4f593dfcc', '368afed0-648d-4b76-af1e-51a5112f58c3', 80000, 0, 48464000, '2027-03-10 08:00:00.000023+00', '2027-03-10 08:00:00.000023+00', NULL, NULL, '788441b7-24b0-49f7-a6e7-cc0a78dbec46', 'swap', 'in', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn"}', '{"swapId": "01a303ef-fdb3-749b-9b1e-68a4f593dfcc", "airtimeKobo": 100000, "rateBasisPoints": 8000}', NULL, NULL, NULL),
	('368afed0-648d-8b76-b86e-146e3b6f6072', '368afed0-648d-4b76-af1e-51a5112f58c3', 100000, 100000, 48264000, '2027-03-10 08:00:00.000026+00', '2027-03-10 08:00:00.000026+00', '2027-03-10 08:00:00+00', NULL, 'ac0ebaaf-53f6-4d8f-a38f-59a9083c1065', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "368afed0-648d-8b76-b86e-146e3b6f6072", "cardName": "Virtual card", "cardLast4": "9007", "cardColour": "indigo"}', 'SBX-368afed0-648d-8b76-b86e-146e3b6f6072', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('01a303f0-01b4-7010-8484-073d3412bbb5', 'c449b8a0-fbde-44f5-bf3a-dacc0ddbd357', 100000, 0, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', NULL, NULL, 'd6f8bf04-1df1-45a9-80af-601656e5fa94', 'credit', 'in', 'successful', '{"name": "IBRAHIM OLUWASEUN NWOSU", "bankName": "Sandbox Bank"}', '{"sessionId": "c8fc3fe2-15c5-4bea-9e66-f267142b5456"}', 'c8fc3fe2-15c5-4bea-9e66-f267142b5456', NULL, NULL),
	('01a303f0-0399-7064-a038-2eeb6775e678', '368afed0-648d-4b76-af1e-51a5112f58c3', 100000, 0, 48364000, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', NULL, NULL, '3d74a08a-04ff-406d-934a-4affb8ccff99', 'credit', 'in', 'successful', '{"name": "NGOZI KEHINDE TARI", "bankName": "Sandbox Bank"}', '{"sessionId": "e6154768-3c17-480e-ac4a-95e0157d1e73"}', 'e6154768-3c17-480e-ac4a-95e0157d1e73', NULL, NULL);
INSERT INTO public.users VALUES
	('368afed0-648d-4b76-af1e-51a5112f58c3', '+2348031000001', 'ada1@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-10 08:00:00+00', NULL),
	('869f3d11-8222-462f-9246-b09fe5e7aec2', '+2348031000002', 'ada2@example.com', 'Adaọma', 'Okafor', 'locked', '2027-03-10 08:00:00+00', NULL),
	('4993b514-3a46-4728-b6ae-eb282aeb26da', '+2348031000003', 'ada3@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-10 08:00:00+00', NULL),
	('d98116eb-2b23-40e4-afd8-381a9325c5e0', '+2348031000004', 'ada4@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-10 08:00:00+00', NULL),
	('65ab5b1d-1726-48d5-98f2-de0c262d53fa', '+2348031000005', 'ada5@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-10 08:00:00+00', NULL),
	('c449b8a0-fbde-44f5-bf3a-dacc0ddbd357', '+2348031000006', 'ada6@example.com', 'Adaọma', 'Okafor', 'closed', '2027-03-11 09:00:00+00', NULL),
	('f4c008aa-158f-4e71-bad4-7292a7cb2d77', '+2348031000007', 'ada7@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-11 09:00:00+00', NULL);
INSERT INTO public.wallets VALUES
	('4993b514-3a46-4728-b6ae-eb282aeb26da', 48800000, 10, '2027-03-10', 1000000, false, 'Adaọma Okafor', '9531304193', 'Sandbox Bank', 0, '2027-03-10 08:00:00.000006+00', NULL, false, NULL, NULL, 0, NULL),
	('d98116eb-2b23-40e4-afd8-381a9325c5e0', 0, 1, NULL, 0, false, 'Adaọma Okafor', '9677665555', 'Sandbox Bank', 0, '2027-03-10 08:00:00.000001+00', NULL, false, NULL, NULL, 0, NULL),
	('65ab5b1d-1726-48d5-98f2-de0c262d53fa', 0, 4, '2027-03-10', 10000, false, 'Adaọma Okafor', '9110170604', 'Sandbox Bank', 9999, '2027-03-10 08:00:00.000004+00', NULL, false, NULL, NULL, 0, NULL),
	('869f3d11-8222-462f-9246-b09fe5e7aec2', 100000, 4, '2027-03-10', 100000, false, 'Adaọma Okafor', '9715316142', 'Sandbox Bank', 0, '2027-03-10 08:00:00.000003+00', NULL, false, NULL, NULL, 0, NULL),
	('c449b8a0-fbde-44f5-bf3a-dacc0ddbd357', 0, 2, NULL, 0, true, 'Adaọma Okafor', '9402308263', 'Sandbox Bank', 0, '2027-03-11 09:00:00.000001+00', NULL, false, NULL, NULL, 0, NULL),
	('f4c008aa-158f-4e71-bad4-7292a7cb2d77', 0, 0, NULL, 0, false, 'Adaọma Okafor', '9871028901', 'Sandbox Bank', 0, NULL, NULL, false, NULL, NULL, 0, NULL),
	('368afed0-648d-4b76-af1e-51a5112f58c3', 48364000, 35, '2027-03-10', 1635000, false, 'Adaọma Okafor', '9040586636', 'Sandbox Bank', 0, '2027-03-11 09:00:00.000001+00', NULL, false, NULL, NULL, 0, NULL);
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
