import type { Page } from '@money-transfer/core/common/api';
import type { RequestOf } from '@money-transfer/core/routes';
import type { AssistantLink, DayTotals, SummarySetting } from '@money-transfer/core/stall/api';
import { SERVER_ADDRESS } from '../../platform/serverAddress';
import { queryClient } from '../client/cache';
import { api } from '../client/client';

export const LINKS_KEY = ['assistant-links'];
export const SUMMARY_KEY = ['evening-summary'];

/** A link that was just made, which is the only time that its address is known. */
export interface FreshLink extends AssistantLink {
  address: string;
}

export const fetchLinks = (): Promise<Page<AssistantLink>> => api('GET /assistant-links');

export async function makeLink(
  body: RequestOf<'POST /assistant-links'>['body'],
): Promise<FreshLink> {
  const { path, ...link } = await api('POST /assistant-links', { body });
  void queryClient.invalidateQueries({ queryKey: LINKS_KEY });
  return { ...link, address: SERVER_ADDRESS + path };
}

export async function revokeLink(id: string): Promise<void> {
  await api('DELETE /assistant-links/:id', { params: { id } });
  await queryClient.invalidateQueries({ queryKey: LINKS_KEY });
}

export const fetchDayTotals = (day: string): Promise<DayTotals> =>
  api('GET /day', { query: { day } });

export const fetchSummarySetting = (): Promise<SummarySetting> => api('GET /day/summary');

export async function saveSummarySetting(body: SummarySetting): Promise<void> {
  const setting = await api('PUT /day/summary', { body });
  await queryClient.cancelQueries({ queryKey: SUMMARY_KEY });
  queryClient.setQueryData(SUMMARY_KEY, setting);
}
