import type { PushTokenRequest } from '@money-transfer/core/alerts/api/alerts';

export const readPushToken = (): Promise<PushTokenRequest> =>
  Promise.reject(new Error('A browser has no push token.'));

export const onPushTokenChange = (): (() => void) => () => undefined;

export const revokePushToken = (): Promise<void> => Promise.resolve();
