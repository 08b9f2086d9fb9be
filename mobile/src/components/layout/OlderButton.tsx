import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../basics/Button';

/** Ends a list that is only one part of its page, and so does not fetch by scrolling. */
export function OlderButton({
  label,
  query,
}: {
  label: string;
  query: UseInfiniteQueryResult;
}): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <Button
      kind="secondary"
      compact
      label={query.isFetchNextPageError ? 'That did not load. Try again' : label}
      busy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
