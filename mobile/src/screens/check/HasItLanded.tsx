import { readCheckedText } from '@money-transfer/core/alerts/check/rules';
import { useState, type ReactElement } from 'react';
import { Callout } from '../../components/feedback/Callout';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Page } from '../../components/layout/Page';
import { useQuestion } from '../../hooks/check/useQuestion';
import { Slot } from '../../navigation/feature';
import { paymentLabel } from './CreditRows';
import { HandoverSheet } from './HandoverSheet';
import { LatestCredits } from './LatestCredits';
import { LiveAnswer } from './LiveAnswer';
import { QuestionBox } from './QuestionBox';
import { useHandovers, type Parts } from './useHandovers';

export function HasItLanded(): ReactElement {
  const { typed, isSettled, type, ask } = useQuestion();
  const [settled, setSettled] = useState<Parts>();

  // The box is emptied for the next customer. Left as it was, it would find them another's payment.
  function finishSale(parts: Parts): void {
    const [{ handover }] = parts;
    setSettled(handover ? parts : undefined);
    if (handover) ask('');
  }
  const actions = useHandovers(finishSale);

  const isEmpty = typed.trim() === '';
  const reading = isSettled && !isEmpty ? readCheckedText(typed) : undefined;
  return (
    <Page title="Has it landed?">
      <QuestionBox
        value={typed}
        error={reading?.ok === false ? reading.message : undefined}
        onType={type}
        onAsk={ask}
      />
      {isEmpty && (
        <>
          {settled && (
            <Callout
              icon="check"
              message={`Handed over for ${paymentLabel(settled)}.`}
              action={{ label: 'Add a note, or undo', onPress: () => actions.open(settled) }}
            />
          )}
          <LatestCredits actions={actions} />
          <Slot name="CheckSection" props={{}} />
        </>
      )}
      {!isEmpty && !isSettled && <LoadingState />}
      {reading?.ok && <LiveAnswer key={reading.value} text={reading.value} actions={actions} />}
      {actions.opened && (
        <HandoverSheet
          parts={actions.opened}
          onChanged={finishSale}
          onClose={() => actions.open(undefined)}
        />
      )}
    </Page>
  );
}
