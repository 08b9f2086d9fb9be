import type { TopUp } from '@money-transfer/core/top-ups/api';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { purchaseKey, purchaseOf, topUpLabel } from '@money-transfer/core/top-ups/rules';
import type { ReactElement, ReactNode } from 'react';
import { Section } from '../../../components/layout/Section';
import { Mark } from '../../../components/basics/Mark';
import { lineMark } from '../../../components/money/party';
import { CardStrip, StripCard } from '../../../components/layout/CardStrip';
import { Icon } from '../../../components/basics/Icon';
import { useBuyTopUp } from '../useBuyTopUp';
import { SavedListsStrip } from '../lists/SavedLists';
import { describeLine } from '../lists/useListCheckout';
import { useSavedNumbers } from '../../../hooks/topups/useSavedNumbers';
import { useHabits, useKnownBundles } from '../../../hooks/topups/useTopUps';

const MAX_CARDS = 6;

function caption(topUp: TopUp): string {
  if (!topUp.bundle) return topUpLabel(topUp);
  return `${topUpLabel(topUp)} · ${topUp.bundle.active ? formatNairaShort(topUp.amountKobo) : 'withdrawn'}`;
}

interface BuyAgainStripProps {
  only?: 'airtime' | 'data';
  /** One low row, with no heading. */
  compact?: boolean;
  /** A card that goes before the others. */
  first?: ReactNode;
}

/** The latest top-ups, each one tap from Confirm. Nothing shows until there has been one. */
export function BuyAgainStrip({ only, compact, first }: BuyAgainStripProps): ReactElement | null {
  const book = useSavedNumbers();
  const buy = useBuyTopUp();
  const offered = (useHabits().data?.recent ?? [])
    .filter((topUp) => !topUp.removed && (!only || purchaseOf(topUp).type === only))
    .map((topUp) => topUp.moved ?? topUp);
  const keys = offered.map((topUp) => purchaseKey(purchaseOf(topUp)));
  const recent = offered
    .filter((_, index) => keys.indexOf(keys[index] ?? '') === index)
    .slice(0, MAX_CARDS);
  if (recent.length === 0) return null;

  const cards = (
    <CardStrip>
      {first}
      {recent.map((topUp) => (
        <StripCard
          key={purchaseKey(purchaseOf(topUp))}
          label={`Buy again for ${book.labelOf(topUp.phone)}: ${describeLine(topUp)}`}
          leading={
            compact ? (
              <Icon name="repeat" size={18} colour="brand" />
            ) : (
              <Mark {...lineMark(book, topUp, purchaseOf(topUp).type)} size={32} />
            )
          }
          title={book.labelOf(topUp.phone)}
          caption={caption(topUp)}
          compact={compact}
          onPress={() => buy(topUp)}
        />
      ))}
    </CardStrip>
  );
  return compact ? cards : <Section title="Buy again">{cards}</Section>;
}

/** Home also fetches the catalogue, so that it can be browsed offline before Data was ever opened. */
export function HomeBuyAgain(): ReactElement {
  useKnownBundles();
  return (
    <>
      <BuyAgainStrip />
      <SavedListsStrip />
    </>
  );
}
