// A good input for each call. Bad ones differ from it in one place, so they get as far as they can.
import { randomUUID } from 'node:crypto';
import { DEFAULT_BUSINESS, transferCharges } from '@money-transfer/core/business/terms';
import { BundleTerms } from '@money-transfer/core/money/api/payments';
import { ok } from '../client';
import { secretOf } from '../stall';
import { PASSWORD, SIGN_IN_PIN, TRANSACTION_PIN } from '../users';
import { optionsOf } from './calls';
import { AMOUNT_KOBO } from './owner';

const FEES_KOBO = {
  transfer: transferCharges(DEFAULT_BUSINESS, AMOUNT_KOBO).feeKobo,
  card_create: DEFAULT_BUSINESS.fees.cardCreationKobo,
};

/** The fields that name one of a user's own records. */
export const OWNED = {
  id: (owner, { url }) => owner.idOf(/([\w-]+)\/:id/.exec(url)?.[1] ?? 'transactions'),
  transactionId: (owner, { url }) =>
    url === '/subscriptions' ? owner.cardPurchaseId() : owner.idOf('transactions'),
  cardId: (owner) => owner.idOf('cards'),
  swapId: (owner) => owner.idOf('swaps'),
  alertIds: async (owner) => [await owner.idOf('alerts')],
  lookupId: (owner, { type = 'transfer' }) => owner.lookupId(type),
};

/** A product is everyone's. */
export const isShared = ({ url }, name) => name === 'productId' || url.includes('/favourites/');

const BY_NAME = {
  ...OWNED,
  productId: async (owner, { type = 'data' }) => (await owner.product(type)).id,
  expectedTotalKobo: async (owner, { type }) =>
    ['data', 'cable', 'giftcard'].includes(type)
      ? (await owner.product(type)).priceKobo
      : AMOUNT_KOBO + (FEES_KOBO[type] ?? 0),
  expectedBundle: async (owner) => BundleTerms.parse(await owner.product('data')),
  expectedPayoutKobo: (owner) => owner.swapPayoutKobo(),
  shopToken: async (owner) => (await ok(owner.api.post('/shop'))).shopToken,
  linkSecret: async (owner) => secretOf(await owner.assistantLink()),
  creditId: (owner) => owner.idOf('credits'),
  refreshToken: (owner) => owner.refreshToken,
  deviceToken: (owner) => owner.deviceToken,
  phone: (owner) => owner.phone,
  senderPhone: (owner) => owner.phone,
  q: (owner) => owner.phone,
  email: (owner) => owner.email,
  accountNumber: (owner) => owner.accountNumber,
  pin: (_owner, { url }) => (url.startsWith('/auth') ? SIGN_IN_PIN : TRANSACTION_PIN),
  provider: (_owner, { url }) => (url.includes('meter') ? 'ikeja' : 'gotv'),
  code: (_owner, { url }) => (/^\/(auth|account)/.test(url) ? '123456' : 'delivered'),
  cursor: (_owner, { url }) => (url === '/alerts' ? '9' : `1900000000000_${randomUUID()}`),
  sessionId: () => randomUUID(),
  partnerRef: () => randomUUID(),
  authorisationId: () => randomUUID(),
  challengeId: () => randomUUID(),
  receiptId: () => randomUUID(),
};

const CONSTANTS = {
  password: PASSWORD,
  currentPassword: PASSWORD,
  newPassword: 'another good password',
  signInPin: SIGN_IN_PIN,
  transactionPin: TRANSACTION_PIN,
  currentPin: SIGN_IN_PIN,
  newPin: '8246',
  bankCode: '000013',
  smartcardNumber: '7012345678',
  meterNumber: '04123456789',
  number: '22212345678',
  // These tighten nothing, or the calls that follow them would be refused.
  ownDailyMaxKobo: DEFAULT_BUSINESS.limits.dailyMaxKobo,
  transfersOff: false,
  seenCount: '1',
  expectedFeeKobo: 0,
  closesAccount: false,
  limit: 10,
};

const BY_FORMAT = {
  uuid: () => randomUUID(),
  date: () => '2027-03-10',
  'date-time': () => '2027-03-10T08:00:00Z',
};

async function exampleOf(anyOf, name, owner, call) {
  const schema = optionsOf(anyOf)[0];
  if ('const' in schema) return schema.const;
  if (name === 'id' && isShared(call, name)) return BY_NAME.productId(owner, call);
  if (name === 'id' && ['card_clearing', 'sms_report'].includes(call.type)) return randomUUID();
  if (name in BY_NAME) return BY_NAME[name](owner, call);
  if (name in CONSTANTS) return CONSTANTS[name];
  if (schema.enum) return schema.enum[0];
  if (schema.format in BY_FORMAT) return BY_FORMAT[schema.format]();
  if (name.endsWith('Kobo')) return AMOUNT_KOBO;
  if (schema.type === 'array') return [await exampleOf(schema.items, '', owner, call)];
  if (schema.type !== 'object') return { string: 'Plain', boolean: true }[schema.type] ?? 1;

  const example = {};
  for (const [field, child] of Object.entries(schema.properties ?? {})) {
    example[field] = await exampleOf(child, field, owner, call);
  }
  return example;
}

/** The call's params, query, headers and body, with every optional field filled in. */
export async function goodInput(call, owner) {
  const input = await exampleOf(call.schema, '', owner, call);
  for (const [part, check] of Object.entries(call.checks)) {
    const { error } = check.safeParse(input[part]);
    if (error) throw new Error(`Teach examples.ts about ${call.name}: ${error.message}`);
  }
  return input;
}
