import { OPEN_ONCE_MINUTES } from '@money-transfer/core/cards';
import { useState, type ReactElement } from 'react';
import { SwitchRow } from '../../components/SwitchRow';
import { TransactionPinSheet } from '../../components/TransactionPinSheet';
import { showChanged } from '../../hooks/useCards';
import { actOnCard } from '../../services/cards';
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
