import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { Saving } from '@money-transfer/core/top-ups/api';
import { describeSaving } from '@money-transfer/core/top-ups/bundle-advice';
import { bundleSize } from '@money-transfer/core/top-ups/bundles';
import type { Network } from '@money-transfer/core/top-ups/networks';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/basics/Button';
import { Icon } from '../../../components/basics/Icon';
import { Text } from '../../../components/basics/Text';
import { Callout } from '../../../components/feedback/Callout';
import { StripCard } from '../../../components/layout/CardStrip';
import { Sheet } from '../../../components/layout/Sheet';
import { useOnline } from '../../../hooks/common/useOnline';
import { useSavedNumbers, type SavedNumbers } from '../../../hooks/topups/useSavedNumbers';
import { useSaving } from '../../../hooks/topups/useSaving';
import { useBuyTopUp } from '../useBuyTopUp';

const TITLE = 'One plan would cost less';

interface CheaperPlanProps {
  phone?: string;
  network?: Network;
}

const sumOf = (saving: Saving, book: SavedNumbers): string =>
  describeSaving(saving, saving.phone === book.ownPhone ? 'you' : book.labelOf(saving.phone));

/** Says so when one plan would have cost this number less than its latest small ones. */
export function CheaperPlanNote({ phone, network }: CheaperPlanProps): ReactElement | undefined {
  const saving = useSaving(phone, network);
  const book = useSavedNumbers();
  return (
    saving && (
      <Callout tone="positive" icon="trending-down" title={TITLE} message={sumOf(saving, book)} />
    )
  );
}

/** The same advice as a card in a strip, which opens the sum and leads to Confirm. */
export function CheaperPlanCard({ phone, network }: CheaperPlanProps): ReactElement | null {
  const [open, setOpen] = useState(false);
  const saving = useSaving(phone, network);
  const book = useSavedNumbers();
  const online = useOnline();
  const buy = useBuyTopUp();
  if (!saving) return null;

  const { bundle, savedKobo } = saving;
  const offer = `Save ${formatNairaShort(savedKobo)}`;
  const footer = (
    <Button
      label={`Buy ${bundleSize(bundle)} for ${formatNairaShort(bundle.priceKobo)}`}
      disabled={!online}
      onPress={() => {
        setOpen(false);
        buy({ phone: saving.phone, network: saving.network, bundle, amountKobo: bundle.priceKobo });
      }}
    />
  );
  return (
    <>
      <StripCard
        compact
        label={`${offer} with one plan`}
        leading={<Icon name="trending-down" size={18} colour="positive" />}
        title={offer}
        caption="with one plan"
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={TITLE} onClose={() => setOpen(false)} footer={footer}>
        <Text>{sumOf(saving, book)}</Text>
      </Sheet>
    </>
  );
}
