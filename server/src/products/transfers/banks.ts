import { BankList, NameEnquiryReply } from '@money-transfer/core/partners/bank';
import type { Bank, BankLookup, BankLookupQuery } from '@money-transfer/core/transfers/api';
import { fetchList, trimmed, type PartnerList } from '../../money/partner-lists';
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

export const BANKS: PartnerList<Bank> = {
  partner: 'bank',
  path: '/banks',
  field: 'banks',
  maxItems: 20_000,
  key: 'code',
  // A code that comes as a number may have lost its leading zeros, and so is not used.
  tidy: (bank) => ({ ...bank, code: trimmed(bank.code) }),
  item: BankList.shape.banks.element.refine(({ name }) => name, {
    path: ['name'],
    error: 'It is empty.',
  }),
};

export async function syncBanks(deps: Deps<'db' | 'clock' | 'partners'>): Promise<void> {
  const banks = await fetchList(deps, BANKS);
  if (!banks?.length) throw new Error('The bank gave no list of banks.');
  await transact(deps.db, async (tx) => {
    await tx.deleteFrom('banks').execute();
    await tx
      .insertInto('banks')
      .values(banks)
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
