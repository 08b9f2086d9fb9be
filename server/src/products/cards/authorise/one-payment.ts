// "Single use" and "open for one payment". A check or a void leaves the payment to be made.
import type { MerchantNote } from '@money-transfer/core/cards/merchants/api';
import { isSameMerchant } from '@money-transfer/core/cards/merchants/merchant';
import type { AuthorisationRequest } from '@money-transfer/core/partners/issuer';
import type { AuthorisationRow, CardRow, Claim } from '../tables';

export const isOpenOnce = ({ openUntil }: CardRow, now: Date): boolean =>
  openUntil !== null && openUntil > now;

/** Null shuts it. Either way, whoever asked for the last opening has no claim on it. */
export function setOpening(card: CardRow, until: Date | null): void {
  card.openUntil = until;
  delete card.usage.opening;
}

/** The merchant for whom the payment is kept, if that is not the one asking. */
export const keptFrom = (
  request: AuthorisationRequest,
  claim: Claim | undefined,
  notes: MerchantNote[],
): string | undefined =>
  claim && !isSameMerchant(claim, request, notes) ? claim.merchant : undefined;

/** The payment that a card was opened for may still grow, until the opening's time is up. */
export const raisesOpening = (
  { raiseId, authorisationId }: AuthorisationRequest,
  { usage: { opening } }: CardRow,
  now: Date,
): boolean =>
  !!raiseId && opening?.authorisationId === authorisationId && new Date(opening.until) > now;

export function claimOnePayment(card: CardRow, request: AuthorisationRequest, now: Date): void {
  const { controls, usage } = card;
  const { merchant, merchantId, authorisationId, amountKobo, raiseId } = request;
  const isCheck = amountKobo === 0;
  const claim = { merchant, merchantId, ...(!isCheck && { authorisationId }) };
  if (card.openUntil && isOpenOnce(card, now)) {
    usage.opening = { ...claim, until: card.openUntil.toISOString() };
    if (!isCheck) card.openUntil = null;
  }
  if (controls.singleUse && !raiseId) {
    usage.singleUse = claim;
    controls.usedOnce = !isCheck;
  }
}

/** After a void or a capture: the payment is used unless nothing is held and nothing was taken. */
export function recountOnePayment(card: CardRow, hold: AuthorisationRow): void {
  const { singleUse, opening } = card.usage;
  const isUsed = hold.heldKobo + hold.capturedKobo > 0;
  if (singleUse?.authorisationId === hold.id) card.controls.usedOnce = isUsed;
  if (opening?.authorisationId === hold.id)
    card.openUntil = isUsed ? null : new Date(opening.until);
}
