import type { Problem } from '@money-transfer/core/common/api';
import { countOf } from '@money-transfer/core/common/words';

type Extras = Omit<Problem, 'code' | 'message'>;

/** A request that we turn down on purpose, with a message fit to show a user. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(
    readonly status: 400 | 401 | 403 | 404 | 409 | 413 | 422 | 423 | 429 | 503,
    code: string,
    message: string,
    extras: Extras = {},
  ) {
    super(message);
    this.problem = { code, message, ...extras };
  }
}

export const refused = (code: string, message: string, extras?: Extras): Refusal =>
  new Refusal(422, code, message, extras);

export const malformed = (message: string, field?: string): Refusal =>
  new Refusal(400, 'malformed', message, { field });

/** Also for another user's record, whose existence is none of this user's business. */
export const notFound = (thing: string): Refusal =>
  new Refusal(404, 'not_found', `We could not find that ${thing}. Go back and choose again.`);

export const referenceReused = (thing: string): Refusal =>
  new Refusal(
    409,
    'reference_reused',
    `That reference belongs to a different ${thing}. Start again, with a new one.`,
  );

export const partnerUnavailable = (message: string): Refusal =>
  new Refusal(503, 'partner_unavailable', message);

export const busy = (): Refusal =>
  new Refusal(503, 'unavailable', 'We are busy right now. Try again in a moment.', {
    retryAfterSeconds: 2,
  });

export function tooFast(waitMs: number, opening = 'Too many tries.'): Refusal {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  const wait =
    seconds > 90 ? countOf(Math.ceil(seconds / 60), 'minute') : countOf(seconds, 'second');
  return new Refusal(429, 'too_fast', `${opening} Try again in ${wait}.`, {
    retryAfterSeconds: seconds,
  });
}
