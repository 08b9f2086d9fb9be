import { SECOND_MS, type Clock } from '@money-transfer/core/common/time';
import {
  PARTNERS,
  type PartnerAccess,
  type PartnerName,
} from '@money-transfer/core/partners/common';
import type { Logger } from 'pino';
import { Agent } from 'undici';
import { createBatcher } from './batches';
import { exchange, type Exchanged, type PartnerReply, type Request } from './exchange';
import { createTraffic, type Purpose, type Stall, type Traffic, type Want } from './traffic';

export type { PartnerReply };

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;
export const DEFAULT_MAX_OPEN_CALLS = 4_096;
/** How long a call that someone waits for may be held by a partner's Retry-After. */
const PATIENCE_MS = 5 * SECOND_MS;
const MAX_REPLY_BYTES = 8 * 1024 * 1024;

/** The partner said nothing, so the call is worth making again. */
export const isUnanswered = ({ outcome }: PartnerReply<unknown>): boolean =>
  outcome === 'unknown' || outcome === 'throttled' || outcome === 'unsent';

/** One lane of a queue, as its partner's traffic knows it. */
export type PartnerLane = Purpose & { partner: PartnerName; lane: string };

export interface PartnerCall<Body> extends Request<Body>, Purpose {
  partner: PartnerName;
  timeoutMs?: number;
  /** It is one that the protocol allows in a batch. */
  mayBatch?: boolean;
  /**
   * The body's fields that an older bridge may not know. If it calls the body malformed, the call is
   * made again without them, so it must be one that is safe to repeat.
   */
  newerFields?: string[];
}

export interface PartnerClient {
  timeoutMs: number;
  has(partner: PartnerName): boolean;
  /** The secrets with which a partner may sign its notices. */
  noticeSecretsOf(partner: PartnerName): string[];
  /** Calls that got no usable reply since this node started. */
  failures: ReadonlyMap<PartnerName, number>;
  /** Never throws, and is never called inside a database transaction. */
  call<Body>(call: PartnerCall<Body>): Promise<PartnerReply<Body>>;
  /** How many calls each lane may start now. Nothing is reserved, so they should start at once. */
  grant(wants: (PartnerLane & Want)[]): number[];
  stallOf(lane: PartnerLane): Stall;
  hangUp(): Promise<void>;
}

export interface PartnerSettings {
  /** Without a push gateway, alerts go by the feed and by SMS. A product that is off needs no partner. */
  partners: Partial<Record<PartnerName, PartnerAccess>> & Record<'bank' | 'sms', PartnerAccess>;
  partnerTimeoutMs?: number;
  /** The most calls that a node's queues may have open with each partner. */
  maxOpenCalls?: Partial<Record<PartnerName, number>>;
}

/** Undefined when the body has none of them. */
function withoutNewerFields({ body, newerFields = [] }: PartnerCall<unknown>): object | undefined {
  const fields = Object.entries(body ?? {});
  const older = fields.filter(([name]) => !newerFields.includes(name));
  return older.length < fields.length ? Object.fromEntries(older) : undefined;
}

export function createPartnerClient(
  settings: PartnerSettings,
  clock: Clock,
  log: Logger,
): PartnerClient {
  const timeoutMs = settings.partnerTimeoutMs ?? DEFAULT_TIMEOUT_MS;
  const dispatcher = new Agent({ maxResponseSize: MAX_REPLY_BYTES });
  const failures = new Map(PARTNERS.map((partner) => [partner, 0]));
  const traffic = Object.fromEntries(
    PARTNERS.map((partner) => [
      partner,
      createTraffic(clock, settings.maxOpenCalls?.[partner] ?? DEFAULT_MAX_OPEN_CALLS, timeoutMs),
    ]),
  ) as Record<PartnerName, Traffic>;

  const links = new Map(
    Object.entries(settings.partners).map(([partner, access]) => {
      const line = { access, dispatcher, clock, maxBatchCalls: 0 };
      return [partner, { line, inBatch: createBatcher(line, timeoutMs) }];
    }),
  );

  async function send<Body>(call: PartnerCall<Body>): Promise<PartnerReply<Body>> {
    const { partner } = call;
    const link = links.get(partner);
    if (!link) return { outcome: 'unsent' };
    const end = traffic[partner].send(call);
    const ask = (request: Request<Body>): Promise<Exchanged<Body>> =>
      call.mayBatch
        ? link.inBatch(request)
        : exchange(link.line, request, call.timeoutMs ?? timeoutMs);
    let result = await ask(call);
    const older = /^HTTP_4(00|22)$/.test(result.fault?.code ?? '') && withoutNewerFields(call);
    if (older) result = await ask({ ...call, body: older });
    end(result);
    if (result.fault) {
      log.warn({ partner, ...result.fault }, 'no usable reply from a partner');
      failures.set(partner, (failures.get(partner) ?? 0) + 1);
    }
    return result.reply;
  }

  async function sendAhead<Body>(call: PartnerCall<Body>): Promise<PartnerReply<Body>> {
    const deadlineMs = performance.now() + Math.min(PATIENCE_MS, call.timeoutMs ?? timeoutMs);
    let reply: PartnerReply<Body> = { outcome: 'unsent' };
    while (await traffic[call.partner].awaitTurn(call, deadlineMs)) {
      const latest = await send(call);
      // `unsent` would deny the tries that were refused.
      if (latest.outcome !== 'unsent') reply = latest;
      if (latest.outcome !== 'throttled') break;
    }
    return reply;
  }

  return {
    timeoutMs,
    has: (partner) => settings.partners[partner] !== undefined,
    noticeSecretsOf: (partner) => settings.partners[partner]?.noticeSecrets ?? [],
    failures,
    async call(call) {
      if (call.lane === undefined) return sendAhead(call);
      return traffic[call.partner].isShut(call) ? { outcome: 'unsent' } : send(call);
    },
    grant(wants) {
      const rooms = wants.map(() => 0);
      for (const partner of new Set(wants.map((want) => want.partner))) {
        const own = wants.filter((want) => want.partner === partner);
        const granted = traffic[partner].grant(own);
        own.forEach((want, index) => (rooms[wants.indexOf(want)] = granted[index] ?? 0));
      }
      return rooms;
    },
    stallOf: ({ partner, lane }) => traffic[partner].stallOf(lane),
    hangUp: () => dispatcher.destroy(),
  };
}
