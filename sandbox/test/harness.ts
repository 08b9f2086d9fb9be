import { onTestFinished } from 'vitest';
import { apiKey, callerOf, noticeSecret, startReceiver } from '../../bridge/test/partner';
import { startSandbox } from '../src/sandbox';

export { airtimeOrder, temporaryDirectory } from '../../bridge/test/partner';

/** A sandbox and a receiver for its notices, both closed when the test ends. */
export async function startBench(options = {}) {
  const receiver = await startReceiver();
  const sandbox = await startSandbox({ port: 0, apiKey, noticeSecret, ...options });
  sandbox.connect(receiver.url);
  onTestFinished(() => sandbox.close());

  return { sandbox, receiver, call: callerOf(sandbox.url) };
}
