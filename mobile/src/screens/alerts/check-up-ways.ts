// A test alert goes every way at once. This words what became of each, and what that means.
import type {
  Alert,
  PushOutcome,
  SmsOutcome,
  SmsReport,
} from '@money-transfer/core/alerts/api/alerts';
import type { Tone } from '../../theme/palette';

export interface Way {
  name: string;
  state: 'arrived' | 'awaited' | 'failed';
  note: string;
}

type Fate = Omit<Way, 'name'>;

const ON_ITS_WAY: Fate = { state: 'awaited', note: 'On its way.' };
const PUSH_ARRIVED: Fate = { state: 'arrived', note: 'It reached your phone.' };

const PUSH_FATES: Record<PushOutcome, Fate> = {
  delivered: PUSH_ARRIVED,
  accepted: {
    state: 'awaited',
    note: 'The push service took it, but it has not reached this phone. Check your data connection and the battery settings below.',
  },
  unanswered: { state: 'failed', note: 'The push service gave no answer. Try again later.' },
  feed: { state: 'failed', note: 'This app gets notifications only while it is running.' },
  refused: {
    state: 'failed',
    note: 'The push service turned it down. Close the app, open it again, and send another test.',
  },
  no_token: {
    state: 'failed',
    note: 'Notifications are off for this app. Allow them to get alerts sooner.',
  },
};

const SMS_FATES: Record<SmsOutcome | SmsReport, Fate> = {
  delivered: { state: 'arrived', note: 'Your network confirmed it.' },
  failed: {
    state: 'failed',
    note: 'Your network could not deliver it. Check your SIM and signal, and send another test.',
  },
  sent: { state: 'arrived', note: 'Sent. Look in your messages.' },
  retrying: {
    state: 'awaited',
    note: 'Delayed. The fault is not with your phone, and we keep trying.',
  },
  abandoned: { state: 'failed', note: 'It could not be sent. Contact support.' },
};

interface Diagnosis {
  verdict: { tone: Tone; title: string; message: string };
  ways: Way[];
}

function verdictOf(push: Fate, sms: Fate, { delivery }: Alert): Diagnosis['verdict'] {
  if (push.state === 'arrived') {
    const message = 'Alerts come as notifications, whether the app is open or not.';
    return { tone: 'positive', title: 'A closed app is reached by push', message };
  }
  if (push === ON_ITS_WAY || sms === ON_ITS_WAY)
    return { tone: 'neutral', title: 'On its way', message: 'We are following it to your phone.' };
  if (sms.state === 'arrived') {
    const isAtOnce = delivery.push?.outcome === 'no_token' || delivery.push?.outcome === 'refused';
    const message = `While the app is closed, each alert comes by SMS ${isAtOnce ? 'at once' : 'after 30 seconds'}.`;
    return { tone: 'waiting', title: 'A closed app is reached by SMS only', message };
  }
  const message = 'Keep the app open while you wait for money. Every alert is in your inbox.';
  return { tone: 'negative', title: 'A closed app is not being reached', message };
}

/** Apple and Google confirm no delivery, so `wasPushSeen` is the phone's own word for it. */
export function diagnose(alert: Alert, wasPushSeen: boolean): Diagnosis {
  const { delivery } = alert;
  const push = wasPushSeen
    ? PUSH_ARRIVED
    : delivery.push
      ? PUSH_FATES[delivery.push.outcome]
      : ON_ITS_WAY;
  const sms = delivery.sms
    ? SMS_FATES[delivery.sms.report?.status ?? delivery.sms.outcome]
    : ON_ITS_WAY;
  const inApp: Fate = delivery.acknowledgedAt
    ? { state: 'arrived', note: 'It was shown on your phone.' }
    : { state: 'awaited', note: 'Not shown yet.' };
  return {
    verdict: verdictOf(push, sms, alert),
    ways: [
      { name: 'While the app is open', ...inApp },
      { name: 'Push', ...push },
      { name: 'SMS', ...sms },
    ],
  };
}
