// The card network: it carries merchants' requests to the server and remembers each purchase.
import { randomUUID } from 'node:crypto';
import {
  AUTHORISATION_TIMEOUT_MS,
  AuthorisationAnswer,
  type AuthorisationRequest,
  type ChargeDetails,
  type ClearingNotice,
} from '@money-transfer/core/partners/issuer';
import type { SandboxContext } from '../module';
import type { IssuedCard } from './issuer';

export interface Purchase extends ChargeDetails {
  authorisationId: string;
  cardId: string;
  merchant: string;
  amountKobo: number;
  /** Why it was declined, or null. */
  reason: string | null;
  heldKobo: number;
  capturedKobo: number;
  refundedKobo: number;
}

export type Ask = Pick<
  AuthorisationRequest,
  'recurring' | 'amountKobo' | 'merchant' | 'codeCheck' | 'raiseId' | 'declinedFor'
> &
  ChargeDetails & {
    authorisationId?: string;
  };

export type Clearing = Omit<ClearingNotice, 'type' | 'id' | 'occurredAt'> &
  Partial<Pick<ClearingNotice, 'id' | 'occurredAt'>>;

export interface Network {
  authorise(card: IssuedCard, ask: Ask): Promise<AuthorisationAnswer & { authorisationId: string }>;
  /** Puts it on the statement, and gives the notice that would tell of it. */
  clear(clearing: Clearing): ClearingNotice;
  purchase(authorisationId: string): Purchase | undefined;
  /** Newest first. */
  latest(count: number): Purchase[];
}

function cleared(purchase: Purchase, { kind, amountKobo, final }: Clearing): Purchase {
  if (kind === 'refund') return { ...purchase, refundedKobo: purchase.refundedKobo + amountKobo };
  return {
    ...purchase,
    heldKobo: final ? 0 : Math.max(0, purchase.heldKobo - amountKobo),
    capturedKobo: purchase.capturedKobo + (kind === 'capture' ? amountKobo : 0),
  };
}

function raised(purchase: Purchase, totalKobo: number): Purchase {
  const heldKobo = Math.max(purchase.heldKobo, totalKobo - purchase.capturedKobo);
  return { ...purchase, heldKobo, amountKobo: Math.max(purchase.amountKobo, totalKobo) };
}

export function openNetwork({ clock, notices, statements, store }: SandboxContext): Network {
  const purchases = store.map<Purchase>('card-purchases');
  const clearedIds = store.map<true>('card-clearings');
  // Card checks are not listed.
  const purchaseIds = [...purchases.values()].flatMap((p) =>
    p.amountKobo ? p.authorisationId : [],
  );

  function clear(clearing: Clearing): ClearingNotice {
    const { id = `CLR-${randomUUID()}`, occurredAt = clock.now().toISOString() } = clearing;
    const notice: ClearingNotice = { ...clearing, type: 'card_clearing', id, occurredAt };
    if (clearedIds.has(id)) return notice;
    clearedIds.set(id, true);
    statements.record('issuer', notice);
    const purchase = purchases.get(clearing.authorisationId ?? '');
    if (purchase) purchases.set(purchase.authorisationId, cleared(purchase, clearing));
    return notice;
  }

  async function askServer(request: AuthorisationRequest): Promise<AuthorisationAnswer> {
    const reply = await notices.ask('issuer', request, AUTHORISATION_TIMEOUT_MS);
    if (reply) return AuthorisationAnswer.parse(reply);
    const { cardId, authorisationId, amountKobo, merchant, declinedFor } = request;
    const told = declinedFor
      ? request
      : { ...request, codeCheck: 'absent', declinedFor: 'no_answer' };
    notices.post('issuer', told);
    if (declinedFor) return { approved: false, reason: declinedFor };
    if (!purchases.has(authorisationId)) {
      // The server may have held the money and been too slow to say so.
      const voided = clear({ kind: 'void', cardId, authorisationId, amountKobo, merchant });
      notices.post('issuer', voided);
    }
    return { approved: false, reason: 'no_answer' };
  }

  return {
    clear,
    purchase: (authorisationId) => purchases.get(authorisationId),
    latest: (count) =>
      purchaseIds
        .slice(-count)
        .reverse()
        .flatMap((id) => purchases.get(id) ?? []),

    async authorise({ cardId, closed }, { codeCheck, raiseId, declinedFor, ...ask }) {
      const { authorisationId = `AUTH-${randomUUID()}`, amountKobo } = ask;
      const sale = { ...ask, authorisationId, cardId };
      const { approved, reason } = await askServer({
        ...sale,
        type: 'card_authorisation',
        codeCheck,
        raiseId,
        declinedFor: closed ? 'terminated' : declinedFor,
      });

      const known = purchases.get(authorisationId);
      if (known && raiseId && approved) purchases.set(authorisationId, raised(known, amountKobo));
      if (!known && !raiseId) {
        const money = { heldKobo: approved ? amountKobo : 0, capturedKobo: 0, refundedKobo: 0 };
        purchases.set(authorisationId, { ...sale, ...money, reason });
        if (amountKobo > 0) purchaseIds.push(authorisationId);
      }
      return { approved, reason, authorisationId };
    },
  };
}
