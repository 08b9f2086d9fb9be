import type { Feature } from '../../platform/feature';
import { signInExpiries } from './agent-sessions';
import { serveConsole } from './console/serve';
import { ticketRoutes } from './routes';
import { migrations } from './tables';

export const support: Feature = {
  migrations,
  routes: ticketRoutes,
  openRoutes: serveConsole,
  jobs: signInExpiries,
};
