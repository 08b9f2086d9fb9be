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
	('01a2eacf-2b4c-736a-be2e-427bcababb55', '01a2eacf-2b14-74f5-99a4-3ead271255a1', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00');
INSERT INTO public.agent_sign_in_tries VALUES
	('agent1@example.com', 1, '2027-03-11 09:15:00+00');
INSERT INTO public.agents VALUES
	('01a2eacf-2b14-74f5-99a4-3ead271255a1', 'agent1@example.com', 'Ngozi', '1a49f521$argon2id$v=19$m=19456,t=2,p=1$JDRC9IOB7bSD10gaVhH/lA$zB3iWi4YefbSWCjc3bH3bEht0m2ZwuLzn7GPRr4I70E', NULL, '2027-03-11 09:00:00+00');
INSERT INTO public.alert_deliveries VALUES
	('01a2eacf-2d4a-7148-8f0f-732e4e7ff9ab', '2027-03-11 09:00:02+00', 1, 'sms', 'no_token', 'NGN1,000 from "HAUWA IFEOMA ABUBAKAR" is in your wallet. Bal NGN483,640. Ref 8e8790d5-9c80-4555-a9bb-eeae7c325712');
INSERT INTO public.alerts VALUES
	('01a2eacf-25bd-7369-a7a6-1f7b0c4d64f8', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 1, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-25b0-7505-9079-8d323e986219', false, 'successful', 'money_in', 'Money in', '₦500,000 from “HAUWA IFEOMA ABUBAKAR” is in your wallet. Balance ₦500,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-25e9-753b-a08d-bafe362dbe73', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 2, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-25d2-7030-b75f-62302f422bab', false, 'successful', 'money_out', 'Airtime sent', '₦1,000 MTN airtime to 0803 100 0001 was delivered. Balance ₦499,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-2629-75ea-9d26-f2526978657e', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 3, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-261c-74f3-a6bb-87a17cbf49dc', false, 'successful', 'money_out', 'Transfer sent', '₦1,000 transfer to “FOLASADE EFE DANJUMA” was successful. Fee ₦10. Balance ₦497,990.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-2661-73f5-ae8e-444e9cc95303', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 4, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-2654-77ee-904f-71c81961a3e6', false, 'successful', 'money_out', 'TV subscription paid', '₦1,900 TV payment for “HAUWA UCHE DANJUMA” was successful. Balance ₦496,090.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-26a1-764c-a7f6-d9b8f8201028', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 5, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-2694-731a-b20f-7efabbd25bdb', false, 'successful', 'money_out', 'Data sent', '₦450 MTN data to 0803 100 0001 was delivered. Balance ₦495,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-26e2-70df-8b90-50ab47b93554', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 6, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-26d0-72dc-836f-ca67f6d75bdd', false, 'successful', 'money_out', 'Gift card ready', '₦1,000 gift card for “Jumia” is ready. The code is on the receipt. Balance ₦494,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-2704-761d-b55d-f0d2e2506414', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 7, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-26fa-7596-8d9b-cba2593814ce', false, 'successful', 'money_out', 'Electricity paid', '₦1,000 electricity for meter 04123456789 was successful. Your token is on the receipt. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-2737-711c-bcb4-a1de539cba3f', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 8, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-2721-7632-b846-2f3b3788e3dc', false, 'reversed', 'money_out', 'Airtime failed', '₦1,000 MTN airtime to 0803 100 0001 failed. ₦1,000 is back in your wallet. The provider declined it. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-2763-7103-97e0-6c829b6628a4', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 9, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-2756-7322-b393-7852d500f776', false, 'reversed', 'money_out', 'Airtime failed', '₦1,000 MTN airtime to 0803 100 0001 failed. ₦1,000 is back in your wallet. We could not complete it. The fault is ours. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-27be-714d-971e-6d6fa6baeb29', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 10, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-27a8-735a-9c00-102474c97205', false, 'successful', 'money_out', 'Card created', '₦5,000 funding of your new card ending 3505 was successful. Fee ₦1,000. Balance ₦486,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-280c-72c2-9ec2-9c7996e63f01', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 11, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-27f2-716d-a57b-bf0fd65451d0', false, 'successful', 'money_out', 'Card funded', '₦1,000 funding of your card ending 3505 was successful. Balance ₦485,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-2829-7339-8a4b-1cd20606ed1a', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 12, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card purchase approved', '₦1,000.00 is on hold for “Films”. Virtual card •••• 3505 has ₦5,000.00 left.', '{"to": "card", "cardId": "01a2eacf-27a8-735a-9c00-0d9c73c7bf0a"}', 'no_token', 'sent', 'no_token'),
	('01a2eacf-2876-7322-8682-b3f44e70bd80', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 16, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card declined', '₦85,600 short: add it. ₦90,000.00 at “Phones” on Virtual card •••• 3505. Declines are free.', '{"to": "fund_card", "cardId": "01a2eacf-27a8-735a-9c00-0d9c73c7bf0a", "amountKobo": 8560000}', 'no_token', 'sent', 'no_token'),
	('01a2eacf-283b-73ee-9fa0-5d2485707e23', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 13, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-2838-7519-802e-dbf4db944807', false, 'successful', 'card', 'Card charged', '₦1,000 card purchase at “Films” was successful. Card 3505 balance ₦5,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-28aa-72ee-a7c9-bfefd4af2383', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 18, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-2898-76e3-bdf9-b73343295d0a', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 7182 was successful. Fee ₦1,000. Balance ₦483,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-298c-759e-b173-fe568aefece6', 'bd9c5ab7-f853-442e-b6fd-74b7100b75f2', 5, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'security', 'Account locked', 'Your wallet can receive money but cannot spend it. Contact support.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-29df-71dc-a767-7b159a2674fc', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 23, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-29dc-76ee-8c08-c78074cda758', false, 'successful', 'money_in', 'Airtime swapped', '₦800 for airtime swapped from 0803 100 0001 is in your wallet. Balance ₦484,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-284f-73a4-b5a2-348160c0cf36', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 14, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-284c-71d2-95f5-05477e81de71', false, 'successful', 'card', 'Card refunded', '₦100 card refund from “Films” has arrived. Card 3505 balance ₦5,100.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-2861-7122-b783-ff5256c03155', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 15, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card purchase approved', '₦700.00 is on hold for “Books”. Virtual card •••• 3505 has ₦4,400.00 left.', '{"to": "card", "cardId": "01a2eacf-27a8-735a-9c00-0d9c73c7bf0a"}', 'no_token', 'sent', 'no_token'),
	('01a2eacf-288e-74a7-8eb3-80becbfca8e5', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 17, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-288a-7121-abe0-71af77cacdb1', false, 'successful', 'money_in', 'Money back from your card', '₦200 from your card ending 3505 is in your wallet. Balance ₦485,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-2903-7610-85f0-278b747619d9', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 20, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-28ff-7454-b6fe-9e6cdbd0abd9', false, 'successful', 'money_in', 'Money back from your card', '₦1,000 from your card ending 1265 is in your wallet. Balance ₦482,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-2904-776b-80f0-9895745edc37', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 21, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card terminated', 'Virtual card •••• 1265 can no longer be used. Any later refund goes to your wallet.', '{"to": "card", "cardId": "01a2eacf-28cc-77b1-9f8e-2f3910c063f1"}', 'no_token', 'sent', 'no_token'),
	('01a2eacf-295c-766d-bc73-fa8de2daf80a', 'bd9c5ab7-f853-442e-b6fd-74b7100b75f2', 2, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-2950-75a6-92de-a78066b2aeb8', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 7466 was successful. Fee ₦1,000. Balance ₦1,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-2a71-7371-9a77-6098bb75b561', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 24, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-2a62-7596-9c1e-9959395d9552', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 2814 was successful. Fee ₦1,000. Balance ₦482,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-2c84-71b4-98db-b79774c14edd', 'ea3f3e5f-55eb-46b9-b3fe-9a8e1fffbbc4', 2, '2027-03-11 09:00:00+00', NULL, NULL, NULL, '01a2eacf-2c82-71f0-a5c4-63d5cd9bc1fe', false, 'successful', 'money_in', 'Money in', '₦1,000 from “NGOZI OLUWASEUN ABUBAKAR” is in your wallet. Balance ₦0.', NULL, 'no_token', NULL, NULL),
	('01a2eacf-2c7b-779f-ae45-c024e80b074e', 'ea3f3e5f-55eb-46b9-b3fe-9a8e1fffbbc4', 1, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', NULL, false, NULL, 'security', 'Your wallet is closed', 'Do not send money to its account number. If this was not you, contact support.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-28de-7407-b3a2-f4f67cfda927', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 19, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-28cc-77b1-9f8e-320c306c2af6', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 1265 was successful. Fee ₦1,000. Balance ₦481,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-2947-762f-ba43-c7e3e7e0a3dd', 'bd9c5ab7-f853-442e-b6fd-74b7100b75f2', 1, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-2943-72bc-9d05-b26bdf2e818c', false, 'successful', 'money_in', 'Money in', '₦3,000 from “BABATUNDE KEHINDE DANJUMA” is in your wallet. Balance ₦3,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-297c-712f-b179-e20b94c52d74', 'bd9c5ab7-f853-442e-b6fd-74b7100b75f2', 3, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-2977-77aa-a336-0c51278560ad', false, 'successful', 'card', 'Card charged', '₦1,500 card purchase at “Taxi” was successful. Card 7466 balance -₦500.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-2980-7036-acb2-52e0e5c32fd5', 'bd9c5ab7-f853-442e-b6fd-74b7100b75f2', 4, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card owes money', 'Virtual card •••• 7466 was charged more than it had. Add ₦500 to use your cards again. Your wallet was not touched.', '{"to": "fund_card", "cardId": "01a2eacf-2950-75a6-92de-a2de7bfac7a9", "amountKobo": 50000}', 'no_token', 'sent', 'no_token'),
	('01a2eacf-29bd-74be-a3d9-6f26d3b03a36', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 22, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2eacf-29bb-7736-b290-ad208270d282', false, 'successful', 'money_in', 'Money in', '₦1,000 from “Money Transfer support” is in your wallet. Balance ₦483,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2eacf-2bb5-7194-9193-d4d8d7529f32', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 25, '2027-03-11 09:00:00+00', NULL, NULL, NULL, NULL, false, NULL, 'support', 'Support replied', 'Open your ticket to read the reply.', '{"to": "ticket", "ticketId": "01a2eacf-2b71-74c3-b935-34039c76112a"}', 'no_token', NULL, NULL),
	('01a2eacf-2d18-74b3-a043-2eddbc2742be', 'c27a0ff2-94db-44c3-bc00-84f903c4b57b', 1, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', NULL, false, NULL, 'security', 'PIN reset requested', 'Both PINs change on 12 Mar 2027, 10:00 am. Not you? Cancel it in the app and change your password.', '{"to": "settings"}', 'no_token', 'sent', 'no_token'),
	('01a2eacf-2d4a-7148-8f0f-732e4e7ff9ab', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 26, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', '01a2eacf-2d44-725c-830e-6d036fc865f4', false, 'successful', 'money_in', 'Money in', '₦1,000 from “HAUWA IFEOMA ABUBAKAR” is in your wallet. Balance ₦483,640.', NULL, 'no_token', 'retrying', 'no_token');
INSERT INTO public.audit_log VALUES
	('01a2eacf-298b-763f-9d59-e0cf39f607e5', '2027-03-10 08:00:00+00', 'operator:test', 'user.lock', 'bd9c5ab7-f853-442e-b6fd-74b7100b75f2', '{"reason": "A sample."}'),
	('01a2eacf-29bf-7586-994d-e96684e8f5de', '2027-03-10 08:00:00+00', 'operator:test', 'flag.assign', '01a2eacf-29b6-76f3-91b6-a9aaaee4103e', '{"reason": "A sample.", "resolution": "₦1,000.00 went to +2348031000001."}'),
	('01a2eacf-2b17-752b-80ab-f0360f50fa88', '2027-03-11 09:00:00+00', 'operator:test', 'agent.create', 'agent1@example.com', '{}'),
	('01a2eacf-2b4f-7174-b4ee-8eae40a41dec', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'agent.sign_in', 'agent1@example.com', '{}'),
	('01a2eacf-2b7b-727a-a973-a558a540890e', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.view', '01a2eacf-2b71-74c3-b935-34039c76112a', '{}'),
	('01a2eacf-2bb4-7498-9e8a-56d7de2aa42c', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.reply', '01a2eacf-2b71-74c3-b935-34039c76112a', '{}'),
	('01a2eacf-2bda-726f-9813-3cf461aaaf76', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.view', '01a2eacf-2bca-7535-85d9-67f8f1327785', '{}'),
	('01a2eacf-2be9-7167-a764-7d2c8bcaad64', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.resolve', '01a2eacf-2bca-7535-85d9-67f8f1327785', '{}');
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
	('01a2eacf-299e-7335-926c-61d839f28a72', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', '000013', 'Guaranty Trust Bank', '0123456789', 'FOLASADE EFE DANJUMA', '2027-03-10 08:00:00+00');
INSERT INTO public.bundle_reminder_opt_outs VALUES
	('c27a0ff2-94db-44c3-bc00-84f903c4b57b');
INSERT INTO public.bundle_reminder_progress VALUES
	('2027-03-11 08:50:00+00');
INSERT INTO public.bundle_reminders VALUES
	('01a2eacf-2694-731a-b20f-7efabbd25bdb', '2027-04-08 08:00:00+00');
INSERT INTO public.card_activity VALUES
	('01a2eacf-27b9-7524-92f2-f9c04b6fb995', '01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'funding', 500000, NULL, '01a2eacf-27a8-735a-9c00-102474c97205', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2eacf-2809-7297-ae56-33b3c3a4e787', '01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'funding', 100000, NULL, '01a2eacf-27f2-716d-a57b-bf0fd65451d0', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2eacf-283a-71e9-bfd0-c0eb04cc4cfc', '01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'purchase', 100000, 'Films', '01a2eacf-2838-7519-802e-dbf4db944807', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2eacf-284f-73a4-b5a2-333935d31ca8', '01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'refund', 10000, 'Films', '01a2eacf-284c-71d2-95f5-05477e81de71', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2eacf-2872-7478-8a08-df4cfe125a40', '01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'decline', 9000000, 'Phones', NULL, '{"reason": "insufficient_funds", "gapKobo": 8560000, "merchant": "Phones", "amountKobo": 9000000}', 1, '01a2eacf-27a8-735a-9c00-0d9c73c7bf0a/4/2027-03-10/insufficient_funds/phones', '2027-03-10 08:00:00+00'),
	('01a2eacf-288d-705c-b0f7-bb08cc986463', '01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'return', 20000, NULL, '01a2eacf-288a-7121-abe0-71af77cacdb1', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2eacf-28a7-768d-8348-acfb74abd76a', '01a2eacf-2898-76e3-bdf9-b2c46edc385f', 'funding', 100000, NULL, '01a2eacf-2898-76e3-bdf9-b73343295d0a', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2eacf-28db-7036-8c9a-9c9d97668001', '01a2eacf-28cc-77b1-9f8e-2f3910c063f1', 'funding', 100000, NULL, '01a2eacf-28cc-77b1-9f8e-320c306c2af6', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2eacf-2901-75e4-803c-2fdfdc1be674', '01a2eacf-28cc-77b1-9f8e-2f3910c063f1', 'return', 100000, NULL, '01a2eacf-28ff-7454-b6fe-9e6cdbd0abd9', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2eacf-295a-7512-8ea2-78d1b61d5e65', '01a2eacf-2950-75a6-92de-a2de7bfac7a9', 'funding', 100000, NULL, '01a2eacf-2950-75a6-92de-a78066b2aeb8', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2eacf-297b-71a0-ad4c-1b41ba8ef19f', '01a2eacf-2950-75a6-92de-a2de7bfac7a9', 'purchase', 150000, 'Taxi', '01a2eacf-2977-77aa-a336-0c51278560ad', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2eacf-2a6f-766b-b9d1-520832735bdb', '01a2eacf-2a62-7596-9c1e-95f7d0c357a0', 'funding', 100000, NULL, '01a2eacf-2a62-7596-9c1e-9959395d9552', NULL, 1, NULL, '2027-03-10 08:00:00+00');
INSERT INTO public.card_authorisations VALUES
	('01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'AUTH-48d6f782-17fb-4f36-9007-86b2ed6db7bc', 'Films', 100000, 0, 100000, NULL, '2027-03-10 08:00:00+00'),
	('01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'AUTH-4e79ad64-689a-4385-a0de-4b33fb145eb2', 'Books', 70000, 70000, 0, NULL, '2027-03-10 08:00:00+00'),
	('01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'AUTH-14042d9f-90a7-4a67-90d7-ce23f0fca147', 'Phones', 9000000, 0, 0, 'insufficient_funds', '2027-03-10 08:00:00+00'),
	('01a2eacf-2950-75a6-92de-a2de7bfac7a9', 'unauthorised/CLR-fd684c1f-4a43-4fe6-bad0-fa24c22261f0', 'Taxi', 0, 0, 150000, 'too_late', '2027-03-10 08:00:00+00');
INSERT INTO public.card_balances VALUES
	('01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 420000, 70000),
	('01a2eacf-2898-76e3-bdf9-b2c46edc385f', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 100000, 0),
	('01a2eacf-28cc-77b1-9f8e-2f3910c063f1', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 0, 0),
	('01a2eacf-2950-75a6-92de-a2de7bfac7a9', 'bd9c5ab7-f853-442e-b6fd-74b7100b75f2', -50000, 0),
	('01a2eacf-2a62-7596-9c1e-95f7d0c357a0', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 100000, 0);
INSERT INTO public.card_billings VALUES
	('01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'films', 'Films', 100000, '2027-03-10 08:00:00+00', 'monthly', NULL, '2027-04-10 08:00:00+00', '2027-04-07 08:00:00+00'),
	('01a2eacf-2950-75a6-92de-a2de7bfac7a9', 'taxi', 'Taxi', 150000, '2027-03-10 08:00:00+00', NULL, NULL, NULL, NULL);
INSERT INTO public.card_clearings VALUES
	('CLR-1c082f19-cc8a-433a-9c66-6582661c6e3f', '01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'capture', 100000, '2027-03-10 08:00:00+00'),
	('CLR-6252f30c-07b1-4a8b-bb03-469982e0e099', '01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'refund', 10000, '2027-03-10 08:00:00+00'),
	('CLR-fd684c1f-4a43-4fe6-bad0-fa24c22261f0', '01a2eacf-2950-75a6-92de-a2de7bfac7a9', 'capture', 150000, '2027-03-10 08:00:00+00');
INSERT INTO public.card_spending VALUES
	('01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', '2027-03', 'films', 'Films', 100000, 10000),
	('01a2eacf-2950-75a6-92de-a2de7bfac7a9', '2027-03', 'taxi', 'Taxi', 150000, 0);
INSERT INTO public.cards VALUES
	('01a2eacf-28cc-77b1-9f8e-2f3910c063f1', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'SBX-CARD-01a2eacf-28cc-77b1-9f8e-2f3910c063f1', 'Virtual card', 'indigo', '1265', 'Visa', 'terminated', false, NULL, '{"lockedTo": null, "usedOnce": false, "singleUse": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 3, "dayKobo": 0, "monthKobo": 0, "wrongCodes": 0, "lastDecline": null, "closingSince": "2027-03-10T08:00:00.000Z", "declinesInARow": 0}', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', 'user'),
	('01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'SBX-CARD-01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'Virtual card', 'indigo', '3505', 'Visa', 'active', false, NULL, '{"lockedTo": null, "usedOnce": false, "singleUse": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 4, "dayKobo": 170000, "monthKobo": 170000, "wrongCodes": 0, "lastDecline": {"reason": "insufficient_funds", "gapKobo": 8560000, "merchant": "Phones", "amountKobo": 9000000}, "declinesInARow": 1}', '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2eacf-2898-76e3-bdf9-b2c46edc385f', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'SBX-CARD-01a2eacf-2898-76e3-bdf9-b2c46edc385f', 'Virtual card', 'indigo', '7182', 'Visa', 'frozen', false, NULL, '{"lockedTo": null, "usedOnce": false, "singleUse": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 2, "dayKobo": 0, "monthKobo": 0, "wrongCodes": 0, "lastDecline": null, "declinesInARow": 0}', '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2eacf-2950-75a6-92de-a2de7bfac7a9', 'bd9c5ab7-f853-442e-b6fd-74b7100b75f2', 'SBX-CARD-01a2eacf-2950-75a6-92de-a2de7bfac7a9', 'Virtual card', 'indigo', '7466', 'Visa', 'active', false, NULL, '{"lockedTo": null, "usedOnce": false, "singleUse": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 1, "dayKobo": 150000, "monthKobo": 150000, "wrongCodes": 0, "lastDecline": null, "declinesInARow": 0}', '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2eacf-2a62-7596-9c1e-95f7d0c357a0', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'SBX-CARD-01a2eacf-2a62-7596-9c1e-95f7d0c357a0', 'Virtual card', 'indigo', '2814', 'Visa', 'frozen', true, NULL, '{"lockedTo": null, "usedOnce": false, "singleUse": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 2, "dayKobo": 0, "monthKobo": 0, "wrongCodes": 0, "lastDecline": null, "closingSince": "2027-03-10T08:00:00.000Z", "declinesInARow": 0}', '2027-03-10 08:00:00+00', NULL, NULL);
INSERT INTO public.chores VALUES
	('rate-windows', '2027-03-11 10:00:00+00'),
	('sms-challenges', '2027-03-11 10:00:00+00'),
	('account-numbers', '2027-03-11 09:00:05+00'),
	('vacuum', '2027-03-11 10:00:00+00'),
	('card-holds', '2027-03-11 09:01:00+00'),
	('card-subscriptions', '2027-03-11 09:00:15+00'),
	('agent-sign-ins', '2027-03-11 10:00:00+00'),
	('overdue-payments', '2027-03-11 09:01:00+00'),
	('pin-resets', '2027-03-11 09:01:00+00'),
	('bundle-reminders', '2027-03-11 09:05:00+00'),
	('card-closures', '2027-03-11 09:00:15+00'),
	('banks', '2027-03-11 15:00:00+00'),
	('catalogue', '2027-03-11 09:15:00+00'),
	('reconciliation', '2027-03-12 09:00:00+00');
INSERT INTO public.credentials VALUES
	('ae8953db-0dd3-41ff-a7cd-83edf311467f', 'password', '1a49f521$argon2id$v=19$m=19456,t=2,p=1$NxR3J2BbqTpIsbfkmUJE5Q$BMPQjKsRESON8qBQRqQ3/2mwGGXR2ryX8Ow8rXNNgNI', 0, NULL),
	('ae8953db-0dd3-41ff-a7cd-83edf311467f', 'sign_in_pin', '1a49f521$argon2id$v=19$m=64,t=1,p=1$4aNCerPdtjWrh4zku7SVIA$UmERzLnBqR4U40I74PNRJa8e5+9e2sH03WGhfFH9j4I', 0, NULL),
	('ae8953db-0dd3-41ff-a7cd-83edf311467f', 'transaction_pin', '1a49f521$argon2id$v=19$m=64,t=1,p=1$bV86/2lfg9F8Nq7oNbEOLg$038ZVWwzrP4Tk+xqdyRUheP+uUrtBeHKwAZLUmv+/Oc', 0, NULL),
	('bd9c5ab7-f853-442e-b6fd-74b7100b75f2', 'password', '1a49f521$argon2id$v=19$m=19456,t=2,p=1$HgRZ7vKXmRrwnxJPmKvupA$k4dXc4etvAH5tphcYdZKBGS+1TEKW2FYSZkdCLJDk0E', 0, NULL),
	('bd9c5ab7-f853-442e-b6fd-74b7100b75f2', 'sign_in_pin', '1a49f521$argon2id$v=19$m=64,t=1,p=1$QSYL/4FzbUcCoXB1OFVg6Q$rcO03dkaCyK09YFghkzQH500GCrfcse9niGdAJbEFiU', 0, NULL),
	('bd9c5ab7-f853-442e-b6fd-74b7100b75f2', 'transaction_pin', '1a49f521$argon2id$v=19$m=64,t=1,p=1$sAB2S5yKRsM6RVzVNZbc1A$EWrxFkcdwrt29XgPyYVZg8EcKplu5gZiRPfXk9HZkJQ', 0, NULL),
	('1d6002ec-7c99-42ea-9226-3764f464b2f0', 'password', '1a49f521$argon2id$v=19$m=19456,t=2,p=1$yDxcysShZy+i530OLPal8Q$H0Y0oKPJCCCKldtjwDrzV0FMOPb+WjzyqS6qf4mhJkA', 0, NULL),
	('1d6002ec-7c99-42ea-9226-3764f464b2f0', 'sign_in_pin', '1a49f521$argon2id$v=19$m=64,t=1,p=1$Y4RlWfA2iFLPifLvpscW1w$q/UL68FWX+D+25C4Wrr9d7Dz5Dget7zKBNudgsooiZ4', 0, NULL),
	('1d6002ec-7c99-42ea-9226-3764f464b2f0', 'transaction_pin', '1a49f521$argon2id$v=19$m=64,t=1,p=1$cBa4BOU+QTP4PR0G8MkXHA$+6N5uj9UYtL7S7V7Bet1mcr+oRoq3iRF6e9ofAL8ePY', 0, NULL),
	('c27a0ff2-94db-44c3-bc00-84f903c4b57b', 'password', '1a49f521$argon2id$v=19$m=19456,t=2,p=1$R5+NEC0rAYhBZ73bOZZ5Bw$JfVcdik1djgFzKLd7hxcjNiTG2DXibClwLnuSwufMtA', 0, NULL),
	('c27a0ff2-94db-44c3-bc00-84f903c4b57b', 'sign_in_pin', '1a49f521$argon2id$v=19$m=64,t=1,p=1$pUGR2tVAy4yW/OUXjkIzvA$0aAJHoWFCYcaUS3C8p8ijD1s/F/QcceIgbQKb0JxiAo', 0, NULL),
	('c27a0ff2-94db-44c3-bc00-84f903c4b57b', 'transaction_pin', '1a49f521$argon2id$v=19$m=64,t=1,p=1$uczY3OdS2AcoD9eVk/arAA$2GcQe8+bZ6Qiqj0vsa9+q5/D6a1dL0nMBnwR7lm5DqI', 0, NULL);
INSERT INTO public.devices VALUES
	('3b113cd0-b1b9-480f-b3a8-1d3a2edb8a08', 'bd9c5ab7-f853-442e-b6fd-74b7100b75f2', true, '8941cb39-e892-4ddc-af72-135c6bca7eb0', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00'),
	('6911f16a-13af-4193-b6ea-7dade344c8a3', '1d6002ec-7c99-42ea-9226-3764f464b2f0', true, '39fc1228-f012-4718-b347-87f1a57e7a15', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00'),
	('17afbbe9-ea46-4f83-a7a1-e8f8f53c7bd8', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', true, 'bbb993b1-1764-4374-855a-2e88ec8796c8', true, 2, 2, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-10 08:00:00+00'),
	('92fa9917-cc05-495b-ba0e-1cdb7c6e6e40', 'ea3f3e5f-55eb-46b9-b3fe-9a8e1fffbbc4', false, NULL, false, 1, 1, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00'),
	('969c4662-d1de-4412-ad06-f6dac003e906', 'c27a0ff2-94db-44c3-bc00-84f903c4b57b', true, 'b3420ce8-9039-47fc-9101-27768c28597a', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00');
INSERT INTO public.entries VALUES
	('01a2eacf-25b0-7505-9079-8d323e986219', -50000000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a2eacf-25b0-7505-9079-8d323e986219', 50000000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-25d2-7030-b75f-62302f422bab', -100000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-25d2-7030-b75f-62302f422bab', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2eacf-261c-74f3-a6bb-87a17cbf49dc', -100000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-261c-74f3-a6bb-87a17cbf49dc', 100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a2eacf-261c-74f3-a6bb-87a17cbf49dc', -1000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-261c-74f3-a6bb-87a17cbf49dc', 1000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a2eacf-2654-77ee-904f-71c81961a3e6', -190000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-2654-77ee-904f-71c81961a3e6', 190000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2eacf-2694-731a-b20f-7efabbd25bdb', -45000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-2694-731a-b20f-7efabbd25bdb', 45000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2eacf-26d0-72dc-836f-ca67f6d75bdd', -100000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-26d0-72dc-836f-ca67f6d75bdd', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2eacf-26fa-7596-8d9b-cba2593814ce', -100000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-26fa-7596-8d9b-cba2593814ce', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2eacf-2721-7632-b846-2f3b3788e3dc', -100000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-2721-7632-b846-2f3b3788e3dc', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2eacf-2733-75cd-a93e-0cce1c5578f1', -100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2eacf-2733-75cd-a93e-0cce1c5578f1', 100000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-2756-7322-b393-7852d500f776', -100000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-2756-7322-b393-7852d500f776', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2eacf-275f-7137-be6a-5ef872b52d23', -100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2eacf-275f-7137-be6a-5ef872b52d23', 100000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-2782-73da-bdb1-abbd999720b0', -100000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-2782-73da-bdb1-abbd999720b0', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2eacf-27a8-735a-9c00-102474c97205', -500000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-27a8-735a-9c00-102474c97205', 500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2eacf-27a8-735a-9c00-102474c97205', -100000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-27a8-735a-9c00-102474c97205', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a2eacf-27b5-73e4-8704-1495b6630f11', -500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2eacf-27b5-73e4-8704-1495b6630f11', 500000, '2027-03-10 08:00:00+00', '01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'card'),
	('01a2eacf-27f2-716d-a57b-bf0fd65451d0', -100000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-27f2-716d-a57b-bf0fd65451d0', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2eacf-2806-7742-80c2-a6a3d54bc531', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2eacf-2806-7742-80c2-a6a3d54bc531', 100000, '2027-03-10 08:00:00+00', '01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'card'),
	('01a2eacf-2822-7412-a5bd-654c93c38d5f', -100000, '2027-03-10 08:00:00+00', '01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'card'),
	('01a2eacf-2822-7412-a5bd-654c93c38d5f', 100000, '2027-03-10 08:00:00+00', '01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'card_hold'),
	('01a2eacf-2838-7519-802e-dbf4db944807', -100000, '2027-03-10 08:00:00+00', '01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'card_hold'),
	('01a2eacf-2838-7519-802e-dbf4db944807', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2eacf-284c-71d2-95f5-05477e81de71', -10000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2eacf-284c-71d2-95f5-05477e81de71', 10000, '2027-03-10 08:00:00+00', '01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'card'),
	('01a2eacf-285d-7708-8ba0-1c24d3ba4fa9', -70000, '2027-03-10 08:00:00+00', '01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'card'),
	('01a2eacf-285d-7708-8ba0-1c24d3ba4fa9', 70000, '2027-03-10 08:00:00+00', '01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'card_hold'),
	('01a2eacf-288a-7121-abe0-71af77cacdb1', -20000, '2027-03-10 08:00:00+00', '01a2eacf-27a8-735a-9c00-0d9c73c7bf0a', 'card'),
	('01a2eacf-288a-7121-abe0-71af77cacdb1', 20000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-2898-76e3-bdf9-b73343295d0a', -100000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-2898-76e3-bdf9-b73343295d0a', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2eacf-2898-76e3-bdf9-b73343295d0a', -100000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-2898-76e3-bdf9-b73343295d0a', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a2eacf-28a4-7778-ab45-eb72fdc3f68b', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2eacf-28a4-7778-ab45-eb72fdc3f68b', 100000, '2027-03-10 08:00:00+00', '01a2eacf-2898-76e3-bdf9-b2c46edc385f', 'card'),
	('01a2eacf-28cc-77b1-9f8e-320c306c2af6', -100000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-28cc-77b1-9f8e-320c306c2af6', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2eacf-28cc-77b1-9f8e-320c306c2af6', -100000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-28cc-77b1-9f8e-320c306c2af6', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a2eacf-28d6-76e8-87e7-e83e3db6bb04', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2eacf-28d6-76e8-87e7-e83e3db6bb04', 100000, '2027-03-10 08:00:00+00', '01a2eacf-28cc-77b1-9f8e-2f3910c063f1', 'card'),
	('01a2eacf-28ff-7454-b6fe-9e6cdbd0abd9', -100000, '2027-03-10 08:00:00+00', '01a2eacf-28cc-77b1-9f8e-2f3910c063f1', 'card'),
	('01a2eacf-28ff-7454-b6fe-9e6cdbd0abd9', 100000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-2943-72bc-9d05-b26bdf2e818c', -300000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a2eacf-2943-72bc-9d05-b26bdf2e818c', 300000, '2027-03-10 08:00:00+00', 'bd9c5ab7-f853-442e-b6fd-74b7100b75f2', 'wallet'),
	('01a2eacf-2950-75a6-92de-a78066b2aeb8', -100000, '2027-03-10 08:00:00+00', 'bd9c5ab7-f853-442e-b6fd-74b7100b75f2', 'wallet'),
	('01a2eacf-2950-75a6-92de-a78066b2aeb8', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2eacf-2950-75a6-92de-a78066b2aeb8', -100000, '2027-03-10 08:00:00+00', 'bd9c5ab7-f853-442e-b6fd-74b7100b75f2', 'wallet'),
	('01a2eacf-2950-75a6-92de-a78066b2aeb8', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a2eacf-2958-743e-8226-6a4d5cad9708', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2eacf-2958-743e-8226-6a4d5cad9708', 100000, '2027-03-10 08:00:00+00', '01a2eacf-2950-75a6-92de-a2de7bfac7a9', 'card'),
	('01a2eacf-2977-77aa-a336-0c51278560ad', -150000, '2027-03-10 08:00:00+00', '01a2eacf-2950-75a6-92de-a2de7bfac7a9', 'card'),
	('01a2eacf-2977-77aa-a336-0c51278560ad', 150000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2eacf-29b5-737c-b62c-623498dad618', -100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a2eacf-29b5-737c-b62c-623498dad618', 100000, '2027-03-10 08:00:00+00', NULL, 'suspense'),
	('01a2eacf-29bb-7736-b290-ad208270d282', -100000, '2027-03-10 08:00:00+00', NULL, 'suspense'),
	('01a2eacf-29bb-7736-b290-ad208270d282', 100000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-29dc-76ee-8c08-c78074cda758', -80000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2eacf-29dc-76ee-8c08-c78074cda758', 80000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-2a62-7596-9c1e-9959395d9552', -100000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-2a62-7596-9c1e-9959395d9552', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2eacf-2a62-7596-9c1e-9959395d9552', -100000, '2027-03-10 08:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet'),
	('01a2eacf-2a62-7596-9c1e-9959395d9552', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a2eacf-2a6e-7723-a4a2-b76a1f3c868b', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2eacf-2a6e-7723-a4a2-b76a1f3c868b', 100000, '2027-03-10 08:00:00+00', '01a2eacf-2a62-7596-9c1e-95f7d0c357a0', 'card'),
	('01a2eacf-2c82-71f0-a5c4-63d5cd9bc1fe', -100000, '2027-03-11 09:00:00+00', NULL, 'bank'),
	('01a2eacf-2c82-71f0-a5c4-63d5cd9bc1fe', 100000, '2027-03-11 09:00:00+00', NULL, 'suspense'),
	('01a2eacf-2d44-725c-830e-6d036fc865f4', -100000, '2027-03-11 09:00:00+00', NULL, 'bank'),
	('01a2eacf-2d44-725c-830e-6d036fc865f4', 100000, '2027-03-11 09:00:00+00', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'wallet');
INSERT INTO public.favourite_bundles VALUES
	('ae8953db-0dd3-41ff-a7cd-83edf311467f', '7992abe2-daa5-4813-9d66-3cc72201838f');
INSERT INTO public.flags VALUES
	('01a2eacf-274c-71bc-94e7-290c1c368e5b', 'success_after_refund', '01a2eacf-2721-7632-b846-2f3b3788e3dc', 'The biller reported a success after we refunded ₦1,000.00.', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', '01a2eacf-2721-7632-b846-2f3b3788e3dc', NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2eacf-2761-759b-be5e-46dbb291a220', 'float_exhausted', 'biller:2027-03-10', 'Our float with the biller has run out. Payments fail until it is topped up.', NULL, NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2eacf-2778-70f4-bef9-15854c68c4f7', 'amount_mismatch', '01a2eacf-2756-7322-b393-7852d500f776', 'The biller reported ₦0.01 for a payment of ₦1,000.00.', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', '01a2eacf-2756-7322-b393-7852d500f776', NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2eacf-279d-7759-a721-6cd42948ccb8', 'unknown_order', '9924fa1b-49d2-4b20-9a2c-aa92feaf6bc3', 'The biller reported "delivered" for ₦1,000.00 on order 9924fa1b-49d2-4b20-9a2c-aa92feaf6bc3, which we never gave it.', NULL, NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2eacf-297f-739b-92e9-c39d53a8a3eb', 'card_shortfall', '01a2eacf-2950-75a6-92de-a2de7bfac7a9:CLR-fd684c1f-4a43-4fe6-bad0-fa24c22261f0', 'The card ending 7466 owes ₦500.00.', 'bd9c5ab7-f853-442e-b6fd-74b7100b75f2', NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2eacf-2993-71d8-b409-43033a335f99', 'unknown_card', '7e754674-c505-4ec3-80b1-62f0b8c1d0db', 'The issuer closed card 7e754674-c505-4ec3-80b1-62f0b8c1d0db, which we do not have.', NULL, NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2eacf-29b6-76f3-91b6-a9aaaee4103e', 'suspense', '01a2eacf-29b5-737c-b62c-623498dad618', '₦1,000.00 came for unknown account 0000000001 (bank reference 20e2893c-26fc-43a4-a5db-617abcc4107c).', NULL, NULL, 100000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '₦1,000.00 went to +2348031000001.'),
	('01a2eacf-29e9-752f-a357-e28418028f45', 'unmatched_swap', 'SBX-12ffbfd6-bc58-4832-8895-e0c0026f5c71', '₦1,000.00 of MTN airtime from 0803 100 0001 matches no open swap (receipt SBX-12ffbfd6-bc58-4832-8895-e0c0026f5c71).', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', NULL, 100000, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2eacf-2a9d-71d5-adfb-114f9cafd0f0', 'pending_too_long', '01a2eacf-2782-73da-bdb1-abbd999720b0', 'Airtime of ₦1,000.00 has been pending for 24 hours.', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', '01a2eacf-2782-73da-bdb1-abbd999720b0', NULL, '2027-03-11 09:00:00+00', NULL, NULL),
	('01a2eacf-2aaa-741a-847d-4441f2a0060e', 'closure_overdue', '01a2eacf-2a62-7596-9c1e-95f7d0c357a0', 'A day on, the issuer has not confirmed that it closed card 01a2eacf-2a62-7596-9c1e-95f7d0c357a0, ending 2814.', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', NULL, NULL, '2027-03-11 09:00:00+00', NULL, NULL),
	('01a2eacf-2abb-746f-a821-5bcdec127c9c', 'swap_overdue', '01a2eacf-2a06-7171-93c5-596d46be3153', 'A day on, the biller has not said what arrived for swap 01a2eacf-2a06-7171-93c5-596d46be3153 of ₦1,000.00.', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', NULL, NULL, '2027-03-11 09:00:00+00', NULL, NULL),
	('01a2eacf-2abc-7047-a0e7-822e14b0db56', 'swap_overdue', '01a2eacf-2a4f-74f5-b8eb-04332ef0d11e', 'A day on, the biller has not said what arrived for swap 01a2eacf-2a4f-74f5-b8eb-04332ef0d11e of ₦1,000.00.', '1d6002ec-7c99-42ea-9226-3764f464b2f0', NULL, NULL, '2027-03-11 09:00:00+00', NULL, NULL),
	('01a2eacf-2ace-76dd-991d-4ce9f070071c', 'statement_difference', 'VfLbXxAdn8Pcz5uFaL7IAu', 'We booked the issuer''s card_closure notice 94c06323-0d3a-4955-955c-133ed5c0f517, and its statement does not list it.', NULL, NULL, NULL, '2027-03-11 09:00:00+00', NULL, NULL),
	('01a2eacf-2c83-7279-a94d-c9e48606dd40', 'suspense', '01a2eacf-2c82-71f0-a5c4-63d5cd9bc1fe', 'Money received of ₦1,000.00 reached a closed account.', 'ea3f3e5f-55eb-46b9-b3fe-9a8e1fffbbc4', '01a2eacf-2c82-71f0-a5c4-63d5cd9bc1fe', 100000, '2027-03-11 09:00:00+00', NULL, NULL);
INSERT INTO public.inbound_credits VALUES
	('5d45ad98-bfcd-46f7-a620-666b50839857', '5d45ad98-bfcd-46f7-a620-666b50839857', 50000000, '2027-03-10 08:00:00+00'),
	('6df7b4c5-79ff-4876-ba46-fb31a9bb31d8', '6df7b4c5-79ff-4876-ba46-fb31a9bb31d8', 300000, '2027-03-10 08:00:00+00'),
	('20e2893c-26fc-43a4-a5db-617abcc4107c', '20e2893c-26fc-43a4-a5db-617abcc4107c', 100000, '2027-03-10 08:00:00+00'),
	('78ab7d38-2bf2-4bce-8ead-8d2a1836d4bb', '78ab7d38-2bf2-4bce-8ead-8d2a1836d4bb', 100000, '2027-03-11 09:00:00+00'),
	('df43813d-b8bb-48c7-b2c5-903c795cf634', 'df43813d-b8bb-48c7-b2c5-903c795cf634', 100000, '2027-03-11 09:00:00+00');
INSERT INTO public.inboxes VALUES
	('bd9c5ab7-f853-442e-b6fd-74b7100b75f2', 5, 0, 0, 100000, NULL, NULL, false, false),
	('ea3f3e5f-55eb-46b9-b3fe-9a8e1fffbbc4', 2, 0, 0, 0, NULL, NULL, false, false),
	('c27a0ff2-94db-44c3-bc00-84f903c4b57b', 1, 0, 0, NULL, NULL, NULL, false, false),
	('ae8953db-0dd3-41ff-a7cd-83edf311467f', 26, 0, 0, 48364000, NULL, NULL, false, false);
INSERT INTO public.installation VALUES
	('production');
INSERT INTO public.kysely_migration VALUES
	('000-installation', '2027-01-06T11:42:53.226Z'),
	('001-chores', '2027-01-06T11:42:53.228Z'),
	('002-rate-limits', '2027-01-06T11:42:53.230Z'),
	('003-notices', '2027-01-06T11:42:53.233Z'),
	('010-auth', '2027-01-06T11:42:53.240Z'),
	('011-ledger', '2027-01-06T11:42:53.252Z'),
	('012-flags', '2027-01-06T11:42:53.255Z'),
	('013-alerts', '2027-01-06T11:42:53.261Z'),
	('014-inbound-credits', '2027-01-06T11:42:53.264Z'),
	('015-transfers', '2027-01-06T11:42:53.268Z'),
	('016-catalogue', '2027-01-06T11:42:53.271Z'),
	('030-top-ups', '2027-01-06T11:42:53.277Z'),
	('040-cards', '2027-01-06T11:42:53.291Z'),
	('050-swaps', '2027-01-06T11:42:53.297Z'),
	('060-audit-log', '2027-01-06T11:42:53.300Z'),
	('061-agents', '2027-01-06T11:42:53.305Z'),
	('062-tickets', '2027-01-06T11:42:53.310Z'),
	('070-account', '2027-01-06T11:42:53.314Z'),
	('080-operations', '2027-01-06T11:42:53.319Z'),
	('090-failures-by-type', '2027-01-06T11:42:53.321Z'),
	('091-summarise-days', '2027-01-06T11:42:53.322Z'),
	('092-ticket-history', '2027-01-06T11:42:53.323Z'),
	('098-retired-keys', '2027-01-06T11:42:53.324Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.notices VALUES
	('bank', 'ac757aea-641b-4978-b2be-97ae6cf3daf4', 'credit', 'RbNwh60kE4yXaigtuY1RHv', '1a49f521.vFKDaSwDPpKzp6-MOenQEeH_Yg1qEfyOku5gEkcyPBaqgQeqxDmWq_oZ2KnVct3aSQQ-TOBvXYpqpl7xsETUqJcRRJyCS8WA6zXQyosTrx6utMj0tk6y8mJ0_n7GGbSuWO7TDte6nlgHj4Rf5Z-bb-zIEZ25B4ZqXgCL8puaQEPpCD6ZQ5hU30ayO5Aj_hPMWuXYlJWc-8fHpHx7P5-6TIIwdNcoBK5HViY4Pn9gCYkI875EFrftJCa7ye8y25MPmfztBC36SJXmFUeE01hsgw1cv-V84rB-O3gCPnOlp_qBIIedKAHb2-mv01IRBKvqro_jFNbVevJGSaKzvhGplF0lXSic93I4', '2027-03-10 08:00:00+00'),
	('biller', '971bdb89-9a2d-42c5-84f1-455a0ad9a55b', 'order', 'P6bGGrEYgaWHWbHsqi45Ne', '1a49f521.mlhZy7vthq4imd6dB_yb9acYwPxBG1sBLQpAJ05CA1WbIq8C2a3_WQ96bGR6CYdC9K0TguTWkgqa3s6fu64eNSOkKMto-V2ZdP6RjOHStpTz8UG3Omr0cQeh3z9wvgPaR7vVwhb-IiDdD5kJYCMqf49CfeBbLOgj-Wplap_vA30KMH_wo-NAOhFYasvdD9kF0Nb186q2ahzDHTSQcTRpF4lv4ZN_XUJTjSEVjUIrUtmnlwBV_LkaZNiWrrKdGGrB9Io', '2027-03-10 08:00:00+00'),
	('biller', '5c29b35c-df3f-44e4-830f-e6afb404cda4', 'order', 'AUwc0jphp-TZIFlVCs4Qyw', '1a49f521.TJky4Ql_ZsFUOhLVNLlL6c5dydaYsjSr3KZmD7mQDU7O8U2TDFRI5TL0kjmYWUgRVmr7aCI0jk0kbi4mNyeWp9oTFmQog5lqp4HFncGIrPc4WC55iRRBuoEpF7dci7f1mHMhRg1_ruyozCHQgfoSSWlYXOTDzmB-mk0V1r2O5IRA66fJc-WL2ryaWNYPLCLNJu14ZpQn7EOw_BKjWboEuuENg3YqyDrJP-xR3NYHhmltwb4PLFqtV2jdpUI', '2027-03-10 08:00:00+00'),
	('biller', '3e73b2f6-0f6e-4920-a323-594aebbb3c2e', 'order', '23Qb86mFi7LA60fkFc4ETt', '1a49f521.elIc2glROq410kdW8414wJ1MsjqYoFCJX2cEER29R-DdvqSB6_gTtw_HWhK7CVHZXokZDKhArzYBLYotwgjr-KBByylRfE_i5eLfKpzieopwBRSXFg1Bnxd-ghOtTwSChzmfn_dF7yix2Fu1NqD7950OUrZZVzszPhdMXvBnqFWYlximuaEr1mkt', '2027-03-10 08:00:00+00'),
	('issuer', '960498df-3e16-4c7d-aa07-7c52c9f551e4', 'card_authorisation', 'qV_HX0Uj_16J0G3Kc0Cuc5', '1a49f521.WDnDCyethUByAsPi4SHXwq4-S1dzsSJXKOETYh0eDhnucIJduuZH0dkbuDRLmsYLFpG65_JN3ZGbUnFLG2NqZEDSlbP9ahmTX0XgMU8LLGe5_r9mte-EilALg2yhStkCMCmlSRvtHZXH2AI0Kh9TPPekeqn1TtjDRlTT9YyX4Knd-OyZLLVXf_VPTqK_-AGmfeM8E7yG0ZyFrZPM4lZ5LHNBIrmlcsvlALN2fkIbYUBStCTTdkxFJ9701zcOR25BW3mXrGsiE6QH_cA3sUAhyAOKrYLJh73I2XF3rtoO06VwHOw', '2027-03-10 08:00:00+00'),
	('issuer', '3e593b5f-d322-4244-90c4-875adbcc131a', 'card_clearing', '3K0Sdu24XL6WFY6q7Uel_f', '1a49f521.L-4wS3mRz7dPK2eat5QQY73ywAHw3vJuvxLikWjGUii8Wg1lYKE-sp5TWQ0tvSUTAp1jsfiGD_u7tUWt3EYlnogf1CLX2LOOldCuyE_Bmi4jAnDn-qfDL45iv7m3BjGOuczMY9sY6Goi4kyugDQUCrLcZau33L9NorURlOM5bWT3Jo0RNhmIPGdq80x0aOB7lvVbF7jvQn1RauVll78716YRGgElxIxZ2ED3psH0Fd3RY4GgTr0boDvIdVEgPPH9MkqZQwP4HYJXL5IpZW6tyA7Q_OuK8XhnDYck-7nrKFt9I2w1fBTYUD3sTmmbhmjF-O1LJHxzjNRvxuLGVWDZ3fraaF9Y4jiefJpeDTZyMYwDQ9ocBYYcWTEizKm5BHyziZ-DsbN-e819r5ZClGWlyDG51z6XXZFWhnJNJmAaFNDEPNA', '2027-03-10 08:00:00+00'),
	('issuer', 'ae15460b-0464-4255-b5bd-fe65c10027a9', 'card_clearing', '64Z7qTNmIyRR5MTyO1ZVnM', '1a49f521.c1lrClfR0csWSH2idKXE_vh42CSFBbGioPgh9DoGEGfqCS_FmQo8LV1Av7MP3Ou6GrmvAz7d3BPzoO-5GQsocO6KLsdQVClXfEb9zfBvj6Ez_kUUhdOkmnX6zh4AKqaJ70tq7Tt25vH5yMHXJ91UNQjizCGK2CKX6NYFnu0xWxzQBclywZHtJqLcq34Xp9vkrp92ECTBs-_2H9chfqUULcgiKnbPGlG_koLj9f4tqkfjKTggxhD5saCzDA46zB3JsvFps_rF-d4G0dTyNVELII6afTx0ek0CS9piDWyJuJ0hFPwUzz2172LhWHCH3c3yLPI', '2027-03-10 08:00:00+00'),
	('issuer', '34dc79cf-6b1b-4289-a96e-51fe85f6cdb9', 'card_authorisation', 'eQGlwVj7TerClC4Hke9-vh', '1a49f521.PzM-3j_AiKViCAmQlLyDjPpEXA3EQGEGsN7dIte2htyW-AbeGTvqwyk41DbAL55Vtul5Ru1Zxf8QjbNwGYyVxL2lrY2hYc3ByQ47A151CGM5n1tNydOdhRzTTZ67bPfh8Yoscqzwl5NqIJ9uXmk605NN1qk4dx6HnrylYw5l-9UpA5AOEvQmL8lEHMNM_JwTfnIOfowkGTqvw8rjhRDChR8c1bQMb2DL5tASPDrAvS5Va4LJNyofw6HrXvaL5TJW3JESFTHUoUJlNXzA0hgVf95zc85MdP9Xn0oojx3XGZ44Lw', '2027-03-10 08:00:00+00'),
	('issuer', 'b745a7da-8a68-43ef-bf8c-485044ec6996', 'card_authorisation', 'Hm_qdPX7UIX7GXWGm2_8Xr', '1a49f521.07PiOdId-z4YeHQBMikzrn0Dba4bNb-oIYWC5k2ABWW1FVGLcGA79Y1eiCZ0w2Yl58hjf9AWyG8BTOkSXLZAHOHXPcWV7Fsj3XQ0POu73Gucy__OmCfCDJPVlcWOUbw7v935AEmXQ48_tRBpj954XuG0XHhRtAFFyO-f8G5RaeKYL2jFgd3R4quw1Bx8zKBh3DUQSHemhLm2-vUmc8uKK1_T_pOJUcq_M-Qk5UgHbJFG5rpQGcqZ0IhLtF0kR_5QAPoiYSYdBrlEvoT3uaBFLeAkC1hUtFQnSrFjOW4Bl7Zhr-FFpQ', '2027-03-10 08:00:00+00'),
	('issuer', 'fetched/s9jKECqpeHthJK22dqY1ie', 'card_closure', 's9jKECqpeHthJK22dqY1ie', '1a49f521.Q0w7IapPOOpZvJ1JzooTNBO3CkDGcShXDtkSGhyn1y3FhOKcODMH7F8uA6GJ4YVVXyWOer924vXsGe9aMrNzYtlV2K825MhqZL1SVPpC3fW1g1GhRodwl4l2mwnjxLZekGnH', '2027-03-10 08:00:00+00'),
	('issuer', '714df759-354f-453a-8f42-15eaa489f935', 'card_closure', 's9jKECqpeHthJK22dqY1ie', '1a49f521.1borglEX5FG1__0hUWb7fo5XAObv4Oma6arkPVZyHk_ceapxruS0H5yroab6iMSwZ8m3cKFNb7M86t0Z6NFNxxhVqY4ptk1iffbvhrJuSzMf_8Fn1WOlrSOBzHeqi5VFVPZ_', '2027-03-10 08:00:00+00'),
	('bank', '188889b0-300a-4e05-98d4-8afe6558ee21', 'credit', 'YE9lEYKOQhHg7MuyT4yBoE', '1a49f521.V9wZkYuzYf0ImKcmiN8vJZI3G9qSuYhZhHSVpGePqPX44y8pu2jrsPWUokSKaC_88wrv3Jr49IeWX4bwwGZ8rTscy088FzGJRwsk0SN-mkHGvNvfA5i0q8mFwxRwQmjzWjrY4igS5TKADclA1g3mp8UM-cRZMceZQwTebZOU0eX8Adat0TU2iKcmUAbjsyAusdF7DrzbqrQAS_OHtxvngzyKWnaGKqgxfFlWK33VumaLRNETAXW6lF2q-MjPZ3bozsZenAhyRCKdExgJATULFEQi7fsiHTp1ytbXJ-KxDowtvcRrSlDnrsXQ5yJ3n7C9s02rMzsERCT3O_7YwU98EhhLbPmOa4yjNE8', '2027-03-10 08:00:00+00'),
	('issuer', 'f3690a90-78df-4bec-8d72-cee7585f8a87', 'card_clearing', 'vnSyYZ6517Ovd69gqdrNgB', '1a49f521.WxvSTrCn6SQldxxmhWb9D7ZerqdZud8xtzn3MH-INo00G6z_q4TPPvTnNU5UtptLZFVPi0epFgmneQrEU398xd3hmyE0cj6sUQI13Z5Ueo9RgUTIkt5qHQkun1rL_H17U05jXqd8aoU0OvkeFn8FjYEhJLr3wwzxMH__xqpofbs9emnT4y3VWqrmsTvt8HYn60CUfKjeTNMGWCH5R6SopY9eJSw5aIH7TrQHE6eMooHvDZsoktzD-9qR2GQhSetapct4nc0f82fDXcTmoLPB1-uz1rj9eNjXHeQr-dYaCEDkYigTkxBiP-vbdN3_lTKaMLCj', '2027-03-10 08:00:00+00'),
	('issuer', '94c06323-0d3a-4955-955c-133ed5c0f517', 'card_closure', 'VfLbXxAdn8Pcz5uFaL7IAu', '1a49f521.5QGr0KqSHnldY0UFuZWLuRNZaATUbIPJQ22I6d0xpt8t-EHh0AxKiKppt8NDQ3n8_7Wm1Q5nGav7lh07eExya451cBAIdgm1N0ph2Rca5pFnMRDDkwBvo-4Yz3_qqlEJ8z93', '2027-03-10 08:00:00+00'),
	('bank', '5a7e18af-5208-456f-bc26-4cc6e9f9d1f2', 'credit', 'fi1a-6CBnA2is_qt6JLpHT', '1a49f521.pGiAwCvNv8ogQNPxza7mW-m_aa5Xls9k_pSrSEI6HhVfoYNwqgTRgdBbF8S1lvLHN6z3nCaqJY0BQGr_XAgF2-Ja0xx9hFHmkpXWRkBgD9NlLbR8j9QPzC3JTQKkdGxkMfoL3cbU2i6qCo_FLRU1w0CEa6ybDvsp93F5gNigh39DxIYaD-c-sXaUyCmVPNxc-gPP2Ppkq-xypUmvk33QMc5EazSKI9hrjCuY3PBuu2fbVuRd6KzH5p7p-DclCMA4J3_I8Xw_yoVyjrub25Ik94xyQxzb902x89iNukHLvFgdUeffL34S7pPefHlxA0cUGJoZIn5oow7yeEoczYxCZuMqWCL3', '2027-03-10 08:00:00+00'),
	('biller', '99951c02-3f19-47c7-a766-5d48a825d75e', 'swap_receipt', 'avz38FSlU3T4EMY3b9HMCq', '1a49f521.OUyuSXSFYQnPydPnbGxKFOdXUYF1qdpFL1YpNZUmoz_4_-t2wJ4fZj49134wInZTW0_r4sSBifDsr1-ZyaQgZAzzlardFm3kv1barvqyROReFFIQEY5-m1Ns4NIITAitsRB9bdhgypvzM-zEuN4W6x5vZ1BxKIzo9xJ-kZbuWBxmRho7kTa2IMnG4MDS9TD2p9i1ZTfvASdSW9q2RL038-cQDaO54KSwkEgcr1o', '2027-03-10 08:00:00+00'),
	('biller', '9d391700-8141-4485-8d22-068364c98ee2', 'swap_receipt', 'axLZRv4p2gPC3vnqC33lm9', '1a49f521.YZAlJBEoPFSaBxbfwjV2XvcGsj_IR8z3-p-kgtipwrs19nrOky7TI7kEOoLNqqn-8NJxcceBXNv5xQ_GJaMicVSxo0QPAh9WFHndi_d_xzL6CXQkc8MPd3yEjBdfTH21prGjPpu2Yb77y9KbLvXBGdOigQLN2bx7ze7yOrr-fk6VkaudlTjxQprRf2R8YnLVoTF-9k_ax99fORDi8hVwyDrotq1pIgXJ9QjzGLY', '2027-03-10 08:00:00+00'),
	('bank', '91e98b8c-4762-483d-b510-9ac2df0bff37', 'credit', 'TEtT7QZhszy8DrPy8ZodUy', '1a49f521.bEeWzyAd__GZAdpmtCoWBpyzeSnQvY-PVMskH3qieSR_cK8e1tdXFHsiAkgQYoVQf-J-iHAPrGA8X9rj4AmmNRo-q2OYzGHbgEYNN5GOsdftHmRYGkTtMwtQyfSZDXf_NnYlI2MSLWJ8haX2AxLFH_wK_enSqWvaAGJLOx3T6SDLQL7wsKbnuWoNNaJzewUWtTj7FaP8RHmYZaShZY1vqvDGs9G6Y4HeQOyQuw4-nV_rPiDyLa9S73w9Lm4cvLmJO6o43xaqUXGRmoW0Z8nQX59RdnKw2ALJzupRnnBvLTkAoVtKV97igJ1-g__jb3GqmcFL4339jPSJUmacFGof0ttMYatoqXCQmQ', '2027-03-11 09:00:00+00'),
	('bank', '52ef080c-8cd8-4393-8513-c7c0bee5ac85', 'credit', 'HCJeecEg4WLQsYJTptFmNg', '1a49f521.LM21iLb7Wa1LCGECp2osRyNPdvRy5789GchIm8ANnX0GUQb42VAD0hxAW-K_KwLlmWG4MH-uZEqnmDhs7mvYDg56QOtZ-5TR-neYBHVdrh0K5rtaov0WtHtdbuLkRWuR5ty9Rkd9ftFhdY9cYk5OKFBnoYmlkdZEE63tAi1rIkpKiooqGGX32LsjORf8mhKlA0EO97Trfa4i8gJ8xzUPRQ441kwb_BE4u2GnF5yE2B20tpPp7ibQCNmCI9tABbvaomzoht8GQxVZogsL5iSIz2nFRftW-t6R1Z26R9PdvPEb7rJIzKgsTdxzc5qhCWx8I8guxpDJcvG0LcnV0vJUVUi1KE4FHA', '2027-03-11 09:00:00+00');
INSERT INTO public.orders VALUES
	('01a2eacf-2782-73da-bdb1-abbd999720b0', '2027-03-11 09:00:04+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', 2, 'mtn');
INSERT INTO public.pin_resets VALUES
	('c27a0ff2-94db-44c3-bc00-84f903c4b57b', '1a49f521$argon2id$v=19$m=64,t=1,p=1$XcUZJOYRQKPk2XbbWin6Fw$84dS4qE4Xx3Fpv1i79DXtsLT0HuSJyHgqwhtJLlaOb4', '1a49f521$argon2id$v=19$m=64,t=1,p=1$E5JtnA8yO9gL2mZXf5pIzQ$wDJZWVAz5qBU4pPVZFj3flPfOlJre2CVHnQNqyqh3WU', NULL, '2027-03-12 09:00:00+00');
INSERT INTO public.products VALUES
	('d5dea66a-c516-419a-b40d-a074115327ae', '9mobile-1024mb-168h-social', 'data', '9mobile', '9mobile', '9mobile 1 GB social, 7 days', 40000, 1024, 168, '{social}', true, true),
	('beaed2cd-5b6b-46d2-85f9-c5345f5836d1', '9mobile-1024mb-24h', 'data', '9mobile', '9mobile', '9mobile 1 GB, 1 day', 55000, 1024, 24, '{}', true, true),
	('cfcf98da-5f28-4687-9d00-3b1eb90f1017', '9mobile-1024mb-6h-night', 'data', '9mobile', '9mobile', '9mobile 1 GB night, 6 hours', 20000, 1024, 6, '{night}', true, true),
	('7c8be72b-6553-4d56-865f-161fbc63f6ea', '9mobile-11674mb-720h', 'data', '9mobile', '9mobile', '9mobile 11.4 GB, 30 days', 500000, 11674, 720, '{}', true, true),
	('332b1030-298b-486d-8317-2aeca5e6265a', '9mobile-150mb-24h', 'data', '9mobile', '9mobile', '9mobile 150 MB, 1 day', 15000, 150, 24, '{}', true, true),
	('0f6b6460-84d2-4184-9c34-c2edc6575b7d', '9mobile-1536mb-168h', 'data', '9mobile', '9mobile', '9mobile 1.5 GB, 7 days', 95000, 1536, 168, '{}', true, true),
	('cb0b071d-4dcb-4886-a59c-bc75a392f05e', '9mobile-168960mb-4320h', 'data', '9mobile', '9mobile', '9mobile 165 GB, 180 days', 6000000, 168960, 4320, '{}', true, true),
	('11198d99-64c1-4bac-bdc8-a4fe33198257', '9mobile-2048mb-720h', 'data', '9mobile', '9mobile', '9mobile 2 GB, 30 days', 100000, 2048, 720, '{}', true, true),
	('ec5bf32b-7f93-4ba9-a00f-d706512c7093', '9mobile-2048mb-72h', 'data', '9mobile', '9mobile', '9mobile 2 GB, 3 days', 90000, 2048, 72, '{}', true, true),
	('ef2eee0d-932b-4c66-a53e-c492764e7124', '9mobile-2355mb-720h', 'data', '9mobile', '9mobile', '9mobile 2.3 GB, 30 days', 120000, 2355, 720, '{}', true, true),
	('aa1a5ba9-a6b0-40b6-91d9-da421399390b', '9mobile-250mb-24h', 'data', '9mobile', '9mobile', '9mobile 250 MB, 1 day', 20000, 250, 24, '{}', true, true),
	('18cb9a5d-031a-42b5-b69e-2963e98bd7f1', '9mobile-25600mb-720h', 'data', '9mobile', '9mobile', '9mobile 25 GB, 30 days', 1000000, 25600, 720, '{}', true, true),
	('d6029613-9ba9-4227-821f-8ec0f638e7dd', '9mobile-300mb-24h-social', 'data', '9mobile', '9mobile', '9mobile 300 MB social, 1 day', 10000, 300, 24, '{social}', true, true),
	('20644991-d50e-4784-9f64-403e533b0493', '9mobile-3072mb-48h-weekend', 'data', '9mobile', '9mobile', '9mobile 3 GB weekend, 2 days', 80000, 3072, 48, '{weekend}', true, true),
	('937297d7-9995-4974-941e-35b84fe80737', '9mobile-3482mb-168h', 'data', '9mobile', '9mobile', '9mobile 3.4 GB, 7 days', 150000, 3482, 168, '{}', true, true),
	('56a01820-7293-40f8-9f4d-af5dad40741c', '9mobile-40mb-24h', 'data', '9mobile', '9mobile', '9mobile 40 MB, 1 day', 5000, 40, 24, '{}', true, true),
	('122758a6-b913-4f53-858e-98b4d3eefc3a', '9mobile-4608mb-720h', 'data', '9mobile', '9mobile', '9mobile 4.5 GB, 30 days', 200000, 4608, 720, '{}', true, true),
	('436eabba-5468-4667-a597-04dbf539d733', '9mobile-51200mb-720h', 'data', '9mobile', '9mobile', '9mobile 50 GB, 30 days', 1800000, 51200, 720, '{}', true, true),
	('54fd0f75-6835-48ac-96ea-989c63ab272b', '9mobile-5325mb-720h', 'data', '9mobile', '9mobile', '9mobile 5.2 GB, 30 days', 250000, 5325, 720, '{}', true, true),
	('85680134-35f3-49e9-8366-73934dee87e1', '9mobile-6349mb-720h', 'data', '9mobile', '9mobile', '9mobile 6.2 GB, 30 days', 300000, 6349, 720, '{}', true, true),
	('5ed0f39f-03cc-469d-9874-26351921c0d3', '9mobile-650mb-168h', 'data', '9mobile', '9mobile', '9mobile 650 MB, 7 days', 55000, 650, 168, '{}', true, true),
	('831d68af-9fe3-4d3f-b009-98de2a90af2c', '9mobile-650mb-72h', 'data', '9mobile', '9mobile', '9mobile 650 MB, 3 days', 50000, 650, 72, '{}', true, true),
	('f742c438-ce59-4846-b5f6-0593126bacef', '9mobile-7168mb-168h', 'data', '9mobile', '9mobile', '9mobile 7 GB, 7 days', 280000, 7168, 168, '{}', true, true),
	('e7ad2b31-a4e9-47ea-a85b-43aa7bb9ae27', '9mobile-76800mb-2160h', 'data', '9mobile', '9mobile', '9mobile 75 GB, 90 days', 3000000, 76800, 2160, '{}', true, true),
	('b9443983-5c53-4f47-be2f-343478a59a79', '9mobile-83mb-24h', 'data', '9mobile', '9mobile', '9mobile 83 MB, 1 day', 10000, 83, 24, '{}', true, true),
	('4a3898c6-d5a3-4d83-9292-b48f5d5a459a', '9mobile-8602mb-720h', 'data', '9mobile', '9mobile', '9mobile 8.4 GB, 30 days', 400000, 8602, 720, '{}', true, true),
	('222bf096-0d4a-4bc6-b666-a9c4f8c41122', '9mobile-airtime', 'airtime', '9mobile', '9mobile', '9mobile airtime', NULL, NULL, NULL, '{}', false, true),
	('b0039ca8-6507-4874-97a4-7eb38235f30e', 'airtel-100mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 100 MB, 1 day', 10000, 100, 24, '{}', true, true),
	('23388d2c-fab6-40e7-abd6-6e58f8fd78b5', 'airtel-102400mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 100 GB, 30 days', 2000000, 102400, 720, '{}', true, true),
	('ada50910-3a53-4283-9921-1bb6d4eef6de', 'airtel-10240mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 10 GB, 7 days', 300000, 10240, 168, '{}', true, true),
	('751c5c6d-da72-476e-8cff-fde8dbb114d2', 'airtel-10240mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 10 GB, 30 days', 400000, 10240, 720, '{}', true, true),
	('58da86ae-2e11-4e3a-9eba-318cb09b830a', 'airtel-1024mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 1 GB, 7 days', 80000, 1024, 168, '{}', true, true),
	('ab83e921-07d7-4aa4-814e-3aebabb0a20d', 'airtel-1024mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 1 GB, 1 day', 50000, 1024, 24, '{}', true, true),
	('3c950ae8-8cc3-4bbc-a682-e8c03cceb27d', 'airtel-1024mb-72h-social', 'data', 'airtel', 'Airtel', 'Airtel 1 GB social, 3 days', 30000, 1024, 72, '{social}', true, true),
	('3b0e295c-5259-405c-875b-767e095765de', 'airtel-13312mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 13 GB, 30 days', 500000, 13312, 720, '{}', true, true),
	('7d2260a3-1c72-4916-9c1c-bb63a418b434', 'airtel-1536mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 1.5 GB, 7 days', 100000, 1536, 168, '{}', true, true),
	('a358bfb0-0b54-4e28-be6d-a932fddc499a', 'airtel-1536mb-168h-social', 'data', 'airtel', 'Airtel', 'Airtel 1.5 GB social, 7 days', 50000, 1536, 168, '{social}', true, true),
	('337b398e-140b-44c5-93e2-3cdb341c31aa', 'airtel-18432mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 18 GB, 7 days', 500000, 18432, 168, '{}', true, true),
	('9e3f5662-750d-44e5-bc3c-975888eb3d0d', 'airtel-200mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 200 MB, 2 days', 20000, 200, 48, '{}', true, true),
	('bbc0efaa-cd55-4a85-86dc-4a0f7d72a462', 'airtel-2048mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 2 GB, 2 days', 75000, 2048, 48, '{}', true, true),
	('03ba0dbd-76fa-47ce-9000-f7f6fbfb32f6', 'airtel-2048mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 2 GB, 30 days', 150000, 2048, 720, '{}', true, true),
	('ed74fe80-f633-442a-8b18-afec2877380f', 'airtel-250mb-6h-night', 'data', 'airtel', 'Airtel', 'Airtel 250 MB night, 6 hours', 5000, 250, 6, '{night}', true, true),
	('e4c9bc32-d46c-43d1-afb6-8fb3dbb66a60', 'airtel-25600mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 25 GB, 30 days', 800000, 25600, 720, '{}', true, true),
	('74efb9b0-a461-4a38-ba77-c27b41b79c7b', 'airtel-300mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 300 MB, 2 days', 30000, 300, 48, '{}', true, true),
	('051987e7-7e32-4e9b-99ec-d8aaa50d1cf8', 'airtel-307200mb-2160h', 'data', 'airtel', 'Airtel', 'Airtel 300 GB, 90 days', 5000000, 307200, 2160, '{}', true, true),
	('e6067f48-61c9-4a80-88d3-c019fdb6b897', 'airtel-3072mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 3 GB, 2 days', 100000, 3072, 48, '{}', true, true),
	('734a3c5e-3b81-4d2f-aa63-fddb43c33e0e', 'airtel-3072mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 3 GB, 30 days', 200000, 3072, 720, '{}', true, true),
	('d712bb01-fd4b-471a-a86b-f6f8ea810224', 'airtel-358400mb-2880h', 'data', 'airtel', 'Airtel', 'Airtel 350 GB, 120 days', 6000000, 358400, 2880, '{}', true, true),
	('7ee58844-2c22-49dc-a83e-f98090b7c7f3', 'airtel-3584mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 3.5 GB, 7 days', 150000, 3584, 168, '{}', true, true),
	('0c4bd6fa-b85f-482a-abc5-936a7732d8eb', 'airtel-4096mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 4 GB, 30 days', 250000, 4096, 720, '{}', true, true),
	('5ea73ec6-560b-4030-af3e-15cc374ae3e8', 'airtel-500mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 500 MB, 7 days', 50000, 500, 168, '{}', true, true),
	('bf013579-34e8-4671-b5e9-3411c308b5eb', 'airtel-61440mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 60 GB, 30 days', 1500000, 61440, 720, '{}', true, true),
	('a477ddef-fd41-4d8e-b8ec-96c348cd8f62', 'airtel-75mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 75 MB, 1 day', 7500, 75, 24, '{}', true, true),
	('e5b7265e-6590-4e05-bc8a-222e048c113c', 'airtel-8192mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 8 GB, 30 days', 300000, 8192, 720, '{}', true, true),
	('adb90415-f225-4a50-8687-d199e779e1c5', 'airtel-airtime', 'airtime', 'airtel', 'Airtel', 'Airtel airtime', NULL, NULL, NULL, '{}', false, true),
	('54decf8c-178c-4c8d-a24c-33e8d83bb82d', 'dstv-compact', 'cable', 'dstv', 'DStv', 'DStv Compact', 1900000, NULL, 720, '{}', true, true),
	('5ee37373-1820-46bb-843a-bdd469fe0b08', 'dstv-confam', 'cable', 'dstv', 'DStv', 'DStv Confam', 1100000, NULL, 720, '{}', true, true),
	('ebebf5c7-dd2d-40d4-b9fb-64a4aa47e033', 'dstv-padi', 'cable', 'dstv', 'DStv', 'DStv Padi', 440000, NULL, 720, '{}', true, true),
	('b6fdf944-9553-4279-bf85-bbf9e03e2701', 'dstv-premium', 'cable', 'dstv', 'DStv', 'DStv Premium', 4450000, NULL, 720, '{}', true, true),
	('e411ed35-7433-40fe-b840-e27bb101a3d6', 'dstv-yanga', 'cable', 'dstv', 'DStv', 'DStv Yanga', 600000, NULL, 720, '{}', true, true),
	('2db4b10d-d725-4ab0-9b02-f4e8bddcf81b', 'electricity-aba', 'electricity', 'aba', 'Aba Electric', 'Aba Electric', NULL, NULL, NULL, '{}', true, true),
	('87a655b2-98ba-4589-a46b-a699ac82f511', 'electricity-abuja', 'electricity', 'abuja', 'Abuja Electricity (AEDC)', 'Abuja Electricity (AEDC)', NULL, NULL, NULL, '{}', true, true),
	('7fb75cce-15ca-4f00-833f-c3d8c963c6c8', 'electricity-benin', 'electricity', 'benin', 'Benin Electricity (BEDC)', 'Benin Electricity (BEDC)', NULL, NULL, NULL, '{}', true, true),
	('975c7b32-7e2a-441d-807d-76b5e72d1228', 'electricity-eko', 'electricity', 'eko', 'Eko Electricity (EKEDC)', 'Eko Electricity (EKEDC)', NULL, NULL, NULL, '{}', true, true),
	('b791f77b-e2da-4404-b99a-fed16c515093', 'electricity-enugu', 'electricity', 'enugu', 'Enugu Electricity (EEDC)', 'Enugu Electricity (EEDC)', NULL, NULL, NULL, '{}', true, true),
	('6e3379fb-bf9b-4095-8129-c2c0d7239fba', 'electricity-ibadan', 'electricity', 'ibadan', 'Ibadan Electricity (IBEDC)', 'Ibadan Electricity (IBEDC)', NULL, NULL, NULL, '{}', true, true),
	('7d36553c-f881-4dac-b202-80326cca0a10', 'electricity-ikeja', 'electricity', 'ikeja', 'Ikeja Electric (IKEDC)', 'Ikeja Electric (IKEDC)', NULL, NULL, NULL, '{}', true, true),
	('2fb92e50-d936-4a6d-ac65-48dd3bf54bd9', 'electricity-jos', 'electricity', 'jos', 'Jos Electricity (JED)', 'Jos Electricity (JED)', NULL, NULL, NULL, '{}', true, true),
	('e2359e91-14f4-41e9-afb1-a0d663124dd1', 'electricity-kaduna', 'electricity', 'kaduna', 'Kaduna Electric (KAEDCO)', 'Kaduna Electric (KAEDCO)', NULL, NULL, NULL, '{}', true, true),
	('efac5ab5-ba5b-486f-970d-82c2db7035c2', 'electricity-kano', 'electricity', 'kano', 'Kano Electricity (KEDCO)', 'Kano Electricity (KEDCO)', NULL, NULL, NULL, '{}', true, true),
	('dcbe87d8-fa0b-42a8-90c3-2578a9ae3401', 'electricity-port-harcourt', 'electricity', 'port-harcourt', 'Port Harcourt Electricity (PHED)', 'Port Harcourt Electricity (PHED)', NULL, NULL, NULL, '{}', true, true),
	('fcbd969d-7872-44e7-86b0-eda2d9b5cd05', 'electricity-yola', 'electricity', 'yola', 'Yola Electricity (YEDC)', 'Yola Electricity (YEDC)', NULL, NULL, NULL, '{}', true, true),
	('30051468-9060-4cc0-b27d-1d149edf93a2', 'gift-amazon-10000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('744e311c-f3c1-4d5b-bee1-c034a6d0d2c6', 'gift-amazon-100000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦100,000 gift card', 10000000, NULL, NULL, '{}', true, true),
	('5138473a-1aad-4295-84c8-f969f632ca6b', 'gift-amazon-25000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦25,000 gift card', 2500000, NULL, NULL, '{}', true, true),
	('61ba1a52-eb7f-46e1-8bb5-408b2d8d5aa9', 'gift-amazon-50000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true),
	('0045b307-b56a-425e-903e-474935aca331', 'gift-apple-10000', 'giftcard', 'apple', 'Apple', 'Apple ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('9897715a-1ad0-42b2-922e-1744814e40d4', 'gift-apple-25000', 'giftcard', 'apple', 'Apple', 'Apple ₦25,000 gift card', 2500000, NULL, NULL, '{}', true, true),
	('8d0573c5-23fa-4fed-8acd-6d1ad7e6cc4b', 'gift-apple-5000', 'giftcard', 'apple', 'Apple', 'Apple ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('0f47c531-6933-4aaf-b67e-acde7ce8623c', 'gift-apple-50000', 'giftcard', 'apple', 'Apple', 'Apple ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true),
	('f1dd99b4-9107-4784-bf12-f93d507f4191', 'gift-google-play-10000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('1ff3bee1-6637-4e6d-8986-fe8bb6defe93', 'gift-google-play-2000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦2,000 gift card', 200000, NULL, NULL, '{}', true, true),
	('118d1f10-86d1-495a-a028-29022d1fbd31', 'gift-google-play-25000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦25,000 gift card', 2500000, NULL, NULL, '{}', true, true),
	('58b217a8-26b9-4bb5-a3d8-9e284f807b36', 'gift-google-play-5000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('fd1ad70d-b318-4464-959e-e5ce8cd3259c', 'gift-jumia-1000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦1,000 gift card', 100000, NULL, NULL, '{}', true, true),
	('84e82001-2b41-452b-a9a6-66ec6c8d4068', 'gift-jumia-10000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('333f221c-aec5-4685-8d2e-f22aeca54872', 'gift-jumia-2000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦2,000 gift card', 200000, NULL, NULL, '{}', true, true),
	('e6f1665a-6c99-4247-a475-0aa78009893a', 'gift-jumia-20000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true),
	('3e713672-21a2-403c-8333-e45678ef44c4', 'gift-jumia-5000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('03fa7da5-8f12-4c95-9b63-e4fad47035cb', 'gift-jumia-50000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true),
	('21e3ae70-8b96-4b15-bebe-e5e8219882e9', 'gift-netflix-10000', 'giftcard', 'netflix', 'Netflix', 'Netflix ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('a8bc1994-ba47-49e5-96cf-5d92ec7fc08e', 'gift-netflix-20000', 'giftcard', 'netflix', 'Netflix', 'Netflix ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true),
	('985ff469-cb04-4f47-b283-c3a9f8703297', 'gift-netflix-5000', 'giftcard', 'netflix', 'Netflix', 'Netflix ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('74248952-d688-4cc2-a7c3-147cbaac49e4', 'gift-playstation-15000', 'giftcard', 'playstation', 'PlayStation', 'PlayStation ₦15,000 gift card', 1500000, NULL, NULL, '{}', true, true),
	('72128454-5e3e-44c2-96d7-8641d2fe4141', 'gift-playstation-30000', 'giftcard', 'playstation', 'PlayStation', 'PlayStation ₦30,000 gift card', 3000000, NULL, NULL, '{}', true, true),
	('461cadb7-ac52-45bb-abe1-958ecd4375a3', 'gift-playstation-75000', 'giftcard', 'playstation', 'PlayStation', 'PlayStation ₦75,000 gift card', 7500000, NULL, NULL, '{}', true, true),
	('24609532-a767-40af-968c-ed00d29ddb6c', 'gift-shoprite-10000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('e1282f3e-13f7-4f79-a9c6-943cce1afbe2', 'gift-shoprite-2000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦2,000 gift card', 200000, NULL, NULL, '{}', true, true),
	('38ff2d19-b578-47f4-b632-cc4e62ab495c', 'gift-shoprite-20000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true),
	('2ccc9098-bda7-46d2-be4f-cd08ae791e73', 'gift-shoprite-5000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('4be47f90-9991-4b71-96b3-3cdfbfb24910', 'gift-spotify-1500', 'giftcard', 'spotify', 'Spotify', 'Spotify ₦1,500 gift card', 150000, NULL, NULL, '{}', true, true),
	('58b91ccf-0748-4aa8-b959-79bcdf2ecef4', 'gift-spotify-4500', 'giftcard', 'spotify', 'Spotify', 'Spotify ₦4,500 gift card', 450000, NULL, NULL, '{}', true, true),
	('98b605c7-faf6-4484-877f-2a4b6458d042', 'gift-spotify-9000', 'giftcard', 'spotify', 'Spotify', 'Spotify ₦9,000 gift card', 900000, NULL, NULL, '{}', true, true),
	('93f04adb-dd30-4a01-a1f2-28d2613ead30', 'gift-steam-10000', 'giftcard', 'steam', 'Steam', 'Steam ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('f72b6180-bac5-4fca-991e-4b1c43597efc', 'gift-steam-20000', 'giftcard', 'steam', 'Steam', 'Steam ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true),
	('04346d05-4edc-480f-9887-09cc9fb660a5', 'gift-steam-50000', 'giftcard', 'steam', 'Steam', 'Steam ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true),
	('d31ecb00-2479-43c3-a1fd-7d9260c88fc4', 'glo-10240mb-720h', 'data', 'glo', 'Glo', 'Glo 10 GB, 30 days', 300000, 10240, 720, '{}', true, true),
	('269f41c8-7a1e-4d4c-83a2-5d915f213ac2', 'glo-1024mb-24h', 'data', 'glo', 'Glo', 'Glo 1 GB, 1 day', 35000, 1024, 24, '{}', true, true),
	('099255f0-0603-4385-9aa3-7732f7cabf60', 'glo-105mb-24h', 'data', 'glo', 'Glo', 'Glo 105 MB, 1 day', 10000, 105, 24, '{}', true, true),
	('7d8ba196-a5c2-442c-8629-8cc03aa9803b', 'glo-109568mb-720h', 'data', 'glo', 'Glo', 'Glo 107 GB, 30 days', 2000000, 109568, 720, '{}', true, true),
	('2b28a1ed-0b66-4b1a-998f-f8324d3b7379', 'glo-1126mb-336h', 'data', 'glo', 'Glo', 'Glo 1.1 GB, 14 days', 75000, 1126, 336, '{}', true, true),
	('2a046507-32bc-4446-8149-1f60f11500b6', 'glo-1536mb-168h', 'data', 'glo', 'Glo', 'Glo 1.5 GB, 7 days', 50000, 1536, 168, '{}', true, true),
	('b9d863be-6ab0-4485-9927-6e9a2f8698fb', 'glo-16384mb-720h', 'data', 'glo', 'Glo', 'Glo 16 GB, 30 days', 500000, 16384, 720, '{}', true, true),
	('28bc734d-6cee-45f2-b36f-a88d741ef80d', 'glo-1843mb-360h-social', 'data', 'glo', 'Glo', 'Glo 1.8 GB social, 15 days', 50000, 1843, 360, '{social}', true, true),
	('1b8e5418-ca53-43f5-ab14-80cfb9134fc4', 'glo-2048mb-24h', 'data', 'glo', 'Glo', 'Glo 2 GB, 1 day', 50000, 2048, 24, '{}', true, true),
	('528514f4-bd7d-41e7-9e29-8ea22f7181f6', 'glo-235mb-48h', 'data', 'glo', 'Glo', 'Glo 235 MB, 2 days', 20000, 235, 48, '{}', true, true),
	('0d16ed25-a908-40b1-acff-356fe1bd295a', 'glo-2560mb-48h-weekend', 'data', 'glo', 'Glo', 'Glo 2.5 GB weekend, 2 days', 50000, 2560, 48, '{weekend}', true, true),
	('27d71369-12aa-415f-b94e-19ef4975f630', 'glo-2662mb-720h', 'data', 'glo', 'Glo', 'Glo 2.6 GB, 30 days', 100000, 2662, 720, '{}', true, true),
	('019d25e1-1a14-4e75-81bb-d856615d0f48', 'glo-28672mb-720h', 'data', 'glo', 'Glo', 'Glo 28 GB, 30 days', 800000, 28672, 720, '{}', true, true),
	('d6741f80-2a4e-4ab9-aeab-4a4c8bfae016', 'glo-317440mb-1440h', 'data', 'glo', 'Glo', 'Glo 310 GB, 60 days', 5000000, 317440, 1440, '{}', true, true),
	('3506c61a-76f4-485a-8782-41127c4375c1', 'glo-335mb-48h-social', 'data', 'glo', 'Glo', 'Glo 335 MB social, 2 days', 10000, 335, 48, '{social}', true, true),
	('0c4242c8-8869-4f26-b89a-311f938db6b9', 'glo-3584mb-168h', 'data', 'glo', 'Glo', 'Glo 3.5 GB, 7 days', 100000, 3584, 168, '{}', true, true),
	('bcb4d619-7cac-4bcd-8636-c8ea09d169c7', 'glo-3584mb-48h', 'data', 'glo', 'Glo', 'Glo 3.5 GB, 2 days', 75000, 3584, 48, '{}', true, true),
	('41e8d4f5-1ab0-4af8-a39c-b605d6c89b9b', 'glo-38912mb-720h', 'data', 'glo', 'Glo', 'Glo 38 GB, 30 days', 1000000, 38912, 720, '{}', true, true),
	('4e3b4b9b-3be9-41d9-960e-858f587e05cf', 'glo-45mb-24h', 'data', 'glo', 'Glo', 'Glo 45 MB, 1 day', 5000, 45, 24, '{}', true, true),
	('c436630b-5fab-40fa-8d0d-c4edb0b1a401', 'glo-486400mb-2160h', 'data', 'glo', 'Glo', 'Glo 475 GB, 90 days', 7500000, 486400, 2160, '{}', true, true),
	('a651289e-69e7-426d-b87d-001b679b5ff9', 'glo-5120mb-720h', 'data', 'glo', 'Glo', 'Glo 5 GB, 30 days', 150000, 5120, 720, '{}', true, true),
	('dd434027-a426-4628-a4e5-da73b7557638', 'glo-6144mb-168h', 'data', 'glo', 'Glo', 'Glo 6 GB, 7 days', 150000, 6144, 168, '{}', true, true),
	('ff7fb0cf-b6f9-4501-89f6-6f34a1dfc3c1', 'glo-6349mb-720h', 'data', 'glo', 'Glo', 'Glo 6.2 GB, 30 days', 200000, 6349, 720, '{}', true, true),
	('1be9523b-25c0-4a02-bc3b-426720339e6a', 'glo-750mb-6h-night', 'data', 'glo', 'Glo', 'Glo 750 MB night, 6 hours', 12000, 750, 6, '{night}', true, true),
	('fcd2ad7e-ce20-4e4a-941d-164ada26befa', 'glo-7680mb-720h', 'data', 'glo', 'Glo', 'Glo 7.5 GB, 30 days', 250000, 7680, 720, '{}', true, true),
	('04a29ef5-fd1a-4f8f-aabd-e9c36c48bd6c', 'glo-8704mb-168h', 'data', 'glo', 'Glo', 'Glo 8.5 GB, 7 days', 200000, 8704, 168, '{}', true, true),
	('b29146e3-1a7b-475f-94c0-f6a2505f309f', 'glo-airtime', 'airtime', 'glo', 'Glo', 'Glo airtime', NULL, NULL, NULL, '{}', false, true),
	('1446c047-e03f-41f0-b800-f25c6e331c89', 'gotv-jinja', 'cable', 'gotv', 'GOtv', 'GOtv Jinja', 390000, NULL, 720, '{}', true, true),
	('2ebd9523-4111-47c7-b060-0a6193062471', 'gotv-jolli', 'cable', 'gotv', 'GOtv', 'GOtv Jolli', 580000, NULL, 720, '{}', true, true),
	('62742899-e0c1-4428-b831-48a8bf4c1bbd', 'gotv-max', 'cable', 'gotv', 'GOtv', 'GOtv Max', 850000, NULL, 720, '{}', true, true),
	('ac576bee-026d-4288-a941-a57589201189', 'gotv-smallie', 'cable', 'gotv', 'GOtv', 'GOtv Smallie', 190000, NULL, 720, '{}', true, true),
	('ace3f473-07df-4b92-acf6-efe66ccd9cf1', 'gotv-supa', 'cable', 'gotv', 'GOtv', 'GOtv Supa', 1140000, NULL, 720, '{}', true, true),
	('2cf87732-e55e-42f6-9271-8138cb55f672', 'mtn-10240mb-720h', 'data', 'mtn', 'MTN', 'MTN 10 GB, 30 days', 450000, 10240, 720, '{}', true, true),
	('7878d9a3-017f-4abd-87d4-b3fc27b66381', 'mtn-1024mb-168h', 'data', 'mtn', 'MTN', 'MTN 1 GB, 7 days', 80000, 1024, 168, '{}', true, true),
	('0c10394c-800d-4e18-a5a0-473d8f32991e', 'mtn-1024mb-24h', 'data', 'mtn', 'MTN', 'MTN 1 GB, 1 day', 50000, 1024, 24, '{}', true, true),
	('5c84b8ea-55b4-41f7-8c8f-8effc3448ba2', 'mtn-110mb-24h', 'data', 'mtn', 'MTN', 'MTN 110 MB, 1 day', 10000, 110, 24, '{}', true, true),
	('e21551e2-e9fb-4650-bb56-c2bdcaaf9901', 'mtn-11264mb-168h', 'data', 'mtn', 'MTN', 'MTN 11 GB, 7 days', 350000, 11264, 168, '{}', true, true),
	('7992abe2-daa5-4813-9d66-3cc72201838f', 'mtn-1229mb-720h-social', 'data', 'mtn', 'MTN', 'MTN 1.2 GB social, 30 days', 45000, 1229, 720, '{social}', true, true),
	('b60a1e63-863f-4a50-91a4-fc7d4b90098d', 'mtn-12800mb-720h', 'data', 'mtn', 'MTN', 'MTN 12.5 GB, 30 days', 550000, 12800, 720, '{}', true, true),
	('27c6b355-b3f9-4888-99ec-2462f2194d54', 'mtn-150mb-24h-social', 'data', 'mtn', 'MTN', 'MTN 150 MB social, 1 day', 5000, 150, 24, '{social}', true, true),
	('bc6d38a9-5246-4311-a9a0-a565c03888cb', 'mtn-153600mb-1440h', 'data', 'mtn', 'MTN', 'MTN 150 GB, 60 days', 4000000, 153600, 1440, '{}', true, true),
	('1c6a7162-48af-4ca0-917f-0e7f003f8684', 'mtn-1536mb-168h', 'data', 'mtn', 'MTN', 'MTN 1.5 GB, 7 days', 100000, 1536, 168, '{}', true, true),
	('f36a4092-fd8d-4714-8d83-e9e296b4c112', 'mtn-1536mb-48h', 'data', 'mtn', 'MTN', 'MTN 1.5 GB, 2 days', 60000, 1536, 48, '{}', true, true),
	('98ceb718-8716-4b08-934c-c9f6783eb15e', 'mtn-20480mb-720h', 'data', 'mtn', 'MTN', 'MTN 20 GB, 30 days', 750000, 20480, 720, '{}', true, true),
	('60478b34-1e2e-4bb3-b657-0db7f77672af', 'mtn-2048mb-48h', 'data', 'mtn', 'MTN', 'MTN 2 GB, 2 days', 75000, 2048, 48, '{}', true, true),
	('7cefcfa5-2902-420e-9d5d-9bd881672b90', 'mtn-2048mb-720h', 'data', 'mtn', 'MTN', 'MTN 2 GB, 30 days', 150000, 2048, 720, '{}', true, true),
	('d850dc70-719e-49dc-b465-811a5b813282', 'mtn-230mb-24h', 'data', 'mtn', 'MTN', 'MTN 230 MB, 1 day', 20000, 230, 24, '{}', true, true),
	('9aa1322b-558e-4832-ba62-8db50a00c4d2', 'mtn-2765mb-720h', 'data', 'mtn', 'MTN', 'MTN 2.7 GB, 30 days', 200000, 2765, 720, '{}', true, true),
	('f473caa1-2ff9-416e-bce9-07533a1ab24c', 'mtn-3277mb-48h', 'data', 'mtn', 'MTN', 'MTN 3.2 GB, 2 days', 100000, 3277, 48, '{}', true, true),
	('b69b7229-6ea6-4598-8ff6-fd121d314b47', 'mtn-3584mb-168h', 'data', 'mtn', 'MTN', 'MTN 3.5 GB, 7 days', 150000, 3584, 168, '{}', true, true),
	('b87e8a4f-0237-4d00-b303-77ad67dfccb7', 'mtn-3584mb-720h', 'data', 'mtn', 'MTN', 'MTN 3.5 GB, 30 days', 250000, 3584, 720, '{}', true, true),
	('6e1e3275-567b-496e-be2d-55d7c26e2187', 'mtn-36864mb-720h', 'data', 'mtn', 'MTN', 'MTN 36 GB, 30 days', 1100000, 36864, 720, '{}', true, true),
	('763851a3-fe75-4258-a563-7d8917d7bf5f', 'mtn-470mb-168h-social', 'data', 'mtn', 'MTN', 'MTN 470 MB social, 7 days', 20000, 470, 168, '{social}', true, true),
	('e2ae263c-c154-452b-8b8f-467f3d7eb327', 'mtn-491520mb-2160h', 'data', 'mtn', 'MTN', 'MTN 480 GB, 90 days', 9000000, 491520, 2160, '{}', true, true),
	('0b561277-e4dd-434a-ae41-3aa6b19b90cd', 'mtn-500mb-168h', 'data', 'mtn', 'MTN', 'MTN 500 MB, 7 days', 50000, 500, 168, '{}', true, true),
	('3c93ebe9-7cf4-4b37-8b44-d9ced9aeda0f', 'mtn-500mb-24h', 'data', 'mtn', 'MTN', 'MTN 500 MB, 1 day', 35000, 500, 24, '{}', true, true),
	('59406a1a-0474-487c-837c-9dda1a30f65c', 'mtn-500mb-6h-night', 'data', 'mtn', 'MTN', 'MTN 500 MB night, 6 hours', 7500, 500, 6, '{night}', true, true),
	('5200b423-535c-4f26-8999-507d7d8870b0', 'mtn-6144mb-168h', 'data', 'mtn', 'MTN', 'MTN 6 GB, 7 days', 250000, 6144, 168, '{}', true, true),
	('e6313712-fd35-482f-95f9-7e049674b515', 'mtn-7168mb-720h', 'data', 'mtn', 'MTN', 'MTN 7 GB, 30 days', 350000, 7168, 720, '{}', true, true),
	('9ac79619-b20a-47e9-9f61-56860746b13e', 'mtn-75mb-24h', 'data', 'mtn', 'MTN', 'MTN 75 MB, 1 day', 7500, 75, 24, '{}', true, true),
	('f0af8f06-455f-4e95-b475-7c3593121e4b', 'mtn-76800mb-720h', 'data', 'mtn', 'MTN', 'MTN 75 GB, 30 days', 1800000, 76800, 720, '{}', true, true),
	('855207dd-580d-4d80-803b-61d9617705a0', 'mtn-92160mb-1440h', 'data', 'mtn', 'MTN', 'MTN 90 GB, 60 days', 2500000, 92160, 1440, '{}', true, true),
	('db26a742-9454-4811-bdbd-5cfded49027e', 'mtn-airtime', 'airtime', 'mtn', 'MTN', 'MTN airtime', NULL, NULL, NULL, '{}', false, true),
	('bc253030-d9f7-40b2-9a19-11e3c7447026', 'startimes-basic', 'cable', 'startimes', 'Startimes', 'Startimes Basic', 400000, NULL, 720, '{}', true, true),
	('31fcaa59-a837-4976-ad04-8264dae0ba4f', 'startimes-classic', 'cable', 'startimes', 'Startimes', 'Startimes Classic', 600000, NULL, 720, '{}', true, true),
	('9c80321a-3b5b-4ab9-a20b-ea5c319a7e23', 'startimes-nova', 'cable', 'startimes', 'Startimes', 'Startimes Nova', 210000, NULL, 720, '{}', true, true),
	('83e87a49-1308-4082-b071-26e140c4b68c', 'startimes-super', 'cable', 'startimes', 'Startimes', 'Startimes Super', 950000, NULL, 720, '{}', true, true);
INSERT INTO public.rate_windows VALUES
	('console:01a2eacf-2b14-74f5-99a4-3ead271255a1', '2027-03-11 09:01:00+00', 10),
	('tickets:ae8953db-0dd3-41ff-a7cd-83edf311467f', '2027-03-12 00:00:00+00', 3),
	('console-sign-in:127.0.0.1', '2027-03-11 09:01:00+00', 2),
	('password-tries:sign_up:+2348031000004', '2027-03-11 09:15:00+00', 1),
	('sms-codes:sign_up:+2348031000004', '2027-03-11 10:00:00+00', 1),
	('password-tries:sign_up:+2348031000005', '2027-03-11 09:15:00+00', 1),
	('sms-codes:sign_up:+2348031000005', '2027-03-11 10:00:00+00', 1),
	('sms-codes:recovery:+2348031000005', '2027-03-11 10:00:00+00', 1),
	('resets:c27a0ff2-94db-44c3-bc00-84f903c4b57b', '2027-03-11 09:15:00+00', 1),
	('password-tries:sign_up:+2348031000006', '2027-03-11 09:15:00+00', 1),
	('sms-codes:sign_up:+2348031000006', '2027-03-11 10:00:00+00', 1);
INSERT INTO public.reconciled_days VALUES
	('biller', '2027-03-07'),
	('bank', '2027-03-07'),
	('issuer', '2027-03-07'),
	('biller', '2027-03-08'),
	('issuer', '2027-03-08'),
	('bank', '2027-03-08'),
	('biller', '2027-03-09'),
	('issuer', '2027-03-09'),
	('bank', '2027-03-09'),
	('issuer', '2027-03-10'),
	('biller', '2027-03-10'),
	('bank', '2027-03-10');
INSERT INTO public.secret_keys VALUES
	('1a49f521', false);
INSERT INTO public.sms_challenges VALUES
	('dbf50345-d226-42b4-8a20-ed4806fa616f', '+2348031000006', 'sign_up', 'AWiNFNmUzVfmLsHF7ulMbLR5O_CQVJmiFWKuJU3OSyc', '1a49f521.tz1v-HEBmvltWHRR2ypRrSBEYDhTFBMrfC2pJ870_Ejzg4k46PBuSfv-R5PoBAvJ_0AjiNg3TVSttAyj5X-5kmQkWOKz7V9VXBnSisM1o2zRVzxmKaaGECO72x4GyG8tRHwkyknR1024e1rWeP0bUwsUIBK7P0DFmHLpPxV50vqi2wBIm2G-QrJrZk0hnLt099n0MwCecuAGqdRjNHGkfwEhQ3wfV-S37nYjFCyG4m5MFuLNao_r0aLGen3nsoElCJJpupp26YefUJHeh-Pw0vIE384DBJy_WdWo2x3GeCLzQG9Xr6HgyzYPrQMsFZBbrZFLVyB_nqwIpM6pM4uJi5I3dAmqmA-7gVUbFroGOw3_QKtI1Vu_GsQEefomFukyUZLeg62drGlEXCtsiCZ8Fw', 0, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00');
INSERT INTO public.statement_lines VALUES
	('issuer', '01a2eacf-27a8-735a-9c00-102474c97205', '2027-03-11'),
	('issuer', '01a2eacf-27f2-716d-a57b-bf0fd65451d0', '2027-03-11'),
	('issuer', '3K0Sdu24XL6WFY6q7Uel_f', '2027-03-11'),
	('issuer', '64Z7qTNmIyRR5MTyO1ZVnM', '2027-03-11'),
	('issuer', '01a2eacf-2898-76e3-bdf9-b73343295d0a', '2027-03-11'),
	('issuer', '01a2eacf-28cc-77b1-9f8e-320c306c2af6', '2027-03-11'),
	('issuer', 's9jKECqpeHthJK22dqY1ie', '2027-03-11'),
	('issuer', '01a2eacf-2950-75a6-92de-a78066b2aeb8', '2027-03-11'),
	('issuer', 'vnSyYZ6517Ovd69gqdrNgB', '2027-03-11'),
	('issuer', '01a2eacf-2a62-7596-9c1e-9959395d9552', '2027-03-11'),
	('biller', '01a2eacf-25d2-7030-b75f-62302f422bab', '2027-03-11'),
	('biller', '01a2eacf-2654-77ee-904f-71c81961a3e6', '2027-03-11'),
	('biller', '01a2eacf-2694-731a-b20f-7efabbd25bdb', '2027-03-11'),
	('biller', '01a2eacf-26d0-72dc-836f-ca67f6d75bdd', '2027-03-11'),
	('biller', '01a2eacf-26fa-7596-8d9b-cba2593814ce', '2027-03-11'),
	('biller', '01a2eacf-2721-7632-b846-2f3b3788e3dc', '2027-03-11'),
	('biller', '01a2eacf-2756-7322-b393-7852d500f776', '2027-03-11'),
	('biller', '01a2eacf-2782-73da-bdb1-abbd999720b0', '2027-03-11'),
	('biller', 'avz38FSlU3T4EMY3b9HMCq', '2027-03-11'),
	('biller', 'axLZRv4p2gPC3vnqC33lm9', '2027-03-11'),
	('bank', '5d45ad98-bfcd-46f7-a620-666b50839857', '2027-03-11'),
	('bank', '01a2eacf-261c-74f3-a6bb-87a17cbf49dc', '2027-03-11'),
	('bank', '6df7b4c5-79ff-4876-ba46-fb31a9bb31d8', '2027-03-11'),
	('bank', '20e2893c-26fc-43a4-a5db-617abcc4107c', '2027-03-11');
INSERT INTO public.swap_receipts VALUES
	('SBX-5ebb5012-04b5-4efb-8269-271b699b3a64', '01a2eacf-29ce-7792-a59f-a471e9747c1a', 100000, '2027-03-10 08:00:00+00'),
	('SBX-12ffbfd6-bc58-4832-8895-e0c0026f5c71', NULL, 100000, '2027-03-10 08:00:00+00');
INSERT INTO public.swaps VALUES
	('01a2eacf-29ce-7792-a59f-a471e9747c1a', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', '4a4a23da-318b-43cb-ae87-241f16f95d42', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 100000, 'paid', NULL, '01a2eacf-29dc-76ee-8c08-c78074cda758', NULL, '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00'),
	('01a2eacf-29f1-71e0-9def-9d1ec3f30c3f', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'fd55f56a-5ce1-48b0-a75a-ebb2ddae47d1', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 0, 'rejected', 'You cancelled it.', NULL, NULL, '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00'),
	('01a2eacf-2a06-7171-93c5-596d46be3153', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', '800fa62b-3860-488d-a1f4-c54b70a8015c', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 0, 'submitted', NULL, NULL, '2027-03-11 09:01:00+00', '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00'),
	('01a2eacf-2a4f-74f5-b8eb-04332ef0d11e', '1d6002ec-7c99-42ea-9226-3764f464b2f0', '2f30db8a-9b45-4512-bd6d-ca590d65676f', 'mtn', 100000, 8000, 80000, '+2348031000003', '+2348030000000', 500000, 0, 'verifying', NULL, NULL, '2027-03-11 09:01:00+00', '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00');
INSERT INTO public.ticket_messages OVERRIDING SYSTEM VALUE VALUES
	('01a2eacf-2b65-7383-98bb-b26a8f3ecf77', '01a2eacf-2b63-73b3-a25a-187139a85c93', 1, '9dd9cc12-08cb-4304-813a-99d5114e5b61', 'user', NULL, 'Please help.', '2027-03-11 09:00:00+00'),
	('01a2eacf-2b72-7358-bd36-c40e66f75f9a', '01a2eacf-2b71-74c3-b935-34039c76112a', 2, 'd427e7e0-4275-4b84-bd1d-a50e75e5c6b8', 'user', NULL, 'Please help.', '2027-03-11 09:00:00+00'),
	('01a2eacf-2bb3-7265-9391-c3fe4e1fa5a6', '01a2eacf-2b71-74c3-b935-34039c76112a', 3, '01a2eacf-2b7f-7609-a212-875c4356dc9e', 'agent', '01a2eacf-2b14-74f5-99a4-3ead271255a1', 'We are asking the network.', '2027-03-11 09:00:00+00'),
	('01a2eacf-2bcb-70c0-98ca-788f9b0f81e4', '01a2eacf-2bca-7535-85d9-67f8f1327785', 4, 'abebc038-0bbb-4e89-a875-e271af930d2c', 'user', NULL, 'Please help.', '2027-03-11 09:00:00+00');
INSERT INTO public.tickets VALUES
	('01a2eacf-2b63-73b3-a25a-187139a85c93', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', '9dd9cc12-08cb-4304-813a-99d5114e5b61', 'Still open', 'open', '01a2eacf-2782-73da-bdb1-abbd999720b0', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00'),
	('01a2eacf-2b71-74c3-b935-34039c76112a', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'd427e7e0-4275-4b84-bd1d-a50e75e5c6b8', 'Answered', 'answered', '01a2eacf-2782-73da-bdb1-abbd999720b0', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00'),
	('01a2eacf-2bca-7535-85d9-67f8f1327785', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'abebc038-0bbb-4e89-a875-e271af930d2c', 'Resolved', 'closed', '01a2eacf-2782-73da-bdb1-abbd999720b0', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00');
INSERT INTO public.top_up_lists VALUES
	('01a2eacf-29a5-769e-ad28-633d109e5a10', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 'Family', '[{"type": "airtime", "phone": "+2348031000001", "network": "mtn", "amountKobo": 100000}]');
INSERT INTO public.top_up_numbers VALUES
	('ae8953db-0dd3-41ff-a7cd-83edf311467f', '+2348051234567', 'Mum', 'glo', NULL);
INSERT INTO public.transactions VALUES
	('01a2eacf-25b0-7505-9079-8d323e986219', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 50000000, 0, 50000000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, 'b5973384-2818-4496-8518-38122a6ab85c', 'credit', 'in', 'successful', '{"name": "HAUWA IFEOMA ABUBAKAR", "bankName": "Sandbox Bank"}', '{"sessionId": "5d45ad98-bfcd-46f7-a620-666b50839857"}', '5d45ad98-bfcd-46f7-a620-666b50839857', NULL, NULL),
	('01a2eacf-25d2-7030-b75f-62302f422bab', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 100000, 0, 49900000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, 'b5609809-b0cf-4ab3-ad80-809d0635b1f6', 'airtime', 'out', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{}', 'SBX-01a2eacf-25d2-7030-b75f-62302f422bab', '0iswCpfDlgQEjkPX4JGyil', NULL),
	('01a2eacf-261c-74f3-a6bb-87a17cbf49dc', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 100000, 1000, 49799000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '388ee770-341c-4cd3-92f7-6256d4458d08', 'transfer', 'out', 'successful', '{"name": "FOLASADE EFE DANJUMA", "bankCode": "000013", "bankName": "Guaranty Trust Bank", "accountNumber": "0123456789"}', '{"lookupRef": "NE-000013-0123456789", "narration": "Ọjà"}', 'SBX-01a2eacf-261c-74f3-a6bb-87a17cbf49dc', '3qR-Vbx-whk_iJn-mNq4gF', NULL),
	('01a2eacf-2654-77ee-904f-71c81961a3e6', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 190000, 0, 49609000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '0733d545-a854-4305-9f9a-162d942a9f51', 'cable', 'out', 'successful', '{"name": "HAUWA UCHE DANJUMA", "provider": "gotv", "providerName": "GOtv", "smartcardNumber": "7012345678"}', '{"productId": "ac576bee-026d-4288-a941-a57589201189", "productCode": "gotv-smallie", "productName": "GOtv Smallie"}', 'SBX-01a2eacf-2654-77ee-904f-71c81961a3e6', 'otkkpXfJzv5egVMJ4_fWay', NULL),
	('01a2eacf-2694-731a-b20f-7efabbd25bdb', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 45000, 0, 49564000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '5745ddc6-8cd2-4636-a380-3e97bffdcf0e', 'data', 'out', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"productId": "7992abe2-daa5-4813-9d66-3cc72201838f", "allowanceMb": 1229, "productCode": "mtn-1229mb-720h-social", "productName": "MTN 1.2 GB social, 30 days", "validityHours": 720}', 'SBX-01a2eacf-2694-731a-b20f-7efabbd25bdb', 'T5SsKntUMeTvSjKm2Ty3kn', NULL),
	('01a2eacf-26d0-72dc-836f-ca67f6d75bdd', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 100000, 0, 49464000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, 'e7f8fde8-4943-4089-b08d-f7d193c82496', 'giftcard', 'out', 'successful', '{"name": "Jumia", "provider": "jumia", "providerName": "Jumia"}', '{"productId": "fd1ad70d-b318-4464-959e-e5ce8cd3259c", "productCode": "gift-jumia-1000", "productName": "Jumia ₦1,000 gift card"}', 'SBX-01a2eacf-26d0-72dc-836f-ca67f6d75bdd', '1DlVG848YlTU9dKtEXuUDM', '1a49f521.osrT8WSkKMSR0UxDM_1rIKct_YzewX_OJgYyGKj-u8Y4Z8qwO-jz6e_v53vP2T93HhFhOo4RaHkyiOEwWKZaMcFXtmcjcqEpwRVFElHhbfsG3twYMw'),
	('01a2eacf-26fa-7596-8d9b-cba2593814ce', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 100000, 0, 49364000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, 'b1254ddd-6d31-4d9a-8dc8-ea776d3d0dd0', 'electricity', 'out', 'successful', '{"name": "HAUWA IFEOMA BALOGUN", "provider": "ikeja", "meterType": "prepaid", "meterNumber": "04123456789", "providerName": "Ikeja Electric (IKEDC)"}', '{"units": "16.6 kWh"}', 'SBX-01a2eacf-26fa-7596-8d9b-cba2593814ce', 'vsTTOc98Ci484Sqvq_fqQi', '1a49f521.Sv-IjkpgQthpPsG_07IIy0tM4UAhXLCwGzjpiA0hOcqjNGK6emF-B1_EA3kjcS8iHfOdK_zeINTQLCpX'),
	('01a2eacf-2733-75cd-a93e-0cce1c5578f1', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 100000, 0, 49364000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '01a2eacf-2721-7632-b846-2f3b3788e3dc', '8edb8b05-910b-4c4f-a50b-1b899ac6b40c', 'reversal', 'in', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"refundOf": "airtime", "failureCode": "declined", "failureReason": "The provider declined it."}', NULL, NULL, NULL),
	('01a2eacf-2721-7632-b846-2f3b3788e3dc', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 100000, 0, 49264000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, 'ffe02420-2bcc-4906-a0f6-f1aa32fecac2', 'airtime', 'out', 'reversed', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"reversalId": "01a2eacf-2733-75cd-a93e-0cce1c5578f1", "failureCode": "declined", "failureReason": "The provider declined it."}', 'SBX-01a2eacf-2721-7632-b846-2f3b3788e3dc', '0iswCpfDlgQEjkPX4JGyil', NULL),
	('01a2eacf-275f-7137-be6a-5ef872b52d23', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 100000, 0, 49364000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '01a2eacf-2756-7322-b393-7852d500f776', 'ec168cae-2dea-41e1-96fa-5fa3ba702ace', 'reversal', 'in', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"refundOf": "airtime", "failureCode": "float_exhausted", "failureReason": "We could not complete it. The fault is ours."}', NULL, NULL, NULL),
	('01a2eacf-2756-7322-b393-7852d500f776', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 100000, 0, 49264000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '86f450e7-495f-4543-b794-976537a638d8', 'airtime', 'out', 'reversed', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"reversalId": "01a2eacf-275f-7137-be6a-5ef872b52d23", "failureCode": "float_exhausted", "failureReason": "We could not complete it. The fault is ours."}', 'SBX-01a2eacf-2756-7322-b393-7852d500f776', '0iswCpfDlgQEjkPX4JGyil', NULL),
	('01a2eacf-2782-73da-bdb1-abbd999720b0', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 100000, 0, 49264000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, 'e8060c89-7008-45a1-8bf6-8e783c83f84e', 'airtime', 'out', 'pending', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{}', NULL, '0iswCpfDlgQEjkPX4JGyil', NULL),
	('01a2eacf-27a8-735a-9c00-102474c97205', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 500000, 100000, 48664000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '3ddfba1d-5977-4240-afb1-ffe6046c4b7e', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2eacf-27a8-735a-9c00-0d9c73c7bf0a", "cardName": "Virtual card", "cardLast4": "3505", "cardColour": "indigo"}', 'SBX-01a2eacf-27a8-735a-9c00-102474c97205', 'dlUcEcg9VbrSmu57fIhD2C', NULL),
	('01a2eacf-27f2-716d-a57b-bf0fd65451d0', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 100000, 0, 48564000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '9ac5e43c-db4e-4b48-9d89-16c4589563e7', 'card_fund', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2eacf-27a8-735a-9c00-0d9c73c7bf0a", "cardName": "Virtual card", "cardLast4": "3505", "cardColour": "indigo"}', 'SBX-01a2eacf-27f2-716d-a57b-bf0fd65451d0', 'xlS_mdkn-GhSydhHJu9X-u', NULL),
	('01a2eacf-2838-7519-802e-dbf4db944807', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 100000, 0, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '8af5a4f0-fd81-41b9-910f-a96696bf767f', 'card_spend', 'out', 'successful', '{"name": "Films"}', '{"cardId": "01a2eacf-27a8-735a-9c00-0d9c73c7bf0a", "cardName": "Virtual card", "cardLast4": "3505", "cardColour": "indigo"}', 'CLR-1c082f19-cc8a-433a-9c66-6582661c6e3f', NULL, NULL),
	('01a2eacf-284c-71d2-95f5-05477e81de71', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 10000, 0, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, 'd023dc50-3b86-48f6-900a-291db2cedd15', 'card_refund', 'in', 'successful', '{"name": "Films"}', '{"cardId": "01a2eacf-27a8-735a-9c00-0d9c73c7bf0a", "cardName": "Virtual card", "cardLast4": "3505", "cardColour": "indigo"}', 'CLR-6252f30c-07b1-4a8b-bb03-469982e0e099', NULL, NULL),
	('01a2eacf-288a-7121-abe0-71af77cacdb1', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 20000, 0, 48584000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, 'cc184b3c-d433-4707-b510-af54689f97a6', 'credit', 'in', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2eacf-27a8-735a-9c00-0d9c73c7bf0a", "cardName": "Virtual card", "cardLast4": "3505", "cardColour": "indigo"}', NULL, 'withdrawal/01a2eacf-27a8-735a-9c00-0d9c73c7bf0a/20000', NULL),
	('01a2eacf-2898-76e3-bdf9-b73343295d0a', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 100000, 100000, 48384000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '57819620-e9c2-445d-a15f-25bf2e6e5454', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2eacf-2898-76e3-bdf9-b2c46edc385f", "cardName": "Virtual card", "cardLast4": "7182", "cardColour": "indigo"}', 'SBX-01a2eacf-2898-76e3-bdf9-b73343295d0a', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('01a2eacf-28cc-77b1-9f8e-320c306c2af6', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 100000, 100000, 48184000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, 'b507d5eb-2be0-4961-a7b8-1330425fb38f', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2eacf-28cc-77b1-9f8e-2f3910c063f1", "cardName": "Virtual card", "cardLast4": "1265", "cardColour": "indigo"}', 'SBX-01a2eacf-28cc-77b1-9f8e-320c306c2af6', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('01a2eacf-2943-72bc-9d05-b26bdf2e818c', 'bd9c5ab7-f853-442e-b6fd-74b7100b75f2', 300000, 0, 300000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '5376cec8-64dd-4d93-b9a9-209255d0bcc0', 'credit', 'in', 'successful', '{"name": "BABATUNDE KEHINDE DANJUMA", "bankName": "Sandbox Bank"}', '{"sessionId": "6df7b4c5-79ff-4876-ba46-fb31a9bb31d8"}', '6df7b4c5-79ff-4876-ba46-fb31a9bb31d8', NULL, NULL),
	('01a2eacf-2977-77aa-a336-0c51278560ad', 'bd9c5ab7-f853-442e-b6fd-74b7100b75f2', 150000, 0, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '51ece3dd-8e30-428f-879c-5c7663d22111', 'card_spend', 'out', 'successful', '{"name": "Taxi"}', '{"cardId": "01a2eacf-2950-75a6-92de-a2de7bfac7a9", "cardName": "Virtual card", "cardLast4": "7466", "cardColour": "indigo"}', 'CLR-fd684c1f-4a43-4fe6-bad0-fa24c22261f0', NULL, NULL),
	('01a2eacf-29bb-7736-b290-ad208270d282', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 100000, 0, 48384000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '4b68f533-573a-42a4-8197-f9e42fde04e7', 'credit', 'in', 'successful', '{"name": "Money Transfer support"}', '{}', NULL, NULL, NULL),
	('01a2eacf-2a62-7596-9c1e-9959395d9552', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 100000, 100000, 48264000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '70c51d90-9d40-4d68-80d6-7f09ada75038', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2eacf-2a62-7596-9c1e-95f7d0c357a0", "cardName": "Virtual card", "cardLast4": "2814", "cardColour": "indigo"}', 'SBX-01a2eacf-2a62-7596-9c1e-9959395d9552', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('01a2eacf-28ff-7454-b6fe-9e6cdbd0abd9', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 100000, 0, 48284000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '64360a2e-1bad-43c0-a962-b9561fe18822', 'credit', 'in', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2eacf-28cc-77b1-9f8e-2f3910c063f1", "cardName": "Virtual card", "cardLast4": "1265", "cardColour": "indigo"}', NULL, NULL, NULL),
	('01a2eacf-2c82-71f0-a5c4-63d5cd9bc1fe', 'ea3f3e5f-55eb-46b9-b3fe-9a8e1fffbbc4', 100000, 0, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', NULL, NULL, '399aacf4-4053-4d2a-98a6-7bfcd1011e54', 'credit', 'in', 'successful', '{"name": "NGOZI OLUWASEUN ABUBAKAR", "bankName": "Sandbox Bank"}', '{"sessionId": "78ab7d38-2bf2-4bce-8ead-8d2a1836d4bb"}', '78ab7d38-2bf2-4bce-8ead-8d2a1836d4bb', NULL, NULL),
	('01a2eacf-2950-75a6-92de-a78066b2aeb8', 'bd9c5ab7-f853-442e-b6fd-74b7100b75f2', 100000, 100000, 100000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, 'a13e3d5b-01a8-4468-8305-2a04ed9659f1', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2eacf-2950-75a6-92de-a2de7bfac7a9", "cardName": "Virtual card", "cardLast4": "7466", "cardColour": "indigo"}', 'SBX-01a2eacf-2950-75a6-92de-a78066b2aeb8', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('01a2eacf-29dc-76ee-8c08-c78074cda758', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 80000, 0, 48464000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '80802b5d-9eb3-475a-9fae-4ab0de3244fe', 'swap', 'in', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn"}', '{"swapId": "01a2eacf-29ce-7792-a59f-a471e9747c1a", "airtimeKobo": 100000, "rateBasisPoints": 8000}', NULL, NULL, NULL),
	('01a2eacf-2d44-725c-830e-6d036fc865f4', 'ae8953db-0dd3-41ff-a7cd-83edf311467f', 100000, 0, 48364000, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', NULL, NULL, '8e8790d5-9c80-4555-a9bb-eeae7c325712', 'credit', 'in', 'successful', '{"name": "HAUWA IFEOMA ABUBAKAR", "bankName": "Sandbox Bank"}', '{"sessionId": "df43813d-b8bb-48c7-b2c5-903c795cf634"}', 'df43813d-b8bb-48c7-b2c5-903c795cf634', NULL, NULL);
INSERT INTO public.users VALUES
	('ae8953db-0dd3-41ff-a7cd-83edf311467f', '+2348031000001', 'ada1@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-10 08:00:00+00'),
	('bd9c5ab7-f853-442e-b6fd-74b7100b75f2', '+2348031000002', 'ada2@example.com', 'Adaọma', 'Okafor', 'locked', '2027-03-10 08:00:00+00'),
	('1d6002ec-7c99-42ea-9226-3764f464b2f0', '+2348031000003', 'ada3@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-10 08:00:00+00'),
	('ea3f3e5f-55eb-46b9-b3fe-9a8e1fffbbc4', '+2348031000004', 'ada4@example.com', 'Adaọma', 'Okafor', 'closed', '2027-03-11 09:00:00+00'),
	('c27a0ff2-94db-44c3-bc00-84f903c4b57b', '+2348031000005', 'ada5@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-11 09:00:00+00');
INSERT INTO public.wallets VALUES
	('bd9c5ab7-f853-442e-b6fd-74b7100b75f2', 100000, 4, '2027-03-10', 100000, false, 'Adaọma Okafor', '9552953988', 'Sandbox Bank'),
	('1d6002ec-7c99-42ea-9226-3764f464b2f0', 0, 0, NULL, 0, false, 'Adaọma Okafor', '9899826650', 'Sandbox Bank'),
	('ea3f3e5f-55eb-46b9-b3fe-9a8e1fffbbc4', 0, 2, NULL, 0, true, 'Adaọma Okafor', '9839858292', 'Sandbox Bank'),
	('c27a0ff2-94db-44c3-bc00-84f903c4b57b', 0, 0, NULL, 0, false, 'Adaọma Okafor', '9519656423', 'Sandbox Bank'),
	('ae8953db-0dd3-41ff-a7cd-83edf311467f', 48364000, 31, '2027-03-10', 1635000, false, 'Adaọma Okafor', '9866144579', 'Sandbox Bank');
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
CREATE INDEX inbound_credits_by_day ON public.inbound_credits USING brin (created_at) WITH (autosummarize='on');
CREATE INDEX notices_by_day ON public.notices USING brin (received_at) WITH (autosummarize='on');
CREATE INDEX notices_by_digest ON public.notices USING btree (digest);
CREATE INDEX orders_due ON public.orders USING btree (lane, due_at);
CREATE INDEX pin_resets_due ON public.pin_resets USING btree (effective_at);
CREATE INDEX products_on_sale ON public.products USING btree (category, provider) WHERE active;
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
