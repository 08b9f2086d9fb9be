import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { only } from '../../platform/db/statement';
import { CHECKS } from './checks';

const EXAMPLES_PER_CHECK = 20;

export interface Fault {
  claim: string;
  count: number;
  examples: string[];
}

export interface AuditReport {
  wallets: number;
  transactions: number;
  faults: Fault[];
}

export type AuditProgress = (step: number, steps: number, claim: string) => void;

/** Checks the books in one snapshot, so it is sound beside live payments and blocks none. */
export const audit = (db: Db, onProgress?: AuditProgress): Promise<AuditReport> =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (tx) => {
      const faults: Fault[] = [];
      for (const [index, { claim, findFaults }] of CHECKS.entries()) {
        onProgress?.(index + 1, CHECKS.length, claim);
        const { rows } = await sql<{ finding: string; count: number }>`
          SELECT finding, count(*) OVER () FROM (${sql.raw(findFaults)}) AS faults
          LIMIT ${EXAMPLES_PER_CHECK}`.execute(tx);
        const [first] = rows;
        if (first)
          faults.push({ claim, count: first.count, examples: rows.map((row) => row.finding) });
      }

      const { rows } = await sql<Omit<AuditReport, 'faults'>>`
        SELECT (SELECT count(*) FROM wallets) AS wallets,
          (SELECT count(*) FROM transactions) AS transactions`.execute(tx);
      return { ...only(rows), faults };
    });
