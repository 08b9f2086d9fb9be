import type { Challenge } from '@money-transfer/core/people/api/auth';
import { useRef } from 'react';
import { failedWith } from '../../services/client/failure';

/**
 * Asks for an SMS code. Someone who steps back and sends the same details again within the minute
 * returns to the code that they already have, and is not told to wait for another.
 */
export function useCodeRequest<Details>(
  request: (details: Details) => Promise<Challenge>,
): (details: Details) => Promise<Challenge> {
  const last = useRef<{ asked: string; challenge: Challenge }>(undefined);
  return async (details) => {
    const asked = JSON.stringify(details);
    try {
      last.current = { asked, challenge: await request(details) };
    } catch (error) {
      if (!failedWith(error, 'too_fast') || last.current?.asked !== asked) throw error;
    }
    return last.current.challenge;
  };
}
