import { create } from 'zustand';

/** A request that the server will take only with the transaction PIN. */
export interface PinPrompt {
  submit: (pin: string) => Promise<void>;
  /** Does nothing once the request has gone through. */
  giveUp: () => void;
}

export const usePinPromptStore = create<{ prompt?: PinPrompt }>(() => ({}));
