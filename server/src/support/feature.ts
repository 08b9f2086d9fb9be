import { HOUR_MS } from '@money-transfer/core/time';
import type { Feature } from '../feature';
import { dropEndedSignIns } from './agent-sessions';
import { serveConsole } from './console/serve';
import { ticketRoutes } from './routes';
import { migrations } from './tables';

export const support: Feature = {
  migrations,
  routes: ticketRoutes,
  openRoutes: serveConsole,
  chores: [{ name: 'agent-sign-ins', everyMs: HOUR_MS, run: dropEndedSignIns }],
};
