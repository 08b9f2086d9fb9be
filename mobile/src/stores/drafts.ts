import { v4 as newReference } from 'uuid';
import { onSignOut } from '../services/auth/session';

/** Words that have not reached support yet. They outlive their screen, but not the sign-in. */
export interface Draft {
  typed: Record<string, string>;
  /** Stays the same until the words change, so sending them again cannot double them. */
  reference: string;
}

const drafts = new Map<string, Draft>();
onSignOut(() => drafts.clear());

export const findDraft = (name: string): Draft | undefined => drafts.get(name);

export function keepDraft(name: string, typed: Record<string, string>): Draft {
  const kept = drafts.get(name);
  if (kept && JSON.stringify(kept.typed) === JSON.stringify(typed)) return kept;
  const draft = { typed: { ...typed }, reference: newReference() };
  drafts.set(name, draft);
  return draft;
}

export const dropDraft = (name: string): boolean => drafts.delete(name);
