import { z } from 'zod';
import { Id, Kobo, Moment, typed } from '../../common/api';
import { QuoteRequest, TopUp } from '../api';
import { readNickname } from '../nickname';
import { WEEKDAYS } from './schedule';

const DAY_RULE = 'Choose a day from 1 to 31.';

const Schedule = z.discriminatedUnion(
  'every',
  [
    z.object({
      every: z.literal('month'),
      day: z
        .int(DAY_RULE)
        .min(1, DAY_RULE)
        .max(31, DAY_RULE)
        .describe('In a shorter month, its last day.'),
    }),
    z.object({ every: z.literal('week'), weekday: z.enum(WEEKDAYS) }),
    z.object({ every: z.literal('bundle') }).describe("When a line's bundle runs out."),
  ],
  'A routine comes every month, week or bundle.',
);

export const LeftOut = z.object({
  reason: z.enum(['paid', 'skipped', 'topped_up', 'has_data', 'not_on_sale', 'kept_failing']),
  at: Moment.optional().describe('When it was paid or topped up, or when its data should end.'),
});
export type LeftOut = z.infer<typeof LeftOut>;

export const RoutineLine = TopUp.extend({
  key: z.string().describe('Names the line in `turn.line`.'),
  wasKobo: Kobo.optional().describe('Its price when last saved or paid, where that differs.'),
  replaces: z.string().optional().describe('The withdrawn bundle that this one stands in for.'),
  reference: Id.optional().describe(
    'On a line that is due. Pay it under this reference, and its turn cannot be paid twice.',
  ),
  leftOut: LeftOut.optional(),
});
export type RoutineLine = z.infer<typeof RoutineLine>;

export const Routine = z.object({
  id: Id,
  name: z.string(),
  schedule: Schedule,
  paused: z.boolean(),
  dueAt: Moment.nullable().describe('The turn that waits to be paid or skipped.'),
  nextAt: Moment.nullable().describe('Null while paused, or while no bundle is running.'),
  lines: z.array(RoutineLine).describe("At today's prices, each on its number's network."),
  totalKobo: Kobo.describe('Of the lines that are not left out.'),
});
export type Routine = z.infer<typeof Routine>;

export const NewRoutine = QuoteRequest.extend({ name: typed(readNickname), schedule: Schedule });
export type NewRoutine = z.infer<typeof NewRoutine>;

export const RoutineChange = NewRoutine.partial().extend({
  paused: z.boolean().optional(),
  turn: z
    .object({
      at: Moment.describe('Its `dueAt` or `nextAt`. Any other time changes nothing.'),
      skip: z.boolean().describe('False puts a line back in.'),
      line: z
        .string()
        .max(64)
        .regex(/^[\w+ ]+$/, 'Give the key of a line.')
        .optional()
        .describe('A line of the due turn, by its `key`. Without it, the whole turn.'),
    })
    .optional(),
});
export type RoutineChange = z.infer<typeof RoutineChange>;
