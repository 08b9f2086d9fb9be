import type { CardSecrets } from '@money-transfer/core/cards/api';
import { REVEAL_AGAIN_MINUTES, REVEAL_SECONDS } from '@money-transfer/core/cards/rules';
import { MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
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

/**
 * The secrets live in this state alone, and only while the screen is in view and unlocked. Paying
 * on the same phone locks the app, so for a few minutes each unlock fetches them again.
 */
export function useCardReveal(cardId: string, isInView: boolean): CardReveal {
  const isLocked = useIsLocked();
  const isAllowed = !isLocked && isInView;
  const [isRefetching, setIsRefetching] = useState(false);
  const [asking, setAsking] = useState(false);
  const [secrets, setSecrets] = useState<CardSecrets>();
  const [secondsLeft, setSecondsLeft] = useState(REVEAL_SECONDS);
  // Counts the times that the user looked away, so that a late reply is dropped.
  const viewing = useRef(0);

  const paysUntilMs = useRef(0);

  const conceal = useCallback(() => {
    viewing.current += 1;
    setSecrets(undefined);
    setAsking(false);
  }, []);

  const hide = useCallback(() => {
    paysUntilMs.current = 0;
    conceal();
  }, [conceal]);

  const show = useCallback(
    async (pin?: string): Promise<boolean> => {
      const askedIn = viewing.current;
      const fetched = await fetchCardSecrets(cardId, pin);
      if (askedIn !== viewing.current) return false;
      setSecondsLeft(REVEAL_SECONDS);
      setSecrets(fetched);
      return true;
    },
    [cardId],
  );

  // From the PIN or the unlock onward, so that the block is in place before the first frame with a number.
  useCaptureBlock(asking || isRefetching || secrets !== undefined);
  useEffect(() => hide, [cardId, hide, isInView]);

  useEffect(() => {
    if (isLocked) return;
    if (Date.now() < paysUntilMs.current) {
      setIsRefetching(true);
      // If it fails, Reveal is still there.
      void show()
        .catch(() => undefined)
        .finally(() => setIsRefetching(false));
    }
    return conceal;
  }, [conceal, isLocked, show]);

  useEffect(() => {
    if (!secrets) return;
    const endsAtMs = Date.now() + REVEAL_SECONDS * SECOND_MS;
    const timeout = setTimeout(conceal, REVEAL_SECONDS * SECOND_MS);
    const tick = (): void => setSecondsLeft(Math.round((endsAtMs - Date.now()) / SECOND_MS));
    const ticker = setInterval(tick, SECOND_MS);
    return () => {
      clearTimeout(timeout);
      clearInterval(ticker);
    };
  }, [conceal, secrets]);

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
      if (await show(pin)) paysUntilMs.current = Date.now() + REVEAL_AGAIN_MINUTES * MINUTE_MS;
    },
  };
}
