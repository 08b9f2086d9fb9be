import { AccountRequest } from '@money-transfer/core/partners/bank';
import { SECOND_MS } from '@money-transfer/core/common/time';
import { IDENTITY_KINDS } from '@money-transfer/core/people/identity';
import type { z } from 'zod';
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

/** The last has a code of the bank's own, which the protocol does not list. */
const REFUSED_ENDINGS: Record<string, string> = {
  '0000': 'not_found',
  '1111': 'name_mismatch',
  '2222': 'phone_mismatch',
  '3333': 'already_used',
  '9999': 'KYC-17',
};

export const accounts: SandboxModule = ({ app, store, switches, clock }) => {
  const byCustomer = store.map<Account>('accounts');
  const opened = [...byCustomer.values()];
  const numbers = new Set(opened.map((account) => account.accountNumber));
  const firstAskedAtMs = new Map<string, number>();
  const verdicts = new Map<string, { refusal?: string; dueAtMs: number }>();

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

  /** What stands in the account's way. Only the verdict on a number is kept. */
  function checkIdentity(
    { customerId, identity }: z.infer<typeof AccountRequest>,
    isSlow: boolean,
  ): object | undefined {
    const nowMs = clock.now().getTime();
    if (identity) {
      const refusal = REFUSED_ENDINGS[identity.number.slice(-4)];
      verdicts.set(customerId, { refusal, dueAtMs: nowMs + (isSlow ? SLOW_OPENING_MS : 0) });
    }
    const verdict = verdicts.get(customerId);
    if (!verdict) return { needs: IDENTITY_KINDS };
    if (nowMs < verdict.dueAtMs) return {};
    return verdict.refusal ? { needs: IDENTITY_KINDS, refusal: verdict.refusal } : undefined;
  }

  app.post('/bank/accounts', { schema: { body: AccountRequest } }, ({ body }) => {
    const position = switches.now().account;
    if (position === 'fail') throw outage();
    const known = byCustomer.get(body.customerId);
    if (known) return { account: known };
    const obstacle =
      position.endsWith('identity') && checkIdentity(body, position === 'slow_identity');
    if (obstacle) return { account: null, ...obstacle };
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
