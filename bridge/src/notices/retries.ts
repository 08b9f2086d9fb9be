import { SECOND_MS } from '@money-transfer/core/common/time';
import type { Timers } from '../timers';
import type { Answer } from './courier';

export const ATTEMPT_TIMEOUT_MS = 10 * SECOND_MS;
const FIRST_RETRY_MS = 200;
const LONGEST_RETRY_MS = 10 * SECOND_MS;

/** These say that the notice itself is wrong, so sending it again cannot help. */
const FINAL_REFUSALS = [400, 413, 422];

export const isAcknowledgement = ({ status }: Answer): boolean => status >= 200 && status < 300;

export const isFinal = (answer?: Answer): answer is Answer =>
  answer !== undefined && (isAcknowledgement(answer) || FINAL_REFUSALS.includes(answer.status));

/** Tries, backing off, until the server takes a notice or refuses it for good. */
export async function untilAnswered(
  timers: Timers,
  attempt: (isFirst: boolean) => Promise<Answer | undefined>,
): Promise<Answer> {
  for (let waitMs = FIRST_RETRY_MS; ; waitMs = Math.min(waitMs * 2, LONGEST_RETRY_MS)) {
    const answer = await attempt(waitMs === FIRST_RETRY_MS);
    if (isFinal(answer)) return answer;
    await new Promise<void>((resolve) => timers.after(waitMs, resolve));
  }
}
