import type { LimitsChange, SpendingLimits } from '@money-transfer/core/money/api/spending-limits';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { leftTodayKobo, loosensLimits } from '@money-transfer/core/money/spending-limits';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Text } from '../../components/basics/Text';
import { Callout } from '../../components/feedback/Callout';
import { LoadingState } from '../../components/feedback/LoadingState';
import { QueryState } from '../../components/feedback/QueryState';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { DetailRow } from '../../components/layout/DetailRow';
import { Page } from '../../components/layout/Page';
import { Panel } from '../../components/layout/Panel';
import { TransactionPinSheet } from '../../components/money/TransactionPinSheet';
import { useCodeRequest } from '../../hooks/auth/useCodeRequest';
import { useOnline } from '../../hooks/common/useOnline';
import { useOverview } from '../../hooks/home/useOverview';
import { confirmLoosening, requestLoosening, tightenLimits } from '../../services/settings/limits';
import { ThresholdRow } from '../alerts/ThresholdRow';
import { CodeStep } from '../auth/CodeStep';
import { FirstDayNotice } from './FirstDayNotice';

function titleOf({ ownDailyMaxKobo }: LimitsChange): string {
  if (ownDailyMaxKobo === undefined) return 'Switch transfers on';
  return ownDailyMaxKobo
    ? `Raise your limit to ${formatNairaShort(ownDailyMaxKobo)}`
    : 'Remove your daily limit';
}

export function OwnLimits(): ReactElement {
  const overview = useOverview();
  const requestCode = useCodeRequest(requestLoosening);
  const [loosening, setLoosening] = useState<LimitsChange>();
  const [challengeId, setChallengeId] = useState<string>();

  if (challengeId) {
    const leave = (): void => setChallengeId(undefined);
    return (
      <CodeStep
        challengeId={challengeId}
        message="We texted you a six-digit code to confirm this change."
        onSubmit={({ code }) => confirmLoosening(code).then(leave)}
        onBack={leave}
      />
    );
  }
  return (
    <Page title="Limits">
      <FirstDayNotice />
      <QueryState query={overview}>
        {({ limits }) =>
          limits ? <Choices limits={limits} onLoosen={setLoosening} /> : <LoadingState />
        }
      </QueryState>
      <TransactionPinSheet
        visible={!!loosening}
        title={titleOf(loosening ?? {})}
        message="Next we text you a code."
        onSubmit={async (pin) =>
          setChallengeId((await requestCode({ ...loosening, pin })).challengeId)
        }
        onClose={() => setLoosening(undefined)}
      />
    </Page>
  );
}

interface ChoicesProps {
  limits: SpendingLimits;
  onLoosen: (change: LimitsChange) => void;
}

function Choices({ limits, onLoosen }: ChoicesProps): ReactElement {
  const online = useOnline();
  const change = async (wanted: LimitsChange): Promise<void> =>
    loosensLimits(limits, wanted) ? onLoosen(wanted) : tightenLimits(wanted);
  const switching = useMutation({ mutationFn: change });
  const usual = formatNairaShort(limits.dailyMaxKobo);
  return (
    <>
      <Panel ruled>
        <ThresholdRow
          icon="sliders"
          title="My daily limit"
          explanation={`The most that your wallet pays in a day, before fees. It can be up to ${usual}.`}
          describe={(amount) => `${amount} a day`}
          amountKobo={limits.ownDailyMaxKobo}
          onSave={(ownDailyMaxKobo) => change({ ownDailyMaxKobo })}
        />
        <SwitchRow
          icon="send"
          title="Bank transfers"
          subtitle="Airtime, data, bills and cards work either way."
          value={!limits.transfersOff}
          disabled={!online || switching.isPending}
          onChange={(isOn) => switching.mutate({ transfersOff: !isOn })}
        />
      </Panel>
      {switching.error && <Callout tone="negative" message={switching.error.message} />}
      <Text variant="caption" colour="muted">
        Tightening works at once. Loosening takes your transaction PIN and an SMS code.
      </Text>
      <Panel ruled>
        <DetailRow label="Usual limit" value={`${usual} a day`} />
        <DetailRow label="Paid today" value={formatNairaShort(limits.spentTodayKobo)} />
        <DetailRow label="Left today" value={formatNairaShort(leftTodayKobo(limits))} />
      </Panel>
    </>
  );
}
