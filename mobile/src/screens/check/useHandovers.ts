import type { Credit } from '@money-transfer/core/alerts/credits/api';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { failureNotice, notify } from '../../components/feedback/notices';
import { haptics } from '../../platform/haptics';
import { handOver } from '../../services/alerts/credits';
import { handoverWords } from './answer';

export interface HandoverActions {
  /** Takes every part of a payment, since one left unmarked would land for the next customer. */
  handOver: (...parts: Credit[]) => void;
  busyId: string | undefined;
  /** Shows the credit's sheet, with its note. */
  open: (credit: Credit | undefined) => void;
  opened: Credit | undefined;
}

/** The first mark stands, and the screen may not have heard of the assistant's yet. */
export function warnIfSecond({ handover }: Credit): boolean {
  if (handover?.by !== 'assistant') return false;
  haptics.error();
  notify.error('Do not hand over again', `${handoverWords(handover, Date.now())}.`);
  return true;
}

export function useHandovers(onHandedOver: (credit: Credit) => void): HandoverActions {
  const [opened, open] = useState<Credit>();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (parts: Credit[]) => Promise.all(parts.map(({ id }) => handOver(id))),
    onSuccess(parts) {
      if (parts.some(warnIfSecond)) return;
      haptics.success();
      parts.forEach((part) => onHandedOver(part));
    },
    onError: failureNotice('Not marked as handed over'),
  });
  return {
    handOver: (...parts) => mutate(parts),
    busyId: isPending ? variables[0]?.id : undefined,
    open,
    opened,
  };
}
