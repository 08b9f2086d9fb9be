/** What came of opening the address book. */
export type ContactPick =
  | { outcome: 'picked'; name: string; numbers: { number: string; label?: string }[] }
  | { outcome: 'cancelled' | 'denied' | 'unavailable' };
