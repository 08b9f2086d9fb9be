import type { Beneficiary } from '@money-transfer/core/api/transfers';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { Initials } from '../../components/Initials';
import { ListRow } from '../../components/ListRow';
import { notify } from '../../components/notices';
import { Panel } from '../../components/Panel';
import { Sheet } from '../../components/Sheet';
import { useBeneficiaryChange } from '../../hooks/useTransfers';
import { removeBeneficiary } from '../../services/transfers';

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

  function remove({ id }: Beneficiary): void {
    removal.mutate(id, {
      onSuccess: () => {
        setLeaving(undefined);
        if (saved.every((other) => other.id === id)) onClose();
      },
      onError: (failure) => notify.error('Not removed', failure.message),
    });
  }

  if (leaving) {
    return (
      <ConfirmDialog
        visible
        destructive
        title="Remove this beneficiary?"
        message={`${leaving.accountName}, ${leaving.accountNumber} at ${leaving.bankName}.`}
        confirmLabel="Remove"
        busy={removal.isPending}
        onConfirm={() => remove(leaving)}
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
            systemFont
            leading={<Initials name={beneficiary.accountName} />}
            title={beneficiary.accountName}
            subtitle={`${beneficiary.accountNumber} · ${beneficiary.bankName}`}
            onPress={() => {
              onClose();
              onChoose(beneficiary);
            }}
            action={
              <IconButton
                icon="trash-2"
                size={18}
                colour="muted"
                label={`Remove ${beneficiary.accountName}`}
                onPress={() => setLeaving(beneficiary)}
              />
            }
          />
        ))}
      </Panel>
    </Sheet>
  );
}
