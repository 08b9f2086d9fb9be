import { countOf } from '@money-transfer/core/common/words';
import { FEATURES } from '@money-transfer/server/app/features';
import { audit as checkBooks, type AuditReport } from '@money-transfer/server/operator/audit/audit';
import { openDatabase, type DatabaseLocation } from '@money-transfer/server/platform/db/database';
import { requireMigrated, stampOf } from '@money-transfer/server/platform/db/schema';
import { pino } from 'pino';
import { openDemoData } from '../demo/data-folder';
import { existingDemoFolder, operatorCommand, type OperatorOptions } from '../installation';

async function auditAt(location: DatabaseLocation): Promise<AuditReport> {
  const { db, close } = await openDatabase(location, pino(process.stderr));
  try {
    const mode = await stampOf(db);
    if (!mode) throw new Error('That database holds no books of ours.');
    await requireMigrated(db, FEATURES, mode);
    const startedMs = performance.now();
    return await checkBooks(db, (step, steps, claim) => {
      const seconds = ((performance.now() - startedMs) / 1000).toFixed(1);
      console.error(`[${step}/${steps}, ${seconds} s] ${claim}`);
    });
  } finally {
    await close();
  }
}

/** It only reads, so a live PostgreSQL needs nothing but its address. */
async function auditInstallation({ data }: OperatorOptions): Promise<AuditReport> {
  const url = process.env.DATABASE_URL;
  if (url) return auditAt({ url });
  const { database, release } = await openDemoData(existingDemoFolder(data));
  return auditAt(database).finally(release);
}

export const audit = operatorCommand('audit')
  .description('check the books, in DATABASE_URL or a stopped demo; exits 1 if anything is off')
  .action(async (options: OperatorOptions) => {
    const { wallets, transactions, faults } = await auditInstallation(options);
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
