import { z } from 'zod';
import { Id, Moment, Phone, typed } from '../../common/api';
import { readPassword } from '../../common/fields';

export const FreezeRequest = z.object({ phone: Phone, password: typed(readPassword) });
export type FreezeRequest = z.infer<typeof FreezeRequest>;

export const SecurityEvent = z.object({
  id: Id,
  title: z.string(),
  deviceName: z.string().nullable().describe('What the device calls itself, if it said.'),
  where: z.enum(['this_device', 'another_device', 'no_device']),
  createdAt: Moment,
});
export type SecurityEvent = z.infer<typeof SecurityEvent>;

export const SecurityActivity = z.object({
  device: z.object({ name: z.string().nullable(), firstSeenAt: Moment }),
  events: z.array(SecurityEvent).describe('The latest 50 sign-ins and changes, newest first.'),
});
export type SecurityActivity = z.infer<typeof SecurityActivity>;
