import { MINUTE_MS, watDay } from '@money-transfer/core/common/time';
import { useEffect, useState } from 'react';

const today = (): string => watDay(new Date());

/** As YYYY-MM-DD. It turns at midnight, so that a screen left open never calls yesterday "Today". */
export function useToday(): string {
  const [day, setDay] = useState(today);
  useEffect(() => {
    const timer = setInterval(() => setDay(today), MINUTE_MS / 4);
    return () => clearInterval(timer);
  }, []);
  return day;
}
