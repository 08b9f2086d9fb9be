import { countOf } from '@money-transfer/core/common/words';
import { audit as checkBooks, type AuditReport } from '@money-transfer/server/operator/audit/audit';
import type { Db } from '@money-transfer/server/platform/db/database';
import { operatorCommand, withBooks, type OperatorOptions } from '../installation';

function auditBooks(db: Db): Promise<AuditReport> {
  const startedMs = performance.now();
  return checkBooks(db, (step, steps, claim) => {
    const seconds = ((performance.now() - startedMs) / 1000).toFixed(1);
    console.error(`[${step}/${steps}, ${seconds} s] ${claim}`);
  });
}

export const audit = operatorCommand('audit')
  .description('check the books, in DATABASE_URL or a stopped demo; exits 1 if anything is off')
  .action(async (options: OperatorOptions) => {
    const { wallets, transactions, faults } = await withBooks(options, auditBooks);
    for (const { claim, count, examples } of faults) {
      console.log(`\nNot true, in ${countOf(count, 'case')}: ${claim}.`);
      for (const example of examples) console.log(`  ${example}`);
    }
    const verdict = faults.length === 0 ? 'The books are right' : '\nThe books are off';
    console.log(
      `${verdict}: ${countOf(wallets, 'wallet')} and ${countOf(transactions, 'transaction')} checked.`,
    );
    process.exitCode = faults.length === 0 ? 0 : 1;
  });
