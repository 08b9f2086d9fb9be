import { OPEN_ONCE_MINUTES } from '@money-transfer/core/cards/rules';
import { useState, type ReactElement } from 'react';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { TransactionPinSheet } from '../../components/money/TransactionPinSheet';
import { showChanged } from '../../hooks/cards/useCards';
import { actOnCard } from '../../services/cards/cards';
import type { CardProps } from './WithCard';

interface UnfreezeSheetProps extends CardProps {
  visible: boolean;
  onClose: () => void;
}

export function UnfreezeSheet({ card, visible, onClose }: UnfreezeSheetProps): ReactElement {
  const [once, setOnce] = useState(false);
  return (
    <TransactionPinSheet
      visible={visible}
      waitsOutFirstDay="unfreeze a card"
      title="Unfreeze card"
      onSubmit={(pin) => showChanged(actOnCard(card.id, once ? 'open-once' : 'unfreeze', pin))}
      onClose={() => {
        setOnce(false);
        onClose();
      }}
    >
      <SwitchRow
        title="Open for one payment"
        subtitle={`It freezes again after one purchase or ${OPEN_ONCE_MINUTES} minutes.`}
        value={once}
        onChange={setOnce}
      />
    </TransactionPinSheet>
  );
}
