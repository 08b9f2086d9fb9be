import { Id } from '@money-transfer/core/common/api';
import { readAmount } from '@money-transfer/core/money/naira';
import { Report } from '@money-transfer/core/partners/orders';
import { readPhone } from '@money-transfer/core/people/phone';
import type { Decision } from '@money-transfer/server/operator/flags/decision';
import { openFlag } from '@money-transfer/server/operator/flags/open';
import { endFlag } from '@money-transfer/server/operator/flags/resolve';
import { Command, InvalidArgumentError } from 'commander';
import { auditedCommand, auditNoteOf, type AuditedOptions } from '../audit-note';
import { operatorCommand, withServices, type OperatorOptions } from '../installation';
import { typedArgument } from '../typed-argument';

const LISTED_AT_MOST = 500;

const idReader =
  (advice: string) =>
  (text: string): string => {
    const { data } = Id.safeParse(text.trim());
    if (!data) throw new InvalidArgumentError(advice);
    return data;
  };

const readId = idReader('Copy the id from `money-transfer flag list`.');
const readTransactionId = idReader(
  'Copy the whole id or reference from the console or the receipt.',
);

function readDelivery(text: string): Report['delivery'] {
  try {
    return Report.shape.delivery.parse(JSON.parse(text));
  } catch {
    throw new InvalidArgumentError('Give JSON such as {"token":"1234 5678 9012 3456 7890"}.');
  }
}

const decisionCommand = (name: Decision['action'], description: string): Command =>
  auditedCommand(name).description(description).argument('<id>', 'the flagged item', readId);

const end = async (id: string, how: Decision, options: AuditedOptions): Promise<void> =>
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
  .description('list, open and end the items that wait for the operator')
  .addCommand(
    operatorCommand('list')
      .description(`show the oldest ${LISTED_AT_MOST} open items`)
      .action(list),
  )
  .addCommand(
    auditedCommand('open')
      .description("flag any transaction, and print the item's id")
      .argument('<transaction>', 'its id or reference', readTransactionId)
      .action(async (transaction: string, options: AuditedOptions) =>
        console.log(
          await withServices(options, (services) =>
            openFlag(services, transaction, auditNoteOf(options)),
          ),
        ),
      ),
  )
  .addCommand(
    decisionCommand(
      'settle',
      'mark its pending payment successful, or end its overdue swap, card closure or lost dispute',
    )
      .option('--delivery <json>', 'the token, gift code or card, as in a report', readDelivery)
      .action((id: string, options: AuditedOptions & Pick<Report, 'delivery'>) =>
        end(id, { action: 'settle', delivery: options.delivery }, options),
      ),
  )
  .addCommand(
    decisionCommand(
      'refund',
      'refund its payment or won dispute, or book suspense money as returned to its sender',
    ).action((id: string, options: AuditedOptions) => end(id, { action: 'refund' }, options)),
  )
  .addCommand(
    decisionCommand('assign', 'pay its suspense money, or for its unmatched airtime, into a wallet')
      .argument('<phone>', "the wallet's number", typedArgument(readPhone))
      .option('--amount <naira>', 'what unmatched airtime pays', typedArgument(readAmount))
      .action((id: string, phone: string, options: AuditedOptions & { amount?: number }) =>
        end(id, { action: 'assign', phone, amountKobo: options.amount }, options),
      ),
  )
  .addCommand(
    decisionCommand(
      'recover',
      'take back its false credit, wrong refund or forgotten payment; what the wallet lacks becomes a debt',
    )
      .option('--amount <naira>', 'take back only this much of a credit', typedArgument(readAmount))
      .option('--delivery <json>', 'what it delivered, if its partner does not say', readDelivery)
      .action(
        (id: string, options: AuditedOptions & Pick<Report, 'delivery'> & { amount?: number }) =>
          end(
            id,
            { action: 'recover', amountKobo: options.amount, delivery: options.delivery },
            options,
          ),
      ),
  )
  .addCommand(
    decisionCommand('dismiss', "end it, leaving every user's money as it is").action(
      (id: string, options: AuditedOptions) => end(id, { action: 'dismiss' }, options),
    ),
  );
