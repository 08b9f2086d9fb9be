import { nationalPhone } from '@money-transfer/core/people/phone';
import { withoutSeparators } from '@money-transfer/core/common/reading';
import { useDeferredValue, useMemo } from 'react';
import { useSavedNumbers } from './useSavedNumbers';
import { useHabits } from './useTopUps';

export interface PersonRow {
  phone: string;
  name?: string;
  /** Set on the first row of a group. */
  heading?: 'Recent' | 'Saved';
}

const MAX_RECENT_ROWS = 8;

/** Lets "sade" find Ṣadé, and "+234 803" find 0803. */
const plain = (text: string): string =>
  withoutSeparators(text).normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

const termsOf = (phone: string, name = ''): string =>
  `${plain(name)} ${nationalPhone(phone)} ${phone}`;

export const matcherOf =
  (search: string) =>
  (phone: string, name?: string): boolean =>
    termsOf(phone, name).includes(plain(search));

const headed = (heading: PersonRow['heading'], rows: PersonRow[]): PersonRow[] =>
  rows.map((row, index) => (index === 0 ? { ...row, heading } : row));

/** The user's own and recent numbers, then everyone else they have saved. */
export function usePeopleRows(search: string): PersonRow[] {
  const { ownPhone, saved, nameOf } = useSavedNumbers();
  const recent = useHabits().data?.recent;
  const sought = useDeferredValue(plain(search));

  const people = useMemo(() => {
    const bought = (recent ?? []).filter(({ removed }) => !removed).map(({ phone }) => phone);
    const latest = [...new Set(ownPhone ? [ownPhone, ...bought] : bought)].slice(
      0,
      MAX_RECENT_ROWS,
    );
    const named = [...saved.keys()].filter((phone) => nameOf(phone) && !latest.includes(phone));
    return [...latest, ...named].map((phone) => ({
      phone,
      name: nameOf(phone),
      isRecent: latest.includes(phone),
      terms: termsOf(phone, nameOf(phone)),
    }));
  }, [nameOf, ownPhone, recent, saved]);

  return useMemo(
    () =>
      sought
        ? people.filter(({ terms }) => terms.includes(sought))
        : [
            ...headed(
              'Recent',
              people.filter(({ isRecent }) => isRecent),
            ),
            ...headed(
              'Saved',
              people.filter(({ isRecent }) => !isRecent),
            ),
          ],
    [people, sought],
  );
}
