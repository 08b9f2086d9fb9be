import type { ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { Callout } from '../../components/feedback/Callout';
import type { FormRequest } from '../../hooks/common/useFormRequest';
import { useOnline } from '../../hooks/common/useOnline';

/** A form's button, with the server's refusal just above it, where the user is looking. */
export function SubmitBar({
  label,
  submit,
  busy,
  problem,
}: FormRequest & { label: string }): ReactElement {
  return (
    <>
      {problem && <Callout tone="negative" message={problem} />}
      <Button label={label} busy={busy} disabled={!useOnline()} onPress={submit} />
    </>
  );
}
