// A replaced card points at its newest successor, where its money and late events go.
import type { Db, Tx } from '../../../platform/db/database';
import { statement } from '../../../platform/db/statement';
import { changeCard, lockCard, saveCards, type Card } from '../store';

/** Like `changeCard`, on the card that has replaced this one if there is one. */
export const changeCurrentCard: typeof changeCard = async (tx: Tx, cardId, change) => {
  const card = await lockCard(tx, cardId);
  if (!card) return undefined;
  if (card.replacedBy) return changeCard(tx, card.replacedBy, change);
  await change(card);
  await saveCards(tx, [card]);
  return card;
};

const selectNumbers = statement<Pick<Card, 'id'>>(`
  SELECT id FROM cards WHERE user_id = $1
    AND coalesce(replaced_by, id) = (SELECT coalesce(replaced_by, id) FROM cards WHERE id = $2)`);

/** The ids of a card, those that it replaced and those that replaced it. */
export const numbersOf = async (db: Db, userId: string, cardId: string): Promise<string[]> =>
  (await selectNumbers(db, userId, cardId)).map(({ id }) => id);
