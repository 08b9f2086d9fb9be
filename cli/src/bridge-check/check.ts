import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { PartnerName } from '@money-transfer/core/partners/common';
import { PushReply } from '@money-transfer/core/partners/messaging';
import { pushPayloads } from '@money-transfer/core/partners/push-payloads';
import { tryReaching, tryWrongKeys } from './access';
import { tryBatch } from './batches';
import { tryBalance, tryBanks, tryCatalogue } from './lists';
import { tryListedOrders, tryUnknownId } from './orders';
import { answerTo, createProbe, isKeyRefusal, isSuccess, type Probe } from './probe';
import { collectFindings, type Finding, type RuleName } from './rules';
import { tryStatement } from './statement';
import { TRIALS, type Recipient } from './trials';

export interface CheckOptions {
  partner: PartnerName;
  access: { url: string; apiKey: string };
  recipient: Recipient;
  /** Between saying what it will spend and spending it. */
  pauseMs: number;
  /** For an order's outcome. */
  patienceMs: number;
  say(text: string): void;
}

async function tryUnknownCard({ ask, judge }: Probe): Promise<void> {
  const reply = await ask(`/cards/${randomUUID()}/secrets`);
  judge('unknownId', !isSuccess(reply), `${answerTo(reply)} for a card that we made up.`);
}

/** No phone has this token, so nothing is shown to anyone. */
async function tryPush({ ask, read, judge }: Probe): Promise<void> {
  const id = randomUUID();
  const token = `no-such-device-${id}`;
  const content = {
    title: 'Bridge check',
    body: 'This should reach nobody.',
    androidChannel: 'security' as const,
    data: { alertId: id },
  };
  const to = { token, tokenKind: 'fcm', phone: '+2340000000000', priority: 'high' };
  const push = { id, ...to, ...content, ...pushPayloads(id, token, content) };
  read(await ask('/messages', push), PushReply);
  const stranger = await ask('/messages', push, id);
  judge('key', isKeyRefusal(stranger), `${answerTo(stranger)} to a good message with a wrong key.`);
}

const FREE_TRIES: Record<PartnerName, ((probe: Probe) => Promise<void>)[]> = {
  bank: [tryUnknownId, tryBatch, tryBalance, tryBanks],
  biller: [tryUnknownId, tryBatch, tryBalance, tryCatalogue],
  issuer: [tryUnknownId, tryBatch, tryBalance, tryUnknownCard],
  sms: [tryBatch],
  push: [tryPush],
};

export async function checkBridge(options: CheckOptions): Promise<[RuleName, Finding][]> {
  const { partner, access, recipient, pauseMs, patienceMs, say } = options;
  const trials = TRIALS[partner].map((trialFor) => trialFor(recipient));
  const plans = trials.flatMap((trial) => ('plan' in trial ? `This will ${trial.plan}` : []));
  say(plans.join('\n') || 'This spends nothing.');

  const probe = createProbe(partner, access, collectFindings());
  const takesOrders = partner !== 'sms' && partner !== 'push';
  if (!(await tryReaching(probe, takesOrders))) return probe.list();
  await tryWrongKeys(probe, takesOrders);
  for (const attempt of FREE_TRIES[partner]) await attempt(probe);

  if (plans.length > 0 && pauseMs > 0) {
    say(`Press Ctrl+C within ${pauseMs / 1000} seconds to stop.`);
    await sleep(pauseMs);
  }
  for (const trial of trials) {
    if ('run' in trial) await trial.run({ probe, patienceMs, say });
    else
      for (const rule of trial.rules)
        probe.skip(rule, `To try it on something new, give ${trial.needs}.`);
  }
  // Last, so that it has the trial's line to read.
  if (takesOrders) await tryListedOrders(probe, await tryStatement(probe));
  return probe.list();
}
