import type { Overview } from '@money-transfer/core/money/api/overview';
import type {
  LimitsChange,
  LooseningRequest,
  SpendingLimits,
} from '@money-transfer/core/money/api/spending-limits';
import type { Challenge } from '@money-transfer/core/people/api/auth';
import { queryClient } from '../client/cache';
import { api } from '../client/client';
import { OVERVIEW_KEY } from '../home/wallet';

async function show(change: Promise<SpendingLimits>): Promise<void> {
  const limits = await change;
  // A fetch that began before the change would bring the old limits back.
  await queryClient.cancelQueries({ queryKey: OVERVIEW_KEY });
  queryClient.setQueryData<Overview>(OVERVIEW_KEY, (held) => held && { ...held, limits });
}

export const tightenLimits = (change: LimitsChange): Promise<void> =>
  show(api('PATCH /account/limits', { body: change }));

export const requestLoosening = (request: LooseningRequest): Promise<Challenge> =>
  api('POST /account/limits/loosening', { body: request });

export const confirmLoosening = (code: string): Promise<void> =>
  show(api('POST /account/limits/loosening/confirm', { body: { code } }));
