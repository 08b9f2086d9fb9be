import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Text } from '../basics/Text';
import { Callout } from '../feedback/Callout';

interface NameCheckProps<Found> {
  lookup: UseQueryResult<Found>;
  children: (found: Found) => ReactElement;
}

/** A name lookup's wait or failure, and `children` once it has found someone. */
export function NameCheck<Found>({ lookup, children }: NameCheckProps<Found>): ReactElement {
  if (lookup.isSuccess) return children(lookup.data);
  if (lookup.isError && !lookup.isFetching) {
    const { message, status } = lookup.error;
    const isDefiniteNo = status === 422;
    const retry = { label: 'Try again', onPress: lookup.refetch };
    if (!isDefiniteNo) return <Callout tone="negative" message={message} action={retry} />;
    return (
      <>
        <Callout tone="negative" message={message} />
        <Text variant="caption" colour="muted">
          Check the number, and the bank or company that you chose.
        </Text>
      </>
    );
  }
  return (
    <Callout
      tone="neutral"
      icon="search"
      message={
        lookup.isPaused ? 'We will check the name when you are online.' : 'Checking the name…'
      }
    />
  );
}
