// The issuer's 3-D Secure server. Silence never approves: a challenge that waits too long expires.
import { randomInt, randomUUID } from 'node:crypto';
import { Code } from '@money-transfer/core/common/api';
import { after, MINUTE_MS } from '@money-transfer/core/common/time';
import {
  ChallengeAnswer,
  type ChallengeNotice,
  type ChallengeReply,
} from '@money-transfer/core/partners/issuer';
import { z } from 'zod';
import { outage, Refusal } from '../http';
import type { SandboxContext } from '../module';

const WAIT_MS = 10 * MINUTE_MS;
const CODE_TRIES = 3;

export type ChallengeStatus = ChallengeReply['status'] | 'waiting';
type Question = Omit<ChallengeNotice, 'type' | 'challengeId' | 'expiresAt' | 'code'>;

interface Challenge {
  notice: ChallengeNotice;
  status: ChallengeStatus;
  wrongCodes: number;
}

export interface Challenges {
  /** Gives its id once the server has heard of it. */
  start(question: Question, withCode: boolean): Promise<string>;
  statusOf(challengeId: string): ChallengeStatus;
}

export function serveChallenges(context: SandboxContext): Challenges {
  const { app, clock, notices, store, switches } = context;
  const challenges = store.map<Challenge>('card-challenges');

  function find(id: string): Challenge {
    const found = challenges.get(id);
    if (!found) throw new Refusal(404, 'not_found', 'There is no such challenge.');
    const isLate = found.status === 'waiting' && clock.now() >= new Date(found.notice.expiresAt);
    return isLate ? { ...found, status: 'expired' } : found;
  }

  function end(id: string, answer: 'approved' | 'denied'): ChallengeReply {
    const challenge = find(id);
    const status = challenge.status === 'waiting' ? answer : challenge.status;
    challenges.set(id, { ...challenge, status });
    return { status };
  }

  app.post('/issuer/challenge-answers', { schema: { body: ChallengeAnswer } }, ({ body }) => {
    if (switches.now().payment === 'down') throw outage();
    if (!challenges.has(body.challengeId)) return { status: 'expired' };
    return end(body.challengeId, body.approved ? 'approved' : 'denied');
  });

  const params = z.object({ id: Code });
  const path = '/control/card/challenges/:id';
  app.get(path, { schema: { params } }, (request) => ({ status: find(request.params.id).status }));

  const body = z.object({ code: z.string().max(30) });
  app.post(path, { schema: { params, body } }, ({ params: { id }, body: { code } }) => {
    const challenge = find(id);
    if (code.replace(/\s/g, '') === challenge.notice.code) return end(id, 'approved');
    const wrongCodes = challenge.wrongCodes + 1;
    if (wrongCodes >= CODE_TRIES || challenge.status !== 'waiting') return end(id, 'denied');
    challenges.set(id, { ...challenge, wrongCodes });
    throw new Refusal(422, 'wrong_code', 'That is not the code that the app shows.');
  });

  return {
    statusOf: (id) => find(id).status,
    async start(question, withCode) {
      const notice: ChallengeNotice = {
        ...question,
        type: 'card_challenge',
        challengeId: `3DS-${randomUUID()}`,
        expiresAt: after(clock.now(), WAIT_MS).toISOString(),
        code: withCode ? String(randomInt(1_000_000)).padStart(6, '0') : undefined,
      };
      challenges.set(notice.challengeId, { notice, status: 'waiting', wrongCodes: 0 });
      await notices.deliver('issuer', notice);
      return notice.challengeId;
    },
  };
}
