import { MINUTE_MS } from '@money-transfer/core/common/time';
import type { Logger } from 'pino';
import { outage, Refusal } from './http';
import { NotTaken, type Context } from './vendor';

const DEADLINE_MS = MINUTE_MS;

/** These carry a BVN, a NIN or a card's number, and an error may quote any part of it. */
const SECRET_CALLS = ['openAccount', 'cardSecrets'];

/** The vendor did nothing, so the id may be used again. */
export class TurnedAway extends Refusal {}

/** Runs of digits are hidden, since a message may quote a token, a code or a phone number. */
export function describeError(error: unknown, isSecret = false): object {
  const {
    name,
    message = '',
    stack = '',
    cause,
  } = error instanceof Error ? error : new Error(String(error));
  return {
    error: name,
    message: isSecret ? undefined : message.replace(/\d(?:[ -]?\d){3,}/g, '…').slice(0, 500),
    code:
      (cause as NodeJS.ErrnoException | undefined)?.syscall &&
      (cause as NodeJS.ErrnoException).code,
    at: /^ +at (.*)$/m.exec(stack.slice(stack.indexOf(message) + message.length))?.[1],
  };
}

function refusalOf(error: unknown): Refusal {
  if (!(error instanceof NotTaken))
    return new Refusal(502, 'vendor_failed', 'The vendor gave no usable answer.');
  const { statusCode, code, message } =
    error.reason === 'busy' ? new Refusal(429, 'busy', 'The partner is busy.') : outage();
  return new TurnedAway(statusCode, code, message, error.details.retryAfterSeconds);
}

export async function callVendor<Result>(
  log: Logger,
  context: Omit<Context, 'signal'>,
  name: string,
  call: (context: Context) => Promise<Result>,
): Promise<Result> {
  const deadline = new AbortController();
  const timer = setTimeout(
    () => deadline.abort(new Error('The vendor took too long.')),
    DEADLINE_MS,
  ).unref();
  try {
    // The operator's code may ignore the signal.
    return await new Promise<Result>((resolve, reject) => {
      deadline.signal.onabort = () => reject(deadline.signal.reason as Error);
      Promise.resolve(call({ ...context, signal: deadline.signal })).then(resolve, reject);
    });
  } catch (error) {
    log.warn(
      { call: name, ...describeError(error, SECRET_CALLS.includes(name)) },
      'a call to the vendor failed',
    );
    throw refusalOf(error);
  } finally {
    clearTimeout(timer);
  }
}
