import { create } from 'zustand';
import type { Tone } from '../../theme/palette';
import type { RequestFailure } from '../../services/client/failure';

export interface Notice {
  tone: Tone;
  title: string;
  message?: string;
  onPress?: () => void;
}

interface Notices {
  /** The first is on screen, and the rest wait their turn. */
  queue: Notice[];
  /** When the first was first drawn, on whichever host. */
  shownAtMs?: number;
}

const MAX_WAITING = 3;

/** Kept apart from the hosts that draw them, since a sheet's host goes when the sheet does. */
export const useNoticeStore = create<Notices>(() => ({ queue: [] }));

const enqueue = (notice: Notice): void =>
  useNoticeStore.setState(({ queue }) => {
    const last = queue.at(-1);
    if (last?.title === notice.title && last.message === notice.message) return {};
    return { queue: [...queue.slice(0, 1), ...[...queue.slice(1), notice].slice(-MAX_WAITING)] };
  });

export const dismissNotice = (notice: Notice): void =>
  useNoticeStore.setState(({ queue }) =>
    queue[0] === notice ? { queue: queue.slice(1), shownAtMs: undefined } : {},
  );

export const clearNotices = (): void =>
  useNoticeStore.setState({ queue: [], shownAtMs: undefined });

const notifier =
  (tone: Tone) =>
  (title: string, message?: string, onPress?: () => void): void =>
    enqueue({ tone, title, message, onPress });

/** A banner at the top of the screen, which leaves by itself. */
export const notify = {
  success: notifier('positive'),
  info: notifier('brand'),
  warning: notifier('waiting'),
  error: notifier('negative'),
};

/** A change's `onError`. `title` says that it failed, which only a refusal proves. */
export const failureNotice =
  (title: string) =>
  ({ unanswered, message }: RequestFailure): void =>
    unanswered ? notify.warning('Not confirmed', message) : notify.error(title, message);
