import { MAX_BATCH_LINES } from '@money-transfer/core/money/limits';
import type { TopUp } from '@money-transfer/core/top-ups/api';
import { create } from 'zustand';
import { onSignOut } from '../services/auth/session';

/** The list being put together. It outlives its screen, which is left to add each line. */
interface DraftList {
  lines: TopUp[];
  /** The saved list that it came from, or was saved as. */
  listId: string | undefined;
  /** It holds work that is saved nowhere. */
  edited: boolean;
}

const EMPTY: DraftList = { lines: [], listId: undefined, edited: false };

export const useDraftList = create<DraftList>(() => EMPTY);

export const changeLines = (change: (lines: TopUp[]) => TopUp[]): void =>
  useDraftList.setState(({ lines }) => ({
    lines: change(lines).slice(0, MAX_BATCH_LINES),
    edited: true,
  }));

/** Puts `others` in the place of one line. */
export const replaceLine = (line: TopUp, ...others: TopUp[]): void =>
  changeLines((lines) => lines.flatMap((held) => (held === line ? others : held)));

export const clearDraftList = (): void => useDraftList.setState(EMPTY);

onSignOut(clearDraftList);
