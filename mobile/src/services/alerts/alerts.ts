import type {
  Alert,
  AlertSettings,
  PushTokenRequest,
} from '@money-transfer/core/alerts/api/alerts';
import { api } from '../client/client';

export const fetchAlert = (id: string): Promise<Alert> =>
  api('GET /alerts/:id', { params: { id } });

export const fetchLatestAlertAbout = async (transactionId: string): Promise<Alert | undefined> =>
  (await api('GET /alerts', { query: { transactionId, limit: 1 } })).items[0];

export const sendTestAlert = (): Promise<Alert> => api('POST /alerts/test');

export const fetchAlertSettings = (): Promise<AlertSettings> => api('GET /alerts/settings');

export const changeAlertSettings = (change: Partial<AlertSettings>): Promise<AlertSettings> =>
  api('PATCH /alerts/settings', { body: change });

export const savePushToken = (token: PushTokenRequest): Promise<unknown> =>
  api('PUT /devices/current/push-token', { body: token });

export const removePushToken = (): Promise<unknown> => api('DELETE /devices/current/push-token');
