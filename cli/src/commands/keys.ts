import type { Keyring } from '@money-transfer/server/platform/keyring';
import { countKeyUse, describeUse, type KeyUse } from '@money-transfer/server/operator/keys/usage';
import { reseal } from '@money-transfer/server/operator/keys/reseal';
import { operatorCommand, withServices, type OperatorOptions } from '../installation';

function adviceOn(keys: Keyring, { id, credentials, sealed }: KeyUse): string {
  if (id === keys.currentId) return 'It is the current key.';
  if (sealed > 0) return 'Once every node has the current key first, run this with --reseal.';
  if (credentials === 0) return 'Nothing stored needs it. Drop it, unless it is your next key.';
  return keys.ids.includes(id)
    ? 'Move it from SECRET_KEYS to RETIRED_KEYS, where it checks those and opens no token.'
    : 'Keep it in RETIRED_KEYS. Each of those moves to the current key when it is next typed.';
}

export const keys = operatorCommand('keys')
  .description('show what each secret key still guards, and what to do with it')
  .option('--reseal', 'first move every sealed record to the current key')
  .action((options: OperatorOptions & { reseal?: boolean }) =>
    withServices(options, async ({ db, keys }) => {
      if (options.reseal) console.log(`Resealed ${await reseal(db, keys)} records.`);
      const uses = await countKeyUse(db);
      for (const [index, id] of [...keys.ids, ...keys.retiredIds].entries()) {
        const use = uses.find((found) => found.id === id) ?? { id, credentials: 0, sealed: 0 };
        console.log(`Key ${index + 1} (${id}) guards ${describeUse(use)}.`);
        console.log(`  ${adviceOn(keys, use)}`);
      }
    }),
  );
