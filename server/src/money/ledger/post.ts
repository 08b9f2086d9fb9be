// The only code that changes a balance.
import { recordAlerts, type NewAlert } from '../../outbox/record';
import { BUSY, RowLocked, type Busy } from '../../platform/db/contention';
import type { Db, Tx } from '../../platform/db/database';
import { namedStatement, only } from '../../platform/db/statement';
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

function attemptsOf(drafts: Draft[], rows: AttemptRow[]): (Attempt | Busy)[] {
  const byUser = new Map(rows.map((row) => [row.userId, row]));
  return drafts.map((draft) => {
    const wallet = byUser.get(draft.userId);
    return wallet ? attemptOf(draft, wallet) : BUSY;
  });
}

/** Locks, checks and writes the drafts of different wallets in one statement, each whole or not at all. */
export async function commitDrafts(
  db: Db,
  now: Date,
  drafts: Draft[],
): Promise<(Attempt | Busy)[]> {
  return attemptsOf(drafts, await writeDrafts(db, draftParameters(now, drafts)));
}

const MOVE_CARD_MONEY = `
  moved_cards AS (
    UPDATE card_balances
    SET available_kobo = available_kobo + "availableKobo", held_kobo = held_kobo + "heldKobo"
    FROM json_to_recordset($cardChanges) AS change (
      "cardId" uuid, "userId" uuid, "availableKobo" bigint, "heldKobo" bigint
    )
    WHERE card_id = "cardId" AND user_id = "userId" AND card_id = ANY ($changedCardIds::uuid[])
      AND user_id IN (SELECT user_id FROM attempts WHERE written)
    RETURNING card_id
  )`;

const cardChangesOf = ({ userId, entries }: Draft): { cardId: string | null }[] => {
  const onCards = entries.filter(({ account }) => account === 'card' || account === 'card_hold');
  return [...new Set(onCards.map(({ ownerId }) => ownerId))].map((cardId) => {
    const own = onCards.filter(({ ownerId }) => ownerId === cardId);
    const [availableKobo, heldKobo] = [netKobo(own, 'card'), netKobo(own, 'card_hold')];
    return { cardId, userId, availableKobo, heldKobo };
  });
};

type Poster = (
  tx: Tx,
  now: Date,
  drafts: Draft[],
  parameters?: Record<string, unknown>,
) => Promise<TransactionRow[][]>;

/** As `postDrafts`, in a statement that also runs the caller's `pieces`, with their `parameters`. */
export function postDraftsWith(...pieces: string[]): Poster {
  const write = namedStatement<AttemptRow & { movedCardCount: number }>(`
    WITH ${[draftPieces('$userIds::uuid[]'), MOVE_CARD_MONEY, ...pieces].join(', ')}
    SELECT *, (SELECT count(*) FROM moved_cards) AS moved_card_count FROM attempts`);

  return async (tx, now, drafts, parameters) => {
    const changes = drafts.flatMap(cardChangesOf);
    const rows = await write(tx, {
      ...parameters,
      ...draftParameters(now, drafts),
      cardChanges: JSON.stringify(changes),
      changedCardIds: changes.map(({ cardId }) => cardId),
    });
    const warnings: NewAlert[] = [];
    const posted = attemptsOf(drafts, rows).map((attempt) => {
      if (attempt === BUSY) throw new RowLocked();
      if (!attempt.transactions) throw new Error('The ledger refused a posting.');
      warnings.push(...attempt.warnings);
      return attempt.transactions;
    });
    if ((rows[0]?.movedCardCount ?? 0) < changes.length)
      throw new Error('A card has no account under its user.');
    await recordAlerts(tx, now, warnings);
    return posted;
  };
}

const postAlone = postDraftsWith();

/** Posts drafts that nothing may refuse, inside a transaction. Gives each one's transactions. */
export const postDrafts = async (
  tx: Tx,
  now: Date,
  drafts: Draft[],
): Promise<TransactionRow[][]> => (drafts.length === 0 ? [] : postAlone(tx, now, drafts));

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
