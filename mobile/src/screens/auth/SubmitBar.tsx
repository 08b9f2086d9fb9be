import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import type { FormRequest } from '../../hooks/useFormRequest';
import { useOnline } from '../../hooks/useOnline';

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
