import type { Forgotten } from '@money-transfer/core/people/api/account';
import { formatPhone, readPhone } from '@money-transfer/core/people/phone';
import { useState, type ReactElement } from 'react';
import { Callout } from '../../components/feedback/Callout';
import type { Choice } from '../../components/forms/choice';
import { FilterChips } from '../../components/forms/FilterChips';
import { FormField } from '../../components/forms/FormField';
import { Page } from '../../components/layout/Page';
import { useFormRequest } from '../../hooks/common/useFormRequest';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import { useSessionStore } from '../../stores/session';
import { OWN_PHONE_FIELD } from './fields';
import { Intro } from './Intro';
import { SubmitBar } from './SubmitBar';
import { SupportContacts } from '../../components/feedback/SupportContacts';

const CHOICES: Choice<Forgotten>[] = [
  { value: 'password', label: 'Password' },
  { value: 'signInPin', label: 'Sign-in PIN' },
  { value: 'transactionPin', label: 'Transaction PIN' },
  { value: 'bothPins', label: 'Both PINs' },
];

const NEEDS: Record<Forgotten, string> = {
  password: 'You will need the code and both of your PINs.',
  signInPin: 'You will need the code, your password and your transaction PIN.',
  transactionPin: 'You will need the code, your password and your sign-in PIN.',
  bothPins: 'You will need the code and your password. The new PINs start to work after 24 hours.',
};

interface RecoveryChoiceProps {
  suggested: Forgotten;
  typedPhone: string;
  /** Why the user is starting again. */
  notice: string | undefined;
  onChoose: (subject: { forgotten: Forgotten; phone: string }) => Promise<void>;
  onBack: () => void;
}

export function RecoveryChoice({
  suggested,
  typedPhone,
  notice,
  onChoose,
  onBack,
}: RecoveryChoiceProps): ReactElement {
  const ownPhone = useSessionStore((session) => session.phone);
  const [forgotten, setForgotten] = useState(suggested);
  const form = useReaderForm({ phone: readPhone }, { phone: formatPhone(ownPhone ?? typedPhone) });
  const request = useFormRequest(form, ({ phone }) => onChoose({ forgotten, phone }));

  return (
    <Page wide onBack={onBack} footer={<SubmitBar label="Send code" {...request} />}>
      <Intro
        title="What did you forget?"
        message="We will text you a code. A code alone resets nothing, so a stolen SIM cannot open your wallet."
      />
      {notice && <Callout tone="negative" message={notice} />}
      <FilterChips
        label="What you forgot"
        choices={CHOICES}
        value={forgotten}
        onChange={setForgotten}
      />
      <FormField
        control={form.control}
        name="phone"
        {...OWN_PHONE_FIELD}
        readOnly={ownPhone !== null}
        onSubmitEditing={request.submit}
      />
      <Callout message={NEEDS[forgotten]} />
      <SupportContacts />
    </Page>
  );
}
