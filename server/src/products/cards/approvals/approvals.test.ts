import { MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { afterEach, expect, it } from 'vitest';
import { ok } from '../../../../test/harness';
import { postNotice } from '../../../../test/notices';
import { TRANSACTION_PIN } from '../../../../test/users';
import { alertsTitled, holder, world } from '../../../../test/worlds/cards';

const APPROVE = { approve: true, pin: TRANSACTION_PIN };
const DENY = { approve: false };

const waitingFor = async (user) => (await ok(user.api.get('/card-approvals'))).items;

async function challenged(more = {}) {
  const { user, card } = await holder();
  const { challengeId } = await card.challenge(naira(1_500), { merchant: 'Jumia', ...more });
  const [approval] = await waitingFor(user);
  const path = `/card-approvals/${approval.id}`;
  return {
    ...{ user, card, challengeId, approval, path },
    answer: (body) => user.api.post(path, body),
    read: () => ok(user.api.get(path)),
    atIssuer: async () => (await world.control(`card/challenges/${challengeId}`)).status,
  };
}

afterEach(() => world.control('switches', { payment: 'succeed' }));

it('is approved only by its own holder with the PIN, once', async () => {
  const { user, card, challengeId, approval, path, answer, atIssuer } = await challenged();
  expect(approval).toMatchObject({ cardId: card.id, merchant: 'Jumia', amountKobo: naira(1_500) });
  expect(approval.secondsLeft).toBe(600);
  expect(await alertsTitled(user, 'Is this you?')).toMatchObject([
    { link: { to: 'card_approval', approvalId: approval.id } },
  ]);

  const stranger = await world.createUser();
  expect(await waitingFor(stranger)).toEqual([]);
  const strangers = [
    stranger.api.get(path),
    ...[APPROVE, DENY].map((b) => stranger.api.post(path, b)),
  ];
  expect((await Promise.all(strangers)).map(({ status }) => status)).toEqual([404, 404, 404]);
  expect((await answer({ approve: true })).body.code).toBe('pin_required');
  expect((await answer({ approve: true, pin: '9081' })).body.code).toBe('wrong_pin');
  expect(await atIssuer()).toBe('waiting');

  for (const reply of [await answer(APPROVE), await answer(APPROVE)]) {
    expect(reply.body).toMatchObject({ status: 'approved', confirming: false, code: null });
  }
  expect((await answer(DENY)).status).toBe(409);
  expect([await atIssuer(), await waitingFor(user)]).toEqual(['approved', []]);
  expect(await card.reasonFor(naira(1_500), { challengeId })).toBeNull();
});

it('is denied without the PIN, for good', async () => {
  const { card, challengeId, answer, atIssuer } = await challenged();
  await ok(answer(DENY));
  expect([(await answer(APPROVE)).status, await atIssuer()]).toEqual([409, 'denied']);
  expect(await card.reasonFor(naira(1_500), { challengeId })).toBe('not_approved');
});

it('is never approved by silence, or too late', async () => {
  const { user, answer, read, atIssuer } = await challenged();
  await world.advance(10 * MINUTE_MS);
  expect((await answer(APPROVE)).body.code).toBe('approval_expired');
  expect([await waitingFor(user), (await read()).status, await atIssuer()]).toEqual([
    [],
    'expired',
    'expired',
  ]);
});

it.each([
  [15 * SECOND_MS, 'approved'],
  [10 * MINUTE_MS, 'expired'],
])('reaches an issuer that comes back after %i ms as %s', async (outageMs, status) => {
  const { answer, read, atIssuer } = await challenged();
  await world.control('switches', { payment: 'down' });
  expect(await ok(answer(APPROVE))).toMatchObject({ status: 'approved', confirming: true });
  await world.advance(outageMs);
  await world.control('switches', { payment: 'succeed' });
  await world.advance(MINUTE_MS);
  expect([await read(), await atIssuer()]).toMatchObject([{ status, confirming: false }, status]);
});

it('shows a code only from the PIN until its time is up, and keeps it out of alerts and rows', async () => {
  const { user, challengeId, approval, answer, read, atIssuer } = await challenged({
    withCode: true,
  });
  expect([approval, await read()]).toMatchObject(Array(2).fill({ hasCode: true, code: null }));
  const { code } = await ok(answer(APPROVE));
  expect([(await read()).code, await atIssuer()]).toEqual([code, 'waiting']);
  const rows = await world.db.selectFrom('cardApprovals').select('sealedCode').execute();
  expect(JSON.stringify([rows, await alertsTitled(user, 'Is this you?')])).not.toContain(code);

  const type = (typed) => world.controls.post(`card/challenges/${challengeId}`, { code: typed });
  expect([(await type('none')).status, (await type(code)).body.status]).toEqual([422, 'approved']);
  await world.advance(10 * MINUTE_MS);
  expect((await read()).code).toBeNull();
});

it('asks once for a repeated notice, and not at all for a terminated card', async () => {
  const { user, card, challengeId, approval } = await challenged();
  const { cardId, merchant, amountKobo, expiresAt } = approval;
  const repeat = { type: 'card_challenge', challengeId, cardId, merchant, amountKobo, expiresAt };
  await ok(postNotice(world, 'issuer', repeat));
  await ok(card.act('terminate'));
  const late = await card.challenge(100);
  await world.advance(15 * SECOND_MS);
  expect(await world.control(`card/challenges/${late.challengeId}`)).toEqual({ status: 'denied' });
  expect(await alertsTitled(user, 'Is this you?')).toHaveLength(1);
});
