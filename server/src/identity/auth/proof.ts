// A caller's session, rate and transaction PIN, checked inside the statement that does their work.
// It passes only the usual case. Whoever it gives no verdict goes through `authenticate` and
// `requireTransactionPin`, which know how to word each refusal.
import { after } from '@money-transfer/core/common/time';
import { IDLE_LOCK_MS } from '@money-transfer/core/people/idle';
import { BUSY } from '../../platform/db/contention';
import type { Deps } from '../../platform/platform';
import { addHitsSql, rateKey, windowEnd } from '../../platform/rate-limits';
import { noteActivity } from './activity';
import { counterOf } from './credentials';
import { countingPieces, resultOf, type Count } from './guesses';
import { hashPin, pinHashPrefix } from './hashing';
import { authenticate, USER_RATE, type Caller } from './session';
import { STANDING, type Standing } from './standing';
import { refuseUnlessRight, requireTransactionPin } from './transaction-pin';

const PIN_COUNTER = counterOf('transaction_pin');

export interface Proof {
  caller: Caller;
  pin: string;
}

export interface Verdict extends Count {
  deviceId: string;
  lastSeen: Date;
}

/** They give `proven`, the ids of the users who may go on, and `verdicts`. One proof for each user. */
export const PROOF_PIECES = `
  open_devices AS MATERIALIZED (
    -- A stored hash of another key or method cannot be compared here, so it is neither right nor wrong.
    SELECT * FROM json_to_recordset($proofs)
      AS proof ("userId" uuid, "sessionId" uuid, "unlockCount" int, "pinHash" text, "rateKey" text),
    LATERAL (
      SELECT devices.id AS device_id, last_seen, hash
      FROM devices JOIN users ON users.id = devices.user_id JOIN credentials USING (user_id)
      WHERE session_id = "sessionId" AND user_id = "userId" AND ${STANDING} = 'active'
        AND unlocked AND unlock_count = "unlockCount" AND last_seen > $idleSince
        AND kind = 'transaction_pin' AND starts_with(hash, $pinHashPrefix)
      LIMIT 1
    ) AS device
  ), hits AS (${addHitsSql('(SELECT "rateKey", $windowEndsAt::timestamptz FROM open_devices)')}
  ), asked AS (
    SELECT "userId"::text AS subject, hash AS checked_against, hash = "pinHash" AS is_right, device_id, last_seen
    FROM open_devices JOIN hits ON key = "rateKey" WHERE used <= ${USER_RATE.max}
  ), ${countingPieces(PIN_COUNTER)}, verdicts AS (
    SELECT subject::uuid AS user_id, device_id, last_seen, is_right, failures, is_locked_out, locked_until, has_row
    FROM judged WHERE failures IS NOT NULL
  ), proven AS (
    SELECT user_id FROM verdicts WHERE is_right AND NOT is_locked_out
  )`;

export function proofParameters(
  { keys }: Deps<'keys'>,
  now: Date,
  proofs: Proof[],
): Record<string, unknown> {
  const rows = proofs.map(({ caller: { userId, sessionId, unlockCount }, pin }) => ({
    userId,
    sessionId,
    unlockCount,
    pinHash: hashPin(keys, userId, 'transaction_pin', pin),
    rateKey: rateKey(USER_RATE, userId),
  }));
  return {
    now,
    proofs: JSON.stringify(rows),
    idleSince: after(now, -IDLE_LOCK_MS),
    pinHashPrefix: pinHashPrefix(keys),
    windowEndsAt: windowEnd(USER_RATE, now),
  };
}

/** Refuses unless the caller is signed in and gave their PIN, by the verdict or else by asking now. */
export async function requireProof(
  deps: Deps<'db' | 'keys' | 'clock'>,
  { caller, pin }: Proof,
  verdict?: Verdict,
): Promise<{ status: Standing }> {
  const guess = verdict && resultOf(PIN_COUNTER, verdict, deps.clock.now());
  if (!guess || guess === BUSY) {
    const session = await authenticate(deps, caller);
    await requireTransactionPin(deps, session, pin);
    return session;
  }
  await noteActivity(deps, verdict, caller.touchedAt);
  await refuseUnlessRight(deps, { userId: caller.userId, deviceId: verdict.deviceId }, guess);
  return { status: 'active' };
}
