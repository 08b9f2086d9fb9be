import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';

export function ErrorState({
  message,
  onRetry,
}: {
  message: string;
  onRetry: () => unknown;
}): ReactElement {
  return (
    <EmptyState
      drawing="kite"
      title="This did not load"
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
