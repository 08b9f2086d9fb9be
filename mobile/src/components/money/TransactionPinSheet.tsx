import type { Problem } from '@money-transfer/core/common/api';
import { notOnFirstDay } from '@money-transfer/core/money/spending-limits';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFirstDay } from '../../hooks/home/useFirstDay';
import { haptics } from '../../platform/haptics';
import { RequestFailure } from '../../services/client/failure';
import { Callout } from '../feedback/Callout';
import { Sheet } from '../layout/Sheet';
import { Text } from '../basics/Text';
import { TransactionPinPad } from './TransactionPinPad';

interface TransactionPinSheetProps {
  visible: boolean;
  title: string;
  message?: string;
  /** Makes the request. A refusal is shown on the sheet; success closes it. */
  onSubmit: (pin: string) => Promise<unknown>;
  onClose: () => void;
  /** What a first day forbids here, to follow "you cannot". That is said in place of the pad. */
  waitsOutFirstDay?: string;
  children?: ReactNode;
}

/** Asks for the transaction PIN for something that is not a payment. */
export function TransactionPinSheet({
  visible,
  title,
  message,
  onSubmit,
  onClose,
  waitsOutFirstDay,
  children,
}: TransactionPinSheetProps): ReactElement {
  const [refusal, setRefusal] = useState<Problem>();
  const firstDay = useFirstDay();

  function close(): void {
    setRefusal(undefined);
    onClose();
  }

  async function submit(pin: string): Promise<void> {
    try {
      await onSubmit(pin);
      close();
    } catch (error) {
      if (!(error instanceof RequestFailure)) throw error;
      haptics.error();
      setRefusal(error.problem);
    }
  }

  if (firstDay && waitsOutFirstDay) {
    return (
      <Sheet visible={visible} title={title} onClose={close}>
        <Callout tone="waiting" message={notOnFirstDay(waitsOutFirstDay, firstDay.endsAt)} />
      </Sheet>
    );
  }
  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={close}
      footer={<TransactionPinPad onComplete={submit} refusal={refusal} />}
      warnings={!!message && <Text colour="muted">{message}</Text>}
    >
      {children}
    </Sheet>
  );
}
