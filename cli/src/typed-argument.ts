import type { Reader } from '@money-transfer/core/common/reading';
import { InvalidArgumentError } from 'commander';

/** Reads an argument as the app would read it from a form. */
export const typedArgument =
  <Value>(read: Reader<Value>) =>
  (text: string): Value => {
    const reading = read(text);
    if (!reading.ok) throw new InvalidArgumentError(reading.message);
    return reading.value;
  };
