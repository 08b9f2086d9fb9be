import { SmsReply } from '@money-transfer/core/partners/messaging';
import type { PartnerClient } from './client';

export interface Sms {
  id: string;
  phone: string;
  text: string;
}

/**
 * True once the gateway has taken it. Sending the same id again never makes a second message.
 * One that names no `lane` goes ahead of those that do.
 */
export async function sendSms(partners: PartnerClient, sms: Sms, lane?: string): Promise<boolean> {
  const { outcome } = await partners.call({
    partner: 'sms',
    lane,
    mayBatch: lane !== undefined,
    path: '/messages',
    body: { ...sms, route: 'transactional' },
    expect: SmsReply,
  });
  return outcome === 'answered' || outcome === 'duplicate';
}
