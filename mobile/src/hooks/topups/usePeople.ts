import { after, MINUTE_MS } from '@money-transfer/core/common/time';
import type { PeopleStatus, PersonHistory } from '@money-transfer/core/top-ups/people/api';
import { peopleInOrder, type Person } from '@money-transfer/core/top-ups/people/running-out';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { fetchPeople, fetchPerson } from '../../services/topups/people';
import { HABITS_KEY, useSavedTopUps } from './useTopUps';

export interface People {
  query: UseQueryResult<PeopleStatus>;
  /** Whoever runs out first leads. */
  people: Person[];
  now: Date;
}

export function usePeople(): People {
  const query = useQuery({
    queryKey: [...HABITS_KEY, 'people'],
    queryFn: fetchPeople,
    meta: { persist: true },
  });
  const { data, dataUpdatedAt } = query;
  const saved = useSavedTopUps().data?.numbers;
  const [phoneMs, setPhoneMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setPhoneMs(Date.now), 10 * MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  const worked = useMemo(() => {
    // The phone's clock only measures how old the answer is, so a wrong one misleads nobody.
    const now = after(new Date(data?.asOf ?? 0), Math.max(0, phoneMs - dataUpdatedAt));
    return { now, people: peopleInOrder(saved ?? [], data?.numbers ?? [], now) };
  }, [data, dataUpdatedAt, phoneMs, saved]);
  return { query, ...worked };
}

export const usePersonHistory = (phone: string): UseQueryResult<PersonHistory> =>
  useQuery({
    queryKey: [...HABITS_KEY, 'person', phone],
    queryFn: () => fetchPerson(phone),
    meta: { persist: true },
  });
