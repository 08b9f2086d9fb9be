// The only code that changes a balance.
import type { Db, Tx } from '../db/database';
import { statement } from '../db/statement';
import { entriesOf, netKobo, type Entry, type Move } from './accounts';
import { draftPostings, type Draft, type Posting } from './posting';
import { lockWallet } from './wallets';

const writeDrafts = statement<{ userId: string }>(`
  WITH drafted AS (
    SELECT * FROM json_to_recordset($2) AS wallet (
      "userId" uuid, "versionRead" bigint, "ledgerVersion" bigint, "balanceKobo" bigint,
      "spentDay" date, "spentKobo" bigint
    )
  ), held AS (
    SELECT user_id, ledger_version FROM wallets WHERE user_id = ANY ($1::uuid[])
    ORDER BY user_id FOR NO KEY UPDATE
  ), moved AS (
    UPDATE wallets SET balance_kobo = "balanceKobo", ledger_version = "ledgerVersion",
      spent_day = "spentDay", spent_kobo = "spentKobo"
    FROM held JOIN drafted ON "userId" = held.user_id AND "versionRead" = held.ledger_version
    WHERE wallets.user_id = held.user_id AND wallets.user_id = ANY ($1::uuid[])
    RETURNING wallets.user_id
  ), recorded AS (
    INSERT INTO transactions (
      id, user_id, reference, type, direction, status, amount_kobo, fee_kobo, counterparty, detail,
      partner_ref, parent_id, fingerprint, balance_after_kobo, created_at, updated_at
    )
    SELECT new.*, "createdAt" FROM json_to_recordset($3) AS new (
      id uuid, "userId" uuid, reference text, type text, direction text, status text,
      "amountKobo" bigint, "feeKobo" bigint, counterparty jsonb, detail jsonb, "partnerRef" text,
      "parentId" uuid, fingerprint text, "balanceAfterKobo" bigint, "createdAt" timestamptz
    ) WHERE "userId" IN (SELECT user_id FROM moved)
  ), entered AS (
    INSERT INTO entries (posting_id, account, owner_id, amount_kobo, created_at)
    SELECT "postingId", account, "ownerId", "amountKobo", $6 FROM json_to_recordset($4) AS new (
      "userId" uuid, "postingId" uuid, account text, "ownerId" uuid, "amountKobo" bigint
    ) WHERE "userId" IN (SELECT user_id FROM moved)
  ), ordered AS (
    INSERT INTO orders (transaction_id, lane, due_at, created_at)
    SELECT "transactionId", lane, $6, $6 FROM json_to_recordset($5) AS new (
      "userId" uuid, "transactionId" uuid, lane text
    ) WHERE "userId" IN (SELECT user_id FROM moved)
  )
  SELECT user_id FROM moved`);

/**
 * Writes drafts for different wallets in one statement, and says which went in. A draft goes in
 * whole, and only if its wallet still has the version that it was worked out from.
 */
export async function commitDrafts(db: Db, drafts: Draft[], now: Date): Promise<boolean[]> {
  const withUser = (pick: (draft: Draft) => object[]): string =>
    JSON.stringify(
      drafts.flatMap((draft) =>
        pick(draft).map((row) => ({ userId: draft.before.userId, ...row })),
      ),
    );
  const rows = await writeDrafts(
    db,
    drafts.map(({ before }) => before.userId),
    withUser(({ before, after }) => [{ versionRead: before.ledgerVersion, ...after }]),
    JSON.stringify(drafts.flatMap(({ transactions }) => transactions)),
    withUser(({ entries }) => entries),
    withUser(({ orders }) => orders),
    now,
  );
  const written = new Set(rows.map(({ userId }) => userId));
  return drafts.map(({ before }) => written.has(before.userId));
}

const updateCardBalance = statement<{ cardId: string }>(`
  UPDATE card_balances SET available_kobo = available_kobo + $3, held_kobo = held_kobo + $4
  WHERE card_id = $1 AND user_id = $2 RETURNING card_id`);

async function moveCardMoney(tx: Tx, userId: string, entries: Entry[]): Promise<void> {
  const onCards = entries.filter(({ account }) => account === 'card' || account === 'card_hold');
  for (const cardId of new Set(onCards.map(({ ownerId }) => ownerId))) {
    const own = onCards.filter(({ ownerId }) => ownerId === cardId);
    const changes = [netKobo(own, 'card'), netKobo(own, 'card_hold')];
    const updated = await updateCardBalance(tx, cardId, userId, ...changes);
    if (updated.length === 0) throw new Error(`Card ${cardId} has no account under this user.`);
  }
}

/** Posts for one user inside a transaction, taking their wallet's lock if it is not yet held. */
export async function post(tx: Tx, now: Date, userId: string, postings: Posting[]): Promise<Draft> {
  const draft = draftPostings(await lockWallet(tx, userId), postings, now);
  const [written] = await commitDrafts(tx, [draft], now);
  if (!written) throw new Error('A locked wallet changed.');
  await moveCardMoney(tx, userId, draft.entries);
  return draft;
}

/** Moves money that belongs to no known user, between the operator's own accounts. */
export async function postForOperator(tx: Tx, now: Date, id: string, moves: Move[]): Promise<void> {
  const rows = entriesOf(moves, null).map((entry) => ({ ...entry, postingId: id, createdAt: now }));
  await tx.insertInto('entries').values(rows).execute();
}
