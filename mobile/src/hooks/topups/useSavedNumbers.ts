import type { SavedNumber } from '@money-transfer/core/top-ups/api';
import { formatPhone } from '@money-transfer/core/people/phone';
import { useMemo } from 'react';
import { useOverview } from '../home/useOverview';
import { useSavedTopUps } from './useTopUps';

export interface SavedNumbers {
  ownPhone: string | undefined;
  saved: Map<string, SavedNumber>;
  /** Its saved name, or "My number". */
  nameOf(phone: string): string | undefined;
  /** Its name or, when it has none, the number itself. */
  labelOf(phone: string): string;
}

export function useSavedNumbers(): SavedNumbers {
  const ownPhone = useOverview().data?.user.phone;
  const numbers = useSavedTopUps().data?.numbers;
  return useMemo(() => {
    const saved = new Map(numbers?.map((number) => [number.phone, number]));
    const nameOf = (phone: string): string | undefined =>
      saved.get(phone)?.name ?? (phone === ownPhone ? 'My number' : undefined);
    return { ownPhone, saved, nameOf, labelOf: (phone) => nameOf(phone) ?? formatPhone(phone) };
  }, [numbers, ownPhone]);
}
