// Makes every kind of record, through the API, the console and the sandbox.
import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { openFlag } from '../../src/operator/flags/open';
import { endFlag } from '../../src/operator/flags/resolve';
import { setUserStatus } from '../../src/operator/users';
import { consoleBrowser, signedInAgent } from '../agents';
import { createCard, dispute } from '../cards';
import { ok } from '../client';
import { openFlags, postNotice } from '../notices';
import { newPerson, PASSWORD, TRANSACTION_PIN } from '../users';
import { AMOUNT_KOBO, newOwner } from '../walk/owner';

const NOTE = { actor: 'operator:test', reason: 'A sample.' };

async function buyEverything(owner) {
  const buy = async (type, fields = {}) => {
    const { id, priceKobo } = await owner.product(type);
    return owner.bought(
      owner.payment({ type, productId: id, expectedTotalKobo: priceKobo, ...fields }),
    );
  };
  await owner.paid();
  await owner.bought(await owner.transfer(AMOUNT_KOBO, { narration: 'Ọjà' }));
  await buy('cable', { lookupId: await owner.lookupId('cable') });

  const { items } = await ok(owner.api.get('/products?category=data&provider=mtn'));
  const { id, priceKobo } = items.find(({ validityHours }) => validityHours === 30 * 24);
  await buy('data', { productId: id, expectedTotalKobo: priceKobo, phone: owner.phone });
  await ok(owner.api.put(`/top-ups/favourites/${id}`, {}));

  const lookupId = await owner.lookupId('electricity');
  return {
    giftCard: await buy('giftcard'),
    electricity: await owner.bought(
      owner.payment({ type: 'electricity', amountKobo: AMOUNT_KOBO, lookupId }),
    ),
  };
}

/** Gives the payment that is left pending. */
async function payBadly(world, owner) {
  async function payWhen(payment) {
    await world.control('switches', { payment });
    return owner.bought(owner.airtime(AMOUNT_KOBO));
  }
  const notify = ({ id }, fields = {}) =>
    world.control('notice', { transactionId: id, outcome: 'successful', ...fields });

  await notify(await payWhen('fail'));
  await owner.bought(await owner.transfer(AMOUNT_KOBO));
  await notify(await payWhen('code:float_exhausted'), { outcome: 'failed', amountKobo: 1 });
  const pending = await payWhen('code:undecided');
  await world.control('switches/reset', {});
  const report = { id: randomUUID(), code: 'delivered', amountKobo: AMOUNT_KOBO };
  await ok(postNotice(world, 'biller', { type: 'order', report }));
  return pending;
}

/** Gives the card that is left active, with a hold. */
async function useCards(world, owner) {
  const card = await createCard(world, owner, naira(5_000));
  await card.fund(AMOUNT_KOBO);
  const { authorisationId } = await card.authorise(AMOUNT_KOBO, { merchant: 'Films' });
  await card.capture(AMOUNT_KOBO, { authorisationId, recurring: true });
  await card.refund(naira(100), { merchant: 'Films' });
  await card.authorise(naira(700), { merchant: 'Books' });
  await card.authorise(naira(90_000), { merchant: 'Phones' });
  await ok(card.withdraw(naira(200)));
  await ok((await createCard(world, owner, AMOUNT_KOBO)).act('freeze'));
  await ok((await createCard(world, owner, AMOUNT_KOBO)).act('terminate'));

  const debtor = await world.createUser({ balanceKobo: naira(3_000) });
  await (await createCard(world, debtor, AMOUNT_KOBO)).capture(naira(1_500), { merchant: 'Taxi' });
  await setUserStatus(world.server.services, debtor.phone, 'locked', NOTE);
  await ok(postNotice(world, 'issuer', { type: 'card_closure', cardId: randomUUID() }));
  return card;
}

async function meetMerchants(world) {
  const holder = await newOwner(world);
  await holder.idOf('card-approvals');
  await holder.idOf('subscriptions');
  await ok(holder.api.post('/merchants/names', { merchant: 'Films', name: 'Film club' }));

  const card = await createCard(world, holder, naira(5_000));
  await ok(card.change({ block: 'AMZN Mktp US*2K4LM81Q0' }));
  await card.authorise(0, { merchant: 'Songs' });
  await ok(dispute(holder, await card.buy(AMOUNT_KOBO, { merchant: 'Songs', recurring: true })));
  await card.replace();
}

async function leaveADebt(world) {
  const debtor = await world.createUser({ balanceKobo: AMOUNT_KOBO });
  const [credit] = await debtor.history();
  const { id, amountKobo } = await ok(debtor.pay(debtor.airtime(naira(100))));
  await world.idle();
  await ok(
    postNotice(world, 'biller', { type: 'order', report: { id, amountKobo, code: 'declined' } }),
  );
  const { services } = world.server;
  await endFlag(services, await openFlag(services, credit.id, NOTE), { action: 'recover' }, NOTE);
  // No statement will list this one.
  const unlisted = { accountNumber: debtor.accountNumber, amountKobo: 1, partnerRef: 'unlisted' };
  await ok(postNotice(world, 'bank', { type: 'credit', ...unlisted }));
}

