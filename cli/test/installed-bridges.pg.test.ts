// docs/first-top-up.md, followed in a folder outside the checkout.
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { trailOf } from '@money-transfer/core/alerts/trail';
import { watDay } from '@money-transfer/core/common/time';
import { expect, test } from 'vitest';
import { bridgeEnv, freeUrl, startProgram, typeScript } from '../../bridge/test/harness';
import { hasKannel, startKannel } from '../../bridge/test/kannel';
import { temporaryDirectory } from '../../bridge/test/partner';
import { ROOT } from '../../scripts/shell';
import { jsonClient, ok } from '../../server/test/client';
import { newDatabase, newSecret } from '../../server/test/harness';
import { newPerson, SIGN_IN_PIN, TRANSACTION_PIN } from '../../server/test/users';

const PHONE = '+2348031234567';

/** Gives what it printed, and fails with that unless it ends as expected. */
const run = ([program, ...args], options, exitCode = 0) =>
  new Promise((resolve, reject) =>
    execFile(program, args, options, (error, stdout, stderr) =>
      (error?.code ?? 0) === exitCode
        ? resolve(stdout)
        : reject(new Error(`${args.join(' ')}:\n${stdout}${stderr}`)),
    ),
  );

async function install() {
  const cwd = temporaryDirectory();
  await run(typeScript('scripts/build.ts').concat('types'), { cwd: ROOT });
  // Production serves no app, so the rest of the build is skipped.
  await run(['npm', 'pack', '--pack-destination', cwd], {
    cwd: ROOT,
    env: { ...process.env, MONEY_TRANSFER_INSTALLING: '1' },
  });
  const [tarball] = readdirSync(cwd);
  writeFileSync(join(cwd, 'package.json'), '{}');
  await run(['npm', 'install', '--prefer-offline', '--no-audit', '--prefix', cwd, `./${tarball}`], {
    cwd,
  });
  cpSync(join(cwd, 'node_modules/money-transfer/examples'), cwd, { recursive: true });
  cpSync(join(import.meta.dirname, 'bank-bridge.mts'), join(cwd, 'bank.mts'));
  return cwd;
}

/** The example compiles against the installed types, and a vendor's own code does not. */
async function expectTypes(cwd) {
  const example = readFileSync(join(cwd, 'biller/bridge.mts'), 'utf8');
  expect(example.split('\n').length).toBeLessThan(150);
  writeFileSync(
    join(cwd, 'wrong.mts'),
    example.replace("{ code: 'product_unavailable' }", "{ code: 'failed' }"),
  );
  const tsc = [
    process.execPath,
    join(ROOT, 'node_modules/typescript/bin/tsc'),
    '--noEmit',
    '--strict',
    '--module',
    'nodenext',
  ];
  const nodeTypes = [
    '--types',
    'node',
    '--typeRoots',
    join(ROOT, 'node_modules/@types'),
    '--skipLibCheck',
  ];
  const errors = await run(
    [...tsc, ...nodeTypes, 'biller/bridge.mts', 'bank.mts', 'wrong.mts'],
    { cwd },
    2,
  );
  expect(errors.match(/^\S+(?=\(\d+,\d+\): error)/gm)).toEqual(['wrong.mts']);
}

async function signUp(serverUrl, kannel) {
  const api = jsonClient(() => serverUrl);
  const { challengeId } = await ok(api.post('/auth/signup', { ...newPerson(), phone: PHONE }));
  const code = () => /^\d{6}(?= is your)/m.exec(kannel.texts(PHONE).join('\n'))?.[0];
  await expect.poll(code).toBeDefined();
  const { refreshToken } = await ok(api.post('/auth/verify', { challengeId, code: code() }));
  const pins = { signInPin: SIGN_IN_PIN, transactionPin: TRANSACTION_PIN };
  const { accessToken } = await ok(api.post('/auth/pins', { refreshToken, ...pins }));
  const own = jsonClient(
    () => serverUrl,
    () => ({ authorization: `Bearer ${accessToken}` }),
  );
  const read = (path) => ok(own.get(path));
  return {
    read,
    async pay(amountKobo, fields, status = 'successful') {
      const payment = {
        reference: randomUUID(),
        pin: TRANSACTION_PIN,
        expectedTotalKobo: amountKobo,
        ...fields,
      };
      const { id } = await ok(own.post('/payments', payment));
      await expect.poll(async () => (await read(`/transactions/${id}`)).status).toBe(status);
      return read(`/transactions/${id}`);
    },
  };
}

