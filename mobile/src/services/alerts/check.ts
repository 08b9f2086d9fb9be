import type { CheckResult } from '@money-transfer/core/alerts/check/api';
import { api } from '../client/client';

/** A POST, so that nothing between here and the ledger can answer from a cache. */
export const checkText = (text: string): Promise<CheckResult> =>
  api('POST /alerts/check', { body: { text } });
