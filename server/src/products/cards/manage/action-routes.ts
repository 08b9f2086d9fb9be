import {
  CardChange,
  CardSecrets,
  PinRequest,
  VirtualCard,
  WithdrawalRequest,
} from '@money-transfer/core/cards/api';
import { IdParams } from '@money-transfer/core/common/api';
import { Transaction } from '@money-transfer/core/money/api/transactions';
import type { Session } from '../../../identity/auth/session';
import { requireTransactionPin } from '../../../identity/auth/transaction-pin';
import { presentTransaction } from '../../../money/ledger/present';
import { transact } from '../../../platform/db/contention';
import type { Api } from '../../../platform/http/api';
import type { Platform } from '../../../platform/platform';
import { changeCard, findOwnCard, type Card } from '../store';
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
import { reveal } from './reveal';
import { withdraw } from './withdraw';

interface CardRequest {
  session: Session;
  params: { id: string };
}

export function actionRoutes(api: Api, deps: Platform): void {
  const { db, clock } = deps;
  const onCard = { params: IdParams, response: { 200: VirtualCard } };
  const withPin = { ...onCard, body: PinRequest };

  const ownCard = ({ session, params }: CardRequest): Promise<Card> =>
    findOwnCard(db, session.userId, params.id);

  /** Ownership comes first, so that another user's card is 404 whatever the PIN. */
  async function unlockedCard(request: CardRequest & { body: { pin: string } }): Promise<Card> {
    const card = await ownCard(request);
    await requireTransactionPin(deps, request.session, request.body.pin);
    return card;
  }

  async function act(card: Card, action: Action): Promise<VirtualCard> {
    const changed = await transact(db, (tx) =>
      changeCard(tx, card.id, (locked) => {
        action(locked, clock.now());
        forgetDecline(locked.usage);
      }),
    );
    return presentCard(changed ?? card, clock.now());
  }

  api.patch(
    '/cards/:id',
    {
      schema: { ...onCard, summary: "Change a card's name, colour or controls", body: CardChange },
    },
    async (request) => act(await ownCard(request), applyChange(request.body)),
  );

  api.post(
    '/cards/:id/freeze',
    { schema: { ...onCard, summary: 'Decline every purchase from now on' } },
    async (request) => act(await ownCard(request), freezeCard),
  );

  api.post(
    '/cards/:id/unfreeze',
    { schema: { ...withPin, summary: 'Allow purchases again' } },
    async (request) => act(await unlockedCard(request), unfreezeCard),
  );

  api.post(
    '/cards/:id/open-once',
    { schema: { ...withPin, summary: 'Unfreeze for one purchase or 15 minutes' } },
    async (request) => act(await unlockedCard(request), openOnce),
  );

  api.post(
    '/cards/:id/terminate',
    { schema: { ...withPin, summary: 'Close a card. Its money returns when the issuer confirms' } },
    async (request) => {
      const { id } = await act(await unlockedCard(request), startClosing);
      await askIssuerToClose(deps, id);
      return presentCard(await ownCard(request), clock.now());
    },
  );

  api.post(
    '/cards/:id/reveal',
    {
      schema: {
        ...withPin,
        summary: "Fetch a card's number, expiry and security code from its issuer",
        response: { 200: CardSecrets },
      },
    },
    async (request) => reveal(deps, await unlockedCard(request)),
  );

  api.post(
    '/cards/:id/withdraw',
    {
      schema: {
        summary: "Move a card's available money to the wallet",
        params: IdParams,
        body: WithdrawalRequest,
        response: { 200: Transaction },
      },
    },
    async (request) => {
      const { id } = await unlockedCard(request);
      return presentTransaction(
        await transact(db, (tx) => withdraw(tx, clock.now(), id, request.body)),
      );
    },
  );
}
