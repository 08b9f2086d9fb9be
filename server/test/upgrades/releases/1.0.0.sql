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
    forgotten_at timestamp with time zone NOT NULL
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
CREATE TABLE public.card_authorisations (
    card_id uuid NOT NULL,
    id text NOT NULL COLLATE pg_catalog."C",
    merchant text NOT NULL,
    amount_kobo bigint NOT NULL,
    held_kobo bigint NOT NULL,
    captured_kobo bigint NOT NULL,
    reason text,
    created_at timestamp with time zone NOT NULL,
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
    merchant_key text NOT NULL,
    merchant text NOT NULL,
    amount_kobo bigint NOT NULL,
    charged_at timestamp with time zone NOT NULL,
    cadence text,
    rose_from_kobo bigint,
    next_due_at timestamp with time zone,
    check_at timestamp with time zone
);
CREATE TABLE public.card_clearings (
    id text NOT NULL COLLATE pg_catalog."C",
    card_id uuid NOT NULL,
    kind text NOT NULL,
    amount_kobo bigint NOT NULL,
    created_at timestamp with time zone NOT NULL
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
    CONSTRAINT cards_check CHECK (((NOT closing) OR (status = 'frozen'::text))),
    CONSTRAINT cards_last4_check CHECK ((length(last4) <= 4))
)
WITH (fillfactor='70');
CREATE TABLE public.chores (
    name text NOT NULL,
    due_at timestamp with time zone NOT NULL
);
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
    created_at timestamp with time zone NOT NULL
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
    resolution text
);
CREATE TABLE public.inbound_credits (
    partner_ref text NOT NULL,
    session_id text,
    amount_kobo bigint NOT NULL,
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
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.notices (
    partner text NOT NULL,
    id text NOT NULL COLLATE pg_catalog."C",
    type text NOT NULL,
    digest text NOT NULL COLLATE pg_catalog."C",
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
CREATE TABLE public.secret_keys (
    id text NOT NULL
);
CREATE TABLE public.sms_challenges (
    id uuid NOT NULL,
    phone text NOT NULL,
    purpose text NOT NULL,
    code_mac text NOT NULL,
    sealed_context text NOT NULL,
    tries integer NOT NULL,
    sent_at timestamp with time zone NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.statement_lines (
    partner text NOT NULL,
    key text NOT NULL COLLATE pg_catalog."C",
    day date NOT NULL
);
CREATE TABLE public.swap_receipts (
    receipt_id text NOT NULL,
    swap_id uuid,
    amount_kobo bigint NOT NULL,
    created_at timestamp with time zone NOT NULL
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
    sealed_valuables text,
    CONSTRAINT transactions_amount_kobo_check CHECK ((amount_kobo > 0)),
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
    CONSTRAINT wallets_balance_kobo_check CHECK ((balance_kobo >= 0)),
    CONSTRAINT wallets_check CHECK (((NOT closed) OR (balance_kobo = 0))),
    CONSTRAINT wallets_spent_kobo_check CHECK ((spent_kobo >= 0))
)
WITH (fillfactor='70');
INSERT INTO public.agent_sessions VALUES
	('01a2ea1d-f00e-758f-8fe8-efd770759b37', '01a2ea1d-efcd-7659-8914-50831006f72f', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00');
INSERT INTO public.agent_sign_in_tries VALUES
	('agent1@example.com', 1, '2027-03-11 09:15:00+00');
INSERT INTO public.agents VALUES
	('01a2ea1d-efcd-7659-8914-50831006f72f', 'agent1@example.com', 'Ngozi', '0c551a41$argon2id$v=19$m=19456,t=2,p=1$G0xtNeu3v2TC2Oh7GpSS4Q$KAFuPF94OOs51vXuYvXJK9fKtX/+OrvtlOwJoLJKLJ0', NULL, '2027-03-11 09:00:00+00');
INSERT INTO public.alert_deliveries VALUES
	('01a2ea1d-f188-7449-8a47-99e7f0f80e4a', '2027-03-11 09:00:02+00', 1, 'sms', 'no_token', 'NGN1,000 from "ADAEZE AMINA OKAFOR" is in your wallet. Bal NGN485,640. Ref 30cb2420-e2df-41ab-a70c-bff1d2851321');
INSERT INTO public.alerts VALUES
	('01a2ea1d-eaaf-7202-8c01-d58acef5db05', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 1, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea1d-eaa4-729c-8bfc-b381d75c2d24', false, 'successful', 'money_in', 'Money in', '₦500,000 from “ADAEZE AMINA OKAFOR” is in your wallet. Balance ₦500,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-eada-76a1-b670-7f5d647313f0', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 2, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea1d-eac6-7232-9f3f-f29e7300e025', false, 'successful', 'money_out', 'Airtime sent', '₦1,000 MTN airtime to 0803 100 0001 was delivered. Balance ₦499,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-eb07-7384-a2be-ab113a255f9d', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 3, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea1d-eaf8-7440-a10e-6edc9845b3fa', false, 'successful', 'money_out', 'Transfer sent', '₦1,000 transfer to “FOLASADE EFE DANJUMA” was successful. Fee ₦10. Balance ₦497,990.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-eb3e-7623-ad30-ede65c8f088a', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 4, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea1d-eb34-75db-a475-579d4b64930b', false, 'successful', 'money_out', 'TV subscription paid', '₦1,900 TV payment for “HAUWA UCHE DANJUMA” was successful. Balance ₦496,090.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-eb84-71cc-b46b-efa8ed3d4923', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 5, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea1d-eb6e-7552-8a8e-bb45accce4eb', false, 'successful', 'money_out', 'Data sent', '₦450 MTN data to 0803 100 0001 was delivered. Balance ₦495,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-ebba-7674-b817-26db5bbd2474', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 6, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea1d-eba6-7629-a78e-f4481ded1dfd', false, 'successful', 'money_out', 'Gift card ready', '₦1,000 gift card for “Jumia” is ready. The code is on the receipt. Balance ₦494,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-ebd3-73eb-8b81-98cc0befe994', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 7, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea1d-ebcb-708b-b1ac-71260260fee8', false, 'successful', 'money_out', 'Electricity paid', '₦1,000 electricity for meter 04123456789 was successful. Your token is on the receipt. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-ec05-76c2-be4c-0f20af198909', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 8, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea1d-ebee-77fb-b009-1e1b0db47f73', false, 'reversed', 'money_out', 'Airtime failed', '₦1,000 MTN airtime to 0803 100 0001 failed. ₦1,000 is back in your wallet. The provider declined it. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-ec58-759f-a824-7124dd5d9dc9', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 9, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea1d-ec3b-704a-b032-f126caec44a2', false, 'reversed', 'money_out', 'Airtime failed', '₦1,000 MTN airtime to 0803 100 0001 failed. ₦1,000 is back in your wallet. We could not complete it. The fault is ours. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-ecc8-703d-b589-2d0cfac48e09', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 10, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea1d-ecad-711d-82d9-938338931c40', false, 'successful', 'money_out', 'Card created', '₦5,000 funding of your new card ending 9890 was successful. Fee ₦1,000. Balance ₦486,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-ecf9-7278-9279-cab603dfc890', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 11, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea1d-ece8-7470-aa39-e684e63c2f78', false, 'successful', 'money_out', 'Card funded', '₦1,000 funding of your card ending 9890 was successful. Balance ₦485,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-ed10-741f-ab97-9f5b5d9a6c76', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 12, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card purchase approved', '₦1,000.00 is on hold for “Films”. Virtual card •••• 9890 has ₦5,000.00 left.', '{"to": "card", "cardId": "01a2ea1d-ecad-711d-82d9-8c4a68164b10"}', 'no_token', 'sent', 'no_token'),
	('01a2ea1d-ed2c-77d8-a2a9-28a48bde74b9', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 13, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea1d-ed27-7610-bf85-5bb7facd46ad', false, 'successful', 'card', 'Card charged', '₦1,000 card purchase at “Films” was successful. Card 9890 balance ₦5,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-ed40-7058-a7a4-ee57a90c390e', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 14, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea1d-ed3e-7213-981b-6a739b05eadf', false, 'successful', 'card', 'Card refunded', '₦100 card refund from “Films” has arrived. Card 9890 balance ₦5,100.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-ed5e-7682-bd52-f46ba1c4b1e0', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 16, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card declined', '₦85,600 short: add it. ₦90,000.00 at “Phones” on Virtual card •••• 9890. Declines are free.', '{"to": "fund_card", "cardId": "01a2ea1d-ecad-711d-82d9-8c4a68164b10", "amountKobo": 8560000}', 'no_token', 'sent', 'no_token'),
	('01a2ea1d-ed6f-70f9-afb6-56fc48b59062', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 17, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea1d-ed6c-75b4-808a-061b96eea859', false, 'successful', 'money_in', 'Money back from your card', '₦200 from your card ending 9890 is in your wallet. Balance ₦485,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-ed98-7347-9eb1-22e6a30d3051', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 18, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea1d-ed78-7336-bfeb-e21ce8dfa9b8', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 5043 was successful. Fee ₦1,000. Balance ₦483,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-edce-7280-bce0-1f69e17092b8', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 19, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea1d-edb9-72b8-b3b5-42833a969f87', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 8640 was successful. Fee ₦1,000. Balance ₦481,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-edfa-77dd-9e82-c8e3abee1653', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 20, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea1d-edf6-7340-aaae-e02791b8cfa6', false, 'successful', 'money_in', 'Money back from your card', '₦1,000 from your card ending 8640 is in your wallet. Balance ₦482,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-edfb-717e-986f-35d6e87b0ad6', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 21, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card terminated', 'Virtual card •••• 8640 can no longer be used. Any later refund goes to your wallet.', '{"to": "card", "cardId": "01a2ea1d-edb9-72b8-b3b5-3d326e3aa881"}', 'no_token', 'sent', 'no_token'),
	('01a2ea1d-ee3f-7783-a04e-fe78c6e46e9d', 'a2e2171f-5691-4e50-ac55-6ac90bc028f3', 1, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea1d-ee3d-719b-ab6c-85ef084883f4', false, 'successful', 'money_in', 'Money in', '₦3,000 from “ADAEZE AMINA BALOGUN” is in your wallet. Balance ₦3,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-ee67-7255-9ca3-ba451bd50991', 'a2e2171f-5691-4e50-ac55-6ac90bc028f3', 2, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea1d-ee4f-71dc-bbfa-af8424d52524', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 2638 was successful. Fee ₦1,000. Balance ₦1,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-ed4e-756a-9461-525af4d26932', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 15, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card purchase approved', '₦700.00 is on hold for “Books”. Virtual card •••• 9890 has ₦4,400.00 left.', '{"to": "card", "cardId": "01a2ea1d-ecad-711d-82d9-8c4a68164b10"}', 'no_token', 'sent', 'no_token'),
	('01a2ea1d-ee83-72ca-920c-05269f68b16a', 'a2e2171f-5691-4e50-ac55-6ac90bc028f3', 3, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea1d-ee80-7617-b9f5-25cb3f3d2c59', false, 'successful', 'card', 'Card charged', '₦1,500 card purchase at “Taxi” was successful. Card 2638 balance -₦500.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-ee86-7154-af99-d6994436ff21', 'a2e2171f-5691-4e50-ac55-6ac90bc028f3', 4, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card owes money', 'Virtual card •••• 2638 was charged more than it had. Add ₦500 to use your cards again. Your wallet was not touched.', '{"to": "fund_card", "cardId": "01a2ea1d-ee4f-71dc-bbfa-a80a62c920cf", "amountKobo": 50000}', 'no_token', 'sent', 'no_token'),
	('01a2ea1d-f188-7449-8a47-99e7f0f80e4a', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 25, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', '01a2ea1d-f186-7691-929e-985b23b08432', false, 'successful', 'money_in', 'Money in', '₦1,000 from “ADAEZE AMINA OKAFOR” is in your wallet. Balance ₦485,640.', NULL, 'no_token', 'retrying', 'no_token'),
	('01a2ea1d-ee92-7675-b273-1225976264ed', 'a2e2171f-5691-4e50-ac55-6ac90bc028f3', 5, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'security', 'Account locked', 'Your wallet can receive money but cannot spend it. Contact support.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-eed3-70e0-9271-e17dbf0c6a8d', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 22, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea1d-eed0-72f4-b8a2-dd57f7b756d9', false, 'successful', 'money_in', 'Money in', '₦1,000 from “Money Transfer support” is in your wallet. Balance ₦483,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-eef5-72f5-9103-746836dfbaa4', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 23, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea1d-eef3-7206-8080-77643c6f7234', false, 'successful', 'money_in', 'Airtime swapped', '₦800 for airtime swapped from 0803 100 0001 is in your wallet. Balance ₦484,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-f05f-715e-9bb7-aebff4352443', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 24, '2027-03-11 09:00:00+00', NULL, NULL, NULL, NULL, false, NULL, 'support', 'Support replied', 'Open your ticket to read the reply.', '{"to": "ticket", "ticketId": "01a2ea1d-f02c-775c-97ad-c7922c3ebc8a"}', 'no_token', NULL, NULL),
	('01a2ea1d-f0fa-77ff-8ba2-62bd41b8d511', '7fec5d00-a0ff-4cd8-9d84-e97ecf52fe91', 1, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', NULL, false, NULL, 'security', 'Your wallet is closed', 'Do not send money to its account number. If this was not you, contact support.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea1d-f10a-73fb-b005-9641d80da4eb', '7fec5d00-a0ff-4cd8-9d84-e97ecf52fe91', 2, '2027-03-11 09:00:00+00', NULL, NULL, NULL, '01a2ea1d-f106-75fd-ade3-f6710d4499d3', false, 'successful', 'money_in', 'Money in', '₦1,000 from “FOLASADE KEHINDE EKPO” is in your wallet. Balance ₦0.', NULL, 'no_token', NULL, NULL),
	('01a2ea1d-f162-7392-9765-f5b44413debc', '0b7db861-46bd-47be-be6c-b96fcc3bacc6', 1, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', NULL, false, NULL, 'security', 'PIN reset requested', 'Both PINs change on 12 Mar 2027, 10:00 am. Not you? Cancel it in the app and change your password.', '{"to": "settings"}', 'no_token', 'sent', 'no_token');
INSERT INTO public.audit_log VALUES
	('01a2ea1d-ee91-7417-82c8-14ebf1bf417a', '2027-03-10 08:00:00+00', 'operator:test', 'user.lock', 'a2e2171f-5691-4e50-ac55-6ac90bc028f3', '{"reason": "A sample."}'),
	('01a2ea1d-eed6-72e9-b3a9-433de18f0b42', '2027-03-10 08:00:00+00', 'operator:test', 'flag.assign', '01a2ea1d-eec9-71ae-91f5-4f23cbce07a5', '{"reason": "A sample.", "resolution": "₦1,000.00 went to +2348031000001."}'),
	('01a2ea1d-efcf-75ed-81c9-1d7f3ae9e074', '2027-03-11 09:00:00+00', 'operator:test', 'agent.create', 'agent1@example.com', '{}'),
	('01a2ea1d-f011-7623-8320-58813e1fca35', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'agent.sign_in', 'agent1@example.com', '{}'),
	('01a2ea1d-f035-7729-9d2e-f294cf3bfdc3', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.view', '01a2ea1d-f02c-775c-97ad-c7922c3ebc8a', '{}'),
	('01a2ea1d-f05f-715e-9bb7-a92893c07eac', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.reply', '01a2ea1d-f02c-775c-97ad-c7922c3ebc8a', '{}'),
	('01a2ea1d-f074-769c-8ba8-ea65124a274f', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.view', '01a2ea1d-f068-7440-9619-b814950389fe', '{}'),
	('01a2ea1d-f086-74a3-b4e9-fe51ebe6134a', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.resolve', '01a2ea1d-f068-7440-9619-b814950389fe', '{}');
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
	('01a2ea1d-eea9-768a-aaa5-d7a9f25df03b', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', '000013', 'Guaranty Trust Bank', '0123456789', 'FOLASADE EFE DANJUMA', '2027-03-10 08:00:00+00');
INSERT INTO public.bundle_reminder_opt_outs VALUES
	('0b7db861-46bd-47be-be6c-b96fcc3bacc6');
INSERT INTO public.bundle_reminder_progress VALUES
	('2027-03-11 08:50:00+00');
INSERT INTO public.bundle_reminders VALUES
	('01a2ea1d-eb6e-7552-8a8e-bb45accce4eb', '2027-04-08 08:00:00+00');
INSERT INTO public.card_activity VALUES
	('01a2ea1d-ecc3-74c9-837d-eafb79835d82', '01a2ea1d-ecad-711d-82d9-8c4a68164b10', 'funding', 500000, NULL, '01a2ea1d-ecad-711d-82d9-938338931c40', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea1d-ecf7-778d-9a14-3dcf6008e023', '01a2ea1d-ecad-711d-82d9-8c4a68164b10', 'funding', 100000, NULL, '01a2ea1d-ece8-7470-aa39-e684e63c2f78', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea1d-ed2a-70e3-a108-5b9fe0d145a4', '01a2ea1d-ecad-711d-82d9-8c4a68164b10', 'purchase', 100000, 'Films', '01a2ea1d-ed27-7610-bf85-5bb7facd46ad', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea1d-ed40-7058-a7a4-e8e777ff944b', '01a2ea1d-ecad-711d-82d9-8c4a68164b10', 'refund', 10000, 'Films', '01a2ea1d-ed3e-7213-981b-6a739b05eadf', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea1d-ed5c-702d-b3a1-e8c55a946b32', '01a2ea1d-ecad-711d-82d9-8c4a68164b10', 'decline', 9000000, 'Phones', NULL, '{"reason": "insufficient_funds", "gapKobo": 8560000, "merchant": "Phones", "amountKobo": 9000000}', 1, '01a2ea1d-ecad-711d-82d9-8c4a68164b10/4/2027-03-10/insufficient_funds/phones', '2027-03-10 08:00:00+00'),
	('01a2ea1d-ed6e-7078-99b0-bf552b829e6c', '01a2ea1d-ecad-711d-82d9-8c4a68164b10', 'return', 20000, NULL, '01a2ea1d-ed6c-75b4-808a-061b96eea859', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea1d-ed83-738a-87f3-8d094364ef34', '01a2ea1d-ed78-7336-bfeb-dd72c6e73c3a', 'funding', 100000, NULL, '01a2ea1d-ed78-7336-bfeb-e21ce8dfa9b8', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea1d-edca-7400-b81b-d3ede7b4f6a8', '01a2ea1d-edb9-72b8-b3b5-3d326e3aa881', 'funding', 100000, NULL, '01a2ea1d-edb9-72b8-b3b5-42833a969f87', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea1d-edf9-718b-bbd1-b8c25a2bf3c5', '01a2ea1d-edb9-72b8-b3b5-3d326e3aa881', 'return', 100000, NULL, '01a2ea1d-edf6-7340-aaae-e02791b8cfa6', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea1d-ee5c-70d4-af40-d47e2c13ac37', '01a2ea1d-ee4f-71dc-bbfa-a80a62c920cf', 'funding', 100000, NULL, '01a2ea1d-ee4f-71dc-bbfa-af8424d52524', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea1d-ee82-77c6-942f-321427b50642', '01a2ea1d-ee4f-71dc-bbfa-a80a62c920cf', 'purchase', 150000, 'Taxi', '01a2ea1d-ee80-7617-b9f5-25cb3f3d2c59', NULL, 1, NULL, '2027-03-10 08:00:00+00');
INSERT INTO public.card_authorisations VALUES
	('01a2ea1d-ecad-711d-82d9-8c4a68164b10', 'AUTH-ba77661d-fc5e-4e2a-8f72-8dac0724fce4', 'Films', 100000, 0, 100000, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea1d-ecad-711d-82d9-8c4a68164b10', 'AUTH-e65a5365-5845-4d7f-b339-c8bc7a5beefd', 'Books', 70000, 70000, 0, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea1d-ecad-711d-82d9-8c4a68164b10', 'AUTH-b7abaa60-45fc-4a44-b650-4b97a803a739', 'Phones', 9000000, 0, 0, 'insufficient_funds', '2027-03-10 08:00:00+00'),
	('01a2ea1d-ee4f-71dc-bbfa-a80a62c920cf', 'unauthorised/CLR-0c2d7a9c-2b65-4319-843b-6e4fe980fc97', 'Taxi', 0, 0, 150000, 'too_late', '2027-03-10 08:00:00+00');
INSERT INTO public.card_balances VALUES
	('01a2ea1d-ecad-711d-82d9-8c4a68164b10', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 420000, 70000),
	('01a2ea1d-ed78-7336-bfeb-dd72c6e73c3a', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 100000, 0),
	('01a2ea1d-edb9-72b8-b3b5-3d326e3aa881', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 0, 0),
	('01a2ea1d-ee4f-71dc-bbfa-a80a62c920cf', 'a2e2171f-5691-4e50-ac55-6ac90bc028f3', -50000, 0);
INSERT INTO public.card_billings VALUES
	('01a2ea1d-ecad-711d-82d9-8c4a68164b10', 'films', 'Films', 100000, '2027-03-10 08:00:00+00', 'monthly', NULL, '2027-04-10 08:00:00+00', '2027-04-07 08:00:00+00'),
	('01a2ea1d-ee4f-71dc-bbfa-a80a62c920cf', 'taxi', 'Taxi', 150000, '2027-03-10 08:00:00+00', NULL, NULL, NULL, NULL);
INSERT INTO public.card_clearings VALUES
	('CLR-dcabcd3f-1283-44a8-a4ca-390725915951', '01a2ea1d-ecad-711d-82d9-8c4a68164b10', 'capture', 100000, '2027-03-10 08:00:00+00'),
	('CLR-1ae338f0-0926-41ea-8ae9-bf0bab965bda', '01a2ea1d-ecad-711d-82d9-8c4a68164b10', 'refund', 10000, '2027-03-10 08:00:00+00'),
	('CLR-0c2d7a9c-2b65-4319-843b-6e4fe980fc97', '01a2ea1d-ee4f-71dc-bbfa-a80a62c920cf', 'capture', 150000, '2027-03-10 08:00:00+00');
INSERT INTO public.card_spending VALUES
	('01a2ea1d-ecad-711d-82d9-8c4a68164b10', '2027-03', 'films', 'Films', 100000, 10000),
	('01a2ea1d-ee4f-71dc-bbfa-a80a62c920cf', '2027-03', 'taxi', 'Taxi', 150000, 0);
INSERT INTO public.cards VALUES
	('01a2ea1d-edb9-72b8-b3b5-3d326e3aa881', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'SBX-CARD-01a2ea1d-edb9-72b8-b3b5-3d326e3aa881', 'Virtual card', 'indigo', '8640', 'Visa', 'terminated', false, NULL, '{"lockedTo": null, "usedOnce": false, "singleUse": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 3, "dayKobo": 0, "monthKobo": 0, "wrongCodes": 0, "lastDecline": null, "declinesInARow": 0}', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', 'user'),
	('01a2ea1d-ecad-711d-82d9-8c4a68164b10', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'SBX-CARD-01a2ea1d-ecad-711d-82d9-8c4a68164b10', 'Virtual card', 'indigo', '9890', 'Visa', 'active', false, NULL, '{"lockedTo": null, "usedOnce": false, "singleUse": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 4, "dayKobo": 170000, "monthKobo": 170000, "wrongCodes": 0, "lastDecline": {"reason": "insufficient_funds", "gapKobo": 8560000, "merchant": "Phones", "amountKobo": 9000000}, "declinesInARow": 1}', '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea1d-ed78-7336-bfeb-dd72c6e73c3a', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'SBX-CARD-01a2ea1d-ed78-7336-bfeb-dd72c6e73c3a', 'Virtual card', 'indigo', '5043', 'Visa', 'frozen', false, NULL, '{"lockedTo": null, "usedOnce": false, "singleUse": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 2, "dayKobo": 0, "monthKobo": 0, "wrongCodes": 0, "lastDecline": null, "declinesInARow": 0}', '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea1d-ee4f-71dc-bbfa-a80a62c920cf', 'a2e2171f-5691-4e50-ac55-6ac90bc028f3', 'SBX-CARD-01a2ea1d-ee4f-71dc-bbfa-a80a62c920cf', 'Virtual card', 'indigo', '2638', 'Visa', 'active', false, NULL, '{"lockedTo": null, "usedOnce": false, "singleUse": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 1, "dayKobo": 150000, "monthKobo": 150000, "wrongCodes": 0, "lastDecline": null, "declinesInARow": 0}', '2027-03-10 08:00:00+00', NULL, NULL);
INSERT INTO public.chores VALUES
	('rate-windows', '2027-03-11 10:00:00+00'),
	('vacuum', '2027-03-11 10:00:00+00'),
	('account-numbers', '2027-03-11 09:00:05+00'),
	('card-closures', '2027-03-11 09:00:15+00'),
	('card-holds', '2027-03-11 09:01:00+00'),
	('sms-challenges', '2027-03-11 10:00:00+00'),
	('card-subscriptions', '2027-03-11 09:00:15+00'),
	('overdue-payments', '2027-03-11 09:01:00+00'),
	('agent-sign-ins', '2027-03-11 10:00:00+00'),
	('pin-resets', '2027-03-11 09:01:00+00'),
	('banks', '2027-03-11 15:00:00+00'),
	('bundle-reminders', '2027-03-11 09:05:00+00'),
	('catalogue', '2027-03-11 09:15:00+00'),
	('reconciliation', '2027-03-12 09:00:00+00');
INSERT INTO public.credentials VALUES
	('62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'password', '0c551a41$argon2id$v=19$m=19456,t=2,p=1$SYKNna2SE1WhIk2R6IX1tg$t5udgGf8rVdbTXX6wkAQ75n24k88Y5AQx9oxgMB7PXo', 0, NULL),
	('62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'sign_in_pin', '0c551a41$argon2id$v=19$m=64,t=1,p=1$lzmBh/sIAaMHfuI0RN3Fjw$zvKVkVVTyIjmDm3g41e07fl4rjLGScBzga3zKiLDgQs', 0, NULL),
	('62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'transaction_pin', '0c551a41$argon2id$v=19$m=64,t=1,p=1$p+MDNlPkNY+Br4OZj00d/g$Qhxix5TewDUBJgojSqPw0tM1jtzdEk0z3Hy0FyBs4TY', 0, NULL),
	('a2e2171f-5691-4e50-ac55-6ac90bc028f3', 'password', '0c551a41$argon2id$v=19$m=19456,t=2,p=1$EJObBEsI4cFYcEk2nF4knQ$RZ9HkCZ2LLmvHFKL1AcV+6Mp4FdgFIC+bDNNhaWJqT4', 0, NULL),
	('a2e2171f-5691-4e50-ac55-6ac90bc028f3', 'sign_in_pin', '0c551a41$argon2id$v=19$m=64,t=1,p=1$83PeuQxk79+pEejFQrnFfg$kekQX/z/whgPAqpeTRc8HW6ASnyYoy9OnxNp1H0eaz0', 0, NULL),
	('a2e2171f-5691-4e50-ac55-6ac90bc028f3', 'transaction_pin', '0c551a41$argon2id$v=19$m=64,t=1,p=1$nKbUokaaA+p7HhMGqmIj5A$Cup2IDOyf8sb4MhViygEce0CrtM5ceupRL1GszhcBco', 0, NULL),
	('5d67075d-0172-4fcb-a6a8-9118132a5d0e', 'password', '0c551a41$argon2id$v=19$m=19456,t=2,p=1$NDhW84WDiTj9opCj8uHRhw$04u5kyveh5lmR1Y5NFWJWh6w5n3cRYDDEpSsHIzJ96M', 0, NULL),
	('5d67075d-0172-4fcb-a6a8-9118132a5d0e', 'sign_in_pin', '0c551a41$argon2id$v=19$m=64,t=1,p=1$buhCgGePWnZn6UgK9X5TnQ$YIaHe9N11SPxk5kZqAK9hBNeUU07T2mk68WTKGiDXBk', 0, NULL),
	('5d67075d-0172-4fcb-a6a8-9118132a5d0e', 'transaction_pin', '0c551a41$argon2id$v=19$m=64,t=1,p=1$pjWHzivpMooUTyQvkOKgfw$A/b4Lld/YH3GSdkEsYyX5LKxquGVhJ0ZaV2/6La7Rtc', 0, NULL),
	('0b7db861-46bd-47be-be6c-b96fcc3bacc6', 'password', '0c551a41$argon2id$v=19$m=19456,t=2,p=1$iEyi3k8AWMVhh3MPNBEPNQ$L/az0T4vXi76DG2ZzB9JbwreXLjU+3x/kqNjZL1tCiU', 0, NULL),
	('0b7db861-46bd-47be-be6c-b96fcc3bacc6', 'sign_in_pin', '0c551a41$argon2id$v=19$m=64,t=1,p=1$dlEoQYJ/AzEjORe5qd9zQw$uwU6E3lHIQZ5MA2JBXar4wz15/DTsxnPNJJugG7V6IA', 0, NULL),
	('0b7db861-46bd-47be-be6c-b96fcc3bacc6', 'transaction_pin', '0c551a41$argon2id$v=19$m=64,t=1,p=1$lX2Pvt6D1AQqMbHysZZcMA$QdqlLmGC/R+JwcneAkqBzj/nZYj+rpiyyetcWUV7veQ', 0, NULL);
INSERT INTO public.devices VALUES
	('1a13dda5-79fc-43f9-87c2-bbe5bb91a884', 'a2e2171f-5691-4e50-ac55-6ac90bc028f3', true, 'e3b03293-c2d2-4ae5-9e3c-96452a58b5ee', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00'),
	('be30cd15-7b65-4bc4-9910-9cfde2f1678a', '5d67075d-0172-4fcb-a6a8-9118132a5d0e', true, '215e289e-0d9f-455d-b7de-0749769a419f', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00'),
	('5c014b4a-04d6-4e36-8424-9259f77d1570', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', true, 'ee4dde78-c078-40d8-9768-6ca59e955e5b', true, 2, 2, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-10 08:00:00+00'),
	('174a13d1-b445-4e26-a5fa-66d3798f2727', '7fec5d00-a0ff-4cd8-9d84-e97ecf52fe91', false, NULL, false, 1, 1, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00'),
	('82cf5a4d-0216-430c-960c-2d9e1bbbc738', '0b7db861-46bd-47be-be6c-b96fcc3bacc6', true, 'df30cb21-20d7-4b42-a29a-4302233ab9c5', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00');
INSERT INTO public.entries VALUES
	('01a2ea1d-eaa4-729c-8bfc-b381d75c2d24', -50000000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a2ea1d-eaa4-729c-8bfc-b381d75c2d24', 50000000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-eac6-7232-9f3f-f29e7300e025', -100000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-eac6-7232-9f3f-f29e7300e025', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea1d-eaf8-7440-a10e-6edc9845b3fa', -100000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-eaf8-7440-a10e-6edc9845b3fa', 100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a2ea1d-eaf8-7440-a10e-6edc9845b3fa', -1000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-eaf8-7440-a10e-6edc9845b3fa', 1000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a2ea1d-eb34-75db-a475-579d4b64930b', -190000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-eb34-75db-a475-579d4b64930b', 190000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea1d-eb6e-7552-8a8e-bb45accce4eb', -45000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-eb6e-7552-8a8e-bb45accce4eb', 45000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea1d-eba6-7629-a78e-f4481ded1dfd', -100000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-eba6-7629-a78e-f4481ded1dfd', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea1d-ebcb-708b-b1ac-71260260fee8', -100000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-ebcb-708b-b1ac-71260260fee8', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea1d-ebee-77fb-b009-1e1b0db47f73', -100000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-ebee-77fb-b009-1e1b0db47f73', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea1d-ec01-76bf-a7b1-91dda8680b19', -100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea1d-ec01-76bf-a7b1-91dda8680b19', 100000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-ec3b-704a-b032-f126caec44a2', -100000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-ec3b-704a-b032-f126caec44a2', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea1d-ec54-75c6-bf43-e314b54b2c38', -100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea1d-ec54-75c6-bf43-e314b54b2c38', 100000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-ec7b-7113-9f81-402cc5d5894b', -100000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-ec7b-7113-9f81-402cc5d5894b', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea1d-ecad-711d-82d9-938338931c40', -500000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-ecad-711d-82d9-938338931c40', 500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea1d-ecad-711d-82d9-938338931c40', -100000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-ecad-711d-82d9-938338931c40', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a2ea1d-ecbf-7249-87c7-ae76e143cebb', -500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea1d-ecbf-7249-87c7-ae76e143cebb', 500000, '2027-03-10 08:00:00+00', '01a2ea1d-ecad-711d-82d9-8c4a68164b10', 'card'),
	('01a2ea1d-ece8-7470-aa39-e684e63c2f78', -100000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-ece8-7470-aa39-e684e63c2f78', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea1d-ecf5-715a-a982-af33a295ff80', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea1d-ecf5-715a-a982-af33a295ff80', 100000, '2027-03-10 08:00:00+00', '01a2ea1d-ecad-711d-82d9-8c4a68164b10', 'card'),
	('01a2ea1d-ed0c-7089-85f3-acd4c2e5b6b3', -100000, '2027-03-10 08:00:00+00', '01a2ea1d-ecad-711d-82d9-8c4a68164b10', 'card'),
	('01a2ea1d-ed0c-7089-85f3-acd4c2e5b6b3', 100000, '2027-03-10 08:00:00+00', '01a2ea1d-ecad-711d-82d9-8c4a68164b10', 'card_hold'),
	('01a2ea1d-ed27-7610-bf85-5bb7facd46ad', -100000, '2027-03-10 08:00:00+00', '01a2ea1d-ecad-711d-82d9-8c4a68164b10', 'card_hold'),
	('01a2ea1d-ed27-7610-bf85-5bb7facd46ad', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea1d-ed3e-7213-981b-6a739b05eadf', -10000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea1d-ed3e-7213-981b-6a739b05eadf', 10000, '2027-03-10 08:00:00+00', '01a2ea1d-ecad-711d-82d9-8c4a68164b10', 'card'),
	('01a2ea1d-ed4c-7653-a216-04ee78061921', -70000, '2027-03-10 08:00:00+00', '01a2ea1d-ecad-711d-82d9-8c4a68164b10', 'card'),
	('01a2ea1d-ed4c-7653-a216-04ee78061921', 70000, '2027-03-10 08:00:00+00', '01a2ea1d-ecad-711d-82d9-8c4a68164b10', 'card_hold'),
	('01a2ea1d-ed6c-75b4-808a-061b96eea859', -20000, '2027-03-10 08:00:00+00', '01a2ea1d-ecad-711d-82d9-8c4a68164b10', 'card'),
	('01a2ea1d-ed6c-75b4-808a-061b96eea859', 20000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-ed78-7336-bfeb-e21ce8dfa9b8', -100000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-ed78-7336-bfeb-e21ce8dfa9b8', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea1d-ed78-7336-bfeb-e21ce8dfa9b8', -100000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-ed78-7336-bfeb-e21ce8dfa9b8', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a2ea1d-ed81-710e-a3bc-4946db5dd505', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea1d-ed81-710e-a3bc-4946db5dd505', 100000, '2027-03-10 08:00:00+00', '01a2ea1d-ed78-7336-bfeb-dd72c6e73c3a', 'card'),
	('01a2ea1d-edb9-72b8-b3b5-42833a969f87', -100000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-edb9-72b8-b3b5-42833a969f87', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea1d-edb9-72b8-b3b5-42833a969f87', -100000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-edb9-72b8-b3b5-42833a969f87', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a2ea1d-edc7-773d-b2e4-e57eb16cd40f', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea1d-edc7-773d-b2e4-e57eb16cd40f', 100000, '2027-03-10 08:00:00+00', '01a2ea1d-edb9-72b8-b3b5-3d326e3aa881', 'card'),
	('01a2ea1d-edf6-7340-aaae-e02791b8cfa6', -100000, '2027-03-10 08:00:00+00', '01a2ea1d-edb9-72b8-b3b5-3d326e3aa881', 'card'),
	('01a2ea1d-edf6-7340-aaae-e02791b8cfa6', 100000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-ee3d-719b-ab6c-85ef084883f4', -300000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a2ea1d-ee3d-719b-ab6c-85ef084883f4', 300000, '2027-03-10 08:00:00+00', 'a2e2171f-5691-4e50-ac55-6ac90bc028f3', 'wallet'),
	('01a2ea1d-ee4f-71dc-bbfa-af8424d52524', -100000, '2027-03-10 08:00:00+00', 'a2e2171f-5691-4e50-ac55-6ac90bc028f3', 'wallet'),
	('01a2ea1d-ee4f-71dc-bbfa-af8424d52524', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea1d-ee4f-71dc-bbfa-af8424d52524', -100000, '2027-03-10 08:00:00+00', 'a2e2171f-5691-4e50-ac55-6ac90bc028f3', 'wallet'),
	('01a2ea1d-ee4f-71dc-bbfa-af8424d52524', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a2ea1d-ee5a-731f-ad01-77356a7ee30c', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea1d-ee5a-731f-ad01-77356a7ee30c', 100000, '2027-03-10 08:00:00+00', '01a2ea1d-ee4f-71dc-bbfa-a80a62c920cf', 'card'),
	('01a2ea1d-ee80-7617-b9f5-25cb3f3d2c59', -150000, '2027-03-10 08:00:00+00', '01a2ea1d-ee4f-71dc-bbfa-a80a62c920cf', 'card'),
	('01a2ea1d-ee80-7617-b9f5-25cb3f3d2c59', 150000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea1d-eec7-738c-a7ff-88649f1e5913', -100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a2ea1d-eec7-738c-a7ff-88649f1e5913', 100000, '2027-03-10 08:00:00+00', NULL, 'suspense'),
	('01a2ea1d-eed0-72f4-b8a2-dd57f7b756d9', -100000, '2027-03-10 08:00:00+00', NULL, 'suspense'),
	('01a2ea1d-eed0-72f4-b8a2-dd57f7b756d9', 100000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-eef3-7206-8080-77643c6f7234', -80000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea1d-eef3-7206-8080-77643c6f7234', 80000, '2027-03-10 08:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet'),
	('01a2ea1d-f106-75fd-ade3-f6710d4499d3', -100000, '2027-03-11 09:00:00+00', NULL, 'bank'),
	('01a2ea1d-f106-75fd-ade3-f6710d4499d3', 100000, '2027-03-11 09:00:00+00', NULL, 'suspense'),
	('01a2ea1d-f186-7691-929e-985b23b08432', -100000, '2027-03-11 09:00:00+00', NULL, 'bank'),
	('01a2ea1d-f186-7691-929e-985b23b08432', 100000, '2027-03-11 09:00:00+00', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'wallet');
INSERT INTO public.favourite_bundles VALUES
	('62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', '95c446e0-73f4-4df7-9267-481745282b54');
INSERT INTO public.flags VALUES
	('01a2ea1d-ec2a-700d-82a4-170db2dc5c43', 'success_after_refund', '01a2ea1d-ebee-77fb-b009-1e1b0db47f73', 'The biller reported a success after we refunded ₦1,000.00.', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', '01a2ea1d-ebee-77fb-b009-1e1b0db47f73', NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea1d-ec56-71b4-a427-ee5722747478', 'float_exhausted', 'biller:2027-03-10', 'Our float with the biller has run out. Payments fail until it is topped up.', NULL, NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea1d-ec71-777c-a274-a23fe0c15086', 'amount_mismatch', '01a2ea1d-ec3b-704a-b032-f126caec44a2', 'The biller reported ₦0.01 for a payment of ₦1,000.00.', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', '01a2ea1d-ec3b-704a-b032-f126caec44a2', NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea1d-eca0-7360-8d02-4648ba377eb8', 'unknown_order', 'b4441e43-5f21-4e85-9024-e030fea2b7b4', 'The biller reported "delivered" for ₦1,000.00 on order b4441e43-5f21-4e85-9024-e030fea2b7b4, which we never gave it.', NULL, NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea1d-ee86-7154-af99-d0b77778000f', 'card_shortfall', '01a2ea1d-ee4f-71dc-bbfa-a80a62c920cf:CLR-0c2d7a9c-2b65-4319-843b-6e4fe980fc97', 'The card ending 2638 owes ₦500.00.', 'a2e2171f-5691-4e50-ac55-6ac90bc028f3', NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea1d-ee9b-73c8-98d2-dead7d455c6a', 'unknown_card', 'da8e4117-1dd1-4a17-9faa-b8c8aed559ea', 'The issuer closed card da8e4117-1dd1-4a17-9faa-b8c8aed559ea, which we do not have.', NULL, NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea1d-eec9-71ae-91f5-4f23cbce07a5', 'suspense', '01a2ea1d-eec7-738c-a7ff-88649f1e5913', '₦1,000.00 came for unknown account 0000000001 (bank reference dfa77438-c315-443c-994b-feac4c5f03c4).', NULL, NULL, 100000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '₦1,000.00 went to +2348031000001.'),
	('01a2ea1d-ef00-70a8-926d-ee4b4a33ca89', 'unmatched_swap', 'SBX-d9f81afb-9d34-4fe7-97b5-a144201389bc', '₦1,000.00 of MTN airtime from 0803 100 0001 matches no open swap (receipt SBX-d9f81afb-9d34-4fe7-97b5-a144201389bc).', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', NULL, 100000, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea1d-ef7c-732a-b018-8feb7ead0773', 'pending_too_long', '01a2ea1d-ec7b-7113-9f81-402cc5d5894b', 'Airtime of ₦1,000.00 has been pending for 24 hours.', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', '01a2ea1d-ec7b-7113-9f81-402cc5d5894b', NULL, '2027-03-11 09:00:00+00', NULL, NULL),
	('01a2ea1d-efa3-700b-bca8-b0dc04628eda', 'statement_difference', 'MVsD6sAigXDEZ7KBEURCfX', 'We booked the issuer''s card_closure notice 3c6dd689-e6eb-4a94-b2b4-12bcfc8cbfb2, and its statement does not list it.', NULL, NULL, NULL, '2027-03-11 09:00:00+00', NULL, NULL),
	('01a2ea1d-efb0-726a-99d9-648239d71427', 'swap_overdue', '01a2ea1d-ef18-755c-9196-5b2c110e552c', 'A day on, the biller has not said what arrived for swap 01a2ea1d-ef18-755c-9196-5b2c110e552c of ₦1,000.00.', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', NULL, NULL, '2027-03-11 09:00:00+00', NULL, NULL),
	('01a2ea1d-efb0-726a-99d9-6b78e9b22ecb', 'swap_overdue', '01a2ea1d-ef61-763d-b4fd-17249da74e9e', 'A day on, the biller has not said what arrived for swap 01a2ea1d-ef61-763d-b4fd-17249da74e9e of ₦1,000.00.', '5d67075d-0172-4fcb-a6a8-9118132a5d0e', NULL, NULL, '2027-03-11 09:00:00+00', NULL, NULL),
	('01a2ea1d-f109-779f-a784-f859151ed61c', 'suspense', '01a2ea1d-f106-75fd-ade3-f6710d4499d3', 'Money received of ₦1,000.00 reached a closed account.', '7fec5d00-a0ff-4cd8-9d84-e97ecf52fe91', '01a2ea1d-f106-75fd-ade3-f6710d4499d3', 100000, '2027-03-11 09:00:00+00', NULL, NULL);
INSERT INTO public.inbound_credits VALUES
	('175ecd19-3cc2-45e9-8525-524162fe5771', '175ecd19-3cc2-45e9-8525-524162fe5771', 50000000, '2027-03-10 08:00:00+00'),
	('8a1f9d52-d8c8-477e-9a97-1b4e224fc9d9', '8a1f9d52-d8c8-477e-9a97-1b4e224fc9d9', 300000, '2027-03-10 08:00:00+00'),
	('dfa77438-c315-443c-994b-feac4c5f03c4', 'dfa77438-c315-443c-994b-feac4c5f03c4', 100000, '2027-03-10 08:00:00+00'),
	('7c569964-4b74-4df7-861e-7170abb47924', '7c569964-4b74-4df7-861e-7170abb47924', 100000, '2027-03-11 09:00:00+00'),
	('0237805b-8098-4975-bf77-53a585f23bab', '0237805b-8098-4975-bf77-53a585f23bab', 100000, '2027-03-11 09:00:00+00');
INSERT INTO public.inboxes VALUES
	('a2e2171f-5691-4e50-ac55-6ac90bc028f3', 5, 0, 0, 100000, NULL, NULL, false, false),
	('7fec5d00-a0ff-4cd8-9d84-e97ecf52fe91', 2, 0, 0, 0, NULL, NULL, false, false),
	('0b7db861-46bd-47be-be6c-b96fcc3bacc6', 1, 0, 0, NULL, NULL, NULL, false, false),
	('62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 25, 0, 0, 48564000, NULL, NULL, false, false);
INSERT INTO public.installation VALUES
	('production');
INSERT INTO public.kysely_migration VALUES
	('000-installation', '2027-01-06T08:29:18.313Z'),
	('001-chores', '2027-01-06T08:29:18.315Z'),
	('002-rate-limits', '2027-01-06T08:29:18.317Z'),
	('003-notices', '2027-01-06T08:29:18.320Z'),
	('010-auth', '2027-01-06T08:29:18.329Z'),
	('011-ledger', '2027-01-06T08:29:18.342Z'),
	('012-flags', '2027-01-06T08:29:18.345Z'),
	('013-alerts', '2027-01-06T08:29:18.352Z'),
	('014-inbound-credits', '2027-01-06T08:29:18.356Z'),
	('015-transfers', '2027-01-06T08:29:18.361Z'),
	('016-catalogue', '2027-01-06T08:29:18.364Z'),
	('030-top-ups', '2027-01-06T08:29:18.372Z'),
	('040-cards', '2027-01-06T08:29:18.381Z'),
	('050-swaps', '2027-01-06T08:29:18.389Z'),
	('060-audit-log', '2027-01-06T08:29:18.392Z'),
	('061-agents', '2027-01-06T08:29:18.396Z'),
	('062-tickets', '2027-01-06T08:29:18.406Z'),
	('070-account', '2027-01-06T08:29:18.409Z'),
	('080-operations', '2027-01-06T08:29:18.413Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.notices VALUES
	('bank', '03028b54-0443-4387-9a29-e7382b750cdf', 'credit', 'j5uml30GeYXRIBm_Ffh4zu', '0c551a41.9hnZAX-JgFuRRJesAFUmvNCzqK61eq1fA_3dMfnrihfxo9IP1g4aBwFiwSH2HPVg6P_L_PO25a_4gkZZwW62G3OMftv5dnJkQ75Qcf6qIVFdur8oovQ-QIpsnZyvByg4Mz9DJn_68fbbAPtDT5hh8lMF5kvGvy4dZIrdMaQBmZl7KEJ6dqZ2gw9PTrrXvqJWM_XRYWWsCBnPpPl0JOEgETlvgHcvjMhaeawVGeJm3LYxnfBV4MKrWNo9W8C9mL9-zIEwY5zfzLJc-O3RH2Be1lg78XDLo7a-78wNB07siC6A1l-9rwlvUBe2L8_OP4iXfYhlJXkimGRgY-pxnGrO9LIi0STdig', '2027-03-10 08:00:00+00'),
	('biller', '8470fba7-aed3-425f-94e3-5651dfda79b7', 'order', 'gxhew7CP5dQE3N14cGYlso', '0c551a41.5p0X4Ad4DcIkfgAr1rlwVnaRacnmxoIsf6UKE5y4q4zxJzIogeC3Mz_FFwgsEICr50P3Wuj1tmU9EgZZyM1WKDuZCm8mpc_qcS4BKIGHMpagYvVxyaMJGoueJuskdOMG7DjBtNoBPQfGSsWZYTOwEZTMCb2qGjQDS0NAOS4ppAfAwTJr4eFSZNNiHkEbBiLawqv3DGmApGlHNDdu9ZOVreU1LB4h3PgtspXtAaphDtd6xyzVIzhptmFTU-yuQqaHvII', '2027-03-10 08:00:00+00'),
	('biller', '79f69cf3-d531-4635-8afe-a892a898a053', 'order', 'zc63Hw1D0mY4YCidgo-UB0', '0c551a41.6DZ2k8h8yq5YkSweXoTA03ia8Bmjqkqn1iLq4V4dVp1xFSOdb_iFiq-CM9Xq-VZyzgLWYjtBpSzz91WZ-Pd7uEnvgpEKHr_XvdLT6CNkM0sBcsVXSqWbFVU3aehOYmmYd71apWLwjgjEpKkMRvrz37sqlT_YKH21d0-fFa7ZjT8VA7uRa-Lv9t7vFAGnSG9gIekfIhKmk8Qn-_l3hzdanf7CkCzn-6Jt4kWUF8ephLXAW6kFRnhniRPXXmY', '2027-03-10 08:00:00+00'),
	('biller', 'eb51a192-7401-4bb6-9f6c-202b8c845489', 'order', 'NYGUUmJ1rkSsE8o15dDRva', '0c551a41.AkOJ6hyrIUUdIV41sGjRLQQCGh6nvjck3UV4lYXciH7yC0NI_2SyOAhUnq0RATiQA1lsAdVmKKSQ848jNBUgnN-vwv3rQAX-oLQOKPhx2SIZznYkeb6hIHAFS6A0BzpwphEdBmQo_BFsZFvhQZiaVoOSC81daQD8CCq13bOlTVgpYvyUxNbWtIdZ', '2027-03-10 08:00:00+00'),
	('issuer', 'b019dd00-c6f7-42de-bae0-325e03ffa08a', 'card_authorisation', 'CqRk_L3BOa6tHxQSQ6vfe7', '0c551a41.n_xMPK0Mi-A38NuLGoFvPabn24gRdXRIz6TNfFC6xHk05za6SZgeiyL0NLDpInfwXyipJH4Tsk-O7STs7CEOFjziFjeXMCjJL-3qNY8rq3qQzXn1DpsQ_Me5ngtwvebeHaZrR4oCS1ZYXOAcL5VVtU4r3Xwkj5FjF1Ug1nk2xaiGS2cSQKXzFN4kxHnZg6Ply2lBIsS7MmSECueA2aqbBuPLxUk4V1Vwne7RI8blOcLBaoYk2pqYTYooauH7eS16ucapevhp0xkrNHqtiSBAkh-c_ZoUJ4Pet2H_mg_oBeZga6E', '2027-03-10 08:00:00+00'),
	('issuer', '532ebd37-94b9-4e92-873c-1e226e1ab75e', 'card_clearing', 'M2ItmnxMJ-SKv6jcZPagFp', '0c551a41.resPrxAs1OBMAlZFPnp-mywa5hfdp2VvAe-5H5NZcK22rIuCrOtD7m3gl_SyFdU4oD_tWwkjwLqtVha3yzZXaGtFhVEhV6nd3_FLSpU_QCw6X1QZCiC2cvXmYWfxeDSKcvXHl32LYJzdRT1trbcUvTmmHdSf6nUJNXzOESDykzydloihxIxtFApXYj1PeOotpr65hZQz1sBJAO8isKovIt3wRWy6V3dOnDF4VTSMtB_ZdaK_A7F-5oCSK9KFLnO0JOveQM2EfhJK_3J2PUOFiAJCpLd-QI5k3cvbzifEhlTf6GULT3U3V5dH7rY_2Pwh-Wpt8s3HzKbkB2IOv8WNGzmAfGwKwwS9uJCWQv2uQC5yeF6-8vVXMDgpE3IoTYi5Mup9tWGmnXF9WCToSGT12Cp-7dbcvhD8zSjbHQ7OQ1prqOs', '2027-03-10 08:00:00+00'),
	('issuer', 'adfed817-6b25-414f-b60b-026751356703', 'card_clearing', 'Z4Tf7UxeazhqGASUFyTDYB', '0c551a41.Y0H8hqwx411CSA62l6V5-ANm6BmqaM4EUQkgkT5nVN-oYcF_kj--9b1Q-hXrVSnTfOuV-u7Dibl01wfrd_AIXTZTvtPw5sTEreMEfDlgjCuW-QheSIkinJ_xQ6PGGTO9JvEQ1taiqXUyEea0GtVXPWPm8IQA9rU8JJV94RVG2C1NW6F4-_gBVoyyVTxmcGxxjQM5V6UibxC20IhHsr3VJVqCA_B4uyOZ3xTdyHY4121Nj8ph96r_MRu99LSeRfIdQKJsdj1_DIiqIOu0qs5ncUlNijU0m0ahbiQ6TOhBdlGPhbLr2cfIXBAjuK6lbf2kJ6I', '2027-03-10 08:00:00+00'),
	('issuer', '6147885a-a07f-4015-b2a4-b382c0de6062', 'card_authorisation', 'D1jJSvd168V192Rz6v0Ufk', '0c551a41.Ss5RRkStjCtJ4fDX08yJUalLO2QDJ8ey0URutHv-on8g4s-neVFbvRaQNCzOfOgFBEVeaLmVRfqrWLFlJ5LaMyEtGPzke3mCUMfkoG8M4DasH_DEDqUfXEGsCCzCCXl8WYqGQ_o3rwGB5d89sL3vv_3qkW_J9RjMmW9Hewe3s6R-HDb15ZdTHCSeHwysDtCD0mrv0qBqL7hhOAiq5FM-oRvE3nHEz2oLNMFXAFW1jwa9EtvWGCK5sBzUQ7x1pzh97QqKuA7bXswO0sKK7p00x7NXf3BKI3dzsOZQqYtxGjyueQ', '2027-03-10 08:00:00+00'),
	('issuer', 'c7de018a-e25e-4d2e-8020-aca20086ea55', 'card_authorisation', 'qW4-vYw0KsF8Dh5R7MQggU', '0c551a41.Wi9E7SefwXVrS0jOW6iNyjEaIqGhLGwGp8bkBYpmt691c31MPQDBJn3bgQZ22NK9UgwNMAewoZT7Q97q1xgeUf7bphuhOZ-nPjfLTfVRKq_xBimQyt9XOb_hWO8Xk15HFHzQNgT4Oz_yaoYaJxbBt0UgVIF7vdirlSH7aDjT8NOB0Nh3FtW1iPNUE1Ld4yYVFPqVwxUX6QcJ9UzESQ5nDNIGd8H1hmFcP8wxgPFy1UO05QX8exwRlYUqx2B1z9-hGMJCQoMxs70hoQUZ-gOhFmvUvq9tHmb1VbvROwndwURHSk119Q', '2027-03-10 08:00:00+00'),
	('issuer', 'fetched/jIseHeO5ZhR409BWpE8KQ3', 'card_closure', 'jIseHeO5ZhR409BWpE8KQ3', '0c551a41.TZ6YqcL1cGqeoyqjn8ElGlYfK9au6ZzHq5_KFT0AXq4-7GN4O8dWuRnaNO2nbE4XR_h8e9F2-9zselrSqWS9cdkStkGmmUyJxtWMbg-7KveGav4YF1Q_Np2Ja8uiCNSsmdyz', '2027-03-10 08:00:00+00'),
	('issuer', '985cd18d-2a29-45bd-8606-1dba210a4520', 'card_closure', 'jIseHeO5ZhR409BWpE8KQ3', '0c551a41.w4ihZ5_XEf0BLHKC-TQyZt1ILhZ5ydBX_pQlqYPguaj7YuePTIWsl8Hmwwkpfvr-c4Vw9chK4CrdCsZ_wNXq94SE2ZJaPzovdgyDFzobUyZOk055-WSuXS9tIXZzIyBnI6jf', '2027-03-10 08:00:00+00'),
	('bank', '38acf9f0-4cd8-40b7-bf9b-fd571c8c6f09', 'credit', '9DJMbKmnqXAP7OMvqWjFO2', '0c551a41.W47Iz36IijwbfPns34ybC4vzoZlO0PdJ7AQmkQkBrORlC3KfzkCbVhDe_uHMcZALRJ4EY872eje1kGhUpwirnFxQkWFT21SxjfahzPYhw32au8xSpxiqeIfXW2uuc0DQnAMYfUSQN0-UsRsMmuz1FiPP-tAvc7M-EbTpIfVroYzjhefyYtldHD6MTgqY7xgEDbMsypLXSKNihhwYvWRqHqE3s-nvb09PiyG4QTFO1xAiXsnKRE1H-U4db9UMPl5-T__sWzYF8vzvor4cjvfpNm8K8FotQTw-5kLYrGcawLSz2duNDdyMbrQ6Lowv7Oa6Q2sGNsp5LvGAAB-BWzn2qsIqz--E', '2027-03-10 08:00:00+00'),
	('issuer', 'a23b5bc3-6be2-495c-b6a2-cc56f93a47bb', 'card_clearing', 'KYEoKXwIWFZdoOLMjARnyR', '0c551a41.z4X3HONMW1Vel3Q-9gxKJIxjA1DvlEludtbuQZ3S0n3cF2oU9U0xrrkdrket5tC8V358oFSwciad6TChZzv8wplMkPooJ4sy1xsaZ2YqONKiEDrpYp2rrqVUjSQOKbYytxFD2ZuVX1qBwd1URtJLt3uzWppu0lSbE5nQIKKZNxOwLy-RBPtzfj7LeWb-qfTpLMWXzeEKeCyOn4rPHTQLznMairtAVCxDrI00-68FCyJP68q_y5RqIHZ1-1fL4-mxPUJ8B0LJLLm0VFrc7_OOazEVX4JCnlO2bX4jxS9EmTXNjJE6Bs5JZO7qeVmzlS7CIdr3', '2027-03-10 08:00:00+00'),
	('issuer', '3c6dd689-e6eb-4a94-b2b4-12bcfc8cbfb2', 'card_closure', 'MVsD6sAigXDEZ7KBEURCfX', '0c551a41.oCZQ4cwmLYmD5N8yAwCBgaWlutmQsFeeGiZ4rpJiHvjiJq0anBcZWj20z7N64DAONzh3PvSl7muWwzz0wuYiIqJvGeXiqn5W1aAdPsIS_wzUdbtHWbpp0fRdLsDn6Rpi-C3s', '2027-03-10 08:00:00+00'),
	('bank', 'a22b1e1f-2953-4d4a-9ff0-9f35bc540641', 'credit', 'f38ia8oyYXaKAyP8ZewH07', '0c551a41.xeYboSOrx3EW4xLqVxxmIZJFGPkBQi09dICigKy00H4_rNeCAogqYQF9nkdy8zLlA3BOPIbd71uC8-ZrjmcPG0l0UFQ8fKML3fpcdxBLoQ6b-N5fH8JgNBdcTYtFLStkY9GfXrmd7uwC-mnH7d7IdQupVzJvWPrxxzwva0spJf9sqmt3k6YcbyX-BU9ZFYajF6DlSkic956NWL3kiYLmAVmH5KSP3mkZiP9im8YZlZqRFRiXWkM9E9kdoqc8RzxghYwRvMnLLvY5xPojOX4aDObRdvy5ZvzCwk2WfXcNrb_yFbT2Tk8RbGp8zE82cgVMNHKEsHQZCT8ELEABP4tmTDV97iiK', '2027-03-10 08:00:00+00'),
	('biller', 'fc0e0283-1546-413f-ace0-2cae8bb111f8', 'swap_receipt', 'T7b-9P32ywfge9S_bxuaCn', '0c551a41.QcLL_aBWY4t9Qe-QNMDGBQYqxkyh2Qwc-5FMDMMLP5pPlWqbf02kqfDVOpnuHONnUALiHufhsgLXuNYKq19XNTKcV8CGUIYRg5g3gEj8cGRLRveDiULOGmcmIVy0Dj7lVOlOMzoWZN8zyQBPoBXBZ5txo1VQmx5IL3p4rsbIiL3__tb4ayfv6vQ8UoXwR_ztAd9TbYW7mVMB7_3I8dmbRL7H1PHm8nDUZiMv-Nc', '2027-03-10 08:00:00+00'),
	('biller', '1650c4b3-3d37-4ddf-b9ea-d1dbd6b2c77e', 'swap_receipt', 'icZyfd00OimniJzu5eJh2c', '0c551a41.jOPwVVYEN7HvWnkUylWMYyrzC2uzlmZ4BG2cxJdRaFkGCgtOt09fhGz2Ilo6ml9kVg2psft6Na52aztRCslesA9ry2ncrBkXKjJRLPwRjgfYwCZ2h7izm_GiaMy67rTK-NkWiFGPupI5oJT1Z48k5yZZAjjy33vfj7ccukHFSC0LwTlR2A2nmfO-j1JCB9nZ8PIAe4ZGd6Wg3sp_5BpCdSGx-ga1FxBFxtly9NQ', '2027-03-10 08:00:00+00'),
	('bank', '5e25f723-4d37-4f20-b54a-edfb354d6f98', 'credit', 'JqroJz0hlGK443h57aY0RD', '0c551a41.eV6S1PkZ3WoZrWhLSYN2Z9isDNN2HDt30yxHWgJyMQ5MSUHRLtNksUl-p6eFgOdTazR0-5YPJhXSoCzefgIqIKTXP_PEqT1j9FFxEmtFo1kj7qrfmIp_8c-G7ui_WL1MZzkiVmET1wopYAtacEmD3MKw0aJc7oxQkUr-dW9zYbQzaR7aI5rohgNgoHgMOBsV8DOXxiVZC5kUShZpn-ChcCatS8WITKc-03135Zlzc-BlyGL8W_-6WG6zEUavlBfj75h2jyNXNe3WSXRSw81d-hOF-xAWDncDHU6t8YYeLIHTxLH15x3o1ex2tHxTZ0dSDEFhJisHt76uRoPww_HyX9X9JT-zSA', '2027-03-11 09:00:00+00'),
	('bank', '867c0ea6-ab6c-4c64-b0be-9a9a94d1ff9f', 'credit', 'EpULgARAiZlmiyyQ8wxoJj', '0c551a41.lZUhEGeRv3eYAgYQSbIYQvg0MfbOcPBscOo8ZsRBLfXFm9eoA6_70rcB8EaIUk9N8vYpAb_M6fTUVD6uh2DM_KPUftBLhGu3Qn7CvKvaqzFzY5DKsllYL2KfHsc5HbP_UZzCU6RAXfVCaWhkA657LXwGJGWjXVjGP-MbQBfCpeqC2gwegUHIzd36Ou7m2GkN8Z7K4Ul-1OfxkwZi9k1g1ynJZxmehhfAg6GksByRYqfBhFIMRsyV-S9LvRDDCCQZ-kaZ_88RB6ofeJHpe5LfpdlDyb8ACxAsloyC8N2XTJUU5OA2oLdsfeW1KO_6ri-y4t_r1v6ysOvT8Zh8xnEBBy64oTc', '2027-03-11 09:00:00+00');
INSERT INTO public.orders VALUES
	('01a2ea1d-ec7b-7113-9f81-402cc5d5894b', '2027-03-11 09:00:04+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', 2, 'mtn');
INSERT INTO public.pin_resets VALUES
	('0b7db861-46bd-47be-be6c-b96fcc3bacc6', '0c551a41$argon2id$v=19$m=64,t=1,p=1$iVjN/zSuGBf4Lz8bF9O0gw$OFRzLHzFHO7UsFJADA4etbPktiDXO8lE6pnqNioTD0w', '0c551a41$argon2id$v=19$m=64,t=1,p=1$SBnspcX4/ad49Uix/Qn0Hw$oq2aDtXguKEUMKfoaRzFKTH4hNwQC2WoW/NqaidgoDM', NULL, '2027-03-12 09:00:00+00');
INSERT INTO public.products VALUES
	('a6460c36-4047-468a-9080-06b828a8030a', '9mobile-1024mb-168h-social', 'data', '9mobile', '9mobile', '9mobile 1 GB social, 7 days', 40000, 1024, 168, '{social}', true, true),
	('51bdd94f-dca4-4642-aa9d-2e885b5c51d5', '9mobile-1024mb-24h', 'data', '9mobile', '9mobile', '9mobile 1 GB, 1 day', 55000, 1024, 24, '{}', true, true),
	('dca95b13-3701-4166-a542-cde24a4a8d07', '9mobile-1024mb-6h-night', 'data', '9mobile', '9mobile', '9mobile 1 GB night, 6 hours', 20000, 1024, 6, '{night}', true, true),
	('2f1780d9-2c36-4ef6-9f70-cff51b9fd49b', '9mobile-11674mb-720h', 'data', '9mobile', '9mobile', '9mobile 11.4 GB, 30 days', 500000, 11674, 720, '{}', true, true),
	('715b76bc-2aef-4232-b092-60f8c0e62f73', '9mobile-150mb-24h', 'data', '9mobile', '9mobile', '9mobile 150 MB, 1 day', 15000, 150, 24, '{}', true, true),
	('c83ed1a5-b588-429a-a5c1-f299b3993940', '9mobile-1536mb-168h', 'data', '9mobile', '9mobile', '9mobile 1.5 GB, 7 days', 95000, 1536, 168, '{}', true, true),
	('a742feeb-d0dc-48b4-a871-044b18d6f45b', '9mobile-168960mb-4320h', 'data', '9mobile', '9mobile', '9mobile 165 GB, 180 days', 6000000, 168960, 4320, '{}', true, true),
	('987e0c76-7008-4510-87d1-bb005682d3d1', '9mobile-2048mb-720h', 'data', '9mobile', '9mobile', '9mobile 2 GB, 30 days', 100000, 2048, 720, '{}', true, true),
	('0034ec37-62a1-442c-802e-235a3c0901a0', '9mobile-2048mb-72h', 'data', '9mobile', '9mobile', '9mobile 2 GB, 3 days', 90000, 2048, 72, '{}', true, true),
	('4c11348f-b416-4010-9eab-2427ec46ac03', '9mobile-2355mb-720h', 'data', '9mobile', '9mobile', '9mobile 2.3 GB, 30 days', 120000, 2355, 720, '{}', true, true),
	('84c5b271-3a64-4513-a65c-c010e5a94d04', '9mobile-250mb-24h', 'data', '9mobile', '9mobile', '9mobile 250 MB, 1 day', 20000, 250, 24, '{}', true, true),
	('cb08a265-5093-4308-9dcb-56b611fe2ad0', '9mobile-25600mb-720h', 'data', '9mobile', '9mobile', '9mobile 25 GB, 30 days', 1000000, 25600, 720, '{}', true, true),
	('0062bbd2-6753-4ec3-8867-02eca165636a', '9mobile-300mb-24h-social', 'data', '9mobile', '9mobile', '9mobile 300 MB social, 1 day', 10000, 300, 24, '{social}', true, true),
	('423beb94-38ab-4ee7-b328-a97b3bb9deb0', '9mobile-3072mb-48h-weekend', 'data', '9mobile', '9mobile', '9mobile 3 GB weekend, 2 days', 80000, 3072, 48, '{weekend}', true, true),
	('94512025-b2f7-439f-bab0-bc46624f347b', '9mobile-3482mb-168h', 'data', '9mobile', '9mobile', '9mobile 3.4 GB, 7 days', 150000, 3482, 168, '{}', true, true),
	('c3bc515f-3f88-401d-aa76-83806d737693', '9mobile-40mb-24h', 'data', '9mobile', '9mobile', '9mobile 40 MB, 1 day', 5000, 40, 24, '{}', true, true),
	('a6337774-13d4-4a56-a9ae-0ce1c91322cb', '9mobile-4608mb-720h', 'data', '9mobile', '9mobile', '9mobile 4.5 GB, 30 days', 200000, 4608, 720, '{}', true, true),
	('7885cbe5-4f74-4e35-9bfa-a7601e4c33d9', '9mobile-51200mb-720h', 'data', '9mobile', '9mobile', '9mobile 50 GB, 30 days', 1800000, 51200, 720, '{}', true, true),
	('10a56af8-c705-4a7c-8550-aa34950ed8ca', '9mobile-5325mb-720h', 'data', '9mobile', '9mobile', '9mobile 5.2 GB, 30 days', 250000, 5325, 720, '{}', true, true),
	('148dc3c3-8f90-4350-af49-746645422cb0', '9mobile-6349mb-720h', 'data', '9mobile', '9mobile', '9mobile 6.2 GB, 30 days', 300000, 6349, 720, '{}', true, true),
	('eb4d82af-8f04-4d84-a2d7-595dc19d6ebb', '9mobile-650mb-168h', 'data', '9mobile', '9mobile', '9mobile 650 MB, 7 days', 55000, 650, 168, '{}', true, true),
	('0d183fe7-517f-4d50-8db4-0e1ba8b50817', '9mobile-650mb-72h', 'data', '9mobile', '9mobile', '9mobile 650 MB, 3 days', 50000, 650, 72, '{}', true, true),
	('c38a578f-0f44-42a1-8912-6bfa5d114f85', '9mobile-7168mb-168h', 'data', '9mobile', '9mobile', '9mobile 7 GB, 7 days', 280000, 7168, 168, '{}', true, true),
	('713a3eb7-0e51-4bc1-af4e-e09172714345', '9mobile-76800mb-2160h', 'data', '9mobile', '9mobile', '9mobile 75 GB, 90 days', 3000000, 76800, 2160, '{}', true, true),
	('259a279f-b1e9-4c81-bc0c-13a39298e82b', '9mobile-83mb-24h', 'data', '9mobile', '9mobile', '9mobile 83 MB, 1 day', 10000, 83, 24, '{}', true, true),
	('48ed259d-9105-434a-82c0-d03b792a6c6f', '9mobile-8602mb-720h', 'data', '9mobile', '9mobile', '9mobile 8.4 GB, 30 days', 400000, 8602, 720, '{}', true, true),
	('53d37cc3-5bc5-4d95-afc2-1a39447a6ae3', '9mobile-airtime', 'airtime', '9mobile', '9mobile', '9mobile airtime', NULL, NULL, NULL, '{}', false, true),
	('eb4dc81a-e98a-44c6-8f4c-fd193bb7cf5c', 'airtel-100mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 100 MB, 1 day', 10000, 100, 24, '{}', true, true),
	('cbde26fc-8c41-4420-b800-83116f38cd60', 'airtel-102400mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 100 GB, 30 days', 2000000, 102400, 720, '{}', true, true),
	('e72b685a-7176-4385-8793-0865f507ee83', 'airtel-10240mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 10 GB, 7 days', 300000, 10240, 168, '{}', true, true),
	('803bd109-8182-44e9-982b-ed96b8baa546', 'airtel-10240mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 10 GB, 30 days', 400000, 10240, 720, '{}', true, true),
	('f13579f2-ea56-4300-9ac3-9452f38d8e6f', 'airtel-1024mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 1 GB, 7 days', 80000, 1024, 168, '{}', true, true),
	('51e3acbe-a251-4227-baa6-dae4e2d955b8', 'airtel-1024mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 1 GB, 1 day', 50000, 1024, 24, '{}', true, true),
	('f32b6e5a-c9e5-45d9-9e30-5261c77c979c', 'airtel-1024mb-72h-social', 'data', 'airtel', 'Airtel', 'Airtel 1 GB social, 3 days', 30000, 1024, 72, '{social}', true, true),
	('8c57a18d-8012-4ea2-8239-cc9aecb55bbe', 'airtel-13312mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 13 GB, 30 days', 500000, 13312, 720, '{}', true, true),
	('87b05ef5-d0b1-4e52-a95e-0dd3004d7d7d', 'airtel-1536mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 1.5 GB, 7 days', 100000, 1536, 168, '{}', true, true),
	('47e82014-a15a-4f3a-a39d-47b2b14188b0', 'airtel-1536mb-168h-social', 'data', 'airtel', 'Airtel', 'Airtel 1.5 GB social, 7 days', 50000, 1536, 168, '{social}', true, true),
	('1b5a4233-31e2-4401-8ad4-34d16c94166d', 'airtel-18432mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 18 GB, 7 days', 500000, 18432, 168, '{}', true, true),
	('eeccebf2-8f75-4254-a2d1-d11c27759354', 'airtel-200mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 200 MB, 2 days', 20000, 200, 48, '{}', true, true),
	('d4006a28-b43a-4f7d-9012-62572f0b70d1', 'airtel-2048mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 2 GB, 2 days', 75000, 2048, 48, '{}', true, true),
	('066ae1c9-8ac0-44eb-8b62-0d038223d157', 'airtel-2048mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 2 GB, 30 days', 150000, 2048, 720, '{}', true, true),
	('4fd67aea-b525-4827-ab69-fd127cbef140', 'airtel-250mb-6h-night', 'data', 'airtel', 'Airtel', 'Airtel 250 MB night, 6 hours', 5000, 250, 6, '{night}', true, true),
	('d48f3732-bb60-4ab2-938e-087e3f0c688a', 'airtel-25600mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 25 GB, 30 days', 800000, 25600, 720, '{}', true, true),
	('8ed575c0-5a79-4002-8374-56fd76813df2', 'airtel-300mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 300 MB, 2 days', 30000, 300, 48, '{}', true, true),
	('9b1e7978-eaa5-4853-b6c1-1ca33e9db0af', 'airtel-307200mb-2160h', 'data', 'airtel', 'Airtel', 'Airtel 300 GB, 90 days', 5000000, 307200, 2160, '{}', true, true),
	('c93eaf3f-d52c-42a3-8511-6c4c0dff55aa', 'airtel-3072mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 3 GB, 2 days', 100000, 3072, 48, '{}', true, true),
	('3169dc3c-5fd6-4ba5-ab79-90bafbb7c262', 'airtel-3072mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 3 GB, 30 days', 200000, 3072, 720, '{}', true, true),
	('969bb8ae-6461-4c83-a9dc-61639f257815', 'airtel-358400mb-2880h', 'data', 'airtel', 'Airtel', 'Airtel 350 GB, 120 days', 6000000, 358400, 2880, '{}', true, true),
	('10ff45e2-be3d-4486-a630-e6934cfa5f03', 'airtel-3584mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 3.5 GB, 7 days', 150000, 3584, 168, '{}', true, true),
	('e221f78d-c209-4478-a065-44d4ae5b4b36', 'airtel-4096mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 4 GB, 30 days', 250000, 4096, 720, '{}', true, true),
	('c75d8e97-7add-4b2b-8f5e-0b20075fc8d9', 'airtel-500mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 500 MB, 7 days', 50000, 500, 168, '{}', true, true),
	('544d4c3c-08c2-4148-a425-5b03567132ce', 'airtel-61440mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 60 GB, 30 days', 1500000, 61440, 720, '{}', true, true),
	('82aa32e5-d98c-4ed0-96c5-4d78b78727c5', 'airtel-75mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 75 MB, 1 day', 7500, 75, 24, '{}', true, true),
	('ae9277a0-239c-4651-9d9b-7ff4e0357ee5', 'airtel-8192mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 8 GB, 30 days', 300000, 8192, 720, '{}', true, true),
	('447ce0bc-38f0-41d9-9a3c-d0302a567c0a', 'airtel-airtime', 'airtime', 'airtel', 'Airtel', 'Airtel airtime', NULL, NULL, NULL, '{}', false, true),
	('c9878516-84f2-41fb-817f-a65aea2c93a3', 'dstv-compact', 'cable', 'dstv', 'DStv', 'DStv Compact', 1900000, NULL, 720, '{}', true, true),
	('5f1bf875-244d-4b7c-81fe-9a87e18f1e3c', 'dstv-confam', 'cable', 'dstv', 'DStv', 'DStv Confam', 1100000, NULL, 720, '{}', true, true),
	('34fae767-dbe4-4b73-bd1d-f96a2f29f509', 'dstv-padi', 'cable', 'dstv', 'DStv', 'DStv Padi', 440000, NULL, 720, '{}', true, true),
	('d13cc72b-fe8b-4f89-bb78-527a6d33b04c', 'dstv-premium', 'cable', 'dstv', 'DStv', 'DStv Premium', 4450000, NULL, 720, '{}', true, true),
	('b5bcc539-404a-462c-bec6-9b9d7c309c6d', 'dstv-yanga', 'cable', 'dstv', 'DStv', 'DStv Yanga', 600000, NULL, 720, '{}', true, true),
	('364cb5b2-3b39-459a-86da-0d5791aaddff', 'electricity-aba', 'electricity', 'aba', 'Aba Electric', 'Aba Electric', NULL, NULL, NULL, '{}', true, true),
	('e9763a01-e112-432e-8667-a5222697e737', 'electricity-abuja', 'electricity', 'abuja', 'Abuja Electricity (AEDC)', 'Abuja Electricity (AEDC)', NULL, NULL, NULL, '{}', true, true),
	('ec8eda03-4cd1-4dcc-ac55-f679426bcc74', 'electricity-benin', 'electricity', 'benin', 'Benin Electricity (BEDC)', 'Benin Electricity (BEDC)', NULL, NULL, NULL, '{}', true, true),
	('d217c8d7-248c-44ca-a74c-7ea660610470', 'electricity-eko', 'electricity', 'eko', 'Eko Electricity (EKEDC)', 'Eko Electricity (EKEDC)', NULL, NULL, NULL, '{}', true, true),
	('d6919cdf-9720-4f37-8bbe-01850a297c60', 'electricity-enugu', 'electricity', 'enugu', 'Enugu Electricity (EEDC)', 'Enugu Electricity (EEDC)', NULL, NULL, NULL, '{}', true, true),
	('f626d9f8-468e-4f69-9b4c-0b6100d89131', 'electricity-ibadan', 'electricity', 'ibadan', 'Ibadan Electricity (IBEDC)', 'Ibadan Electricity (IBEDC)', NULL, NULL, NULL, '{}', true, true),
	('ef987955-57f0-4931-b327-acb5d40e7579', 'electricity-ikeja', 'electricity', 'ikeja', 'Ikeja Electric (IKEDC)', 'Ikeja Electric (IKEDC)', NULL, NULL, NULL, '{}', true, true),
	('64dc0f7c-a10e-45e5-8f02-093738fbf867', 'electricity-jos', 'electricity', 'jos', 'Jos Electricity (JED)', 'Jos Electricity (JED)', NULL, NULL, NULL, '{}', true, true),
	('f16cac1d-ca69-4ea8-8f17-772f4b98234e', 'electricity-kaduna', 'electricity', 'kaduna', 'Kaduna Electric (KAEDCO)', 'Kaduna Electric (KAEDCO)', NULL, NULL, NULL, '{}', true, true),
	('1785556b-8fe9-412a-bbc8-0068d3f7c281', 'electricity-kano', 'electricity', 'kano', 'Kano Electricity (KEDCO)', 'Kano Electricity (KEDCO)', NULL, NULL, NULL, '{}', true, true),
	('4142f461-f4e5-4729-95b9-ca45c5ebca3c', 'electricity-port-harcourt', 'electricity', 'port-harcourt', 'Port Harcourt Electricity (PHED)', 'Port Harcourt Electricity (PHED)', NULL, NULL, NULL, '{}', true, true),
	('402771fc-41e1-47d7-995a-6ac244c95bb0', 'electricity-yola', 'electricity', 'yola', 'Yola Electricity (YEDC)', 'Yola Electricity (YEDC)', NULL, NULL, NULL, '{}', true, true),
	('e0e6518f-5920-4a48-8621-319cf631c869', 'gift-amazon-10000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('15e06243-17eb-40d4-ad32-ce6c823a2c0b', 'gift-amazon-100000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦100,000 gift card', 10000000, NULL, NULL, '{}', true, true),
	('4c3f25d5-519f-41dc-a1f3-6f95e8aec01c', 'gift-amazon-25000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦25,000 gift card', 2500000, NULL, NULL, '{}', true, true),
	('5c8aeb04-11ec-4898-b451-d2bc7e650636', 'gift-amazon-50000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true),
	('1e4043f1-053c-4ea5-a370-ae072770f96d', 'gift-apple-10000', 'giftcard', 'apple', 'Apple', 'Apple ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('09c3c5f1-34b5-4458-be39-2ea9204dd9d1', 'gift-apple-25000', 'giftcard', 'apple', 'Apple', 'Apple ₦25,000 gift card', 2500000, NULL, NULL, '{}', true, true),
	('b286040f-ffca-4756-9521-29c36d4f1e5b', 'gift-apple-5000', 'giftcard', 'apple', 'Apple', 'Apple ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('3b036592-ed64-4cea-8407-3bfbc0cfbb02', 'gift-apple-50000', 'giftcard', 'apple', 'Apple', 'Apple ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true),
	('99710d42-2595-407e-9788-1a685b0db2d3', 'gift-google-play-10000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('ac114163-b837-4080-98f4-dff346d25f87', 'gift-google-play-2000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦2,000 gift card', 200000, NULL, NULL, '{}', true, true),
	('aa687b27-da74-4509-bd8d-facb6b204195', 'gift-google-play-25000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦25,000 gift card', 2500000, NULL, NULL, '{}', true, true),
	('d9406326-bc87-46b8-b04e-d52de2e16071', 'gift-google-play-5000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('550c2077-7dd7-4c8e-9efc-c69a5cf4bec6', 'gift-jumia-1000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦1,000 gift card', 100000, NULL, NULL, '{}', true, true),
	('2084cc49-428e-43e5-9e39-d0b0c85ac85d', 'gift-jumia-10000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('d90e0ab3-55bc-4d39-bc6d-a2740b0e950b', 'gift-jumia-2000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦2,000 gift card', 200000, NULL, NULL, '{}', true, true),
	('ea642b68-a304-483c-8672-ce8ca717211e', 'gift-jumia-20000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true),
	('172e6d6b-405b-4dd2-bd8e-66c48f242e29', 'gift-jumia-5000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('0485d8fe-1743-4779-80a7-cb34a9a413cd', 'gift-jumia-50000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true),
	('db2a62d9-c648-420a-b17e-d402f45cee6e', 'gift-netflix-10000', 'giftcard', 'netflix', 'Netflix', 'Netflix ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('35ffd339-ddbb-4bfd-8598-cc658387d3f4', 'gift-netflix-20000', 'giftcard', 'netflix', 'Netflix', 'Netflix ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true),
	('5d3d21b6-b446-404d-bf95-3ab235aea06d', 'gift-netflix-5000', 'giftcard', 'netflix', 'Netflix', 'Netflix ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('b5c88352-9b3c-48f6-8e81-e0d8e7a40231', 'gift-playstation-15000', 'giftcard', 'playstation', 'PlayStation', 'PlayStation ₦15,000 gift card', 1500000, NULL, NULL, '{}', true, true),
	('d5f042fa-8d3e-4625-8610-63a394469f54', 'gift-playstation-30000', 'giftcard', 'playstation', 'PlayStation', 'PlayStation ₦30,000 gift card', 3000000, NULL, NULL, '{}', true, true),
	('437fbcbb-966e-4da6-814d-704baf547ab9', 'gift-playstation-75000', 'giftcard', 'playstation', 'PlayStation', 'PlayStation ₦75,000 gift card', 7500000, NULL, NULL, '{}', true, true),
	('87c5b4df-3748-4d98-8bb1-91821337f72c', 'gift-shoprite-10000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('5fcbc4b4-9179-461d-9835-8e813b2dd928', 'gift-shoprite-2000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦2,000 gift card', 200000, NULL, NULL, '{}', true, true),
	('bd578597-64ba-4158-873e-4222b8b441ec', 'gift-shoprite-20000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true),
	('6981e6cd-f6a5-469e-8f2e-58543f625b56', 'gift-shoprite-5000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('1b2697ab-a71f-4cfc-a0ab-25afbeeab3cc', 'gift-spotify-1500', 'giftcard', 'spotify', 'Spotify', 'Spotify ₦1,500 gift card', 150000, NULL, NULL, '{}', true, true),
	('0a4bdf6f-5684-4e56-8d9b-fed4d568c830', 'gift-spotify-4500', 'giftcard', 'spotify', 'Spotify', 'Spotify ₦4,500 gift card', 450000, NULL, NULL, '{}', true, true),
	('b6fdbfdf-82d3-4b65-b5c0-901444902c5e', 'gift-spotify-9000', 'giftcard', 'spotify', 'Spotify', 'Spotify ₦9,000 gift card', 900000, NULL, NULL, '{}', true, true),
	('94575459-b4c8-4697-a7c3-6500b77aeaec', 'gift-steam-10000', 'giftcard', 'steam', 'Steam', 'Steam ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('4133b50a-ccf6-4edc-be93-07b032f0dd44', 'gift-steam-20000', 'giftcard', 'steam', 'Steam', 'Steam ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true),
	('6448d69f-f963-4d1a-8113-0257afe4fc7f', 'gift-steam-50000', 'giftcard', 'steam', 'Steam', 'Steam ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true),
	('8b30de3d-e3f7-483c-9901-4d94a2942db9', 'glo-10240mb-720h', 'data', 'glo', 'Glo', 'Glo 10 GB, 30 days', 300000, 10240, 720, '{}', true, true),
	('58d93115-5b65-47e0-bd9b-9d38102ea12a', 'glo-1024mb-24h', 'data', 'glo', 'Glo', 'Glo 1 GB, 1 day', 35000, 1024, 24, '{}', true, true),
	('bb4c5c8b-c578-417f-b2c3-5425e6ba5ff0', 'glo-105mb-24h', 'data', 'glo', 'Glo', 'Glo 105 MB, 1 day', 10000, 105, 24, '{}', true, true),
	('97ccfb67-40fc-457d-b3b7-eae42856a69f', 'glo-109568mb-720h', 'data', 'glo', 'Glo', 'Glo 107 GB, 30 days', 2000000, 109568, 720, '{}', true, true),
	('ab4cbe04-b837-4479-8820-d7356e34a692', 'glo-1126mb-336h', 'data', 'glo', 'Glo', 'Glo 1.1 GB, 14 days', 75000, 1126, 336, '{}', true, true),
	('a1786e13-567e-4eba-9d6e-d1387b10da4b', 'glo-1536mb-168h', 'data', 'glo', 'Glo', 'Glo 1.5 GB, 7 days', 50000, 1536, 168, '{}', true, true),
	('3468c4fb-f0c4-4d3c-910b-7fe55e1c0e0e', 'glo-16384mb-720h', 'data', 'glo', 'Glo', 'Glo 16 GB, 30 days', 500000, 16384, 720, '{}', true, true),
	('9385072d-f7c2-43de-9bf6-789109b5fd1e', 'glo-1843mb-360h-social', 'data', 'glo', 'Glo', 'Glo 1.8 GB social, 15 days', 50000, 1843, 360, '{social}', true, true),
	('3bf36431-4fab-48b4-928b-d66f701bace5', 'glo-2048mb-24h', 'data', 'glo', 'Glo', 'Glo 2 GB, 1 day', 50000, 2048, 24, '{}', true, true),
	('e3098b57-4ade-4f21-81df-61ee79f1a366', 'glo-235mb-48h', 'data', 'glo', 'Glo', 'Glo 235 MB, 2 days', 20000, 235, 48, '{}', true, true),
	('e188472c-c333-4c70-8646-ad5250c4cb60', 'glo-2560mb-48h-weekend', 'data', 'glo', 'Glo', 'Glo 2.5 GB weekend, 2 days', 50000, 2560, 48, '{weekend}', true, true),
	('1f84c108-da62-4426-b843-24db85bdc4dd', 'glo-2662mb-720h', 'data', 'glo', 'Glo', 'Glo 2.6 GB, 30 days', 100000, 2662, 720, '{}', true, true),
	('49c8befa-eef3-4dc8-8458-f0c1c9fddecc', 'glo-28672mb-720h', 'data', 'glo', 'Glo', 'Glo 28 GB, 30 days', 800000, 28672, 720, '{}', true, true),
	('ec65990d-9d30-49bd-b0ce-fc56da52c3fb', 'glo-317440mb-1440h', 'data', 'glo', 'Glo', 'Glo 310 GB, 60 days', 5000000, 317440, 1440, '{}', true, true),
	('fabd4bb9-1d6c-43f9-bc5f-5c215886c186', 'glo-335mb-48h-social', 'data', 'glo', 'Glo', 'Glo 335 MB social, 2 days', 10000, 335, 48, '{social}', true, true),
	('baa51a68-ac9c-4fa5-8e53-915522fd60dc', 'glo-3584mb-168h', 'data', 'glo', 'Glo', 'Glo 3.5 GB, 7 days', 100000, 3584, 168, '{}', true, true),
	('52c1cf41-a956-4653-b537-459e31afffaa', 'glo-3584mb-48h', 'data', 'glo', 'Glo', 'Glo 3.5 GB, 2 days', 75000, 3584, 48, '{}', true, true),
	('6b6a2a7c-bc4e-4b9b-9d01-5e3881118b0d', 'glo-38912mb-720h', 'data', 'glo', 'Glo', 'Glo 38 GB, 30 days', 1000000, 38912, 720, '{}', true, true),
	('d32274c6-615c-4c51-8b1c-12691a3dd5fc', 'glo-45mb-24h', 'data', 'glo', 'Glo', 'Glo 45 MB, 1 day', 5000, 45, 24, '{}', true, true),
	('346be1c1-eab2-431d-a718-ccdff1e5a656', 'glo-486400mb-2160h', 'data', 'glo', 'Glo', 'Glo 475 GB, 90 days', 7500000, 486400, 2160, '{}', true, true),
	('43c8b7f9-fc2d-44c4-aee8-d079b34a6c24', 'glo-5120mb-720h', 'data', 'glo', 'Glo', 'Glo 5 GB, 30 days', 150000, 5120, 720, '{}', true, true),
	('6b954a94-607d-428f-b203-e93c5a84c432', 'glo-6144mb-168h', 'data', 'glo', 'Glo', 'Glo 6 GB, 7 days', 150000, 6144, 168, '{}', true, true),
	('51d327c1-cc46-4541-9c84-677865eb2fa0', 'glo-6349mb-720h', 'data', 'glo', 'Glo', 'Glo 6.2 GB, 30 days', 200000, 6349, 720, '{}', true, true),
	('8f85f3ff-9d21-4893-ac06-f141baeb7314', 'glo-750mb-6h-night', 'data', 'glo', 'Glo', 'Glo 750 MB night, 6 hours', 12000, 750, 6, '{night}', true, true),
	('004862d1-72e4-4fb3-8cc6-8884144b4168', 'glo-7680mb-720h', 'data', 'glo', 'Glo', 'Glo 7.5 GB, 30 days', 250000, 7680, 720, '{}', true, true),
	('94eba8b2-ce4e-4d24-bcd8-92d2c4216598', 'glo-8704mb-168h', 'data', 'glo', 'Glo', 'Glo 8.5 GB, 7 days', 200000, 8704, 168, '{}', true, true),
	('67054be9-1e04-4fbd-84b6-8f77d7ca0221', 'glo-airtime', 'airtime', 'glo', 'Glo', 'Glo airtime', NULL, NULL, NULL, '{}', false, true),
	('2c781c67-9f91-4028-9a7b-f9c55d6dd0a1', 'gotv-jinja', 'cable', 'gotv', 'GOtv', 'GOtv Jinja', 390000, NULL, 720, '{}', true, true),
	('2d4bcd9b-5463-4ed9-b103-f81e274e3855', 'gotv-jolli', 'cable', 'gotv', 'GOtv', 'GOtv Jolli', 580000, NULL, 720, '{}', true, true),
	('eb385e55-3b2e-4a7e-a45f-012915ed1afd', 'gotv-max', 'cable', 'gotv', 'GOtv', 'GOtv Max', 850000, NULL, 720, '{}', true, true),
	('aed01387-95a1-4960-b2fa-7097b4aafd27', 'gotv-smallie', 'cable', 'gotv', 'GOtv', 'GOtv Smallie', 190000, NULL, 720, '{}', true, true),
	('4bb98709-bd2e-4679-8c35-434355bff2e1', 'gotv-supa', 'cable', 'gotv', 'GOtv', 'GOtv Supa', 1140000, NULL, 720, '{}', true, true),
	('1c683f5b-1613-4549-adee-5dc71339d81b', 'mtn-10240mb-720h', 'data', 'mtn', 'MTN', 'MTN 10 GB, 30 days', 450000, 10240, 720, '{}', true, true),
	('acee0d57-e23d-4922-97fa-5016f6ded83b', 'mtn-1024mb-168h', 'data', 'mtn', 'MTN', 'MTN 1 GB, 7 days', 80000, 1024, 168, '{}', true, true),
	('12532f5c-1e1b-49b7-b0e2-f3c24cdded5f', 'mtn-1024mb-24h', 'data', 'mtn', 'MTN', 'MTN 1 GB, 1 day', 50000, 1024, 24, '{}', true, true),
	('89dd3aca-1f53-41c5-9c39-1917def00541', 'mtn-110mb-24h', 'data', 'mtn', 'MTN', 'MTN 110 MB, 1 day', 10000, 110, 24, '{}', true, true),
	('5853df5e-4543-4196-b914-bfd8ede25a86', 'mtn-11264mb-168h', 'data', 'mtn', 'MTN', 'MTN 11 GB, 7 days', 350000, 11264, 168, '{}', true, true),
	('95c446e0-73f4-4df7-9267-481745282b54', 'mtn-1229mb-720h-social', 'data', 'mtn', 'MTN', 'MTN 1.2 GB social, 30 days', 45000, 1229, 720, '{social}', true, true),
	('88a0eaba-a5d7-490d-81ca-2002bf917d9a', 'mtn-12800mb-720h', 'data', 'mtn', 'MTN', 'MTN 12.5 GB, 30 days', 550000, 12800, 720, '{}', true, true),
	('d2d00920-d6de-4e9e-b0a8-35dae4e13c0f', 'mtn-150mb-24h-social', 'data', 'mtn', 'MTN', 'MTN 150 MB social, 1 day', 5000, 150, 24, '{social}', true, true),
	('abcfa1b4-e53a-4fc5-ab9d-bf527385e9be', 'mtn-153600mb-1440h', 'data', 'mtn', 'MTN', 'MTN 150 GB, 60 days', 4000000, 153600, 1440, '{}', true, true),
	('7f35d7b9-3ba3-4b8b-a3e0-99f1f541502b', 'mtn-1536mb-168h', 'data', 'mtn', 'MTN', 'MTN 1.5 GB, 7 days', 100000, 1536, 168, '{}', true, true),
	('169e71e3-5163-48ee-8b30-732736f7e07f', 'mtn-1536mb-48h', 'data', 'mtn', 'MTN', 'MTN 1.5 GB, 2 days', 60000, 1536, 48, '{}', true, true),
	('b0082c83-974e-4a22-a076-4303260816b8', 'mtn-20480mb-720h', 'data', 'mtn', 'MTN', 'MTN 20 GB, 30 days', 750000, 20480, 720, '{}', true, true),
	('b2155dd0-113b-4c0d-994b-28dfaabdd237', 'mtn-2048mb-48h', 'data', 'mtn', 'MTN', 'MTN 2 GB, 2 days', 75000, 2048, 48, '{}', true, true),
	('513061e8-ee16-4b63-8e8f-8e44a9e14fff', 'mtn-2048mb-720h', 'data', 'mtn', 'MTN', 'MTN 2 GB, 30 days', 150000, 2048, 720, '{}', true, true),
	('0625f014-1fbb-4925-bbf1-9bb7c8cb030c', 'mtn-230mb-24h', 'data', 'mtn', 'MTN', 'MTN 230 MB, 1 day', 20000, 230, 24, '{}', true, true),
	('db6b7d0a-e91b-4e3b-bbb8-d65ceaaaf1a4', 'mtn-2765mb-720h', 'data', 'mtn', 'MTN', 'MTN 2.7 GB, 30 days', 200000, 2765, 720, '{}', true, true),
	('45e40688-f033-409e-bc47-0cadd2fa0c18', 'mtn-3277mb-48h', 'data', 'mtn', 'MTN', 'MTN 3.2 GB, 2 days', 100000, 3277, 48, '{}', true, true),
	('79023816-5899-417f-8930-50f0a052d175', 'mtn-3584mb-168h', 'data', 'mtn', 'MTN', 'MTN 3.5 GB, 7 days', 150000, 3584, 168, '{}', true, true),
	('3cd255f6-8ced-4e34-a360-0400bf20b122', 'mtn-3584mb-720h', 'data', 'mtn', 'MTN', 'MTN 3.5 GB, 30 days', 250000, 3584, 720, '{}', true, true),
	('a6f7d228-30fe-4326-8c54-af2675379692', 'mtn-36864mb-720h', 'data', 'mtn', 'MTN', 'MTN 36 GB, 30 days', 1100000, 36864, 720, '{}', true, true),
	('858a892a-e0d6-421b-baa1-f26401b7a887', 'mtn-470mb-168h-social', 'data', 'mtn', 'MTN', 'MTN 470 MB social, 7 days', 20000, 470, 168, '{social}', true, true),
	('559180d4-d661-4279-be38-7648433a5525', 'mtn-491520mb-2160h', 'data', 'mtn', 'MTN', 'MTN 480 GB, 90 days', 9000000, 491520, 2160, '{}', true, true),
	('db28c667-456f-47c6-826b-c589e855c1f9', 'mtn-500mb-168h', 'data', 'mtn', 'MTN', 'MTN 500 MB, 7 days', 50000, 500, 168, '{}', true, true),
	('037b0482-7c9b-46f5-81a7-c17e673d01c0', 'mtn-500mb-24h', 'data', 'mtn', 'MTN', 'MTN 500 MB, 1 day', 35000, 500, 24, '{}', true, true),
	('cb412362-9ab6-46e9-ad37-e472ef4bc635', 'mtn-500mb-6h-night', 'data', 'mtn', 'MTN', 'MTN 500 MB night, 6 hours', 7500, 500, 6, '{night}', true, true),
	('c010f70e-2c83-40b0-a655-c37b0356bce4', 'mtn-6144mb-168h', 'data', 'mtn', 'MTN', 'MTN 6 GB, 7 days', 250000, 6144, 168, '{}', true, true),
	('aca39bc9-1a12-472a-a393-e45bb9f24630', 'mtn-7168mb-720h', 'data', 'mtn', 'MTN', 'MTN 7 GB, 30 days', 350000, 7168, 720, '{}', true, true),
	('ad6332fb-a2b1-4d09-a183-f66d05e2ff21', 'mtn-75mb-24h', 'data', 'mtn', 'MTN', 'MTN 75 MB, 1 day', 7500, 75, 24, '{}', true, true),
	('d50dc097-9ad3-484a-b099-fcab2898e556', 'mtn-76800mb-720h', 'data', 'mtn', 'MTN', 'MTN 75 GB, 30 days', 1800000, 76800, 720, '{}', true, true),
	('943e0c58-a4e0-45bb-8dd7-5c099b6cafd1', 'mtn-92160mb-1440h', 'data', 'mtn', 'MTN', 'MTN 90 GB, 60 days', 2500000, 92160, 1440, '{}', true, true),
	('09e1c2f6-7c34-40e7-b0e4-2fb1da6d52e5', 'mtn-airtime', 'airtime', 'mtn', 'MTN', 'MTN airtime', NULL, NULL, NULL, '{}', false, true),
	('c78f5c79-b94c-48a7-be37-25ea2378d968', 'startimes-basic', 'cable', 'startimes', 'Startimes', 'Startimes Basic', 400000, NULL, 720, '{}', true, true),
	('f14cd35e-e928-4100-ad52-ed7784a3f8a9', 'startimes-classic', 'cable', 'startimes', 'Startimes', 'Startimes Classic', 600000, NULL, 720, '{}', true, true),
	('6fd7efcc-2bd5-4846-8321-699362f86d2d', 'startimes-nova', 'cable', 'startimes', 'Startimes', 'Startimes Nova', 210000, NULL, 720, '{}', true, true),
	('13eb5a16-45bf-4e27-812e-453a8aeef2f4', 'startimes-super', 'cable', 'startimes', 'Startimes', 'Startimes Super', 950000, NULL, 720, '{}', true, true);
INSERT INTO public.rate_windows VALUES
	('user:62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', '2027-03-11 09:01:00+00', 40),
	('console:01a2ea1d-efcd-7659-8914-50831006f72f', '2027-03-11 09:01:00+00', 10),
	('tickets:62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', '2027-03-12 00:00:00+00', 3),
	('console-sign-in:127.0.0.1', '2027-03-11 09:01:00+00', 2),
	('password-tries:sign_up:+2348031000004', '2027-03-11 09:15:00+00', 1),
	('sms-codes:sign_up:+2348031000004', '2027-03-11 10:00:00+00', 1),
	('user:7fec5d00-a0ff-4cd8-9d84-e97ecf52fe91', '2027-03-11 09:01:00+00', 40),
	('password-tries:sign_up:+2348031000005', '2027-03-11 09:15:00+00', 1),
	('sms-codes:sign_up:+2348031000005', '2027-03-11 10:00:00+00', 1),
	('user:0b7db861-46bd-47be-be6c-b96fcc3bacc6', '2027-03-11 09:01:00+00', 40),
	('sms-codes:recovery:+2348031000005', '2027-03-11 10:00:00+00', 1),
	('resets:0b7db861-46bd-47be-be6c-b96fcc3bacc6', '2027-03-11 09:15:00+00', 1),
	('password-tries:sign_up:+2348031000006', '2027-03-11 09:15:00+00', 1),
	('sms-codes:sign_up:+2348031000006', '2027-03-11 10:00:00+00', 1);
INSERT INTO public.reconciled_days VALUES
	('biller', '2027-03-07'),
	('bank', '2027-03-07'),
	('issuer', '2027-03-07'),
	('biller', '2027-03-08'),
	('bank', '2027-03-08'),
	('issuer', '2027-03-08'),
	('biller', '2027-03-09'),
	('issuer', '2027-03-09'),
	('bank', '2027-03-09'),
	('biller', '2027-03-10'),
	('bank', '2027-03-10'),
	('issuer', '2027-03-10');
INSERT INTO public.secret_keys VALUES
	('0c551a41');
INSERT INTO public.sms_challenges VALUES
	('36ccfc88-7bae-40be-ac00-71c61c799ca2', '+2348031000006', 'sign_up', 'eQompJOQfGpCSEbnypDj9HowLFREhFdxJIjq3RObeJ4', '0c551a41.H3vxclyQ8ybLECaNN4pxGorzR9uWZulltLsqOZO3ZzOeTwngAgLgn7QBK5BkA1BIOpHzNaJfxniNF3R04NsZ8ktWYcCvmV1_rOGtFdVTvRLVBR-zeyAECfoIR86vPQqP1kfagnVksyzQ_UbuR5ZxR5iB2gw_kK3finVJn3ttaqU926sOep4dTZ8mWdnbhzudukDfc9eF5QF3oCgGAHKEtf2Ra8sPFdtnf0Ou6RA5JyIHgaBaaBi82Q2KfQDTYP4Gv5y6DAHK20hDcDnn7NQivFea2HfGhfkHaVCQGsGNd0jbbtVExRjdvFs24WfrxOQFzvl7bXp4wr087V68V0y3J1sAUHHy8r7qXaQQV9q9h58fMmWTYO55G9hEUy2wf6UXFKGHEmdcFJelxOke6ytPDA', 0, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00');
INSERT INTO public.statement_lines VALUES
	('biller', '01a2ea1d-eac6-7232-9f3f-f29e7300e025', '2027-03-11'),
	('biller', '01a2ea1d-eb34-75db-a475-579d4b64930b', '2027-03-11'),
	('biller', '01a2ea1d-eb6e-7552-8a8e-bb45accce4eb', '2027-03-11'),
	('biller', '01a2ea1d-eba6-7629-a78e-f4481ded1dfd', '2027-03-11'),
	('biller', '01a2ea1d-ebcb-708b-b1ac-71260260fee8', '2027-03-11'),
	('biller', '01a2ea1d-ebee-77fb-b009-1e1b0db47f73', '2027-03-11'),
	('biller', '01a2ea1d-ec3b-704a-b032-f126caec44a2', '2027-03-11'),
	('biller', '01a2ea1d-ec7b-7113-9f81-402cc5d5894b', '2027-03-11'),
	('biller', 'T7b-9P32ywfge9S_bxuaCn', '2027-03-11'),
	('biller', 'icZyfd00OimniJzu5eJh2c', '2027-03-11'),
	('bank', '175ecd19-3cc2-45e9-8525-524162fe5771', '2027-03-11'),
	('bank', '01a2ea1d-eaf8-7440-a10e-6edc9845b3fa', '2027-03-11'),
	('bank', '8a1f9d52-d8c8-477e-9a97-1b4e224fc9d9', '2027-03-11'),
	('bank', 'dfa77438-c315-443c-994b-feac4c5f03c4', '2027-03-11'),
	('issuer', '01a2ea1d-ecad-711d-82d9-938338931c40', '2027-03-11'),
	('issuer', '01a2ea1d-ece8-7470-aa39-e684e63c2f78', '2027-03-11'),
	('issuer', 'M2ItmnxMJ-SKv6jcZPagFp', '2027-03-11'),
	('issuer', 'Z4Tf7UxeazhqGASUFyTDYB', '2027-03-11'),
	('issuer', '01a2ea1d-ed78-7336-bfeb-e21ce8dfa9b8', '2027-03-11'),
	('issuer', '01a2ea1d-edb9-72b8-b3b5-42833a969f87', '2027-03-11'),
	('issuer', 'jIseHeO5ZhR409BWpE8KQ3', '2027-03-11'),
	('issuer', '01a2ea1d-ee4f-71dc-bbfa-af8424d52524', '2027-03-11'),
	('issuer', 'KYEoKXwIWFZdoOLMjARnyR', '2027-03-11');
INSERT INTO public.swap_receipts VALUES
	('SBX-8aaf3a68-7f41-4f97-9182-07057f3c9b9b', '01a2ea1d-eee6-70cb-8eae-af421b85405c', 100000, '2027-03-10 08:00:00+00'),
	('SBX-d9f81afb-9d34-4fe7-97b5-a144201389bc', NULL, 100000, '2027-03-10 08:00:00+00');
INSERT INTO public.swaps VALUES
	('01a2ea1d-eee6-70cb-8eae-af421b85405c', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'b6ee883f-67d5-4917-9344-165cf0999ebe', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 100000, 'paid', NULL, '01a2ea1d-eef3-7206-8080-77643c6f7234', NULL, '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00'),
	('01a2ea1d-ef09-7237-a4b7-a8cf4ebe0125', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'e77bfa27-f381-40a2-80d5-56f9fd72a75a', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 0, 'rejected', 'You cancelled it.', NULL, NULL, '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00'),
	('01a2ea1d-ef18-755c-9196-5b2c110e552c', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'fceb9536-a7c9-4b14-8243-2e617cd85503', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 0, 'submitted', NULL, NULL, '2027-03-11 09:01:00+00', '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00'),
	('01a2ea1d-ef61-763d-b4fd-17249da74e9e', '5d67075d-0172-4fcb-a6a8-9118132a5d0e', '3c93e6d4-35d7-4b2e-b4ca-a7e1f2357984', 'mtn', 100000, 8000, 80000, '+2348031000003', '+2348030000000', 500000, 0, 'verifying', NULL, NULL, '2027-03-11 09:01:00+00', '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00');
INSERT INTO public.ticket_messages OVERRIDING SYSTEM VALUE VALUES
	('01a2ea1d-f020-775d-9741-37c881e6b58a', '01a2ea1d-f01f-7463-8b15-b3ba7b03f9e9', 1, 'd3606942-e659-417c-ab20-695e930a691f', 'user', NULL, 'Please help.', '2027-03-11 09:00:00+00'),
	('01a2ea1d-f02c-775c-97ad-c874b0dc9ace', '01a2ea1d-f02c-775c-97ad-c7922c3ebc8a', 2, '6cd5ed31-5346-4a7b-bb1c-e2b533dc359e', 'user', NULL, 'Please help.', '2027-03-11 09:00:00+00'),
	('01a2ea1d-f05e-76e0-97c1-e37f4505d9d4', '01a2ea1d-f02c-775c-97ad-c7922c3ebc8a', 3, '01a2ea1d-f03a-77d2-9897-71acec85916c', 'agent', '01a2ea1d-efcd-7659-8914-50831006f72f', 'We are asking the network.', '2027-03-11 09:00:00+00'),
	('01a2ea1d-f06a-771c-a786-639c03126cd2', '01a2ea1d-f068-7440-9619-b814950389fe', 4, '6a71e904-a78d-4a85-959f-d30e8a9b6f25', 'user', NULL, 'Please help.', '2027-03-11 09:00:00+00');
INSERT INTO public.tickets VALUES
	('01a2ea1d-f01f-7463-8b15-b3ba7b03f9e9', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'd3606942-e659-417c-ab20-695e930a691f', 'Still open', 'open', '01a2ea1d-ec7b-7113-9f81-402cc5d5894b', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00'),
	('01a2ea1d-f02c-775c-97ad-c7922c3ebc8a', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', '6cd5ed31-5346-4a7b-bb1c-e2b533dc359e', 'Answered', 'answered', '01a2ea1d-ec7b-7113-9f81-402cc5d5894b', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00'),
	('01a2ea1d-f068-7440-9619-b814950389fe', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', '6a71e904-a78d-4a85-959f-d30e8a9b6f25', 'Resolved', 'closed', '01a2ea1d-ec7b-7113-9f81-402cc5d5894b', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00');
INSERT INTO public.top_up_lists VALUES
	('01a2ea1d-eeb5-72ee-8ed4-b49cc400c434', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 'Family', '[{"type": "airtime", "phone": "+2348031000001", "network": "mtn", "amountKobo": 100000}]');
INSERT INTO public.top_up_numbers VALUES
	('62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', '+2348051234567', 'Mum', 'glo', NULL);
INSERT INTO public.transactions VALUES
	('01a2ea1d-eaa4-729c-8bfc-b381d75c2d24', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 50000000, 0, 50000000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, 'd9da3712-15f7-4737-b773-cdcb5cb5f831', 'credit', 'in', 'successful', '{"name": "ADAEZE AMINA OKAFOR", "bankName": "Sandbox Bank"}', '{"sessionId": "175ecd19-3cc2-45e9-8525-524162fe5771"}', '175ecd19-3cc2-45e9-8525-524162fe5771', NULL, NULL),
	('01a2ea1d-eac6-7232-9f3f-f29e7300e025', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 100000, 0, 49900000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '9c1e5a25-070f-4815-8225-495e5efd5513', 'airtime', 'out', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{}', 'SBX-01a2ea1d-eac6-7232-9f3f-f29e7300e025', '0iswCpfDlgQEjkPX4JGyil', NULL),
	('01a2ea1d-eaf8-7440-a10e-6edc9845b3fa', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 100000, 1000, 49799000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '8406a807-8cc3-4bf7-96a9-191f4d340262', 'transfer', 'out', 'successful', '{"name": "FOLASADE EFE DANJUMA", "bankCode": "000013", "bankName": "Guaranty Trust Bank", "accountNumber": "0123456789"}', '{"lookupRef": "NE-000013-0123456789", "narration": "Ọjà"}', 'SBX-01a2ea1d-eaf8-7440-a10e-6edc9845b3fa', '0hcEizkNuwH_wJveVGGa-e', NULL),
	('01a2ea1d-eb34-75db-a475-579d4b64930b', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 190000, 0, 49609000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '0517e947-5af0-4044-9442-e47c12a9913d', 'cable', 'out', 'successful', '{"name": "HAUWA UCHE DANJUMA", "provider": "gotv", "providerName": "GOtv", "smartcardNumber": "7012345678"}', '{"productId": "aed01387-95a1-4960-b2fa-7097b4aafd27", "productCode": "gotv-smallie", "productName": "GOtv Smallie"}', 'SBX-01a2ea1d-eb34-75db-a475-579d4b64930b', '4Y0sZbW3bCGos-LVD84ou1', NULL),
	('01a2ea1d-eb6e-7552-8a8e-bb45accce4eb', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 45000, 0, 49564000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '7f054d22-2a44-48aa-961c-ad24a19c51f8', 'data', 'out', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"productId": "95c446e0-73f4-4df7-9267-481745282b54", "allowanceMb": 1229, "productCode": "mtn-1229mb-720h-social", "productName": "MTN 1.2 GB social, 30 days", "validityHours": 720}', 'SBX-01a2ea1d-eb6e-7552-8a8e-bb45accce4eb', 'oEKMkaBcNvRCUl0oJ3-gCj', NULL),
	('01a2ea1d-eba6-7629-a78e-f4481ded1dfd', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 100000, 0, 49464000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '3ae553d0-a1fb-4148-978b-42ad7e82b7ad', 'giftcard', 'out', 'successful', '{"name": "Jumia", "provider": "jumia", "providerName": "Jumia"}', '{"productId": "550c2077-7dd7-4c8e-9efc-c69a5cf4bec6", "productCode": "gift-jumia-1000", "productName": "Jumia ₦1,000 gift card"}', 'SBX-01a2ea1d-eba6-7629-a78e-f4481ded1dfd', '3nyHiHPWKESc2vyrAULrQq', '0c551a41.EtR5s0UMgSyAgKS-aCc_BeDE64w74Dv3UVmkiNs-xMOrQiXTqRnnc49bP5rCiGfv-sdcES1OSPbUctE34ZuO7oQ7GAMHmr2GrL60piQapr_f7E4QIw'),
	('01a2ea1d-ebcb-708b-b1ac-71260260fee8', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 100000, 0, 49364000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '98250f19-269a-45f2-a3e4-40cd29fd3afe', 'electricity', 'out', 'successful', '{"name": "HAUWA IFEOMA BALOGUN", "provider": "ikeja", "meterType": "prepaid", "meterNumber": "04123456789", "providerName": "Ikeja Electric (IKEDC)"}', '{"units": "16.6 kWh"}', 'SBX-01a2ea1d-ebcb-708b-b1ac-71260260fee8', 'pI1eJfkuRks--Pi7P6jA7U', '0c551a41.fRQvdhMo4vlY7ji4oAQOGPEZi1j7mIluhHVqcokMKPWiPQGj-thBljjdyU4aWwBFc3kyeDmAW1y4Q7Y3'),
	('01a2ea1d-ec01-76bf-a7b1-91dda8680b19', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 100000, 0, 49364000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '01a2ea1d-ebee-77fb-b009-1e1b0db47f73', '50a8da16-195d-421f-9c8a-990b57042fdd', 'reversal', 'in', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"refundOf": "airtime", "failureCode": "declined", "failureReason": "The provider declined it."}', NULL, NULL, NULL),
	('01a2ea1d-ebee-77fb-b009-1e1b0db47f73', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 100000, 0, 49264000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, 'ebf357ac-c38f-415a-9d88-bc19acf6db74', 'airtime', 'out', 'reversed', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"reversalId": "01a2ea1d-ec01-76bf-a7b1-91dda8680b19", "failureCode": "declined", "failureReason": "The provider declined it."}', 'SBX-01a2ea1d-ebee-77fb-b009-1e1b0db47f73', '0iswCpfDlgQEjkPX4JGyil', NULL),
	('01a2ea1d-ec54-75c6-bf43-e314b54b2c38', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 100000, 0, 49364000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '01a2ea1d-ec3b-704a-b032-f126caec44a2', '09a2dd4f-a356-4bb4-995b-d2e2896c3790', 'reversal', 'in', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"refundOf": "airtime", "failureCode": "float_exhausted", "failureReason": "We could not complete it. The fault is ours."}', NULL, NULL, NULL),
	('01a2ea1d-ec3b-704a-b032-f126caec44a2', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 100000, 0, 49264000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '2dbafcd1-4b41-45e7-8382-ed212f59fae5', 'airtime', 'out', 'reversed', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"reversalId": "01a2ea1d-ec54-75c6-bf43-e314b54b2c38", "failureCode": "float_exhausted", "failureReason": "We could not complete it. The fault is ours."}', 'SBX-01a2ea1d-ec3b-704a-b032-f126caec44a2', '0iswCpfDlgQEjkPX4JGyil', NULL),
	('01a2ea1d-ec7b-7113-9f81-402cc5d5894b', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 100000, 0, 49264000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '11f4749f-580c-4022-8215-c58837bec334', 'airtime', 'out', 'pending', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{}', NULL, '0iswCpfDlgQEjkPX4JGyil', NULL),
	('01a2ea1d-ecad-711d-82d9-938338931c40', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 500000, 100000, 48664000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '26b47550-551e-4088-a434-b3d0875d2b12', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2ea1d-ecad-711d-82d9-8c4a68164b10", "cardName": "Virtual card", "cardLast4": "9890", "cardColour": "indigo"}', 'SBX-01a2ea1d-ecad-711d-82d9-938338931c40', 'dlUcEcg9VbrSmu57fIhD2C', NULL),
	('01a2ea1d-ece8-7470-aa39-e684e63c2f78', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 100000, 0, 48564000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '5751d1e4-f9db-4311-b438-40561ccb07ca', 'card_fund', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2ea1d-ecad-711d-82d9-8c4a68164b10", "cardName": "Virtual card", "cardLast4": "9890", "cardColour": "indigo"}', 'SBX-01a2ea1d-ece8-7470-aa39-e684e63c2f78', 'sXedn0ii5ZA4ahb7n3bEZ1', NULL),
	('01a2ea1d-ed27-7610-bf85-5bb7facd46ad', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 100000, 0, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '26230058-2b72-47e2-a458-9b2b90be685b', 'card_spend', 'out', 'successful', '{"name": "Films"}', '{"cardId": "01a2ea1d-ecad-711d-82d9-8c4a68164b10", "cardName": "Virtual card", "cardLast4": "9890", "cardColour": "indigo"}', 'CLR-dcabcd3f-1283-44a8-a4ca-390725915951', NULL, NULL),
	('01a2ea1d-ed3e-7213-981b-6a739b05eadf', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 10000, 0, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '48a9debe-1c91-4f01-b1fa-a61a556e10bc', 'card_refund', 'in', 'successful', '{"name": "Films"}', '{"cardId": "01a2ea1d-ecad-711d-82d9-8c4a68164b10", "cardName": "Virtual card", "cardLast4": "9890", "cardColour": "indigo"}', 'CLR-1ae338f0-0926-41ea-8ae9-bf0bab965bda', NULL, NULL),
	('01a2ea1d-ed6c-75b4-808a-061b96eea859', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 20000, 0, 48584000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '5be5b5b7-81be-42be-8181-5477d12dfffa', 'credit', 'in', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2ea1d-ecad-711d-82d9-8c4a68164b10", "cardName": "Virtual card", "cardLast4": "9890", "cardColour": "indigo"}', NULL, 'withdrawal/01a2ea1d-ecad-711d-82d9-8c4a68164b10/20000', NULL),
	('01a2ea1d-ed78-7336-bfeb-e21ce8dfa9b8', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 100000, 100000, 48384000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '5a6791ac-d533-4243-9332-6d9ceef3e88d', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2ea1d-ed78-7336-bfeb-dd72c6e73c3a", "cardName": "Virtual card", "cardLast4": "5043", "cardColour": "indigo"}', 'SBX-01a2ea1d-ed78-7336-bfeb-e21ce8dfa9b8', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('01a2ea1d-edb9-72b8-b3b5-42833a969f87', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 100000, 100000, 48184000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, 'a87bdc06-fe87-4c40-a243-0bc9214bd0cd', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2ea1d-edb9-72b8-b3b5-3d326e3aa881", "cardName": "Virtual card", "cardLast4": "8640", "cardColour": "indigo"}', 'SBX-01a2ea1d-edb9-72b8-b3b5-42833a969f87', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('01a2ea1d-ee4f-71dc-bbfa-af8424d52524', 'a2e2171f-5691-4e50-ac55-6ac90bc028f3', 100000, 100000, 100000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, 'a37d3248-058b-453f-a77a-319a7bdc7a71', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2ea1d-ee4f-71dc-bbfa-a80a62c920cf", "cardName": "Virtual card", "cardLast4": "2638", "cardColour": "indigo"}', 'SBX-01a2ea1d-ee4f-71dc-bbfa-af8424d52524', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('01a2ea1d-eef3-7206-8080-77643c6f7234', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 80000, 0, 48464000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '728e388c-7498-4e7a-8ac4-3abcb651c715', 'swap', 'in', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn"}', '{"swapId": "01a2ea1d-eee6-70cb-8eae-af421b85405c", "airtimeKobo": 100000, "rateBasisPoints": 8000}', NULL, NULL, NULL),
	('01a2ea1d-edf6-7340-aaae-e02791b8cfa6', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 100000, 0, 48284000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, 'fa246470-21a4-474c-a2be-a9d8df8fad8d', 'credit', 'in', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2ea1d-edb9-72b8-b3b5-3d326e3aa881", "cardName": "Virtual card", "cardLast4": "8640", "cardColour": "indigo"}', NULL, NULL, NULL),
	('01a2ea1d-ee3d-719b-ab6c-85ef084883f4', 'a2e2171f-5691-4e50-ac55-6ac90bc028f3', 300000, 0, 300000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '84ece72e-abe8-449b-84ff-4fdfe5ba2ae0', 'credit', 'in', 'successful', '{"name": "ADAEZE AMINA BALOGUN", "bankName": "Sandbox Bank"}', '{"sessionId": "8a1f9d52-d8c8-477e-9a97-1b4e224fc9d9"}', '8a1f9d52-d8c8-477e-9a97-1b4e224fc9d9', NULL, NULL),
	('01a2ea1d-ee80-7617-b9f5-25cb3f3d2c59', 'a2e2171f-5691-4e50-ac55-6ac90bc028f3', 150000, 0, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, 'a5b8c144-1bad-415e-b4c2-d8b25d3fbe4c', 'card_spend', 'out', 'successful', '{"name": "Taxi"}', '{"cardId": "01a2ea1d-ee4f-71dc-bbfa-a80a62c920cf", "cardName": "Virtual card", "cardLast4": "2638", "cardColour": "indigo"}', 'CLR-0c2d7a9c-2b65-4319-843b-6e4fe980fc97', NULL, NULL),
	('01a2ea1d-f186-7691-929e-985b23b08432', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 100000, 0, 48564000, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', NULL, NULL, '30cb2420-e2df-41ab-a70c-bff1d2851321', 'credit', 'in', 'successful', '{"name": "ADAEZE AMINA OKAFOR", "bankName": "Sandbox Bank"}', '{"sessionId": "0237805b-8098-4975-bf77-53a585f23bab"}', '0237805b-8098-4975-bf77-53a585f23bab', NULL, NULL),
	('01a2ea1d-eed0-72f4-b8a2-dd57f7b756d9', '62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 100000, 0, 48384000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, 'c00d57b9-2a90-4e5e-b34a-7c700bdc89cd', 'credit', 'in', 'successful', '{"name": "Money Transfer support"}', '{}', NULL, NULL, NULL),
	('01a2ea1d-f106-75fd-ade3-f6710d4499d3', '7fec5d00-a0ff-4cd8-9d84-e97ecf52fe91', 100000, 0, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', NULL, NULL, '5cedb663-2852-4cde-8c3c-4a5235a9bde6', 'credit', 'in', 'successful', '{"name": "FOLASADE KEHINDE EKPO", "bankName": "Sandbox Bank"}', '{"sessionId": "7c569964-4b74-4df7-861e-7170abb47924"}', '7c569964-4b74-4df7-861e-7170abb47924', NULL, NULL);
INSERT INTO public.users VALUES
	('62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', '+2348031000001', 'ada1@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-10 08:00:00+00'),
	('a2e2171f-5691-4e50-ac55-6ac90bc028f3', '+2348031000002', 'ada2@example.com', 'Adaọma', 'Okafor', 'locked', '2027-03-10 08:00:00+00'),
	('5d67075d-0172-4fcb-a6a8-9118132a5d0e', '+2348031000003', 'ada3@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-10 08:00:00+00'),
	('7fec5d00-a0ff-4cd8-9d84-e97ecf52fe91', '+2348031000004', 'ada4@example.com', 'Adaọma', 'Okafor', 'closed', '2027-03-11 09:00:00+00'),
	('0b7db861-46bd-47be-be6c-b96fcc3bacc6', '+2348031000005', 'ada5@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-11 09:00:00+00');
INSERT INTO public.wallets VALUES
	('a2e2171f-5691-4e50-ac55-6ac90bc028f3', 100000, 4, '2027-03-10', 100000, false, 'Adaọma Okafor', '9739372014', 'Sandbox Bank'),
	('5d67075d-0172-4fcb-a6a8-9118132a5d0e', 0, 0, NULL, 0, false, 'Adaọma Okafor', '9060963903', 'Sandbox Bank'),
	('7fec5d00-a0ff-4cd8-9d84-e97ecf52fe91', 0, 2, NULL, 0, true, 'Adaọma Okafor', '9214607032', 'Sandbox Bank'),
	('0b7db861-46bd-47be-be6c-b96fcc3bacc6', 0, 0, NULL, 0, false, 'Adaọma Okafor', '9569778338', 'Sandbox Bank'),
	('62a8e2c9-13d9-4ff0-bffd-f08afc19fe04', 48564000, 29, '2027-03-10', 1535000, false, 'Adaọma Okafor', '9989303033', 'Sandbox Bank');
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
ALTER TABLE ONLY public.card_authorisations
    ADD CONSTRAINT card_authorisations_pkey PRIMARY KEY (id, card_id);
ALTER TABLE ONLY public.card_balances
    ADD CONSTRAINT card_balances_pkey PRIMARY KEY (card_id);
ALTER TABLE ONLY public.card_billings
    ADD CONSTRAINT card_billings_pkey PRIMARY KEY (card_id, merchant_key);
ALTER TABLE ONLY public.card_clearings
    ADD CONSTRAINT card_clearings_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.card_spending
    ADD CONSTRAINT card_spending_pkey PRIMARY KEY (card_id, month, merchant_key);
ALTER TABLE ONLY public.cards
    ADD CONSTRAINT cards_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.chores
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
    ADD CONSTRAINT flags_kind_subject_key UNIQUE (kind, subject);
ALTER TABLE ONLY public.flags
    ADD CONSTRAINT flags_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.inbound_credits
    ADD CONSTRAINT inbound_credits_pkey PRIMARY KEY (partner_ref);
ALTER TABLE ONLY public.inbound_credits
    ADD CONSTRAINT inbound_credits_session_id_key UNIQUE (session_id);
ALTER TABLE ONLY public.inboxes
    ADD CONSTRAINT inboxes_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.notices
    ADD CONSTRAINT notices_pkey PRIMARY KEY (partner, id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_pkey PRIMARY KEY (transaction_id);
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
ALTER TABLE ONLY public.swap_receipts
    ADD CONSTRAINT swap_receipts_pkey PRIMARY KEY (receipt_id);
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
ALTER TABLE ONLY public.transactions
    ADD CONSTRAINT transactions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.transactions
    ADD CONSTRAINT transactions_reference_user_id_key UNIQUE (reference, user_id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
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
CREATE INDEX card_balances_user ON public.card_balances USING btree (user_id);
CREATE INDEX card_billings_to_check ON public.card_billings USING btree (check_at) WHERE (check_at IS NOT NULL);
CREATE INDEX card_holds ON public.card_authorisations USING btree (card_id, created_at) WHERE (held_kobo > 0);
CREATE INDEX card_holds_by_age ON public.card_authorisations USING btree (created_at) WHERE (held_kobo > 0);
CREATE INDEX cards_closing ON public.cards USING btree (id) WHERE closing;
CREATE INDEX cards_user ON public.cards USING btree (user_id);
CREATE INDEX devices_user ON public.devices USING btree (user_id);
CREATE INDEX flags_open ON public.flags USING btree (created_at, id) WHERE (resolved_at IS NULL);
CREATE INDEX inbound_credits_by_day ON public.inbound_credits USING brin (created_at);
CREATE INDEX notices_by_day ON public.notices USING brin (received_at);
CREATE INDEX notices_by_digest ON public.notices USING btree (digest);
CREATE INDEX orders_due ON public.orders USING btree (lane, due_at);
CREATE INDEX pin_resets_due ON public.pin_resets USING btree (effective_at);
CREATE INDEX products_on_sale ON public.products USING btree (category, provider) WHERE active;
CREATE INDEX swaps_due ON public.swaps USING btree (due_at) WHERE (due_at IS NOT NULL);
CREATE INDEX swaps_history ON public.swaps USING btree (user_id, created_at, id);
CREATE UNIQUE INDEX swaps_one_open ON public.swaps USING btree (user_id) WHERE (due_at IS NOT NULL);
CREATE INDEX swaps_open_by_sender ON public.swaps USING btree (sender_phone) WHERE (due_at IS NOT NULL);
CREATE INDEX tickets_queue ON public.tickets USING btree (status, id);
CREATE INDEX transactions_by_day ON public.transactions USING brin (created_at);
CREATE INDEX transactions_by_type ON public.transactions USING btree (user_id, type, created_at, id);
CREATE INDEX transactions_failed ON public.transactions USING btree (user_id, created_at, id) WHERE (status = ANY (ARRAY['failed'::text, 'reversed'::text]));
CREATE INDEX transactions_history ON public.transactions USING btree (user_id, created_at, id);
CREATE UNIQUE INDEX transactions_one_reversal ON public.transactions USING btree (parent_id) WHERE (parent_id IS NOT NULL);
CREATE INDEX transactions_pending ON public.transactions USING btree (user_id, created_at, id) WHERE (status = 'pending'::text);
CREATE INDEX users_closed_phone ON public.users USING btree (phone) WHERE (status = 'closed'::text);
CREATE UNIQUE INDEX users_open_phone ON public.users USING btree (phone) WHERE (status <> 'closed'::text);
CREATE TRIGGER audit_log_append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.audit_log FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_rewriting_audit_log();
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
ALTER TABLE ONLY public.swap_receipts
    ADD CONSTRAINT swap_receipts_swap_id_fkey FOREIGN KEY (swap_id) REFERENCES public.swaps(id);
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
