import { after, MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';

const FIRST_WAIT_MS = 2 * SECOND_MS;
const STATUS_QUERY_MS = 10 * MINUTE_MS;

/** The wait doubles up to ten minutes, and one query always falls ten minutes after the debit. */
export function nextCheckAt(createdAt: Date, attempts: number, now: Date): Date {
  const backedOff = after(now, Math.min(FIRST_WAIT_MS * 2 ** (attempts - 1), STATUS_QUERY_MS));
  const tenMinuteMark = after(createdAt, STATUS_QUERY_MS);
  return now < tenMinuteMark && tenMinuteMark < backedOff ? tenMinuteMark : backedOff;
}
