import { SECOND_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { expect, it } from 'vitest';
import { ok } from '../../../../test/harness';
import {
  airtimeLine,
  bundle,
  DAD,
  data,
  get,
  MUM,
  paid,
  richUser,
  world,
} from '../../../../test/worlds/top-ups';

const edit = (user, change, phone = MUM) => ok(user.api.put(`/top-ups/numbers/${phone}`, change));
const airtimeOn = (user, network) => paid(user, user.airtime(naira(200), { phone: MUM, network }));
const quote = async (user, lines, options = {}) =>
  (await ok(user.api.post('/top-ups/quote', { lines, ...options }))).items;
const networkOfMum = async (user) => (await quote(user, [airtimeLine(MUM, 100, 'glo')]))[0].network;

it("follows a corrected network in Buy again, a receipt's, a reminder's and a list", async () => {
  const [user, other] = [await richUser(), await richUser()];
  const monthly = await bundle(user);
  const bought = [await paid(user, data(user, monthly)), await airtimeOn(user, 'mtn')];
  await edit(user, { network: 'airtel' });

  const moved = { phone: MUM, network: 'airtel', movedFrom: 'mtn' };
  const expected = [
    {
      ...moved,
      bundle: { provider: 'airtel', active: true, validityHours: 720, restrictions: [] },
    },
    { ...moved, amountKobo: naira(200) },
  ];
  const lines = [{ type: 'data', phone: MUM, productId: monthly.id }, airtimeLine(MUM, 200)];
  const quoted = await quote(user, lines);
  expect(quoted).toMatchObject(expected);
  expect(quoted[0].amountKobo).toBe(quoted[0].bundle.priceKobo);
  expect(await Promise.all(bought.map(({ id }) => get(user, `again/${id}`)))).toEqual(quoted);
  expect((await get(user, 'habits')).recent.map((topUp) => topUp.moved).reverse()).toEqual(quoted);

  const asAsked = [{ network: 'mtn' }, { network: 'mtn' }];
  expect(await quote(user, lines, { keepNetworks: true })).toMatchObject(asAsked);
  expect(await quote(other, lines)).toMatchObject(asAsked);
});

it('learns a network from a delivery, and not from a failure or a reversal', async () => {
  const user = await richUser();
  await airtimeOn(user, 'mtn');
  expect([await networkOfMum(user), (await get(user, 'saved')).numbers]).toEqual(['mtn', []]);

  await world.control('switches', { payment: 'fail' });
  await airtimeOn(user, 'airtel');
  expect(await networkOfMum(user)).toBe('mtn');

  await world.control('switches', { payment: 'succeed' });
  const { id } = await airtimeOn(user, 'airtel');
  expect((await get(user, 'saved')).numbers).toEqual([
    { phone: MUM, name: null, network: 'airtel' },
  ]);
  await world.control('notice', { transactionId: id, outcome: 'failed' });
  expect(await networkOfMum(user)).toBe('mtn');
});

it('keeps a network through a reversal for as long as another delivery bears it out', async () => {
  const user = await richUser();
  await airtimeOn(user, 'mtn');
  await world.advance(SECOND_MS);
  const deliveries = [await airtimeOn(user, 'airtel'), await airtimeOn(user, 'airtel')];
  const networks = [];
  for (const { id } of deliveries) {
    await world.control('notice', { transactionId: id, outcome: 'failed' });
    networks.push(await networkOfMum(user));
  }
  expect(networks).toEqual(['airtel', 'mtn']);
});

it('keeps an edit that was made while an older purchase was on its way', async () => {
  const user = await richUser();
  await world.control('top-ups', { mtn: 'stuck' });
  const { id } = await airtimeOn(user, 'mtn');
  await world.advance(SECOND_MS);
  await edit(user, { network: 'airtel' });
  await world.control('notice', { transactionId: id, outcome: 'successful' });
  expect((await user.transaction(id)).status).toBe('successful');
  expect(await networkOfMum(user)).toBe('airtel');
});

it('calls a saved person by name in the alert and its SMS, whatever the outcome', async () => {
  const user = await richUser();
  await edit(user, { name: 'Mum' });
  await edit(user, { name: '❤️' }, DAD);
  await airtimeOn(user, 'mtn');
  await paid(user, user.airtime(naira(100), { phone: DAD, network: 'glo' }));
  await world.control('switches', { payment: 'fail' });
  await airtimeOn(user, 'mtn');

  const { items } = await ok(user.api.get('/alerts?limit=3'));
  expect(items.map(({ body }) => body.split('.')[0])).toEqual([
    '₦200 MTN airtime to “Mum” failed',
    '₦100 Glo airtime to 0805 555 0202 was delivered',
    '₦200 MTN airtime to “Mum” was delivered',
  ]);
  const sent = await world.messages(user.phone);
  expect(sent[0].text).toContain('airtime to "Mum" failed');
});

it("renames all of a person's numbers when asked, and otherwise one", async () => {
  const user = await world.createUser();
  const names = ({ numbers }) => numbers.map(({ name }) => name);
  await edit(user, { name: 'Mum' });
  await edit(user, { name: 'mum' }, DAD);
  expect(names(await edit(user, { name: 'Mama', everyNumber: true }))).toEqual(['Mama', 'Mama']);
  expect(names(await edit(user, { name: 'Dad' }, DAD))).toEqual(['Dad', 'Mama']);
});
