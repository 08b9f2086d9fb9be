// The only code that changes a balance.
import type { Db, Tx } from '../../platform/db/database';
import { statement } from '../../platform/db/statement';
import { entriesOf, netKobo, type Move } from './accounts';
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

const updateCardBalances = statement<{ cardId: string }>(`
  UPDATE card_balances
  SET available_kobo = available_kobo + "availableKobo", held_kobo = held_kobo + "heldKobo"
  FROM json_to_recordset($2) AS change (
    "cardId" uuid, "userId" uuid, "availableKobo" bigint, "heldKobo" bigint
  )
  WHERE card_id = "cardId" AND user_id = "userId" AND card_id = ANY ($1::uuid[])
  RETURNING card_id`);

async function moveCardMoney(tx: Tx, drafts: Draft[]): Promise<void> {
  const changes = drafts.flatMap(({ before: { userId }, entries }) => {
    const onCards = entries.filter(({ account }) => account === 'card' || account === 'card_hold');
    return [...new Set(onCards.map(({ ownerId }) => ownerId))].map((cardId) => {
      const own = onCards.filter(({ ownerId }) => ownerId === cardId);
      const [availableKobo, heldKobo] = [netKobo(own, 'card'), netKobo(own, 'card_hold')];
      return { cardId, userId, availableKobo, heldKobo };
    });
  });
  if (changes.length === 0) return;
  const cardIds = changes.map(({ cardId }) => cardId);
  const updated = await updateCardBalances(tx, cardIds, JSON.stringify(changes));
  if (updated.length < changes.length) throw new Error('A card has no account under its user.');
}

/** Posts for several users at once, from drafts of wallets that this transaction has locked. */
export async function postDrafts(tx: Tx, now: Date, drafts: Draft[]): Promise<void> {
  const written = await commitDrafts(tx, drafts, now);
  if (written.includes(false)) throw new Error('A locked wallet changed.');
  await moveCardMoney(tx, drafts);
}

/** Posts for one user inside a transaction, taking their wallet's lock if it is not yet held. */
export async function post(tx: Tx, now: Date, userId: string, postings: Posting[]): Promise<Draft> {
  const draft = draftPostings(await lockWallet(tx, userId), postings, now);
  await postDrafts(tx, now, [draft]);
  return draft;
}

/** Moves money that belongs to no known user, between the operator's own accounts. */
export async function postForOperator(tx: Tx, now: Date, id: string, moves: Move[]): Promise<void> {
  const rows = entriesOf(moves, null).map((entry) => ({ ...entry, postingId: id, createdAt: now }));
  await tx.insertInto('entries').values(rows).execute();
}
