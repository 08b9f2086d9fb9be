import { BankList, NameEnquiryReply } from '@money-transfer/core/partners/bank';
import type { Bank, BankLookup, BankLookupQuery } from '@money-transfer/core/transfers/api';
import { limitLookups, lookupSeal } from '../../money/payments/lookups';
import { transact } from '../../platform/db/contention';
import type { Db } from '../../platform/db/database';
import { partnerUnavailable, refused } from '../../platform/http/refusal';
import type { Deps, Platform } from '../../platform/platform';

export interface BankAccount {
  bankCode: string;
  bankName: string;
  accountNumber: string;
  accountName: string;
}

export const bankLookups = lookupSeal<{ account: BankAccount; lookupRef: string }>('bank');

export async function syncBanks({ db, partners }: Deps<'db' | 'partners'>): Promise<void> {
  const reply = await partners.call({ partner: 'bank', path: '/banks', expect: BankList });
  if (reply.outcome !== 'answered' || reply.body.banks.length === 0) {
    throw new Error('The bank gave no list of banks.');
  }
  await transact(db, async (tx) => {
    await tx.deleteFrom('banks').execute();
    await tx
      .insertInto('banks')
      .values(reply.body.banks)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export const listBanks = (db: Db): Promise<Bank[]> =>
  db
    .selectFrom('banks')
    .selectAll()
    .orderBy(({ fn }) => fn('lower', ['name']))
    .execute();

export async function lookUpAccount(
  deps: Platform,
  userId: string,
  { bankCode, accountNumber }: BankLookupQuery,
): Promise<BankLookup> {
  const { db, partners } = deps;
  await limitLookups(deps, userId);
  const bank = await db
    .selectFrom('banks')
    .selectAll()
    .where('code', '=', bankCode)
    .executeTakeFirst();
  if (!bank) throw refused('unknown_bank', 'Choose a bank from the list.', { field: 'bankCode' });

  const reply = await partners.call({
    partner: 'bank',
    path: '/name-enquiries',
    body: { bankCode, accountNumber },
    expect: NameEnquiryReply,
  });
  const { code, accountName, lookupRef } = reply.outcome === 'answered' ? reply.body : { code: '' };
  if (code !== 'found' && code !== 'no_such_account') {
    throw partnerUnavailable(`We cannot reach ${bank.name} right now. Try again in a moment.`);
  }
  if (code !== 'found' || !accountName || !lookupRef) {
    throw refused('account_not_verified', 'Account could not be verified', {
      field: 'accountNumber',
    });
  }

  const account = { bankCode, bankName: bank.name, accountNumber, accountName };
  return { accountName, lookupId: bankLookups.seal(deps, userId, { account, lookupRef }) };
}
