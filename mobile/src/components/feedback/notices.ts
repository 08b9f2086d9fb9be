import { create } from 'zustand';
import type { Tone } from '../../theme/palette';
import type { RequestFailure } from '../../services/client/failure';
import type { MarkProps } from '../basics/Mark';

export interface Notice {
  tone: Tone;
  title: string;
  message?: string;
  onPress?: () => void;
  /** Only on money that came in, whose `title` is the amount. */
  sender?: MarkProps;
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
    // The same sum from the same sender is a second payment, not a repeat.
    if (!notice.sender && last?.title === notice.title && last.message === notice.message)
      return {};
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
  moneyIn: (notice: Required<Omit<Notice, 'tone'>>): void =>
    enqueue({ ...notice, tone: 'positive' }),
};

/** A change's `onError`. `title` says that it failed, which only a refusal proves. */
export const failureNotice =
  (title: string) =>
  ({ unanswered, message }: RequestFailure): void =>
    unanswered ? notify.warning('Not confirmed', message) : notify.error(title, message);
