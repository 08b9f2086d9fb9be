// What the check spends: one order or text, and only for a recipient that it was given.
import { randomUUID } from 'node:crypto';
import { DEFAULT_BUSINESS } from '@money-transfer/core/business/terms';
import { formatNairaShort, naira } from '@money-transfer/core/money/naira';
import { AccountReply, NameEnquiryReply } from '@money-transfer/core/partners/bank';
import type { PartnerName } from '@money-transfer/core/partners/common';
import { ClosureReply, SecretsReply } from '@money-transfer/core/partners/issuer';
import { SmsReply } from '@money-transfer/core/partners/messaging';
import {
  DELIVERED,
  type Customer,
  type Order,
  type Report,
} from '@money-transfer/core/partners/orders';
import { asTrialId } from '@money-transfer/core/partners/trials';
import { formatPhone } from '@money-transfer/core/people/phone';
import { guessNetwork, NETWORK_NAMES, type Network } from '@money-transfer/core/top-ups/networks';
import { wrongKey } from './access';
import { MOST_SENDS, tryOrder } from './orders';
import { answerTo, isKeyRefusal, isSuccess, type Probe } from './probe';
import type { RuleName } from './rules';

export interface Recipient {
  phone?: string;
  network?: Network;
  account?: { bankCode: string; accountNumber: string };
  holder?: { firstName: string; lastName: string };
  email?: string;
  /** For a vendor whose least amount is above ours. */
  amountKobo?: number;
}

interface Run {
  probe: Probe;
  patienceMs: number;
  say(text: string): void;
}

export type Trial =
  | { plan: string; run(run: Run): Promise<unknown> }
  /** The options that it lacks, and the rules that go untried without them. */
  | { needs: string; rules: RuleName[] };

const { limits } = DEFAULT_BUSINESS;
const LEAST_KOBO = {
  airtime: limits.airtime.minKobo,
  transfer: limits.transfer.minKobo,
  card: naira(1),
};
const ORDER_RULES: RuleName[] = [
  'concurrentId',
  'repeatedId',
  'knownId',
  'amounts',
  'codes',
  'finality',
  'statementOrders',
];
const AFTERMATH = `A bridge that mishandles ids may do it up to ${MOST_SENDS} times. Reconciliation will flag it once, as a trial.`;

const newId = (): string => asTrialId(randomUUID());

/** A node names the sender of a transfer and the holder of a card, and a vendor may insist on them. */
const customerOf = ({
  holder,
  phone,
  email = 'bridge-check@example.com',
}: Recipient): Customer | undefined =>
  holder && phone
    ? { customerId: newId(), ...holder, phone, email, accountNumber: null }
    : undefined;

async function place({ probe, patienceMs, say }: Run, order: Order): Promise<Report | undefined> {
  const report = await tryOrder(probe, order, patienceMs);
  say(
    `Order ${order.id} is ${report ? `"${report.code}"` : 'unanswered'}. See that your vendor made no more than one.`,
  );
  return report;
}

function airtime({ phone, network: named, amountKobo = LEAST_KOBO.airtime }: Recipient): Trial {
  if (!phone) return { needs: '--phone', rules: ORDER_RULES };
  const network = named ?? guessNetwork(phone);
  if (!network) throw new Error("That number's network is not known. Name it with --network.");
  return {
    plan: `buy ${formatNairaShort(amountKobo)} of ${NETWORK_NAMES[network]} airtime for ${formatPhone(phone)}. ${AFTERMATH}`,
    run: (run) => place(run, { type: 'airtime', id: newId(), amountKobo, phone, network }),
  };
}

