import type { CardChange, VirtualCard } from '@money-transfer/core/cards/api';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/layout/ListRow';
import { Page } from '../../components/layout/Page';
import { Panel } from '../../components/layout/Panel';
import { Section } from '../../components/layout/Section';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { useMerchantOf } from '../../hooks/cards/useMerchants';
import { useOnline } from '../../hooks/common/useOnline';
import { goTo } from '../../navigation/routes';
import { changeCard } from '../../services/cards/cards';
import { TrialRow } from './subscriptions/Trial';
import { useCardTap } from './useCardTap';
import { CardLine, type CardProps } from './WithCard';

function limitsOf({ controls }: VirtualCard): string {
  const limits = [
    [controls.purchaseLimitKobo, 'a purchase'],
    [controls.dailyLimitKobo, 'a day'],
    [controls.monthlyLimitKobo, 'a month'],
  ] as const;
  const set = limits.flatMap(([kobo, span]) => (kobo ? `${formatNairaShort(kobo)} ${span}` : []));
  return set.join(', ') || 'None';
}

export function ManageCard({ card }: CardProps): ReactElement {
  const { id: cardId, controls } = card;
  const online = useOnline();
  const merchantOf = useMerchantOf();
  const { send, busy } = useCardTap();
  const change = (settings: CardChange): void => send(() => changeCard(cardId, settings));
  const disabled = busy || !online;

  return (
    <Page title="Manage card">
      <CardLine card={card} />
      <Section title="Controls">
        <Panel ruled>
          <ListRow
            icon="sliders"
            title="Spending limits"
            subtitle={limitsOf(card)}
            onPress={() => goTo('CardLimits', { cardId })}
          />
          <SwitchRow
            icon="link"
            title="Lock to one merchant"
            subtitle={
              controls.lockedTo
                ? `Locked to ${merchantOf(controls.lockedTo).name}.`
                : 'Only the first one you pay can charge it.'
            }
            value={controls.merchantLock}
            disabled={disabled}
            onChange={(merchantLock) => change({ merchantLock })}
          />
          <SwitchRow
            icon="zap"
            title="Single use"
            subtitle={
              controls.usedOnce
                ? 'Used. Further purchases are declined.'
                : 'Allows only the next purchase.'
            }
            value={controls.singleUse}
            disabled={disabled}
            onChange={(singleUse) => change({ singleUse })}
          />
          <SwitchRow
            icon="target"
            title="Block betting"
            subtitle="Bookmakers, casinos and lotteries."
            value={controls.blockBetting}
            disabled={disabled}
            onChange={(blockBetting) => change({ blockBetting })}
          />
          <SwitchRow
            icon="globe"
            title="Block foreign merchants"
            subtitle="Any outside Nigeria, subscriptions included."
            value={controls.blockForeign}
            disabled={disabled}
            onChange={(blockForeign) => change({ blockForeign })}
          />
          <ListRow
            icon="slash"
            title="Blocked merchants"
            subtitle={
              controls.blockedMerchants.length > 0
                ? `${controls.blockedMerchants.length} blocked`
                : 'None'
            }
            onPress={() => goTo('BlockedMerchants', { cardId })}
          />
          <TrialRow card={card} />
        </Panel>
      </Section>
      <Panel ruled>
        <ListRow
          icon="edit-2"
          title="Name and colour"
          onPress={() => goTo('CardLook', { cardId })}
        />
        <ListRow icon="file-text" title="Statement" onPress={() => goTo('Statement', { cardId })} />
        <ListRow
          icon="arrow-up-right"
          title="Withdraw to wallet"
          onPress={() => goTo('CardWithdrawal', { cardId })}
        />
        <ListRow
          icon="refresh-cw"
          title="Replace card"
          onPress={() => goTo('ReplaceCard', { cardId })}
        />
        <ListRow
          destructive
          icon="trash-2"
          title="Terminate card"
          onPress={() => goTo('CardTermination', { cardId })}
        />
      </Panel>
    </Page>
  );
}
