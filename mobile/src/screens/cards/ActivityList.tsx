import type { Decline } from '@money-transfer/core/cards/api';
import { isSameMerchant } from '@money-transfer/core/cards/merchants/merchant';
import { cardTitle } from '@money-transfer/core/cards/rules';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { DetailRows } from '../../components/layout/DetailRows';
import { OlderButton } from '../../components/layout/OlderButton';
import { Panel } from '../../components/layout/Panel';
import { QueryState } from '../../components/feedback/QueryState';
import { Sheet } from '../../components/layout/Sheet';
import { useCardActivity, useCardPart } from '../../hooks/cards/useCards';
import { useMerchantNotes, useMerchantOf } from '../../hooks/cards/useMerchants';
import { useToday } from '../../hooks/common/useToday';
import { goTo } from '../../navigation/routes';
import { EventRow, type CardEvent } from './EventRow';
import { activityEvent, holdEvent, pendingEvent, withMerchant } from './events';
import { remedyFor, type CardActions } from './remedies';
import type { CardProps } from './WithCard';

export function ActivityList({ card, moves }: CardProps & { moves: CardActions }): ReactElement {
  const holds = useCardPart(card.id, 'holds');
  const activity = useCardActivity(card.id);
  const today = useToday();
  const notes = useMerchantNotes();
  const merchantOf = useMerchantOf();
  const [shown, setShown] = useState<CardEvent>();
  const purchases = activity.data?.filter(({ kind }) => kind === 'purchase') ?? [];
  const wasPaidSince = ({ merchant }: Decline, declinedAt: string): boolean =>
    [...(holds.data ?? []), ...purchases].some(
      (paid) => paid.createdAt > declinedAt && isSameMerchant(paid.merchant ?? '', merchant, notes),
    );
  const remedy =
    shown?.decline && !wasPaidSince(shown.decline, shown.createdAt)
      ? remedyFor(card, shown.decline, moves, notes)
      : undefined;

  const open = (event: CardEvent): void =>
    event.transactionId ? goTo('Receipt', { id: event.transactionId }) : setShown(event);

  return (
    <QueryState query={activity}>
      {(items) => (
        <>
          <Panel ruled>
            {[
              ...(card.pendingFunding ?? []).map(pendingEvent),
              ...(holds.data ?? []).map(holdEvent),
              ...items.map((item) => activityEvent(item, merchantOf)),
            ]
              .map((event) => withMerchant(event, merchantOf))
              .map((event) => (
                <EventRow key={event.key} event={event} today={today} onPress={() => open(event)} />
              ))}
          </Panel>
          <OlderButton label="Show older" query={activity} />
          <Sheet
            visible={!!shown}
            title={shown?.decline ? 'Declined purchase' : (shown?.note ?? '')}
            onClose={() => setShown(undefined)}
            footer={
              remedy && (
                <Button
                  label={remedy.label}
                  onPress={() => {
                    setShown(undefined);
                    remedy.onPress();
                  }}
                />
              )
            }
          >
            <DetailRows
              bare
              rows={[{ label: 'Card', value: cardTitle(card) }, ...(shown?.rows ?? [])]}
            />
            {!!shown?.merchant && (
              <Button
                kind="quiet"
                compact
                label="I don’t recognise this"
                onPress={() => {
                  const { amount, createdAt } = shown;
                  const merchant = shown.merchant ?? '';
                  setShown(undefined);
                  goTo('Unrecognised', { cardId: card.id, merchant, amount, createdAt });
                }}
              />
            )}
            {!!shown?.merchant && (
              <Button
                kind="quiet"
                compact
                label="Rename or correct merchant"
                onPress={() => {
                  setShown(undefined);
                  goTo('Merchant', { merchant: shown.merchant ?? '' });
                }}
              />
            )}
          </Sheet>
        </>
      )}
    </QueryState>
  );
}
