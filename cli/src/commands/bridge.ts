import { startBridge } from '@money-transfer/bridge/index';
import { kannelVendor, readKannelSettings } from '@money-transfer/bridge/kannel/kannel';
import { callbackUrlOf, readBridgeSettings } from '@money-transfer/bridge/settings';
import { readAccountNumber, readEmail } from '@money-transfer/core/common/fields';
import { accept, reject, type Reading } from '@money-transfer/core/common/reading';
import { MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { countOf } from '@money-transfer/core/common/words';
import { readAmount } from '@money-transfer/core/money/naira';
import { PARTNERS, type PartnerName } from '@money-transfer/core/partners/common';
import { ApiKey, environmentReader, PartnerUrl } from '@money-transfer/core/partners/environment';
import { readPhone } from '@money-transfer/core/people/phone';
import { NETWORKS } from '@money-transfer/core/top-ups/networks';
import { Argument, Command, Option } from 'commander';
import { checkBridge } from '../bridge-check/check';
import { RULES, type Finding, type RuleName } from '../bridge-check/rules';
import type { Recipient } from '../bridge-check/trials';
import { stopRequested } from '../shutdown';
import { typedArgument } from '../typed-argument';

const MAX_NOTES_SHOWN = 10;
const LABELS = { kept: 'ok     ', broken: 'BROKEN ', skipped: 'skipped' };

const partnerArgument = (): Argument => new Argument('<partner>').choices(PARTNERS);

function readAccount(typed: string): Reading<Recipient['account']> {
  const [, bankCode, number = ''] = /^\s*(\w+)\s*[/:](.*)$/.exec(typed) ?? [];
  if (!bankCode) return reject("Write the bank's code and the number, like 000013/0123456789.");
  const reading = readAccountNumber(number);
  return reading.ok ? accept({ bankCode, accountNumber: reading.value }) : reading;
}

function readHolder(typed: string): Reading<Recipient['holder']> {
  const [firstName, ...others] = typed.trim().split(/\s+/);
  return firstName && others.length > 0
    ? accept({ firstName, lastName: others.join(' ') })
    : reject('Give a first and a last name, in quotes.');
}

function print([name, { verdict, notes }]: [RuleName, Finding]): void {
  const unshown = notes.length - MAX_NOTES_SHOWN;
  const lines = [
    ...notes.slice(0, MAX_NOTES_SHOWN),
    ...(unshown > 0 ? [`And ${unshown} more.`] : []),
    ...(verdict === 'broken' ? [`Cost: ${RULES[name].cost}`] : []),
  ];
  console.log([`${LABELS[verdict]}  ${RULES[name].rule}`, ...lines].join('\n           '));
}

const check = new Command('check')
  .description(
    "try the bridge at a partner's address against the protocol; exits 1 on a broken rule",
  )
  .addArgument(partnerArgument())
  .option('--phone <number>', 'biller: buy it airtime. sms: text it', typedArgument(readPhone))
  .addOption(new Option('--network <network>', 'of a ported number').choices(NETWORKS))
  .option('--account <bank/number>', 'bank: send it a transfer', typedArgument(readAccount))
  .option(
    '--holder <name>',
    'with --phone. issuer: make them a card. bank: open them an account',
    typedArgument(readHolder),
  )
  .option('--email <address>', "the holder's", typedArgument(readEmail))
  .option(
    '--amount <naira>',
    'spend this, where the vendor takes no less',
    typedArgument(readAmount),
  )
  .action(
    async (partner: PartnerName, { amount, ...recipient }: Recipient & { amount?: number }) => {
      const { read, finish } = environmentReader(process.env);
      const prefix = partner.toUpperCase();
      const access = {
        url: read(`${prefix}_URL`, PartnerUrl),
        apiKey: read(`${prefix}_API_KEY`, ApiKey),
      };
      finish();

      const findings = await checkBridge({
        partner,
        access,
        recipient: { ...recipient, amountKobo: amount },
        pauseMs: process.stdout.isTTY ? 5 * SECOND_MS : 0,
        patienceMs: MINUTE_MS,
        say: console.log,
      });
      console.log('');
      findings.forEach(print);
      const count = (verdict: Finding['verdict']): number =>
        findings.filter(([, finding]) => finding.verdict === verdict).length;
      console.log(
        `\nThe ${partner} bridge kept ${countOf(count('kept'), 'rule')} and broke ${count('broken')}, with ${count('skipped')} skipped.`,
      );
      process.exitCode = count('broken') > 0 ? 1 : 0;
    },
  );

const kannel = new Command('kannel')
  .description('run the SMS bridge for Kannel, with its settings taken from the environment')
  .action(async () => {
    const stopping = stopRequested();
    const reader = environmentReader(process.env);
    const settings = readKannelSettings(reader);
    // Read here too, so that one error names the faults of both.
    const { noticeSecret } = readBridgeSettings('sms', reader);
    const running = await startBridge('sms', kannelVendor(settings, noticeSecret !== undefined));
    await stopping;
    await running.close();
  });

const callbackUrl = new Command('callback-url')
  .description("print the secret address at which a bridge on the kit takes its vendor's callbacks")
  .addArgument(partnerArgument())
  .action((partner: PartnerName) =>
    console.log(callbackUrlOf(readBridgeSettings(partner, environmentReader(process.env)))),
  );

export const bridge = new Command('bridge')
  .description('check or run a bridge to a partner')
  .addCommand(check)
  .addCommand(kannel)
  .addCommand(callbackUrl);
