import type { VirtualCard } from '@money-transfer/core/cards/api';
import type { Session } from '../../../identity/auth/session';
import { requireTransactionPin } from '../../../identity/auth/transaction-pin';
import type { MoneyDeps } from '../../../money/deps';
import { presentTransaction } from '../../../money/ledger/present';
import { transact } from '../../../platform/db/contention';
import type { Api } from '../../../platform/http/api';
import { serve } from '../../../platform/http/serve';
import { requireNoFirstDay } from '../guards';
import { changeCard, findOwnCard, type Card, type ShownCard } from '../store';
import { forgetDecline } from '../usage';
import {
  applyChange,
  freezeCard,
  openOnce,
  startClosing,
  unfreezeCard,
  type Action,
} from './actions';
import { askIssuerToClose } from './closing';
import { presentCard } from './lists';
import { isLoosened, loosenerFor } from './loosening';
import { reveal } from './reveal';
import { withdraw } from './withdraw';

interface CardRequest {
  session: Session;
  params: { id: string };
}

export function actionRoutes(api: Api, deps: MoneyDeps): void {
  const { db, clock } = deps;

  const ownCard = ({ session, params }: CardRequest): Promise<ShownCard> =>
    findOwnCard(db, session.userId, params.id);

  /** Ownership comes first, so that another user's card is 404 whatever the PIN. */
  async function unlockedCard(request: CardRequest & { body: { pin: string } }): Promise<Card> {
    const card = await ownCard(request);
    await requireTransactionPin(deps, request.session, request.body.pin);
    return card;
  }

  async function cardToOpen(request: CardRequest & { body: { pin: string } }): Promise<Card> {
    const card = await unlockedCard(request);
    await requireNoFirstDay(db, clock.now(), card.userId, 'unfreeze a card');
    return card;
  }

  async function act(card: Card, action: Action): Promise<VirtualCard> {
    await transact(db, (tx) =>
      changeCard(tx, card.id, (locked) => {
        action(locked, clock.now());
        forgetDecline(locked.usage);
      }),
    );
    return presentCard(await findOwnCard(db, card.userId, card.id), clock.now());
  }

  serve(api, 'PATCH /cards/:id', async (request) => {
    const { pin, ...change } = request.body;
    const card = await ownCard(request);
    const loosen = await loosenerFor(deps, request.session, pin);
    return act(card, (locked, now) => {
      const before = structuredClone(locked);
      applyChange(change)(locked, now);
      if (isLoosened(before, locked)) loosen();
    });
  });

  serve(api, 'POST /cards/:id/freeze', async (request) => act(await ownCard(request), freezeCard));

  serve(api, 'POST /cards/:id/unfreeze', async (request) =>
    act(await cardToOpen(request), unfreezeCard),
  );

  serve(api, 'POST /cards/:id/open-once', async (request) =>
    act(await cardToOpen(request), openOnce),
  );

  serve(api, 'POST /cards/:id/terminate', async (request) => {
    const { id } = await act(await unlockedCard(request), startClosing);
    await askIssuerToClose(deps, id);
    return presentCard(await ownCard(request), clock.now());
  });

  serve(api, 'POST /cards/:id/reveal', async (request) =>
    reveal(deps, request.session, await ownCard(request), request.body.pin),
  );

  serve(api, 'POST /cards/:id/withdraw', async (request) => {
    const { id } = await unlockedCard(request);
    return presentTransaction(
      await transact(db, (tx) => withdraw(tx, clock.now(), id, request.body)),
    );
  });
}
