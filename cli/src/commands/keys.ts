import { countKeyUse } from '@money-transfer/server/operations/keys';
import { reseal } from '@money-transfer/server/operations/reseal';
import { operatorCommand, withServices, type OperatorOptions } from '../operator';

export const keys = operatorCommand('keys')
  .description('show what each secret key still guards')
  .option('--reseal', 'first move every sealed record to the current key')
  .action((options: OperatorOptions & { reseal?: boolean }) =>
    withServices(options, async ({ db, keys }) => {
      if (options.reseal) console.log(`Resealed ${await reseal(db, keys)} records.`);
      const uses = await countKeyUse(db);
      for (const [index, id] of keys.ids.entries()) {
        const { credentials = 0, sealed = 0 } = uses.find((use) => use.id === id) ?? {};
        console.log(
          `Key ${index + 1} (${id}) guards ${credentials} passwords and PINs and ${sealed} sealed records.`,
        );
      }
    }),
  );
