// What the operator's commands share: which installation they open, and who is asking.
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { join, resolve } from 'node:path';
import type { Reader } from '@money-transfer/core/reading';
import { startSandbox } from '@money-transfer/sandbox/sandbox';
import { FEATURES } from '@money-transfer/server/features';
import type { Mandate } from '@money-transfer/server/operations/mandate';
import { readProductionSettings } from '@money-transfer/server/production-settings';
import { openServices, type Services } from '@money-transfer/server/services';
import type { Settings } from '@money-transfer/server/settings';
import { Command, InvalidArgumentError } from 'commander';
import { DEFAULT_DATA_FOLDER, openDemoData } from './demo/data-folder';

export interface OperatorOptions {
  data?: string;
}

export const operatorCommand = (name: string): Command =>
  new Command(name).option(
    '--data <folder>',
    `a stopped demo's folder (default: production if SECRET_KEYS is set, else ${DEFAULT_DATA_FOLDER})`,
  );

export interface AuditedOptions extends OperatorOptions {
  reason: string;
  by: string;
}

/** A command that changes money or access, and so goes in the audit log. */
export const auditedCommand = (name: string): Command =>
  operatorCommand(name)
    .requiredOption('--reason <text>', 'why, for the audit log')
    .option('--by <name>', 'who, for the audit log', userInfo().username);

export const mandateOf = ({ by, reason }: AuditedOptions): Mandate => ({
  actor: `operator:${by}`,
  reason,
});

/** Reads an argument as the app would read it from a form. */
export const typedArgument =
  <Value>(read: Reader<Value>) =>
  (text: string): Value => {
    const reading = read(text);
    if (!reading.ok) throw new InvalidArgumentError(reading.message);
    return reading.value;
  };

/** A mistyped folder must not become a new, empty demo. */
export function existingDemoFolder(data = DEFAULT_DATA_FOLDER): string {
  if (existsSync(join(data, 'secrets.json'))) return data;
  throw new Error(`${resolve(data)} holds no demo. Name its folder with --data.`);
}

async function using<Result>(
  settings: Settings,
  work: (services: Services) => Promise<Result>,
): Promise<Result> {
  const services = await openServices({ ...settings, logLevel: 'error' }, FEATURES, {
    logTo: process.stderr,
  });
  return work(services).finally(() => services.close());
}

export async function withServices<Result>(
  { data }: OperatorOptions,
  work: (services: Services) => Promise<Result>,
): Promise<Result> {
  const { SECRET_KEYS, DATABASE_URL } = process.env;
  if (!data && SECRET_KEYS) return using(readProductionSettings(process.env), work);

  const { secrets, database, sandboxDirectory, release } = await openDemoData(
    existingDemoFolder(data),
  );
  const sandbox = await startSandbox({
    port: 0,
    stateDirectory: sandboxDirectory,
    apiKey: secrets.partnerApiKey,
    noticeSecret: secrets.noticeSecret,
  });
  try {
    return await using(
      {
        mode: 'demo',
        host: '127.0.0.1',
        port: 0,
        database: DATABASE_URL ? { url: DATABASE_URL } : database,
        secretKeys: [secrets.secretKey],
        partners: sandbox.partners,
      },
      work,
    );
  } finally {
    await sandbox.close();
    await release();
  }
}
