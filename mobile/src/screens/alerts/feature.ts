import type { Alert } from '@money-transfer/core/alerts/api/alerts';
import type { Feature } from '../../navigation/feature';
import { AlertCheckUp } from './AlertCheckUp';
import { AlertPreferences } from './AlertPreferences';
import { AlertTrail } from './AlertTrail';
import { Bell, DeliveryRow, NotificationsRow } from './EntryPoints';
import { Inbox } from './Inbox';
import { AlertListener, UnlockedAlertWork } from './Listeners';
import { HomeExplainer } from './Permission';

declare module '../../navigation/routes' {
  interface StackParams {
    Inbox: undefined;
    AlertTrail: { alert: Alert; fromReceipt?: boolean };
    AlertPreferences: undefined;
    AlertCheckUp: undefined;
  }
}

export const alertsFeature: Feature = {
  screens: { Inbox, AlertTrail, AlertPreferences, AlertCheckUp },
  HomeAction: Bell,
  HomeSection: HomeExplainer,
  ReceiptSection: DeliveryRow,
  settingsRows: [{ Row: NotificationsRow }],
  WhileSignedIn: AlertListener,
  WhileUnlocked: UnlockedAlertWork,
};
