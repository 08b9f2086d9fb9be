import { Day } from '@money-transfer/core/common/api';
import { watDay } from '@money-transfer/core/common/time';
import { countOf } from '@money-transfer/core/common/words';
import {
  reconcile as compare,
  yesterday,
} from '@money-transfer/server/operator/reconciliation/reconcile';
import { InvalidArgumentError } from 'commander';
import { operatorCommand, withServices, type OperatorOptions } from '../installation';

function readDay(text: string): string {
  if (!Day.safeParse(text).success)
    throw new InvalidArgumentError('Write the day like 2027-01-31.');
  if (text > watDay(new Date())) throw new InvalidArgumentError('That day has not begun.');
  return text;
}

export const reconcile = operatorCommand('reconcile')
  .description("compare our records with each partner's statement; exits 1 on a difference")
  .option('--day <day>', 'the last West Africa Time day to compare (default: yesterday)', readDay)
  .action(async (options: OperatorOptions & { day?: string }) => {
    const results = await withServices(options, (services) =>
      compare(services, options.day ?? yesterday(services)),
    );
    for (const { partner, day, lines, booked, differences } of results) {
      console.log(
        `${day} ${partner}: ${lines} lines, ${countOf(booked, 'missed event')} booked, ${differences.length} differences`,
      );
      for (const difference of differences) console.log(`  ${difference}`);
      if (differences.length > 0) process.exitCode = 1;
    }
  });
