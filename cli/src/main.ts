#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { agent } from './commands/agent';
import { audit } from './commands/audit';
import { bridge } from './commands/bridge';
import { demo } from './commands/demo';
import { flag } from './commands/flag';
import { keys } from './commands/keys';
import { migrate } from './commands/migrate';
import { reconcile } from './commands/reconcile';
import { report } from './commands/report';
import { serve } from './commands/serve';
import { user } from './commands/user';

const program = new Command(manifest.name)
  .description(manifest.description)
  .version(manifest.version)
  .addCommand(demo)
  .addCommand(serve)
  .addCommand(bridge)
  .addCommand(migrate)
  .addCommand(audit)
  .addCommand(reconcile)
  .addCommand(report)
  .addCommand(flag)
  .addCommand(user)
  .addCommand(agent)
  .addCommand(keys);

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${error instanceof Error ? error.message : String(error)}`);
}
