import { NameEnquiry } from '@money-transfer/core/partners/bank';
import { outage } from '../http';
import type { SandboxModule } from '../module';
import { holderOf } from '../people';
import { BANKS } from './banks';

const BANK_CODES = new Set(BANKS.map((bank) => bank.code));

export const bankLookups: SandboxModule = ({ app, switches }) => {
  app.get('/bank/banks', () => ({ banks: BANKS }));

  app.post('/bank/name-enquiries', { schema: { body: NameEnquiry } }, ({ body }) => {
    const { bankCode, accountNumber } = body;
    const { lookup } = switches.now();
    if (lookup === 'down') throw outage();
    const exists = BANK_CODES.has(bankCode) && /^\d{6}(?!0000)\d{4}$/.test(accountNumber);
    if (lookup === 'fail' || !exists) return { code: 'no_such_account' };
    return {
      code: 'found',
      accountName: holderOf(accountNumber),
      lookupRef: `NE-${bankCode}-${accountNumber}`,
    };
  });
};
