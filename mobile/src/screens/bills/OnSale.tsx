import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import type { Provider } from '../../hooks/bills/useBills';

interface OnSaleProps {
  providers: UseQueryResult<Provider[]>;
  children: (providers: Provider[]) => ReactNode;
}

/** Shows `children` once there is something to buy, and otherwise why there is not. */
export function OnSale({ providers, children }: OnSaleProps): ReactElement {
  return (
    <QueryState query={providers}>
      {(list) =>
        list.length > 0 ? (
          children(list)
        ) : (
          <EmptyState
            drawing="stall"
            title="Nothing is on sale right now"
            message="Our partner has paused this service."
            action={{ label: 'Check again', onPress: providers.refetch }}
          />
        )
      }
    </QueryState>
  );
}
