import type {
  Dispute,
  MerchantHistory,
  NewDispute,
  PurchaseReview,
} from '@money-transfer/core/cards/disputes/api';
import type { Page } from '@money-transfer/core/common/api';
import { api } from '../client/client';

export const fetchMerchantHistory = (merchant: string, before: string): Promise<MerchantHistory> =>
  api('GET /merchants/history', { query: { merchant, before } });

export const fetchPurchaseReview = (id: string): Promise<PurchaseReview> =>
  api('GET /card-purchases/:id', { params: { id } });

export const openDispute = (id: string, body: NewDispute): Promise<Dispute> =>
  api('POST /card-purchases/:id/dispute', { params: { id }, body });

export const fetchDisputes = (cursor?: string): Promise<Page<Dispute>> =>
  api('GET /disputes', { query: { cursor } });

export const fetchDispute = (id: string): Promise<Dispute> =>
  api('GET /disputes/:id', { params: { id } });
