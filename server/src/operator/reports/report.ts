import { Day } from '@money-transfer/core/common/api';
import { accept, reject, type Reading } from '@money-transfer/core/common/reading';
import { startOfWatDay, watDay } from '@money-transfer/core/common/time';
import { ORDER_PARTNERS, type OrderPartner } from '@money-transfer/core/partners/common';
import type { Db, Tx } from '../../platform/db/database';
import {
  countSms,
  tallyHours,
  tallyProducts,
  type HourTally,
  type ProductTally,
  type SmsSent,
} from './activity';
import { readAccounts } from './day-totals';
import { isLow, readFloats } from './floats';

export interface Position {
  partner: OrderPartner;
  /** What it has taken in for us, less what it has paid out or delivered for us, since the start. */
  positionKobo: number;
  changeKobo: number;
  /** The day's last word from its bridge. Null if it told none. */
  float: { balanceKobo: number; neededKobo: number; isLow: boolean; readAt: string } | null;
}

/** Balances are as at the end of the day, or as at now while it lasts. */
export interface DayReport {
  day: string;
  products: ProductTally[];
  hours: HourTally[];
  /** Charged that day, less those refunded and losses written off that day. */
  feesKobo: number;
  feesToDateKobo: number;
  /** Collected for the government, and so no part of the fees. */
  stampDutyKobo: number;
  stampDutyToDateKobo: number;
  smsSent: SmsSent;
  /** In wallets, and on cards with their holds. */
  owedToCustomersKobo: number;
  inWalletsKobo: number;
  onCardsKobo: number;
  owedByCustomersKobo: number;
  inSuspenseKobo: number;
  partners: Position[];
}

export function readPastDay(typed: string, now: Date): Reading<string> {
  if (!Day.safeParse(typed).success || typed < '2000') {
    return reject('Write the day like 2027-01-31.');
  }
  return typed > watDay(now) ? reject('That day has not begun.') : accept(typed);
}

/** Zero has no sign here, as `-0` would in a comparison. */
const negated = (amountKobo: number): number => 0 - amountKobo;

async function compile(db: Tx, day: string): Promise<DayReport> {
  const start = startOfWatDay(day);
  const account = await readAccounts(db, day);
  const floats = await readFloats(db, day);
  const inWalletsKobo = account('wallet').balanceKobo;
  const onCardsKobo = account('card').balanceKobo + account('card_hold').balanceKobo;

  function positionWith(partner: OrderPartner): Position {
    const float = floats.find((row) => row.partner === partner);
    return {
      partner,
      positionKobo: negated(account(partner).balanceKobo),
      changeKobo: negated(account(partner).changeKobo),
      float: float
        ? {
            balanceKobo: float.balanceKobo,
            neededKobo: float.neededKobo,
            isLow: isLow(float),
            readAt: float.readAt.toISOString(),
          }
        : null,
    };
  }

  return {
    day,
    products: await tallyProducts(db, start),
    hours: await tallyHours(db, start),
    feesKobo: account('fees').changeKobo,
    feesToDateKobo: account('fees').balanceKobo,
    stampDutyKobo: account('stamp_duty').changeKobo,
    stampDutyToDateKobo: account('stamp_duty').balanceKobo,
    smsSent: await countSms(db, start),
    owedToCustomersKobo: inWalletsKobo + onCardsKobo,
    inWalletsKobo,
    onCardsKobo,
    owedByCustomersKobo: negated(account('debt').balanceKobo),
    inSuspenseKobo: account('suspense').balanceKobo,
    partners: ORDER_PARTNERS.map(positionWith),
  };
}

/** A West Africa Time day's figures, from one snapshot, so that they agree beside live payments. */
export const reportOn = (db: Db, day: string): Promise<DayReport> =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute((tx) => compile(tx, day));
