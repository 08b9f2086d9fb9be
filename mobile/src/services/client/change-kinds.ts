// What the client needs to know of the routes that are not reads.
import type { KeylessRoute, RouteName } from '@money-transfer/core/routes';
import { isRead } from './transport';

// The compiler keeps this the same as the declarations, which the app cannot load.
const KEYLESS: Record<KeylessRoute, true> = {
  'POST /requests/outcome': true,
  'POST /auth/unlock': true,
  'POST /auth/unlock/biometric': true,
  'POST /auth/refresh': true,
  'POST /auth/lock': true,
  'POST /auth/signout': true,
  'POST /auth/recovery/pending': true,
  'POST /payments': true,
  'POST /payments/batch': true,
  'POST /top-ups/quote': true,
  'POST /top-ups/recheck/:id': true,
  'POST /cards/:id/reveal': true,
  'POST /alerts/:id/read': true,
  'POST /alerts/check': true,
  'POST /alerts/acknowledgements': true,
  'POST /shop': true,
  'POST /shop/watch': true,
  'POST /counter/watch': true,
  'POST /counter/handover': true,
  'PUT /devices/current/push-token': true,
  'DELETE /devices/current/push-token': true,
};

export const isChange = (route: RouteName): boolean => !isRead(route) && !(route in KEYLESS);

const NAMES: Partial<Record<RouteName, string>> = {
  'POST /auth/signup': 'request for a code',
  'POST /auth/signin': 'request for a code',
  'POST /auth/resend': 'request for a code',
  'POST /auth/recovery': 'request for a code',
  'POST /auth/verify': 'SMS code',
  'POST /auth/recovery/verify': 'SMS code',
  'POST /auth/freeze': 'request to freeze the wallet',
  'POST /account/freeze': 'request to freeze the wallet',
  'POST /account/limits/loosening': 'request for a code',
  'POST /account/limits/loosening/confirm': 'change to your limits',
  'PATCH /account/limits': 'change to your limits',
  'POST /auth/pins': 'sign-in',
  'POST /auth/recovery/reset': 'reset',
  'POST /auth/recovery/cancel': 'request to cancel the reset',
  'PUT /account/pins/:name': 'PIN change',
  'PUT /account/password': 'password change',
  'POST /account/close': 'request to close the account',
  'POST /wallet/identity': 'BVN or NIN',
  'POST /card-approvals/:id': 'answer about the card payment',
  'PATCH /cards/:id': 'card change',
  'POST /cards/:id/freeze': 'request to freeze the card',
  'POST /cards/:id/unfreeze': 'request to unfreeze the card',
  'POST /cards/:id/open-once': 'request to open the card',
  'POST /cards/:id/terminate': 'request to terminate the card',
  'POST /cards/:id/withdraw': 'withdrawal',
  'PUT /cards/:id/trial': 'card change',
  'POST /merchants/names': 'new name for the merchant',
  'POST /merchants/pairs': 'correction to the merchant',
  'POST /subscriptions': 'subscription change',
  'PATCH /subscriptions/:id': 'subscription change',
  'POST /cards/:id/replace': 'request to replace the card',
  'POST /card-purchases/:id/dispute': 'dispute',
  'POST /top-ups/routines': 'new routine',
  'PATCH /top-ups/routines/:id': 'routine change',
  'POST /swaps': 'request to start a swap',
  'POST /swaps/:id/sent': '“I have sent”',
  'POST /swaps/:id/cancel': 'request to cancel the swap',
  'POST /tickets': 'ticket',
  'POST /tickets/:id/messages': 'message to support',
  'POST /assistant-links': 'request for an assistant’s link',
  'DELETE /assistant-links/:id': 'request to revoke the link',
  'POST /alerts/test': 'request for a test alert',
  'PUT /credits/:id/handover': '“Handed over”',
  'DELETE /credits/:id/handover': 'request to undo “Handed over”',
};

/** Follows "your". It must never be mistaken for a payment that the user has since made. */
export const changeName = (route: RouteName): string => NAMES[route] ?? 'change to your settings';

/** Changes that no screen gives away afterwards, or that would add up if they were made again. */
export const outlivesRestart = (route: RouteName): boolean =>
  route === 'PUT /account/pins/:name' ||
  route === 'PUT /account/password' ||
  route === 'POST /cards/:id/withdraw';
