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
	('01a2ea2b-d085-771e-8d5e-16d40a699854', '01a2ea2b-d02b-7123-89c3-0f9cac3df8de', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00');
INSERT INTO public.agent_sign_in_tries VALUES
	('agent1@example.com', 1, '2027-03-11 09:15:00+00');
INSERT INTO public.agents VALUES
	('01a2ea2b-d02b-7123-89c3-0f9cac3df8de', 'agent1@example.com', 'Ngozi', '2db72689$argon2id$v=19$m=19456,t=2,p=1$zU7ZCPnTD3Aj9jSjAyezAA$HXUSd1vvzFIzLBoHrDX76f8H6m2mjQIcTs7y+F/ph64', NULL, '2027-03-11 09:00:00+00');
INSERT INTO public.alert_deliveries VALUES
	('01a2ea2b-d325-76ed-a90a-94107d2e1adf', '2027-03-11 09:00:02+00', 1, 'sms', 'no_token', 'NGN1,000 from "NGOZI AMINA OKAFOR" is in your wallet. Bal NGN483,640. Ref 1b423078-d76d-4515-9f7b-87f4973c4d57');
INSERT INTO public.alerts VALUES
	('01a2ea2b-c7c9-77b0-9a16-ccb262c56ec3', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 1, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-c7b6-777b-888c-b8e9d28b95fe', false, 'successful', 'money_in', 'Money in', '₦500,000 from “NGOZI AMINA OKAFOR” is in your wallet. Balance ₦500,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-c845-7347-a221-a5d6d40960d9', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 2, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-c81f-73ae-8e89-482e22a2b9d3', false, 'successful', 'money_out', 'Airtime sent', '₦1,000 MTN airtime to 0803 100 0001 was delivered. Balance ₦499,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-c8d6-7688-abe9-4275814251df', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 3, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-c8b9-76fa-8312-7903cf7f31c8', false, 'successful', 'money_out', 'Transfer sent', '₦1,000 transfer to “FOLASADE EFE DANJUMA” was successful. Fee ₦10. Balance ₦497,990.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-c925-77d3-8ebe-155424ba8850', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 4, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-c916-73a9-8bba-c6e74b33db72', false, 'successful', 'money_out', 'TV subscription paid', '₦1,900 TV payment for “HAUWA UCHE DANJUMA” was successful. Balance ₦496,090.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-c975-7045-a17f-e60f02a95316', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 5, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-c960-7439-9d4c-a232c7ad3c5b', false, 'successful', 'money_out', 'Data sent', '₦450 MTN data to 0803 100 0001 was delivered. Balance ₦495,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-c9b5-7069-be81-8492b303716e', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 6, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-c9a9-71c6-9022-26bf6aebf811', false, 'successful', 'money_out', 'Gift card ready', '₦1,000 gift card for “Jumia” is ready. The code is on the receipt. Balance ₦494,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-c9e0-7042-9088-8d335847dff2', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 7, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-c9ce-72b6-bdef-d1d78b458bf9', false, 'successful', 'money_out', 'Electricity paid', '₦1,000 electricity for meter 04123456789 was successful. Your token is on the receipt. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-ca15-75a4-bff0-304fbc8a64ec', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 8, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-ca04-7511-bcac-0fcac106cc93', false, 'reversed', 'money_out', 'Airtime failed', '₦1,000 MTN airtime to 0803 100 0001 failed. ₦1,000 is back in your wallet. The provider declined it. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-ca4f-7249-aac2-d1cb9f5de60a', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 9, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-ca3c-72bc-8195-c112d08f15c4', false, 'reversed', 'money_out', 'Airtime failed', '₦1,000 MTN airtime to 0803 100 0001 failed. ₦1,000 is back in your wallet. We could not complete it. The fault is ours. Balance ₦493,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-cb22-71dc-8307-f41cd0932029', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 10, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-cb08-779d-af74-f657357e21c4', false, 'successful', 'money_out', 'Card created', '₦5,000 funding of your new card ending 6970 was successful. Fee ₦1,000. Balance ₦486,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-cb7f-75ef-83c8-c65721beb8f7', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 11, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-cb50-767f-b5c8-d72a4f58a2c8', false, 'successful', 'money_out', 'Card funded', '₦1,000 funding of your card ending 6970 was successful. Balance ₦485,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-cba3-7321-9ee6-d3e961987d85', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 12, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card purchase approved', '₦1,000.00 is on hold for “Films”. Virtual card •••• 6970 has ₦5,000.00 left.', '{"to": "card", "cardId": "01a2ea2b-cb08-779d-af74-f02f84d45a09"}', 'no_token', 'sent', 'no_token'),
	('01a2ea2b-cbd0-73cd-8e45-013e2b18de8d', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 14, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-cbcd-72f8-8588-11626f8eca69', false, 'successful', 'card', 'Card refunded', '₦100 card refund from “Films” has arrived. Card 6970 balance ₦5,100.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-cc1c-73f0-b584-f4fc23ade2d1', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 18, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-cc0d-701e-99a2-dc6fb313d529', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 0285 was successful. Fee ₦1,000. Balance ₦483,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-ccf7-774e-9c9c-f7419d74ccc5', 'f2af5b31-671d-4047-a445-6a40c0b64772', 1, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-ccf5-7798-a8e9-5b96c0ccaa4f', false, 'successful', 'money_in', 'Money in', '₦3,000 from “FOLASADE EFE OKAFOR” is in your wallet. Balance ₦3,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-ce22-7115-803a-f737ea1c6cbb', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 23, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-ce1b-729a-a19f-37c27970fdd7', false, 'successful', 'money_in', 'Airtime swapped', '₦800 for airtime swapped from 0803 100 0001 is in your wallet. Balance ₦484,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-cbbb-76c8-b553-2f8c8da67274', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 13, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-cbb7-70cd-a6f0-27c7c52e4b47', false, 'successful', 'card', 'Card charged', '₦1,000 card purchase at “Films” was successful. Card 6970 balance ₦5,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-cbf1-763b-91fe-ef23dc33d309', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 16, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card declined', '₦85,600 short: add it. ₦90,000.00 at “Phones” on Virtual card •••• 6970. Declines are free.', '{"to": "fund_card", "cardId": "01a2ea2b-cb08-779d-af74-f02f84d45a09", "amountKobo": 8560000}', 'no_token', 'sent', 'no_token'),
	('01a2ea2b-cc04-779f-9b09-1440d650c43f', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 17, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-cc01-75ad-872b-fdc224b2783a', false, 'successful', 'money_in', 'Money back from your card', '₦200 from your card ending 6970 is in your wallet. Balance ₦485,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-cc54-76ab-b875-9fb1de5a7195', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 19, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-cc35-7394-b4d0-3ad47cded5b5', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 7767 was successful. Fee ₦1,000. Balance ₦481,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-cd20-73c3-b8a4-d726e9d4959a', 'f2af5b31-671d-4047-a445-6a40c0b64772', 2, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-cd05-754e-a148-e5d9935286fd', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 5724 was successful. Fee ₦1,000. Balance ₦1,000.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-cde0-702c-9642-a958925f7d4e', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 22, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-cdde-7510-aecd-e17eae1ed682', false, 'successful', 'money_in', 'Money in', '₦1,000 from “Money Transfer support” is in your wallet. Balance ₦483,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-cbe2-758b-bd49-5a9340e380f4', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 15, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card purchase approved', '₦700.00 is on hold for “Books”. Virtual card •••• 6970 has ₦4,400.00 left.', '{"to": "card", "cardId": "01a2ea2b-cb08-779d-af74-f02f84d45a09"}', 'no_token', 'sent', 'no_token'),
	('01a2ea2b-cf54-7394-8341-8a972355176e', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 24, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-cf35-7470-91d9-c0ce2ca4ac98', false, 'successful', 'money_out', 'Card created', '₦1,000 funding of your new card ending 6478 was successful. Fee ₦1,000. Balance ₦482,640.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-cca2-775a-96f3-5c062d9b3698', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 20, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-cc9b-7096-9a72-2ffb149361ae', false, 'successful', 'money_in', 'Money back from your card', '₦1,000 from your card ending 7767 is in your wallet. Balance ₦482,840.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-cca4-7089-9a5b-69d56265c3df', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 21, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card terminated', 'Virtual card •••• 7767 can no longer be used. Any later refund goes to your wallet.', '{"to": "card", "cardId": "01a2ea2b-cc35-7394-b4d0-37dc54a64dd1"}', 'no_token', 'sent', 'no_token'),
	('01a2ea2b-cd4f-7736-98ef-4f96b3039a0b', 'f2af5b31-671d-4047-a445-6a40c0b64772', 3, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', '01a2ea2b-cd4a-71a7-93ea-31a1cb3bc294', false, 'successful', 'card', 'Card charged', '₦1,500 card purchase at “Taxi” was successful. Card 5724 balance -₦500.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-cd55-760c-a19a-977c982d28db', 'f2af5b31-671d-4047-a445-6a40c0b64772', 4, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'card', 'Card owes money', 'Virtual card •••• 5724 was charged more than it had. Add ₦500 to use your cards again. Your wallet was not touched.', '{"to": "fund_card", "cardId": "01a2ea2b-cd04-745b-ba04-1a6daab2fe4a", "amountKobo": 50000}', 'no_token', 'sent', 'no_token'),
	('01a2ea2b-cd6d-71c3-bd33-60853c2bf72b', 'f2af5b31-671d-4047-a445-6a40c0b64772', 5, '2027-03-10 08:00:00+00', NULL, NULL, '2027-03-10 08:00:00+00', NULL, false, NULL, 'security', 'Account locked', 'Your wallet can receive money but cannot spend it. Contact support.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-d166-7322-b8fd-0c9160ba3dbf', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 25, '2027-03-11 09:00:00+00', NULL, NULL, NULL, NULL, false, NULL, 'support', 'Support replied', 'Open your ticket to read the reply.', '{"to": "ticket", "ticketId": "01a2ea2b-d0f3-7280-843c-1a59a7d3139a"}', 'no_token', NULL, NULL),
	('01a2ea2b-d272-73c7-9ec4-62d6da9bd956', '54d9ddff-b72a-4c8a-82e1-5cd901cd65f9', 1, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', NULL, false, NULL, 'security', 'Your wallet is closed', 'Do not send money to its account number. If this was not you, contact support.', NULL, 'no_token', 'sent', 'no_token'),
	('01a2ea2b-d282-77a9-a991-5cf376482e48', '54d9ddff-b72a-4c8a-82e1-5cd901cd65f9', 2, '2027-03-11 09:00:00+00', NULL, NULL, NULL, '01a2ea2b-d27c-74e4-bc93-7e329e0aed9f', false, 'successful', 'money_in', 'Money in', '₦1,000 from “BABATUNDE IFEOMA BALOGUN” is in your wallet. Balance ₦0.', NULL, 'no_token', NULL, NULL),
	('01a2ea2b-d2ef-74ce-8eda-2ec31675d406', '25a22b60-17d2-44e0-810d-64902e8d7f6d', 1, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', NULL, false, NULL, 'security', 'PIN reset requested', 'Both PINs change on 12 Mar 2027, 10:00 am. Not you? Cancel it in the app and change your password.', '{"to": "settings"}', 'no_token', 'sent', 'no_token'),
	('01a2ea2b-d325-76ed-a90a-94107d2e1adf', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 26, '2027-03-11 09:00:00+00', NULL, NULL, '2027-03-11 09:00:00+00', '01a2ea2b-d320-7387-8f94-6c4db5007fb1', false, 'successful', 'money_in', 'Money in', '₦1,000 from “NGOZI AMINA OKAFOR” is in your wallet. Balance ₦483,640.', NULL, 'no_token', 'retrying', 'no_token');
INSERT INTO public.audit_log VALUES
	('01a2ea2b-cd6b-7271-a547-b00fe027bbbe', '2027-03-10 08:00:00+00', 'operator:test', 'user.lock', 'f2af5b31-671d-4047-a445-6a40c0b64772', '{"reason": "A sample."}'),
	('01a2ea2b-cde5-752c-b860-8536aba1092d', '2027-03-10 08:00:00+00', 'operator:test', 'flag.assign', '01a2ea2b-cdd5-7217-8b38-3253d4f05b61', '{"reason": "A sample.", "resolution": "₦1,000.00 went to +2348031000001."}'),
	('01a2ea2b-d030-723e-a785-80540a2963c6', '2027-03-11 09:00:00+00', 'operator:test', 'agent.create', 'agent1@example.com', '{}'),
	('01a2ea2b-d08a-7081-8b3c-a4411ebe7e5a', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'agent.sign_in', 'agent1@example.com', '{}'),
	('01a2ea2b-d112-709a-9390-48b549b461bd', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.view', '01a2ea2b-d0f3-7280-843c-1a59a7d3139a', '{}'),
	('01a2ea2b-d166-7322-b8fd-0a4a1036c79d', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.reply', '01a2ea2b-d0f3-7280-843c-1a59a7d3139a', '{}'),
	('01a2ea2b-d18e-7388-941f-117aeb40b2df', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.view', '01a2ea2b-d17d-75e2-aba2-17a50c5c187e', '{}'),
	('01a2ea2b-d1a1-77ef-ab40-0bfe898c333c', '2027-03-11 09:00:00+00', 'agent:agent1@example.com', 'ticket.resolve', '01a2ea2b-d17d-75e2-aba2-17a50c5c187e', '{}');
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
	('01a2ea2b-cd96-71b3-bcd5-81e32c601441', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', '000013', 'Guaranty Trust Bank', '0123456789', 'FOLASADE EFE DANJUMA', '2027-03-10 08:00:00+00');
INSERT INTO public.bundle_reminder_opt_outs VALUES
	('25a22b60-17d2-44e0-810d-64902e8d7f6d');
INSERT INTO public.bundle_reminder_progress VALUES
	('2027-03-11 08:50:00+00');
INSERT INTO public.bundle_reminders VALUES
	('01a2ea2b-c960-7439-9d4c-a232c7ad3c5b', '2027-04-08 08:00:00+00');
INSERT INTO public.card_activity VALUES
	('01a2ea2b-cb1e-7554-bd50-e0051cbb5c92', '01a2ea2b-cb08-779d-af74-f02f84d45a09', 'funding', 500000, NULL, '01a2ea2b-cb08-779d-af74-f657357e21c4', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea2b-cb7b-7082-bcce-f001a919dc82', '01a2ea2b-cb08-779d-af74-f02f84d45a09', 'funding', 100000, NULL, '01a2ea2b-cb50-767f-b5c8-d72a4f58a2c8', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea2b-cbba-76f7-beb6-562054a01de5', '01a2ea2b-cb08-779d-af74-f02f84d45a09', 'purchase', 100000, 'Films', '01a2ea2b-cbb7-70cd-a6f0-27c7c52e4b47', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea2b-cbcf-760a-abbe-884f19801c5a', '01a2ea2b-cb08-779d-af74-f02f84d45a09', 'refund', 10000, 'Films', '01a2ea2b-cbcd-72f8-8588-11626f8eca69', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea2b-cbee-7722-8e5b-64130e4f09f9', '01a2ea2b-cb08-779d-af74-f02f84d45a09', 'decline', 9000000, 'Phones', NULL, '{"reason": "insufficient_funds", "gapKobo": 8560000, "merchant": "Phones", "amountKobo": 9000000}', 1, '01a2ea2b-cb08-779d-af74-f02f84d45a09/4/2027-03-10/insufficient_funds/phones', '2027-03-10 08:00:00+00'),
	('01a2ea2b-cc03-7355-bd6b-89e2084f8a3e', '01a2ea2b-cb08-779d-af74-f02f84d45a09', 'return', 20000, NULL, '01a2ea2b-cc01-75ad-872b-fdc224b2783a', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea2b-cc1a-70e3-98b8-40a5dbd9042d', '01a2ea2b-cc0d-701e-99a2-d86826cc2560', 'funding', 100000, NULL, '01a2ea2b-cc0d-701e-99a2-dc6fb313d529', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea2b-cc4d-72cf-b0a9-cd1f7260e571', '01a2ea2b-cc35-7394-b4d0-37dc54a64dd1', 'funding', 100000, NULL, '01a2ea2b-cc35-7394-b4d0-3ad47cded5b5', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea2b-cca1-7318-b117-c635d5eba7e0', '01a2ea2b-cc35-7394-b4d0-37dc54a64dd1', 'return', 100000, NULL, '01a2ea2b-cc9b-7096-9a72-2ffb149361ae', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea2b-cd1a-7561-8b08-7cabfa22f175', '01a2ea2b-cd04-745b-ba04-1a6daab2fe4a', 'funding', 100000, NULL, '01a2ea2b-cd05-754e-a148-e5d9935286fd', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea2b-cd4e-768f-9e7a-e6de487fdd8a', '01a2ea2b-cd04-745b-ba04-1a6daab2fe4a', 'purchase', 150000, 'Taxi', '01a2ea2b-cd4a-71a7-93ea-31a1cb3bc294', NULL, 1, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea2b-cf4b-72fc-982b-7788f0084050', '01a2ea2b-cf35-7470-91d9-bdbcb0495353', 'funding', 100000, NULL, '01a2ea2b-cf35-7470-91d9-c0ce2ca4ac98', NULL, 1, NULL, '2027-03-10 08:00:00+00');
INSERT INTO public.card_authorisations VALUES
	('01a2ea2b-cb08-779d-af74-f02f84d45a09', 'AUTH-a30a3984-b8b6-478e-ad2e-0526ea6c05f8', 'Films', 100000, 0, 100000, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea2b-cb08-779d-af74-f02f84d45a09', 'AUTH-a0c3b780-dfe5-4372-ac4d-52fe702653d7', 'Books', 70000, 70000, 0, NULL, '2027-03-10 08:00:00+00'),
	('01a2ea2b-cb08-779d-af74-f02f84d45a09', 'AUTH-1344e58d-148e-4840-b870-fd0f6955b14a', 'Phones', 9000000, 0, 0, 'insufficient_funds', '2027-03-10 08:00:00+00'),
	('01a2ea2b-cd04-745b-ba04-1a6daab2fe4a', 'unauthorised/CLR-c928508d-ca9e-475d-931e-d91da94f3b03', 'Taxi', 0, 0, 150000, 'too_late', '2027-03-10 08:00:00+00');
INSERT INTO public.card_balances VALUES
	('01a2ea2b-cb08-779d-af74-f02f84d45a09', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 420000, 70000),
	('01a2ea2b-cc0d-701e-99a2-d86826cc2560', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 100000, 0),
	('01a2ea2b-cc35-7394-b4d0-37dc54a64dd1', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 0, 0),
	('01a2ea2b-cd04-745b-ba04-1a6daab2fe4a', 'f2af5b31-671d-4047-a445-6a40c0b64772', -50000, 0),
	('01a2ea2b-cf35-7470-91d9-bdbcb0495353', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 100000, 0);
INSERT INTO public.card_billings VALUES
	('01a2ea2b-cb08-779d-af74-f02f84d45a09', 'films', 'Films', 100000, '2027-03-10 08:00:00+00', 'monthly', NULL, '2027-04-10 08:00:00+00', '2027-04-07 08:00:00+00'),
	('01a2ea2b-cd04-745b-ba04-1a6daab2fe4a', 'taxi', 'Taxi', 150000, '2027-03-10 08:00:00+00', NULL, NULL, NULL, NULL);
INSERT INTO public.card_clearings VALUES
	('CLR-d46ae335-f3d1-406d-a397-e00855f186d0', '01a2ea2b-cb08-779d-af74-f02f84d45a09', 'capture', 100000, '2027-03-10 08:00:00+00'),
	('CLR-5a133072-ab2a-4e96-a198-c8d037d03dff', '01a2ea2b-cb08-779d-af74-f02f84d45a09', 'refund', 10000, '2027-03-10 08:00:00+00'),
	('CLR-c928508d-ca9e-475d-931e-d91da94f3b03', '01a2ea2b-cd04-745b-ba04-1a6daab2fe4a', 'capture', 150000, '2027-03-10 08:00:00+00');
INSERT INTO public.card_spending VALUES
	('01a2ea2b-cb08-779d-af74-f02f84d45a09', '2027-03', 'films', 'Films', 100000, 10000),
	('01a2ea2b-cd04-745b-ba04-1a6daab2fe4a', '2027-03', 'taxi', 'Taxi', 150000, 0);
INSERT INTO public.cards VALUES
	('01a2ea2b-cc35-7394-b4d0-37dc54a64dd1', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'SBX-CARD-01a2ea2b-cc35-7394-b4d0-37dc54a64dd1', 'Virtual card', 'indigo', '7767', 'Visa', 'terminated', false, NULL, '{"lockedTo": null, "usedOnce": false, "singleUse": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 3, "dayKobo": 0, "monthKobo": 0, "wrongCodes": 0, "lastDecline": null, "closingSince": "2027-03-10T08:00:00.000Z", "declinesInARow": 0}', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', 'user'),
	('01a2ea2b-cb08-779d-af74-f02f84d45a09', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'SBX-CARD-01a2ea2b-cb08-779d-af74-f02f84d45a09', 'Virtual card', 'indigo', '6970', 'Visa', 'active', false, NULL, '{"lockedTo": null, "usedOnce": false, "singleUse": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 4, "dayKobo": 170000, "monthKobo": 170000, "wrongCodes": 0, "lastDecline": {"reason": "insufficient_funds", "gapKobo": 8560000, "merchant": "Phones", "amountKobo": 9000000}, "declinesInARow": 1}', '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea2b-cc0d-701e-99a2-d86826cc2560', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'SBX-CARD-01a2ea2b-cc0d-701e-99a2-d86826cc2560', 'Virtual card', 'indigo', '0285', 'Visa', 'frozen', false, NULL, '{"lockedTo": null, "usedOnce": false, "singleUse": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 2, "dayKobo": 0, "monthKobo": 0, "wrongCodes": 0, "lastDecline": null, "declinesInARow": 0}', '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea2b-cd04-745b-ba04-1a6daab2fe4a', 'f2af5b31-671d-4047-a445-6a40c0b64772', 'SBX-CARD-01a2ea2b-cd04-745b-ba04-1a6daab2fe4a', 'Virtual card', 'indigo', '5724', 'Visa', 'active', false, NULL, '{"lockedTo": null, "usedOnce": false, "singleUse": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 1, "dayKobo": 150000, "monthKobo": 150000, "wrongCodes": 0, "lastDecline": null, "declinesInARow": 0}', '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea2b-cf35-7470-91d9-bdbcb0495353', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'SBX-CARD-01a2ea2b-cf35-7470-91d9-bdbcb0495353', 'Virtual card', 'indigo', '6478', 'Visa', 'frozen', true, NULL, '{"lockedTo": null, "usedOnce": false, "singleUse": false, "merchantLock": false, "dailyLimitKobo": null, "blockedMerchants": [], "monthlyLimitKobo": null, "purchaseLimitKobo": null}', '{"day": "2027-03-10", "month": "2027-03", "round": 2, "dayKobo": 0, "monthKobo": 0, "wrongCodes": 0, "lastDecline": null, "closingSince": "2027-03-10T08:00:00.000Z", "declinesInARow": 0}', '2027-03-10 08:00:00+00', NULL, NULL);
INSERT INTO public.chores VALUES
	('rate-windows', '2027-03-11 10:00:00+00'),
	('sms-challenges', '2027-03-11 10:00:00+00'),
	('vacuum', '2027-03-11 10:00:00+00'),
	('card-holds', '2027-03-11 09:01:00+00'),
	('card-subscriptions', '2027-03-11 09:00:15+00'),
	('agent-sign-ins', '2027-03-11 10:00:00+00'),
	('account-numbers', '2027-03-11 09:00:05+00'),
	('overdue-payments', '2027-03-11 09:01:00+00'),
	('pin-resets', '2027-03-11 09:01:00+00'),
	('card-closures', '2027-03-11 09:00:15+00'),
	('bundle-reminders', '2027-03-11 09:05:00+00'),
	('banks', '2027-03-11 15:00:00+00'),
	('catalogue', '2027-03-11 09:15:00+00'),
	('reconciliation', '2027-03-12 09:00:00+00');
INSERT INTO public.credentials VALUES
	('e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'password', '2db72689$argon2id$v=19$m=19456,t=2,p=1$G/cr93zwl5AWVOZb5Z8V8g$JJZwjlUkpPTQ+b0mpii2LdXySrBDANqXya7n/CyeQvA', 0, NULL),
	('e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'sign_in_pin', '2db72689$argon2id$v=19$m=64,t=1,p=1$Hjgu/oSQbidaRf8Cre3OzA$dPdyxLVHiHAJHEz/uWYss1kBCqHdVi8KIcbCtGWGdmg', 0, NULL),
	('e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'transaction_pin', '2db72689$argon2id$v=19$m=64,t=1,p=1$BJHr7sOL333/nPxSNniEPA$rY/mdulSnAI6XHMtih3UOgeI9GLFlQkVcAdJ94mv1sM', 0, NULL),
	('f2af5b31-671d-4047-a445-6a40c0b64772', 'password', '2db72689$argon2id$v=19$m=19456,t=2,p=1$mUU2F1oFV2ugE0ZaaccidQ$8vmb3fNfW4nL9mrYBoe/P5HBbk9+uP6O7NY3wgXnz94', 0, NULL),
	('f2af5b31-671d-4047-a445-6a40c0b64772', 'sign_in_pin', '2db72689$argon2id$v=19$m=64,t=1,p=1$QQ6xf23sZgPEWv1UsnJDNw$kGKonY5GE47IUF8JSHLH2Qyjo2N2aw4/wrPpCNKir7M', 0, NULL),
	('f2af5b31-671d-4047-a445-6a40c0b64772', 'transaction_pin', '2db72689$argon2id$v=19$m=64,t=1,p=1$QkNV5rdDTKcfal2OJwvr6w$nhkjX4iSDwXd9GLuVEz1bR/93F64greVprKtZa7/3hY', 0, NULL),
	('f3b135b6-8a8d-4c9b-bad4-c9eebb1ee970', 'password', '2db72689$argon2id$v=19$m=19456,t=2,p=1$SO2bQoOVLYulzOK56bvJdg$+7VrtJs2X4rmhgeHgEOmhHUexHAb6xHAG9sW1pNHOgs', 0, NULL),
	('f3b135b6-8a8d-4c9b-bad4-c9eebb1ee970', 'sign_in_pin', '2db72689$argon2id$v=19$m=64,t=1,p=1$xJtmZ9alCnK7XRUZ7lFwHA$9WWvxRKzKgkC5Orsndj9Q0uV338ER+9jCyOHQXgGAVM', 0, NULL),
	('f3b135b6-8a8d-4c9b-bad4-c9eebb1ee970', 'transaction_pin', '2db72689$argon2id$v=19$m=64,t=1,p=1$RPhiQEx4NbR+bdDmyr+4KA$y0+vgcF8FYYJ17reL2seCNZft8t+67rVT5qrQt9AIi0', 0, NULL),
	('25a22b60-17d2-44e0-810d-64902e8d7f6d', 'password', '2db72689$argon2id$v=19$m=19456,t=2,p=1$jVF/7R4PRAEqrpI8+wC+XQ$lDuDb7JAUXWzJ6LD26OvI34vjVK9Bg7v5jhz8+31JPU', 0, NULL),
	('25a22b60-17d2-44e0-810d-64902e8d7f6d', 'sign_in_pin', '2db72689$argon2id$v=19$m=64,t=1,p=1$oWbEj7CG7CK9bdl9sNATpg$0pNoy0GukYgWMOKqbFDbiEUvkpAsjq3nk5gZ5c79WAw', 0, NULL),
	('25a22b60-17d2-44e0-810d-64902e8d7f6d', 'transaction_pin', '2db72689$argon2id$v=19$m=64,t=1,p=1$aENO8EzO3yX/p1fHEybIrQ$X6pQAJkKVZUPZe5kSgOYWCJY4DOvOulDoM03TtJPMZI', 0, NULL);
INSERT INTO public.devices VALUES
	('dd522586-c8fe-4811-974c-eb6bd0aa47cf', 'f2af5b31-671d-4047-a445-6a40c0b64772', true, 'd06b0054-6154-4d9b-9f77-3b93fcc3376f', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00'),
	('ae442668-a66d-4915-b312-d3b4fca346a3', 'f3b135b6-8a8d-4c9b-bad4-c9eebb1ee970', true, 'e49d20c5-43d3-42ce-b8a2-039f8356fea3', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00'),
	('9b1a3c39-99cd-431d-a039-aab1f15021db', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', true, 'a3ca3eeb-8677-4668-8ee5-4207c1c8df36', true, 2, 2, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-10 08:00:00+00'),
	('9b6dc591-9511-4161-b9db-a7af41d6932b', '54d9ddff-b72a-4c8a-82e1-5cd901cd65f9', false, NULL, false, 1, 1, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00'),
	('a79c4e57-ee5e-490b-b787-2f9abe4d8f30', '25a22b60-17d2-44e0-810d-64902e8d7f6d', true, '45f7ffca-0455-483c-bd04-0f891846f916', true, 1, 1, 0, NULL, NULL, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00');
INSERT INTO public.entries VALUES
	('01a2ea2b-c7b6-777b-888c-b8e9d28b95fe', -50000000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a2ea2b-c7b6-777b-888c-b8e9d28b95fe', 50000000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-c81f-73ae-8e89-482e22a2b9d3', -100000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-c81f-73ae-8e89-482e22a2b9d3', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea2b-c8b9-76fa-8312-7903cf7f31c8', -100000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-c8b9-76fa-8312-7903cf7f31c8', 100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a2ea2b-c8b9-76fa-8312-7903cf7f31c8', -1000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-c8b9-76fa-8312-7903cf7f31c8', 1000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a2ea2b-c916-73a9-8bba-c6e74b33db72', -190000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-c916-73a9-8bba-c6e74b33db72', 190000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea2b-c960-7439-9d4c-a232c7ad3c5b', -45000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-c960-7439-9d4c-a232c7ad3c5b', 45000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea2b-c9a9-71c6-9022-26bf6aebf811', -100000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-c9a9-71c6-9022-26bf6aebf811', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea2b-c9ce-72b6-bdef-d1d78b458bf9', -100000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-c9ce-72b6-bdef-d1d78b458bf9', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea2b-ca04-7511-bcac-0fcac106cc93', -100000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-ca04-7511-bcac-0fcac106cc93', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea2b-ca11-70d6-b49c-9e20486f1764', -100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea2b-ca11-70d6-b49c-9e20486f1764', 100000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-ca3c-72bc-8195-c112d08f15c4', -100000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-ca3c-72bc-8195-c112d08f15c4', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea2b-ca4b-70c7-a58e-6c405877a4fb', -100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea2b-ca4b-70c7-a58e-6c405877a4fb', 100000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-cac2-747f-826e-2d1f840928e5', -100000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-cac2-747f-826e-2d1f840928e5', 100000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea2b-cb08-779d-af74-f657357e21c4', -500000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-cb08-779d-af74-f657357e21c4', 500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea2b-cb08-779d-af74-f657357e21c4', -100000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-cb08-779d-af74-f657357e21c4', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a2ea2b-cb1a-75c0-956f-f1d6be6b73d1', -500000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea2b-cb1a-75c0-956f-f1d6be6b73d1', 500000, '2027-03-10 08:00:00+00', '01a2ea2b-cb08-779d-af74-f02f84d45a09', 'card'),
	('01a2ea2b-cb50-767f-b5c8-d72a4f58a2c8', -100000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-cb50-767f-b5c8-d72a4f58a2c8', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea2b-cb68-72ad-8b6a-521e7e0a2563', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea2b-cb68-72ad-8b6a-521e7e0a2563', 100000, '2027-03-10 08:00:00+00', '01a2ea2b-cb08-779d-af74-f02f84d45a09', 'card'),
	('01a2ea2b-cb9d-72bf-a54b-1cbe49df993d', -100000, '2027-03-10 08:00:00+00', '01a2ea2b-cb08-779d-af74-f02f84d45a09', 'card'),
	('01a2ea2b-cb9d-72bf-a54b-1cbe49df993d', 100000, '2027-03-10 08:00:00+00', '01a2ea2b-cb08-779d-af74-f02f84d45a09', 'card_hold'),
	('01a2ea2b-cbb7-70cd-a6f0-27c7c52e4b47', -100000, '2027-03-10 08:00:00+00', '01a2ea2b-cb08-779d-af74-f02f84d45a09', 'card_hold'),
	('01a2ea2b-cbb7-70cd-a6f0-27c7c52e4b47', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea2b-cbcd-72f8-8588-11626f8eca69', -10000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea2b-cbcd-72f8-8588-11626f8eca69', 10000, '2027-03-10 08:00:00+00', '01a2ea2b-cb08-779d-af74-f02f84d45a09', 'card'),
	('01a2ea2b-cbdd-73e5-9a09-e26d076f4c64', -70000, '2027-03-10 08:00:00+00', '01a2ea2b-cb08-779d-af74-f02f84d45a09', 'card'),
	('01a2ea2b-cbdd-73e5-9a09-e26d076f4c64', 70000, '2027-03-10 08:00:00+00', '01a2ea2b-cb08-779d-af74-f02f84d45a09', 'card_hold'),
	('01a2ea2b-cc01-75ad-872b-fdc224b2783a', -20000, '2027-03-10 08:00:00+00', '01a2ea2b-cb08-779d-af74-f02f84d45a09', 'card'),
	('01a2ea2b-cc01-75ad-872b-fdc224b2783a', 20000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-cc0d-701e-99a2-dc6fb313d529', -100000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-cc0d-701e-99a2-dc6fb313d529', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea2b-cc0d-701e-99a2-dc6fb313d529', -100000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-cc0d-701e-99a2-dc6fb313d529', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a2ea2b-cc17-74b9-8b0a-e7f5cd84b121', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea2b-cc17-74b9-8b0a-e7f5cd84b121', 100000, '2027-03-10 08:00:00+00', '01a2ea2b-cc0d-701e-99a2-d86826cc2560', 'card'),
	('01a2ea2b-cc35-7394-b4d0-3ad47cded5b5', -100000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-cc35-7394-b4d0-3ad47cded5b5', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea2b-cc35-7394-b4d0-3ad47cded5b5', -100000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-cc35-7394-b4d0-3ad47cded5b5', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a2ea2b-cc49-773c-830f-2bac9e6162d7', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea2b-cc49-773c-830f-2bac9e6162d7', 100000, '2027-03-10 08:00:00+00', '01a2ea2b-cc35-7394-b4d0-37dc54a64dd1', 'card'),
	('01a2ea2b-cc9b-7096-9a72-2ffb149361ae', -100000, '2027-03-10 08:00:00+00', '01a2ea2b-cc35-7394-b4d0-37dc54a64dd1', 'card'),
	('01a2ea2b-cc9b-7096-9a72-2ffb149361ae', 100000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-ccf5-7798-a8e9-5b96c0ccaa4f', -300000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a2ea2b-ccf5-7798-a8e9-5b96c0ccaa4f', 300000, '2027-03-10 08:00:00+00', 'f2af5b31-671d-4047-a445-6a40c0b64772', 'wallet'),
	('01a2ea2b-cd05-754e-a148-e5d9935286fd', -100000, '2027-03-10 08:00:00+00', 'f2af5b31-671d-4047-a445-6a40c0b64772', 'wallet'),
	('01a2ea2b-cd05-754e-a148-e5d9935286fd', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea2b-cd05-754e-a148-e5d9935286fd', -100000, '2027-03-10 08:00:00+00', 'f2af5b31-671d-4047-a445-6a40c0b64772', 'wallet'),
	('01a2ea2b-cd05-754e-a148-e5d9935286fd', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a2ea2b-cd17-7144-8516-b051f4f43271', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea2b-cd17-7144-8516-b051f4f43271', 100000, '2027-03-10 08:00:00+00', '01a2ea2b-cd04-745b-ba04-1a6daab2fe4a', 'card'),
	('01a2ea2b-cd4a-71a7-93ea-31a1cb3bc294', -150000, '2027-03-10 08:00:00+00', '01a2ea2b-cd04-745b-ba04-1a6daab2fe4a', 'card'),
	('01a2ea2b-cd4a-71a7-93ea-31a1cb3bc294', 150000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea2b-cdd4-772f-8bdb-88be805b667a', -100000, '2027-03-10 08:00:00+00', NULL, 'bank'),
	('01a2ea2b-cdd4-772f-8bdb-88be805b667a', 100000, '2027-03-10 08:00:00+00', NULL, 'suspense'),
	('01a2ea2b-cdde-7510-aecd-e17eae1ed682', -100000, '2027-03-10 08:00:00+00', NULL, 'suspense'),
	('01a2ea2b-cdde-7510-aecd-e17eae1ed682', 100000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-ce1b-729a-a19f-37c27970fdd7', -80000, '2027-03-10 08:00:00+00', NULL, 'biller'),
	('01a2ea2b-ce1b-729a-a19f-37c27970fdd7', 80000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-cf35-7470-91d9-c0ce2ca4ac98', -100000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-cf35-7470-91d9-c0ce2ca4ac98', 100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea2b-cf35-7470-91d9-c0ce2ca4ac98', -100000, '2027-03-10 08:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet'),
	('01a2ea2b-cf35-7470-91d9-c0ce2ca4ac98', 100000, '2027-03-10 08:00:00+00', NULL, 'fees'),
	('01a2ea2b-cf46-754e-8687-0752f7c6f6e0', -100000, '2027-03-10 08:00:00+00', NULL, 'issuer'),
	('01a2ea2b-cf46-754e-8687-0752f7c6f6e0', 100000, '2027-03-10 08:00:00+00', '01a2ea2b-cf35-7470-91d9-bdbcb0495353', 'card'),
	('01a2ea2b-d27c-74e4-bc93-7e329e0aed9f', -100000, '2027-03-11 09:00:00+00', NULL, 'bank'),
	('01a2ea2b-d27c-74e4-bc93-7e329e0aed9f', 100000, '2027-03-11 09:00:00+00', NULL, 'suspense'),
	('01a2ea2b-d320-7387-8f94-6c4db5007fb1', -100000, '2027-03-11 09:00:00+00', NULL, 'bank'),
	('01a2ea2b-d320-7387-8f94-6c4db5007fb1', 100000, '2027-03-11 09:00:00+00', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'wallet');
INSERT INTO public.favourite_bundles VALUES
	('e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'a3935ae8-a68a-40e9-9b4e-f8989da96c70');
INSERT INTO public.flags VALUES
	('01a2ea2b-ca2f-72d6-8e51-3fc0094eedf9', 'success_after_refund', '01a2ea2b-ca04-7511-bcac-0fcac106cc93', 'The biller reported a success after we refunded ₦1,000.00.', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', '01a2ea2b-ca04-7511-bcac-0fcac106cc93', NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea2b-ca4d-7167-88ae-1d8025dabbc1', 'float_exhausted', 'biller:2027-03-10', 'Our float with the biller has run out. Payments fail until it is topped up.', NULL, NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea2b-caa0-76ac-829d-4ccb98022ba1', 'amount_mismatch', '01a2ea2b-ca3c-72bc-8195-c112d08f15c4', 'The biller reported ₦0.01 for a payment of ₦1,000.00.', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', '01a2ea2b-ca3c-72bc-8195-c112d08f15c4', NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea2b-caf7-778a-9061-6ed261a531e6', 'unknown_order', '65a17874-c6d6-4778-8741-12fc89ea592e', 'The biller reported "delivered" for ₦1,000.00 on order 65a17874-c6d6-4778-8741-12fc89ea592e, which we never gave it.', NULL, NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea2b-cd54-734b-9551-f2a6f0aad589', 'card_shortfall', '01a2ea2b-cd04-745b-ba04-1a6daab2fe4a:CLR-c928508d-ca9e-475d-931e-d91da94f3b03', 'The card ending 5724 owes ₦500.00.', 'f2af5b31-671d-4047-a445-6a40c0b64772', NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea2b-cd84-74df-95ac-1c22fc44f963', 'unknown_card', 'ff5f4c1e-9d8a-4486-90e5-c306fadb1a28', 'The issuer closed card ff5f4c1e-9d8a-4486-90e5-c306fadb1a28, which we do not have.', NULL, NULL, NULL, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea2b-cdd5-7217-8b38-3253d4f05b61', 'suspense', '01a2ea2b-cdd4-772f-8bdb-88be805b667a', '₦1,000.00 came for unknown account 0000000001 (bank reference 33560d91-e20d-473f-892c-bb96c8268632).', NULL, NULL, 100000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '₦1,000.00 went to +2348031000001.'),
	('01a2ea2b-ce32-7044-972e-c46c7faab5be', 'unmatched_swap', 'SBX-0ba0bf5a-aa0c-4a95-9ae2-520fe1d9cbb9', '₦1,000.00 of MTN airtime from 0803 100 0001 matches no open swap (receipt SBX-0ba0bf5a-aa0c-4a95-9ae2-520fe1d9cbb9).', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', NULL, 100000, '2027-03-10 08:00:00+00', NULL, NULL),
	('01a2ea2b-cf90-716e-acab-dfbc4c629e5c', 'pending_too_long', '01a2ea2b-cac2-747f-826e-2d1f840928e5', 'Airtime of ₦1,000.00 has been pending for 24 hours.', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', '01a2ea2b-cac2-747f-826e-2d1f840928e5', NULL, '2027-03-11 09:00:00+00', NULL, NULL),
	('01a2ea2b-cfa0-73f4-8d77-429e99facc74', 'closure_overdue', '01a2ea2b-cf35-7470-91d9-bdbcb0495353', 'A day on, the issuer has not confirmed that it closed card 01a2ea2b-cf35-7470-91d9-bdbcb0495353, ending 6478.', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', NULL, NULL, '2027-03-11 09:00:00+00', NULL, NULL),
	('01a2ea2b-cfdd-77fa-ad29-08ebe19f590f', 'statement_difference', 'fInyAtTYniMzcgyJrPn6gx', 'We booked the issuer''s card_closure notice ff7f16be-e04a-43f7-a199-3c0c64d68ed4, and its statement does not list it.', NULL, NULL, NULL, '2027-03-11 09:00:00+00', NULL, NULL),
	('01a2ea2b-cff8-775b-9ac0-66e91ae2002f', 'swap_overdue', '01a2ea2b-ce75-70fe-a183-9850ee45daf4', 'A day on, the biller has not said what arrived for swap 01a2ea2b-ce75-70fe-a183-9850ee45daf4 of ₦1,000.00.', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', NULL, NULL, '2027-03-11 09:00:00+00', NULL, NULL),
	('01a2ea2b-cff9-7324-888d-194701472087', 'swap_overdue', '01a2ea2b-cefc-7507-9be0-7b5c1a150a7b', 'A day on, the biller has not said what arrived for swap 01a2ea2b-cefc-7507-9be0-7b5c1a150a7b of ₦1,000.00.', 'f3b135b6-8a8d-4c9b-bad4-c9eebb1ee970', NULL, NULL, '2027-03-11 09:00:00+00', NULL, NULL),
	('01a2ea2b-d281-736e-83ad-fbdb3385d9f8', 'suspense', '01a2ea2b-d27c-74e4-bc93-7e329e0aed9f', 'Money received of ₦1,000.00 reached a closed account.', '54d9ddff-b72a-4c8a-82e1-5cd901cd65f9', '01a2ea2b-d27c-74e4-bc93-7e329e0aed9f', 100000, '2027-03-11 09:00:00+00', NULL, NULL);
INSERT INTO public.inbound_credits VALUES
	('13ea2e15-6179-4bc9-bb95-cb27e6e8e3d8', '13ea2e15-6179-4bc9-bb95-cb27e6e8e3d8', 50000000, '2027-03-10 08:00:00+00'),
	('326362dc-b2f5-41d3-b48e-8a3692ebb8b3', '326362dc-b2f5-41d3-b48e-8a3692ebb8b3', 300000, '2027-03-10 08:00:00+00'),
	('33560d91-e20d-473f-892c-bb96c8268632', '33560d91-e20d-473f-892c-bb96c8268632', 100000, '2027-03-10 08:00:00+00'),
	('4da044cc-a149-402e-aeb3-0a6fe953c359', '4da044cc-a149-402e-aeb3-0a6fe953c359', 100000, '2027-03-11 09:00:00+00'),
	('4dbb76c0-81b4-421f-a224-e39d2a2a0db2', '4dbb76c0-81b4-421f-a224-e39d2a2a0db2', 100000, '2027-03-11 09:00:00+00');
INSERT INTO public.inboxes VALUES
	('f2af5b31-671d-4047-a445-6a40c0b64772', 5, 0, 0, 100000, NULL, NULL, false, false),
	('54d9ddff-b72a-4c8a-82e1-5cd901cd65f9', 2, 0, 0, 0, NULL, NULL, false, false),
	('25a22b60-17d2-44e0-810d-64902e8d7f6d', 1, 0, 0, NULL, NULL, NULL, false, false),
	('e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 26, 0, 0, 48364000, NULL, NULL, false, false);
INSERT INTO public.installation VALUES
	('production');
INSERT INTO public.kysely_migration VALUES
	('000-installation', '2027-01-06T08:44:26.514Z'),
	('001-chores', '2027-01-06T08:44:26.522Z'),
	('002-rate-limits', '2027-01-06T08:44:26.525Z'),
	('003-notices', '2027-01-06T08:44:26.530Z'),
	('010-auth', '2027-01-06T08:44:26.546Z'),
	('011-ledger', '2027-01-06T08:44:26.565Z'),
	('012-flags', '2027-01-06T08:44:26.572Z'),
	('013-alerts', '2027-01-06T08:44:26.582Z'),
	('014-inbound-credits', '2027-01-06T08:44:26.587Z'),
	('015-transfers', '2027-01-06T08:44:26.593Z'),
	('016-catalogue', '2027-01-06T08:44:26.597Z'),
	('030-top-ups', '2027-01-06T08:44:26.609Z'),
	('040-cards', '2027-01-06T08:44:26.627Z'),
	('050-swaps', '2027-01-06T08:44:26.636Z'),
	('060-audit-log', '2027-01-06T08:44:26.640Z'),
	('061-agents', '2027-01-06T08:44:26.646Z'),
	('062-tickets', '2027-01-06T08:44:26.655Z'),
	('070-account', '2027-01-06T08:44:26.660Z'),
	('080-operations', '2027-01-06T08:44:26.666Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.notices VALUES
	('bank', 'aab522ef-3877-4297-9988-26c596ed1a90', 'credit', 'gCrgA0pTtk64Wl-HYrYi-t', '2db72689.5E2psbpZjePwJW5g6ERmXitQv89707DmYHPG644MUn0RBJGLkU1WO67CJXQWlAQFfCRa-kmUHuIksGUaZXehKEEPb3S0gDNJHfwr0b0P4lMGUBWrI3GFbPGxZpaThH0ziTmZt1NdyPEGf9kzEL1fwK4tcI7gSMYHtPR4FhXDwzhg4ZVxUbe0JNYG-aeWndcZGGvqa9hwLBn-cN21MSANgbweh6tCk9dsbZ0YjQckM3qoGpiC-zAGpcdnXG65xktroX8FBeTWmmHe5ph-B6X6dDRcviyGoGKKrqK_FBbh813K6VTUpcT94Q33dSdmf8yAyzKtn9LTirB0UXox5heqGeYv6ux3', '2027-03-10 08:00:00+00'),
	('biller', 'af559e45-758c-4539-b115-5096d1c41e7b', 'order', 't2buKubLOw26ICi65VgV76', '2db72689._QVCSldHnRm8YHe9yH2vLSUZZGzMaM5S3y7KaLxvNvCCVjRosjAcoVk3kiVvq-e5tghrU2Sv_EKDKzG-oHsx2yRaoVqqFEZH3-F6qGb9taQ5dvQvWFMXiILb_0ife4DwfX5Y_PwiZdtB1VmX1w1AgBCKX4geLCLBmCIlMTfxNlENfw8O3gD78xLz005VJOTVrvt1_tEJpyXPTVJO10cGfk4i6UVxmsBJlOjBJXuqohJeOBReERP-U9m0I4oRgliIx80', '2027-03-10 08:00:00+00'),
	('biller', 'd77ca788-4f6f-42fc-9560-e7ca403d7a63', 'order', '82QVVdsGg8Ba9j_QqfTuKp', '2db72689._QwQ9Srczzwq6sON3pdoQ1aiQnoG4sH-ejyK5PkKbuEC4BNmDVkwz3TVNKg90g9sFQSx2PtI5gfnP05KMvHZkNKVDxdpjqT0YFnmGX_4lVz0MP8QRJCFbwVBMjA2nAIWxxx5TquejHwclbWDgYoSoEPZbPePgZFcsXDLjSF4SnuFy7W2px1XU5UDMCL2vmRNjMYmERVim7JjBSQYJCCI9EJgymqZJvAEWITXob37Qf7D3sX96I3ju4b0B2A', '2027-03-10 08:00:00+00'),
	('biller', 'feea59f7-3b35-4e96-b132-0c46b03e1e8f', 'order', 'j9FizdjWOL3tm27VAYlPOT', '2db72689.CZm-ZPrDpGNTMNLBt8-WtetCJ2MXxup4MmdkLX44K3e6Oipp3nlDkYemCGHzpjfSGR4b1djc5QG18mjr1gkrrnyXMYnrOEZ9mAk27vdRw-2n-tCCFwqdW-UYNQYHMOrKJuP1RoRn3GmtYQ6xCEbKOZQSRbfpYDZsPyG1g3_RZybYnXvTg7aWknHK', '2027-03-10 08:00:00+00'),
	('issuer', '1fafe193-0dc8-40b2-85a8-5824c2f9507f', 'card_authorisation', 'UOgPpjvp5KNT312_GA29k1', '2db72689.hdUYWdZcrzp8Fd7Ev0qgfvBS1noVZN1W-ZDfGNbtTh0fJY6pM5au0kUmnAJG2QS5ORsXumNY_e9BR33gtWJRFYmGHm9WfkVIyhkYhm68Vn_AFn6cSXQZZNNq3ld466Z89hxuq90e_OBf87hqaF1OM-qd7euUDxI_E3qOJdOvpWiQb7erKao4nLYoVJh4wGsshT1AKpbmfw2GNzOnufhkBfDvNCjjGMyWdz_9Q2qDCh-MiyjyzWnE6gwBVYrhr17yxxtjz3gC6Lhu1h-GY22iUvXqHK5rnLSTbuIIVr7xp-gET3E', '2027-03-10 08:00:00+00'),
	('issuer', '0f3a2673-e82d-401e-ab87-17681cad2f73', 'card_clearing', 'VSoSbVqGGW7ReWITItZ19H', '2db72689.BLbkf61zzH4nnQWclrSjsh4yRlLumUuUZp2ohM836vI8Hca0lJLIdPQjFbF9h3OQlWQVJjxUeKEJXmrTuI-bjsGIHrdHFbpd5xQP7yCSfyJW-cXZ1RTXjndZ_LJ5QmddaCZ3hSYeGizdTPDLv2m5VaLHktN0G0dAUKKx7aGAG_1CmnQ5vdrVHRhuQKo2WC4Ks8mipjlalRgXVI9pbPNeW8Xvfv_iE2ZPpcmh3o09uhoAyzqJpugw7kVnBTjmkCPmnXervm_dGtwcMUps0LTMs7ldB0GKAPYcZUCnsiB9iVhWEeZSZytEr1gUxvqZTnCkfPbHomSAS8rfaVWQhyvOHKVqSutCMoXjLhbkGKYjvQ5G6c160uwh1VvExaJFmJDYEKrqODuYSZSp1JAuGZuJ56rdqV8uzVAaS9ZOjbTPrP7bAnI', '2027-03-10 08:00:00+00'),
	('issuer', '7165197a-5105-4a77-9841-a62586be6433', 'card_clearing', 'VavIN24K5imtcNXKtC_w4Y', '2db72689.oIZgLT2F3rUlkzjlYSetCG6oCrat2uMmYpY6ZFQPrQomTJYu-dQAJorQdDTyvqzpqXPyNZJx8-gtw1lwuLZskvos9unoXybaZXGs1Vqz3Lf1xzz2p2vtcd54NzgXJGfjER0dVTjVswXRBAfog3PCbA5Fwb04Z5z6sWYpaKIivz_xGJsMuaIJoXyF3bg0btryOju9UXNzO3CjMgHIT8bvfjuaGalbevzfUvUjUNJAoHTgmn4wIo2X1-g102ncnixveA88KKy86qsVjPMjfO9vmaDknoWDPcYD03XtANVL0RO-ezPpzAeQfKIUsUGzDsyJ5c8', '2027-03-10 08:00:00+00'),
	('issuer', 'd1123ff8-b8c4-4a4f-81ed-0b6a62616930', 'card_authorisation', 'B06gEPoyD_uvQR9w6SKbGz', '2db72689.HiCl3e3bEb9nkb4bHfohf7jSpoV_2tRWgyef_F1UOvuxqhTuQ25ZeXOUaeTDJ0yy-69rH6fVunG5kMIdJk-dd5zwGk4MxO_QiKBqQtK70ZVKRQQH7wREM3CuhDwCfpOsL3hMcPJKh4kGzE9bbR9EFY5_B40y7eqYoj532Fud2P8ZUYeInOETFmr_MeZNPnQ-5JRyVah3cBbesxWLJKt2_5A10DRXYZlYnOqGw7DMCs-No0Q5uPH_azxBrW2Aikd8H6cmZZ7azyYiWRjVRBkrJePh-HRUX4lW-yulEpeAwVOOQQ', '2027-03-10 08:00:00+00'),
	('issuer', '3c6f5036-610a-4334-b424-d6f033a56cb1', 'card_authorisation', '8gyl2yCtn4qgpul5nTNAp5', '2db72689.wV8fzPIdj6grpLVv1tESfqsKt6rfYXTdxD39hQfrn9885A3MnATCtQuf1DHT2owijOGAtokQhB314db8m_mJ8g--sYQ0zMflor_sKMX7UhMSKOkjWc6qkxBVTil4DcViwIs-iPyodoZDuVS_p2S0VH4Cd-B8jL9kdq6ixJS-YwiytWv61RboyLSszepkY69JHqfdF4bBQZNRAoBBCjtEwJGsI6a7DE2F0H7jme7FHzQW8kOcL9hqexz7iwoK-0zr5vWH-cX-f-Oop7bvTEWOJ8JvrxUmpHQ9EqQ-Fizidnvi3vxHFg', '2027-03-10 08:00:00+00'),
	('issuer', 'fetched/4gQjMm-e2kT1uvkulQG0g-', 'card_closure', '4gQjMm-e2kT1uvkulQG0g-', '2db72689.WEZirKaE64es2g8DUWaL_hqcVvhMQe9_JKUUREY8tngGlF7Cw_AlF1ti3TFPuhPAMUAyX2E4oNNcM1RlbFRm4_ah0HVofBqtcNQFo2_KHwDsyJyy4znV3hcvzxcQ5V13XEZd', '2027-03-10 08:00:00+00'),
	('issuer', '4cf3cea0-5d5f-4f76-b4f9-4e5f8260b6fa', 'card_closure', '4gQjMm-e2kT1uvkulQG0g-', '2db72689.JOUkY9a4-zQvvLwnA4KLAjxXIhhXnAlg8p_UGnP4G6xnnh1T5L_kWEvs-YvDETNRk_Ew5q2QME_3dVa8eNqACfI7wkq4GM0MBT5soUVFXuvnsaz1ReOkXQG2qRUKy0aHja9d', '2027-03-10 08:00:00+00'),
	('bank', '97894482-2404-4987-93ef-47e1b41d25e6', 'credit', 'y7bT8fkQAatJSnPpe71set', '2db72689.ZvH6QOVKZOw7F6fH4dbtbKxhNTLp0QakTVvVOZZaNF2AvwOGfuomhMP0nAM2kq1O4-8m2i5T7nFhX26PJI91LgpwUitjjkoChT7pS54h_D4NKVCmtFNgpnJoWbAOOifqVMHd-rEGcfmt0yVWKli6jWTFcPWDRnXDZk8Sw0d9xqrsudJctIs1jCDh0iqU_rTHACy6-Lk2yUBAjIJ09UpyG0uGGcn1eJ04Ru9W8-2GJLfGXezMwrerdQmbPXWvOTluWQu0dOTUERdFpcfay5PrmC50BDQ78_H4pM9FieNxmouRBYDHHtP8MuNA64NoB0Hh0orFB3P3ee7HhAQVJvx-HVhRPfg', '2027-03-10 08:00:00+00'),
	('issuer', 'b478a4e4-ba43-47e5-bc99-712803630764', 'card_clearing', 'dWJsCcVK-t3jHCkYJHW-Sm', '2db72689.sDt4wIt752Y8jvwLCiyIm-GFntNTOqQl621OO0Kx-IaUK8xgBUuastWnr-zjUUYc4er-BVxBMJaDsoRNMcTpzDZqcNrlt3j1QMdA_vuFsi5WO7i8dUDK2m3PvK1gq17V-mrZp0ccb_davBSjhw_wXVy9NAlOJwFKlfzlrR55E-u87UjyJlOEUcX1EOcr65YTu3vYz7rQheuI0nbIh9PKPgBgPVFiMjaTkFoO9avohbE_r7XqM4ZbPQFHf2xJBEOvXnlpj5wg1Hd4feDXAxT5RH1jBL-ZiJ3qUWAIMu0EDjFZhcWC2bQHTMCrLkz5Y6DScAUv', '2027-03-10 08:00:00+00'),
	('issuer', 'ff7f16be-e04a-43f7-a199-3c0c64d68ed4', 'card_closure', 'fInyAtTYniMzcgyJrPn6gx', '2db72689.prh1KTqGFkRKSurHbP_Ck_TO0eLM5IvuuoRkMw6hdzUdqCKnka7JDpul921heQ3XvQXPxnD_nSy_Q754gGP_r552ATx_090Mk2lKBEP0Cpmp33SDneG-Cx9F3wJEbLmMrjFZ', '2027-03-10 08:00:00+00'),
	('bank', '70c48bfb-30f3-4cd6-a59c-9d8c56a39cef', 'credit', '_bmu4XB_M9a7BFX54JKdme', '2db72689.m2SSNeGdcxVIgcWZFB7kW0Zd8AnHIOmJDV8VR7ruL1qlXUEWcCvcIqP4mCIvxEDwsJuifzSeGx3J6DKe8_YvqdD1LdNJtL3zzm-jwPW26IvrBWvsCz0B_OpxD79zH3QsOLS-0izi8jcO3kVa-cuvNjW5ifE09p0otliZMBYNtf8YbXfjXpusv8GWznhLBR9YQSgZoI07Qt_1iXUIQ5rfYRGtaYc1JjNPH949Z9mxjtk7e4Uoi3orXiD1_9UAPN_buMbOkLfZYrwmhMiQEjaYmv-d57KAgBUa-5raBjBwK0LQNr35ZfCi-vbn2ag7Zwv_nUp9yZLeGXaPuqq8eBT8Z8aU8Djc', '2027-03-10 08:00:00+00'),
	('biller', '30746864-f4dd-446d-a240-03a22f64f95a', 'swap_receipt', '8VQYAkEntNC1L7h9f6ge5U', '2db72689.tM58iY3iz9FW9chezH5yZmv9jApTPho_loCmFQrwC_3nzblYRdxdycR76s2rnRnEU5b-nkezkPJgZmVvjdB4yHHb33FE4q3TTq_9W-dnP6xz3-AeHOQDfi9VSICdR6qU-qXFh7rUhMMi3figuashBeD0a1m8MDxyIyKYUgAskjeOd2HtbEDj4c2LEGYOPvM1fDRK5Wu2VWKoREs_keG3-fpbZSIbPDwRvf0GfCc', '2027-03-10 08:00:00+00'),
	('biller', '4f793b25-364f-4d2e-9424-e2a836ed5658', 'swap_receipt', 'P5ahLfv5jTlzQpKj3zgPO6', '2db72689.gQ5nzmkh3uLk-X0NUMvOGvUD7oATarfytLgLp9suqOB1eO0R2EFzp5XiMXNVAnBA6v3_X3w4c5lfPG3W-PlU4xuaAqMVwRXTGPk5K5bsleO1PXHTDj10A_WsL2lfJ3dVeqcIwtrXpPoV4O5Bjh1jKEVzYtW7p-zqQ7Db8eqhtVxY92WDTvSpnES1u-Znb6Usv00RLF0AXwwp4hMdJalOoKnFUBUQBDuz7oOeHvA', '2027-03-10 08:00:00+00'),
	('bank', 'e72e1811-a774-4b17-aeff-f4ea96478fb8', 'credit', '7yI3sMNt9sZwR3j4vEEaAX', '2db72689.Yw0bz6sV3BlphZLhgbRT6C-3AdTqjYX8m0oZWpUYRuIa0kQZXqeSkNwh3TSmq3rcj7uB2FAsZPlTPYriijcGWkd3qxfyLz2gUl2u4sAXUHMm2VpeH06SM1JpBVuNtba8eCIzohPigICJ2nppPpC0-VfrbQinkEAgUBZAbVv5lfB4AD8vQ_QvEFJDAmSPF-LxNHxEMx-HDgowIwPpvEDiZGefRhJIRIICNicYfZ7gQrPlRbK91Mkq_V_3Jgumx413-uyR9zMFAVqydEK_aBvyOZQfys7Vt6tWlbsyMwgy4-2Qk8rO7b0pWtcn2ABbn-iHeAAduuqdW3S19nSnXTivAsi1bUu2iJNx5Q', '2027-03-11 09:00:00+00'),
	('bank', 'b6ace23e-ad9c-4d6f-8be2-d481f8bd193f', 'credit', '8XgiRswN9lXWsCkXsi6eMZ', '2db72689.CCEnA6pC9EDGW1mC2wOZrWYpXUApGi-x8C96-w1JFC2KTM9X-a7zYzbtTyaOTg_heyENhFJzsHx_jC1Cc6oqmPCZjHf7N5T-ZAqMme8PL8WDodzl3ttzEN8DnFOo-BA-Gx8dugTKo0aoIrTisqE-amK8uSqCatLocRRZQo3HgTaupQaHhVBc-l0qVsmpZKvTKoVrQFciiaj14RsjlIjCgz2LH59zYCOcHNXBYl2i2QfyMBCtNRXDsmt1n3CdNqYtXwerXi-NMuVvEiP9kKpxhguTO_z9Jw0qbkyE-CMaFmmABXl_Q56uuwNqVnRj8LpDROpVrf2STwrV8QlZyvohZnFlbA', '2027-03-11 09:00:00+00');
INSERT INTO public.orders VALUES
	('01a2ea2b-cac2-747f-826e-2d1f840928e5', '2027-03-11 09:00:04+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', 2, 'mtn');
INSERT INTO public.pin_resets VALUES
	('25a22b60-17d2-44e0-810d-64902e8d7f6d', '2db72689$argon2id$v=19$m=64,t=1,p=1$Jae5HEbwN/aVhCqewVRhig$t9IKkd3uI3JgiC9OT57nnD63LR6KHkko30EiDScnoLQ', '2db72689$argon2id$v=19$m=64,t=1,p=1$MFduwwi5woHZ7BNFyIXPPw$Z8tklff2xG4W+IaSH6DlUY4yn4BT3KQCwg42a6h3Des', NULL, '2027-03-12 09:00:00+00');
INSERT INTO public.products VALUES
	('c1f304be-3d2e-4964-9fb6-8324c5b7dca5', '9mobile-1024mb-168h-social', 'data', '9mobile', '9mobile', '9mobile 1 GB social, 7 days', 40000, 1024, 168, '{social}', true, true),
	('73955fa8-f571-407a-93c8-32dd8bf9255e', '9mobile-1024mb-24h', 'data', '9mobile', '9mobile', '9mobile 1 GB, 1 day', 55000, 1024, 24, '{}', true, true),
	('509522b3-7d93-4314-9b59-dab0a67b24a0', '9mobile-1024mb-6h-night', 'data', '9mobile', '9mobile', '9mobile 1 GB night, 6 hours', 20000, 1024, 6, '{night}', true, true),
	('330e6a10-a08c-4758-90d0-35555f5472d1', '9mobile-11674mb-720h', 'data', '9mobile', '9mobile', '9mobile 11.4 GB, 30 days', 500000, 11674, 720, '{}', true, true),
	('74e768d8-5387-490a-aae8-49fc4aebca4a', '9mobile-150mb-24h', 'data', '9mobile', '9mobile', '9mobile 150 MB, 1 day', 15000, 150, 24, '{}', true, true),
	('c7587b01-3345-488a-a6fc-20234baa5d49', '9mobile-1536mb-168h', 'data', '9mobile', '9mobile', '9mobile 1.5 GB, 7 days', 95000, 1536, 168, '{}', true, true),
	('7ab9a195-9ebb-4cc6-8a0d-5daa66a42bcc', '9mobile-168960mb-4320h', 'data', '9mobile', '9mobile', '9mobile 165 GB, 180 days', 6000000, 168960, 4320, '{}', true, true),
	('dd615a51-b1d4-43d9-81c5-3b832d3c1ceb', '9mobile-2048mb-720h', 'data', '9mobile', '9mobile', '9mobile 2 GB, 30 days', 100000, 2048, 720, '{}', true, true),
	('90bf2a83-7a50-4226-ab71-4a4238620ae3', '9mobile-2048mb-72h', 'data', '9mobile', '9mobile', '9mobile 2 GB, 3 days', 90000, 2048, 72, '{}', true, true),
	('5393a0e3-40c3-474d-9628-d1f3fcd58010', '9mobile-2355mb-720h', 'data', '9mobile', '9mobile', '9mobile 2.3 GB, 30 days', 120000, 2355, 720, '{}', true, true),
	('6bf05065-b011-4857-bf0b-1cae9d26c613', '9mobile-250mb-24h', 'data', '9mobile', '9mobile', '9mobile 250 MB, 1 day', 20000, 250, 24, '{}', true, true),
	('6082d970-3ab2-49b6-bfae-2ff99a40cc15', '9mobile-25600mb-720h', 'data', '9mobile', '9mobile', '9mobile 25 GB, 30 days', 1000000, 25600, 720, '{}', true, true),
	('cf2a8fa9-ad2b-45ae-8210-09643757f446', '9mobile-300mb-24h-social', 'data', '9mobile', '9mobile', '9mobile 300 MB social, 1 day', 10000, 300, 24, '{social}', true, true),
	('8b22f09e-c6ba-4bf2-8bd4-8d68ecc14d92', '9mobile-3072mb-48h-weekend', 'data', '9mobile', '9mobile', '9mobile 3 GB weekend, 2 days', 80000, 3072, 48, '{weekend}', true, true),
	('17ff7a79-a949-487f-a82f-1cb9b11c1ab6', '9mobile-3482mb-168h', 'data', '9mobile', '9mobile', '9mobile 3.4 GB, 7 days', 150000, 3482, 168, '{}', true, true),
	('190dfedd-ed37-4db3-a865-0eeb867048eb', '9mobile-40mb-24h', 'data', '9mobile', '9mobile', '9mobile 40 MB, 1 day', 5000, 40, 24, '{}', true, true),
	('29d75492-e2b1-4f88-ba6c-6f28a727719f', '9mobile-4608mb-720h', 'data', '9mobile', '9mobile', '9mobile 4.5 GB, 30 days', 200000, 4608, 720, '{}', true, true),
	('6914f2ad-a8a4-4fb9-91a4-fc9acd43cb49', '9mobile-51200mb-720h', 'data', '9mobile', '9mobile', '9mobile 50 GB, 30 days', 1800000, 51200, 720, '{}', true, true),
	('f399a81b-4956-47a8-ac6d-038b9fbd32ef', '9mobile-5325mb-720h', 'data', '9mobile', '9mobile', '9mobile 5.2 GB, 30 days', 250000, 5325, 720, '{}', true, true),
	('4db56480-57c2-4754-9796-5d4c44ff7282', '9mobile-6349mb-720h', 'data', '9mobile', '9mobile', '9mobile 6.2 GB, 30 days', 300000, 6349, 720, '{}', true, true),
	('34744e04-920e-4a93-a413-663a94902c42', '9mobile-650mb-168h', 'data', '9mobile', '9mobile', '9mobile 650 MB, 7 days', 55000, 650, 168, '{}', true, true),
	('232076e5-dc08-4b7c-a7c6-4739d336be47', '9mobile-650mb-72h', 'data', '9mobile', '9mobile', '9mobile 650 MB, 3 days', 50000, 650, 72, '{}', true, true),
	('a4c9379c-4d8e-4fc0-ad58-5fafe9b0ccde', '9mobile-7168mb-168h', 'data', '9mobile', '9mobile', '9mobile 7 GB, 7 days', 280000, 7168, 168, '{}', true, true),
	('33007be9-6c25-4085-b07d-6158a454fcd5', '9mobile-76800mb-2160h', 'data', '9mobile', '9mobile', '9mobile 75 GB, 90 days', 3000000, 76800, 2160, '{}', true, true),
	('6706b916-00eb-4120-a9e8-9540af74d04b', '9mobile-83mb-24h', 'data', '9mobile', '9mobile', '9mobile 83 MB, 1 day', 10000, 83, 24, '{}', true, true),
	('55c26637-d9e6-4296-8fe9-aef0fce81b07', '9mobile-8602mb-720h', 'data', '9mobile', '9mobile', '9mobile 8.4 GB, 30 days', 400000, 8602, 720, '{}', true, true),
	('20fd848f-adb1-46af-bdf9-48e9c4315c45', '9mobile-airtime', 'airtime', '9mobile', '9mobile', '9mobile airtime', NULL, NULL, NULL, '{}', false, true),
	('4bdb04d1-99a9-463d-a24d-cedb8fed5bd5', 'airtel-100mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 100 MB, 1 day', 10000, 100, 24, '{}', true, true),
	('e676a1ae-9457-44cd-8f36-8d1621bbd5d0', 'airtel-102400mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 100 GB, 30 days', 2000000, 102400, 720, '{}', true, true),
	('bd3f61a9-acf7-4fde-b76b-ea19498c8c09', 'airtel-10240mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 10 GB, 7 days', 300000, 10240, 168, '{}', true, true),
	('f4e67697-29b6-475c-a1b9-e7cfef5a06a4', 'airtel-10240mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 10 GB, 30 days', 400000, 10240, 720, '{}', true, true),
	('e13f3a17-7c88-4c98-8da9-fa86ef25fda2', 'airtel-1024mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 1 GB, 7 days', 80000, 1024, 168, '{}', true, true),
	('1083fa87-3d35-4ab1-a326-85703a9e4ee1', 'airtel-1024mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 1 GB, 1 day', 50000, 1024, 24, '{}', true, true),
	('e8289c54-7d41-4fdd-b6d3-9622aa121c98', 'airtel-1024mb-72h-social', 'data', 'airtel', 'Airtel', 'Airtel 1 GB social, 3 days', 30000, 1024, 72, '{social}', true, true),
	('a7cfd935-073e-4d11-ade0-26a4e3013aac', 'airtel-13312mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 13 GB, 30 days', 500000, 13312, 720, '{}', true, true),
	('e1498a65-7e81-4db5-8cfc-2e19a594e681', 'airtel-1536mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 1.5 GB, 7 days', 100000, 1536, 168, '{}', true, true),
	('03fd8f10-8ccf-4837-86f1-6e50a41991c1', 'airtel-1536mb-168h-social', 'data', 'airtel', 'Airtel', 'Airtel 1.5 GB social, 7 days', 50000, 1536, 168, '{social}', true, true),
	('392c4cb2-37fb-47af-82a6-dc0a4957b443', 'airtel-18432mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 18 GB, 7 days', 500000, 18432, 168, '{}', true, true),
	('9e7007ee-ae33-4d6a-a0e5-b04c2c40a513', 'airtel-200mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 200 MB, 2 days', 20000, 200, 48, '{}', true, true),
	('e56ecd12-502e-4677-ab6b-a9aab39b478c', 'airtel-2048mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 2 GB, 2 days', 75000, 2048, 48, '{}', true, true),
	('7dfe2e7a-6943-40b7-b61b-bd5195f9f8b3', 'airtel-2048mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 2 GB, 30 days', 150000, 2048, 720, '{}', true, true),
	('433fb73a-05aa-465c-8630-61aea70d5fa4', 'airtel-250mb-6h-night', 'data', 'airtel', 'Airtel', 'Airtel 250 MB night, 6 hours', 5000, 250, 6, '{night}', true, true),
	('57664b37-2e87-49d0-acbb-e7186a0c302d', 'airtel-25600mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 25 GB, 30 days', 800000, 25600, 720, '{}', true, true),
	('4da69fba-d72a-4c63-b7b4-5b54e6c8fac6', 'airtel-300mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 300 MB, 2 days', 30000, 300, 48, '{}', true, true),
	('3aee46ba-681c-47ad-8086-09727440e480', 'airtel-307200mb-2160h', 'data', 'airtel', 'Airtel', 'Airtel 300 GB, 90 days', 5000000, 307200, 2160, '{}', true, true),
	('bc1dd904-f25b-4e64-89b1-c6a6c7d7e001', 'airtel-3072mb-48h', 'data', 'airtel', 'Airtel', 'Airtel 3 GB, 2 days', 100000, 3072, 48, '{}', true, true),
	('41ba0967-96f7-4d2c-b0c3-f68f67a61033', 'airtel-3072mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 3 GB, 30 days', 200000, 3072, 720, '{}', true, true),
	('e0c363ae-0cda-4a77-8489-987efa7f4763', 'airtel-358400mb-2880h', 'data', 'airtel', 'Airtel', 'Airtel 350 GB, 120 days', 6000000, 358400, 2880, '{}', true, true),
	('712e034d-5887-4cf9-932f-772b60dedf74', 'airtel-3584mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 3.5 GB, 7 days', 150000, 3584, 168, '{}', true, true),
	('a3378be8-7a1f-4df0-8937-dae5069c9243', 'airtel-4096mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 4 GB, 30 days', 250000, 4096, 720, '{}', true, true),
	('167dcb50-56ef-4c7b-9c2e-fd7c76ff1001', 'airtel-500mb-168h', 'data', 'airtel', 'Airtel', 'Airtel 500 MB, 7 days', 50000, 500, 168, '{}', true, true),
	('817a9808-c4a1-4b09-9986-6f9f52fc3592', 'airtel-61440mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 60 GB, 30 days', 1500000, 61440, 720, '{}', true, true),
	('92bd0542-ae23-4c0b-92b2-368ebf9b3396', 'airtel-75mb-24h', 'data', 'airtel', 'Airtel', 'Airtel 75 MB, 1 day', 7500, 75, 24, '{}', true, true),
	('bcd8ac95-0b04-41f5-8bbd-b289e369fb76', 'airtel-8192mb-720h', 'data', 'airtel', 'Airtel', 'Airtel 8 GB, 30 days', 300000, 8192, 720, '{}', true, true),
	('ae7ec99f-9b2b-42dd-aa22-2a50c301a90c', 'airtel-airtime', 'airtime', 'airtel', 'Airtel', 'Airtel airtime', NULL, NULL, NULL, '{}', false, true),
	('6e2435e5-57ac-4bab-a64c-6d47bfe637d2', 'dstv-compact', 'cable', 'dstv', 'DStv', 'DStv Compact', 1900000, NULL, 720, '{}', true, true),
	('a2fbafd6-544f-41ba-91f1-e7c8acaf8d87', 'dstv-confam', 'cable', 'dstv', 'DStv', 'DStv Confam', 1100000, NULL, 720, '{}', true, true),
	('36d1c325-79cf-4531-9643-bc26e4eef868', 'dstv-padi', 'cable', 'dstv', 'DStv', 'DStv Padi', 440000, NULL, 720, '{}', true, true),
	('b220a8ac-8279-4d2a-be83-b1da57e92239', 'dstv-premium', 'cable', 'dstv', 'DStv', 'DStv Premium', 4450000, NULL, 720, '{}', true, true),
	('596cf8f3-bb0c-4d3f-aee4-ea2085ad5d80', 'dstv-yanga', 'cable', 'dstv', 'DStv', 'DStv Yanga', 600000, NULL, 720, '{}', true, true),
	('d0182728-42d6-4971-9136-10aecee7b34e', 'electricity-aba', 'electricity', 'aba', 'Aba Electric', 'Aba Electric', NULL, NULL, NULL, '{}', true, true),
	('63faca56-65c0-4aa9-b73d-ace3f5e03867', 'electricity-abuja', 'electricity', 'abuja', 'Abuja Electricity (AEDC)', 'Abuja Electricity (AEDC)', NULL, NULL, NULL, '{}', true, true),
	('65505794-2ac9-4d16-8c16-81c0512427e7', 'electricity-benin', 'electricity', 'benin', 'Benin Electricity (BEDC)', 'Benin Electricity (BEDC)', NULL, NULL, NULL, '{}', true, true),
	('fed69c6f-6133-4489-b918-54150faa14aa', 'electricity-eko', 'electricity', 'eko', 'Eko Electricity (EKEDC)', 'Eko Electricity (EKEDC)', NULL, NULL, NULL, '{}', true, true),
	('b3f0bfc9-b377-403b-9697-5e97db7bf431', 'electricity-enugu', 'electricity', 'enugu', 'Enugu Electricity (EEDC)', 'Enugu Electricity (EEDC)', NULL, NULL, NULL, '{}', true, true),
	('0ac7201f-8478-40b0-9d5d-1cb7e83d2cdd', 'electricity-ibadan', 'electricity', 'ibadan', 'Ibadan Electricity (IBEDC)', 'Ibadan Electricity (IBEDC)', NULL, NULL, NULL, '{}', true, true),
	('61d8ed25-a4db-4adf-89a8-46751d4b1985', 'electricity-ikeja', 'electricity', 'ikeja', 'Ikeja Electric (IKEDC)', 'Ikeja Electric (IKEDC)', NULL, NULL, NULL, '{}', true, true),
	('fd297bac-2f60-4a26-b524-85ceb693d693', 'electricity-jos', 'electricity', 'jos', 'Jos Electricity (JED)', 'Jos Electricity (JED)', NULL, NULL, NULL, '{}', true, true),
	('41c1d71a-9484-4e15-99c9-321b679847b9', 'electricity-kaduna', 'electricity', 'kaduna', 'Kaduna Electric (KAEDCO)', 'Kaduna Electric (KAEDCO)', NULL, NULL, NULL, '{}', true, true),
	('c905257b-ef36-43fd-9e73-404a3c8a6bb4', 'electricity-kano', 'electricity', 'kano', 'Kano Electricity (KEDCO)', 'Kano Electricity (KEDCO)', NULL, NULL, NULL, '{}', true, true),
	('78986322-15bd-43c1-a728-6966ead3a536', 'electricity-port-harcourt', 'electricity', 'port-harcourt', 'Port Harcourt Electricity (PHED)', 'Port Harcourt Electricity (PHED)', NULL, NULL, NULL, '{}', true, true),
	('39503573-6a67-493b-9590-e1f8d4c77292', 'electricity-yola', 'electricity', 'yola', 'Yola Electricity (YEDC)', 'Yola Electricity (YEDC)', NULL, NULL, NULL, '{}', true, true),
	('6f6e5b12-c17b-4ed3-90b2-803591f9e495', 'gift-amazon-10000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('c19f1d40-a662-4d92-a7b9-9dad710de1bd', 'gift-amazon-100000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦100,000 gift card', 10000000, NULL, NULL, '{}', true, true),
	('da28adcb-d1d2-43a0-98eb-636273263569', 'gift-amazon-25000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦25,000 gift card', 2500000, NULL, NULL, '{}', true, true),
	('2f3c324c-afa0-421d-8967-c6ece13b738c', 'gift-amazon-50000', 'giftcard', 'amazon', 'Amazon', 'Amazon ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true),
	('06a7d424-0266-4731-aaa3-4f9fd0c6cf45', 'gift-apple-10000', 'giftcard', 'apple', 'Apple', 'Apple ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('24b5b965-2719-4b5f-9d19-f4dabdf42beb', 'gift-apple-25000', 'giftcard', 'apple', 'Apple', 'Apple ₦25,000 gift card', 2500000, NULL, NULL, '{}', true, true),
	('6d073b57-2328-4973-8eaa-c88b46c5eee3', 'gift-apple-5000', 'giftcard', 'apple', 'Apple', 'Apple ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('620f19f1-cb56-4e73-8732-1b2fd43fd231', 'gift-apple-50000', 'giftcard', 'apple', 'Apple', 'Apple ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true),
	('efaa8104-d100-4263-bcf8-3eba31a5f208', 'gift-google-play-10000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('05b323c6-2b58-4e1f-a58b-b17d93bd295c', 'gift-google-play-2000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦2,000 gift card', 200000, NULL, NULL, '{}', true, true),
	('8413966e-55b5-464a-b549-ffd64d229ca1', 'gift-google-play-25000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦25,000 gift card', 2500000, NULL, NULL, '{}', true, true),
	('3653fee4-b3fe-4109-9ffe-f7e42046ac2b', 'gift-google-play-5000', 'giftcard', 'google-play', 'Google Play', 'Google Play ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('b89cb454-0b11-49d9-b47d-f1209df63b87', 'gift-jumia-1000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦1,000 gift card', 100000, NULL, NULL, '{}', true, true),
	('91ccc5f9-0824-4098-9d43-fabebe32b75a', 'gift-jumia-10000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('1ea125b8-df0c-4880-87aa-4d624bd76aa3', 'gift-jumia-2000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦2,000 gift card', 200000, NULL, NULL, '{}', true, true),
	('7f2aaba5-22ec-4183-a978-aaa3255a36a0', 'gift-jumia-20000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true),
	('8bd41989-bf3e-438d-bc9c-e619b2820311', 'gift-jumia-5000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('514c08e3-7aed-4ed1-9c60-16e7b7f4eb93', 'gift-jumia-50000', 'giftcard', 'jumia', 'Jumia', 'Jumia ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true),
	('9e86c21c-9da4-4122-9604-96c0f68a3201', 'gift-netflix-10000', 'giftcard', 'netflix', 'Netflix', 'Netflix ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('fe54c34b-2f40-4bac-a421-a96f5e42c378', 'gift-netflix-20000', 'giftcard', 'netflix', 'Netflix', 'Netflix ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true),
	('9ba0929a-288e-4492-a4ae-454d64eb17a1', 'gift-netflix-5000', 'giftcard', 'netflix', 'Netflix', 'Netflix ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('9209a374-f4a8-488d-bb91-f9b5c833d21b', 'gift-playstation-15000', 'giftcard', 'playstation', 'PlayStation', 'PlayStation ₦15,000 gift card', 1500000, NULL, NULL, '{}', true, true),
	('a667098f-dec0-4d96-b846-6f440729a7be', 'gift-playstation-30000', 'giftcard', 'playstation', 'PlayStation', 'PlayStation ₦30,000 gift card', 3000000, NULL, NULL, '{}', true, true),
	('d0b441c6-b15b-4e7f-ab14-6461d70f9137', 'gift-playstation-75000', 'giftcard', 'playstation', 'PlayStation', 'PlayStation ₦75,000 gift card', 7500000, NULL, NULL, '{}', true, true),
	('6a920120-4154-460e-bf6f-5a976c26775b', 'gift-shoprite-10000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('9aaa4f58-f4fd-430e-9d9f-b43dba31be21', 'gift-shoprite-2000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦2,000 gift card', 200000, NULL, NULL, '{}', true, true),
	('1620e8fc-d075-43f7-9cfd-b7a88e268b40', 'gift-shoprite-20000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true),
	('8877904c-76b7-4ef1-89bf-b58b6ee7440b', 'gift-shoprite-5000', 'giftcard', 'shoprite', 'Shoprite', 'Shoprite ₦5,000 gift card', 500000, NULL, NULL, '{}', true, true),
	('263cc93e-a0ba-4d39-b2af-7cbef64b1993', 'gift-spotify-1500', 'giftcard', 'spotify', 'Spotify', 'Spotify ₦1,500 gift card', 150000, NULL, NULL, '{}', true, true),
	('256c18b8-5559-4a6b-83a1-782800bff4fa', 'gift-spotify-4500', 'giftcard', 'spotify', 'Spotify', 'Spotify ₦4,500 gift card', 450000, NULL, NULL, '{}', true, true),
	('fcaac131-2574-4765-a150-8a7fb8211976', 'gift-spotify-9000', 'giftcard', 'spotify', 'Spotify', 'Spotify ₦9,000 gift card', 900000, NULL, NULL, '{}', true, true),
	('c698ad2d-f291-4ebc-8a27-01178b56e78a', 'gift-steam-10000', 'giftcard', 'steam', 'Steam', 'Steam ₦10,000 gift card', 1000000, NULL, NULL, '{}', true, true),
	('97fb221a-3eed-4d48-886f-41f76708ecf0', 'gift-steam-20000', 'giftcard', 'steam', 'Steam', 'Steam ₦20,000 gift card', 2000000, NULL, NULL, '{}', true, true),
	('403ec10b-8b7a-453c-857e-ced5f2378cf4', 'gift-steam-50000', 'giftcard', 'steam', 'Steam', 'Steam ₦50,000 gift card', 5000000, NULL, NULL, '{}', true, true),
	('9d4c7934-79bf-4e3a-926f-bc577298cfb6', 'glo-10240mb-720h', 'data', 'glo', 'Glo', 'Glo 10 GB, 30 days', 300000, 10240, 720, '{}', true, true),
	('e2fba07d-f071-44e0-b36b-7ded1e21b550', 'glo-1024mb-24h', 'data', 'glo', 'Glo', 'Glo 1 GB, 1 day', 35000, 1024, 24, '{}', true, true),
	('3e354340-1c1f-43b1-81ad-b6bdeaee1f27', 'glo-105mb-24h', 'data', 'glo', 'Glo', 'Glo 105 MB, 1 day', 10000, 105, 24, '{}', true, true),
	('56478086-2779-4015-91cc-f434639d6a7f', 'glo-109568mb-720h', 'data', 'glo', 'Glo', 'Glo 107 GB, 30 days', 2000000, 109568, 720, '{}', true, true),
	('4c030831-3e64-4122-b504-6144edf7b6b4', 'glo-1126mb-336h', 'data', 'glo', 'Glo', 'Glo 1.1 GB, 14 days', 75000, 1126, 336, '{}', true, true),
	('eae20656-dcd0-4e4a-a546-8cf9cd0c19d1', 'glo-1536mb-168h', 'data', 'glo', 'Glo', 'Glo 1.5 GB, 7 days', 50000, 1536, 168, '{}', true, true),
	('d7965c65-961f-423b-828b-6a1d021b69a9', 'glo-16384mb-720h', 'data', 'glo', 'Glo', 'Glo 16 GB, 30 days', 500000, 16384, 720, '{}', true, true),
	('49ad1ec7-1e23-40f5-b1a1-4c650a38679d', 'glo-1843mb-360h-social', 'data', 'glo', 'Glo', 'Glo 1.8 GB social, 15 days', 50000, 1843, 360, '{social}', true, true),
	('d9e20694-d80a-4076-9433-e4d4e9849782', 'glo-2048mb-24h', 'data', 'glo', 'Glo', 'Glo 2 GB, 1 day', 50000, 2048, 24, '{}', true, true),
	('b0d21a03-d7ef-4b3c-98a4-91250983a65f', 'glo-235mb-48h', 'data', 'glo', 'Glo', 'Glo 235 MB, 2 days', 20000, 235, 48, '{}', true, true),
	('14902bf3-039d-4fe5-9e1a-f734afcf72b6', 'glo-2560mb-48h-weekend', 'data', 'glo', 'Glo', 'Glo 2.5 GB weekend, 2 days', 50000, 2560, 48, '{weekend}', true, true),
	('b395f37d-a9b6-48ec-8afd-e07503cb4568', 'glo-2662mb-720h', 'data', 'glo', 'Glo', 'Glo 2.6 GB, 30 days', 100000, 2662, 720, '{}', true, true),
	('2c885ec7-8abe-46b7-8bde-4bd6aefd7bea', 'glo-28672mb-720h', 'data', 'glo', 'Glo', 'Glo 28 GB, 30 days', 800000, 28672, 720, '{}', true, true),
	('8dff37a3-bd8c-4734-b17d-f57bce99c3c3', 'glo-317440mb-1440h', 'data', 'glo', 'Glo', 'Glo 310 GB, 60 days', 5000000, 317440, 1440, '{}', true, true),
	('a08f3ecb-892b-4998-ac13-f98e2753f4ae', 'glo-335mb-48h-social', 'data', 'glo', 'Glo', 'Glo 335 MB social, 2 days', 10000, 335, 48, '{social}', true, true),
	('1ed45d23-4bb0-4502-b591-c1cd904c28dc', 'glo-3584mb-168h', 'data', 'glo', 'Glo', 'Glo 3.5 GB, 7 days', 100000, 3584, 168, '{}', true, true),
	('b6e503f8-0aaf-451f-91be-976bfe8d5c7e', 'glo-3584mb-48h', 'data', 'glo', 'Glo', 'Glo 3.5 GB, 2 days', 75000, 3584, 48, '{}', true, true),
	('168c3a09-fd5c-47eb-b497-bdbdd5ef7540', 'glo-38912mb-720h', 'data', 'glo', 'Glo', 'Glo 38 GB, 30 days', 1000000, 38912, 720, '{}', true, true),
	('29e4ac75-d4c4-4049-8c68-b1a7b5e0f06a', 'glo-45mb-24h', 'data', 'glo', 'Glo', 'Glo 45 MB, 1 day', 5000, 45, 24, '{}', true, true),
	('bdb2c6c5-f39c-4c93-8bcf-aec0928e825c', 'glo-486400mb-2160h', 'data', 'glo', 'Glo', 'Glo 475 GB, 90 days', 7500000, 486400, 2160, '{}', true, true),
	('50f90c45-641d-4950-861c-3331282b3c14', 'glo-5120mb-720h', 'data', 'glo', 'Glo', 'Glo 5 GB, 30 days', 150000, 5120, 720, '{}', true, true),
	('53008ea1-ba37-46ae-96d9-26656376ab12', 'glo-6144mb-168h', 'data', 'glo', 'Glo', 'Glo 6 GB, 7 days', 150000, 6144, 168, '{}', true, true),
	('83a85df5-ee45-4cba-aeea-d611c86866d7', 'glo-6349mb-720h', 'data', 'glo', 'Glo', 'Glo 6.2 GB, 30 days', 200000, 6349, 720, '{}', true, true),
	('9950fc70-becd-440d-91d0-d6954360c00e', 'glo-750mb-6h-night', 'data', 'glo', 'Glo', 'Glo 750 MB night, 6 hours', 12000, 750, 6, '{night}', true, true),
	('02a5d435-390a-4d44-984d-abf4ed33455a', 'glo-7680mb-720h', 'data', 'glo', 'Glo', 'Glo 7.5 GB, 30 days', 250000, 7680, 720, '{}', true, true),
	('c8bca2bd-4099-41f8-9006-8c8d2ea75669', 'glo-8704mb-168h', 'data', 'glo', 'Glo', 'Glo 8.5 GB, 7 days', 200000, 8704, 168, '{}', true, true),
	('7391443d-7d4b-4e55-be8e-6cda9e9ccfa2', 'glo-airtime', 'airtime', 'glo', 'Glo', 'Glo airtime', NULL, NULL, NULL, '{}', false, true),
	('a58de163-31bf-45e0-8292-f89f152a7f55', 'gotv-jinja', 'cable', 'gotv', 'GOtv', 'GOtv Jinja', 390000, NULL, 720, '{}', true, true),
	('c415150f-8a6d-475a-8ed5-315aab79b8ff', 'gotv-jolli', 'cable', 'gotv', 'GOtv', 'GOtv Jolli', 580000, NULL, 720, '{}', true, true),
	('a9d4f6e2-2524-4847-a071-4a2a0538899b', 'gotv-max', 'cable', 'gotv', 'GOtv', 'GOtv Max', 850000, NULL, 720, '{}', true, true),
	('be1db919-f6c5-457e-ab14-10efd66d4388', 'gotv-smallie', 'cable', 'gotv', 'GOtv', 'GOtv Smallie', 190000, NULL, 720, '{}', true, true),
	('0ab4af1a-5ee2-4383-adf0-e92170db1772', 'gotv-supa', 'cable', 'gotv', 'GOtv', 'GOtv Supa', 1140000, NULL, 720, '{}', true, true),
	('e3a02283-a2c8-4321-b02f-ad23078db35e', 'mtn-10240mb-720h', 'data', 'mtn', 'MTN', 'MTN 10 GB, 30 days', 450000, 10240, 720, '{}', true, true),
	('289c2a79-3e4d-4813-a321-b63b7da4740f', 'mtn-1024mb-168h', 'data', 'mtn', 'MTN', 'MTN 1 GB, 7 days', 80000, 1024, 168, '{}', true, true),
	('a9a26be9-0c25-4649-bfe3-1dada496a3db', 'mtn-1024mb-24h', 'data', 'mtn', 'MTN', 'MTN 1 GB, 1 day', 50000, 1024, 24, '{}', true, true),
	('a7bcc4a8-580e-44b2-a570-84f4e9e54084', 'mtn-110mb-24h', 'data', 'mtn', 'MTN', 'MTN 110 MB, 1 day', 10000, 110, 24, '{}', true, true),
	('0fae447c-8141-4b06-871a-d7fd758040b1', 'mtn-11264mb-168h', 'data', 'mtn', 'MTN', 'MTN 11 GB, 7 days', 350000, 11264, 168, '{}', true, true),
	('a3935ae8-a68a-40e9-9b4e-f8989da96c70', 'mtn-1229mb-720h-social', 'data', 'mtn', 'MTN', 'MTN 1.2 GB social, 30 days', 45000, 1229, 720, '{social}', true, true),
	('4503389b-fce3-420e-b478-4cbd20232035', 'mtn-12800mb-720h', 'data', 'mtn', 'MTN', 'MTN 12.5 GB, 30 days', 550000, 12800, 720, '{}', true, true),
	('aecd5a29-0ddc-4db1-9ffa-67aeb21f8db8', 'mtn-150mb-24h-social', 'data', 'mtn', 'MTN', 'MTN 150 MB social, 1 day', 5000, 150, 24, '{social}', true, true),
	('624010f7-b207-4247-b5b1-f5f9e0f93eba', 'mtn-153600mb-1440h', 'data', 'mtn', 'MTN', 'MTN 150 GB, 60 days', 4000000, 153600, 1440, '{}', true, true),
	('f01d3018-94ca-4c5c-9527-2b65707db460', 'mtn-1536mb-168h', 'data', 'mtn', 'MTN', 'MTN 1.5 GB, 7 days', 100000, 1536, 168, '{}', true, true),
	('18245ff9-e5f5-459f-bfd2-0102402e7c27', 'mtn-1536mb-48h', 'data', 'mtn', 'MTN', 'MTN 1.5 GB, 2 days', 60000, 1536, 48, '{}', true, true),
	('292ff864-9559-4d81-8d41-294f06f58f76', 'mtn-20480mb-720h', 'data', 'mtn', 'MTN', 'MTN 20 GB, 30 days', 750000, 20480, 720, '{}', true, true),
	('4faf41b2-586e-4590-8507-1531a3a59770', 'mtn-2048mb-48h', 'data', 'mtn', 'MTN', 'MTN 2 GB, 2 days', 75000, 2048, 48, '{}', true, true),
	('0931ac10-9a21-48ff-b442-ee77d8f5281b', 'mtn-2048mb-720h', 'data', 'mtn', 'MTN', 'MTN 2 GB, 30 days', 150000, 2048, 720, '{}', true, true),
	('1c00569d-4a3c-4c6c-b619-f05586e62eaa', 'mtn-230mb-24h', 'data', 'mtn', 'MTN', 'MTN 230 MB, 1 day', 20000, 230, 24, '{}', true, true),
	('ece60803-93ca-48e2-8964-9aa23f111906', 'mtn-2765mb-720h', 'data', 'mtn', 'MTN', 'MTN 2.7 GB, 30 days', 200000, 2765, 720, '{}', true, true),
	('b6caf603-fa09-41fc-b174-5b084d35129e', 'mtn-3277mb-48h', 'data', 'mtn', 'MTN', 'MTN 3.2 GB, 2 days', 100000, 3277, 48, '{}', true, true),
	('bfbbe04d-e87c-4654-8576-46ab9cb47164', 'mtn-3584mb-168h', 'data', 'mtn', 'MTN', 'MTN 3.5 GB, 7 days', 150000, 3584, 168, '{}', true, true),
	('d1099c9c-521f-4bd3-936f-e05e55fb9aa8', 'mtn-3584mb-720h', 'data', 'mtn', 'MTN', 'MTN 3.5 GB, 30 days', 250000, 3584, 720, '{}', true, true),
	('9417201a-d397-4b2f-a61c-ed7a4b217a6c', 'mtn-36864mb-720h', 'data', 'mtn', 'MTN', 'MTN 36 GB, 30 days', 1100000, 36864, 720, '{}', true, true),
	('ca5c200d-2363-4c37-970b-118eda01b1be', 'mtn-470mb-168h-social', 'data', 'mtn', 'MTN', 'MTN 470 MB social, 7 days', 20000, 470, 168, '{social}', true, true),
	('325bed57-0ffa-4c6f-a5c3-1f53d3fd358b', 'mtn-491520mb-2160h', 'data', 'mtn', 'MTN', 'MTN 480 GB, 90 days', 9000000, 491520, 2160, '{}', true, true),
	('e84c5a55-9c34-4400-889f-41e1e6798a8b', 'mtn-500mb-168h', 'data', 'mtn', 'MTN', 'MTN 500 MB, 7 days', 50000, 500, 168, '{}', true, true),
	('24bf85fe-d318-407f-82dc-3951bdd92b19', 'mtn-500mb-24h', 'data', 'mtn', 'MTN', 'MTN 500 MB, 1 day', 35000, 500, 24, '{}', true, true),
	('65b9753c-c853-4b0a-9481-20feacf3c3a3', 'mtn-500mb-6h-night', 'data', 'mtn', 'MTN', 'MTN 500 MB night, 6 hours', 7500, 500, 6, '{night}', true, true),
	('36df0756-8081-4efa-8490-8ff577567249', 'mtn-6144mb-168h', 'data', 'mtn', 'MTN', 'MTN 6 GB, 7 days', 250000, 6144, 168, '{}', true, true),
	('33a54649-e8f3-4d63-85b8-b95992f75874', 'mtn-7168mb-720h', 'data', 'mtn', 'MTN', 'MTN 7 GB, 30 days', 350000, 7168, 720, '{}', true, true),
	('a19d5a77-238f-49e9-b341-8d877d66a581', 'mtn-75mb-24h', 'data', 'mtn', 'MTN', 'MTN 75 MB, 1 day', 7500, 75, 24, '{}', true, true),
	('5dd5da31-a692-4b68-aad2-e96e53e0dcff', 'mtn-76800mb-720h', 'data', 'mtn', 'MTN', 'MTN 75 GB, 30 days', 1800000, 76800, 720, '{}', true, true),
	('273cdd8f-34e4-491d-b461-1e374a1e1561', 'mtn-92160mb-1440h', 'data', 'mtn', 'MTN', 'MTN 90 GB, 60 days', 2500000, 92160, 1440, '{}', true, true),
	('c29bb76d-613c-4ef2-94ba-126e2327e2e4', 'mtn-airtime', 'airtime', 'mtn', 'MTN', 'MTN airtime', NULL, NULL, NULL, '{}', false, true),
	('de373167-4763-412d-b731-97184431b863', 'startimes-basic', 'cable', 'startimes', 'Startimes', 'Startimes Basic', 400000, NULL, 720, '{}', true, true),
	('a2b160a8-f401-4152-be9c-e75c5ddc344c', 'startimes-classic', 'cable', 'startimes', 'Startimes', 'Startimes Classic', 600000, NULL, 720, '{}', true, true),
	('4b0a6e60-a321-4ecd-8612-25fa6a4a4b6a', 'startimes-nova', 'cable', 'startimes', 'Startimes', 'Startimes Nova', 210000, NULL, 720, '{}', true, true),
	('7e06c29b-0013-4320-8e8d-6b8447d3dbad', 'startimes-super', 'cable', 'startimes', 'Startimes', 'Startimes Super', 950000, NULL, 720, '{}', true, true);
INSERT INTO public.rate_windows VALUES
	('user:e644706d-f65d-45ab-8dcf-ebcabadbb1ac', '2027-03-11 09:01:00+00', 40),
	('console:01a2ea2b-d02b-7123-89c3-0f9cac3df8de', '2027-03-11 09:01:00+00', 10),
	('tickets:e644706d-f65d-45ab-8dcf-ebcabadbb1ac', '2027-03-12 00:00:00+00', 3),
	('console-sign-in:127.0.0.1', '2027-03-11 09:01:00+00', 2),
	('password-tries:sign_up:+2348031000004', '2027-03-11 09:15:00+00', 1),
	('sms-codes:sign_up:+2348031000004', '2027-03-11 10:00:00+00', 1),
	('user:54d9ddff-b72a-4c8a-82e1-5cd901cd65f9', '2027-03-11 09:01:00+00', 40),
	('password-tries:sign_up:+2348031000005', '2027-03-11 09:15:00+00', 1),
	('sms-codes:sign_up:+2348031000005', '2027-03-11 10:00:00+00', 1),
	('user:25a22b60-17d2-44e0-810d-64902e8d7f6d', '2027-03-11 09:01:00+00', 40),
	('sms-codes:recovery:+2348031000005', '2027-03-11 10:00:00+00', 1),
	('resets:25a22b60-17d2-44e0-810d-64902e8d7f6d', '2027-03-11 09:15:00+00', 1),
	('password-tries:sign_up:+2348031000006', '2027-03-11 09:15:00+00', 1),
	('sms-codes:sign_up:+2348031000006', '2027-03-11 10:00:00+00', 1);
INSERT INTO public.reconciled_days VALUES
	('biller', '2027-03-07'),
	('issuer', '2027-03-07'),
	('biller', '2027-03-08'),
	('issuer', '2027-03-08'),
	('bank', '2027-03-07'),
	('issuer', '2027-03-09'),
	('biller', '2027-03-09'),
	('bank', '2027-03-08'),
	('bank', '2027-03-09'),
	('bank', '2027-03-10'),
	('issuer', '2027-03-10'),
	('biller', '2027-03-10');
INSERT INTO public.secret_keys VALUES
	('2db72689');
INSERT INTO public.sms_challenges VALUES
	('a59b6f6e-11cd-4838-9eae-302716f40187', '+2348031000006', 'sign_up', 'Y8bTpNUdgNEgBF1kz3zG2CAvdbNNwrAliPmDVzEaY8E', '2db72689.edOoJRNYqakIujdlfpeem7sKUv4is_07JMM37MeeOc6yzqOUhxXC0IKjmWUpmwAtJ9et20xNgR7p1l7ZJAAlJizFL1Ec9ld5L-lOyE7_-GldLzk6dWon5WOAL9uLCV-79WQl64gHMbAgQTLdk2W8DakfKiCZaqCWYquFE44Ulm1OXDAxsoXpKCtm0PgFIEEuwyMGlVCbx-UblIm-qzLCadXH8t9BHdN8CPEAodlWgruR1c--eeBm8M1tA7iM29NYVLO3HdlgNqC9m7mUZTzVSJ7gZ1iV5xpVpLbg72WQ3FNZ5Dvv0fG9beeJ7aN54U5VLF4xkMHImCG6Ku0wDfWXPAi1MHxqyyG8sk8YeQtQAWJ6-gSM75oCKiXUyZ2Z5G8qFaNZcRCSUz6IGXFrvEf6OQ', 0, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00');
INSERT INTO public.statement_lines VALUES
	('issuer', '01a2ea2b-cb08-779d-af74-f657357e21c4', '2027-03-11'),
	('issuer', '01a2ea2b-cb50-767f-b5c8-d72a4f58a2c8', '2027-03-11'),
	('issuer', 'VSoSbVqGGW7ReWITItZ19H', '2027-03-11'),
	('issuer', 'VavIN24K5imtcNXKtC_w4Y', '2027-03-11'),
	('issuer', '01a2ea2b-cc0d-701e-99a2-dc6fb313d529', '2027-03-11'),
	('issuer', '01a2ea2b-cc35-7394-b4d0-3ad47cded5b5', '2027-03-11'),
	('issuer', '4gQjMm-e2kT1uvkulQG0g-', '2027-03-11'),
	('issuer', '01a2ea2b-cd05-754e-a148-e5d9935286fd', '2027-03-11'),
	('issuer', 'dWJsCcVK-t3jHCkYJHW-Sm', '2027-03-11'),
	('issuer', '01a2ea2b-cf35-7470-91d9-c0ce2ca4ac98', '2027-03-11'),
	('bank', '13ea2e15-6179-4bc9-bb95-cb27e6e8e3d8', '2027-03-11'),
	('bank', '01a2ea2b-c8b9-76fa-8312-7903cf7f31c8', '2027-03-11'),
	('bank', '326362dc-b2f5-41d3-b48e-8a3692ebb8b3', '2027-03-11'),
	('bank', '33560d91-e20d-473f-892c-bb96c8268632', '2027-03-11'),
	('biller', '01a2ea2b-c81f-73ae-8e89-482e22a2b9d3', '2027-03-11'),
	('biller', '01a2ea2b-c916-73a9-8bba-c6e74b33db72', '2027-03-11'),
	('biller', '01a2ea2b-c960-7439-9d4c-a232c7ad3c5b', '2027-03-11'),
	('biller', '01a2ea2b-c9a9-71c6-9022-26bf6aebf811', '2027-03-11'),
	('biller', '01a2ea2b-c9ce-72b6-bdef-d1d78b458bf9', '2027-03-11'),
	('biller', '01a2ea2b-ca04-7511-bcac-0fcac106cc93', '2027-03-11'),
	('biller', '01a2ea2b-ca3c-72bc-8195-c112d08f15c4', '2027-03-11'),
	('biller', '01a2ea2b-cac2-747f-826e-2d1f840928e5', '2027-03-11'),
	('biller', '8VQYAkEntNC1L7h9f6ge5U', '2027-03-11'),
	('biller', 'P5ahLfv5jTlzQpKj3zgPO6', '2027-03-11');
INSERT INTO public.swap_receipts VALUES
	('SBX-af31c510-4358-4d17-a54c-e5997689ed38', '01a2ea2b-ce03-72c2-8421-8375c658d55e', 100000, '2027-03-10 08:00:00+00'),
	('SBX-0ba0bf5a-aa0c-4a95-9ae2-520fe1d9cbb9', NULL, 100000, '2027-03-10 08:00:00+00');
INSERT INTO public.swaps VALUES
	('01a2ea2b-ce03-72c2-8421-8375c658d55e', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'ec971c2a-df93-4ca9-a8ef-d2c6dcb6c978', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 100000, 'paid', NULL, '01a2ea2b-ce1b-729a-a19f-37c27970fdd7', NULL, '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00'),
	('01a2ea2b-ce3d-75b8-90e4-79c1aa655fc4', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', '8b10e6ec-9f85-43f5-9b0a-112affd40871', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 0, 'rejected', 'You cancelled it.', NULL, NULL, '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00'),
	('01a2ea2b-ce75-70fe-a183-9850ee45daf4', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', '28d49fe2-718b-40d2-8d2d-63b2b3d15b76', 'mtn', 100000, 8000, 80000, '+2348031000001', '+2348030000000', 500000, 0, 'submitted', NULL, NULL, '2027-03-11 09:01:00+00', '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00'),
	('01a2ea2b-cefc-7507-9be0-7b5c1a150a7b', 'f3b135b6-8a8d-4c9b-bad4-c9eebb1ee970', '3f6f4461-f799-45fa-bda6-1b95c2a853e6', 'mtn', 100000, 8000, 80000, '+2348031000003', '+2348030000000', 500000, 0, 'verifying', NULL, NULL, '2027-03-11 09:01:00+00', '2027-03-10 09:00:00+00', '2027-03-10 08:00:00+00');
INSERT INTO public.ticket_messages OVERRIDING SYSTEM VALUE VALUES
	('01a2ea2b-d0c5-7206-b2ea-768a8d90033d', '01a2ea2b-d0c3-7123-9887-92685bef796c', 1, 'af8dfbd4-bdcd-4554-b20b-3a1afdebca0f', 'user', NULL, 'Please help.', '2027-03-11 09:00:00+00'),
	('01a2ea2b-d0f7-709b-81dc-afc9a7142663', '01a2ea2b-d0f3-7280-843c-1a59a7d3139a', 2, '8836a3c3-079b-4209-8dff-6a80cbfdf68c', 'user', NULL, 'Please help.', '2027-03-11 09:00:00+00'),
	('01a2ea2b-d164-730d-85db-a8bd0909f727', '01a2ea2b-d0f3-7280-843c-1a59a7d3139a', 3, '01a2ea2b-d124-7017-911e-f09e347b18d1', 'agent', '01a2ea2b-d02b-7123-89c3-0f9cac3df8de', 'We are asking the network.', '2027-03-11 09:00:00+00'),
	('01a2ea2b-d180-721c-87d9-602a478013dc', '01a2ea2b-d17d-75e2-aba2-17a50c5c187e', 4, '41d3ae42-a309-4ca2-ab2a-e07ca0b9d20c', 'user', NULL, 'Please help.', '2027-03-11 09:00:00+00');
INSERT INTO public.tickets VALUES
	('01a2ea2b-d0c3-7123-9887-92685bef796c', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'af8dfbd4-bdcd-4554-b20b-3a1afdebca0f', 'Still open', 'open', '01a2ea2b-cac2-747f-826e-2d1f840928e5', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00'),
	('01a2ea2b-d0f3-7280-843c-1a59a7d3139a', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', '8836a3c3-079b-4209-8dff-6a80cbfdf68c', 'Answered', 'answered', '01a2ea2b-cac2-747f-826e-2d1f840928e5', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00'),
	('01a2ea2b-d17d-75e2-aba2-17a50c5c187e', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', '41d3ae42-a309-4ca2-ab2a-e07ca0b9d20c', 'Resolved', 'closed', '01a2ea2b-cac2-747f-826e-2d1f840928e5', '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00');
INSERT INTO public.top_up_lists VALUES
	('01a2ea2b-cdb2-7397-b0cb-953a4c1217da', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 'Family', '[{"type": "airtime", "phone": "+2348031000001", "network": "mtn", "amountKobo": 100000}]');
INSERT INTO public.top_up_numbers VALUES
	('e644706d-f65d-45ab-8dcf-ebcabadbb1ac', '+2348051234567', 'Mum', 'glo', NULL);
INSERT INTO public.transactions VALUES
	('01a2ea2b-c7b6-777b-888c-b8e9d28b95fe', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 50000000, 0, 50000000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '0bf96293-3832-4a06-95eb-7028f2f5bd0e', 'credit', 'in', 'successful', '{"name": "NGOZI AMINA OKAFOR", "bankName": "Sandbox Bank"}', '{"sessionId": "13ea2e15-6179-4bc9-bb95-cb27e6e8e3d8"}', '13ea2e15-6179-4bc9-bb95-cb27e6e8e3d8', NULL, NULL),
	('01a2ea2b-c81f-73ae-8e89-482e22a2b9d3', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 100000, 0, 49900000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, 'f2b67db6-5b52-405b-8f32-9278c2ec3122', 'airtime', 'out', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{}', 'SBX-01a2ea2b-c81f-73ae-8e89-482e22a2b9d3', '0iswCpfDlgQEjkPX4JGyil', NULL),
	('01a2ea2b-c8b9-76fa-8312-7903cf7f31c8', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 100000, 1000, 49799000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '33a86b20-afab-4d75-8346-192076363ce2', 'transfer', 'out', 'successful', '{"name": "FOLASADE EFE DANJUMA", "bankCode": "000013", "bankName": "Guaranty Trust Bank", "accountNumber": "0123456789"}', '{"lookupRef": "NE-000013-0123456789", "narration": "Ọjà"}', 'SBX-01a2ea2b-c8b9-76fa-8312-7903cf7f31c8', 'NMoL7xARX5DRTeOWbw8sr3', NULL),
	('01a2ea2b-c916-73a9-8bba-c6e74b33db72', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 190000, 0, 49609000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, 'c94d1baa-3f16-4830-ab2e-edf89660d2c2', 'cable', 'out', 'successful', '{"name": "HAUWA UCHE DANJUMA", "provider": "gotv", "providerName": "GOtv", "smartcardNumber": "7012345678"}', '{"productId": "be1db919-f6c5-457e-ab14-10efd66d4388", "productCode": "gotv-smallie", "productName": "GOtv Smallie"}', 'SBX-01a2ea2b-c916-73a9-8bba-c6e74b33db72', 'Ez-UvI3ctho0R47D1oPn7a', NULL),
	('01a2ea2b-c960-7439-9d4c-a232c7ad3c5b', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 45000, 0, 49564000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '2e8c1fc7-ced9-44fd-b62a-d01d0e8837ac', 'data', 'out', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"productId": "a3935ae8-a68a-40e9-9b4e-f8989da96c70", "allowanceMb": 1229, "productCode": "mtn-1229mb-720h-social", "productName": "MTN 1.2 GB social, 30 days", "validityHours": 720}', 'SBX-01a2ea2b-c960-7439-9d4c-a232c7ad3c5b', 'Ez5kWSE6I2DVmiRZm0xTKm', NULL),
	('01a2ea2b-c9a9-71c6-9022-26bf6aebf811', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 100000, 0, 49464000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '49f44a22-a062-40fc-b128-7a9524fd3220', 'giftcard', 'out', 'successful', '{"name": "Jumia", "provider": "jumia", "providerName": "Jumia"}', '{"productId": "b89cb454-0b11-49d9-b47d-f1209df63b87", "productCode": "gift-jumia-1000", "productName": "Jumia ₦1,000 gift card"}', 'SBX-01a2ea2b-c9a9-71c6-9022-26bf6aebf811', 'LrSVP6UccOORV8ZaTfXuIk', '2db72689.d2VQ0XX8ypLd_Fn50w5ZxeaGd39eUhdMfxVlJ6p-A2SB3ja-Lo45BoaivUf4R9EwyKCWlYm6cZBGvIpdl8WOKYt2bnrSOAgYwHyk0oAHlnBgYcF2tQ'),
	('01a2ea2b-c9ce-72b6-bdef-d1d78b458bf9', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 100000, 0, 49364000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '7ceee651-215c-4bd2-b3e7-1970393add6b', 'electricity', 'out', 'successful', '{"name": "HAUWA IFEOMA BALOGUN", "provider": "ikeja", "meterType": "prepaid", "meterNumber": "04123456789", "providerName": "Ikeja Electric (IKEDC)"}', '{"units": "16.6 kWh"}', 'SBX-01a2ea2b-c9ce-72b6-bdef-d1d78b458bf9', 'lYAVWsmMgs8643nyTi1QTw', '2db72689.TsMWKQpjEdsYhUFhnswsuf-jFudRCad-gcEBobIR6RzICicFkcgIkdm7b_DmhGE4OsOOsWHYluytXh4p'),
	('01a2ea2b-ca11-70d6-b49c-9e20486f1764', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 100000, 0, 49364000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '01a2ea2b-ca04-7511-bcac-0fcac106cc93', 'e9c2e654-8bb9-4589-b30d-4e4542dada37', 'reversal', 'in', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"refundOf": "airtime", "failureCode": "declined", "failureReason": "The provider declined it."}', NULL, NULL, NULL),
	('01a2ea2b-ca04-7511-bcac-0fcac106cc93', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 100000, 0, 49264000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, 'cf3180e5-47a8-4873-8968-1cbbdc829c71', 'airtime', 'out', 'reversed', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"reversalId": "01a2ea2b-ca11-70d6-b49c-9e20486f1764", "failureCode": "declined", "failureReason": "The provider declined it."}', 'SBX-01a2ea2b-ca04-7511-bcac-0fcac106cc93', '0iswCpfDlgQEjkPX4JGyil', NULL),
	('01a2ea2b-ca4b-70c7-a58e-6c405877a4fb', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 100000, 0, 49364000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '01a2ea2b-ca3c-72bc-8195-c112d08f15c4', '9becb48f-dfcd-41f5-967a-ccdb31e78eb7', 'reversal', 'in', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"refundOf": "airtime", "failureCode": "float_exhausted", "failureReason": "We could not complete it. The fault is ours."}', NULL, NULL, NULL),
	('01a2ea2b-ca3c-72bc-8195-c112d08f15c4', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 100000, 0, 49264000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '3167a5df-791b-4579-a698-3ed351d532d8', 'airtime', 'out', 'reversed', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{"reversalId": "01a2ea2b-ca4b-70c7-a58e-6c405877a4fb", "failureCode": "float_exhausted", "failureReason": "We could not complete it. The fault is ours."}', 'SBX-01a2ea2b-ca3c-72bc-8195-c112d08f15c4', '0iswCpfDlgQEjkPX4JGyil', NULL),
	('01a2ea2b-cac2-747f-826e-2d1f840928e5', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 100000, 0, 49264000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '4bc44ffb-e88a-4feb-b043-6d4b7c86d647', 'airtime', 'out', 'pending', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn", "providerName": "MTN"}', '{}', NULL, '0iswCpfDlgQEjkPX4JGyil', NULL),
	('01a2ea2b-cb08-779d-af74-f657357e21c4', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 500000, 100000, 48664000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, 'accb9fc3-168f-4282-beeb-f3c95b3d352e', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2ea2b-cb08-779d-af74-f02f84d45a09", "cardName": "Virtual card", "cardLast4": "6970", "cardColour": "indigo"}', 'SBX-01a2ea2b-cb08-779d-af74-f657357e21c4', 'dlUcEcg9VbrSmu57fIhD2C', NULL),
	('01a2ea2b-cb50-767f-b5c8-d72a4f58a2c8', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 100000, 0, 48564000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '5e759233-0455-4c73-a890-6aa09146707d', 'card_fund', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2ea2b-cb08-779d-af74-f02f84d45a09", "cardName": "Virtual card", "cardLast4": "6970", "cardColour": "indigo"}', 'SBX-01a2ea2b-cb50-767f-b5c8-d72a4f58a2c8', 'S_E4oBXVOiDQKP1WFSVNzm', NULL),
	('01a2ea2b-cbb7-70cd-a6f0-27c7c52e4b47', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 100000, 0, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '4b41d358-c698-4206-b2cc-17d3f23908d0', 'card_spend', 'out', 'successful', '{"name": "Films"}', '{"cardId": "01a2ea2b-cb08-779d-af74-f02f84d45a09", "cardName": "Virtual card", "cardLast4": "6970", "cardColour": "indigo"}', 'CLR-d46ae335-f3d1-406d-a397-e00855f186d0', NULL, NULL),
	('01a2ea2b-cbcd-72f8-8588-11626f8eca69', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 10000, 0, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, 'd4d557e6-45bc-471e-af2c-1682f65da916', 'card_refund', 'in', 'successful', '{"name": "Films"}', '{"cardId": "01a2ea2b-cb08-779d-af74-f02f84d45a09", "cardName": "Virtual card", "cardLast4": "6970", "cardColour": "indigo"}', 'CLR-5a133072-ab2a-4e96-a198-c8d037d03dff', NULL, NULL),
	('01a2ea2b-cc01-75ad-872b-fdc224b2783a', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 20000, 0, 48584000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, 'ed48c2c0-18f5-4106-89b3-e0be0894591a', 'credit', 'in', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2ea2b-cb08-779d-af74-f02f84d45a09", "cardName": "Virtual card", "cardLast4": "6970", "cardColour": "indigo"}', NULL, 'withdrawal/01a2ea2b-cb08-779d-af74-f02f84d45a09/20000', NULL),
	('01a2ea2b-cc0d-701e-99a2-dc6fb313d529', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 100000, 100000, 48384000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '00da028f-911a-4182-a602-717fa684d29c', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2ea2b-cc0d-701e-99a2-d86826cc2560", "cardName": "Virtual card", "cardLast4": "0285", "cardColour": "indigo"}', 'SBX-01a2ea2b-cc0d-701e-99a2-dc6fb313d529', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('01a2ea2b-cc35-7394-b4d0-3ad47cded5b5', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 100000, 100000, 48184000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, '787b6bb8-2a46-4ed1-9d9c-77b551895a7e', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2ea2b-cc35-7394-b4d0-37dc54a64dd1", "cardName": "Virtual card", "cardLast4": "7767", "cardColour": "indigo"}', 'SBX-01a2ea2b-cc35-7394-b4d0-3ad47cded5b5', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('01a2ea2b-cd05-754e-a148-e5d9935286fd', 'f2af5b31-671d-4047-a445-6a40c0b64772', 100000, 100000, 100000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, 'cea672fa-923d-40c9-ba49-3950a1b7818d', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2ea2b-cd04-745b-ba04-1a6daab2fe4a", "cardName": "Virtual card", "cardLast4": "5724", "cardColour": "indigo"}', 'SBX-01a2ea2b-cd05-754e-a148-e5d9935286fd', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('01a2ea2b-cdde-7510-aecd-e17eae1ed682', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 100000, 0, 48384000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '068237ad-df40-4145-9289-6c6d59cb86ec', 'credit', 'in', 'successful', '{"name": "Money Transfer support"}', '{}', NULL, NULL, NULL),
	('01a2ea2b-cc9b-7096-9a72-2ffb149361ae', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 100000, 0, 48284000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '757faf7d-f530-4a9e-aedf-d1ef62bd3d3a', 'credit', 'in', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2ea2b-cc35-7394-b4d0-37dc54a64dd1", "cardName": "Virtual card", "cardLast4": "7767", "cardColour": "indigo"}', NULL, NULL, NULL),
	('01a2ea2b-ccf5-7798-a8e9-5b96c0ccaa4f', 'f2af5b31-671d-4047-a445-6a40c0b64772', 300000, 0, 300000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '5e45f396-0adb-4368-a328-329c2f5c51fe', 'credit', 'in', 'successful', '{"name": "FOLASADE EFE OKAFOR", "bankName": "Sandbox Bank"}', '{"sessionId": "326362dc-b2f5-41d3-b48e-8a3692ebb8b3"}', '326362dc-b2f5-41d3-b48e-8a3692ebb8b3', NULL, NULL),
	('01a2ea2b-ce1b-729a-a19f-37c27970fdd7', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 80000, 0, 48464000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, '518af5fc-567b-483f-b30d-b849a25b4af1', 'swap', 'in', 'successful', '{"name": "0803 100 0001", "phone": "+2348031000001", "network": "mtn"}', '{"swapId": "01a2ea2b-ce03-72c2-8421-8375c658d55e", "airtimeKobo": 100000, "rateBasisPoints": 8000}', NULL, NULL, NULL),
	('01a2ea2b-cd4a-71a7-93ea-31a1cb3bc294', 'f2af5b31-671d-4047-a445-6a40c0b64772', 150000, 0, NULL, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, NULL, 'd57ee75e-4e2c-4732-9129-0e790cb6cdf7', 'card_spend', 'out', 'successful', '{"name": "Taxi"}', '{"cardId": "01a2ea2b-cd04-745b-ba04-1a6daab2fe4a", "cardName": "Virtual card", "cardLast4": "5724", "cardColour": "indigo"}', 'CLR-c928508d-ca9e-475d-931e-d91da94f3b03', NULL, NULL),
	('01a2ea2b-cf35-7470-91d9-c0ce2ca4ac98', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 100000, 100000, 48264000, '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', '2027-03-10 08:00:00+00', NULL, 'd5715749-3a0c-4ccf-a2be-405a6662d7b8', 'card_create', 'out', 'successful', '{"name": "Virtual card"}', '{"cardId": "01a2ea2b-cf35-7470-91d9-bdbcb0495353", "cardName": "Virtual card", "cardLast4": "6478", "cardColour": "indigo"}', 'SBX-01a2ea2b-cf35-7470-91d9-c0ce2ca4ac98', 'ssBc8JCiIezcd-wA7cF14Q', NULL),
	('01a2ea2b-d27c-74e4-bc93-7e329e0aed9f', '54d9ddff-b72a-4c8a-82e1-5cd901cd65f9', 100000, 0, NULL, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', NULL, NULL, '7e2f8b43-73d0-4ca2-83e7-c3a9f0ecbc28', 'credit', 'in', 'successful', '{"name": "BABATUNDE IFEOMA BALOGUN", "bankName": "Sandbox Bank"}', '{"sessionId": "4da044cc-a149-402e-aeb3-0a6fe953c359"}', '4da044cc-a149-402e-aeb3-0a6fe953c359', NULL, NULL),
	('01a2ea2b-d320-7387-8f94-6c4db5007fb1', 'e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 100000, 0, 48364000, '2027-03-11 09:00:00+00', '2027-03-11 09:00:00+00', NULL, NULL, '1b423078-d76d-4515-9f7b-87f4973c4d57', 'credit', 'in', 'successful', '{"name": "NGOZI AMINA OKAFOR", "bankName": "Sandbox Bank"}', '{"sessionId": "4dbb76c0-81b4-421f-a224-e39d2a2a0db2"}', '4dbb76c0-81b4-421f-a224-e39d2a2a0db2', NULL, NULL);
INSERT INTO public.users VALUES
	('e644706d-f65d-45ab-8dcf-ebcabadbb1ac', '+2348031000001', 'ada1@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-10 08:00:00+00'),
	('f2af5b31-671d-4047-a445-6a40c0b64772', '+2348031000002', 'ada2@example.com', 'Adaọma', 'Okafor', 'locked', '2027-03-10 08:00:00+00'),
	('f3b135b6-8a8d-4c9b-bad4-c9eebb1ee970', '+2348031000003', 'ada3@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-10 08:00:00+00'),
	('54d9ddff-b72a-4c8a-82e1-5cd901cd65f9', '+2348031000004', 'ada4@example.com', 'Adaọma', 'Okafor', 'closed', '2027-03-11 09:00:00+00'),
	('25a22b60-17d2-44e0-810d-64902e8d7f6d', '+2348031000005', 'ada5@example.com', 'Adaọma', 'Okafor', 'active', '2027-03-11 09:00:00+00');
INSERT INTO public.wallets VALUES
	('f2af5b31-671d-4047-a445-6a40c0b64772', 100000, 4, '2027-03-10', 100000, false, 'Adaọma Okafor', '9172380556', 'Sandbox Bank'),
	('f3b135b6-8a8d-4c9b-bad4-c9eebb1ee970', 0, 0, NULL, 0, false, 'Adaọma Okafor', '9719325839', 'Sandbox Bank'),
	('54d9ddff-b72a-4c8a-82e1-5cd901cd65f9', 0, 2, NULL, 0, true, 'Adaọma Okafor', '9183202218', 'Sandbox Bank'),
	('25a22b60-17d2-44e0-810d-64902e8d7f6d', 0, 0, NULL, 0, false, 'Adaọma Okafor', '9438875225', 'Sandbox Bank'),
	('e644706d-f65d-45ab-8dcf-ebcabadbb1ac', 48364000, 31, '2027-03-10', 1635000, false, 'Adaọma Okafor', '9610562473', 'Sandbox Bank');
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
