import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Section } from '../../components/layout/Section';
import { useLatestCredits } from '../../hooks/check/useCheck';
import { useOnline } from '../../hooks/common/useOnline';
import { cannotTell } from './answer';
import { AnswerPanel } from './AnswerPanel';
import { CreditRows } from './CreditRows';
import type { HandoverActions } from './useHandovers';

export function LatestCredits({ actions }: { actions: HandoverActions }): ReactElement {
  const online = useOnline();
  const { data: credits, error, dataUpdatedAt } = useLatestCredits();

  if (!online) return <AnswerPanel answer={cannotTell()} />;
  if (error) return <AnswerPanel answer={cannotTell(error.message)} />;
  if (!credits) return <LoadingState />;
  if (credits.length === 0) {
    return (
      <EmptyState
        drawing="lens"
        title="No money in yet"
        message="Anyone can fake an SMS or a screenshot. Ask here before you hand over goods."
      />
    );
  }
  return (
    <Section title="Latest money in">
      <CreditRows credits={credits} now={dataUpdatedAt} actions={actions} />
    </Section>
  );
}
