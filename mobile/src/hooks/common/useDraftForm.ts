import type { Reader } from '@money-transfer/core/common/reading';
import { useEffect } from 'react';
import { dropDraft, findDraft, keepDraft } from '../../stores/drafts';
import { useFormRequest, type FormRequest } from './useFormRequest';
import { useReaderForm } from './useReaderForm';
import type { ReaderForm, ReadValues, TypedValues } from './useReaderForm';

/** A form whose words wait under `name` until they have been sent, and are sent at most once. */
export function useDraftForm<Fields extends Record<string, Reader<unknown>>>(
  name: string,
  readers: Fields,
  blank: TypedValues<Fields>,
  send: (values: ReadValues<Fields> & { reference: string }) => Promise<unknown>,
): FormRequest & { form: ReaderForm<Fields> } {
  const form = useReaderForm(readers, { ...blank, ...findDraft(name)?.typed });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => keepDraft(name, values),
      }),
    [form, name],
  );

  const request = useFormRequest(form, async (values) => {
    const draft = keepDraft(name, form.getValues());
    await send({ ...values, reference: draft.reference });
    // Whatever was typed while these words were on their way is kept.
    if (findDraft(name) !== draft) return;
    form.reset(blank);
    dropDraft(name);
  });
  return { form, ...request };
}
