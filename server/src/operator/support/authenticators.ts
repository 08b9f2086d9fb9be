// An agent's second factor: the codes of an authenticator app (TOTP, RFC 6238).
import { MINUTE_MS } from '@money-transfer/core/common/time';
import { Secret, TOTP } from 'otpauth';
import { guessCounter, type GuessResult } from '../../identity/auth/guesses';
import type { Db, Tx } from '../../platform/db/database';
import type { Keyring } from '../../platform/keyring';
import type { Deps } from '../../platform/platform';
import type { AgentRow } from './tables';

/** In steps of 30 s, either way: for a slow typist, and a phone whose clock is a little off. */
const DRIFT_STEPS = 1;

type Enrolment = Pick<AgentRow, 'id' | 'sealedTotpSecret'>;

export const NOT_ENROLLED = {
  sealedTotpSecret: null,
  totpStep: null,
  codeFailures: 0,
  lockedUntil: null,
};

/** In base32, as authenticator apps take it. */
export const newTotpSecret = (): string => new Secret().base32;

export const codeAt = (secret: string, moment: Date): string =>
  new TOTP({ secret }).generate({ timestamp: moment.getTime() });

/** What a QR code must hold for an app to add the account. */
export const enrolmentLink = (secret: string, issuer: string, email: string): string =>
  new TOTP({ secret, issuer: issuer.replaceAll(':', ''), label: email }).toString();

const purposeOf = (agentId: string): string => `totp:${agentId}`;

export const sealTotpSecret = (keys: Keyring, agentId: string, secret: string): string =>
  keys.seal(purposeOf(agentId), secret);

function openTotpSecret(keys: Keyring, { id, sealedTotpSecret }: Enrolment): string | undefined {
  if (!sealedTotpSecret) return undefined;
  const secret = keys.open<string>(purposeOf(id), sealedTotpSecret);
  if (!secret) throw new Error(`No secret key opens the authenticator of agent ${id}.`);
  return secret;
}

// Apart from the count of passwords, which whoever knows the password could clear.
const countGuess = guessCounter({
  table: 'agents',
  column: 'code_failures',
  where: 'id = subject::uuid',
  attempts: 5,
  lockMs: 15 * MINUTE_MS,
});

export type CodeResult = GuessResult & { wasUsed: boolean };

/**
 * Counts a guess, and uses up a right code with all before it. An agent who has no authenticator
 * gets the one with the `offered` secret. Lock their row first, and commit before refusing.
 */
export async function tryCode(
  { keys, clock }: Deps<'keys' | 'clock'>,
  tx: Tx,
  agent: AgentRow,
  { code, offered }: { code: string; offered: string },
): Promise<CodeResult | undefined> {
  const secret = openTotpSecret(keys, agent) ?? offered;
  const timestamp = clock.now().getTime();
  const drift = new TOTP({ secret }).validate({ token: code, timestamp, window: DRIFT_STEPS });
  const totpStep = drift === null ? null : TOTP.counter({ timestamp }) + drift;
  const wasUsed = totpStep !== null && totpStep <= (agent.totpStep ?? 0);

  const guess = { subject: agent.id, isRight: totpStep !== null && !wasUsed };
  const result = await countGuess({ db: tx, clock }, guess);
  if (result?.outcome === 'right') {
    await tx
      .updateTable('agents')
      .set({ totpStep, sealedTotpSecret: sealTotpSecret(keys, agent.id, secret) })
      .where('id', '=', agent.id)
      .execute();
  }
  return result && { ...result, wasUsed };
}

/** Moves every authenticator's secret to the current key, and gives how many it moved. */
export async function resealAuthenticators(db: Db, keys: Keyring): Promise<number> {
  const agents = await db
    .selectFrom('agents')
    .select(['id', 'sealedTotpSecret'])
    .where('sealedTotpSecret', 'not like', `${keys.currentId}.%`)
    .execute();
  for (const agent of agents) {
    await db
      .updateTable('agents')
      .set({ sealedTotpSecret: keys.seal(purposeOf(agent.id), openTotpSecret(keys, agent)) })
      // A reset since it was read must stand.
      .where('sealedTotpSecret', '=', agent.sealedTotpSecret)
      .execute();
  }
  return agents.length;
}
