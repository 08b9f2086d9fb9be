import { scale } from 'react-native-size-matters';

/** Shrinks a large measure on a narrow phone, and never grows it. */
export const fitted = (points: number): number => Math.min(points, Math.round(scale(points)));

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;

export const GUTTER = SPACE.lg;
export const WIDE_GUTTER = fitted(SPACE.xl);

export const RADIUS = { field: 8, tile: 10, panel: 12, dialog: 16, sheet: 24, round: 999 } as const;

export const SHADOW = {
  panel: '0 1px 4px rgba(0, 0, 0, 0.08)',
  button: '0 2px 4px rgba(0, 0, 0, 0.1)',
  banner: '0 4px 11px rgba(0, 0, 0, 0.14)',
  dialog: '0 10px 20px rgba(0, 0, 0, 0.25)',
} as const;

export const TOUCH_TARGET = 44;

/** On a tablet or in a desktop browser, the app keeps a phone's proportions. */
export const MAX_CONTENT_WIDTH = 520;
