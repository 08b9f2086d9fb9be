import type { FreezeRequest } from '@money-transfer/core/people/api/security';
import { FROZEN_NOTICE } from '@money-transfer/core/people/freezing';
import { api } from '../client/client';
import { publicApi } from '../client/publicApi';
import { endSession } from './session';

export const freezeLostWallet = (details: FreezeRequest): Promise<unknown> =>
  publicApi('POST /auth/freeze', { body: details });

export async function freezeOwnWallet(): Promise<void> {
  await api('POST /account/freeze');
  await endSession(FROZEN_NOTICE);
}
