import { randomUUID } from 'node:crypto';
import type {
  Challenge,
  SignUpRequest,
  Tokens,
  Verified,
} from '@money-transfer/core/people/api/auth';
import type { Page } from '@money-transfer/core/common/api';
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import type { Wallet } from '@money-transfer/core/money/api/wallet';
import { apiAt, type Api } from './api';
import { waitFor, type SandboxControls } from './sandbox';
import { sessionApi } from './session';

/** Someone who could sign up. `phone` is in its +234 form, on MTN. */
export interface Person extends SignUpRequest {
  signInPin: string;
  transactionPin: string;
}

export interface TestUser extends Person, Tokens {
  accountNumber: string;
  deviceToken: string;
  /** Signed in on the user's one device, which becomes the browser once the app is opened. */
  api: Api;
  balanceKobo(): Promise<number>;
  /** Newest first. */
  debits(): Promise<Transaction[]>;
  /** Adds the reference and PIN. The expected total is the amount, unless one is given. */
  pay(purchase: { type: string; [field: string]: unknown }): Promise<Transaction>;
}

export type UserOptions = Partial<Person> & { balanceKobo?: number };

let peopleCount = 0;

export function newPerson(fields: Partial<Person> = {}): Person {
  // A large step, so that no two numbers look like a slip of one digit.
  const line = 1_000_000 + ((++peopleCount * 1_234_577) % 9_000_000);
  return {
    phone: `+234813${line}`,
    firstName: 'Ada',
    lastName: 'Okafor',
    email: `ada.${line}@example.com`,
    password: 'jollof at half past six',
    signInPin: '2580',
    transactionPin: '7391',
    ...fields,
  };
}

export async function signUpOverApi(
  serverUrl: string,
  sandbox: SandboxControls,
  { balanceKobo, ...fields }: UserOptions = {},
): Promise<TestUser> {
  const person = newPerson(fields);
  const { signInPin, transactionPin, ...signUp } = person;
  const visitor = apiAt(serverUrl);
  const { challengeId } = await visitor.post<Challenge>('/auth/signup', signUp);
  const code = await sandbox.smsCode(person.phone);
  const verified = await visitor.post<Verified>('/auth/verify', { challengeId, code });
  const pins = { refreshToken: verified.refreshToken, signInPin, transactionPin };
  const tokens = await visitor.post<Tokens>('/auth/pins', pins);

  const api = sessionApi(serverUrl, person, tokens);
  const wallet = () => api.get<Wallet>('/wallet');
  const accountNumber = await waitFor(
    'an account number',
    async () => (await wallet()).virtualAccountNumber,
  );
  if (balanceKobo) await sandbox.credit(accountNumber, balanceKobo);

  return {
    ...person,
    ...tokens,
    deviceToken: verified.deviceToken,
    accountNumber,
    api,
    balanceKobo: async () => (await wallet()).balanceKobo,
    debits: async () =>
      (await api.get<Page<Transaction>>('/transactions')).items.filter(
        ({ direction }) => direction === 'out',
      ),
    pay: (purchase) =>
      api.post('/payments', {
        reference: randomUUID(),
        pin: transactionPin,
        expectedTotalKobo: purchase.amountKobo,
        ...purchase,
      }),
  };
}
