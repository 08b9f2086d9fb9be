import type { AlertSettings } from '@money-transfer/core/alerts/api/alerts';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { changeAlertSettings, fetchAlertSettings } from '../../services/alerts/alerts';

const SETTINGS_KEY = ['alert-settings'];

export type SaveAlertSettings = (change: Partial<AlertSettings>) => Promise<void>;

export function useAlertSettings(): {
  query: UseQueryResult<AlertSettings>;
  save: SaveAlertSettings;
} {
  const client = useQueryClient();
  return {
    query: useQuery({
      queryKey: SETTINGS_KEY,
      queryFn: fetchAlertSettings,
      meta: { persist: true },
    }),
    async save(change) {
      const settings = await changeAlertSettings(change);
      await client.cancelQueries({ queryKey: SETTINGS_KEY });
      client.setQueryData(SETTINGS_KEY, settings);
    },
  };
}
