import type { ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { Callout } from '../../components/feedback/Callout';
import type { FormRequest } from '../../hooks/common/useFormRequest';
import { useOnline } from '../../hooks/common/useOnline';

export function SaveBar({ submit, busy, problem }: FormRequest): ReactElement {
  const online = useOnline();
  return (
    <>
      {!!problem && <Callout tone="negative" message={problem} />}
      <Button label="Save" busy={busy} disabled={!online} onPress={submit} />
    </>
  );
}
