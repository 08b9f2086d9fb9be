import { NetworkId, Phone } from '@money-transfer/core/common/api';
import { Order } from '@money-transfer/core/partners/orders';
import { z } from 'zod';
import type { App } from './http';
import type { Store } from './store/store';

const NAMED_BEHAVIOURS = ['succeed', 'fail', 'slow', 'hang', 'drop', 'garble', 'down'] as const;

/** What a partner does with a new order. `code:x` answers with the code x. */
export const Behaviour = z.union(
  [z.enum(NAMED_BEHAVIOURS), z.templateLiteral(['code:', z.string().regex(/^[!-~]{1,128}$/)])],
  `The payment switch takes ${NAMED_BEHAVIOURS.join(', ')} or code:<a code>.`,
);
export type Behaviour = z.infer<typeof Behaviour>;

const Positions = z.object({
  payment: Behaviour,
  query: z.enum(['ok', 'down', 'not_found']),
  lookup: z.enum(['ok', 'fail', 'down']),
  account: z.enum(['ok', 'slow', 'fail', 'identity', 'slow_identity']),
  push: z.enum(['ok', 'fail', 'silent', 'dead']),
  sms: z.enum(['ok', 'fail']),
  batches: z.enum(['on', 'off']),
});
export type Positions = z.infer<typeof Positions>;

const Aim = z.object({
  network: NetworkId.optional(),
  phone: Phone.optional(),
  type: z.enum(Order.options.map((order) => order.shape.type.value)).optional(),
});
type AimedSwitch = z.infer<typeof Aim> & { payment: Behaviour };

const MAX_AIMED_SWITCHES = 100;
const AIM_FIELDS = Aim.keyof().options;

const SwitchChange = z
  .strictObject({ ...Positions.partial().shape, ...Aim.shape })
  .refine((change) => change.payment || !AIM_FIELDS.some((field) => change[field]), {
    message: 'Only the payment switch can be aimed at a network, phone or type.',
    path: ['payment'],
  });
export type SwitchChange = z.input<typeof SwitchChange>;

/** `aimed` is newest first, and the first that fits an order decides it. */
export type SwitchState = Positions & { aimed: AimedSwitch[] };

const ALL_WELL: SwitchState = {
  payment: 'succeed',
  query: 'ok',
  lookup: 'ok',
  account: 'ok',
  push: 'ok',
  sms: 'ok',
  batches: 'on',
  aimed: [],
};

export interface Switches {
  now(): SwitchState;
  behaviourFor(order: Order): Behaviour;
}

function changed(state: SwitchState, change: z.infer<typeof SwitchChange>): SwitchState {
  const { payment, network, phone, type, ...others } = change;
  if (!payment) return { ...state, ...others };
  if (!network && !phone && !type) return { ...state, ...others, payment, aimed: [] };
  const kept = state.aimed.filter((old) => AIM_FIELDS.some((name) => old[name] !== change[name]));
  const aimed = [{ network, phone, type, payment }, ...kept].slice(0, MAX_AIMED_SWITCHES);
  return { ...state, ...others, aimed };
}

const fits = (aim: AimedSwitch, order: z.infer<typeof Aim>): boolean =>
  AIM_FIELDS.every((field) => aim[field] === undefined || aim[field] === order[field]);

export function serveSwitches(app: App, store: Store): Switches {
  const saved = store.map<SwitchState>('switches');
  const now = (): SwitchState => ({ ...ALL_WELL, ...saved.get('now') });

  app.get('/control/switches', now);
  app.post('/control/switches', { schema: { body: SwitchChange } }, ({ body }) => {
    saved.set('now', changed(now(), body));
    return now();
  });
  app.post('/control/switches/reset', () => {
    saved.delete('now');
    return now();
  });

  return {
    now,
    behaviourFor: (order) => (now().aimed.find((aim) => fits(aim, order)) ?? now()).payment,
  };
}
