import { AccountRequest } from '@money-transfer/core/partners/bank';
import { SECOND_MS } from '@money-transfer/core/common/time';
import { listOf, outage } from '../http';
import type { SandboxModule } from '../module';
import { numberFrom } from '../people';

export interface Account {
  accountNumber: string;
  accountName: string;
  bankName: string;
  phone: string;
}

const SLOW_OPENING_MS = 10 * SECOND_MS;
const MAX_LISTED_ACCOUNTS = 50;

export const accounts: SandboxModule = ({ app, store, switches, clock }) => {
  const byCustomer = store.map<Account>('accounts');
  const opened = [...byCustomer.values()];
  const numbers = new Set(opened.map((account) => account.accountNumber));
  const firstAskedAtMs = new Map<string, number>();

  function freeNumber(seed: string): string {
    const number = String(9_000_000_000 + numberFrom(seed, 1_000_000_000));
    return numbers.has(number) ? freeNumber(`${seed}+`) : number;
  }

  function isStillPreparing(customerId: string): boolean {
    const nowMs = clock.now().getTime();
    const askedAtMs = firstAskedAtMs.get(customerId) ?? nowMs;
    firstAskedAtMs.set(customerId, askedAtMs);
    return nowMs < askedAtMs + SLOW_OPENING_MS;
  }

  app.post('/bank/accounts', { schema: { body: AccountRequest } }, ({ body }) => {
    const position = switches.now().account;
    if (position === 'fail') throw outage();
    const known = byCustomer.get(body.customerId);
    if (known) return { account: known };
    if (position === 'slow' && isStillPreparing(body.customerId)) return { account: null };

    const account = {
      accountNumber: freeNumber(body.customerId),
      accountName: body.name,
      bankName: 'Sandbox Bank',
      phone: body.phone,
    };
    byCustomer.set(body.customerId, account);
    numbers.add(account.accountNumber);
    opened.push(account);
    return { account };
  });

  app.get('/control/accounts', () => listOf(opened.slice(-MAX_LISTED_ACCOUNTS).reverse()));
};