function transfer(recipient: Recipient): Trial {
  const { account, amountKobo = LEAST_KOBO.transfer } = recipient;
  if (!account) return { needs: '--account', rules: ORDER_RULES };
  return {
    plan: `send ${formatNairaShort(amountKobo)} to account ${account.accountNumber} at bank ${account.bankCode}. ${AFTERMATH}`,
    async run(run) {
      const { ask, read, judge } = run.probe;
      const found = read(await ask('/name-enquiries', account), NameEnquiryReply);
      const isNamed = found?.code === 'found' && Boolean(found.accountName);
      if (
        !judge(
          'lookups',
          isNamed,
          'It named nobody for the account that you gave, so nothing was sent.',
        )
      )
        return;
      const details = {
        lookupRef: found?.lookupRef ?? '',
        narration: 'Bridge check',
        sender: customerOf(recipient),
      };
      await place(run, { type: 'transfer', id: newId(), amountKobo, ...account, ...details });
    },
  };
}

function accountNumber(recipient: Recipient): Trial {
  const holder = customerOf(recipient);
  if (!holder) return { needs: '--holder and --phone', rules: ['sameAccount'] };
  const name = `${holder.firstName} ${holder.lastName}`;
  return {
    plan: `open an account number for ${name}, which belongs to no wallet. Send no money to it.`,
    async run({ probe: { ask, read, judge, skip } }) {
      const request = { ...holder, name, accountNumber: undefined };
      const first = read(await ask('/accounts', request), AccountReply)?.account;
      if (!first)
        return skip('sameAccount', 'It gave no account yet, or wants a BVN or NIN first.');
      const second = read(await ask('/accounts', request), AccountReply)?.account;
      judge(
        'sameAccount',
        second?.accountNumber === first.accountNumber,
        'Asked twice for one customer, it did not give the same number.',
      );
    },
  };
}

function card(recipient: Recipient): Trial {
  const { amountKobo = LEAST_KOBO.card } = recipient;
  const holder = customerOf(recipient);
  if (!holder) return { needs: '--holder and --phone', rules: [...ORDER_RULES, 'cards'] };
  return {
    plan: `make a card for ${holder.firstName} ${holder.lastName} with ${formatNairaShort(amountKobo)} on it, at the issuer's fee, and close it. ${AFTERMATH}`,
    async run(run) {
      const { ask, read, judge, skip } = run.probe;
      const id = newId();
      const report = await place(run, { type: 'card_create', id, amountKobo, cardId: id, holder });
      if (report?.code !== DELIVERED) return skip('cards', 'No card was made.');
      judge('cards', Boolean(report.delivery?.card), 'It said "delivered" and named no card.');
      const calls = [
        ['secrets', undefined, SecretsReply],
        ['close', {}, ClosureReply],
        ['close', {}, ClosureReply],
      ] as const;
      for (const [action, body, schema] of calls) {
        const reply = await ask(`/cards/${id}/${action}`, body);
        if (judge('cards', isSuccess(reply), `${answerTo(reply)} for the card that it made.`))
          read<unknown>(reply, schema);
      }
    },
  };
}

function text({ phone }: Recipient): Trial {
  if (!phone) return { needs: '--phone', rules: ['repeatedText'] };
  return {
    plan: `send one SMS to ${formatPhone(phone)}. A bridge that mishandles ids may send up to 4.`,
    async run({ probe: { ask, read, judge }, say }) {
      const id = newId();
      const sms = {
        id,
        phone,
        text: `Bridge check ${id.slice(-6)}. You should get this once.`,
        route: 'transactional',
      };
      const together = await Promise.all([ask('/messages', sms), ask('/messages', sms)]);
      if (!read(together.find(isSuccess) ?? together[0], SmsReply)) return;
      for (const reply of [...together, await ask('/messages', sms)]) {
        judge(
          'repeatedText',
          isSuccess(reply) || reply.status === 409,
          `${answerTo(reply)} to an id that it had taken.`,
        );
      }
      const stranger = await ask('/messages', sms, wrongKey());
      judge(
        'key',
        isKeyRefusal(stranger),
        `${answerTo(stranger)} to a good message with a wrong key.`,
      );
      say(`Only the phone can tell whether it came once. Look for "Bridge check ${id.slice(-6)}".`);
    },
  };
}

export const TRIALS: Record<PartnerName, ((recipient: Recipient) => Trial)[]> = {
  bank: [transfer, accountNumber],
  biller: [airtime],
  issuer: [card],
  sms: [text],
  push: [],
};
