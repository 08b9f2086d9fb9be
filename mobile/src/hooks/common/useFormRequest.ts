import { useMutation } from '@tanstack/react-query';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

export interface FormRequest {
  submit: () => void;
  busy: boolean;
  /** A refusal that belongs to no field. */
  problem: string | undefined;
}

/** Sends a valid form, and puts the server's refusal at the field that it names. */
export function useFormRequest<Typed extends FieldValues, Read>(
  form: UseFormReturn<Typed, unknown, Read>,
  send: (values: Read) => Promise<unknown>,
): FormRequest {
  const isOwnField = (field?: string): field is Path<Typed> => !!field && field in form.getValues();
  const { mutate, isPending, error } = useMutation({
    mutationFn: send,
    onError: ({ message, problem }) => {
      if (isOwnField(problem?.field))
        form.setError(problem.field, { message }, { shouldFocus: true });
    },
  });
  return {
    submit: () => void (isPending || form.handleSubmit((values) => mutate(values))()),
    busy: isPending,
    problem: isOwnField(error?.problem?.field) ? undefined : error?.message,
  };
}
