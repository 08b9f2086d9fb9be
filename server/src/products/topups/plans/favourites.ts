import { MAX_FAVOURITES } from '@money-transfer/core/top-ups/rules';
import { unknownProduct } from '../../../money/catalogue/products';
import { statement } from '../../../platform/db/statement';
import type { Edit } from '../saved';
import { findBundles } from './bundles';

// A withdrawn favourite is not on show, so its owner could not remove it to make room.
const dropWithdrawnFavourites = statement(`
  DELETE FROM favourite_bundles USING products
  WHERE user_id = $1 AND id = product_id AND NOT active
    AND (SELECT count(*) FROM favourite_bundles WHERE user_id = $1) >= $2`);

export const addFavourite =
  (productId: string): Edit =>
  async (tx, userId) => {
    if ((await findBundles(tx, [productId])).length === 0) throw unknownProduct('id');
    await dropWithdrawnFavourites(tx, userId, MAX_FAVOURITES);
    await tx
      .insertInto('favouriteBundles')
      .values({ userId, productId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  };

export const removeFavourite =
  (productId: string): Edit =>
  (tx, userId) =>
    tx
      .deleteFrom('favouriteBundles')
      .where('userId', '=', userId)
      .where('productId', '=', productId)
      .execute();
