import type { SwapRequest } from '@money-transfer/core/swaps/api';
import { applyRate, formatNaira, formatNairaShort } from '@money-transfer/core/money/naira';
import { guessNetwork, type Network } from '@money-transfer/core/top-ups/networks';
import { formatPhone } from '@money-transfer/core/people/phone';
import { isOpenSwap } from '@money-transfer/core/swaps/rules';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as newReference } from 'uuid';
import { amountReader } from '../../components/money/amount-text';
import { AmountField } from '../../components/money/AmountField';
import { Button } from '../../components/basics/Button';
import { Callout } from '../../components/feedback/Callout';
import { DetailRows } from '../../components/layout/DetailRows';
import { FieldMessage } from '../../components/forms/FieldMessage';
import { NetworkChoice } from '../../components/forms/NetworkChoice';
import { notify } from '../../components/feedback/notices';
import { Page } from '../../components/layout/Page';
import { QueryState } from '../../components/feedback/QueryState';
import { Section } from '../../components/layout/Section';
import { useOnline } from '../../hooks/common/useOnline';
import { useOverview } from '../../hooks/home/useOverview';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import { useRecentSwaps, useSwapChange, useSwapRates } from '../../hooks/bills/useSwaps';
import type { ScreenProps } from '../../navigation/routes';
import { startSwap } from '../../services/bills/swaps';
import { RecentSwaps } from './RecentSwaps';
import { swapTitle } from './swap-words';
import { useAmountRule } from '../../hooks/home/useBusinessTerms';

/** A retry of the same swap keeps its reference. */
function referenceFor(
  last: SwapRequest | undefined,
  network: Network,
  airtimeKobo: number,
): string {
  return last?.network === network && last.airtimeKobo === airtimeKobo
    ? last.reference
    : newReference();
}

export function AirtimeSwap({ navigation }: ScreenProps<'AirtimeSwap'>): ReactElement {
  const online = useOnline();
  const phone = useOverview().data?.user.phone ?? '';
  const rates = useSwapRates();
  const swaps = useRecentSwaps().data ?? [];
  const starting = useSwapChange(startSwap);
  const [chosenNetwork, setChosenNetwork] = useState<Network>();
  const rule = useAmountRule('swap');
  const { minKobo, maxKobo } = rule;
  const readers = { airtimeKobo: amountReader(rule) };
  const { control, handleSubmit } = useReaderForm(readers);

  const amount = readers.airtimeKobo(useWatch({ control, name: 'airtimeKobo' }));
  const rate = rates.data?.find(
    ({ network }) => network === (chosenNetwork ?? guessNetwork(phone)),
  );
  const openSwap = swaps.find(isOpenSwap);
  const show = ({ id }: { id: string }): void => navigation.replace('SwapStatus', { swapId: id });

  const start = handleSubmit(({ airtimeKobo }) => {
    if (!rate) return;
    const { network, rateBasisPoints } = rate;
    const reference = referenceFor(starting.variables, network, airtimeKobo);
    starting.mutate(
      {
        reference,
        network,
        airtimeKobo,
        expectedPayoutKobo: applyRate(airtimeKobo, rateBasisPoints),
      },
      {
        onSuccess: show,
        onError: ({ message }) => notify.warning('Do not send airtime yet', message),
      },
    );
  });

  if (openSwap) {
    return (
      <Page
        title="Airtime swap"
        footer={<Button label="Open your swap" onPress={() => show(openSwap)} />}
      >
        <Callout
          title="You have a swap open"
          message={`Finish your swap of ${swapTitle(openSwap)} before you start another.`}
        />
        <RecentSwaps swaps={swaps} />
      </Page>
    );
  }
  return (
    <Page
      title="Airtime swap"
      footer={
        <Button
          label="Continue"
          disabled={!online || !rate}
          busy={starting.isPending}
          onPress={start}
        />
      }
    >
      <QueryState query={rates}>
        {(offered) => (
          <>
            <Section title={`Network of your number, ${formatPhone(phone)}`}>
              <NetworkChoice
                networks={offered.map(({ network }) => network)}
                value={rate?.network}
                onChange={setChosenNetwork}
              />
              {!rate && (
                <FieldMessage
                  hint={
                    offered.length > 0
                      ? 'Choose your network to see its rate.'
                      : 'Swaps are paused. Try again later.'
                  }
                />
              )}
            </Section>
            <AmountField
              control={control}
              name="airtimeKobo"
              label="Airtime to swap"
              hint={`From ${formatNairaShort(minKobo)} to ${formatNairaShort(maxKobo)}.`}
            />
            {rate && (
              <DetailRows
                rows={[
                  { label: 'Rate', value: `${rate.rateBasisPoints / 100}%` },
                  {
                    label: 'You get',
                    value: amount.ok
                      ? formatNaira(applyRate(amount.value, rate.rateBasisPoints))
                      : '–',
                    strong: true,
                  },
                ]}
              />
            )}
          </>
        )}
      </QueryState>
      <RecentSwaps swaps={swaps} />
    </Page>
  );
}
