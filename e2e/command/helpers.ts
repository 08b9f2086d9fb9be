import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { launchDemo } from '../../scripts/demo-process';
import { sandboxAt } from '../support/sandbox';
import { signUpOverApi } from '../support/users';

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'money-transfer-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A demo that ends with the test. */
export async function startDemo(launch) {
  const demo = await launchDemo(launch);
  onTestFinished(async () => void (await demo.stop('SIGKILL')));
  const sandbox = sandboxAt(demo.sandboxUrl);
  return {
    ...demo,
    sandbox,
    port: Number(new URL(demo.serverUrl).port),
    createUser: (options) => signUpOverApi(demo.serverUrl, sandbox, options),
  };
}

export const buyAirtime = (user) =>
  user.pay({ type: 'airtime', amountKobo: 50_000, phone: user.phone, network: 'mtn' });

export const statusOf = (user, payment) =>
  expect.poll(async () => (await user.api.get(`/transactions/${payment.id}`)).status);