test.runIf(hasKannel)(
  'the installed package, the example bridge and Kannel serve a production node',
  async () => {
    const cwd = await install();
    const typed = expectTypes(cwd);
    const kannel = await startKannel({ example: join(cwd, 'kannel/kannel.conf') });
    const serverUrl = await freeUrl();
    writeFileSync(
      join(cwd, 'business.yaml'),
      'products: { cards: off, transfer: off, cable: off, swap: off, giftcard: off }',
    );
    const env = {
      PATH: process.env.PATH,
      DATABASE_URL: (await newDatabase()).url,
      SECRET_KEYS: newSecret(),
      BUSINESS_FILE: 'business.yaml',
      PORT: new URL(serverUrl).port,
      ...(await bridgeEnv('bank', serverUrl)),
      ...(await bridgeEnv('biller', serverUrl)),
      ...(await bridgeEnv('sms', serverUrl)),
      ...kannel.env,
      KIOSK_URL: await freeUrl(),
      KIOSK_API_KEY: newSecret(),
    };
    const bin = join(cwd, 'node_modules/.bin/money-transfer');
    const command = (...args) => run([bin, ...args], { cwd, env });
    const start = (program, more = {}) => startProgram(program, { cwd, env: { ...env, ...more } });
    const callbackUrl = async (partner) =>
      (await command('bridge', 'callback-url', partner)).trim();
    await Promise.all([
      start(typeScript('biller/vendor.mts'), { KIOSK_CALLBACK_URL: await callbackUrl('biller') }),
      start(typeScript('biller/bridge.mts')),
      start(typeScript('bank.mts')),
      start([bin, 'bridge', 'kannel']),
      typed,
    ]);

    const [billerCheck, smsCheck, refused] = await Promise.all([
      command('bridge', 'check', 'biller', '--phone', '0805 111 2222'),
      command('bridge', 'check', 'sms', '--phone', '0805 111 2222'),
      run([bin, 'bridge', 'check', 'bank'], { cwd, env: { ...env, BANK_API_KEY: 'mistyped' } }, 1),
    ]);
    expect(billerCheck).toMatch(
      /^This will buy ₦50 of Glo airtime[^]*is "delivered"[^]*broke 0, with 1 skipped/,
    );
    expect(smsCheck).toContain('broke 0, with 0 skipped');
    expect(refused).toMatch(/BROKEN .*\n.*Check BANK_API_KEY\.\n +Cost: /);
    await expect.poll(() => kannel.texts('+2348051112222')).toHaveLength(1);

    await start([bin, 'serve']);
    await expect.poll(() => fetch(`${serverUrl}/health`).then(({ status }) => status)).toBe(200);
    const { read, pay } = await signUp(serverUrl, kannel);
    await expect.poll(async () => (await read('/wallet')).virtualAccountNumber).toBe('9000000001');
    const transfer = JSON.stringify({ to: '9000000001', amount: '5,000.00', ref: 'T1' });
    await fetch(await callbackUrl('bank'), { method: 'POST', body: transfer });
    await expect.poll(async () => (await read('/wallet')).balanceKobo).toBe(500_000);

    const topUp = (phone, status) =>
      pay(10_000, { type: 'airtime', amountKobo: 10_000, phone, network: 'mtn' }, status);
    const airtime = await topUp(PHONE);
    const texts = () =>
      kannel.texts(PHONE).filter((text) => text.includes(airtime.reference.slice(0, 13)));
    await expect.poll(texts).toEqual([expect.stringMatching(/NGN100 .*Bal NGN4,900/)]);
    const trail = async () =>
      trailOf(
        (await read('/alerts')).items.find(({ transactionId }) => transactionId === airtime.id),
      );
    await expect.poll(async () => (await trail()).at(-1).label).toBe('SMS delivered');

    // The vendor's habits: an error page for a delivery, a failure, a reversal, a price as text and a late token.
    const bundle = (await read('/products?category=data&provider=mtn')).items.find(
      ({ priceKobo }) => priceKobo === 49_990,
    );
    const { lookupId } = await read(
      '/lookups/meter?provider=ikeja&meterType=prepaid&meterNumber=04123456789',
    );
    const [power] = await Promise.all([
      pay(100_000, { type: 'electricity', amountKobo: 100_000, lookupId }),
      pay(49_990, { type: 'data', productId: bundle.id, phone: PHONE }),
      topUp('08031230099'),
      topUp('08031230016', 'reversed'),
      topUp('08031230040', 'reversed'),
    ]);
    expect(power.detail.token).toMatch(/^\d{20}$/);
    const leftKobo = 500_000 - 10_000 - 100_000 - 49_990 - 10_000;
    expect((await read('/wallet')).balanceKobo).toBe(leftKobo);
    const sold = await fetch(`${env.KIOSK_URL}/sales`, {
      method: 'POST',
      body: '{}',
      headers: { 'api-key': env.KIOSK_API_KEY },
    });
    expect((await sold.json()).sales).toHaveLength(7);

    const today = watDay(new Date());
    const [reconciled, audited, reported] = await Promise.all([
      command('reconcile', '--day', today),
      command('audit'),
      command('report', '--day', today, '--json'),
    ]);
    expect(reconciled).toContain(`${today} biller: 7 lines, 0 missed events booked, 0 differences`);
    expect(audited).toContain('The books are right');
    expect(JSON.parse(reported)).toMatchObject({ feesKobo: 0, owedToCustomersKobo: leftKobo });
    const flags = (await command('flag', 'list')).trim().split('\n');
    expect(flags).toEqual([
      expect.stringContaining('unknown_order'),
      expect.stringContaining('trial by bridge check'),
    ]);
  },
  600_000,
);
