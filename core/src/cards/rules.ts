// The rules of virtual cards that the app and the server both apply.
import type { VirtualCard } from './api';

export const MAX_OPEN_CARDS = 10;
export const MAX_BLOCKED_MERCHANTS = 50;
export const WRONG_CODES_TO_FREEZE = 3;
export const OPEN_ONCE_MINUTES = 15;
export const REVEAL_SECONDS = 30;
export const REVEAL_AGAIN_MINUTES = 3;
export const HOLD_DAYS = 30;
export const SHORT_WARNING_DAYS = 3;

export const CADENCES = ['weekly', 'monthly', 'yearly'] as const;
export type Cadence = (typeof CADENCES)[number];

export const cardTitle = ({ name, last4 }: Pick<VirtualCard, 'name' | 'last4'>): string =>
  `${name} •••• ${last4}`;

export const pendingKoboOf = ({ pendingFunding = [] }: VirtualCard): number =>
  pendingFunding.reduce((sum, { amountKobo }) => sum + amountKobo, 0);

/** What must still be added for the card to have `targetKobo`, once its pending funding arrives. */
export const missingFor = (card: VirtualCard, targetKobo: number): number =>
  Math.max(0, targetKobo - card.balance - pendingKoboOf(card));

/** False once it is terminated, or waiting for the issuer to confirm that it is. */
export const isInUse = ({ status, closing }: Pick<VirtualCard, 'status' | 'closing'>): boolean =>
  status !== 'terminated' && !closing;
