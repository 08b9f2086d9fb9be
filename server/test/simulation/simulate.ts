// The real server and sandbox on a controlled clock, with every partner misbehaving.
import { DAY_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import pMap from 'p-map';
import { ok, startWorld } from '../harness';
import { SIGN_IN_PIN } from '../users';
import { diceFor } from './dice';
import { OPERATIONS } from './operations';
import { endFalseFailures, reconcileToday, recoverForgotten, returnSurpluses } from './operator';
import { pay } from './requests';
import { findFaults } from './verdict';

/** Well past the life of a card's hold. */
const SPAN_MS = 45 * DAY_MS;
const UNDECIDED = 'code:099';
const BEHAVIOURS = { succeed: 76, fail: 6, drop: 4, garble: 4, down: 4, [UNDECIDED]: 6 };
/** Each is waited out in real time, so there are few. */
const HANGS_PER_ORDER = 0.004;
const MAX_HANGS = 3;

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
      // The first of each kind, so that even a short run loses one of every kind.
      if (!run.dropped[body.type] || dice.chance(0.1)) {
        run.dropped[body.type] = (run.dropped[body.type] ?? 0) + 1;
        return [];
      }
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

async function playRound(run, dice, size, names = Object.keys(OPERATIONS)) {
  const { world, users, counts } = run;
  const weights = Object.fromEntries(names.map((name) => [name, OPERATIONS[name][0]]));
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
  run.query = dice.weighted({ ok: 8, down: 1, not_found: 1 });
  await world.control('switches', {
    sms: dice.chance(0.1) ? 'fail' : 'ok',
    push: dice.weighted({ ok: 7, silent: 2, fail: 1 }),
    query: run.query,
  });
  const play = async (step) => {
    if (await OPERATIONS[step.name][1](step)) counts[step.name] += 1;
  };
  await pMap(steps, play, { concurrency: 250 });
}

/** A short run can miss a rare operation by chance. One that cannot take effect is still missed. */
async function playMissed(run, dice) {
  for (let round = 0; round < 4; round += 1) {
    const missed = Object.keys(OPERATIONS).filter((name) => run.counts[name] === 0);
    if (missed.length > 0) await playRound(run, dice, 10, missed);
  }
}

async function calmDown(run) {
  run.calm = true;
  await run.world.control('switches/reset', {});
  await run.world.sandbox.noticesDrained();
}

/** Some users send a forgotten payment again before the operator recovers it, and some after. */
async function restoreAndCatchUp(run, dice, restore) {
  const { world, users } = run;
  await calmDown(run);
  await restore();
  const requests = run.sinceBackup;
  run.sinceBackup = undefined;
  for (const user of users) await unlockIfDue(world, Object.assign(user, { unlockedAt: 0 }));
  const resendSome = () =>
    pMap(
      requests.filter(() => dice.chance(0.3)),
      ({ user, body, path }) => pay({ user, dice, run }, body, path),
      { concurrency: 50 },
    );

  await reconcileToday(world);
  await resendSome();
  await world.idle();
  await reconcileToday(world);
  await recoverForgotten(run);
  await resendSome();
  await reconcileToday(world);
  run.calm = false;
}

/** The partners recover and decide what they left open, and the last statements come in. */
async function finish(run, dice) {
  const { world } = run;
  await calmDown(run);
  await decideOrders(run, dice, 1);
  for (let step = 0; step < 3; step += 1) await world.advance(30 * MINUTE_MS);
  await reconcileToday(world);
  await recoverForgotten(run);
  await endFalseFailures(run);
  await returnSurpluses(run);
  await world.advance(MINUTE_MS);
}

/** Gives every fault found, and how often each operation took effect. `sabotage` runs halfway. */
export async function simulate({ seed, operations, sabotage = undefined }) {
  const dice = diceFor(seed);
  const counts = Object.fromEntries(
    [...Object.keys(OPERATIONS), 'hang', 'forgottenRecovered', 'surplusReturned'].map((name) => [
      name,
      0,
    ]),
  );
  const run = {
    counts,
    calm: true,
    payments: new Map(),
    recent: [],
    undecided: new Set(),
    users: [],
    silentHolds: [],
    disputes: [],
    falseFailures: new Set(),
    recalled: new Set(),
    dropped: {},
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
    // A delivery report moves no money, so it is no operation. One is still lost, like every kind.
    const [text] = await world.messages(run.users[0].phone);
    await world.control('sms-report', { id: text.id, status: 'delivered' });

    const rounds = Math.ceil(operations / roundSize);
    const backupRound = world.settings.database === 'memory' ? NaN : Math.floor(rounds / 4);
    let restore;
    for (let round = 0; round < rounds; round += 1) {
      if (round === backupRound) [restore, run.sinceBackup] = [await world.backUp(), []];
      await playRound(run, dice, Math.min(roundSize, operations - round * roundSize));
      if (round === backupRound + 1) await restoreAndCatchUp(run, dice, restore);
      // Some rounds follow within moments, and so meet the last one's work still under way.
      const pauseMs =
        round % 2 ? Math.floor((2 * SPAN_MS) / rounds) : dice.between(0, 20 * MINUTE_MS);
      // We give an SMS up after three days, which no outage here is meant to last.
      if (pauseMs > DAY_MS / 2) await world.control('switches', { sms: 'ok' });
      await world.advance(pauseMs);
      if (round === Math.floor(rounds / 2)) await sabotage?.(run);
      if (round % 20 === 19) process.stderr.write(`${(round + 1) * roundSize} operations\n`);
    }
    if (!sabotage) await playMissed(run, dice);
    await finish(run, dice);
    const kinds = world.server.services.eventHandlers.map(({ type }) => type);
    const dropped = Object.fromEntries(kinds.map((type) => [type, run.dropped[type] ?? 0]));
    return { faults: await findFaults(run), counts, dropped, payments: run.payments.size };
  } finally {
    await world.close();
  }
}
