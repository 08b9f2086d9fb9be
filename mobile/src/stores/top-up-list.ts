import type { TopUp } from '@money-transfer/core/top-ups/api';
import { create } from 'zustand';
import { onSignOut } from '../services/auth/session';

/** The list being put together. It outlives its screen, which is left to add each line. */
interface DraftList {
  lines: TopUp[];
  /** The saved list that it came from, or was saved as. */
  name: string;
}

const EMPTY: DraftList = { lines: [], name: '' };

export const useDraftList = create<DraftList>(() => EMPTY);

export const changeLines = (change: (lines: TopUp[]) => TopUp[]): void =>
  useDraftList.setState(({ lines }) => ({ lines: change(lines) }));

export const clearDraftList = (): void => useDraftList.setState(EMPTY);

onSignOut(clearDraftList);
