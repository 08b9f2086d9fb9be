import { MAX_BATCH_LINES } from '@money-transfer/core/money/limits';
import type { TopUp } from '@money-transfer/core/top-ups/api';
import { create } from 'zustand';
import { onSignOut } from '../services/auth/session';

/** The lines of the routine being written. They outlive its screen, which is left to add each. */
export const useRoutineLines = create<{ lines: TopUp[] }>(() => ({ lines: [] }));

export const setRoutineLines = (lines: TopUp[]): void =>
  useRoutineLines.setState({ lines: lines.slice(0, MAX_BATCH_LINES) });

export const addRoutineLines = (...added: TopUp[]): void =>
  setRoutineLines([...useRoutineLines.getState().lines, ...added]);

onSignOut(() => setRoutineLines([]));
