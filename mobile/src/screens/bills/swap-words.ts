import type { Swap } from '@money-transfer/core/swaps/api';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { NETWORK_NAMES } from '@money-transfer/core/top-ups/networks';
import { formatPhone } from '@money-transfer/core/people/phone';
import type { SwapStatus } from '@money-transfer/core/swaps/rules';
import { formatClock } from '@money-transfer/core/common/wat-format';
import type { Tone } from '../../theme/palette';

export const SWAP_PILLS: Record<SwapStatus, { label: string; tone: Tone }> = {
  submitted: { label: 'Submitted', tone: 'brand' },
  verifying: { label: 'Verifying', tone: 'waiting' },
  paid: { label: 'Paid', tone: 'positive' },
  rejected: { label: 'Rejected', tone: 'negative' },
};

export const swapTitle = ({ airtimeKobo, network }: Swap): string =>
  `${formatNairaShort(airtimeKobo)} ${NETWORK_NAMES[network]} airtime`;

const leftToSendKobo = (swap: Swap): number => swap.airtimeKobo - swap.receivedKobo;

export function swapSummary(swap: Swap): { title: string; message: string } {
  const payout = formatNairaShort(swap.payoutKobo);
  const received = formatNairaShort(swap.receivedKobo);
  const left = formatNairaShort(leftToSendKobo(swap));
  const promise =
    swap.receivedKobo > 0
      ? `${received} has arrived. You get ${payout} when the other ${left} does.`
      : `You get ${payout} as soon as our partner confirms it.`;
  switch (swap.status) {
    case 'submitted':
      return { title: `Send ${left} airtime`, message: promise };
    case 'verifying':
      return { title: 'Waiting for your airtime', message: `${promise} We will alert you.` };
    case 'paid':
      return {
        title: `${payout} is in your wallet`,
        message: `${swap.reason ?? ''} We paid for the ${received} of airtime that arrived.`.trim(),
      };
    case 'rejected':
      return { title: 'This swap was not paid', message: swap.reason ?? '' };
  }
}

/** `*321#` opens the airtime sharing menu on all four networks. */
export function swapSteps(swap: Swap): string[] {
  const { network, senderPhone, transferMaxKobo, expiresAt } = swap;
  const cap = `${NETWORK_NAMES[network]} moves at most ${formatNairaShort(transferMaxKobo)} at a time, so send it in parts. They add up.`;
  return [
    `Dial *321# from ${formatPhone(senderPhone)}. Airtime from any other line does not count.`,
    `Share ${formatNairaShort(leftToSendKobo(swap))} with the number above before ${formatClock(expiresAt)} WAT.`,
    ...(leftToSendKobo(swap) > transferMaxKobo ? [cap] : []),
  ];
}
