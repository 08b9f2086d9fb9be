import type { Page } from '@money-transfer/core/common/api';
import type { HistoryQuery, Transaction } from '@money-transfer/core/money/api/transactions';
import { api } from '../client/client';

export type HistoryFilters = Pick<HistoryQuery, 'type' | 'status' | 'from' | 'to'>;

export const listTransactions = (query: Partial<HistoryQuery>): Promise<Page<Transaction>> =>
  api('GET /transactions', { query });

/** The only call that carries tokens and gift codes. Its result must never be persisted. */
export const fetchTransaction = (id: string): Promise<Transaction> =>
  api('GET /transactions/:id', { params: { id } });

export const isPending = ({ status }: Transaction): boolean => status === 'pending';
