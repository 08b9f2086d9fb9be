import { usePinPromptStore } from '../../stores/pin-prompt';
import { failedWith } from '../client/failure';

/** Sends a change, and asks for the PIN if the server finds that it loosens a control. */
export async function withPinIfLoosening<Reply>(
  send: (pin?: string) => Promise<Reply>,
): Promise<Reply> {
  try {
    return await send();
  } catch (error) {
    if (!failedWith(error, 'pin_required')) throw error;
    usePinPromptStore.getState().prompt?.giveUp();
    return new Promise((resolve, reject) =>
      usePinPromptStore.setState({
        prompt: { submit: (pin) => send(pin).then(resolve), giveUp: () => reject(error) },
      }),
    );
  }
}
