import { dataLine, startDueRoutine, WEEKLY_1GB } from '../support/people';
import { openApp, press } from '../support/screens';
import { buyAirtime, buyData, MONTHLY_2GB, MUM, saveName } from '../support/top-ups';
import { TOURIST, type Chapter } from './walk';

export const people: Chapter = async ({ page, createUser, stop }) => {
  const user = await createUser(TOURIST);
  await saveName(user, MUM, 'Mama Chukwuemeka in Onitsha');
  const lines = [
    await dataLine(user, MUM, MONTHLY_2GB),
    await dataLine(user, '08035550404', WEEKLY_1GB),
  ];
  await startDueRoutine(user, lines, 'Family in the village');
  await buyData(user, MUM);
  await buyAirtime(user, MUM, 50_000);
  await openApp(page, user);

  await stop('home-people', /is due$/);
  await press(page, 'People and routines');
  await stop('people-list', 'Who runs out first');
  await press(page, /^Family in the village/);
  await stop('routine', 'Skip this turn');
  await press(page, /^Continue with/);
  await stop('confirm-routine', 'Confirm payment');
  await press(page, 'Close', 'Change the routine');
  await stop('routine-form', 'Who gets what');
  await press(page, 'Choose people');
  await stop('routine-people', 'Done');
  await press(page, 'Done', 'Back', 'Back', /^Mama/);
  await stop('person-page', 'Cost by month');
};
