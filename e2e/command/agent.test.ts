import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { BUILT_COMMAND } from '../../scripts/demo-process';
import { startDemo, temporaryFolder } from './helpers';

const cookieOf = ({ headers }) => headers.get('set-cookie').split(';')[0];

/** Gives the cookie that opens the console. */
async function signIn({ serverUrl }, email, password) {
  const url = `${serverUrl}/console/sign-in`;
  const page = await fetch(url);
  const [, _csrf] = /name="_csrf" value="([^"]+)"/.exec(await page.text());
  const body = new URLSearchParams({ _csrf, email, password });
  const headers = { cookie: cookieOf(page) };
  return cookieOf(await fetch(url, { method: 'POST', body, headers, redirect: 'manual' }));
}

const openConsole = ({ serverUrl }, cookie) =>
  fetch(`${serverUrl}/console`, { headers: { cookie } });

test('an agent is made and disabled by command, which ends their sign-in', async () => {
  const data = temporaryFolder();
  const [node, program] = BUILT_COMMAND;
  const agent = (...words) =>
    spawnSync(node, [program, 'agent', ...words, '--data', data], {
      encoding: 'utf8',
      env: { ...process.env, DATABASE_URL: undefined },
    });
  let demo = await startDemo({ data });
  await demo.stop();

  const created = agent('create', 'Bisi@Example.com', '--name', 'Bísí');
  const password = created.stdout.trim().split('\n').at(-1);
  demo = await startDemo({ data });
  const cookie = await signIn(demo, 'bisi@example.com', password);
  expect(await (await openConsole(demo, cookie)).text()).toContain('Bísí');
  await demo.stop();

  expect(agent('disable', 'nobody@example.com')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('No agent has the address nobody@example.com.'),
  });
  expect(agent('disable', 'bisi@example.com').status).toBe(0);
  demo = await startDemo({ data });
  expect((await openConsole(demo, cookie)).url).toBe(`${demo.serverUrl}/console/sign-in`);
});
