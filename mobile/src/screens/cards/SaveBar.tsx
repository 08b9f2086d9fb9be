import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import type { FormRequest } from '../../hooks/useFormRequest';
import { useOnline } from '../../hooks/useOnline';

export function SaveBar({ submit, busy, problem }: FormRequest): ReactElement {
  const online = useOnline();
  return (
    <>
      {!!problem && <Callout tone="negative" message={problem} />}
      <Button label="Save" busy={busy} disabled={!online} onPress={submit} />
    </>
  );
}
