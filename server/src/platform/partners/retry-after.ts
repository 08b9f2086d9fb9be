import { HOUR_MS, SECOND_MS } from '@money-transfer/core/common/time';

/** A mistaken header must not stop a partner for days. */
const LONGEST_WAIT_MS = HOUR_MS;
/** The Date header is cut to whole seconds, and takes a moment to arrive. */
const CLOCKS_AGREE_MS = 2 * SECOND_MS;

type Headers = Record<string, string | string[] | undefined>;

/** HTTP dates are in GMT, though the oldest form does not say so. */
const httpDateMs = (text = ''): number =>
  /^[a-z]{3}/i.test(text) ? Date.parse(`${text.replace(/ GMT$/, '')} GMT`) : NaN;

/** The wait that a reply asks for, in seconds or as a date (RFC 9110, section 10.2.3). */
export function retryAfterMs(headers: Headers, nowMs: number): number | undefined {
  const [wait = '', date] = [headers['retry-after'], headers.date].map(
    (value) => [value].flat()[0],
  );
  const theirNowMs = httpDateMs(date);
  const fromMs = Math.abs(theirNowMs - nowMs) > CLOCKS_AGREE_MS ? theirNowMs : nowMs;
  const waitMs = /^\d+(\.\d+)?$/.test(wait) ? Number(wait) * SECOND_MS : httpDateMs(wait) - fromMs;
  return waitMs > 0 ? Math.min(waitMs, LONGEST_WAIT_MS) : undefined;
}
