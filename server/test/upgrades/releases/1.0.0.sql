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
	('01a2ea0f-ec56-7535-ac9a-580363557d46', '01a2ea0f-ebec-721f-b891-8454b32581a4', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00');
INSERT INTO public.agent_sign_in_tries VALUES
	('agent1@example.com', 1, '2027-03-11 09:15:00+00');
INSERT INTO public.agents VALUES
	('01a2ea0f-ebec-721f-b891-8454b32581a4', 'agent1@example.com', 'Ngozi', 'b8ca0271$argon2id$v=19$m=19456,t=2,p=1$Q78HENCIz/qNetG00Zg9OA$DzdAUj2jIOuxAJq/wi85JNJVJOB2gWOdj2VtkMJyHJ8', NULL, '2027-03-11 09:00:00+00');
INSERT INTO public.alert_deliveries VALUES
	('01a2ea0f-ee56-7551-bfa5-afe43e676b4a', '2027-03-11 09:00:02+00', 1, 'sms', 'no_token', 'NGN1,000 from "BABATUNDE IFEOMA DANJUMA" is in your wallet. Bal NGN485,640. Ref 62c20c86-91ef-42c2-a9c6-bee5293049e1');
INSERT INTO public.alerts VALUES
	('01a2ea0f-e47f-731a-b29a-9611bed57ba9', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 1, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea0f-e475-70e7-845c-6efbef0369ad', false, 'successful', 'money_in', 'Money in', '₦500,000 from “BABATUNDE IFEOMA DANJUMA” is in your wallet. Balance ₦500,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e4b2-7224-8254-1b34459110a2', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 2, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea0f-e49c-7648-8da4-bedeea99e158', false, 'successful', 'money_out', 'Airtime sent', '₦1,000 MTN airtime to 0803 100 0001 was delivered. Balance ₦499,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e4ff-7244-bf24-bfc64f6b595c', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 3, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea0f-e4ec-7666-ab91-7f8d6845cfef', false, 'successful', 'money_out', 'Transfer sent', '₦1,000 transfer to “FOLASADE EFE DANJUMA” was successful. Fee ₦10. Balance ₦497,990.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e54b-70a3-acb4-568ef07ac558', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 4, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea0f-e53c-7582-9225-d9001256d930', false, 'successful', 'money_out', 'TV subscription paid', '₦1,900 TV payment for “HAUWA UCHE DANJUMA” was successful. Balance ₦496,090.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e5a0-737d-a17a-47828f2fd7ce', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 5, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea0f-e589-767e-8e29-3d9b950627ab', false, 'successful', 'money_out', 'Data sent', '₦450 MTN data to 0803 100 0001 was delivered. Balance ₦495,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e5fb-7491-bb79-d74255109727', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 6, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea0f-e5e9-7602-b22e-bbb5d27f95e8', false, 'successful', 'money_out', 'Gift card ready', '₦1,000 gift card for “Jumia” is ready. The code is on the receipt. Balance ₦494,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e63b-738c-b8f1-8fd484283261', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 7, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea0f-e622-74c6-9320-7cf4f39e7cde', false, 'successful', 'money_out', 'Electricity paid', '₦1,000 electricity for meter 04123456789 was successful. Your token is on the receipt. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e671-76b7-830c-9538e9c53bcf', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 8, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea0f-e661-7022-9545-c2e79fe8e499', false, 'reversed', 'money_out', 'Airtime failed', '₦1,000 MTN airtime to 0803 100 0001 failed. ₦1,000 is back in your wallet. The provider declined it. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e6e1-725f-bc62-b982d14b21f0', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 9, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea0f-e6c4-7374-9413-5644cc44a24d', false, 'reversed', 'money_out', 'Airtime failed', '₦1,000 MTN airtime to 0803 100 0001 failed. ₦1,000 is back in your wallet. We could not complete it. The fault is ours. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e77a-714d-ae16-2d02bb122c83', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 10, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea0f-e764-733b-9312-1ec482d26434', false, 'successful', 'money_out', 'Card created', '₦5,000 funding of your new card ending 9571 was successful. Fee ₦1,000. Balance ₦486,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e7b1-7431-8b55-3eb74b1a41b4', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 11, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea0f-e79c-75fe-a436-2066f1960b56', false, 'successful', 'money_out', 'Card funded', '₦1,000 funding of your card ending 9571 was successful. Balance ₦485,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e7cb-71d2-8b2b-515acb2c7aec', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 12, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card purchase approved', '₦1,000.00 is on hold for “Films”. Virtual card •••• 9571 has ₦5,000.00 left.', '{"to": "card", "cardId": "01a2ea0f-e764-733b-9312-198206c72224"}', 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e7f5-733c-ba45-d4d485145fb9', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 14, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea0f-e7f2-74ed-b6d1-fc8c5a61bb94', false, 'successful', 'card', 'Card refunded', '₦100 card refund from “Films” has arrived. Card 9571 balance ₦5,100.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e803-76b6-a628-c15aa57e4969', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 15, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card purchase approved', '₦700.00 is on hold for “Books”. Virtual card •••• 9571 has ₦4,400.00 left.', '{"to": "card", "cardId": "01a2ea0f-e764-733b-9312-198206c72224"}', 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e810-76de-80be-6373e39cdef0', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 16, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card declined', '₦85,600 short: add it. ₦90,000.00 at “Phones” on Virtual card •••• 9571. Declines are free.', '{"to": "fund_card", "cardId": "01a2ea0f-e764-733b-9312-198206c72224", "amountKobo": 8560000}', 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e827-7745-98a9-54f4ae116f48', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 17, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea0f-e823-73eb-b239-53183ee649a9', false, 'successful', 'money_in', 'Money back from your card', '₦200 from your card ending 9571 is in your wallet. Balance ₦485,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e83e-728c-8d0c-c0e28c047645', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 18, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea0f-e82f-772a-96cf-5a79930c547f', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 1041 was successful. Fee ₦1,000. Balance ₦483,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e7e1-73c3-bb7b-40e003cf5c6c', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 13, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea0f-e7df-729f-9960-04b2c090b6e0', false, 'successful', 'card', 'Card charged', '₦1,000 card purchase at “Films” was successful. Card 9571 balance ₦5,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e91d-72b3-ad95-1f204b6326c2', '7835bd57-aa26-4f16-ad08-dc6fc53c62ae', 2, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea0f-e910-7269-8a91-103796ece388', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 9009 was successful. Fee ₦1,000. Balance ₦1,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e88a-7631-bb18-361b43beeb00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 19, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea0f-e876-70d9-a207-8747d62983ce', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 6545 was successful. Fee ₦1,000. Balance ₦481,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e8b6-769f-ab64-bc0de354f9cc', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 20, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea0f-e8ae-7334-a76e-8a30840be241', false, 'successful', 'money_in', 'Money back from your card', '₦1,000 from your card ending 6545 is in your wallet. Balance ₦482,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e8b8-75ab-9af3-7c6943e8b214', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 21, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card terminated', 'Virtual card •••• 6545 can no longer be used. Any later refund goes to your wallet.', '{"to": "card", "cardId": "01a2ea0f-e876-70d9-a207-83d051501272"}', 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e902-7079-918b-5c026b845967', '7835bd57-aa26-4f16-ad08-dc6fc53c62ae', 1, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea0f-e900-7640-b0d2-a72fa6014312', false, 'successful', 'money_in', 'Money in', '₦3,000 from “CHINEDU EFE BALOGUN” is in your wallet. Balance ₦3,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e94e-71cb-a3dd-c10b479cdb7a', '7835bd57-aa26-4f16-ad08-dc6fc53c62ae', 5, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'security', 'Account locked', 'Your wallet can receive money but cannot spend it. Contact support.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-ee56-7551-bfa5-afe43e676b4a', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 25, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', '01a2ea0f-ee53-776f-a72d-85cf1992e66b', false, 'successful', 'money_in', 'Money in', '₦1,000 from “BABATUNDE IFEOMA DANJUMA” is in your wallet. Balance ₦485,640.', NULL, 'no_token', 'retrying', 'no_token'),
	('01a2ea0f-e93d-776e-8293-ca63c5f5fbe5', '7835bd57-aa26-4f16-ad08-dc6fc53c62ae', 3, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea0f-e938-74f3-9909-eb15b3d95672', false, 'successful', 'card', 'Card charged', '₦1,500 card purchase at “Taxi” was successful. Card 9009 balance -₦500.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e940-70d1-a718-a94ee414055c', '7835bd57-aa26-4f16-ad08-dc6fc53c62ae', 4, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card owes money', 'Virtual card •••• 9009 was charged more than it had. Add ₦500 to use your cards again. Your wallet was not touched.', '{"to": "fund_card", "cardId": "01a2ea0f-e910-7269-8a91-0dea06b5758a", "amountKobo": 50000}', 'no_token', 'sent', 'no_token'),
	('01a2ea0f-e99b-710a-b1c7-48357e0b91c5', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 22, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea0f-e999-7326-943d-9551299972e8', false, 'successful', 'money_in', 'Money in', '₦1,000 from “Money Transfer support” is in your wallet. Balance ₦483,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-ea8f-706a-ba5b-2d54f801ce76', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 23, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', '01a2ea0f-ea82-71f7-8a8a-21a603915b74', false, 'successful', 'money_in', 'Airtime swapped', '₦800 for airtime swapped from 0803 100 0001 is in your wallet. Balance ₦484,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-eca5-765c-a3fe-3379c0e79516', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 24, '2027-03-11 09:00:00+00', NULL, NULL, NULL, NULL, false, NULL, 'support', 'Support replied', 'Open your ticket to read the reply.', '{"to": "ticket", "ticketId": "01a2ea0f-ec7e-75bd-b18b-ce089c21a671"}', 'no_token', NULL, NULL),
	('01a2ea0f-ed6d-723c-a68b-160282226ef5', 'f842795b-550c-4c57-9fb1-5405ca9adb2e', 1, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', NULL, false, NULL, 'security', 'Your wallet is closed', 'Do not send money to its account number. If this was not you, contact support.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea0f-ed82-7503-add2-561a2eda3766', 'f842795b-550c-4c57-9fb1-5405ca9adb2e', 2, '2027-03-11 09:00:00+00', NULL, NULL, NULL, '01a2ea0f-ed7d-777f-8639-3ae2c542970a', false, 'successful', 'money_in', 'Money in', '₦1,000 from “BABATUNDE UCHE DANJUMA” is in your wallet. Balance ₦0.', NULL, 'no_token', NULL, NULL),
	('01a2ea0f-ee22-75a5-b420-dc9faa3a02e6', '09b5eb11-0595-4052-98a1-87f7050ff10c', 1, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', NULL, false, NULL, 'security', 'PIN reset requested', 'Both PINs change on 12 Mar 2027, 10:00 am. Not you? Cancel it in the app and change your password.', '{"to": "settings"}', 'no_token', 'sent', 'no_token');
INSERT INTO public.audit_log VALUES
	('01a2ea0f-e94b-7287-a9d5-00aff09e9728', '2027-03-10 08:00:00+00', 'operator:test', 'user.lock', '7835bd57-aa26-4f16-ad08-dc6fc53c62ae', '{"reason": "A sample."}'),
	('01a2ea0f-e99d-711e-99de-8363c412bf38', '2027-03-10 08:00:00+00', 'operator:test', 'flag.assign', '01a2ea0f-e98d-71a0-b811-2b2f1a8a986d', '{"reason": "A sample.", "resolution": "₦1,000.00 went to +2348031000001."}'),
	('01a2ea0f-ebef-726c-be08-5860a894f692', '2027-03-11 09:00:00+00', 'operator:test', 'agent.create', 'agent1@example.com', '{}'),
	('01a2ea0f-ec59-73ea-92c8-57b5f4dc999b', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'agent.sign_in', 'agent1@example.com', '{}'),
	('01a2ea0f-ec85-736e-8de8-35b8568445ef', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.view', '01a2ea0f-ec7e-75bd-b18b-ce089c21a671', '{}'),
	('01a2ea0f-eca5-765c-a3fe-2d68bdfbe9bd', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.reply', '01a2ea0f-ec7e-75bd-b18b-ce089c21a671', '{}'),
	('01a2ea0f-ecb8-75da-b30f-da7d93414436', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.view', '01a2ea0f-ecae-7562-9222-b9f4691b728a', '{}'),
	('01a2ea0f-ecc8-7181-9a20-24e63ce6024d', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.resolve', '01a2ea0f-ecae-7562-9222-b9f4691b728a', '{}');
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
	('01a2ea0f-e968-70b3-aeb9-691f8b6a6ad9', 'cfbb8474-17bc-41ca-9177-36f8c591b769', '000013', 'Guaranty Trust Bank', '0123456789', 'FOLASADE EFE DANJUMA', '2027-03-10 08:00:00+00');
INSERT INTO public.bundle_reminder_opt_outs VALUES
	('09b5eb11-0595-4052-98a1-87f7050ff10c');
INSERT INTO public.bundle_reminder_progress VALUES
	('2027-03-11 08:50:00+00');
INSERT INTO public.bundle_reminders VALUES
	('01a2ea0f-e589-767e-8e29-3d9b950627ab', '2027-04-08 08:00:00+00');
INSERT INTO public.card_activity VALUES
	('01a2ea0f-e778-746a-8e33-b09c178668d8', '01a2ea0f-e764-733b-9312-198206c72224', 'funding', 500000, NULL, '01a2ea0f-e764-733b-9312-1ec482d26434', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea0f-e7af-7403-a703-ae8e3e271ee8', '01a2ea0f-e764-733b-9312-198206c72224', 'funding', 100000, NULL, '01a2ea0f-e79c-75fe-a436-2066f1960b56', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea0f-e7e1-73c3-bb7b-3f307fecf0a0', '01a2ea0f-e764-733b-9312-198206c72224', 'purchase', 100000, 'Films', '01a2ea0f-e7df-729f-9960-04b2c090b6e0', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea0f-e7f4-74e4-9d49-ae1db1e7b5cb', '01a2ea0f-e764-733b-9312-198206c72224', 'refund', 10000, 'Films', '01a2ea0f-e7f2-74ed-b6d1-fc8c5a61bb94', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea0f-e80e-7425-b217-2a1964127486', '01a2ea0f-e764-733b-9312-198206c72224', 'decline', 9000000, 'Phones', NULL, '{"reason": "insufficient_funds", "gapKobo": 8560000, "merchant": "Phones", "amountKobo": 9000000}', 1, '01a2ea0f-e764-733b-9312-198206c72224/4/2027-03-10/insufficient_funds/phones', '2027-03-10 08:00:00+00'),
	('01a2ea0f-e826-763c-bd25-3981c0bb00e3', '01a2ea0f-e764-733b-9312-198206c72224', 'return', 20000, NULL, '01a2ea0f-e823-73eb-b239-53183ee649a9', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea0f-e83c-71c1-8244-0e95f8147d54', '01a2ea0f-e82f-772a-96cf-5632567211a2', 'funding', 100000, NULL, '01a2ea0f-e82f-772a-96cf-5a79930c547f', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea0f-e886-74c8-b83c-ce0b9c03021e', '01a2ea0f-e876-70d9-a207-83d051501272', 'funding', 100000, NULL, '01a2ea0f-e876-70d9-a207-8747d62983ce', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea0f-e8b6-769f-ab64-b93d16490be2', '01a2ea0f-e876-70d9-a207-83d051501272', 'return', 100000, NULL, '01a2ea0f-e8ae-7334-a76e-8a30840be241', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea0f-e91b-74c1-925f-a36723052e5d', '01a2ea0f-e910-7269-8a91-0dea06b5758a', 'funding', 100000, NULL, '01a2ea0f-e910-7269-8a91-103796ece388', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea0f-e93b-73e3-bec9-6b3618c0135f', '01a2ea0f-e910-7269-8a91-0dea06b5758a', 'purchase', 150000, 'Taxi', '01a2ea0f-e938-74f3-9909-eb15b3d95672', NULL, 1, NULL, '2027-03-10 08:00:00+00');
INSERT INTO public.card_authorisations VALUES
	('01a2ea0f-e764-733b-9312-198206c72224', 'AUTH-9eea88da-ffdd-46ea-b8c9-152c57389925', 'Films', 100000, 0, 100000, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea0f-e764-733b-9312-198206c72224', 'AUTH-e43753b7-50a6-43e5-a4d4-ca433d79f8a2', 'Books', 70000, 70000, 0, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea0f-e764-733b-9312-198206c72224', 'AUTH-ca016869-1709-4126-9690-4264e88f620d', 'Phones', 9000000, 0, 0, 'insufficient_funds', '2027-03-10 08:00:00+00'),
	('01a2ea0f-e910-7269-8a91-0dea06b5758a', 'unauthorised/CLR-e944bf4e-7490-4a4c-ac46-3eb80f8c0487', 'Taxi', 0, 0, 150000, 'too_late', '2027-03-10 08:00:00+00');
INSERT INTO public.card_balances VALUES
	('01a2ea0f-e764-733b-9312-198206c72224', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 420000, 70000),
	('01a2ea0f-e82f-772a-96cf-5632567211a2', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 100000, 0),
	('01a2ea0f-e876-70d9-a207-83d051501272', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 0, 0),
	('01a2ea0f-e910-7269-8a91-0dea06b5758a', '7835bd57-aa26-4f16-ad08-dc6fc53c62ae', -50000, 0);
INSERT INTO public.card_billings VALUES
	('01a2ea0f-e764-733b-9312-198206c72224', 'films', 'Films', 100000, '2027-03-10 08:00:00+00', 'monthly', NULL, '2027-04-10 08:00:00+00', '2027-04-07 08:00:00+00'),
	('01a2ea0f-e910-7269-8a91-0dea06b5758a', 'taxi', 'Taxi', 150000, '2027-03-10 08:00:00+00', NULL, NULL, NULL, NULL);
INSERT INTO public.card_clearings VALUES
	('CLR-19c40eed-e6b7-4130-92c9-9970b96234c1', '01a2ea0f-e764-733b-9312-198206c72224', 'capture', 100000, '2027-03-10 08:00:00+00'),
	('CLR-a384bff7-b08f-477c-be23-cd529db86338', '01a2ea0f-e764-733b-9312-198206c72224', 'refund', 10000, '2027-03-10 08:00:00+00'),
	('CLR-e944bf4e-7490-4a4c-ac46-3eb80f8c0487', '01a2ea0f-e910-7269-8a91-0dea06b5758a', 'capture', 150000, '2027-03-10 08:00:00+00');
INSERT INTO public.card_spending VALUES
	('01a2ea0f-e764-733b-9312-198206c72224', '2027-03', 'films', 'Films', 100000, 10000),
	('01a2ea0f-e910-7269-8a91-0dea06b5758a', '2027-03', 'taxi', 'Taxi', 150000, 0);
INSERT INTO public.cards VALUES
	('01a2ea0f-e876-70d9-a207-83d051501272', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'SBX-CARD-01a2ea0f-e876-70d9-a207-83d051501272', 'Virtual card', 'indigo', '6545', 'Visa', 'terminated', false, NULL, '{"lockedTo": null, "usedOnce": false, "singleUse": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 3, "dayKobo": 0, "monthKobo": 0, "wrongCodes": 0, "lastDecline": null, "declinesInARow": 0}', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', 'user'),
	('01a2ea0f-e764-733b-9312-198206c72224', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'SBX-CARD-01a2ea0f-e764-733b-9312-198206c72224', 'Virtual card', 'indigo', '9571', 'Visa', 'active', false, NULL, '{"lockedTo": null, "usedOnce": false, "singleUse": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 4, "dayKobo": 170000, "monthKobo": 170000, "wrongCodes": 0, "lastDecline": {"reason": "insufficient_funds", "gapKobo": 8560000, "merchant": "Phones", "amountKobo": 9000000}, "declinesInARow": 1}', '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea0f-e82f-772a-96cf-5632567211a2', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'SBX-CARD-01a2ea0f-e82f-772a-96cf-5632567211a2', 'Virtual card', 'indigo', '1041', 'Visa', 'frozen', false, NULL, '{"lockedTo": null, "usedOnce": false, "singleUse": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 2, "dayKobo": 0, "monthKobo": 0, "wrongCodes": 0, "lastDecline": null, "declinesInARow": 0}', '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea0f-e910-7269-8a91-0dea06b5758a', '7835bd57-aa26-4f16-ad08-dc6fc53c62ae', 'SBX-CARD-01a2ea0f-e910-7269-8a91-0dea06b5758a', 'Virtual card', 'indigo', '9009', 'Visa', 'active', false, NULL, '{"lockedTo": null, "usedOnce": false, "singleUse": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 1, "dayKobo": 150000, "monthKobo": 150000, "wrongCodes": 0, "lastDecline": null, "declinesInARow": 0}', '2027-03-10 08:00:00+00', NULL, NULL);
INSERT INTO public.chores VALUES
	('vacuum', '2027-03-11 10:00:00+00'),
	('rate-windows', '2027-03-11 10:00:00+00'),
	('account-numbers', '2027-03-11 09:00:05+00'),
	('sms-challenges', '2027-03-11 10:00:00+00'),
	('card-subscriptions', '2027-03-11 09:00:15+00'),
	('card-holds', '2027-03-11 09:01:00+00'),
	('card-closures', '2027-03-11 09:00:15+00'),
	('agent-sign-ins', '2027-03-11 10:00:00+00'),
	('pin-resets', '2027-03-11 09:01:00+00'),
	('overdue-payments', '2027-03-11 09:01:00+00'),
	('bundle-reminders', '2027-03-11 09:05:00+00'),
	('catalogue', '2027-03-11 09:15:00+00'),
	('banks', '2027-03-11 15:00:00+00'),
	('reconciliation', '2027-03-12 09:00:00+00');
INSERT INTO public.credentials VALUES
	('cfbb8474-17bc-41ca-9177-36f8c591b769', 'password', 'b8ca0271$argon2id$v=19$m=19456,t=2,p=1$ZPAGmPudE3IzaouLJeujmQ$NB0ot3Y1v4uTNhK9ebn2/MXalKKGID9evlHfc/MyKFU', 0, NULL),
	('cfbb8474-17bc-41ca-9177-36f8c591b769', 'sign_in_pin', 'b8ca0271$argon2id$v=19$m=64,t=1,p=1$OlLdXgYr0uP4vnV/eLwgag$tRipa0Zd3hptLIsLk2N9CmMeWQA7PPJhhGvYImw8dA4', 0, NULL),
	('cfbb8474-17bc-41ca-9177-36f8c591b769', 'transaction_pin', 'b8ca0271$argon2id$v=19$m=64,t=1,p=1$jjJi0A8kvJwPPbFJ9MZl5A$u0MproAxr5mwz6lkvUxnYgWLiW0UJdrXjsI/8nlbp/A', 0, NULL),
	('7835bd57-aa26-4f16-ad08-dc6fc53c62ae', 'password', 'b8ca0271$argon2id$v=19$m=19456,t=2,p=1$UuRoudYl1JSh7z8/f/LGcA$z6A1TvrpZS43+EBmoqw5tM4gYJgNawie35WgxyInpNo', 0, NULL),
	('7835bd57-aa26-4f16-ad08-dc6fc53c62ae', 'sign_in_pin', 'b8ca0271$argon2id$v=19$m=64,t=1,p=1$u2B+FsFaNTiqbT6POX/vjQ$B9QPBqyeHmGVLFP9zjmk4+3Rih6BnvBr+bNwv1wKQgw', 0, NULL),
	('7835bd57-aa26-4f16-ad08-dc6fc53c62ae', 'transaction_pin', 'b8ca0271$argon2id$v=19$m=64,t=1,p=1$LHQ3chKYPv8pWaxyGF7dLw$iiJseFLY5XMWDBkUh5Zl52IOGntWCZJf81rpstKT1is', 0, NULL),
	('b9f94840-1b17-49dc-b011-00c1a1debe2c', 'password', 'b8ca0271$argon2id$v=19$m=19456,t=2,p=1$9PFWvzvue8usgfYRYpPpSA$YslVefAR2+djDzwQsNKXr7H3tgVoIkG7JLvsCfvd96A', 0, NULL),
	('b9f94840-1b17-49dc-b011-00c1a1debe2c', 'sign_in_pin', 'b8ca0271$argon2id$v=19$m=64,t=1,p=1$BsGwO4mQZTf2BH4HjoeSqw$TvYiUpNr/XdPuy/aPqEub1T3CdnmGqsKz9/JbErbHgo', 0, NULL),
	('b9f94840-1b17-49dc-b011-00c1a1debe2c', 'transaction_pin', 'b8ca0271$argon2id$v=19$m=64,t=1,p=1$azc6JJI9Wbi6ReMscAzk4A$Q1rSAlvMBl2baLsnXsKRLS98BkhDpgLO2U3vXBYhUKI', 0, NULL),
	('09b5eb11-0595-4052-98a1-87f7050ff10c', 'password', 'b8ca0271$argon2id$v=19$m=19456,t=2,p=1$NFKhaSOz3njeWsXPZJtazQ$U+c/aMm9RTB/g17vQsjJDsQ5w1wl+rHiawmQLEX6fx4', 0, NULL),
	('09b5eb11-0595-4052-98a1-87f7050ff10c', 'sign_in_pin', 'b8ca0271$argon2id$v=19$m=64,t=1,p=1$puSYMunrm79XhkLPn73n+Q$Q104rcHBoY6vWrSWGr/3uRfGSkeSzpFExz6a/TNDwUc', 0, NULL),
	('09b5eb11-0595-4052-98a1-87f7050ff10c', 'transaction_pin', 'b8ca0271$argon2id$v=19$m=64,t=1,p=1$Sb2cHlII5IRDFbm75jMj2A$8QTLu4AZR1okjSYx3oZ1SAvkeDuTGAe7k5kl21DUyvo', 0, NULL);
INSERT INTO public.devices VALUES
	('1a390e4b-2a36-47c6-a15b-ca1b02fdce02', '7835bd57-aa26-4f16-ad08-dc6fc53c62ae', true, '0dcea0e2-451b-4fc2-8f8b-db0f10aa4ca5', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00'),
	('ebb09ca1-f43c-4194-b40f-a83ede9ab171', 'cfbb8474-17bc-41ca-9177-36f8c591b769', true, 'cdd9b9e5-0a32-4805-8a5c-88483ca24358', true, 2, 2, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-10 08:00:00+00'),
	('a65defac-1bce-43c5-9374-960c53882884', 'b9f94840-1b17-49dc-b011-00c1a1debe2c', true, '4b36a711-b4c4-4d5d-81bf-9214652979a7', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00'),
	('27541b48-9c79-4f3e-b54f-511b92d95935', 'f842795b-550c-4c57-9fb1-5405ca9adb2e', false, NULL, false, 1, 1, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00'),
	('9c2f6e63-8b42-4ea1-9f54-49861ac43c17', '09b5eb11-0595-4052-98a1-87f7050ff10c', true, '3280b19b-bff3-4fb4-9a40-00a3ae75e3c6', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00');
INSERT INTO public.entries VALUES
	('01a2ea0f-e475-70e7-845c-6efbef0369ad', -50000000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a2ea0f-e475-70e7-845c-6efbef0369ad', 50000000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-e49c-7648-8da4-bedeea99e158', -100000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-e49c-7648-8da4-bedeea99e158', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea0f-e4ec-7666-ab91-7f8d6845cfef', -100000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-e4ec-7666-ab91-7f8d6845cfef', 100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a2ea0f-e4ec-7666-ab91-7f8d6845cfef', -1000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-e4ec-7666-ab91-7f8d6845cfef', 1000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a2ea0f-e53c-7582-9225-d9001256d930', -190000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-e53c-7582-9225-d9001256d930', 190000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea0f-e589-767e-8e29-3d9b950627ab', -45000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-e589-767e-8e29-3d9b950627ab', 45000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea0f-e5e9-7602-b22e-bbb5d27f95e8', -100000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-e5e9-7602-b22e-bbb5d27f95e8', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea0f-e622-74c6-9320-7cf4f39e7cde', -100000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-e622-74c6-9320-7cf4f39e7cde', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea0f-e661-7022-9545-c2e79fe8e499', -100000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-e661-7022-9545-c2e79fe8e499', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea0f-e66e-7475-aa4b-c4d84c763926', -100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea0f-e66e-7475-aa4b-c4d84c763926', 100000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-e6c4-7374-9413-5644cc44a24d', -100000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-e6c4-7374-9413-5644cc44a24d', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea0f-e6d5-7652-8d4c-337e1ea8b705', -100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea0f-e6d5-7652-8d4c-337e1ea8b705', 100000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-e71c-71a4-8f95-2b3a0a02ff6a', -100000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-e71c-71a4-8f95-2b3a0a02ff6a', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea0f-e764-733b-9312-1ec482d26434', -500000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-e764-733b-9312-1ec482d26434', 500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea0f-e764-733b-9312-1ec482d26434', -100000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-e764-733b-9312-1ec482d26434', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a2ea0f-e775-77f7-9918-1e9b344aee34', -500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea0f-e775-77f7-9918-1e9b344aee34', 500000, '2027-03-10 08:00:00+00', '01a2ea0f-e764-733b-9312-198206c72224', 'card'),
	('01a2ea0f-e79c-75fe-a436-2066f1960b56', -100000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-e79c-75fe-a436-2066f1960b56', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea0f-e7ac-7524-86a8-430d20c20b18', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea0f-e7ac-7524-86a8-430d20c20b18', 100000, '2027-03-10 08:00:00+00', '01a2ea0f-e764-733b-9312-198206c72224', 'card'),
	('01a2ea0f-e7c7-73d5-b495-bf4527ac3a71', -100000, '2027-03-10 08:00:00+00', '01a2ea0f-e764-733b-9312-198206c72224', 'card'),
	('01a2ea0f-e7c7-73d5-b495-bf4527ac3a71', 100000, '2027-03-10 08:00:00+00', '01a2ea0f-e764-733b-9312-198206c72224', 'card_hold'),
	('01a2ea0f-e7df-729f-9960-04b2c090b6e0', -100000, '2027-03-10 08:00:00+00', '01a2ea0f-e764-733b-9312-198206c72224', 'card_hold'),
	('01a2ea0f-e7df-729f-9960-04b2c090b6e0', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea0f-e7f2-74ed-b6d1-fc8c5a61bb94', -10000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea0f-e7f2-74ed-b6d1-fc8c5a61bb94', 10000, '2027-03-10 08:00:00+00', '01a2ea0f-e764-733b-9312-198206c72224', 'card'),
	('01a2ea0f-e800-778f-95c6-39b408c48769', -70000, '2027-03-10 08:00:00+00', '01a2ea0f-e764-733b-9312-198206c72224', 'card'),
	('01a2ea0f-e800-778f-95c6-39b408c48769', 70000, '2027-03-10 08:00:00+00', '01a2ea0f-e764-733b-9312-198206c72224', 'card_hold'),
	('01a2ea0f-e823-73eb-b239-53183ee649a9', -20000, '2027-03-10 08:00:00+00', '01a2ea0f-e764-733b-9312-198206c72224', 'card'),
	('01a2ea0f-e823-73eb-b239-53183ee649a9', 20000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-e82f-772a-96cf-5a79930c547f', -100000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-e82f-772a-96cf-5a79930c547f', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea0f-e82f-772a-96cf-5a79930c547f', -100000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-e82f-772a-96cf-5a79930c547f', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a2ea0f-e83a-741c-80ee-502853267f68', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea0f-e83a-741c-80ee-502853267f68', 100000, '2027-03-10 08:00:00+00', '01a2ea0f-e82f-772a-96cf-5632567211a2', 'card'),
	('01a2ea0f-e876-70d9-a207-8747d62983ce', -100000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-e876-70d9-a207-8747d62983ce', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea0f-e876-70d9-a207-8747d62983ce', -100000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-e876-70d9-a207-8747d62983ce', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a2ea0f-e883-721b-a2c9-46a17df7b6bf', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea0f-e883-721b-a2c9-46a17df7b6bf', 100000, '2027-03-10 08:00:00+00', '01a2ea0f-e876-70d9-a207-83d051501272', 'card'),
	('01a2ea0f-e8ae-7334-a76e-8a30840be241', -100000, '2027-03-10 08:00:00+00', '01a2ea0f-e876-70d9-a207-83d051501272', 'card'),
	('01a2ea0f-e8ae-7334-a76e-8a30840be241', 100000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-e900-7640-b0d2-a72fa6014312', -300000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a2ea0f-e900-7640-b0d2-a72fa6014312', 300000, '2027-03-10 08:00:00+00', '7835bd57-aa26-4f16-ad08-dc6fc53c62ae', 'wallet'),
	('01a2ea0f-e910-7269-8a91-103796ece388', -100000, '2027-03-10 08:00:00+00', '7835bd57-aa26-4f16-ad08-dc6fc53c62ae', 'wallet'),
	('01a2ea0f-e910-7269-8a91-103796ece388', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea0f-e910-7269-8a91-103796ece388', -100000, '2027-03-10 08:00:00+00', '7835bd57-aa26-4f16-ad08-dc6fc53c62ae', 'wallet'),
	('01a2ea0f-e910-7269-8a91-103796ece388', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a2ea0f-e91a-724d-9acb-0f6b2aa4e59e', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea0f-e91a-724d-9acb-0f6b2aa4e59e', 100000, '2027-03-10 08:00:00+00', '01a2ea0f-e910-7269-8a91-0dea06b5758a', 'card'),
	('01a2ea0f-e938-74f3-9909-eb15b3d95672', -150000, '2027-03-10 08:00:00+00', '01a2ea0f-e910-7269-8a91-0dea06b5758a', 'card'),
	('01a2ea0f-e938-74f3-9909-eb15b3d95672', 150000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea0f-e98d-71a0-b811-24eb2bb5bac7', -100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a2ea0f-e98d-71a0-b811-24eb2bb5bac7', 100000, '2027-03-10 08:00:00+00', NULL, 'suspense'),
	('01a2ea0f-e999-7326-943d-9551299972e8', -100000, '2027-03-10 08:00:00+00', NULL, 'suspense'),
	('01a2ea0f-e999-7326-943d-9551299972e8', 100000, '2027-03-10 08:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-ea82-71f7-8a8a-21a603915b74', -80000, '2027-03-11 09:00:00+00', NULL, 'biller'),
	('01a2ea0f-ea82-71f7-8a8a-21a603915b74', 80000, '2027-03-11 09:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet'),
	('01a2ea0f-ed7d-777f-8639-3ae2c542970a', -100000, '2027-03-11 09:00:00+00', NULL, 'bank'),
	('01a2ea0f-ed7d-777f-8639-3ae2c542970a', 100000, '2027-03-11 09:00:00+00', NULL, 'suspense'),
	('01a2ea0f-ee53-776f-a72d-85cf1992e66b', -100000, '2027-03-11 09:00:00+00', NULL, 'bank'),
	('01a2ea0f-ee53-776f-a72d-85cf1992e66b', 100000, '2027-03-11 09:00:00+00', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'wallet');
INSERT INTO public.favourite_bundles VALUES
	('cfbb8474-17bc-41ca-9177-36f8c591b769', '512e1056-76a8-446d-aa7e-85af72abddfc');
INSERT INTO public.flags VALUES
	('01a2ea0f-e6a1-74ca-a503-eac2f6d1d253', 'success_after_refund', '01a2ea0f-e661-7022-9545-c2e79fe8e499', 'The biller reported a success after we refunded ₦1,000.00.', 'cfbb8474-17bc-41ca-9177-36f8c591b769', '01a2ea0f-e661-7022-9545-c2e79fe8e499', NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea0f-e6dc-7232-8801-60ed54d0f0c3', 'float_exhausted', 'biller:2027-03-10', 'Our float with the biller has run out. Payments fail until it is topped up.', NULL, NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea0f-e70b-7121-880d-4c6ef881d5f6', 'amount_mismatch', '01a2ea0f-e6c4-7374-9413-5644cc44a24d', 'The biller reported ₦0.01 for a payment of ₦1,000.00.', 'cfbb8474-17bc-41ca-9177-36f8c591b769', '01a2ea0f-e6c4-7374-9413-5644cc44a24d', NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea0f-e74f-76e0-aab0-e267054ed582', 'unknown_order', '00ee666c-edab-431a-ba69-ecf69a95e818', 'The biller reported "delivered" for ₦1,000.00 on order 00ee666c-edab-431a-ba69-ecf69a95e818, which we never gave it.', NULL, NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea0f-e940-70d1-a718-a5e53a32827c', 'card_shortfall', '01a2ea0f-e910-7269-8a91-0dea06b5758a:CLR-e944bf4e-7490-4a4c-ac46-3eb80f8c0487', 'The card ending 9009 owes ₦500.00.', '7835bd57-aa26-4f16-ad08-dc6fc53c62ae', NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea0f-e957-714a-8d09-c395eba02630', 'unknown_card', 'bf3066f2-3315-48e7-9f40-e5f806af6d60', 'The issuer closed card bf3066f2-3315-48e7-9f40-e5f806af6d60, which we do not have.', NULL, NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea0f-e98d-71a0-b811-2b2f1a8a986d', 'suspense', '01a2ea0f-e98d-71a0-b811-24eb2bb5bac7', '₦1,000.00 came for unknown account 0000000001 (bank reference e8dcf774-afec-4bf5-b305-99374147a9e3).', NULL, NULL, 100000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '₦1,000.00 went to +2348031000001.'),
	('01a2ea0f-e9cc-7731-acc1-0ba689961e82', 'pending_too_long', '01a2ea0f-e71c-71a4-8f95-2b3a0a02ff6a', 'Airtime of ₦1,000.00 has been pending for 24 hours.', 'cfbb8474-17bc-41ca-9177-36f8c591b769', '01a2ea0f-e71c-71a4-8f95-2b3a0a02ff6a', NULL, '2027-03-11 09:00:00+00', NULL, NULL),
	('01a2ea0f-ea19-7507-bc2b-ac9a8f27f622', 'statement_difference', 'EIBui01adQsbxlb24z-LDe', 'We booked the issuer''s card_closure notice f7e6801a-deb8-4000-a812-beda8cc1b129, and its statement does not list it.', NULL, NULL, NULL, '2027-03-11 09:00:00+00', NULL, NULL),
	('01a2ea0f-ea1c-74f5-ae47-d82ebab3fbf0', 'statement_difference', '01a2ea0f-e661-7022-9545-c2e79fe8e499:delivered', 'The biller has order 01a2ea0f-e661-7022-9545-c2e79fe8e499 as "delivered" for ₦1,000.00, and we have it as reversed for ₦1,000.00.', 'cfbb8474-17bc-41ca-9177-36f8c591b769', '01a2ea0f-e661-7022-9545-c2e79fe8e499', NULL, '2027-03-11 09:00:00+00', NULL, NULL),
	('01a2ea0f-eae4-7787-a3f6-b803b1ca4e00', 'unmatched_swap', 'SBX-bef24982-c0cf-45af-9a4c-df654214594b', '₦1,000.00 of MTN airtime from 0803 100 0001 matches no open swap (receipt SBX-bef24982-c0cf-45af-9a4c-df654214594b).', 'cfbb8474-17bc-41ca-9177-36f8c591b769', NULL, NULL, '2027-03-11 09:00:00+00', NULL, NULL),
	('01a2ea0f-ed81-7071-b9b3-0bf1312e942e', 'suspense', '01a2ea0f-ed7d-777f-8639-3ae2c542970a', 'Money received of ₦1,000.00 reached a closed account.', 'f842795b-550c-4c57-9fb1-5405ca9adb2e', '01a2ea0f-ed7d-777f-8639-3ae2c542970a', 100000, '2027-03-11 09:00:00+00', NULL, NULL);
INSERT INTO public.inbound_credits VALUES
	('aa37783a-5122-4ad2-a64a-27dbdb5ff9b9', 'aa37783a-5122-4ad2-a64a-27dbdb5ff9b9', 50000000, '2027-03-10 08:00:00+00'),
	('53424024-45a9-43e5-897d-6d8918ce8d77', '53424024-45a9-43e5-897d-6d8918ce8d77', 300000, '2027-03-10 08:00:00+00'),
	('e8dcf774-afec-4bf5-b305-99374147a9e3', 'e8dcf774-afec-4bf5-b305-99374147a9e3', 100000, '2027-03-10 08:00:00+00'),
	('0c8e9aab-b073-4b0d-8a3f-1698d09ebb4a', '0c8e9aab-b073-4b0d-8a3f-1698d09ebb4a', 100000, '2027-03-11 09:00:00+00'),
	('870f0061-9d08-4340-972d-313a4bf03a55', '870f0061-9d08-4340-972d-313a4bf03a55', 100000, '2027-03-11 09:00:00+00');
INSERT INTO public.inboxes VALUES
	('7835bd57-aa26-4f16-ad08-dc6fc53c62ae', 5, 0, 0, 100000, NULL, NULL, false, false),
	('f842795b-550c-4c57-9fb1-5405ca9adb2e', 2, 0, 0, 0, NULL, NULL, false, false),
	('09b5eb11-0595-4052-98a1-87f7050ff10c', 1, 0, 0, NULL, NULL, NULL, false, false),
	('cfbb8474-17bc-41ca-9177-36f8c591b769', 25, 0, 0, 48564000, NULL, NULL, false, false);
INSERT INTO public.installation VALUES
	('production');
INSERT INTO public.kysely_migration VALUES
	('000-installation', '2027-01-06T08:13:59.085Z'),
	('001-chores', '2027-01-06T08:13:59.093Z'),
	('002-rate-limits', '2027-01-06T08:13:59.096Z'),
	('003-notices', '2027-01-06T08:13:59.099Z'),
	('010-auth', '2027-01-06T08:13:59.110Z'),
	('011-ledger', '2027-01-06T08:13:59.130Z'),
	('012-flags', '2027-01-06T08:13:59.135Z'),
	('013-alerts', '2027-01-06T08:13:59.141Z'),
	('014-inbound-credits', '2027-01-06T08:13:59.145Z'),
	('015-transfers', '2027-01-06T08:13:59.149Z'),
	('016-catalogue', '2027-01-06T08:13:59.159Z'),
	('030-top-ups', '2027-01-06T08:13:59.169Z'),
	('040-cards', '2027-01-06T08:13:59.184Z'),
	('050-swaps', '2027-01-06T08:13:59.191Z'),
	('060-audit-log', '2027-01-06T08:13:59.193Z'),
	('061-agents', '2027-01-06T08:13:59.197Z'),
	('062-tickets', '2027-01-06T08:13:59.202Z'),
	('070-account', '2027-01-06T08:13:59.205Z'),
	('080-operations', '2027-01-06T08:13:59.209Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.notices VALUES
	('bank', 'a0495065-44c1-477f-9f79-2414542a2f15', 'credit', 'fYNRazxlzNkB-kNeOofgIz', 'b8ca0271.VF3An6-sjdV6tyKBw3elOtp_0o9XdTvJPlUUUlGlduuk-YnmyZzZifHcixXOCkRYwmB47A3AMIUyP6YF4i5gY_oFDKwmPM2kSrsKCaOTKUOzzRx5KUee1TIaoew-8Z6uDsAdZa2T7LJ2ZqCRE1k_dTPzeX6eIqlSVdJZjwwclAoH8yTlH3DqneRaac2_sJwboiJs1ef48opSA2Zbf3yWhMZ-A5tEGP3WkWJ0faJDv-GRVfJtqQVT2l39pS7U9P5ci01N38XjYY5cAJNxvtEkIE9y05uRs2Dx_cPc5KIWyJAHWjMrtM73xG9PFVi7u5tBefunhrdKXhpIcWllQfdtAGPn1BYIq5TjXfXU', '2027-03-10 08:00:00+00'),
	('biller', 'fe020251-9d11-487d-955f-30941c50f83e', 'order', 'oSHHovXfkynsOdkCB-0n3r', 'b8ca0271.DWEioUGE5AnF7TQp3Fr4DtiYtI8nQJN2kKTTEt9O2DFp7qwwqr_jadFrETCs-x_Xd3HZyrrCTw31Yrg3cbWbxIcmwW9AH4iV4UBrZ-_q3Yk5ZH-UTMtjMv-ZwaykTuZv5y94Lrdd6REuMK85gBH8Z04rJO9qxgaV3EAyVr8bWLHKSJNaU0_vlt_HaZdnKzId6icVZG-81g8PbJCxNvvQN3NbKdnAcnKr2EiudFDsvtxoSdbFkv1esCKMDB8REcLanLE', '2027-03-10 08:00:00+00'),
	('biller', 'c28389ee-a24a-42e3-8113-cd30a8ab94e0', 'order', 'ETLZsAGWvoPXRJV4VmiXR_', 'b8ca0271.P0jR1MzbBRVflUt1EHjJiAc43RGUpTObMHaFeHCF8o5cu9TDNwB6_2dKaJU26jX-prSw_zXMIILmftd5P66ZweIKt7yBlURkAshPMktG3OQRHHtWdJZ4XjcnNSLtOis0TMtsAmNIIRHLrQU9n73A-Na3Q-8JRWghm7MWnvkcb_iGiIfKxNQP_ROK4yA7rKru2pb2sYmzNG5ELMRK0l6r_MuL-VzG8ZALFqWYs1W01NhoNIuyfjujLXbwY4o', '2027-03-10 08:00:00+00'),
	('biller', 'b15d4141-81e2-41da-bbc9-5e8da281adfe', 'order', 'dvsLDpQhKtT5tQa9kqy02y', 'b8ca0271.CCErbIaNKCpwUzFIASHNZvgyPyXN-SP_ta_qN7W_u1j5SG3ZCBtxTArc-3sP_rQJK0F_GrdslUxG9r0Ng5G-AvHPXIFyneJCoPGk3LLiamtrmb43wYZy5clAqbH-I9robVU89l24uM5QgLjAFW7tT0Bn2Ynv_BsxShHcK4i-b-YNd6mLKh5Y9PrX', '2027-03-10 08:00:00+00'),
	('issuer', '3ba73952-b01e-41d6-85d2-fae6536af578', 'card_authorisation', 'BbX-HZRz9jRL-EY5DgeqyD', 'b8ca0271.CdZlO5FqUN-wIwmqO-kLb96u1KMGwrLOB0HYppqMIjdSJPi-0KZJ_6E-p1rFMG8eogAo1MqSs6BekRvMDux1GbazAIIjhHpEJgE74C37CKLBt06ot1m_4HF-qd-tKzY2EBIjhz2k4v3LDFTupQlhjwjIVfWfCfTgJcTqay9AoPqzttmY87tnICiAwaFXVEaUtOtPRJ1Ca-kPyqz3G_vR0iBF2jK67iax4Xbxsa7_zDDpXV-hJlWtVCWUuV7LlPsnJaWxkLwX8ZC03CDe7WlHiuciTz-I8Uu5bE9g_JTE6KmuRoQ', '2027-03-10 08:00:00+00'),
	('issuer', 'ab6da911-f273-4544-8e54-dd9d3231e7c0', 'card_clearing', 'eiJkbPvKrAVYQhuByN6whI', 'b8ca0271.s8Ja_Ej0GSb2XTH3Lg6m8OMwReTaCNJ1fb2P9GP0nBSyqW5IDiwOM99Ozw789RbM8Rz9EM7Hfr8XF0Kq54R-GnAfo2zZJrY5Ek7hlu-_8dAmFi6leljR5Hzpz1JaUmIfysHFmgaDu1nJJn8rSZ5WvFVPLTgwKiMPWJR1cQeGzo7NjrwjqooOr5iqYW-UrnxCVWiu7o6YnsjQD1irIN0i6NEu8J6zg7MoEmgY0Z90xEibdmkjzzylo_dzFdAiudplntGq1LVFe5TUY66q0-lMi-9URpDbR_sIN2y3HXXaQKSCBn-tlaAb2WnQvL57FBTAIsrKuu11D-tTgRu1ZiyKvr_cuCp6E_ZY9W4yCRtQxjd1_llQAEDHe5wiXT1uWxq3sE0kzEeXH0GPOFt7cVwzsxy6JUESlw48vvtdbP3qLUpi4N0', '2027-03-10 08:00:00+00'),
	('issuer', '682e2509-bb0e-48b2-8774-c6fa075b2df6', 'card_clearing', '_r0ga1pWuO7fJu_u7JhPKi', 'b8ca0271.RbXaBHav_MhbHe-gE-IrcxNeUPqnO26erlYKJisqsXekKBUYJ-RYcxxQJDMIU4j6wNckw8IX1cxziXFJwBtx-Mtu0WcRl1tO4i7rNgidKXSFodQATndY6GKa8wyIb9xcxwfvwZdkga9ll7jrhpe84vN2NBDk-sPm0LLep6Z-NVx9nyNPGIH_HEeHdAax9iAadUkp3sp0_xmRWLQz9w1ouQMeuuDVZFT6LkiSSpizcBDFb9YbuhdRodZspU6A_hiI43vIVrkHilcq39jtzK4YxLljNbVr9lm4bUfXICQ03aqAB_Z06Nl5fkIFwEXxGh4wMW8', '2027-03-10 08:00:00+00'),
	('issuer', '5830bc12-1588-4c93-bf96-f15b7c15a2f0', 'card_authorisation', '6WohCChj2sZDS_2QpSPeB_', 'b8ca0271.Mq2V4H0kUqNGH60iLencm45saLdkvvYhJ5aVuu0ubVRPO3UB0EKd2m2282PWoJNevOgrOwjTXrsPThC5FgPHXyolorsNmla-rN5abOTe0eKPURzEhDCqnzpxI-ZjrkMTltOfi5xYykcoUy-2yj8c7UQjbp0CDrTUMpw9kWgPMGWoRznEJS_ceITozQXLYt6KDnnO3ITcR89g7cKuZ4h79GGVEwZzE5LNXF7pHslLuC9I6pH3inq1VEWYcnr56Q61kUnVgG7gfNkoQsYqlzJ_8b4CQgui87Fsj9pJ9Wjj4zCyBA', '2027-03-10 08:00:00+00'),
	('issuer', '8fe4531c-f29c-472b-96ba-b9f808f12aae', 'card_authorisation', 'Jo7rcBmNESPU0oDngNmZp3', 'b8ca0271.zsQIG6mb0Mn6O3M44p-lEgscginnyflTk3ll4vWu7sVJtVsw9AzblSUtCKfAThTrzajucXyfpGtIpl3-2_jboG27CPVECiEPYbzahcC8z-JO8QXzJalZWgh2Tlv6PWJyhMgjTKin_MuZoXPypADKNfKoHFHbN6zCAMrVQO6w8pfed7n6r21kXTs00ZF4lzBAup6Vdnt5-NJwz8peelu6vCiGnVGkDKSk3nrWqdO-7ABQ_TRfpeK4D0thReiPU-aaiOXysEiLJwD9mU6wru70yEayiAtRHyoYY9EkUaWTaWcXc-DGIQ', '2027-03-10 08:00:00+00'),
	('issuer', 'c5516107-2aaa-4178-a165-204e8a1fbf0a', 'card_closure', 'DjOapzROG0nwpxS5EWBRmm', 'b8ca0271.DBZ_s30H9iVhMBA62ijrJMmxt3Y0ppbWPzlug6VuHdCfoR3J6hmHjzoxwzVDenuUWreXm4aazyx13S-eSyyORxdzR-ajptHS9v1k99gHg28TdARRjgbOEGlEK0P_47ZVUNzR', '2027-03-10 08:00:00+00'),
	('bank', 'd61ee8d2-b0bf-475d-b237-4a3afd31b381', 'credit', 'CRX8aKSRq5Ox9D8yuaOqxs', 'b8ca0271.8zYg1iD1LSmTkNGUvecGkzz5YXpn5BxtSpYM5JwlNY1MPv98UiMvYOM823gjcLpeowrDjiWRP5IsgR-w-65CeDNzS2EC7MwaOQA0RaYxPPkop-bDyKV52siG49ynrmu-Fg4Ze4B1sVDBTZjsp_0zj5wZk_uravn2TKlHmRsaAvywaeprmDWxwB_YmEbRcBuOvEvR-SUnjXd3Jyw1Ne_WaerIZ52vySNoGpjh5rjYZC4UHo2lzTfZPLk5CIZaw9IE5Dn6q3i2MBQY_AUg5umtewj-3eGEdeY-t3n2BYB3HrvhSpUsi0lrkPLBl_xuoAlfKuNICe_yx4gFiFRpfXg9HtfFrjs', '2027-03-10 08:00:00+00'),
	('issuer', '37f7661d-237a-4134-9c4d-6226ba1fb33c', 'card_clearing', 'sKQmP1PhivcbP33YfoOwBP', 'b8ca0271.svRpWCaLJQl6mkyx0NqKLdrz-Ib88wsFAO45kzJH9ndI9p3Ia7_zTAfNtQyrORbQOjSyg8LWliC-1imvKJ5L7EVCGigHgs07rJBYG3iNwQ3q5mcliQurpn_2DXVyecaYg1lmLZ04csnS6CbXfAazVTugqsyKxQOcCL-vq7zg4DQm2XiWvgfj8nrp6hZmobRtMpF62fBCP_-wC1sIVSw3P9Jye9slXIHUr8nDHoV5MUp0fHiFK_zr_7MnuRtLjud800oXQapkDsLBB50HM2p0aDQaUpZvRiVQxevMVJXDt8XBkoCH5zB0olO8nq2iYcE9HYHW', '2027-03-10 08:00:00+00'),
	('issuer', 'f7e6801a-deb8-4000-a812-beda8cc1b129', 'card_closure', 'EIBui01adQsbxlb24z-LDe', 'b8ca0271.HlXm8Go7aVVcvP3oiE2VxNku2dMPKjUbweI-NM2ELTdWfc65H4EUY8By0Ig6YMDv3J6OCvXBNXaFmYQ5-yAIC9LF8zFxO-3aMcvPIVyLL-qPkx65-WfoGokm23wfkHsiFvH4', '2027-03-10 08:00:00+00'),
	('bank', '7416d44e-5ce2-44d5-a733-59bae981f5e8', 'credit', 'al-lwmAEBFZl30cMM-RjXL', 'b8ca0271.G_aZk8jlJv1vMFUV9j-SoqPDhbMe_nzQGorEUa9oXrXG9Z2ZuUz7-NQ23PxlkYAbDGlYvIT87w7sjLIwhESMGoOeDlNJnZwR8f12bsUGHOwtqQSwFxkmDrH31e9aNPQiqb9eoYC8EexgVvwyVbvdOjgQ2axHSsaJxOKmqKLStzvklOfCcNg3VmnJd67zq0y0nIjl-8f9fnL12NY19EftRCsPuFqZkhSiTf8udEkPCeuKEbxwa1MknBedyt6AZQ9B33UiLJlnauWTk6kMrvbezjR1xO16Q4RsfI28kAejjaBzjnxrv9703nWr8msq5GhJgpBCZW9HpbCgkkpSnlz6rRGt-ffG', '2027-03-10 08:00:00+00'),
	('biller', '2dc978f2-7ae3-4a00-80ca-1ffbd55c8e98', 'swap_receipt', '2uB5eD182Lnc6Ufvn6N2_X', 'b8ca0271.KZdiZj7yYXn6rhl0QXVZaNwHDlt2a3iW1FxcT4K-zti21AgG81IdhKGxaQrsQRTJHsEuAk4DpPKX7oJiDKYlsDZpYE7amFNsh-VZT-rzPF6AqraFzs-mO4CdEgA03I0Xn0il7gJuIN3u90e8Rt0Z4qIwc3GZFnsgcPTcT5si7T9WvoP-1d_GL6JzOqQbd6_HOkBFKN64K8fy9S4ANvWzD8FhLoS_hv5kkzH0wtU', '2027-03-11 09:00:00+00'),
	('biller', 'f90579f0-1598-4733-806a-77886c08266b', 'swap_receipt', '7q0l-lYl8lqzBQn7zT513L', 'b8ca0271.Akx9XjtpPIT0b0cDRgXvg66aSLqbaCix8WmEL0v1UzgADE9K9afc_um_0tdbE8NsLADRwqVPXIz648FzBiiP1ippPqWogx6O8vF9iJabyMS5aXNp_MVveSAXjyizjC5jdORy4J50I1lkMPDcPhmtu-lX2HOBhR5rWGgE8HRFrQ68Z6yzy02aolMT3abwVGHkF5pE8w8rHy9qNEFi2taw-nPW1C2ucRHPwYyeQDM', '2027-03-11 09:00:00+00'),
	('bank', '0143ed65-95f2-40ce-a8ec-0947daee62e2', 'credit', 'rcfTwttTuIeGVTR_qKeivO', 'b8ca0271.xC8h8HMzVsDVgd4YaUIE1_MFsF-GbgmepCSwa1T1BQr29-bWky1D9IZ1mKTC-cfn4ctI-BF4Ym4ZHPkUYfa0I-Ittqwgs7AJt6Vf7G531lSylmr_RRu_rZE_iCIBVuBS-zWzzz2mf2EMM518NbEAakUfJ2ewC5GfItVbrXc_xVsA4lpUYX-7Gy_9ppKJjSK7KaCL56_sjXylJlEjrDhi0LdgpNpQs1MWU7PukkfFu6ii0jS4SYJDoPcIzWFxlaf-uyyO1h0BG9oapSJdRGqPRvtdxobeltuMAPOUPVeAASO6GRdEgzAAFxniX6VEw_YDDabMTpsOJqY6fkpxIPliUtzz1ZZekg0', '2027-03-11 09:00:00+00'),
	('bank', '8d70628f-b861-4f8d-a1ec-47dd4f201a38', 'credit', 'AtrJ3Sc4yUBvct40JiIbaG', 'b8ca0271.B_3_J9m5ONKx2RO4opKyVgaubjyAOVPBrkXmVeW1LCRgxN7QM20lPUByQy3VrPBdiUaDiNPLLCW7uqpbIpIrBPOQOZ-HsJdfOk_f7oaSXNemaH5S3PqS0iYqwFsfrPxuwWyJkhXSTg4AVWvH7mOtXlcRYhtR3AmSAe70NUip5OzYgD81ah1DYUIJEnexRAdM3naj-oRXaJMpHwXaXUlzlUNXwrkJxpr6R0DkqzO1tV9IZNBN4cnJWo-EyJJTF2HOvzh1YJf9U9K6TjqTpU241YXND7GTJ326HL4PBLrrKIil77ZcXU_nSCAYByqhSyoct0JOLcIQAD-09uzlE7L9esonrI4dC-M8ow', '2027-03-11 09:00:00+00');
INSERT INTO public.orders VALUES
	('01a2ea0f-e71c-71a4-8f95-2b3a0a02ff6a', '2027-03-11 09:00:04+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', 2, 'mtn');
INSERT INTO public.pin_resets VALUES
	('09b5eb11-0595-4052-98a1-87f7050ff10c', 'b8ca0271$argon2id$v=19$m=64,t=1,p=1$EEkn1qiRe0JlxulovusjDQ$KWik9Ey11nA9ORExgMvOy+GDXRDw0hWxlWNV88ZnGPI', 'b8ca0271$argon2id$v=19$m=64,t=1,p=1$Mca/t2MT7nNmzXM6+VMd5Q$8pzMdh1nMp1PRTQEJip43F75jsB0L8+Uohb3ci2rnuc', NULL, '2027-03-12 09:00:00+00');
INSERT INTO public.products VALUES
	('83ecf252-2e0f-4842-80ea-31e426bdee4a', '9mobile-1024mb-168h-social', 'data', '9mobile', '9mobile', '9mobile 1 GB social, 7 days', 40000, 1024, 168, '{social}', true, true),
	('dad43cf2-40f5-4887-8b55-d0016358c391', '9mobile-1024mb-24h', 'data', '9mobile', '9mobile', '9mobile 1 GB, 1 day', 55000, 1024, 24, '{}', true, true),
	('819760b7-6b37-4565-9814-f68a8dda4744', '9mobile-1024mb-6h-night', 'data', '9mobile', '9mobile', '9mobile 1 GB night, 6 hours', 20000, 1024, 6, '{night}', true, true),
	('9a811964-9b16-45b1-b21e-f33f139f7ec2', '9mobile-11674mb-720h', 'data', '9mobile', '9mobile', '9mobile 11.4 GB, 30 days', 500000, 11674, 720, '{}', true, true),
	('490b72e3-5116-4ea3-a797-8b041672e4f2', '9mobile-150mb-24h', 'data', '9mobile', '9mobile', '9mobile 150 MB, 1 day', 15000, 150, 24, '{}', true, true),
	('ace79668-b36c-4c8f-b68c-7678aff6f0e3', '9mobile-1536mb-168h', 'data', '9mobile', '9mobile', '9mobile 1.5 GB, 7 days', 95000, 1536, 168, '{}', true, true),
	('0fae8fda-2bd9-48e9-bdba-36b57d748a0c', '9mobile-168960mb-4320h', 'data', '9mobile', '9mobile', '9mobile 165 GB, 180 days', 6000000, 168960, 4320, '{}', true, true),
	('3f9dce19-9e0b-484e-a62b-b6a1346c23f9', '9mobile-2048mb-720h', 'data', '9mobile', '9mobile', '9mobile 2 GB, 30 days', 100000, 2048, 720, '{}', true, true),
	('07add442-d540-4e11-85e4-480c358cb3df', '9mobile-2048mb-72h', 'data', '9mobile', '9mobile', '9mobile 2 GB, 3 days', 90000, 2048, 72, '{}', true, true),
	('1e1fc01b-3d39-4008-a467-26f4c448d30d', '9mobile-2355mb-720h', 'data', '9mobile', '9mobile', '9mobile 2.3 GB, 30 days', 120000, 2355, 720, '{}', true, true),
	('6c0949d5-d0c0-472a-b165-ef5748886908', '9mobile-250mb-24h', 'data', '9mobile', '9mobile', '9mobile 250 MB, 1 day', 20000, 250, 24, '{}', true, true),
	('a3265b45-40e9-4470-af22-96efc04e612a', '9mobile-25600mb-720h', 'data', '9mobile', '9mobile', '9mobile 25 GB, 30 days', 1000000, 25600, 720, '{}', true, true),
	('b15799ab-5442-4787-91b0-0a4e27337679', '9mobile-300mb-24h-social', 'data', '9mobile', '9mobile', '9mobile 300 MB social, 1 day', 10000, 300, 24, '{social}', true, true),
	('8208dc1e-e3ff-43f2-a31c-54f18ea794ff', '9mobile-3072mb-48h-weekend', 'data', '9mobile', '9mobile', '9mobile 3 GB weekend, 2 days', 80000, 3072, 48, '{weekend}', true, true),
	('2a687150-5922-4d0b-9bc8-880326c1ac8a', '9mobile-3482mb-168h', 'data', '9mobile', '9mobile', '9mobile 3.4 GB, 7 days', 150000, 3482, 168, '{}', true, true),
	('afa1c235-3e80-4091-9245-69e551a05437', '9mobile-40mb-24h', 'data', '9mobile', '9mobile', '9mobile 40 MB, 1 day', 5000, 40, 24, '{}', true, true),
	('4a6b5627-7a1b-4725-8698-688f7871359a', '9mobile-4608mb-720h', 'data', '9mobile', '9mobile', '9mobile 4.5 GB, 30 days', 200000, 4608, 720, '{}', true, true),
	('993e3262-08d9-44d9-8b38-65d1b878941e', '9mobile-51200mb-720h', 'data', '9mobile', '9mobile', '9mobile 50 GB, 30 days', 1800000, 51200, 720, '{}', true, true),
	('3bf94bfe-0220-4408-b003-2758191093d2', '9mobile-5325mb-720h', 'data', '9mobile', '9mobile', '9mobile 5.2 GB, 30 days', 250000, 5325, 720, '{}', true, true),
	('f38b76fe-d8cb-41c0-95b7-07b2f9979b04', '9mobile-6349mb-720h', 'data', '9mobile', '9mobile', '9mobile 6.2 GB, 30 days', 300000, 6349, 720, '{}', true, true),
	('5de1f9a6-39db-47c7-ae20-189ad2d26b20', '9mobile-650mb-168h', 'data', '9mobile', '9mobile', '9mobile 650 MB, 7 days', 55000, 650, 168, '{}', true, true),
	('aed74542-6fc7-41af-87f3-930010bf3e20', '9mobile-650mb-72h', 'data', '9mobile', '9mobile', '9mobile 650 MB, 3 days', 50000, 650, 72, '{}', true, true),
	('794d18fa-1364-45f1-b04f-c20f405e6020', '9mobile-7168mb-168h', 'data', '9mobile', '9mobile', '9mobile 7 GB, 7 days', 280000, 7168, 168, '{}', true, true),
	('d4736dbc-dc29-4072-b307-cdf64fa1133d', '9mobile-76800mb-2160h', 'data', '9mobile', '9mobile', '9mobile 75 GB, 90 days', 3000000, 76800, 2160, '{}', true, true),
	('82e7ee6d-108d-4d7e-ac16-360849f709b7', '9mobile-83mb-24h', 'data', '9mobile', '9mobile', '9mobile 83 MB, 1 day', 10000, 83, 24, '{}', true, true),
	('76f44764-3794-47ce-8c8c-5b4657235c1c', '9mobile-8602mb-720h', 'data', '9mobile', '9mobile', '9mobile 8.4 GB, 30 days', 400000, 8602, 720, '{}', true, true),
	('cc66cac0-0dc5-4a08-a278-49ff27474062', '9mobile-airtime', 'airtime', '9mobile', '9mobile', '9mobile airtime', NULL, NULL, NULL, '{}', false, true),
	('8c8fd45e-3206-479e-a79c-752303e3afa4', 'airtel-100mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 100 MB, 1 day', 10000, 100, 24, '{}', true, true),
	('96001d20-1780-4032-b12c-3cf064861b15', 'airtel-102400mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 100 GB, 30 days', 2000000, 102400, 720, '{}', true, true),
	('56e47605-4a66-47cf-a5fb-4f7b222d258d', 'airtel-10240mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 10 GB, 7 days', 300000, 10240, 168, '{}', true, true),
	('d2517549-e726-4705-ba76-e227b9361e19', 'airtel-10240mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 10 GB, 30 days', 400000, 10240, 720, '{}', true, true),
	('feec5a2f-8d36-4048-ab18-194cdea5f66c', 'airtel-1024mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 1 GB, 7 days', 80000, 1024, 168, '{}', true, true),
	('a61c9317-8a35-45cf-b7a8-e2a044a22d0a', 'airtel-1024mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 1 GB, 1 day', 50000, 1024, 24, '{}', true, true),
	('fd2e9edb-34f8-4961-a385-7e10062e4153', 'airtel-1024mb-72h-social', 'data', 'airtel', 'Airtel', 'Airtel 1 GB social, 3 days', 30000, 1024, 72, '{social}', true, true),
	('315e7ca8-7c67-4296-975f-b2222c4f08ca', 'airtel-13312mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 13 GB, 30 days', 500000, 13312, 720, '{}', true, true),
	('e635b82f-3c96-4f1c-9735-201788a6577e', 'airtel-1536mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 1.5 GB, 7 days', 100000, 1536, 168, '{}', true, true),
	('faec7815-84ac-4bad-af82-df98cdc03a12', 'airtel-1536mb-168h-social', 'data', 'airtel', 'Airtel', 'Airtel 1.5 GB social, 7 days', 50000, 1536, 168, '{social}', true, true),
	('69846199-db85-4731-a06e-1a558a92bfd7', 'airtel-18432mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 18 GB, 7 days', 500000, 18432, 168, '{}', true, true),
	('b05debbc-aa02-4847-9d93-12c1cb0c83d6', 'airtel-200mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 200 MB, 2 days', 20000, 200, 48, '{}', true, true),
	('8dadbedd-0be6-4211-ac5c-b3182a9baf9c', 'airtel-2048mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 2 GB, 2 days', 75000, 2048, 48, '{}', true, true),
	('691a20b0-0e40-42f4-9b51-7aa264a93f04', 'airtel-2048mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 2 GB, 30 days', 150000, 2048, 720, '{}', true, true),
	('70968158-2e0f-4eac-99bf-1f1e261738dc', 'airtel-250mb-6h-night', 'data', 'airtel', 'Airtel', 'Airtel 250 MB night, 6 hours', 5000, 250, 6, '{night}', true, true),
	('26127681-a536-4873-b0c7-10e4046bbb06', 'airtel-25600mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 25 GB, 30 days', 800000, 25600, 720, '{}', true, true),
	('b53757b1-adc9-461f-bf0e-5a2cd0bcafdf', 'airtel-300mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 300 MB, 2 days', 30000, 300, 48, '{}', true, true),
	('4a85d4b2-49dc-4507-bd1e-c55988e88fad', 'airtel-307200mb-2160h', 'data', 'airtel', 'Airtel', 'Airtel 300 GB, 90 days', 5000000, 307200, 2160, '{}', true, true),
	('009ff6e9-7e45-49a9-aadc-79b830473d4c', 'airtel-3072mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 3 GB, 2 days', 100000, 3072, 48, '{}', true, true),
	('3ddebae0-01b8-4a74-bdd4-1c7843460d3b', 'airtel-3072mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 3 GB, 30 days', 200000, 3072, 720, '{}', true, true),
	('3be042b6-7468-4d7e-87a4-cb7404f368c7', 'airtel-358400mb-2880h', 'data', 'airtel', 'Airtel', 'Airtel 350 GB, 120 days', 6000000, 358400, 2880, '{}', true, true),
	('c933c046-763a-4f34-87b1-b9aa6692395b', 'airtel-3584mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 3.5 GB, 7 days', 150000, 3584, 168, '{}', true, true),
	('71982998-0160-4392-af25-0f6b0440eaa8', 'airtel-4096mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 4 GB, 30 days', 250000, 4096, 720, '{}', true, true),
	('b2b767c1-7900-4f00-870d-121fb8970481', 'airtel-500mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 500 MB, 7 days', 50000, 500, 168, '{}', true, true),
	('f931e76d-e2be-45a3-a97c-48ade1dc9d93', 'airtel-61440mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 60 GB, 30 days', 1500000, 61440, 720, '{}', true, true),
	('b7d78a91-2360-40c9-8626-c22384407312', 'airtel-75mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 75 MB, 1 day', 7500, 75, 24, '{}', true, true),
	('67f40862-e48f-4365-9d28-8965e41fff5b', 'airtel-8192mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 8 GB, 30 days', 300000, 8192, 720, '{}', true, true),
	('02f0a280-6bc2-4b3b-a7cf-c6fcaa4bf7ad', 'airtel-airtime', 'airtime', 'airtel', 'Airtel', 'Airtel airtime', NULL, NULL, NULL, '{}', false, true),
	('9fd657a0-220f-4c9b-870e-ead59bf0cebd', 'dstv-compact', 'cable', 'dstv', 'DStv', 'DStv Compact', 1900000, NULL, 720, '{}', true, true),
	('d3f1abe5-5f8d-4de6-b0cc-f5c20732295c', 'dstv-confam', 'cable', 'dstv', 'DStv', 'DStv Confam', 1100000, NULL, 720, '{}', true, true),
	('4bd3fa2e-60f9-4ea1-b49e-9dcb326bb979', 'dstv-padi', 'cable', 'dstv', 'DStv', 'DStv Padi', 440000, NULL, 720, '{}', true, true),
	('aee4e2ad-2ad2-4560-856a-da7147bec773', 'dstv-premium', 'cable', 'dstv', 'DStv', 'DStv Premium', 4450000, NULL, 720, '{}', true, true),
	('a1c52fdf-039a-483b-b533-a7bee1448c4c', 'dstv-yanga', 'cable', 'dstv', 'DStv', 'DStv Yanga', 600000, NULL, 720, '{}', true, true),
	('b278aac7-705c-44d7-aede-0a89be757993', 'electricity-aba', 'electricity', 'aba', 'Aba Electric', 'Aba Electric', NULL, NULL, NULL, '{}', true, true),
	('da7a41d7-86fe-4eba-8df2-c8c6f50524db', 'electricity-abuja', 'electricity', 'abuja', 'Abuja Electricity (AEDC)', 'Abuja Electricity (AEDC)', NULL, NULL, NULL, '{}', true, true),
	('f4949f1e-e1c0-4e44-b583-dce24d5e481d', 'electricity-benin', 'electricity', 'benin', 'Benin Electricity (BEDC)', 'Benin Electricity (BEDC)', NULL, NULL, NULL, '{}', true, true),
	('16acd01a-bc86-480f-b319-56441cb8c255', 'electricity-eko', 'electricity', 'eko', 'Eko Electricity (EKEDC)', 'Eko Electricity (EKEDC)', NULL, NULL, NULL, '{}', true, true),
	('a238cc4b-8945-444b-98e4-3ff09e952619', 'electricity-enugu', 'electricity', 'enugu', 'Enugu Electricity (EEDC)', 'Enugu Electricity (EEDC)', NULL, NULL, NULL, '{}', true, true),
	('91a08e59-29f6-49cb-bdee-451e2eaf3e63', 'electricity-ibadan', 'electricity', 'ibadan', 'Ibadan Electricity (IBEDC)', 'Ibadan Electricity (IBEDC)', NULL, NULL, NULL, '{}', true, true),
	('1fc3d07b-0d0f-45ab-a5b4-770a61fba20f', 'electricity-ikeja', 'electricity', 'ikeja', 'Ikeja Electric (IKEDC)', 'Ikeja Electric (IKEDC)', NULL, NULL, NULL, '{}', true, true),
	('015d1a4f-84f1-4e61-be1d-defc5c6d65d2', 'electricity-jos', 'electricity', 'jos', 'Jos Electricity (JED)', 'Jos Electricity (JED)', NULL, NULL, NULL, '{}', true, true),
	('5f375e83-ebb5-42a4-a58e-81e4c2dd9df6', 'electricity-kaduna', 'electricity', 'kaduna', 'Kaduna Electric (KAEDCO)', 'Kaduna Electric (KAEDCO)', NULL, NULL, NULL, '{}', true, true),
	('5b808411-6ce3-426a-8afb-75a3f579b0e1', 'electricity-kano', 'electricity', 'kano', 'Kano Electricity (KEDCO)', 'Kano Electricity (KEDCO)', NULL, NULL, NULL, '{}', true, true),
	('8016623b-2cf2-480c-ab40-a617572a6eff', 'electricity-port-harcourt', 'electricity', 'port-harcourt', 'Port Harcourt Electricity (PHED)', 'Port Harcourt Electricity (PHED)', NULL, NULL, NULL, '{}', true, true),
	('af63a23b-8258-4ceb-af55-66d7f3b29ffe', 'electricity-yola', 'electricity', 'yola', 'Yola Electricity (YEDC)', 'Yola Electricity (YEDC)', NULL, NULL, NULL, '{}', true, true),
	('b034661e-41c8-4377-9fc0-3579ae8a9f2c', 'gift-amazon-10000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('ec2cbe89-2165-413e-8c1b-a86420c66d01', 'gift-amazon-100000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦100,000 gift card', 10000000, NULL, NULL, '{}', true, true),
	('eca2c105-3275-4fc7-9f8c-1e2f938975db', 'gift-amazon-25000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦25,000 gift card', 2500000, NULL, NULL, '{}', true, true),
	('0d3e33dd-58e3-4294-a08f-ce4863d4d243', 'gift-amazon-50000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true),
	('7dbeb2b8-3f6f-422b-b27a-13adf5e3e7fd', 'gift-apple-10000', 'giftcard', 'apple', 'Apple', 'Apple ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('1d3c9056-70fc-4d52-94b6-28d033af6e43', 'gift-apple-25000', 'giftcard', 'apple', 'Apple', 'Apple ₦25,000 gift card', 2500000, NULL, NULL, '{}', true, true),
	('d958a17c-5ed6-482b-a88b-05c888f89d2e', 'gift-apple-5000', 'giftcard', 'apple', 'Apple', 'Apple ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('20c0de2f-dd0a-41e9-b1ed-fd5f037afb2f', 'gift-apple-50000', 'giftcard', 'apple', 'Apple', 'Apple ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true),
	('36ee57ef-36dc-48f7-b94e-c6aed5e3ca81', 'gift-google-play-10000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('2924cd9b-7990-4432-919f-dd36ba5cbb62', 'gift-google-play-2000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦2,000 gift card', 200000, NULL, NULL, '{}', true, true),
	('964edc80-a64a-48d9-a69f-dee3a494e474', 'gift-google-play-25000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦25,000 gift card', 2500000, NULL, NULL, '{}', true, true),
	('b9ecad89-9eb1-4b30-930c-69ba82ec320e', 'gift-google-play-5000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('0762f8f6-63c8-40b4-9714-901101db6c90', 'gift-jumia-1000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦1,000 gift card', 100000, NULL, NULL, '{}', true, true),
	('0dc6f0a4-6b5e-40a1-acde-a16c2540e3d9', 'gift-jumia-10000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('5933341a-8a7a-4816-8924-c782eb97a190', 'gift-jumia-2000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦2,000 gift card', 200000, NULL, NULL, '{}', true, true),
	('8fc695de-5c5a-48a2-9903-d95129cbf568', 'gift-jumia-20000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true),
	('65545194-20b1-47ea-8a79-963ddbf5ddc5', 'gift-jumia-5000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('b3a87eb7-8ebb-4fe8-923d-76fe93db597c', 'gift-jumia-50000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true),
	('9f4709ad-db39-4e32-b2cb-bbdcf63e4d0e', 'gift-netflix-10000', 'giftcard', 'netflix', 'Netflix', 'Netflix ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('9777dee5-ba88-4a4b-922a-b369f979bd46', 'gift-netflix-20000', 'giftcard', 'netflix', 'Netflix', 'Netflix ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true),
	('dce42bea-cc27-48a9-a4ba-e4897cc6eee0', 'gift-netflix-5000', 'giftcard', 'netflix', 'Netflix', 'Netflix ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('b8375ce0-c8f6-4759-bbb4-e0764e9150f5', 'gift-playstation-15000', 'giftcard', 'playstation', 'PlayStation', 'PlayStation ₦15,000 gift card', 1500000, NULL, NULL, '{}', true, true),
	('4462677f-f7ae-4005-bb5a-90f1b17b1afe', 'gift-playstation-30000', 'giftcard', 'playstation', 'PlayStation', 'PlayStation ₦30,000 gift card', 3000000, NULL, NULL, '{}', true, true),
	('72d8c629-7e03-450e-97bc-18eec0077366', 'gift-playstation-75000', 'giftcard', 'playstation', 'PlayStation', 'PlayStation ₦75,000 gift card', 7500000, NULL, NULL, '{}', true, true),
	('db8642c6-faf7-4696-8870-5d3362764066', 'gift-shoprite-10000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('35517575-52fb-4583-8a21-2eed9144550a', 'gift-shoprite-2000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦2,000 gift card', 200000, NULL, NULL, '{}', true, true),
	('16193196-1bfc-46a7-a361-71eb156fcb2a', 'gift-shoprite-20000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true),
	('66405b3c-ff19-4acb-9501-e71fe2dca38f', 'gift-shoprite-5000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('3cf9d489-1a09-47f0-abea-09058a05ee53', 'gift-spotify-1500', 'giftcard', 'spotify', 'Spotify', 'Spotify ₦1,500 gift card', 150000, NULL, NULL, '{}', true, true),
	('1c4c757c-dc72-4302-af04-2a19b5002a05', 'gift-spotify-4500', 'giftcard', 'spotify', 'Spotify', 'Spotify ₦4,500 gift card', 450000, NULL, NULL, '{}', true, true),
	('c88e9809-b963-4f68-9c70-782286316aed', 'gift-spotify-9000', 'giftcard', 'spotify', 'Spotify', 'Spotify ₦9,000 gift card', 900000, NULL, NULL, '{}', true, true),
	('94c7dff7-ce27-4b70-af48-e58fbb45873d', 'gift-steam-10000', 'giftcard', 'steam', 'Steam', 'Steam ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('1efcd05c-a52b-4866-9d99-6797b61530ef', 'gift-steam-20000', 'giftcard', 'steam', 'Steam', 'Steam ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true),
	('afc23070-4945-4098-b8b8-51b4b8078706', 'gift-steam-50000', 'giftcard', 'steam', 'Steam', 'Steam ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true),
	('758a0dd5-0ae8-442a-954c-26ff96f046e7', 'glo-10240mb-720h', 'data', 'glo', 'Glo', 'Glo 10 GB, 30 days', 300000, 10240, 720, '{}', true, true),
	('4d85c729-75d9-4788-9a80-a00b947ba068', 'glo-1024mb-24h', 'data', 'glo', 'Glo', 'Glo 1 GB, 1 day', 35000, 1024, 24, '{}', true, true),
	('026ba237-846a-4af6-baad-6325ce190b59', 'glo-105mb-24h', 'data', 'glo', 'Glo', 'Glo 105 MB, 1 day', 10000, 105, 24, '{}', true, true),
	('ce3109ec-9784-42a4-b225-fc273b8f7f8d', 'glo-109568mb-720h', 'data', 'glo', 'Glo', 'Glo 107 GB, 30 days', 2000000, 109568, 720, '{}', true, true),
	('1cbe4751-bc6c-4767-a1c6-76c02b3e53f1', 'glo-1126mb-336h', 'data', 'glo', 'Glo', 'Glo 1.1 GB, 14 days', 75000, 1126, 336, '{}', true, true),
	('3c2c1a60-d702-4cea-83eb-1738be4154cb', 'glo-1536mb-168h', 'data', 'glo', 'Glo', 'Glo 1.5 GB, 7 days', 50000, 1536, 168, '{}', true, true),
	('af6b898e-b4f5-44a9-99f4-fc5d73dfa42a', 'glo-16384mb-720h', 'data', 'glo', 'Glo', 'Glo 16 GB, 30 days', 500000, 16384, 720, '{}', true, true),
	('5539ea0f-edc3-49ae-8f13-40ea18c3c72a', 'glo-1843mb-360h-social', 'data', 'glo', 'Glo', 'Glo 1.8 GB social, 15 days', 50000, 1843, 360, '{social}', true, true),
	('f3f41f4c-130a-4486-a7cc-8fc923b545db', 'glo-2048mb-24h', 'data', 'glo', 'Glo', 'Glo 2 GB, 1 day', 50000, 2048, 24, '{}', true, true),
	('bd91b125-822e-422d-99f3-9876e16413a7', 'glo-235mb-48h', 'data', 'glo', 'Glo', 'Glo 235 MB, 2 days', 20000, 235, 48, '{}', true, true),
	('dc70ec1b-c317-4c1c-b3b2-ec7cf73c423a', 'glo-2560mb-48h-weekend', 'data', 'glo', 'Glo', 'Glo 2.5 GB weekend, 2 days', 50000, 2560, 48, '{weekend}', true, true),
	('de5d57ec-eb85-475a-b6f0-f763e3a0d9e8', 'glo-2662mb-720h', 'data', 'glo', 'Glo', 'Glo 2.6 GB, 30 days', 100000, 2662, 720, '{}', true, true),
	('9e2608e1-96b9-4458-bc00-89ae5bc418f3', 'glo-28672mb-720h', 'data', 'glo', 'Glo', 'Glo 28 GB, 30 days', 800000, 28672, 720, '{}', true, true),
	('f373a598-e712-4fe5-8618-918f79d1af6a', 'glo-317440mb-1440h', 'data', 'glo', 'Glo', 'Glo 310 GB, 60 days', 5000000, 317440, 1440, '{}', true, true),
	('525fbc99-5179-4091-9861-3d6bb67b476a', 'glo-335mb-48h-social', 'data', 'glo', 'Glo', 'Glo 335 MB social, 2 days', 10000, 335, 48, '{social}', true, true),
	('5c1f9aa2-f6e8-414a-a7d7-0acedcae8597', 'glo-3584mb-168h', 'data', 'glo', 'Glo', 'Glo 3.5 GB, 7 days', 100000, 3584, 168, '{}', true, true),
	('7a8b2eb7-c576-4c7b-95a4-152779a0f6f5', 'glo-3584mb-48h', 'data', 'glo', 'Glo', 'Glo 3.5 GB, 2 days', 75000, 3584, 48, '{}', true, true),
	('1fce18aa-3d9b-49bd-86ac-ee6f6c814931', 'glo-38912mb-720h', 'data', 'glo', 'Glo', 'Glo 38 GB, 30 days', 1000000, 38912, 720, '{}', true, true),
	('5c2cdc6a-8d24-4b0b-9061-cae6b02d2531', 'glo-45mb-24h', 'data', 'glo', 'Glo', 'Glo 45 MB, 1 day', 5000, 45, 24, '{}', true, true),
	('50816a8a-c1c7-4044-89d7-fd3e73b2e26f', 'glo-486400mb-2160h', 'data', 'glo', 'Glo', 'Glo 475 GB, 90 days', 7500000, 486400, 2160, '{}', true, true),
	('e9bd0de7-ac9f-48d7-8443-5bd20dcc4ee3', 'glo-5120mb-720h', 'data', 'glo', 'Glo', 'Glo 5 GB, 30 days', 150000, 5120, 720, '{}', true, true),
	('fdbaf4ff-1143-442e-aff2-40968c88905b', 'glo-6144mb-168h', 'data', 'glo', 'Glo', 'Glo 6 GB, 7 days', 150000, 6144, 168, '{}', true, true),
	('73f91d15-aa62-4742-bf56-51c91b58445e', 'glo-6349mb-720h', 'data', 'glo', 'Glo', 'Glo 6.2 GB, 30 days', 200000, 6349, 720, '{}', true, true),
	('236c98f5-a6c0-4d1a-80da-4f865ad76a2c', 'glo-750mb-6h-night', 'data', 'glo', 'Glo', 'Glo 750 MB night, 6 hours', 12000, 750, 6, '{night}', true, true),
	('eee8cc32-5778-491f-95e1-6a7f68d0df0b', 'glo-7680mb-720h', 'data', 'glo', 'Glo', 'Glo 7.5 GB, 30 days', 250000, 7680, 720, '{}', true, true),
	('e36526f7-d6ad-48e1-8035-0ff7465f77bf', 'glo-8704mb-168h', 'data', 'glo', 'Glo', 'Glo 8.5 GB, 7 days', 200000, 8704, 168, '{}', true, true),
	('6d994a1e-d870-42b4-9e2d-b04263146b7d', 'glo-airtime', 'airtime', 'glo', 'Glo', 'Glo airtime', NULL, NULL, NULL, '{}', false, true),
	('ef8313df-53d3-487e-b77d-ec31dc887c38', 'gotv-jinja', 'cable', 'gotv', 'GOtv', 'GOtv Jinja', 390000, NULL, 720, '{}', true, true),
	('517baa24-f82d-473f-bcf4-a0617d8de493', 'gotv-jolli', 'cable', 'gotv', 'GOtv', 'GOtv Jolli', 580000, NULL, 720, '{}', true, true),
	('992314a1-0350-4d78-8dd7-46fbbda5b91c', 'gotv-max', 'cable', 'gotv', 'GOtv', 'GOtv Max', 850000, NULL, 720, '{}', true, true),
	('ff2f1217-64c3-49b6-a01f-b7ac70b0133c', 'gotv-smallie', 'cable', 'gotv', 'GOtv', 'GOtv Smallie', 190000, NULL, 720, '{}', true, true),
	('06113c1e-90e6-47a6-af09-2195232c72c4', 'gotv-supa', 'cable', 'gotv', 'GOtv', 'GOtv Supa', 1140000, NULL, 720, '{}', true, true),
	('4ce57b1c-c939-4326-8815-2ec8639bc342', 'mtn-10240mb-720h', 'data', 'mtn', 'MTN', 'MTN 10 GB, 30 days', 450000, 10240, 720, '{}', true, true),
	('398257dd-cebd-493b-9d74-52c29d0be62e', 'mtn-1024mb-168h', 'data', 'mtn', 'MTN', 'MTN 1 GB, 7 days', 80000, 1024, 168, '{}', true, true),
	('49859211-372f-47f7-82d1-a8ee803292eb', 'mtn-1024mb-24h', 'data', 'mtn', 'MTN', 'MTN 1 GB, 1 day', 50000, 1024, 24, '{}', true, true),
	('c2714619-4cbd-4214-a760-5c830dc5011a', 'mtn-110mb-24h', 'data', 'mtn', 'MTN', 'MTN 110 MB, 1 day', 10000, 110, 24, '{}', true, true),
	('58fc3b4b-0a9e-4b95-a171-26b9e3e2e88f', 'mtn-11264mb-168h', 'data', 'mtn', 'MTN', 'MTN 11 GB, 7 days', 350000, 11264, 168, '{}', true, true),
	('512e1056-76a8-446d-aa7e-85af72abddfc', 'mtn-1229mb-720h-social', 'data', 'mtn', 'MTN', 'MTN 1.2 GB social, 30 days', 45000, 1229, 720, '{social}', true, true),
	('b10142d7-a3fc-41f7-b745-bf03bfdb91ae', 'mtn-12800mb-720h', 'data', 'mtn', 'MTN', 'MTN 12.5 GB, 30 days', 550000, 12800, 720, '{}', true, true),
	('c7feb688-413b-4552-b61d-e2dc386ab65e', 'mtn-150mb-24h-social', 'data', 'mtn', 'MTN', 'MTN 150 MB social, 1 day', 5000, 150, 24, '{social}', true, true),
	('ec17aa73-f056-4102-855f-79387ab4a633', 'mtn-153600mb-1440h', 'data', 'mtn', 'MTN', 'MTN 150 GB, 60 days', 4000000, 153600, 1440, '{}', true, true),
	('63d37168-3a88-43e1-a025-29bdd15f6c28', 'mtn-1536mb-168h', 'data', 'mtn', 'MTN', 'MTN 1.5 GB, 7 days', 100000, 1536, 168, '{}', true, true),
	('7c4add62-7db5-4671-8ec9-abe62797d566', 'mtn-1536mb-48h', 'data', 'mtn', 'MTN', 'MTN 1.5 GB, 2 days', 60000, 1536, 48, '{}', true, true),
	('69d7ddb6-a33b-4ea4-9df3-9152bc848e97', 'mtn-20480mb-720h', 'data', 'mtn', 'MTN', 'MTN 20 GB, 30 days', 750000, 20480, 720, '{}', true, true),
	('88437e99-0fed-4a9e-a304-73955515a017', 'mtn-2048mb-48h', 'data', 'mtn', 'MTN', 'MTN 2 GB, 2 days', 75000, 2048, 48, '{}', true, true),
	('88df87b0-9936-4665-bede-00da0081290c', 'mtn-2048mb-720h', 'data', 'mtn', 'MTN', 'MTN 2 GB, 30 days', 150000, 2048, 720, '{}', true, true),
	('5b7b4f6a-8284-4a2b-bc75-55f344a3fe76', 'mtn-230mb-24h', 'data', 'mtn', 'MTN', 'MTN 230 MB, 1 day', 20000, 230, 24, '{}', true, true),
	('d6f76649-640b-485c-89b6-c5a749c65d9c', 'mtn-2765mb-720h', 'data', 'mtn', 'MTN', 'MTN 2.7 GB, 30 days', 200000, 2765, 720, '{}', true, true),
	('6af6c00e-559e-4562-bdee-06834e380c89', 'mtn-3277mb-48h', 'data', 'mtn', 'MTN', 'MTN 3.2 GB, 2 days', 100000, 3277, 48, '{}', true, true),
	('0ef5bf1e-9094-4159-9e35-ac2d263bc97e', 'mtn-3584mb-168h', 'data', 'mtn', 'MTN', 'MTN 3.5 GB, 7 days', 150000, 3584, 168, '{}', true, true),
	('e3afea7f-b11e-431e-a777-16f8c059156c', 'mtn-3584mb-720h', 'data', 'mtn', 'MTN', 'MTN 3.5 GB, 30 days', 250000, 3584, 720, '{}', true, true),
	('990414d2-9f32-4370-8435-bc024aa11f74', 'mtn-36864mb-720h', 'data', 'mtn', 'MTN', 'MTN 36 GB, 30 days', 1100000, 36864, 720, '{}', true, true),
	('3ef19f29-e5ba-485b-be9d-c001847fc843', 'mtn-470mb-168h-social', 'data', 'mtn', 'MTN', 'MTN 470 MB social, 7 days', 20000, 470, 168, '{social}', true, true),
	('2b5437d7-c92b-445b-9c6b-a3a0f9cab94b', 'mtn-491520mb-2160h', 'data', 'mtn', 'MTN', 'MTN 480 GB, 90 days', 9000000, 491520, 2160, '{}', true, true),
	('ea336c78-f8fd-49c7-b62b-70da4692b6eb', 'mtn-500mb-168h', 'data', 'mtn', 'MTN', 'MTN 500 MB, 7 days', 50000, 500, 168, '{}', true, true),
	('02f61167-bbe7-40e2-a93a-08426a97f698', 'mtn-500mb-24h', 'data', 'mtn', 'MTN', 'MTN 500 MB, 1 day', 35000, 500, 24, '{}', true, true),
	('b08c3ed2-6c7f-486a-ba85-9fa3a7e1a3dd', 'mtn-500mb-6h-night', 'data', 'mtn', 'MTN', 'MTN 500 MB night, 6 hours', 7500, 500, 6, '{night}', true, true),
	('ccc85161-49d3-4707-a92c-798ebded1b3a', 'mtn-6144mb-168h', 'data', 'mtn', 'MTN', 'MTN 6 GB, 7 days', 250000, 6144, 168, '{}', true, true),
	('5f156dd2-119d-4b9b-b616-d9cd123bad3e', 'mtn-7168mb-720h', 'data', 'mtn', 'MTN', 'MTN 7 GB, 30 days', 350000, 7168, 720, '{}', true, true),
	('b26be40f-0f9c-44b6-b229-3b8bb84fe920', 'mtn-75mb-24h', 'data', 'mtn', 'MTN', 'MTN 75 MB, 1 day', 7500, 75, 24, '{}', true, true),
	('10ecddd9-4e77-49e5-90d8-938b87c9acea', 'mtn-76800mb-720h', 'data', 'mtn', 'MTN', 'MTN 75 GB, 30 days', 1800000, 76800, 720, '{}', true, true),
	('ed70d092-f7bc-4a90-ad4e-7389eae7f0c5', 'mtn-92160mb-1440h', 'data', 'mtn', 'MTN', 'MTN 90 GB, 60 days', 2500000, 92160, 1440, '{}', true, true),
	('7cb87506-8dd0-41b9-8f21-202f82264b99', 'mtn-airtime', 'airtime', 'mtn', 'MTN', 'MTN airtime', NULL, NULL, NULL, '{}', false, true),
	('5bd2471f-be3c-4954-a643-370d21a67ed2', 'startimes-basic', 'cable', 'startimes', 'Startimes', 'Startimes Basic', 400000, NULL, 720, '{}', true, true),
	('416d1f5a-977d-4f93-a473-d9342b0474aa', 'startimes-classic', 'cable', 'startimes', 'Startimes', 'Startimes Classic', 600000, NULL, 720, '{}', true, true),
	('caade186-282a-497a-82d3-f25208c5709c', 'startimes-nova', 'cable', 'startimes', 'Startimes', 'Startimes Nova', 210000, NULL, 720, '{}', true, true),
	('0b5c099a-4f22-415b-abf2-c19d406904d1', 'startimes-super', 'cable', 'startimes', 'Startimes', 'Startimes Super', 950000, NULL, 720, '{}', true, true);
INSERT INTO public.rate_windows VALUES
	('user:cfbb8474-17bc-41ca-9177-36f8c591b769', '2027-03-11 09:01:00+00', 40),
	('swaps:cfbb8474-17bc-41ca-9177-36f8c591b769', '2027-03-11 09:01:00+00', 5),
	('password-tries:sign_up:+2348031000003', '2027-03-11 09:15:00+00', 1),
	('sms-codes:sign_up:+2348031000003', '2027-03-11 10:00:00+00', 1),
	('user:b9f94840-1b17-49dc-b011-00c1a1debe2c', '2027-03-11 09:01:00+00', 40),
	('swaps:b9f94840-1b17-49dc-b011-00c1a1debe2c', '2027-03-11 09:01:00+00', 1),
	('console:01a2ea0f-ebec-721f-b891-8454b32581a4', '2027-03-11 09:01:00+00', 10),
	('tickets:cfbb8474-17bc-41ca-9177-36f8c591b769', '2027-03-12 00:00:00+00', 3),
	('console-sign-in:127.0.0.1', '2027-03-11 09:01:00+00', 2),
	('password-tries:sign_up:+2348031000004', '2027-03-11 09:15:00+00', 1),
	('sms-codes:sign_up:+2348031000004', '2027-03-11 10:00:00+00', 1),
	('user:f842795b-550c-4c57-9fb1-5405ca9adb2e', '2027-03-11 09:01:00+00', 40),
	('password-tries:sign_up:+2348031000005', '2027-03-11 09:15:00+00', 1),
	('sms-codes:sign_up:+2348031000005', '2027-03-11 10:00:00+00', 1),
	('user:09b5eb11-0595-4052-98a1-87f7050ff10c', '2027-03-11 09:01:00+00', 40),
	('sms-codes:recovery:+2348031000005', '2027-03-11 10:00:00+00', 1),
	('resets:09b5eb11-0595-4052-98a1-87f7050ff10c', '2027-03-11 09:15:00+00', 1),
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
	('issuer', '2027-03-10'),
	('biller', '2027-03-10'),
	('bank', '2027-03-10');
INSERT INTO public.secret_keys VALUES
	('b8ca0271');
INSERT INTO public.sms_challenges VALUES
	('c362230a-bf12-488e-83a0-70bd1bcc4928', '+2348031000006', 'sign_up', 'xjd8v5BT9bq3J6IBtX8L4sHLC0HIdihpWdoM6_vgkoY', 'b8ca0271.fzkxPANg9P80ahaeT925dfj6sHy_qED-EGS837ZX7Gxp7I_6SXL1gKtkgz72oyh6_iVtg3LAC2_3b9N5urCfo0C0nLH5PoqOVYv_6cgpZw6dmpmwX_3j6Rh8ea4TlgLAc7VpVCvNfjwrnBxdFxs125ugbdzzF0d8TMeNmqPhhfTBXgKsdcSu1nU5yipQTZz9ppYS9zPNv5MN2DbDgXjzUzl-YB-kabi0cXWi5W_KAHVTKI9djtWc2nVLZrgY1GZHsVLddOsf6-XCpWiYsrhwgyGDuO6EKny11SrMysCb7_OVgubxOsCjSSQm-sY5S_cQLNsAW4f3LU_Kk3xXNpBHGxpCfZeP521K3SznH1-0DIk_UxkIdYtNK5UrAo7J-gxL-6kWqmSh55dhLmp-xo6aVg', 0, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00');
INSERT INTO public.statement_lines VALUES
	('issuer', '01a2ea0f-e764-733b-9312-1ec482d26434', '2027-03-10'),
	('issuer', '01a2ea0f-e79c-75fe-a436-2066f1960b56', '2027-03-10'),
	('issuer', 'eiJkbPvKrAVYQhuByN6whI', '2027-03-10'),
	('issuer', '_r0ga1pWuO7fJu_u7JhPKi', '2027-03-10'),
	('issuer', '01a2ea0f-e82f-772a-96cf-5a79930c547f', '2027-03-10'),
	('issuer', '01a2ea0f-e876-70d9-a207-8747d62983ce', '2027-03-10'),
	('issuer', 'DjOapzROG0nwpxS5EWBRmm', '2027-03-10'),
	('issuer', '01a2ea0f-e910-7269-8a91-103796ece388', '2027-03-10'),
	('issuer', 'sKQmP1PhivcbP33YfoOwBP', '2027-03-10'),
	('bank', 'aa37783a-5122-4ad2-a64a-27dbdb5ff9b9', '2027-03-10'),
	('bank', '01a2ea0f-e4ec-7666-ab91-7f8d6845cfef', '2027-03-10'),
	('bank', '53424024-45a9-43e5-897d-6d8918ce8d77', '2027-03-10'),
	('bank', 'e8dcf774-afec-4bf5-b305-99374147a9e3', '2027-03-10'),
	('biller', '01a2ea0f-e49c-7648-8da4-bedeea99e158', '2027-03-10'),
	('biller', '01a2ea0f-e53c-7582-9225-d9001256d930', '2027-03-10'),
	('biller', '01a2ea0f-e589-767e-8e29-3d9b950627ab', '2027-03-10'),
	('biller', '01a2ea0f-e5e9-7602-b22e-bbb5d27f95e8', '2027-03-10'),
	('biller', '01a2ea0f-e622-74c6-9320-7cf4f39e7cde', '2027-03-10'),
	('biller', '01a2ea0f-e661-7022-9545-c2e79fe8e499', '2027-03-10'),
	('biller', '01a2ea0f-e6c4-7374-9413-5644cc44a24d', '2027-03-10'),
	('biller', '01a2ea0f-e71c-71a4-8f95-2b3a0a02ff6a', '2027-03-10');
INSERT INTO public.swap_receipts VALUES
	('SBX-00e1492c-6284-4a36-873d-1721bc8f3eec', '01a2ea0f-ea57-760a-bc40-12bcac8603d3', 100000, '2027-03-11 09:00:00+00'),
	('SBX-bef24982-c0cf-45af-9a4c-df654214594b', NULL, 100000, '2027-03-11 09:00:00+00');
INSERT INTO public.swaps VALUES
	('01a2ea0f-ea57-760a-bc40-12bcac8603d3', 'cfbb8474-17bc-41ca-9177-36f8c591b769', '5e118613-ecdd-437e-b492-8730e239ca53', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 100000, 'paid', NULL, '01a2ea0f-ea82-71f7-8a8a-21a603915b74', NULL, '2027-03-11 10:00:00+00', '2027-03-11 09:00:00+00'),
	('01a2ea0f-eaf1-7605-9ad1-fdf8dd99ab13', 'cfbb8474-17bc-41ca-9177-36f8c591b769', '5ef211b2-6823-4c45-b212-22ac6e268cf3', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 0, 'rejected', 'You cancelled it.', NULL, NULL, '2027-03-11 10:00:00+00', '2027-03-11 09:00:00+00'),
	('01a2ea0f-eb13-705d-8a40-4323361fd283', 'cfbb8474-17bc-41ca-9177-36f8c591b769', '12089a7b-51b0-46c9-8bbe-9890b5eac4ac', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 0, 'submitted', NULL, NULL, '2027-03-11 10:00:00+00', '2027-03-11 10:00:00+00', '2027-03-11 09:00:00+00'),
	('01a2ea0f-eba3-7768-860c-825c114320f0', 'b9f94840-1b17-49dc-b011-00c1a1debe2c', 'd33fe57c-4dea-4539-9f60-7e48016bb414', 'mtn', 100000, 8000, 80000, '+2348031000003', '+2348030000000', 500000, 0, 'verifying', NULL, NULL, '2027-03-11 09:01:00+00', '2027-03-11 10:00:00+00', '2027-03-11 09:00:00+00');
INSERT INTO public.ticket_messages OVERRIDING SYSTEM VALUE VALUES
	('01a2ea0f-ec6e-7705-ae8e-092577f470d5', '01a2ea0f-ec6d-748d-b348-29bede8c83ac', 1, '6be60193-9c33-4473-9183-7260e17be39b', 'user', NULL, 'Please help.', '2027-03-11 09:00:00+00'),
	('01a2ea0f-ec7f-748c-b9ad-fde8834b6dfb', '01a2ea0f-ec7e-75bd-b18b-ce089c21a671', 2, 'c006f987-6338-49e5-97df-d4f58c83c762', 'user', NULL, 'Please help.', '2027-03-11 09:00:00+00'),
	('01a2ea0f-eca4-7689-96d9-0e1a6bc500c8', '01a2ea0f-ec7e-75bd-b18b-ce089c21a671', 3, '01a2ea0f-ec88-7420-89ab-388247098851', 'agent', '01a2ea0f-ebec-721f-b891-8454b32581a4', 'We are asking the network.', '2027-03-11 09:00:00+00'),
	('01a2ea0f-ecaf-7418-8dfb-ddedc91207dc', '01a2ea0f-ecae-7562-9222-b9f4691b728a', 4, '1a93adc7-a658-4734-9db6-8d27a56a7cdf', 'user', NULL, 'Please help.', '2027-03-11 09:00:00+00');
INSERT INTO public.tickets VALUES
	('01a2ea0f-ec6d-748d-b348-29bede8c83ac', 'cfbb8474-17bc-41ca-9177-36f8c591b769', '6be60193-9c33-4473-9183-7260e17be39b', 'Still open', 'open', '01a2ea0f-e71c-71a4-8f95-2b3a0a02ff6a', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00'),
	('01a2ea0f-ec7e-75bd-b18b-ce089c21a671', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'c006f987-6338-49e5-97df-d4f58c83c762', 'Answered', 'answered', '01a2ea0f-e71c-71a4-8f95-2b3a0a02ff6a', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00'),
	('01a2ea0f-ecae-7562-9222-b9f4691b728a', 'cfbb8474-17bc-41ca-9177-36f8c591b769', '1a93adc7-a658-4734-9db6-8d27a56a7cdf', 'Resolved', 'closed', '01a2ea0f-e71c-71a4-8f95-2b3a0a02ff6a', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00');
INSERT INTO public.top_up_lists VALUES
	('01a2ea0f-e96f-7251-90b2-bbc922cda67a', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 'Family', '[{"type": "airtime", "phone": "+2348031000001", "network": "mtn", "amountKobo": 100000}]');
INSERT INTO public.top_up_numbers VALUES
	('cfbb8474-17bc-41ca-9177-36f8c591b769', '+2348051234567', 'Mum', 'glo', NULL);
INSERT INTO public.transactions VALUES
	('01a2ea0f-e475-70e7-845c-6efbef0369ad', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 50000000, 0, 50000000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '1eb41dfb-a9b7-4be6-925f-2c0897c7e682', 'credit', 'in', 'successful', '{"name": "BABATUNDE IFEOMA DANJUMA", "bankName": "Sandbox Bank"}', '{"sessionId": "aa37783a-5122-4ad2-a64a-27dbdb5ff9b9"}', 'aa37783a-5122-4ad2-a64a-27dbdb5ff9b9', NULL, NULL),
	('01a2ea0f-e49c-7648-8da4-bedeea99e158', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 100000, 0, 49900000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '462060d1-c9c2-4620-8ef9-7cbcdf55cff1', 'airtime', 'out', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{}', 'SBX-01a2ea0f-e49c-7648-8da4-bedeea99e158', '0iswCpfDlgQEjkPX4JGyil', NULL),
	('01a2ea0f-e4ec-7666-ab91-7f8d6845cfef', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 100000, 1000, 49799000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '82823625-c03e-4656-ace9-ae2132e65692', 'transfer', 'out', 'successful', '{"name": "FOLASADE EFE DANJUMA", "bankCode": "000013", "bankName": "Guaranty Trust Bank", "accountNumber": "0123456789"}', '{"lookupRef": "NE-000013-0123456789", "narration": "Ọjà"}', 'SBX-01a2ea0f-e4ec-7666-ab91-7f8d6845cfef', '1NbfC9yy4uDvhGom-VGczc', NULL),
	('01a2ea0f-e53c-7582-9225-d9001256d930', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 190000, 0, 49609000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '05d4e8b6-dabf-4f58-b05a-4f1ceb73062c', 'cable', 'out', 'successful', '{"name": "HAUWA UCHE DANJUMA", "provider": "gotv", "providerName": "GOtv", "smartcardNumber": "7012345678"}', '{"productId": "ff2f1217-64c3-49b6-a01f-b7ac70b0133c", "productCode": "gotv-smallie", "productName": "GOtv Smallie"}', 'SBX-01a2ea0f-e53c-7582-9225-d9001256d930', 'm0oVsWMzC1KxmxDj2bHRET', NULL),
	('01a2ea0f-e589-767e-8e29-3d9b950627ab', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 45000, 0, 49564000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '543cf43d-6fd3-4d87-8ca4-40776dc2a12c', 'data', 'out', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"productId": "512e1056-76a8-446d-aa7e-85af72abddfc", "allowanceMb": 1229, "productCode": "mtn-1229mb-720h-social", "productName": "MTN 1.2 GB social, 30 days", "validityHours": 720}', 'SBX-01a2ea0f-e589-767e-8e29-3d9b950627ab', 'epG53E1D5w8u-uarqPJAs_', NULL),
	('01a2ea0f-e5e9-7602-b22e-bbb5d27f95e8', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 100000, 0, 49464000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, 'da4acb52-964c-466d-aa79-0d5a13ddc9c6', 'giftcard', 'out', 'successful', '{"name": "Jumia", "provider": "jumia", "providerName": "Jumia"}', '{"productId": "0762f8f6-63c8-40b4-9714-901101db6c90", "productCode": "gift-jumia-1000", "productName": "Jumia ₦1,000 gift card"}', 'SBX-01a2ea0f-e5e9-7602-b22e-bbb5d27f95e8', '9HWEK0fUkkozgFDkjsemPX', 'b8ca0271.pPfubmGjiTE4Wy2VP-hp0nAesvXsI8jREhU_oL5ROfauEnxE5gz82fPsCjhECGIbaFhxga8MqnY6-mphRlpwc-dpWGaksupT0eWBQCm2JCg3UzQrow'),
	('01a2ea0f-e622-74c6-9320-7cf4f39e7cde', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 100000, 0, 49364000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '088c5cd7-1522-4131-b4d6-c5809599f132', 'electricity', 'out', 'successful', '{"name": "HAUWA IFEOMA BALOGUN", "provider": "ikeja", "meterType": "prepaid", "meterNumber": "04123456789", "providerName": "Ikeja Electric (IKEDC)"}', '{"units": "16.6 kWh"}', 'SBX-01a2ea0f-e622-74c6-9320-7cf4f39e7cde', 'NF3OKeLiDcGCI6hXE_6RxP', 'b8ca0271.5APV-We09T5V8l_L-FsVQxX2W146vltsRziWE_QBVqZmQS8EK-qUyqHHiEckIe6sN4t6o2uwA1MMJ3AF'),
	('01a2ea0f-e66e-7475-aa4b-c4d84c763926', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 100000, 0, 49364000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '01a2ea0f-e661-7022-9545-c2e79fe8e499', '23aa022e-20a7-4cc3-9088-9c666440b808', 'reversal', 'in', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"refundOf": "airtime", "failureCode": "declined", "failureReason": "The provider declined it."}', NULL, NULL, NULL),
	('01a2ea0f-e661-7022-9545-c2e79fe8e499', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 100000, 0, 49264000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, 'f7b8e438-30d1-4756-8a7d-da0a5de2ddeb', 'airtime', 'out', 'reversed', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"reversalId": "01a2ea0f-e66e-7475-aa4b-c4d84c763926", "failureCode": "declined", "failureReason": "The provider declined it."}', 'SBX-01a2ea0f-e661-7022-9545-c2e79fe8e499', '0iswCpfDlgQEjkPX4JGyil', NULL),
	('01a2ea0f-e6d5-7652-8d4c-337e1ea8b705', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 100000, 0, 49364000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '01a2ea0f-e6c4-7374-9413-5644cc44a24d', 'b5146fb3-1af1-4022-ab70-ae206224a420', 'reversal', 'in', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"refundOf": "airtime", "failureCode": "float_exhausted", "failureReason": "We could not complete it. The fault is ours."}', NULL, NULL, NULL),
	('01a2ea0f-e6c4-7374-9413-5644cc44a24d', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 100000, 0, 49264000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, 'a271ee1c-5313-4a6b-a973-faf9b4cc8683', 'airtime', 'out', 'reversed', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"reversalId": "01a2ea0f-e6d5-7652-8d4c-337e1ea8b705", "failureCode": "float_exhausted", "failureReason": "We could not complete it. The fault is ours."}', 'SBX-01a2ea0f-e6c4-7374-9413-5644cc44a24d', '0iswCpfDlgQEjkPX4JGyil', NULL),
	('01a2ea0f-e71c-71a4-8f95-2b3a0a02ff6a', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 100000, 0, 49264000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, 'b65c26ea-fa54-4f42-ab44-c15fb212a7a5', 'airtime', 'out', 'pending', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{}', NULL, '0iswCpfDlgQEjkPX4JGyil', NULL),
	('01a2ea0f-e764-733b-9312-1ec482d26434', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 500000, 100000, 48664000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, 'b60c9be6-a386-428a-9814-cd6ed365db2f', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2ea0f-e764-733b-9312-198206c72224", "cardName": "Virtual card", "cardLast4": "9571", "cardColour": "indigo"}', 'SBX-01a2ea0f-e764-733b-9312-1ec482d26434', 'dlUcEcg9VbrSmu57fIhD2C', NULL),
	('01a2ea0f-e79c-75fe-a436-2066f1960b56', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 100000, 0, 48564000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '10ad1b07-bfec-4e88-9aaf-14d90a819e4b', 'card_fund', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2ea0f-e764-733b-9312-198206c72224", "cardName": "Virtual card", "cardLast4": "9571", "cardColour": "indigo"}', 'SBX-01a2ea0f-e79c-75fe-a436-2066f1960b56', 'LB96zWQkjc0y9Ut9DDL426', NULL),
	('01a2ea0f-e7df-729f-9960-04b2c090b6e0', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 100000, 0, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '2814832e-8943-47d8-871c-29582355de4a', 'card_spend', 'out', 'successful', '{"name": "Films"}', '{"cardId": "01a2ea0f-e764-733b-9312-198206c72224", "cardName": "Virtual card", "cardLast4": "9571", "cardColour": "indigo"}', 'CLR-19c40eed-e6b7-4130-92c9-9970b96234c1', NULL, NULL),
	('01a2ea0f-e7f2-74ed-b6d1-fc8c5a61bb94', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 10000, 0, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '33eb4c6b-d935-4fb8-85a2-1c052407b1d1', 'card_refund', 'in', 'successful', '{"name": "Films"}', '{"cardId": "01a2ea0f-e764-733b-9312-198206c72224", "cardName": "Virtual card", "cardLast4": "9571", "cardColour": "indigo"}', 'CLR-a384bff7-b08f-477c-be23-cd529db86338', NULL, NULL),
	('01a2ea0f-e823-73eb-b239-53183ee649a9', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 20000, 0, 48584000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '85461820-dd03-4d59-b8c6-1d7c7d08c213', 'credit', 'in', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2ea0f-e764-733b-9312-198206c72224", "cardName": "Virtual card", "cardLast4": "9571", "cardColour": "indigo"}', NULL, 'withdrawal/01a2ea0f-e764-733b-9312-198206c72224/20000', NULL),
	('01a2ea0f-e82f-772a-96cf-5a79930c547f', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 100000, 100000, 48384000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '5a615cc8-c9ca-4a42-aa05-922f28da5c1a', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2ea0f-e82f-772a-96cf-5632567211a2", "cardName": "Virtual card", "cardLast4": "1041", "cardColour": "indigo"}', 'SBX-01a2ea0f-e82f-772a-96cf-5a79930c547f', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('01a2ea0f-e876-70d9-a207-8747d62983ce', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 100000, 100000, 48184000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '15ecff18-2ae5-4d84-bfbe-c8f34343791e', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2ea0f-e876-70d9-a207-83d051501272", "cardName": "Virtual card", "cardLast4": "6545", "cardColour": "indigo"}', 'SBX-01a2ea0f-e876-70d9-a207-8747d62983ce', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('01a2ea0f-e8ae-7334-a76e-8a30840be241', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 100000, 0, 48284000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, 'ec309b07-ccc6-42bb-9bea-727c0e4f7683', 'credit', 'in', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2ea0f-e876-70d9-a207-83d051501272", "cardName": "Virtual card", "cardLast4": "6545", "cardColour": "indigo"}', NULL, NULL, NULL),
	('01a2ea0f-e900-7640-b0d2-a72fa6014312', '7835bd57-aa26-4f16-ad08-dc6fc53c62ae', 300000, 0, 300000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '4c3b83ce-e1f8-4031-af32-5bc0ac031401', 'credit', 'in', 'successful', '{"name": "CHINEDU EFE BALOGUN", "bankName": "Sandbox Bank"}', '{"sessionId": "53424024-45a9-43e5-897d-6d8918ce8d77"}', '53424024-45a9-43e5-897d-6d8918ce8d77', NULL, NULL),
	('01a2ea0f-ee53-776f-a72d-85cf1992e66b', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 100000, 0, 48564000, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', NULL, NULL, '62c20c86-91ef-42c2-a9c6-bee5293049e1', 'credit', 'in', 'successful', '{"name": "BABATUNDE IFEOMA DANJUMA", "bankName": "Sandbox Bank"}', '{"sessionId": "870f0061-9d08-4340-972d-313a4bf03a55"}', '870f0061-9d08-4340-972d-313a4bf03a55', NULL, NULL),
	('01a2ea0f-e910-7269-8a91-103796ece388', '7835bd57-aa26-4f16-ad08-dc6fc53c62ae', 100000, 100000, 100000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '622a2d31-0e67-494f-98cf-054402e377b5', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2ea0f-e910-7269-8a91-0dea06b5758a", "cardName": "Virtual card", "cardLast4": "9009", "cardColour": "indigo"}', 'SBX-01a2ea0f-e910-7269-8a91-103796ece388', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('01a2ea0f-e938-74f3-9909-eb15b3d95672', '7835bd57-aa26-4f16-ad08-dc6fc53c62ae', 150000, 0, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, 'f38133cf-c3c6-4dc3-acd1-834c8dae4177', 'card_spend', 'out', 'successful', '{"name": "Taxi"}', '{"cardId": "01a2ea0f-e910-7269-8a91-0dea06b5758a", "cardName": "Virtual card", "cardLast4": "9009", "cardColour": "indigo"}', 'CLR-e944bf4e-7490-4a4c-ac46-3eb80f8c0487', NULL, NULL),
	('01a2ea0f-e999-7326-943d-9551299972e8', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 100000, 0, 48384000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '254c2156-e504-4f2c-b341-6cb67eb93880', 'credit', 'in', 'successful', '{"name": "Money Transfer support"}', '{}', NULL, NULL, NULL),
	('01a2ea0f-ea82-71f7-8a8a-21a603915b74', 'cfbb8474-17bc-41ca-9177-36f8c591b769', 80000, 0, 48464000, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', NULL, NULL, '54dbe717-6802-4429-9e2d-7f631805f577', 'swap', 'in', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn"}', '{"swapId": "01a2ea0f-ea57-760a-bc40-12bcac8603d3", "airtimeKobo": 100000, "rateBasisPoints": 8000}', NULL, NULL, NULL),
	('01a2ea0f-ed7d-777f-8639-3ae2c542970a', 'f842795b-550c-4c57-9fb1-5405ca9adb2e', 100000, 0, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', NULL, NULL, 'e7ffdfd1-615f-4b80-a090-2ee72551ebfb', 'credit', 'in', 'successful', '{"name": "BABATUNDE UCHE DANJUMA", "bankName": "Sandbox Bank"}', '{"sessionId": "0c8e9aab-b073-4b0d-8a3f-1698d09ebb4a"}', '0c8e9aab-b073-4b0d-8a3f-1698d09ebb4a', NULL, NULL);
INSERT INTO public.users VALUES
	('cfbb8474-17bc-41ca-9177-36f8c591b769', '+2348031000001', 'ada1@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-10 08:00:00+00'),
	('7835bd57-aa26-4f16-ad08-dc6fc53c62ae', '+2348031000002', 'ada2@example.com', 'Adaọma', 'Okafor', 'locked', '2027-03-10 08:00:00+00'),
	('b9f94840-1b17-49dc-b011-00c1a1debe2c', '+2348031000003', 'ada3@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-11 09:00:00+00'),
	('f842795b-550c-4c57-9fb1-5405ca9adb2e', '+2348031000004', 'ada4@example.com', 'Adaọma', 'Okafor', 'closed', '2027-03-11 09:00:00+00'),
	('09b5eb11-0595-4052-98a1-87f7050ff10c', '+2348031000005', 'ada5@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-11 09:00:00+00');
INSERT INTO public.wallets VALUES
	('7835bd57-aa26-4f16-ad08-dc6fc53c62ae', 100000, 4, '2027-03-10', 100000, false, 'Adaọma Okafor', '9022949161', 'Sandbox Bank'),
	('b9f94840-1b17-49dc-b011-00c1a1debe2c', 0, 0, NULL, 0, false, 'Adaọma Okafor', '9666004544', 'Sandbox Bank'),
	('f842795b-550c-4c57-9fb1-5405ca9adb2e', 0, 2, NULL, 0, true, 'Adaọma Okafor', '9977532174', 'Sandbox Bank'),
	('09b5eb11-0595-4052-98a1-87f7050ff10c', 0, 0, NULL, 0, false, 'Adaọma Okafor', '9937387139', 'Sandbox Bank'),
	('cfbb8474-17bc-41ca-9177-36f8c591b769', 48564000, 29, '2027-03-10', 1535000, false, 'Adaọma Okafor', '9173057664', 'Sandbox Bank');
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
