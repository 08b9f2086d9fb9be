import type { Credit } from '@money-transfer/core/alerts/credits/api';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { failureNotice, notify } from '../../components/feedback/notices';
import { haptics } from '../../platform/haptics';
import { handOver } from '../../services/alerts/credits';
import { handoverWords } from './answer';

/** The credits of one payment. They are marked together: one left out would land for the next customer. */
export type Parts = [Credit, ...Credit[]];

export interface HandoverActions {
  handOver: (parts: Parts) => void;
  busyId: string | undefined;
  /** Shows the payment's sheet, with its note. */
  open: (parts: Parts | undefined) => void;
  opened: Parts | undefined;
}

export const changeEach = (
  [first, ...rest]: Parts,
  change: (id: string) => Promise<Credit>,
): Promise<Parts> => Promise.all([change(first.id), ...rest.map(({ id }) => change(id))]);

/** The first mark stands, and the screen may not have heard of the assistant's yet. */
export function warnIfSecond({ handover }: Credit): boolean {
  if (handover?.by !== 'assistant') return false;
  haptics.error();
  notify.error('Do not hand over again', `${handoverWords(handover, Date.now())}.`);
  return true;
}

export function useHandovers(onHandedOver: (parts: Parts) => void): HandoverActions {
  const [opened, open] = useState<Parts>();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (parts: Parts) => changeEach(parts, handOver),
    onSuccess(parts) {
      if (parts.some(warnIfSecond)) return;
      haptics.success();
      onHandedOver(parts);
    },
    onError: failureNotice('Not marked as handed over'),
  });
  return {
    handOver: (parts) => mutate(parts),
    busyId: isPending ? variables[0].id : undefined,
    open,
    opened,
  };
}
