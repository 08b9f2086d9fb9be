// What a holder does to a card. Purchases are ours to decide, so none of it waits for the issuer.
import type { CardChange } from '@money-transfer/core/cards/api';
import { includesMerchant, isSameMerchant } from '@money-transfer/core/cards/merchants/merchant';
import { MAX_BLOCKED_MERCHANTS, OPEN_ONCE_MINUTES } from '@money-transfer/core/cards/rules';
import { after, MINUTE_MS } from '@money-transfer/core/common/time';
import { refused } from '../../../platform/http/refusal';
import { freeze } from '../authorise/decide';
import { setOpening } from '../authorise/one-payment';
import { requireInUse } from '../guards';
import type { Card } from '../store';

export type Action = (card: Card, now: Date) => void;

export const freezeCard: Action = (card) => {
  requireInUse(card, 'be frozen');
  freeze(card);
};

export const unfreezeCard: Action = (card) => {
  requireInUse(card, 'be unfrozen');
  card.status = 'active';
  setOpening(card, null);
  card.usage.wrongCodes = 0;
};

/** The card stays frozen underneath, so nothing has to run for it to shut again. */
export const openOnce: Action = (card, now) => {
  requireInUse(card, 'be opened');
  if (card.status !== 'frozen') {
    throw refused(
      'card_not_frozen',
      'This card is not frozen, so it is already open. Pay with it as usual.',
    );
  }
  setOpening(card, after(now, OPEN_ONCE_MINUTES * MINUTE_MS));
  card.usage.wrongCodes = 0;
};

export const startClosing: Action = (card, now) => {
  if (!card.closing) requireInUse(card, 'be terminated again');
  freeze(card);
  card.closing = true;
  card.usage.closingSince ??= now.toISOString();
};

function blockedAfter(
  { controls: { blockedMerchants }, merchantNotes }: Card,
  { block, unblock }: CardChange,
): string[] {
  const kept = blockedMerchants.filter(
    (name) => !unblock || !isSameMerchant(unblock, name, merchantNotes),
  );
  if (!block || includesMerchant(kept, block, merchantNotes)) return kept;
  if (kept.length >= MAX_BLOCKED_MERCHANTS) {
    const message = `A card can block ${MAX_BLOCKED_MERCHANTS} merchants. Unblock one first.`;
    throw refused('too_many_blocked', message, { field: 'block' });
  }
  return [...kept, block];
}

export const applyChange =
  (change: Omit<CardChange, 'pin'>): Action =>
  (card) => {
    requireInUse(card, 'be changed');
    const { name = card.name, colour = card.colour, block, unblock, ...settings } = change;
    card.name = name;
    card.colour = colour;
    if (settings.singleUse !== undefined) delete card.usage.singleUse;
    card.controls = {
      ...card.controls,
      ...settings,
      ...(settings.merchantLock !== undefined && { lockedTo: null }),
      ...(settings.singleUse !== undefined && { usedOnce: false }),
      blockedMerchants: blockedAfter(card, { block, unblock }),
    };
  };
