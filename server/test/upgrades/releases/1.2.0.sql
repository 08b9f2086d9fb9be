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
    created_at timestamp with time zone NOT NULL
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
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.alert_deliveries (
    alert_id uuid NOT NULL,
    due_at timestamp with time zone NOT NULL,
    attempts integer DEFAULT 0 NOT NULL,
    lane text NOT NULL COLLATE pg_catalog."C",
    reason text,
    text text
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
    sms_reason text
)
WITH (fillfactor='70');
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
    push_hides_balance boolean DEFAULT false NOT NULL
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
    told_balance_kobo bigint,
    sms_from_kobo bigint,
    low_balance_kobo bigint,
    just_fell_low boolean DEFAULT false NOT NULL,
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
    active boolean NOT NULL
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
    removed_at timestamp with time zone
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
    CONSTRAINT wallets_balance_kobo_check CHECK ((balance_kobo >= 0)),
    CONSTRAINT wallets_check CHECK (((NOT closed) OR (balance_kobo = 0))),
    CONSTRAINT wallets_spent_kobo_check CHECK ((spent_kobo >= 0))
)
WITH (fillfactor='70');
INSERT INTO public.agent_sessions VALUES
	('01a3033b-eb6d-7145-9804-926c338b4a20', '01a3033b-eb37-7020-a519-0b2c576708a8', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00');
INSERT INTO public.agent_sign_in_tries VALUES
	('agent1@example.com', 1, '2027-03-11 09:15:00+00', NULL);
INSERT INTO public.agents VALUES
	('01a3033b-eb37-7020-a519-0b2c576708a8', 'agent1@example.com', 'Ngozi', '73c528a5$argon2id$v=19$m=19456,t=2,p=1$IBKd8L6bcf4BPSoQ2VO/IQ$nN1nUuGzvoDmvfAvMYvTBTOrQsSYUTtginPTLLvhsZc', NULL, '2027-03-11 09:00:00+00');
INSERT INTO public.alert_deliveries VALUES
	('01a3033b-ee8c-7745-9605-2f7bf4f1dbbf', '2027-03-11 09:00:02+00', 1, 'sms', 'no_token', 'NGN1,000 from "FOLASADE EFE EKPO" is in your wallet. Bal NGN483,640. Ref ac3008d4-af2d-4591-9e92-fe41d58627b8');
INSERT INTO public.alerts VALUES
	('01a3033b-e187-75ad-91cd-ed1efb9bfd05', '20368256-a66f-4c38-b2c7-925fc0e92de9', 1, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a3033b-e179-7017-9072-7f04fb55f3c3', false, 'successful', 'money_in', 'Money in', '₦500,000 from “FOLASADE EFE EKPO” is in your wallet. Balance ₦500,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e1b1-7500-b6c0-37d941a75bff', '20368256-a66f-4c38-b2c7-925fc0e92de9', 2, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-9499-0e048ec750c0', false, 'successful', 'money_out', 'Airtime sent', '₦1,000 MTN airtime to 0803 100 0001 was delivered. Balance ₦499,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e1f8-76ca-a9f4-aeb5bebd2d05', '20368256-a66f-4c38-b2c7-925fc0e92de9', 3, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-be6e-f573f170aabc', false, 'successful', 'money_out', 'Transfer sent', '₦1,000 transfer to “FOLASADE EFE DANJUMA” was successful. Fee ₦10. Balance ₦497,990.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e232-7064-aaca-aa2ccec134b7', '20368256-a66f-4c38-b2c7-925fc0e92de9', 4, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-a020-b9973b2b3b9d', false, 'successful', 'money_out', 'TV subscription paid', '₦1,900 TV payment for “HAUWA UCHE DANJUMA” was successful. Balance ₦496,090.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e269-764d-80ac-bf24698b3018', '20368256-a66f-4c38-b2c7-925fc0e92de9', 5, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-9438-8849c6068780', false, 'successful', 'money_out', 'Data sent', '₦450 MTN data to 0803 100 0001 was delivered. Balance ₦495,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e2c5-7296-86fd-04b1dd8e7fe5', '20368256-a66f-4c38-b2c7-925fc0e92de9', 6, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-b60d-da355d3200b3', false, 'successful', 'money_out', 'Gift card ready', '₦1,000 gift card for “Jumia” is ready. The code is on the receipt. Balance ₦494,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e2fa-71ce-b600-3998c96720a5', '20368256-a66f-4c38-b2c7-925fc0e92de9', 7, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-911f-48cd53ec5199', false, 'successful', 'money_out', 'Electricity paid', '₦1,000 electricity for meter 04123456789 was successful. Your token is on the receipt. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e333-711d-af16-4c25e1a0c628', '20368256-a66f-4c38-b2c7-925fc0e92de9', 8, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-be6c-2d1306f2a2cf', false, 'reversed', 'money_out', 'Airtime failed', '₦1,000 MTN airtime to 0803 100 0001 failed. ₦1,000 is back in your wallet. The provider declined it. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e37c-72c4-b0aa-ab83561b257e', '20368256-a66f-4c38-b2c7-925fc0e92de9', 9, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-9ce0-b4341d88ee50', false, 'reversed', 'money_out', 'Transfer failed', '₦1,000 transfer to “FOLASADE EFE DANJUMA” failed. ₦1,010 is back in your wallet. The provider declined it. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e3a6-762c-a528-a818776fb904', '20368256-a66f-4c38-b2c7-925fc0e92de9', 10, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-81c0-e83090d60612', false, 'reversed', 'money_out', 'Airtime failed', '₦1,000 MTN airtime to 0803 100 0001 failed. ₦1,000 is back in your wallet. We could not complete it. The fault is ours. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e428-74c4-9fd0-84f2eb30b80f', '20368256-a66f-4c38-b2c7-925fc0e92de9', 11, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-86f5-fb355eab7513', false, 'successful', 'money_out', 'Card created', '₦5,000 funding of your new card ending 0350 was successful. Fee ₦1,000. Wallet balance ₦486,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e455-7477-95c7-6ef34d388417', '20368256-a66f-4c38-b2c7-925fc0e92de9', 12, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-b3b2-343f8edad776', false, 'successful', 'money_out', 'Card funded', '₦1,000 funding of your card ending 0350 was successful. Wallet balance ₦485,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e48e-7354-9b36-cb3973a03f8d', '20368256-a66f-4c38-b2c7-925fc0e92de9', 13, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card purchase approved', '₦1,000.00 is on hold for “Films”. Virtual card •••• 0350 has ₦5,000.00 left.', '{"to": "card", "cardId": "20368256-a66f-8c38-86f5-fb355eab7513"}', 'no_token', 'sent', 'no_token'),
	('01a3033b-e4a5-75a9-bffb-05735688e1bd', '20368256-a66f-4c38-b2c7-925fc0e92de9', 14, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a3033b-e49b-7202-9605-072900de2f1d', false, 'successful', 'card', 'Card charged', '₦1,000 card purchase at “Films” was successful. Card 0350 balance ₦5,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e54a-755f-9174-3fe6b4369b3c', '20368256-a66f-4c38-b2c7-925fc0e92de9', 20, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-a904-f310209383b5', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 8176 was successful. Fee ₦1,000. Wallet balance ₦481,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e686-7045-82af-7a95132d085f', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 1, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a3033b-e681-735c-a1fc-36b784e2491e', false, 'successful', 'money_in', 'Money in', '₦500,000 from “FOLASADE KEHINDE EKPO” is in your wallet. Balance ₦500,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e6a9-72fb-be33-c15ba0ef6764', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 2, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '07a0b5d5-b465-817a-82c9-f7b502f39ecd', false, 'successful', 'money_out', 'Card created', '₦5,000 funding of your new card ending 5425 was successful. Fee ₦1,000. Wallet balance ₦494,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e6c3-70de-b50c-40663617285a', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 3, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Is this you?', '“Shop” wants to take ₦1,000.00 from Virtual card •••• 5425. Answer in the app.', '{"to": "card_approval", "approvalId": "01a3033b-e6c0-7088-a0f4-50e37c907694"}', 'no_token', 'sent', 'no_token'),
	('01a3033b-e77c-7255-ae70-71aa78fb3566', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 7, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card checked', '“Songs” checked that Virtual card •••• 9976 works. Nothing was taken. If that was not you, freeze it.', '{"to": "card", "cardId": "07a0b5d5-b465-817a-8999-120bbfac4cee"}', 'no_token', 'sent', 'no_token'),
	('01a3033b-e78e-7084-8aba-beca3e6bea0b', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 8, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card purchase approved', '₦1,000.00 is on hold for “Songs”. Virtual card •••• 9976 has ₦4,000.00 left.', '{"to": "card", "cardId": "07a0b5d5-b465-817a-8999-120bbfac4cee"}', 'no_token', 'sent', 'no_token'),
	('01a3033b-e7b1-7751-9017-64f536925bef', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 9, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a3033b-e79c-711e-813f-f01bb046a030', false, 'successful', 'card', 'Card charged', '₦1,000 card purchase at “Songs” was successful. Card 9976 balance ₦4,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e81e-77fc-8286-8d7992636c09', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 11, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '07a0b5d5-b465-817a-ae5c-af8692057ccc', false, 'successful', 'money_out', 'Card replaced', 'Your new card ending 3429 is ready. It has the money, name and controls of the old one. Give subscriptions its number. Wallet balance ₦488,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e4bf-7490-a7e8-159831b093b4', '20368256-a66f-4c38-b2c7-925fc0e92de9', 15, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a3033b-e4b4-7269-8bdd-5ae29546854e', false, 'successful', 'card', 'Card refunded', '₦100 card refund from “Films” has arrived. Card 0350 balance ₦5,100.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e4d0-7481-b221-11c1b5297eab', '20368256-a66f-4c38-b2c7-925fc0e92de9', 16, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card purchase approved', '₦700.00 is on hold for “Books”. Virtual card •••• 0350 has ₦4,400.00 left.', '{"to": "card", "cardId": "20368256-a66f-8c38-86f5-fb355eab7513"}', 'no_token', 'sent', 'no_token'),
	('01a3033b-e4de-7285-adbb-16c764f2913b', '20368256-a66f-4c38-b2c7-925fc0e92de9', 17, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card declined', '₦85,600 short: add it. ₦90,000.00 at “Phones” on Virtual card •••• 0350. Declines are free.', '{"to": "fund_card", "cardId": "20368256-a66f-8c38-86f5-fb355eab7513", "amountKobo": 8560000, "targetKobo": 9000000}', 'no_token', 'sent', 'no_token'),
	('01a3033b-e510-70bd-bf7c-96a9206fc0c8', '20368256-a66f-4c38-b2c7-925fc0e92de9', 19, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-89a5-cb01c32b55ec', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 4981 was successful. Fee ₦1,000. Wallet balance ₦483,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e61e-7424-af41-8c624479c1b9', 'a04ca96c-758c-470d-823c-8f3aa00e5655', 3, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a3033b-e616-746e-b04c-a95874d126f9', false, 'successful', 'card', 'Card charged', '₦1,500 card purchase at “Taxi” was successful. Card 9764 owes ₦500.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e625-7036-8845-389c1b369540', 'a04ca96c-758c-470d-823c-8f3aa00e5655', 4, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card owes money', 'Virtual card •••• 9764 was charged more than it had. Add ₦500 to use your cards again. Your wallet was not touched.', '{"to": "fund_card", "cardId": "a04ca96c-758c-870d-b131-8e621555473c", "amountKobo": 50000, "targetKobo": 0}', 'no_token', 'sent', 'no_token'),
	('01a3033b-e7e9-7533-9fc2-d3fad5f0cbf4', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 10, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Dispute with the issuer', '₦1,000.00 at “Songs”. The card''s issuer is taking it up with the merchant. A decision can take 90 days, and the money returns only if you win.', '{"to": "dispute", "disputeId": "01a3033b-e7d9-7678-a749-202ebc5fbd80"}', 'no_token', 'sent', 'no_token'),
	('01a3033b-e4f1-70ec-b326-09948913e326', '20368256-a66f-4c38-b2c7-925fc0e92de9', 18, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a3033b-e4ed-71c7-a941-1ceb93bf2473', false, 'successful', 'money_in', 'Money back from your card', '₦200 from your card ending 0350 is in your wallet. Wallet balance ₦485,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e580-70f2-a92e-3d907ea134c8', '20368256-a66f-4c38-b2c7-925fc0e92de9', 21, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a3033b-e57d-74f9-b5c3-5aae922d2713', false, 'successful', 'money_in', 'Money back from your card', '₦1,000 from your card ending 8176 is in your wallet. Wallet balance ₦482,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e581-7568-bf42-a81b6ff99cbe', '20368256-a66f-4c38-b2c7-925fc0e92de9', 22, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card terminated', 'Virtual card •••• 8176 can no longer be used. Any later refund goes to your wallet.', '{"to": "card", "cardId": "20368256-a66f-8c38-a904-f310209383b5"}', 'no_token', 'sent', 'no_token'),
	('01a3033b-e5cc-74cb-a53c-b4e9cf1ba842', 'a04ca96c-758c-470d-823c-8f3aa00e5655', 1, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a3033b-e5ca-7713-9702-d73df5bfa6c1', false, 'successful', 'money_in', 'Money in', '₦3,000 from “ADAEZE AMINA ABUBAKAR” is in your wallet. Balance ₦3,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e62f-7613-9839-ba4301420c5a', 'a04ca96c-758c-470d-823c-8f3aa00e5655', 5, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'security', 'Account locked', 'Your wallet can receive money but cannot spend it. Contact support.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e6d7-7231-abd4-eddb90357eaa', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 4, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a3033b-e6d0-7080-919e-32eb1958ec1f', false, 'successful', 'card', 'Card charged', '₦1 card purchase at “Films” was successful. Card 5425 balance ₦4,999.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e70a-7756-9f2a-4440336e8f9c', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 5, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card declined', 'Costs more than last time: review the new price. ₦1,000.00 at “Films” on Virtual card •••• 5425. Declines are free.', '{"to": "subscription", "subscriptionId": "01a3033b-e6d9-7153-927d-a343594b1942"}', 'no_token', 'sent', 'no_token'),
	('01a3033b-e736-7042-9e9f-d7b96ec58eab', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 6, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '07a0b5d5-b465-817a-8999-120bbfac4cee', false, 'successful', 'money_out', 'Card created', '₦5,000 funding of your new card ending 9976 was successful. Fee ₦1,000. Wallet balance ₦488,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e5ee-76be-8ceb-d7e0171c74be', 'a04ca96c-758c-470d-823c-8f3aa00e5655', 2, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', 'a04ca96c-758c-870d-b131-8e621555473c', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 9764 was successful. Fee ₦1,000. Wallet balance ₦1,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-ebbe-734c-97ac-e7b1f102f75e', '20368256-a66f-4c38-b2c7-925fc0e92de9', 27, '2027-03-11 09:00:00+00', NULL, NULL, NULL, NULL, false, NULL, 'support', 'Support replied', 'Open your ticket to read the reply.', '{"to": "ticket", "ticketId": "01a3033b-eb8f-756e-bfdf-1816f27a09fe"}', 'no_token', NULL, NULL),
	('01a3033b-ee8c-7745-9605-2f7bf4f1dbbf', '20368256-a66f-4c38-b2c7-925fc0e92de9', 28, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', '01a3033b-ee88-7358-a2e4-b6508fbc5ea5', false, 'successful', 'money_in', 'Money in', '₦1,000 from “FOLASADE EFE EKPO” is in your wallet. Balance ₦483,640.', NULL, 'no_token', 'retrying', 'no_token'),
	('01a3033b-e86f-751e-8593-b5b52ae21656', '20368256-a66f-4c38-b2c7-925fc0e92de9', 23, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a3033b-e86d-7021-bfff-97a8df0d6d3d', false, 'successful', 'money_in', 'Money in', '₦1,000 from “Money Transfer support” is in your wallet. Balance ₦483,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e9d6-73a9-9b8c-8b7382546854', '1f468128-301c-45a8-a4d2-89edd3e8f1ce', 1, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a3033b-e9d3-762e-b44e-52c2770afc40', false, 'successful', 'money_in', 'Money in', '₦1,000 from “HAUWA AMINA OKAFOR” is in your wallet. Balance ₦1,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e898-76d8-9bf1-5c07e9ae973d', '20368256-a66f-4c38-b2c7-925fc0e92de9', 24, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a3033b-e886-70d7-bd16-94480a7e3db1', false, 'successful', 'money_in', 'Airtime swapped', '₦800 for airtime swapped from 0803 100 0001 is in your wallet. Balance ₦484,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e9f0-7142-b14e-320b1abee417', '1f468128-301c-45a8-a4d2-89edd3e8f1ce', 2, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '1f468128-301c-85a8-8995-0a38415663ad', false, 'successful', 'money_out', 'Airtime sent', '₦100 MTN airtime to 0803 100 0005 was delivered. Balance ₦900.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-e8f9-71bf-89af-813286a23db5', '20368256-a66f-4c38-b2c7-925fc0e92de9', 25, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a3033b-e8ce-7623-9013-8cc560e121f7', false, 'failed', 'money_in', 'Airtime swap rejected', 'Your swap of ₦1,000.00 MTN airtime was not paid. The line is barred.', '{"to": "swap", "swapId": "01a3033b-e8ce-7623-9013-8cc560e121f7"}', 'no_token', 'sent', 'no_token'),
	('01a3033b-ea1f-7365-8422-976228296e6c', '1f468128-301c-45a8-a4d2-89edd3e8f1ce', 3, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a3033b-ea1a-7154-8a62-57d0b2ca57c7', false, 'successful', 'money_out', 'Money taken back', '₦1,000 from “HAUWA AMINA OKAFOR” was taken back. It was credited in error. You owe ₦100.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-ea2b-76a0-8505-d48b56547a5e', '1f468128-301c-45a8-a4d2-89edd3e8f1ce', 4, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a3033b-ea28-71db-ae4b-19e784acf325', false, 'successful', 'money_in', 'Money in', '₦0.01 from “Bank transfer” is in your wallet. ₦0.01 of it paid what you owed. You owe ₦99.99.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-ea4f-742c-8e3f-7648de43b831', '20368256-a66f-4c38-b2c7-925fc0e92de9', 26, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-8442-1eeab0bdfe81', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 2276 was successful. Fee ₦1,000. Wallet balance ₦482,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-ec94-71b2-bcfc-a076e1065b4e', 'e7ff713e-bd2d-4131-be28-15a86760e576', 1, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', NULL, false, NULL, 'security', 'Your wallet is closed', 'Do not send money to its account number. If this was not you, contact support.', NULL, 'no_token', 'sent', 'no_token'),
	('01a3033b-eca6-7798-941f-aa81338f8f37', 'e7ff713e-bd2d-4131-be28-15a86760e576', 2, '2027-03-11 09:00:00+00', NULL, NULL, NULL, '01a3033b-ec9d-7344-8f24-00f97d561600', false, 'successful', 'money_in', 'Money in', '₦1,000 from “HAUWA IFEOMA ADEYEMI” is in your wallet. Balance ₦0.', NULL, 'no_token', NULL, NULL),
	('01a3033b-ee5b-706f-99ef-7ca8e4aa5de8', 'ad5682a5-6fb6-4367-8458-2c7a0b16c6c3', 1, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', NULL, false, NULL, 'security', 'PIN reset requested', 'Both PINs change on 12 Mar 2027, 10:00 am. Not you? Cancel it in the app and change your password.', '{"to": "settings"}', 'no_token', 'sent', 'no_token');
INSERT INTO public.audit_log VALUES
	('01a3033b-e62e-7130-b4e4-f5817d4839b9', '2027-03-10 08:00:00+00', 'operator:test', 'user.lock', 'a04ca96c-758c-470d-823c-8f3aa00e5655', '{"reason": "A sample."}'),
	('01a3033b-e871-741d-97b6-3f8babe03da8', '2027-03-10 08:00:00+00', 'operator:test', 'flag.assign', '01a3033b-e867-7241-a3b0-a1df76f1ab3f', '{"reason": "A sample.", "resolution": "₦1,000.00 went to +2348031000001."}'),
	('01a3033b-ea11-7058-9455-cf513d9c5840', '2027-03-10 08:00:00+00', 'operator:test', 'flag.open', '01a3033b-ea11-7058-9455-ca187cf5b89a', '{"reason": "A sample.", "transactionId": "01a3033b-e9d3-762e-b44e-52c2770afc40"}'),
	('01a3033b-ea20-75e7-87a0-9a33d4db1bf6', '2027-03-10 08:00:00+00', 'operator:test', 'flag.recover', '01a3033b-ea11-7058-9455-ca187cf5b89a', '{"reason": "A sample.", "resolution": "₦1,000.00 is taken back. The wallet lacked ₦100.00 of it, which the user now owes."}'),
	('01a3033b-eb39-7610-811d-150d47bfa3b0', '2027-03-11 09:00:00+00', 'operator:test', 'agent.create', 'agent1@example.com', '{}'),
	('01a3033b-eb71-73b1-b55f-ba92679a651a', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'agent.sign_in', 'agent1@example.com', '{}'),
	('01a3033b-eb9d-70c9-9f48-326360b76a18', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.view', '01a3033b-eb8f-756e-bfdf-1816f27a09fe', '{}'),
	('01a3033b-ebbd-71cb-b6bf-c7fdb55e9716', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.reply', '01a3033b-eb8f-756e-bfdf-1816f27a09fe', '{}'),
	('01a3033b-ebde-721f-9dcd-7b4fe82886e4', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.view', '01a3033b-ebc7-74a0-80f5-6120a7074da9', '{}'),
	('01a3033b-ebe9-71c9-a1ef-01983a9c51e7', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.resolve', '01a3033b-ebc7-74a0-80f5-6120a7074da9', '{}');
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
	('01a3033b-e84b-72d1-875a-0ed2aa5d9b67', '20368256-a66f-4c38-b2c7-925fc0e92de9', '000013', 'Guaranty Trust Bank', '0123456789', 'FOLASADE EFE DANJUMA', '2027-03-10 08:00:00+00');
INSERT INTO public.bundle_reminder_opt_outs VALUES
	('ad5682a5-6fb6-4367-8458-2c7a0b16c6c3');
INSERT INTO public.bundle_reminder_progress VALUES
	('2027-03-11 08:50:00+00');
INSERT INTO public.bundle_reminders VALUES
	('20368256-a66f-8c38-9438-8849c6068780', '2027-04-08 08:00:00+00');
INSERT INTO public.card_activity VALUES
	('01a3033b-e424-7473-8ff0-47a48612f2c7', '20368256-a66f-8c38-86f5-fb355eab7513', 'funding', 500000, NULL, '20368256-a66f-8c38-86f5-fb355eab7513', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a3033b-e453-7351-b2c5-76ccc49f5465', '20368256-a66f-8c38-86f5-fb355eab7513', 'funding', 100000, NULL, '20368256-a66f-8c38-b3b2-343f8edad776', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a3033b-e4a3-708c-bff2-509f807e850f', '20368256-a66f-8c38-86f5-fb355eab7513', 'purchase', 100000, 'Films', '01a3033b-e49b-7202-9605-072900de2f1d', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a3033b-e4be-73d8-93fa-f451d7fd244b', '20368256-a66f-8c38-86f5-fb355eab7513', 'refund', 10000, 'Films', '01a3033b-e4b4-7269-8bdd-5ae29546854e', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a3033b-e4dc-7371-8dfa-8e2211f1745d', '20368256-a66f-8c38-86f5-fb355eab7513', 'decline', 9000000, 'Phones', NULL, '{"reason": "insufficient_funds", "gapKobo": 8560000, "merchant": "Phones", "amountKobo": 9000000}', 1, '20368256-a66f-8c38-86f5-fb355eab7513/4/2027-03-10/insufficient_funds/9000000/phones', '2027-03-10 08:00:00+00'),
	('01a3033b-e4f0-7382-ade2-931ae3632798', '20368256-a66f-8c38-86f5-fb355eab7513', 'return', 20000, NULL, '01a3033b-e4ed-71c7-a941-1ceb93bf2473', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a3033b-e50d-7250-8e57-ee28fa3f7e2a', '20368256-a66f-8c38-89a5-cb01c32b55ec', 'funding', 100000, NULL, '20368256-a66f-8c38-89a5-cb01c32b55ec', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a3033b-e547-7446-8c16-7bbe50aa9ec6', '20368256-a66f-8c38-a904-f310209383b5', 'funding', 100000, NULL, '20368256-a66f-8c38-a904-f310209383b5', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a3033b-e57f-77a0-b4e2-4bd592e3106b', '20368256-a66f-8c38-a904-f310209383b5', 'return', 100000, NULL, '01a3033b-e57d-74f9-b5c3-5aae922d2713', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a3033b-e5ea-769e-9d39-044c462fdab2', 'a04ca96c-758c-870d-b131-8e621555473c', 'funding', 100000, NULL, 'a04ca96c-758c-870d-b131-8e621555473c', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a3033b-e61d-7310-9374-db16377d8b77', 'a04ca96c-758c-870d-b131-8e621555473c', 'purchase', 150000, 'Taxi', '01a3033b-e616-746e-b04c-a95874d126f9', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a3033b-e6a7-7548-aaba-233d4e44a53b', '07a0b5d5-b465-817a-82c9-f7b502f39ecd', 'funding', 500000, NULL, '07a0b5d5-b465-817a-82c9-f7b502f39ecd', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a3033b-e6d7-7231-abd4-e81af753c616', '07a0b5d5-b465-817a-82c9-f7b502f39ecd', 'purchase', 100, 'Films', '01a3033b-e6d0-7080-919e-32eb1958ec1f', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a3033b-e706-710a-a7d3-d52dd9e95d57', '07a0b5d5-b465-817a-82c9-f7b502f39ecd', 'decline', 100000, 'Films', NULL, '{"reason": "price_rise", "merchant": "Films", "amountKobo": 100000, "subscriptionId": "01a3033b-e6d9-7153-927d-a343594b1942"}', 1, '07a0b5d5-b465-817a-82c9-f7b502f39ecd/2/2027-03-10/price_rise/100000/films', '2027-03-10 08:00:00+00'),
	('01a3033b-e733-7593-abfd-3ccf758d56e2', '07a0b5d5-b465-817a-8999-120bbfac4cee', 'funding', 500000, NULL, '07a0b5d5-b465-817a-8999-120bbfac4cee', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a3033b-e777-7178-a259-fa7628d8c862', '07a0b5d5-b465-817a-8999-120bbfac4cee', 'check', 0, 'Songs', NULL, NULL, 1, '07a0b5d5-b465-817a-8999-120bbfac4cee/2/2027-03-10//0/songs', '2027-03-10 08:00:00+00'),
	('01a3033b-e7ae-70eb-991d-f0bd45a401f9', '07a0b5d5-b465-817a-8999-120bbfac4cee', 'purchase', 100000, 'Songs', '01a3033b-e79c-711e-813f-f01bb046a030', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a3033b-e818-7440-92cc-d33640c5cb01', '07a0b5d5-b465-817a-8999-120bbfac4cee', 'moved_out', 400000, NULL, NULL, NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a3033b-e819-77fc-aa07-02ce9ff8beb4', '07a0b5d5-b465-817a-ae5c-af8692057ccc', 'moved_in', 400000, NULL, NULL, NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a3033b-ea4b-77a8-8172-d29b79ad7cd0', '20368256-a66f-8c38-8442-1eeab0bdfe81', 'funding', 100000, NULL, '20368256-a66f-8c38-8442-1eeab0bdfe81', NULL, 1, NULL, '2027-03-10 08:00:00+00');
INSERT INTO public.card_approvals VALUES
	('01a3033b-e6c0-7088-a0f4-50e37c907694', '07a0b5d5-b465-417a-852f-ba8e82d877ae', '07a0b5d5-b465-817a-82c9-f7b502f39ecd', 'e3ac0087-ccda-4ffa-9605-233edf968fde', 'Shop', 100000, NULL, '73c528a5.htJEFQ_skIVghpCqvL2qEaNeFpaw6OFhYCNP2oargOOsK3JX', 'waiting', false, '2027-03-10 08:15:00+00');
INSERT INTO public.card_authorisations VALUES
	('20368256-a66f-8c38-86f5-fb355eab7513', 'AUTH-77c6e3ee-37a0-4817-bd13-7916991cd2e2', 'Films', 100000, 0, 100000, NULL, '2027-03-10 08:00:00+00', NULL),
	('20368256-a66f-8c38-86f5-fb355eab7513', 'AUTH-5ebd214f-b4df-4e9c-bafb-73ad09048144', 'Books', 70000, 70000, 0, NULL, '2027-03-10 08:00:00+00', NULL),
	('20368256-a66f-8c38-86f5-fb355eab7513', 'AUTH-cd88670d-70c8-4a56-a72d-f28f2b69765d', 'Phones', 9000000, 0, 0, 'insufficient_funds', '2027-03-10 08:00:00+00', NULL),
	('a04ca96c-758c-870d-b131-8e621555473c', 'unauthorised/CLR-973dd0a8-4e66-4165-9388-427360f7587d', 'Taxi', 0, 0, 150000, 'too_late', '2027-03-10 08:00:00+00', NULL),
	('07a0b5d5-b465-817a-82c9-f7b502f39ecd', 'unauthorised/2ad66d45-4bbf-4fb0-a57c-a1041101c27f', 'Films', 0, 0, 100, 'too_late', '2027-03-10 08:00:00+00', NULL),
	('07a0b5d5-b465-817a-82c9-f7b502f39ecd', 'ba227aa9-8150-4b35-9160-f0fa8392ba75', 'Films', 100000, 0, 0, 'price_rise', '2027-03-10 08:00:00+00', NULL),
	('07a0b5d5-b465-817a-8999-120bbfac4cee', 'AUTH-a0908fab-e073-4fea-b534-9c477f462ff2', 'Songs', 0, 0, 0, NULL, '2027-03-10 08:00:00+00', NULL),
	('07a0b5d5-b465-817a-8999-120bbfac4cee', 'AUTH-d2006880-6312-4626-9826-088b0288eee2', 'Songs', 100000, 0, 100000, NULL, '2027-03-10 08:00:00+00', NULL);
INSERT INTO public.card_balances VALUES
	('20368256-a66f-8c38-86f5-fb355eab7513', '20368256-a66f-4c38-b2c7-925fc0e92de9', 420000, 70000),
	('20368256-a66f-8c38-89a5-cb01c32b55ec', '20368256-a66f-4c38-b2c7-925fc0e92de9', 100000, 0),
	('20368256-a66f-8c38-a904-f310209383b5', '20368256-a66f-4c38-b2c7-925fc0e92de9', 0, 0),
	('a04ca96c-758c-870d-b131-8e621555473c', 'a04ca96c-758c-470d-823c-8f3aa00e5655', -50000, 0),
	('07a0b5d5-b465-817a-82c9-f7b502f39ecd', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 499900, 0),
	('07a0b5d5-b465-817a-8999-120bbfac4cee', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 0, 0),
	('07a0b5d5-b465-817a-ae5c-af8692057ccc', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 400000, 0),
	('20368256-a66f-8c38-8442-1eeab0bdfe81', '20368256-a66f-4c38-b2c7-925fc0e92de9', 100000, 0);
INSERT INTO public.card_billings VALUES
	('20368256-a66f-8c38-86f5-fb355eab7513', 'Films', 100000, '2027-03-10 08:00:00+00', 'monthly', '2027-04-10 08:00:00+00', '2027-04-07 08:00:00+00', '01a3033b-e4a8-7261-827b-efb4a04958f8', NULL, NULL, true, 10, false, false, NULL, false, NULL, NULL),
	('a04ca96c-758c-870d-b131-8e621555473c', 'Taxi', 150000, '2027-03-10 08:00:00+00', NULL, NULL, NULL, '01a3033b-e61f-739c-9e92-18e4ae587ca0', NULL, NULL, false, 10, false, false, NULL, false, NULL, NULL),
	('07a0b5d5-b465-817a-82c9-f7b502f39ecd', 'Films', 100, '2027-03-10 08:00:00+00', 'monthly', '2027-04-10 08:00:00+00', '2027-04-07 08:00:00+00', '01a3033b-e6d9-7153-927d-a343594b1942', NULL, NULL, true, 10, false, false, NULL, true, '{"original": null, "amountKobo": 100000}', NULL),
	('07a0b5d5-b465-817a-ae5c-af8692057ccc', 'Songs', 100000, '2027-03-10 08:00:00+00', 'monthly', '2027-04-10 08:00:00+00', '2027-04-07 08:00:00+00', '01a3033b-e7b4-7790-868a-ba5a30f0ffe1', NULL, NULL, true, 10, false, false, NULL, false, NULL, NULL);
INSERT INTO public.card_disputes VALUES
	('01a3033b-e7d9-7678-a749-202ebc5fbd80', '07a0b5d5-b465-417a-852f-ba8e82d877ae', '07a0b5d5-b465-817a-8999-120bbfac4cee', '01a3033b-e79c-711e-813f-f01bb046a030', 'CLR-f5947bdf-daba-4664-bfd7-e6e844a5072a', 'Songs', 100000, 'fraudulent', 'Not mine.', 'submitted', NULL, '{}', 0, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '2027-03-12 09:00:00+00');
INSERT INTO public.card_handovers VALUES
	('07a0b5d5-b465-817a-ae5c-af8692057ccc', 'Songs', NULL);
INSERT INTO public.card_merchants VALUES
	('20368256-a66f-4c38-b2c7-925fc0e92de9', 'ecdccd8e6fa5c89af9129967b46a3ab8', 'Films', NULL, NULL, '2027-03-10 08:00:00+00'),
	('20368256-a66f-4c38-b2c7-925fc0e92de9', '4039607f4d14c68de03c2b85d208ac1d', 'Books', NULL, NULL, '2027-03-10 08:00:00+00'),
	('20368256-a66f-4c38-b2c7-925fc0e92de9', '37671ee3c236f25277707eacd2a824e5', 'Phones', NULL, NULL, '2027-03-10 08:00:00+00'),
	('a04ca96c-758c-470d-823c-8f3aa00e5655', 'f741ded3fb27d122a6abd24ecef0ca92', 'Taxi', NULL, NULL, '2027-03-10 08:00:00+00'),
	('07a0b5d5-b465-417a-852f-ba8e82d877ae', 'ecdccd8e6fa5c89af9129967b46a3ab8', 'Films', NULL, NULL, '2027-03-10 08:00:00+00'),
	('07a0b5d5-b465-417a-852f-ba8e82d877ae', '87a425e96bbbbeff87c06dd25ed0f896', 'Songs', NULL, NULL, '2027-03-10 08:00:00+00');
INSERT INTO public.card_reveals VALUES
	('20368256-a66f-8c38-86f5-fb355eab7513', '217bd2d6-8b54-45fd-b790-395f8569d1ba', '2027-03-10 08:00:00+00'),
	('20368256-a66f-8c38-89a5-cb01c32b55ec', '217bd2d6-8b54-45fd-b790-395f8569d1ba', '2027-03-10 08:00:00+00'),
	('20368256-a66f-8c38-a904-f310209383b5', '217bd2d6-8b54-45fd-b790-395f8569d1ba', '2027-03-10 08:00:00+00'),
	('a04ca96c-758c-870d-b131-8e621555473c', 'b57b155c-ad5c-46dd-b73c-fbfeeb1b2b05', '2027-03-10 08:00:00+00'),
	('07a0b5d5-b465-817a-8999-120bbfac4cee', '3e56a592-fcf1-4591-b794-32cf0e260c12', '2027-03-10 08:00:00+00'),
	('07a0b5d5-b465-817a-ae5c-af8692057ccc', '3e56a592-fcf1-4591-b794-32cf0e260c12', '2027-03-10 08:00:00+00'),
	('20368256-a66f-8c38-8442-1eeab0bdfe81', '217bd2d6-8b54-45fd-b790-395f8569d1ba', '2027-03-10 08:00:00+00');
INSERT INTO public.card_spending VALUES
	('20368256-a66f-8c38-86f5-fb355eab7513', '2027-03', 'ecdccd8e6fa5c89af9129967b46a3ab8', 'Films', 100000, 10000),
	('a04ca96c-758c-870d-b131-8e621555473c', '2027-03', 'f741ded3fb27d122a6abd24ecef0ca92', 'Taxi', 150000, 0),
	('07a0b5d5-b465-817a-82c9-f7b502f39ecd', '2027-03', 'ecdccd8e6fa5c89af9129967b46a3ab8', 'Films', 100, 0),
	('07a0b5d5-b465-817a-8999-120bbfac4cee', '2027-03', '87a425e96bbbbeff87c06dd25ed0f896', 'Songs', 100000, 0);
INSERT INTO public.cards VALUES
	('20368256-a66f-8c38-86f5-fb355eab7513', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'SBX-CARD-20368256-a66f-8c38-86f5-fb355eab7513', 'Virtual card', 'indigo', '0350', 'Visa', 'active', false, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 4, "texted": {"count": 1, "during": "4/2027-03-10"}, "dayKobo": 170000, "monthKobo": 170000, "wrongCodes": 0, "lastDecline": {"reason": "insufficient_funds", "gapKobo": 8560000, "merchant": "Phones", "amountKobo": 9000000}, "declinesInARow": 1}', '2027-03-10 08:00:00+00', NULL, NULL, NULL, '2030-03-31 23:00:00+00', '2030-02-14 23:00:00+00'),
	('20368256-a66f-8c38-a904-f310209383b5', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'SBX-CARD-20368256-a66f-8c38-a904-f310209383b5', 'Virtual card', 'indigo', '8176', 'Visa', 'terminated', false, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 3, "dayKobo": 0, "monthKobo": 0, "wrongCodes": 0, "lastDecline": null, "closingSince": "2027-03-10T08:00:00.000Z", "declinesInARow": 0}', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', 'user', NULL, '2030-03-31 23:00:00+00', NULL),
	('20368256-a66f-8c38-89a5-cb01c32b55ec', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'SBX-CARD-20368256-a66f-8c38-89a5-cb01c32b55ec', 'Virtual card', 'indigo', '4981', 'Visa', 'frozen', false, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 2, "dayKobo": 0, "monthKobo": 0, "wrongCodes": 0, "lastDecline": null, "declinesInARow": 0}', '2027-03-10 08:00:00+00', NULL, NULL, NULL, '2030-03-31 23:00:00+00', '2030-02-14 23:00:00+00'),
	('a04ca96c-758c-870d-b131-8e621555473c', 'a04ca96c-758c-470d-823c-8f3aa00e5655', 'SBX-CARD-a04ca96c-758c-870d-b131-8e621555473c', 'Virtual card', 'indigo', '9764', 'Visa', 'active', false, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 1, "dayKobo": 150000, "monthKobo": 150000, "wrongCodes": 0, "lastDecline": null, "declinesInARow": 0}', '2027-03-10 08:00:00+00', NULL, NULL, NULL, '2030-03-31 23:00:00+00', '2030-02-14 23:00:00+00'),
	('07a0b5d5-b465-817a-82c9-f7b502f39ecd', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 'SBX-CARD-07a0b5d5-b465-817a-82c9-f7b502f39ecd', 'Virtual card', 'indigo', '5425', 'Visa', 'active', false, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 2, "texted": {"count": 1, "during": "2/2027-03-10"}, "dayKobo": 100, "monthKobo": 100, "wrongCodes": 0, "lastDecline": {"reason": "price_rise", "merchant": "Films", "amountKobo": 100000, "subscriptionId": "01a3033b-e6d9-7153-927d-a343594b1942"}, "declinesInARow": 1}', '2027-03-10 08:00:00+00', NULL, NULL, NULL, '2030-03-31 23:00:00+00', '2027-03-11 09:00:00+00'),
	('07a0b5d5-b465-817a-8999-120bbfac4cee', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 'SBX-CARD-07a0b5d5-b465-817a-8999-120bbfac4cee', 'Virtual card', 'indigo', '9976', 'Visa', 'terminated', false, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": ["AMZN Mktp US*2K4LM81Q0"], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 4, "texted": {"count": 1, "during": "2/2027-03-10"}, "dayKobo": 100000, "monthKobo": 100000, "wrongCodes": 0, "lastDecline": null, "closingSince": "2027-03-10T08:00:00.000Z", "declinesInARow": 0}', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', 'user', '07a0b5d5-b465-817a-ae5c-af8692057ccc', '2030-03-31 23:00:00+00', NULL),
	('20368256-a66f-8c38-8442-1eeab0bdfe81', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'SBX-CARD-20368256-a66f-8c38-8442-1eeab0bdfe81', 'Virtual card', 'indigo', '2276', 'Visa', 'frozen', true, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 2, "dayKobo": 0, "monthKobo": 0, "wrongCodes": 0, "lastDecline": null, "closingSince": "2027-03-10T08:00:00.000Z", "declinesInARow": 0}', '2027-03-10 08:00:00+00', NULL, NULL, NULL, '2030-03-31 23:00:00+00', '2027-03-10 08:00:00+00'),
	('07a0b5d5-b465-817a-ae5c-af8692057ccc', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 'SBX-CARD-07a0b5d5-b465-817a-ae5c-af8692057ccc', 'Virtual card', 'indigo', '3429', 'Visa', 'active', false, NULL, '{"trial": null, "lockedTo": null, "usedOnce": false, "singleUse": false, "blockBetting": false, "blockForeign": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": ["AMZN Mktp US*2K4LM81Q0"], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 4, "texted": {"count": 1, "during": "2/2027-03-10"}, "dayKobo": 100000, "monthKobo": 100000, "wrongCodes": 0, "lastDecline": null, "declinesInARow": 0}', '2027-03-10 08:00:00+00', NULL, NULL, NULL, '2030-03-31 23:00:00+00', '2030-02-14 23:00:00+00');
INSERT INTO public.credentials VALUES
	('20368256-a66f-4c38-b2c7-925fc0e92de9', 'password', '73c528a5$argon2id$v=19$m=19456,t=2,p=1$THIHQBLfu3tHEoSYB4U22g$rGZ6a8MqZ5c9yGOd+XAzgFapcrSsOzblkAZWF6JmBOQ', 0, NULL),
	('20368256-a66f-4c38-b2c7-925fc0e92de9', 'sign_in_pin', '73c528a5$argon2id$v=19$m=64,t=1,p=1$8bR8zP92HsRR2eATd3I91Q$NN59MBC465j+1X4pM/OGSp9cpOxYnqWf3L8PPnw+V5w', 0, NULL),
	('20368256-a66f-4c38-b2c7-925fc0e92de9', 'transaction_pin', '73c528a5$argon2id$v=19$m=64,t=1,p=1$X6vm/agc+b1Thhqc0okjSQ$2PEo0AXCCbOxQ0mIukaehJOxLJewVPNFeeivhPwcdXQ', 0, NULL),
	('a04ca96c-758c-470d-823c-8f3aa00e5655', 'password', '73c528a5$argon2id$v=19$m=19456,t=2,p=1$va10TjQws/kLJIwYMaCGCg$bq/HGieoMxTL0OMevWPxZEDUImXmW6sNlCQ35UtAGkY', 0, NULL),
	('a04ca96c-758c-470d-823c-8f3aa00e5655', 'sign_in_pin', '73c528a5$argon2id$v=19$m=64,t=1,p=1$xEJX/Pj2IxxwKU7sH1L55g$EVq1wjmEJ84M9QfkpCcNdNYJYAJTDNSN6NgiTGnPk/8', 0, NULL),
	('a04ca96c-758c-470d-823c-8f3aa00e5655', 'transaction_pin', '73c528a5$argon2id$v=19$m=64,t=1,p=1$icACbwAAFqkpfJBGnPmD0g$udFwSu5PaF9uziTYtN911JAAD12wMSrbJ5c59xV0F28', 0, NULL),
	('07a0b5d5-b465-417a-852f-ba8e82d877ae', 'password', '73c528a5$argon2id$v=19$m=19456,t=2,p=1$RhxEhjGw59QLEuHoPLkdPw$pRoQ888z5zwECMpZ5vKUivKoppmkeY51ZIl6z48w1c0', 0, NULL),
	('07a0b5d5-b465-417a-852f-ba8e82d877ae', 'sign_in_pin', '73c528a5$argon2id$v=19$m=64,t=1,p=1$q0xj7ATysLuCAl/3p78ulA$r97fSDgDOoBMqe+YqPQ9eK1NbhJA4Dt20X2p9Yxt9AI', 0, NULL),
	('07a0b5d5-b465-417a-852f-ba8e82d877ae', 'transaction_pin', '73c528a5$argon2id$v=19$m=64,t=1,p=1$YbfwamDz1FmZsUgH1h6Eyg$Pn7nWkObteB89cHjGZJ2IYSEAncEusUAGvS4eKNeEGk', 0, NULL),
	('4d2a0724-7a81-45de-8338-775a141e505c', 'password', '73c528a5$argon2id$v=19$m=19456,t=2,p=1$o4BLtT2faTIMk1nGq5YcIQ$Djok2bwA8/2mtxhTUE6e+dsmbtUswi2FOtB9z0eTtBY', 0, NULL),
	('4d2a0724-7a81-45de-8338-775a141e505c', 'sign_in_pin', '73c528a5$argon2id$v=19$m=64,t=1,p=1$FPFF8OlW61kcuMYB5YH4Rg$r0e8CqMCqS/wLcnt6ta+4MrFuWPO/shIzSy78fUMBbU', 0, NULL),
	('4d2a0724-7a81-45de-8338-775a141e505c', 'transaction_pin', '73c528a5$argon2id$v=19$m=64,t=1,p=1$I+giNy7QDBmYqZDgztOK4A$OZ3jYblGmjt16qj1ltLVRD+o/Jy6/HgD4xPtc1MyAn8', 0, NULL),
	('1f468128-301c-45a8-a4d2-89edd3e8f1ce', 'password', '73c528a5$argon2id$v=19$m=19456,t=2,p=1$n1i5aps6Chz0seBhGr9LNw$7k79OznD1Bx48DO225lRriMvN2WAPjPC8lW8+cHM6zA', 0, NULL),
	('1f468128-301c-45a8-a4d2-89edd3e8f1ce', 'sign_in_pin', '73c528a5$argon2id$v=19$m=64,t=1,p=1$N+l7iH1O6FVOP8d69cOG0Q$xb0djGu065Sof5whRt4l+D5Huk2on3IFMtSI1fNnC/M', 0, NULL),
	('1f468128-301c-45a8-a4d2-89edd3e8f1ce', 'transaction_pin', '73c528a5$argon2id$v=19$m=64,t=1,p=1$vaHFmUEYjAZ6YJe+pnckuw$obSvm3PxmMD6vHHyGsaAURnqMpSfmWFueVvdN2CcBV0', 0, NULL),
	('ad5682a5-6fb6-4367-8458-2c7a0b16c6c3', 'password', '73c528a5$argon2id$v=19$m=19456,t=2,p=1$EOR6YufCtNBFfkf4/zy55A$PBcITvL87CXaT1Ck58S3MNyPvSV6pTMV3pDJPIfUNaM', 0, NULL),
	('ad5682a5-6fb6-4367-8458-2c7a0b16c6c3', 'sign_in_pin', '73c528a5$argon2id$v=19$m=64,t=1,p=1$7Nn2z4fUO85WHpilJm+X7Q$G3dZVgzNNDml4tG2nQPLyC55zn/a9X2AP5P82RrCtpQ', 0, NULL),
	('ad5682a5-6fb6-4367-8458-2c7a0b16c6c3', 'transaction_pin', '73c528a5$argon2id$v=19$m=64,t=1,p=1$HliXGJrJ308j/wVbZ5eO4w$Erllch8NptYTRruOWq9587HPRk6Myq/3jivYkZUGXoA', 0, NULL);
INSERT INTO public.devices VALUES
	('b57b155c-ad5c-46dd-b73c-fbfeeb1b2b05', 'a04ca96c-758c-470d-823c-8f3aa00e5655', true, 'f2ce01ab-e0f6-4856-bbf9-5b4d93e516a2', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', false),
	('3e56a592-fcf1-4591-b794-32cf0e260c12', '07a0b5d5-b465-417a-852f-ba8e82d877ae', true, '7381e4a3-f59a-41ad-b947-6bec5fa18a02', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', false),
	('07df0aa6-aaf4-461f-aa16-b3a30add84df', '4d2a0724-7a81-45de-8338-775a141e505c', true, 'a0d75f75-9159-4308-a2e5-800dba6c3275', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', false),
	('0a49c3ba-0f56-4eac-9874-5a30023407a1', '1f468128-301c-45a8-a4d2-89edd3e8f1ce', true, '07b0ed93-5e18-43b6-ba4b-ee209108c83f', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', false),
	('217bd2d6-8b54-45fd-b790-395f8569d1ba', '20368256-a66f-4c38-b2c7-925fc0e92de9', true, 'bfc043e3-0374-4b62-90bd-c587f5b65bdf', true, 2, 2, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-10 08:00:00+00', false),
	('b3ca907f-d7a1-4890-9377-0d669a02042f', 'e7ff713e-bd2d-4131-be28-15a86760e576', false, NULL, false, 1, 1, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', false),
	('519db020-e6a5-4a68-af40-2fa6aef4f7bd', 'ad5682a5-6fb6-4367-8458-2c7a0b16c6c3', true, '9530e587-9656-4691-a69b-18995c6da6c9', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', false);
INSERT INTO public.entries VALUES
	('01a3033b-e179-7017-9072-7f04fb55f3c3', -50000000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a3033b-e179-7017-9072-7f04fb55f3c3', 50000000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-9499-0e048ec750c0', -100000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-9499-0e048ec750c0', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('20368256-a66f-8c38-be6e-f573f170aabc', -100000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-be6e-f573f170aabc', 100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('20368256-a66f-8c38-be6e-f573f170aabc', -1000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-be6e-f573f170aabc', 1000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('20368256-a66f-8c38-a020-b9973b2b3b9d', -190000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-a020-b9973b2b3b9d', 190000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('20368256-a66f-8c38-9438-8849c6068780', -45000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-9438-8849c6068780', 45000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('20368256-a66f-8c38-b60d-da355d3200b3', -100000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-b60d-da355d3200b3', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('20368256-a66f-8c38-911f-48cd53ec5199', -100000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-911f-48cd53ec5199', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('20368256-a66f-8c38-be6c-2d1306f2a2cf', -100000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-be6c-2d1306f2a2cf', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a3033b-e32f-7346-9cce-9a3009f5355a', -100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a3033b-e32f-7346-9cce-9a3009f5355a', 100000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-9ce0-b4341d88ee50', -100000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-9ce0-b4341d88ee50', 100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('20368256-a66f-8c38-9ce0-b4341d88ee50', -1000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-9ce0-b4341d88ee50', 1000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a3033b-e377-7610-b87e-d186af4c6242', -100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a3033b-e377-7610-b87e-d186af4c6242', 100000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('01a3033b-e377-7610-b87e-d186af4c6242', -1000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a3033b-e377-7610-b87e-d186af4c6242', 1000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-81c0-e83090d60612', -100000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-81c0-e83090d60612', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a3033b-e3a0-732f-88b5-f4226fb320f1', -100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a3033b-e3a0-732f-88b5-f4226fb320f1', 100000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-ab6d-85c4790ab143', -100000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-ab6d-85c4790ab143', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('20368256-a66f-8c38-86f5-fb355eab7513', -500000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-86f5-fb355eab7513', 500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('20368256-a66f-8c38-86f5-fb355eab7513', -100000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-86f5-fb355eab7513', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a3033b-e421-776f-b594-65130501b89f', -500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a3033b-e421-776f-b594-65130501b89f', 500000, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-86f5-fb355eab7513', 'card'),
	('20368256-a66f-8c38-b3b2-343f8edad776', -100000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-b3b2-343f8edad776', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a3033b-e450-76ee-bdd6-e21eb4e56915', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a3033b-e450-76ee-bdd6-e21eb4e56915', 100000, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-86f5-fb355eab7513', 'card'),
	('01a3033b-e483-7649-a467-c10c8845bcee', -100000, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-86f5-fb355eab7513', 'card'),
	('01a3033b-e483-7649-a467-c10c8845bcee', 100000, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-86f5-fb355eab7513', 'card_hold'),
	('01a3033b-e49b-7202-9605-072900de2f1d', -100000, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-86f5-fb355eab7513', 'card_hold'),
	('01a3033b-e49b-7202-9605-072900de2f1d', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a3033b-e4b4-7269-8bdd-5ae29546854e', -10000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a3033b-e4b4-7269-8bdd-5ae29546854e', 10000, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-86f5-fb355eab7513', 'card'),
	('01a3033b-e4cd-7304-8b9e-8b3c5abaacbe', -70000, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-86f5-fb355eab7513', 'card'),
	('01a3033b-e4cd-7304-8b9e-8b3c5abaacbe', 70000, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-86f5-fb355eab7513', 'card_hold'),
	('01a3033b-e4ed-71c7-a941-1ceb93bf2473', -20000, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-86f5-fb355eab7513', 'card'),
	('01a3033b-e4ed-71c7-a941-1ceb93bf2473', 20000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-89a5-cb01c32b55ec', -100000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-89a5-cb01c32b55ec', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('20368256-a66f-8c38-89a5-cb01c32b55ec', -100000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-89a5-cb01c32b55ec', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a3033b-e50a-734b-b38b-284d3c901e7b', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a3033b-e50a-734b-b38b-284d3c901e7b', 100000, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-89a5-cb01c32b55ec', 'card'),
	('20368256-a66f-8c38-a904-f310209383b5', -100000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-a904-f310209383b5', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('20368256-a66f-8c38-a904-f310209383b5', -100000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-a904-f310209383b5', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a3033b-e545-747f-8e68-c24348180a5a', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a3033b-e545-747f-8e68-c24348180a5a', 100000, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-a904-f310209383b5', 'card'),
	('01a3033b-e57d-74f9-b5c3-5aae922d2713', -100000, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-a904-f310209383b5', 'card'),
	('01a3033b-e57d-74f9-b5c3-5aae922d2713', 100000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('01a3033b-e5ca-7713-9702-d73df5bfa6c1', -300000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a3033b-e5ca-7713-9702-d73df5bfa6c1', 300000, '2027-03-10 08:00:00+00', 'a04ca96c-758c-470d-823c-8f3aa00e5655', 'wallet'),
	('a04ca96c-758c-870d-b131-8e621555473c', -100000, '2027-03-10 08:00:00+00', 'a04ca96c-758c-470d-823c-8f3aa00e5655', 'wallet'),
	('a04ca96c-758c-870d-b131-8e621555473c', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('a04ca96c-758c-870d-b131-8e621555473c', -100000, '2027-03-10 08:00:00+00', 'a04ca96c-758c-470d-823c-8f3aa00e5655', 'wallet'),
	('a04ca96c-758c-870d-b131-8e621555473c', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a3033b-e5e7-71ff-a4a9-780ac91ebc45', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a3033b-e5e7-71ff-a4a9-780ac91ebc45', 100000, '2027-03-10 08:00:00+00', 'a04ca96c-758c-870d-b131-8e621555473c', 'card'),
	('01a3033b-e616-746e-b04c-a95874d126f9', -150000, '2027-03-10 08:00:00+00', 'a04ca96c-758c-870d-b131-8e621555473c', 'card'),
	('01a3033b-e616-746e-b04c-a95874d126f9', 150000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a3033b-e681-735c-a1fc-36b784e2491e', -50000000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a3033b-e681-735c-a1fc-36b784e2491e', 50000000, '2027-03-10 08:00:00+00', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 'wallet'),
	('07a0b5d5-b465-817a-82c9-f7b502f39ecd', -500000, '2027-03-10 08:00:00+00', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 'wallet'),
	('07a0b5d5-b465-817a-82c9-f7b502f39ecd', 500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('07a0b5d5-b465-817a-82c9-f7b502f39ecd', -100000, '2027-03-10 08:00:00+00', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 'wallet'),
	('07a0b5d5-b465-817a-82c9-f7b502f39ecd', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a3033b-e6a3-7380-bad4-8a7254ebdff2', -500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a3033b-e6a3-7380-bad4-8a7254ebdff2', 500000, '2027-03-10 08:00:00+00', '07a0b5d5-b465-817a-82c9-f7b502f39ecd', 'card'),
	('01a3033b-e6d0-7080-919e-32eb1958ec1f', -100, '2027-03-10 08:00:00+00', '07a0b5d5-b465-817a-82c9-f7b502f39ecd', 'card'),
	('01a3033b-e6d0-7080-919e-32eb1958ec1f', 100, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('07a0b5d5-b465-817a-8999-120bbfac4cee', -500000, '2027-03-10 08:00:00+00', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 'wallet'),
	('07a0b5d5-b465-817a-8999-120bbfac4cee', 500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('07a0b5d5-b465-817a-8999-120bbfac4cee', -100000, '2027-03-10 08:00:00+00', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 'wallet'),
	('07a0b5d5-b465-817a-8999-120bbfac4cee', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a3033b-e732-74b2-a70c-7edabb701065', -500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a3033b-e732-74b2-a70c-7edabb701065', 500000, '2027-03-10 08:00:00+00', '07a0b5d5-b465-817a-8999-120bbfac4cee', 'card'),
	('01a3033b-e78a-7111-9641-6a8759646a2c', -100000, '2027-03-10 08:00:00+00', '07a0b5d5-b465-817a-8999-120bbfac4cee', 'card'),
	('01a3033b-e78a-7111-9641-6a8759646a2c', 100000, '2027-03-10 08:00:00+00', '07a0b5d5-b465-817a-8999-120bbfac4cee', 'card_hold'),
	('01a3033b-e79c-711e-813f-f01bb046a030', -100000, '2027-03-10 08:00:00+00', '07a0b5d5-b465-817a-8999-120bbfac4cee', 'card_hold'),
	('01a3033b-e79c-711e-813f-f01bb046a030', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a3033b-e815-77a9-8084-64e6d81dfe12', -400000, '2027-03-10 08:00:00+00', '07a0b5d5-b465-817a-8999-120bbfac4cee', 'card'),
	('01a3033b-e815-77a9-8084-64e6d81dfe12', 400000, '2027-03-10 08:00:00+00', '07a0b5d5-b465-817a-ae5c-af8692057ccc', 'card'),
	('01a3033b-e865-742a-8042-dd752d75f5f0', -100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a3033b-e865-742a-8042-dd752d75f5f0', 100000, '2027-03-10 08:00:00+00', NULL, 'suspense'),
	('01a3033b-e86d-7021-bfff-97a8df0d6d3d', -100000, '2027-03-10 08:00:00+00', NULL, 'suspense'),
	('01a3033b-e86d-7021-bfff-97a8df0d6d3d', 100000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('01a3033b-e886-70d7-bd16-94480a7e3db1', -80000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a3033b-e886-70d7-bd16-94480a7e3db1', 80000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-8442-1eeab0bdfe81', -100000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-8442-1eeab0bdfe81', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('20368256-a66f-8c38-8442-1eeab0bdfe81', -100000, '2027-03-10 08:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet'),
	('20368256-a66f-8c38-8442-1eeab0bdfe81', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a3033b-e9d3-762e-b44e-52c2770afc40', -100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a3033b-e9d3-762e-b44e-52c2770afc40', 100000, '2027-03-10 08:00:00+00', '1f468128-301c-45a8-a4d2-89edd3e8f1ce', 'wallet'),
	('1f468128-301c-85a8-8995-0a38415663ad', -10000, '2027-03-10 08:00:00+00', '1f468128-301c-45a8-a4d2-89edd3e8f1ce', 'wallet'),
	('1f468128-301c-85a8-8995-0a38415663ad', 10000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a3033b-ea1a-7154-8a62-57d0b2ca57c7', -10000, '2027-03-10 08:00:00+00', '1f468128-301c-45a8-a4d2-89edd3e8f1ce', 'debt'),
	('01a3033b-ea1a-7154-8a62-57d0b2ca57c7', 10000, '2027-03-10 08:00:00+00', '1f468128-301c-45a8-a4d2-89edd3e8f1ce', 'wallet'),
	('01a3033b-ea1a-7154-8a62-57d0b2ca57c7', -100000, '2027-03-10 08:00:00+00', '1f468128-301c-45a8-a4d2-89edd3e8f1ce', 'wallet'),
	('01a3033b-ea1a-7154-8a62-57d0b2ca57c7', 100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a3033b-ea28-71db-ae4b-19e784acf325', -1, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a3033b-ea28-71db-ae4b-19e784acf325', 1, '2027-03-10 08:00:00+00', '1f468128-301c-45a8-a4d2-89edd3e8f1ce', 'wallet'),
	('01a3033b-ea28-71db-ae4b-19e784acf325', -1, '2027-03-10 08:00:00+00', '1f468128-301c-45a8-a4d2-89edd3e8f1ce', 'wallet'),
	('01a3033b-ea28-71db-ae4b-19e784acf325', 1, '2027-03-10 08:00:00+00', '1f468128-301c-45a8-a4d2-89edd3e8f1ce', 'debt'),
	('01a3033b-ea46-77ec-8d0d-a9d1555bf545', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a3033b-ea46-77ec-8d0d-a9d1555bf545', 100000, '2027-03-10 08:00:00+00', '20368256-a66f-8c38-8442-1eeab0bdfe81', 'card'),
	('01a3033b-ec9d-7344-8f24-00f97d561600', -100000, '2027-03-11 09:00:00+00', NULL, 'bank'),
	('01a3033b-ec9d-7344-8f24-00f97d561600', 100000, '2027-03-11 09:00:00+00', NULL, 'suspense'),
	('01a3033b-ee88-7358-a2e4-b6508fbc5ea5', -100000, '2027-03-11 09:00:00+00', NULL, 'bank'),
	('01a3033b-ee88-7358-a2e4-b6508fbc5ea5', 100000, '2027-03-11 09:00:00+00', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'wallet');
INSERT INTO public.favourite_bundles VALUES
	('20368256-a66f-4c38-b2c7-925fc0e92de9', '7f13076a-bf3f-4519-a05a-bc613fe09cb9');
INSERT INTO public.flags VALUES
	('01a3033b-e35a-7021-81d9-9a2d287d61fb', 'success_after_refund', '20368256-a66f-8c38-be6c-2d1306f2a2cf', 'The biller has order 20368256-a66f-8c38-be6c-2d1306f2a2cf as "delivered" for ₦1,000.00, and we have it as reversed.', '20368256-a66f-4c38-b2c7-925fc0e92de9', '20368256-a66f-8c38-be6c-2d1306f2a2cf', NULL, '2027-03-10 08:00:00+00', NULL, NULL, 'biller', false),
	('01a3033b-e3a4-75f7-acc9-75227e6436fd', 'float_exhausted', 'biller', 'Our float with the biller has run out. Payments fail until it is topped up.', NULL, NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL, 'biller', false),
	('01a3033b-e3c9-7689-be4e-4bf1f3c45aec', 'amount_mismatch', '20368256-a66f-8c38-81c0-e83090d60612', 'The biller gave order 20368256-a66f-8c38-81c0-e83090d60612 as ₦0.01. We have ₦1,000.00.', '20368256-a66f-4c38-b2c7-925fc0e92de9', '20368256-a66f-8c38-81c0-e83090d60612', NULL, '2027-03-10 08:00:00+00', NULL, NULL, 'biller', false),
	('01a3033b-e406-76c8-ab58-a5f1e0b87fbf', 'unknown_order', '4702ce05-4edd-43cb-871d-1c80c8c03cab', 'The biller has order 4702ce05-4edd-43cb-871d-1c80c8c03cab as "delivered" for ₦1,000.00, and we have no such payment.', NULL, NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL, 'biller', false),
	('01a3033b-e623-774c-8dae-9ec281bc6280', 'card_shortfall', 'a04ca96c-758c-870d-b131-8e621555473c:CLR-973dd0a8-4e66-4165-9388-427360f7587d', 'The card ending 9764 owes ₦500.00.', 'a04ca96c-758c-470d-823c-8f3aa00e5655', NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL, NULL, false),
	('01a3033b-e634-76f0-8106-c21386ff669c', 'unknown_card', 'card_closure:6077f624-a52f-46cc-9cb4-97d1d3a5d214', 'The issuer closed card 6077f624-a52f-46cc-9cb4-97d1d3a5d214, which we do not have.', NULL, NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL, 'issuer', false),
	('01a3033b-e867-7241-a3b0-a1df76f1ab3f', 'suspense', '01a3033b-e865-742a-8042-dd752d75f5f0', '₦1,000.00 came for unknown account 0000000001 (bank reference 678ad2f6-d95a-4be9-8494-791b8087438b).', NULL, NULL, 100000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '₦1,000.00 went to +2348031000001.', NULL, false),
	('01a3033b-e8a6-719a-b50b-9fee69f0201c', 'unmatched_swap', 'SBX-734233fa-2c52-4fa3-8614-ca4e49820dca', '₦1,000.00 of MTN airtime from 0803 100 0001 matches no open swap (receipt SBX-734233fa-2c52-4fa3-8614-ca4e49820dca).', '20368256-a66f-4c38-b2c7-925fc0e92de9', NULL, 100000, '2027-03-10 08:00:00+00', NULL, NULL, NULL, false),
	('01a3033b-ea0b-700b-b043-db7afd68a232', 'failure_after_success', '1f468128-301c-85a8-8995-0a38415663ad', 'The biller has order 1f468128-301c-85a8-8995-0a38415663ad as "declined" for ₦100.00, and we have it as successful.', '1f468128-301c-45a8-a4d2-89edd3e8f1ce', '1f468128-301c-85a8-8995-0a38415663ad', NULL, '2027-03-10 08:00:00+00', NULL, NULL, 'biller', false),
	('01a3033b-ea11-7058-9455-ca187cf5b89a', 'manual_review', '01a3033b-e9d3-762e-b44e-52c2770afc40', 'Money received of ₦1,000.00, successful (01a3033b-e9d3-762e-b44e-52c2770afc40): A sample.', '1f468128-301c-45a8-a4d2-89edd3e8f1ce', '01a3033b-e9d3-762e-b44e-52c2770afc40', NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '₦1,000.00 is taken back. The wallet lacked ₦100.00 of it, which the user now owes.', NULL, false),
	('01a3033b-eaa5-745a-b215-e9c9d37c4ab4', 'pending_too_long', '20368256-a66f-8c38-ab6d-85c4790ab143', 'Airtime of ₦1,000.00 has been pending for 24 hours.', '20368256-a66f-4c38-b2c7-925fc0e92de9', '20368256-a66f-8c38-ab6d-85c4790ab143', NULL, '2027-03-11 09:00:00+00', NULL, NULL, NULL, false),
	('01a3033b-eab4-75d4-98b7-b31563f82bd0', 'closure_overdue', '20368256-a66f-8c38-8442-1eeab0bdfe81', 'A day on, the issuer has not confirmed that it closed card 20368256-a66f-8c38-8442-1eeab0bdfe81, ending 2276.', '20368256-a66f-4c38-b2c7-925fc0e92de9', NULL, NULL, '2027-03-11 09:00:00+00', NULL, NULL, NULL, false),
	('01a3033b-eaf9-7761-8bec-0275fdf436f9', 'statement_difference', 'credit:unlisted', 'We booked credit unlisted of ₦0.01, and the bank''s statement does not list it.', '1f468128-301c-45a8-a4d2-89edd3e8f1ce', '01a3033b-ea28-71db-ae4b-19e784acf325', NULL, '2027-03-11 09:00:00+00', NULL, NULL, 'bank', false),
	('01a3033b-eb07-738e-a4b0-3a1f515e2555', 'statement_difference', 'card_clearing:2ad66d45-4bbf-4fb0-a57c-a1041101c27f', 'We booked card clearing 2ad66d45-4bbf-4fb0-a57c-a1041101c27f of ₦1.00, and the issuer''s statement does not list it.', '07a0b5d5-b465-417a-852f-ba8e82d877ae', '01a3033b-e6d0-7080-919e-32eb1958ec1f', NULL, '2027-03-11 09:00:00+00', NULL, NULL, 'issuer', false),
	('01a3033b-eb17-748d-abe0-c62f9901fb56', 'swap_overdue', '01a3033b-e90c-761e-865a-b526941d8dd9', 'A day on, the biller has not said what arrived for swap 01a3033b-e90c-761e-865a-b526941d8dd9 of ₦1,000.00.', '20368256-a66f-4c38-b2c7-925fc0e92de9', NULL, NULL, '2027-03-11 09:00:00+00', NULL, NULL, NULL, false),
	('01a3033b-eb17-748d-abe0-ca7f73dd54b9', 'swap_overdue', '01a3033b-e959-77be-87c4-2da5836b419a', 'A day on, the biller has not said what arrived for swap 01a3033b-e959-77be-87c4-2da5836b419a of ₦1,000.00.', '4d2a0724-7a81-45de-8338-775a141e505c', NULL, NULL, '2027-03-11 09:00:00+00', NULL, NULL, NULL, false),
	('01a3033b-eca5-7551-9620-34db5cb43408', 'suspense', '01a3033b-ec9d-7344-8f24-00f97d561600', 'Money received of ₦1,000.00 reached a closed account.', 'e7ff713e-bd2d-4131-be28-15a86760e576', '01a3033b-ec9d-7344-8f24-00f97d561600', 100000, '2027-03-11 09:00:00+00', NULL, NULL, NULL, false);
INSERT INTO public.idempotency_keys VALUES
	('zXYbyaOOzu9MQCseXMMS4806lq99FDyvK64zdEiR4D8', NULL, NULL, '2027-03-11 09:00:00+00');
INSERT INTO public.inboxes VALUES
	('a04ca96c-758c-470d-823c-8f3aa00e5655', 5, 0, 0, 100000, NULL, NULL, false, false),
	('07a0b5d5-b465-417a-852f-ba8e82d877ae', 11, 0, 0, 48800000, NULL, NULL, false, false),
	('1f468128-301c-45a8-a4d2-89edd3e8f1ce', 4, 0, 0, 0, NULL, NULL, false, false),
	('e7ff713e-bd2d-4131-be28-15a86760e576', 2, 0, 0, 0, NULL, NULL, false, false),
	('ad5682a5-6fb6-4367-8458-2c7a0b16c6c3', 1, 0, 0, NULL, NULL, NULL, false, false),
	('20368256-a66f-4c38-b2c7-925fc0e92de9', 28, 0, 0, 48364000, NULL, NULL, false, false);
INSERT INTO public.installation VALUES
	('production');
INSERT INTO public.kysely_migration VALUES
	('000-installation', '2027-01-11T05:32:32.259Z'),
	('001-chores', '2027-01-11T05:32:32.263Z'),
	('002-rate-limits', '2027-01-11T05:32:32.267Z'),
	('003-notices', '2027-01-11T05:32:32.271Z'),
	('010-auth', '2027-01-11T05:32:32.280Z'),
	('011-ledger', '2027-01-11T05:32:32.298Z'),
	('012-flags', '2027-01-11T05:32:32.302Z'),
	('013-alerts', '2027-01-11T05:32:32.312Z'),
	('014-inbound-credits', '2027-01-11T05:32:32.317Z'),
	('015-transfers', '2027-01-11T05:32:32.322Z'),
	('016-catalogue', '2027-01-11T05:32:32.326Z'),
	('030-top-ups', '2027-01-11T05:32:32.336Z'),
	('040-cards', '2027-01-11T05:32:32.353Z'),
	('050-swaps', '2027-01-11T05:32:32.365Z'),
	('060-audit-log', '2027-01-11T05:32:32.369Z'),
	('061-agents', '2027-01-11T05:32:32.374Z'),
	('062-tickets', '2027-01-11T05:32:32.382Z'),
	('070-account', '2027-01-11T05:32:32.386Z'),
	('080-operations', '2027-01-11T05:32:32.392Z'),
	('090-failures-by-type', '2027-01-11T05:32:32.396Z'),
	('091-summarise-days', '2027-01-11T05:32:32.397Z'),
	('092-ticket-history', '2027-01-11T05:32:32.399Z'),
	('098-retired-keys', '2027-01-11T05:32:32.400Z'),
	('100-recurring-flags', '2027-01-11T05:32:32.404Z'),
	('101-debts', '2027-01-11T05:32:32.406Z'),
	('102-partner-events', '2027-01-11T05:32:32.413Z'),
	('103-close-old-tables', '2027-01-11T05:32:32.415Z'),
	('103-copy-the-rest', '2027-01-11T05:32:32.418Z'),
	('103-drop-old-tables', '2027-01-11T05:32:32.422Z'),
	('104-notices-as-evidence', '2027-01-11T05:32:32.427Z'),
	('110-agent-lockouts', '2027-01-11T05:32:32.429Z'),
	('111-queued-codes', '2027-01-11T05:32:32.434Z'),
	('130-orders-in-line', '2027-01-11T05:32:32.437Z'),
	('131-orders-due', '2027-01-11T05:32:32.439Z'),
	('140-idempotency-keys', '2027-01-11T05:32:32.442Z'),
	('145-announce-changes', '2027-01-11T05:32:32.451Z'),
	('146-push-hides-balance', '2027-01-11T05:32:32.453Z'),
	('147-refunded-fees', '2027-01-11T05:32:32.456Z'),
	('148-alerts-of-rejected-swaps', '2027-01-11T05:32:32.458Z'),
	('148-swaps-in-history', '2027-01-11T05:32:32.461Z'),
	('149-swaps-by-reference', '2027-01-11T05:32:32.463Z'),
	('190-vouchers', '2027-01-11T05:32:32.464Z'),
	('191-scheduled-jobs', '2027-01-11T05:32:32.465Z'),
	('200-merchants', '2027-01-11T05:32:32.470Z'),
	('201-plans', '2027-01-11T05:32:32.473Z'),
	('202-plans-filled', '2027-01-11T05:32:32.475Z'),
	('203-price-rises-moved', '2027-01-11T05:32:32.477Z'),
	('204-billings-by-id', '2027-01-11T05:32:32.479Z'),
	('205-latest-billings', '2027-01-11T05:32:32.480Z'),
	('206-plans-by-card', '2027-01-11T05:32:32.483Z'),
	('207-price-guards', '2027-01-11T05:32:32.484Z'),
	('208-trials-to-remind', '2027-01-11T05:32:32.487Z'),
	('209-raised-holds', '2027-01-11T05:32:32.488Z'),
	('210-card-switches', '2027-01-11T05:32:32.490Z'),
	('211-card-approvals', '2027-01-11T05:32:32.494Z'),
	('212-card-reveals', '2027-01-11T05:32:32.496Z'),
	('220-card-disputes', '2027-01-11T05:32:32.500Z'),
	('221-card-replacement', '2027-01-11T05:32:32.503Z'),
	('222-payments-of-a-fee-alone', '2027-01-11T05:32:32.505Z'),
	('223-cards-to-review', '2027-01-11T05:32:32.507Z');
INSERT INTO public.merchant_notes VALUES
	('07a0b5d5-b465-417a-852f-ba8e82d877ae', '[{"name": "Film club", "merchant": "Films"}]');
INSERT INTO public.notices VALUES
	('bank', 'd6be7d2f-415b-4c3f-bede-e8ea4534d051', 'credit', '73c528a5.VzmjxVARWxkkJbJxsdjtayxcd1WtcruQAphIKZJ7B3xmFg0AKRJhmdvjAs-5OwHyx4GGWkvkPzA7vZj9MGIqXaA1o6mdF9plZFA9UWMmznnVv956E8oVwF37tb21Iu0Zgl5VDrn8cJ3LFG0Rvh5Yrl7NpQyF18-0q3t1Jimze177Pz2Ebb29A1_Lj-A4gfPvXh0RPYJhVof1DAnNceeDGogJH0te2RjWLiyKCm9_-P8wGQSzxSlIlroeK8HnP7QnoNm0QlyrHvvR7inlinpHQGwlL8yF0Ta-yF6UY99AzQ1PUNxPe8SrUPgbZAB2nfmnZivTQGvfWVOXXlWdydjxVq1N9Gg', '2027-03-10 08:00:00+00'),
	('biller', 'c0ead0b4-ec1a-4bfe-9242-2061407fc8b1', 'order', '73c528a5.OdULOqnwsCx_6CCSbPRq03kbUaD3tQ1BnLZywn2qiavZd4Pe062d0XX1N_puOPvzPqo-iRh-U3bSL5nyOGNZpTilSUFHxOYT6_rZG5XC1ex0ZKOA4lr_Vo_nXigZUC5_VZ3SNe5OpN3feun8wCU2mnIZid9ODtgkjUZOprG1I7loJWq5a11hjOTMM1QIgkgCaNUs73aTXJO1m4Ko20d6EVPovET2lFOwhBqKPuzIUbNxkIpp2rNk1_smhbugVjkCviQ', '2027-03-10 08:00:00+00'),
	('biller', '7c7a0bef-7d34-4807-b37e-9ee901a895ca', 'order', '73c528a5.kFcB_QJdr0p_LVaqwBvVqwFhu7LuGHAYSrYf6vtjgfkJxKeNVjyLuj2PPuIHp6Myc98ozmTuSzUiXOkdzZmhlG4ljVB4MA1Q9w9iPxjQlsNdm0tW_v5wVqeLca1OE9nqnXb1eMXSrXoDMLP7iq3uGADCkezG49zsnGKN8rmhkrowf1YqciWqejv0nw9jA494lSNef-yEQaElAaBCWfQ-igRcUuz9N426WAHj2NXzlfYKcGyMIVBrdkBj0u0', '2027-03-10 08:00:00+00'),
	('biller', 'd0aaca48-a0bf-46b5-8339-20417ea76726', 'order', '73c528a5.rJ84IF37alA2wjp5VNI6xIMdN8uZKoVvb-q3xOSaCGOThpFaFoVtAT0fzUd8tPz9_Y7QqMlOYTHmymnzAZdpFeqEgRRYkTvFR7yBcE2xe2E_0f-9BPOJ9VEmEA-d22vHDhAlZQzlWnU7WNNFbIJitzo1-BL2Tqnrp4ODYf7AlkAOhhWnlpPqqJdw', '2027-03-10 08:00:00+00'),
	('issuer', 'ad0a1632-6bfe-4b44-83f5-ff8de1eb4122', 'card_authorisation', '73c528a5.aUf2anpMJuAgS1zcfzOjzCq7YrTFFewABag63t-Ffg1kQjKsPg5PYsTz3APpzOQ24U8eoVca745MnU7lerFaKYon9hY5FsGKTnXvFVgmYtyAY_tXxxPlb2_eBPBdeTNehZpApBO-DpH6jeg8Z-tES6_-CHJeUuJ403N4meW04mR4YBafWftyVvXYBu6IS8k741Ej8dPzQ533_4Cpsfd6cepL1wbUYNpGSWH3n4gygP7BD5xFY44abQSNTbkuptvPLJnWEfW_vNbCXhtG-n8vQx7y6IGD5WRBovK_oThEO4ZwDRc', '2027-03-10 08:00:00+00'),
	('issuer', 'e56ad657-e418-4b3c-a18f-fa80059f7cae', 'card_clearing', '73c528a5.XGac9UO3LiPvjOiwuvVe1_lyywCq8P8qaY7SEVtg5vtMY5r2SGMnBNA3CZWLBIdS3FdVIsSyHzA_AxLjSCPDPQqxKYvLcEDfOhWPC_eKDrZBL0BpvW1Mt3SRaLTaBHmVADu-xIuRXHBM177Wv3SNix_BH_HeAAmKTEPqSUQ_-7vSBd2nZ8lptL04NjL19JqsP1UDAe92377WgVMvDJoKzYIYIFtnrMalieJmlqKbTrcFk9WnA9mxA0q7Go3koWEXDQbGQvhsf7Lw9EnL5eJQog-SA7T5K_Ff8djHxNi8N6H8ZLSQu0j1qN6wGY7zFqBAsnicPeDlCDK3pdaZt9iFiJVPC-6LKsxeu-HOKn86jaAQC2RcQEi5hGgSL-dMnMCq8DzBoE65Tj6r1l_UNrVEeOtMeXPWO5Ss08nLjmPu6H75hN0', '2027-03-10 08:00:00+00'),
	('issuer', '624b2bb8-32f3-4ebe-82d8-321bf345bb9a', 'card_clearing', '73c528a5.VsEIP-jKq1ZkrMynAkWU3BJb-A5SBXaZeQJFMbolY80Bbz592bFnCUajuW3ybeMY90lkAEu-3RpZ5TBBIO7NAVpGV19igwHcm9f7jI9LipxEmv745tAbgQTcsMSPjIUN4zP3ECEBrpk66Xvu_J40RyYxtOxzt5_79f5c2Wt_Cr1FApOmtPW4ur0z0G4Sj2CwAZsgcegAHENQiri596UOegcqRfqMPhp9hZo4oQuSdvf6-gV-h7yBCSBrfAxpzTVDHHvANkVIQMInm4m61nYSFnxwUq7HoDEUI_2CNM-Xlqa4ay7NYlOrlP-KkP3pr-duwxg', '2027-03-10 08:00:00+00'),
	('issuer', '4cef6c6b-88b6-4d69-8d00-ad3238d4fbf0', 'card_authorisation', '73c528a5.rcJr44eb4-h44oiqgAmpRNuUwtgKREo2Vf_axkVnWnmHBMAwNsYUoZSQ7OsuZQa3VaRlURck3GUtzXmSqR9R3RfM5sl7tvKmgv3YlL4XoCJnsPOY6H0aGAHsYKPkqEH5v60H6NuMnwf495e0TYtde3nhcNhig7ticJg_3UOvR3lG8H3PrvfFZbaJv-GaL71qTTXbwVOnZK7CzHzYyy0-B8_OSCSI_Th9bzGn_WcUB7r_O0BsJiiM8Y2d2qxsTvUw7PJ3aPP3qDcRNKas3tq8Ygy8-AUpmQpClotzM_lWswQTjw', '2027-03-10 08:00:00+00'),
	('issuer', 'f068943a-4877-4090-8191-e31366ea97d1', 'card_authorisation', '73c528a5.PIwEIFb38ptYs_xF6M-lYs8uNDtas4a0ZAfGtT5UXze6nIZngEnDlXe_EZinTuoXLSF-AgClLq1kSfvjoU019e75GhoyJ_SEN-BADhsDoYCLTQL4aB4tv6AtQHBvmzKe0A6E2eAuuVimvgsF1N9tmGNfNIr13zdOZh9yrar7odmBpcLZJPDT5xvWg7NZ-S5dc4kRHpSgtxfNuuF59_pLebVFKqiYpvF5kLblBpkw3TV8Yu6OyBFlPI5XIR6_oN9tGwIzzFWDWqVluB7BCIbDRdhvaPdeklMxNf3q93SKFLUGtA_szw', '2027-03-10 08:00:00+00'),
	('issuer', '2a8ee5ed-0393-45d6-b3ac-0fce9ed76cb0', 'card_closure', '73c528a5.mSMf4aJlOeb7ZTNDoXSYYZuWVQPIZnO__VKvuXgZlyTxhOTcm14QI_UckGHB5fvUHuepD9iDaynH0se2VrBJupTYPBX-ua7fvf2nc_ObrlP7tb3M8JnkKEo_VyLFAu2UpY3e', '2027-03-10 08:00:00+00'),
	('bank', '2041500f-5aba-4297-8855-1e54f4b89f76', 'credit', '73c528a5.AGTyr0xHDa4PAGRaegypZLf4AGtPh6VgJ-XWkhk7kG00OpSawNqdwDuFuOXh0sPfqBLJP_deqrbDEPC-Iu4qp7pHPYqZ_IClQJsVww8ugApyesTM5rZ-9_LkMbbgk6O9RHrhhqIjktsiRTLKq4j6C_nJF2nWkCT4tJA2kdjneECsi02-_7POGcrBlbD43Kw5Bx6depsLZnXg0ldw8EGyERVRv_eDJ5QCC1XwWnIa3OUvPcFE6tJSRj0hqlDg_aNlS0tJyiDIprtYhkAH0fFC2VqeJ9p1Vaf5aleAmGPRGxzOK_HYnbjPotsaOjDyeryb8rALG60GA4FyL1kht3PYPWtRptFtow', '2027-03-10 08:00:00+00'),
	('issuer', 'b5145068-8ad5-4a1d-8fe0-95ffb1914b07', 'card_clearing', '73c528a5.BaqzHyDzH8CDXqch7wEsOEbRg-Cduyc0yDdkywtHx0zZX8fxVLs1RgqCnhjYguwyJvw2BjdxaFK2DEy9igSx1MpXRv-Q2JDxdy4KDGy6BP7yWoBo6bAEQuo4SgssC6Re1oGfcF-lxvys50FCFsWUMd1wuqQAEGTPdTZ5w8Q_NcFp9sHPXMlk-wE3nLEyoyTRcBtytxiutxJbJkN-OuUMOsx8Dc49JEmhIYE8R-wfMbd4ezLpBWrO-Mr1oDsERFb214c9G4F7hryoDViriQAQvQMNP1ZwAlzXfjZvfDx25VN4FS4PqJIFCTzJHjbzoBbMnGxA', '2027-03-10 08:00:00+00'),
	('issuer', '0408e819-33c6-401f-9b88-60b57bc04515', 'card_closure', '73c528a5.KS55JjKB_lQWcbB936f-g54F8gjHfLiyE8Jwm_hMNbq20NyoJhcqOItTz_ju6CR5_60sBjfZq1SaGwps9owXNZQB4HBJi0S_BQNE6NKV-v3Ic_I08Hfp2x-JRRWpboSlYNZ8', '2027-03-10 08:00:00+00'),
	('bank', 'ae18225f-8ef3-4477-a095-f0dc10a19e66', 'credit', '73c528a5.TDGLcXeVuR4vMFTwLe2_jnNRQO8OU3SV34ZBf4uDuPrWLEnLoRMgEZty07VDGV5GZS_SJzSxECJCzbtyKLAt6Dwn91uGC9HK7p15g5B7IXryYiXGUugo5w9QZBsdM13UFlZAtBC7-2Z1EJN6mNKuPNaCNPLSnptqNYEcBURaOfXMel1LZEVZPXXJruW6n0sEZi33iDdJokFD8EX5rGQnZPE_F95eYaCTnl8ah51-Bm41rl_4Urzw2LcVm0_HwcX4BXwxN743TzwayOCRHHQ5l2rZLwhDctqbySDfwBQ-4sweCTVy3lB1y77AL_hdTQxhXYTCdMrWdGTYqZdpUEY7x2aKTWda-OFD', '2027-03-10 08:00:00+00'),
	('issuer', '325aa680-3ba1-4623-892e-47ef227641f3', 'card_challenge', '73c528a5.8eyikIkRXEYDto90Tk4kVC6-mhIQHHDqA69Zo21oUYFo0pPm_ZqCdVzkHE3vTGxvJw95kUYMdRC3MVt6NGdG2oPogCErZ5oEWKhNF-3JqK_ZMr6pL5FkItce3Lrjj5WxePVYI5VIoz9jcQm8-Xi-4E-nFLMWCX2V4yytSUwD_SxrBdwuAz5wyqSH6cLO03bckyq8twC1Qf_UrAVcuG5x6RM9VDOUDGE6tgsbfQE_76zyx6puTVOHSkUd50_Vph2WpnbxXDwcunKkiXCxvxsn6MGu-r0EEIc6lyozUWVivSKP_vTvqZjiBRrRhyRSwdJR5LNe', '2027-03-10 08:00:00+00'),
	('issuer', '763c593e-e9ea-4375-95d1-2fd8715718bb', 'card_clearing', '73c528a5.WhCtOntVbMdbH52PiEEGGjBWxG2PsU_YEuPt509YbHfjuTj4cJChrrM0lPb_z6V9WvP-gW2xBaYigOdGpVvKdM08_BXeSw4WmvyduLb7DnYcAbfJZ3BdGP6zCqTsvIzKTeeOrrAWp8ko43fDNR6quGPysTntkfPiEtsOUiY53mRvsH-yRWzoOCeoC6lB3-_0_gay4Utkbjd3XvH_crQRlO-PFowvqcDmRJOwhx90S8sSkKomH5kzD_R6KD4paGftMgCdbYaFD1dVjcw2K51Uk4iitHtINTX1JUG8RqiiCm-_QCwPBTravpX80_QieWX3CSJx1PECVfDgA9-UN1I', '2027-03-10 08:00:00+00'),
	('issuer', '407cc2fe-d493-4807-9c3b-5d3ea3f2c964', 'card_authorisation', '73c528a5.S1onCH-J3VVIAhuo8yD1TthGh0yg_hN-4lW7YisBkhPKUjn3OqESObLfxgJ_kDckBMtSF7WfOmcKZamavhL1ulE8QXb5q1YFNyIBWDXP_Nd7QoO4Yc5mkaf8_wqqG0mq-9jnaR0Pp05LgY-Y-W187PeyS6WHXwLLAgqCxofRORRC3AAdeM1OdWDq8qOUNJIJN-sy9TZ_JuFntIQr12_PliJ4pRpYniXiibvQBHMVtJ6HC9GHExGzjLem6U1IU6vTCsShRwR9MOmyNhWTSXVJOdzmVBTi06EScQzBBKkgtZ7u2sFLz5waDFHMDbPE6RA', '2027-03-10 08:00:00+00'),
	('issuer', '126a7053-008d-465d-9ce7-bcb0309254e0', 'card_authorisation', '73c528a5.E4UNobYiTUGbM9Z6xUrYgG5PVSGjtxQLgaP_5xbwHqPEcLfT8TfHNhjDHJaTTbGPTMIC15MQR-ypjxv2fk_xwny8qV63n8N9QEa9k6yYo85EyqgpDxcsOr9qXcE1p7gaBSDkBxwCbiCZdXsNkd-ycBeJ4CYqyIAYk_QhaRDbdZ5XlMH9sboK8oMzMTtCKYct9whX13JbhjjWZc95A9p2eVXncEZi9xCCN-1C2bv0T4h_px7cUe8_HYJBAtE4Lr6omcOTq4LfzQZ-f0Hqd2b9HNpPDZcrTpOKO_G3dlAb', '2027-03-10 08:00:00+00'),
	('issuer', 'd9ff62a8-9f03-4cf7-b9fc-5e637cebf1d5', 'card_authorisation', '73c528a5.tguRf92eBBETHDRWb2h1w71lAYECSAMlitCTwyxXQz30HmjjEN0zZ4xBqXo19pwco-gvDyAS7bsZ1lh90-Dg_fKScrBJoOa5tS43h2qXUP9VjbB04uW39g-xwMxau7QtCkFiKaxxKadsj4G0G2IZ2nBSOjDb8FXhLMPFgsBHr_HVyx4vDPTqGsum5WpfmWIPz28I2SCRXxc4W8ZuX7MfZLtI3QemumC591zfyNCXfFZK0-x6pzXZzlhprO9t2KdrykhWu_-hIZK2efyJvdsX_TPrkOmZRb3uvURb2blqxvyDgfqR9GvMjJxTAeY2aLrVALPhJw', '2027-03-10 08:00:00+00'),
	('issuer', '11dfdb8d-3e9a-4c6a-8079-7354b9deaa1c', 'card_closure', '73c528a5.oqRT62h8eMkyHDRAX_MgXxMkBgIiZeo1ZNrkRHDg2EuQie_2nZrQt4_PPguEs_tfyGCpPbmqCl7BeeWa5JEXea9M00CCny5m2H9vxgINMNRhaXydNtXidXrRTY5AVgU0VCoa', '2027-03-10 08:00:00+00'),
	('issuer', '0db26fe4-6653-4447-b5a4-e5eb8e839d9a', 'card_clearing', '73c528a5.nNAEPiAZxHxjKMxWdV1eIrGTP8lCwQFf5jyylwFNvJwkHZPdE9RmM15iZFEq00Ai6cSDTt97LDb6xDi-ECH0HCEo54Zaep2MC5ZB9z0Dz3k0AZS1BvWvuVCJEqluCVa3W2ttMnqTHjMnop3dRNE-REVxoxA1GPSDGhkYGYVlqd7L-K5xKKea4XOW4XI85gvbAP0PgiG99ElSAB52l3gHqOKaqtj0gycziARUlJBaEyYJzNCZQZqlkosDoGD9kSCmdFDmyPHE6VZPdzXKEqTlYyWo-sCiAjSMrDK2cLyqPqN7GMG0I3b5dGaAJofM5H-37IJWgWg3kS9IMJlKT9KVrpjnkXf8d0a2RhQl_hj7enXTyWZx282ONLfqBp8aHULX3GDwj7i3-vBSMcZaQclf0r3omhBMjiHvljGQM-my0qHn6To', '2027-03-10 08:00:00+00'),
	('bank', '40b6aad4-e817-4391-9a4b-151451f01096', 'credit', '73c528a5.jwM6krQ_02yBOLmeOjv4LXnFpRJenf8txqz5L-T9CjiyK4i7LzCEiD4Jivj-x8031Dx0_SqOkwPCwqkd25cmbh1m9vNYGQGjnEnrCOzTEhm11y7MORBeeA1jHobml2GwasaS9ZEhgIhMQH9nJb7NnBaQZFZ7ZVsCZSLZyUIkMgtfqy_ykP-hpEkxtqyzk1bcailxs7QclB_OBRupXlcZ6Z2x7OfYBD8v5oqNfyv9Qi_kuqgu1C4O_bDGuvJTOu5WU_vIAA_reGpBlATr2DS7ut0TBUD4y_BFzqDNcrrpQc0-anVu1NJN6vfI_lkdUqueBhXFmVYxUNCDu0jLn-2VK-zu5i41', '2027-03-10 08:00:00+00'),
	('biller', 'f8633d3c-5168-4a02-9895-1c1a5d1030b5', 'swap_receipt', '73c528a5.PUajb052KriF2jcfIX2WzgBrVszpc42b1PjWKSYR5FrU0FL9fD51js7wMbVgaJFF_hZ7YQchA93fmyH_H3y3zn3BM3eAyRVOQPaKGsrpFT7z-zr9r6yTvudpHiCENR6JulEszMYWDSEJzzKneBZcPkFxjMZRqOqyFnqimcmM8zCddPmBTlEC9f7G4l_UQE73VEam6_Olc04q-HPtfEA4z8NpGSiZCVqLyMz7lSs', '2027-03-10 08:00:00+00'),
	('biller', '54cd0c8e-73f5-4bb1-a901-d216093aa976', 'order', '73c528a5.9mVOvDhsDcY6jr_YDXCRHn_FFzXXiqJJYxPrDAGZLE8EMD8_kohC8l0o2MTqJUuVo3wRcBGFDUHcj26sRJ3dNDqrtiSqk4JAuzcxDO9jlUirTcP72XZ_23nvo37iv_JTVC5LDF4RwSzOAwd4z_uQ9nMrKUGLizMYYgWhQ_CL-WRPpSkfPJdTfA', '2027-03-10 08:00:00+00'),
	('bank', '960032c5-d5f8-4b92-ba2f-5b019c2fd53d', 'credit', '73c528a5.z5x5SH6zNyZMg8QbSRP-b2bhtsNQOMkXoDqNJBFc7vlIY_hNLc6_hhGimvd4nJa9wy2tT2oDUIFQMr8KY0SLDo4IgAHEtooEJiux5iY00M6zcZygxSLEpTL5Qi8NY54LbjcGEMXW2YlNtg9PpVg8OKw', '2027-03-10 08:00:00+00'),
	('biller', '48a5d0b8-37a6-4015-b050-b17dd8080a46', 'swap_receipt', '73c528a5.5KbYvyJV9l2LB68PlCK-9UFjaKAipIip_-ZCx2M5uh9t_wb9MYQyMaHoKpifeB-4pNt7vdhvw_qPCT7Zn7aKLiYOZk8SmU4JJ8sVLyV26XATwrPIJ8j8ag_ACF3zF9V3bGVtvYpo_onl6QXwseKKGeO1AqoSTr7G4bFs2lGC9J6nLzdHlq8jOa3nEt6JSoOHqryqowa9aM19XAFLiKqy3svyQEonxkDsQk45Skg', '2027-03-10 08:00:00+00'),
	('biller', '5129a263-2daf-47c9-9fed-958c4c902a69', 'swap_rejection', '73c528a5.jiNBhUwSJRxdgJQthuCSIWzAlo2qXRCB1PpClWIcnnEj9M5EOVBbxwv7cXImu7Q5ivLA1qscT6VKnolgnC9XBsvyOOhG0jgQCssn1oF2yzHVQ4QlrqJktBvjCFFnAo0Fk-eC5BaB6lpl3h63Mj2t_mtEzYg9qsovmpiQla46wz_3lZ7I', '2027-03-10 08:00:00+00'),
	('bank', '428f8a9d-7ce9-4cd2-bae9-0d539b3470c9', 'credit', '73c528a5.HPab1HkG4g-OWfOIdEbL2M8McdVQuY_P5DYwg4w93E4UFoXntbYNw6tXPdk0igKAUFPkhr6iQceqnIXdj0J8AsTkwn6xKIiChOFaEn6o3d6tyoBWXAOJfF3J6OgUzPvRlTA5IYp5qJZEB1-s5GZW5_zFmgdTzcFBxIY5NAIYZR-b5McjzFMUUVe6nI0DlkqBWtYtb7XPVloZCvYfx_RtfQh9Cc4P_eXA1sYiSQQwTCF47M6y_vz1MADHEgeJgJ4tuKWVHoIXhxV0KCn6LpS0-8B_UveqaQQN3CXDXzQ065y5EjETbP1PPYnJ5s6r0u7uC1co6Z7TgICp6bF3LUF4nsI9Tw', '2027-03-10 08:00:00+00'),
	('bank', 'e90c6b6c-2970-4569-a213-8c7cad84fa26', 'credit', '73c528a5.I8ya7KHLypPwpnzzpJDHI-Sw7NXZEt4MGQeBi_ZHA3yvjGR4LkJgsFr5y71gpWoHPgeaXlq0wIZPpIqRqeIzbOxNdtkrZSgtP0_ynQCY1MfigtreJp-_1VEV0wV-wovcU_W93FgNC-AFtsGbwqH_0yePizL4gGm6ffb0vzdFFcQpsx14Op_kUJ9xoPRdYCt-56u7pO3BQeNsujy9yYky6oD7NOIkn2ZHszjwFKTDlP4TAU5lq1pbz0tqIm8uArrLw0JBUmUfl1SHTv0DjMH3VOxhRviTeiPdR5eZC4f2bwM-YEBYvs1rYHcW_Nr9b4p5NSXzrk6EyRnQ1pN4AV843MF2KI8s', '2027-03-11 09:00:00+00'),
	('bank', '95d55a20-1e69-4c6f-82c3-667f6e70f84f', 'credit', '73c528a5.DE9h7WVYw_HkaR9jHUuST7HsfqnXo2wKYiRksNzBBEOp-0AjFlO3UPO2-ymPxKs2yrCZI9DlBVdgTobH1R9MYxslEl-7qMq9SWPIXjNXfB96dM4I21Quvmt__pvy07URs2ITfvXinm8fNhxLebu7WtHYXJ7dx__2ScoqP9z1Hg10QOXgqpUtIw-OLxmtZJKEWlVqHmaVxw6Jq7ncLGTfyTldKYy_0ICCQFMfheKECWQYaw_jtQZWGC4YzoCe-J05lFS9WMgeHcEsOUZlqM1Y3wS-VHxCGy2191nb9ECAb9RmV0SzFjUfbUBrPu_Wh7FXnmJjEvh0B8gDG11rts5OIX6U', '2027-03-11 09:00:00+00');
INSERT INTO public.orders VALUES
	('20368256-a66f-8c38-ab6d-85c4790ab143', '2027-03-11 09:00:04+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', 2, 'mtn');
INSERT INTO public.partner_events VALUES
	('2027-03-10 08:00:00+00', 100, '01a3033b-e6d0-7080-919e-32eb1958ec1f', false, 'card_clearing', '2ad66d45-4bbf-4fb0-a57c-a1041101c27f', NULL, 'issuer', '07a0b5d5-b465-817a-82c9-f7b502f39ecd'),
	('2027-03-10 08:00:00+00', 1, '01a3033b-ea28-71db-ae4b-19e784acf325', false, 'credit', 'unlisted', NULL, 'bank', '9469536550'),
	('2027-03-10 08:00:00+00', 50000000, '01a3033b-e179-7017-9072-7f04fb55f3c3', true, 'credit', '7ffd0b7e-aa22-4ad1-9844-bcaf3f3ea17b', '7ffd0b7e-aa22-4ad1-9844-bcaf3f3ea17b', 'bank', '9314040595'),
	('2027-03-10 08:00:00+00', 300000, '01a3033b-e5ca-7713-9702-d73df5bfa6c1', true, 'credit', '53b93831-5264-4dff-9d92-1ef9e95b240c', '53b93831-5264-4dff-9d92-1ef9e95b240c', 'bank', '9945977672'),
	('2027-03-10 08:00:00+00', 100000, '01a3033b-e865-742a-8042-dd752d75f5f0', true, 'credit', '678ad2f6-d95a-4be9-8494-791b8087438b', '678ad2f6-d95a-4be9-8494-791b8087438b', 'bank', '0000000001'),
	('2027-03-10 08:00:00+00', 100000, '01a3033b-e9d3-762e-b44e-52c2770afc40', true, 'credit', '0d97adc7-c585-45bd-8c0e-3a751092b3f8', '0d97adc7-c585-45bd-8c0e-3a751092b3f8', 'bank', '9469536550'),
	('2027-03-10 08:00:00+00', 50000000, '01a3033b-e681-735c-a1fc-36b784e2491e', true, 'credit', '8d1044cb-d5da-4bc8-97a6-1924df1029aa', '8d1044cb-d5da-4bc8-97a6-1924df1029aa', 'bank', '9800743126'),
	('2027-03-10 08:00:00+00', 100000, '01a3033b-e49b-7202-9605-072900de2f1d', true, 'card_clearing', 'CLR-e600b7b8-4de1-4f39-a9e7-79775b344a7d', NULL, 'issuer', '20368256-a66f-8c38-86f5-fb355eab7513'),
	('2027-03-10 08:00:00+00', 10000, '01a3033b-e4b4-7269-8bdd-5ae29546854e', true, 'card_clearing', 'CLR-766e9771-a245-4f26-b357-5310a808b6d3', NULL, 'issuer', '20368256-a66f-8c38-86f5-fb355eab7513'),
	('2027-03-10 08:00:00+00', 150000, '01a3033b-e616-746e-b04c-a95874d126f9', true, 'card_clearing', 'CLR-973dd0a8-4e66-4165-9388-427360f7587d', NULL, 'issuer', 'a04ca96c-758c-870d-b131-8e621555473c'),
	('2027-03-10 08:00:00+00', 100000, '01a3033b-e892-70fe-bf4b-5972684a9bcc', true, 'swap_receipt', 'SBX-47d279b2-32ce-4ddd-9129-f399102012fb', NULL, 'biller', 'mtn/+2348031000001'),
	('2027-03-10 08:00:00+00', 100000, '01a3033b-e8a3-70ab-b2b3-7dc0631a8c7c', true, 'swap_receipt', 'SBX-734233fa-2c52-4fa3-8614-ca4e49820dca', NULL, 'biller', 'mtn/+2348031000001'),
	('2027-03-10 08:00:00+00', 100000, '01a3033b-e79c-711e-813f-f01bb046a030', true, 'card_clearing', 'CLR-f5947bdf-daba-4664-bfd7-e6e844a5072a', NULL, 'issuer', '07a0b5d5-b465-817a-8999-120bbfac4cee'),
	('2027-03-10 08:00:00+00', NULL, '01a3033b-e578-755a-9303-0a972353bb62', true, 'card_closure', '20368256-a66f-8c38-a904-f310209383b5', NULL, 'issuer', '20368256-a66f-8c38-a904-f310209383b5'),
	('2027-03-10 08:00:00+00', NULL, '01a3033b-e829-7138-a13d-da4307a3c761', true, 'card_closure', '07a0b5d5-b465-817a-8999-120bbfac4cee', NULL, 'issuer', '07a0b5d5-b465-817a-8999-120bbfac4cee'),
	('2027-03-11 09:00:00+00', 100000, '01a3033b-ec9d-7344-8f24-00f97d561600', false, 'credit', '98de42c2-7981-4260-98c1-2aed435a5b69', '98de42c2-7981-4260-98c1-2aed435a5b69', 'bank', '9052708079'),
	('2027-03-11 09:00:00+00', 100000, '01a3033b-ee88-7358-a2e4-b6508fbc5ea5', false, 'credit', 'f4de38a5-8064-4399-8a56-4b38d40d43fa', 'f4de38a5-8064-4399-8a56-4b38d40d43fa', 'bank', '9314040595');
INSERT INTO public.pin_resets VALUES
	('ad5682a5-6fb6-4367-8458-2c7a0b16c6c3', '73c528a5$argon2id$v=19$m=64,t=1,p=1$FyjLay6PJiJZwY1R8leejw$qUb3KoPpNqcg1VwdT3MT3hIWzzQuWfvor3hdJXAfnvQ', '73c528a5$argon2id$v=19$m=64,t=1,p=1$v9VkMjGtwMjRJXX//7ny9A$duTsgXPjcwLf4HHXECmq0I17ifr/dVZ11oRYzFa4rP0', NULL, '2027-03-12 09:00:00+00');
INSERT INTO public.products VALUES
	('0d7f5b15-555b-41b9-92fa-92da6aac0a0a', 'mtn-airtime', 'airtime', 'mtn', 'MTN', 'MTN airtime', NULL, NULL, NULL, '{}', false, true),
	('3458735e-c3bd-43cd-96cd-561e5a7555ef', 'airtel-airtime', 'airtime', 'airtel', 'Airtel', 'Airtel airtime', NULL, NULL, NULL, '{}', false, true),
	('aace9d1b-514a-437d-b964-e19ab018ce7e', 'glo-airtime', 'airtime', 'glo', 'Glo', 'Glo airtime', NULL, NULL, NULL, '{}', false, true),
	('edac20e5-146f-4ed0-b736-27a4e4f6d906', '9mobile-airtime', 'airtime', '9mobile', '9mobile', '9mobile airtime', NULL, NULL, NULL, '{}', false, true),
	('5307506d-e0c7-478a-8f72-c8f40b4d2d23', 'mtn-75mb-24h', 'data', 'mtn', 'MTN', 'MTN 75 MB, 1 day', 7500, 75, 24, '{}', true, true),
	('ca06afdb-fec4-4795-baab-316adbffe300', 'mtn-110mb-24h', 'data', 'mtn', 'MTN', 'MTN 110 MB, 1 day', 10000, 110, 24, '{}', true, true),
	('2ed87eb2-f97c-4a3e-957b-b2bf91dba0e9', 'mtn-230mb-24h', 'data', 'mtn', 'MTN', 'MTN 230 MB, 1 day', 20000, 230, 24, '{}', true, true),
	('84dd5d42-9327-423f-9f49-259681095475', 'mtn-500mb-24h', 'data', 'mtn', 'MTN', 'MTN 500 MB, 1 day', 35000, 500, 24, '{}', true, true),
	('2e34d9d8-7e27-4a10-bb12-14cb66fbe5e5', 'mtn-1024mb-24h', 'data', 'mtn', 'MTN', 'MTN 1 GB, 1 day', 50000, 1024, 24, '{}', true, true),
	('7cb72e45-4756-4e81-b91c-921f38f44765', 'mtn-1536mb-48h', 'data', 'mtn', 'MTN', 'MTN 1.5 GB, 2 days', 60000, 1536, 48, '{}', true, true),
	('7cf832c4-cbfe-4291-8dd3-760935f91964', 'mtn-2048mb-48h', 'data', 'mtn', 'MTN', 'MTN 2 GB, 2 days', 75000, 2048, 48, '{}', true, true),
	('c9ddaf03-28e1-4648-8be6-a948197c6f82', 'mtn-3277mb-48h', 'data', 'mtn', 'MTN', 'MTN 3.2 GB, 2 days', 100000, 3277, 48, '{}', true, true),
	('e38d3c12-8bfe-4a75-bac3-4592456bbf71', 'mtn-500mb-6h-night', 'data', 'mtn', 'MTN', 'MTN 500 MB night, 6 hours', 7500, 500, 6, '{night}', true, true),
	('a3a814dc-d27e-4546-b0f0-187cb1f1e6f1', 'mtn-150mb-24h-social', 'data', 'mtn', 'MTN', 'MTN 150 MB social, 1 day', 5000, 150, 24, '{social}', true, true),
	('4d697ba8-0383-4ff8-a164-439730bf7b03', 'mtn-500mb-168h', 'data', 'mtn', 'MTN', 'MTN 500 MB, 7 days', 50000, 500, 168, '{}', true, true),
	('fd55a467-4e53-4e0f-a0fb-0299acf4e50b', 'mtn-1024mb-168h', 'data', 'mtn', 'MTN', 'MTN 1 GB, 7 days', 80000, 1024, 168, '{}', true, true),
	('758449b5-cd60-42c6-983c-e30f3965498b', 'mtn-1536mb-168h', 'data', 'mtn', 'MTN', 'MTN 1.5 GB, 7 days', 100000, 1536, 168, '{}', true, true),
	('48b6361b-b02f-489e-86ee-a623f4a76ca2', 'mtn-3584mb-168h', 'data', 'mtn', 'MTN', 'MTN 3.5 GB, 7 days', 150000, 3584, 168, '{}', true, true),
	('30c2f05e-3307-4cc0-b939-4ba3c3111d3e', 'mtn-6144mb-168h', 'data', 'mtn', 'MTN', 'MTN 6 GB, 7 days', 250000, 6144, 168, '{}', true, true),
	('a9ac2ddf-9ce5-4e9e-9e20-9a9a7d23a819', 'mtn-11264mb-168h', 'data', 'mtn', 'MTN', 'MTN 11 GB, 7 days', 350000, 11264, 168, '{}', true, true),
	('9593a650-0f5a-4b76-9cc9-fd990d0c19ad', 'mtn-470mb-168h-social', 'data', 'mtn', 'MTN', 'MTN 470 MB social, 7 days', 20000, 470, 168, '{social}', true, true),
	('62e417c5-329c-42e1-8942-c83ccf18334e', 'mtn-2048mb-720h', 'data', 'mtn', 'MTN', 'MTN 2 GB, 30 days', 150000, 2048, 720, '{}', true, true),
	('c87b5adc-3503-48de-9854-8c1ffde2734d', 'mtn-2765mb-720h', 'data', 'mtn', 'MTN', 'MTN 2.7 GB, 30 days', 200000, 2765, 720, '{}', true, true),
	('dbf55e91-6d8f-4220-b98e-57267cc75812', 'mtn-3584mb-720h', 'data', 'mtn', 'MTN', 'MTN 3.5 GB, 30 days', 250000, 3584, 720, '{}', true, true),
	('b60d026b-5f1a-4d14-96c9-7804d4f80fe5', 'mtn-7168mb-720h', 'data', 'mtn', 'MTN', 'MTN 7 GB, 30 days', 350000, 7168, 720, '{}', true, true),
	('cab3d34f-2e4a-4758-8786-ef86a09d9d6c', 'mtn-10240mb-720h', 'data', 'mtn', 'MTN', 'MTN 10 GB, 30 days', 450000, 10240, 720, '{}', true, true),
	('e57a9d51-5a6f-45bd-b8b5-9b4008ee3f0b', 'mtn-12800mb-720h', 'data', 'mtn', 'MTN', 'MTN 12.5 GB, 30 days', 550000, 12800, 720, '{}', true, true),
	('cfac62c6-9141-4252-b277-f8d5aca6b8d5', 'mtn-20480mb-720h', 'data', 'mtn', 'MTN', 'MTN 20 GB, 30 days', 750000, 20480, 720, '{}', true, true),
	('90d191b9-c324-490a-ab05-740e89dd4862', 'mtn-36864mb-720h', 'data', 'mtn', 'MTN', 'MTN 36 GB, 30 days', 1100000, 36864, 720, '{}', true, true),
	('33b7a57d-7df5-4cea-925e-37899df3fec8', 'mtn-76800mb-720h', 'data', 'mtn', 'MTN', 'MTN 75 GB, 30 days', 1800000, 76800, 720, '{}', true, true),
	('7f13076a-bf3f-4519-a05a-bc613fe09cb9', 'mtn-1229mb-720h-social', 'data', 'mtn', 'MTN', 'MTN 1.2 GB social, 30 days', 45000, 1229, 720, '{social}', true, true),
	('de8fc7e9-3f2a-4982-8888-5a8313542992', 'mtn-92160mb-1440h', 'data', 'mtn', 'MTN', 'MTN 90 GB, 60 days', 2500000, 92160, 1440, '{}', true, true),
	('664916b0-0ac5-439b-b842-6cda691899c3', 'mtn-153600mb-1440h', 'data', 'mtn', 'MTN', 'MTN 150 GB, 60 days', 4000000, 153600, 1440, '{}', true, true),
	('05d8de30-7e5d-4e33-90f5-e53b6a639739', 'mtn-491520mb-2160h', 'data', 'mtn', 'MTN', 'MTN 480 GB, 90 days', 9000000, 491520, 2160, '{}', true, true),
	('794e5531-7ae0-4724-a386-1fe947b95b7b', 'airtel-75mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 75 MB, 1 day', 7500, 75, 24, '{}', true, true),
	('b7a919f0-1f8b-46eb-871c-d00ef2589661', 'airtel-100mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 100 MB, 1 day', 10000, 100, 24, '{}', true, true),
	('b4654866-ded1-49bc-aa2e-2b26f4b1613d', 'airtel-200mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 200 MB, 2 days', 20000, 200, 48, '{}', true, true),
	('9af7f9c0-fc75-47f5-ab90-0dcf0226f91a', 'airtel-300mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 300 MB, 2 days', 30000, 300, 48, '{}', true, true),
	('ea4c1e73-43b1-49d5-bda0-1717f829b8d5', 'airtel-1024mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 1 GB, 1 day', 50000, 1024, 24, '{}', true, true),
	('7b95111e-18d2-4ca8-a032-c52485d2a2df', 'airtel-2048mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 2 GB, 2 days', 75000, 2048, 48, '{}', true, true),
	('1bfb8d4b-fb00-44bc-9452-7fe3585aadf3', 'airtel-3072mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 3 GB, 2 days', 100000, 3072, 48, '{}', true, true),
	('72362322-44b7-4b8c-83af-ae6ffeb252f4', 'airtel-250mb-6h-night', 'data', 'airtel', 'Airtel', 'Airtel 250 MB night, 6 hours', 5000, 250, 6, '{night}', true, true),
	('0ad256a4-2064-4494-ab17-4e39f9f76b6f', 'airtel-1024mb-72h-social', 'data', 'airtel', 'Airtel', 'Airtel 1 GB social, 3 days', 30000, 1024, 72, '{social}', true, true),
	('5db6c1fe-2f10-48e2-90de-12f18ded3a18', 'airtel-500mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 500 MB, 7 days', 50000, 500, 168, '{}', true, true),
	('0ca2ee41-b2b2-4fdc-8876-5b365fa3879d', 'airtel-1024mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 1 GB, 7 days', 80000, 1024, 168, '{}', true, true),
	('c12ba06f-c633-4cd6-9cf3-af26bbe2b70b', 'airtel-1536mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 1.5 GB, 7 days', 100000, 1536, 168, '{}', true, true),
	('d418d8f0-9c04-4362-bca4-5220e96175d5', 'airtel-3584mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 3.5 GB, 7 days', 150000, 3584, 168, '{}', true, true),
	('b247459b-d852-4f28-8628-a6f72b18a32d', 'airtel-10240mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 10 GB, 7 days', 300000, 10240, 168, '{}', true, true),
	('7d8efab5-32dd-4553-aaec-567ba1641a58', 'airtel-18432mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 18 GB, 7 days', 500000, 18432, 168, '{}', true, true),
	('d1922a05-9669-4c57-ad82-51d08f71c44d', 'airtel-1536mb-168h-social', 'data', 'airtel', 'Airtel', 'Airtel 1.5 GB social, 7 days', 50000, 1536, 168, '{social}', true, true),
	('ada0e201-e466-4ba3-824e-37f8582fe220', 'airtel-2048mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 2 GB, 30 days', 150000, 2048, 720, '{}', true, true),
	('2b355c2a-7873-4730-b8dc-b5d6021b8a4f', 'airtel-3072mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 3 GB, 30 days', 200000, 3072, 720, '{}', true, true),
	('aae44617-1b1d-4d68-bc03-e2847e7df2ff', 'airtel-4096mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 4 GB, 30 days', 250000, 4096, 720, '{}', true, true),
	('29d933da-b0b9-476b-84f6-02107cdc5415', 'airtel-8192mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 8 GB, 30 days', 300000, 8192, 720, '{}', true, true),
	('dfce166c-4a60-42fe-9b64-a8b07c5249e7', 'airtel-10240mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 10 GB, 30 days', 400000, 10240, 720, '{}', true, true),
	('248bebee-7161-4a21-9765-43c8680ce2e7', 'airtel-13312mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 13 GB, 30 days', 500000, 13312, 720, '{}', true, true),
	('51b05159-6856-461f-be54-f35e4c215ee3', 'airtel-25600mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 25 GB, 30 days', 800000, 25600, 720, '{}', true, true),
	('b0cb20d7-4c80-4fec-90fc-3ee51870abcc', 'airtel-61440mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 60 GB, 30 days', 1500000, 61440, 720, '{}', true, true),
	('3d2d012c-5998-4f67-8526-cb5cb231c4c2', 'airtel-102400mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 100 GB, 30 days', 2000000, 102400, 720, '{}', true, true),
	('5b712dcd-bbd2-4a27-8a8a-a87d043ee6b3', 'airtel-307200mb-2160h', 'data', 'airtel', 'Airtel', 'Airtel 300 GB, 90 days', 5000000, 307200, 2160, '{}', true, true),
	('09d8361e-9610-4043-a3cc-751dca7be18b', 'airtel-358400mb-2880h', 'data', 'airtel', 'Airtel', 'Airtel 350 GB, 120 days', 6000000, 358400, 2880, '{}', true, true),
	('c1b9ed54-8af9-4970-a31e-22f62de9d401', 'glo-45mb-24h', 'data', 'glo', 'Glo', 'Glo 45 MB, 1 day', 5000, 45, 24, '{}', true, true),
	('3f4dd04f-fee1-486d-a65d-54a670be9b00', 'glo-105mb-24h', 'data', 'glo', 'Glo', 'Glo 105 MB, 1 day', 10000, 105, 24, '{}', true, true),
	('d1bc6dcf-e488-4d58-8874-2e87729cd535', 'glo-235mb-48h', 'data', 'glo', 'Glo', 'Glo 235 MB, 2 days', 20000, 235, 48, '{}', true, true),
	('c5294a72-7ad3-4d48-98b5-fd01c524708c', 'glo-1024mb-24h', 'data', 'glo', 'Glo', 'Glo 1 GB, 1 day', 35000, 1024, 24, '{}', true, true),
	('25c90196-2074-4ef9-ac2b-6fede0e50c59', 'glo-2048mb-24h', 'data', 'glo', 'Glo', 'Glo 2 GB, 1 day', 50000, 2048, 24, '{}', true, true),
	('8d934ab5-9915-409d-8a0a-6b88a0f24418', 'glo-3584mb-48h', 'data', 'glo', 'Glo', 'Glo 3.5 GB, 2 days', 75000, 3584, 48, '{}', true, true),
	('52946a1a-1b3e-490a-b28f-be1a0a18941d', 'glo-750mb-6h-night', 'data', 'glo', 'Glo', 'Glo 750 MB night, 6 hours', 12000, 750, 6, '{night}', true, true),
	('b4d390d3-231c-42c0-889e-df61d7d21b2b', 'glo-335mb-48h-social', 'data', 'glo', 'Glo', 'Glo 335 MB social, 2 days', 10000, 335, 48, '{social}', true, true),
	('a3c42626-2246-4bd9-bb5c-4a16596b84ae', 'glo-2560mb-48h-weekend', 'data', 'glo', 'Glo', 'Glo 2.5 GB weekend, 2 days', 50000, 2560, 48, '{weekend}', true, true),
	('ca952b3a-2410-4794-abea-d2a9163c26e5', 'glo-1536mb-168h', 'data', 'glo', 'Glo', 'Glo 1.5 GB, 7 days', 50000, 1536, 168, '{}', true, true),
	('cf456c60-b4e1-4214-b63d-b04e5fa0f7b8', 'glo-3584mb-168h', 'data', 'glo', 'Glo', 'Glo 3.5 GB, 7 days', 100000, 3584, 168, '{}', true, true),
	('8ec303d7-e01e-431b-9580-a9621b2937d6', 'glo-6144mb-168h', 'data', 'glo', 'Glo', 'Glo 6 GB, 7 days', 150000, 6144, 168, '{}', true, true),
	('4044fc6d-554c-4334-a19c-34693a8b519a', 'glo-8704mb-168h', 'data', 'glo', 'Glo', 'Glo 8.5 GB, 7 days', 200000, 8704, 168, '{}', true, true),
	('4bb629f5-888b-49f2-89c8-0c882ceaccce', 'glo-1126mb-336h', 'data', 'glo', 'Glo', 'Glo 1.1 GB, 14 days', 75000, 1126, 336, '{}', true, true),
	('5cb13dbc-6516-40ef-b046-ff6bf1f64292', 'glo-1843mb-360h-social', 'data', 'glo', 'Glo', 'Glo 1.8 GB social, 15 days', 50000, 1843, 360, '{social}', true, true),
	('a7d1bcdd-9673-417b-b47d-2849dc16dbfe', 'glo-2662mb-720h', 'data', 'glo', 'Glo', 'Glo 2.6 GB, 30 days', 100000, 2662, 720, '{}', true, true),
	('ee44e338-96d1-4639-a1cc-2b33ffcd0940', 'glo-5120mb-720h', 'data', 'glo', 'Glo', 'Glo 5 GB, 30 days', 150000, 5120, 720, '{}', true, true),
	('5958925b-b135-4161-8a90-21e18309c533', 'glo-6349mb-720h', 'data', 'glo', 'Glo', 'Glo 6.2 GB, 30 days', 200000, 6349, 720, '{}', true, true),
	('61060c71-35d1-46ef-b942-417ecd6cb3c3', 'glo-7680mb-720h', 'data', 'glo', 'Glo', 'Glo 7.5 GB, 30 days', 250000, 7680, 720, '{}', true, true),
	('50ee1288-8db7-4643-893c-8dff307732b2', 'glo-10240mb-720h', 'data', 'glo', 'Glo', 'Glo 10 GB, 30 days', 300000, 10240, 720, '{}', true, true),
	('31d4e414-1df6-4c38-b325-349129c47638', 'glo-16384mb-720h', 'data', 'glo', 'Glo', 'Glo 16 GB, 30 days', 500000, 16384, 720, '{}', true, true),
	('8895c059-719c-45dd-aa1c-c6037ea21063', 'glo-28672mb-720h', 'data', 'glo', 'Glo', 'Glo 28 GB, 30 days', 800000, 28672, 720, '{}', true, true),
	('1cf660c1-0e23-42e5-a1e6-34093e607963', 'glo-38912mb-720h', 'data', 'glo', 'Glo', 'Glo 38 GB, 30 days', 1000000, 38912, 720, '{}', true, true),
	('de73c957-639d-4476-8213-fe82ed3002e3', 'glo-109568mb-720h', 'data', 'glo', 'Glo', 'Glo 107 GB, 30 days', 2000000, 109568, 720, '{}', true, true),
	('0c46efe9-4a16-480c-a0bc-cfd857189142', 'glo-317440mb-1440h', 'data', 'glo', 'Glo', 'Glo 310 GB, 60 days', 5000000, 317440, 1440, '{}', true, true),
	('eac3a393-e0a0-45b6-ba1c-d8887de5c97f', 'glo-486400mb-2160h', 'data', 'glo', 'Glo', 'Glo 475 GB, 90 days', 7500000, 486400, 2160, '{}', true, true),
	('5a24bbaf-1bc6-4cbd-b220-024edad70dc9', '9mobile-40mb-24h', 'data', '9mobile', '9mobile', '9mobile 40 MB, 1 day', 5000, 40, 24, '{}', true, true),
	('e201a7d1-26dc-4353-a1fc-17a0476132fd', '9mobile-83mb-24h', 'data', '9mobile', '9mobile', '9mobile 83 MB, 1 day', 10000, 83, 24, '{}', true, true),
	('2ef2eb05-9911-4b41-9da7-8fb3ff87875c', '9mobile-150mb-24h', 'data', '9mobile', '9mobile', '9mobile 150 MB, 1 day', 15000, 150, 24, '{}', true, true),
	('222e17ef-1d0f-4fd0-9763-5e85aeafb9dd', '9mobile-250mb-24h', 'data', '9mobile', '9mobile', '9mobile 250 MB, 1 day', 20000, 250, 24, '{}', true, true),
	('cea691d0-035e-45fa-b04c-4bc50b3c5f16', '9mobile-650mb-72h', 'data', '9mobile', '9mobile', '9mobile 650 MB, 3 days', 50000, 650, 72, '{}', true, true),
	('09d86e90-48b5-4a99-8d06-c93d2191b061', '9mobile-1024mb-24h', 'data', '9mobile', '9mobile', '9mobile 1 GB, 1 day', 55000, 1024, 24, '{}', true, true),
	('fa0a9e0f-a742-47ee-ae2a-735d44d91ba7', '9mobile-2048mb-72h', 'data', '9mobile', '9mobile', '9mobile 2 GB, 3 days', 90000, 2048, 72, '{}', true, true),
	('aecb7710-e03b-4bc1-865f-b53b01c05330', '9mobile-1024mb-6h-night', 'data', '9mobile', '9mobile', '9mobile 1 GB night, 6 hours', 20000, 1024, 6, '{night}', true, true),
	('d6cdea2e-ab4a-48dd-8dd4-2ccb8bacc3aa', '9mobile-300mb-24h-social', 'data', '9mobile', '9mobile', '9mobile 300 MB social, 1 day', 10000, 300, 24, '{social}', true, true),
	('e3e2bc1c-d2f0-4a01-9678-c250b49c30db', '9mobile-3072mb-48h-weekend', 'data', '9mobile', '9mobile', '9mobile 3 GB weekend, 2 days', 80000, 3072, 48, '{weekend}', true, true),
	('9329c871-8650-4e71-904f-1fe026b207a3', '9mobile-650mb-168h', 'data', '9mobile', '9mobile', '9mobile 650 MB, 7 days', 55000, 650, 168, '{}', true, true),
	('cff19658-bdb6-4920-95c0-00f5e7758b5d', '9mobile-1536mb-168h', 'data', '9mobile', '9mobile', '9mobile 1.5 GB, 7 days', 95000, 1536, 168, '{}', true, true),
	('a6c4f4a7-adec-4a1d-b7b2-937e86d4a68b', '9mobile-3482mb-168h', 'data', '9mobile', '9mobile', '9mobile 3.4 GB, 7 days', 150000, 3482, 168, '{}', true, true),
	('4091e894-0c27-453f-a069-6e0f837b1b2d', '9mobile-7168mb-168h', 'data', '9mobile', '9mobile', '9mobile 7 GB, 7 days', 280000, 7168, 168, '{}', true, true),
	('3006440f-8177-45f7-95c4-0c8f444cae95', '9mobile-1024mb-168h-social', 'data', '9mobile', '9mobile', '9mobile 1 GB social, 7 days', 40000, 1024, 168, '{social}', true, true),
	('1e796514-ab3a-4273-a602-2d26a3f11950', '9mobile-2048mb-720h', 'data', '9mobile', '9mobile', '9mobile 2 GB, 30 days', 100000, 2048, 720, '{}', true, true),
	('17c5b3eb-711a-4962-803b-60e930111b2b', '9mobile-2355mb-720h', 'data', '9mobile', '9mobile', '9mobile 2.3 GB, 30 days', 120000, 2355, 720, '{}', true, true),
	('fe9530d4-7e6a-424a-85ab-7598311c0c54', '9mobile-4608mb-720h', 'data', '9mobile', '9mobile', '9mobile 4.5 GB, 30 days', 200000, 4608, 720, '{}', true, true),
	('6f1d0d28-09ca-40bf-ac39-34397121f4cf', '9mobile-5325mb-720h', 'data', '9mobile', '9mobile', '9mobile 5.2 GB, 30 days', 250000, 5325, 720, '{}', true, true),
	('4cf48e94-7978-4fa4-9761-d2b84780953d', '9mobile-6349mb-720h', 'data', '9mobile', '9mobile', '9mobile 6.2 GB, 30 days', 300000, 6349, 720, '{}', true, true),
	('11ebac4f-8850-4d07-a434-90ec8206ee5c', '9mobile-8602mb-720h', 'data', '9mobile', '9mobile', '9mobile 8.4 GB, 30 days', 400000, 8602, 720, '{}', true, true),
	('43c3140c-9c56-4600-a4e9-a07d12acabfe', '9mobile-11674mb-720h', 'data', '9mobile', '9mobile', '9mobile 11.4 GB, 30 days', 500000, 11674, 720, '{}', true, true),
	('fa22f156-6245-490b-a7ab-6db6ff20cb80', '9mobile-25600mb-720h', 'data', '9mobile', '9mobile', '9mobile 25 GB, 30 days', 1000000, 25600, 720, '{}', true, true),
	('0c94f878-8f85-4661-be0f-99a959f2380d', '9mobile-51200mb-720h', 'data', '9mobile', '9mobile', '9mobile 50 GB, 30 days', 1800000, 51200, 720, '{}', true, true),
	('c9fd6641-088b-4907-ace4-94c5edebdc52', '9mobile-76800mb-2160h', 'data', '9mobile', '9mobile', '9mobile 75 GB, 90 days', 3000000, 76800, 2160, '{}', true, true),
	('be35eade-eea9-4866-8881-f22ae7dfb5a5', '9mobile-168960mb-4320h', 'data', '9mobile', '9mobile', '9mobile 165 GB, 180 days', 6000000, 168960, 4320, '{}', true, true),
	('b48b0af1-cf7e-4aac-bb75-85bc971dde21', 'dstv-padi', 'cable', 'dstv', 'DStv', 'DStv Padi', 440000, NULL, 720, '{}', true, true),
	('970cac89-39a4-4fba-9681-6299b0909839', 'dstv-yanga', 'cable', 'dstv', 'DStv', 'DStv Yanga', 600000, NULL, 720, '{}', true, true),
	('55377283-09ba-448d-8298-6481b7f9d0fc', 'dstv-confam', 'cable', 'dstv', 'DStv', 'DStv Confam', 1100000, NULL, 720, '{}', true, true),
	('03990bb8-296f-4659-a96f-a4e48ce39f9e', 'dstv-compact', 'cable', 'dstv', 'DStv', 'DStv Compact', 1900000, NULL, 720, '{}', true, true),
	('bdea4121-7ba6-4c9c-b0ba-04febbcf57e8', 'dstv-premium', 'cable', 'dstv', 'DStv', 'DStv Premium', 4450000, NULL, 720, '{}', true, true),
	('14708c04-12b8-44f3-a166-63bcd9608b00', 'gotv-smallie', 'cable', 'gotv', 'GOtv', 'GOtv Smallie', 190000, NULL, 720, '{}', true, true),
	('269df5fa-0f5b-4bfe-bcd7-62f3458a054b', 'gotv-jinja', 'cable', 'gotv', 'GOtv', 'GOtv Jinja', 390000, NULL, 720, '{}', true, true),
	('c188628b-8a3b-4a2f-881d-c2835da99b68', 'gotv-jolli', 'cable', 'gotv', 'GOtv', 'GOtv Jolli', 580000, NULL, 720, '{}', true, true),
	('213d0bf9-669b-47bc-94a7-bce7ec522006', 'gotv-max', 'cable', 'gotv', 'GOtv', 'GOtv Max', 850000, NULL, 720, '{}', true, true),
	('f4f052d2-7733-4132-92ac-78976574003f', 'gotv-supa', 'cable', 'gotv', 'GOtv', 'GOtv Supa', 1140000, NULL, 720, '{}', true, true),
	('c7f4b06a-3271-48e0-afae-250f29bb2765', 'startimes-nova', 'cable', 'startimes', 'Startimes', 'Startimes Nova', 210000, NULL, 720, '{}', true, true),
	('0917bd47-39c0-4cb2-a701-ce0b6edd0395', 'startimes-basic', 'cable', 'startimes', 'Startimes', 'Startimes Basic', 400000, NULL, 720, '{}', true, true),
	('95f2abfa-7385-4632-a9a6-b1413de39202', 'startimes-classic', 'cable', 'startimes', 'Startimes', 'Startimes Classic', 600000, NULL, 720, '{}', true, true),
	('68f79519-7d71-4927-a310-28e98f43158f', 'startimes-super', 'cable', 'startimes', 'Startimes', 'Startimes Super', 950000, NULL, 720, '{}', true, true),
	('ad493e23-faf5-4dfa-b822-869c4cb837fc', 'electricity-aba', 'electricity', 'aba', 'Aba Electric', 'Aba Electric', NULL, NULL, NULL, '{}', true, true),
	('15e89110-18ce-457b-9f5d-249bc23ea17f', 'electricity-abuja', 'electricity', 'abuja', 'Abuja Electricity (AEDC)', 'Abuja Electricity (AEDC)', NULL, NULL, NULL, '{}', true, true),
	('0e19e8d4-48a3-4eca-813e-a1bc84f10588', 'electricity-benin', 'electricity', 'benin', 'Benin Electricity (BEDC)', 'Benin Electricity (BEDC)', NULL, NULL, NULL, '{}', true, true),
	('4860e974-00a7-488b-9ec9-3db4c4a1628c', 'electricity-eko', 'electricity', 'eko', 'Eko Electricity (EKEDC)', 'Eko Electricity (EKEDC)', NULL, NULL, NULL, '{}', true, true),
	('b853f1b1-c6cc-439e-996e-3e2998d6dee3', 'electricity-enugu', 'electricity', 'enugu', 'Enugu Electricity (EEDC)', 'Enugu Electricity (EEDC)', NULL, NULL, NULL, '{}', true, true),
	('e0bc67d4-7a69-4253-aa3c-06cd956353cc', 'electricity-ibadan', 'electricity', 'ibadan', 'Ibadan Electricity (IBEDC)', 'Ibadan Electricity (IBEDC)', NULL, NULL, NULL, '{}', true, true),
	('3ceb4863-2cff-431d-a008-4e8fac56ac90', 'electricity-ikeja', 'electricity', 'ikeja', 'Ikeja Electric (IKEDC)', 'Ikeja Electric (IKEDC)', NULL, NULL, NULL, '{}', true, true),
	('921ff19c-4e9a-4723-b10f-7a29e3332aed', 'electricity-jos', 'electricity', 'jos', 'Jos Electricity (JED)', 'Jos Electricity (JED)', NULL, NULL, NULL, '{}', true, true),
	('4f75ad46-ee47-4afb-ac17-b9850488ea95', 'electricity-kaduna', 'electricity', 'kaduna', 'Kaduna Electric (KAEDCO)', 'Kaduna Electric (KAEDCO)', NULL, NULL, NULL, '{}', true, true),
	('69232585-7e53-48d8-b38b-ab88278d323e', 'electricity-kano', 'electricity', 'kano', 'Kano Electricity (KEDCO)', 'Kano Electricity (KEDCO)', NULL, NULL, NULL, '{}', true, true),
	('07c8ead4-3fac-4046-b9c7-60e9df6efd73', 'electricity-port-harcourt', 'electricity', 'port-harcourt', 'Port Harcourt Electricity (PHED)', 'Port Harcourt Electricity (PHED)', NULL, NULL, NULL, '{}', true, true),
	('4a2df34b-88ec-40bd-86b5-0167998ff486', 'electricity-yola', 'electricity', 'yola', 'Yola Electricity (YEDC)', 'Yola Electricity (YEDC)', NULL, NULL, NULL, '{}', true, true),
	('ee88d656-f109-40ad-a207-682e4af4944c', 'gift-amazon-10000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('0100d27a-d08e-4993-9334-980951a8f25d', 'gift-amazon-25000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦25,000 gift card', 2500000, NULL, NULL, '{}', true, true),
	('38d57526-c4d6-4885-9e3a-96f9dc88faad', 'gift-amazon-50000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true),
	('bae56c76-47b1-46ea-b180-fd91ff137d59', 'gift-amazon-100000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦100,000 gift card', 10000000, NULL, NULL, '{}', true, true),
	('f76d3a77-a7e2-4f25-83ab-01ea611aa621', 'gift-apple-5000', 'giftcard', 'apple', 'Apple', 'Apple ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('a9a24c63-67b3-45a4-b439-8e17b9855f14', 'gift-apple-10000', 'giftcard', 'apple', 'Apple', 'Apple ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('5bf3050d-ff73-4a35-90b4-d96ad8e8bc5f', 'gift-apple-25000', 'giftcard', 'apple', 'Apple', 'Apple ₦25,000 gift card', 2500000, NULL, NULL, '{}', true, true),
	('d230827f-8a56-400d-b779-1a14af2c4949', 'gift-apple-50000', 'giftcard', 'apple', 'Apple', 'Apple ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true),
	('16663ef7-fb62-4056-9ef6-d3efbacc7046', 'gift-google-play-2000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦2,000 gift card', 200000, NULL, NULL, '{}', true, true),
	('5fdd83da-804d-4437-93cc-ff57845c491f', 'gift-google-play-5000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('04184a84-4c68-441c-8390-ae49415079d3', 'gift-google-play-10000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('f5413da7-41dd-4484-8a32-6e51d13bcd19', 'gift-google-play-25000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦25,000 gift card', 2500000, NULL, NULL, '{}', true, true),
	('699d79e7-d24a-4c7e-bf12-e7c2d0eaec9c', 'gift-jumia-1000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦1,000 gift card', 100000, NULL, NULL, '{}', true, true),
	('b65fc20e-0325-4831-9ef1-0be94101c1a2', 'gift-jumia-2000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦2,000 gift card', 200000, NULL, NULL, '{}', true, true),
	('4fbc6d40-e32b-47a9-9dfa-c2c1b529348a', 'gift-jumia-5000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('431a14e6-96cb-421a-9606-01a8645aa3ab', 'gift-jumia-10000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('f14c88cb-5e26-402c-b560-f579b48b7aae', 'gift-jumia-20000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true),
	('06f228d1-8a53-4e82-b236-f6297c9e2a65', 'gift-jumia-50000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true),
	('9598d2d3-f275-4ddc-96d2-1f5294cd70f9', 'gift-netflix-5000', 'giftcard', 'netflix', 'Netflix', 'Netflix ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('77f81f4c-2b59-4c59-81b5-9617b73b52eb', 'gift-netflix-10000', 'giftcard', 'netflix', 'Netflix', 'Netflix ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('fa94a08f-a283-41c3-9f2d-34f9d227f563', 'gift-netflix-20000', 'giftcard', 'netflix', 'Netflix', 'Netflix ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true),
	('aea363a9-45ec-4e2f-bd43-ac020a0fcdfc', 'gift-playstation-15000', 'giftcard', 'playstation', 'PlayStation', 'PlayStation ₦15,000 gift card', 1500000, NULL, NULL, '{}', true, true),
	('2b43347c-96af-48f1-847d-8cbfab0fe7b3', 'gift-playstation-30000', 'giftcard', 'playstation', 'PlayStation', 'PlayStation ₦30,000 gift card', 3000000, NULL, NULL, '{}', true, true),
	('3fd67775-b6f0-4565-80ee-12f7a6add7ac', 'gift-playstation-75000', 'giftcard', 'playstation', 'PlayStation', 'PlayStation ₦75,000 gift card', 7500000, NULL, NULL, '{}', true, true),
	('a6c46fda-85cf-445d-bcdc-8ccf0cc416d6', 'gift-shoprite-2000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦2,000 gift card', 200000, NULL, NULL, '{}', true, true),
	('4329ca50-0841-4983-8f87-66b0e4b1a9ad', 'gift-shoprite-5000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('410d6c78-b49d-4967-b515-e295136c5383', 'gift-shoprite-10000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('333696f9-13f6-4172-bb8f-e519c901aed3', 'gift-shoprite-20000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true),
	('5041359b-74ee-4f17-8356-d2519c78d2a2', 'gift-spotify-1500', 'giftcard', 'spotify', 'Spotify', 'Spotify ₦1,500 gift card', 150000, NULL, NULL, '{}', true, true),
	('9dd2fdf3-909d-4915-93fe-ca9b7019a5fe', 'gift-spotify-4500', 'giftcard', 'spotify', 'Spotify', 'Spotify ₦4,500 gift card', 450000, NULL, NULL, '{}', true, true),
	('2f871335-61ec-48de-95e7-a345ae0f962b', 'gift-spotify-9000', 'giftcard', 'spotify', 'Spotify', 'Spotify ₦9,000 gift card', 900000, NULL, NULL, '{}', true, true),
	('fca7b701-7e4e-4f42-a825-11c5d9626316', 'gift-steam-10000', 'giftcard', 'steam', 'Steam', 'Steam ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('59f831a9-26a5-4972-8829-61a69f067044', 'gift-steam-20000', 'giftcard', 'steam', 'Steam', 'Steam ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true),
	('ee93d07e-c06f-40af-9d71-ebbeae65e5ca', 'gift-steam-50000', 'giftcard', 'steam', 'Steam', 'Steam ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true);
INSERT INTO public.rate_windows VALUES
	('tickets:20368256-a66f-4c38-b2c7-925fc0e92de9', '2027-03-12 00:00:00+00', 3),
	('console:01a3033b-eb37-7020-a519-0b2c576708a8', '2027-03-11 09:01:00+00', 4),
	('console-sign-in:127.0.0.1', '2027-03-11 09:01:00+00', 2),
	('password-tries:sign_up:+2348031000006', '2027-03-11 09:15:00+00', 1),
	('sms-codes:sign_up:+2348031000006', '2027-03-11 10:00:00+00', 1),
	('user:e7ff713e-bd2d-4131-be28-15a86760e576', '2027-03-11 09:01:00+00', 2),
	('password-tries:sign_up:+2348031000007', '2027-03-11 09:15:00+00', 1),
	('sms-codes:sign_up:+2348031000007', '2027-03-11 10:00:00+00', 1),
	('user:ad5682a5-6fb6-4367-8458-2c7a0b16c6c3', '2027-03-11 09:01:00+00', 2),
	('sms-codes:recovery:+2348031000007', '2027-03-11 10:00:00+00', 1),
	('resets:ad5682a5-6fb6-4367-8458-2c7a0b16c6c3', '2027-03-11 09:15:00+00', 1),
	('password-tries:sign_up:+2348031000008', '2027-03-11 09:15:00+00', 1),
	('sms-codes:sign_up:+2348031000008', '2027-03-11 10:00:00+00', 1),
	('sign-up-sms:all', '2027-03-11 10:00:00+00', 3),
	('idempotency-keys:127.0.0.1', '2027-03-11 09:01:00+00', 1),
	('user:20368256-a66f-4c38-b2c7-925fc0e92de9', '2027-03-11 09:01:00+00', 5);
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
	('biller', '2027-03-10'),
	('bank', '2027-03-10'),
	('issuer', '2027-03-10');
INSERT INTO public.scheduled_jobs VALUES
	('account-numbers', '2027-03-11 09:00:05+00'),
	('vacuum', '2027-03-11 10:00:00+00'),
	('rate-windows', '2027-03-11 10:00:00+00'),
	('card-trials', '2027-03-11 09:01:00+00'),
	('pin-resets', '2027-03-11 09:01:00+00'),
	('sms-challenges', '2027-03-11 10:00:00+00'),
	('card-holds', '2027-03-11 09:01:00+00'),
	('card-subscriptions', '2027-03-11 09:00:15+00'),
	('notices', '2027-03-11 10:00:00+00'),
	('card-approval-answers', '2027-03-11 09:00:15+00'),
	('card-approvals', '2027-03-11 10:00:00+00'),
	('idempotency-keys', '2027-03-11 10:00:00+00'),
	('agent-sessions', '2027-03-11 10:00:00+00'),
	('overdue-payments', '2027-03-11 09:01:00+00'),
	('agent-sign-in-tries', '2027-03-11 10:00:00+00'),
	('banks', '2027-03-11 15:00:00+00'),
	('card-closures', '2027-03-11 09:00:15+00'),
	('catalogue', '2027-03-11 09:15:00+00'),
	('bundle-reminders', '2027-03-11 09:05:00+00'),
	('card-disputes', '2027-03-11 09:01:00+00'),
	('card-expiry', '2027-03-11 09:00:15+00'),
	('reconciliation', '2027-03-12 09:00:00+00');
INSERT INTO public.secret_keys VALUES
	('73c528a5', false);
INSERT INTO public.sms_challenges VALUES
	('fc7b73b3-e383-4f35-8dc4-74fc4893ba16', '+2348031000008', 'sign_up', 't6slnen7hRg7DRKbHRA91eMoKBKaCAqDPLs3J8J9PZU', '73c528a5.U81gBkgFR-2Qs0hvP4GQv8Web9Q4YBvWcYRm5H_zif1k-choP1F2xEqtfY-_GaCJDupilEBqP6lyIajcB-1U5we9uRLSaDN87SsHlLIMD9lRUlwi2bcR2UJBLztvM7XKszCP5Q5cV-A15Hx7HBLBy_3ov7Sd7jBVe2zna5CS5gdg9ANHPxP4L2Zl4_XuDuEI03ViFKXHXoAv_-gmYgpxm-wgX1jAEthI6bGOW-cptqayyqTBqZrjYqMDIIb4mrisfyYywOJnNaKgC0_-UBXk14MomjMyEFjhnGiy4ZRCZYBFS-RGB5O6hBEBRB03mZCu0u5LNXlqVEIsTikhQi2aPD5qIS4n76rzD5M_s6nZta8LCfkjIQS3KK331QK_BNsl_8AJu0-RmTcCTXX3tOW23g', 0, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00');
INSERT INTO public.statement_lines VALUES
	('bank', '20368256-a66f-8c38-be6e-f573f170aabc', '2027-03-11'),
	('bank', '20368256-a66f-8c38-9ce0-b4341d88ee50', '2027-03-11'),
	('biller', '20368256-a66f-8c38-9499-0e048ec750c0', '2027-03-11'),
	('biller', '20368256-a66f-8c38-a020-b9973b2b3b9d', '2027-03-11'),
	('biller', '20368256-a66f-8c38-9438-8849c6068780', '2027-03-11'),
	('biller', '20368256-a66f-8c38-b60d-da355d3200b3', '2027-03-11'),
	('biller', '20368256-a66f-8c38-911f-48cd53ec5199', '2027-03-11'),
	('biller', '20368256-a66f-8c38-be6c-2d1306f2a2cf', '2027-03-11'),
	('biller', '20368256-a66f-8c38-81c0-e83090d60612', '2027-03-11'),
	('biller', '20368256-a66f-8c38-ab6d-85c4790ab143', '2027-03-11'),
	('biller', '1f468128-301c-85a8-8995-0a38415663ad', '2027-03-11'),
	('issuer', '20368256-a66f-8c38-86f5-fb355eab7513', '2027-03-11'),
	('issuer', '20368256-a66f-8c38-b3b2-343f8edad776', '2027-03-11'),
	('issuer', '20368256-a66f-8c38-89a5-cb01c32b55ec', '2027-03-11'),
	('issuer', '20368256-a66f-8c38-a904-f310209383b5', '2027-03-11'),
	('issuer', 'a04ca96c-758c-870d-b131-8e621555473c', '2027-03-11'),
	('issuer', '07a0b5d5-b465-817a-82c9-f7b502f39ecd', '2027-03-11'),
	('issuer', '07a0b5d5-b465-817a-8999-120bbfac4cee', '2027-03-11'),
	('issuer', '07a0b5d5-b465-817a-ae5c-af8692057ccc', '2027-03-11'),
	('issuer', '20368256-a66f-8c38-8442-1eeab0bdfe81', '2027-03-11');
INSERT INTO public.swaps VALUES
	('01a3033b-e886-70d7-bd16-94480a7e3db1', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'f9190f61-db21-46c0-8329-b730c9c90e65', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 100000, 'paid', NULL, '01a3033b-e886-70d7-bd16-94480a7e3db1', NULL, '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00'),
	('01a3033b-e8af-7230-bf0e-7c2ee406ad1a', '20368256-a66f-4c38-b2c7-925fc0e92de9', '1b2576cf-7043-493c-a782-4dab4d423c13', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 0, 'rejected', 'You cancelled it.', NULL, NULL, '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00'),
	('01a3033b-e8ce-7623-9013-8cc560e121f7', '20368256-a66f-4c38-b2c7-925fc0e92de9', '08e98bcc-1d75-4bfb-bef1-4533aeab3bda', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 0, 'rejected', 'The line is barred.', NULL, NULL, '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00'),
	('01a3033b-e90c-761e-865a-b526941d8dd9', '20368256-a66f-4c38-b2c7-925fc0e92de9', '7a05139d-ac6c-411e-bb3f-b62ef4c4aea3', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 0, 'submitted', NULL, NULL, '2027-03-11 09:01:00+00', '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00'),
	('01a3033b-e959-77be-87c4-2da5836b419a', '4d2a0724-7a81-45de-8338-775a141e505c', 'cfc42849-de82-44ed-9426-e51d8b0877f0', 'mtn', 100000, 8000, 80000, '+2348031000004', '+2348030000000', 500000, 0, 'verifying', NULL, NULL, '2027-03-11 09:01:00+00', '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00');
INSERT INTO public.ticket_messages OVERRIDING SYSTEM VALUE VALUES
	('01a3033b-eb85-72e9-aecf-e3f130ba43bc', '01a3033b-eb84-74cb-9bdf-69f50789f087', 1, 'ae0f1978-63d9-467b-86bf-beea3de6c62b', 'user', NULL, 'Please help.', '2027-03-11 09:00:00+00'),
	('01a3033b-eb90-714c-92df-857e5dbbf699', '01a3033b-eb8f-756e-bfdf-1816f27a09fe', 2, '0f3a7700-ca15-4939-884f-7fd88101bc1a', 'user', NULL, 'Please help.', '2027-03-11 09:00:00+00'),
	('01a3033b-ebbc-7774-90a9-0807417d001a', '01a3033b-eb8f-756e-bfdf-1816f27a09fe', 3, '01a3033b-eba1-71db-89bf-21f8b06b68e0', 'agent', '01a3033b-eb37-7020-a519-0b2c576708a8', 'We are asking the network.', '2027-03-11 09:00:00+00'),
	('01a3033b-ebcb-7587-b9bf-1c7c0d126450', '01a3033b-ebc7-74a0-80f5-6120a7074da9', 4, '856fdfbe-0b5d-4565-ac4d-9cf8e47ec17f', 'user', NULL, 'Please help.', '2027-03-11 09:00:00+00');
INSERT INTO public.tickets VALUES
	('01a3033b-eb84-74cb-9bdf-69f50789f087', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'ae0f1978-63d9-467b-86bf-beea3de6c62b', 'Still open', 'open', '20368256-a66f-8c38-ab6d-85c4790ab143', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00'),
	('01a3033b-eb8f-756e-bfdf-1816f27a09fe', '20368256-a66f-4c38-b2c7-925fc0e92de9', '0f3a7700-ca15-4939-884f-7fd88101bc1a', 'Answered', 'answered', '20368256-a66f-8c38-ab6d-85c4790ab143', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00'),
	('01a3033b-ebc7-74a0-80f5-6120a7074da9', '20368256-a66f-4c38-b2c7-925fc0e92de9', '856fdfbe-0b5d-4565-ac4d-9cf8e47ec17f', 'Resolved', 'closed', '20368256-a66f-8c38-ab6d-85c4790ab143', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00');
INSERT INTO public.top_up_lists VALUES
	('01a3033b-e855-75dc-8886-7f7f045bb679', '20368256-a66f-4c38-b2c7-925fc0e92de9', 'Family', '[{"type": "airtime", "phone": "+2348031000001", "network": "mtn", "amountKobo": 100000}]');
INSERT INTO public.top_up_numbers VALUES
	('20368256-a66f-4c38-b2c7-925fc0e92de9', '+2348051234567', 'Mum', 'glo', NULL);
INSERT INTO public.transactions VALUES
	('01a3033b-e179-7017-9072-7f04fb55f3c3', '20368256-a66f-4c38-b2c7-925fc0e92de9', 50000000, 0, 50000000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, 'd996d341-4b0f-404e-92bb-0d5832811800', 'credit', 'in', 'successful', '{"name": "FOLASADE EFE EKPO", "bankName": "Sandbox Bank"}', '{"sessionId": "7ffd0b7e-aa22-4ad1-9844-bcaf3f3ea17b"}', '7ffd0b7e-aa22-4ad1-9844-bcaf3f3ea17b', NULL, NULL),
	('20368256-a66f-8c38-9499-0e048ec750c0', '20368256-a66f-4c38-b2c7-925fc0e92de9', 100000, 0, 49900000, '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00+00', NULL, 'd8288c4d-1a1d-4e6f-ac16-9253408ed1c0', 'airtime', 'out', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{}', 'SBX-20368256-a66f-8c38-9499-0e048ec750c0', '0iswCpfDlgQEjkPX4JGyil', NULL),
	('20368256-a66f-8c38-be6e-f573f170aabc', '20368256-a66f-4c38-b2c7-925fc0e92de9', 100000, 1000, 49799000, '2027-03-10 08:00:00.000002+00', '2027-03-10 08:00:00.000002+00', '2027-03-10 08:00:00+00', NULL, '9e758659-9450-4cda-8563-8d3ff2b43855', 'transfer', 'out', 'successful', '{"name": "FOLASADE EFE DANJUMA", "bankCode": "000013", "bankName": "Guaranty Trust Bank", "accountNumber": "0123456789"}', '{"lookupRef": "NE-000013-0123456789", "narration": "Ọjà"}', 'SBX-20368256-a66f-8c38-be6e-f573f170aabc', 'AybTKEy5V8oqD2zJAXakBl', NULL),
	('20368256-a66f-8c38-a020-b9973b2b3b9d', '20368256-a66f-4c38-b2c7-925fc0e92de9', 190000, 0, 49609000, '2027-03-10 08:00:00.000003+00', '2027-03-10 08:00:00.000003+00', '2027-03-10 08:00:00+00', NULL, 'd6ce0ae4-cb57-4dc5-88e6-be92756c0bf8', 'cable', 'out', 'successful', '{"name": "HAUWA UCHE DANJUMA", "provider": "gotv", "providerName": "GOtv", "smartcardNumber": "7012345678"}', '{"productId": "14708c04-12b8-44f3-a166-63bcd9608b00", "productCode": "gotv-smallie", "productName": "GOtv Smallie"}', 'SBX-20368256-a66f-8c38-a020-b9973b2b3b9d', 'ttrYHfH8M0PbyFUaHhAtNj', NULL),
	('20368256-a66f-8c38-9438-8849c6068780', '20368256-a66f-4c38-b2c7-925fc0e92de9', 45000, 0, 49564000, '2027-03-10 08:00:00.000004+00', '2027-03-10 08:00:00.000004+00', '2027-03-10 08:00:00+00', NULL, '75096194-3931-444a-b35c-9e141f8ea9f0', 'data', 'out', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"productId": "7f13076a-bf3f-4519-a05a-bc613fe09cb9", "allowanceMb": 1229, "productCode": "mtn-1229mb-720h-social", "productName": "MTN 1.2 GB social, 30 days", "validityHours": 720}', 'SBX-20368256-a66f-8c38-9438-8849c6068780', 'E0SC7IsIWAgGiNdCdTHCfZ', NULL),
	('20368256-a66f-8c38-b60d-da355d3200b3', '20368256-a66f-4c38-b2c7-925fc0e92de9', 100000, 0, 49464000, '2027-03-10 08:00:00.000005+00', '2027-03-10 08:00:00.000005+00', '2027-03-10 08:00:00+00', NULL, 'a40c3813-651a-4db1-9546-ad8b39074c41', 'giftcard', 'out', 'successful', '{"name": "Jumia", "provider": "jumia", "providerName": "Jumia"}', '{"productId": "699d79e7-d24a-4c7e-bf12-e7c2d0eaec9c", "productCode": "gift-jumia-1000", "productName": "Jumia ₦1,000 gift card"}', 'SBX-20368256-a66f-8c38-b60d-da355d3200b3', 'NT_avR9gdbTmpMIS--A4U7', '73c528a5.ySZCHAg-BPqTzkGVyv6mbgcWP9UUSUnOOwAGVvpVvf7C3v_ZC6KMPIWjBRD2xVac-g4S4sTtb9_i7Xwq5GjKHnPxeDnER0VSiRGlI7XjFuVfGpXSUg'),
	('20368256-a66f-8c38-911f-48cd53ec5199', '20368256-a66f-4c38-b2c7-925fc0e92de9', 100000, 0, 49364000, '2027-03-10 08:00:00.000006+00', '2027-03-10 08:00:00.000006+00', '2027-03-10 08:00:00+00', NULL, '5b9a6796-fafb-4246-8938-d338b0406287', 'electricity', 'out', 'successful', '{"name": "HAUWA IFEOMA BALOGUN", "provider": "ikeja", "meterType": "prepaid", "meterNumber": "04123456789", "providerName": "Ikeja Electric (IKEDC)"}', '{"units": "16.6 kWh"}', 'SBX-20368256-a66f-8c38-911f-48cd53ec5199', 'g1LYfw8MVrX0Zaapwc4gp1', '73c528a5.3iTUdv8Qhc21zxPWfoQAmrkNYZDcbBE0QZ99TRDkfmQeG0Gh4VJD1fb0mPEUz2ynOB-kMlafLm8XftWx'),
	('01a3033b-e32f-7346-9cce-9a3009f5355a', '20368256-a66f-4c38-b2c7-925fc0e92de9', 100000, 0, 49364000, '2027-03-10 08:00:00.000008+00', '2027-03-10 08:00:00.000008+00', NULL, '20368256-a66f-8c38-be6c-2d1306f2a2cf', '0ee2856a-d960-442e-9826-091cca60182a', 'reversal', 'in', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"refundOf": "airtime", "failureCode": "declined", "failureReason": "The provider declined it.", "refundedFeeKobo": 0}', NULL, NULL, NULL),
	('20368256-a66f-8c38-be6c-2d1306f2a2cf', '20368256-a66f-4c38-b2c7-925fc0e92de9', 100000, 0, 49264000, '2027-03-10 08:00:00.000007+00', '2027-03-10 08:00:00.000007+00', '2027-03-10 08:00:00+00', NULL, 'def09d01-23a8-40c2-b25e-5763270ebe21', 'airtime', 'out', 'reversed', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"reversalId": "01a3033b-e32f-7346-9cce-9a3009f5355a", "failureCode": "declined", "failureReason": "The provider declined it."}', 'SBX-20368256-a66f-8c38-be6c-2d1306f2a2cf', '0iswCpfDlgQEjkPX4JGyil', NULL),
	('01a3033b-e377-7610-b87e-d186af4c6242', '20368256-a66f-4c38-b2c7-925fc0e92de9', 101000, 0, 49364000, '2027-03-10 08:00:00.00001+00', '2027-03-10 08:00:00.00001+00', NULL, '20368256-a66f-8c38-9ce0-b4341d88ee50', 'd460ea67-6f3b-4d7d-b684-ddb3c76760d3', 'reversal', 'in', 'successful', '{"name": "FOLASADE EFE DANJUMA", "bankCode": "000013", "bankName": "Guaranty Trust Bank", "accountNumber": "0123456789"}', '{"refundOf": "transfer", "lookupRef": "NE-000013-0123456789", "failureCode": "declined", "failureReason": "The provider declined it.", "refundedFeeKobo": 1000}', NULL, NULL, NULL),
	('20368256-a66f-8c38-9ce0-b4341d88ee50', '20368256-a66f-4c38-b2c7-925fc0e92de9', 100000, 1000, 49263000, '2027-03-10 08:00:00.000009+00', '2027-03-10 08:00:00.000009+00', '2027-03-10 08:00:00+00', NULL, '21487afd-0f1c-49c1-83fc-44b691048c6e', 'transfer', 'out', 'reversed', '{"name": "FOLASADE EFE DANJUMA", "bankCode": "000013", "bankName": "Guaranty Trust Bank", "accountNumber": "0123456789"}', '{"lookupRef": "NE-000013-0123456789", "reversalId": "01a3033b-e377-7610-b87e-d186af4c6242", "failureCode": "declined", "failureReason": "The provider declined it."}', 'SBX-20368256-a66f-8c38-9ce0-b4341d88ee50', 'cv2r1Rq7u4hS7SR9yX7Acx', NULL),
	('01a3033b-e3a0-732f-88b5-f4226fb320f1', '20368256-a66f-4c38-b2c7-925fc0e92de9', 100000, 0, 49364000, '2027-03-10 08:00:00.000012+00', '2027-03-10 08:00:00.000012+00', NULL, '20368256-a66f-8c38-81c0-e83090d60612', '7e291f05-7a11-46ab-b7e5-e9c1600da854', 'reversal', 'in', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"refundOf": "airtime", "failureCode": "float_exhausted", "failureReason": "We could not complete it. The fault is ours.", "refundedFeeKobo": 0}', NULL, NULL, NULL),
	('20368256-a66f-8c38-81c0-e83090d60612', '20368256-a66f-4c38-b2c7-925fc0e92de9', 100000, 0, 49264000, '2027-03-10 08:00:00.000011+00', '2027-03-10 08:00:00.000011+00', '2027-03-10 08:00:00+00', NULL, 'c52215cb-cf33-4bc8-a959-c48350672390', 'airtime', 'out', 'reversed', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"reversalId": "01a3033b-e3a0-732f-88b5-f4226fb320f1", "failureCode": "float_exhausted", "failureReason": "We could not complete it. The fault is ours."}', 'SBX-20368256-a66f-8c38-81c0-e83090d60612', '0iswCpfDlgQEjkPX4JGyil', NULL),
	('20368256-a66f-8c38-ab6d-85c4790ab143', '20368256-a66f-4c38-b2c7-925fc0e92de9', 100000, 0, 49264000, '2027-03-10 08:00:00.000013+00', '2027-03-10 08:00:00.000013+00', NULL, NULL, 'd1066375-a0bb-4792-acba-365e78a1432e', 'airtime', 'out', 'pending', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{}', NULL, '0iswCpfDlgQEjkPX4JGyil', NULL),
	('20368256-a66f-8c38-86f5-fb355eab7513', '20368256-a66f-4c38-b2c7-925fc0e92de9', 500000, 100000, 48664000, '2027-03-10 08:00:00.000014+00', '2027-03-10 08:00:00.000014+00', '2027-03-10 08:00:00+00', NULL, '30b4c4ac-6df3-4643-a3ae-72c056765b98', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "20368256-a66f-8c38-86f5-fb355eab7513", "cardName": "Virtual card", "cardLast4": "0350", "cardColour": "indigo"}', 'SBX-20368256-a66f-8c38-86f5-fb355eab7513', 'dlUcEcg9VbrSmu57fIhD2C', NULL),
	('20368256-a66f-8c38-b3b2-343f8edad776', '20368256-a66f-4c38-b2c7-925fc0e92de9', 100000, 0, 48564000, '2027-03-10 08:00:00.000015+00', '2027-03-10 08:00:00.000015+00', '2027-03-10 08:00:00+00', NULL, '0a4a78a6-a820-4281-ad95-cd8ae7bfd27c', 'card_fund', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "20368256-a66f-8c38-86f5-fb355eab7513", "cardName": "Virtual card", "cardLast4": "0350", "cardColour": "indigo"}', 'SBX-20368256-a66f-8c38-b3b2-343f8edad776', 'xb5hcnzhFJpdJx2fya4HTe', NULL),
	('01a3033b-e49b-7202-9605-072900de2f1d', '20368256-a66f-4c38-b2c7-925fc0e92de9', 100000, 0, NULL, '2027-03-10 08:00:00.000016+00', '2027-03-10 08:00:00.000016+00', NULL, NULL, 'e3ef535b-e927-4269-aa8d-42e2efb22e4b', 'card_spend', 'out', 'successful', '{"name": "Films"}', '{"cardId": "20368256-a66f-8c38-86f5-fb355eab7513", "cardName": "Virtual card", "category": "other", "cardLast4": "0350", "cardColour": "indigo", "merchantName": "Films", "authorisationId": "AUTH-77c6e3ee-37a0-4817-bd13-7916991cd2e2"}', 'CLR-e600b7b8-4de1-4f39-a9e7-79775b344a7d', NULL, NULL),
	('01a3033b-e4ed-71c7-a941-1ceb93bf2473', '20368256-a66f-4c38-b2c7-925fc0e92de9', 20000, 0, 48584000, '2027-03-10 08:00:00.000018+00', '2027-03-10 08:00:00.000018+00', NULL, NULL, '8f174408-da2d-479d-aa59-7a16fc8e8dc6', 'credit', 'in', 'successful', '{"name": "Virtual card"}', '{"cardId": "20368256-a66f-8c38-86f5-fb355eab7513", "cardName": "Virtual card", "cardLast4": "0350", "cardColour": "indigo"}', NULL, 'withdrawal/20368256-a66f-8c38-86f5-fb355eab7513/20000', NULL),
	('01a3033b-e4b4-7269-8bdd-5ae29546854e', '20368256-a66f-4c38-b2c7-925fc0e92de9', 10000, 0, NULL, '2027-03-10 08:00:00.000017+00', '2027-03-10 08:00:00.000017+00', NULL, NULL, '23a3a8bd-99db-47c6-9351-ea1be40b206d', 'card_refund', 'in', 'successful', '{"name": "Films"}', '{"cardId": "20368256-a66f-8c38-86f5-fb355eab7513", "cardName": "Virtual card", "category": "other", "cardLast4": "0350", "cardColour": "indigo", "merchantName": "Films"}', 'CLR-766e9771-a245-4f26-b357-5310a808b6d3', NULL, NULL),
	('01a3033b-e616-746e-b04c-a95874d126f9', 'a04ca96c-758c-470d-823c-8f3aa00e5655', 150000, 0, NULL, '2027-03-10 08:00:00.000002+00', '2027-03-10 08:00:00.000002+00', NULL, NULL, '702eb09f-4a93-4208-907e-18d91b5f276d', 'card_spend', 'out', 'successful', '{"name": "Taxi"}', '{"cardId": "a04ca96c-758c-870d-b131-8e621555473c", "cardName": "Virtual card", "category": "other", "cardLast4": "9764", "cardColour": "indigo", "merchantName": "Taxi"}', 'CLR-973dd0a8-4e66-4165-9388-427360f7587d', NULL, NULL),
	('07a0b5d5-b465-817a-ae5c-af8692057ccc', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 0, 0, NULL, '2027-03-10 08:00:00.000005+00', '2027-03-10 08:00:00.000005+00', '2027-03-10 08:00:00+00', NULL, '7e30768c-45a0-471d-adc8-61e385be51af', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "07a0b5d5-b465-817a-ae5c-af8692057ccc", "cardName": "Virtual card", "cardLast4": "3429", "cardColour": "indigo", "orderedKobo": 400000, "replacesCardId": "07a0b5d5-b465-817a-8999-120bbfac4cee"}', 'SBX-07a0b5d5-b465-817a-ae5c-af8692057ccc', 'replacement/07a0b5d5-b465-817a-8999-120bbfac4cee', NULL),
	('20368256-a66f-8c38-89a5-cb01c32b55ec', '20368256-a66f-4c38-b2c7-925fc0e92de9', 100000, 100000, 48384000, '2027-03-10 08:00:00.000019+00', '2027-03-10 08:00:00.000019+00', '2027-03-10 08:00:00+00', NULL, '530308a6-d769-4c06-94c5-d54558e5837f', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "20368256-a66f-8c38-89a5-cb01c32b55ec", "cardName": "Virtual card", "cardLast4": "4981", "cardColour": "indigo"}', 'SBX-20368256-a66f-8c38-89a5-cb01c32b55ec', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('07a0b5d5-b465-817a-82c9-f7b502f39ecd', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 500000, 100000, 49400000, '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00+00', NULL, '7b699464-b07f-4aa4-a28e-add4adcf91f3', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "07a0b5d5-b465-817a-82c9-f7b502f39ecd", "cardName": "Virtual card", "cardLast4": "5425", "cardColour": "indigo"}', 'SBX-07a0b5d5-b465-817a-82c9-f7b502f39ecd', 'dlUcEcg9VbrSmu57fIhD2C', NULL),
	('07a0b5d5-b465-817a-8999-120bbfac4cee', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 500000, 100000, 48800000, '2027-03-10 08:00:00.000003+00', '2027-03-10 08:00:00.000003+00', '2027-03-10 08:00:00+00', NULL, '98af5ff3-c3b8-4d1e-a9dd-c5adf0fe2159', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "07a0b5d5-b465-817a-8999-120bbfac4cee", "cardName": "Virtual card", "cardLast4": "9976", "cardColour": "indigo"}', 'SBX-07a0b5d5-b465-817a-8999-120bbfac4cee', 'dlUcEcg9VbrSmu57fIhD2C', NULL),
	('01a3033b-e886-70d7-bd16-94480a7e3db1', '20368256-a66f-4c38-b2c7-925fc0e92de9', 80000, 0, 48464000, '2027-03-10 08:00:00.000023+00', '2027-03-10 08:00:00.000023+00', NULL, NULL, 'f9190f61-db21-46c0-8329-b730c9c90e65', 'swap', 'in', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn"}', '{"swapId": "01a3033b-e886-70d7-bd16-94480a7e3db1", "airtimeKobo": 100000, "rateBasisPoints": 8000}', NULL, NULL, NULL),
	('20368256-a66f-8c38-8442-1eeab0bdfe81', '20368256-a66f-4c38-b2c7-925fc0e92de9', 100000, 100000, 48264000, '2027-03-10 08:00:00.000026+00', '2027-03-10 08:00:00.000026+00', '2027-03-10 08:00:00+00', NULL, '6ff0e308-bad6-45fd-a145-a67a494691d5', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "20368256-a66f-8c38-8442-1eeab0bdfe81", "cardName": "Virtual card", "cardLast4": "2276", "cardColour": "indigo"}', 'SBX-20368256-a66f-8c38-8442-1eeab0bdfe81', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('20368256-a66f-8c38-a904-f310209383b5', '20368256-a66f-4c38-b2c7-925fc0e92de9', 100000, 100000, 48184000, '2027-03-10 08:00:00.00002+00', '2027-03-10 08:00:00.00002+00', '2027-03-10 08:00:00+00', NULL, '13104323-fdc1-4363-97d5-60eb28c22c04', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "20368256-a66f-8c38-a904-f310209383b5", "cardName": "Virtual card", "cardLast4": "8176", "cardColour": "indigo"}', 'SBX-20368256-a66f-8c38-a904-f310209383b5', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('01a3033b-e57d-74f9-b5c3-5aae922d2713', '20368256-a66f-4c38-b2c7-925fc0e92de9', 100000, 0, 48284000, '2027-03-10 08:00:00.000021+00', '2027-03-10 08:00:00.000021+00', NULL, NULL, '005a772f-f853-4efb-b5dd-c3d79c6413bb', 'credit', 'in', 'successful', '{"name": "Virtual card"}', '{"cardId": "20368256-a66f-8c38-a904-f310209383b5", "cardName": "Virtual card", "cardLast4": "8176", "cardColour": "indigo"}', NULL, NULL, NULL),
	('01a3033b-e5ca-7713-9702-d73df5bfa6c1', 'a04ca96c-758c-470d-823c-8f3aa00e5655', 300000, 0, 300000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, 'ed7f4789-5ec1-4503-ab80-e6e8f17d8a8a', 'credit', 'in', 'successful', '{"name": "ADAEZE AMINA ABUBAKAR", "bankName": "Sandbox Bank"}', '{"sessionId": "53b93831-5264-4dff-9d92-1ef9e95b240c"}', '53b93831-5264-4dff-9d92-1ef9e95b240c', NULL, NULL),
	('01a3033b-e6d0-7080-919e-32eb1958ec1f', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 100, 0, NULL, '2027-03-10 08:00:00.000002+00', '2027-03-10 08:00:00.000002+00', NULL, NULL, 'c6f26385-bb4c-40f0-b841-8dd941c57733', 'card_spend', 'out', 'successful', '{"name": "Films"}', '{"cardId": "07a0b5d5-b465-817a-82c9-f7b502f39ecd", "cardName": "Virtual card", "category": "other", "cardLast4": "5425", "cardColour": "indigo", "merchantName": "Film club"}', '2ad66d45-4bbf-4fb0-a57c-a1041101c27f', NULL, NULL),
	('a04ca96c-758c-870d-b131-8e621555473c', 'a04ca96c-758c-470d-823c-8f3aa00e5655', 100000, 100000, 100000, '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00+00', NULL, 'da0d30dc-98fe-488c-8874-5d4e1da382c2', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "a04ca96c-758c-870d-b131-8e621555473c", "cardName": "Virtual card", "cardLast4": "9764", "cardColour": "indigo"}', 'SBX-a04ca96c-758c-870d-b131-8e621555473c', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('01a3033b-ee88-7358-a2e4-b6508fbc5ea5', '20368256-a66f-4c38-b2c7-925fc0e92de9', 100000, 0, 48364000, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', NULL, NULL, 'ac3008d4-af2d-4591-9e92-fe41d58627b8', 'credit', 'in', 'successful', '{"name": "FOLASADE EFE EKPO", "bankName": "Sandbox Bank"}', '{"sessionId": "f4de38a5-8064-4399-8a56-4b38d40d43fa"}', 'f4de38a5-8064-4399-8a56-4b38d40d43fa', NULL, NULL),
	('01a3033b-e681-735c-a1fc-36b784e2491e', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 50000000, 0, 50000000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '2436634c-4dca-4c0f-919b-0a4f167609be', 'credit', 'in', 'successful', '{"name": "FOLASADE KEHINDE EKPO", "bankName": "Sandbox Bank"}', '{"sessionId": "8d1044cb-d5da-4bc8-97a6-1924df1029aa"}', '8d1044cb-d5da-4bc8-97a6-1924df1029aa', NULL, NULL),
	('01a3033b-e79c-711e-813f-f01bb046a030', '07a0b5d5-b465-417a-852f-ba8e82d877ae', 100000, 0, NULL, '2027-03-10 08:00:00.000004+00', '2027-03-10 08:00:00.000004+00', NULL, NULL, 'dfc9223a-16da-4721-b7ed-83e1c085760a', 'card_spend', 'out', 'successful', '{"name": "Songs"}', '{"cardId": "07a0b5d5-b465-817a-8999-120bbfac4cee", "cardName": "Virtual card", "category": "other", "cardLast4": "9976", "cardColour": "indigo", "merchantName": "Songs", "authorisationId": "AUTH-d2006880-6312-4626-9826-088b0288eee2"}', 'CLR-f5947bdf-daba-4664-bfd7-e6e844a5072a', NULL, NULL),
	('01a3033b-e8ce-7623-9013-8cc560e121f7', '20368256-a66f-4c38-b2c7-925fc0e92de9', 80000, 0, NULL, '2027-03-10 08:00:00.000025+00', '2027-03-10 08:00:00.000025+00', NULL, NULL, '08e98bcc-1d75-4bfb-bef1-4533aeab3bda', 'swap', 'in', 'failed', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn"}', '{"swapId": "01a3033b-e8ce-7623-9013-8cc560e121f7", "airtimeKobo": 100000, "failureReason": "The line is barred.", "rateBasisPoints": 8000}', NULL, NULL, NULL),
	('01a3033b-e959-77be-87c4-2da5836b419a', '4d2a0724-7a81-45de-8338-775a141e505c', 80000, 0, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, 'cfc42849-de82-44ed-9426-e51d8b0877f0', 'swap', 'in', 'pending', '{"name": "0803 100 0004", "phone": "+2348031000004", "network": "mtn"}', '{"swapId": "01a3033b-e959-77be-87c4-2da5836b419a", "airtimeKobo": 100000, "rateBasisPoints": 8000}', NULL, NULL, NULL),
	('01a3033b-ea1a-7154-8a62-57d0b2ca57c7', '1f468128-301c-45a8-a4d2-89edd3e8f1ce', 100000, 0, 0, '2027-03-10 08:00:00.000002+00', '2027-03-10 08:00:00.000002+00', NULL, '01a3033b-e9d3-762e-b44e-52c2770afc40', 'f9b13ed2-ec9c-411a-8a02-3cfb90793636', 'recovery', 'out', 'successful', '{"name": "HAUWA AMINA OKAFOR", "bankName": "Sandbox Bank"}', '{"owedKobo": 10000, "recoveryOf": "credit", "recoveredFor": "bank"}', NULL, NULL, NULL),
	('01a3033b-ea28-71db-ae4b-19e784acf325', '1f468128-301c-45a8-a4d2-89edd3e8f1ce', 1, 0, 0, '2027-03-10 08:00:00.000003+00', '2027-03-10 08:00:00.000003+00', NULL, NULL, 'fd34d5c3-1aaf-405d-9937-3b0d612a01c3', 'credit', 'in', 'successful', '{"name": "Bank transfer"}', '{"repaidKobo": 1}', 'unlisted', NULL, NULL),
	('01a3033b-e86d-7021-bfff-97a8df0d6d3d', '20368256-a66f-4c38-b2c7-925fc0e92de9', 100000, 0, 48384000, '2027-03-10 08:00:00.000022+00', '2027-03-10 08:00:00.000022+00', NULL, NULL, 'b1d9b9a2-423d-4ccd-ab02-48b91980fcd4', 'credit', 'in', 'successful', '{"name": "Money Transfer support"}', '{}', NULL, NULL, NULL),
	('1f468128-301c-85a8-8995-0a38415663ad', '1f468128-301c-45a8-a4d2-89edd3e8f1ce', 10000, 0, 90000, '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00.000001+00', '2027-03-10 08:00:00+00', NULL, '768c8f9f-d329-4416-b8b4-8f8277895adc', 'airtime', 'out', 'successful', '{"name": "0803 100 0005", "phone": "+2348031000005", "network": "mtn", "providerName": "MTN"}', '{}', 'SBX-1f468128-301c-85a8-8995-0a38415663ad', 'hHf8BLEwZmT_gV-77fPlSV', NULL),
	('01a3033b-e9d3-762e-b44e-52c2770afc40', '1f468128-301c-45a8-a4d2-89edd3e8f1ce', 100000, 0, 100000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, 'ce1471cc-16d5-438b-b5ca-a428836d6338', 'credit', 'in', 'successful', '{"name": "HAUWA AMINA OKAFOR", "bankName": "Sandbox Bank"}', '{"sessionId": "0d97adc7-c585-45bd-8c0e-3a751092b3f8", "recoveryId": "01a3033b-ea1a-7154-8a62-57d0b2ca57c7"}', '0d97adc7-c585-45bd-8c0e-3a751092b3f8', NULL, NULL),
	('01a3033b-ec9d-7344-8f24-00f97d561600', 'e7ff713e-bd2d-4131-be28-15a86760e576', 100000, 0, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', NULL, NULL, 'e88f1c81-3e5e-4b61-986c-07939b194cda', 'credit', 'in', 'successful', '{"name": "HAUWA IFEOMA ADEYEMI", "bankName": "Sandbox Bank"}', '{"sessionId": "98de42c2-7981-4260-98c1-2aed435a5b69"}', '98de42c2-7981-4260-98c1-2aed435a5b69', NULL, NULL);
INSERT INTO public.users VALUES
	('20368256-a66f-4c38-b2c7-925fc0e92de9', '+2348031000001', 'ada1@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-10 08:00:00+00'),
	('a04ca96c-758c-470d-823c-8f3aa00e5655', '+2348031000002', 'ada2@example.com', 'Adaọma', 'Okafor', 'locked', '2027-03-10 08:00:00+00'),
	('07a0b5d5-b465-417a-852f-ba8e82d877ae', '+2348031000003', 'ada3@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-10 08:00:00+00'),
	('4d2a0724-7a81-45de-8338-775a141e505c', '+2348031000004', 'ada4@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-10 08:00:00+00'),
	('1f468128-301c-45a8-a4d2-89edd3e8f1ce', '+2348031000005', 'ada5@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-10 08:00:00+00'),
	('e7ff713e-bd2d-4131-be28-15a86760e576', '+2348031000006', 'ada6@example.com', 'Adaọma', 'Okafor', 'closed', '2027-03-11 09:00:00+00'),
	('ad5682a5-6fb6-4367-8458-2c7a0b16c6c3', '+2348031000007', 'ada7@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-11 09:00:00+00');
INSERT INTO public.wallets VALUES
	('07a0b5d5-b465-417a-852f-ba8e82d877ae', 48800000, 10, '2027-03-10', 1000000, false, 'Adaọma Okafor', '9800743126', 'Sandbox Bank', 0, '2027-03-10 08:00:00.000006+00'),
	('4d2a0724-7a81-45de-8338-775a141e505c', 0, 1, NULL, 0, false, 'Adaọma Okafor', '9115701614', 'Sandbox Bank', 0, '2027-03-10 08:00:00.000001+00'),
	('1f468128-301c-45a8-a4d2-89edd3e8f1ce', 0, 4, '2027-03-10', 10000, false, 'Adaọma Okafor', '9469536550', 'Sandbox Bank', 9999, '2027-03-10 08:00:00.000004+00'),
	('e7ff713e-bd2d-4131-be28-15a86760e576', 0, 2, NULL, 0, true, 'Adaọma Okafor', '9052708079', 'Sandbox Bank', 0, '2027-03-11 09:00:00.000001+00'),
	('ad5682a5-6fb6-4367-8458-2c7a0b16c6c3', 0, 0, NULL, 0, false, 'Adaọma Okafor', '9403352506', 'Sandbox Bank', 0, NULL),
	('20368256-a66f-4c38-b2c7-925fc0e92de9', 48364000, 35, '2027-03-10', 1635000, false, 'Adaọma Okafor', '9314040595', 'Sandbox Bank', 0, '2027-03-11 09:00:00.000001+00'),
	('a04ca96c-758c-470d-823c-8f3aa00e5655', 100000, 4, '2027-03-10', 100000, false, 'Adaọma Okafor', '9945977672', 'Sandbox Bank', 0, '2027-03-10 08:00:00.000003+00');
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
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_push_token_key UNIQUE (push_token);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_session_id_key UNIQUE (session_id);
ALTER TABLE ONLY public.favourite_bundles
    ADD CONSTRAINT favourite_bundles_pkey PRIMARY KEY (user_id, product_id);
ALTER TABLE ONLY public.flags
    ADD CONSTRAINT flags_pkey PRIMARY KEY (id);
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
CREATE INDEX devices_user ON public.devices USING btree (user_id);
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
CREATE INDEX sms_challenges_due ON public.sms_challenges USING btree (purpose, due_at) WHERE (due_at IS NOT NULL);
CREATE INDEX swaps_by_reference ON public.swaps USING btree (reference COLLATE "C");
CREATE INDEX swaps_due ON public.swaps USING btree (due_at) WHERE (due_at IS NOT NULL);
CREATE INDEX swaps_history ON public.swaps USING btree (user_id, created_at, id);
CREATE UNIQUE INDEX swaps_one_open ON public.swaps USING btree (user_id) WHERE (due_at IS NOT NULL);
CREATE INDEX swaps_open_by_sender ON public.swaps USING btree (sender_phone) WHERE (due_at IS NOT NULL);
CREATE INDEX tickets_history ON public.tickets USING btree (user_id, created_at, id);
CREATE INDEX tickets_queue ON public.tickets USING btree (status, id);
CREATE INDEX transactions_by_day ON public.transactions USING brin (created_at) WITH (autosummarize='on');
CREATE INDEX transactions_by_type ON public.transactions USING btree (user_id, type, created_at, id);
CREATE INDEX transactions_failed ON public.transactions USING btree (user_id, created_at, id) WHERE (status = ANY (ARRAY['failed'::text, 'reversed'::text]));
CREATE INDEX transactions_failed_by_type ON public.transactions USING btree (user_id, type, created_at, id) WHERE (status = ANY (ARRAY['failed'::text, 'reversed'::text]));
CREATE INDEX transactions_history ON public.transactions USING btree (user_id, created_at, id);
CREATE UNIQUE INDEX transactions_one_reversal ON public.transactions USING btree (parent_id) WHERE (parent_id IS NOT NULL);
CREATE INDEX transactions_pending ON public.transactions USING btree (user_id, created_at, id) WHERE (status = 'pending'::text);
CREATE INDEX users_closed_phone ON public.users USING btree (phone) WHERE (status = 'closed'::text);
CREATE UNIQUE INDEX users_open_phone ON public.users USING btree (phone) WHERE (status <> 'closed'::text);
CREATE TRIGGER audit_log_append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.audit_log FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_rewriting_audit_log();
CREATE TRIGGER changed AFTER INSERT OR DELETE OR UPDATE ON public.beneficiaries FOR EACH ROW EXECUTE FUNCTION public.announce_change('user_id');
CREATE TRIGGER changed AFTER INSERT OR DELETE OR UPDATE ON public.bundle_reminder_opt_outs FOR EACH ROW EXECUTE FUNCTION public.announce_change('user_id');
CREATE TRIGGER changed AFTER INSERT OR UPDATE ON public.card_activity FOR EACH ROW EXECUTE FUNCTION public.announce_card_change();
CREATE TRIGGER changed AFTER UPDATE ON public.card_approvals FOR EACH ROW EXECUTE FUNCTION public.announce_change('user_id');
CREATE TRIGGER changed AFTER UPDATE OF price_guard, allowed, is_unmarked, cadence ON public.card_billings FOR EACH ROW EXECUTE FUNCTION public.announce_card_change();
CREATE TRIGGER changed AFTER INSERT OR UPDATE OF status, refunds ON public.card_disputes FOR EACH ROW EXECUTE FUNCTION public.announce_change('user_id');
CREATE TRIGGER changed AFTER INSERT OR DELETE OR UPDATE ON public.cards FOR EACH ROW EXECUTE FUNCTION public.announce_change('user_id');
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
ALTER TABLE ONLY public.top_up_numbers
    ADD CONSTRAINT top_up_numbers_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.wallets
    ADD CONSTRAINT wallets_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
