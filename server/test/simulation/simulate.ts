// The real server and sandbox on a controlled clock, with every partner misbehaving.
import { naira } from '@money-transfer/core/money/naira';
import { DAY_MS, MINUTE_MS, watDay } from '@money-transfer/core/common/time';
import pMap from 'p-map';
import { endFlag } from '../../src/operator/flags/resolve';
import { reconcile } from '../../src/operator/reconciliation/reconcile';
import { ok, startWorld } from '../harness';
import { openFlags } from '../notices';
import { SIGN_IN_PIN } from '../users';
import { diceFor } from './dice';
import { OPERATIONS } from './operations';
import { findFaults } from './verdict';

const SPAN_MS = 2 * DAY_MS;
const UNDECIDED = 'code:099';
const BEHAVIOURS = { succeed: 76, fail: 6, drop: 4, garble: 4, down: 4, [UNDECIDED]: 6 };
/** Each is waited out in real time, so there are few. */
const HANGS_PER_ORDER = 0.004;
const MAX_HANGS = 3;
/** The server finds these again by itself, through a query or a statement. */
const DROPPABLE = ['order', 'credit'];

function misbehaviour(dice, run) {
  return {
    chooseBehaviour({ id }) {
      if (run.calm) return 'succeed';
      const hangs = run.counts.hang < MAX_HANGS && dice.chance(HANGS_PER_ORDER);
      const behaviour = hangs ? 'hang' : dice.weighted(BEHAVIOURS);
      if (hangs) run.counts.hang += 1;
      if (hangs || behaviour === UNDECIDED) run.undecided.add(id);
      return behaviour;
    },
    interceptNotice({ body }) {
      if (run.calm) return [0];
      if (DROPPABLE.includes(body.type) && dice.chance(0.1)) return [];
      return Array.from({ length: dice.chance(0.2) ? 2 : 1 }, () =>
        dice.chance(0.2) ? dice.between(1, 20) : 0,
      );
    },
  };
}

async function join(world, index) {
  const user = await world.createUser({ balanceKobo: naira(60_000) });
  if (index % 2) await ok(user.api.put('/devices/current/push-token', { token: `token-${index}` }));
  return Object.assign(user, {
    outsideKobo: naira(60_000),
    cards: [],
    unlockedAt: world.clock.now(),
  });
}

async function unlockIfDue(world, user) {
  if (world.clock.now() - user.unlockedAt < 10 * MINUTE_MS) return;
  const tokens = await ok(
    world.api.post('/auth/unlock', { refreshToken: user.refreshToken, pin: SIGN_IN_PIN }),
  );
  Object.assign(user, tokens, { unlockedAt: world.clock.now() });
}

const decideOrders = ({ world, undecided }, dice, share) =>
  Promise.all(
    [...undecided]
      .filter((id) => dice.chance(share) && undecided.delete(id))
      .map((transactionId) =>
        world.control('notice', {
          transactionId,
          outcome: dice.chance(0.7) ? 'successful' : 'failed',
        }),
      ),
  );

async function playRound(run, dice, size) {
  const { world, users, counts } = run;
  const weights = Object.fromEntries(
    Object.entries(OPERATIONS).map(([name, [weight]]) => [name, weight]),
  );
  const steps = Array.from({ length: size }, () => ({
    run,
    name: dice.weighted(weights),
    user: dice.pick(users),
    // Its own dice, so that its choices do not depend on which step happens to run first.
    dice: diceFor(dice.between(0, 2 ** 40)),
  }));
  await Promise.all(
    [...new Set(steps.map(({ user }) => user))].map((user) => unlockIfDue(world, user)),
  );
  await decideOrders(run, dice, 0.4);
  await world.control('switches', {
    sms: dice.chance(0.1) ? 'fail' : 'ok',
    push: dice.weighted({ ok: 7, silent: 2, fail: 1 }),
    query: dice.weighted({ ok: 8, down: 1, not_found: 1 }),
  });
  const play = async (step) => {
    if (await OPERATIONS[step.name][1](step)) counts[step.name] += 1;
  };
  await pMap(steps, play, { concurrency: 250 });
}

/** What an operator does with a difference once the partner tells the truth again, if anything. */
async function remedyFor(world, { subject, summary }) {
  if (subject.endsWith(':reversed')) return 'refund';
  const wasDenied = summary.endsWith('has no record of it.');
  return wasDenied && (await world.orders(subject)).length > 0 ? 'dismiss' : undefined;
}

/** The partners recover, and the operator ends the differences that their misbehaviour left. */
async function calmDown(run, dice) {
  const { world } = run;
  run.calm = true;
  await world.control('switches/reset', {});
  await decideOrders(run, dice, 1);
  await world.sandbox.noticesDrained();
  for (let step = 0; step < 3; step += 1) await world.advance(10 * MINUTE_MS);

  const { services } = world.server;
  await reconcile(services, watDay(world.clock.now()));
  const note = { actor: 'operator:simulation', reason: 'Checked with the partner.' };
  for (const flag of await openFlags(world, 'statement_difference')) {
    const action = await remedyFor(world, flag);
    if (action) await endFlag(services, flag.id, { action }, note);
  }
  await world.advance(MINUTE_MS);
}

/** Gives every fault found, and how often each operation took effect. `sabotage` runs halfway. */
export async function simulate({ seed, operations, sabotage = undefined }) {
  const dice = diceFor(seed);
  const counts = Object.fromEntries([...Object.keys(OPERATIONS), 'hang'].map((name) => [name, 0]));
  const run = {
    counts,
    calm: true,
    payments: new Map(),
    recent: [],
    undecided: new Set(),
    users: [],
  };
  const sandbox = misbehaviour(diceFor(`${seed}:partners`), run);
  const settings = { logLevel: 'error', partnerTimeoutMs: 4_000 + Math.floor(operations / 100) };
  const world = (run.world = await startWorld({ sandbox, settings }));
  try {
    const roundSize = Math.ceil(Math.sqrt(operations));
    while (run.users.length < roundSize / 3) run.users.push(await join(world, run.users.length));
    run.products = (await ok(run.users[0].api.get('/products'))).items;
    const openCard = (user) => OPERATIONS.newCard[1]({ run, user, dice: diceFor(user.phone) });
    await Promise.all(run.users.map(openCard));
    await world.idle();
    run.calm = false;

    const rounds = Math.ceil(operations / roundSize);
    for (let round = 0; round < rounds; round += 1) {
      await playRound(run, dice, Math.min(roundSize, operations - round * roundSize));
      await world.advance(dice.between(0, Math.floor((2 * SPAN_MS) / rounds)));
      if (round === Math.floor(rounds / 2)) await sabotage?.(run);
      if (round % 20 === 19) process.stderr.write(`${(round + 1) * roundSize} operations\n`);
    }
    await calmDown(run, dice);
    return { faults: await findFaults(run), counts, payments: run.payments.size };
  } finally {
    await world.close();
  }
}
