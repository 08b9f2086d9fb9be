import type { Beneficiary } from '@money-transfer/core/transfers/api';
import { useState, type ReactElement } from 'react';
import { Mark } from '../../components/basics/Mark';
import { ListRow } from '../../components/layout/ListRow';
import { Panel } from '../../components/layout/Panel';
import { RemovalDialog, RemoveButton } from '../../components/forms/Removal';
import { Sheet } from '../../components/layout/Sheet';
import { useBeneficiaryChange } from '../../hooks/send/useTransfers';
import { removeBeneficiary } from '../../services/send/transfers';

interface BeneficiarySheetProps {
  visible: boolean;
  saved: Beneficiary[];
  onChoose: (beneficiary: Beneficiary) => void;
  onClose: () => void;
}

export function BeneficiarySheet({
  visible,
  saved,
  onChoose,
  onClose,
}: BeneficiarySheetProps): ReactElement {
  const [leaving, setLeaving] = useState<Beneficiary>();
  const removal = useBeneficiaryChange(removeBeneficiary);

  if (leaving) {
    return (
      <RemovalDialog
        title="Remove this beneficiary?"
        message={`${leaving.accountName}, ${leaving.accountNumber} at ${leaving.bankName}.`}
        id={leaving.id}
        removal={removal}
        onRemoved={() => {
          setLeaving(undefined);
          if (saved.every(({ id }) => id === leaving.id)) onClose();
        }}
        onCancel={() => setLeaving(undefined)}
      />
    );
  }
  return (
    <Sheet visible={visible} title="Beneficiaries" onClose={onClose}>
      <Panel ruled bare>
        {saved.map((beneficiary) => (
          <ListRow
            key={beneficiary.id}
            leading={<Mark name={beneficiary.accountName} />}
            title={beneficiary.accountName}
            subtitle={`${beneficiary.accountNumber} · ${beneficiary.bankName}`}
            onPress={() => {
              onClose();
              onChoose(beneficiary);
            }}
            action={
              <RemoveButton
                name={beneficiary.accountName}
                onPress={() => setLeaving(beneficiary)}
              />
            }
          />
        ))}
      </Panel>
    </Sheet>
  );
}
