// What people bought before, once the operator has switched its product off.
import { DEFAULT_BUSINESS } from '@money-transfer/core/business/terms';
import { naira } from '@money-transfer/core/money/naira';
import { expect, it } from 'vitest';
import {
  advanceDays,
  alertsOf,
  dataLine,
  payTurn,
  routineOf,
  start,
} from '../../../test/worlds/routines';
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
} from '../../../test/worlds/top-ups';

it('data that is off is not suggested, reminded of or asked for', async () => {
  const user = await richUser();
  const plan = await bundle(user);
  await paid(user, data(user, plan));
  await paid(user, user.airtime(naira(200), { phone: MUM, network: 'mtn' }));
  const monthly = { every: 'month', day: 1 };
  const line = dataLine('+2348035550303', plan);
  const mixed = await start(user, monthly, [line, airtimeLine(DAD, 500, 'glo')], 'Mixed');
  await start(user, monthly, [line], 'Data alone');
  await world.restart({ business: { ...DEFAULT_BUSINESS, onSale: ['airtime'] } });

  const airtime = { phone: MUM, network: 'mtn', amountKobo: naira(200) };
  expect((await get(user, 'habits')).recent).toMatchObject([airtime]);
  expect((await get(user, 'people')).numbers).toEqual([{ phone: MUM, usual: [airtime] }]);

  // The bundle's reminder would come on the first of these days.
  for (const days of [29, 2]) await advanceDays(days, '09:10');
  expect(new Set((await alertsOf(user)).map(({ title }) => title))).toEqual(
    new Set(['“Mixed” is due']),
  );
  const turn = await routineOf(user, mixed);
  expect(turn.lines.map(({ leftOut }) => leftOut?.reason)).toEqual(['not_on_sale', undefined]);
  expect(await payTurn(user, turn)).toMatchObject({ body: { items: [{ type: 'airtime' }] } });
});
