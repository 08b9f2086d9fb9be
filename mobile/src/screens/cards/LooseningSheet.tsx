import { useEffect, type ReactElement } from 'react';
import { TransactionPinSheet } from '../../components/money/TransactionPinSheet';
import { usePinPromptStore } from '../../stores/pin-prompt';

function close(): void {
  usePinPromptStore.getState().prompt?.giveUp();
  usePinPromptStore.setState({ prompt: undefined });
}

/** One sheet for every screen that changes a card's controls. */
export function LooseningSheet(): ReactElement {
  const { prompt } = usePinPromptStore();
  useEffect(() => close, []);
  return (
    <TransactionPinSheet
      visible={!!prompt}
      title="Loosen this control"
      message="The card will pay for things that it now declines."
      onSubmit={async (pin) => prompt?.submit(pin)}
      onClose={close}
    />
  );
}
