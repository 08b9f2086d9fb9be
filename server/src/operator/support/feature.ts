import { HOUR_MS } from '@money-transfer/core/common/time';
import type { Feature } from '../../platform/feature';
import { dropEndedSignIns } from './agent-sessions';
import { serveConsole } from './console/serve';
import { ticketRoutes } from './routes';
import { migrations } from './tables';

export const support: Feature = {
  migrations,
  routes: ticketRoutes,
  openRoutes: serveConsole,
  jobs: [{ name: 'agent-sign-ins', everyMs: HOUR_MS, run: dropEndedSignIns }],
};
