import type { Feature } from '../../platform/feature';
import { signInExpiries } from './agent-sessions';
import { serveConsole } from './console/serve';
import { migrations as lookupIndexes } from './lookup-indexes';
import { ticketRoutes } from './routes';
import { migrations } from './tables';

export const support: Feature = {
  migrations: { ...migrations, ...lookupIndexes },
  routes: ticketRoutes,
  openRoutes: serveConsole,
  jobs: signInExpiries,
};
