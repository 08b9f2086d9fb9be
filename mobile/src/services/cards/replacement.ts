import type {
  ReplacementRequest,
  ReplacementTerms,
} from '@money-transfer/core/cards/replacement/api';
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { api } from '../client/client';

export const fetchReplacementTerms = (id: string): Promise<ReplacementTerms> =>
  api('GET /cards/:id/replacement', { params: { id } });

export const replaceCard = (id: string, body: ReplacementRequest): Promise<Transaction> =>
  api('POST /cards/:id/replace', { params: { id }, body });
