import type { IdentityRequest } from '@money-transfer/core/money/api/wallet';
import {
  IDENTITY_REFUSALS,
  identityNames,
  readIdentityNumber,
  type IdentityKind,
} from '@money-transfer/core/people/identity';
import { useState, type ReactElement } from 'react';
import { Text } from '../../components/basics/Text';
import { Callout } from '../../components/feedback/Callout';
import { FilterChips } from '../../components/forms/FilterChips';
import { FormField } from '../../components/forms/FormField';
import { Page } from '../../components/layout/Page';
import { useFormRequest } from '../../hooks/common/useFormRequest';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import { passOnIdentity } from '../../services/home/wallet';
import { SubmitBar } from '../auth/SubmitBar';

const HOW_TO_FIND: Record<IdentityKind, string> = {
  bvn: 'Forgot it? Dial *565*0# on the line that your bank knows.',
  nin: 'Forgot it? Dial *346# on the line that you enrolled with.',
};

/** The number lives only in this form, and leaves memory with it. */
export function IdentityForm({ request }: { request: IdentityRequest }): ReactElement {
  const { kinds, refusal } = request;
  const [chosen, setChosen] = useState<IdentityKind>();
  const kind = kinds.find((offered) => offered === chosen) ?? kinds[0] ?? 'bvn';
  const form = useReaderForm({ number: readIdentityNumber });
  const sending = useFormRequest(form, ({ number }) => passOnIdentity({ kind, number }));

  return (
    <Page title="Fund wallet" footer={<SubmitBar label="Send to the bank" {...sending} />}>
      {refusal && !sending.busy && <Callout tone="negative" message={IDENTITY_REFUSALS[refusal]} />}
      <Text colour="muted">
        The bank needs your {identityNames(kinds)} before it gives you an account number. We pass it
        on and keep no copy.
      </Text>
      {kinds.length > 1 && (
        <FilterChips
          label="Which number"
          choices={kinds.map((value) => ({ value, label: identityNames([value]) }))}
          value={kind}
          onChange={setChosen}
        />
      )}
      <FormField
        control={form.control}
        name="number"
        label={`Your ${identityNames([kind])}`}
        placeholder="11 digits"
        hint={HOW_TO_FIND[kind]}
        inputMode="numeric"
        autoComplete="off"
        maxLength={24}
        onSubmitEditing={sending.submit}
      />
    </Page>
  );
}
