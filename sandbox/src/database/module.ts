import { z } from 'zod';
import type { SandboxContext } from '../module';
import { Cut, DatabaseState, type Relay } from './relay';

/** Nothing here is saved, so a restart always finds its database. */
export function serveDatabaseFaults({ app, page }: SandboxContext, relay: Relay): void {
  const shown = (): { state: DatabaseState } => ({ state: relay.state() });
  const Change = z.strictObject({ state: DatabaseState });

  app.get('/control/database', shown);
  app.post('/control/database', { schema: { body: Change } }, ({ body }) => {
    relay.play(body.state);
    return shown();
  });
  app.post('/control/database/cut', { schema: { body: Cut } }, ({ body }) => {
    relay.cut(body);
    return shown();
  });

  page.addPanel({
    name: 'database',
    title: 'The database',
    assets: new URL('./assets/', import.meta.url),
  });
}
