import type { Tx } from '../../platform/db/database';
import { statement } from '../../platform/db/statement';

const updateNames = statement(`
  UPDATE transactions SET detail = detail || jsonb_build_object('merchantName', new.name)
  FROM unnest($1::uuid[], $2::text[]) AS new (id, name)
  WHERE transactions.id = new.id AND transactions.id = ANY ($1::uuid[])`);

/** Changes what card purchases and refunds call their merchant. The descriptor stays as it came. */
export async function renameMerchants(
  tx: Tx,
  renamed: { id: string; name: string }[],
): Promise<void> {
  await updateNames(
    tx,
    renamed.map(({ id }) => id),
    renamed.map(({ name }) => name),
  );
}
