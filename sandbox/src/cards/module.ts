import type { SandboxModule } from '../module';
import { CardCommand, cardControl } from './control';
import { serveIssuer } from './issuer';
import { openNetwork } from './network';
import { serveShop } from './shop';

export const cards: SandboxModule = (context) => {
  const issuer = serveIssuer(context);
  const network = openNetwork(context);
  const run = cardControl(issuer, network, context.notices);
  context.app.post('/control/card', { schema: { body: CardCommand } }, ({ body }) => run(body));
  serveShop(context, { issuer, network, run });
};
