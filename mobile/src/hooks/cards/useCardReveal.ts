import type { CardSecrets } from '@money-transfer/core/cards/api';
import { REVEAL_SECONDS } from '@money-transfer/core/cards/rules';
import { SECOND_MS } from '@money-transfer/core/common/time';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useCaptureBlock } from '../../platform/screenPrivacy';
import { fetchCardSecrets } from '../../services/cards/cards';
import { useIsLocked } from '../../stores/session';

export interface CardReveal {
  /** The PIN is being asked for. */
  asking: boolean;
  secrets: CardSecrets | undefined;
  secondsLeft: number;
  ask: () => void;
  stopAsking: () => void;
  submit: (pin: string) => Promise<void>;
  hide: () => void;
}

/** The secrets live in this state alone, and only while the screen is in view and unlocked. */
export function useCardReveal(cardId: string, isInView: boolean): CardReveal {
  const isAllowed = !useIsLocked() && isInView;
  const [asking, setAsking] = useState(false);
  const [secrets, setSecrets] = useState<CardSecrets>();
  const [secondsLeft, setSecondsLeft] = useState(REVEAL_SECONDS);
  // Counts the times that the user looked away, so that a late reply is dropped.
  const viewing = useRef(0);

  const hide = useCallback(() => {
    viewing.current += 1;
    setSecrets(undefined);
    setAsking(false);
  }, []);

  // From the PIN onward, so that the block is in place before the first frame with a number.
  useCaptureBlock(asking || secrets !== undefined);
  useEffect(() => hide, [cardId, hide, isAllowed]);

  useEffect(() => {
    if (!secrets) return;
    const endsAtMs = Date.now() + REVEAL_SECONDS * SECOND_MS;
    const timeout = setTimeout(hide, REVEAL_SECONDS * SECOND_MS);
    const tick = (): void => setSecondsLeft(Math.round((endsAtMs - Date.now()) / SECOND_MS));
    const ticker = setInterval(tick, SECOND_MS);
    return () => {
      clearTimeout(timeout);
      clearInterval(ticker);
    };
  }, [hide, secrets]);

  return {
    asking,
    secrets: isAllowed ? secrets : undefined,
    secondsLeft,
    hide,
    ask: () => setAsking(true),
    stopAsking() {
      viewing.current += 1;
      setAsking(false);
    },
    async submit(pin) {
      const askedIn = viewing.current;
      const fetched = await fetchCardSecrets(cardId, pin);
      if (askedIn !== viewing.current) return;
      setSecondsLeft(REVEAL_SECONDS);
      setSecrets(fetched);
    },
  };
}