async function swap(world, owner) {
  const terms = {
    network: 'mtn',
    airtimeKobo: AMOUNT_KOBO,
    expectedPayoutKobo: await owner.swapPayoutKobo(),
  };
  const start = (user) => ok(user.api.post('/swaps', { reference: randomUUID(), ...terms }));
  const airtime = { network: 'mtn', senderPhone: owner.phone, amountKobo: AMOUNT_KOBO };
  const arrive = () => world.control('swaps/airtime', airtime);

  await start(owner);
  await arrive();
  await arrive();
  await ok(owner.api.post(`/swaps/${(await start(owner)).id}/cancel`));
  const { id: swapId } = await start(owner);
  await ok(owner.api.post(`/swaps/${swapId}/sent`));
  await world.control('swaps/reject', { swapId, reason: 'The line is barred.' });
  await start(owner);
  const sender = await world.createUser();
  await ok(sender.api.post(`/swaps/${(await start(sender)).id}/sent`));
}

async function askForHelp(world, owner, transactionId) {
  const agent = await signedInAgent(world);
  const ask = async (subject) => {
    const ticket = { reference: randomUUID(), subject, message: 'Please help.', transactionId };
    return (await ok(owner.api.post('/tickets', ticket))).id;
  };
  await ask('Still open');
  await agent.answer(await ask('Answered'), 'We are asking the network.');
  await agent.answer(await ask('Resolved'), '', 'resolve');
  await consoleBrowser(world).signIn(agent.email, 'not the password');
}

async function leaveAccountsMidway(world) {
  const leaver = await world.createUser();
  await ok(leaver.api.post('/account/close', { pin: TRANSACTION_PIN }));
  await leaver.credit(AMOUNT_KOBO);

  const { phone, api } = await world.createUser();
  await ok(api.put('/top-ups/reminders', { on: false }));
  const { challengeId } = await ok(world.api.post('/auth/recovery', { phone }));
  await world.idle();
  const code = await world.lastCode(phone);
  const pass = await ok(world.api.post('/auth/recovery/verify', { challengeId, code }));
  const secrets = { password: PASSWORD, signInPin: '4455', transactionPin: '6677' };
  await ok(world.api.post('/auth/recovery/reset', { ...pass, forgotten: 'bothPins', ...secrets }));

  await ok(world.api.post('/auth/signup', newPerson()));
  await ok(world.api.post('/requests/outcome', { idempotencyKey: randomUUID() }));
}

/** Gives what a later release must still be able to read back. */
export async function makeRecords(world) {
  const owner = await newOwner(world);
  const { electricity, giftCard } = await buyEverything(owner);
  const pending = await payBadly(world, owner);
  const card = await useCards(world, owner);
  await meetMerchants(world);
  await owner.idOf('beneficiaries');
  await owner.idOf('lists');
  await owner.idOf('routines');
  await ok(owner.api.put(`/credits/${await owner.idOf('credits')}/handover`, { note: 'Rice' }));
  await ok(owner.api.put('/top-ups/numbers/08051234567', { name: 'Mum', network: 'glo' }));
  await owner.credit(AMOUNT_KOBO, { accountNumber: '0000000001' });
  const [stray] = await openFlags(world, 'suspense');
  await endFlag(world.server.services, stray.id, { action: 'assign', phone: owner.phone }, NOTE);
  await swap(world, owner);
  await leaveADebt(world);

  // A day without answers brings on the overdue flags, reconciliation and the bundle's reminder.
  const closing = await createCard(world, owner, AMOUNT_KOBO);
  await world.control('switches', { query: 'down', payment: 'hang' });
  await ok(closing.act('terminate'));
  await world.advance(DAY_MS + HOUR_MS);
  await askForHelp(world, owner, pending.id);
  await leaveAccountsMidway(world);
  await owner.assistantLink();
  await ok(owner.api.put('/day/summary', { hour: 20 }));
  // Another user's, since shop mode takes the balance out of SMS.
  await ok((await world.createUser()).api.post('/shop'));
  // Leaves an alert waiting to be sent.
  await world.control('switches', { sms: 'fail' });
  await owner.credit(AMOUNT_KOBO);
  await world.idle();

  const [balance, held] = await card.money();
  return {
    phone: owner.phone,
    balanceKobo: await owner.balanceKobo(),
    electricity: { id: electricity.id, token: electricity.detail.token },
    giftCard: { id: giftCard.id, giftCode: giftCard.detail.giftCode },
    card: { id: card.id, balance, held },
    pendingId: pending.id,
  };
}
