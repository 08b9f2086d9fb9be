import { z } from 'zod';

// Whoever knows a key can read its reply, so it must be one that cannot be guessed.
const IdempotencyKey = z.uuidv4('The key must be a random (version 4) UUID.').toLowerCase();

export const IdempotencyHeaders = z.looseObject({
  'idempotency-key': IdempotencyKey.optional().describe(
    'A random UUID, kept secret. For a day, a request that repeats it gets the first reply and does nothing.',
  ),
});

export const OutcomeRequest = z.object({ idempotencyKey: IdempotencyKey });

export const RequestOutcome = z.discriminatedUnion('state', [
  z.object({ state: z.literal('answered'), status: z.int(), body: z.unknown() }),
  z.object({ state: z.literal('in_progress') }),
  z.object({ state: z.literal('not_received') }).describe('If it arrives later, it is refused.'),
  z.object({ state: z.literal('unknown') }).describe('It began, and its reply was not stored.'),
]);
export type RequestOutcome = z.infer<typeof RequestOutcome>;
