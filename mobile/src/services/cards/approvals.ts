import type { ApprovalAnswer, CardApproval } from '@money-transfer/core/cards/approvals';
import { api } from '../client/client';

export const fetchApprovals = async (): Promise<CardApproval[]> =>
  (await api('GET /card-approvals')).items;

export const fetchApproval = (id: string): Promise<CardApproval> =>
  api('GET /card-approvals/:id', { params: { id } });

export const answerApproval = (id: string, answer: ApprovalAnswer): Promise<CardApproval> =>
  api('POST /card-approvals/:id', { params: { id }, body: answer });
