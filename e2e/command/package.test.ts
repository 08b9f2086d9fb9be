import { execFile } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { globSync } from 'tinyglobby';
import { expect, test } from 'vitest';
import { ROOT } from '../../scripts/shell';
import { buyAirtime, startDemo, statusOf, temporaryFolder } from './helpers';

const npm = (cwd, ...args) => promisify(execFile)('npm', [...args, '--prefix', cwd], { cwd });
const builtFiles = (root) => globSync('**', { cwd: join(root, 'dist') }).sort();

test('the packed demo, installed elsewhere, serves its pages and makes a payment', async () => {
  const folder = temporaryFolder();
  await npm(ROOT, 'pack', '--pack-destination', folder);
  const [tarball] = readdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  await npm(folder, 'install', '--prefer-offline', '--no-audit', `./${tarball}`);
  expect(builtFiles(join(folder, 'node_modules/money-transfer'))).toEqual(builtFiles(ROOT));

  const command = [join(folder, 'node_modules/.bin/money-transfer'), 'demo'];
  const demo = await startDemo({ command, cwd: folder, data: 'data' });
  const user = await demo.createUser({ balanceKobo: 500_000 });
  await statusOf(user, await buyAirtime(user)).toBe('successful');
  expect(await user.balanceKobo()).toBe(450_000);

  const pages = ['/app', '/console', '/docs'].map((path) => demo.serverUrl + path);
  for (const url of [...pages, demo.sandboxUrl]) {
    expect(await (await fetch(url)).text(), url).toMatch(/<!doctype html>/i);
  }
}, 600_000);
