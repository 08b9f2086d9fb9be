// `bridge check` orders behind the wallet's back. Its ids say so, and no payment's id can: those are of version 8.
const MARK = 'c4ec0000-0000-4';

export const asTrialId = (randomUuid: string): string => MARK + randomUuid.slice(MARK.length);

export const isTrialId = (id: string): boolean => id.startsWith(MARK);
