#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { demo } from './commands/demo';

const program = new Command(manifest.name)
  .description(manifest.description)
  .version(manifest.version)
  .addCommand(demo);

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${error instanceof Error ? error.message : String(error)}`);
}
