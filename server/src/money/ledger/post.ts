// The only code that changes a balance.
import { recordAlerts, type NewAlert } from '../../outbox/record';
import { BUSY, RowLocked, type Busy } from '../../platform/db/contention';
import type { Db, Tx } from '../../platform/db/database';
import { namedStatement, only, statement } from '../../platform/db/statement';
import { entriesOf, netKobo, type Move } from './accounts';
import { draftParameters, draftPieces } from './draft-sql';
import type { WalletState } from './lock';
import { lowBalanceWarnings } from './low-balance';
import { draftPostings, type Draft, type Posting } from './posting';
import type { TransactionRow } from './tables';

export type AttemptRow = WalletState & {
  written: boolean;
  postedAt: Date;
  lowBalanceKobo: number | null;
};

const writeDrafts = namedStatement<AttemptRow>(
  `WITH ${draftPieces('$userIds::uuid[]')} SELECT * FROM attempts`,
);

export interface Attempt {
  /** As it stood before the draft. */
  wallet: WalletState;
  postedAt: Date;
  /** Undefined if nothing was written: it passed the balance or a limit, or reused a reference. */
  transactions?: TransactionRow[];
  /** For the caller to record, if this took the balance below the user's warning level. */
  warnings: NewAlert[];
}

const rowsOf = (draft: Draft, { balanceKobo }: WalletState, postedAt: Date): TransactionRow[] =>
  draft.transactions.map(({ place, changeSoFarKobo, ...row }) => ({
    ...row,
    balanceAfterKobo: changeSoFarKobo === null ? null : balanceKobo + changeSoFarKobo,
    sentAt: null,
    createdAt: postedAt,
    updatedAt: postedAt,
  }));

export const attemptOf = (draft: Draft, wallet: AttemptRow): Attempt => ({
  wallet,
  postedAt: wallet.postedAt,
  transactions: wallet.written ? rowsOf(draft, wallet, wallet.postedAt) : undefined,
  warnings: wallet.written ? lowBalanceWarnings(draft, wallet) : [],
});

/** Locks, checks and writes the drafts of different wallets in one statement, each whole or not at all. */
export async function commitDrafts(
  db: Db,
  now: Date,
  drafts: Draft[],
): Promise<(Attempt | Busy)[]> {
  const rows = await writeDrafts(db, draftParameters(now, drafts));
  const byUser = new Map(rows.map((row) => [row.userId, row]));
  return drafts.map((draft) => {
    const wallet = byUser.get(draft.userId);
    return wallet ? attemptOf(draft, wallet) : BUSY;
  });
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
  const changes = drafts.flatMap(({ userId, entries }) => {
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

/** Posts drafts that nothing may refuse, inside a transaction. Gives each one's transactions. */
export async function postDrafts(tx: Tx, now: Date, drafts: Draft[]): Promise<TransactionRow[][]> {
  if (drafts.length === 0) return [];
  const warnings: NewAlert[] = [];
  const posted = (await commitDrafts(tx, now, drafts)).map((attempt) => {
    if (attempt === BUSY) throw new RowLocked();
    if (!attempt.transactions) throw new Error('The ledger refused a posting.');
    warnings.push(...attempt.warnings);
    return attempt.transactions;
  });
  await moveCardMoney(tx, drafts);
  await recordAlerts(tx, now, warnings);
  return posted;
}

/** Gives the posting's transaction, if it has one. */
export const post = async (
  tx: Tx,
  now: Date,
  userId: string,
  posting: Posting,
): Promise<TransactionRow | undefined> =>
  only(await postDrafts(tx, now, [draftPostings(userId, [posting])]))[0];

/** Moves money that belongs to no known user, between the operator's own accounts. */
export async function postForOperator(tx: Tx, now: Date, id: string, moves: Move[]): Promise<void> {
  const rows = entriesOf(moves, null).map((entry) => ({ ...entry, postingId: id, createdAt: now }));
  if (rows.length > 0) await tx.insertInto('entries').values(rows).execute();
}
