import type { Reader } from '@money-transfer/core/common/reading';
import { readPastDay } from '@money-transfer/server/operator/reports/report';
import { InvalidArgumentError } from 'commander';

/** Reads an argument as the app would read it from a form. */
export const typedArgument =
  <Value>(read: Reader<Value>) =>
  (text: string): Value => {
    const reading = read(text);
    if (!reading.ok) throw new InvalidArgumentError(reading.message);
    return reading.value;
  };

export const pastDayArgument = typedArgument((text) => readPastDay(text, new Date()));
