// A push as Apple and Google take it, with each field where expo-notifications looks for it.
import { z } from 'zod';
import { soundOf, type NotificationContent } from '../alerts/rules';

const Texts = z.record(z.string(), z.string());
const Words = z.object({ title: z.string(), body: z.string() });

export const ApnsPush = z
  .object({
    headers: Texts.describe('Add `apns-topic`, which is your bundle id, and your authorisation.'),
    payload: z.object({ aps: z.object({ alert: Words, sound: z.string() }), body: Texts }),
  })
  .describe('For an `apns` token: post `payload` unchanged to Apple’s `/3/device/<token>`.');

export const FcmPush = z
  .object({
    message: z.object({
      token: z.string(),
      notification: Words,
      data: Texts,
      android: z.object({
        priority: z.literal('HIGH'),
        notification: z.object({ channel_id: z.string(), tag: z.string() }),
      }),
    }),
  })
  .describe('For an `fcm` token: the whole body of Google’s `messages:send`, in HTTP v1.');

export function pushPayloads(
  alertId: string,
  token: string,
  { title, body, androidChannel }: NotificationContent,
): { apns: z.infer<typeof ApnsPush>; fcm: z.infer<typeof FcmPush> } {
  const data = { alertId };
  return {
    apns: {
      headers: { 'apns-push-type': 'alert', 'apns-priority': '10', 'apns-collapse-id': alertId },
      payload: {
        aps: { alert: { title, body }, sound: soundOf(androidChannel) ?? 'default' },
        body: data,
      },
    },
    fcm: {
      message: {
        token,
        // An app that is in front is never told of a message that has only `data`.
        notification: { title, body },
        data: {
          title,
          message: body,
          channelId: androidChannel,
          tag: alertId,
          body: JSON.stringify(data),
        },
        android: { priority: 'HIGH', notification: { channel_id: androidChannel, tag: alertId } },
      },
    },
  };
}
