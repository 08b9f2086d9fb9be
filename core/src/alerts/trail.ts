// How an alert's delivery reads, to its owner and to support agents alike.
import type { Alert, PushOutcome, SmsOutcome, SmsReason, SmsReport } from './api/alerts';

export interface TrailStep {
  label: string;
  note?: string;
  at: string;
  wentWell: boolean;
}

const PUSH_STEPS: Record<PushOutcome, Omit<TrailStep, 'at'>> = {
  delivered: { label: 'Pushed', note: 'The push service confirmed delivery.', wentWell: true },
  accepted: { label: 'Pushed', note: 'The push service took it.', wentWell: true },
  feed: { label: 'Pushed', note: 'Offered to the app on its live connection.', wentWell: true },
  unanswered: {
    label: 'Push not confirmed',
    note: 'The push service gave no answer.',
    wentWell: false,
  },
  refused: { label: 'Push refused', wentWell: false },
  no_token: { label: 'Not pushed', note: 'No phone has notifications on.', wentWell: false },
};

const SMS_LABELS: Record<SmsOutcome, string> = {
  sent: 'Sent by SMS',
  retrying: 'SMS delayed, still trying',
  abandoned: 'SMS could not be sent',
};

const SMS_NOTES: Record<SmsReason, string> = {
  no_token: 'Sent in place of a notification.',
  refused: 'The push did not go through.',
  silence: 'No phone confirmed it within 30 seconds.',
  amount: 'SMS is switched on for amounts this large.',
  security: 'Security alerts always go by SMS too.',
  test: 'A test goes every way at once.',
};

const SMS_REPORT_STEPS: Record<SmsReport, Omit<TrailStep, 'at'>> = {
  delivered: { label: 'SMS delivered', note: 'The network confirmed it.', wentWell: true },
  failed: {
    label: 'SMS not delivered',
    note: 'The network could not reach the phone.',
    wentWell: false,
  },
};

/** Oldest first. */
export function trailOf({
  createdAt,
  delivery: { push, acknowledgedAt, sms },
}: Alert): TrailStep[] {
  const steps: TrailStep[] = [{ label: 'Made', at: createdAt, wentWell: true }];
  if (push) steps.push({ ...PUSH_STEPS[push.outcome], at: push.at });
  if (acknowledgedAt)
    steps.push({ label: 'Shown on the phone', at: acknowledgedAt, wentWell: true });
  if (sms) {
    const { outcome, reason, at } = sms;
    const wentWell = outcome === 'sent';
    steps.push({
      label: SMS_LABELS[outcome],
      note: wentWell ? SMS_NOTES[reason] : undefined,
      at,
      wentWell,
    });
  }
  if (sms?.report) steps.push({ ...SMS_REPORT_STEPS[sms.report.status], at: sms.report.at });
  return steps.sort((first, second) => first.at.localeCompare(second.at));
}
