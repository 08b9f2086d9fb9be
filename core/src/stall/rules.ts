import { textReader } from '../common/fields';
import { SECOND_MS } from '../common/time';

/** How long the server holds a watch when nothing changes. Proxies cut longer silences. */
export const WATCH_HOLD_MS = 20 * SECOND_MS;

export const MAX_ASSISTANT_LINKS = 5;
/** A link ends at midnight, after this many days counting today. */
export const LINK_DAYS = [1, 7, 30] as const;
export type LinkDays = (typeof LINK_DAYS)[number];

export const readLinkName = textReader({ label: 'name', maxLength: 30 });

/** The secret follows the `#`, which a browser never sends, so no proxy or preview sees it. */
export const assistantPagePath = (secret: string): string => `/counter#${secret}`;

/** On the 24-hour clock, in West Africa Time. */
export const SUMMARY_HOURS = [18, 20, 22] as const;
export type SummaryHour = (typeof SUMMARY_HOURS)[number];
