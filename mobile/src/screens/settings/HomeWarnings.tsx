import type { ReactElement } from 'react';
import { PendingResetWarning } from '../auth/PendingResetWarning';
import { FirstDayNotice } from './FirstDayNotice';

export const HomeWarnings = (): ReactElement => (
  <>
    <PendingResetWarning />
    <FirstDayNotice />
  </>
);
