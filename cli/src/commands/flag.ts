import { Id } from '@money-transfer/core/common/api';
import { readAmount } from '@money-transfer/core/money/naira';
import { Report } from '@money-transfer/core/partners/orders';
import { readPhone } from '@money-transfer/core/people/phone';
import { endFlag } from '@money-transfer/server/operator/flags/resolve';
import type { Ending } from '@money-transfer/server/operator/flags/resolutions';
import { Command, InvalidArgumentError } from 'commander';
import { operatorCommand, withServices, type OperatorOptions } from '../installation';
import { auditedCommand, auditNoteOf, type AuditedOptions } from '../audit-note';
import { typedArgument } from '../typed-argument';

const LISTED_AT_MOST = 500;

function readId(text: string): string {
  if (Id.safeParse(text.trim()).success) return text.trim();
  throw new InvalidArgumentError('Copy the id from `money-transfer flag list`.');
}

function readDelivery(text: string): Report['delivery'] {
  try {
    return Report.shape.delivery.parse(JSON.parse(text));
  } catch {
    throw new InvalidArgumentError('Give JSON such as {"token":"1234 5678 9012 3456 7890"}.');
  }
}

const ending = (name: Ending['action'], description: string): Command =>
  auditedCommand(name).description(description).argument('<id>', 'the flagged item', readId);

const end = async (id: string, how: Ending, options: AuditedOptions): Promise<void> =>
  console.log(
    await withServices(options, (services) => endFlag(services, id, how, auditNoteOf(options))),
  );

async function list(options: OperatorOptions): Promise<void> {
  const open = await withServices(options, ({ db }) =>
    db
      .selectFrom('flags')
      .selectAll()
      .where('resolvedAt', 'is', null)
      .orderBy('createdAt')
      .limit(LISTED_AT_MOST)
      .execute(),
  );
  for (const { id, kind, createdAt, summary } of open) {
    console.log(`${id}  ${createdAt.toISOString()}  ${kind}\n  ${summary}`);
  }
  if (open.length === 0) console.log('Nothing is flagged.');
}

export const flag = new Command('flag')
  .description('list and end the items that wait for the operator')
  .addCommand(
    operatorCommand('list')
      .description(`show the oldest ${LISTED_AT_MOST} open items`)
      .action(list),
  )
  .addCommand(
    ending('settle', 'mark its pending payment successful, or end its overdue swap or card closure')
      .option('--delivery <json>', 'the token, gift code or card, as in a report', readDelivery)
      .action((id: string, options: AuditedOptions & Pick<Report, 'delivery'>) =>
        end(id, { action: 'settle', delivery: options.delivery }, options),
      ),
  )
  .addCommand(
    ending('refund', 'refund its payment, or book suspense money as returned to its sender').action(
      (id: string, options: AuditedOptions) => end(id, { action: 'refund' }, options),
    ),
  )
  .addCommand(
    ending('assign', 'pay its suspense money, or for its unmatched airtime, into a wallet')
      .argument('<phone>', "the wallet's number", typedArgument(readPhone))
      .option('--amount <naira>', 'what unmatched airtime pays', typedArgument(readAmount))
      .action((id: string, phone: string, options: AuditedOptions & { amount?: number }) =>
        end(id, { action: 'assign', phone, amountKobo: options.amount }, options),
      ),
  )
  .addCommand(
    ending('dismiss', "end it, leaving every user's money as it is").action(
      (id: string, options: AuditedOptions) => end(id, { action: 'dismiss' }, options),
    ),
  );
