import { z } from 'zod';
import { SmsReport } from '../alerts/api/alerts';
import { Code } from '../common/api';
import { ApnsPush, FcmPush } from './push-payloads';

/** The SMS gateway's `POST /messages`. It sends each id once, however often we ask. */
export const SmsRequest = z.object({
  id: Code,
  phone: z.string(),
  text: z.string(),
  route: z.literal('transactional').describe('Reaches Do-Not-Disturb numbers, at any hour.'),
});
export const SmsReply = z.object({ accepted: z.literal(true) });

/** Optional: what became of a text that the gateway accepted. It shows in the alert's trail. */
export const SmsReportNotice = z.object({
  type: z.literal('sms_report'),
  id: Code.describe("The message's id."),
  status: SmsReport.describe('Send only a final state.'),
});
export type SmsReportNotice = z.infer<typeof SmsReportNotice>;

/** The push gateway's `POST /messages`. */
export const PushRequest = z.object({
  id: Code,
  token: z.string(),
  tokenKind: z.enum(['fcm', 'apns']),
  phone: z.string(),
  title: z.string(),
  body: z.string(),
  androidChannel: z.string(),
  priority: z.literal('high'),
  data: z.record(z.string(), z.string()),
  apns: ApnsPush.optional(),
  fcm: FcmPush.optional(),
});
export const PushReply = z.object({
  outcome: z
    .enum(['delivered', 'accepted', 'refused', 'dead_token'])
    .describe('Only `delivered` proves that the phone has it.'),
});
