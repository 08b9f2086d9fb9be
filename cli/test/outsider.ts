// A program that has only the built command, and the demo's two addresses.
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { BUILT_COMMAND } from '../../scripts/demo-process';
import { jsonClient, ok } from '../../server/test/client';
import { sandboxControls } from '../../server/test/controls';
import { newPerson, SIGN_IN_PIN, TRANSACTION_PIN } from '../../server/test/users';

/** Runs the built command with nothing in its environment. */
export const runCommand = (...args) =>
  new Promise((resolve) => {
    const [program, script] = BUILT_COMMAND;
    execFile(program, [script, ...args], { env: {} }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
  });

export function visit({ serverUrl, sandboxUrl }) {
  const sandbox = sandboxControls(sandboxUrl);
  const api = jsonClient(() => serverUrl);
  const bearing = (token) =>
    jsonClient(
      () => serverUrl,
      () => ({ authorization: `Bearer ${token}` }),
    );
  const verify = async (phone, { challengeId }) =>
    ok(api.post('/auth/verify', { challengeId, code: await sandbox.lastCode(phone) }));

  async function signUp(balanceKobo) {
    const person = newPerson();
    const { refreshToken } = await verify(person.phone, await ok(api.post('/auth/signup', person)));
    const pins = { signInPin: SIGN_IN_PIN, transactionPin: TRANSACTION_PIN };
    const tokens = await ok(api.post('/auth/pins', { refreshToken, ...pins }));
    const own = bearing(tokens.accessToken);
    const read = (path) => ok(own.get(path));
    const { virtualAccountNumber: accountNumber } = await read('/wallet');
    await sandbox.control('credit', {
      accountNumber,
      amountKobo: balanceKobo,
      sessionId: randomUUID(),
    });

    const pay = (fields) =>
      own.post('/payments', {
        reference: randomUUID(),
        pin: TRANSACTION_PIN,
        expectedTotalKobo: fields.amountKobo,
        ...fields,
      });
    function reaches(status, { id }) {
      return vi.waitFor(async () => {
        const transaction = await read(`/transactions/${id}`);
        expect(transaction.status).toBe(status);
        return transaction;
      }, 60_000);
    }
    return {
      ...person,
      ...tokens,
      ...own,
      pins,
      accountNumber,
      read,
      pay,
      reaches,
      buy: async (fields) => reaches('successful', await ok(pay(fields))),
      balanceKobo: async () => (await read('/wallet')).balanceKobo,
    };
  }

  return { ...sandbox, api, bearing, verify, signUp };
}
