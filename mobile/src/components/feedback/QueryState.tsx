import type { ReactElement, ReactNode } from 'react';
import { useOnline } from '../../hooks/common/useOnline';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data whenever there is some, however old; otherwise, why there is none. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactElement {
  const online = useOnline();
  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (!online) {
    return (
      <EmptyState
        drawing="kite"
        title="No connection"
        message="This will load when you are back online."
      />
    );
  }
  if (query.error) return <ErrorState message={query.error.message} onRetry={query.refetch} />;
  return <LoadingState />;
}
