/** SQL: whether this user's phone is on a counter, where customers can read its pushes and SMS. */
export const isInShop = (userId: string): string => `EXISTS (
  SELECT FROM shop_modes JOIN devices USING (session_id, unlock_count)
  WHERE shop_modes.user_id = ${userId}
)`;
