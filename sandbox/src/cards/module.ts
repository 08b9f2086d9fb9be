import type { SandboxModule } from '../module';
import { serveChallenges } from './challenges';
import { CardCommand, cardControl } from './control';
import { serveIssuer } from './issuer';
import { openNetwork } from './network';
import { serveShop } from './shop';

export const cards: SandboxModule = (context) => {
  const issuer = serveIssuer(context);
  const network = openNetwork(context);
  const challenges = serveChallenges(context);
  const run = cardControl(issuer, network, challenges, context.notices);
  context.app.post('/control/card', { schema: { body: CardCommand } }, ({ body }) => run(body));
  serveShop(context, { issuer, network, challenges, run });
};
