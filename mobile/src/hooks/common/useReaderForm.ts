import type { Reader } from '@money-transfer/core/common/reading';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldError, Resolver, UseFormReturn } from 'react-hook-form';

type Readers = Record<string, Reader<unknown>>;
export type TypedValues<Fields extends Readers> = Record<keyof Fields & string, string>;
export type ReadValues<Fields extends Readers> = {
  [Name in keyof Fields]: Fields[Name] extends Reader<infer Value> ? Value : never;
};
export type ReaderForm<Fields extends Readers> = UseFormReturn<
  TypedValues<Fields>,
  unknown,
  ReadValues<Fields>
>;

function readAll(readers: Readers, typed: Record<string, string>): object {
  const values: Record<string, unknown> = {};
  const errors: Record<string, FieldError> = {};
  for (const [name, read] of Object.entries(readers)) {
    const reading = read(typed[name] ?? '');
    if (reading.ok) values[name] = reading.value;
    else errors[name] = { type: 'reading', message: reading.message };
  }
  return { values: Object.keys(errors).length > 0 ? {} : values, errors };
}

/** A form that holds what was typed, and submits what the server's own readers make of it. */
export function useReaderForm<Fields extends Readers>(
  readers: Fields,
  initial: Partial<TypedValues<Fields>> = {},
): ReaderForm<Fields> {
  type Typed = TypedValues<Fields>;
  const blanks = Object.fromEntries(Object.keys(readers).map((name) => [name, '']));
  return useForm<Typed, unknown, ReadValues<Fields>>({
    mode: 'onTouched',
    defaultValues: { ...blanks, ...initial } as DefaultValues<Typed>,
    resolver: ((typed) => readAll(readers, typed)) as Resolver<Typed, unknown, ReadValues<Fields>>,
  });
}
