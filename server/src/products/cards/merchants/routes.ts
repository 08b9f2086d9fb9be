import type {
  MerchantList,
  MerchantNote,
  MerchantPairing,
} from '@money-transfer/core/cards/merchants/api';
import { areSpeltAlike } from '@money-transfer/core/cards/merchants/likeness';
import { describeMerchant } from '@money-transfer/core/cards/merchants/merchant';
import { withJoined, withName, withSeparated } from '@money-transfer/core/cards/merchants/notes';
import type { MoneyDeps } from '../../../money/deps';
import { lockWallet } from '../../../money/ledger/lock';
import { renameMerchants } from '../../../money/ledger/merchant-names';
import { transact } from '../../../platform/db/contention';
import type { Tx } from '../../../platform/db/database';
import { statement } from '../../../platform/db/statement';
import type { Api } from '../../../platform/http/api';
import { refused } from '../../../platform/http/refusal';
import { serve } from '../../../platform/http/serve';
import { loosenerFor } from '../manage/loosening';
import { listMerchants, MAX_NOTES, readNotes, saveNotes } from './directory';

const RENAMED_OF_EACH_TYPE = 1000;

const selectCharges = statement<{ id: string; merchant: string; name: string | null }>(`
  SELECT latest.* FROM unnest(ARRAY['card_spend', 'card_refund']) AS wanted (type), LATERAL (
    SELECT id, counterparty ->> 'name' AS merchant, detail ->> 'merchantName' AS name FROM transactions
    WHERE user_id = $1 AND type = wanted.type ORDER BY created_at DESC LIMIT ${RENAMED_OF_EACH_TYPE}
  ) AS latest`);

/** Receipts, statements and alerts all take the name from the transaction. */
async function renameInHistory(tx: Tx, userId: string, notes: MerchantNote[]): Promise<void> {
  const renamed = (await selectCharges(tx, userId)).flatMap(({ id, merchant, name: before }) => {
    const { name } = describeMerchant(merchant, notes);
    return name === before ? [] : { id, name };
  });
  await renameMerchants(tx, renamed);
}

function paired(notes: MerchantNote[], { merchant, other, same }: MerchantPairing): MerchantNote[] {
  if (same) return withJoined(notes, merchant, other);
  if (areSpeltAlike(merchant, other)) {
    const message =
      'These differ only in their codes, so their next charges could not be told apart. Keep them as one.';
    throw refused('same_spelling', message, { field: 'other' });
  }
  return withSeparated(notes, merchant, other);
}

export function merchantRoutes(api: Api, deps: MoneyDeps): void {
  const { db } = deps;

  async function correct(
    userId: string,
    change: (notes: MerchantNote[]) => MerchantNote[],
  ): Promise<MerchantList> {
    await transact(db, async (tx) => {
      await lockWallet(tx, userId);
      const notes = change(await readNotes(tx, userId));
      if (notes.length > MAX_NOTES) {
        throw refused(
          'too_many_corrections',
          `You can make ${MAX_NOTES} corrections to merchants. Keep this one as it is.`,
        );
      }
      await saveNotes(tx, userId, notes);
      await renameInHistory(tx, userId, notes);
    });
    return listMerchants(db, userId);
  }

  serve(api, 'GET /merchants', ({ session }) => listMerchants(db, session.userId));

  serve(api, 'POST /merchants/names', ({ session, body }) =>
    correct(session.userId, (notes) => withName(notes, body.merchant, body.name)),
  );

  serve(api, 'POST /merchants/pairs', async ({ session, body }) => {
    const loosen = await loosenerFor(deps, session, body.pin);
    loosen();
    return correct(session.userId, (notes) => paired(notes, body));
  });
}
