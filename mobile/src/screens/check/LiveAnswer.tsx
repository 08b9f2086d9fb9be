import type { CheckResult } from '@money-transfer/core/alerts/check/api';
import { formatClock } from '@money-transfer/core/common/wat-format';
import { useEffect, useRef, type ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { Text } from '../../components/basics/Text';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Section } from '../../components/layout/Section';
import { Stack } from '../../components/layout/Stack';
import { useCheck } from '../../hooks/check/useCheck';
import { useOnline } from '../../hooks/common/useOnline';
import { goTo } from '../../navigation/routes';
import { haptics } from '../../platform/haptics';
import { soundCredit } from '../../services/alerts/creditSound';
import { answerOf, cannotTell, type Answer } from './answer';
import { AnswerPanel } from './AnswerPanel';
import { CreditRows } from './CreditRows';
import type { HandoverActions } from './useHandovers';

/** The trader has looked away by now, so a wait ends with a sound. */
function useLandingSound(answer: Answer | undefined): void {
  const wasWatching = useRef(false);
  useEffect(() => {
    if (!answer) return;
    const newest = answer.credit ?? answer.others?.credits[0];
    if (wasWatching.current && answer.kind === 'landed' && newest) {
      soundCredit(newest.id, true);
      haptics.success();
    }
    wasWatching.current = !!answer.isWatching;
  }, [answer]);
}

interface AnsweredProps {
  answer: Answer;
  result: CheckResult;
  actions: HandoverActions;
}

function Answered({ answer, result, actions }: AnsweredProps): ReactElement {
  const { kind, credit, parts, others } = answer;
  const [firstPart, ...otherParts] = parts ?? [];
  const { transaction, checkedAt } = result;
  return (
    <>
      <Stack gap="sm">
        <AnswerPanel answer={answer} now={checkedAt} />
        {firstPart && (
          <Button
            label="Mark handed over"
            busy={actions.busyId !== undefined}
            onPress={() => actions.handOver([firstPart, ...otherParts])}
          />
        )}
        {credit && !credit.handover && (
          <Button
            kind={kind === 'landed' ? 'primary' : 'secondary'}
            label={kind === 'refused' ? 'Hand over anyway' : 'Mark handed over'}
            busy={actions.busyId === credit.id}
            onPress={() => actions.handOver([credit])}
          />
        )}
        {credit && (
          <Button
            kind="quiet"
            compact
            label={credit.handover ? 'Change or undo' : 'Hand over with a note'}
            onPress={() => actions.open([credit])}
          />
        )}
        {transaction && !credit && (
          <Button
            kind="quiet"
            compact
            label="View receipt"
            onPress={() => goTo('Receipt', { id: transaction.id, preview: transaction })}
          />
        )}
      </Stack>
      {!!others?.credits.length && (
        <Section title={others.title}>
          <CreditRows
            credits={others.credits}
            now={checkedAt}
            actions={actions}
            areParts={!!parts}
          />
        </Section>
      )}
      <Text variant="caption" colour="muted" align="center">
        Checked live at {formatClock(checkedAt, { seconds: true })}
      </Text>
    </>
  );
}

/** Give it `text` as its key too, since a wait belongs to one question. */
export function LiveAnswer({
  text,
  actions,
}: {
  text: string;
  actions: HandoverActions;
}): ReactElement {
  const online = useOnline();
  const { data: result, error } = useCheck(text);
  const answer = result && answerOf(result);
  useLandingSound(answer);

  if (!online) return <AnswerPanel answer={cannotTell()} />;
  if (error) return <AnswerPanel answer={cannotTell(error.message)} />;
  if (!result || !answer) return <LoadingState />;
  return <Answered answer={answer} result={result} actions={actions} />;
}
