import { setImmediate as nextTurn } from 'node:timers/promises';

/** A turn of the event loop that is over this soon had nothing to do. */
const EMPTY_TURN_MS = 0.1;
const LONGEST_WAIT_MS = 6;

let idleTurn: Promise<void> | undefined;

async function awaitEmptyTurn(): Promise<void> {
  const deadlineMs = performance.now() + LONGEST_WAIT_MS;
  let turnStartMs: number;
  do {
    turnStartMs = performance.now();
    await nextTurn();
  } while (performance.now() - turnStartMs > EMPTY_TURN_MS && performance.now() < deadlineMs);
  idleTurn = undefined;
}

/**
 * Lets a busy node finish the work in hand before it starts on more. Those who waited then go
 * through each batched statement together, and larger batches cost less for each of them.
 */
export const nextIdleTurn = (): Promise<void> => (idleTurn ??= awaitEmptyTurn());
