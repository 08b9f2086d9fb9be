import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { BUILT_COMMAND, launchDemo } from '../../scripts/demo-process';
import { startLoad } from './crash-load';

const kills = Number(process.env.DEMO_KILLS ?? 2);

it(
  `keeps every payment through ${kills} kills of the embedded demo`,
  { timeout: 400_000 + kills * 30_000 },
  async () => {
    const data = mkdtempSync(join(tmpdir(), 'money-transfer-crashes-'));
    let demo = await launchDemo({ data });
    onTestFinished(async () => {
      await demo.stop('SIGKILL');
      rmSync(data, { recursive: true });
    });
    const { serverUrl, sandboxUrl } = demo;
    const load = await startLoad([serverUrl], sandboxUrl);

    for (let kill = 0; kill < kills; kill += 1) {
      await load.progress();
      await demo.stop('SIGKILL');
      demo = await launchDemo({ data, port: Number(new URL(serverUrl).port) });
    }

    const apiKey = JSON.parse(readFileSync(join(data, 'secrets.json'), 'utf8')).partnerApiKey;
    const partners = Object.fromEntries(
      ['bank', 'biller', 'issuer'].map((name) => [name, { url: `${sandboxUrl}/${name}`, apiKey }]),
    );
    const payments = await load.stopAndCheck(partners);
    expect(await demo.stop()).toBe(0);

    const [program, script] = BUILT_COMMAND;
    const env = { ...process.env, DATABASE_URL: undefined };
    expect(
      String(execFileSync(program, [script, 'audit', '--data', data], { env, stdio: 'pipe' })),
    ).toContain('The books are right');
    console.log(JSON.stringify({ kills, payments }));
  },
);
