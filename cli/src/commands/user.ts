import { countOf } from '@money-transfer/core/common/words';
import { readPhone } from '@money-transfer/core/people/phone';
import {
  freezeUser,
  restoreAccess,
  setUserStatus,
  unfreezeUser,
  type Restoration,
} from '@money-transfer/server/operator/users';
import { Command } from 'commander';
import { auditedCommand, auditNoteOf, type AuditedOptions } from '../audit-note';
import { withServices } from '../installation';
import { typedArgument } from '../typed-argument';

const onUser = (name: string, description: string): Command =>
  auditedCommand(name)
    .description(description)
    .argument('<phone>', "the user's number", typedArgument(readPhone));

const setStatus =
  (status: 'active' | 'locked') =>
  async (phone: string, options: AuditedOptions): Promise<void> => {
    const refunded = await withServices(options, (services) =>
      setUserStatus(services, phone, status, auditNoteOf(options)),
    );
    console.log(`${phone} is ${status}.`);
    if (refunded > 0) console.log(`Refunded ${countOf(refunded, 'unsent order')}.`);
  };

async function freeze(phone: string, options: AuditedOptions): Promise<void> {
  await withServices(options, (services) => freezeUser(services, phone, auditNoteOf(options)));
  console.log(`${phone} is frozen, and every device is signed out.`);
}

async function unfreeze(phone: string, options: AuditedOptions): Promise<void> {
  await withServices(options, (services) => unfreezeUser(services, phone, auditNoteOf(options)));
  console.log(`${phone} is no longer frozen.`);
}

async function restore(phone: string, options: AuditedOptions & Restoration): Promise<void> {
  const password = await withServices(options, (services) =>
    restoreAccess(services, phone, options, auditNoteOf(options)),
  );
  console.log(`Every device is signed out. The user now signs in as ${options.newPhone ?? phone}.`);
  if (password) console.log(`Their new password, shown only now: ${password}`);
}

export const user = new Command('user')
  .description('lock, unlock, freeze, unfreeze or restore an account')
  .addCommand(
    onUser('lock', 'stop it spending, and refund its unsent orders; it is still credited').action(
      setStatus('locked'),
    ),
  )
  .addCommand(onUser('unlock', 'let it spend again').action(setStatus('active')))
  .addCommand(onUser('freeze', 'freeze it for a user who has lost their phone').action(freeze))
  .addCommand(onUser('unfreeze', 'lift the freeze that its user made').action(unfreeze))
  .addCommand(
    onUser('restore', 'give access back after a lost SIM or forgotten secrets')
      .option('--new-phone <phone>', 'move the account to this number', typedArgument(readPhone))
      .option('--reset-secrets', 'generate a password, and have both PINs set again')
      .action(restore),
  );
