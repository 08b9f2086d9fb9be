import type { Credit, CreditsQuery } from '@money-transfer/core/alerts/credits/api';
import type { Page } from '@money-transfer/core/common/api';
import { queryClient } from '../client/cache';
import { api } from '../client/client';

/** Every query that shows credits is keyed under this, so that a handover reaches it. */
export const CREDITS_KEY = 'credits';

export const fetchCredits = (query: Partial<CreditsQuery>): Promise<Page<Credit>> =>
  api('GET /credits', { query });

function showChanged(credit: Credit): Credit {
  void queryClient.invalidateQueries({ queryKey: [CREDITS_KEY] });
  return credit;
}

export const handOver = (id: string, note?: string): Promise<Credit> =>
  api('PUT /credits/:id/handover', { params: { id }, body: { note } }).then(showChanged);

export const undoHandover = (id: string): Promise<Credit> =>
  api('DELETE /credits/:id/handover', { params: { id } }).then(showChanged);
