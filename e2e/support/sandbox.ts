import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from '@money-transfer/core/common/api';
import type { Credit } from '@money-transfer/sandbox/bank/credits';
import type { Message } from '@money-transfer/sandbox/messages/inbox';
import type { Decision, ListedOrder } from '@money-transfer/sandbox/orders/controls';
import type { SwitchChange } from '@money-transfer/sandbox/switches';
import { apiAt, type Api } from './api';

/** `get` and `post` reach the controls that have no method of their own. */
export interface SandboxControls extends Api {
  url: string;
  setSwitches(change: SwitchChange): Promise<void>;
  /** Resolves once the server has acknowledged the credit. */
  credit(accountNumber: string, amountKobo: number, more?: Partial<Credit>): Promise<void>;
  decide(transactionId: string, outcome: Decision['outcome']): Promise<void>;
  orders(transactionId: string): Promise<ListedOrder[]>;
  undecidedOrders(): Promise<ListedOrder[]>;
  /** Newest first. */
  messages(phone: string): Promise<Message[]>;
  /** Waits for a code that this method has not given out before. */
  smsCode(phone: string): Promise<string>;
}

const PATIENCE_MS = 30_000;
const SMS_CODE = /(?<![\w,.])\d{6}(?!\w)/;
const readMessageIds = new Set<string>();

export async function waitFor<Value>(what: string, find: () => Promise<Value | undefined | null>) {
  for (const deadlineMs = Date.now() + PATIENCE_MS; Date.now() < deadlineMs; await sleep(25)) {
    const value = await find();
    if (value) return value;
  }
  throw new Error(`Gave up waiting for ${what}.`);
}

export function sandboxAt(url: string): SandboxControls {
  const api = apiAt(url);
  const list = async <Item>(path: string) => (await api.get<Page<Item>>(path)).items;
  const messages = (phone: string) =>
    list<Message>(`/control/messages?${new URLSearchParams({ phone })}`);

  async function unreadCode(phone: string) {
    const newest = (await messages(phone)).find(
      ({ channel, text }) => channel === 'sms' && /code/i.test(text) && SMS_CODE.test(text),
    );
    if (!newest || readMessageIds.has(newest.id)) return undefined;
    readMessageIds.add(newest.id);
    return SMS_CODE.exec(newest.text)?.[0];
  }

  return {
    ...api,
    url,
    messages,
    setSwitches: (change) => api.post('/control/switches', change),
    credit: (accountNumber, amountKobo, more) =>
      api.post('/control/credit', { accountNumber, amountKobo, sessionId: randomUUID(), ...more }),
    decide: (transactionId, outcome) => api.post('/control/notice', { transactionId, outcome }),
    orders: (transactionId) => list(`/control/orders?transactionId=${transactionId}`),
    undecidedOrders: () => list('/control/orders/undecided'),
    smsCode: (phone) => waitFor(`an SMS code to ${phone}`, () => unreadCode(phone)),
  };
}
