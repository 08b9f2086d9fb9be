import { formatDay } from '@money-transfer/core/common/wat-format';
import type { ReactElement } from 'react';
import { IconBadge } from '../../../components/basics/IconBadge';
import { ListRow } from '../../../components/layout/ListRow';
import { Panel } from '../../../components/layout/Panel';
import { Section } from '../../../components/layout/Section';
import { useCardPart } from '../../../hooks/cards/useCards';
import { useMerchantOf } from '../../../hooks/cards/useMerchants';

/** It goes once every merchant on it has charged the new number. */
export function Handovers({ cardId }: { cardId: string }): ReactElement | null {
  const items = useCardPart(cardId, 'handovers').data;
  const merchantOf = useMerchantOf();
  if (!items?.some(({ chargedAt }) => !chargedAt)) return null;
  return (
    <Section title="Give these the new number">
      <Panel ruled>
        {items.map(({ merchant, chargedAt }) => (
          <ListRow
            key={merchant}
            leading={
              <IconBadge
                icon={chargedAt ? 'check' : 'clock'}
                tone={chargedAt ? 'positive' : 'waiting'}
              />
            }
            title={merchantOf(merchant).name}
            subtitle={
              chargedAt
                ? `Charged this card on ${formatDay(chargedAt)}`
                : 'Has not charged this card yet'
            }
          />
        ))}
      </Panel>
    </Section>
  );
}
