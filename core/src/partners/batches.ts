// Optional: many calls in one `POST /batch`. Its reply is a line of JSON for each, written as each
// ends, so a slow order holds up no other.
import { z } from 'zod';

/** A bridge offers batches by giving this header on its replies, with the most calls that one may hold. */
export const BATCH_HEADER = 'batch-max-calls';
export const MAX_BATCH_CALLS = 100;
export const BATCH_PATH = '/batch';

export const BatchRequest = z.object({
  calls: z
    .array(
      z.object({
        path: z
          .string()
          .describe('`/orders`, `/orders/{id}` with its id, or `/messages` for an SMS.'),
        body: z.unknown().optional(),
      }),
    )
    .min(1)
    .max(MAX_BATCH_CALLS),
});
export type BatchCall = z.infer<typeof BatchRequest>['calls'][number];

export const BatchLine = z.object({
  index: z.int().describe("The call's place in `calls`, from 0."),
  status: z.int().describe('The HTTP status that the call would have had by itself.'),
  body: z.unknown().optional(),
  retryAfterSeconds: z.number().nullish(),
});
export type BatchLine = z.infer<typeof BatchLine>;
