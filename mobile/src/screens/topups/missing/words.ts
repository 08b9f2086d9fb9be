import { formatMoment } from '@money-transfer/core/common/wat-format';
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { formatPhone } from '@money-transfer/core/people/phone';
import { refundNote } from '@money-transfer/core/support/rules';
import type { Recheck } from '@money-transfer/core/top-ups/api';
import { NETWORK_NAMES } from '@money-transfer/core/top-ups/networks';
import type { Tone } from '../../../theme/palette';

export const ANSWERS: Record<Recheck['answer'], { tone: Tone; title: string }> = {
  delivered: { tone: 'brand', title: 'The network says that it was delivered' },
  reversed: { tone: 'positive', title: 'The network reversed it' },
  doubtful: { tone: 'waiting', title: 'The network no longer confirms it' },
  unanswered: { tone: 'waiting', title: 'The network did not answer' },
};

const NEXT_STEPS: Record<Recheck['answer'], string> = {
  delivered: 'Its SMS is often late or lost, so check the balance on that phone.',
  reversed: 'The receipt shows the refund.',
  doubtful:
    'It has not been reversed, so there is no refund yet. Tell support, who will follow it up.',
  unanswered: 'Check the balance on that phone, and tell support if it is missing.',
};

export const nextStep = ({ answer, transaction }: Recheck): string =>
  refundNote(transaction) ?? NEXT_STEPS[answer];

/** The regulator's short codes, which have been the same on every network since May 2023. */
export const balanceCode = ({ type }: Transaction): string => (type === 'data' ? '*323#' : '*310#');

export const networkName = ({ counterparty: { network } }: Transaction): string =>
  network ? NETWORK_NAMES[network] : 'the network';

export function ticketWords(
  topUp: Transaction,
  recheck: Recheck | undefined,
): { subject: string; message: string } {
  const { type, amountKobo, counterparty, detail, reference, createdAt } = topUp;
  const phone = formatPhone(counterparty.phone ?? counterparty.name);
  const partnerRef = recheck?.partnerRef ?? topUp.partnerRef;
  const lines = [
    `${detail.productName ?? 'Airtime'} for ${formatNairaShort(amountKobo)} did not arrive on ${phone} (${networkName(topUp)}).`,
    `Bought: ${formatMoment(createdAt)} WAT`,
    `Reference: ${reference}`,
    partnerRef && `Network's reference: ${partnerRef}`,
    recheck && `Asked again ${formatMoment(recheck.askedAt)}: ${ANSWERS[recheck.answer].title}.`,
  ];
  return {
    subject: `${type === 'data' ? 'Data' : 'Airtime'} for ${phone} did not arrive`,
    message: lines.filter(Boolean).join('\n'),
  };
}
