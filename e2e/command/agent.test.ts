import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { BUILT_COMMAND } from '../../scripts/demo-process';
import { consoleBrowser } from '../../server/test/agents';
import { startDemo, temporaryFolder } from './helpers';

test('an agent is made and disabled by command, which ends their sign-in', async () => {
  const data = temporaryFolder();
  const [node, program] = BUILT_COMMAND;
  const agent = (...words) =>
    spawnSync(node, [program, 'agent', ...words, '--data', data], {
      encoding: 'utf8',
      env: { ...process.env, DATABASE_URL: undefined },
    });
  let demo = await startDemo({ data });
  const browser = consoleBrowser({}, () => ({ url: demo.serverUrl }));
  await demo.stop();

  const created = agent('create', 'Bisi@Example.com', '--name', 'Bísí');
  const password = created.stdout.trim().split('\n').at(-1);
  demo = await startDemo({ data });
  await browser.signIn('bisi@example.com', password);
  expect((await browser.open('/console')).html).toContain('Bísí');
  await demo.stop();

  expect(agent('disable', 'nobody@example.com')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('No agent has the address nobody@example.com.'),
  });
  expect(agent('disable', 'bisi@example.com').status).toBe(0);
  demo = await startDemo({ data });
  expect((await browser.open('/console')).location).toBe('/console/sign-in');
});
