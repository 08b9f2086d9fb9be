import { moveNote } from '@money-transfer/core/top-ups/guard';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { BalanceLine } from '../../../components/money/BalanceLine';
import { Button } from '../../../components/basics/Button';
import { Callout } from '../../../components/feedback/Callout';
import { Page } from '../../../components/layout/Page';
import { Panel } from '../../../components/layout/Panel';
import { QueryState } from '../../../components/feedback/QueryState';
import { useBuyTopUp } from '../useBuyTopUp';
import { useOnline } from '../../../hooks/common/useOnline';
import { useQuoteAgain } from '../../../hooks/topups/useTopUps';
import type { ScreenProps } from '../../../navigation/routes';
import { LineRow } from '../lists/LineRow';

/** Where a reminder or a receipt leads. Confirm opens by itself once today's price is known. */
export function BuyAgain({ route }: ScreenProps<'BuyAgain'>): ReactElement {
  const online = useOnline();
  const quote = useQuoteAgain(route.params.transactionId);
  const topUp = quote.data;
  const buy = useBuyTopUp();
  const openConfirm = useEffectEvent(buy);
  useEffect(() => topUp && openConfirm(topUp), [topUp]);

  const footer = topUp && (
    <>
      <BalanceLine />
      <Button label="Continue" disabled={!online} onPress={() => buy(topUp)} />
    </>
  );
  return (
    <Page title="Buy again" footer={footer}>
      <QueryState query={quote}>
        {(line) => (
          <>
            <Panel ruled>
              <LineRow line={line} />
            </Panel>
            {line.bundle?.active === false && (
              <Callout
                tone="waiting"
                message={moveNote(line) ?? 'This bundle has been withdrawn.'}
              />
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}
