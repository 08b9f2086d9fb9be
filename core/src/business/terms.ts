// What an operator may set, and what follows from it for a payment.
import type { AmountRule } from '../money/limits';
import { formatNairaShort, naira } from '../money/naira';
import type { PartnerName } from '../partners/common';
import type { Business } from './api';
import { PRODUCT_LINES, type ProductLine } from './products';

const PAYMENT_MAX_KOBO = naira(1_000_000);

export const DEFAULT_BUSINESS: Business = {
  name: 'Money Transfer',
  support: { phone: null, email: null },
  onSale: [...PRODUCT_LINES],
  fees: {
    transfer: [
      { upToKobo: naira(5_000), feeKobo: naira(10) },
      { upToKobo: naira(50_000), feeKobo: naira(25) },
      { upToKobo: null, feeKobo: naira(50) },
    ],
    cardCreationKobo: naira(1_000),
    stampDuty: null,
  },
  limits: {
    dailyMaxKobo: naira(2_000_000),
    payment: { minKobo: 1, maxKobo: PAYMENT_MAX_KOBO },
    transfer: { minKobo: naira(100), maxKobo: PAYMENT_MAX_KOBO },
    airtime: { minKobo: naira(50), maxKobo: naira(50_000) },
    electricity: { minKobo: naira(1_000), maxKobo: PAYMENT_MAX_KOBO },
    cardFunding: { minKobo: 1, maxKobo: PAYMENT_MAX_KOBO },
    swap: { minKobo: naira(1_000), maxKobo: naira(20_000) },
  },
};

const AMOUNTS = {
  payment: { subject: 'A payment' },
  transfer: { subject: 'A transfer' },
  airtime: { subject: 'Airtime', wholeNaira: true },
  electricity: { subject: 'Electricity' },
  cardFunding: { subject: 'Card funding' },
  swap: { subject: 'A swap', wholeNaira: true },
};
export type AmountName = keyof typeof AMOUNTS;

export const amountRule = ({ limits }: Business, name: AmountName): AmountRule => ({
  ...AMOUNTS[name],
  ...limits[name],
});

export interface Charges {
  /** All that is paid beside the amount, any stamp duty included. */
  feeKobo: number;
  stampDutyKobo?: number;
}

export function transferCharges({ fees }: Business, amountKobo: number): Charges {
  const band = fees.transfer.find(({ upToKobo }) => amountKobo <= (upToKobo ?? Infinity));
  const duty = fees.stampDuty;
  const stampDutyKobo = duty && amountKobo >= duty.fromKobo ? duty.amountKobo : undefined;
  return { feeKobo: (band?.feeKobo ?? 0) + (stampDutyKobo ?? 0), stampDutyKobo };
}

/** Ends a sentence such as "We send it to your bank, …". */
export function closingCost({ feeKobo, stampDutyKobo }: Charges): string {
  if (feeKobo === 0) return 'free';
  return `less ${formatNairaShort(feeKobo)} in ${feeKobo === stampDutyKobo ? 'stamp duty' : 'charges'}`;
}

/** The fee and any stamp duty, each under its own name. */
export const chargeLines = ({ feeKobo, stampDutyKobo = 0 }: Charges): [string, number][] => [
  ['Fee', feeKobo - stampDutyKobo],
  ...(stampDutyKobo > 0 ? [['Stamp duty', stampDutyKobo] as [string, number]] : []),
];

/** The bank funds wallets and SMS carry codes, whatever is sold. */
export function needsPartner({ onSale }: Business, partner: PartnerName): boolean {
  if (partner === 'issuer') return onSale.includes('cards');
  if (partner === 'biller') return onSale.some((line) => line !== 'cards' && line !== 'transfer');
  return partner !== 'push';
}

export const isOnSale = ({ onSale }: Business, line: ProductLine): boolean => onSale.includes(line);
