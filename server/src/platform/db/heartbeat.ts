// Proof that a payment made now would be committed, and that its alert would be heard.
import { randomUUID } from 'node:crypto';
import { once, type EventEmitter } from 'node:events';
import { SECOND_MS } from '@money-transfer/core/common/time';
import type pg from 'pg';
import { DatabaseUnavailable, readOnly } from './outage';
import { only } from './statement';

const MAX_CLOCK_ERROR_MS = 30 * SECOND_MS;

// A NOTIFY alone does not wait for the standby. The message puts a write in the log, which does.
const BEAT = `
  SELECT pg_logical_emit_message(true, 'money-transfer', ''), pg_notify($1, ''),
    extract(epoch FROM clock_timestamp()) * 1000 AS "nowMs",
    current_setting('transaction_read_only')::boolean AS "readOnly"`;

export interface Heartbeat {
  channel: string;
  beat(sender: pg.Pool | pg.Client): Promise<void>;
  /** Leases, expiries and the daily limit go by this machine's clock, which may jump at any time. */
  clockFault(): DatabaseUnavailable | undefined;
}

export function createHeartbeat(channels: EventEmitter): Heartbeat {
  const channel = `heartbeat ${randomUUID()}`;
  let reading: { nowMs: number; askedMs: number; answeredMs: number } | undefined;

  return {
    channel,
    async beat(sender) {
      const askedMs = performance.now();
      const [{ rows }] = await Promise.all([
        sender.query<{ nowMs: number; readOnly: boolean }>(BEAT, [channel]),
        once(channels, channel),
      ]);
      if (only(rows).readOnly) throw readOnly();
      reading = { nowMs: only(rows).nowMs, askedMs, answeredMs: performance.now() };
    },
    clockFault() {
      if (!reading) return undefined;
      // The database read its clock somewhere between the question and the answer.
      const offsetMs = Date.now() - reading.nowMs - performance.now();
      const aheadMs = offsetMs + reading.askedMs;
      const behindMs = -(offsetMs + reading.answeredMs);
      const errorMs = Math.max(aheadMs, behindMs);
      if (errorMs <= MAX_CLOCK_ERROR_MS) return undefined;
      const how = `${Math.round(errorMs / SECOND_MS)} s ${aheadMs > 0 ? 'ahead of' : 'behind'}`;
      return new DatabaseUnavailable(
        `This machine's clock is ${how} the database's. Set it right.`,
      );
    },
  };
}
