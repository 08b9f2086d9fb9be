export const SWAP_STATUSES = ['submitted', 'verifying', 'paid', 'rejected'] as const;
export type SwapStatus = (typeof SWAP_STATUSES)[number];

/** An open swap still takes airtime. A user has at most one. */
const OPEN_SWAP_STATUSES: readonly SwapStatus[] = ['submitted', 'verifying'];

export const isOpenSwap = ({ status }: { status: SwapStatus }): boolean =>
  OPEN_SWAP_STATUSES.includes(status);
