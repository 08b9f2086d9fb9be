// Minutes of a backlog against the sandbox's own limiters, played millisecond by millisecond.
import { createLimiter } from '@money-transfer/sandbox/traffic/limiter';
import { describe, expect, it } from 'vitest';
import { createConcurrency } from './concurrency';
import { createPace } from './pace';
import { retryAfterMs } from './retry-after';

function createTimeline() {
  const due = new Map();
  return {
    at: (ms, action) => due.set(Math.ceil(ms), [...(due.get(Math.ceil(ms)) ?? []), action]),
    run(untilMs, eachMs) {
      for (let ms = 0; ms < untilMs; ms += 1) {
        for (const action of due.get(ms) ?? []) action(ms);
        eachMs(ms);
      }
    },
  };
}

/** Gives when each call was taken or refused. Each way takes 10 ms. */
function playBacklog({ limiterAt, saysWhen, nodes, seconds }) {
  const timeline = createTimeline();
  const senders = Array.from({ length: nodes }, () => ({ pace: createPace(), open: 0 }));
  const calls = [];
  function call(sender, nowMs) {
    const sent = sender.pace.send(nowMs);
    sender.open += 1;
    timeline.at(nowMs + 10, (atMs) => {
      const waitMs = limiterAt(atMs)(atMs);
      calls.push({ atMs, isTaken: waitMs === 0 });
      timeline.at(atMs + 10, (endMs) => {
        sender.open -= 1;
        const toldMs = saysWhen ? Math.ceil(waitMs / 1000) * 1000 : undefined;
        if (waitMs > 0) sender.pace.refuse(sent, endMs, toldMs);
      });
    });
  }
  timeline.run(seconds * 1000, (nowMs) =>
    senders.forEach((sender, index) => {
      if (nowMs % (13 + index) > 0) return;
      const room = Math.min(sender.pace.room(nowMs), 256 - sender.open);
      for (let count = 0; count < room; count += 1) call(sender, nowMs);
    }),
  );
  return calls;
}

const takenFrom = (calls, fromMs) =>
  calls.filter(({ atMs, isTaken }) => isTaken && atMs >= fromMs).length;

describe.each([1, 2])('%i node(s) with a backlog', (nodes) => {
  const limiters = [
    ['window', 1_000],
    ['window', 60_000],
    ['bucket', 200],
    ['bucket', 1_000],
    ['bucket', 10_000],
  ];
  const cases = limiters.flatMap((limiter) => [true, false].map((says) => [...limiter, says]));

  it.each(cases)(
    'use nine tenths of a %s of %i ms (Retry-After: %s)',
    (limiter, spanMs, saysWhen) => {
      const limit = createLimiter({ limiter, spanMs, callsPerSecond: 50 });
      const calls = playBacklog({ limiterAt: () => limit, saysWhen, nodes, seconds: 180 });
      expect(takenFrom(calls, 0)).toBeGreaterThanOrEqual(0.9 * 50 * 180);
      expect(takenFrom(calls, 0) / calls.length).toBeGreaterThan(0.85);
    },
  );

  it.each([
    [200, 20],
    [20, 200],
  ])('follow an allowance from %i to %i calls a second', (before, after) => {
    const [first, second] = [before, after].map((callsPerSecond) =>
      createLimiter({ limiter: 'window', spanMs: 1_000, callsPerSecond }),
    );
    const limiterAt = (atMs) => (atMs < 30_000 ? first : second);
    const calls = playBacklog({ limiterAt, saysWhen: true, nodes, seconds: 300 });
    expect(takenFrom(calls, 180_000)).toBeGreaterThanOrEqual(0.9 * after * 120);
  });
});

describe('concurrency', () => {
  /** Gives each answer's wait, and the most calls that were open. */
  function playLane(answerAtMs) {
    const timeline = createTimeline();
    const concurrency = createConcurrency(20_000);
    const played = { waitsMs: [], mostOpen: 0 };
    timeline.run(120_000, (nowMs) => {
      while (concurrency.open < Math.min(concurrency.limit, 3_000)) {
        const end = concurrency.send();
        timeline.at(
          answerAtMs(nowMs),
          (atMs) => end(atMs - nowMs) ?? played.waitsMs.push(atMs - nowMs),
        );
      }
      played.mostOpen = Math.max(played.mostOpen, concurrency.open);
    });
    return played;
  }

  it.each([
    [400, 256],
    [3_000, 3_000],
    [6_000, 3_000],
  ])('for answers that take %i ms reaches %i', (delayMs, mostOpen) => {
    expect(playLane((nowMs) => nowMs + delayMs).mostOpen).toBe(mostOpen);
  });

  it.each([20, 50, 100])(
    'times nothing out at a partner that queues all over %i a second',
    (rate) => {
      let freeAtMs = 0;
      const { waitsMs } = playLane((nowMs) => (freeAtMs = Math.max(freeAtMs, nowMs) + 1000 / rate));
      expect(waitsMs.length).toBeGreaterThan(0.99 * rate * 120);
      expect(Math.max(...waitsMs)).toBeLessThan(20_000);
    },
  );
});

it.each([
  [{ 'retry-after': '120' }, 120_000],
  [{ 'retry-after': '0.5' }, 500],
  [{ 'retry-after': ['3', '3'] }, 3_000],
  [{ 'retry-after': 'Wed, 10 Mar 2027 08:00:30 GMT' }, 30_000],
  [{ 'retry-after': 'Wednesday, 10-Mar-27 08:00:30 GMT' }, 30_000],
  [{ 'retry-after': 'Wed Mar 10 08:00:30 2027' }, 30_000],
  [
    { 'retry-after': 'Wed, 10 Mar 2027 07:50:30 GMT', date: 'Wed, 10 Mar 2027 07:50:00 GMT' },
    30_000,
  ],
  [{ 'retry-after': '31536000' }, 3_600_000],
  [{ 'retry-after': 'Wed, 10 Mar 2027 07:59:00 GMT' }, undefined],
  [{ 'retry-after': '0' }, undefined],
  [{ 'retry-after': '-5' }, undefined],
  [{ 'retry-after': 'soon' }, undefined],
  [{}, undefined],
])('reads the headers %j as a wait of %s ms', (headers, waitMs) => {
  expect(retryAfterMs(headers, Date.parse('2027-03-10T08:00:00Z'))).toBe(waitMs);
});
