// The calls that we make to each partner, beside those for orders and statements. The OpenAPI
// document, the bridge kit's routes and types, and `bridge check` are all made from this table.
import type { z } from 'zod';
import { Done } from '../common/api';
import { BalanceReply } from './balance';
import * as bank from './bank';
import { CustomerEnquiry, CustomerEnquiryReply } from './bills';
import { Catalogue } from './catalogue';
import type { PartnerName } from './common';
import * as issuer from './issuer';
import * as messaging from './messaging';
import { ExpectedSwap, SwapReport, SwapTermsList } from './swaps';

export interface Call {
  /** Beneath the partner's address. `{id}` is always a UUID of ours. */
  path: string;
  summary: string;
  description?: string;
  /** Sent as a POST. Without it, the call is a GET. */
  body?: z.ZodType;
  reply: z.ZodType;
  /** What the statuses that we act on mean, beside 200. */
  statuses?: Record<number, string>;
}

const balance = {
  path: '/balance',
  summary: 'Tell what is left of our float. Optional',
  description: 'We ask every five minutes, and warn the operator before it runs out.',
  reply: BalanceReply,
  statuses: { 404: 'No balance is told here. We learn of an empty float from a failed order.' },
};

export const CALLS = {
  bank: {
    balance,
    banks: { path: '/banks', summary: 'List the banks', reply: bank.BankList },
    openAccount: {
      path: '/accounts',
      summary: 'Give a customer an account number, the same one each time',
      body: bank.AccountRequest,
      reply: bank.AccountReply,
    },
    nameEnquiry: {
      path: '/name-enquiries',
      summary: "Name an account's holder",
      body: bank.NameEnquiry,
      reply: bank.NameEnquiryReply,
    },
  },
  biller: {
    balance,
    catalogue: {
      path: '/catalogue',
      summary: 'List everything on sale. What is missing is withdrawn',
      reply: Catalogue,
    },
    customerEnquiry: {
      path: '/customer-enquiries',
      summary: "Name a smartcard's or meter's customer",
      body: CustomerEnquiry,
      reply: CustomerEnquiryReply,
    },
    swapTerms: {
      path: '/swap-terms',
      summary: 'List the networks whose airtime is bought now',
      reply: SwapTermsList,
    },
    expectSwap: { path: '/swaps', summary: 'Expect airtime', body: ExpectedSwap, reply: Done },
    swapReport: {
      path: '/swaps/{id}',
      summary: 'Tell all that arrived for a swap',
      reply: SwapReport,
    },
  },
  issuer: {
    balance,
    cardSecrets: {
      path: '/cards/{id}/secrets',
      summary: "Give a card's details, which we pass on and never keep",
      reply: issuer.SecretsReply,
    },
    closeCard: {
      path: '/cards/{id}/close',
      summary: 'Close a card. Safe to repeat, and a `card_closure` notice follows',
      body: Done,
      reply: issuer.ClosureReply,
    },
    answerChallenge: {
      path: '/challenge-answers',
      summary:
        "The holder's answer to a `card_challenge` notice. Only a bridge that sends one needs it",
      body: issuer.ChallengeAnswer,
      reply: issuer.ChallengeReply,
    },
    dispute: {
      path: '/disputes',
      summary: 'Take a dispute, once for each capture, and say how it stands. Optional',
      description: 'We repeat it daily until the dispute is decided.',
      body: issuer.DisputeRequest,
      reply: issuer.DisputeNotice,
      statuses: { 404: 'Disputes are not taken here. We flag it for a person to raise.' },
    },
  },
  sms: {
    sendSms: {
      path: '/messages',
      summary: 'Send a text, once for each id',
      body: messaging.SmsRequest,
      reply: messaging.SmsReply,
      statuses: { 409: 'That id was sent before. We count it as sent.' },
    },
  },
  push: {
    sendPush: {
      path: '/messages',
      summary: 'Send a notification',
      body: messaging.PushRequest,
      reply: messaging.PushReply,
    },
  },
} as const satisfies Record<PartnerName, Record<string, Call>>;

export const callsTo = (partner: PartnerName): Record<string, Call> => CALLS[partner];
