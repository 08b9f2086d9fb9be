import type { Alert, SmsReason } from '@money-transfer/core/alerts/api/alerts';
import type { Tone } from '../../theme/palette';

interface Diagnosis {
  tone: Tone;
  title: string;
  message: string;
}

const SMS_ADVICE: Partial<Record<SmsReason, string>> = {
  no_token: 'Notifications are off for this app. Allow them to get alerts sooner.',
  refused: 'The push service turned it down. Close the app, open it again, and send another test.',
  silence:
    'Your phone did not confirm the notification in 30 seconds. Check your data connection and the battery settings below.',
};

/** Which way a test alert came, and what to change. Undefined while it is on its way. */
export function diagnose({ delivered, delivery: { sms, push } }: Alert): Diagnosis | undefined {
  if (sms?.outcome === 'sent') {
    return {
      tone: 'waiting',
      title: 'It went by SMS',
      message: SMS_ADVICE[sms.reason] ?? 'Look in your messages.',
    };
  }
  if (sms) {
    const message =
      'The fault is not with your phone. We keep trying, and every alert is in your inbox.';
    return { tone: 'negative', title: 'SMS is delayed', message };
  }
  const smsFollows = !push || push.outcome === 'no_token' || push.outcome === 'refused';
  if (!delivered || smsFollows) return undefined;
  const message =
    'Alerts reach you while the app is open. If they come late when it is closed, use the steps below.';
  return { tone: 'positive', title: 'It arrived as a notification', message };
}

export const PHONE_MAKES = [
  {
    value: 'transsion',
    label: 'Tecno, Infinix, itel',
    makers: /tecno|infinix|itel/i,
    steps: [
      'Open Phone Master, then Auto-start management, and allow this app.',
      'In Settings, open Battery Lab or Power Marathon. Turn off Power Boost, and power saving for this app.',
      'Open your recent apps and lock this one, so that cleaning skips it.',
      'Keep this app out of the Freezer.',
    ],
  },
  {
    value: 'samsung',
    label: 'Samsung',
    makers: /samsung/i,
    steps: [
      'In Settings, open Battery, then Background usage limits.',
      'Add this app to Never sleeping apps.',
    ],
  },
  {
    value: 'xiaomi',
    label: 'Xiaomi, Redmi',
    makers: /xiaomi|redmi|poco/i,
    steps: [
      'In this app’s settings, turn on Autostart.',
      'Under Battery saver, choose No restrictions.',
    ],
  },
  {
    value: 'apple',
    label: 'iPhone',
    makers: /apple/i,
    steps: [
      'In this app’s notification settings, choose Immediate Delivery.',
      'If you use a Focus, add this app to those it allows.',
    ],
  },
  {
    value: 'other',
    label: 'Other',
    makers: /./,
    steps: [
      'In this app’s settings, open Battery and choose Unrestricted.',
      'Under Mobile data, allow background data, also while Data Saver is on.',
    ],
  },
] as const;

export type PhoneMake = (typeof PHONE_MAKES)[number];

export const makeOf = (manufacturer: string | null): PhoneMake =>
  PHONE_MAKES.find(({ makers }) => makers.test(manufacturer ?? '')) ?? PHONE_MAKES[0];
