import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, type InvalidateOptions, type QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import './connection';
import { wentUnanswered, type RequestFailure } from './failure';
import { FreshQueryClient } from './fresh-query-client';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: RequestFailure;
    queryMeta: {
      /** Keeps a query on the phone for offline use. Never set it on a secret. */
      persist?: boolean;
      /** A catalogue, which nothing that happens to this user can change. */
      sameForEveryone?: boolean;
    };
  }
}

const MAX_RETRIES = 2;
const STALE_RETRY_MS = 5_000;

export const queryClient: QueryClient = new FreshQueryClient({
  queryCache: new QueryCache({
    // A screen with nothing to show offers Try again. One that shows an old copy keeps asking.
    onError(error, { queryKey, state }) {
      if (error.status !== null || state.data === undefined || state.fetchMeta?.fetchMore) return;
      const onScreen = { queryKey, exact: true, type: 'active', fetchStatus: 'idle' } as const;
      setTimeout(() => void queryClient.refetchQueries(onScreen), STALE_RETRY_MS);
    },
  }),
  defaultOptions: {
    queries: {
      // What is collected leaves the offline copy too. Queries that hold secrets set this to 0.
      gcTime: Infinity,
      retry: (failures, error) => failures < MAX_RETRIES && wentUnanswered(error),
      refetchOnWindowFocus: false,
      // By default only what has been read is watched, and a page's body first reads a frame late.
      notifyOnChangeProps: 'all',
    },
    // A mutation may carry a PIN and move money: it is never queued, retried or kept.
    mutations: { networkMode: 'always', retry: false, gcTime: 0 },
  },
});

/** After an unlock or the feed's news. Catalogues are left alone, since the user pays for every byte. */
export function refreshUserData(options?: InvalidateOptions): void {
  void queryClient.invalidateQueries({ predicate: ({ meta }) => !meta?.sameForEveryone }, options);
}

/** The last good copy outlives a failed refresh. The failure itself does not outlive the launch. */
function serializeWithoutFailures({ clientState, ...client }: PersistedClient): string {
  const queries = clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { ...clientState, queries } });
}

const persistence = {
  queryClient,
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'cache',
    serialize: serializeWithoutFailures,
  }),
  // Another version of the app may expect other shapes.
  buster: Constants.expoConfig?.version,
};

/** Loads the offline copy, then keeps it up to date. */
export async function restoreCache(): Promise<void> {
  // A copy that cannot be read has been discarded by the time this rejects.
  await persistQueryClientRestore({
    ...persistence,
    maxAge: Infinity,
  }).catch(() => undefined);
  persistQueryClientSubscribe({
    ...persistence,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
}
