import { randomBytes } from 'node:crypto';
import { readEmail, readFirstName } from '@money-transfer/core/common/fields';
import {
  createAgent,
  disableAgent,
  resetAuthenticator,
} from '@money-transfer/server/operator/support/agents';
import { Command } from 'commander';
import { withServices } from '../installation';
import { actorOf, signedCommand, type SignedOptions } from '../audit-note';
import { typedArgument } from '../typed-argument';

const agentCommand = (name: string): Command =>
  signedCommand(name).argument('<email>', 'what the agent signs in with', typedArgument(readEmail));

const create = agentCommand('create')
  .description('add an agent, or bring back a disabled one, and print a new password')
  .requiredOption('--name <name>', 'shown to customers', typedArgument(readFirstName))
  .action(async (email: string, { name, ...options }: SignedOptions & { name: string }) => {
    const password = randomBytes(15).toString('base64url');
    await withServices(options, (services) =>
      createAgent(services, actorOf(options), { email, name, password }),
    );
    console.log(`${email} can sign in at /console. The password is shown only now:\n${password}`);
  });

const disable = agentCommand('disable')
  .description('sign an agent out everywhere, and keep them out')
  .action(async (email: string, options: SignedOptions) => {
    await withServices(options, (services) => disableAgent(services, actorOf(options), email));
    console.log(`${email} is disabled and signed out.`);
  });

const reset = agentCommand('reset')
  .description("forget an agent's authenticator, and sign them out everywhere")
  .action(async (email: string, options: SignedOptions) => {
    await withServices(options, (services) =>
      resetAuthenticator(services, actorOf(options), email),
    );
    console.log(`${email} is signed out, and sets up a new authenticator at their next sign-in.`);
  });

export const agent = new Command('agent')
  .description("manage the support console's agents")
  .addCommand(create)
  .addCommand(reset)
  .addCommand(disable);
