import type { RouteName } from '@money-transfer/core/routes';
import { create } from 'zustand';
import type { RequestFailure } from '../services/client/failure';

/** A change that the user was told to wait for, and how it ended. */
export interface LateOutcome {
  route: RouteName;
  name: string;
  failure?: RequestFailure;
}

interface ChangesState {
  /** Changes whose answer is overdue, oldest first. */
  overdue: { key: string; name: string }[];
  /** Outcomes that the user has yet to be shown. */
  unshown: LateOutcome[];
}

export const useChangesStore = create<ChangesState>(() => ({ overdue: [], unshown: [] }));
