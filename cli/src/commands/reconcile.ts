import { countOf } from '@money-transfer/core/common/words';
import {
  reconcile as compare,
  yesterday,
} from '@money-transfer/server/operator/reconciliation/reconcile';
import { operatorCommand, withServices, type OperatorOptions } from '../installation';
import { pastDayArgument } from '../typed-argument';

export const reconcile = operatorCommand('reconcile')
  .description("compare our records with each partner's statement; exits 1 on a difference")
  .option(
    '--day <day>',
    'the last West Africa Time day to compare (default: yesterday)',
    pastDayArgument,
  )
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
