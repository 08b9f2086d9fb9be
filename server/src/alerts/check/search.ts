// Finding a payment by its amount and sender, when no reference names it.
import type { CheckResult } from '@money-transfer/core/alerts/check/api';
import { RECENT_MS } from '@money-transfer/core/alerts/check/rules';
import { after, DAY_MS } from '@money-transfer/core/common/time';
import { sumKobo } from '@money-transfer/core/money/naira';
import { presentTransaction } from '../../money/ledger/present';
import type { Db } from '../../platform/db/database';
import { presentCredit } from '../credits/read';
import {
  selectByAmount,
  selectFound,
  selectLatest,
  type Candidate,
  type FoundRow,
} from './queries';
import { amountsFitting, type Claim } from './reading/claim';
import { mayBeOfDay, type WrittenDay } from './reading/dates';
import type { References } from './reading/references';
import { isFrom, type Sender } from './reading/sender';

const MOST_SHOWN = 10;

export interface Search {
  userId: string;
  now: Date;
  claim: Claim;
  sender: Sender;
  stated: References['stated'];
  days: WrittenDay[];
}

type Findings = Pick<CheckResult, 'verdict' | 'similar' | 'credits' | 'fromSender' | 'shortByKobo'>;

const idsOf = (candidates: Candidate[]): string[] =>
  candidates.slice(0, MOST_SHOWN).map(({ id }) => id);

const sentBy = (sender: Sender, candidates: Candidate[]): Candidate[] =>
  candidates.filter(({ senderName }) => isFrom(sender, senderName));

function thoseThatFit(
  { claim, sender, stated, days }: Search,
  candidates: Candidate[],
): Candidate[] {
  // A reference that is not ours is another payment's, unless the bank gave us none to compare.
  const possible = candidates.filter(
    ({ hasSessionId }) => !stated || (stated === 'session' && !hasSessionId),
  );
  const named = sentBy(sender, possible);
  if (named.length > 0 || sender.terms.length > 0 || !claim.kobo) return named;
  // A transfer may land a day late, but only its sender's name can show that it is the same one.
  return possible.filter(({ createdAt }) => mayBeOfDay(days, createdAt));
}

/** A customer may pay in parts. Two who share a name do not pay for each other. */
function shortfallOf(claimedKobo: number, parts: FoundRow[]): number | null {
  const own = parts.filter(({ counterparty }) => counterparty.name === parts[0]?.counterparty.name);
  const lackingKobo = claimedKobo - sumKobo(own.map(({ amountKobo }) => amountKobo));
  return own.length > 0 && lackingKobo > 0 ? lackingKobo : null;
}

export async function searchCredits(db: Db, search: Search): Promise<Findings> {
  const { userId, now, claim, sender } = search;
  const dayAgo = after(now, -DAY_MS);
  const amounts = amountsFitting(claim);
  const mayNameSender = sender.terms.length > 0 || sender.others.size > 1;
  const [candidates, lastHour] = await Promise.all([
    claim.kobo ? selectByAmount(db, userId, dayAgo, amounts) : selectLatest(db, userId, dayAgo),
    claim.kobo && mayNameSender ? selectLatest(db, userId, after(now, -RECENT_MS)) : [],
  ]);

  const fitting = thoseThatFit(search, candidates);
  const similarIds = idsOf(fitting.length > 0 || !claim.kobo ? fitting : candidates);
  const senderIds = idsOf(sentBy(sender, lastHour));
  const rows = await selectFound(db, [...new Set([...similarIds, ...senderIds])]);
  const similar = rows.filter(({ id }) => similarIds.includes(id));
  const fromSender = rows.filter(
    ({ amountKobo, handedOverAt }) => claim.kobo && !amounts.includes(amountKobo) && !handedOverAt,
  );
  return {
    verdict: fitting.length > 0 ? 'matches' : 'not_found',
    similar: similar.map(presentTransaction),
    credits: similar.map(presentCredit),
    fromSender: fromSender.map(presentCredit),
    shortByKobo: claim.kobo && shortfallOf(claim.kobo, fromSender),
  };
}
