import type { Credit } from '@money-transfer/core/alerts/credits/api';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { failureNotice } from '../../components/feedback/notices';
import { haptics } from '../../platform/haptics';
import { handOver } from '../../services/alerts/credits';

export interface HandoverActions {
  handOver: (credit: Credit) => void;
  busyId: string | undefined;
  /** Shows the credit's sheet, with its note. */
  open: (credit: Credit | undefined) => void;
  opened: Credit | undefined;
}

export function useHandovers(onHandedOver: (credit: Credit) => void): HandoverActions {
  const [opened, open] = useState<Credit>();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({ id }: Credit) => handOver(id),
    onSuccess(credit) {
      haptics.success();
      onHandedOver(credit);
    },
    onError: failureNotice('Not marked as handed over'),
  });
  return { handOver: mutate, busyId: isPending ? variables.id : undefined, open, opened };
}
