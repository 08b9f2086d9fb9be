import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 350;

interface Question {
  typed: string;
  /** The user has paused or finished, so `typed` is worth asking about. */
  isSettled: boolean;
  type: (text: string) => void;
  /** Asks at once, as after a paste. */
  ask: (text: string) => void;
}

export function useQuestion(): Question {
  const [{ typed, isSettled }, setState] = useState({ typed: '', isSettled: true });

  useEffect(() => {
    if (isSettled) return;
    const pause = setTimeout(() => setState({ typed, isSettled: true }), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed, isSettled]);

  return {
    typed,
    isSettled,
    type: (text) => setState({ typed: text, isSettled: false }),
    ask: (text) => setState({ typed: text, isSettled: true }),
  };
}
